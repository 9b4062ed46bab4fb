import { limits } from '@va/contract/limits'

const turnTimes: Record<keyof typeof limits.turnTimes, number> = limits.turnTimes

/** A client is one network address, which a whole office or a mobile carrier's users may share. */
export const defaultLimits = {
  asksPerMinute: 30,
  asksPerDay: 500,
  asksAtOnce: 10,
  tokensPerDay: 10_000_000,
  ...turnTimes,

  // Each of these is for one hour.
  mailsPerAddress: 10,
  mailsPerClient: 5000,
  attemptsPerAddress: 50,
  attemptsPerClient: 15_000,
  referralsPerClient: 5000,
  forecastsPerAccount: 60,

  bodyMemoryMb: 96,
}
export type Limits = typeof defaultLimits
