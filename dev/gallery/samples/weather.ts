import { shiftDay } from '@va/contract/day'
import type { ForecastDay } from '@va/contract/kit/weather'
import { longLabel, longWord, times, type Samples } from '../sample'

type Line = [lowC: number, highC: number, summary: string, code?: number, rainChance?: number]

const days = (...lines: Line[]): ForecastDay[] =>
  lines.map(([lowC, highC, summary, code, rainChance], i) => ({
    date: shiftDay('2027-03-15', i),
    lowC,
    highC,
    summary,
    code,
    rainChance,
  }))

export const weather: Samples<'weather'> = {
  'A week': {
    origin: 'forecast',
    coverage: { credit: { name: 'Sample forecast', url: 'https://example.com/' } },
    props: {
      place: 'Porto, Portugal',
      days: days(
        [12, 21, 'Mostly clear', 1, 5],
        [14, 25, 'Clear', 0, 0],
        [13, 22, 'Partly cloudy', 2, 10],
        [10, 16, 'Overcast', 3, 30],
        [8, 13, 'Rain', 63, 90],
        [9, 17, 'Thunderstorms', 95, 80],
        [6, 15, 'Fog', 45, 10],
      ),
    },
  },
  'One item': { props: { place: 'Tromsø, Norway', days: days([-12, -0.3, 'Heavy snow', 75, 100]) } },
  'Many items': {
    props: {
      place: 'Astana, Kazakhstan',
      days: days(...times(16, (i): Line => [i * 3 - 24, i * 4 - 18, i < 5 ? 'Snow' : 'Windy'])),
    },
  },
  'Long labels': { props: { place: longWord, days: days([20, 20, longLabel], [18, 41, 'مشمس وحار جدًا']) } },
  'No forecast': { props: { place: 'Atlantis', days: [] } },
}
