import { type } from 'arktype'
import { Day } from '../schemas'
import { isFields, withoutNulls, type Fields } from '../json'
import { definitionOf, isComponentType, type ComponentType, type PropsOf } from '../kit'
import { validItems } from '../kit/fields'
import { limits } from '../limits'
import { withoutMarkup, type Markup } from '../markup/component'
import { CitedSource } from '../markup/plainText'
import { Typeset } from '../markup/typeset'
import { Picture } from '../pictures'
import { Budgeted, Conversion, Money, Recurring, Tracked } from '../query/findings'
import { expandSpending } from '../query/query'
import { queryOf } from '../query/meaning'
import { lacksNames } from './curves'

const Origin = type("'records' | 'calendar' | 'code' | 'forecast' | 'films'")
export type Origin = typeof Origin.infer

/** What a filled component's figures cover. */
export const Coverage = type({
  '+': 'delete',
  /** How many records or events are behind the figures. */
  'count?': 'number',
  /** How many there are in all, where the figures cover only `count` of them. */
  'of?': 'number',
  'from?': 'string',
  'to?': 'string',
  'currency?': 'string',
  /** The exact sum of the records, as an `Amount`. */
  'total?': 'number.integer',
  /** The refunds that were taken off it, and the income that is in it. */
  'refunds?': 'number.integer',
  'income?': 'number.integer',
  /** With `in`: whose rates were used, and on what. The figures are then approximate. */
  'converted?': { source: 'string', amounts: Conversion.array() },
  /** What is in no figure because it has no rate, or is not in the budget's currency. */
  'leftOut?': Money.array(),
  /** For each item of a checklist of plans: the plan, and the day that its box ticks off. */
  'plans?': type({ id: 'string', day: Day }).array(),
  'recurring?': Recurring,
  'budget?': Budgeted,
  'tracked?': Tracked,
  /** It changes when the records behind the figures do. */
  'checksum?': 'number',
  /** With `per`: the average as an `Amount`, and how many days, weeks, months or records it is over. */
  'average?': { amount: 'number.integer', over: 'number' },
  /** With `vs`: the other period, its total or average, and its figure for each line. They stop at `upTo`. */
  'vs?': {
    'from?': 'string',
    'to?': 'string',
    'upTo?': 'string',
    amount: 'number.integer',
    count: 'number',
    lines: 'number[]',
  },
  /** The parts of `except` that name no category or payee. */
  'unknown?': 'string[]',
  /** The parts of `payee` and `account` that name none, and the accounts that there are. */
  'unnamed?': { payees: 'string[]', accounts: 'string[]', known: 'string[]' },
  /** Why there is nothing to show. */
  'gap?': "'no_records' | 'no_match' | 'no_budget' | 'not_connected' | 'outside_window' | 'unreadable'",
  /** The user's own categories or trackers, offered after `no_match`. */
  'categories?': 'string[]',
  /** The service whose data this is, to be named beside it. */
  'credit?': { name: 'string', 'url?': 'string' },
})
export type Coverage = typeof Coverage.infer

/** A model cannot reach what sits outside `props`. */
const Envelope = type({
  '+': 'delete',
  type: 'string',
  id: 'string',
  props: 'unknown',
  'origin?': Origin,
  'coverage?': Coverage,
  'marked?': 'true',
  'typeset?': 'unknown',
  'sources?': validItems(CitedSource),
  'pictures?': validItems(Picture),
  /** Their subjects may be private, so they are loaded only once the user has allowed that. */
  'heldPictures?': validItems(Picture),
})

export type KitComponent<T extends ComponentType = ComponentType> = {
  [K in T]: {
    type: K
    id: string
    props: PropsOf<K>
    origin?: Origin
    coverage?: Coverage
    pictures?: Picture[]
    heldPictures?: Picture[]
  } & Markup
}[T]

export type ScreenSpec = { version: 1; title: string; components: KitComponent[] }

export type ParsedComponent = {
  component: KitComponent
  /** Some rows, pins or items were not valid and were left out. */
  trimmed: boolean
}

/** Validates one long-form component, or gives nothing if it cannot be shown. */
export const parseComponent = (value: unknown): ParsedComponent | undefined => parse(value, false)

/** The same for some items of a component that is still being written. One with a query has no parts. */
export function parsePart(value: unknown): ParsedComponent | undefined {
  const parsed = parse(value, true)
  return parsed && queryOf(parsed.component) ? undefined : parsed
}

function parse(value: unknown, isPart: boolean): ParsedComponent | undefined {
  const envelope = Envelope(value)
  if (envelope instanceof type.errors || !isComponentType(envelope.type)) return undefined
  const present = withoutNulls(envelope.props)
  if (!isFields(present)) return undefined
  const written = expandSpending(present)
  const definition = definitionOf(envelope.type)
  const props = ((isPart && definition.partProps) || definition.props)(written)
  if (props instanceof type.errors) return undefined
  if (queryOf({ props }) && hasUnknownKey(props, written)) return undefined
  // One figure has no series.
  if (envelope.type === 'card' && queryOf({ props })?.split) return undefined
  // Paths that are not valid cost only themselves: the formulas then show as their source.
  const { typeset: given, ...rest } = envelope
  const typeset = given === undefined ? undefined : Typeset(given)
  const component = { ...rest, props, ...(typeset && !(typeset instanceof type.errors) && { typeset }) }
  return { component: component as KitComponent, trimmed: hasFewerItems(props, written) }
}

/** Reads a whole screen, keeping its valid components. */
export function parseScreen(value: unknown): ScreenSpec | undefined {
  if (!isFields(value) || typeof value.title !== 'string' || !Array.isArray(value.components)) return undefined
  const components = value.components
    .slice(0, limits.components)
    .flatMap((each) => parseComponent(each)?.component ?? [])
  return { version: 1, title: value.title, components: components.filter((each) => !lacksNames(each, components)) }
}

const longestId = 64

/** The id that a component keeps for good: the one that it was given if that will do as a key, or else a new one. */
export function unusedId(given: unknown, used: Set<string>): string {
  const id = typeof given === 'string' || typeof given === 'number' ? String(given) : ''
  if (id.trim() !== '' && id.length <= longestId && !used.has(id) && !(id in Object.prototype)) return id
  let number = used.size + 1
  while (used.has(`c${number}`)) number += 1
  return `c${number}`
}

/** The component as the model named it: its query, without the values and marks that were filled in. */
export function unfilled({ type, id, props }: KitComponent): KitComponent | undefined {
  return parseComponent({ type, id, props: definitionOf(type).unfilled?.(props) ?? props })?.component
}

/** The component in words: what a screen reader says, and what is shared or copied. */
export function componentToText(component: KitComponent): string {
  const { type, props, typeset } = withoutMarkup(component)
  return definitionOf(type).toText(props, typeset)
}

/** Keys that say nothing about which data is meant. */
const harmlessKeys = ['id', 'title', 'origin', 'coverage']

/** Beside a query, a key such as `exclude` may change what was meant, so ignoring it would give a wrong figure. */
const hasUnknownKey = (kept: Fields, written: Fields): boolean =>
  Object.keys(written).some((key) => !Object.hasOwn(kept, key) && !harmlessKeys.includes(key))

const hasFewerItems = (kept: Fields, written: Fields): boolean =>
  Object.entries(kept).some(([key, items]) => {
    const before = written[key]
    return Array.isArray(items) && Array.isArray(before) && items.length < before.length
  })
