import { diffArrays } from 'diff/lib/diff/array.js'

/** Thai, Lao, Burmese, Khmer, kana and ideographs, which have no spaces and are compared a character at a time. */
const unspaced = '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3040-\\u30FF\\u3400-\\u9FFF\\uF900-\\uFAFF'
const letters = `(?:(?![${unspaced}])[\\p{L}\\p{M}\\p{N}])+`
/** A word such as "don't", or one other character with its accents or the rest of its emoji, and the space after it. */
const tokenPattern = new RegExp(
  `(?:${letters}(?:['’]${letters})*|[\\u{1F1E6}-\\u{1F1FF}]{2}|\\S(?:[\\p{M}\\u{1F3FB}-\\u{1F3FF}]|\\u200D\\S)*)\\s*`,
  'gu',
)

/** Tokens are the same if their keys are. A model curls quotes out of habit, which is no correction. */
type Token = { text: string; key: string; folded: string; isWord: boolean }

const tokenize = (text: string): Token[] =>
  (text.match(tokenPattern) ?? []).map((each) => {
    const key = each.trim().normalize().replace(/[‘’]/g, "'").replace(/[“”]/g, '"')
    return { text: each, key, folded: key.toLowerCase(), isWord: /[\p{L}\p{N}]/u.test(key) }
  })

const join = (tokens: Token[]): string => tokens.map(({ text }) => text).join('')
const wordsOf = (tokens: Token[]): string[] => tokens.filter(({ isWord }) => isWord).map(({ folded }) => folded)

/** Time grows with the square of the number of changes, and past this many the marks would say nothing. */
const most = { characters: 12_000, changes: 300 }
/** A version that keeps less of its words is a new text, not a changed one. */
const leastKept = 0.3

/** The part of a question that a draft is a version of, without the instruction around it. */
export function findOriginal(question: string, draft: string): string | undefined {
  if (question.length > most.characters || draft.length > most.characters) return undefined
  const [asked, written] = [tokenize(question), tokenize(draft)]
  let { start, end } = likestClauses(asked, written)
  const isSetOff = (at: number): boolean => firmFence.test(asked[at - 1]?.text ?? '')
  const [opens, closes] = [isSetOff(start), isSetOff(end)]
  // Where the instruction was found elsewhere, one unlike word at an edge is the user's own.
  const slack = start > 0 || end < asked.length ? 1 : 0
  const beyondSlack = (length: number): number => (length > slack ? length : 0)
  if (!opens) start += beyondSlack(instructionLength(asked.slice(start, end), written))
  if (!opens && !closes)
    end -= beyondSlack(instructionLength(asked.slice(start, end).reverse(), [...written].reverse()))

  const found = join(asked.slice(start, end)).trim()
  const original = found.replace(outerQuotes, (mark, at: number) =>
    quote.test((at === 0 ? written[0] : written.at(-1))?.key ?? '') ? mark : '',
  )
  return markChanges(original, draft) && original
}

const quote = /["'`“”‘’«»„「」『』]/
const outerQuotes = new RegExp(`^${quote.source}+\\s*|\\s*${quote.source}+$`, 'g')
/** A colon or a quote sets a text off from its instruction. A dash or a line break may. */
const firmFence = new RegExp(`^[:：]|^${quote.source}`)
const fence = new RegExp(`${firmFence.source}|^[-–—]\\s|\\n`)
const sentenceEnd = /^[.!?。！？؟]/
const comma = /^[,;，；،]/

/** The run of clauses that has most in common with the draft. A pair of words counts for more than a word alone. */
function likestClauses(asked: Token[], written: Token[]): { start: number; end: number } {
  const stem = (word = ''): string => word.slice(0, 4)
  const stems = wordsOf(written).map(stem)
  const singles = new Set(stems)
  const pairs = new Set(stems.slice(1).map((each, i) => `${stems[i]} ${each}`))
  const scoreOf = (word: string, i: number, words: string[]): number => {
    if (pairs.has(`${words[i - 1]} ${word}`) || pairs.has(`${word} ${words[i + 1]}`)) return 3
    return singles.has(word) ? 1.5 : -1
  }

  let best = { start: 0, end: asked.length, score: 0 }
  let run = { start: 0, score: 0 }
  let [clauseStart, sentenceStart] = [0, 0]
  asked.forEach(({ text }, i) => {
    const isFence = fence.test(text)
    if (!isFence && !sentenceEnd.test(text) && !comma.test(text) && i < asked.length - 1) return
    const words = wordsOf(asked.slice(clauseStart, i + 1)).map(stem)
    if (run.score <= 0)
      run = { start: firmFence.test(asked[sentenceStart - 1]?.text ?? '') ? sentenceStart : clauseStart, score: 0 }
    run.score += words.map(scoreOf).reduce((sum, score) => sum + score, 0)
    if (run.score > best.score) best = { ...run, end: i + 1 }
    clauseStart = i + 1
    if ((isFence || sentenceEnd.test(text)) && i < asked.length - 1) sentenceStart = clauseStart
  })
  if (best.score === 0) return { start: sentenceStart, end: asked.length }

  if (!firmFence.test(asked[best.start - 1]?.text ?? '')) return best

  // A text that is set off runs to the end of its sentence, even if its last clauses were cut.
  const last = asked.findIndex(({ text }, i) => i >= best.end - 1 && (fence.test(text) || sentenceEnd.test(text)))
  return { ...best, end: last + 1 || asked.length }
}

/** How many tokens come before the text where nothing sets it off, as in "fix this he go home". */
function instructionLength(asked: Token[], written: Token[]): number {
  const keys = (tokens: Token[], count: number): string[] => tokens.slice(0, count).map(({ folded }) => folded)
  const [head, wanted] = [keys(asked, 40), keys(written, 16)]
  const partsFrom = (at: number): ReturnType<typeof diffArrays<string>> => diffArrays(head.slice(at), wanted)
  const keptFrom = (at: number): number =>
    partsFrom(at).reduce((sum, { added, removed, count }) => sum + (added || removed ? 0 : count), 0)
  const kept = keptFrom(0)
  if (kept === 0) return 0
  let cut = 0
  while (keptFrom(cut + 1) === kept) cut += 1

  // The text's own first words may have been corrected too. They are those that look like the draft's.
  const [first] = partsFrom(cut)
  const opening = first?.added ? first.value : []
  const isOwn = (word: string, i: number): boolean =>
    i < cut && i >= cut - opening.length && opening.some((other) => looksLike(word, other))
  return head.some(isOwn) ? head.findIndex(isOwn) : cut
}

const looksLike = (word: string, other: string): boolean =>
  [...word].filter((letter) => other.includes(letter)).length > Math.max(word.length, other.length) / 2

/** `kept` and `added`, in order, are the draft exactly. */
export type Piece = { kept: string } | { removed: string; added: string }

let marked: { original: string; draft: string; pieces?: Piece[] } | undefined

/**
 * Gives nothing where the two have too little in common for marks to help.
 * The last result is kept, since a draft is drawn with the marks by which its original was found.
 */
export function markChanges(original: string, draft: string): Piece[] | undefined {
  if (marked?.original !== original || marked.draft !== draft)
    marked = { original, draft, pieces: compare(original, draft) }
  return marked.pieces
}

function compare(original: string, draft: string): Piece[] | undefined {
  if (original.length > most.characters || draft.length > most.characters) return undefined
  const [before, after] = [tokenize(original), tokenize(draft)]
  const parts = diffArrays(before, after, { comparator: (a, b) => a.key === b.key, maxEditLength: most.changes })
  const kept = wordsOf(parts?.flatMap(({ added, removed, value }) => (added || removed ? [] : value)) ?? [])
  if (!parts || kept.length < Math.max(1, Math.floor(leastKept * wordsOf(after).length))) return undefined

  const pieces: Piece[] = []
  for (const { added, removed, value } of parts) {
    const last = pieces.at(-1)
    const side = added ? 'added' : 'removed'
    if (!added && !removed) pieces.push({ kept: join(value) })
    else if (last && 'added' in last) last[side] += join(value)
    else pieces.push({ removed: '', added: '', [side]: join(value) })
  }
  return pieces
}
