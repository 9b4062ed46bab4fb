import { type } from 'arktype'
import type { Fields } from '../json'
import { limits } from '../limits'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { asTick, Cell, withoutInvalid, Words } from './fields'

const Side = type({
  '+': 'delete',
  title: Words,
  rows: type({ '+': 'delete', key: Cell, value: Cell }).array().atMostLength(limits.rows),
})
type Side = typeof Side.infer

/** Two options are `left` and `right`. More are `options`, so that an app that knows only two shows none of them. */
const Given = type({
  '+': 'delete',
  'left?': Side,
  'right?': Side,
  'options?': Side.array().atLeastLength(3).atMostLength(limits.columns),
  'title?': Cell,
  'pick?': Cell,
})
type Comparison = typeof Given.infer

export const sidesOf = ({ left, right, options = [] }: Comparison): Side[] => (left && right ? [left, right] : options)

/** The place of the recommended option, if `pick` names one. */
export function pickedSide(props: Comparison): number | undefined {
  const index = sidesOf(props).findIndex(({ title }) => nameOf(title) === nameOf(props.pick ?? ''))
  return index < 0 ? undefined : index
}

const nameOf = (words: string): string => words.trim().toLowerCase()

export type AlignedRow = { key: string; values: (string | null)[] }

/** Pairs the sides' rows by key, whatever their order or case. A repeated key pairs with its own repeat. */
export function alignRows(props: Comparison): AlignedRow[] {
  const sides = sidesOf(props)
  const aligned = new Map<string, AlignedRow>()
  let order: AlignedRow[] = []
  for (const [place, { rows }] of sides.entries()) {
    const repeats = new Map<string, number>()
    // A row that the earlier sides lack keeps its place before the next one that they have.
    const before = new Map<AlignedRow, AlignedRow[]>()
    const added: AlignedRow[] = []
    for (const { key, value } of rows) {
      const name = nameOf(key)
      const repeat = (repeats.get(name) ?? 0) + 1
      repeats.set(name, repeat)
      const known = aligned.get(`${repeat} ${name}`)
      const row: AlignedRow = known ?? { key, values: sides.map(() => null) }
      row.values[place] = value
      aligned.set(`${repeat} ${name}`, row)
      if (known) before.set(known, added.splice(0))
      else added.push(row)
    }
    order = [...order.flatMap((row) => [...(before.get(row) ?? []), row]), ...added]
  }
  return order
}

/** "Yes" is "yes", but in a unit or a code the case matters: 100 MB/s is eight times 100 Mb/s. */
export function isSame({ values }: AlignedRow): boolean {
  const read = values.map((value) =>
    value?.trim().replace(/^(\p{Lu}\p{Ll}{2,}|No)(?![\p{L}/])/u, (word) => word.toLowerCase()),
  )
  return new Set(read).size === 1
}

const Shorthand = type({ titles: 'unknown[]', rows: 'unknown[][]' })

export const comparison = defineComponent<Comparison>({
  description: '2-4 options. Optional: "pick":"Train".',
  usage: [{ comparison: ['Train', 'Bus'], rows: [['Time', '2 h', '4 h']] }],
  props: withoutInvalid(
    { pick: Cell },
    Given.narrow((props) => sidesOf(props).some(({ rows }) => rows.length > 0)),
  ),
  expand: (titles, { rows, title, pick }) => {
    const written = { titles, rows }
    if (!Shorthand.allows(written)) return {}
    // An empty first title stands over the labels, as in a table.
    const names = written.titles.slice(written.titles[0] === '' ? 1 : 0)
    if (names.length > limits.columns || written.rows.some((row) => row.length !== names.length + 1)) return {}
    // Among more than two sides, only rows that all of them have can keep their order.
    const missing = names.length > 2 ? '' : null
    const sides = names.map((name, i): Fields => ({
      title: name,
      rows: written.rows
        .map((row) => ({ key: row[0], value: asTick(row[i + 1]) ?? missing }))
        .filter(({ value }) => value !== null),
    }))
    return { title, pick, ...(sides.length === 2 ? { left: sides[0], right: sides[1] } : { options: sides }) }
  },
  shorten: (props) => [
    sidesOf(props).map(({ title }) => title),
    { rows: alignRows(props).map(({ key, values }) => [key, ...values]), title: props.title, pick: props.pick },
  ],
  example: {
    left: {
      title: 'E-bike',
      rows: [
        { key: '8 km trip', value: '22 minutes' },
        { key: 'Top speed', value: '25 km/h' },
        { key: 'Weight', value: '20 to 26 kg' },
      ],
    },
    right: {
      title: 'E-scooter',
      rows: [
        { key: '8 km trip', value: '27 minutes' },
        { key: 'Top speed', value: '25 km/h' },
        { key: 'Weight', value: '13 to 19 kg' },
      ],
    },
  },
  toText: (props) =>
    joinLines(
      props.title,
      sidesOf(props)
        .map(({ title }, i) => (i === pickedSide(props) ? `${title} ★` : title))
        .join(' | '),
      ...alignRows(props).map(({ key, values }) => `${key}: ${values.map((value) => value || '–').join(' | ')}`),
    ),
})
