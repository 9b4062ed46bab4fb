import { createHash } from 'node:crypto'
import { Migrator, sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { postgresPool } from '../../relay/adapters/postgresPool'
import { deriveKeys } from '../../relay/auth/deriveKeys'
import { startSession } from '../../relay/auth/sessions'
import { database } from '../../relay/database/database'
import { migrate, migrations } from '../../relay/database/migrate'
import { createTestDatabase } from '../support/createTestDatabase'
import { cuttablePostgres } from '../support/cuttableProxy'
import { outcome } from '../support/outcome'
import { startRelay } from '../support/startRelay'

async function emptyDatabase() {
  const { url, drop } = await createTestDatabase()
  const line = await cuttablePostgres(url)
  const postgres = postgresPool(line.url, { timeoutMs: 0 })
  onTestFinished(() => postgres.end().then(line.close).then(drop))
  return { postgres, line }
}

/** The statements in what a client sent. After the start-up message, each has a type, a length and C strings. */
function statementsIn(sent: Buffer) {
  const statements = []
  for (let at = sent.readInt32BE(0); at < sent.length; at += 1 + sent.readInt32BE(at + 1)) {
    const [first, second] = sent.toString('utf8', at + 5, at + 1 + sent.readInt32BE(at + 1)).split('\0')
    const type = String.fromCharCode(sent[at]!)
    if (type === 'P') statements.push({ name: first, text: second! })
    if (type === 'Q') statements.push({ name: '', text: first! })
  }
  return statements
}

test('nothing that the relay sends outlives a transaction, as PgBouncer requires', async () => {
  const { postgres, line } = await emptyDatabase()
  await migrate(postgres)
  const relay = await startRelay({ postgres })
  onTestFinished(relay.close)
  const session = await relay.signIn()
  await (await relay.askAs(session.token)).events()
  await relay.call('POST', '/v1/referral', { body: {} })
  await relay.call('DELETE', '/v1/account', session)

  const statements = line.sent().flatMap(statementsIn)
  const sessionState = /^\s*(set (?!local)|listen|prepare|declare|create temp)|advisory_lock|set_config\([^)]*false\)/i
  expect(statements.filter(({ text }) => /insert into "?rate_limits/i.test(text))).not.toEqual([])
  expect(statements.filter(({ name, text }) => name || sessionState.test(text))).toEqual([])
})

test('the first release’s database keeps its accounts, sessions, counts and waiting codes', async () => {
  const { postgres } = await emptyDatabase()
  const db = database(postgres)
  const released = Object.entries(migrations).slice(0, 3)
  expect(createHash('sha256').update(JSON.stringify(released)).digest('hex').slice(0, 16)).toBe('dce89fa80ef0544d')
  const scripts = released.map(([name, script]) => [name, { up: () => sql.raw(script).execute(db) }])
  await new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(scripts) } }).migrateToLatest()
  const sessionSecret = 'the secret that the first release was given'
  const keys = deriveKeys(sessionSecret)
  const authProviderId = `email:${createHash('sha256').update('ada@example.com').digest('hex')}`
  const { token, user } = await startSession({ db, keys, signUp: 'anyone' }, { authProviderId })
  await postgres.query("insert into ask_usage (user_id, day_count, day_ends) values ($1, 499, now() + '1 hour')", [
    user.id,
  ])
  for (const [email, attempts] of [
    ['ada@example.com', 1],
    ['used@example.com', 5],
  ] as const)
    await postgres.query("insert into sign_in_codes values ($1, $2, $3, now() + '5 minutes')", [
      keys.hash(email),
      keys.hash(`${email} 12345678`),
      attempts,
    ])

  await migrate(postgres)
  const relay = await startRelay({ postgres, sessionSecret, signUp: ['used@example.com'] })
  onTestFinished(relay.close)

  const verify = (email: string) => relay.call('POST', '/v1/auth/email/verify', { body: { email, code: '12345678' } })
  expect([await relay.askAs(token), await relay.askAs(token)].map(outcome)).toEqual([200, 'asks_per_day'])
  expect((await (await verify('ada@example.com')).json()).user).toEqual(user)
  expect((await verify('used@example.com')).status).toBe(401)
})

test('a relay does not start on a database that a newer release has migrated', async () => {
  const { postgres } = await emptyDatabase()
  await migrate(postgres)
  await postgres.query("insert into kysely_migration values ('999_later', '')")
  await expect(migrate(postgres)).rejects.toThrow('a newer release')
})
