import { dayOf } from '@va/contract/day'
import { isFields } from '@va/contract/json'
import type { SqlConnection } from '../../../ports'

/** Lets an edit of a record withhold what a model wrote from it, as a deletion does. */
export const dateReads = [
  'CREATE INDEX records_by_change ON records (updated_at)',
  upgradeIn('turns', 'reads', 'created_at'),
  upgradeIn('turns', 'button_reads', 'created_at'),
  upgradeIn('saved_screens', 'reads', 'saved_at'),
  upgradeIn('threads', 'opening', 'created_at', '$.reads'),
  // An offer was an event or a film, so its tie to the records can go.
  `UPDATE preferences SET value = (SELECT json_group_object(draft.key, json_remove(draft.value, '$.offer.reads.records'))
    FROM json_each(preferences.value) AS draft) WHERE key = 'drafts'`,
]

function upgradeIn(
  table: string,
  column: string,
  time: string,
  path = '$',
): (query: SqlConnection['query']) => Promise<void> {
  return async (query) => {
    const rows = await query(`SELECT id, ${time}, ${column} -> '${path}' AS old FROM ${table} WHERE old <> '{}'`)
    const upgraded = rows.map(([id, at, json]) => [id, upgradeReads(JSON.parse(String(json)), String(at))])
    await query(
      `UPDATE ${table} SET ${column} = json_set(${column}, '${path}', new.value -> 1)
        FROM json_each(?) AS new WHERE ${table}.id = new.value ->> 0`,
      [JSON.stringify(upgraded)],
    )
  }
}

/** From the first release's form, which has no times. `readAt` is when the turn was asked or the screen saved. */
export function upgradeReads(reads: unknown, readAt: string): unknown {
  if (!isFields(reads)) return reads
  const upgraded = { ...reads }
  if (reads.calendar) upgraded.calendar = dayOf(new Date(readAt))
  if (isFields(reads.records)) {
    const { ids, summed, listed } = reads.records
    const totals = isFields(summed) && { totals: { count: summed.count, asOf: readAt } }
    upgraded.records = { ids, asOf: readAt, ...totals, ...(isFields(listed) && { hasUnknown: true }) }
  }
  return upgraded
}
