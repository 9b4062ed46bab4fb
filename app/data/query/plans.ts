import { shiftDay, type Day } from '@va/contract/day'
import { dueFrom } from '@va/contract/plan'
import type { Period } from '@va/contract/query/period'
import type { Db } from '../db/database'
import type { UserRecord } from '../ledger/userRecord'
import { compile, countRecords, listRecords, type Compiled, type RecordFilter, type Slice } from './select'

// A plan that repeats is stored under its first day, so SQL finds the single ones and these are merged in.

const repeating = async (db: Db, terms: Compiled): Promise<UserRecord[]> =>
  listRecords(db, await compile(db, { repeats: true }, terms), { limit: Number.MAX_SAFE_INTEGER })

/** The day that stands for a plan in a period: its first from today on, or else its first there. */
export function dayWithin({ date, repeat }: UserRecord, { from = date, to }: Period, today: Day): Day | undefined {
  return [from > today ? from : today, from]
    .map((start) => dueFrom({ date, repeat }, start))
    .find((day) => day && day <= (to ?? day))
}

function inOrder(plans: UserRecord[], dayOf: (plan: UserRecord) => Day | undefined): UserRecord[] {
  return plans
    .map((plan) => ({ plan, at: `${dayOf(plan)} ${plan.time ?? ''}` }))
    .sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at))
    .map(({ plan }) => plan)
}

/** The plans of a period, in the order they happen. Of too many, it gives the first or, with no start, the last. */
export async function plansWithin(
  db: Db,
  terms: Compiled,
  days: Period,
  today: Day,
  limit: number,
): Promise<{ records: UserRecord[]; count: number }> {
  const singles = await compile(db, { ...days, repeats: false }, terms)
  const repeats = (await repeating(db, terms)).filter((plan) => dayWithin(plan, days, today))
  const some = await listRecords(db, singles, { order: days.from ? 'earliest' : 'latest', limit })
  const all = inOrder([...(days.from ? some : some.reverse()), ...repeats], (plan) => dayWithin(plan, days, today))
  return {
    records: days.from ? all.slice(0, limit) : all.slice(-limit),
    count: (await countRecords(db, singles)) + repeats.length,
  }
}

/** What is to come, from the soonest, and then what is past, from the latest. */
export async function browsePlans(
  db: Db,
  filter: RecordFilter,
  { limit, offset = 0 }: Slice,
  today: Day,
): Promise<UserRecord[]> {
  const terms = await compile(db, filter)
  const upcoming = await plansWithin(db, terms, { from: today }, today, offset + limit)
  const ahead = upcoming.records.slice(offset)
  if (ahead.length === limit) return ahead
  const past = await compile(db, { to: shiftDay(today, -1), repeats: false }, terms)
  const rest = { limit: limit - ahead.length, offset: Math.max(0, offset - upcoming.count) }
  return [...ahead, ...(await listRecords(db, past, rest))]
}
