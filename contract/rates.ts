import { type } from 'arktype'
import { Day } from './schemas'

/** Both are the same for everyone, so asking for one names no currency or date of the user's. */
export const rateTables = ['all', 'recent'] as const
export type RateTableName = (typeof rateTables)[number]

/** What a euro bought of each currency on every day from `from` to `to`: `1.1789,1.179,,,1.17`, with none at weekends. */
export const RateTable = type({
  '+': 'delete',
  source: '0 < string <= 100',
  from: Day,
  to: Day,
  rates: type.Record('string', type(/^[\d.,]*$/).as<string>()),
}).narrow(({ from, to }) => from >= '1999' && from <= to && to < '2200')
export type RateTable = typeof RateTable.infer
