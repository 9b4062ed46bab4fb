import { splitGraphemes } from 'unicode-segmenter/grapheme'

/** The length that limits refer to: an emoji or a rare ideograph counts once, not twice. */
export const countCharacters = (text: string): number => text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, '_').length

/** Shortens text to `most` characters, ellipsis included, without splitting an accent or an emoji. */
export function truncate(text: string, most: number): string {
  if (countCharacters(text) <= most) return text
  let kept = ''
  let room = most - 1
  for (const grapheme of splitGraphemes(text)) {
    room -= countCharacters(grapheme)
    if (room < 0) break
    kept += grapheme
  }
  return `${kept.trimEnd()}…`
}

export const capitalised = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1)

/** Leaves out the lines that are absent or empty. */
export const joinLines = (...lines: (string | undefined)[]): string => lines.filter(Boolean).join('\n')

/** A `match` of `red wine|beer` finds the records that hold all the words of any one of its parts. */
export const alternativesOf = (match = ''): string[] => match.split('|').flatMap((words) => words.trim() || [])
