import { dayOf, type Day } from '@va/contract/day'
import { plainAmount } from '@va/contract/money'
import { sql } from 'drizzle-orm'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { openDatabase } from '../../app/data/db/database'
import { csvLines } from '../../app/data/import/exportCsv'
import { planImport, previewImport, type ImportContext } from '../../app/data/import/previewImport'
import { readSheet } from '../../app/data/import/sheet/sheet'
import { storeImport } from '../../app/data/import/storeImport'
import { removeIfUnused } from '../../app/data/ledger/accounts'
import { budgetId, budgetStore } from '../../app/data/ledger/budgets'
import { deleteRecords } from '../../app/data/ledger/records'
import type { Ports } from '../../app/ports'
import { accounts, budgets, recordsOf } from '../household'

/** Starts the id of each sample account, plan, note and measurement. */
const mark = 'sample-'

/** The household up to today: a bank's file with no categories, and the rest in the form of the app's own export. */
export function sampleFiles(today: Day): Record<string, string> {
  const all = recordsOf(today)
  const payments = Object.entries(accounts).flatMap(([id, name], i) =>
    all.flatMap(({ accountId, kind, date, title, payee, amount }) => {
      if (accountId !== id || !amount) return []
      const sum = plainAmount(amount, 'GBP')
      const text = [...new Set([payee, title])].join(' ').toUpperCase()
      return [[name, `5550010${i}`, date, text, ...(kind === 'income' || kind === 'refund' ? ['', sum] : [sum, ''])]]
    }),
  )
  const others = all
    .filter(({ amount }) => !amount)
    .map(({ kind, date, title, body = '', value = '', unit = '', time, repeat }, i) => [
      kind,
      date,
      title,
      body,
      mark + i,
      JSON.stringify({ time, repeat }),
      value,
      unit,
    ])
  return {
    'bank.csv': csvLines([
      ['Account name', 'Account number', 'Date', 'Description', 'Paid out (GBP)', 'Paid in (GBP)'],
      ...payments,
    ]),
    'export.csv': csvLines([['Kind', 'Date', 'Title', 'Note', 'Record ID', 'Details', 'Measured', 'Unit'], ...others]),
  }
}

export async function addSamples({ stores, ports }: ImportContext): Promise<void> {
  const context = { stores, ports: { ...ports, newId: () => mark + ports.newId() } }
  for (const [name, text] of Object.entries(sampleFiles(dayOf(ports.now())))) {
    const bytes = new TextEncoder().encode(text)
    const sheet = await readSheet({ name, size: bytes.length, read: async (first) => bytes.subarray(0, first) })
    const preview = await previewImport(await planImport(sheet, {}, context))
    // No sample merges with a record of the user's or changes one, so removing the samples takes nothing along.
    await storeImport({ ...preview, lines: preview.lines.filter(({ replaces }) => !replaces), changes: [] }, context)
  }
  const stored = budgetStore(stores.database, ports.now)
  const own = new Set((await stored.list()).map(({ id }) => id))
  for (const budget of budgets) if (!own.has(budgetId(budget))) await stored.save(budget)
}

export async function removeSamples({ stores, ports }: ImportContext): Promise<void> {
  const marked = `${mark}%`
  await stores.database.erase(['records'], async (db) => {
    const ids = await db.values<[string]>(
      sql`SELECT id FROM records WHERE id LIKE ${marked} OR (account_id LIKE ${marked} AND row_key NOT NULL)`,
    )
    await deleteRecords(db, ids.flat())
    await removeIfUnused(db, (await db.values<[string]>(sql`SELECT id FROM accounts WHERE id LIKE ${marked}`)).flat())
  })
  const stored = budgetStore(stores.database, ports.now)
  for (const { id, amount } of await stored.list())
    if (budgets.some((sample) => budgetId(sample) === id && sample.amount === amount)) await stored.remove(id)
}

type State = { status: 'closed' | 'absent' | 'present' | 'changing'; failure?: string }

/** What `toggle` would do, where it can be used. */
export const samplesLabels: Partial<Record<State['status'], string>> = {
  absent: 'Add sample records',
  present: 'Remove sample records',
}

/**
 * The app knows nothing of samples. While they are `changing` it must be unmounted, which closes its storage, and the
 * change is made just before that.
 */
export function sampleRecords(
  real: Ports,
): Pick<Ports, 'openStorage'> & { state: StoreApi<State>; toggle: () => void } {
  const state = createStore<State>(() => ({ status: 'closed' }))
  return {
    state,
    toggle: () => state.setState({ status: 'changing', failure: undefined }),
    async openStorage(authProviderId) {
      const storage = await real.openStorage(authProviderId)
      if (typeof storage === 'string') return storage
      // A new account has no tables yet.
      const [found] = await storage.sql
        .query('SELECT 1 FROM records WHERE id GLOB ? LIMIT 1', [`${mark}*`])
        .catch(() => [])
      state.setState({ status: found ? 'present' : 'absent' })
      const change = found ? removeSamples : addSamples
      return {
        ...storage,
        async close() {
          try {
            if (state.getState().status === 'changing')
              await change({ stores: { database: await openDatabase(storage.sql) }, ports: real })
          } catch (error) {
            state.setState({ failure: `Couldn't change the sample records. ${String(error)}` })
          }
          await storage.close()
          state.setState({ status: 'closed' })
        },
        erase: () => storage.erase().then(() => state.setState({ status: 'closed' })),
      }
    },
  }
}
