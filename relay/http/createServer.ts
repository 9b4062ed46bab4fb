import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import { lastEventHeader, turnKeyHeader } from '@va/contract/ask'
import { limitHeader, reasonHeader } from '@va/contract/refusal'
import Fastify, { LogController, type FastifyError, type FastifyInstance, type FastifyServerOptions } from 'fastify'
import { randomUUID } from 'node:crypto'
import { acceptJson } from './jsonBody'
import { sendNotFound, sendRefusal } from './refusal'
import { trackRequests, type RequestFacts } from './trackRequests'

export type Log = { level: string; stream?: { write: (line: string) => void } }

const label = (value: unknown): string | undefined =>
  ['string', 'number'].includes(typeof value) && /^\w{1,48}$/.test(String(value)) ? String(value) : undefined

/** By allow-list: an error's message and other properties may quote a question, an address or a key. */
function describeError(error: FastifyError & { status?: unknown; responseCode?: unknown }): {
  type: string
  message: string
  stack: string
} {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' }
  const { code, status, responseCode, cause, message, stack = '' } = error
  const causes = cause instanceof Error && 'code' in cause ? [cause.code] : []
  return {
    type: error.constructor.name,
    message: [code, status, responseCode, ...causes].flatMap((value) => label(value) ?? []).join(' '),
    stack: (stack.replace(message, '').match(/^ {4}at .*$/gm) ?? []).join('\n'),
  }
}

const logOptions = (log?: Log): FastifyServerOptions['logger'] =>
  log && { ...log, serializers: { err: describeError, req: ({ method }) => ({ method }) } }

/** The outside services that the web app was built to reach. */
export type OutsideOrigins = { tiles?: string; analytics?: string }

const orNone = (origin?: string): string[] => (origin ? [origin] : [])

/** The web app may run only its own scripts, and send data only to the relay and to `outside`. */
const contentPolicy = (outside: OutsideOrigins): Record<string, string[]> => ({
  'default-src': ["'none'"],
  // SQLite is WebAssembly, in a worker.
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'worker-src': ["'self'"],
  // react-native-web writes its style sheet at run time.
  'style-src': ["'self'", "'unsafe-inline'"],
  // Photos and saved posters come out of browser storage.
  'img-src': ["'self'", 'blob:', 'data:', ...orNone(outside.tiles)],
  'media-src': ["'self'"],
  'connect-src': ["'self'", 'blob:', 'data:', ...orNone(outside.analytics)],
  'font-src': ["'self'"],
  'manifest-src': ["'self'"],
  'base-uri': ["'none'"],
  'form-action': ["'none'"],
  'frame-ancestors': ["'none'"],
  'object-src': ["'none'"],
})

export type ServerOptions = {
  publicUrl: string
  tls?: { cert: Buffer; key: Buffer }
  /** The proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string[]
  outsideOrigins?: OutsideOrigins
  log?: Log
  limits: { turnSeconds: number }
}

/** A Fastify app with no routes yet, and with the rules that hold for every request. */
export async function createServer(
  { publicUrl, tls, trustProxy, outsideOrigins = {}, log, limits }: ServerOptions,
  onRequestEnd?: (facts: RequestFacts) => void,
): Promise<FastifyInstance> {
  const { origin, protocol } = new URL(publicUrl)
  const app: FastifyInstance = Fastify({
    https: tls ?? null,
    trustProxy,
    logger: logOptions(log),
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: 16 * 1024,
    // Enough to upload the largest file at one megabit a second.
    requestTimeout: 180_000,
    // Frees the socket of a client that has stopped reading. An answer's heartbeats keep a live one open.
    connectionTimeout: 75_000,
    frameworkErrors: sendRefusal,
    // `trackRequests` drains first, for longer than a plugin is given by default. What is open after that is idle.
    return503OnClosing: false,
    pluginTimeout: 0,
    forceCloseConnections: true,
  })
  app.setErrorHandler(sendRefusal)
  app.setNotFoundHandler(sendNotFound)
  acceptJson(app)
  trackRequests(app, (limits.turnSeconds + 5) * 1000, onRequestEnd)

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(outsideOrigins) },
    strictTransportSecurity: protocol === 'https:' && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    // Public tile servers refuse a site that does not name itself.
    referrerPolicy: { policy: outsideOrigins.tiles ? 'strict-origin' : 'no-referrer' },
  })
  await app.register(cors, {
    origin: [origin],
    methods: ['GET', 'POST', 'DELETE'],
    allowedHeaders: ['authorization', 'content-type', turnKeyHeader, lastEventHeader],
    exposedHeaders: [limitHeader, reasonHeader, 'retry-after', 'x-request-id'],
  })
  return app
}
