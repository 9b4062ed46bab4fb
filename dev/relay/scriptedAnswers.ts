import type { RelayOptions } from '../../relay/createRelay'
import type { Settings } from '../../relay/settings/settings'
import { sampleFilms } from './sampleFilms'
import { sampleForecast } from './sampleForecast'
import { sampleSearch } from './sampleSearch'
import { sampleQuestions, scriptedModel } from './scriptedModel'

/** The scripted model and the made-up facts come as one set, with no alternate, so that no real model reads them. */
export async function scriptedAnswers(settings: Settings): Promise<Partial<RelayOptions>> {
  return {
    primary: scriptedModel(),
    alternate: undefined,
    suggestions: sampleQuestions,
    ...(!settings.SEARCH_API && { search: sampleSearch() }),
    ...(!settings.FORECAST_URL && { forecast: sampleForecast() }),
    ...(!settings.FILMS_DIR && { films: await sampleFilms() }),
  }
}
