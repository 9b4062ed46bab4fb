import type { TimeUnit } from '@va/contract/query/period'
import type { SpendingQuery } from '@va/contract/query/query'
import { sql, type SQL } from 'drizzle-orm'
import { readJson, type Db } from '../db/database'
import { among } from '../ledger/records'
import { spellingOf } from '../ledger/spendingTotals'
import { categoryKey, uncategorised } from '../../format/words'
import { payeeKey } from '../payees/payees'
import { accountLabels, noPayee } from './names'

export type Grouping = NonNullable<SpendingQuery['by' | 'split']> | 'monthOfYear' | 'dayOfMonth'

// Julian days begin at noon, and the first was a Monday.
const julianDay = sql`CAST(julianday(date) + 0.5 AS INTEGER)`

export const groupKeys: Record<Grouping, SQL> = {
  category: sql`category_key`,
  payee: sql`payee_key`,
  account: sql`ifnull(account_id, '')`,
  kind: sql`iif(kind = 'income', 'Income', 'Spending')`,
  day: sql`date`,
  week: sql`date(${julianDay} / 7 * 7)`,
  month: sql`substr(date, 1, 7)`,
  year: sql`substr(date, 1, 4)`,
  weekday: sql`('0' || (${julianDay} % 7 + 1))`,
  monthOfYear: sql`substr(date, 6, 2)`,
  dayOfMonth: sql`substr(date, 9, 2)`,
}

/** The labels of the groups that come round again. */
export const cycles: Partial<Record<Grouping, string[]>> = {
  weekday: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' '),
  monthOfYear: 'January February March April May June July August September October November December'.split(' '),
  dayOfMonth: Array.from({ length: 31 }, (_, i) => String(i + 1)),
}

export const cycleKey = (place: number): string => String(place + 1).padStart(2, '0')

export const isTimeUnit = (by?: Grouping): by is TimeUnit =>
  by === 'day' || by === 'week' || by === 'month' || by === 'year'

/** Months split by year lie over one another, January on January, and so do days split by week or month. */
export function groupingOf({ by, split }: SpendingQuery): Grouping | undefined {
  if (by === 'month' && split === 'year') return 'monthOfYear'
  if (by === 'day' && split === 'month') return 'dayOfMonth'
  return by === 'day' && split === 'week' ? 'weekday' : by
}

/** What to call each group. `newest` is the `seq` of a record in it. */
export async function labelsOf(db: Db, by: Grouping, groups: { key: string; newest: number }[]): Promise<string[]> {
  if (by === 'account') {
    const labels = await accountLabels(db)
    return groups.map(({ key }) => labels.get(key) ?? key)
  }
  if (by !== 'payee' && by !== 'category') return groups.map(({ key }) => cycles[by]?.[Number(key) - 1] ?? key)
  const label =
    by === 'payee'
      ? sql`iif(payee_key = '', ${noPayee}, ifnull(payee, title))`
      : sql`coalesce(${spellingOf(sql`records.category_key`)}, nullif(trim(category), ''), ${uncategorised})`
  const labels = new Map(
    await readJson<[number, string]>(
      db,
      sql`SELECT json_group_array(json_array(seq, ${label})) FROM records
        WHERE seq IN ${among(groups.map(({ newest }) => newest))}`,
    ),
  )
  return groups.map(({ key, newest }) => labels.get(newest) ?? key)
}

/** The reverse of `labelsOf`. */
export async function keysOf(db: Db, by: Grouping, labels: string[]): Promise<string[]> {
  if (by === 'category') return labels.map((label) => categoryKey(label))
  if (by === 'payee') return labels.flatMap((label) => [payeeKey(label), ...(label === noPayee ? [''] : [])])
  if (by === 'account') {
    const ids = new Map([...(await accountLabels(db))].map(([id, label]) => [label, id]))
    return labels.map((label) => ids.get(label) ?? label)
  }
  const cycle = cycles[by]
  return cycle ? labels.map((label) => cycleKey(cycle.indexOf(label))) : labels
}
