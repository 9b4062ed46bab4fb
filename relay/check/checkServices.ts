import type { Pool } from 'pg'
import type { FetchFailure } from '../adapters/fetchJson'
import { portsFrom } from '../adapters/portsFrom'
import type { RelayPorts } from '../createRelay'
import { messageOf } from '../messageOf'
import type { PictureService } from '../pictures/pictureRoutes'
import { parseSettings } from '../settings/parseSettings'
import type { Settings } from '../settings/settings'
import type { Forecast, Search } from '../tools/ports'
import { checkModel } from './checkModel'
import { quote, unreachable, type Finding } from './finding'

type Options = { mailTo?: string; print: (line: string) => void }

/** These let settings that are not complete be read. A service that rests on one of them is not tried. */
const unset = {
  DATABASE_URL: 'postgres://unset.invalid',
  SESSION_SECRET: 'unset'.repeat(8),
  SMTP_URL: 'smtp://unset.invalid',
  MAIL_FROM: 'unset@unset.invalid',
  SIGN_UP: 'anyone',
}

/** Tries each service that is configured, prints that it works or what to mend, and says whether all is well. */
export async function checkServices(given: Record<string, string>, { mailTo, print }: Options): Promise<boolean> {
  let works = true

  function report(name: string, finding?: Finding): void {
    if (!finding) return print(`- ${name} is not configured.`)
    if ('works' in finding) return print(`✓ ${name} works. ${finding.works}`)
    works = false
    print(`✗ ${name} failed. ${finding.mend}`)
    if (finding.said) print(`  It said: ${quote(finding.said, given)}`)
  }

  const settings = settingsIn(given, (mend) => report('Settings', { mend }))
  const services =
    settings && (await portsFrom(settings).catch((error) => report('Settings', { mend: messageOf(error) })))
  if (!services) return false

  const { primary, alternate, search, forecast, pictures, mail, postgres } = services.ports
  const checks = {
    'The primary model': checkModel('PRIMARY', primary, services.ports),
    'The alternate model': alternate && checkModel('ALTERNATE', alternate, services.ports),
    Search: search && checkSearch(search, settings),
    'The forecast': forecast && checkForecast(forecast),
    'The picture service': pictures && checkPictures(pictures),
    Mail: given.SMTP_URL && given.MAIL_FROM ? checkMail(mail, settings, mailTo) : undefined,
    PostgreSQL: given.DATABASE_URL ? checkPostgres(postgres) : undefined,
  }
  for (const [name, finding] of Object.entries(checks)) report(name, await finding)
  await services.close()
  return works
}

function settingsIn(given: Record<string, string>, onFault: (message: string) => void): Settings | undefined {
  for (const each of [given, { ...unset, ...given }]) {
    try {
      return parseSettings(each)
    } catch (error) {
      if (each === given) onFault(messageOf(error))
    }
  }
  return undefined
}

const asAnyUser = { locale: 'en-GB', signal: new AbortController().signal }

async function checkSearch(search: Search, { SEARCH_API }: Settings): Promise<Finding> {
  const noResults = { mend: 'It found nothing for a common word. Look at which of its engines are off or blocked.' }
  try {
    const { length } = await search.find('weather', asAnyUser)
    return length > 0 ? { works: `${search.name} gave ${length} ${length === 1 ? 'result' : 'results'}.` } : noResults
  } catch (error) {
    const failure = error as FetchFailure
    if (SEARCH_API === 'searxng') {
      if (failure.status === 403) return { mend: 'HTTP 403. Add json to search.formats in SearXNG’s settings.yml.' }
      if (failure.status === 429) return { mend: 'HTTP 429. Set server.limiter to false in SearXNG’s settings.yml.' }
      if (!failure.route) return noResults
    }
    return fetchFinding(failure, 'SEARCH_URL', 'SEARCH_API_KEY')
  }
}

async function checkForecast(forecast: Forecast): Promise<Finding> {
  try {
    const found = await forecast.lookUp('London', asAnyUser)
    if (!found) return { mend: 'London was not found. Set GEOCODING_URL to an Open-Meteo geocoding server.' }
    if (found.days.length === 0)
      return { mend: 'The server at FORECAST_URL has no weather data. Let it download some.' }
    return { works: `It has a ${found.days.length}-day forecast for ${found.place}.` }
  } catch (error) {
    const failure = error as FetchFailure
    return fetchFinding(failure, failure.route === 'search' ? 'GEOCODING_URL' : 'FORECAST_URL', 'FORECAST_API_KEY')
  }
}

async function checkPictures(pictures: PictureService): Promise<Finding> {
  try {
    const found = await pictures.find('Eiffel Tower', 'item', asAnyUser.signal)
    if (!found) return { mend: 'It has no picture of the Eiffel Tower. Set PICTURES_URL to https://en.wikipedia.org.' }
    return { works: `It has a picture of the Eiffel Tower (${found.credit.licence}).` }
  } catch (error) {
    const failure = error as FetchFailure
    if (failure.status === 403 || failure.status === 429)
      return {
        mend: `HTTP ${failure.status}. Wikimedia limits callers that it cannot contact. Check PUBLIC_URL, or wait.`,
      }
    return fetchFinding(failure, 'PICTURES_URL', 'PUBLIC_URL')
  }
}

function fetchFinding({ code, status, connection }: FetchFailure, address: string, key: string): Finding {
  if (code === 'malformed' || code === 'too_large')
    return { mend: `What came back is not this service’s reply. Check ${address}.` }
  if (!status) return unreachable(address, connection)
  const advice = (): string => {
    if (status < 400) return `The server redirects, which the relay never follows. Set ${address} to the final address.`
    if (status < 404) return `The request was refused. Check ${key}, and that it belongs to the server at ${address}.`
    if (status < 429) return `The service is not at that path. Check ${address}.`
    if (status < 500) return `The allowance is used up. Wait, or set ${key} to one of a larger plan.`
    return `The server at ${address} is down or overloaded.`
  }
  return { mend: `HTTP ${status}. ${advice()}` }
}

/** Only sending shows that the server accepts the sender. */
async function checkMail(mail: RelayPorts['mail'], { MAIL_FROM }: Settings, mailTo?: string): Promise<Finding> {
  const to = mailTo ?? /<(.+)>/.exec(MAIL_FROM)?.[1] ?? MAIL_FROM
  const text = 'Your relay can send mail.'
  try {
    const outcome = await mail({ to, subject: 'A test from Visual Assistant', text, html: text })
    if (outcome === 'sent') return { works: `The server accepted a mail to ${to}. See that it arrives.` }
    if (mailTo) return { mend: `The server has no mailbox ${to}. Name another address.` }
    return {
      works: 'The sender was accepted, but has no mailbox. To try delivery: npm run check:services -- you@example.com',
    }
  } catch (error) {
    const { code, responseCode, message: said } = error as Error & { code?: string; responseCode?: number }
    // A refused login may be quoted in base64.
    if (code === 'EAUTH' || responseCode === 530)
      return {
        mend: 'The login was refused. Check the user and password in SMTP_URL, and percent-encode special characters.',
      }
    if (code === 'EENVELOPE' || code === 'EMESSAGE')
      return { mend: 'The mail was refused. Set MAIL_FROM to a sender that the account in SMTP_URL may use.', said }
    return { ...unreachable('SMTP_URL', `${code} ${said}`), said }
  }
}

const aboutServer = `select current_setting('server_version_num')::int / 10000 as version,
  current_setting('transaction_read_only') = 'on' as "isReadOnly",
  has_schema_privilege(current_schema(), 'create') as "mayCreate"`

/** It changes nothing, so it is safe beside running relays of any release. */
async function checkPostgres(postgres: Pool): Promise<Finding> {
  try {
    const { rows } = await postgres.query<{ version: number; isReadOnly: boolean; mayCreate: boolean }>(aboutServer)
    const { version = 0, isReadOnly, mayCreate } = rows[0] ?? {}
    if (version < 13) return { mend: `The server at DATABASE_URL is version ${version}. Upgrade it to 13 or later.` }
    if (isReadOnly) return { mend: 'The database is read-only. Set DATABASE_URL to the primary server.' }
    if (!mayCreate) return { mend: 'The user in DATABASE_URL may not create tables. Grant it CREATE on its schema.' }
    return { works: `It is version ${version}, and tables can be created.` }
  } catch (error) {
    const { code = '', message: said } = error as NodeJS.ErrnoException
    if (code === '3D000') return { mend: 'The database in DATABASE_URL does not exist. Make it with createdb.', said }
    if (/^(28|42501)/.test(code) || said.includes('password'))
      return { mend: 'The login was refused. Check the user and password in DATABASE_URL, and pg_hba.conf.', said }
    return { ...unreachable('DATABASE_URL', `${code} ${said}`), said }
  }
}
