import { sql } from 'kysely'
import type { Database } from '../database/database'
import { refusal } from '../http/refusal'

type Account = { db: Database; spender: string; ceiling: number }
type Verdict = { met: 'tokens_per_day' | 'token_share' | null; day_ends: Date; day_left: number }

/** The spender whose row is the sum of all the others. */
const everyone = 'everyone'
const endOfToday = sql`date_trunc('day', now(), 'UTC') + interval '24 hours'`

/** An account's share of what the others have left of the day. A lone account leaves a little for a newcomer. */
const share = { usual: 0.5, alone: 0.9 }

/** Every ask writes everyone's row, so none may hold it while a disk syncs. A crash loses only the last moment's counts. */
const withoutWaitingForDisk = sql`set_config('synchronous_commit', 'off', true)`

/**
 * Charges `tokens` if the ceiling and the account's share both have more than `needed` left. It is one statement under
 * the lock of everyone's row, so the ceiling holds across relays.
 */
async function charge(account: Account, tokens: number, needed: number, dayEnds?: Date): Promise<Verdict> {
  const { db, spender, ceiling } = account
  const day = dayEnds ?? endOfToday
  const { rows } = await sql<Verdict>`
    with locked as (
      select * from token_usage where spender in (${everyone}, ${spender}) and expires_at = ${day}
      order by spender for update
    ), verdict as (
      select own.expires_at as day_ends, case
        when total.tokens + ${needed} >= ${ceiling}::bigint then 'tokens_per_day'
        when own.tokens + ${needed} >= (${ceiling}::bigint - total.tokens + own.tokens) *
          case when exists (select from users offset 1) then ${share.usual}::float else ${share.alone}::float end
          then 'token_share'
      end as met
      from locked own, locked total where own.spender = ${spender} and total.spender = ${everyone}
    ), charged as (
      update token_usage set tokens = tokens + ${tokens}
      from verdict where spender in (${everyone}, ${spender}) and expires_at = day_ends and met is null
    )
    select *, extract(epoch from day_ends - now())::float as day_left, ${withoutWaitingForDisk} from verdict`.execute(
    db,
  )
  if (rows[0]) return rows[0]

  await sql`
    insert into token_usage (spender, expires_at) values (${everyone}, ${day}), (${spender}, ${day})
    on conflict do nothing`.execute(db)
  return charge(account, tokens, needed, dayEnds)
}

/** Corrects an earlier charge, up or down, whatever the limits. */
async function correct({ db, spender }: Account, tokens: number, dayEnds: Date): Promise<void> {
  await sql`
    update token_usage set tokens = greatest(0, tokens + ${tokens})
    where expires_at = ${dayEnds} and spender = any(array(
      select spender from token_usage where spender in (${everyone}, ${spender}) and expires_at = ${dayEnds}
      order by spender for update
    ))
    returning ${withoutWaitingForDisk}`.execute(db)
}

/** What one turn has been charged. Each figure is the turn's total. */
export type Budget = {
  afford: (least: number, most: number) => Promise<boolean>
  /** If it rejects, it can be called again. */
  settle: (spent: () => number) => Promise<void>
}

/**
 * The most that a call can cost is charged before it is made, and the rest is given back after, so that asks running
 * side by side cannot each spend the same remainder. Refuses the ask if nothing is left. Only the deposit is charged
 * through `connection`.
 */
export async function openBudget(account: Account, deposit: number, connection: Database): Promise<Budget> {
  const { met, day_ends: dayEnds, day_left } = await charge({ ...account, db: connection }, deposit, 0)
  if (met) throw refusal('rate_limited', { limit: met, retryAfterSeconds: day_left })
  let charged = deposit
  let settled = Promise.resolve()

  async function afford(least: number, most: number): Promise<boolean> {
    const more = most - charged
    if (more <= 0) return true
    // An answer in progress finishes while PostgreSQL is down, and is charged once it is back.
    const verdict = await charge(account, more, least - charged, dayEnds).catch(() => undefined)
    if (verdict?.met === null) charged += more
    return !verdict?.met
  }

  async function chargeExactly(spent: number): Promise<void> {
    const difference = spent - charged
    if (difference === 0) return
    await account.db.connection().execute(async (db) => {
      // A write that was sent may have happened though it seemed to fail, so a charge is made again and a refund is not.
      if (difference < 0) charged += difference
      await correct({ ...account, db }, difference, dayEnds)
      if (difference > 0) charged += difference
    })
  }

  return { afford, settle: (spent) => (settled = settled.catch(() => {}).then(() => chargeExactly(spent()))) }
}
