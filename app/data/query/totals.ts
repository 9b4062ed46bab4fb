import type { Day } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { toAmount, type Amount } from '@va/contract/money'
import type { Budgeted, Conversion, Money, Recurring } from '@va/contract/query/findings'
import type { Period } from '@va/contract/query/period'
import type { SpendingQuery } from '@va/contract/query/query'
import type { Db } from '../db/database'
import type { UserRecord } from '../ledger/userRecord'
import { cycleKey, cycles, groupingOf, isTimeUnit, labelsOf, type Grouping } from './groupings'
import { overlapOf, periodCalled, periodsIn, spanOf } from './periods'
import { conversionsOf, convert, openConverter, type Converter } from './rates'
import { compile, listRecords, type Compiled } from './select'
import { sumMoney, type Shape } from './sums'
import { merged, perCurrency, rounded, signOf, totalOf, withMoneyIn, type Sum, type Tally } from './tallies'

/** A sum and, with `per`, its average and the number of days, weeks, months or records that it is over. */
export type Figure = Tally & { average?: { amount: Amount; over: number } }

/** A bar, slice or row: a group, or a single record. With `split`, it has a part for each series. */
export type Line = Figure & { key: string; label: string; record?: UserRecord; vs?: Figure; parts?: Figure[] }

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
    /** With `split`: the name of each series. Where lines have one part more, that is all the others. */
    series?: string[]
    converted?: { source: string; amounts: Conversion[] }
    /** The money that matches but is in no figure of this total, being in another currency. */
    leftOut?: Money[]
    /** With `in`: the days on which this currency has no rate. */
    unconverted?: Day[]
    recurring?: Recurring
    budget?: Budgeted
    /** With `budget`: the categories that it is limited to. */
    categories?: string[]
  }

export const nothing: Tally = { amount: toAmount(0), count: 0 }

export const totalIn = (totals: Total[], currency: string): Total =>
  totals.find((total) => total.currency === currency) ?? {
    currency,
    ...nothing,
    lines: [],
    whole: nothing,
    checksum: 0,
  }

/** `mostRecords` bounds a list, which is otherwise as long as a screen may hold. */
export type Run = { db: Db; query: SpendingQuery; terms: Compiled; today: Day; mostRecords?: number }

type Read = { sums: Sum[]; own: Sum[]; conversions: Conversion[]; converter?: Converter }

/** `own` are the sums in the currencies that they were paid in. */
async function read({ db, query }: Run, within: Compiled, shape: Shape): Promise<Read> {
  const own = await sumMoney(db, within, { ...shape, dailyUnless: query.in })
  if (!query.in) return { sums: own, own, conversions: [] }
  const converter = await openConverter(db, query.in, [...new Set(own.map(({ currency }) => currency))])
  return { own, converter, sums: convert(own, converter), conversions: conversionsOf(own, converter) }
}

/**
 * One period's figures in each currency, the most used first, or first the one that was converted to.
 * With `only`, no other payees than those are summed apart.
 */
export async function totalsIn(run: Run, days: Period, only?: string[]): Promise<Total[]> {
  const { db, query, terms, today } = run
  const { top, split, sort = 'largest' } = query
  const by = groupingOf(query)
  const within = await compile(db, days, terms)
  // Payees are thousands, so only those that are shown are split.
  const splitsLater = by === 'payee' || split === 'payee'
  const shape: Shape = by
    ? { by, split: splitsLater ? undefined : split, finds: sort === 'latest' ? sort : undefined }
    : top && sort === 'largest'
      ? { by: 'month', finds: sort }
      : {}
  const [payees, found] = await Promise.all([
    only || split === 'payee' ? read(run, within, { by: 'payee', payees: only }).then(({ sums }) => sums) : [],
    read(run, within, only ? {} : shape),
  ])
  const currencies = perCurrency(found.sums).sort(
    (a, b) => Number(b.currency === query.in) - Number(a.currency === query.in),
  )

  async function totalFor({ currency, sums, ...whole }: (typeof currencies)[number]): Promise<Total> {
    const isOwn = (sum: Sum): boolean => sum.currency === currency
    const groups = merged(sums, ({ key }) => key).sort((a, b) => compare(a.key, b.key))
    const eachPayee = merged(payees.filter(isOwn), ({ key }) => key)
    const total: Total = {
      currency,
      lines: [],
      ...whole,
      whole,
      checksum: checksumOf(by ? groups : [whole], groups),
      ...spanOf(groups),
      ...days,
    }
    if (by) {
      const shown = arrange(only ? eachPayee : groups, by, { ...query, from: days.from, to: days.to }, today)
      const labels = await labelsOf(db, by, shown)
      total.lines = shown.map((group, i) => lineOf(group, labels[i] ?? '', currency))
    } else if (top) total.lines = await recordLines(run, within, found, currency)

    if (by && split) {
      const ranked = split === 'payee' ? chooseSeries(eachPayee, split) : undefined
      const theirs = { by, split, payees: (ranked ?? total.lines).map(({ key }) => key) }
      const paid = query.in ? within : await compile(db, { currency }, within)
      const cells = splitsLater ? (await read(run, paid, theirs)).sums.filter(isOwn) : sums
      const keys = new Set(total.lines.map(({ key }) => key))
      const shown = cells.filter(({ key }) => keys.has(key))
      const series =
        ranked ??
        chooseSeries(
          merged(shown, ({ part }) => part),
          split,
        )
      total.series = await labelsOf(db, split, series)
      total.lines = withParts(total, shown, series)
    }
    if (query.in && currency !== query.in) total.unconverted = [...new Set(sums.map(({ from }) => from))]
    else if (found.conversions.length > 0)
      total.converted = { source: found.converter?.source ?? '', amounts: found.conversions }
    if (currency === query.in && currencies.length > 1)
      total.leftOut = currencies.slice(1).map(({ currency, amount }) => ({ currency, amount }))

    const shown = totalOf(total.lines)
    const { refunds, income, ...rest } = total
    return (by || top) && shown.count < whole.count ? { ...rest, ...shown } : total
  }
  return Promise.all(currencies.map(totalFor))
}

/** It is `totalOf` one group, without the copying that thousands of lines would pay for. */
function lineOf({ key, amount, count, refunds = 0, income = 0 }: Group, label: string, currency: string): Line {
  return withMoneyIn({ key, label, amount: rounded(amount, currency), count }, refunds, income, currency)
}

/** The `top` records that count towards one currency's total. */
async function recordLines(
  { db, query, mostRecords = limits.rows }: Run,
  within: Compiled,
  found: Read,
  currency: string,
): Promise<Line[]> {
  const { sort: order = 'largest' } = query
  const top = Math.min(query.top ?? 0, mostRecords)
  const lines: (Line & { record: UserRecord })[] = []
  for (const paidIn of new Set(found.own.map((sum) => sum.currency))) {
    const sums = found.sums.filter((sum, i) => sum.currency === currency && found.own[i]?.currency === paidIn)
    if (sums.length === 0) continue
    const isDaily = query.in !== undefined && paidIn !== query.in
    // The largest records lie in the months or days whose own largest rank highest, which spares reading the others.
    const ranked = merged(sums, ({ key, from }) => (isDaily ? from : key)).sort(
      (a, b) => (order === 'largest' && b.largest - a.largest) || compare(b.key, a.key),
    )
    const isNarrowed = isDaily || (order === 'largest' && ranked.length > top)
    const days = isNarrowed
      ? ranked.slice(0, top).flatMap(({ key }) => (isDaily ? key : periodsIn(periodCalled(key, 'month'), 'day', 31)))
      : undefined
    // Each day has its own rate, so a smaller amount may be worth more.
    const limit = paidIn !== currency && order === 'largest' ? mostRecords : top
    const theirs = await compile(db, { currency: paidIn, days }, within)
    for (const record of await listRecords(db, theirs, { order, limit }, 'currency')) {
      const size = (record.amount ?? 0) * (found.converter?.factor(paidIn, record.date) ?? 1)
      const { id: key, title: label, kind } = record
      const parts = { refunds: kind === 'refund' ? size : 0, income: kind === 'income' ? size : 0 }
      lines.push({
        key,
        label,
        record,
        ...totalOf([{ amount: size * signOf(kind, within.kinds), count: 1, ...parts }], currency),
      })
    }
  }
  const rank = ({ amount, refunds }: Line): number => (refunds ? 0 : Math.abs(amount))
  return lines
    .sort((a, b) => (order === 'largest' ? rank(b) - rank(a) : compare(b.record.date, a.record.date)))
    .slice(0, top)
}

/** It tells when money has moved between groups, or a new record has taken an old one's place. */
function checksumOf(sums: { amount: number }[], groups: Sum[]): number {
  const newest = groups.reduce((seq, group) => Math.max(seq, group.newest), 0)
  return sums.reduce((hash, { amount }) => Math.imul(hash + amount, 65_599), newest)
}

const compare = (a: string, b: string): number => (a < b ? -1 : Number(a > b))

type Group = Pick<Sum, 'key' | 'newest' | 'amount' | 'count'> & Partial<Sum>

/** Orders one currency's groups and keeps the `top` ones, which are the largest unless `sort` says the latest. */
function arrange(groups: Sum[], by: Grouping, query: SpendingQuery, today: Day): Group[] {
  const cycle = cycles[by]
  const isInOrder = cycle !== undefined || isTimeUnit(by)
  const { top, sort = top || !isInOrder ? 'largest' : 'latest' } = query
  const most = Math.min(top ?? limits.rows, limits.rows)
  // Set against income, the dearest categories are the furthest below zero.
  const size = ({ amount }: Sum): number => (query.of === 'net' && !isInOrder ? Math.abs(amount) : amount)
  if (!isInOrder || sort === 'largest')
    return [...groups].sort((a, b) => (sort === 'latest' && compare(b.to, a.to)) || size(b) - size(a)).slice(0, most)

  // A timeline has zero where nothing was spent. Days still to come are not zeros, so they are left out.
  let keys = cycle?.map((_, place) => cycleKey(place)) ?? []
  if (isTimeUnit(by)) {
    const spent = spanOf(groups)
    const { from = spent.from, to = spent.to } = query
    const asked = periodsIn(spanOf([spent, overlapOf({ from, to }, { to: today })]), by, limits.rows + 1)
    keys = asked.length > limits.rows ? periodsIn(spent, by, limits.rows) : asked
  }
  const byKey = new Map(groups.map((group) => [group.key, group]))
  return keys.slice(-most).map((key) => byKey.get(key) ?? { key, newest: 0, ...nothing })
}

/** A chart has this many colours. */
const mostSeries = 6

/** The largest groups, or the latest periods, leaving a colour for all the others. */
function chooseSeries(groups: Sum[], split: Grouping): Pick<Sum, 'key' | 'newest'>[] {
  if (split === 'kind') return ['Income', 'Spending'].map((key) => ({ key, newest: 0 }))
  const chosen = groups
    .sort((a, b) => (isTimeUnit(split) ? compare(b.key, a.key) : Math.abs(b.amount) - Math.abs(a.amount)))
    .slice(0, groups.length > mostSeries ? mostSeries - 1 : mostSeries)
  return isTimeUnit(split) || cycles[split] ? chosen.sort((a, b) => compare(a.key, b.key)) : chosen
}

function withParts({ lines, currency }: Total, cells: Sum[], series: { key: string }[]): Line[] {
  const sums = new Map(merged(cells, ({ key, part }) => `${key}\0${part}`).map((sum) => [sum.key, [sum]]))
  const split = lines.map((line) => {
    const parts = series.map(({ key }) => totalOf(sums.get(`${line.key}\0${key}`) ?? [], currency))
    const named = totalOf(parts)
    const count = line.count - named.count
    return { line, parts, others: count > 0 ? { amount: toAmount(line.amount - named.amount), count } : nothing }
  })
  const hasOthers = split.some(({ others }) => others.count > 0)
  return split.map(({ line, parts, others }) => ({ ...line, parts: hasOthers ? [...parts, others] : parts }))
}
