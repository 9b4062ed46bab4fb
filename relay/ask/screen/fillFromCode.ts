import { isFields, mapItems, type Fields } from '@va/contract/json'
import { toPoint } from '@va/contract/kit/chart'
import { limits } from '@va/contract/limits'
import { formatNumber, withoutNoise } from '@va/contract/numbers'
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

/** Takes a list of rows or objects, or an object whose keys are the labels. Several series go by their `names`. */
export function toSeries(value: unknown, names?: unknown): unknown {
  const columns = Array.isArray(names) && names.length > 1 ? names : ['value']
  const keys = columns.slice(0, limits.columns).map(nameKey)
  const rows = isFields(value)
    ? toRows(value, ['label', ...columns])
    : mapItems(value, (item) => toRow(item, [nameKey(isFields(item) ? labelKeyOf(item) : 'label'), ...keys]))
  return mapItems(rows, (row) => (Array.isArray(row) ? toPoint([row[0], ...row.slice(1).map(toFigure)]) : undefined))
}

/** Code often rounds with `toFixed`, which gives a string. */
const toFigure = (cell: unknown): unknown =>
  typeof cell === 'string' && /^-?\d+(\.\d+)?$/.test(cell) ? Number(cell) : cell

const axisName = /^(x|year|month|week|day|hour|age)$/i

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

/** A figure with its thousands grouped. Digits in a string, with no unit or decimals, may be a code, and stay as they are. */
export function toCardValue(value: unknown, suffix: string): unknown {
  if (typeof value === 'object') return []
  const text = String(toCell(value))
  const [, whole, decimals = ''] = /^(-?[1-9]\d{3,14})(\.\d+)?$/.exec(text) ?? []
  const unit = suffix.trim()
  if (!whole || (typeof value === 'string' && !unit && !decimals)) return text + suffix
  return (decimals ? Number(whole).toLocaleString('en-US') : formatNumber(Number(whole), unit)) + decimals + suffix
}

type Filled = WrittenComponent & Pick<KitComponent, 'origin' | 'coverage'>

/** `shape` fits a computed value to the prop. What does not fit is left for validation to refuse. */
type Fillable = { prop: string; shape: (value: unknown, props: Fields, suffix: string) => unknown }

const fillable: Partial<Record<WrittenComponent['type'], Fillable>> = {
  chart: { prop: 'series', shape: (value, { names }) => toSeries(value, names) },
  table: { prop: 'rows', shape: (value, { columns }) => Array.isArray(columns) && toRows(value, columns) },
  card: { prop: 'value', shape: (value, _, unit) => toCardValue(value, unit) },
}

/** Replaces `"@field"` with that field of the last code run. Gives nothing if the run has no such field. */
export function fillFromCode(written: WrittenComponent, toolbox: Toolbox): Filled | undefined {
  const { type, props } = written
  if (type === 'card' && Array.isArray(props.figures)) return fillFigures(props, props.figures, toolbox)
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

/** Each key figure is filled like a card's value. The card says that code computed it only if that holds for all. */
function fillFigures(props: Fields, written: unknown[], toolbox: Toolbox): Filled | undefined {
  const filled = written.map((figure) => {
    const { label, value } = isFields(figure) ? figure : {}
    return fillFromCode({ type: 'card', props: { label, value } }, toolbox)
  })
  if (filled.includes(undefined)) return undefined
  const isComputed = filled.every((figure) => figure?.origin)
  return {
    type: 'card',
    props: { ...props, figures: filled.map((figure) => figure?.props) },
    ...(isComputed && { origin: 'code' }),
  }
}
