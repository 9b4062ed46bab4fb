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
