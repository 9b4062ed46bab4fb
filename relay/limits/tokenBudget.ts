import { sql } from 'kysely'
import { setTimeout as sleep } from 'node:timers/promises'
import { askLimits } from '../ask/askLimits'
import type { ModelReply, Provider } from '../ask/provider'
import type { Database } from '../database/database'
import { refusal } from '../http/refusal'
import { estimateTokens, inputFitter, inputLimits } from './inputBound'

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

/** One call of a model. It has no `reply` while it runs, or if it was cancelled. */
type Call = { input: number; text: string; began: number; ended?: number; reply?: ModelReply }

/** Thinking may be billed and never shown, so a call with no report of its usage is also charged for its time. */
const thinkingTokensPerMs = 0.1

function costOf({ input, text, began, ended = performance.now(), reply }: Call): { input: number; output: number } {
  if (reply?.tokens?.input && reply.tokens.output) return reply.tokens
  if (text === '' && (reply?.stop === 'unavailable' || reply?.stop === 'failed')) return { input: 0, output: 0 }
  const thought = Math.min(askLimits.outputTokens, Math.ceil((ended - began) * thinkingTokensPerMs))
  const written = estimateTokens(text + JSON.stringify(reply?.toolCalls ?? []))
  return { input: reply?.tokens?.input || input, output: Math.max(written, thought) }
}

/** Covers an ordinary turn and the longest reply, so that most turns need no second charge. */
const deposit = 12_000 + askLimits.outputTokens
/** An answer waits no longer than this for PostgreSQL, so that it finishes during an outage. */
const patienceMs = 1000

type Budget = {
  /** The same model, kept to the turn's bound on input and to the day's tokens. */
  meter: (provider: Provider) => Provider
  /** Brings the charge to what the turn has cost. If it rejects, it can be called again. */
  settle: () => Promise<void>
}

/**
 * The tokens of one turn. The most that a call can cost is charged before it is made, and the rest is given back after,
 * so that asks running side by side cannot each spend the same remainder.
 */
export async function openBudget(account: Account): Promise<Budget> {
  const { met, day_ends: dayEnds, day_left } = await charge(account, deposit, 0)
  if (met) throw refusal('rate_limited', { limit: met, retryAfterSeconds: day_left })

  const fit = inputFitter()
  const calls: Call[] = []
  const spentOn = (kind: 'input' | 'output'): number => calls.reduce((sum, call) => sum + costOf(call)[kind], 0)
  const spent = (): number => Math.ceil(spentOn('input') + spentOn('output'))
  let charged = deposit

  async function afford(input: number): Promise<boolean> {
    const needed = spent() + input - charged
    const more = needed + askLimits.outputTokens
    if (more <= 0) return true
    // An answer in progress finishes while PostgreSQL is down, and is charged once it is back.
    const verdict = await charge(account, more, needed, dayEnds).catch(() => undefined)
    if (verdict?.met === null) charged += more
    return !verdict?.met
  }

  async function chargeDifference(): Promise<void> {
    const difference = spent() - charged
    if (difference === 0) return
    await account.db.connection().execute(async (db) => {
      // A write that was sent may have happened though it seemed to fail, so a charge is made again and a refund is not.
      if (difference < 0) charged += difference
      await correct({ ...account, db }, difference, dayEnds)
      if (difference > 0) charged += difference
    })
  }
  let settled = Promise.resolve()
  const settle = (): Promise<void> => (settled = settled.then(chargeDifference, chargeDifference))

  const meter = (provider: Provider): Provider => ({
    ...provider,
    async complete(whole, listener) {
      const left = inputLimits.perTurn - spentOn('input')
      const fitted = await fit(whole, Math.min(left, inputLimits.perCall), listener.signal)
      if (!fitted) return { stop: 'cut_off' }
      const { request, tokens: input } = fitted
      if (!(await afford(input))) return { stop: 'over_budget' }

      const call: Call = { input, text: '', began: performance.now() }
      try {
        listener.signal.throwIfAborted()
        calls.push(call)
        call.reply = await provider.complete(
          // A round of tools means sending all of this again.
          { ...request, mayCallTools: request.mayCallTools && 2 * input <= left },
          {
            ...listener,
            onText(text) {
              call.text += text
              listener.onText(text)
            },
          },
        )
        return call.reply
      } finally {
        call.ended = performance.now()
        // Before the answer ends, so that the next question finds the refund made.
        if (call.reply?.stop !== 'tool_calls')
          await Promise.race([settle().catch(() => {}), sleep(patienceMs, undefined, { ref: false })])
      }
    },
  })

  return { meter, settle }
}
