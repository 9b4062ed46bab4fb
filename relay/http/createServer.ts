import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import { limitHeader } from '@va/contract/ask'
import { limits } from '@va/contract/limits'
import Fastify, { LogController, type FastifyInstance } from 'fastify'
import { randomUUID } from 'node:crypto'
import { acceptJson } from './acceptJson'
import { contentPolicy, type OutsideOrigins } from './contentPolicy'
import { logOptions, type Log } from './logOptions'
import { sendRefusal } from './refusal'
import { sendNotFound } from './sendNotFound'
import { trackRequests, type RequestFacts } from './trackRequests'

export type ServerOptions = {
  publicUrl: string
  tls?: { cert: Buffer; key: Buffer }
  /** The proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string[]
  outsideOrigins?: OutsideOrigins
  log?: Log
}

/** A Fastify app with no routes yet, and with the rules that hold for every request. */
export async function createServer(
  { publicUrl, tls, trustProxy, outsideOrigins = {}, log }: ServerOptions,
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
    requestTimeout: limits.turnMs,
    // Frees the socket of a client that has stopped reading. An answer's heartbeats keep a live one open.
    connectionTimeout: limits.turnMs + 15_000,
    frameworkErrors: sendRefusal,
    // `trackRequests` drains first, for longer than a plugin is given by default. What is open after that is idle.
    return503OnClosing: false,
    pluginTimeout: 0,
    forceCloseConnections: true,
  })
  app.setErrorHandler(sendRefusal)
  app.setNotFoundHandler(sendNotFound)
  acceptJson(app)
  trackRequests(app, onRequestEnd)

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
    allowedHeaders: ['authorization', 'content-type'],
    exposedHeaders: [limitHeader, 'retry-after', 'x-request-id'],
  })
  return app
}
