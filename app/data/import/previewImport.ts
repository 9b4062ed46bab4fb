import { dayOf, type DayRange } from '@va/contract/day'
import { toAmount, type Amount } from '@va/contract/money'
import type { Ports } from '../../ports'
import type { Stores } from '../account/openStores'
import { inSlices } from '../files/files'
import type { UserRecord } from '../ledger/userRecord'
import { chooseColumns, type ChosenColumns, type ColumnChoices } from './columns/chooseColumns'
import { chooseMoney } from './columns/chooseMoney'
import { findFees } from './columns/findFees'
import type { Column } from './columns/profileColumns'
import { decideConventions, type Conventions, type Decisions, type Examples } from './conventions/decideConventions'
import { findExportColumns } from './exportHeadings'
import { exportReader } from './exportReader'
import { findStored } from './findStored'
import { readEntries } from './readEntries'
import type { Sheet } from './sheet/readSheet'
import type { SheetRow } from './sheet/sheetRow'
import type { SkipReason } from './skipReasons'
import { statementReader } from './statementReader'

/** What the user has said. The rest is worked out from the file. */
export type ImportChoices = Partial<Conventions> & { columns?: ColumnChoices }

export type Preview = {
  columns: ChosenColumns
  /** The columns to ask about, where several could be the amount. */
  amountOptions?: Column[]
  /** A column of fees to ask about, since some banks charge them on top of the amount and others within it. */
  fees?: Column
  decisions: Decisions
  examples: Examples
  conventions: Conventions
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
  const own = findExportColumns(sheet.columns)
  const { date, title, amount, currency, category, body: note } = own ?? {}
  const fixed = own && { date, title, amount, currency, category, note, credit: null, direction: null }
  const columns = chooseColumns(sheet.columns, { ...fixed, ...choices.columns })
  const money = chooseMoney(sheet.columns, sheet.columns[amount ?? -1])
  const entries = await readEntries(sheet, columns)

  const { locale, currency: local } = ports.region()
  const currencies = [...new Set([...(await stores.records.currencies()), ...(local ? [local] : [])])]
  const reader = { today: dayOf(ports.now()), locale, currencies }
  const { decisions, examples } = await decideConventions(entries, sheet, columns, reader)
  const conventions = {
    dateOrder: choices.dateOrder ?? decisions.dateOrder.guess,
    outflow: choices.outflow ?? decisions.outflow.guess,
    decimalMark: choices.decimalMark ?? decisions.decimalMark.guess,
    currency: choices.currency ?? decisions.currency.guess,
  }

  const reading = { sheet, columns, conventions, now: ports.now().toISOString() }
  const read = own ? exportReader(reading, own) : statementReader(reading)
  const skipped: Preview['skipped'] = {}
  const skip = (reason: SkipReason, row: SheetRow): void => void (skipped[reason] ??= []).push(row)
  sheet.titleRows.forEach((row) => skip('summary', row))
  const found = new Map<UserRecord, SheetRow>()
  await inSlices(entries, (entry) => {
    const outcome = read(entry)
    if (typeof outcome === 'string') skip(outcome, entry.row)
    else found.set(outcome, entry.row)
  })

  const stored = await stores.database.read((db) => findStored(db, [...found.keys()]))
  const records: UserRecord[] = []
  await inSlices(found, ([record, row]) => (stored.has(record) ? skip('duplicate', row) : records.push(record)))
  const amountOptions = money.amount && money.rivals.length > 0 ? [money.amount, ...money.rivals] : undefined
  const fees = findFees(sheet.columns, columns)
  return {
    columns,
    amountOptions,
    fees,
    decisions,
    examples,
    conventions,
    records,
    skipped,
    ...(await summarise(records)),
  }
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
