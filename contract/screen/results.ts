import { type } from 'arktype'
import { Day } from '../schemas'
import { AgendaItem } from '../kit/agenda'
import { EachKey } from '../query/query'
import { Coverage, type KitComponent } from './spec'

/** The props that the device fills in. */
const Values = type({
  '+': 'delete',
  /** The query as it ran, with its days fixed and its grouping chosen. On the 1st, `this-month..yesterday` ends before it begins. */
  'spending?': EachKey,
  'value?': 'string',
  'unit?': 'string',
  'series?': type({ label: 'string', value: 'number', 'values?': '(number | null)[]' }).array(),
  'names?': 'string[]',
  'stacked?': 'true',
  'columns?': 'string[]',
  'rows?': 'string[][]',
  'items?': type('string').or(AgendaItem).array(),
})

const Part = type({ values: Values, coverage: Coverage })
export type ResultPart = typeof Part.infer

/** What one component's query gave. It never leaves the device. */
export const Result = type({
  '+': 'delete',
  origin: "'records' | 'calendar'",
  /** When it was read, as an ISO instant. */
  at: 'string',
  /** The day that its relative periods were counted from. */
  'today?': Day,
  /** The category that the user picked after the query matched nothing. */
  'category?': 'string',
  /** The state of the records that it was read from. While that lasts, it cannot be outdated. */
  'revision?': 'number',
  /** One for each currency or unit, the main one first, because those are never added together. */
  parts: Part.array().atLeastLength(1),
})
export type Result = typeof Result.infer

/** By component id. A component with no query has none. */
export type Results = Record<string, Result>

/** The reverse of `withResult`: the result in a filled component and its copies for further currencies. */
export const resultIn = (filled: KitComponent[], at: string): Result => ({
  origin: filled[0]?.type === 'agenda' ? 'calendar' : 'records',
  at,
  parts: filled.map(({ props, coverage }) => ({
    values: Values.assert(props),
    coverage: coverage ?? { gap: 'unreadable' },
  })),
})
