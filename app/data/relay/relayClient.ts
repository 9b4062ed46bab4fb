import { isAbout, type About } from '@va/contract/about'
import { isSession, type AppleCredential, type Session } from '@va/contract/account'
import type { SharedRecords } from '@va/contract/ask'
import { hasTexts, isFields, type Fields } from '@va/contract/json'
import type { ForecastRequest } from '@va/contract/kit/weather'
import type { RateTableName } from '@va/contract/rates'
import {
  limitHeader,
  limitNames,
  reasonHeader,
  reasons,
  refusalStatus,
  type LimitName,
  type Reason,
  type RefusalCode,
} from '@va/contract/refusal'
import type { Network } from '../../ports'

/** Aborts the signal when the time is up, and leaves no timer behind. */
export async function withDeadline<Result>(
  milliseconds: number,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const deadline = new AbortController()
  const timer = setTimeout(() => deadline.abort(), milliseconds)
  return work(deadline.signal).finally(() => clearTimeout(timer))
}

/** A reason, or a limit's name, stands in for the refusal's code where the relay gives it. */
export type RelayFailure = RefusalCode | LimitName | Reason | 'network' | 'internal'
/** `isNotFound` is the relay's own word that what was named is not there. */
export type Outcome<Value> = { value: Value; failure?: undefined } | { failure: RelayFailure; isNotFound?: true }

type Call = {
  method?: 'GET' | 'POST' | 'DELETE'
  token?: string
  body?: object
  headers?: Record<string, string>
  signal?: AbortSignal
}

/** Sign-in uses this before arktype is loaded, so whoever asks for rates or a forecast checks their shape. */
export type RelayClient = {
  /** One request, with no time limit of its own. The value is a response with a success status. */
  send: (path: string, call?: Call) => Promise<Outcome<Response>>
  about: () => Promise<Outcome<About>>
  /** It carries no token, so it does not even say who is asking. */
  rates: (table: RateTableName) => Promise<Outcome<Fields>>
  forecast: (request: typeof ForecastRequest.infer, token: string) => Promise<Outcome<Fields>>
  sendSignInLink: (email: string) => Promise<Outcome<unknown>>
  signInWithCode: (email: string, code: string) => Promise<Outcome<Session>>
  appleNonce: () => Promise<Outcome<{ nonce: string }>>
  signInWithApple: (credential: AppleCredential) => Promise<Outcome<Session>>
  checkSession: (token: string) => Promise<Outcome<unknown>>
  signOut: (token: string) => Promise<Outcome<unknown>>
  deleteAccount: (token: string) => Promise<Outcome<unknown>>
  answerCall: (answer: { id: string; records: SharedRecords }, token: string) => Promise<Outcome<unknown>>
  eraseTurn: (id: string, token: string) => Promise<Outcome<unknown>>
}

const patienceMs = 20_000
const portalStatus = 511
const isAnything = (_json: unknown): _json is unknown => true
const isNonce = (json: unknown): json is { nonce: string } => hasTexts(json, ['nonce'])

export function createRelayClient({ relayUrl, fetch }: Pick<Network, 'relayUrl' | 'fetch'>): RelayClient {
  async function send(
    path: string,
    { token, body, signal, headers: own, method = body ? 'POST' : 'GET' }: Call = {},
  ): Promise<Outcome<Response>> {
    const headers = {
      ...own,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    }
    const response = await fetch(relayUrl + path, { method, headers, signal, body: JSON.stringify(body) }).catch(
      () => undefined,
    )
    if (!response) return { failure: 'network' }
    if (response.ok) return { value: response }
    const said = await jsonOf(response)
    const error = isFields(said) ? said.error : undefined
    return { failure: failureOf(response, error), ...(error === 'not_found' && { isNotFound: true }) }
  }

  // A Wi-Fi portal answers anything with 200, so success is the exact status and shape that the relay gives.
  function exchange<Value>(
    status: number,
    isValue: (json: unknown) => json is Value,
    path: string,
    call?: Call,
  ): Promise<Outcome<Value>> {
    return withDeadline(patienceMs, async (signal) => {
      const sent = await send(path, { ...call, signal })
      if (sent.failure) return sent
      const value = await jsonOf(sent.value)
      return sent.value.status === status && isValue(value) ? { value } : { failure: 'network' }
    })
  }

  return {
    send,
    about: () => exchange(200, isAbout, '/v1/about'),
    rates: (table) => exchange(200, isFields, `/v1/rates/${table}`),
    forecast: (body, token) => exchange(200, isFields, '/v1/forecast', { body, token }),
    sendSignInLink: (email) => exchange(202, isAnything, '/v1/auth/email', { body: { email } }),
    signInWithCode: (email, code) => exchange(200, isSession, '/v1/auth/email/verify', { body: { email, code } }),
    appleNonce: () => exchange(200, isNonce, '/v1/auth/apple/nonce', { body: {} }),
    signInWithApple: (credential) => exchange(200, isSession, '/v1/auth/apple', { body: credential }),
    checkSession: (token) => exchange(204, isAnything, '/v1/session', { token }),
    signOut: (token) => exchange(204, isAnything, '/v1/session', { method: 'DELETE', token }),
    deleteAccount: (token) => exchange(204, isAnything, '/v1/account', { method: 'DELETE', token }),
    answerCall: (body, token) => exchange(204, isAnything, '/v1/ask/records', { body, token }),
    eraseTurn: (id, token) => exchange(204, isAnything, `/v1/turns/${id}`, { method: 'DELETE', token }),
  }
}

const jsonOf = (response: Response): Promise<unknown> => response.json().catch(() => undefined)

/** Only the relay's own words count: a proxy's 401 must never ask the user to sign in. */
function failureOf(response: Response, error: unknown): RelayFailure {
  const reason = response.headers.get(reasonHeader)
  const limit = response.headers.get(limitHeader)
  const code = (Object.keys(refusalStatus) as RefusalCode[]).find((known) => known === error)
  if (code && refusalStatus[code] === response.status)
    return reasons.find((known) => known === reason) ?? limitNames.find((known) => known === limit) ?? code
  if (response.status === refusalStatus.too_large) return 'too_large'
  return response.status >= 500 && response.status !== portalStatus ? 'internal' : 'network'
}
