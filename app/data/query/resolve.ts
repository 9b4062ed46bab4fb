import { calendarWindow, dayOf, formatDay, shiftDay, type Day } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { formatAmount, toAmount, toUnits } from '@va/contract/money'
import { daysOf } from '@va/contract/query/period'
import { queryOf, type Query } from '@va/contract/query/query'
import type { Result, ResultPart, Results } from '@va/contract/screen/results'
import type { Coverage, KitComponent } from '@va/contract/screen/spec'
import { joinLines, truncate } from '@va/contract/text'
import { formatPeriod, namePeriod } from '../../format/time'
import type { Stores } from '../account/openStores'
import { eventsIn, isCalendarConnected, type CalendarSources } from '../calendar/calendar'
import type { Db } from '../db/database'
import { recordsRevision } from '../ledger/records'
import { knownCategories } from '../ledger/spendingTotals'
import { uncategorised } from '../ledger/userRecord'
import { runQuery, type Figure, type Total } from './runQuery'
import { countRecords, type Grouping } from './select'

export type Sources = CalendarSources & { stores: Pick<Stores, 'database'> }

type Screen = { components: KitComponent[] }

/**
 * Runs each query of a screen. It never rejects: where the data cannot be read, the result says so.
 * `chosen` holds the categories that the user picked for queries that matched nothing, as earlier results do.
 */
export async function resolve(
  { components }: Screen,
  sources: Sources,
  today: Day,
  chosen: Record<string, Pick<Result, 'category'>> = {},
): Promise<Results> {
  const at = sources.ports.now().toISOString()
  const results: Results = {}
  for (const component of components) {
    const written = queryOf(component)
    if (!written) continue
    const category = chosen[component.id]?.category
    const { match, ...unmatched } = written
    const query = category ? { ...unmatched, category } : written
    const origin = query.source === 'calendar' ? 'calendar' : 'records'
    const reading: Promise<Pick<Result, 'parts' | 'revision'>> =
      origin === 'calendar'
        ? readEvents(query, sources, today).then((part) => ({ parts: [part] }))
        : sources.stores.database.read(async (db) => ({
            revision: await recordsRevision(db),
            parts:
              query.source === 'spending'
                ? await readSpending(db, component, query, today)
                : [await readList(db, query, today)],
          }))
    const read = await reading.catch(() => ({ parts: [{ values: {}, coverage: { gap: 'unreadable' as const } }] }))
    results[component.id] = { origin, at, today, ...(category && { category }), ...read }
  }
  return results
}

/** The ids of the results that no longer agree with the records. It runs a query again only if some record has changed. */
export async function findOutdated({ components }: Screen, results: Results, sources: Sources): Promise<string[]> {
  const revision = await sources.stores.database.read(recordsRevision)
  const ids: string[] = []
  for (const component of components) {
    const stored = results[component.id]
    if (stored?.origin !== 'records' || stored.revision === revision) continue
    const current = await resolve(
      { components: [component] },
      sources,
      stored.today ?? dayOf(new Date(stored.at)),
      results,
    )
    if (figuresIn(current[component.id]) !== figuresIn(stored)) ids.push(component.id)
  }
  return ids
}

const figuresIn = (result?: Result): string =>
  JSON.stringify(
    result?.parts.map(({ values: { value, series = [], rows = [], items = [] }, coverage: { count, total, vs } }) => [
      [value, series, rows, items],
      [count, total, vs?.amount, vs?.lines],
    ]),
  )

async function readEvents(query: Query, sources: Sources, today: Day): Promise<ResultPart> {
  const days = daysOf(query, today)
  const from = days.from ?? (days.to && days.to < today ? days.to : today)
  const range = { from, to: days.to ?? calendarWindow(from).to }
  if (!(await isCalendarConnected(sources))) return { values: {}, coverage: { ...range, gap: 'not_connected' } }
  const events = await eventsIn(sources.ports.calendar, range)
  const items = events.slice(0, limits.rows)
  return { values: { items }, coverage: { ...range, ...counted(items.length, events.length) } }
}

const counted = (count: number, all: number): Coverage => ({ count, ...(count < all && { of: all }) })

const longestBody = 1000

async function readList(db: Db, query: Query, today: Day): Promise<ResultPart> {
  const { days, records, count } = await runQuery(db, query, today)
  if (count === 0) {
    const isNarrowed = query.match && (await countRecords(db, { kind: query.source === 'plans' ? 'plan' : 'note' })) > 0
    return { values: {}, coverage: { ...days, gap: isNarrowed ? 'no_match' : 'no_records' } }
  }
  const items = records.map(({ title, date, body }) =>
    joinLines(`${title} · ${formatDay(date)}`, body && truncate(body, longestBody)),
  )
  const dates = records.map(({ date }) => date).sort()
  return { values: { items }, coverage: { from: dates[0], to: dates.at(-1), ...days, ...counted(items.length, count) } }
}

const listedRecords = 500
const offeredCategories = 24
const longestDailyLine = 92

/** A chart needs groups, and so does a table that compares or averages. */
function groupingFor({ type, props }: KitComponent, query: Query, today: Day): Grouping | undefined {
  if (query.by) return query.by
  if (type !== 'chart') return type === 'table' && !query.top && (query.vs || query.per) ? 'category' : undefined
  if (props.kind !== 'line') return 'category'
  const { from, to = today } = daysOf(query, today)
  return from && shiftDay(from, longestDailyLine) >= to ? 'day' : 'month'
}

async function readSpending(db: Db, component: KitComponent, written: Query, today: Day): Promise<ResultPart[]> {
  const by = groupingFor(component, written, today)
  const { source, ...query } = { ...written, ...(by && { by }) }
  const listsAll = component.type === 'table' && !by && !query.top
  const listing = listsAll && { sort: query.sort ?? 'latest', top: listedRecords }
  const { days, totals, unknown } = await runQuery(db, { source, ...query, ...listing }, today)
  const spending = { ...query, ...days }
  const always: Coverage = { ...days, ...(unknown.length > 0 && { unknown }) }

  if (totals.length === 0) {
    const isNarrowed = query.category || query.match || query.currency
    const categories = isNarrowed ? await knownCategories(db, offeredCategories) : []
    const gap: Coverage = categories.length > 0 ? { gap: 'no_match', categories } : { gap: 'no_records' }
    return [{ values: { spending }, coverage: { ...always, ...gap } }]
  }
  return totals.map((each) => {
    const total = listsAll ? withRemainder(each) : each
    const { currency, amount, count, whole, from, to, checksum, average, vs } = total
    const comparison = vs && { vs: comparisonOf(vs, component.type === 'chart' && count > 0 ? total.lines : []) }
    if (whole.count === 0)
      return { values: { spending }, coverage: { ...always, currency, ...comparison, gap: 'no_match' } }
    return {
      values: { spending, ...valuesOf(component, query, total) },
      coverage: {
        ...counted(count, whole.count),
        from,
        to,
        ...always,
        currency,
        total: amount,
        checksum,
        ...(average && { average }),
        ...comparison,
      },
    }
  })
}

/** In hundredths: the average where one was asked for, or else the sum. */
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
  return { ...total, ...whole, lines: [...lines, { label: `${rest.count.toLocaleString('en-US')} more`, ...rest }] }
}

const headings: Record<Grouping, string> = { category: 'Category', day: 'Day', week: 'Week of', month: 'Month' }

function valuesOf({ type }: KitComponent, { by, top, per }: Omit<Query, 'source'>, total: Total): ResultPart['values'] {
  const { currency, lines, vs } = total
  const money = (amount: number): string => formatAmount(toAmount(amount), currency)
  if (type === 'chart')
    return {
      unit: currency,
      series: lines.map((line) => ({ label: line.label, value: toUnits(measureOf(line), currency) })),
    }
  if (type === 'card') return { value: `${money(measureOf(total))}${top === 1 ? ` · ${lines[0]?.label}` : ''}` }
  if (!by)
    return {
      columns: ['Title', 'Amount', 'Date', 'Category'],
      rows: lines.map(({ label, amount, record }) => [
        label,
        money(amount),
        record?.date ?? '',
        record ? (record.category ?? uncategorised) : '',
      ]),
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
