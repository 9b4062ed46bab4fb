import { isFields, type Fields } from '../json'
import { definitionOf, isComponentType, type ComponentType } from '../kit'
import { queryOf } from '../query/query'
import { parseComponent, unfilled, type KitComponent, type ScreenSpec } from './spec'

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
  return { type, props: isFields(head) ? { ...rest, ...head } : definitionOf(type).expand(head, rest) }
}

export function shortenComponent({ type, props }: Pick<KitComponent, 'type' | 'props'>): Fields {
  const [head, rest] = definitionOf(type).shorten(props)
  return { [type]: head, ...rest }
}

const inKeyOrder = (_: string, value: unknown): unknown =>
  isFields(value) ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))) : value

function meaningOf(written: Fields): string {
  const expanded = expandComponent(JSON.parse(JSON.stringify(written)))
  return JSON.stringify(parseComponent({ ...expanded, id: '' }), inKeyOrder)
}

/** What the shorthand cannot say, such as a film whose title ends in a year, stays in the long form. */
function shortenExactly(component: KitComponent): Fields {
  const { type, props } = unfilled(component) ?? component
  const short = shortenComponent({ type, props })
  return meaningOf(short) === meaningOf({ type, props }) ? short : { type, props }
}

/** The reply that a model would write for this screen. */
export const toShorthand = ({ title, components }: ScreenSpec): string =>
  JSON.stringify({ title, ui: components.map(shortenExactly) })
