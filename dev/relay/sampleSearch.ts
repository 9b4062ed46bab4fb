import { setTimeout } from 'node:timers/promises'
import type { Search } from '../../relay/tools/ports'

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
