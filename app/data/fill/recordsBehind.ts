import type { Day } from '@va/contract/day'
import type { SpendingQuery } from '@va/contract/query/query'
import type { Db } from '../db/database'
import type { RecordFilter } from '../query/select'
import { selectSpending } from './selectSpending'

/** Selects exactly the records that a query's figures add up, or those of the lines with these labels. */
export async function recordsBehind(
  db: Db,
  query: SpendingQuery,
  labels: string[] | undefined,
  today: Day,
): Promise<RecordFilter> {
  const { by, top, sort, ...terms } = query
  const filter: RecordFilter = { ...terms, kind: 'spending' }
  if (by && labels) return { ...filter, groups: { by, labels } }
  if (!by && !top) return filter

  const lines = (await selectSpending(db, query, today)).flatMap((selection) => selection.lines)
  return by
    ? { ...filter, groups: { by, labels: lines.map(({ label }) => label) } }
    : { ...filter, ids: lines.flatMap(({ record }) => record?.id ?? []) }
}
