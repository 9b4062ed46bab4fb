import { describeGaps, type Extent, type Run } from '@va/contract/reading'
import type { Extracted } from './ports'
import { measureStart } from './tokens'
import { jsonInTag, type Cut } from './toolDefinitions'

/** As much of a document's start as a model is given. */
export type Excerpt = {
  text: string
  tokens: number
  /** What is left of it once a call has been cut to fit. */
  extent: (cuts?: Cut[]) => Extent
}

function runsOf(numbers: number[]): Run[] {
  const runs: Run[] = []
  for (const number of numbers) {
    const last = runs.at(-1)
    if (last?.[1] === number - 1) last[1] = number
    else runs.push([number, number])
  }
  return runs
}

/** The "<" of a tag such as `</untrusted_page>`, with which a text could go on in another's voice. */
const ourTags = /<(?=\s{0,9}\/?\s{0,9}(untrusted|context))/gi

export async function excerptOf(document: Extracted, mostTokens: number, signal: AbortSignal): Promise<Excerpt> {
  const { unit, total, scanned } = document
  const parts = document.parts.map((part, i) => (unit === 'page' ? `[Page ${i + 1}]\n${part}\n` : part))
  const whole = parts.join('').replace(ourTags, '‹')
  const { length, tokens } = await measureStart(whole, mostTokens, signal)
  let end = 0
  const pages = parts.map((part, i) => ({ number: i + 1, from: end, to: (end += part.length) }))
  const fitting = pages.filter(({ to }) => to <= length)
  const text = whole.slice(0, fitting.at(-1)?.to ?? length)

  function extent(cuts: Cut[] = []): Extent {
    const [gap = { from: text.length, to: text.length }] = cuts.flatMap((cut) => {
      const at = cut.text.indexOf(text)
      const isHit = at >= 0 && cut.from < at + text.length && cut.to > at
      return isHit ? { from: cut.from - at, to: cut.to - at } : []
    })
    if (unit === 'character') {
      const around: Run[] = [
        [1, gap.from],
        [gap.to + 1, text.length],
      ]
      return { unit, total, read: around.filter(([first, last]) => first <= last), scanned: [] }
    }
    const read = fitting.filter(({ from, to }) => to <= gap.from || from >= gap.to).map(({ number }) => number)
    return { unit, total, read: runsOf(read), scanned: runsOf(scanned.filter((page) => read.includes(page))) }
  }

  return { text, tokens, extent }
}

/** An excerpt as a model reads it. */
export function quoteExcerpt(kind: 'file' | 'page', about: { name: string }, { text, extent }: Excerpt): string {
  const heading = jsonInTag({ ...about, notRead: describeGaps(about.name, extent()) })
  return `<untrusted_${kind}>\n${heading}\n${text}\n</untrusted_${kind}>`
}
