import { dayOf, shiftDay, type Day } from '@va/contract/day'
import type { ForecastDay } from '@va/contract/kit/weather'
import { createHash } from 'node:crypto'
import { setTimeout } from 'node:timers/promises'
import { weatherSummary } from '../../relay/adapters/forecast/openMeteoForecast'
import type { Forecast } from '../../relay/tools/ports'

/** A spell of weather that shows most of the symbols. */
const spell = [
  [2, 0, 10],
  [0, 3, 0],
  [1, 2, 5],
  [3, -1, 30],
  [63, -4, 90],
  [80, -2, 60],
  [2, 1, 15],
  [0, 4, 0],
  [0, 5, 0],
  [95, 1, 80],
  [61, -3, 70],
  [45, -2, 20],
  [3, -1, 25],
  [51, -2, 45],
  [1, 1, 10],
  [0, 3, 0],
] satisfies [code: number, warmerBy: number, rainChance: number][]

/** Makes up a forecast for any place, the same each time. */
export const sampleForecast = (today?: Day): Forecast => ({
  credit: { name: 'Sample forecast (made up)', text: 'Made-up weather for development. It is not a real forecast.' },
  async lookUp(place, { signal }) {
    // Long enough to see the rest of the screen arrive first.
    await setTimeout(300, undefined, { signal })
    const usualHigh = 14 + (createHash('sha256').update(place.toLowerCase()).digest().readUInt8() % 10)
    const days = spell.map(([code, warmerBy, rainChance], i): ForecastDay => {
      const highC = usualHigh + warmerBy
      const lowC = highC - 9 + Math.round(rainChance / 20)
      return {
        date: shiftDay(today ?? dayOf(new Date()), i),
        highC,
        lowC,
        summary: weatherSummary(code),
        code,
        rainChance,
      }
    })
    return { place, days }
  },
})
