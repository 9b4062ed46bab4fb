import { batchesOf } from '@va/contract/lists'
import { type } from 'arktype'
import type { FilmRecord } from '../dataset'
import type { Client } from './politeClient'

const Term = type({ value: 'string', 'xml:lang?': 'string' })

/** One fact about one film. */
const Row = type({
  item: Term,
  'label?': Term,
  'original?': Term,
  'date?': Term,
  'score?': Term,
  'poster?': Term,
})
type Row = typeof Row.infer

type WikidataFilm = { record: FilmRecord; commonsFile?: string }

/** Gives nothing for a film with no title or no year, which nothing could match. */
function filmOf(id: string, rows: Row[]): WikidataFilm | undefined {
  const all = (fact: keyof Row): string[] => rows.flatMap((row) => row[fact]?.value ?? [])
  const [original] = all('original')
  const title = rows.find(({ label }) => label?.['xml:lang'] === 'en')?.label?.value ?? all('label')[0] ?? original
  // Only the year is kept, because Wikidata writes a date known only to the year as 1 January.
  const [year] = all('date')
    .flatMap((date) => /^\d{4}/.exec(date)?.[0] ?? [])
    .sort()
  if (!title || !year) return undefined
  const [file] = all('poster').flatMap((url) => url.split('/Special:FilePath/')[1] ?? [])
  return {
    record: {
      id,
      title,
      release_date: year,
      poster_path: null,
      vote_average: meanScore(all('score')),
      ...(original && original !== title && { original_title: original }),
    },
    commonsFile: file && `File:${decodeURIComponent(file).replaceAll('_', ' ')}`,
  }
}

/** Out of ten, from scores such as "7.8/10" and "81/100". "93%" counts favourable critics and is not a score. */
function meanScore(written: string[]): number | null {
  const scores = written
    .map((text) => /^(\d+(?:\.\d+)?)\s*\/\s*(\d+)$/.exec(text.trim().replace(',', '.')))
    .map((match) => (10 * Number(match?.[1])) / Number(match?.[2]))
    .filter((score) => score <= 10)
  if (scores.length === 0) return null
  return Math.round((10 * scores.reduce((sum, score) => sum + score)) / scores.length) / 10
}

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
