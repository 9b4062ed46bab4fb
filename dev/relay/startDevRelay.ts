import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { openRelay } from '../../relay/openRelay'
import { parseSettings } from '../../relay/settings/parseSettings'
import { inboxRoutes } from './inboxRoutes'
import { ensureDatabase, localDatabaseUrl } from './localPostgres'
import { metroRoutes } from './metroRoutes'
import { scriptedAnswers } from './scriptedAnswers'
import { startInbox, type ReceivedMail } from './startInbox'

const file = new URL('../../.cache/dev-session-secret', import.meta.url)

/** Made once for this checkout, so that sessions survive a restart and nobody else can sign one. */
function keptSecret(): string {
  if (!existsSync(file)) {
    mkdirSync(new URL('.', file), { recursive: true })
    writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 })
  }
  return readFileSync(file, 'utf8')
}

const scriptedNotice = 'Answers are scripted samples: no AI model is connected.'
const inboxNotice = 'Sign-in mail stays on this computer.'
const inboxLink = { label: 'Open the link from the local inbox', url: '/inbox/newest' }

/** Fills the place of the model that production requires. It is never called: the scripted one replaces it. */
export const noModel = { PRIMARY_API: 'openai', PRIMARY_MODEL: 'none', PRIMARY_API_KEY: 'none' }

export type DevRelay = { url: string; isScripted: boolean; close: () => Promise<void> }

/** The production relay, with a stand-in for each thing that `given` does not configure. */
export async function startDevRelay(
  given: Record<string, string>,
  onMail?: (mail: ReceivedMail) => void,
): Promise<DevRelay> {
  const isScripted = !given.PRIMARY_API_KEY && !given.PRIMARY_BASE_URL
  const inbox = given.SMTP_URL ? undefined : await startInbox(onMail)
  // Not production's port, where a service worker would answer in place of Metro.
  const { PORT = '3000' } = given
  const settings = parseSettings({
    PORT,
    PUBLIC_URL: `http://localhost:${PORT}`,
    LOG_LEVEL: 'warn',
    DATABASE_URL: localDatabaseUrl(),
    SESSION_SECRET: keptSecret(),
    ...(inbox && { SMTP_URL: inbox.smtpUrl, MAIL_FROM: 'Visual Assistant <sign-in@localhost>' }),
    ...(isScripted && noModel),
    ...given,
  })
  await ensureDatabase(settings.DATABASE_URL)

  const text = isScripted ? scriptedNotice : inbox && inboxNotice
  const app = await openRelay(settings, {
    ...(isScripted && (await scriptedAnswers(settings))),
    ...(text && { notice: { text, link: inbox && inboxLink } }),
  })
  if (inbox) app.register(inboxRoutes, { inbox }).addHook('onClose', inbox.close)
  if (given.METRO_URL) app.register(metroRoutes, { url: given.METRO_URL })
  await app.listen({ host: settings.HOST, port: settings.PORT })
  return { url: settings.PUBLIC_URL, isScripted, close: () => app.close() }
}
