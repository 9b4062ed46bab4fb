// Thai, Lao, Burmese, Khmer, kana, Han and Hangul: a word can start at any character.
const unspaced =
  '\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005\\u3041-\\u30FA\\u30FC\\u3400-\\u9FFF\\uAC00-\\uD7AF\\u{20000}-\\u{323AF}'
const unspacedCharacter = new RegExp(`[${unspaced}]`, 'gu')
const unspacedRun = new RegExp(`[${unspaced}]+`, 'gu')
const word = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{So}/gu
// Accents, and the vowel points of Hebrew and Arabic.
const optionalMark = /[\u0300-\u036F\u05B0-\u05BD\u064B-\u065F]/g
const beyondAscii = /[^ -~]/

/** Text without its case, accents or apostrophes, so that "McDonald’s Café" is found as "mcdonalds cafe". */
export function fold(text: string): string {
  if (!beyondAscii.test(text)) return text.toLowerCase().replaceAll("'", '')
  return text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(optionalMark, '')
    .replaceAll('ς', 'σ')
    .replace(/['’]/g, '')
    .normalize('NFC')
}

// "l’hôtel" and "dell’acqua" are two words each.
const elision = /\b([cdjlmnst]|qu|un|[a-z]{1,3}ll)['’](?=\p{L}{2})/giu

// Most of a bank's text is ASCII with no apostrophe, joined by middle dots, and is split far quicker as such.
const beyondPlain = /[^ -&(-~·]/

export const wordsOf = (text: string): string[] =>
  (beyondPlain.test(text)
    ? fold(text.replace(elision, '$1 ')).replace(unspacedRun, ' $& ').match(word)
    : text.toLowerCase().match(/[a-z\d]+/g)) ?? []

export const isUnspaced = (text: string): boolean => text.search(unspacedCharacter) >= 0

/** Makes a word of each character, in the scripts without spaces. */
export const spaced = (text: string): string => text.replace(unspacedRun, (run) => [...run].join(' '))

export const uncategorised = 'Uncategorised'

/** What spellings of one category share, whatever their case, outer spaces or Unicode form. */
export const categoryKey = (category = ''): string =>
  // Going through upper case makes ß meet SS.
  (category.normalize('NFKC').trim() || uncategorised).toUpperCase().toLowerCase().replaceAll('i\u0307', 'i')
