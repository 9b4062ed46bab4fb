import { ForecastRequest, type FreshForecast } from '@va/contract/kit/weather'
import type { FastifyInstance } from 'fastify'
import type { Database } from '../database/database'
import { demandSession, type Identify } from '../http/caller'
import { parseBody } from '../http/jsonBody'
import { refusal, sendNotFound } from '../http/refusal'
import { whenClosed } from '../http/trackRequests'
import type { Forecast } from './ports'

type Options = { db: Database; identify: Identify; count: (userId: string) => Promise<void>; forecast: Forecast }

/** Keeps a pinned forecast current, with no model. */
export async function forecastRoutes(app: FastifyInstance, { db, identify, count, forecast }: Options): Promise<void> {
  app.post('/v1/forecast', async (request, reply) => {
    const caller = await identify(request)
    await demandSession(db, caller)
    const { place, locale } = parseBody(ForecastRequest, request)
    await count(caller.userId)
    const call = new AbortController()
    void whenClosed(reply).then(() => call.abort())
    const found = await forecast.lookUp(place, { locale, signal: call.signal }).catch(() => {
      throw refusal('unavailable', { retryAfterSeconds: 60 })
    })
    return found?.days.length ? (found satisfies FreshForecast) : sendNotFound(request, reply)
  })
}
