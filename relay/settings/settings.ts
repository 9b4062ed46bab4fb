import { type } from 'arktype'
import { defaultLimits as usual } from '../limits/defaultLimits'
import { Count, Fingerprints, Networks, Path, PemFile, Port, PublicUrl, ServiceUrl, SignUp, text } from './kinds'

const ModelApi = type("'anthropic' | 'openai'")
const Effort = type("'none' | 'minimal' | 'low' | 'medium' | 'high' | 'xhigh' | 'max'")
const Seconds = text('from 1 to 86400 seconds', (count) => /^[1-9]\d*$/.test(count) && Number(count) <= 86_400).pipe(
  (count) => Number(count),
)
const WebUrl = text('an http: or https: address', (url) => /^https?:\/\//.test(url) && URL.canParse(url))

/** Every setting that the relay reads. `.env.example` and `docs/settings.md` describe each. */
export const Settings = type({
  DATABASE_URL: text('a postgres:// address', (url) => /^postgres(ql)?:\/\//.test(url)),
  DATABASE_CONNECTIONS: Count.default('10'),
  SESSION_SECRET: text('at least 32 characters', (secret) => secret.length >= 32),

  HOST: text('a host name or an IP address', (host) => /^([\w.-]+|[\da-f]*:[\da-f]*:[\da-f:.]*)$/i.test(host)).default(
    '127.0.0.1',
  ),
  'PORT?': Port,
  'PUBLIC_URL?': PublicUrl,
  'TRUST_PROXY?': Networks,
  'TLS_CERT_FILE?': PemFile,
  'TLS_KEY_FILE?': PemFile,
  'WEB_DIR?': Path,
  'PRIVACY_URL?': WebUrl,

  'SIGN_UP?': SignUp,
  SMTP_URL: text('an smtp:// or smtps:// address', (url) => /^smtps?:\/\/./.test(url) && URL.canParse(url)),
  MAIL_FROM: text('an e-mail address', (from) => /^.+@.+$/.test(from)),

  PRIMARY_API: ModelApi,
  PRIMARY_MODEL: 'string',
  'PRIMARY_API_KEY?': 'string',
  'PRIMARY_BASE_URL?': ServiceUrl,
  'PRIMARY_REASONING_EFFORT?': Effort,
  'ALTERNATE_API?': ModelApi,
  'ALTERNATE_MODEL?': 'string',
  'ALTERNATE_API_KEY?': 'string',
  'ALTERNATE_BASE_URL?': ServiceUrl,
  'ALTERNATE_REASONING_EFFORT?': Effort,

  'SEARCH_API?': "'searxng' | 'tavily'",
  'SEARCH_URL?': ServiceUrl,
  'SEARCH_API_KEY?': 'string',
  'FORECAST_URL?': ServiceUrl,
  'GEOCODING_URL?': ServiceUrl,
  'FORECAST_API_KEY?': 'string',
  READ_PAGES: "'on' | 'off' = 'on'",
  'RATES_URL?': ServiceUrl,
  'PICTURES_URL?': ServiceUrl,
  'FILMS_DIR?': Path,

  ASKS_PER_MINUTE: Count.default(`${usual.asksPerMinute}`),
  ASKS_PER_DAY: Count.default(`${usual.asksPerDay}`),
  ASKS_AT_ONCE: Count.default(`${usual.asksAtOnce}`),
  TOKENS_PER_DAY: Count.default(`${usual.tokensPerDay}`),
  SILENCE_SECONDS: Seconds.default(`${usual.silenceSeconds}`),
  TURN_SECONDS: Seconds.default(`${usual.turnSeconds}`),
  MAILS_PER_ADDRESS: Count.default(`${usual.mailsPerAddress}`),
  MAILS_PER_CLIENT: Count.default(`${usual.mailsPerClient}`),
  ATTEMPTS_PER_ADDRESS: Count.default(`${usual.attemptsPerAddress}`),
  ATTEMPTS_PER_CLIENT: Count.default(`${usual.attemptsPerClient}`),
  FORECASTS_PER_ACCOUNT: Count.default(`${usual.forecastsPerAccount}`),
  REFERRALS_PER_CLIENT: Count.default(`${usual.referralsPerClient}`),
  BODY_MEMORY_MB: Count.default(`${usual.bodyMemoryMb}`),

  'APPLE_TEAM_ID?': 'string',
  'APPLE_KEY_ID?': 'string',
  'APPLE_KEY_FILE?': PemFile,
  'ANDROID_FINGERPRINTS?': Fingerprints,

  LOG_LEVEL: "'silent' | 'error' | 'warn' | 'info' | 'debug' = 'info'",
  METRICS_HOST: "string = '127.0.0.1'",
  'METRICS_PORT?': Port,

  // The app is built with these. The relay reads them to know the app, and what its pages may load.
  EXPO_PUBLIC_APP_ID: "string = 'app.visualassistant.mobile'",
  'EXPO_PUBLIC_TILE_URL?': WebUrl,
  'EXPO_PUBLIC_POSTHOG_KEY?': 'string',
  'EXPO_PUBLIC_POSTHOG_HOST?': WebUrl,
}).onUndeclaredKey('delete')

export type Settings = typeof Settings.infer & { PORT: number; PUBLIC_URL: string }
