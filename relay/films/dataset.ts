import { type } from 'arktype'

/** What a dataset's folder holds. Only `films` is required. */
export const datasetFiles = { films: 'films.json', credit: 'credit.json', posters: 'posters' } as const

const PosterCredit = type({ author: 'string', licence: 'string', 'licence_url?': 'string', url: 'string' })
export type PosterCredit = typeof PosterCredit.infer

export const FilmRecord = type({
  id: 'number | string > 0',
  title: 'string > 0',
  'release_date?': type(/^(\d{4}(-\d\d(-\d\d)?)?)?$/)
    .describe('YYYY-MM-DD or YYYY')
    .as<string>()
    .or('null'),
  'poster_path?': 'string | null',
  'vote_average?': '0 <= number <= 10 | null',
  /** Another title that finds the film. */
  'original_title?': 'string | null',
  'poster_credit?': PosterCredit.or('null'),
})
export type FilmRecord = typeof FilmRecord.infer
