import { isFields, isSameJson, omit, type Fields } from '../json'
import { definitionOf, isComponentType, type ComponentType } from '../kit'
import { queryOf } from '../query/meaning'
import { expandSpending } from '../query/query'
import { growthOf } from './parts'
import { parseComponent, unfilled, type KitComponent, type ParsedComponent, type ScreenSpec } from './spec'

export type WrittenComponent = { type: ComponentType; props: Fields }

/**
 * Turns what a model wrote, in shorthand or long form, into long-form props that still need validating.
 * Values that only a filler may set are already gone.
 */
export function expandComponent(written: unknown): WrittenComponent | undefined {
  if (!isFields(written)) return undefined
  const expanded = fromLongForm(written) ?? fromShorthand(written)
  return (
    expanded && { type: expanded.type, props: definitionOf(expanded.type).unfilled?.(expanded.props) ?? expanded.props }
  )
}

function fromLongForm({ type, props, ...rest }: Fields): WrittenComponent | undefined {
  if (typeof type !== 'string' || !isComponentType(type)) return undefined
  if (!isFields(props)) return { type, props: rest }
  // A key that strayed outside `props` still stands beside the query.
  return { type, props: queryOf({ props }) ? { ...rest, ...props } : props }
}

function fromShorthand(written: Fields): WrittenComponent | undefined {
  const type = 'type' in written ? undefined : Object.keys(written).find(isComponentType)
  if (!type) return undefined
  const { [type]: head, ...rest } = written
  const props = isFields(head) ? { ...rest, ...head } : definitionOf(type).expand(head, rest)
  const isOverwritten = (key: string): boolean => key in rest && key in props && !isSameJson(rest[key], props[key])
  return queryOf({ props: expandSpending(props) }) && selectingKeys.some(isOverwritten) ? undefined : { type, props }
}

/** A head may fill these. In `{"chart":"bar","spending":"all","kind":"income"}` it would hide a key that we do not know. */
const selectingKeys = ['kind', 'spending', 'records', 'measurements', 'calendar']

/** What is drawn as it is written comes last, so that a model which imitates this moves nothing with a late title. */
export function shortenComponent({ type, props }: Pick<KitComponent, 'type' | 'props'>): Fields {
  const [head, rest] = definitionOf(type).shorten(props)
  const { lists = [], words = '' } = growthOf(type) ?? {}
  const written = { [type]: head, ...rest }
  const grown = lists.filter((key) => Array.isArray(written[key]))
  return queryOf({ props }) ? written : { ...omit(written, ...grown, words), ...written }
}

/** Validates what a model wrote, with nothing filled in. */
export const parseWritten = (written: Fields, id = ''): ParsedComponent | undefined =>
  parseComponent({ ...expandComponent(JSON.parse(JSON.stringify(written))), id })

/** The component's shorthand, without what a device, the forecast or the film dataset filled in. */
export function asWritten(component: KitComponent): Fields {
  const written = shortenComponent(unfilled(component) ?? component)
  const isKept = ([key, value]: [string, unknown]): boolean =>
    value !== undefined && !(component.origin === 'forecast' && key === 'days')
  return Object.fromEntries(Object.entries(written).filter(isKept))
}

/** The key of the shorthand whose value code computed. */
export function computedKey(component: KitComponent): string | undefined {
  const written = component.origin === 'code' ? shortenComponent(component) : {}
  return ['series', 'rows', 'value'].find((key) => written[key])
}

/** What the shorthand cannot say, such as a film whose title ends in a year, stays in the long form. */
function shortenExactly(component: KitComponent): Fields {
  const { type, props } = unfilled(component) ?? component
  const short = shortenComponent({ type, props })
  return isSameJson(parseWritten(short), parseWritten({ type, props })) ? short : { type, props }
}

/** The reply that a model would write for this screen. */
export const toShorthand = ({ title, components }: ScreenSpec): string =>
  JSON.stringify({ title, ui: components.map(shortenExactly) })
