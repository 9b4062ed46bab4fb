import { type BankRow, type Category, type RowDescription, type Wording } from './bankRow'
import { cleanName } from './cleanName'
import { traceIn } from './nearMatches'
import { indexPayees } from './payeeIndex'
import { keyOf, withoutNumbers } from './phrases'
import { indexWording, isWording, readWording } from './readWording'
import { faintCategory, highStreet, isTentative, isTrader, type Payee, recognisePayee } from './recognisePayee'

export { translateCategory } from './translateCategory'

/** Nothing here knows a word until this is over. */
export const indexed = indexWording().then(indexPayees)

/** More than a SEPA payment's fields hold. The rest of a longer cell is not read. */
const longestCell = 600
// Dates and references make each row's text new, though they tell nothing here.
const dateOrReference = /\d{5,}|\d+[./:-]\d[\d./:-]*/g
// Some banks end each purchase with "Comision 0,00".
const noFee = / (?:comisi[oó]n|commissione?|fee):? 0[.,]00\b/gi
// Some open each memo with "Download from usbank.com.", which would pass for the payee.
const signature = /^(?:download|export)(?:ed)? from \S+ ?/i
const essence = (cell?: string): string =>
  cell && /\d/.test(cell)
    ? withoutNumbers(cell.slice(0, longestCell).replace(noFee, '').replace(dateOrReference, '000'))
    : (cell ?? '').slice(0, longestCell)

function kindOf(wording: Wording | undefined, { direction, isCard }: BankRow): RowDescription['kind'] {
  if (wording === 'transfer' || wording === 'refund' || wording === 'income') return wording
  if (direction === 'out') return 'spending'
  return isCard ? 'refund' : 'income'
}

/** Where the name tells nothing, the memo may open with the shop's, or the type may be "Mortgage". */
function payeeOf({ memo, type, currency }: BankRow, text: string, name: string): Payee {
  const known = recognisePayee(text, name, currency)
  if (known.category) return known
  const inMemo = memo ? recognisePayee(memo, cleanName(memo).name, currency) : undefined
  if (inMemo?.evidence === 'name' && !inMemo.isAmbiguous) return { name, category: inMemo.category, evidence: 'aside' }
  const inType = type ? recognisePayee(type, type) : undefined
  return inType?.evidence === 'purpose' ? { ...inType, name } : known
}

type Read = Pick<RowDescription, 'wording' | 'clue'>
const isSent = ({ wording, clue }: Read): boolean => wording === 'possibleTransfer' && clue !== 'debit'
const mayBeSaved = ({ clue }: Read): boolean => clue === 'fund' || clue === 'goal' || clue === 'account'

/** On a transfer, "Holiday" is a goal as likely as a trip, and "Albert" a person rather than a shop. */
function isByChance(payee: Payee, read: Read): boolean {
  const { evidence, category } = payee
  if (isTrader(payee)) return false
  if (mayBeSaved(read) || (read.clue === 'card' && category !== 'Housing')) return true
  if (evidence === 'local') return isSent(read)
  if (evidence === 'opening') return highStreet.has(category) ? isSent(read) : read.clue !== 'debit'
  return evidence === 'aside' && isSent(read) && (category === 'Shopping' || category === 'Groceries')
}

/** Beside a shop's name stands only its address, but a transfer may carry a note. */
function lastResort({ currency }: BankRow, text: string, name: string, read: Read): Category | undefined {
  if (mayBeSaved(read) || read.clue === 'card' || read.clue === 'atm') return undefined
  const faint = faintCategory(read.wording === 'possibleTransfer' ? text : name, name, currency)
  return faint ?? (isSent(read) ? undefined : traceIn(text, name))
}

/** Where the first cell says only how the money moved, the name is in the next. */
function nameIn(text: string, memo?: string): ReturnType<typeof cleanName> {
  const first = cleanName(text)
  const next = memo && isWording(first.name) ? cleanName(memo) : undefined
  return next?.name && !next.namesNobody ? next : first
}

// Only the row's type tells "To Conor Walsh" from the restaurant "To Steki".
const withoutDirection = (name: string, { type = '' }: BankRow): string =>
  /transfer/i.test(type) ? name.replace(/^(?:to|from) (?=\S)/i, '') : name

function describe(row: BankRow): RowDescription {
  const text = row.memo ? `${row.text} | ${row.memo}` : row.text
  const { name, namesNobody } = nameIn(text, row.memo)
  const known = payeeOf(row, text, name)
  const { wording, clue } = readWording(row, known, namesNobody)
  const kind = kindOf(wording, row)
  const paidTo = (payee: string, category?: Category, isFaint = false): RowDescription => ({
    payee,
    payeeKey: keyOf(payee),
    category,
    wording,
    clue,
    isTentative: isFaint || isTentative(known) || !!known.isAmbiguous,
    kind,
  })
  // A cash machine at Tesco, a fee on a purchase there and Tesco Bank must not join the shop's rows.
  if (wording === 'cash') return paidTo('Cash withdrawal', 'Cash')
  if (wording === 'fee') return paidTo(name, 'Fees')
  if (wording === 'transfer') return paidTo(name)
  const read = { wording, clue }
  const payee = withoutDirection(known.name, row)
  if (wording === 'income') return paidTo(payee)
  if (known.category && !isByChance(known, read)) return paidTo(payee, known.category)
  const faint = kind === 'income' ? undefined : lastResort(row, text, name, read)
  return paidTo(payee, faint, !!faint)
}

/** Make one for each file: it remembers the rows that it has described. */
export function createRowDescriber(): (row: BankRow) => Readonly<RowDescription> {
  const described = new Map<string, RowDescription>()
  return (row) => {
    const { direction, isCard, currency } = row
    const text = essence(row.text)
    const memo = essence(row.memo?.replace(signature, ''))
    const type = essence(row.type)
    const category = row.category?.slice(0, longestCell)
    const subcategory = row.subcategory?.slice(0, longestCell)
    const key = `${direction}\0${isCard}\0${currency}\0${text}\0${memo}\0${type}\0${category}\0${subcategory}`
    let description = described.get(key)
    if (!description)
      described.set(
        key,
        (description = describe({ text, memo, type, category, subcategory, direction, isCard, currency })),
      )
    return description
  }
}

/** Rows called "Online transfer" share their words, but not their payee. */
export const namesSomebody = (payee: string): boolean =>
  payee !== '' && !cleanName(payee).namesNobody && !isWording(payee)
