import { EmailRequest, EmailVerification } from '@va/contract/account'
import type { FastifyInstance } from 'fastify'
import { createHash } from 'node:crypto'
import type { Database } from '../database/database'
import { parseBody } from '../http/jsonBody'
import { refusal } from '../http/refusal'
import type { Keys } from './deriveKeys'
import type { SendMail, SignInLimits } from './ports'
import { startSession } from './sessions'
import { issueCode, redeemCode } from './signInCodes'
import { signInMail } from './signInMail'

type Options = { db: Database; keys: Keys; count: SignInLimits; mail: SendMail; publicUrl: string }

/** A device names an account's storage after this, so it depends on nothing but the address: no row and no secret. */
const identityOf = (email: string): string => `email:${createHash('sha256').update(email.normalize()).digest('hex')}`

export async function emailRoutes(app: FastifyInstance, options: Options): Promise<void> {
  const { count, mail, publicUrl } = options

  // This route never looks at accounts, so neither its answer nor its timing says who has one.
  app.post('/v1/auth/email', async (request, reply) => {
    const { email } = parseBody(EmailRequest, request)
    const uncount = await count.mail(request, email)
    const code = await issueCode(options, email)
    try {
      await mail(signInMail(email, publicUrl, code))
    } catch (error) {
      // Retrying through a mail outage must not lock anyone out once it is over.
      await uncount()
      throw error
    }
    return reply.code(202).send({})
  })

  app.post('/v1/auth/email/verify', async (request) => {
    const { email, code } = parseBody(EmailVerification, request)
    await count.attempt(request, email)
    if (!(await redeemCode(options, email, code))) throw refusal('unauthorized')
    return startSession(options, identityOf(email))
  })
}
