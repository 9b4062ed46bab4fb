import { shiftDay, type Day } from '@va/contract/day'
import { formatAmount, toAmount, toUnits } from '@va/contract/money'
import { daysOf } from '@va/contract/query/period'
import type { Query, SpendingQuery } from '@va/contract/query/query'
import { listsRecurring } from '@va/contract/query/meaning'
import type { ResultPart } from '@va/contract/screen/results'
import type { Coverage, KitComponent } from '@va/contract/screen/spec'
import { formatPeriod, namePeriod } from '../../format/time'
import type { Db } from '../db/database'
import { listAccounts } from '../ledger/accounts'
import { knownCategories } from '../ledger/spendingTotals'
import { uncategorised } from '../../format/words'
import { isTimeUnit } from './groupings'
import { runQuery } from './runQuery'
import { countRecords, type Unknown } from './select'
import { totalOf } from './tallies'
import type { Figure, Line, Total } from './totals'

type Grouping = NonNullable<SpendingQuery['by']>
type Values = ResultPart['values']

export const counted = (count: number, all: number): Coverage => ({ count, ...(count < all && { of: all }) })

const listedRecords = 500
const offeredCategories = 24
const longestDailyLine = 92

/** A chart needs groups, and so does a table that compares or averages. */
function groupingFor({ type, props }: KitComponent, query: Query, today: Day): Grouping | undefined {
  if (query.by) return query.by
  if (query.budget) return 'category'
  if (listsRecurring(query)) return 'payee'
  if (type !== 'chart') return type === 'table' && !query.top && (query.vs || query.per) ? 'category' : undefined
  // Income seldom has categories, and what is left of it is asked by the month.
  if (query.of === 'net') return 'month'
  if (props.kind !== 'line') return query.of === 'income' ? 'payee' : 'category'
  const { from, to = today } = daysOf(query, today)
  return from && shiftDay(from, longestDailyLine) >= to ? 'day' : 'month'
}

export async function readSpending(db: Db, component: KitComponent, written: Query, today: Day): Promise<ResultPart[]> {
  const by = groupingFor(component, written, today)
  const { source, ...query } = { ...written, ...(by && { by }) }
  const listsAll = component.type === 'table' && !by && !query.top
  const listing = listsAll && { sort: query.sort ?? 'latest', top: listedRecords }
  const { days, totals, unknown } = await runQuery(db, { source, ...query, ...listing }, today)
  const spending = { ...query, ...days }
  const always: Coverage = { ...days, ...(await unknownNames(db, unknown)) }

  if (totals.length === 0) {
    if (query.budget) return [{ values: { spending }, coverage: { ...always, gap: 'no_budget' } }]
    const isNarrowed = query.of !== 'income' && (query.category || query.match || query.payee || query.currency)
    const categories = isNarrowed ? await knownCategories(db, offeredCategories) : []
    const gap: Coverage = categories.length > 0 ? { gap: 'no_match', categories } : { gap: 'no_records' }
    return [{ values: { spending }, coverage: { ...always, ...gap } }]
  }
  return totals.map((each) => {
    const total = listsAll ? withRemainder(each) : each
    const { currency, amount, count, whole, from, to, checksum, vs } = total
    const comparison = vs && { vs: comparisonOf(vs, component.type === 'chart' && count > 0 ? total.lines : []) }
    const findings = Object.entries(total).filter(([key]) => findingKeys.includes(key))
    if (whole.count === 0 && !total.budget && !total.recurring)
      return { values: { spending }, coverage: { ...always, currency, ...comparison, gap: 'no_match' } }
    return {
      values: { spending, ...valuesOf(component, query, summaryOf(total)) },
      coverage: {
        ...counted(count, whole.count),
        ...(from && { from }),
        ...(to && { to }),
        ...always,
        currency,
        total: amount,
        checksum,
        ...Object.fromEntries(findings),
        ...comparison,
      },
    }
  })
}

/** Every row of a table that shows only its first records. Any other table is whole as it stands, and gives nothing. */
export async function readWholeTable(
  db: Db,
  query: SpendingQuery,
  shown: Coverage,
  today: Day,
): Promise<(Pick<Values, 'columns' | 'rows'> & { hasChanged: boolean }) | undefined> {
  if (query.by || query.top || (shown.of ?? shown.count ?? 0) <= listedRecords) return undefined
  const all = await countRecords(db)
  const { totals } = await runQuery(db, { source: 'spending', sort: 'latest', ...query, top: all }, today, all)
  const total = totals.find(({ currency }) => currency === shown.currency)
  if (!total) return { rows: [], hasChanged: true }
  return { ...tableOf(query, total), hasChanged: total.amount !== shown.total || total.count !== shown.count }
}

const findingKeys: string[] = [
  'average',
  'refunds',
  'income',
  'converted',
  'leftOut',
  'recurring',
  'budget',
] satisfies (keyof Total & keyof Coverage)[]

async function unknownNames(db: Db, { except, payee: payees, account: accounts }: Unknown): Promise<Coverage> {
  const known = accounts.length > 0 ? (await listAccounts(db)).map(({ name }) => name) : []
  return {
    ...(except.length > 0 && { unknown: except }),
    ...(payees.length + accounts.length > 0 && { unnamed: { payees, accounts, known } }),
  }
}

/** As an `Amount`: the average where one was asked for, or else the sum. */
const measureOf = (figure?: Figure): number => figure?.average?.amount ?? figure?.amount ?? 0

function comparisonOf(vs: NonNullable<Total['vs']>, lines: Total['lines']): Coverage['vs'] {
  const { average, ...rest } = vs
  return { ...rest, amount: measureOf(vs), lines: lines.map((line) => measureOf(line.vs)) }
}

/** Records past the last row share one, so that the rows still add up to everything that was asked for. */
function withRemainder(total: Total): Total {
  const { lines, whole, amount, count } = total
  if (count === whole.count) return total
  const rest = { amount: toAmount(whole.amount - amount), count: whole.count - count }
  return {
    ...total,
    ...whole,
    lines: [...lines, { key: '', label: `${rest.count.toLocaleString('en-US')} more`, ...rest }],
  }
}

const headings: Record<Grouping, string> = {
  category: 'Category',
  payee: 'Payee',
  account: 'Account',
  day: 'Day',
  weekday: 'Day',
  week: 'Week of',
  month: 'Month',
  year: 'Year',
}

/** The name of each series, and a line's figure in each. Beside income, spending is drawn upwards too. */
function seriesOf(
  { split }: SpendingQuery,
  { series = [], lines }: Total,
): { names: string[]; figuresOf: (line: Line) => number[] } {
  const others = isTimeUnit(split) ? 'Earlier' : series.includes('Other') ? 'All the rest' : 'Other'
  return {
    names: lines[0]?.parts?.map((_, i) => series[i] ?? others) ?? [],
    figuresOf: ({ parts = [] }) =>
      parts.map((part, i) => (split === 'kind' && i > 0 ? 0 - measureOf(part) : measureOf(part))),
  }
}

/** Budgets and repeating payments are drawn from the coverage. These lines stand for them in previews and searches. */
function summaryOf(total: Total): Total {
  const { budget, recurring } = total
  const rows =
    budget?.lines ?? recurring?.payments.map(({ payee, yearly }) => ({ label: payee, amount: yearly, count: 1 }))
  const lines = rows?.map(({ label, amount, count }) => ({ key: label, label, amount: toAmount(amount), count }))
  return lines ? { ...total, lines, ...(recurring && totalOf(lines)) } : total
}

function valuesOf({ type }: KitComponent, query: SpendingQuery, total: Total): Values {
  const { split, per, top } = query
  const { currency, lines } = total
  if (type === 'table') return tableOf(query, total)
  if (type === 'card') {
    const figure = `${total.converted ? '≈ ' : ''}${formatAmount(toAmount(measureOf(total)), currency)}`
    return { value: `${figure}${top === 1 ? ` · ${lines[0]?.label}` : ''}` }
  }
  const { names, figuresOf } = seriesOf(query, total)
  const inUnits = (amount: number): number => toUnits(amount, currency)
  // Parts of a whole pile up. Periods, averages of records, and income and spending stand side by side.
  const isStacked = split && split !== 'kind' && !isTimeUnit(split) && per !== 'record'
  return {
    unit: currency,
    series: lines.map((line) => ({
      label: line.label,
      value: inUnits(measureOf(line)),
      ...(split && { values: figuresOf(line).map(inUnits) }),
    })),
    ...(split && { names }),
    ...(isStacked && { stacked: true }),
  }
}

function tableOf(query: SpendingQuery, total: Total): Values {
  const { by, split, per, of } = query
  const { currency, lines, vs } = total
  const money = (amount: number): string => formatAmount(toAmount(amount), currency)
  if (!by)
    return {
      columns: ['Title', 'Amount', ...(total.converted ? ['Paid'] : []), 'Date', 'Category'],
      rows: lines.map(({ label, amount, record }) => [
        record?.kind === 'refund' ? `${label} (refund)` : label,
        money(amount),
        ...(total.converted ? [record?.amount ? formatAmount(record.amount, record.currency ?? '') : ''] : []),
        record?.date ?? '',
        record ? (record.category ?? uncategorised) : '',
      ]),
    }
  if (of === 'net' && !vs && !per && (split ?? 'kind') === 'kind')
    return {
      columns: [headings[by], 'Net', 'Income', 'Spending'],
      rows: lines.map(({ label, amount, income = 0 }) => [label, ...[amount, income, income - amount].map(money)]),
    }
  if (split) {
    const { names, figuresOf } = seriesOf(query, total)
    return {
      columns: [headings[by], ...names, per ? 'Average' : 'Total'],
      rows: lines.map((line) => [line.label, ...[...figuresOf(line), measureOf(line)].map(money)]),
    }
  }
  if (!vs)
    return {
      columns: [headings[by], 'Entries', per ? 'Average' : 'Amount'],
      rows: lines.map((line) => [line.label, String(line.count), money(measureOf(line))]),
    }
  const [own = '', other = ''] = [total, { ...vs, to: vs.upTo ?? vs.to }].map(
    (each) => namePeriod(each) ?? formatPeriod(each) ?? 'All time',
  )
  // A phone shows three columns at once, and the change is what was asked about.
  return {
    columns: [headings[by], own, 'Change', other],
    rows: lines.map((line) => {
      const change = measureOf(line) - measureOf(line.vs)
      return [line.label, money(measureOf(line)), `${change > 0 ? '+' : ''}${money(change)}`, money(measureOf(line.vs))]
    }),
  }
}
