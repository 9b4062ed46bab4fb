import { photoSubjects, type PhotoKey } from '@va/contract/photos'
import { readFile } from 'node:fs/promises'
import { setTimeout } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import photoCredits from '../../app/assets/photos/credits.json' with { type: 'json' }
import type { RelayOptions } from '../../relay/createRelay'
import { loadFilms, type Films } from '../../relay/films/loadFilms'
import type { PictureService } from '../../relay/pictures/pictureRoutes'
import type { Settings } from '../../relay/settings/settings'
import type { FetchPage, Search } from '../../relay/tools/ports'
import { sampleForecast } from './sampleForecast'
import { sampleRates } from './sampleRates'
import { sampleQuestions, scriptedModel } from './scriptedModel'

const pages = [
  { site: 'example.com', kind: 'An overview' },
  { site: 'example.org', kind: 'A practical guide' },
  { site: 'example.net', kind: 'Questions and answers' },
]

/** Makes up three results for any query, at addresses reserved for examples. */
export const sampleSearch = (): Search => ({
  name: 'Sample search (made-up results)',
  async find(query, { signal }) {
    // Long enough to see the "searching" step.
    await setTimeout(400, undefined, { signal })
    return pages.map(({ site, kind }) => ({
      title: `${kind}: ${query} (sample)`,
      url: `https://${site}/sample/${encodeURIComponent(query.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-'))}`,
      snippet: 'A made-up result from the sample search service. No page was read.',
    }))
  },
})

const samplePage = `<title>A library of things (sample)</title><article>
<p>This page is made up. The town library lends drills, tents and sewing machines, for a week at a time.</p>
<p>Borrowing is free with a library card. Power tools need a deposit of 20 EUR.</p></article>`

const fetchSamplePage: FetchPage = async (_url, { signal }) => {
  await setTimeout(400, undefined, { signal })
  return { format: 'html', bytes: Buffer.from(samplePage) }
}

/** Knows only the subjects of the app's own photos. */
const samplePictures: PictureService = {
  name: 'Sample pictures (bundled photos)',
  async find(subject, _size, signal) {
    await setTimeout(800, undefined, { signal })
    const photo = photoCredits.find(({ file }) => photoSubjects[file.replace('.jpg', '') as PhotoKey] === subject)
    if (!photo) return undefined
    const bytes = await readFile(new URL(`../../app/assets/photos/${photo.file}`, import.meta.url))
    const credit = { author: photo.author, licence: photo.licence, url: 'https://example.com/sample/picture' }
    return { bytes, mediaType: 'image/jpeg', credit }
  },
}

/** Six fictional films with posters and ratings, and the bundled list for every other title. */
export async function sampleFilms(): Promise<Films> {
  const fictional = await loadFilms(fileURLToPath(new URL('films', import.meta.url)))
  const bundled = await loadFilms()
  return {
    ...fictional,
    resolve: (items) => fictional.resolve(items).flatMap((item) => (item.externalId ? item : bundled.resolve([item]))),
  }
}

/** The scripted model and the made-up facts come as one set, with no alternate, so that no real model reads them. */
export async function scriptedAnswers(settings: Settings): Promise<Partial<RelayOptions>> {
  return {
    primary: scriptedModel(),
    alternate: undefined,
    suggestions: sampleQuestions,
    ...(settings.READ_PAGES === 'on' && { fetchPage: fetchSamplePage }),
    ...(!settings.SEARCH_API && { search: sampleSearch() }),
    ...(!settings.FORECAST_URL && { forecast: sampleForecast() }),
    ...(!settings.RATES_URL && { rates: sampleRates }),
    ...(!settings.PICTURES_URL && { pictures: samplePictures }),
    ...(!settings.FILMS_DIR && { films: await sampleFilms() }),
  }
}
