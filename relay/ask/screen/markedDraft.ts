import { parseBlocks } from '@va/contract/markup/blocks'
import { emphasisMarks, parseInline } from '@va/contract/markup/inline'
import { hasMarkup, plainText } from '@va/contract/markup/plainText'

/** A sign that is still open after this many characters is taken to be no markup. */
const longestWait = 300

/** All that a line has so far are the signs of a heading, bullet, quote or rule. */
const onlySigns = /^[\s>#*•-]*(\d{1,3}[.)]\s*)?$/

/** Whether code or a formula has begun: some closing sign would complete one. */
const isEnclosureOpen = (text: string): boolean =>
  ['x`', 'x$', 'x=x $', 'x=x $$', 'x$$', 'x\\)', 'x\\]'].some((end) => parseInline(text + end).at(-1)?.kind !== 'words')

const hasTex = (text: string): boolean =>
  parseInline(text).some((span) => span.kind === 'display' || (span.kind === 'math' && /[\\^_{]/.test(span.text)))

/** No draft gets past fenced code, or a formula that must be set. */
export const stopsDraft = (text: string): boolean => text.includes('```') || hasTex(text)

/**
 * Takes the words of a text as they are written, and gives pieces that can each be shown: emphasis that is still open
 * is closed, and opened again in the next piece. Code waits for its end. The pieces stop at a formula with
 * commands or scripts, which is set only when its paragraph is whole.
 */
export function markedDraft(clean: boolean): (words: string) => { text: string; marked?: true } {
  let held = ''
  let open: string[] = []
  let startsLine = true
  /** The last character so far, unless that is a space. */
  let touching = ''
  let hasStopped = false
  let isMarked = false

  function release(): string {
    if (!startsLine && open.length === 0 && !/[*~`$\\\n]/.test(held)) {
      const plain = held
      held = ''
      touching = plain.slice(-1).trim()
      return plain
    }
    const endsLine = held.endsWith('\n')
    const mayWait = !endsLine && held.length < longestWait
    hasStopped = stopsDraft(held) || /^\s*(\$\$|\\\[)\s*\n/.test(held)
    if (hasStopped || (mayWait && ((startsLine && onlySigns.test(held)) || isEnclosureOpen(held)))) return ''

    const [block] = startsLine ? parseBlocks(held) : []
    if (startsLine && block?.kind !== 'paragraph') open = []
    const words = (block ? block.text : held).trim()
    const end = held.trimEnd().length
    const [signs, space] = [held.slice(0, end - words.length), held.slice(end)]
    const closed = words && (touching && !signs ? goOn(words) : close(open.join('') + words))
    touching = held.slice(-1).trim()
    held = ''
    startsLine = endsLine
    isMarked ||= signs.trim() !== '' || hasMarkup(closed)
    // Inside a word, or between Chinese clauses, there is no space to keep a closing mark from the next opening one.
    if (!clean) return signs + closed + (space || (open.length > 0 ? '\u200B' : ''))
    const marker = block?.kind === 'item' ? `${block.marker} ` : signs.trim() ? '' : signs
    return marker + plainText(closed) + space
  }

  /** The rest of a word or clause is read after what it touches, where a mark closes what it would otherwise open. */
  function goOn(words: string): string {
    const [opening, closing] = [open.join(''), open.toReversed().join('')]
    const whole = close(opening + touching + words).slice(opening.length + touching.length)
    // Italics cannot open at these.
    const [, stops = '', rest = ''] = (opening === '*' && /^([,;/).\s]+)(.*)/s.exec(whole)) || ['', '', whole]
    return stops + (rest.startsWith(closing) ? rest.slice(closing.length) : opening + rest)
  }

  function close(words: string): string {
    // With every mark closed after it, a last word shows which of them were open.
    const spans = parseInline(`${words} \0x* x** x~~`)
    const last = spans.find(({ text }) => text.includes('\0'))
    open = (['struck', 'bold', 'italic'] as const).filter((style) => last?.[style]).map((style) => emphasisMarks[style])
    return words + [...open].reverse().join('')
  }

  return (words) => {
    let text = ''
    for (const line of words.match(/[^\n]*\n|[^\n]+/g) ?? []) {
      if (hasStopped) break
      held += line
      text += release()
    }
    return { text, ...(isMarked && !clean && { marked: true }) }
  }
}
