import type { Sign } from '../cells/readFigure'
import { directionOf, namesIncome, namesRepayment, namesWages } from '../cells/rowWords'
import { balanceSteps } from '../columns/balanceSteps'
import type { ChosenColumns } from '../columns/chooseColumns'
import { means } from '../columns/profileColumns'
import type { Entry } from '../readEntries'
import { tally } from '../tally'
import type { Decision } from './decision'

/** Spending is the rows whose amount has this sign and, where the sign is not enough, one of these marks. */
export type Outflow = { sign: Sign; marks?: string[]; withoutWages?: true }

export const isOutflow = ({ figure, mark, title }: Entry, { sign, marks, withoutWages }: Outflow): boolean =>
  figure?.sign === sign && (marks?.includes(mark) ?? true) && !(withoutWages && namesWages(title))

const signsOf = (entries: Entry[]): [Sign, number][] => tally(entries.map(({ figure }) => figure?.sign ?? ''))
const usualSign = (entries: Entry[]): Sign | undefined => signsOf(entries)[0]?.[0]
const open = (...options: [Outflow, ...Outflow[]]): Decision<Outflow> => ({ guess: options[0], options })
const negative: Outflow = { sign: '-' }
const searchedTitles = 500
const mostMarks = 200

/** `entries` are the rows with a date and an amount. */
export function decideOutflow(entries: Entry[], columns: ChosenColumns): Decision<Outflow> {
  const counts = new Map(signsOf(entries))
  const [commonest = ''] = counts.keys()
  if (columns.credit) return { guess: { sign: counts.get('') === counts.get(commonest) ? '' : commonest } }
  if (entries.some(({ figure }) => figure?.isSpelled)) return { guess: { sign: counts.has('-') ? '-' : '' } }

  const byMarks = decideByMarks(entries, counts.size === 1 ? commonest : undefined)
  if (byMarks) return byMarks
  const isDebitColumn = columns.amount && means(columns.amount, 'debit') && !means(columns.amount, 'credit')
  if (isDebitColumn && commonest === '') return { guess: { sign: '' } }

  const some = entries.slice(0, searchedTitles)
  const repayment = usualSign(some.filter(({ title }) => namesRepayment(title)))
  const income = usualSign(some.filter(({ title }) => namesIncome(title)))
  const positive = { sign: (counts.has('') || !counts.has('+') ? '' : '+') as Sign }
  if (!counts.has('-')) return decideUnsigned(some, columns, positive)
  if (counts.size === 1 && !repayment) return { guess: negative }

  // An account has more payments than income, and a card more purchases than repayments.
  const lead = 2 * (counts.get('-') ?? 0) - entries.length
  if (lead > 2 && lead >= entries.length / 2) return { guess: negative }
  if (repayment === '-' && lead <= 0 && income !== positive.sign) return { guess: positive }
  if (repayment !== '-' && income !== '-' && (lead > 0 || (lead === 0 && income !== undefined)))
    return { guess: negative }
  const isCard = (repayment ?? income) === '-' || (lead < 0 && income === undefined && !columns.balance)
  return { guess: isCard && lead <= 1 ? positive : negative, options: [negative, positive] }
}

/** A list without a single minus is all spending, unless something in it points to income. */
function decideUnsigned(entries: Entry[], { amount, balance }: ChosenColumns, all: Outflow): Decision<Outflow> {
  if (all.sign === '+' || (amount && means(amount, 'credit'))) return open(negative, all)
  // Deposits raise the balance of savings, and purchases that of a card.
  const isAccount = amount && balance && means(balance, 'balance') && !/total|cumul/i.test(balance.heading)
  if (isAccount && balanceSteps(balance.values, [amount.values]).includes('rose')) return open(all, negative)
  return entries.some(({ title }) => namesWages(title)) ? open({ ...all, withoutWages: true }, all) : { guess: all }
}

/** Reads a column that says "Debit" or "Credit". `onlySign` is the sign of every amount, if they have but one. */
function decideByMarks(entries: Entry[], onlySign?: Sign): Decision<Outflow> | undefined {
  const all = tally(entries.map(({ mark }) => mark)).map(([mark]) => mark)
  if (all.length > mostMarks) return undefined
  const marked = (direction?: 'out' | 'in'): string[] => all.filter((mark) => directionOf(mark) === direction)
  const [out, into, unknown] = [marked('out'), marked('in'), marked(undefined)]
  const signOf = (marks: Set<string>): Sign | undefined => usualSign(entries.filter(({ mark }) => marks.has(mark)))
  const [outSign, inSign] = [signOf(new Set(out)), signOf(new Set(into))]

  const sign = onlySign ?? (outSign === inSign ? outSign : undefined)
  const isBorneOut =
    outSign !== undefined && (inSign !== undefined || (outSign === usualSign(entries) && unknown.length <= 2))
  if (sign === undefined) return isBorneOut ? { guess: { sign: outSign } } : undefined
  if (sign === '-') return undefined
  const only = (marks: string[]): Outflow => ({ sign, marks })

  if (unknown.length === 0) return out.length === 0 && into.length > 0 ? open(only([]), { sign }) : { guess: only(out) }
  if (out.length > 0) return open(only([...out, ...unknown]), only(out))
  if (into.length > 0) return unknown.some(Boolean) ? open(only(unknown), { sign }) : { guess: only(unknown) }
  return all.length > 1 && all.length <= 8 ? open({ sign }, ...all.map((mark) => only([mark]))) : undefined
}
