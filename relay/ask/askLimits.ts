export const askLimits = {
  /** How long the primary may stay silent before the alternate is asked. */
  firstByteMs: 15_000,
  /** No round of tools starts later than this, which leaves time to write the screen. */
  toolsUntilMs: 35_000,
  toolRounds: 4,
  callsPerRound: 8,
  /** Thinking counts towards it. */
  outputTokens: 16_000,

  titleCharacters: 200,

  /** How long `read_records` waits for a device that can come back after a drop. */
  deviceAwayMs: 45_000,

  /** An app takes two missed beats for a lost connection. */
  heartbeatMs: 4000,
  unreadBytes: 4 * 1024 * 1024,
} as const
