import type { CarouselItem } from '@va/contract/kit/carousel'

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

export type Film = { item: CarouselItem; originalTitle?: string | null }

/** Gives a look-up that finds the one film which a title and year can mean, or nothing. */
export function indexFilms(films: Film[]): (title: string, year?: number) => CarouselItem | undefined {
  const byTitle = new Map<string, CarouselItem[]>()
  for (const { item, originalTitle } of films) {
    for (const title of originalTitle ? [item.title, originalTitle] : [item.title]) {
      const key = titleKey(title)
      const namesakes = byTitle.get(key)
      if (!namesakes) byTitle.set(key, [item])
      else if (namesakes.at(-1) !== item) namesakes.push(item)
    }
  }

  return (title, year) => {
    const namesakes = byTitle.get(titleKey(title)) ?? []
    if (year === undefined) return only(namesakes)
    const within = (years: number): CarouselItem[] =>
      namesakes.filter((film) => film.year !== undefined && Math.abs(film.year - year) <= years)
    if (within(0).length > 0) return only(within(0))
    // A premiere and a general release often fall in different years.
    if (within(1).length > 0) return only(within(1))

    // "The Batman" is not "Batman", so a missing or extra article needs the very year.
    const bare = title.replace(/^the\s|, the$/i, '')
    const others = [bare, `The ${bare}`].flatMap((other) => byTitle.get(titleKey(other)) ?? [])
    return only(others.filter((film) => film.year === year))
  }
}

const only = (films: CarouselItem[]): CarouselItem | undefined => (films.length === 1 ? films[0] : undefined)
