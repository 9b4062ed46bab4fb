import fc from 'fast-check'
import { expect, test } from 'vitest'
import { filmFolder } from '../../test/support/filmFolder'
import { propertyRuns } from '../../test/support/propertyRuns'
import starterFilms from './data/films.json'
import { loadFilms } from './loadFilms'

const bundled = await loadFilms()

test.each([
  ['amelie', 2001, 'Amélie', 2001],
  ['WALL·E', 2008, 'WALL-E', 2008],
  ['Singin’ in the Rain', undefined, "Singin' in the Rain", 1952],
  ['Thelma and Louise', 1991, 'Thelma & Louise', 1991],
  ['The Godfather: Part 2', 1974, 'The Godfather Part II', 1974],
  ['Kill Bill: Volume 1', 2003, 'Kill Bill: Vol. 1', 2003],
  ['8 1/2', 1963, '8½', 1963],
  ['Godfather', 1972, 'Godfather', 1972],
  ['The Seven Samurai', 1954, 'The Seven Samurai', 1954],
  ['Casablanca', 1943, 'Casablanca', 1942],
  ['Dune', 1984, 'Dune', 1984],
  ['Dune', 2020, 'Dune', 2021],
  ['七人の侍', undefined, '七人の侍', 1954],
  ['СТАЛКЕР', 1980, 'СТАЛКЕР', 1979],
])('%s (%s) is %s (%s)', (title, year, foundTitle, foundYear) => {
  expect(bundled.resolve([{ title, year }])).toEqual([
    { title: foundTitle, year: foundYear, externalId: expect.any(String) },
  ])
})

test.each([
  ['Toy Story 5', 2019],
  ['Toy Story 2', 1995],
  ['Aliens', 1979],
  ['Psycho', 1998],
  ['The Alien', 1980],
  ['Dune', undefined],
  ['八人の侍', 1954],
  ['?', 1954],
])('%s (%s) stays as it is, without what the model made up', (title, year) => {
  expect(bundled.resolve([{ title, year, rating: 9, posterUrl: '/posters/a.jpg', externalId: '1' }])).toEqual([
    { title, year },
  ])
})

test('every starter film finds itself, and none has a rating', () => {
  const found = bundled.resolve(starterFilms.map(({ title, release_date }) => ({ title, year: Number(release_date) })))

  expect(found.length).toBeGreaterThanOrEqual(600)
  expect(found.map(({ externalId, rating }) => [externalId, rating])).toEqual(
    starterFilms.map(({ id }) => [String(id), undefined]),
  )
  expect(bundled.credit.text).toContain('model-written')
})

test("an unknown sequel never takes an earlier film's data", () => {
  fc.assert(
    fc.property(fc.constantFrom(...starterFilms), fc.integer({ min: 5, max: 99 }), ({ title, release_date }, part) => {
      expect(
        bundled.resolve([{ title: `${title} ${part}`, year: Number(release_date) + 1 }])[0].externalId,
      ).toBeUndefined()
    }),
    propertyRuns(),
  )
})

test('the exact year wins, and two equally near films are no match', async () => {
  const years = [2000, 2001, 2003, 2010, 2010]
  const films = await loadFilms(
    await filmFolder({ 'films.json': years.map((year, id) => ({ id, title: 'Home', release_date: `${year}-05-03` })) }),
  )

  const found = films.resolve([2000, 2001, 2002, 2004, 2010].map((year) => ({ title: 'Home', year })))

  expect(found.map(({ externalId }) => externalId)).toEqual(['0', '1', undefined, '2', undefined])
})

test('a film has only the facts and the poster that its dataset really holds', async () => {
  const records = [
    { id: 1, title: 'Whole', release_date: '2019-05-03', poster_path: '/a.jpg', vote_average: 7.1, overview: 'More' },
    { id: 2, title: 'Lost poster', release_date: '', poster_path: '/gone.jpg', vote_average: 0 },
    { id: 'Q3', title: 'Nulls', release_date: null, poster_path: null, vote_average: null },
    { id: 4, title: 'Bare' },
  ]
  const films = await loadFilms(
    await filmFolder({ 'films.json': `\uFEFF${JSON.stringify(records)}`, 'posters/a.jpg': 'image' }),
  )

  expect(films.resolve(records.map(({ title }) => ({ title })))).toStrictEqual([
    { title: 'Whole', year: 2019, posterUrl: '/posters/a.jpg', rating: 7.1, externalId: '1' },
    { title: 'Lost poster', externalId: '2' },
    { title: 'Nulls', externalId: 'Q3' },
    { title: 'Bare', externalId: '4' },
  ])
})

test.each([
  [{}, /films\.json: ENOENT/],
  [{ 'films.json': '[{"id":1,' }, /films\.json: .*JSON/],
  [{ 'films.json': { films: [] } }, /films\.json: must be an array/],
  [{ 'films.json': [{ id: 1, title: 'A' }, { id: 2 }] }, /\[1\]\.title must be a string/],
  [{ 'films.json': [{ id: 1, title: 'A', vote_average: 71 }] }, /vote_average must be at most 10/],
  [{ 'films.json': [{ id: 1, title: 'A', release_date: '3/5/19' }] }, /release_date must be YYYY/],
  [{ 'films.json': [], 'credit.json': { name: 'Ours' } }, /credit\.json: text must be a string/],
])('refuses the dataset %j', async (files, message) => {
  await expect(loadFilms(await filmFolder(files))).rejects.toThrow(message)
})
