const spellings = new Map(
  Object.entries({
    vol: 'volume',
    one: '1',
    two: '2',
    three: '3',
    ii: '2',
    iii: '3',
    iv: '4',
    vi: '6',
    vii: '7',
    viii: '8',
    ix: '9',
  }),
)

/** Letters that Unicode does not take apart into a base and an accent. */
const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  þ: 'th',
}

/**
 * What is left of a title without its accents, case, punctuation and spaces. Matching is exact on this
 * key and never fuzzy, because the title nearest to an unknown sequel is the film before it.
 */
export function titleKey(title: string): string {
  const key = title
    .normalize('NFKD')
    .toLowerCase()
    // Only these marks are accents. In Japanese or Hindi a mark makes another word.
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđðıþ]/g, (letter) => plainLetters[letter] ?? letter)
    .replaceAll('&', ' and ')
    .replace(/\p{L}+/gu, (word) => spellings.get(word) ?? word)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '')
  return key || title.trim()
}
