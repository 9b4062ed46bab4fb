import { dayNumber } from '@va/contract/day'
import { groupBy } from '@va/contract/lists'
import type { UserRecord } from '../ledger/userRecord'

// How often a party's rows come, and how large they are.

/** Twice may be chance. */
export const habit = 3

export const total = (rows: UserRecord[]): number => rows.reduce((sum, { amount = 0 }) => sum + amount, 0)
export const usual = (rows: UserRecord[]): number => total(rows) / rows.length
export const nameOf = (row?: UserRecord): string => row?.bank?.payee ?? ''
export const partyOf = (row: UserRecord): string => `${row.accountId} ${row.currency} ${nameOf(row).toLowerCase()}`
export const monthOf = ({ date, currency }: UserRecord): string => `${currency}${date.slice(0, 7)}`
export const isOut = ({ direction }: UserRecord): boolean => direction === 'out'
export const isIn = ({ direction }: UserRecord): boolean => direction === 'in'
/** A sum that someone chose, such as 40 or 1,250, in a currency of any size. */
export const isRound = ({ amount }: UserRecord): boolean =>
  Number(amount) % 500 === 0 && /^\d\d?5?0*$/.test(String(amount))
const isNear = (size: number, within: number) => (row: UserRecord) => Math.abs(total([row]) / size - 1) < within
const isSteady = (rows: UserRecord[]): boolean => rows.every(isNear(usual(rows), 0.1))

/** Whether most of the rows follow the one before by about so many days. */
function comesEvery(period: number, rows: UserRecord[]): boolean {
  if (rows.length < habit) return false
  const days = rows.map(({ date }) => dayNumber(date)).sort((a, b) => a - b)
  const gaps = days.slice(1).map((day, i) => (day - (days[i] ?? 0)) / period)
  return gaps.every((gap) => gap > 0.55) && gaps.filter((gap) => Math.abs(gap - 1) < 0.25).length > gaps.length / 2
}

export const isMonthly = (rows: UserRecord[]): boolean => comesEvery(30.5, rows)
export const isRegular = (rows: UserRecord[]): boolean => isMonthly(rows) || comesEvery(14, rows) || comesEvery(7, rows)

/** About one a month on any day, and none far from the usual size. */
export function isRoughlyMonthly(rows: UserRecord[]): boolean {
  const days = rows.map(({ date }) => dayNumber(date)).sort((a, b) => a - b)
  const gap = ((days.at(-1) ?? 0) - (days[0] ?? 0)) / (rows.length - 1)
  return rows.length > habit && gap > 25 && gap < 40 && rows.every(isNear(usual(rows), 0.25))
}

/** Each price holds for a few payments. */
export const hasFewPrices = (rows: UserRecord[]): boolean =>
  new Set(rows.map(({ amount }) => amount)).size <= rows.length / habit

const isStanding = (rows: UserRecord[]): boolean => isRegular(rows) || comesEvery(105, rows)

/** One party's payments that come again and again at much the same size. */
export const standingIn = (paid: UserRecord[]): UserRecord[][] =>
  isSteady(paid) && isRegular(paid) ? [paid] : [...groupBy(paid, ({ amount }) => amount).values()].filter(isStanding)

/** How large some rows are beside what came into the main account over their months. With nothing in, it is NaN. */
export type Scale = (rows: UserRecord[]) => number

export function scaleOf(all: UserRecord[]): Scale {
  const accounts = [...groupBy(all.filter(isIn), ({ accountId }) => accountId).values()].map(
    (rows) => new Map([...groupBy(rows, monthOf)].map(([month, some]) => [month, total(some)])),
  )
  const allMonths = [...new Set(accounts.flatMap((sums) => [...sums.keys()]))]
  return (rows) => {
    const own = rows.map(monthOf).sort()
    const months = allMonths.filter((month) => month >= (own[0] ?? '') && month <= (own.at(-1) ?? ''))
    const received = accounts.map((sums) => months.reduce((sum, month) => sum + (sums.get(month) ?? 0), 0))
    return total(rows) / (Math.max(0, ...received) || Number.NaN)
  }
}
