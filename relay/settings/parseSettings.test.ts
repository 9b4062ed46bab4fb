import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { defaultLimits } from '../limits/defaultLimits'
import { optionsFrom } from '../openRelay'
import { parseSettings, readEnvironment } from './parseSettings'
import { Settings } from './settings'

const required = {
  DATABASE_URL: 'postgres://me@/relay?host=/tmp',
  SESSION_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Relay <relay@example.com>',
  PRIMARY_API: 'openai',
  PRIMARY_MODEL: 'llama',
  PRIMARY_BASE_URL: 'http://127.0.0.1:11434/v1',
}

function complaintAbout(given: Record<string, string>) {
  try {
    parseSettings(given)
    return ''
  } catch (error) {
    return (error as Error).message
  }
}
const faultsIn = (given: Record<string, string>) => complaintAbout(given).match(/(?<=^ {2})[A-Z_]+/gm) ?? []

test('a local model needs no key, and the relay keeps to loopback by default', () => {
  const settings = parseSettings(required)
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PUBLIC_URL: 'http://127.0.0.1:8080' })
  expect(optionsFrom(settings)).toMatchObject({ limits: defaultLimits, trustProxy: undefined })
})

test.each([
  [{ PUBLIC_URL: 'http://localhost:9000/' }, 9000],
  [{ PUBLIC_URL: 'http://localhost:9000', PORT: '9001' }, 9001],
  [{ PUBLIC_URL: 'http://localhost:9000', TRUST_PROXY: 'loopback' }, 8080],
  [{ PUBLIC_URL: 'https://example.com:8443', SIGN_UP: 'anyone' }, 8080],
])('with %j the relay listens on %i', (given, port) => {
  expect(parseSettings({ ...required, ...given }).PORT).toBe(port)
})

test('one message names every fault and quotes no value', () => {
  const given = { SESSION_SECRET: 'hunter2', SMTP_URL: 'hunter2', PRIMARY_API: 'hunter2', PORT: 'hunter2' }
  expect(complaintAbout(given).split('\n  ').slice(1)).toEqual([
    'DATABASE_URL is missing',
    'MAIL_FROM is missing',
    'PORT must be a port from 0 to 65535',
    'PRIMARY_API must be "anthropic" or "openai"',
    'PRIMARY_API_KEY is missing (or set PRIMARY_BASE_URL to a local server)',
    'PRIMARY_MODEL is missing',
    'SESSION_SECRET must be at least 32 characters',
    'SMTP_URL must be an smtp:// or smtps:// address',
  ])
})

test.each<[Record<string, string>, string[]]>([
  [{ PUBLIC_URL: 'https://assistant.example.com/' }, ['SIGN_UP']],
  [{ PUBLIC_URL: 'https://assistant.example.com/', SIGN_UP: 'Ana@example.com , @example.org,' }, []],
  [{ SIGN_UP: 'example.org' }, ['SIGN_UP']],
  [{ SIGN_UP: '*@example.org' }, ['SIGN_UP']],
  [{ SIGN_UP: 'anyone, ana@example.com' }, ['SIGN_UP']],
  [{ TOKENS_PER_DAY: '10M' }, ['TOKENS_PER_DAY']],
  [{ PUBLIC_URL: 'http://assistant.example.com' }, ['PUBLIC_URL']],
  [{ PUBLIC_URL: 'http://127.0.0.1.example.com' }, ['PUBLIC_URL']],
  [{ PUBLIC_URL: 'https://example.com/assistant' }, ['PUBLIC_URL']],
  [{ HOST: '0.0.0.0' }, ['PUBLIC_URL']],
  [{ HOST: '::1' }, []],
  [{ PRIMARY_BASE_URL: 'http://ollama:11434/v1' }, []],
  [{ PRIMARY_BASE_URL: 'http://models.example.com/v1' }, ['PRIMARY_BASE_URL']],
  [{ ALTERNATE_API: 'anthropic' }, ['ALTERNATE_API_KEY', 'ALTERNATE_MODEL']],
  [{ SEARCH_API: 'tavily' }, ['SEARCH_API_KEY']],
  [{ FORECAST_URL: 'https://weather.example.com' }, ['GEOCODING_URL']],
  [{ APPLE_KEY_ID: 'ABC' }, ['APPLE_KEY_FILE', 'APPLE_TEAM_ID']],
  [{ ASKS_PER_DAY: '0', ASKS_PER_MINUTE: '1.5' }, ['ASKS_PER_DAY', 'ASKS_PER_MINUTE']],
  [{ TRUST_PROXY: 'loopback, 10.0.0.0/8' }, []],
  [{ TRUST_PROXY: '1' }, ['TRUST_PROXY']],
  [{ FILMS_DIR: 'no/such/folder' }, ['FILMS_DIR']],
])('%j has the faults %j', (change, faults) => {
  expect(faultsIn({ ...required, ...change })).toEqual(faults)
})

test('the content policy follows the addresses that the app is built with', () => {
  const built = { EXPO_PUBLIC_TILE_URL: 'https://{s}.tiles.example/{z}/{x}/{y}.png', EXPO_PUBLIC_POSTHOG_KEY: 'key' }
  expect(optionsFrom(parseSettings(required)).outsideOrigins).toEqual({})
  expect(optionsFrom(parseSettings({ ...required, ...built })).outsideOrigins).toEqual({
    tiles: 'https://*.tiles.example',
    analytics: 'https://us.i.posthog.com',
  })
})

test('the environment wins over the file, and a blank value is not set', () => {
  const folder = mkdtempSync(join(tmpdir(), 'settings-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  writeFileSync(join(folder, '.env'), '\uFEFFA=file\r\nB=file\nC=file\nD=\n')
  expect(readEnvironment(join(folder, '.env'), { B: 'real', C: '' })).toEqual({ A: 'file', B: 'real' })
})

test.each(['.env.example', 'docs/settings.md'])('%s lists every setting', (file) => {
  const words = readFileSync(file, 'utf8').split(/\W+/)
  expect(Settings.props.map(({ key }) => key).filter((name) => !words.includes(name))).toEqual([])
})

test('a key file that holds no key is named', () => {
  const apple = { APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY', APPLE_KEY_FILE: 'package.json' }
  expect(faultsIn({ ...required, ...apple })).toEqual(['APPLE_KEY_FILE'])
})
