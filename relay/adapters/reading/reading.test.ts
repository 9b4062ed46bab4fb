import type { ServerResponse } from 'node:http'
import { constants, deflateRawSync, gzipSync } from 'node:zlib'
import { describe, expect, test, vi } from 'vitest'
import { leasePages, makePdf } from '../../../test/support/makePdf'
import { startService } from '../../../test/support/startService'
import type { RawDocument } from '../../tools/ports'
import { isPublicAddress, pageFetcher } from './pageFetcher'
import { pageText } from './pageText.js'
import { textExtractor } from './textExtractor'

const options = { locale: 'pt-BR', signal: new AbortController().signal }

describe.concurrent('extracting text', { timeout: 60_000 }, () => {
  const extract = (format: RawDocument['format'], bytes: Buffer | string, limits = {}) =>
    textExtractor({ timeMs: 60_000, ...limits })({ format, bytes: Buffer.from(bytes) }, new AbortController())

  test('a PDF gives each page, and tells scanned pages from blank and short ones', async () => {
    const pdf = makePdf([['Rent: 800', 'Due monthly'], { scan: true }, [], { scan: true, stamp: '4' }, ['End']])
    const parts = ['Rent: 800\nDue monthly', '', '', '4', 'End']
    expect(await extract('pdf', pdf)).toEqual({ unit: 'page', total: 5, parts, scanned: [2, 4] })
  })

  test.each([
    ['scanned', 'pdf', makePdf([{ scan: true }, { scan: true, stamp: 'Scanned with a phone' }])],
    ['locked', 'pdf', makePdf([['Secret']], { isLocked: true })],
    ['damaged', 'pdf', makePdf(leasePages(3)).subarray(0, 900)],
    ['empty', 'pdf', ''],
    ['empty', 'text', ' \n'],
    ['empty', 'html', '<div id="app"></div><script>start()</script>'],
    ['not_text', 'text', gzipSync('words')],
  ] as const)('names the cause: %s (%s)', async (fault, format, bytes) => {
    expect(await extract(format, bytes)).toEqual({ fault })
  })

  test('a compression bomb, or a file that takes too long, costs only its own worker', async () => {
    const megabyte = deflateRawSync(Buffer.alloc(2 ** 20, ' '), { finishFlush: constants.Z_FULL_FLUSH })
    const deflated = Buffer.concat([Buffer.from([0x78, 0x9c]), ...Array(1000).fill(megabyte), deflateRawSync('')])
    expect(await extract('pdf', makePdf([{ deflated }]))).toEqual({ fault: 'too_complex' })
    expect(await extract('pdf', makePdf(leasePages(300)), { timeMs: 1 })).toEqual({ fault: 'too_complex' })
  })

  test('a web page gives its article, in its own encoding, without menus, scripts or addresses', async () => {
    const prose = `<p>${'The café opens at nine, and the quokkas come soon after. '.repeat(12)}<a href="/x">More</a>`
    const html = `<meta charset="windows-1252"><title>Rottnest</title><nav><a href="/">Menu</a></nav><script>track()</script>
      <article>${prose}<table><tr><th>Ferry<th>Fare<tr><td>Adult<td>80</table></article><footer>Cookies</footer>`
    const page = await extract('html', Buffer.from(html, 'latin1'))
    expect(page).toMatchObject({
      title: 'Rottnest',
      parts: [expect.stringMatching(/^The café.*More\s+Ferry +Fare\nAdult +80$/s)],
    })
  })

  test('a web page keeps its powers and what it strikes out', async () => {
    const page = await extract('html', Buffer.from('<p>A box of 10<sup>3</sup> costs <s>$50</s> $30.'))
    expect(page.parts).toEqual(['A box of 10^3 costs ~~$50~~ $30.'])
  })
})

describe('the text of a printed page', () => {
  const line = (...placed) =>
    placed.map(([str, x], i) => ({
      str,
      transform: [1, 0, 0, 1, x, 0],
      width: str.length * 5,
      height: 10,
      hasEOL: i === placed.length - 1,
    }))
  const fromLeft = (...pieces) => line(...pieces.map((str, i) => [str, i * 5]))

  test('an amount stays under its heading', () => {
    const table = [...line(['Item', 0], ['Out', 50], ['In', 100]), ...line(['Gas', 0], [' ', 15], ['40', 100])]
    expect(pageText(table)).toBe('Item      Out       In\nGas                 40\n')
  })

  test('Arabic that was printed from the left reads from the right, and its numbers do not turn', () => {
    const hello = [...'\uFE8E\uFE92\uFEA3\uFEAE\uFEE3']
    expect(pageText(fromLeft('1', '2', ' ', ...hello))).toBe('مرحبا 12\n')
    expect(pageText(fromLeft('They say', ' ', ...hello, ' ', 'there'))).toBe('They say مرحبا there\n')
  })
})

describe('fetching a page', () => {
  const fetchOwn = (url: string, limits = {}) => pageFetcher({ alsoReach: ['127.0.0.1'], ...limits })(url, options)

  test('only public addresses count as public', () => {
    const others = `0.0.0.0 10.0.0.1 100.64.0.1 127.0.0.1 168.63.129.16 169.254.169.254 172.16.0.1 192.168.1.1 198.18.0.1
      224.0.0.1 255.255.255.255 :: ::1 ::7f00:1 ::ffff:10.0.0.1 64:ff9b::a00:1 2002:a00:1:: fd00:ec2::254 fe80::1 ff02::1`
    expect(others.split(/\s+/).filter(isPublicAddress)).toEqual([])
    expect(['93.184.215.14', '172.32.0.1', '2606:2800:21f::1'].every(isPublicAddress)).toBe(true)
  })

  test('loopback is not reached, however it is written', async () => {
    const site = await startService(() => 'Inside')
    for (const host of ['127.0.0.1', 'localhost', '2130706433', '127.1', '[::ffff:127.0.0.1]'])
      expect(await pageFetcher()(site.url.replace('127.0.0.1', host), options)).toEqual({
        failure: 'The address is not public.',
      })
    expect(site.requests).toEqual([])
  })

  test('the address is checked again after a redirect', async () => {
    const inner = await startService(() => 'Inside')
    // The same server, by a spelling that `alsoReach` does not list.
    const location = inner.url.replace('127.0.0.1', '[::ffff:127.0.0.1]')
    const outer = await startService((_, response) => response.writeHead(302, { location }).end())
    expect(await fetchOwn(outer.url)).toEqual({ failure: 'The address is not public.' })
    expect(inner.requests).toEqual([])
  })

  test('follows a redirect with no cookie or referrer, and unpacks the page', async () => {
    const site = await startService(({ url }, response) =>
      url.pathname === '/'
        ? response.writeHead(301, { location: '/new', 'set-cookie': 'id=1' }).end()
        : response
            .writeHead(200, { 'content-type': 'text/plain; charset=latin1', 'content-encoding': 'gzip' })
            .end(gzipSync('Hi')),
    )
    expect(await fetchOwn(site.url)).toEqual({ format: 'text', charset: 'latin1', bytes: Buffer.from('Hi') })
    expect(Object.keys(site.requests[1]!.headers).join()).not.toMatch(/cookie|refer|author/)
  })

  test('a turn that ends after its page was read raises nothing', async () => {
    const site = await startService(() => 'Page')
    const turn = new AbortController()
    const raised = vi.fn()
    process.once('uncaughtExceptionMonitor', raised)
    await pageFetcher({ alsoReach: ['127.0.0.1'] })(site.url, { ...options, signal: turn.signal })
    turn.abort()
    await fetchOwn(site.url)
    expect(raised).not.toHaveBeenCalled()
  })

  const packed = { 'content-encoding': 'gzip' }
  test.each<[string, (response: ServerResponse) => unknown]>([
    ['too large', (response) => response.end(Buffer.alloc(6e6))],
    ['too large', (response) => response.writeHead(200, packed).end(gzipSync(Buffer.alloc(2e7)))],
    ['could not be reached', (response) => response.writeHead(200, packed).end('not packed')],
    ['could not be reached', (response) => void response.socket!.end('not HTTP')],
    [
      'could not be reached',
      (response) => void response.writeHead(200, { 'content-length': 99 }).write('a', () => response.destroy()),
    ],
    ['redirects too many', (response) => response.writeHead(302, { location: '/' }).end()],
    ['does not exist', (response) => response.writeHead(404).end()],
    ['refused', (response) => response.writeHead(403).end('No robots')],
    ['failed (503)', (response) => response.writeHead(503).end()],
    ['not a web page', (response) => response.writeHead(200, { 'content-type': 'video/mp4' }).end('film')],
  ])('says why it failed: %s', async (words, reply) => {
    const site = await startService((_, response) => reply(response))
    expect(await fetchOwn(site.url)).toEqual({ failure: expect.stringContaining(words) })
  })

  test('gives up on a page that never ends, and takes an empty one as empty', async () => {
    const site = await startService(({ url }, response) => void (url.search ? response.write('<p>') : response.end()))
    expect(await fetchOwn(`${site.url}?slow`, { timeoutMs: 100 })).toEqual({
      failure: 'The page took too long to load.',
    })
    expect(await fetchOwn(site.url)).toMatchObject({ bytes: { length: 0 } })
  })
})
