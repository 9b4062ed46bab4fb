import type { Fields } from '@va/contract/json'
import type { WrittenComponent } from '@va/contract/screen/shorthand'
import type { KitComponent } from '@va/contract/screen/spec'
import type { Toolbox } from '../../tools/createToolbox'
import { toCell, toRows, toSeries } from './computedShapes'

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
