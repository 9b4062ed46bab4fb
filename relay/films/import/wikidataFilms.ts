import { batchesOf } from '@va/contract/lists'
import { type } from 'arktype'
import { filmOf, Row, type WikidataFilm } from './filmOf'
import type { Client } from './politeClient'

const Results = type({ results: { bindings: Row.array() } })

const values = (ids: string[]): string => ids.map((id) => `wd:${id}`).join(' ')

// One query for everything would pass Wikidata's limit of 60 s, so there are three kinds of small one.
const kindsQuery = 'SELECT DISTINCT ?item WHERE { ?item wdt:P279* wd:Q11424 }'

const filmsQuery = (kinds: string[], minSitelinks: number): string => `SELECT DISTINCT ?item WHERE {
  VALUES ?kind { ${values(kinds)} }
  ?item wdt:P31 ?kind; wikibase:sitelinks ?links.
  FILTER(?links >= ${minSitelinks})
}`

const factsQuery = (films: string[]): string => `SELECT ?item ?label ?original ?date ?score ?poster WHERE {
  VALUES ?item { ${values(films)} }
  { ?item rdfs:label ?label FILTER(LANG(?label) IN ("en", "mul")) }
  UNION { ?item wdt:P1476 ?original }
  UNION { ?item wdt:P577 ?date }
  UNION { ?item wdt:P444 ?score }
  UNION { ?item wdt:P3383 ?poster }
}`

const idOf = (row: Row): string | undefined => /Q\d+$/.exec(row.item.value)?.[0]

type Options = { client: Client; sparqlUrl: string; minSitelinks: number; report: (line: string) => void }

export async function wikidataFilms({ client, sparqlUrl, minSitelinks, report }: Options): Promise<WikidataFilm[]> {
  async function select(query: string): Promise<Row[]> {
    const form = { query, format: 'json' }
    const reply = await client(sparqlUrl, async (response) => Results.assert(await response.json()), form)
    if (!reply) throw new Error(`There is no query service at ${sparqlUrl}.`)
    return reply.results.bindings
  }
  const selectIds = async (query: string): Promise<string[]> => (await select(query)).flatMap((row) => idOf(row) ?? [])

  const ids = new Set<string>()
  for (const kinds of batchesOf(await selectIds(kindsQuery), 100)) {
    for (const id of await selectIds(filmsQuery(kinds, minSitelinks))) ids.add(id)
    report(`Finding films: ${ids.size} so far`)
  }

  const films: WikidataFilm[] = []
  let done = 0
  for (const batch of batchesOf([...ids], 400)) {
    const rowsByFilm = new Map<string | undefined, Row[]>(batch.map((id) => [id, []]))
    for (const row of await select(factsQuery(batch))) rowsByFilm.get(idOf(row))?.push(row)
    films.push(...batch.flatMap((id) => filmOf(id, rowsByFilm.get(id) ?? []) ?? []))
    done += batch.length
    report(`Reading films: ${done} of ${ids.size}`)
  }
  return films
}
