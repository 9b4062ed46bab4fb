import { drawingLimits } from '../drawing/shape'
import type { ComponentType, PropsOf } from '../kit'
import { sidesOf } from '../kit/comparison'
import { pointsOf } from '../lists'
import type { KitComponent } from './spec'

/** How a type is shown while it is being written. A part is a component that holds only the items that are new. */
type Growth<Props> = {
  /** The keys of the shorthand whose items are sent as each closes. */
  lists?: string[]
  /** How many items the type can hold, if that is fewer than any list can. */
  most?: number
  join?: (soFar: Props, part: Props) => Partial<Props>
  /** One bad item costs the whole component, so nothing after it is worth showing. */
  needsAll?: true
  /** The key of the shorthand whose text is sent as it is written. */
  words?: string
  append?: (soFar: Props, words: string) => Partial<Props>
  /** Takes away an unfinished text, which the next part brings whole. */
  withoutLast?: (soFar: Props) => Props
}

/** Any other type is shown whole: half a chart, diagram or row of key figures would mislead, or move as it grew. */
const growths: { [T in ComponentType]?: Growth<PropsOf<T>> } = {
  text: {
    words: 'text',
    join: (a, b) => ({ text: a.text + b.text }),
    withoutLast: () => ({ text: '' }),
    append: ({ text }, words) => ({ text: text + words }),
  },
  code: { words: 'code', append: ({ code }, words) => ({ code: code + words }) },
  card: { words: 'body', append: ({ body = '' }, words) => ({ body: body + words }) },
  draft: {
    lists: ['draft'],
    most: 100,
    words: 'draft',
    withoutLast: ({ versions }) => ({ versions: versions.slice(0, -1) }),
    join: (a, b) => ({ versions: [...a.versions, ...b.versions] }),
    append: ({ versions }, words) => ({
      versions: versions.map((each, i) => (i === versions.length - 1 ? { ...each, text: each.text + words } : each)),
    }),
  },
  list: {
    lists: ['list'],
    join: (a, b) => ({ items: [...a.items, ...b.items], points: [...pointsOf(a), ...pointsOf(b)] }),
  },
  table: { lists: ['rows'], join: (a, b) => ({ rows: [...a.rows, ...b.rows] }) },
  comparison: {
    lists: ['rows'],
    needsAll: true,
    join(a, b) {
      const sides = sidesOf(a).map((side, i) => ({ ...side, rows: side.rows.concat(sidesOf(b)[i]?.rows ?? []) }))
      return a.options ? { options: sides } : { left: sides[0], right: sides[1] }
    },
  },
  recipe: {
    lists: ['recipe', 'steps'],
    needsAll: true,
    join: (a, b) => ({ ...joinRecipes(a, b), marks: (a.marks ?? b.marks) && joinRecipes(a.marks ?? a, b.marks ?? b) }),
  },
  map: { lists: ['map'], join: (a, b) => ({ pins: [...a.pins, ...b.pins] }) },
  agenda: { lists: ['agenda'], join: (a, b) => ({ items: [...a.items, ...b.items] }) },
  drawing: { lists: ['drawing'], most: drawingLimits.shapes, join: (a, b) => ({ shapes: [...a.shapes, ...b.shapes] }) },
  math: { lists: ['math'], most: 100, join: (a, b) => ({ steps: [...(a.steps ?? []), ...(b.steps ?? [])] }) },
  quiz: { lists: ['quiz'], most: 100, join: (a, b) => ({ questions: [...a.questions, ...b.questions] }) },
}

type Lines = Pick<PropsOf<'recipe'>, 'ingredients' | 'steps'>

const joinRecipes = (a: Lines, b: Lines): Lines => ({
  ingredients: [...a.ingredients, ...b.ingredients],
  steps: [...a.steps, ...b.steps],
})

export const growthOf = <T extends ComponentType>(type: T): Growth<PropsOf<T>> | undefined => growths[type]

/** A draft's version that is no longer than this, and has no line break, may be drawn as a row. */
export const isOneLiner = (words: string): boolean => words.length <= 140 && !words.includes('\n')

/** Gives the same list if nothing is new, so that what is drawn from it is not drawn again. */
function union<Item>(known: Item[] | undefined, more: Item[] = [], key: keyof Item): Item[] | undefined {
  const added = more.filter((item) => !known?.some((each) => each[key] === item[key]))
  return added.length > 0 ? [...(known ?? []), ...added] : known
}

/** `wasOpen` says that the last item so far was unfinished, so that the part begins with the whole of it. */
export function withPart(soFar: KitComponent | undefined, part: KitComponent, wasOpen = false): KitComponent {
  const { join, withoutLast } = growthOf(part.type) ?? {}
  if (soFar?.type !== part.type || !join) return part
  const kept = wasOpen && withoutLast ? withoutLast(soFar.props) : soFar.props
  const typeset = part.typeset && {
    formulas: [...(soFar.typeset?.formulas ?? []), ...part.typeset.formulas],
    shapes: { ...soFar.typeset?.shapes, ...part.typeset.shapes },
  }
  return {
    ...soFar,
    props: { ...soFar.props, ...part.props, ...join(kept, part.props) },
    marked: soFar.marked ?? part.marked,
    typeset: typeset ?? soFar.typeset,
    sources: union(soFar.sources, part.sources, 'number'),
    pictures: union(soFar.pictures, part.pictures, 'subject'),
  } as KitComponent
}

/** Continues the text that a component ends with. */
export const withWords = (soFar: KitComponent, { text, marked }: { text: string; marked?: true }): KitComponent =>
  ({
    ...soFar,
    props: { ...soFar.props, ...growthOf(soFar.type)?.append?.(soFar.props, text) },
    ...(marked && { marked }),
  }) as KitComponent
