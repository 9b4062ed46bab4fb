import type { About } from '@va/contract/about'
import type { FastifyInstance } from 'fastify'
import { sql } from 'kysely'
import type { Pool } from 'pg'
import type { AnswerObserver } from './ask/answer'
import { askRoutes } from './ask/askRoutes'
import type { Provider } from './ask/provider'
import { appleRoutes } from './auth/appleRoutes'
import { deriveKeys } from './auth/deriveKeys'
import { emailRoutes } from './auth/emailRoutes'
import type { Apple, SendMail } from './auth/ports'
import { accountRoutes, identifyByToken, type SignUp } from './auth/sessions'
import { database, keepPurging, type Database } from './database/database'
import type { Films } from './films/loadFilms'
import { posterRoutes } from './films/posterRoutes'
import { createServer, type ServerOptions } from './http/createServer'
import type { RequestFacts } from './http/trackRequests'
import { appLinkRoutes, webAppRoutes, type PhoneApp } from './http/webAppRoutes'
import { admitAsks } from './limits/admitAsks'
import type { Limits } from './limits/defaultLimits'
import { hourlyLimits } from './limits/hourlyLimits'
import { pictureRoutes, type PictureService } from './pictures/pictureRoutes'
import { rateRoutes, type Rates } from './rates/rateRoutes'
import { referralRoutes } from './referral/referralRoutes'
import { deviceAnswers } from './tools/deviceAnswers'
import { forecastRoutes } from './tools/forecastRoutes'
import type { ToolPorts } from './tools/ports'
import { turnRoutes } from './turns/turnRoutes'

/** A probe every few seconds would drown the log. */
const quiet = { logLevel: 'warn' } as const

async function healthRoutes(app: FastifyInstance, { db }: { db: Database }): Promise<void> {
  app.get('/healthz', quiet, async () => ({ status: 'ok' }))
  app.get('/readyz', quiet, async () => {
    await sql`select`.execute(db)
    return { status: 'ok' }
  })
}

export type Metrics = { request: (facts: RequestFacts) => void; answer: AnswerObserver }

export type RelayPorts = ToolPorts & {
  postgres: Pool
  mail: SendMail
  apple?: Apple
  primary: Provider
  alternate?: Provider
  films: Films
  rates?: Rates
  pictures?: PictureService
  metrics?: Metrics
}

export type RelayOptions = RelayPorts &
  ServerOptions &
  Pick<About, 'privacyUrl' | 'notice' | 'suggestions'> & {
    sessionSecret: string
    signUp: SignUp
    limits: Limits
    /** The folder of the built web app. */
    webRoot?: string
    phoneApp?: PhoneApp
    /** Runs last of all, when nothing uses the ports any more. */
    onClosed?: () => Promise<void>
  }

/** The whole relay, ready to listen. Its database must be migrated. */
export async function createRelay(options: RelayOptions): Promise<FastifyInstance> {
  const { postgres, mail, apple, metrics, publicUrl, sessionSecret, signUp, limits, webRoot, phoneApp } = options
  const { primary, alternate, search, forecast, runCode, extractText, fetchPage, films } = options
  const app = await createServer(options, metrics?.request)
  const db = database(postgres)
  const keys = deriveKeys(sessionSecret)
  const identify = identifyByToken(keys)
  const count = hourlyLimits(postgres, limits, keys.hash)
  const about = describeRelay(options)
  const pictureShelf = options.pictures && pictureRoutes(app, options.pictures, keys.pictures)
  const observer = metrics?.answer

  // Close hooks run in reverse order.
  if (options.onClosed) app.addHook('onClose', options.onClosed)
  app.register(async (api) => {
    api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'))
    api.get('/v1/about', async () => about)
    api.register(healthRoutes, { db })
    api.register(emailRoutes, { db, keys, signUp, count, mail, publicUrl })
    api.register(appleRoutes, { db, keys, signUp, count, apple })
    api.register(accountRoutes, { db, keys, identify, apple })
    api.register(referralRoutes, { db, count: count.referral })
    if (forecast) api.register(forecastRoutes, { db, identify, count: count.forecast, forecast })
    const device = deviceAnswers(api, { db, hash: keys.hash, identify })
    const openTurn = turnRoutes(api, { db, hash: keys.hash, identify })
    api.register(async (signedIn) => {
      const tools = { search, forecast, runCode, extractText, fetchPage, device }
      const ports = { primary, alternate, films, pictureShelf, ...tools }
      const { admit: openBudget, callerOf } = admitAsks(signedIn, { db, identify, hash: keys.hash, limits })
      signedIn.register(askRoutes, { ...ports, times: limits, callerOf, openTurn, openBudget, observer })
    })
  })
  app.register(posterRoutes, { films })
  if (options.rates) app.register(rateRoutes, { rates: options.rates })
  if (phoneApp) app.register(appLinkRoutes, phoneApp)
  if (webRoot) app.register(webAppRoutes, { root: webRoot })
  keepPurging(app, db)
  return app
}

function describeRelay(options: RelayOptions): About {
  const { primary, alternate, search, forecast, films, apple, publicUrl, privacyUrl, notice, suggestions } = options
  return {
    providers: { primary: primary.name, alternate: alternate?.name },
    search: search?.name,
    readsPages: options.fetchPage && true,
    forecast: forecast?.credit,
    pictures: options.pictures?.name,
    rates: options.rates?.credit,
    films: { ...films.credit, url: films.credit.url && new URL(films.credit.url, publicUrl).href },
    appleSignIn: apple !== undefined,
    privacyUrl,
    notice,
    suggestions,
  }
}
