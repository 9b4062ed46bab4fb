import got, { HTTPError, MaxRedirectsError } from 'got'
import ipaddr from 'ipaddr.js'
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent'
import { messageOf } from '../../messageOf'
import type { FetchPage, RawDocument } from '../../tools/ports'
import { languageOf } from '../fetchJson'

const defaults = {
  timeoutMs: 10_000,
  redirects: 5,
  /** Counted once unpacked. */
  mostBytes: { pdf: 15 * 1024 * 1024, html: 5 * 1024 * 1024, text: 5 * 1024 * 1024 },
  /** Addresses to reach although they are not public. */
  alsoReach: [] as string[],
}

/** Azure gives its machines their host's services at this address, in a public range. */
const azureHost = '168.63.129.16'

export function isPublicAddress(text: string): boolean {
  const address = ipaddr.process(text)
  const isAllocated = address.kind() === 'ipv4' || address.match(ipaddr.parseCIDR('2000::/3'))
  return isAllocated && address.range() === 'unicast' && address.toString() !== azureHost
}

function formatOf(contentType = 'text/html'): RawDocument['format'] | undefined {
  if (/^(text\/html|application\/xhtml)/i.test(contentType)) return 'html'
  if (/^(text\/|application\/json)/i.test(contentType)) return 'text'
  // Servers of downloads often name no type but "bytes".
  return /^\w+\/(pdf|x-pdf|octet-stream)/i.test(contentType) ? 'pdf' : undefined
}

function describe(error: unknown): string {
  if (error instanceof MaxRedirectsError) return 'The page redirects too many times.'
  if (error instanceof HTTPError) {
    const { statusCode } = error.response
    if (statusCode === 404 || statusCode === 410) return `The page does not exist (${statusCode}).`
    return statusCode < 500 ? `The site refused to show the page (${statusCode}).` : `The site failed (${statusCode}).`
  }
  return messageOf(error).includes('is not allowed') ? 'The address is not public.' : 'The site could not be reached.'
}

/** Downloads from strangers. The agents check the very address of each connection, a redirect's included. */
export function pageFetcher(overrides: Partial<typeof defaults> = {}): FetchPage {
  const { timeoutMs, redirects, mostBytes, alsoReach } = { ...defaults, ...overrides }
  const guard = {
    allowIPAddressList: alsoReach,
    filter: (address: string): boolean => isPublicAddress(address) || alsoReach.includes(address),
  }
  const agent = { http: new RequestFilteringHttpAgent(guard), https: new RequestFilteringHttpsAgent(guard) }

  async function download(url: string, locale: string, signal: AbortSignal): ReturnType<FetchPage> {
    const headers = {
      'user-agent': 'Mozilla/5.0 (compatible; VisualAssistant)',
      accept: 'text/html, application/pdf, text/*;q=0.9, */*;q=0.1',
      'accept-language': `${languageOf(locale)}, *;q=0.5`,
    }
    const body = got.stream(url, { agent, headers, signal, maxRedirects: redirects })
    const contentType = (): string | undefined => body.response?.headers['content-type']
    const chunks: Buffer[] = []
    let size = 0
    try {
      for await (const chunk of body) {
        const format = formatOf(contentType())
        if (!format) break
        size += chunk.length
        if (size > mostBytes[format]) return { failure: 'The page is too large.' }
        chunks.push(chunk)
      }
    } finally {
      // Left open, even a finished stream would take the signal for an error, which nobody would catch.
      body.destroy()
    }
    const format = formatOf(contentType())
    if (!format) return { failure: 'The link is not a web page, a PDF or text.' }
    return { format, bytes: Buffer.concat(chunks), charset: /charset="?([\w-]+)/i.exec(contentType() ?? '')?.[1] }
  }

  return async (url, { locale, signal }) => {
    const timeout = AbortSignal.timeout(timeoutMs)
    try {
      return await download(url, locale, AbortSignal.any([signal, timeout]))
    } catch (error) {
      return { failure: timeout.aborted ? 'The page took too long to load.' : describe(error) }
    }
  }
}
