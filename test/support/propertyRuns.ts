const fuzzSeconds = Number(process.env.FUZZ_SECONDS ?? 0)

/**
 * Options for `fc.assert`: a quick run that is the same every time, or a long random one:
 * `FUZZ_SECONDS=120 npx vitest run FILE --testTimeout=0`.
 */
export const propertyRuns = (numRuns = 200) =>
  fuzzSeconds > 0
    ? { numRuns: Number.POSITIVE_INFINITY, interruptAfterTimeLimit: fuzzSeconds * 1000 }
    : { numRuns, seed: 4217 }
