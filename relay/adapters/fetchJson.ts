import { parseJson } from '@va/contract/json'
import { type, type ArkErrors } from 'arktype'
import { posix } from 'node:path'
import { serviceFailure, type ServiceFailure } from '../tools/ports'

const largestReplyBytes = 2 * 1024 * 1024

type Options = RequestInit & { signal: AbortSignal; timeoutMs: number; mostBytes?: number }

/** Facts for the operator, none of which can hold a key or a query. `route` is the last part of the path. */
export type FetchFailure = { code: ServiceFailure; route?: string; status?: number; connection?: string }

/** Calls a tool's service within limits of time and size. Rejects with a `serviceFailure`, or the signal's reason. */
export async function fetchJson<Reply>(
  url: URL,
  parse: (json: unknown) => Reply | ArkErrors,
  options: Options,
): Promise<Reply> {
  const reply = parse(parseJson(await fetchText(url, options)))
  if (reply instanceof type.errors) throw failureAt(url, { code: 'malformed' })
  return reply
}

const failureAt = (url: URL, facts: FetchFailure): Error =>
  Object.assign(serviceFailure(facts.code), facts, { route: url.pathname.split('/').at(-1) })

export const fetchText = async (url: URL, options: Options): Promise<string> =>
  new TextDecoder().decode(await fetchBytes(url, options))

export async function fetchBytes(
  url: URL,
  { signal, timeoutMs, mostBytes = largestReplyBytes, ...init }: Options,
): Promise<Buffer> {
  const timeout = AbortSignal.timeout(timeoutMs)
  const body = await download(url, { ...init, signal: AbortSignal.any([signal, timeout]) }, mostBytes).catch(
    ({ cause }: { cause?: NodeJS.ErrnoException }): FetchFailure => ({
      code: timeout.aborted ? 'timeout' : 'unavailable',
      connection: cause?.code,
    }),
  )
  signal.throwIfAborted()
  if (!Buffer.isBuffer(body)) throw failureAt(url, body)
  return body
}

async function download(url: URL, init: RequestInit, mostBytes: number): Promise<Buffer | FetchFailure> {
  // A redirect would take the key and the query to a host that the operator never chose.
  const response = await fetch(url, { ...init, redirect: 'manual' })
  if (!response.ok) {
    await response.body?.cancel()
    const { status } = response
    return { code: status === 429 ? 'rate_limited' : status < 500 ? 'refused' : 'unavailable', status }
  }
  const chunks: Uint8Array[] = []
  let bytes = 0
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length
    if (bytes > mostBytes) return { code: 'too_large' }
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}

/** "pt" for "pt-BR". Services refuse a request whose language tag they cannot read. */
export const languageOf = (locale: string): string => /^[a-z]{2,3}(?![a-z])/.exec(locale.toLowerCase())?.[0] ?? 'en'

/** The address of `path` on a server. Operators paste the server's address with none, some or all of that path. */
export function endpoint(server: string, path: string, query: Record<string, string | undefined> = {}): URL {
  const url = new URL(server)
  const base = url.pathname.replace(/\/$/, '')
  const overlap = [path, posix.dirname(path)].find((part) => base.endsWith(part)) ?? ''
  url.pathname = base + path.slice(overlap.length)
  for (const [name, value] of Object.entries(query)) if (value) url.searchParams.set(name, value)
  return url
}
