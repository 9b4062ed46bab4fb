import { validItems } from '@va/contract/kit/fields'
import { type } from 'arktype'
import type { Search } from '../../tools/ports'
import { toolLimits } from '../../tools/toolDefinitions'
import { endpoint, fetchJson } from '../fetchJson'

const Reply = type({
  results: validItems(
    type({ url: 'string', 'title?': 'string | null', 'content?': 'string | null', 'published_date?': 'string | null' }),
  ),
})

type Settings = { apiKey: string; url?: string; timeoutMs?: number }

/** Sends what `@tavily/core` 0.7 sends. That SDK cannot cancel a search, cap a reply or refuse a redirect. */
export function tavilySearch({ apiKey, url = 'https://api.tavily.com', timeoutMs = 8000 }: Settings): Search {
  return {
    name: 'Tavily',
    async find(query, { signal }) {
      const { results } = await fetchJson(endpoint(url, '/search'), Reply, {
        method: 'POST',
        headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
        body: JSON.stringify({ query, search_depth: 'basic', max_results: toolLimits.searchResults }),
        signal,
        timeoutMs,
      })
      return results.map(({ title, url, content, published_date }) => ({
        title: title ?? '',
        url,
        snippet: content ?? '',
        published: published_date ?? undefined,
      }))
    },
  }
}
