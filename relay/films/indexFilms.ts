import type { CarouselItem } from '@va/contract/kit/carousel'
import { titleKey } from './titleKey'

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
