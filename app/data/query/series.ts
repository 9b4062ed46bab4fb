import { groupBy } from '@va/contract/lists'
import type { Cadence } from '@va/contract/query/findings'

/** `day` is a `dayNumber`. */
export type Payment = { seq: number; day: number; amount: number }

/** `slack` is how many days a weekend, a holiday or a short month can add to one gap or take from it. */
type Rhythm = { every: Cadence; days: number; slack: number; perYear: number; fewest: number }

const monthly: Rhythm = { every: 'month', days: 30.44, slack: 5.5, perYear: 12, fewest: 3 }
export const annual: Rhythm = { every: 'year', days: 365.25, slack: 7, perYear: 1, fewest: 2 }

const rhythms: Rhythm[] = [
  { every: 'week', days: 7, slack: 2, perYear: 52, fewest: 4 },
  { every: '2 weeks', days: 14, slack: 4, perYear: 26, fewest: 4 },
  { every: '4 weeks', days: 28, slack: 4, perYear: 13, fewest: 3 },
  monthly,
  { every: '2 months', days: 60.88, slack: 6, perYear: 6, fewest: 3 },
  { every: '3 months', days: 91.31, slack: 7, perYear: 4, fewest: 3 },
  { every: '6 months', days: 182.62, slack: 7, perYear: 2, fewest: 3 },
  annual,
]

/** Payments in a rhythm, the earliest first. */
export type Series = Rhythm & { payments: Payment[] }

/** What a payee's category suggests: bills repeat, and people go back to a café by habit. */
export type Leaning = 'billed' | 'habitual' | 'neither'

/** A payee that is paid for several things at one price, such as two phone lines, has one series for each. */
const mostAlike = 3
/** A payment holiday, or a statement that was never imported. Council tax rests for two months. */
const mostMissed = 2
/** A price that is set in another currency moves about this much. */
const wobble = 0.075

/** Finds the series among one payee's payments, which come the earliest first. Some may have ended. */
export function seriesIn(payments: Payment[], leaning: Leaning): Series[] {
  const alone = inRhythm(payments, leaning, 1).filter((series) => isBelievable(series, 0, leaning))
  if (alone.length > 0) return alone

  const found: Series[] = []
  let left = payments
  function claim(series: Series, others: number): void {
    if (!isBelievable(series, others, leaning)) return
    found.push(series)
    const taken = new Set(series.payments)
    left = left.filter((each) => !taken.has(each))
  }
  for (const alike of byPrice(payments)) {
    // Among many purchases, two of one price prove nothing.
    if (alike.length === 2 && leaning !== 'billed') break
    const pool = found.length > 0 ? alike.filter((each) => !found.some((it) => it.payments.includes(each))) : alike
    for (const series of inRhythm(pool, leaning, leaning === 'habitual' ? 1 : mostAlike)) {
      const whole = acrossPrices(acrossPrices(series, left, 1), left, -1)
      claim(whole, left.length - Math.max(pool.length, whole.payments.length))
    }
  }
  const rest = inRhythm(left, leaning, leaning === 'billed' ? mostAlike : 1)
  for (const series of rest) claim(series, left.length - rest.flatMap((each) => each.payments).length)
  return found
}

/** The prices that were paid more than once, the most often paid first. */
function byPrice(payments: Payment[]): Payment[][] {
  const groups = groupBy(payments, ({ amount }) => amount)
  return [...groups.values()].filter(({ length }) => length > 1).sort((a, b) => b.length - a.length)
}

/** Up to `most` series in one rhythm that between them explain nearly all of the pool's recent payments. */
function inRhythm(pool: Payment[], leaning: Leaning, most: number): Series[] {
  const end = pool.at(-1)?.day ?? 0
  for (const rhythm of rhythms) {
    const found: Series[] = []
    let left = pool
    while (left.length >= rhythm.fewest && found.length < (rhythm === monthly ? most : 1)) {
      const payments = walkBack(left, rhythm)
      if (payments.length < rhythm.fewest) break
      found.push({ ...rhythm, payments })
      const start = Math.min(...found.map((each) => each.payments[0]?.day ?? end)) - 1.5 * rhythm.days
      // Three visits can fall into step by chance, so anything but a bill must have kept its rhythm for a year.
      const since = leaning === 'billed' ? start : Math.min(start, end - 365)
      const taken = new Set(payments)
      left = left.filter((each) => !taken.has(each))
      if (left.filter(({ day }) => day >= since).length <= (pool.length - left.length) / 5) return found
    }
  }
  return []
}

/** From the last payment back, for as long as there is one in step. Of two in step it takes the nearer in price. */
function walkBack(pool: Payment[], { days, slack }: Rhythm): Payment[] {
  const chain = pool.slice(-1)
  let [place, steps] = [pool.length - 1, 0]
  for (let at = chain[0]; at;) {
    let best: { payment: Payment; place: number; steps: number; cost: number } | undefined
    for (let i = place - 1, payment = pool[i]; payment; payment = pool[--i]) {
      const gap = at.day - payment.day
      const count = Math.round(gap / days)
      if (count > (best?.steps ?? mostMissed + 1)) break
      const off = Math.abs(gap - count * days)
      const cost = off + 100 * Math.abs(payment.amount / at.amount - 1)
      if (count > 0 && off <= slack && (!best || cost < best.cost)) best = { payment, place: i, steps: count, cost }
    }
    at = best?.payment
    if (!best) break
    chain.push(best.payment)
    place = best.place
    steps += best.steps
    // It has passed over more payments than series beside it could explain, so this is a shop.
    if (pool.length - place > (mostAlike + 1) * chain.length) return []
  }
  const span = (chain[0]?.day ?? 0) - (chain.at(-1)?.day ?? 0)
  // Slack does not add up, which tells four weeks from a month. "Every 30 days" drifts a little, and passes for monthly.
  const keepsTime =
    Math.abs(span - steps * days) <= (days % 7 === 0 ? Math.min(slack, steps / 2) : slack + 0.015 * span)
  const missed = steps - (chain.length - 1)
  return keepsTime && missed <= (chain.length - 1) / 3 ? chain.reverse() : []
}

/** By halving, since a much-used shop has a thousand payments, and many of them fall into step by chance. */
function countBefore(payments: Payment[], day: number): number {
  let [low, high] = [0, payments.length]
  while (low < high) {
    const middle = (low + high) >> 1
    if ((payments[middle]?.day ?? day) < day) low = middle + 1
    else high = middle
  }
  return low
}

/** Follows a series of one price on (`way` 1) or back (-1) through changes of price, among a payee's other payments. */
function acrossPrices(series: Series, all: Payment[], way: 1 | -1): Series {
  const { days, slack } = series
  const payments = way > 0 ? [...series.payments] : [...series.payments].reverse()
  const near = (day: number): Payment[] =>
    all.slice(countBefore(all, day - slack), countBefore(all, Math.floor(day + slack) + 1))
  const repeats = ({ day, amount }: Payment, towards: number): boolean =>
    near(day + towards * days).some((each) => each.amount === amount)
  for (let at = payments.at(-1); at;) {
    const { day, amount } = at
    const change = (each: Payment): number => Math.abs(Math.log(each.amount / amount))
    const inStep = near(day + way * days).sort((a, b) => change(a) - change(b))
    // A price that was being paid already belongs to another series.
    const fresh = inStep.filter((each) => change(each) <= Math.LN2 && !repeats(each, -way))
    at = inStep.find((each) => each.amount === amount) ?? fresh.find((each) => repeats(each, way))
    // A rise that has been paid only once so far must be a usual one, and on the day.
    const risen = fresh.find(
      (each) => each.amount > amount && change(each) < 0.35 && Math.abs(each.day - day - days) <= 3,
    )
    const next = at ?? (way > 0 ? risen : undefined)
    if (next) payments.push(next)
  }
  return { ...series, payments: way > 0 ? payments : payments.reverse() }
}

const changesIn = (payments: Payment[], tolerance: number): number =>
  payments.filter(({ amount }, i) => Math.abs(amount / (payments[i - 1]?.amount ?? amount) - 1) > tolerance).length

/** A bill that differs most times has no price, and so no price rise. */
export const varies = ({ payments, perYear }: Series): boolean =>
  perYear > 1 && changesIn(payments.slice(-7), 0) > (Math.min(payments.length, 7) - 1) / 2

/** `others` counts the payee's payments that no series explains. The more there are, the likelier is chance. */
function isBelievable({ payments, fewest, days }: Series, others: number, leaning: Leaning): boolean {
  const { length } = payments
  const isFixed = changesIn(payments, 0) <= (length - 1) / 4
  if (leaning === 'billed') return length > 2 || isFixed || (others === 0 && changesIn(payments, 0.5) === 0)
  const needed = fewest + (others > length ? 1 : 0)
  if (leaning === 'habitual') return isFixed && length > needed
  const isSteady = changesIn(payments, wobble) <= (length - 1) / 2
  return isFixed ? length >= needed : days >= 28 && length >= (isSteady ? needed : 6)
}
