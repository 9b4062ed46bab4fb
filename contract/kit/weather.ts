import { type } from 'arktype'
import { periodProps, Day } from '../schemas'
import { isInOrder, periodOf, shortenPeriod } from '../query/period'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { nameTuples, unlessEmpty, validItems, Words } from './fields'

const Celsius = type('-273 <= number <= 1000')

const ForecastDay = type({
  '+': 'delete',
  date: Day,
  highC: Celsius,
  lowC: Celsius,
  summary: 'string',
  /** The WMO weather code, which picks the symbol. */
  'code?': 'number.integer',
  /** The chance of rain or snow, in percent. */
  'rainChance?': '0 <= number <= 100',
}).narrow(({ lowC, highC }) => lowC <= highC)
export type ForecastDay = typeof ForecastDay.infer

export const ForecastRequest = type({ place: '0 < string <= 200', locale: '0 < string <= 64' })
export const FreshForecast = type({ place: 'string', days: ForecastDay.array() })
export type FreshForecast = typeof FreshForecast.infer

export const weather = defineComponent({
  description: `A town's forecast, filled in for you: 7 days, or "when", up to 16 days ahead. Only if you have no forecast tool, search and add "days":[[date,high °C,low °C,summary]].`,
  usage: [{ weather: 'Porto, Portugal' }],
  props: type({ '+': 'delete', place: Words, days: validItems(ForecastDay).default(() => []), ...periodProps }).narrow(
    isInOrder,
  ),
  expand: (place, { days, ...rest }) => ({
    ...periodOf(rest),
    place,
    days: nameTuples(days, 'date', 'highC', 'lowC', 'summary'),
  }),
  shorten: ({ place, days, ...period }) => [
    place,
    {
      when: shortenPeriod(period),
      days: unlessEmpty(days.map(({ date, highC, lowC, summary }) => [date, highC, lowC, summary])),
    },
  ],
  example: {
    place: 'Lisbon, Portugal',
    days: [
      { date: '2027-03-15', highC: 18, lowC: 11, summary: 'Clear' },
      { date: '2027-03-16', highC: 19, lowC: 12, summary: 'Partly cloudy' },
      { date: '2027-03-17', highC: 14, lowC: 10, summary: 'Showers' },
    ],
  },
  toText: ({ place, days }) =>
    joinLines(
      `Weather in ${place}`,
      ...days.map(({ date, summary, lowC, highC }) => `${date}: ${summary}, ${lowC} to ${highC} °C`),
    ),
})
