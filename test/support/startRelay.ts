import { startInbox } from '../../dev/relay/startInbox'
import { postgresPool } from '../../relay/adapters/postgresPool'
import { textExtractor } from '../../relay/adapters/reading/textExtractor'
import { smtpMail } from '../../relay/adapters/smtpMail'
import { createRelay, type RelayOptions } from '../../relay/createRelay'
import { migrate } from '../../relay/database/migrate'
import { loadFilms, type Films } from '../../relay/films/loadFilms'
import { defaultLimits, type Limits } from '../../relay/limits/defaultLimits'
import { createTestDatabase } from './createTestDatabase'
import { fakeProvider } from './fakeProvider'
import { freePort } from './freePort'
import { relayClient } from './relayClient'

export type RelayOverrides = Partial<Omit<RelayOptions, 'limits'>> & { limits?: Partial<Limits> }
export type TestRelay = Awaited<ReturnType<typeof startRelay>>

let bundledFilms: Promise<Films> | undefined

/** The real relay on loopback, with a database and a mail server of its own. */
export async function startRelay(overrides: RelayOverrides = {}) {
  const database = await createTestDatabase()
  // No deadline, since a busy machine must not fail a test.
  const postgres = postgresPool(database.url, { timeoutMs: 0, connections: 4 })
  await migrate(postgres)
  const inbox = await startInbox()
  const films = overrides.films ?? (await (bundledFilms ??= loadFilms()))
  const logs: string[] = []
  const port = await freePort()
  const url = `http://127.0.0.1:${port}`

  const app = await createRelay({
    postgres,
    mail: smtpMail({ url: inbox.smtpUrl, from: 'relay@example.com' }),
    primary: fakeProvider({ reply: { title: 'Hello', ui: [{ text: 'Hello there.' }] } }),
    extractText: textExtractor(),
    publicUrl: url,
    sessionSecret: 'a secret of more than thirty-two characters',
    signUp: 'anyone',
    log: { level: 'info', stream: { write: (line) => void logs.push(line) } },
    ...overrides,
    films,
    limits: { ...defaultLimits, ...overrides.limits },
  })
  await app.listen({ host: '127.0.0.1', port })

  return {
    ...relayClient(url, inbox),
    logs,
    databaseUrl: database.url,
    sql: async (text: string, values?: unknown[]) => (await postgres.query(text, values)).rows,
    drain: () => app.close(),
    async close() {
      // Answers that a test left hanging are cut, not waited for.
      app.server.closeAllConnections()
      await postgres.query('delete from turns')
      await app.close()
      await Promise.all([postgres.end(), inbox.close()])
      await database.drop()
    },
  }
}
