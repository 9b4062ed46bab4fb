import { expect, onTestFinished, test } from 'vitest'
import { startRelay } from '../../test/support/startRelay'
import { startService, type ServiceHandler } from '../../test/support/startService'
import { ecbRates } from '../adapters/ecbRates'

const file = `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
<gesmes:subject>Reference rates</gesmes:subject><Cube>
<Cube time='2027-01-11'><Cube currency='USD' rate='1.0910'/></Cube>
<Cube time="2027-01-08"><Cube currency="USD" rate="1.0876"/><Cube currency="JPY" rate="160.23"/></Cube>
</Cube></gesmes:Envelope>`

const sending =
  (body: string, status = 200): ServiceHandler =>
  (_, response) =>
    response.writeHead(status).end(body)

async function relayFor(handle: ServiceHandler) {
  const service = await startService(handle)
  const relay = await startRelay({ rates: ecbRates({ url: `${service.url}/stats/eurofxref-daily.xml` }) })
  onTestFinished(relay.close)
  return { requests: service.requests, get: (path: string) => fetch(relay.url + path) }
}

test('everyone gets the same whole table, for which the source is asked once', async () => {
  const { requests, get } = await relayFor(sending(file))
  const replies = await Promise.all(
    ['all', 'all', 'all?currency=USD', 'recent'].map((name) => get(`/v1/rates/${name}`)),
  )
  for (const reply of replies)
    expect(await reply.json()).toEqual({
      source: 'European Central Bank',
      from: '2027-01-08',
      to: '2027-01-11',
      rates: { USD: '1.0876,,,1.091', JPY: '160.23,,,' },
    })
  expect(requests.map(({ url }) => url.pathname + url.search).sort()).toEqual([
    '/stats/eurofxref-hist-90d.xml',
    '/stats/eurofxref-hist.xml',
  ])
  expect(await (await get('/v1/about')).json()).toMatchObject({ rates: { name: 'European Central Bank' } })
})

test.each([
  ['fails', sending('', 500)],
  ['names a day centuries away', sending(file.replace('2027-01-11', '2999-01-11'))],
])('a source that %s is not asked again for each request', async (_, handle) => {
  const { requests, get } = await relayFor(handle)
  expect([(await get('/v1/rates/all')).status, (await get('/v1/rates/all')).status, requests.length]).toEqual([
    503, 503, 1,
  ])
})

test.each<[string, ServiceHandler, string, number?]>([
  ['empty', sending(''), 'malformed'],
  ['without rates', sending('<html><body>Back soon</body></html>'), 'malformed'],
  ['cut short', sending(file.slice(0, -30)), 'malformed'],
  ['holding a rate of zero', sending(file.replace('160.23', '0')), 'malformed'],
  ['holding no real day', sending(file.replace('01-08', '02-30')), 'malformed'],
  ['huge', (_, response) => response.end(Buffer.alloc(25 * 2 ** 20, ' ')), 'too_large'],
  ['slow', (_, response) => void response.write('<Cube>'), 'timeout', 100],
  ['a failure', sending(file, 503), 'unavailable'],
  ['a redirect', sending('', 302), 'refused'],
])('a reply that is %s is refused', async (_, handle, code, timeoutMs = 60_000) => {
  const { url } = await startService(handle)
  await expect(ecbRates({ url, timeoutMs }).read('all', new AbortController().signal)).rejects.toMatchObject({ code })
})
