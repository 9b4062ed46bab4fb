import { omit } from '@va/contract/json'
import { texLimits, Typeset, type Tex } from '@va/contract/markup/typeset'
import { EventEmitter } from 'node:events'
import { createRequire } from 'node:module'
import PQueue from 'p-queue'
import { lazyThread } from '../../tools/lazyThread'

/** A formula takes some milliseconds. This allows for a busy machine that must first read a part of the font. */
const formulaMs = 3000

// Resolved through the package's `imports`, so that it is the same from the source and from the bundle.
const mathJax = lazyThread<Tex, Typeset>(createRequire(import.meta.url).resolve('#math-worker'))
const queue = new PQueue({ concurrency: 1 })

/** Says why MathJax could not start. What is wrong with a formula is never told, since that may quote it. */
export const typesetterFaults = new EventEmitter<{ fault: [unknown] }>()

async function setOne(tex: Tex): Promise<Typeset | undefined> {
  try {
    // Starting up does not count against a formula's time.
    if (!mathJax.isRunning()) await mathJax.run({ tex: 'x=1', display: false })
  } catch (error) {
    return void typesetterFaults.emit('fault', error)
  }
  return Typeset.assert(await mathJax.run(tex, AbortSignal.timeout(formulaMs)))
}

/** All that one answer may take of the typesetter's time, and of the device's storage. */
const answerMs = 15_000
const answerCharacters = 1024 * 1024

/**
 * Gives the function that sets the formulas of one answer. It never rejects: TeX that is bad, too large or too slow is
 * left out, and shows as its source. Formulas queue one at a time, so answers take turns.
 */
export function typesetter(signal: AbortSignal): (formulas: Tex[]) => Promise<Typeset | undefined> {
  const known = new Map<string, Typeset | undefined>()
  let spentMs = 0
  let sentCharacters = 0

  async function timed(tex: Tex): Promise<Typeset | undefined> {
    if (signal.aborted || spentMs > answerMs || tex.tex.length > texLimits.characters) return undefined
    const began = performance.now()
    const set = await setOne(tex).catch(() => undefined)
    spentMs += performance.now() - began
    return set
  }

  return async (formulas) => {
    const all: Typeset = { formulas: [], shapes: {} }
    let pathCharacters = 0
    for (const tex of formulas.slice(0, texLimits.formulas)) {
      const key = JSON.stringify(tex)
      if (!known.has(key)) known.set(key, (await queue.add(() => timed(tex))) ?? undefined)
      const one = known.get(key)
      if (!one) continue
      const added = JSON.stringify(omit(one.shapes, ...Object.keys(all.shapes))).length
      pathCharacters += added
      sentCharacters += added + JSON.stringify(one.formulas).length
      if (pathCharacters > texLimits.pathCharacters || sentCharacters > answerCharacters) break
      all.formulas.push(...one.formulas)
      Object.assign(all.shapes, one.shapes)
    }
    return all.formulas.length > 0 ? all : undefined
  }
}
