import { truncate } from '@va/contract/text'
import { type } from 'arktype'
import { FilePages, freeFile, imageInfoQuery, wikiQuery } from '../films/commons'
import { pictureWidths, type PictureService } from '../pictures/pictureRoutes'
import { endpoint, fetchBytes, fetchJson } from './fetchJson'

const Articles = type({
  query: {
    'redirects?': type({ 'tofragment?': 'string' }).array(),
    'pages?': type({ 'ns?': 'number', 'pageimage?': 'string', 'pageprops?': { 'disambiguation?': 'unknown' } }).array(),
  },
})

const articleQuery = {
  ...wikiQuery,
  redirects: '1',
  prop: 'pageimages|pageprops',
  piprop: 'name',
  pilicense: 'free',
  ppprop: 'disambiguation',
}

/** A redirect to a section leads to an article, and so to a picture, of something wider. */
function leadingFile({ query: { redirects = [], pages: [page] = [] } }: typeof Articles.infer): string | undefined {
  const isSure = page?.ns === 0 && page.pageprops?.disambiguation === undefined
  return isSure && !redirects.some(({ tofragment }) => tofragment) ? page.pageimage : undefined
}

/** How each kind of raster image begins. An SVG or a page could run a script on the relay's origin. */
const signatures = { jpeg: /^\xFF\xD8\xFF/, png: /^\x89PNG/, gif: /^GIF8[79]a/, webp: /^RIFF.{4}WEBP/s }

const largestPictureBytes = 4 * 1024 * 1024
const creditCharacters = 300

type Options = { url: string; contact: string; timeoutMs?: number }

/** The leading picture of the article that has exactly this title. A Wikipedia answers for Commons' files too. */
export function wikipediaPictures({ url, contact, timeoutMs = 5000 }: Options): PictureService {
  const headers = { 'user-agent': `VisualAssistant/1.0 (${contact})` }
  const api = (query: Record<string, string>): URL => endpoint(url, '/w/api.php', query)
  const isWikis = ({ origin }: URL): boolean =>
    origin === new URL(url).origin || /^https:\/\/\w+\.wikimedia\.org$/.test(origin)

  return {
    name: 'Wikipedia and Wikimedia Commons',
    async find(subject, size, signal) {
      const options = { headers, signal, timeoutMs }
      const name = leadingFile(await fetchJson(api({ ...articleQuery, titles: subject }), Articles, options))
      if (!name) return undefined
      const { query } = await fetchJson(api(imageInfoQuery([`File:${name}`], pictureWidths[size])), FilePages, options)
      const file = freeFile(query.pages[0]?.imageinfo?.[0])
      if (!file || !isWikis(new URL(file.thumbnail))) return undefined

      const bytes = await fetchBytes(new URL(file.thumbnail), { ...options, mostBytes: largestPictureBytes })
      const [kind] = Object.entries(signatures).find(([, start]) => start.test(bytes.toString('latin1', 0, 12))) ?? []
      const credit = {
        author: truncate(file.author, creditCharacters),
        licence: truncate(file.licence, creditCharacters),
        url: file.url,
      }
      return kind ? { bytes, mediaType: `image/${kind}`, credit } : undefined
    },
  }
}
