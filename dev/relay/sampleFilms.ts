import { fileURLToPath } from 'node:url'
import { loadFilms, type Films } from '../../relay/films/loadFilms'

/** Six fictional films with posters and ratings, and the bundled list for every other title. */
export async function sampleFilms(): Promise<Films> {
  const fictional = await loadFilms(fileURLToPath(new URL('films', import.meta.url)))
  const bundled = await loadFilms()
  return {
    ...fictional,
    resolve: (items) => fictional.resolve(items).flatMap((item) => (item.externalId ? item : bundled.resolve([item]))),
  }
}
