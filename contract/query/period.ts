import { type } from 'arktype'
import { Day, isDay, monthRange, type DayRange } from '../day'
import type { Fields } from '../json'

export type Period = Partial<DayRange>

/** Either end may be written as a month or a year. */
export const periodProps = {
  'from?': type('string').pipe((unit) => rangeOf(unit).from, Day),
  'to?': type('string').pipe((unit) => rangeOf(unit).to, Day),
} as const

export const isInOrder = ({ from, to }: Period): boolean => !from || !to || from <= to

/** Reads `all`, `2027`, `2027-03`, `2027-03-15`, or two of them around `..`, either of which may be left out. */
export function expandPeriod(written: unknown): Fields {
  if (written === undefined || written === null || written === true || written === 'all') return {}
  if (typeof written !== 'string' && typeof written !== 'number') return { from: written }
  const [, first = String(written), last = first] = /^([^.]*)\.\.(.*)$/.exec(String(written)) ?? []
  return { ...(first && { from: rangeOf(first).from }), ...(last && { to: rangeOf(last).to }) }
}

/** The period of a component, as `when` or as in the long form. Ignoring either would show data for other days. */
export const periodOf = ({ when, from, to }: Fields): Fields => ({ from, to, ...expandPeriod(when) })

export function shortenPeriod({ from, to }: Period): string | undefined {
  if (!from && !to) return undefined
  const whole = [4, 7, 10]
    .map((length) => from?.slice(0, length) ?? '')
    .find((unit) => rangeOf(unit).from === from && rangeOf(unit).to === to)
  return whole ?? `${from ?? ''}..${to ?? ''}`
}

function rangeOf(unit: string): DayRange {
  if (isDay(`${unit}-01-01`)) return { from: `${unit}-01-01`, to: `${unit}-12-31` }
  return isDay(`${unit}-01`) ? monthRange(unit) : { from: unit, to: unit }
}
