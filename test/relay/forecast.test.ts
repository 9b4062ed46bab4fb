import { expect, onTestFinished, test } from 'vitest'
import { sampleForecast } from '../../dev/relay/sampleForecast'
import { startRelay } from '../support/startRelay'

test('a forecast is only for a live session, and so many an hour', async () => {
  const service = sampleForecast('2027-03-15')
  const lookUp = async (place, options) => {
    if (place === 'Down') throw new Error('down')
    return place === 'Nowhere' ? undefined : service.lookUp(place, options)
  }
  const relay = await startRelay({ forecast: { ...service, lookUp }, limits: { forecastsPerAccount: 3 } })
  onTestFinished(relay.close)
  const [{ token }, other] = [await relay.signIn(), await relay.signIn()]
  const ask = (place, token) => relay.call('POST', '/v1/forecast', { body: { place, locale: 'en-GB' }, token })

  expect((await ask('Porto', undefined)).status).toBe(401)
  expect((await ask('x'.repeat(201), token)).status).toBe(400)
  expect(await (await ask('Porto', token)).json()).toHaveProperty('days.0.date', '2027-03-15')
  expect((await ask('Nowhere', token)).status).toBe(404)
  expect((await ask('Down', token)).status).toBe(503)
  expect((await ask('Porto', token)).status).toBe(429)
  expect((await ask('Porto', other.token)).status).toBe(200)
  await relay.call('DELETE', '/v1/session', { token: other.token })
  expect((await ask('Porto', other.token)).status).toBe(401)
})
