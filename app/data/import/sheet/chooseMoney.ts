import { ranked, shareOf } from '../tally'
import { isNonZero } from './cells'
import { currencyMarkIn } from './currencySigns'
import { balanceSteps, means, type Column } from './profileColumns'
import { namesShop, plainlyComesIn } from './vocabulary'

const proofs = (balance: Column, ...amounts: Column[]): number =>
  balanceSteps(
    balance.values,
    amounts.map(({ values }) => values),
  ).filter(Boolean).length

/** A column is a balance if it says so, or if it mostly moves from row to row by another column's amount. */
function isBalance(column: Column, numeric: Column[]): boolean {
  if (means(column, 'balance')) return true
  // By chance, an amount too can move by what the balance is.
  const amounts = numeric.filter(
    (other) => other !== column && !means(other, 'balance') && proofs(column, other) > proofs(other, column),
  )
  const needed = means(column, 'amount', 'debit', 'credit') ? 3 : 1
  return proofs(column, ...amounts) >= Math.max(needed, (column.figures.filter(Boolean).length - 1) / 2)
}

export type MoneyColumns = {
  /** The one signed column, or the debit column of a pair. */
  amount?: Column
  credit?: Column
  /** Holds the amounts that are in a second currency, in a file with a column for each. */
  second?: Column
  balance?: Column
  /** Columns that could as well be the amount. */
  rivals: Column[]
}

const used = (column: Column): number => shareOf(column.figures, isNonZero)
const negatives = (column: Column): number => shareOf(column.figures.filter(isNonZero), ({ sign }) => sign === '-')
const isDebit = (column: Column): boolean => means(column, 'debit') && !means(column, 'credit')
const isCredit = (column: Column): boolean => means(column, 'credit') && !means(column, 'debit')

/** A statement's own totals may be repeated on each of its rows. */
const isConstant = ({ cells }: Column): boolean => cells.length >= 10 && new Set(cells).size === 1

/** "Cheques and debits" is no column of cheque numbers. */
const namesNumbers = (column: Column): boolean =>
  means(column, 'identifier', 'date') &&
  !means(column, 'amount') &&
  !(isDebit(column) && /\bche(que|ck)s? ?([oy/&]|or|and) ?\p{L}{4}/iu.test(column.heading))

/** How much a column looks like the money that moved. Account numbers, rates and fees come out below zero. */
function likeness(column: Column): number {
  const figures = column.figures.filter(isNonZero)
  const isNamed = means(column, 'amount', 'debit', 'credit')
  const isCounter =
    figures.length > 2 && figures.every(({ digits }, i) => Number(digits) - i === Number(figures[0]?.digits))
  return (
    2 * Math.ceil(shareOf(figures, ({ digits, unit }) => unit || /[.,]\d\d?$/.test(digits))) +
    Math.ceil(negatives(column)) -
    (isNamed && !namesNumbers(column) ? 0 : 6 * shareOf(figures, ({ digits }) => /^0\d+$|^\d{8,}$/.test(digits))) +
    (isNamed ? 3 : isCounter ? -3 : 0.5) +
    (means(column, 'amount') ? 0.5 : 0) +
    (currencyMarkIn(column.heading) ? 1 : 0) -
    (isConstant(column) ? 2 : 0) -
    (means(column, 'foreign') ? 3 : 0) -
    (means(column, 'extra', 'fee') ? 4 : 0) -
    (namesNumbers(column) ? 4 : 0)
  )
}

/** The other half of a debit and credit pair: each row fills one of the two. */
function partnerOf(column: Column, candidates: Column[]): Column | undefined {
  const others = candidates.filter((other) => other !== column)
  // Words in place of an amount have pushed it into the next column, by a comma without quotes.
  const isFilled = (row: number): boolean =>
    isNonZero(column.figures[row]) || (!column.figures[row] && /\p{L}{3}/u.test(column.cells[row] ?? ''))
  const takesTurns = (other: Column): boolean =>
    used(other) > 0 && !other.figures.some((figure, row) => isNonZero(figure) && isFilled(row))
  const opposite = isDebit(column) ? others.find(isCredit) : isCredit(column) ? others.find(isDebit) : undefined
  return opposite ?? others.find((other) => likeness(other) > 0 && takesTurns(other))
}

/** How much the words of a column's rows speak of money out: shops do, and wages or a card's repayment do not. */
function spendingWords({ figures }: Column, all: Column[]): number {
  const cells = all
    .filter(({ holds }) => holds !== 'figures' && holds !== 'dates')
    .flatMap(({ cells }) => cells.filter((_, row) => isNonZero(figures[row])).slice(0, 100))
  return cells.reduce((sum, cell) => sum + (plainlyComesIn(cell) ? -3 : Number(namesShop(cell))), 0)
}

/** How sure it is that this half of a pair is the money that went out. */
function debitLikeness(column: Column, other: Column, all: Column[], balance?: Column): number {
  if (isDebit(column) || isCredit(other)) return 3
  const lead = spendingWords(column, all) - spendingWords(other, all)
  if (lead >= 3) return 2.5
  const isFirst = column.index < other.index
  const lowersBalance = balance && balanceSteps(balance.values, [column.values]).includes('fell')
  // A few negative rows against many that name shops may be a card's refunds, which leaves the question open.
  if (!lowersBalance && lead < 0 && 2 * used(column) < used(other)) return used(column)
  // On a card statement it is the credits that are negative and lower the balance, but they come second.
  if (negatives(column) > 0.5 || lowersBalance) return isFirst ? 2 : 1.5
  return used(column) + (isFirst ? 0.1 : 0)
}

export function chooseMoney(columns: Column[], chosen?: Column): MoneyColumns {
  const numeric = columns.filter(({ holds }) => holds === 'figures')
  const balances = numeric.filter((column) => column !== chosen && isBalance(column, numeric))
  const balance = balances.find((column) => !isConstant(column)) ?? balances[0]
  // Half of a pair may be empty or unreadable, which must not turn the other half into the spending.
  const unused = columns.filter(
    (column) =>
      !numeric.includes(column) &&
      (isDebit(column) || isCredit(column)) &&
      !means(column, 'date', 'identifier', 'type', 'category', 'description') &&
      column.cells.includes(''),
  )
  const score = (column: Column): number => (used(column) > 0 ? likeness(column) + used(column) : 0.1)
  const candidates = ranked([...numeric, ...unused], score).filter(
    (column) => !balances.includes(column) && score(column) > 0,
  )
  if (chosen) return { amount: chosen, credit: partnerOf(chosen, candidates), balance, rivals: [] }

  const [best] = candidates
  if (!best) return { balance, rivals: [] }
  // An amount without a sign says less than the debit and credit columns beside it.
  const lead = (negatives(best) === 0 && candidates.some(isCredit) && candidates.find(isDebit)) || best
  const partner = partnerOf(lead, candidates)
  const [own, other] = [lead, partner].map((column) => currencyMarkIn(column?.heading ?? ''))
  if (own && other && own !== other) return { amount: lead, second: partner, balance, rivals: [] }
  if (partner) {
    const isSwapped = debitLikeness(partner, lead, columns, balance) > debitLikeness(lead, partner, columns, balance)
    const [amount, credit] = isSwapped ? [partner, lead] : [lead, partner]
    return { amount, credit, balance, rivals: debitLikeness(amount, credit, columns, balance) < 2 ? [credit] : [] }
  }
  return { ...amongRivals(best, candidates), balance }
}

function amongRivals(best: Column, candidates: Column[]): MoneyColumns {
  // A home-made sheet may have a column for each person or category, and fill few of them.
  const isPeer = (column: Column): boolean => [best, column].every(({ heading, meanings }) => heading && !meanings[0])
  const others = candidates.filter(
    (column) =>
      (used(column) > 0.9 || isPeer(column)) &&
      column.figures.some((figure, row) => figure?.digits !== best.figures[row]?.digits),
  )
  // With no heading and no arithmetic to tell them apart, the balance is the one that comes later.
  const earlier = means(best, 'amount', 'debit') ? undefined : others.find(({ index }) => index < best.index)
  if (earlier && likeness(earlier) >= 2.5) return { amount: earlier, rivals: [best] }
  if (earlier && negatives(best) === 0 && new Set(earlier.cells).size > 1) return { amount: best, rivals: [earlier] }
  return { amount: best, rivals: others.filter((column) => likeness(best) - likeness(column) < 1) }
}

/** A column of codes may be headed "Fee key". Fees are mostly smaller than what they are charged on. */
function isSmallerThan(amount: Column | undefined, { values }: Column): boolean {
  const charged = values.flatMap((fee, row) => (fee && amount?.values[row] ? Math.abs(fee / amount.values[row]) : []))
  return charged.length === 0 || shareOf(charged, (share) => share < 1) >= 0.5
}

const feeColumns = (all: Column[], amount?: Column): Column[] =>
  all.filter(
    (column) =>
      means(column, 'fee') &&
      column !== amount &&
      !means(column, 'identifier', 'type', 'subcategory') &&
      !/after|incl|rate|%/i.test(column.heading) &&
      isSmallerThan(amount, column) &&
      column.figures.some(isNonZero),
  )

/** A column of fees that may come on top. Where the balance moves by the amount alone, they are within it. */
export function findFees(all: Column[], { amount, balance }: Partial<MoneyColumns>): Column | undefined {
  const steps = amount && balance ? balanceSteps(balance.values, [amount.values]) : []
  return feeColumns(all, amount).find(({ figures }) => !figures.some((figure, row) => isNonZero(figure) && steps[row]))
}

/** Fees are spending, so they count unless a heading says that the amount has them in it. */
export function feesOnTop(all: Column[], money: Partial<MoneyColumns>): Column | undefined {
  const fees = findFees(all, money)
  return /\b(net|nett?o|total|in[ck]l)/i.test(`${money.amount?.heading} ${fees?.heading}`) ? undefined : fees
}

/** Fees that are not taken to be on top are within the amount, unless the balance shows otherwise. */
export const feesWithin = (all: Column[], money: Partial<MoneyColumns> & { fee?: Column }): Column | undefined =>
  money.fee || (money.balance && feesOnTop(all, money)) ? undefined : feeColumns(all, money.amount)[0]
