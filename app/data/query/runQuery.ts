import { dayNumber, type Day, type DayRange } from '@va/contract/day'
import { roundAmount } from '@va/contract/money'
import { daysOf, type Period } from '@va/contract/query/period'
import type { Query, SpendingQuery } from '@va/contract/query/query'
import { listsRecurring } from '@va/contract/query/meaning'
import type { Db } from '../db/database'
import { firstDay } from '../ledger/spendingTotals'
import type { UserRecord } from '../ledger/userRecord'
import { cycles, groupingOf, isTimeUnit } from './groupings'
import { countUnits, overlapOf, periodCalled, samePoint } from './periods'
import { plansWithin } from './plans'
import { findRecurring, listRecurring } from './recurring'
import { budgetDays, runBudget } from './runBudget'
import { compile, countRecords, listRecords, type RecordFilter, type Unknown } from './select'
import { kindsOf, totalOf, type Tally } from './tallies'
import { nothing, totalIn, totalsIn, type Figure, type Line, type Run, type Total } from './totals'

export type Answer = {
  /** The days that were read. */
  days: Period
  /** How many records match. */
  count: number
  /** Of spending, the most used currency first. One that only the other period has comes last, with a count of 0. */
  totals: Total[]
  /** Of plans, notes or measurements. */
  records: UserRecord[]
  unknown: Unknown
  /** With `recurring`: the records of each series that counts, by its id. */
  series?: Map<string, number[]>
}

const mostListed = 200

/** Runs a query over all records. Spending has lines only with `by`, or with `top`, which then counts single records. */
export async function runQuery(db: Db, { source, ...query }: Query, today: Day, mostRecords?: number): Promise<Answer> {
  if (source === 'calendar') throw new Error('The calendar is not in the database.')
  const { from, to, ...rest } = query
  const kinds = {
    spending: kindsOf[query.of ?? 'spending'],
    plans: 'plan',
    notes: 'note',
    measurements: 'measurement',
  } as const
  const filter = source === 'measurements' ? { tracker: query.category } : rest
  const terms = await compile(db, { ...filter, kind: kinds[source] })
  const days = daysOf(query, today)
  const run = { db, query, terms, today, mostRecords }
  if (query.budget) return answerOf(run, budgetDays(days, today), await runBudget(run, budgetDays(days, today)))
  if (source === 'spending') return query.recurring ? runRecurring(run, days) : runSpending(run, days)

  const limit = Math.min(query.top ?? mostListed, mostListed)
  if (source === 'plans')
    return { days, ...(await plansWithin(db, terms, days, today, limit)), totals: [], unknown: terms.unknown }
  const within = await compile(db, days, terms)
  const records = await listRecords(db, within, { limit })
  return { days, count: await countRecords(db, within), totals: [], records, unknown: terms.unknown }
}

function answerOf({ terms }: Run, days: Period, totals: Total[]): Answer {
  return { days, count: totalOf(totals.map(({ whole }) => whole)).count, totals, records: [], unknown: terms.unknown }
}

async function runSpending(run: Run, named: Period): Promise<Answer> {
  const { db, query, terms, today } = run
  const other = query.vs === undefined ? undefined : daysOf(query.vs, today)
  const upTo = other && samePoint(named, other, today)
  const days = upTo ? { ...named, to: today } : named
  // The first wage pays for the weeks before it too, so income is averaged from the first record of either sort.
  const kinds = query.of === 'income' ? kindsOf.net : terms.kinds
  const first = (query.per && (await firstDay(db, kinds))) || today
  const current = totalsIn(run, days)
  const otherDays = upTo ? { ...other, to: upTo } : other
  const [now, before] = await Promise.all([current, otherDays ? totalsBefore(run, otherDays, current) : []])
  const measured = (total: Total, period: Period): Total =>
    averaged(total, query, overlapOf({ from: first, to: today }, period))

  const totals = [...new Set([...now, ...before].map(({ currency }) => currency))].map((currency): Total => {
    if (!otherDays) return measured(totalIn(now, currency), days)
    const pair = paired(totalIn(now, currency), totalIn(before, currency), query)
    const [total, then] = [measured(pair[0], days), measured(pair[1], otherDays)]
    const lines = query.by ? total.lines.map((line, i) => ({ ...line, vs: then.lines[i] })) : total.lines
    const { amount, count, average } = then
    // A difference is approximate if either side is.
    const converted = total.converted ?? then.converted
    return {
      ...total,
      lines,
      ...(converted && { converted }),
      vs: { ...other, ...(upTo && { upTo }), amount, count, ...(average && { average }) },
    }
  })
  return answerOf(run, days, totals)
}

/** A group is compared with its own counterpart, whether or not that was among the top ones then. */
async function totalsBefore(run: Run, days: Period, current: Promise<Total[]>): Promise<Total[]> {
  const { top, ...query } = run.query
  const shown = top && query.by === 'payee' ? (await current).flatMap(({ lines }) => lines) : undefined
  return totalsIn(query.by ? { ...run, query } : run, days, shown && [...new Set(shown.map(({ key }) => key))])
}

/** Sums the payments of the series that are still running. Unless it is asked for other groups, it lists those series. */
async function runRecurring(run: Run, days: Period): Promise<Answer> {
  const { db, query, terms, today } = run
  const running = await findRecurring(db, terms, today, Boolean(query.category ?? query.payee ?? query.match))
  const lists = listsRecurring(query) ? await listRecurring(run, running, days) : undefined
  const listed = lists?.flatMap(({ recurring }) => recurring.payments.map(({ id }) => id))
  const counted = running.filter(({ found }) => listed?.includes(found.id) ?? true)
  const series = new Map(counted.map(({ found, payments }) => [found.id, payments.map(({ seq }) => seq)]))
  const theirs = { ...run, terms: await compile(db, { seqs: [...series.values()].flat() }, terms) }
  if (!lists) return { ...(await runSpending(theirs, days)), series }
  const paid = await totalsIn({ ...theirs, query: query.in ? { in: query.in } : {} }, days)
  return {
    ...answerOf(
      run,
      days,
      lists.map((list) => ({ ...totalIn(paid, list.currency), ...list })),
    ),
    series,
  }
}

/** `known` leaves out the days before the first record and after today, of which nothing can be said. */
function averaged(total: Total, query: SpendingQuery, known: DayRange): Total {
  const { top, per } = query
  if (!per) return total
  const by = groupingOf(query)
  const days = known.from <= known.to ? known : { from: known.from, to: total.to ?? known.from }
  function withAverage<Sum extends Tally>(sum: Sum, units: number): Sum & Figure {
    const over = per === 'record' ? sum.count : units
    return { ...sum, average: { amount: roundAmount(sum.amount / Math.max(over, 1), total.currency), over } }
  }
  const all = per === 'record' ? total.count : countUnits(days, per)
  const isEachWeek = by === 'weekday' && per !== 'month'
  function unitsIn({ key, count }: Line): number {
    if (!per || per === 'record') return count
    if (isEachWeek) return countWeekdays(days, Number(key))
    if (!isTimeUnit(by)) return all
    return by === 'day' ? 1 : countUnits(overlapOf(periodCalled(key, by), days), per)
  }
  const averagedLine = (line: Line): Line => ({
    ...withAverage(line, unitsIn(line)),
    ...(line.parts && { parts: line.parts.map((part) => withAverage(part, unitsIn(line))) }),
  })
  const lines = by ? total.lines.map(averagedLine) : total.lines
  // The top few months are averaged over those months alone.
  const isPart = top && (isTimeUnit(by) || isEachWeek)
  const shown = isPart ? lines.reduce((sum, line) => sum + (line.average?.over ?? 0), 0) : all
  return withAverage({ ...total, lines }, Math.min(all, shown))
}

/** How often a weekday, from 1 for Monday, falls in a range. Day 0 was a Thursday. */
const countWeekdays = ({ from, to }: DayRange, weekday: number): number =>
  Math.floor((dayNumber(to) + 4 - weekday) / 7) - Math.floor((dayNumber(from) + 3 - weekday) / 7)

/** Lines up two periods: a category or payee with itself, and a day or month with the one as far into the other period. */
function paired(total: Total, before: Total, { by, top }: SpendingQuery): [Total, Total] {
  if (!by) return [total, before]
  const keyIn = ({ from = '' }: Total, { key }: Line): string | number =>
    isTimeUnit(by) ? Math.max(1, countUnits({ from, to: key }, by)) : key
  const earlier = new Map(before.lines.map((line) => [keyIn(before, line), line]))
  const keys = new Set(total.lines.map(({ key }) => key))
  // A category that has stopped is part of the difference.
  const stopped = isTimeUnit(by) || cycles[by] || top ? [] : before.lines.filter(({ key }) => !keys.has(key))
  const emptied = ({ key, label }: Line): Line => ({ key, label, ...nothing })
  const lines = [...total.lines, ...stopped.map(emptied)]
  const others = lines.map((line) => earlier.get(keyIn(total, line)) ?? emptied(line))
  // Where only the top few are shown, the headline compares just those.
  const isPart = total.count < total.whole.count
  return [
    { ...total, lines },
    { ...before, lines: others, ...(isPart ? totalOf(others) : before.whole) },
  ]
}

/** Which figure: that of one currency's total, or of its lines with these labels. */
type Chosen = { currency?: string; labels?: string[] }

/** The filter for exactly the records that a figure adds up. A repeating payment, by its id, gives its whole history. */
export function recordsBehind(
  query: SpendingQuery,
  { days, totals, series }: Answer,
  { currency = query.currency, labels }: Chosen = {},
): RecordFilter {
  const { from, to, top, ...terms } = query
  const chosen = totals.filter((total) => total.currency === (currency ?? total.currency))
  const [{ unconverted, categories, recurring } = totalIn([], '')] = chosen
  const notOn = totals.flatMap((total) => total.unconverted?.map((day) => total.currency + day) ?? [])
  const always: RecordFilter = {
    ...terms,
    kind: kindsOf[query.of ?? 'spending'],
    ...(currency && (currency === query.in ? { notOn } : { currency, days: unconverted })),
  }
  if (recurring && labels) return { ...always, seqs: labels.flatMap((id) => series?.get(id) ?? []) }
  const filter: RecordFilter = {
    ...always,
    ...days,
    ...(series && { seqs: [...series.values()].flat() }),
    ...(categories && { series: { by: 'category', labels: categories } }),
  }
  const by = groupingOf(query) ?? (query.budget && 'category')
  if (by && labels) return { ...filter, groups: { by, labels } }
  if (!top || recurring || query.budget) return filter
  const lines = chosen.flatMap((total) => total.lines)
  return {
    ...filter,
    ...(by ? { groups: { by, labels: lines.map(({ label }) => label) } } : { ids: lines.map(({ key }) => key) }),
  }
}
