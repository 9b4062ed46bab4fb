import { dayAt, dayNumber, type Day, type DayRange } from '@va/contract/day'
import { groupBy } from '@va/contract/lists'
import type { Tracked } from '@va/contract/query/findings'
import { daysOf, unitAround } from '@va/contract/query/period'
import type { Query } from '@va/contract/query/query'
import type { ResultPart } from '@va/contract/screen/results'
import { sql } from 'drizzle-orm'
import { averageOf, differenceOf, sumOf, unitKey } from '../../format/measure'
import { readJson, type Db } from '../db/database'
import { listTrackers } from './names'
import { compile } from './select'

type Entry = { day: Day; title: string; value: string | null; unit: string | null }

const offeredNames = 24
const recentDays = 28
const mostPoints = 400

/** A tracker's figures, with a part for each unit, the last used first. A streak counts days, whatever was measured. */
export async function readTracker(db: Db, query: Query, today: Day): Promise<ResultPart[]> {
  const days = daysOf(query, today)
  // A streak runs on from before the period, so all of this tracker is read.
  const { where } = await compile(db, { tracker: query.category })
  const all = await readJson<Entry>(
    db,
    sql`SELECT json_group_array(json_object('day', date, 'title', title, 'value', measured, 'unit', unit) ORDER BY date, seq)
      FROM records WHERE kind = 'measurement' AND ${where}`,
  )
  const last = all.at(-1)
  if (!last) {
    const categories = (await listTrackers(db)).slice(0, offeredNames).map(({ title }) => title)
    return [{ values: {}, coverage: { ...days, gap: categories.length > 0 ? 'no_match' : 'no_records', categories } }]
  }

  const end = days.to && days.to < today ? days.to : today
  const habit = { name: last.title, ...streaksOf(all, end) }
  const latestOf = ({ day, value, unit }: Entry): Tracked['latest'] => ({
    day,
    ...(value !== null && { value }),
    ...(unit !== null && { unit }),
  })
  const within = all.filter(({ day }) => day >= (days.from ?? day) && day <= (days.to ?? day))
  if (within.length === 0)
    return [
      { values: {}, coverage: { ...days, gap: 'no_records', tracked: { ...habit, latest: latestOf(last), days: 0 } } },
    ]

  const isStreak = query.show === 'streak'
  const byUnit = groupBy(within, ({ value, unit }) => (isStreak || value === null ? null : unitKey(unit ?? '')))
  return [...byUnit]
    .map(([unit, entries]) => ({ unit, entries, latest: entries.at(-1) ?? last }))
    .sort((a, b) => within.lastIndexOf(b.latest) - within.lastIndexOf(a.latest))
    .map(({ unit, entries, latest }) => {
      const range = { from: entries[0]?.day ?? end, to: latest.day > end ? latest.day : end }
      const tracked: Tracked = {
        ...habit,
        latest: latestOf(latest),
        days: new Set(entries.map(({ day }) => day)).size,
        ...(unit !== null && { figures: figuresOf(entries, range, query.show === 'total') }),
      }
      return { values: {}, coverage: { ...range, ...days, count: entries.length, tracked } }
    })
}

/** A streak is not broken until a whole day has passed with nothing logged. */
function streaksOf(entries: Entry[], end: Day): Pick<Tracked, 'end' | 'streak' | 'longest' | 'recent'> {
  const lastDay = dayNumber(end)
  const days = [...new Set(entries.map(({ day }) => day))].map(dayNumber).filter((day) => day <= lastDay)
  let [run, longest] = [0, 0]
  for (const [i, day] of days.entries()) {
    run = days[i - 1] === day - 1 ? run + 1 : 1
    longest = Math.max(longest, run)
  }
  const isAlive = (days.at(-1) ?? -Infinity) >= lastDay - 1
  return {
    end,
    streak: isAlive ? run : 0,
    longest,
    recent: days.filter((day) => day > lastDay - recentDays).map(dayAt),
  }
}

const valuesOf = (entries: Entry[] = []): string[] => entries.flatMap(({ value }) => value ?? [])

/** A line has the average of each day that has any. Totals have a bar for every day, week or month. */
function figuresOf(entries: Entry[], { from, to }: DayRange, isTotal: boolean): NonNullable<Tracked['figures']> {
  const values = valuesOf(entries)
  const span = dayNumber(to) - dayNumber(from) + 1
  const most = isTotal ? 62 : mostPoints
  const by = span <= most ? 'day' : span <= 7 * (most - 1) ? 'week' : 'month'
  const groups = groupBy(entries, ({ day }) =>
    by === 'day' ? day : by === 'month' ? `${day.slice(0, 7)}-01` : unitAround(day, by).from,
  )
  const starts = isTotal ? [] : [...groups.keys()]
  for (let day = unitAround(to, by); isTotal && day.to >= from && starts.length < mostPoints;) {
    starts.unshift(day.from)
    day = unitAround(day.from, by, -1)
  }
  return {
    by,
    points: starts.map((day) => ({ day, value: (isTotal ? sumOf : averageOf)(valuesOf(groups.get(day))) })),
    total: sumOf(values),
    average: averageOf(values),
    lowest: values.reduce((a, b) => (Number(b) < Number(a) ? b : a)),
    highest: values.reduce((a, b) => (Number(b) > Number(a) ? b : a)),
    change: differenceOf(values.at(-1) ?? '0', values[0] ?? '0'),
    since: from,
  }
}
