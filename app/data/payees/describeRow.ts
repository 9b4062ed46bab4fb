import { type BankRow, builtInCategories, type Category, type RowDescription, type Wording } from './bankRow'
import { cleanName } from './cleanName'
import { bankCategories, merchantCodes } from './lists/bankCategories'
import { exactFinder, keyOf, labelled } from './phrases'
import { isWording, readWording } from './readWording'
import { recognisePayee } from './recognisePayee'

/** More than a SEPA payment's fields hold. The rest of a longer cell is not read. */
const longestCell = 600
// Dates and references make each row's text new, though they tell nothing here.
const dateOrReference = /\d{5,}|\d+[./:-]\d[\d./:-]*/g
// Some banks end each purchase with "Comision 0,00".
const noFee = / (?:comisi[oó]n|commissione?|fee):? 0[.,]00\b/gi
const essence = (cell?: string): string =>
  cell ? cell.slice(0, longestCell).replace(noFee, '').replace(dateOrReference, '000') : ''

function kindOf(wording: Wording | undefined, { direction, isCard }: BankRow): RowDescription['kind'] {
  if (wording === 'transfer' || wording === 'refund' || wording === 'income') return wording
  if (direction === 'out') return 'spending'
  return isCard ? 'refund' : 'income'
}

function describe(row: BankRow): RowDescription {
  const text = row.memo ? `${row.text} | ${row.memo}` : row.text
  const { name, namesNobody } = cleanName(text)
  const known = recognisePayee(text, name)
  const wording = readWording(row, known, namesNobody)
  const kind = kindOf(wording, row)
  const paidTo = (payee: string, category?: Category): RowDescription => ({
    payee,
    payeeKey: keyOf(payee),
    category,
    wording,
    kind,
  })
  // A cash machine at Tesco, a fee on a purchase there and Tesco Bank must not join the shop's rows.
  if (wording === 'cash') return paidTo('Cash withdrawal', 'Cash')
  if (wording === 'fee') return paidTo(name, 'Fees')
  if (wording === 'transfer') return paidTo(name)
  return paidTo(known.name, kind === 'income' ? undefined : known.category)
}

/** Make one for each file: it remembers the rows that it has described. */
export function createRowDescriber(): (row: BankRow) => Readonly<RowDescription> {
  const described = new Map<string, RowDescription>()
  return (row) => {
    const { direction, isCard } = row
    const [text, memo, type, category] = [
      essence(row.text),
      essence(row.memo),
      essence(row.type),
      essence(row.category),
    ]
    const key = `${direction}\0${isCard}\0${text}\0${memo}\0${type}\0${category}`
    const description = described.get(key) ?? describe({ text, memo, type, category, direction, isCard })
    described.set(key, description)
    return description
  }
}

/** Rows called "Online transfer" share their words, but not their payee. */
export const namesSomebody = (payee: string): boolean =>
  payee !== '' && !cleanName(payee).namesNobody && !isWording(payee)

const categoryOfName = exactFinder([
  ...labelled(bankCategories),
  ...builtInCategories.map((name): [string, Category] => [name, name]),
])
const codeRanges = labelled(merchantCodes).map(([range, category]) => ({
  first: range.slice(0, 4),
  last: range.slice(-4),
  category,
}))

// "Bars, cafés & restaurants", "Gas y luz"
const joiningWord = /[,&+]| (?:and|und|et|y|e|en|och|og|ja|i|a|és|ve|și) /i

/** "Fuel and parking" is Transport, but "Health and pets" is more than Health. */
function categoryOfParts(name: string): Category | undefined {
  const parts = new Set(name.split(joiningWord).map(categoryOfName))
  if (parts.has('Eating out')) parts.delete('Coffee')
  return parts.size === 1 ? [...parts][0] : undefined
}

/**
 * Our category for a bank's own, or for a merchant category code, where they plainly mean the same. In a path such as
 * "Food & Dining:Groceries", the narrowest part that we know decides.
 */
export function translateCategory(cell: string): Category | undefined {
  const code = /^(?:mcc\W*)?(\d{4})\b/i.exec(cell.trim())?.[1]
  if (code) return codeRanges.find(({ first, last }) => first <= code && code <= last)?.category
  const names = [cell, ...cell.split(/[:>/|-]/).reverse()]
  return names.map((name) => categoryOfName(name) ?? categoryOfParts(name)).find(Boolean)
}
