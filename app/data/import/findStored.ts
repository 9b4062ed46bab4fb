import { batchesOf } from '@va/contract/lists'
import { sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import type { UserRecord } from '../ledger/userRecord'

const batch = 5000

/** Those of the records that the device has already, by id or by import key. */
export async function findStored(db: Db, records: UserRecord[]): Promise<Set<UserRecord | undefined>> {
  const stored = new Set<UserRecord | undefined>()
  for (const some of batchesOf(records, batch)) {
    const keys = some.map(({ id, importKey }) => [id, importKey])
    const places = await db.values<[number]>(sql`
      SELECT key FROM json_each(${JSON.stringify(keys)})
      WHERE EXISTS (SELECT 1 FROM records WHERE records.id = value ->> 0)
        OR EXISTS (SELECT 1 FROM records WHERE import_key = value ->> 1)`)
    for (const [place] of places) stored.add(some[place])
  }
  return stored
}
