import type { Reason } from '@va/contract/refusal'
import type { FastifyRequest } from 'fastify'
import type { Pool, QueryConfig } from 'pg'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import { clientOf } from '../http/caller'
import { refusal } from '../http/refusal'
import type { Limits } from './defaultLimits'

type Undo = () => Promise<unknown>
type Use = { undo: Undo } | { retryAfterSeconds: number; undo?: undefined }

type HourlyLimits = {
  mail: (request: FastifyRequest, email: string, explain: () => Promise<Reason | undefined>) => Promise<Undo>
  guess: (request: FastifyRequest, email: string) => Promise<void>
  attempt: (request: FastifyRequest) => Promise<void>
  forecast: (userId: string) => Promise<void>
  referral: (request: FastifyRequest) => Promise<void>
}

/** Limits on the routes that call no model. Counts are stored under a `hash` of whom they count. */
export function hourlyLimits(pool: Pool, limits: Limits, hash: (text: string) => string): HourlyLimits {
  function counter(name: keyof Limits, points = limits[name]): (subject: string) => Promise<Use> {
    const limiter = new RateLimiterPostgres({
      // The library names its statements, and a name does not outlive a transaction behind PgBouncer.
      storeClient: { query: ({ text, values }: QueryConfig) => pool.query(text, values) },
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: 3600,
    })
    return async (subject) => {
      const key = hash(subject)
      const undo = (): Promise<unknown> => limiter.reward(key)
      try {
        await limiter.consume(key)
        return { undo }
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome
        await undo()
        return { retryAfterSeconds: outcome.msBeforeNext / 1000 }
      }
    }
  }

  /** All clients together get twice what one does, so that one stranger leaves the owner a whole allowance. */
  function addressCounter(name: keyof Limits): (client: string, email: string) => Promise<Use> {
    const byClient = counter(name)
    const byAll = counter(name, 2 * limits[name])
    return async (client, email) => {
      const own = await byClient(`${email} by ${client}`)
      if (!own.undo) return own
      const all = await byAll(email)
      if (all.undo) return { undo: () => Promise.all([own.undo(), all.undo()]) }
      await own.undo()
      return all
    }
  }

  const mailsFrom = counter('mailsPerClient')
  const mailsTo = addressCounter('mailsPerAddress')
  const attemptsFrom = counter('attemptsPerClient')
  const attemptsOn = addressCounter('attemptsPerAddress')
  const forecastsFor = counter('forecastsPerAccount')
  const referralsFrom = counter('referralsPerClient')

  function demand(use: Use, reason?: Reason): Undo {
    if (!use.undo) throw refusal('rate_limited', { ...use, limit: 'sign_in', reason })
    return use.undo
  }

  // The client comes first, so that one who is over the limit cannot use up anyone else's.
  return {
    async mail({ ip }, email, explain) {
      demand(await mailsFrom(clientOf(ip)))
      const use = await mailsTo(clientOf(ip), email)
      return use.undo ?? demand(use, await explain())
    },
    async guess({ ip }, email) {
      demand(await attemptsFrom(clientOf(ip)), 'too_many_guesses')
      demand(await attemptsOn(clientOf(ip), email), 'too_many_guesses')
    },
    attempt: async ({ ip }) => void demand(await attemptsFrom(clientOf(ip))),
    async forecast(userId) {
      const use = await forecastsFor(userId)
      if (!use.undo) throw refusal('rate_limited', use)
    },
    async referral({ ip }) {
      const use = await referralsFrom(clientOf(ip))
      if (!use.undo) throw refusal('rate_limited', use)
    },
  }
}
