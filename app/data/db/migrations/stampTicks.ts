import CRC32 from 'crc-32'
import type { SqlConnection } from '../../../ports'
import { stampOfOldTick, stateValues } from '../../backup/stateFields'

/** An answer's screen is held by the last of its turns, which `max` picks. */
const states = `SELECT subject, id, state FROM (
  SELECT 'answers' AS subject, ifnull(edit ->> 'of', id) AS id, screens.state, max(position)
    FROM turns JOIN screens USING (id) WHERE spec NOTNULL GROUP BY 2
  UNION ALL SELECT 'saved', turn_id, state, 0 FROM saved_screens JOIN screens USING (id)
) WHERE instr(state, '[')`

/** Notes the ticks that are here, so that one which is taken away later is not brought back by an older backup. */
export async function stampTicks(query: SqlConnection['query']): Promise<void> {
  const plans = await query("SELECT 'records', id, json_array(done) FROM records WHERE kind = 'plan' AND done NOTNULL")
  const rows = [...(await query(states)), ...plans].map(([subject, id, json]) => {
    const values = subject === 'records' ? { done: String(json) } : stateValues(JSON.parse(String(json)))
    const version: Record<'fields' | 'sums', Record<string, unknown>> = { fields: {}, sums: {} }
    for (const [field, value] of Object.entries(values)) {
      const stamp = stampOfOldTick(field, value)
      if (!stamp) continue
      version.fields[field] = { stamps: [stamp] }
      version.sums[field] = CRC32.str(value)
    }
    return [subject, id, version]
  })
  await query('INSERT OR IGNORE INTO versions SELECT value ->> 0, value ->> 1, 0, value -> 2 FROM json_each(?)', [
    JSON.stringify(rows),
  ])
}
