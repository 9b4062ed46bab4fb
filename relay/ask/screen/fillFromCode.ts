import { isFields, mapItems, type Fields } from '@va/contract/json'
import { limits } from '@va/contract/limits'
import { withoutNoise } from '@va/contract/numbers'
import type { WrittenComponent } from '@va/contract/screen/shorthand'
import type { KitComponent } from '@va/contract/screen/spec'
import type { Toolbox } from '../../tools/toolbox'

function toCell(value: unknown): unknown {
  if (typeof value === 'number') return Number.isInteger(value) ? value : withoutNoise(value)
  return typeof value === 'boolean' ? String(value) : value
}

/** Takes a list of rows, or an object whose keys are the first column. */
export function toRows(value: unknown, columns: unknown[]): unknown {
  const names = columns.slice(0, limits.columns).map(nameKey)
  if (!isFields(value)) return mapItems(value, (item) => toRow(item, names))
  return Object.entries(value).map(([key, item]) => toRow(item, names.slice(1))?.toSpliced(0, 0, key))
}

/** Takes a list of pairs or of objects with two fields, or an object whose keys are the labels. */
export const toSeries = (value: unknown): unknown => mapItems(isFields(value) ? Object.entries(value) : value, toPoint)

/** Code often rounds with `toFixed`, which gives a string. */
const toFigure = (cell: unknown): unknown =>
  typeof cell === 'string' && /^-?\d+(\.\d+)?$/.test(cell) ? Number(cell) : cell

const axisName = /^(x|year|month|week|day|hour|age)$/i

function toPoint(item: unknown): unknown {
  const pair = toRow(item, [nameKey(isFields(item) ? labelKeyOf(item) : 'label'), 'value'])
  return pair?.length === 2 ? { label: pair[0], value: toFigure(pair[1]) } : undefined
}

function labelKeyOf(point: Fields): string {
  const keys = 'label' in point ? [] : Object.keys(point)
  const isWords = (key: string): boolean => typeof toFigure(point[key]) === 'string'
  return keys.find((key) => axisName.test(key)) ?? keys.find(isWords) ?? 'label'
}

const nameKey = (name: unknown): string =>
  typeof name === 'object' ? '' : `${name}`.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')

/** "Interest" and `interestPaid`, or "Balance (EUR)" and `balance`. */
const isAlike = (a: string, b: string): boolean => Math.min(a.length, b.length) > 2 && (a.includes(b) || b.includes(a))

/** An object's fields go to the columns of their name. The rest go in order, unless a name speaks against that. */
function toRow(item: unknown, names: string[]): unknown[] | undefined {
  if (Array.isArray(item)) return item.map(toCell)
  if (!isFields(item)) return names.length === 1 ? [toCell(item)] : undefined

  const fields = Object.entries(item).map(([key, value]) => ({ name: nameKey(key), cell: toCell(value) }))
  const exact = names.map((name) => fields.find((field) => field.name === name))
  const spare = fields.filter((field) => !exact.includes(field))
  const byName = names.map((name, i) => {
    const alike = spare.filter((field) => isAlike(field.name, name))
    return exact[i] ?? (alike.length === 1 ? alike[0] : undefined)
  })
  const sure = byName.map((field) => (byName.indexOf(field) === byName.lastIndexOf(field) ? field : undefined))
  if (sure.every(Boolean)) return sure.map((field) => field?.cell)

  const inOrder = exact.map((field) => field ?? spare.shift())
  const fits = fields.length === names.length && sure.every((field, i) => !field || field === inOrder[i])
  return fits ? inOrder.map((field) => field?.cell) : undefined
}

type Filled = WrittenComponent & Pick<KitComponent, 'origin' | 'coverage'>

/** `shape` fits a computed value to the prop. What does not fit is left for validation to refuse. */
type Fillable = { prop: string; shape: (value: unknown, props: Fields, suffix: string) => unknown }

const fillable: Partial<Record<WrittenComponent['type'], Fillable>> = {
  chart: { prop: 'series', shape: toSeries },
  table: { prop: 'rows', shape: (value, { columns }) => Array.isArray(columns) && toRows(value, columns) },
  card: {
    prop: 'value',
    shape: (value, _, unit) => (typeof value === 'object' ? [] : `${String(toCell(value))}${unit}`),
  },
}

/** Replaces `"@field"` with that field of the last code run. Gives nothing if the run has no such field. */
export function fillFromCode(written: WrittenComponent, toolbox: Toolbox): Filled | undefined {
  const { type, props } = written
  const fill = fillable[type]
  const reference = fill && props[fill.prop]
  if (!fill || typeof reference !== 'string' || !reference.startsWith('@')) return written

  const path = type === 'card' ? reference.replace(/[\s%].*/s, '') : reference
  const field = toolbox.resultField(path)
  if (!field) {
    // Where no code ran, a card's bare "@name" is someone's handle. "@value" imitates an earlier screen.
    const isHandle = toolbox.working().code === undefined && path === reference && path !== `@${fill.prop}`
    return isHandle ? written : undefined
  }

  const { value, ...coverage } = field
  const shaped = fill.shape(value, props, reference.slice(path.length))
  return { type, props: { ...props, [fill.prop]: shaped }, origin: 'code', ...coverage }
}
