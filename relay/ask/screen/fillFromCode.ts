import { isFields, mapItems, type Fields } from '@va/contract/kit/fields'
import { limits } from '@va/contract/limits'
import type { KitComponent } from '@va/contract/screen'
import type { WrittenComponent } from '@va/contract/shorthand'
import type { Toolbox } from '../../tools/createToolbox'

type Filled = WrittenComponent & Pick<KitComponent, 'origin' | 'coverage'>

/** `shape` fits a computed value to the prop. What does not fit is left for validation to refuse. */
type Fillable = { prop: string; shape: (value: unknown, props: Fields, suffix: string) => unknown }

const fillable: Partial<Record<WrittenComponent['type'], Fillable>> = {
  chart: { prop: 'series', shape: (value) => mapItems(asList(value), toPoint) },
  table: { prop: 'rows', shape: (value, { columns }) => mapItems(asList(value), (row) => toRow(row, columns)) },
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

const asList = (value: unknown): unknown => (isFields(value) ? Object.entries(value) : value)

/** Fifteen digits are all that a float holds, so this removes only noise, as in 0.30000000000000004. */
const toCell = (value: unknown): unknown => {
  if (typeof value === 'number') return Number.isInteger(value) ? value : Number(value.toPrecision(15))
  return typeof value === 'boolean' ? String(value) : value
}

function toPoint(item: unknown): unknown {
  const pair = toRow(item, ['label', 'value'])
  if (!Array.isArray(pair) || pair.length !== 2) return undefined
  const [label, value]: unknown[] = pair
  // `toFixed` gives a string.
  return { label, value: typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value) ? Number(value) : value }
}

const nameKey = (name: unknown): unknown =>
  typeof name === 'string' ? name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '') : name

/** An object's fields go to the columns of the same name, and the rest in order if as many of each are left. */
function toRow(item: unknown, columns: unknown): unknown {
  if (!isFields(item) || !Array.isArray(columns)) return mapItems(item, toCell)
  const names = columns.slice(0, limits.columns).map(nameKey)
  const fields = Object.entries(item).map(([key, value]) => ({ name: nameKey(key), value }))
  const named = names.map((name) => fields.find((field) => field.name === name))
  const spare = fields.filter((field) => !named.includes(field))
  const unnamed = named.filter((field) => !field).length
  if (unnamed > 0 && unnamed !== spare.length) return undefined
  return named.map((field) => toCell((field ?? spare.shift())?.value))
}
