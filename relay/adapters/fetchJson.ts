import { parseJson } from '@va/contract/json'
import { type, type ArkErrors } from 'arktype'
import { serviceFailure, type ServiceFailure } from '../tools/ports'

const largestReplyBytes = 2 * 1024 * 1024

type Options = RequestInit & { signal: AbortSignal; timeoutMs: number }

/** Calls a tool's service within limits of time and size. Rejects with a `serviceFailure`, or the signal's reason. */
export async function fetchJson<Reply>(
  url: URL,
  parse: (json: unknown) => Reply | ArkErrors,
  { signal, timeoutMs, ...init }: Options,
): Promise<Reply> {
  const timeout = AbortSignal.timeout(timeoutMs)
  const body = await download(url, { ...init, signal: AbortSignal.any([signal, timeout]) }).catch((): ServiceFailure =>
    timeout.aborted ? 'timeout' : 'unavailable',
  )
  signal.throwIfAborted()
  if (typeof body === 'string') throw serviceFailure(body)
  const reply = parse(parseJson(new TextDecoder().decode(body)))
  if (reply instanceof type.errors) throw serviceFailure('malformed')
  return reply
}

async function download(url: URL, init: RequestInit): Promise<Buffer | ServiceFailure> {
  // A redirect would take the key and the query to a host that the operator never chose.
  const response = await fetch(url, { ...init, redirect: 'manual' })
  if (!response.ok) {
    await response.body?.cancel()
    if (response.status === 429) return 'rate_limited'
    return response.status < 500 ? 'refused' : 'unavailable'
  }
  const chunks: Uint8Array[] = []
  let bytes = 0
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length
    if (bytes > largestReplyBytes) return 'too_large'
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}
