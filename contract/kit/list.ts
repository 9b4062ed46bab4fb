import { type } from 'arktype'
import { mapItems, omit, type Fields } from '../json'
import { pointsOf } from '../lists'
import { ItemSubjects } from '../pictures'
import { periodOf, shortenPeriod, withoutPeriod } from '../query/period'
import { RecordsQuery } from '../query/query'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, quotable, unlessEmpty, validItems, withoutInvalid, Words } from './fields'

/** `mark` is an icon's name among points, the date on a timeline, and a short tag in any other list. */
const Point = type({ '+': 'delete', lead: Words, 'detail?': Words, 'mark?': Words })
export type Point = typeof Point.infer

/** A list with no shape is a checklist. */
const Shape = type("'points' | 'steps' | 'ranked' | 'timeline'")
export type ListShape = typeof Shape.infer

const Start = quotable(type('0 <= number.integer <= 1000000'))

const Given = type({
  '+': 'delete',
  /** Each item as one string. Where there are `points` it is made from them, for an app that knows none. */
  items: validItems(Words).default(() => []),
  'points?': validItems(Point),
  'title?': Cell,
  'as?': Shape,
  'ordered?': 'boolean',
  'start?': Start,
  'image?': ItemSubjects,
  'records?': RecordsQuery,
})
type List = typeof Given.infer

const hasNumbers = (shape: unknown): boolean => shape === 'steps' || shape === 'ranked'

/** The number that the item in this place shows, if the list is numbered. */
export const numberAt = ({ as, ordered, start = 1 }: List, index: number): number | undefined =>
  hasNumbers(as) || (!as && ordered) ? start + index : undefined

export function pointToText({ lead, detail, mark }: Point, shape?: ListShape): string {
  const tagged = mark && shape !== 'points' ? `${lead} (${mark})` : lead
  const head = mark && shape === 'timeline' ? `${mark} – ${lead}` : tagged
  if (!detail) return head
  return head + (detail.includes('\n') ? '\n' : /[.:!?。：！？]$/.test(head) ? ' ' : ': ') + detail
}

function withItems({ points, ...list }: List): List {
  // An app that knows no `start` would number the items wrongly, and bullets are at least true.
  const numbering = hasNumbers(list.as) && { ordered: (list.start ?? 1) === 1 }
  return {
    ...list,
    ...numbering,
    ...(points && { items: points.map((point) => pointToText(point, list.as)) }),
    ...(points?.some(({ detail, mark }) => detail ?? mark) && { points }),
  }
}

function expandPoint(item: unknown, shape: unknown): unknown {
  if (!Array.isArray(item)) return typeof item === 'object' ? item : { lead: item }
  const cells = item.map((cell: unknown) =>
    typeof cell === 'string' && !cell.trim() ? undefined : (cell ?? undefined),
  )
  const [lead, detail, mark] = shape === 'timeline' && cells.length > 1 ? [cells[1], cells[2], cells[0]] : cells
  return lead === undefined ? { lead: detail, mark } : { lead, detail, mark }
}

function shortenPoint({ lead, detail = '', mark = '' }: Point, shape?: ListShape): string | string[] {
  if (!detail && !mark) return lead
  const cells = shape === 'timeline' ? [mark, lead, detail] : [lead, detail, mark]
  return cells[2] ? cells : cells.slice(0, 2)
}

/** The shape of a shorthand that names none. */
const usualShape = (head: unknown, ordered: unknown): string =>
  head === 'plans' ? 'checklist' : ordered === true ? 'steps' : 'points'

export const list = defineComponent<List>({
  description:
    'Items are short strings or, where they need explaining, [lead,detail,Lucide icon]; give all an icon or none. "as": steps or ranked (third cell: a short tag), timeline ([when,lead,detail]), checklist (only to tick off). "start" numbers on. "plans" or "notes": the user\'s own; optional match, when.',
  usage: [{ list: [['Sleep', 'Keep one wake time.', 'moon']] }, { list: 'notes', match: 'wifi' }],
  props: withoutInvalid(
    { as: Shape, start: Start, image: ItemSubjects },
    Given.pipe(withItems).narrow(({ items, records }) => records !== undefined || items.length > 0),
  ),
  expand: (head, { match, as: named, ...rest }) => {
    const shape = named === 'checklist' || Shape.allows(named) ? named : usualShape(head, rest.ordered)
    const as = shape === 'checklist' ? undefined : shape
    return head === 'plans' || head === 'notes'
      ? { ...withoutPeriod(rest), as, records: { kind: head.slice(0, -1), match, ...periodOf(rest) } }
      : { ...rest, as, items: head, points: mapItems(head, (item) => expandPoint(item, shape)) }
  },
  shorten: (props) => {
    const { items, points, records, as = 'checklist', ...rest } = props
    const head = records ? `${records.kind}s` : pointsOf(props).map((point) => shortenPoint(point, props.as))
    const ordered = hasNumbers(as) ? undefined : rest.ordered
    const options: Fields = { ...rest, ordered, as: as === usualShape(head, ordered) ? undefined : as }
    const query = records && { when: shortenPeriod(records), match: records.match, items: unlessEmpty(items) }
    return [head, { ...options, ...query }]
  },
  unfilled: (props) => (props.records ? omit(props, 'items', 'points') : props),
  cellsRead: ({ as = 'points' }) => (as === 'points' ? 2 : undefined),
  example: { title: 'To pack', items: ['Light waterproof jacket', 'A jumper for the evenings', 'Sunglasses'] },
  toText: (props) => joinLines(props.title, ...listLines(props)),
})

export const listLines = (props: List): string[] =>
  pointsOf(props).map((point, i) => {
    const number = numberAt(props, i)
    return `${number === undefined ? '•' : `${number}.`} ${pointToText(point, props.as)}`
  })
