export type Emphasis = { bold?: true; italic?: true; struck?: true }

/**
 * A run of text with one look. Spans are flat, so markup has no depth to bound. `display` is maths for a line of its own.
 * A `cite` is as it was written, such as " [1][2]", and is only words unless its component has those sources.
 */
export type Span = Emphasis & { kind: 'words' | 'code' | 'math' | 'display' | 'cite'; text: string }

/** A mark is drawn as it was written unless it finds a partner. */
type Mark = { kind: 'mark'; text: string; style: keyof Emphasis; opens: boolean; closes: boolean; isPaired?: true }
type Token = (Span & { at?: number }) | Mark

export const emphasisMarks = { struck: '~~', bold: '**', italic: '*' } as const

export const mayHoldMarkup = /[*`$]|~~|\\[([]|\[\^?\d/

/** Splits a string into spans. What is not plainly markup stays as written, and so does every underscore. */
export function parseInline(text: string): Span[] {
  if (!mayHoldMarkup.test(text)) return [{ kind: 'words', text }]
  const spans: Span[] = []
  const emphasis: Emphasis = {}
  let continued: Span | undefined
  for (const token of pairMarks(tokenize(text))) {
    if (token.kind === 'mark' && token.isPaired) {
      if (emphasis[token.style]) delete emphasis[token.style]
      else emphasis[token.style] = true
      continued = undefined
    } else if (token.kind !== 'mark' && token.kind !== 'words') {
      spans.push({ kind: token.kind, text: token.text, ...emphasis })
      continued = undefined
    } else if (continued) continued.text += token.text
    else if (token.text) spans.push((continued = { kind: 'words', text: token.text, ...emphasis }))
  }
  return spans
}

function pairMarks(tokens: Token[]): Token[] {
  const open: { [Style in keyof Emphasis]: Mark } = {}
  for (const token of tokens) {
    if (token.kind !== 'mark') continue
    const opener = open[token.style]
    if (opener && token.closes) {
      opener.isPaired = token.isPaired = true
      delete open[token.style]
    } else if (token.opens) open[token.style] = token
  }
  return tokens
}

function tokenize(text: string): Token[] {
  const signs = /\*+|~+|`+|\$+|\\[([$*]| ?\[(?=\^?\d)/g
  const tokens: Token[] = []
  let end = 0
  for (let sign = signs.exec(text); sign; sign = signs.exec(text)) {
    const read = readSign(text, sign.index, sign[0])
    if (!read) continue
    tokens.push({ kind: 'words', text: text.slice(end, sign.index) }, ...read.tokens)
    end = signs.lastIndex = sign.index + read.length
  }
  tokens.push({ kind: 'words', text: text.slice(end) })
  return tokens
}

type Read = { tokens: Token[]; length: number } | undefined

/** Each stops at the next sign of its own kind, which keeps the whole scan linear. */
const enclosures: Record<string, [Span['kind'], RegExp] | undefined> = {
  '`': ['code', /`([^`\n]+)`(?!`)/y],
  '``': ['code', /`` ?((?:[^`\n]|`(?!`)){1,2000}?) ?``/y],
  '```': ['code', /```([^`\n]+)```/y],
  $: ['math', /\$((?:[^$\\\n`]|\\.){1,4000})\$/y],
  $$: ['display', /\$\$((?:[^$\\]|\\[^]){1,4000})\$\$/y],
  '\\(': ['math', /\\\(((?:[^\\]|\\[^()]){1,4000})\\\)/y],
  '\\[': ['display', /\\\[((?:[^\\]|\\[^[\]]){1,4000})\\\]/y],
}

function readSign(text: string, at: number, sign: string): Read {
  if (sign.trim() === '[') return readCitation(text, at)
  const before = text.slice(Math.max(0, at - 2), at)
  const following = (length: number): string => text.slice(at + length, at + length + 24)
  const enclosure = enclosures[sign]
  if (enclosure) {
    const [kind, pattern] = enclosure
    pattern.lastIndex = at
    const [whole, inner] = (!before.endsWith('\\') && pattern.exec(text)) || []
    if (!whole || !inner?.trim()) return undefined
    if (sign.startsWith('$') && !isTex(inner, before, following(whole.length))) return undefined
    return { tokens: [{ kind, text: kind === 'code' ? inner : inner.trim() }], length: whole.length }
  }
  const after = following(sign.length)
  if (sign.startsWith('\\')) {
    const isPath = before.endsWith(':') || /^\.\w/.test(after) || (sign === '\\$' && /^[a-z]/i.test(after))
    return isPath ? undefined : { tokens: [{ kind: 'words', text: sign.slice(1) }], length: 2 }
  }
  const styles = stylesOf[sign]
  if (!styles) return undefined
  const sides = { opens: canOpen(sign, before, after), closes: canClose(sign, before, after) }
  return {
    tokens: styles.map((style) => ({ kind: 'mark', text: emphasisMarks[style], style, ...sides })),
    length: sign.length,
  }
}

/** Tells `$x$` from what lies between two prices, shell variables or cells: `$5 or $6`, `$HOME/$USER`, `$A$1`. */
function isTex(inner: string, before: string, after: string): boolean {
  if (/[\dA-Z]$/.test(before) || /^(?!(th|s)\b)[\w${]/.test(after)) return false
  if (/^[),;]|[(/–]$/.test(inner)) return false
  if (/^\s/.test(inner) !== /\s$/.test(inner)) return false
  if (/[\\^_=]/.test(inner)) return true
  const hasProse = /[\s(]\p{L}{2}|\*\*|~~|[\u3000-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]/u.test(inner)
  if (/^\s/.test(inner)) return !hasProse && /[a-z]/i.test(inner) && !/\d\s$/.test(before)
  return !(/^\d/.test(inner) && hasProse) && /[\p{L}\d<>+]/u.test(inner)
}

const stylesOf: Record<string, (keyof Emphasis)[] | undefined> = {
  '*': ['italic'],
  '**': ['bold'],
  '***': ['bold', 'italic'],
  '~~': ['struck'],
}

// Latin, Greek and Cyrillic words stand between spaces, so a star that touches one is a product: `2*3*4`, `(a+b)*c`.
// In other scripts emphasis may begin and end anywhere.
const endsInOperand = /[\w)\]%²³\u00C0-\u052F]$/
const startsWithOperand = /^[\w(\u00C0-\u052F]/

function canOpen(sign: string, before: string, after: string): boolean {
  if (!/^\S/.test(after) || (before.endsWith('/') && after.startsWith('/'))) return false
  if (sign === '~~') return true
  if (sign === '*') return !endsInOperand.test(before) && !/^([,;/)]|\.\w)/.test(after)
  // A part of a word may be bold, as in `habl**amos**`, but `x**y**z` is a power.
  const isPower = !/\p{L}{2}/u.test(before) && /^\w\*\*\w\b/.test(after)
  return !endsInOperand.test(before) || (/^\p{L}+\*\*|^[\u3000-\uD7AF]/u.test(after) && !isPower)
}

/** An issue's number follows a reference's italics with no space: `*Cognition, 3*(4), 341`. */
const startsWithIssue = /^\([\d–-]+\)[,.:]/

function canClose(sign: string, before: string, after: string): boolean {
  if (!/[^\s(]$/.test(before)) return false
  if (sign === '*') return !startsWithOperand.test(after) || startsWithIssue.test(after)
  return sign === '~~' || !(/\d$/.test(before) && /^\d/.test(after))
}

/** "[1]", "[1][2]", "[1, 2]", "[1-3]" or "[^1]", with the space before it. */
const citation = /(?: ?\[\^?[1-9]\d{0,2}(?:(?:, ?|[-–])[1-9]\d{0,2}){0,7}\]){1,8}/y

/** What comes before a list of numbers: "x =", "it returns", "the interval". */
const leadsToValue = /(?:[=:([×∈→]|\],|\s[-+*]|\b(?:is|returns?|prints?|gives?|array|index|interval|vector))$/i

/** Nothing indexes a figure: "in 1238", "€19.50", "40%". */
const endsInFigure = /(?:^|[\s$€£¥(–-])\d+(?:[.,]\d+)*$|%$/

const contextLength = 24
const wordsBefore = (text: string, at: number): string =>
  text.slice(Math.max(0, at - contextLength), at).replace(/^[^]*\n/, '')

/** A citation follows words. It is no index as in `a[1]`, and no link as in `[1](…)`. */
function readCitation(text: string, at: number): Read {
  citation.lastIndex = at
  const [whole] = citation.exec(text) ?? []
  const before = wordsBefore(text, at)
  if (!whole || /^[\s>#*•-]*$/.test(before) || leadsToValue.test(before)) return undefined
  if (/^\[\d/.test(whole) && endsInOperand.test(before) && !endsInFigure.test(before)) return undefined
  if (startsWithOperand.test(text.charAt(at + whole.length))) return undefined
  return { tokens: [{ kind: 'cite', text: whole, at }], length: whole.length }
}

export const citedNumbers = (text: string): number[] =>
  [...text.matchAll(/(\d+)(?:[-–](\d+))?/g)].flatMap(([, from, to = from]) =>
    Array.from({ length: Math.min(Number(to) - Number(from) + 1, 8) }, (_, i) => Number(from) + i),
  )

/** `before` and `after` are a few words on either side of it. */
export type Citation = { text: string; at: number; before: string; after: string }

/** Code between fences, of which the last may be missing. */
const fenced = /^ {0,8}```[^\n`]*\n[^]*?(?:^ {0,8}``` *$|$(?!\n))/gm

/** Rewrites the citations of a string, and nothing in its code or formulas. */
export function replaceCitations(text: string, change: (citation: Citation) => string): string {
  if (!text.includes('[')) return text
  let changed = ''
  let end = 0
  for (const token of tokenize(text.replace(fenced, (code) => '\n'.repeat(code.length)))) {
    if (token.kind !== 'cite' || token.at === undefined) continue
    const { at } = token
    changed += text.slice(end, at)
    end = at + token.text.length
    changed += change({
      text: token.text,
      at,
      before: wordsBefore(text, at),
      after: text.slice(end, end + contextLength),
    })
  }
  return changed + text.slice(end)
}
