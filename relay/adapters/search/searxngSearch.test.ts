import { expect, test } from 'vitest'
import { startService } from '../../../test/support/startService'
import { searxngSearch } from './searxngSearch'

const options = { locale: 'pt-BR', signal: new AbortController().signal }

test.each(['/searx', '/searx/', '/searx/search'])('searches a server at %s and skips a broken result', async (path) => {
  const { url, requests } = await startService(() => ({
    results: [
      { url: 'https://a.example/', title: 'Trams', content: 'Line 28', publishedDate: null, score: 1 },
      { title: 'No address' },
      { url: 'https://b.example/', publishedDate: '2027-01-02T00:00:00' },
    ],
    unresponsive_engines: [['one', 'CAPTCHA']],
  }))

  expect(await searxngSearch({ url: url + path }).find('elétrico & format=csv', options)).toEqual([
    { url: 'https://a.example/', title: 'Trams', snippet: 'Line 28' },
    { url: 'https://b.example/', title: '', snippet: '', published: '2027-01-02T00:00:00' },
  ])
  expect(requests[0].url.pathname).toBe('/searx/search')
  expect(Object.fromEntries(requests[0].url.searchParams)).toMatchObject({
    q: 'elétrico & format=csv',
    format: 'json',
    language: 'pt',
  })
})

test('a query holds no commands, and finding nothing is no failure', async () => {
  const { url, requests } = await startService(() => ({ results: [], unresponsive_engines: [] }))

  expect(await searxngSearch({ url }).find('!!g Airplane! :fr\t!wp <900', options)).toEqual([])
  expect(await searxngSearch({ url }).find('!!', options)).toEqual([])
  expect(requests.map((request) => request.url.searchParams.get('q'))).toEqual(['g Airplane! fr\twp 900'])
})

test('finding nothing because the engines were blocked is a failure', async () => {
  const { url } = await startService(() => ({ results: [], unresponsive_engines: [['one', 'CAPTCHA']] }))

  await expect(searxngSearch({ url }).find('trams', options)).rejects.toMatchObject({ code: 'unavailable' })
})
