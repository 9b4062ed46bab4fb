import fc from 'fast-check'

const [seconds, seed] = [process.env.FUZZ_SECONDS, process.env.FUZZ_SEED]

function reporter(run: fc.RunDetails<unknown>) {
  console.info(`${run.numRuns} runs with FUZZ_SEED=${run.seed}`)
  if (run.failed) throw new Error(fc.defaultReportMessage(run), { cause: run.errorInstance })
}

/** Options for `fc.assert`: a quick run that is the same every time, or with `FUZZ_SECONDS` a long one. */
export const propertyRuns = (numRuns = 200) =>
  seconds
    ? {
        numRuns: Number.POSITIVE_INFINITY,
        interruptAfterTimeLimit: Number(seconds) * 1000,
        // A case that hangs would otherwise pass when the time is up.
        timeout: 20_000,
        reporter,
        ...(seed && { seed: Number(seed) }),
      }
    : { numRuns, seed: Number(seed ?? 4217) }

/**
 * One of these valid texts after a few slips: a piece is cut out, or gives way to some `noise` or to a piece of any of the
 * texts. That takes a parser much further than random text does.
 */
export function mutationsOf(texts: string[], noise: string[], mostSlips = 4) {
  const [text, place] = [fc.noBias(fc.constantFrom(...texts)), fc.noBias(fc.nat())]
  const piece = fc
    .tuple(text, place, fc.nat(40))
    .map(([from, at, length]) => from.slice(at % from.length).slice(0, length))
  const put = fc.oneof(fc.constant(''), piece, { weight: 2, arbitrary: fc.noBias(fc.constantFrom(...noise)) })
  const slips = fc.array(fc.tuple(place, fc.oneof(fc.nat(1), fc.nat(12)), put), { minLength: 1, maxLength: mostSlips })
  return fc.tuple(text, slips).map(([valid, all]) =>
    all.reduce((soFar, [where, cut, words]) => {
      const at = where % (soFar.length + 1)
      return soFar.slice(0, at) + words + soFar.slice(at + cut)
    }, valid),
  )
}
