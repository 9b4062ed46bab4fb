import { shareOf, tally, type Decision } from '../tally'
import { roughValue, type Figure, type Sign } from './cells'
import type { ChosenColumns } from './chooseColumns'
import type { Entry } from './entries'
import { accountAbove } from './accounts'
import { balanceSteps, means } from './profileColumns'
import type { Sheet } from './sheet'
import {
  directionOf,
  namesCreditCard,
  namesCreditInterest,
  namesDeposit,
  namesIncome,
  namesNeutral,
  namesRepayment,
  namesShop,
  namesWages,
  plainlyComesIn,
} from './vocabulary'

/** Spending is the rows whose amount has this sign and, where the sign is not enough, one of these marks. */
export type Outflow = { sign: Sign; marks?: string[]; withoutWages?: true }

export const isOutflow = ({ figure, mark, title }: Entry, { sign, marks, withoutWages }: Outflow): boolean =>
  figure?.sign === sign && (marks?.includes(mark) ?? true) && !(withoutWages && plainlyComesIn(title))

const figuresOf = (entries: Entry[]): (Figure | undefined)[] => entries.map(({ figure }) => figure)
const signsOf = (figures: (Figure | undefined)[]): [Sign, number][] =>
  tally(figures.map((figure) => figure?.sign ?? ''))
export const usualSign = (figures: (Figure | undefined)[]): Sign | undefined => signsOf(figures)[0]?.[0]
const stated = (sign: Sign): Decision<Outflow> => ({ guess: { sign }, isStated: true })
const open = (...options: [Outflow, ...Outflow[]]): Decision<Outflow> => ({ guess: options[0], options })
const negative: Outflow = { sign: '-' }
const searchedTitles = 500
const mostMarks = 200

export const hasCardHeadings = ({ columns }: Sheet): boolean => columns.some(({ heading }) => namesCreditCard(heading))

/** `entries` are the rows with a date and an amount. */
export function decideOutflow(entries: Entry[], columns: ChosenColumns, sheet: Sheet): Decision<Outflow> {
  const counts = new Map(signsOf(figuresOf(entries)))
  const [commonest = ''] = counts.keys()
  if (columns.credit) return stated(counts.get('') === counts.get(commonest) ? '' : commonest)
  if (entries.some(({ figure }) => figure?.isSpelled)) return stated(counts.has('-') ? '-' : '')

  const some = entries.slice(0, searchedTitles)
  const positive = { sign: (counts.has('') || !counts.has('+') ? '' : '+') as Sign }
  const isRepaid = some.some(({ figure, title }) => figure?.sign === '-' && namesRepayment(title))
  const { byWords, inAll } = weighSigns(some)
  // These formats prescribe a minus for money out, which a few card issuers get wrong.
  if (sheet.known) return { guess: isRepaid && inAll > 0 && counts.size > 1 ? positive : negative }

  const byMarks = decideByMarks(entries, counts.size === 1 ? commonest : undefined)
  if (byMarks) return { ...byMarks, isStated: true }
  const isDebitColumn = columns.amount && means(columns.amount, 'debit') && !means(columns.amount, 'credit')
  if (isDebitColumn && commonest === '') return { guess: { sign: '' } }
  if (!counts.has('-')) return decideUnsigned(some, columns, positive)

  const isCard = columns.card !== undefined || hasCardHeadings(sheet) || accountAbove(sheet.titleRows).isCard
  if (counts.size === 1 && !isRepaid && !isCard) return { guess: negative }
  if (inAll < 0 && (byWords <= 0 || inAll <= -2)) return { guess: negative }
  if (inAll > 0 && (isCard || (byWords > 0 && counts.size > 1))) return { guess: positive }
  // Mostly money in, with a balance beside it, is how savings look.
  // A card's column of what is left to pay in instalments does not follow the amounts.
  const { amount, balance } = columns
  const hasBalance = amount && balance && balanceSteps(balance.values, [amount.values]).some(Boolean)
  const isPositive = inAll > 0 && (byWords > 0 || !hasBalance)
  return { guess: isPositive ? positive : negative, options: [negative, positive] }
}

/** How much speaks for positive amounts being the money out. Below zero, it speaks for the negative ones. */
function weighSigns(entries: Entry[]): { byWords: number; inAll: number } {
  let byWords = 0
  let lead = 0
  for (const { figure, title } of entries) {
    const side = figure?.sign === '-' ? -1 : 1
    const weight =
      namesRepayment(title) || (side > 0 && namesWages(title))
        ? -4
        : namesIncome(title)
          ? -2
          : namesShop(title)
            ? 1.5
            : 0
    byWords += side * weight
    if (weight === 0) lead += side
  }
  // Payments outnumber income. A lead of positive rows says less, since savings and landlords have one too.
  return { byWords, inAll: byWords + (lead > 0 ? Math.sqrt(lead) : lead) / 2 }
}

/** A list without a single minus is all spending, unless something in it points to income. */
function decideUnsigned(
  entries: Entry[],
  { amount, balance, account }: ChosenColumns,
  all: Outflow,
): Decision<Outflow> {
  if (all.sign === '+' || (amount && means(amount, 'credit'))) return open(negative, all)
  // Savings can go for months with nothing but deposits. Neither a card nor a list of expenses has an IBAN or earns interest.
  const isSavings =
    account?.cells.some((cell) => /^[A-Z]{2}\d\d ?\w{4}/.test(cell)) ||
    entries.some(({ row }) => row.cells.some(namesCreditInterest)) ||
    (balance && shareOf(entries, ({ row }) => row.cells.some(namesDeposit)) > 0.5)
  if (isSavings && !entries.some(({ title }) => namesShop(title))) return open(negative, all)
  // Deposits raise the balance of savings, and purchases that of a card.
  const isAccount = amount && balance && means(balance, 'balance') && !/total|cumul/i.test(balance.heading)
  if (isAccount && balanceSteps(balance.values, [amount.values]).includes('rose')) return open(all, negative)
  return entries.some(({ figure, title }) => figure?.sign === all.sign && plainlyComesIn(title))
    ? open({ ...all, withoutWages: true }, all)
    : { guess: all }
}

/** Whether an unknown mark is on the money that comes in: on wages, or as a letter on a few rows that pay for the rest. */
function marksCredits(mark: string, all: string[], entries: Entry[]): boolean {
  const marked = entries.filter((entry) => entry.mark === mark)
  if (2 * marked.length > entries.length) return false
  const sum = (some: Entry[]): number => some.reduce((total, { figure }) => total + roughValue(figure), 0)
  const worded = marked.slice(0, searchedTitles)
  if (2 * sum(worded.filter(({ title }) => plainlyComesIn(title))) > sum(worded)) return true
  const isLetter = all.length === 2 && all.every((each) => /^\p{L}{1,2}$/u.test(each))
  return isLetter && 4 * marked.length < entries.length && 3 * sum(marked) > sum(entries)
}

/** Reads a column that says "Debit" or "Credit". `onlySign` is the sign of every amount, if they have but one. */
function decideByMarks(entries: Entry[], onlySign?: Sign): Decision<Outflow> | undefined {
  const all = tally(entries.map(({ mark }) => mark))
    .map(([mark]) => mark)
    .filter((mark) => !namesNeutral(mark))
  if (all.length > mostMarks) return undefined
  const marked = (direction?: 'out' | 'in'): string[] => all.filter((mark) => directionOf(mark) === direction)
  const [out, into, unknown] = [marked('out'), marked('in'), marked(undefined)]
  const signOf = (marks: Set<string>): Sign | undefined =>
    usualSign(figuresOf(entries.filter(({ mark }) => marks.has(mark))))
  const [outSign, inSign] = [signOf(new Set(out)), signOf(new Set(into))]

  const sign = onlySign ?? (outSign === inSign ? outSign : undefined)
  const isBorneOut =
    outSign !== undefined &&
    (inSign !== undefined || (outSign === usualSign(figuresOf(entries)) && unknown.length <= 2))
  if (sign === undefined) return isBorneOut ? { guess: { sign: outSign } } : undefined
  if (sign === '-') return undefined
  const only = (marks: string[]): Outflow => ({ sign, marks })

  if (unknown.length === 0) return out.length === 0 && into.length > 0 ? open(only([]), { sign }) : { guess: only(out) }
  const paying = all.filter((mark) => !into.includes(mark) && (out.includes(mark) || !marksCredits(mark, all, entries)))
  if (paying.length > 0 && paying.length < out.length + unknown.length)
    return open(
      only(paying),
      only([...out, ...unknown]),
      ...unknown.filter((mark) => !paying.includes(mark)).map((mark) => only([mark])),
    )
  if (out.length > 0) return open(only([...out, ...unknown]), only(out))
  if (into.length > 0) return unknown.some(Boolean) ? open(only(unknown), { sign }) : { guess: only(unknown) }
  return all.length > 1 && all.length <= 8 ? open({ sign }, ...all.map((mark) => only([mark]))) : undefined
}
