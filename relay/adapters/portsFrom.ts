import { readFileSync } from 'node:fs'
import type { Provider } from '../ask/provider'
import type { Apple } from '../auth/ports'
import type { RelayPorts } from '../createRelay'
import { loadFilms } from '../films/loadFilms'
import type { Settings } from '../settings/settings'
import type { Forecast, Search } from '../tools/ports'
import { appleService } from './appleService'
import { ecbRates } from './ecbRates'
import { openMeteoForecast } from './forecast/openMeteoForecast'
import { anthropicProvider } from './model/anthropicProvider'
import { openaiProvider } from './model/openaiProvider'
import { postgresPool } from './postgresPool'
import { pageFetcher } from './reading/pageFetcher'
import { textExtractor } from './reading/textExtractor'
import { createSandbox } from './sandbox/createSandbox'
import { searxngSearch } from './search/searxngSearch'
import { tavilySearch } from './search/tavilySearch'
import { smtpMail } from './smtpMail'
import { wikipediaPictures } from './wikipediaPictures'

const providers = { anthropic: anthropicProvider, openai: openaiProvider }

function providerFrom(
  settings: Settings,
  role: 'PRIMARY' | 'ALTERNATE',
  api: Settings['PRIMARY_API'],
  model: string,
): Provider {
  return providers[api]({
    model,
    apiKey: settings[`${role}_API_KEY`],
    baseUrl: settings[`${role}_BASE_URL`],
    effort: settings[`${role}_REASONING_EFFORT`],
  })
}

function searchFrom({ SEARCH_API: api, SEARCH_URL: url, SEARCH_API_KEY: apiKey }: Settings): Search | undefined {
  if (api === 'searxng' && url) return searxngSearch({ url })
  return api === 'tavily' && apiKey ? tavilySearch({ apiKey, url }) : undefined
}

function forecastFrom(settings: Settings): Forecast | undefined {
  const { FORECAST_URL: forecastUrl, GEOCODING_URL: geocodingUrl, FORECAST_API_KEY: apiKey } = settings
  return forecastUrl && geocodingUrl ? openMeteoForecast({ forecastUrl, geocodingUrl, apiKey }) : undefined
}

function appleFrom(settings: Settings): Apple | undefined {
  const { EXPO_PUBLIC_APP_ID: appId, APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_KEY_FILE: file } = settings
  return teamId && keyId && file ? appleService({ appId, teamId, keyId, key: readFileSync(file, 'utf8') }) : undefined
}

/** The real adapter for each service that the settings name. None connects before it is used. */
export async function portsFrom(settings: Settings): Promise<{ ports: RelayPorts; close: () => Promise<void> }> {
  const { PRIMARY_API, PRIMARY_MODEL, ALTERNATE_API, ALTERNATE_MODEL } = settings
  const postgres = postgresPool(settings.DATABASE_URL, { connections: settings.DATABASE_CONNECTIONS })
  const sandbox = createSandbox()
  return {
    ports: {
      postgres,
      mail: smtpMail({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
      apple: appleFrom(settings),
      primary: providerFrom(settings, 'PRIMARY', PRIMARY_API, PRIMARY_MODEL),
      alternate:
        ALTERNATE_API && ALTERNATE_MODEL
          ? providerFrom(settings, 'ALTERNATE', ALTERNATE_API, ALTERNATE_MODEL)
          : undefined,
      search: searchFrom(settings),
      forecast: forecastFrom(settings),
      rates: settings.RATES_URL ? ecbRates({ url: settings.RATES_URL }) : undefined,
      pictures: settings.PICTURES_URL
        ? wikipediaPictures({ url: settings.PICTURES_URL, contact: settings.PUBLIC_URL })
        : undefined,
      runCode: sandbox.runCode,
      extractText: textExtractor(),
      fetchPage: settings.READ_PAGES === 'on' ? pageFetcher() : undefined,
      films: await loadFilms(settings.FILMS_DIR),
    },
    close: async () => void (await Promise.all([postgres.end(), sandbox.close()])),
  }
}
