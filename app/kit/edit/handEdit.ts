import { isSameJson, type Fields } from '@va/contract/json'
import { AgendaItem } from '@va/contract/kit/agenda'
import { withoutMarkup } from '@va/contract/markup/component'
import { hasMarkup, plainText } from '@va/contract/markup/plainText'
import { queryOf } from '@va/contract/query/meaning'
import { applyEdit, type Edited } from '@va/contract/screen/edit/applyEdit'
import { asWritten, parseWritten } from '@va/contract/screen/shorthand'
import type { KitComponent, ScreenSpec } from '@va/contract/screen/spec'
import { carryEmphasis } from './carryEmphasis'

/** One item in the editor. Its cells are those of its shorthand, without markup. An agenda's are its time and title. */
export type Row = {
  key: string
  cells: string[]
  /** Absent for one that the user added. */
  before?: { index: number; cells: string[] }
  isRemoved?: boolean
}

/** A list, a day of an agenda, a draft's versions, or its subject. */
export type Section = {
  key: string
  id: string
  kind: 'list' | 'timeline' | 'day' | 'draft' | 'subject'
  /** The component's title, or the day. */
  heading: string
  rows: Row[]
}

export type Sheet = { title: string; sections: Section[] }

/** The label of each cell that can be typed in. Without words in the `main` one, a row is none. */
export const fieldsOf: Record<Section['kind'], { labels: (string | undefined)[]; main: number }> = {
  list: { labels: ['Item', 'Detail'], main: 0 },
  timeline: { labels: ['When', 'Item', 'Detail'], main: 1 },
  day: { labels: ['Time', 'What'], main: 1 },
  draft: { labels: [undefined, 'Text'], main: 1 },
  subject: { labels: ['Subject'], main: 0 },
}

/** Each item's cells. A bare string is its main cell. */
function cellsIn(component: KitComponent, kind: Section['kind']): string[][] {
  const written = asWritten(component)
  const items = kind === 'subject' ? [written.subject] : (written[component.type] as unknown[])
  return items.map((item) => (Array.isArray(item) ? item : [...Array(fieldsOf[kind].main).fill(''), item]).map(String))
}

function timeOf({ start, end, allDay }: AgendaItem): string {
  const [from, to] = [start.slice(11, 16), end.slice(11, 16)]
  return allDay ? '' : from === to || !to ? from : `${from}–${to}`
}

function sectionsOf(marked: KitComponent): Section[] {
  const component = withoutMarkup(marked)
  const { id, type, props } = component
  const section = (kind: Section['kind'], heading = '', items = [...cellsIn(component, kind).entries()]): Section => {
    const key = `${id} ${kind} ${heading}`
    return {
      key,
      id,
      kind,
      heading,
      rows: items.map(([index, cells]) => ({ key: `${key} ${index}`, cells, before: { index, cells } })),
    }
  }
  if (queryOf(component)) return []
  if (type === 'list') return [section(props.as === 'timeline' ? 'timeline' : 'list', props.title)]
  if (type === 'draft') return [...(props.subject ? [section('subject')] : []), section('draft', props.title)]
  if (type !== 'agenda') return []
  const items = [...props.items.entries()].sort(([, a], [, b]) => a.start.localeCompare(b.start))
  return [...new Set(items.map(([, { start }]) => start.slice(0, 10)))].map((day) =>
    section(
      'day',
      day,
      items
        .filter(([, { start }]) => start.startsWith(day))
        .map(([index, item]) => [index, [timeOf(item), item.title]]),
    ),
  )
}

export const sheetOf = ({ title, components }: ScreenSpec): Sheet => ({
  title,
  sections: components.flatMap(sectionsOf),
})

/** "9", "9:30", "9.30", "0930", "9h30" or "9:30 pm" */
const clockTime = /^(\d{1,2})(?:[:.h]?(\d\d)|h)?\s*(?:([ap])\.?m?\.?)?$/i

/** A time or a span as people type it, in the agenda's shorthand. No time means all day. */
export function readTime(typed: string): string | undefined {
  if (typed.trim() === '') return 'all-day'
  const ends = typed
    .normalize('NFKC')
    .split(/[-–—]|\bto\b/)
    .map((end) => clockTime.exec(end.trim()))
  const minutes = ends.map((end) => {
    const [hour, minute, half] = [Number(end?.[1]), Number(end?.[2] ?? 0), end?.[3]?.toLowerCase()]
    if (minute > 59 || hour > (half ? 12 : 24)) return NaN
    return (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute
  })
  if (ends.length > 2 || !minutes.every((each) => each <= 24 * 60)) return undefined
  const [from = 0, to = from] = minutes
  const noon = 12 * 60
  // "2-4 pm" starts in the afternoon, and "11-1" ends in it.
  if (ends[1]?.[3] && !ends[0]?.[3] && from + noon < to) minutes[0] = from + noon
  if (!ends[1]?.[3] && to < from && from < noon + 60 && !ends[1]?.[1]?.startsWith('0')) minutes[1] = to + noon
  const twoDigits = (count: number): string => String(count).padStart(2, '0')
  return minutes.map((each) => `${twoDigits(Math.floor(each / 60) % 24)}:${twoDigits(each % 60)}`).join('-')
}

export const wordsOfRow = ({ kind }: Section, { cells }: Row): string => cells[fieldsOf[kind].main]?.trim() ?? ''

const rowsKept = (section: Section): Row[] => section.rows.filter((row) => !row.isRemoved && wordsOfRow(section, row))

/** The row whose time cannot be read, if there is one. */
export const invalidRow = ({ sections }: Sheet): Row | undefined =>
  sections
    .flatMap((each) => (each.kind === 'day' ? rowsKept(each) : []))
    .find(({ cells: [time = ''] }) => !readTime(time))

/** A cell that the user left alone keeps its markup, and one that they changed its emphasis. */
const cellsToStore = ({ cells, before }: Row, stored: string[] = []): string[] =>
  Array.from(cells, (cell = '', i) => {
    const [shown, marked] = [before?.cells[i], stored[i]]
    if (cell === shown) return marked ?? cell
    return marked && marked !== shown ? carryEmphasis(marked, cell.trim()) : cell.trim()
  })

function toAgendaItem(row: Row, day: string, stored?: AgendaItem): unknown {
  const [time = '', title] = cellsToStore(row, stored && [timeOf(stored), stored.title])
  if (stored?.start.startsWith(day) && time === timeOf(stored)) return { ...stored, title }
  const props: Fields = parseWritten({ agenda: [day, `${readTime(time)} ${title}`] })?.component.props ?? {}
  return AgendaItem.array().allows(props.items) ? { ...props.items[0], location: stored?.location } : undefined
}

function stepsFor(component: KitComponent, sections: Section[]): Fields[] {
  const { id, type, props } = component
  if (type === 'agenda') {
    const agenda = sections.flatMap((day) =>
      rowsKept(day).map((row) => toAgendaItem(row, day.heading, props.items[row.before?.index ?? -1])),
    )
    return [{ id, set: { agenda } }]
  }
  return sections.map((section) => {
    const stored = cellsIn(component, section.kind)
    const arrange = rowsKept(section).map((row) => ({
      value: cellsToStore(row, stored[row.before?.index ?? -1]),
      was: row.before?.index ?? null,
    }))
    return section.kind === 'subject' ? { id, set: { subject: arrange[0]?.value[0] ?? null } } : { id, arrange }
  })
}

/** The bullets and numbers that the editor itself showed are not the user's, as long as they still read as typed. */
const addsMarkup = (typed: string, shown = ''): boolean =>
  typed !== shown &&
  hasMarkup(typed, true) &&
  !(hasMarkup(shown) && plainText(typed.trim(), { asBlocks: true }) === typed.trim())

/** Applies what the user did in the editor. Their words stay as typed, so any that look like markup end a component's own. */
export function applySheet(screen: ScreenSpec, { title, sections }: Sheet): Promise<Edited> {
  const steps: Fields[] = []
  const components = screen.components.map((component) => {
    const own = sections.filter(({ id }) => id === component.id)
    if (isSameJson(own, sectionsOf(component))) return component
    const hasOwnSigns = own
      .flatMap(rowsKept)
      .some(({ cells, before }) => cells.some((cell, i) => addsMarkup(cell, before?.cells[i])))
    const base = hasOwnSigns ? withoutMarkup(component) : component
    steps.push(...stepsFor(base, own))
    return base
  })
  return applyEdit({ ...screen, components }, { steps, title: title.trim() })
}
