import { RecordKind } from '@va/contract/ask'
import { type } from 'arktype'
import type { Ports } from '../../ports'
import type { Database } from '../db/database'
import { inSlices } from '../files/files'
import type { BankAccount } from '../ledger/accounts'
import { changedFields } from '../ledger/changes'
import { withRules, type Rules } from '../ledger/rules'
import type { Tombstone } from '../ledger/tombstones'
import { setByUser, settableFields, UserRecord } from '../ledger/userRecord'
import { exportHeadings, likeAFormula, likeAValue, type ExportField } from './exportCsv'
import { ArrivingAccount, ArrivingRule, ArrivingTombstone, inOwnAccount, placeLedger } from './placeLedger'
import type { Line, Plan } from './plan'
import { rowId, settleReading, type ReadingContext } from './readStatement'
import { currencyOf, type Conventions } from './sheet/conventions'
import type { Entry } from './sheet/entries'
import type { Column } from './sheet/profileColumns'
import { readAmount } from './sheet/readRows'
import type { Sheet } from './sheet/sheet'
import type { Reading, SkipReason } from './statement'

type ExportColumns = Partial<Record<ExportField, number>>

/** Where each field stands, if the file is one of the app's own exports, also after a spreadsheet saved it again. */
export function findExportColumns(columns: Column[]): ExportColumns | undefined {
  const find = (name: string): Column | undefined =>
    columns.find(({ heading }) => heading.toLowerCase() === name.toLowerCase())
  // Another app's file may have a kind called "income" too.
  const isOurs = (cell: string): boolean =>
    find(exportHeadings.id) ? RecordKind.allows(cell.toLowerCase()) : /^(spending|plan|note)$/i.test(cell)
  if (!find(exportHeadings.kind)?.cells.some(isOurs) || !find(exportHeadings.title) || !find(exportHeadings.date))
    return undefined
  return Object.fromEntries(Object.entries(exportHeadings).map(([field, name]) => [field, find(name)?.index]))
}

/** What the rows carry besides their records. */
type Carried = { accounts: Map<string, BankAccount>; rules: Rules; tombstones: Tombstone[] }

/** Plans one of the app's own exports, keeping every kind of record and its text exactly as it is. */
export async function planExport(
  sheet: Sheet,
  context: ReadingContext,
  places: ExportColumns,
  database: Database,
  { now }: Pick<Ports, 'now'>,
): Promise<Plan> {
  const { date, title, currency, category, body: note } = places
  // Where a spreadsheet has dropped an empty Amount column, the measured values must not be taken for money.
  const amount = places.amount ?? (places.value === undefined ? undefined : null)
  const columns = { date, title, amount, currency, category, note, credit: null, direction: null }
  const { reading, entries } = await settleReading({ ...sheet, known: { columns } }, context)
  const carried: Carried = { accounts: new Map(), rules: new Map(), tombstones: [] }
  const read = exportReader(sheet, reading, places, carried, now().toISOString())
  const lines: Line[] = []
  const unread: Plan['unread'] = sheet.titleRows.length > 0 ? { summary: sheet.titleRows } : {}
  await inSlices(entries, (entry) => {
    const outcome = read(entry)
    if (typeof outcome === 'string') (unread[outcome] ??= []).push(entry.row)
    else lines.push({ source: entry.row, record: outcome })
  })
  await inSlices(lines, ({ record }) => noteEdits(record, carried.rules))

  const ledger = { ...carried, accounts: [...carried.accounts.values()], records: lines.map(({ record }) => record) }
  const placed = await database.read((db) => placeLedger(db, ledger))
  await inSlices(lines, (line) => {
    if (placed.pairs.has(line.record)) line.skip = 'duplicate'
    else if (placed.lapsed.has(line.record)) line.skip = 'held'
    line.record = inOwnAccount(line.record, placed)
  })
  return {
    reading,
    lines,
    unread,
    accounts: [...placed.accounts.values()],
    carried: { rules: [...carried.rules.values()], tombstones: placed.tombstones },
    changesFor: async () => [],
  }
}

/** What differs from the bank's row and the rules was set in a spreadsheet, and so by the user. */
function noteEdits(record: UserRecord, rules: Rules): void {
  const edited = record.bank ? changedFields({ before: record, after: withRules(record, rules) }) : []
  if (edited.length > 0)
    record.userSet = settableFields.filter((field) => [...edited, ...setByUser(record)].includes(field))
}

function readMoney(
  { figure, unit }: Entry,
  conventions: Conventions,
): Pick<UserRecord, 'amount' | 'currency'> | SkipReason {
  const currency = currencyOf(unit, conventions.currency)
  if (!currency) return 'bad_currency'
  const amount = figure ? readAmount(figure, conventions.decimalMark, currency) : 'bad_amount'
  return typeof amount === 'string' ? amount : { amount, currency }
}

const Details = type('string.json.parse').to({
  'account?': ArrivingAccount,
  'rules?': ArrivingRule.array(),
  'tombstones?': ArrivingTombstone.array(),
})

function exportReader(
  sheet: Sheet,
  { columns, conventions }: Reading,
  places: ExportColumns,
  carried: Carried,
  now: string,
): (entry: Entry) => UserRecord | SkipReason {
  const seen = new Set<string>()
  /** A row that was copied in a spreadsheet is a new record. */
  const once = (key: string): string => (seen.has(key) ? '' : (seen.add(key), key))
  // An export without details guards only formulas.
  const isGuarded = (cell: string): boolean =>
    cell.startsWith("'") && (likeAFormula.test(cell) || (places.details !== undefined && likeAValue.test(cell)))

  return (entry) => {
    function text(column = -1): string {
      const cell = entry.row.cells[column] ?? ''
      return isGuarded(cell) ? cell.slice(1) : cell
    }
    const instant = (column?: number): string => (/^\d{4}-\S+Z$/.test(text(column)) ? text(column) : now)
    const date = entry.dates[conventions.dateOrder]
    if (!date) return 'bad_date'
    if (entry.figure?.sign === '-') return 'bad_amount'
    const money = text(columns.amount?.index).trim() ? readMoney(entry, conventions) : undefined
    if (typeof money === 'string') return money
    const details = Details(text(places.details).trim() || '{}')
    if (details instanceof type.errors) return 'bad_record'

    const fields = {
      ...details,
      ...money,
      id: once(text(places.id).trim()) || rowId(sheet, entry.row),
      kind: text(places.kind).trim().toLowerCase(),
      date,
      title: text(columns.title?.index),
      category: text(columns.category?.index),
      body: text(columns.note?.index),
      payee: text(places.payee),
      // A spreadsheet may have saved it with a decimal comma.
      value: text(places.value).trim().replace(',', '.'),
      unit: text(places.unit).trim(),
      direction: text(places.direction).trim(),
      bankText: text(places.bankText),
      createdAt: instant(places.createdAt),
      updatedAt: instant(places.updatedAt),
      importKey: once(text(places.importKey).trim()),
    }
    const record = UserRecord(Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== '')))
    if (record instanceof type.errors) return 'bad_record'
    const { accountId: id, rowKey, currency = conventions.currency } = record
    if (rowKey && !once(`${id}/${rowKey}`)) record.rowKey = record.id

    // The row that held the account's details may have been deleted.
    const name = text(places.account).trim().slice(0, 200)
    if (id && name && !carried.accounts.has(id))
      carried.accounts.set(id, {
        id,
        name,
        currency,
        number: null,
        bankName: null,
        habits: null,
        isCard: false,
        isRenamed: false,
      })
    if (details.account) carried.accounts.set(details.account.id, details.account)
    carried.tombstones.push(...(details.tombstones ?? []))
    for (const rule of details.rules ?? []) carried.rules.set(rule.id, rule)
    return record
  }
}
