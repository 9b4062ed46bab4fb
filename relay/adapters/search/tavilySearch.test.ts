import { expect, test } from 'vitest'
import { startService } from '../../../test/support/startService'
import { tavilySearch } from './tavilySearch'

const options = { locale: 'en-GB', signal: new AbortController().signal }

test('posts the query with the key in a header, and reads the results', async () => {
  const { url, requests } = await startService(() => ({
    images: [],
    results: [
      {
        url: 'https://a.example/',
        title: 'Trams',
        content: 'Line 28',
        raw_content: null,
        published_date: '2027-01-02',
      },
      null,
    ],
  }))

  expect(await tavilySearch({ url, apiKey: 'key' }).find('Lisbon "trams"', options)).toEqual([
    { url: 'https://a.example/', title: 'Trams', snippet: 'Line 28', published: '2027-01-02' },
  ])
  expect(requests).toMatchObject([{ method: 'POST', headers: { authorization: 'Bearer key' } }])
  expect(requests[0].url.href).toBe(`${url}/search`)
  expect(JSON.parse(requests[0].body)).toEqual({ query: 'Lisbon "trams"', search_depth: 'basic', max_results: 6 })
})

test('finding nothing is no failure', async () => {
  const { url } = await startService(() => ({ results: [] }))

  expect(await tavilySearch({ url, apiKey: 'key' }).find('trams', options)).toEqual([])
})
