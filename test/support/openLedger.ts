import { plainAmount } from '@va/contract/money'
import { randomUUID } from 'node:crypto'
import { openStores } from '../../app/data/account/openStores'
import { readBackup } from '../../app/data/backup/readBackup'
import { restoreBackup } from '../../app/data/backup/restoreBackup'
import { writeBackup } from '../../app/data/backup/writeBackup'
import { exportCsv } from '../../app/data/import/exportCsv'
import type { PlanChoices } from '../../app/data/import/plan'
import { planImport, previewImport, type RowEdits } from '../../app/data/import/previewImport'
import { readSheet } from '../../app/data/import/sheet/sheet'
import { storeImport } from '../../app/data/import/storeImport'
import { eachRecordBatch, putRecords } from '../../app/data/ledger/records'
import type { UserRecord } from '../../app/data/ledger/userRecord'
import { memoryStorage } from './memoryStorage'
import { pickedFile } from './pickedFile'

/** A British device on real SQLite, with a clock that moves a second at each look. A file's lines may be indented. */
export async function openLedger(records: UserRecord[] = [], stored?: Awaited<ReturnType<typeof memoryStorage>>) {
  const storage = stored ?? (await memoryStorage())
  let time = Date.parse('2027-03-15T10:00:00Z')
  const ports = {
    now: () => new Date((time += 1000)),
    newId: randomUUID,
    region: () => ({ locale: 'en-GB', currency: 'GBP' }),
  }
  const stores = await openStores(storage, { id: 'user', authProviderId: 'email:user', createdAt: '' }, ports)
  const { database } = stores
  await database.write([], (db) => putRecords(db, records))

  async function preview(content: string | Uint8Array, choices: PlanChoices = {}, edits: RowEdits = {}) {
    const sheet = await readSheet(pickedFile(typeof content === 'string' ? content.replace(/\n {2,}/g, '\n') : content))
    return previewImport(await planImport(sheet, choices, { stores, ports }), edits)
  }
  async function all() {
    const all: UserRecord[] = []
    await database.read((db) => eachRecordBatch(db, (batch) => all.push(...batch)))
    return all
  }
  return {
    ...storage,
    ...stores,
    ports,
    moveClock: (days: number) => void (time += days * 86_400_000),
    preview,
    all,
    take: async (...file: Parameters<typeof preview>) => storeImport(await preview(...file), { stores, ports }),
    exported: async () => (await exportCsv(database)).bytes,
    backup: () => writeBackup(stores, ports.now()),
    restore: async (zip: Uint8Array) => restoreBackup(stores, await readBackup(pickedFile(zip))),
    /** The first record with this title, or with these words in its bank text. */
    find: async (words: string) =>
      (await all()).find(({ title, bankText }) => title === words || bankText?.includes(words))!,
    /** Types a record. */
    log: (title: string, amount: number, date: string, more = {}) =>
      stores.records.save(randomUUID(), { kind: 'spending', currency: 'GBP', title, amount, date, ...more }),
    /** Each record in a line, in order of date. */
    lines: async () =>
      (await all())
        .map(({ date, kind, amount, currency, title, category }) =>
          [date.slice(5), kind, amount && plainAmount(amount, currency!), title, category && `(${category})`]
            .filter(Boolean)
            .join(' '),
        )
        .sort(),
  }
}
