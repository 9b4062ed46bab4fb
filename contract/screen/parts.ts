import { drawingLimits } from '../drawing/shape'
import type { ComponentType, PropsOf } from '../kit'
import { sidesOf } from '../kit/comparison'
import { pointsOf } from '../lists'
import type { Markup } from '../markup/component'
import type { Typeset } from '../markup/typeset'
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
  /** An item takes long to write, so the title does not wait for the first. */
  titleFirst?: true
  /** The key of the shorthand whose text is sent as it is written. */
  words?: string
  append?: (soFar: Props, words: string) => Partial<Props>
  /** Takes away an unfinished text, which the next part brings whole. */
  withoutLast?: (soFar: Props) => Props
}

/** Each piece of a text closes its emphasis, and the next opens it again. Mended, it is as wide as the whole will be. */
export function joinWords(soFar: string, words: string): string {
  const [, closing = '', gap = ''] = /[^\s*~]([*~]+)([ \u200B]{1,2})$/.exec(soFar.slice(-8)) ?? []
  const [, opening] = /^ ?([*~]+)\S/.exec(words) ?? []
  if (opening !== [...closing].reverse().join('')) return soFar + words
  return soFar.slice(0, -(closing + gap).length) + gap.replace('\u200B', '') + words.replace(opening, '')
}

/** Any other type is shown whole: each point rescales a chart, each arrow lays a diagram out anew, and results need all inputs. */
const growths: { [T in ComponentType]?: Growth<PropsOf<T>> } = {
  text: {
    words: 'text',
    join: (a, b) => ({ text: a.text + b.text }),
    withoutLast: () => ({ text: '' }),
    append: ({ text }, words) => ({ text: joinWords(text, words) }),
  },
  code: { words: 'code', append: ({ code }, words) => ({ code: code + words }) },
  card: {
    lists: ['card'],
    words: 'body',
    join: ({ figures = [] }, b) => (b.figures ? { figures: [...figures, ...b.figures] } : {}),
    append: ({ body = '' }, words) => ({ body: joinWords(body, words) }),
  },
  draft: {
    lists: ['draft'],
    most: 100,
    words: 'draft',
    withoutLast: ({ versions }) => ({ versions: versions.slice(0, -1) }),
    join: (a, b) => ({ versions: [...a.versions, ...b.versions] }),
    append: ({ versions }, words) => ({
      versions: versions.map((each, i) =>
        i === versions.length - 1 ? { ...each, text: joinWords(each.text, words) } : each,
      ),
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
  quiz: {
    lists: ['quiz'],
    most: 100,
    titleFirst: true,
    join: (a, b) => ({ questions: [...a.questions, ...b.questions] }),
  },
  form: { lists: ['form'], most: 12, join: (a, b) => ({ fields: [...a.fields, ...b.fields] }) },
  carousel: { lists: ['carousel'], join: (a, b) => ({ items: [...a.items, ...b.items] }) },
}

type Lines = Pick<PropsOf<'recipe'>, 'ingredients' | 'steps'>

const joinRecipes = (a: Lines, b: Lines): Lines => ({
  ingredients: [...a.ingredients, ...b.ingredients],
  steps: [...a.steps, ...b.steps],
})

export const growthOf = <T extends ComponentType>(type: T): Growth<PropsOf<T>> | undefined => growths[type]

/** A draft's version that is no longer than this, and has no line break, may be drawn as a row. */
export const isOneLiner = (words: string): boolean => words.length <= 140 && !words.includes('\n')

/** A word or two, as in a dictionary, stand beside their label and note. */
export const isTerm = (words: string): boolean => words.length <= 10

/** Gives the same list if nothing is new, so that what is drawn from it is not drawn again. */
function union<Item>(known: Item[] | undefined, more: Item[] = [], key: keyof Item): Item[] | undefined {
  const added = more.filter((item) => !known?.some((each) => each[key] === item[key]))
  return added.length > 0 ? [...(known ?? []), ...added] : known
}

const withFormulas = (known?: Typeset, more?: Typeset): Typeset | undefined =>
  known && more
    ? { formulas: [...known.formulas, ...more.formulas], shapes: { ...known.shapes, ...more.shapes } }
    : (known ?? more)

/** `wasOpen` says that the last item so far was unfinished, so that the part begins with the whole of it. */
export function withPart(soFar: KitComponent | undefined, part: KitComponent, wasOpen = false): KitComponent {
  const { join, withoutLast } = growthOf(part.type) ?? {}
  if (soFar?.type !== part.type || !join) return part
  const kept = wasOpen && withoutLast ? withoutLast(soFar.props) : soFar.props
  return {
    ...soFar,
    props: { ...soFar.props, ...part.props, ...join(kept, part.props) },
    origin: soFar.origin ?? part.origin,
    marked: soFar.marked ?? part.marked,
    typeset: withFormulas(soFar.typeset, part.typeset),
    sources: union(soFar.sources, part.sources, 'number'),
    pictures: union(soFar.pictures, part.pictures, 'subject'),
  } as KitComponent
}

type Words = Markup & { text: string }

/** Continues the text that a component ends with. */
export const withWords = (soFar: KitComponent, { text, marked, typeset, sources }: Words): KitComponent =>
  ({
    ...soFar,
    props: { ...soFar.props, ...growthOf(soFar.type)?.append?.(soFar.props, text) },
    ...(marked && { marked }),
    ...(typeset && { typeset: withFormulas(soFar.typeset, typeset) }),
    ...(sources && { sources: union(soFar.sources, sources, 'number') }),
  }) as KitComponent
