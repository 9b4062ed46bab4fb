import { dayAt, dayNumber } from '@va/contract/day'
import type { Rates } from '../../relay/rates/rateRoutes'

const usual = { USD: 1.12, GBP: 0.86, JPY: 165, CHF: 0.95, SEK: 11.2, PLN: 4.3, CAD: 1.52, AUD: 1.68, INR: 95 }

/** Ten years of made-up rates that swing slowly, with none at weekends. */
export const sampleRates: Rates = {
  credit: { name: 'Sample rates', text: 'Made-up exchange rates for development.' },
  async read(table) {
    const today = dayNumber(new Date().toISOString())
    const days = Array.from({ length: table === 'all' ? 3653 : 90 }, (_, ago) => today - ago)
    const ratesOn = (day: number): [string, number][] =>
      Object.entries(usual).map(([currency, rate], i) => [
        currency,
        Number((rate * (1 + Math.sin(day / 60 + i) / 30)).toPrecision(5)),
      ])
    const isWeekday = (day: number): boolean => new Date(dayAt(day)).getUTCDay() % 6 > 0
    return new Map(days.filter(isWeekday).map((day) => [dayAt(day), Object.fromEntries(ratesOn(day))]))
  },
}
