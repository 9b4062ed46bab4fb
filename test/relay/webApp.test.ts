import { isAbout } from '@va/contract/about'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { publishBuild } from '../../app/build/publishBuild.mjs'
import { startRelay } from '../support/startRelay'

const webRoot = mkdtempSync(join(tmpdir(), 'web-app-'))
const script = 'main-0123456789abcdef0123456789abcdef.js'
const files = {
  'index.html': '<p>app',
  'sw.js': 'worker',
  '.env': 'secret',
  [script]: 'plain',
  [`${script}.gz`]: gzipSync('packed'),
}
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

test.each(['/v1/nothing', '/main-gone.js', '/posters/none', '/metrics', '/.env'])('%s is not found', async (path) => {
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
  const about = await (await get('/v1/about')).json()
  expect(about).toSatisfy(isAbout)
  expect(about).toMatchObject({ appleSignIn: false, suggestions: ['Plan a day'] })
  expect(about).not.toHaveProperty('search')
})

test('relays started before and after a new build both serve it, and the scripts of pages that are still open', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'web-builds-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const served = join(folder, 'served')
  const scriptOf = (build: string) => `main-${build.repeat(32)}.js`
  async function publishAndStart(build: string, more = {}) {
    const built = mkdtempSync(join(folder, 'build-'))
    const own = {
      'index.html': scriptOf(build),
      'sw.js': `["index.html","${scriptOf(build)}"]`,
      [scriptOf(build)]: build,
    }
    for (const [name, content] of Object.entries({ ...own, ...more })) writeFileSync(join(built, name), content)
    await publishBuild(built, served)
    const started = await startRelay({ webRoot: served })
    onTestFinished(started.close)
    return async (path: string) => (await started.call('GET', `/${path}`)).text()
  }

  const older = await publishAndStart('a', { 'index.html.gz': gzipSync(scriptOf('a')) })
  const newer = await publishAndStart('b')
  for (const read of [older, newer])
    expect(await Promise.all(['', scriptOf('a'), scriptOf('b')].map(read))).toEqual([scriptOf('b'), 'a', 'b'])

  await publishAndStart('c')
  expect([await older(scriptOf('a')), await older(scriptOf('b'))]).toEqual(['{"error":"not_found"}', 'b'])
})

test('no address reaches a file outside the build', async () => {
  const outside = `${webRoot}.txt`
  writeFileSync(outside, 'outside')
  onTestFinished(() => rmSync(outside))
  for (const path of [`/..%2f${basename(outside)}`, `/%2e%2e%2f${basename(outside)}`, `/${outside}`, '/a%00.js'])
    expect((await get(path)).status).toBeOneOf([400, 404])
})
