import { dayOf, type DayRange } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { toAmount, type Amount } from '@va/contract/money'
import { truncate } from '@va/contract/text'
import type { Ports } from '../../ports'
import type { Stores } from '../account/openStores'
import { inSlices } from '../files/files'
import type { UserRecord } from '../ledger/userRecord'
import { exportReader, findExportColumns, type ExportColumns } from './exportCsv'
import { findStored } from './findStored'
import { readStatement, rowId, settleReading, titleKeys, type ReadingContext } from './readStatement'
import type { SheetRow } from './sheet/cells'
import type { Sheet } from './sheet/sheet'
import type { ImportChoices, Reading, SkipReason, Statement } from './statement'

export type Preview = Reading & {
  records: UserRecord[]
  /** The spending among the records. */
  totals: { currency: string; count: number; amount: Amount }[]
  period?: DayRange
  skipped: Partial<Record<SkipReason, SheetRow[]>>
}

type Context = { stores: Pick<Stores, 'database' | 'records'>; ports: Pick<Ports, 'now' | 'region'> }

/** Works out all that an import would do, and stores nothing. */
export async function previewImport(
  sheet: Sheet,
  choices: ImportChoices,
  { stores, ports }: Context,
): Promise<Preview> {
  const { locale, currency: local } = ports.region()
  const currencies = [...new Set([...(await stores.records.currencies()), ...(local ? [local] : [])])]
  const context = { today: dayOf(ports.now()), locale, currencies, choices }
  const now = ports.now().toISOString()
  const own = findExportColumns(sheet.columns)
  const { reading, found, skipped } = await (own
    ? readExport(sheet, context, own, now)
    : readSpending(sheet, context, now))

  const stored = await stores.database.read((db) => findStored(db, [...found.keys()]))
  const records: UserRecord[] = []
  await inSlices(found, ([record, row]) =>
    stored.has(record) ? (skipped.duplicate ??= []).push(row) : records.push(record),
  )
  return { ...reading, records, skipped, ...(await summarise(records)) }
}

type Found = Pick<Statement, 'reading' | 'skipped'> & { found: Map<UserRecord, SheetRow> }

async function readExport(sheet: Sheet, context: ReadingContext, own: ExportColumns, now: string): Promise<Found> {
  const { date, title, amount, currency, category, body: note } = own
  const columns = { date, title, amount, currency, category, note, credit: null, direction: null }
  const { reading, entries } = await settleReading({ ...sheet, known: { columns } }, context)
  const read = exportReader(sheet, reading, own, now)
  const found: Found['found'] = new Map()
  const skipped: Found['skipped'] = sheet.titleRows.length > 0 ? { summary: sheet.titleRows } : {}
  await inSlices(entries, (entry) => {
    const outcome = read(entry)
    if (typeof outcome === 'string') (skipped[outcome] ??= []).push(entry.row)
    else found.set(outcome, entry.row)
  })
  return { reading, found, skipped }
}

async function readSpending(sheet: Sheet, context: ReadingContext, now: string): Promise<Found> {
  const { reading, rows, skipped } = await readStatement(sheet, context)
  const keysOf = titleKeys(sheet)
  const found: Found['found'] = new Map()
  await inSlices(rows, (row) => {
    const { source, date, amount, currency, payee, note, category = '' } = row
    if (row.direction !== 'out') return void (skipped.income ??= []).push(source)
    const title = truncate(payee, limits.recordTitleCharacters)
    const body = [title !== payee && payee, note].filter(Boolean).join('\n')
    const record: UserRecord = {
      id: rowId(sheet, source),
      kind: 'spending',
      title: title || 'Spending',
      amount,
      currency,
      date,
      category: truncate(category, limits.recordCategoryCharacters) || undefined,
      body: truncate(body, limits.recordBodyCharacters) || undefined,
      createdAt: now,
      updatedAt: now,
      importKey: keysOf(row)[0],
    }
    found.set(record, source)
  })
  return { reading, found, skipped }
}

async function summarise(records: UserRecord[]): Promise<Pick<Preview, 'totals' | 'period'>> {
  const totals = new Map<string, Preview['totals'][number]>()
  const days = new Set<string>()
  await inSlices(records, ({ kind, date, amount, currency }) => {
    days.add(date)
    if (kind !== 'spending' || !amount || !currency) return
    const sum = totals.get(currency)
    totals.set(currency, { currency, count: (sum?.count ?? 0) + 1, amount: toAmount((sum?.amount ?? 0) + amount) })
  })
  const [from, ...later] = [...days].sort()
  return { totals: [...totals.values()], period: from ? { from, to: later.at(-1) ?? from } : undefined }
}
