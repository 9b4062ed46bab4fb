/** A client is one network address, which a whole office or a mobile carrier's users may share. */
export const defaultLimits = {
  asksPerMinute: 30,
  asksPerDay: 500,
  asksAtOnce: 10,
  tokensPerDay: 10_000_000,

  // A turn fails when the model has made no progress for so long, and when it has taken so long in all.
  silenceSeconds: 60,
  turnSeconds: 300,

  // Each of these is for one hour.
  mailsPerAddress: 10,
  mailsPerClient: 5000,
  attemptsPerAddress: 50,
  attemptsPerClient: 15_000,
  referralsPerClient: 5000,

  bodyMemoryMb: 96,
}
export type Limits = typeof defaultLimits
