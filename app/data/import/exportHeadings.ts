import type { UserRecord } from '../ledger/userRecord'
import type { Column } from './columns/profileColumns'

export const exportHeadings = {
  kind: 'Kind',
  date: 'Date',
  title: 'Title',
  amount: 'Amount',
  currency: 'Currency',
  category: 'Category',
  body: 'Note',
  createdAt: 'Created',
  updatedAt: 'Updated',
  importKey: 'Import key',
  id: 'Record ID',
} satisfies Record<keyof UserRecord, string>

export type ExportColumns = Partial<Record<keyof UserRecord, number>>

/** Where each field stands, if the file is one of the app's own exports, also after a spreadsheet saved it again. */
export function findExportColumns(columns: Column[]): ExportColumns | undefined {
  const find = (name: string): Column | undefined =>
    columns.find(({ heading }) => heading.toLowerCase() === name.toLowerCase())
  const hasKinds = find(exportHeadings.kind)?.cells.some((cell) => /^(spending|plan|note)$/i.test(cell))
  if (!hasKinds || !find(exportHeadings.title) || !find(exportHeadings.date)) return undefined
  return Object.fromEntries(Object.entries(exportHeadings).map(([field, name]) => [field, find(name)?.index]))
}
