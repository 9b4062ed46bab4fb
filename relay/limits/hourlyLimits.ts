import type { LimitName } from '@va/contract/ask'
import type { FastifyRequest } from 'fastify'
import ipaddr from 'ipaddr.js'
import type { Pool } from 'pg'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import { refusal } from '../http/refusal'
import type { Limits } from './defaultLimits'

/** An IPv6 subscriber holds a whole /64 and can pick any address in it, so that block is one client. */
function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown'
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}

type Undo = () => Promise<void>

type HourlyLimits = {
  mail: (request: FastifyRequest, email: string) => Promise<Undo>
  attempt: (request: FastifyRequest, email?: string) => Promise<void>
  referral: (request: FastifyRequest) => Promise<void>
}

/** Limits on the routes that need no sign-in. Counts are stored under a `hash` of whom they count. */
export function hourlyLimits(pool: Pool, limits: Limits, hash: (text: string) => string): HourlyLimits {
  function counter(name: keyof Limits, limit?: LimitName): (subject: string) => Promise<Undo> {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limits[name],
      duration: 3600,
    })
    return async (subject) => {
      const key = hash(subject)
      await limiter.consume(key).catch((outcome: unknown) => {
        if (!(outcome instanceof RateLimiterRes)) throw outcome
        throw refusal('rate_limited', { limit, retryAfterSeconds: outcome.msBeforeNext / 1000 })
      })
      return async () => void (await limiter.reward(key))
    }
  }

  const mailsFrom = counter('mailsPerClient', 'sign_in')
  const mailsTo = counter('mailsPerAddress', 'sign_in')
  const attemptsFrom = counter('attemptsPerClient', 'sign_in')
  const attemptsOn = counter('attemptsPerAddress', 'sign_in')
  const referralsFrom = counter('referralsPerClient')

  // The client comes first, so that one who is over the limit cannot use up anyone else's.
  return {
    async mail({ ip }, email) {
      await mailsFrom(clientOf(ip))
      return mailsTo(email)
    },
    async attempt({ ip }, email) {
      await attemptsFrom(clientOf(ip))
      if (email) await attemptsOn(email)
    },
    referral: async ({ ip }) => void (await referralsFrom(clientOf(ip))),
  }
}
