import { readdir, readFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { expect, test } from 'vitest'
import { filmFolder } from '../../../test/support/filmFolder'
import { startService, type ServiceHandler } from '../../../test/support/startService'
import { loadFilms } from '../loadFilms'
import { importFilms } from './importFilms'

const item = (id: string) => ({ item: { type: 'uri', value: `http://www.wikidata.org/entity/${id}` } })
const filePath = (name: string) => `http://commons.wikimedia.org/wiki/Special:FilePath/${encodeURIComponent(name)}`

const facts = [
  ['Q1', 'label', 'Lumières', 'mul'],
  ['Q1', 'label', 'Quay Lights', 'en'],
  ['Q1', 'original', 'Lumières du quai', 'fr'],
  ['Q1', 'date', '1931-02-01T00:00:00Z'],
  ['Q1', 'date', '1927-01-01T00:00:00Z'],
  ...['7,5/10', '85/100', '93%', 'A-', '3/0'].map((score) => ['Q1', 'score', score]),
  ['Q1', 'poster', filePath('Lumières du quai.jpg')],
  ['Q2', 'label', 'Restricted', 'mul'],
  ['Q2', 'date', '2001-01-01T00:00:00Z'],
  ['Q2', 'poster', filePath('Restricted.jpg')],
  ['Q3', 'label', 'Undated', 'en'],
  ['Q3', 'date', 'http://www.wikidata.org/.well-known/genid/1234'],
  ['Q4', 'original', '夜の港', 'ja'],
  ['Q4', 'date', '1950-01-01T00:00:00Z'],
  ['Q4', 'poster', filePath('Gone.jpg')],
].map(([id, fact, value, language]) => ({ ...item(id), [fact]: { value, 'xml:lang': language } }))

const wikimedia: ServiceHandler = ({ url, body }, response) => {
  const form = new URLSearchParams(body)
  const query = form.get('query')
  if (query?.includes('P279')) return { results: { bindings: [item('Q11424')] } }
  if (query?.includes('sitelinks')) return { results: { bindings: ['Q1', 'Q2', 'Q3', 'Q4'].map(item) } }
  if (query) return { results: { bindings: facts } }
  if (url.pathname.includes('Gone')) return response.writeHead(404).end()
  if (url.pathname.startsWith('/thumb')) return response.setHeader('content-type', 'image/jpeg').end('image')
  const pageOf = (title: string) => {
    const extmetadata = {
      LicenseShortName: { value: title.includes('Restricted') ? 'CC BY-NC 4.0' : 'CC BY-SA 4.0' },
      Artist: { value: '<a href="/wiki/Studio">Quay &amp; Co</a><span style="display: none;">hidden</span>' },
    }
    return {
      title,
      imageinfo: [{ thumburl: `${url.origin}/thumb/${title}`, descriptionurl: `${url.origin}/${title}`, extmetadata }],
    }
  }
  return {
    query: { pages: [...form.get('titles')!.split('|').map(pageOf), { title: 'File:None.jpg', missing: true }] },
  }
}

async function start() {
  const faults: { next: ServiceHandler[]; on?: string } = { next: [] }
  const { url, requests } = await startService((request, response) =>
    faults.on && request.url.pathname.includes(faults.on)
      ? response.writeHead(503).end()
      : (faults.next.shift() ?? wikimedia)(request, response),
  )
  const dir = join(await filmFolder(), 'films')
  const lines: string[] = []
  const waits: number[] = []
  const run = (into = dir) =>
    importFilms({
      dir: into,
      contact: 'operator@example.com',
      minSitelinks: 5,
      sparqlUrl: `${url}/sparql`,
      commonsUrl: `${url}/api.php`,
      report: (line) => lines.push(line),
      wait: async (ms) => waits.push(ms),
    })
  return { run, dir, faults, requests, lines, waits }
}

test('builds a dataset that the relay loads, with only freely licensed posters', async () => {
  const { run, dir, requests, lines, waits } = await start()

  expect(await run()).toEqual({ films: 3, posters: 1 })

  const films = await loadFilms(dir)
  expect(films.resolve(['Quay Lights', 'Restricted', 'Undated', '夜の港'].map((title) => ({ title })))).toEqual([
    { title: 'Quay Lights', year: 1927, rating: 8, externalId: 'Q1', posterUrl: expect.stringMatching(/\.jpg$/) },
    { title: 'Restricted', year: 2001, externalId: 'Q2' },
    { title: 'Undated' },
    { title: '夜の港', year: 1950, externalId: 'Q4' },
  ])
  expect([...films.posters.values()]).toMatchObject([{ credit: { author: 'Quay & Co', licence: 'CC BY-SA 4.0' } }])
  expect(films.credit).toMatchObject({ name: 'Wikidata and Wikimedia Commons', url: '/posters/credits' })
  expect(await readdir(dirname(dir))).toEqual(['films'])
  expect(lines).toEqual(['Finding films: 4 so far', 'Reading films: 4 of 4', 'Fetching posters: 3 of 3'])
  expect(waits).toHaveLength(requests.length)
  for (const { headers } of requests) expect(headers['user-agent']).toContain('operator@example.com')
})

test('waits as long as it is told to, and asks again after a reply that was cut off', async () => {
  const { run, faults, waits } = await start()
  faults.next.push(
    (_, response) => response.writeHead(429, { 'retry-after': '120' }).end(),
    (_, response) => response.end('{"results":{"bindings":[ TimeoutException'),
  )

  expect(await run()).toMatchObject({ films: 3 })
  expect(waits.slice(0, 2)).toEqual([120_000, 10_000])
})

test('a failed import leaves no dataset, or the old one whole, and the next keeps its posters', async () => {
  const { run, dir, faults, requests } = await start()
  faults.on = 'Gone'
  await expect(run()).rejects.toThrow('status 503')
  expect(await readdir(dirname(dir))).toEqual(['films.importing'])

  faults.on = undefined
  await run()
  expect(requests.filter(({ url }) => url.pathname.includes('quai'))).toHaveLength(1)

  const before = await readFile(join(dir, 'films.json'), 'utf8')
  faults.next.push(() => ({ results: { bindings: [] } }))
  await expect(run()).rejects.toThrow('no films')
  faults.on = 'api.php'
  await expect(run()).rejects.toThrow('status 503')
  expect(await readFile(join(dir, 'films.json'), 'utf8')).toBe(before)
  expect((await loadFilms(dir)).posters.size).toBe(1)
})

test("does not replace someone's own dataset", async () => {
  const { run, requests } = await start()

  await expect(run(await filmFolder({ 'films.json': [{ id: 1, title: 'Mine' }] }))).rejects.toThrow('another source')
  expect(requests).toEqual([])
})
