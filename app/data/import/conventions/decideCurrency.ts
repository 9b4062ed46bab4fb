import { currenciesOf, currencyMarkIn, hasSharedSign } from '../cells/currencySigns'
import type { ChosenColumns } from '../columns/chooseColumns'
import type { Entry } from '../readEntries'
import type { SheetRow } from '../sheet/sheetRow'
import { tally } from '../tally'
import type { Decision } from './decision'

type Clues = {
  columns: ChosenColumns
  titleRows: SheetRow[]
  /** The user's own currencies, the likeliest first. */
  usual: string[]
}

/** A row's currency: the one it names, or the file's where it names none or only a sign that several share. */
export function currencyOf(unit: string, fileCurrency: string): string | undefined {
  const named = unit ? currenciesOf(unit) : [fileCurrency]
  if (named.length < 2) return named[0]
  // In a file of both dollars and kronor, the answer for one sign says nothing of the other.
  return named.includes(fileCurrency) || !hasSharedSign(fileCurrency) ? fileCurrency : undefined
}

/** The currency of the rows that do not settle their own. */
export function decideCurrency(entries: Entry[], { columns, titleRows, usual }: Clues): Decision<string> {
  const units = tally(entries.map(({ unit }) => unit)).map(([unit]) => unit)
  const certain = (marks: (string | undefined)[]): string[] => {
    const codes = marks.map((mark) => currenciesOf(mark ?? '')).filter(({ length }) => length === 1)
    return [...new Set(codes.flat())]
  }
  const headed = [columns.amount, columns.credit, columns.balance].map((column) =>
    currencyMarkIn(column?.heading ?? ''),
  )
  const [first, ...more] = [...units, ...headed]
    .map((mark) => currenciesOf(mark ?? ''))
    .filter(({ length }) => length > 1)
  const shared = first?.filter((code) =>
    more.every((codes) => codes.includes(code) || !codes.some((other) => first.includes(other))),
  )
  if (shared?.[0] && shared.length === 1) return { guess: shared[0] }
  if (!shared && !units.includes('')) return { guess: certain(units)[0] ?? usual[0] ?? 'USD' }

  const titleMarks = titleRows.flatMap(({ cells }) => cells.join(' ').match(/\b(?!ALL|TOP|BOB)[A-Z]{3}\b|[€£]/g) ?? [])
  const balanceMarks = columns.balance?.figures.map((figure) => figure?.unit) ?? []
  for (const marks of [headed, balanceMarks, titleMarks]) {
    const [stated, another] = certain(marks).filter((code) => shared?.includes(code) ?? true)
    if (stated && !another) return { guess: stated }
  }

  const own = usual.filter((code) => shared?.includes(code))
  if (own[0] && own.length === 1) return { guess: own[0] }
  const options = [...new Set(shared ? [...own, ...shared] : [...certain(units), ...usual, 'USD', 'EUR', 'GBP'])]
  return { guess: options[0] ?? 'USD', options: options.slice(0, 4) }
}
