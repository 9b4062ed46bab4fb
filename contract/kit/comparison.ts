import { type } from 'arktype'
import type { Fields } from '../json'
import { limits } from '../limits'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, Words } from './fields'

const Side = type({
  '+': 'delete',
  title: Words,
  rows: type({ '+': 'delete', key: Cell, value: Cell }).array().atMostLength(limits.rows),
})
const Props = type({ '+': 'delete', left: Side, right: Side }).narrow(
  ({ left, right }) => left.rows.length + right.rows.length > 0,
)

export type AlignedRow = { key: string; left?: string; right?: string }

/** Pairs the two sides' rows by key, whatever their order or case. A repeated key pairs with its own repeat. */
export function alignRows(props: typeof Props.infer): AlignedRow[] {
  const aligned = new Map<string, AlignedRow>()
  for (const side of ['left', 'right'] as const) {
    const repeats = new Map<string, number>()
    for (const { key, value } of props[side].rows) {
      const name = key.trim().toLowerCase()
      const repeat = (repeats.get(name) ?? 0) + 1
      repeats.set(name, repeat)
      aligned.set(`${repeat} ${name}`, { key, ...aligned.get(`${repeat} ${name}`), [side]: value })
    }
  }
  return [...aligned.values()]
}

const Shorthand = type({ titles: ['unknown', 'unknown'], rows: type(['unknown', 'unknown', 'unknown']).array() })

export const comparison = defineComponent({
  description: 'Exactly two options; use a table for more.',
  usage: [{ comparison: ['Train', 'Bus'], rows: [['Time', '2 h', '4 h']] }],
  props: Props,
  expand: (titles, { rows }) => {
    const written = { titles, rows }
    if (!Shorthand.allows(written)) return {}
    const side = (i: 0 | 1): Fields => ({
      title: written.titles[i],
      rows: written.rows.map(([key, ...values]) => ({ key, value: values[i] })).filter(({ value }) => value !== null),
    })
    return { left: side(0), right: side(1) }
  },
  shorten: (props) => [
    [props.left.title, props.right.title],
    { rows: alignRows(props).map(({ key, left, right }) => [key, left ?? null, right ?? null]) },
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
      `${props.left.title} | ${props.right.title}`,
      ...alignRows(props).map(({ key, left, right }) => `${key}: ${left ?? '–'} | ${right ?? '–'}`),
    ),
})
