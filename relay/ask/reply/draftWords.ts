import { unquote } from './unquote'

const wholeEscapes = /^(?:[^\\]+|\\u.{4}|\\[^u])*/s
// Chinese and Japanese have no spaces, so they are shown a clause at a time.
const wordBreak = /([\s、。，！？；：])/

/**
 * Takes the pieces of an open JSON string, and gives the whole words that each piece completes. A figure waits for
 * the word after it, since "1" may go on as "1 200" or "1 million".
 */
export function draftWords(): (piece: string) => string {
  let halfEscape = ''
  let held = ''
  let endsInFigure = false

  return (piece) => {
    let text = halfEscape + piece
    if (text.includes('\\')) {
      const whole = wholeEscapes.exec(text)?.[0] ?? ''
      halfEscape = text.slice(whole.length)
      text = unquote(`"${whole}"`) ?? ''
    }
    let ready = ''
    for (const part of text.split(wordBreak)) {
      held += part
      if (/\p{N}/u.test(part)) endsInFigure = true
      else if (/\p{L}/u.test(part)) endsInFigure = false
      else if (wordBreak.test(part) && !endsInFigure) {
        ready += held
        held = ''
      }
    }
    return ready
  }
}
