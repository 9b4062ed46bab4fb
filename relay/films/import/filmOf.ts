import { type } from 'arktype'
import type { FilmRecord } from '../dataset'

const Term = type({ value: 'string', 'xml:lang?': 'string' })

/** One fact about one film. */
export const Row = type({
  item: Term,
  'label?': Term,
  'original?': Term,
  'date?': Term,
  'score?': Term,
  'poster?': Term,
})
export type Row = typeof Row.infer

export type WikidataFilm = { record: FilmRecord; commonsFile?: string }

/** Gives nothing for a film with no title or no year, which nothing could match. */
export function filmOf(id: string, rows: Row[]): WikidataFilm | undefined {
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
