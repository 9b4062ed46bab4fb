import { validItems } from '@va/contract/kit/fields'
import { type } from 'arktype'
import { serviceFailure, type Search } from '../../tools/ports'
import { endpoint, fetchJson, languageOf } from '../fetchJson'

const Reply = type({
  results: validItems(
    type({ url: 'string', 'title?': 'string | null', 'content?': 'string | null', 'publishedDate?': 'string | null' }),
  ),
  'unresponsive_engines?': 'unknown[]',
})

export function searxngSearch({ url, timeoutMs = 8000 }: { url: string; timeoutMs?: number }): Search {
  return {
    name: 'SearXNG',
    async find(query, { locale, signal }) {
      const q = withoutCommands(query)
      if (!q) return []
      const address = endpoint(url, '/search', { q, format: 'json', language: languageOf(locale), safesearch: '1' })
      const { results, unresponsive_engines } = await fetchJson(address, Reply, { signal, timeoutMs })
      // Blocked engines still give a 200, which must not read as "there is nothing about this".
      if (results.length === 0 && unresponsive_engines?.length) throw serviceFailure('unavailable')
      return results.map(({ title, url, content, publishedDate }) => ({
        title: title ?? '',
        url,
        snippet: content ?? '',
        published: publishedDate ?? undefined,
      }))
    },
  }
}

/** To SearXNG, `!g` picks an engine, `!!g` redirects to another site, `:fr` sets the language and `<3` a time limit. */
const withoutCommands = (query: string): string => query.replace(/(^|[\s\p{Cc}])[!:<]+/gu, '$1').trim()
