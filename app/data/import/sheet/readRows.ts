import {
  decimalsOf,
  largestAmountOf,
  parseAmount,
  placesOf,
  toAmount,
  type Amount,
  type DecimalMark,
} from '@va/contract/money'
import { inSlices } from '../../files/files'
import { feeOf } from '../fees'
import type { Reading, SkipReason, Statement, StatementAccount, StatementRow } from '../statement'
import { shareOf, tally } from '../tally'
import { accountFinder, isRounded, type AccountClues } from './accounts'
import { cellAt, isBlank, isDate, isNonZero, plainNumeral, readFigure, roughValue } from './cells'
import type { Figure, SheetRow } from './cells'
import { feesWithin } from './chooseMoney'
import { currencyOf } from './conventions'
import type { Entry } from './entries'
import { cellDigest, numbersLines } from './fingerprint'
import { hasCardHeadings, isOutflow, usualSign } from './outflow'
import { means } from './profileColumns'
import { wordsReader } from './rowWords'
import type { Sheet } from './sheet'
import {
  mayNameBalance,
  namesBalance,
  namesFailure,
  namesHold,
  namesNeutral,
  namesPending,
  namesRefund,
  namesRepayment,
  namesTotal,
  namesUnpaid,
} from './vocabulary'

type Rows = Pick<Statement, 'accounts' | 'rows' | 'skipped'>
type Book = { account: StatementAccount; rows: StatementRow[]; digests: Map<string, number> }

export async function readRows(sheet: Sheet, entries: Entry[], reading: Reading): Promise<Rows> {
  const { columns, conventions } = reading
  const dated = entries.filter(({ dates }) => isDate(dates))
  const datedRows = dated.map(({ row }) => row)
  const lasting = sheet.columns.filter((column) => sheet.known !== undefined || !numbersLines(column, datedRows))
  const ids = lasting.find((column) => column === columns.id)
  const digestOf = cellDigest(lasting, conventions)
  const accountOf = accountFinder(sheet, columns)
  const whyNoMoney = moneySieve(sheet, dated, reading)
  const movementOf = movementReader(dated, reading)
  const describe = wordsReader(sheet, columns)
  const within = feesWithin(sheet.columns, columns)

  const books = new Map<AccountClues, Book>()
  const rows: StatementRow[] = []
  const skipped: Statement['skipped'] = {}
  const skip = (reason: SkipReason, row: SheetRow): void => void (skipped[reason] ??= []).push(row)
  const firstWithId = new Map<string, StatementRow>()
  sheet.titleRows.forEach((row) => skip('summary', row))

  await inSlices(entries, (entry) => {
    const source = entry.row
    const clues = accountOf(entry)
    const movement = whyNoMoney(entry) ?? movementOf(entry)
    if (typeof movement === 'string') return skip(movement, source)
    const date = entry.dates[conventions.dateOrder]
    if (!date) return skip('bad_date', source)

    const { amount, direction, currency, fee } = movement
    const book: Book = books.get(clues) ?? { account: { ...clues, currency }, rows: [], digests: new Map() }
    books.set(clues, book)
    // The second identical coffee of a day has a fingerprint of its own, and has it again in an overlapping file.
    const digest = digestOf(source)
    const nth = (book.digests.get(digest) ?? 0) + 1
    book.digests.set(digest, nth)

    // Spreading these into the row would take a tenth of the whole reading.
    const { payee, note, memo, text, type, category, subcategory, counterpartyAccount, isPending } = describe(
      entry,
      direction,
    )
    const row: StatementRow = {
      source,
      account: book.account,
      date,
      amount,
      direction,
      currency,
      balance: readBalance(cellAt(source, columns.balance?.index), conventions.decimalMark, currency),
      // Where a column has the fees, those that the words mention are no others.
      feeWithin: within ? readFee(cellAt(source, within.index), conventions.decimalMark, currency) : columns.fee && 0,
      fingerprint: `${digest}/${nth}`,
      payee,
      note,
      memo,
      text,
      type,
      category,
      subcategory,
      counterpartyAccount,
      isPending,
    }
    const id = cellAt(source, ids?.index)
    const earlier = firstWithId.get(id)
    if (earlier) earlier.bankId = undefined
    else if (/[^0\s-]/.test(id) && !isBlank(id) && !isRounded(id)) firstWithId.set((row.bankId = id), row)
    rows.push(row)
    book.rows.push(row)
    if (fee) rows.push(feeOf(row, fee))
  })

  for (const { account, rows } of books.values()) {
    account.currency = tally(rows.map(({ currency }) => currency))[0]?.[0] ?? account.currency
    account.isCard ||= !sheet.known && (hasCardHeadings(sheet) || isRepaid(rows))
  }
  return { accounts: [...books.values()].map(({ account }) => account), rows, skipped }
}

/** Most of the money that comes into a card is its holder's repayments. */
function isRepaid(rows: StatementRow[]): boolean {
  const credits = rows.filter(({ direction }) => direction === 'in').slice(0, 200)
  return credits.reduce((sum, { text, amount }) => sum + (namesRepayment(text) ? amount : 0 - amount), 0) > 0
}

/** An unquoted delimiter cuts `1,234.56` in two, or pushes the amount to the right. */
function isMisaligned(row: SheetRow, amount: number, { width, usualWidth }: Sheet): boolean {
  if (row.cells.length <= width) return false
  if (/^\D*[\d.]+(?<!\.\d\d?),\d{2,3}(\.\d+)?\D{0,4}$/.test(`${cellAt(row, amount)},${cellAt(row, amount + 1)}`))
    return true
  const extra = row.cells.slice(usualWidth)
  const pushed = cellAt(row, amount + extra.length)
  return extra.some((cell) => cell.trim()) && (isBlank(pushed) || readFigure(pushed) !== undefined)
}

/** Takes a statement's rows in their order, and says of each why no money moved in it, if none did. */
function moneySieve(sheet: Sheet, dated: Entry[], reading: Reading): (entry: Entry) => SkipReason | undefined {
  const { date, amount, credit, status, balance } = reading.columns
  // Some cards call every purchase an authorisation.
  const holds = sheet.columns.find(
    (column) => means(column, 'type') && column.cells.some(namesHold) && shareOf(column.cells, namesHold) <= 0.5,
  )
  const before = { rows: 0, spent: 0, received: 0, net: 0 }
  const sizeOf = (figure?: Figure): number => Math.abs(roughValue(figure))

  /** A fee can be called "Balance" too. The real one repeats its column, or is the largest figure and at an end. */
  function standsLikeBalance(entry: Entry): boolean {
    const size = sizeOf(entry.figure)
    const beside = sizeOf(readFigure(cellAt(entry.row, balance?.index)))
    if (!Number.isNaN(beside)) return beside === size
    const isAtEnd = dated.length > 1 && (entry === dated[0] || entry === dated.at(-1))
    return isAtEnd && !credit && entry.figure?.sign !== '-' && !dated.some(({ figure }) => sizeOf(figure) > size)
  }

  /** Some banks give the balance as a first or last row, with fewer cells than the others and no words. */
  const isBareEnd = (entry: Entry): boolean =>
    dated.length > 3 &&
    (entry === dated[0] || entry === dated.at(-1)) &&
    entry.row.cells.length < sheet.usualWidth - 1 &&
    !entry.row.cells.some((cell) => /\p{L}{2}/u.test(cell))

  // In place of a header, a line may give the day of the export, written year first unlike the others, and the balances.
  const isYearFirst = ({ row }: Entry): boolean => /^\d{4}-/.test(row.cells[0] ?? '')
  const isHeadless = dated.length > 3 && sheet.columns.every(({ heading }) => !heading)
  const opening = isHeadless && dated.findLastIndex(isYearFirst) === 0 ? dated[0] : undefined

  return (entry) => {
    if (entry === opening) return 'summary'
    const { row, figure, title } = entry
    const isCredited = isNonZero(entry.credit)
    if (!isDate(entry.dates)) {
      if (namesPending(cellAt(row, date?.index)) && (figure || isCredited)) return 'held'
      const isSummary = !(figure || isCredited) || row.cells.some((cell) => namesTotal(cell) || mayNameBalance(cell))
      return isSummary && !/^\d/.test(cellAt(row, date?.index)) ? 'summary' : 'bad_date'
    }
    const mayBeSummary = !sheet.known?.hasOnlyTransactions
    if (mayBeSummary && (title ? namesBalance(title) : row.cells.some(namesBalance) || isBareEnd(entry)))
      return 'summary'
    if ([amount, credit].some((column) => column && isMisaligned(row, column.index, sheet))) return 'misaligned'
    if (!figure && !isBlank(cellAt(row, amount?.index))) return 'bad_amount'
    if (!isNonZero(figure) && !isCredited && !isNonZero(entry.fee))
      return entry.credit || isBlank(cellAt(row, credit?.index)) ? 'no_amount' : 'bad_amount'
    const state = cellAt(row, status?.index)
    if (namesFailure(state)) return 'failed'
    if (namesUnpaid(state) || namesHold(cellAt(row, holds?.index))) return 'held'
    if (!isNonZero(figure) || !mayBeSummary) return mayBeSummary && mayNameBalance(title) ? 'summary' : undefined

    // "Total" is also a petrol station, so a total has to add up.
    const value = roughValue(figure)
    const isSpent = isOutflow(entry, reading.conventions.outflow)
    const addsUp =
      before.rows > 1 && ([before.spent, before.received].includes(Math.abs(value)) || value === before.net)
    if (addsUp && (title ? namesTotal(title) : row.cells.some(namesTotal))) return 'summary'
    if (mayNameBalance(title) && (addsUp || !isSpent || standsLikeBalance(entry))) return 'summary'
    before.rows++
    before.net += value
    before[isSpent ? 'spent' : 'received'] += Math.abs(value)
    return undefined
  }
}

/** The exact size of a figure, whatever its sign. */
export function readAmount({ digits }: Figure, mark: DecimalMark, currency: string): Amount | SkipReason {
  const numeral = plainNumeral(digits, mark)
  // Where a currency has cents, "0001250" may be 1,250 or 12.50.
  if (!numeral || (/^0+[1-9]\d{2,}$/.test(digits) && decimalsOf(currency) > 0)) return 'bad_amount'
  const reading = parseAmount(numeral, { currency, groupMark: ',' })
  if ('amount' in reading) return reading.amount
  if (reading.problem === 'ambiguous') return 'too_precise'
  return reading.problem === 'too_large' || reading.problem === 'too_precise' ? reading.problem : 'bad_amount'
}

/** Unlike a record's amount, a balance can be nothing, negative or very large. */
function readBalance(cell: string, mark: DecimalMark, currency: string): Amount | undefined {
  const figure = readFigure(cell)
  const [whole, fraction = ''] = (figure && plainNumeral(figure.digits, mark)?.split('.')) ?? []
  const places = placesOf(currency)
  const size = Number(whole + fraction.padEnd(places, '0'))
  if (fraction.length > places || !Number.isSafeInteger(size)) return undefined
  return toAmount(figure?.sign === '-' ? 0 - size : size)
}

const readFee = (cell: string, mark: DecimalMark, currency: string): number =>
  Math.abs(readBalance(cell, mark, currency) ?? 0)

/** `fee` comes on top, and is below zero where it is given back. */
type Movement = Pick<StatementRow, 'amount' | 'direction' | 'currency'> & { fee: number }

/** What left the account or came into it. A fee with nothing beside it is the row's own amount. */
function movementReader(dated: Entry[], { conventions, columns }: Reading): (entry: Entry) => Movement | SkipReason {
  const isCreditNegative = usualSign(dated.map(({ credit }) => credit).filter(isNonZero)) === '-'
  const feeSign = usualSign(dated.map(({ fee }) => fee).filter(isNonZero))
  return (entry) => {
    const currency = currencyOf(entry.unit, conventions.currency)
    if (!currency) return 'bad_currency'
    let moved = 0
    let fee = 0
    for (const figure of [entry.figure, entry.credit, entry.fee]) {
      if (!isNonZero(figure)) continue
      const size = readAmount(figure, conventions.decimalMark, currency)
      if (typeof size === 'string') return size
      const isIn =
        figure === entry.figure
          ? !isOutflow(entry, conventions.outflow)
          : figure === entry.credit && (figure.sign === '-') === isCreditNegative
      if (figure === entry.fee) fee = (figure.sign === '-') === (feeSign === '-') ? size : 0 - size
      else moved += isIn ? size : 0 - size
    }
    const net = moved || 0 - fee
    if (net === 0) return 'no_amount'
    if (Math.max(Math.abs(net), Math.abs(fee)) > largestAmountOf(currency)) return 'too_large'
    // A wallet counts a refund as neither income nor spending.
    const isNeutral = namesNeutral(entry.mark) && !namesRefund(cellAt(entry.row, columns.status?.index))
    const direction = isNeutral ? 'neutral' : net < 0 ? 'out' : 'in'
    return { amount: toAmount(Math.abs(net)), direction, currency, fee: moved && fee }
  }
}
