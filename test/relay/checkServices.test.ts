import { execFile } from 'node:child_process'
import { dirname, join } from 'node:path'
import { SMTPServer } from 'smtp-server'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { withDatabaseName } from '../../dev/relay/localPostgres'
import { startInbox } from '../../dev/relay/startInbox'
import { checkServices } from '../../relay/check/checkServices'
import { buildRelay } from '../support/buildRelay'
import { createTestDatabase } from '../support/createTestDatabase'
import { fakeWikipedia } from '../support/fakeWikipedia'
import { modelServers, refuse } from '../support/modelServers'
import { startService } from '../support/startService'

let database, inbox
beforeAll(async () => void ([database, inbox] = await Promise.all([createTestDatabase(), startInbox()])))
afterAll(() => Promise.all([database.drop(), inbox.close()]))

const working = {
  PRIMARY_BASE_URL: modelServers.Anthropic.handle,
  ALTERNATE_BASE_URL: modelServers.Gemini.handle,
  SEARCH_URL: () => ({ results: [{ url: 'https://example.com/' }] }),
  GEOCODING_URL: () => ({ results: [{ name: 'London', latitude: 51, longitude: 0 }] }),
  PICTURES_URL: fakeWikipedia(),
  FORECAST_URL: () => ({ daily: { time: ['2027-03-15'], temperature_2m_max: [9], temperature_2m_min: [2] } }),
}

/** Settings for a stand-in of every service. A change is a value, or another handler for that address. */
async function settingsWith(changes = {}) {
  const settings = {
    DATABASE_URL: database.url,
    SESSION_SECRET: 'hunter2'.repeat(5),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Relay <relay@example.com>',
    PRIMARY_API: 'anthropic',
    PRIMARY_MODEL: 'claude-sonnet-5-6',
    PRIMARY_API_KEY: 'hunter2-primary',
    ALTERNATE_API: 'openai',
    ALTERNATE_MODEL: 'gemini-flash-latest',
    ALTERNATE_API_KEY: 'hunter2-alternate',
    SEARCH_API: 'searxng',
    FORECAST_API_KEY: 'hunter2-forecast',
    ...working,
    ...changes,
  }
  for (const [name, value] of Object.entries(settings))
    if (typeof value === 'function')
      settings[name] = `${(await startService(value)).url}${name === 'SEARCH_URL' ? '' : '/v1'}`
  return settings
}

async function expectOneFault(changes, advice: RegExp) {
  const lines: string[] = []
  expect(await checkServices(await settingsWith(changes), { print: (line) => lines.push(line) })).toBe(false)
  expect(lines.filter((line) => line.startsWith('✗'))).toEqual([expect.stringMatching(advice)])
  expect(lines.filter((line) => line.startsWith('✓'))).toHaveLength(6)
  expect(lines.join()).not.toContain('hunter2')
}

const status =
  (code, message = '') =>
  ({ headers }, response) =>
    refuse(response, [code, { error: { message: `${message} ${headers.authorization}` } }])
const altered = (change) => (request, response) =>
  working.ALTERNATE_BASE_URL({ ...request, body: JSON.stringify({ ...JSON.parse(request.body), ...change }) }, response)
const blind = (request, response) =>
  (request.body.includes('image_url') ? status(400) : working.ALTERNATE_BASE_URL)(request, response)

test.each([
  [/primary.*key was refused.*PRIMARY_API_KEY/, { PRIMARY_BASE_URL: status(401) }],
  [/alternate.*Set ALTERNATE_MODEL/, { ALTERNATE_BASE_URL: status(404, 'No such model') }],
  [/ALTERNATE_BASE_URL.*\/v1/, { ALTERNATE_BASE_URL: status(404) }],
  [/not a model’s stream/, { PRIMARY_BASE_URL: () => '<html>' }],
  [/Add credit/, { PRIMARY_BASE_URL: status(429, 'insufficient_quota') }],
  [/PRIMARY_REASONING_EFFORT/, { PRIMARY_BASE_URL: status(400, 'This model has no effort max') }],
  [/called no tool/, { ALTERNATE_BASE_URL: altered({ tools: undefined }) }],
  [/photo does not.*takes images/, { ALTERNATE_BASE_URL: blind }],
  [/search\.formats/, { SEARCH_URL: status(403) }],
  [/engines/, { SEARCH_URL: () => ({ results: [], unresponsive_engines: [['a', 'CAPTCHA']] }) }],
  [/SEARCH_API_KEY/, { SEARCH_API: 'tavily', SEARCH_API_KEY: 'hunter2-search', SEARCH_URL: status(401) }],
  [/Check PICTURES_URL/, { PICTURES_URL: status(404) }],
  [/Check GEOCODING_URL/, { GEOCODING_URL: status(404) }],
  [/did not answer.*FORECAST_URL/, { FORECAST_URL: (_, response) => void response.destroy() }],
])('says %s, and that the rest works', (advice, changes) => expectOneFault(changes, advice))

test.each(['PRIMARY_BASE_URL http', 'SEARCH_URL http', 'SMTP_URL smtp', 'DATABASE_URL postgres'])(
  'names a server that has stopped: %s',
  async (row) => {
    const [name, scheme] = row.split(' ')
    const settings = await settingsWith()
    const { url, close } = await startService(() => {})
    close()
    await expectOneFault({ ...settings, [name]: url.replace('http', scheme) }, new RegExp(`Nothing listens.*${name}`))
  },
)

test('names a database that does not exist', () =>
  expectOneFault({ DATABASE_URL: withDatabaseName(database.url, 'visual_assistant_absent') }, /createdb/))

test('names a refused login to the mail server', async () => {
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth: ({ password }, _, done) => done(new Error(password)),
  })
  const server = await new Promise((resolve) => smtp.listen(0, '127.0.0.1', () => resolve(smtp.server)))
  onTestFinished(() => smtp.close())
  await expectOneFault({ SMTP_URL: `smtp://me:hunter2@127.0.0.1:${server.address().port}` }, /login.*SMTP_URL/)
})

test('missing settings are named, and what is configured is still tried', async () => {
  const { DATABASE_URL: _, ...settings } = await settingsWith()
  const lines: string[] = []
  expect(await checkServices(settings, { print: (line) => lines.push(line) })).toBe(false)
  expect([lines[0].includes('DATABASE_URL is missing'), lines.map((line) => line[0]).join('')]).toEqual([
    true,
    '✗✓✓✓✓✓✓-',
  ])
})

test('the built command mails the address that it is given, and exits with 0 only if all is well', async () => {
  const { file, remove } = buildRelay()
  onTestFinished(remove)
  const run = (env) =>
    new Promise((resolve) =>
      execFile(
        process.execPath,
        [join(dirname(file), 'check.js'), 'ana@example.com'],
        { env, cwd: dirname(file) },
        (error, output) => resolve([error?.code ?? 0, output.match(/^[✓✗]/gm)?.join('')]),
      ),
    )
  expect(await run(await settingsWith())).toEqual([0, '✓✓✓✓✓✓✓'])
  expect(inbox.latest('ana@example.com').subject).toContain('test')
  expect(await run(await settingsWith({ SEARCH_URL: status(503) }))).toEqual([1, '✓✓✗✓✓✓✓'])
})
