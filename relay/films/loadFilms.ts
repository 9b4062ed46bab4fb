import type { Credit } from '@va/contract/about'
import type { CarouselItem } from '@va/contract/kit/carousel'
import { type, type ArkErrors } from 'arktype'
import { existsSync } from 'node:fs'
import { readdir, readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { dirname, resolve } from 'node:path'
import { messageOf } from '../messageOf'
import { datasetFiles, FilmRecord, type PosterCredit } from './dataset'
import { indexFilms, titleKey, type Film } from './indexFilms'

/** Resolved through the package's `imports`, so that it is the same from the source and from the bundle. */
const bundledFilmsDir = dirname(createRequire(import.meta.url).resolve('#bundled-films'))

export const posterCreditsPath = '/posters/credits'

export type Poster = { title: string; credit?: PosterCredit | null }

export type Films = {
  /** Where posters need credit, its `url` is `posterCreditsPath` on the relay. */
  credit: Credit
  /** Adds the dataset's facts to each film that it knows, and keeps only the title and year of the others. */
  resolve: (items: CarouselItem[]) => CarouselItem[]
  postersDir: string
  /** The image files that exist and that a film names, by file name. */
  posters: ReadonlyMap<string, Poster>
}

const CreditFile = type({ name: 'string', text: 'string', 'url?': 'string' })
const unnamed: Credit = { name: 'Custom film dataset', text: 'Film data supplied by whoever runs this relay.' }

/** Rejects, with a message for the operator, if the folder does not hold a valid dataset. */
export async function loadFilms(dir: string = bundledFilmsDir): Promise<Films> {
  const records = await readJson(resolve(dir, datasetFiles.films), FilmRecord.array())
  const creditFile = resolve(dir, datasetFiles.credit)
  const credit = existsSync(creditFile) ? await readJson(creditFile, CreditFile) : unnamed
  const postersDir = resolve(dir, datasetFiles.posters)
  const images = await listImages(postersDir)

  const posters = new Map<string, Poster>()
  const films: Film[] = []
  for (const { id, title, release_date, poster_path, vote_average, original_title, poster_credit } of records) {
    const item: CarouselItem = { title, externalId: String(id) }
    if (release_date) item.year = Number.parseInt(release_date, 10)
    // Film databases write 0 for a film that nobody has rated.
    if (vote_average) item.rating = vote_average
    const file = poster_path?.replace(/^\//, '')
    if (file && images.has(file)) {
      item.posterUrl = `/posters/${file}`
      posters.set(file, { title: item.year ? `${title} (${item.year})` : title, credit: poster_credit })
    }
    films.push({ item, originalTitle: original_title })
  }

  const find = indexFilms(films)
  function resolveItem({ title, year }: CarouselItem): CarouselItem {
    const film = find(title, year)
    if (!film) return year === undefined ? { title } : { title, year }
    // A film named by its original title keeps that name, since it is in the reader's language.
    return { ...film, title: titleKey(film.title) === titleKey(title) ? film.title : title }
  }
  const creditsPosters = [...posters.values()].some((poster) => poster.credit)
  return {
    credit: creditsPosters ? { ...credit, url: posterCreditsPath } : credit,
    resolve: (items) => items.map(resolveItem),
    postersDir,
    posters,
  }
}

/** Leaves out links, which could lead anywhere, and SVG, which can hold scripts. */
async function listImages(dir: string): Promise<Set<string>> {
  const entries = existsSync(dir) ? await readdir(dir, { withFileTypes: true }) : []
  const images = entries.filter((entry) => entry.isFile() && /^\w[\w.-]*\.(jpe?g|png|webp|gif)$/i.test(entry.name))
  return new Set(images.map(({ name }) => name))
}

async function readJson<Data>(file: string, parse: (json: unknown) => Data | ArkErrors): Promise<Data> {
  try {
    const data = parse(JSON.parse(new TextDecoder().decode(await readFile(file))))
    if (data instanceof type.errors) throw new Error(data.summary.split('\n', 1)[0])
    return data
  } catch (cause) {
    throw new Error(`The film dataset cannot be used. ${file}: ${messageOf(cause)}`)
  }
}
