import { type } from 'arktype'
import { UserRecord } from '../ledger/userRecord'
import { unguard } from './cells/formulaGuard'
import type { ExportColumns } from './exportHeadings'
import { readMoney } from './readMoney'
import { rowId, type Reading, type RowReader } from './statementReader'

/** Reads one of the app's own exports, keeping every kind of record and its text exactly as it is. */
export function exportReader({ sheet, columns, conventions, now }: Reading, places: ExportColumns): RowReader {
  const seen = new Set<string>()
  /** A row that was copied in a spreadsheet is a new record. */
  function once(key: string): string {
    if (seen.has(key)) return ''
    seen.add(key)
    return key
  }

  return (entry) => {
    const text = (column = -1): string => unguard(entry.row.cells[column] ?? '')
    const instant = (column?: number): string => (/^\d{4}-\S+Z$/.test(text(column)) ? text(column) : now)
    const date = entry.dates[conventions.dateOrder]
    if (!date) return 'bad_date'
    if (entry.figure?.sign === '-') return 'income'
    const money = text(columns.amount?.index).trim() ? readMoney(entry, conventions) : undefined
    if (typeof money === 'string') return money

    const fields = {
      ...money,
      id: once(text(places.id).trim()) || rowId(sheet, entry.row),
      kind: text(places.kind).trim().toLowerCase(),
      date,
      title: text(columns.title?.index),
      category: text(columns.category?.index),
      body: text(columns.note?.index),
      createdAt: instant(places.createdAt),
      updatedAt: instant(places.updatedAt),
      importKey: once(text(places.importKey).trim()),
    }
    const record = UserRecord(Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== '')))
    return record instanceof type.errors ? 'bad_record' : record
  }
}
