import { About } from '@va/contract/about'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { afterAll, expect, test } from 'vitest'
import { startRelay } from '../support/startRelay'

const webRoot = mkdtempSync(join(tmpdir(), 'web-app-'))
const script = 'main-0123456789abcdef0123456789abcdef.js'
const files = { 'index.html': '<p>app', 'sw.js': 'worker', [script]: 'plain', [`${script}.gz`]: gzipSync('packed') }
for (const [name, content] of Object.entries(files)) writeFileSync(join(webRoot, name), content)

const relay = await startRelay({
  webRoot,
  suggestions: ['Plan a day'],
  outsideOrigins: { tiles: 'https://*.tiles.example' },
})
afterAll(async () => {
  await relay.close()
  rmSync(webRoot, { recursive: true })
})

const get = (path: string, headers = {}) => relay.call('GET', path, { headers })

test.each(['/', '/thread/42', '/sign-in', '/?ref=a.b'])('%s is the app’s page, never cached stale', async (path) => {
  const response = await get(path)
  expect([response.status, await response.text()]).toEqual([200, '<p>app'])
  expect(response.headers.get('cache-control')).toBe('no-cache')
})

test('a hashed file is sent compressed and kept for good; the service worker is checked each time', async () => {
  const response = await get(`/${script}`, { 'accept-encoding': 'br, gzip' })
  expect(await response.text()).toBe('packed')
  expect(response.headers.get('cache-control')).toContain('immutable')
  expect(response.headers.get('vary')).toMatch(/accept-encoding/i)
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache')
})

test.each(['/v1/nothing', '/main-gone.js', '/posters/none', '/metrics'])('%s is not found', async (path) => {
  const response = await get(path)
  expect([response.status, await response.json()]).toEqual([404, { error: 'not_found' }])
})

test('the page may run only its own scripts, and nothing forces HTTPS on loopback', async () => {
  const { headers } = await get('/')
  const policy = headers.get('content-security-policy')!.split(';')
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'")
  expect(policy).toContain("img-src 'self' blob: data: https://*.tiles.example")
  expect(policy).not.toContain('upgrade-insecure-requests')
  expect(headers.get('strict-transport-security')).toBeNull()
  expect(headers.get('x-content-type-options')).toBe('nosniff')
})

test('only the app’s own origin may read the API from a browser', async () => {
  const allowed = async (origin: string) =>
    (await get('/v1/about', { origin })).headers.get('access-control-allow-origin')
  expect(await allowed(relay.url)).toBe(relay.url)
  expect(await allowed('https://other.example')).toBeNull()
})

test('/v1/about needs no sign-in and leaves out what is not configured', async () => {
  const about = About.assert(await (await get('/v1/about')).json())
  expect(about).toMatchObject({ appleSignIn: false, suggestions: ['Plan a day'] })
  expect(about).not.toHaveProperty('search')
})
