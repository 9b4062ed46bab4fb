import { emphasisMarks } from '../../markup/inline'
import { plainText } from '../../markup/plainText'
import { truncate } from '../../text'

/** Why a step cannot be taken, in words from which a model can mend it. */
export class EditProblem extends Error {}

export const quoted = (words: unknown): string => truncate(JSON.stringify(words) ?? 'nothing', 80)

/** Signs that a reader takes for the same. */
const lookAlikes = ['\'‘’"“”', '-–—−']
const anyLookAlike = /['‘’"“”–—−]/g
const lookAlikesOf = (sign: string): string | undefined => lookAlikes.find((signs) => signs.includes(sign))

/** Text as it is read: without its markup, case or spacing. */
export const asRead = (text: string): string =>
  plainText(text)
    .normalize('NFC')
    .toLowerCase()
    .replace(anyLookAlike, (sign) => lookAlikesOf(sign)?.charAt(0) ?? sign)
    .replace(/\s+/g, ' ')
    .trim()

const lettersOf = (text: string): string => text.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()

/** Those that pass the first test that any passes. */
export function bestOf<Candidate>(all: Candidate[], ...tests: ((each: Candidate) => boolean)[]): Candidate[] {
  for (const test of tests) {
    const found = all.filter(test)
    if (found.length > 0) return found
  }
  return []
}

/** The candidates that hold the words. One that equals them wins over those that only contain them. */
export function holding<Candidate extends { cells: string[] }>(all: Candidate[], words: string): Candidate[] {
  const sought = asRead(words)
  const letters = lettersOf(sought)
  const read = all.map((candidate) => ({ candidate, cells: candidate.cells.map(asRead) }))
  return bestOf(
    sought ? read : [],
    ({ cells }) => cells[0] === sought,
    ({ cells }) => cells.includes(sought),
    ({ cells, candidate }) => cells.some((cell, i) => cell.includes(sought) || candidate.cells[i]?.includes(words)),
    // A view joins an item's cells with signs of its own.
    ({ cells }) => letters !== '' && cells.length > 1 && ` ${lettersOf(cells.join(' '))} `.includes(` ${letters} `),
  ).map(({ candidate }) => candidate)
}

const marks = [...Object.values(emphasisMarks), '`']
const anyMark = /~~|\*\*|\*|`/g
const escaped = (text: string): string => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')

/** The `}` of `{200}`, or the `|egg}` of `{2 eggs|egg}`. */
const braceEnd = '(?:(?:\\|[^{}]{0,80})?\\})?'

/** A pattern any longer is slow to compile, and nobody quotes so much to point at it. */
const longestLoose = 2000

/** Patterns for the words inside a text: as they were written, and then whatever the markup, case and spacing. */
export function patternsFor(words: string, withoutBraces?: (text: string) => string): RegExp[] {
  const signs = [...asRead(withoutBraces?.(words) ?? words)]
  if (signs.length === 0) return []
  if (words.length > longestLoose) throw new EditProblem('Find fewer words, or set the whole text.')
  const loose = signs.map((sign, i) => {
    const alike = lookAlikesOf(sign)
    const own = sign === ' ' ? '\\s+' : alike ? `[${alike}]` : escaped(sign)
    // If a star could be taken for the markup before it too, each one more in a row would double the time.
    const markup = i > 0 ? `[${'*~`$'.replace(sign, '')}]{0,3}` : ''
    return markup + (withoutBraces && !'{}'.includes(sign) ? `\\{?${own}${braceEnd}` : own)
  })
  return [new RegExp(escaped(words), 'g'), new RegExp(loose.join(''), 'giu')]
}

/** Whether a match begins or ends inside a word, in a script that has case and so has spaces too. */
const splitsWord = /[\p{Lu}\p{Ll}\p{N}_]\0[\p{Lu}\p{Ll}\p{N}_]/u

export type Span = { from: number; to: number; isWhole: boolean }

export const spansOf = (text: string, pattern: RegExp): Span[] =>
  [...text.matchAll(pattern)].map(({ 0: found, index: from }) => {
    const to = from + found.length
    return { from, to, isWhole: !splitsWord.test(`${text.charAt(from - 1)}\0${found}\0${text.charAt(to)}`) }
  })

const isOdd = (text: string, mark: string): boolean =>
  (text.match(anyMark) ?? []).filter((each) => each === mark).length % 2 === 1

/** Replaces a span of marked prose. Emphasis that reached into the span stays closed, and a deletion leaves no gap. */
export function replaceInProse(text: string, { from, to }: Span, words: string): string {
  let [before, put, after] = [text.slice(0, from), words, text.slice(to)]
  for (const mark of marks) {
    const wasOpen = isOdd(before.slice(before.lastIndexOf('\n') + 1), mark)
    const isCut = isOdd(text.slice(from, to), mark)
    if (isOdd(put, mark) || isOdd(text, mark)) continue
    if (wasOpen && !isCut) put = put.replace(anyMark, (each) => (each === mark ? '' : each))
    if (!isCut) continue
    if (wasOpen && before.endsWith(mark)) before = before.slice(0, -mark.length)
    else if (wasOpen) before = before.trimEnd() + mark + before.slice(before.trimEnd().length)
    else if (after.startsWith(mark)) after = after.slice(mark.length)
    else after = after.replace(/^\s*/, (space) => space + mark)
  }
  if (put !== '') return before + put + after
  const emptied = marks.find((mark) => before.endsWith(mark) && after.startsWith(mark)) ?? ''
  return closeGap(before.slice(0, before.length - emptied.length), after.slice(emptied.length))
}

function closeGap(before: string, after: string): string {
  const [head, tail] = [before.trimEnd(), after.trimStart()]
  const gaps = [before.slice(head.length), after.slice(0, after.length - tail.length)]
  const [widest = ''] = gaps.sort((a, b) => b.split('\n').length - a.split('\n').length || b.length - a.length)
  return head + (head && tail && !/^[.,;:!?]/.test(after) ? widest : '') + tail
}

/** What stands before the words of a line: its indentation, and a bullet or number. */
const lineStart = /^[ \t]*(?:(?:[-*•>]|\d+[.)]) )?/

/**
 * Takes the lines of a text as its items, and replaces those that a span lies on. In a paragraph only whole sentences
 * count as an item, since a few of its words might mean either themselves or all of it.
 */
export function replaceLines(text: string, span: Span, items: string[], isCode: boolean): string {
  const from = text.slice(0, span.from).lastIndexOf('\n') + 1
  const to = `${text}\n`.indexOf('\n', span.to - 1)
  const [line, found] = [text.slice(from, to), text.slice(span.from, span.to)]
  const start = (isCode ? /^[ \t]*/ : lineStart).exec(line)?.[0] ?? ''
  if (!isCode && !start.trim() && !line.startsWith('#') && asRead(line) !== asRead(found)) {
    if (/[.!?。！？]\W*$/.test(found)) return replaceInProse(text, span, items.join(' '))
    throw new EditProblem(`${quoted(found)} is part of a paragraph: give "put" a string, to replace just those words.`)
  }
  const added = lineStart.exec(items[0] ?? '')?.[0] ? '' : start
  if (items.length > 0) return text.slice(0, from) + items.map((item) => added + item).join('\n') + text.slice(to)
  if (!isCode) return closeGap(text.slice(0, from), text.slice(to))
  return to < text.length ? text.slice(0, from) + text.slice(to + 1) : text.slice(0, Math.max(0, from - 1))
}
