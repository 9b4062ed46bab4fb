import { emphasisMarks, parseInline, type Emphasis } from '@va/contract/markup/inline'
import { plainText } from '@va/contract/markup/plainText'
import { diffArrays } from 'diff/lib/diff/array.js'

/** `marks` open its emphasis, such as `**`. */
type Run = { text: string; marks: string }

const wordOrSign = /[\p{Lu}\p{Ll}\p{M}\p{N}]+|[^]/gu
const styles = ['struck', 'bold', 'italic'] as const

/** Time grows with the square of the number of changes, and past this many it is a new text. */
const mostChanges = 600

function wordsOf(span: Emphasis & { text: string }): Run[] {
  const marks = styles.map((style) => (span[style] ? emphasisMarks[style] : '')).join('')
  return (span.text.match(wordOrSign) ?? []).map((text) => ({ text, marks }))
}

/** Emphasis starts and ends at a word, on each line. */
const write = ({ text, marks }: Run): string =>
  text.replace(/\S(?:.*\S)?/g, (words) => marks + words + [...marks].reverse().join(''))

/**
 * What the user typed over a marked text, with that text's emphasis on the words that stayed. New words have the
 * emphasis of all that they replace, or of both their neighbours. It always reads exactly as typed.
 */
export function carryEmphasis(marked: string, typed: string): string {
  const before = parseInline(marked).flatMap(wordsOf)
  const textsOf = (words: Run[]): string[] => words.map(({ text }) => text)
  const parts = diffArrays(textsOf(before), textsOf(wordsOf({ text: typed })), { maxEditLength: mostChanges }) ?? []

  const runs: Run[] = []
  function append({ text, marks }: Run): void {
    const last = runs.at(-1)
    if (last?.marks === marks) last.text += text
    else runs.push({ text, marks })
  }

  let at = 0
  let replaced: Run[] = []
  for (const { added, removed, count, value } of parts) {
    if (added) {
      const around = replaced.length > 0 ? replaced : [before[at - 1], before[at]]
      const marks = around[0]?.marks ?? ''
      append({ text: value.join(''), marks: around.every((each) => each?.marks === marks) ? marks : '' })
      continue
    }
    const words = before.slice(at, at + count)
    at += count
    replaced = removed ? words : []
    if (!removed) words.forEach(append)
  }
  const written = runs.map(write).join('')
  return plainText(written) === typed ? written : typed
}
