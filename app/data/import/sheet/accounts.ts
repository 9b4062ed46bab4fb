import { cellAt, isDate, readDate, tidy, type SheetRow } from './cells'
import type { ChosenColumns } from './chooseColumns'
import type { Entry } from './entries'
import type { Sheet } from './sheet'
import { meaningsOf, namesCreditCard, namesHolder } from './vocabulary'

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

/** Those whom a file names as the account's holders: above the table, beside or under a label, or in a column. */
export function holdersIn({ titleRows, columns }: Sheet): string[] {
  const cells = titleRows.flatMap(partsOf).filter(Boolean)
  const above = cells.filter((_, i) => namesHolder(cells[i - 1] ?? ''))
  const listed = new Set(columns.filter(({ heading }) => namesHolder(heading)).flatMap(({ cells }) => cells))
  // A column of many names has the holders of the other parties' accounts.
  return [...above, ...(listed.size <= 2 ? listed : [])]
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
