import { parseJson, type Fields } from '@va/contract/json'
import { isComponentType } from '@va/contract/kit'
import { limits } from '@va/contract/limits'
import { repairString } from './strings'

/** One object of the component list, while it is being read. */
export type Element = {
  source: string
  /** What its last token added to `source`. */
  added: string
  /** The closing brackets that it still owes. */
  owed: string[]
  tooDeep: boolean
  /** It has said which type of component it is. */
  named: boolean
  /** What its strings are, if not prose. */
  strings?: 'tex' | 'code'
  /** The last key, in its quotes. */
  key?: string
  /** A key follows an inner object, so an extra `}` could have moved that key out of its place. */
  fragile: boolean
  /** It has no `{` of its own: a component that lost it, or the second half of one. */
  headless: boolean
}

export const openElement = (): Element => ({
  source: '{',
  added: '{',
  owed: ['}'],
  tooDeep: false,
  named: false,
  fragile: false,
  headless: false,
})

export const openFragment = (key = ''): Element => ({ ...openElement(), source: `{${key}`, headless: true })

export const isWord = (token: string): boolean => !'{}[]:,"'.includes(token.charAt(0))

/** Adds a token. `broken` means that it cannot belong here, so a bracket is missing or extra. */
export function extend(element: Element, token: string, previous: string): 'open' | 'closed' | 'broken' {
  const { owed } = element
  const inObject = owed.at(-1) === '}'
  if (token === '{' || token === '[') {
    if (inObject && previous !== ':') return 'broken'
    if (owed.push(token === '{' ? '}' : ']') > limits.nesting) element.tooDeep = true
  } else if (token === '}' || token === ']') {
    if (owed.pop() !== token) return 'broken'
  } else if (token === ':') {
    element.named ||= previous === '"type"' || (owed.length === 1 && isComponentType(previous.slice(1, -1)))
  } else if (token === ',') {
    element.fragile ||= inObject && previous === '}'
  }
  const name = token === ':' ? previous : previous === ':' && element.key === '"type"' && token
  if (name === '"math"') element.strings ??= 'tex'
  if (name === '"code"') element.strings ??= 'code'
  if (token === ':') element.key = previous
  if (token.startsWith('"')) element.added = repairString(token, kindOfNextString(element, previous))
  // Without the space, `1 234` would join into a number that nobody wrote.
  else element.added = isWord(token) ? `${token} ` : token
  element.source += element.added
  return owed.length > 0 ? 'open' : 'closed'
}

/** A step of a `math` component is a pair: the reason in words, and then the formula. */
const kindOfNextString = ({ strings, owed }: Element, previous: string): Element['strings'] =>
  previous === '[' && owed.at(-2) === ']' ? undefined : strings

/** A string, which is kept whole, or the last comma of `["Hat","Map",]`. */
const stringOrTrailingComma = /("[^"\\]*(?:\\.[^"\\]*)*")|(?<![{[,]),(?=[}\]])/g

export function parseElement({ source, tooDeep }: Pick<Element, 'source' | 'tooDeep'>): Fields | undefined {
  if (tooDeep) return undefined
  return (parseJson(source) ?? parseJson(source.replace(stringOrTrailingComma, '$1'))) as Fields | undefined
}

/** It is sound up to the comma at which it stands, but has not named its type. */
export const isFirstHalf = (element: Element): boolean =>
  !element.named &&
  !element.headless &&
  element.source !== '{,' &&
  parseElement({ ...element, source: element.source.slice(0, -1) + element.owed.toReversed().join('') }) !== undefined

const envelopeOnly = /^\{,?(?:"(?:title|version)":(?:"(?:[^"\\]|\\.)*"|\d+ ),?){0,2}\}?$/

/** It holds nothing, or only keys of the screen itself. */
export const isEnvelope = ({ named, source }: Element): boolean => !named && envelopeOnly.test(source)

const textOpening =
  /^\{(?:"id":[^,]+,)?(?:"title":("(?:[^"\\]|\\.)*"),|"type":"text",(?:"id":[^,]+,)?(?:"props":\{)?)?"text":$/

/** If the next string is the words of a text component, gives what stands before them: its heading, or else ''. */
export function textAwaited({ source }: Element): string | undefined {
  const found = source.length < 240 && textOpening.exec(source)
  if (!found) return undefined
  const title = String(parseJson(found[1] ?? '""') ?? '')
  return title.trim() && `## ${title}\n`
}

export type JsonTokenizer = {
  /** Reads until the text ends or `onToken` returns false, and gives back what is left. */
  write: (text: string) => string
}

const stringStop = /["\\]/g
const wordStop = /[\s{}[\]:,]/g
const tokenStart = /\S/g

/**
 * Cuts a stream into punctuation, quoted strings and bare words, without judging their order: a streaming JSON
 * parser would stop at the first slip. `onOpenString` gets each piece of a string that has not closed yet.
 */
export function jsonTokenizer(
  onToken: (token: string) => boolean,
  onOpenString: (piece: string) => void,
): JsonTokenizer {
  let inside: 'string' | 'word' | undefined
  let token = ''
  let escaped = false
  let afterValue = false

  function write(text: string): string {
    let at = 0
    const find = (pattern: RegExp): number => {
      pattern.lastIndex = at
      return pattern.test(text) ? pattern.lastIndex - 1 : text.length
    }

    while (at < text.length) {
      const from = at
      if (inside === 'string') {
        if (escaped) at += 1
        for (at = find(stringStop); text[at] === '\\' && at + 1 < text.length; at = find(stringStop)) at += 2
        escaped = text[at] === '\\'
        if (text[at] !== '"') {
          token += text.slice(from)
          onOpenString(text.slice(from))
          break
        }
        token += text.slice(from, ++at)
      } else if (inside === 'word') {
        at = find(wordStop)
        token += text.slice(from, at)
        if (at === text.length) break
      } else {
        at = find(tokenStart)
        if (at === text.length) break
        token = text.charAt(at++)
        if (!'{}[]:,'.includes(token)) {
          // A quote straight after a value opens nothing, or one unescaped quote would turn the rest inside out.
          inside = token === '"' && !afterValue ? 'string' : 'word'
          continue
        }
      }
      afterValue = inside !== undefined
      inside = undefined
      if (!onToken(token)) return text.slice(at)
    }
    return ''
  }

  return { write }
}
