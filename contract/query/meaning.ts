// What a valid query asks for. It is apart from the schemas, so that Home draws its pins without them.
import type { Repeating } from './findings'
import type { Query, QueryProps, SpendingQuery } from './query'

/** The query of a component that names the user's data. */
export function queryOf({ props }: { props: object }): Query | undefined {
  const { spending, records, measurements, calendar }: QueryProps = props
  if (spending) return { source: 'spending', ...spending }
  if (measurements) {
    // A tracker's name is its category, so one that the user picks in its place applies in the same way.
    const { name, ...terms } = measurements
    return { source: 'measurements', category: name, ...terms }
  }
  if (!records) return calendar && { source: 'calendar', ...calendar }
  const { kind, ...terms } = records
  return { source: `${kind}s`, ...terms }
}

/** Such groups have no order of their own, as days and months do. */
export const isByName = (by?: string): boolean => by === 'category' || by === 'payee' || by === 'account'

/** With other groups, a comparison or an average of records, `recurring` only narrows the records that are summed. */
export const listsRecurring = ({ recurring, by = 'payee', split, vs, per }: SpendingQuery): boolean =>
  recurring === true && by === 'payee' && !split && !vs && per !== 'record'

const inYear = { day: 365, week: 52, month: 12, record: 1 }

/** What repeating payments come to in a year, or in the unit that was asked for. */
export const costOf = (payments: Repeating[], per?: SpendingQuery['per']): number =>
  payments.reduce((sum, { yearly }) => sum + yearly, 0) / (per ? inYear[per] : 1)
