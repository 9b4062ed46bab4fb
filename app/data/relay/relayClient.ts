import { About } from '@va/contract/about'
import { AppleNonce, Session, type AppleCredential } from '@va/contract/account'
import {
  limitHeader,
  LimitName,
  Reason,
  reasonHeader,
  refusalStatus,
  type RefusalCode,
  type SharedRecords,
} from '@va/contract/ask'
import { FreshForecast, type ForecastRequest } from '@va/contract/kit/weather'
import { RateTable, type RateTableName } from '@va/contract/rates'
import { type, type ArkErrors } from 'arktype'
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

export type RelayClient = {
  /** One request, with no time limit of its own. The value is a response with a success status. */
  send: (path: string, call?: Call) => Promise<Outcome<Response>>
  about: () => Promise<Outcome<About>>
  /** It carries no token, so it does not even say who is asking. */
  rates: (table: RateTableName) => Promise<Outcome<RateTable>>
  forecast: (request: typeof ForecastRequest.infer, token: string) => Promise<Outcome<FreshForecast>>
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
const NotFound = type({ error: "'not_found'" })
const Refusal = type({ error: type.enumerated(...(Object.keys(refusalStatus) as RefusalCode[])) })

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
    return { failure: failureOf(response, said), ...(NotFound.allows(said) && { isNotFound: true }) }
  }

  // A Wi-Fi portal answers anything with 200, so success is the exact status and shape that the relay gives.
  function exchange<Value>(
    status: number,
    parse: (json: unknown) => Value | ArkErrors,
    path: string,
    call?: Call,
  ): Promise<Outcome<Value>> {
    return withDeadline(patienceMs, async (signal) => {
      const sent = await send(path, { ...call, signal })
      if (sent.failure) return sent
      const value = parse(await jsonOf(sent.value))
      return sent.value.status !== status || value instanceof type.errors ? { failure: 'network' } : { value }
    })
  }

  return {
    send,
    about: () => exchange<About>(200, About, '/v1/about'),
    rates: (table) => exchange<RateTable>(200, RateTable, `/v1/rates/${table}`),
    forecast: (body, token) => exchange<FreshForecast>(200, FreshForecast, '/v1/forecast', { body, token }),
    sendSignInLink: (email) => exchange(202, type.unknown, '/v1/auth/email', { body: { email } }),
    signInWithCode: (email, code) =>
      exchange<Session>(200, Session, '/v1/auth/email/verify', { body: { email, code } }),
    appleNonce: () => exchange<{ nonce: string }>(200, AppleNonce, '/v1/auth/apple/nonce', { body: {} }),
    signInWithApple: (credential) => exchange<Session>(200, Session, '/v1/auth/apple', { body: credential }),
    checkSession: (token) => exchange(204, type.unknown, '/v1/session', { token }),
    signOut: (token) => exchange(204, type.unknown, '/v1/session', { method: 'DELETE', token }),
    deleteAccount: (token) => exchange(204, type.unknown, '/v1/account', { method: 'DELETE', token }),
    answerCall: (body, token) => exchange(204, type.unknown, '/v1/ask/records', { body, token }),
    eraseTurn: (id, token) => exchange(204, type.unknown, `/v1/turns/${id}`, { method: 'DELETE', token }),
  }
}

const jsonOf = (response: Response): Promise<unknown> => response.json().catch(() => undefined)

/** Only the relay's own words count: a proxy's 401 must never ask the user to sign in. */
function failureOf(response: Response, body: unknown): RelayFailure {
  const reason = response.headers.get(reasonHeader)
  const limit = response.headers.get(limitHeader)
  if (Refusal.allows(body) && refusalStatus[body.error] === response.status) {
    if (Reason.allows(reason)) return reason
    return LimitName.allows(limit) ? limit : body.error
  }
  if (response.status === refusalStatus.too_large) return 'too_large'
  return response.status >= 500 && response.status !== portalStatus ? 'internal' : 'network'
}
