import type { SharedRecord, SharedRecords } from '@va/contract/ask'
import { shiftDay, type Day } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { plainAmount } from '@va/contract/money'
import type { Db } from '../db/database'
import { keywordMatches } from './keywordMatches'
import { countRecords, listRecords } from './listRecords'
import { allSpendingSoFar, type RecordsRead } from './recordsRead'
import { sharedTotals } from './sharedTotals'
import type { UserRecord } from './userRecord'

export type ContextQuestion = { question: string; isSpending: boolean }
export type PickedContext = RecordsRead & { shared: SharedRecords }

const recentDays = 90
const limit = limits.sharedRecords

const toShared = ({ kind, title, date, amount, currency, category, body }: UserRecord): SharedRecord => ({
  kind,
  title,
  date,
  ...(amount && currency && { amount: plainAmount(amount, currency), currency }),
  ...(category && { category }),
  ...(body && { body }),
})

/** What a model may read of the records for one question. Consent is the caller's to check. */
export async function pickContext(
  db: Db,
  { question, isSpending }: ContextQuestion,
  today: Day,
): Promise<PickedContext> {
  const stored = await countRecords(db)
  if (stored === 0) return { shared: { status: 'empty' }, ids: [] }

  const matches = await keywordMatches(db, question, limit)
  const recent = isSpending
    ? await listRecords(db, { kind: 'spending', from: shiftDay(today, -recentDays), to: today }, { limit })
    : []
  const picked = [...new Map([...matches, ...recent].map((record) => [record.id, record])).values()].slice(0, limit)
  return {
    shared: {
      status: 'included',
      items: picked.map(toShared),
      omitted: stored - picked.length,
      ...(isSpending && { totals: await sharedTotals(db) }),
    },
    ids: picked.map(({ id }) => id),
    ...(isSpending && { summed: await allSpendingSoFar(db) }),
  }
}
