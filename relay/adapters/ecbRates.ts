import { isDay } from '@va/contract/day'
import { setImmediate } from 'node:timers/promises'
import sax from 'sax'
import type { Fixings, Rates } from '../rates/rateRoutes'
import { serviceFailure } from '../tools/ports'
import { endpoint, fetchText } from './fetchJson'

const files = { all: '/eurofxref-hist.xml', recent: '/eurofxref-hist-90d.xml' }

/** The history since 1999 takes about 8 MB. */
const mostBytes = 24 * 2 ** 20
/** Answers go on streaming between slices of this many characters. */
const slice = 20_000

/** The euro reference rates, from the folder that holds the ECB's files. */
export function ecbRates({ url, timeoutMs = 60_000 }: { url: string; timeoutMs?: number }): Rates {
  const folder = url.replace(/\/[\w-]+\.xml$/, '')
  return {
    credit: {
      name: 'European Central Bank',
      text: 'Euro foreign exchange reference rates, free of charge at ecb.europa.eu. This app works out the rates between other currencies from them.',
      url: 'https://www.ecb.europa.eu/stats/policy_and_exchange_rates/euro_reference_exchange_rates/html/index.en.html',
    },
    read: async (table, signal) =>
      readFixings(await fetchText(endpoint(folder, files[table]), { signal, timeoutMs, mostBytes })),
  }
}

/** Reads `<Cube time="2027-01-07"><Cube currency="USD" rate="1.0876"/>…</Cube>`. A file that is cut short is refused. */
async function readFixings(xml: string): Promise<Fixings> {
  const fixings: Fixings = new Map()
  let ofDay: Record<string, number> | undefined
  const refuse = (): never => {
    throw serviceFailure('malformed')
  }
  const parser = sax.parser(true)
  parser.onerror = refuse
  parser.onopentag = ({ attributes: { time, currency, rate } }) => {
    if (typeof time === 'string') fixings.set(isDay(time) ? time : refuse(), (ofDay = {}))
    if (typeof currency !== 'string' || rate === 'N/A') return
    const value = Number(rate)
    if (ofDay && /^[A-Z]{3}$/.test(currency) && value > 1e-6 && value < 1e9) ofDay[currency] = value
    else refuse()
  }
  for (let start = 0; start < xml.length; start += slice) {
    parser.write(xml.slice(start, start + slice))
    await setImmediate()
  }
  parser.close()
  return Object.keys(ofDay ?? {}).length > 0 ? fixings : refuse()
}
