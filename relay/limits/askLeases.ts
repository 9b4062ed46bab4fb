import type { LimitName } from '@va/contract/refusal'
import { sql } from 'kysely'
import type { Database } from '../database/database'
import type { Caller } from '../http/caller'
import { refusal } from '../http/refusal'
import type { Limits } from './defaultLimits'

/**
 * One of an account's asks in progress. It is stored as the time when it lapses, so a relay that crashes holds none for
 * long. It is renewed by whole minutes, and so known by its `mark`: the microseconds past the minute.
 */
export type Lease = { userId: string; identity: string; mark: number }

const markOfLease = sql`extract(microseconds from lease)::integer`

/** `ended` names the account's leases that this relay knows to be over, though PostgreSQL may not have heard. */
type Asker = Caller & { ended: number[] }

type Verdict = {
  identity: string
  mark: number
  met: Extract<LimitName, `asks_${string}`> | null
  minute_left: number
  day_left: number
}

export const leaseSeconds = { first: 75, renewedWithin: 15 }
const usualAnswerSeconds = 5

/** Checks the session and the three limits, counts the ask and takes a lease: one round trip, under one row lock. */
async function judge(db: Database, limits: Limits, { sessionId, ended }: Asker): Promise<Verdict | undefined> {
  const { rows } = await sql<Verdict>`
    with locked as (
      select ask_usage.* from ask_usage join sessions using (user_id)
      where sessions.id = ${sessionId} and sessions.expires_at > now()
      for update of ask_usage
    ), usage as (
      select user_id,
        case when minute_ends > now() then minute_count else 0 end as minute_count,
        case when minute_ends > now() then minute_ends else now() + interval '1 minute' end as minute_ends,
        case when day_ends > now() then day_count else 0 end as day_count,
        case when day_ends > now() then day_ends else now() + interval '24 hours' end as day_ends,
        array(select lease from unnest(leases) lease where lease > now() and ${markOfLease} <> all(${ended}::integer[])) as leases,
        clock_timestamp() + make_interval(secs => ${leaseSeconds.first}) as lapses
      from locked
    ), verdict as (
      select *, case
        when day_count >= ${limits.asksPerDay}::bigint then 'asks_per_day'
        when minute_count >= ${limits.asksPerMinute}::bigint then 'asks_per_minute'
        when cardinality(leases) >= ${limits.asksAtOnce}::bigint then 'asks_at_once'
      end as met from usage
    ), counted as (
      update ask_usage set
        minute_count = verdict.minute_count + 1, minute_ends = verdict.minute_ends,
        day_count = verdict.day_count + 1, day_ends = verdict.day_ends,
        leases = verdict.leases || verdict.lapses
      from verdict where ask_usage.user_id = verdict.user_id and met is null
    )
    select met, extract(microseconds from lapses)::integer as mark,
      (select auth_provider_id from users where id = user_id) as identity,
      extract(epoch from minute_ends - now())::float as minute_left,
      extract(epoch from day_ends - now())::float as day_left
    from verdict`.execute(db)
  return rows[0]
}

async function judgeFirstAsk(db: Database, limits: Limits, caller: Asker): Promise<Verdict | undefined> {
  await sql`
    insert into ask_usage (user_id) select user_id from sessions where id = ${caller.sessionId}
    on conflict do nothing`.execute(db)
  return judge(db, limits, caller)
}

/** Refuses a caller whose session has ended, or who has met a limit. A refused ask counts towards nothing. */
export async function takeLease(db: Database, limits: Limits, caller: Asker): Promise<Lease> {
  const verdict = (await judge(db, limits, caller)) ?? (await judgeFirstAsk(db, limits, caller))
  if (!verdict) throw refusal('unauthorized')
  const { met, identity, mark, minute_left, day_left } = verdict
  const wait = { asks_per_day: day_left, asks_per_minute: minute_left, asks_at_once: usualAnswerSeconds }
  if (met) throw refusal('rate_limited', { limit: met, retryAfterSeconds: wait[met] })
  return { userId: caller.userId, identity, mark }
}

/** Adds a minute to those of these leases that are about to lapse. */
export async function renewLeases(db: Database, leases: Lease[]): Promise<void> {
  await sql`
    update ask_usage set leases = array(
      select case
        when ${markOfLease} = any(marks) and lease < now() + make_interval(secs => ${leaseSeconds.renewedWithin})
        then lease + interval '1 minute' else lease
      end from unnest(leases) lease
    ) from (
      select holder, array_agg(mark) as marks
      from unnest(${leases.map(({ userId }) => userId)}::uuid[], ${leases.map(({ mark }) => mark)}::integer[]) held (holder, mark)
      group by holder
    ) holders
    where user_id = holder and user_id = any(array(
      select user_id from ask_usage where user_id = any(${leases.map(({ userId }) => userId)}::uuid[])
      order by user_id for update
    ))`.execute(db)
}

export async function returnLease(db: Database, lease: Lease, { uncount }: { uncount: boolean }): Promise<void> {
  await sql`
    update ask_usage set
      leases = array(select lease from unnest(leases) lease where ${markOfLease} <> ${lease.mark}),
      minute_count = greatest(0, minute_count - ${Number(uncount)}),
      day_count = greatest(0, day_count - ${Number(uncount)})
    where user_id = ${lease.userId}`.execute(db)
}
