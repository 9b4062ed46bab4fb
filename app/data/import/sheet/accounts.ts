import { cellAt, isDate, readDate, tidy, type SheetRow } from './cells'
import type { ChosenColumns } from './chooseColumns'
import type { Entry } from './entries'
import { means, type Column } from './profileColumns'
import type { Sheet } from './sheet'
import { meaningsOf, namesBank, namesCreditCard, namesHolder } from './vocabulary'

/** `DE02 1234` as `DE021234`, and `XXXX-XXXX-1234` as `*1234`. A number that a spreadsheet rounded is none. */
export function accountNumber(text: string): string | undefined {
  if (!/\d\D?\d\D?\d\D?\d/.test(text) || isRounded(text) || text.length > 60) return undefined
  return text
    .toUpperCase()
    .replace(/X{2,}|\.{3,}|[•…]/g, '*')
    .replace(/[^A-Z\d*]/g, '')
    .replace(/\*+/g, '*')
}

/** What a spreadsheet leaves of a long number: `1.23457E+15`. */
export const isRounded = (cell: string): boolean => /^\d([.,]\d+)?E\+\d+$/i.test(cell)

export type AccountClues = { number?: string; name?: string; isCard: boolean }

// `DE02 1234 5678`
const iban = /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){2,7}(?: ?\d{1,3})?\b/
// `20-00-00 12345678`, `****1234` or `4111 XXXX XXXX 1111`
const digitsAndMask = /(?:[\d*•]|[xX]{2})[\d*•xX /-]{2,30}\d(?![\d.,]*[.,]\d)/

const partsOf = ({ cells }: SheetRow): string[] => cells.flatMap((cell) => cell.slice(0, 200).split(/[:：]/)).map(tidy)

/** What the lines above a table say of its account. */
export function accountAbove(titleRows: SheetRow[]): AccountClues {
  const clues: AccountClues = { isCard: false }
  for (const row of titleRows) {
    const cells = partsOf(row)
    const [label = '', value] = cells.filter(Boolean)
    const meanings = meaningsOf(label)
    clues.isCard ||= cells.some(namesCreditCard)
    if (meanings.includes('balance') || meanings.includes('date')) continue
    const isLabelled = meanings.includes('account') || meanings.includes('card') || namesCreditCard(label)
    const line = cells.filter((cell) => !isDate(readDate(cell))).join('\t')
    const [written = ''] = iban.exec(line) ?? (isLabelled ? digitsAndMask.exec(line) : null) ?? []
    if (!/\d[/-]\d\d?[/-]\d{4}\b|\b\d{4}-\d\d-\d\d\b/.test(written)) clues.number ??= accountNumber(written)
    if (meanings.includes('accountName')) clues.name ??= value?.replace(written, '').trim() || undefined
  }
  return clues
}

const namesOwnAccount = (column: Column): boolean =>
  column.holds === 'text' && means(column, 'account') && !means(column, 'counterparty') && !column.cells.includes('')

const personsName = /^(?:[\p{L}.'&/-]+,? ){1,6}[\p{L}.'-]+$/u

/** Those whom a file names as the account's holders: above the table, in a column, or as the payer of what goes out. */
export function holdersIn(
  { titleRows, columns, known }: Sheet,
  { payer, title }: ChosenColumns,
  rows: { source: SheetRow; direction: string }[],
): string[] {
  // Many banks print the name with no label. Other words taken for one do no harm, since no payee is called by them.
  const mayBeName = (text: string): boolean => personsName.test(text) && !namesBank(text) && !meaningsOf(text)[0]
  const lines = titleRows.map((row) => partsOf(row).filter(Boolean))
  const above = [
    ...lines
      .flat()
      .flatMap((cell, i, cells) => (namesHolder(cells[i - 1] ?? '') ? cell : cell.split(' - ').filter(mayBeName))),
    // "Name:, Jane, Doe"
    ...lines.flatMap(([, ...cells]) => (cells.length > 1 ? cells.join(' ') : [])).filter(mayBeName),
  ]
  const paid = rows.filter(({ direction }) => direction === 'out')
  const isOneName = (column: Column): boolean =>
    column !== title &&
    paid.length >= 10 &&
    new Set(column.cells.filter(Boolean)).size === 1 &&
    column.cells.filter(mayBeName).length > column.cells.length / 2
  const listed = columns
    .filter((column) => column === payer || namesHolder(column.heading) || namesOwnAccount(column) || isOneName(column))
    .map(({ index }) => [...new Set(paid.map(({ source }) => cellAt(source, index).slice(0, 200)))].filter(Boolean))
  // A column of many names has the holders of the other parties' accounts.
  return [
    ...(known?.holders ?? []),
    ...above,
    ...listed
      .filter((names) => names.length <= 3)
      .flat()
      .filter((name) => !/\d/.test(name)),
  ]
}

/** Takes a file's rows in their order, and says whose each is: by its own cells, or by the lines above its table. */
export function accountFinder(sheet: Sheet, columns: ChosenColumns): (entry: Entry) => AccountClues {
  const headings = new Set(sheet.columns.map(({ heading }) => heading).filter(Boolean))
  const known = new Map<string, AccountClues>()
  let above = accountAbove(sheet.titleRows)
  let between: SheetRow[] = []

  return ({ row, dates }) => {
    if (isDate(dates)) between.length = 0
    else if (row.cells.filter((cell) => headings.has(tidy(cell))).length < 2) between = [...between.slice(-10), row]
    else {
      const next = accountAbove(between)
      if (next.number || next.name || (next.isCard && !above.isCard)) above = next
    }
    const number = cellAt(row, (columns.account ?? (above.number ? undefined : columns.card))?.index)
    const name = cellAt(row, columns.accountName?.index) || above.name
    const type = cellAt(row, columns.accountType?.index)
    const key = `${number || above.number}\n${name}\n${type}\n${above.isCard}`
    const clues = known.get(key) ?? {
      number: accountNumber(number) ?? above.number,
      name: name ?? (type || undefined),
      isCard: above.isCard || namesCreditCard(`${name} ${type}`),
    }
    known.set(key, clues)
    return clues
  }
}
