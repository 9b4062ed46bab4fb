import { withResult } from '@va/contract/screen/stored'
import { expandComponent } from '@va/contract/screen/shorthand'
import { parseComponent } from '@va/contract/screen/spec'
import { randomUUID } from 'node:crypto'
import { openStores } from '../../app/data/account/openStores'
import { resolve } from '../../app/data/query/resolve'
import { putRecords } from '../../app/data/ledger/records'
import { UserRecord } from '../../app/data/ledger/userRecord'
import type { Calendar } from '../../app/ports'
import { memoryStorage } from './memoryStorage'

export const today = '2027-03-27'
const now = () => new Date(`${today}T12:00`)

/** An account on real SQLite. A record is 10.00 EUR spent today, unless it says otherwise. */
export async function openRecords(list: Record<string, unknown>[] = [], calendar = {} as Calendar) {
  const storage = await memoryStorage()
  const createdAt = now().toISOString()
  const ports = { now, newId: randomUUID, calendar }
  const stores = await openStores(storage, { id: 'user', authProviderId: 'email:user', createdAt }, ports)
  const whole = list.map((record, i) =>
    UserRecord.assert({
      id: `r${i}`,
      title: 'Something',
      date: today,
      createdAt,
      updatedAt: createdAt,
      ...(!record.kind && { kind: 'spending', amount: 1000, currency: 'EUR' }),
      ...record,
    }),
  )
  await stores.database.write([], (db) => putRecords(db, whole))
  /** What is drawn for a component as a model writes it: one for each currency. */
  async function show(written: object, day = today) {
    const { component } = parseComponent({ ...expandComponent(written), id: 'c' })!
    return withResult(component, (await resolve({ components: [component] }, { stores, ports }, day)).c)
  }
  const fill = (type: string, props: object) => show({ type, props })
  return { sql: storage.sql, stores, ports, records: stores.records, fill, show }
}
