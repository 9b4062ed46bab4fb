import { describe, expect, test } from 'vitest'
import { fakeWikipedia, photo } from '../../test/support/fakeWikipedia'
import { startService, type ServiceHandler } from '../../test/support/startService'
import { wikipediaPictures } from './wikipediaPictures'

async function find(handle: ServiceHandler, timeoutMs = 60_000) {
  const { url, requests } = await startService(handle)
  const pictures = wikipediaPictures({ url, contact: 'https://relay.example', timeoutMs })
  return { found: await pictures.find('Alhambra', 'header', new AbortController().signal), requests }
}

/** A working wiki, except for the request whose address holds these words. */
const onlyAt =
  (words: string, handle: ServiceHandler): ServiceHandler =>
  (request, response) =>
    (request.url.href.includes(words) ? handle : fakeWikipedia())(request, response)

test('it finds an article’s picture, with its credit as text, and says who is calling', async () => {
  const { found, requests } = await find(fakeWikipedia({ query: { redirects: [{ from: 'a', to: 'b' }] } }))
  expect(found).toMatchObject({ mediaType: 'image/jpeg', credit: { author: 'Ana & Luis', licence: 'CC BY-SA 4.0' } })
  expect(found?.bytes.equals(photo)).toBe(true)
  expect(requests.map(({ url }) => Object.fromEntries(url.searchParams))).toMatchObject([
    { titles: 'Alhambra', pilicense: 'free' },
    { titles: 'File:A_view.jpg', iiurlwidth: '960' },
    {},
  ])
  for (const { headers } of requests) expect(headers['user-agent']).toContain('https://relay.example')
})

test.each(
  Object.entries({
    'no article': fakeWikipedia({ article: { missing: true, pageimage: undefined } }),
    'another wiki’s title': fakeWikipedia({ query: { pages: undefined } }),
    'a disambiguation': fakeWikipedia({ article: { pageprops: { disambiguation: '' } } }),
    'a redirect to a section': fakeWikipedia({ query: { redirects: [{ to: 'Granada', tofragment: 'Sights' }] } }),
    'someone’s own page': fakeWikipedia({ article: { ns: 2 } }),
    'fair use': fakeWikipedia({ licence: 'Fair use' }),
    'a non-commercial licence': fakeWikipedia({ licence: 'CC BY-NC 2.0' }),
    'no licence': fakeWikipedia({ info: { extmetadata: [] } }),
    'an empty file': onlyAt('thumb', (_, response) => response.end()),
    'an SVG': onlyAt('thumb', (_, response) => response.setHeader('content-type', 'image/png').end('<svg/>')),
  }),
)('%s gives no picture', async (_, handle) => expect((await find(handle)).found).toBeUndefined())

test('it goes to no other server, whatever the wiki says', async () => {
  const other = await startService(fakeWikipedia())
  const location = `${other.url}/thumb.jpg`
  expect((await find(fakeWikipedia({ info: { thumburl: location } }))).found).toBeUndefined()
  await expect(find(onlyAt('thumb', (_, response) => response.writeHead(302, { location }).end()))).rejects.toThrow()
  expect(other.requests).toEqual([])
})

describe.each(['pageimages', 'imageinfo', 'thumb'])('the reply for %s', (step) => {
  const fails = (code: string, handle: ServiceHandler, timeoutMs?: number) =>
    expect(find(onlyAt(step, handle), timeoutMs)).rejects.toMatchObject({ code })

  test('is slow', () => fails('timeout', () => undefined, 200))
  test('is huge', () => fails('too_large', (_, response) => response.end(Buffer.alloc(5 * 1024 * 1024))))
  test('fails', () => fails('unavailable', (_, response) => response.writeHead(503).end()))
  if (step !== 'thumb')
    test.each(['', '<html>', '{"error":{"code":"ratelimited"}}'])('is %j', (body) =>
      fails('malformed', (_, response) => response.end(body)),
    )
})
