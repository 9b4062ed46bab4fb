import type { Credit } from '@va/contract/about'
import { dayAt, dayNumber, type Day } from '@va/contract/day'
import { RateTable, rateTables, type RateTableName } from '@va/contract/rates'
import type { FastifyInstance } from 'fastify'
import { LRUCache } from 'lru-cache'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import { refusal } from '../http/refusal'

/** What a euro bought of each currency, on each day that has rates. */
export type Fixings = Map<Day, Record<string, number>>

export type Rates = { credit: Credit; read: (table: RateTableName, signal: AbortSignal) => Promise<Fixings> }

/** Rates are fixed once a day. */
const freshMs = 3 * 3_600_000
const retryMs = 60_000

type Held = { plain?: Buffer; zipped?: Buffer }

function tableOf(fixings: Fixings, source: string): RateTable {
  const [from = '', ...later] = [...fixings.keys()].sort()
  const table = RateTable.assert({ source, from, to: later.at(-1) ?? from, rates: {} })
  const days = Array.from({ length: dayNumber(table.to) - dayNumber(from) + 1 }, (_, i) =>
    fixings.get(dayAt(dayNumber(from) + i)),
  )
  for (const currency of new Set(days.flatMap((day) => Object.keys(day ?? {}))))
    table.rates[currency] = days.map((day) => day?.[currency]).join()
  return table
}

/** Public tables, the same for everyone. However many ask, the source is asked once, and its last table outlives its failures. */
export async function rateRoutes(app: FastifyInstance, { rates }: { rates: Rates }): Promise<void> {
  const closing = new AbortController()
  app.addHook('preClose', async () => closing.abort())
  const tables = new LRUCache<RateTableName, Held>({
    max: rateTables.length,
    ttl: freshMs,
    allowStale: true,
    async fetchMethod(name, stale, { options }) {
      try {
        const plain = Buffer.from(JSON.stringify(tableOf(await rates.read(name, closing.signal), rates.credit.name)))
        return { plain, zipped: await promisify(gzip)(plain) }
      } catch (error) {
        app.log.warn({ err: error }, 'exchange rates could not be read')
        options.ttl = retryMs
        return { ...stale }
      }
    },
  })

  for (const name of rateTables)
    app.get(`/v1/rates/${name}`, async (request, reply) => {
      const { plain, zipped } = await tables.forceFetch(name)
      if (!plain) throw refusal('unavailable', { retryAfterSeconds: retryMs / 1000 })
      reply
        .type('application/json')
        .headers({ 'cache-control': 'public, max-age=3600', vary: 'accept-encoding, origin' })
      return request.headers['accept-encoding']?.includes('gzip')
        ? reply.header('content-encoding', 'gzip').send(zipped)
        : plain
    })
}
