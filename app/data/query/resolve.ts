import { calendarWindow, dayOf, formatDay, type Day } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { isDoneOn } from '@va/contract/plan'
import { daysOf } from '@va/contract/query/period'
import type { Query } from '@va/contract/query/query'
import { queryOf } from '@va/contract/query/meaning'
import type { Result, ResultPart, Results } from '@va/contract/screen/results'
import type { KitComponent } from '@va/contract/screen/spec'
import { joinLines, truncate } from '@va/contract/text'
import { describeRepeat } from '../../format/time'
import type { Stores } from '../account/openStores'
import { eventsIn, isCalendarConnected, type CalendarSources } from '../calendar/calendar'
import type { Db } from '../db/database'
import { recordsRevision } from '../ledger/records'
import type { RelayClient } from '../relay/relayClient'
import { dayWithin } from './plans'
import { refreshRates } from './rates'
import { counted, readSpending } from './readSpending'
import { readTracker } from './readTracker'
import { runQuery } from './runQuery'
import { countRecords } from './select'

/** Without `relay`, money is converted at the rates that the device already has. */
export type Sources = CalendarSources & { stores: Pick<Stores, 'database'>; relay?: Pick<RelayClient, 'rates'> }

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
    const { match, payee, ...unmatched } = written
    const query = category ? { ...unmatched, category } : written
    const origin = query.source === 'calendar' ? 'calendar' : 'records'
    if (query.in && sources.relay) await refreshRates(sources.stores.database, sources.relay, sources.ports.now())
    const reading: Promise<Pick<Result, 'parts' | 'revision'>> =
      origin === 'calendar'
        ? readEvents(query, sources, today).then((part) => ({ parts: [part] }))
        : sources.stores.database.read(async (db) => ({
            revision: await recordsRevision(db),
            parts:
              query.source === 'spending'
                ? await readSpending(db, component, query, today)
                : query.source === 'measurements'
                  ? await readTracker(db, query, today)
                  : [await readList(db, query, today, component.type === 'list' && !component.props.as)],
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
    result?.parts.map(
      ({
        values: { value, series = [], rows = [], items = [] },
        coverage: { count, total, vs, budget, recurring, tracked },
      }) => [
        [value, series, rows, items, tracked],
        [count, total, vs?.amount, vs?.lines, budget, recurring?.payments.map(({ id, ...payment }) => payment)],
      ],
    ),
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

const longestBody = 1000

async function readList(db: Db, query: Query, today: Day, hasBoxes: boolean): Promise<ResultPart> {
  const { days, records, count } = await runQuery(db, query, today)
  if (count === 0) {
    const isNarrowed = query.match && (await countRecords(db, { kind: query.source === 'plans' ? 'plan' : 'note' })) > 0
    return { values: {}, coverage: { ...days, gap: isNarrowed ? 'no_match' : 'no_records' } }
  }
  const dated = records.map((record) => ({ record, day: dayWithin(record, days, today) ?? record.date }))
  const items = dated.map(({ record, day }) => {
    const { title, time, body } = record
    // A checklist's own box shows what is done.
    const parts = [title, formatDay(day), time, describeRepeat(record), !hasBoxes && isDoneOn(record, day) && 'Done']
    return joinLines(parts.filter(Boolean).join(' · '), body && truncate(body, longestBody))
  })
  const dates = dated.map(({ day }) => day).sort()
  const plans = query.source === 'plans' && hasBoxes && { plans: dated.map(({ record: { id }, day }) => ({ id, day })) }
  return {
    values: { items },
    coverage: { from: dates[0], to: dates.at(-1), ...days, ...counted(items.length, count), ...plans },
  }
}
