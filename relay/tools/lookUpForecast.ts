import { formatDay } from '@va/contract/day'
import type { ForecastDay } from '@va/contract/kit/weather'
import type { Coverage } from '@va/contract/screen/spec'
import { describeFailure, type Forecast, type PlaceForecast } from './ports'
import type { Outcome } from './toolDefinitions'

/** `failure` is a sentence for the user. */
export type ForecastAnswer = (PlaceForecast & { coverage: Coverage }) | { failure: string }
export type ForecastOutcome = Outcome & { answer: ForecastAnswer }

export async function lookUpForecast(
  forecast: Forecast,
  place: string,
  options: Parameters<Forecast['lookUp']>[1],
): Promise<ForecastOutcome> {
  const fail = (failure: string): ForecastOutcome => ({
    content: `No forecast is available. ${failure} Say so, and do not guess the weather.`,
    step: { tool: 'forecast', place, failure },
    answer: { failure },
  })
  try {
    const found = await forecast.lookUp(place, options)
    if (!found) return fail('The forecast service does not know that place.')
    if (found.days.length === 0) return fail('The forecast service has no days for that place.')
    const { name, url } = forecast.credit
    return {
      content: [`Forecast for ${found.place}`, columns, ...found.days.map(toRow)].join('\n'),
      step: { tool: 'forecast', place: found.place },
      answer: { ...found, coverage: { credit: url ? { name, url } : { name } } },
    }
  } catch (error) {
    return fail(describeFailure('forecast', error))
  }
}

const columns = 'day|low °C|high °C|chance of rain %|summary'
/** Models are poor at working out weekdays, so they are told. */
const toRow = ({ date, lowC, highC, rainChance, summary }: ForecastDay): string =>
  [`${formatDay(date, 'EEE')} ${date}`, lowC, highC, rainChance ?? 'unknown', summary].join('|')
