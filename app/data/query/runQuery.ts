import type { Day, DayRange } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { decimalsOf, toAmount, type Amount } from '@va/contract/money'
import { daysOf, unitAround, type Period } from '@va/contract/query/period'
import type { Query, SpendingQuery } from '@va/contract/query/query'
import type { Db } from '../db/database'
import { firstSpendingDay } from '../ledger/spendingTotals'
import type { UserRecord } from '../ledger/userRecord'
import { countUnits, overlapOf, periodsIn, samePoint, spanOf } from './periods'
import {
  compile,
  countRecords,
  listRecords,
  perCurrency,
  sumSpending,
  totalOf,
  type Compiled,
  type RecordFilter,
  type SpendingGroup,
  type Tally,
} from './select'

/** A sum and, with `per`, its average and the number of days, weeks, months or records that it is over. */
export type Figure = Tally & { average?: { amount: Amount; over: number } }

/** A bar, slice or row: a group, or a single record. */
export type Line = Figure & { label: string; record?: UserRecord; vs?: Figure }

/** What a query gives in one currency. Its figure covers its lines, and `whole` all the records that match. */
export type Total = Figure &
  Period & {
    currency: string
    lines: Line[]
    whole: Tally
    /** It changes when the matching records do. */
    checksum: number
    /** The other period. Its figure stops at `upTo` while this one is still running. */
    vs?: Figure & Period & { upTo?: Day }
  }

export type Answer = {
  /** The days that were read. */
  days: Period
  /** How many records match. */
  count: number
  /** Of spending, the most used currency first. One that only the other period has comes last, with a count of 0. */
  totals: Total[]
  /** Of plans or notes. */
  records: UserRecord[]
  /** The parts of `except` that name nothing. */
  unknown: string[]
}

const kinds = { spending: 'spending', plans: 'plan', notes: 'note' } as const
const mostListed = 200
const nothing: Tally = { amount: toAmount(0), count: 0 }

/** Runs a query over all records. Spending has lines only with `by`, or with `top`, which then counts single records. */
export async function runQuery(db: Db, { source, ...query }: Query, today: Day): Promise<Answer> {
  if (source === 'calendar') throw new Error('The calendar is not in the database.')
  const { from, to, ...rest } = query
  const terms = await compile(db, { ...rest, kind: kinds[source] })
  const days = daysOf(query, today)
  if (source === 'spending') return runSpending({ db, query, terms, today }, days)

  // Plans read in the order they happen, notes from the newest.
  const order = source === 'plans' && from ? 'earliest' : 'latest'
  const within = await compile(db, days, terms)
  const records = await listRecords(db, within, { order, limit: Math.min(query.top ?? mostListed, mostListed) })
  if (source === 'plans' && order === 'latest') records.reverse()
  return { days, count: await countRecords(db, within), totals: [], records, unknown: [] }
}

type Run = { db: Db; query: SpendingQuery; terms: Compiled; today: Day }

async function runSpending(run: Run, named: Period): Promise<Answer> {
  const { db, query, terms, today } = run
  const other = query.vs === undefined ? undefined : daysOf(query.vs, today)
  const upTo = other && samePoint(named, other, today)
  const days = upTo ? { ...named, to: today } : named
  const first = (query.per && (await firstSpendingDay(db))) || today
  const now = await totalsIn(run, days)
  // A group is compared with its own counterpart, whether or not that was among the top ones then.
  const whole = query.by ? { ...run, query: { ...query, top: undefined } } : run
  const otherDays = upTo ? { ...other, to: upTo } : other
  const before = otherDays ? await totalsIn(whole, otherDays) : []
  const measured = (total: Total, period: Period): Total =>
    averaged(total, query, overlapOf({ from: first, to: today }, period))

  const totals = [...new Set([...now, ...before].map(({ currency }) => currency))].map((currency): Total => {
    if (!otherDays) return measured(totalIn(now, currency), days)
    const pair = paired(totalIn(now, currency), totalIn(before, currency), query)
    const [total, then] = [measured(pair[0], days), measured(pair[1], otherDays)]
    const lines = query.by ? total.lines.map((line, i) => ({ ...line, vs: then.lines[i] })) : total.lines
    const { amount, count, average } = then
    return { ...total, lines, vs: { ...other, ...(upTo && { upTo }), amount, count, ...(average && { average }) } }
  })
  return { days, count: totalOf(totals.map(({ whole }) => whole)).count, totals, records: [], unknown: terms.unknown }
}

const totalIn = (totals: Total[], currency: string): Total =>
  totals.find((total) => total.currency === currency) ?? {
    currency,
    ...nothing,
    lines: [],
    whole: nothing,
    checksum: 0,
  }

async function totalsIn(run: Run, days: Period): Promise<Total[]> {
  const { db, query, terms, today } = run
  const { by, top, sort: order = 'largest' } = query
  const within = await compile(db, days, terms)

  async function linesOf(currency: string, groups: SpendingGroup[]): Promise<Line[]> {
    if (by) return arrange(groups, { ...query, from: days.from, to: days.to }, today)
    if (!top) return []
    const found = await listRecords(
      db,
      await compile(db, { currency, ...(order === 'largest' && daysOfLargest(groups, top)) }, within),
      {
        order,
        limit: Math.min(top, limits.rows),
      },
    )
    return found.map((record) => ({ label: record.title, amount: toAmount(record.amount ?? 0), count: 1, record }))
  }

  // Any grouping gives a total. By category is the quickest, unless dates narrow the search or months are needed.
  const grouping = by ?? (days.from || (top && order === 'largest') ? 'month' : 'category')
  const totals: Total[] = []
  for (const { currency, groups, ...whole } of perCurrency(await sumSpending(db, within, grouping))) {
    const lines = await linesOf(currency, groups)
    const checksum = checksumOf(by ? groups : [whole], groups)
    totals.push({
      currency,
      lines,
      ...(by || top ? totalOf(lines) : whole),
      whole,
      checksum,
      ...spanOf(groups),
      ...days,
    })
  }
  return totals
}

/** The largest records lie in the months whose own largest rank highest, which spares reading all the others again. */
function daysOfLargest(months: SpendingGroup[], top: number): Pick<RecordFilter, 'days'> {
  if (months.length <= top) return {}
  const ranked = [...months].sort((a, b) => b.largest - a.largest || compare(b.to, a.to))
  return { days: ranked.slice(0, top).flatMap((month) => periodsIn(month, 'day', 31)) }
}

/** It tells when money has moved between groups, or a new record has taken an old one's place. */
function checksumOf(sums: Tally[], groups: SpendingGroup[]): number {
  const newest = groups.reduce((seq, group) => Math.max(seq, group.newest), 0)
  return sums.reduce((hash, { amount }) => Math.imul(hash + amount, 65_599), newest)
}

const compare = (a: string, b: string): number => (a < b ? -1 : Number(a > b))

/** Orders one currency's groups and keeps the `top` ones, which are the largest unless `sort` says the latest. */
function arrange(groups: SpendingGroup[], query: SpendingQuery, today: Day): Line[] {
  const { by = 'category', top, sort = top || by === 'category' ? 'largest' : 'latest' } = query
  const most = Math.min(top ?? limits.rows, limits.rows)
  if (by === 'category' || sort === 'largest')
    return [...groups]
      .sort((a, b) => (sort === 'latest' && compare(b.to, a.to)) || b.amount - a.amount || compare(a.label, b.label))
      .slice(0, most)

  // A timeline has zero where nothing was spent. Days still to come are not zeros, so they are left out.
  const spent = spanOf(groups)
  const { from = spent.from, to = spent.to } = query
  const asked = periodsIn(spanOf([spent, overlapOf({ from, to }, { to: today })]), by, limits.rows + 1)
  const labels = asked.length > limits.rows ? periodsIn(spent, by, limits.rows) : asked
  const byLabel = new Map(groups.map((group) => [group.label, group]))
  return labels.slice(-most).map((label) => {
    const { amount, count } = byLabel.get(label) ?? nothing
    return { label, amount, count }
  })
}

/** `known` leaves out the days before the first record and after today, of which nothing can be said. */
function averaged(total: Total, { by, top, per }: SpendingQuery, known: DayRange): Total {
  if (!per) return total
  const days = known.from <= known.to ? known : { from: known.from, to: total.to ?? known.from }
  const coin = decimalsOf(total.currency) === 0 ? 100 : 1
  const average = ({ amount }: Tally, over: number): Figure['average'] => ({
    amount: toAmount(Math.round(amount / Math.max(over, 1) / coin) * coin),
    over,
  })
  const all = per === 'record' ? total.count : countUnits(days, per)
  const unit = by === 'category' ? undefined : by
  const unitsIn = ({ label, count }: Line): number => {
    if (per === 'record') return count
    if (!unit) return all
    return unit === 'day' ? 1 : countUnits(overlapOf(unitAround(`${label}-01`.slice(0, 10), unit), days), per)
  }
  const lines = by ? total.lines.map((line) => ({ ...line, average: average(line, unitsIn(line)) })) : total.lines
  // The top few months are averaged over those months alone.
  const shown = unit && top ? lines.reduce((sum, line) => sum + (line.average?.over ?? 0), 0) : all
  return { ...total, lines, average: average(total, Math.min(all, shown)) }
}

/** Lines up two periods: a category with itself, and a day, week or month with the one as far into the other period. */
function paired(total: Total, before: Total, { by, top }: SpendingQuery): [Total, Total] {
  if (!by) return [total, before]
  const keyIn = ({ from = '' }: Total, { label }: Line): string | number =>
    by === 'category' ? label : Math.max(1, countUnits({ from, to: label }, by))
  const earlier = new Map(before.lines.map((line) => [keyIn(before, line), line]))
  const labels = new Set(total.lines.map(({ label }) => label))
  // A category that has stopped is part of the difference.
  const stopped = by === 'category' && !top ? before.lines.filter(({ label }) => !labels.has(label)) : []
  const lines = [...total.lines, ...stopped.map(({ label }) => ({ label, ...nothing }))]
  const others = lines.map((line) => earlier.get(keyIn(total, line)) ?? { label: line.label, ...nothing })
  // Where only the top few are shown, the headline compares just those.
  const isPart = total.count < total.whole.count
  return [
    { ...total, lines },
    { ...before, lines: others, ...(isPart && totalOf(others)) },
  ]
}

/** The filter for exactly the records that a query's figures add up, or those of the lines with these labels. */
export function recordsBehind(
  { by, top, ...query }: SpendingQuery,
  { days, totals }: Answer,
  labels?: string[],
): RecordFilter {
  const filter: RecordFilter = { ...query, ...days, kind: 'spending' }
  const lines = totals.flatMap((total) => (query.currency && total.currency !== query.currency ? [] : total.lines))
  if (by && (labels || top)) return { ...filter, groups: { by, labels: labels ?? lines.map(({ label }) => label) } }
  return top ? { ...filter, ids: lines.flatMap(({ record }) => record?.id ?? []) } : filter
}
