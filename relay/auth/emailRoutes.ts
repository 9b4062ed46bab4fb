import { emailIn, signInCodeMinutes, signInLink, signInLinkDigits } from '@va/contract/account'
import { type } from 'arktype'
import escapeHtml from 'escape-html'
import type { FastifyInstance } from 'fastify'
import { createHash } from 'node:crypto'
import { clientOf } from '../http/caller'
import { parseBody } from '../http/jsonBody'
import { refusal } from '../http/refusal'
import type { Mail, SendMail, SignInLimits } from './ports'
import { startSession, type Accounts } from './sessions'
import { issueCode, redeemCode, redeemLink, renewCodes, type Secrets } from './signInCodes'

const Email = type('string').pipe((text, context) => emailIn(text) ?? context.error('an email address'))
const EmailRequest = type({ email: Email })
const EmailVerification = type({ email: Email, code: 'string <= 64' })

const subject = 'Sign in to Visual Assistant'
const openLink = 'Open this link on the device where you asked for it.'
const typeCode = 'Or type this code in the app:'
// One line over 76 characters would have the plain text encoded, and its link broken for whoever reads it raw.
const smallPrint = `It works once, for ${signInCodeMinutes} minutes. Never share it.\nIf you did not ask to sign in, ignore this mail.`

function signInMail(to: string, publicUrl: string, { code, linkCode }: Secrets): Mail {
  const link = signInLink(publicUrl, linkCode)
  return {
    to,
    subject,
    text: `${[subject, openLink, link, `${typeCode} ${code}`, smallPrint].join('\n\n')}\n`,
    html: `<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>${subject}</title>
  </head>
  <body>
    <div style="max-width: 420px; margin: 0 auto; padding: 32px 20px; font: 16px/1.5 system-ui, Helvetica, sans-serif">
      <h1 style="margin: 0 0 8px; font-size: 24px">${subject}</h1>
      <p style="margin: 0 0 24px">${openLink}</p>
      <a href="${escapeHtml(link)}" style="display: inline-block; padding: 12px 32px; border-radius: 12px;
        background: #1d5fd6; color: #fff; font-weight: 600; text-decoration: none">Sign in</a>
      <p style="margin: 32px 0 0">${typeCode}</p>
      <p style="margin: 0 0 32px; font: 600 32px/1.5 ui-monospace, Menlo, monospace; letter-spacing: 4px">${code}</p>
      <p style="margin: 0; font-size: 14px">${smallPrint}</p>
    </div>
  </body>
</html>`,
  }
}

type Options = Accounts & { count: SignInLimits; mail: SendMail; publicUrl: string }

/** A device names an account's storage after this, so it depends on nothing but the address: no row and no secret. */
const identityOf = (email: string): string => `email:${createHash('sha256').update(email.normalize()).digest('hex')}`

export async function emailRoutes(app: FastifyInstance, options: Options): Promise<void> {
  const { count, mail, publicUrl } = options

  // This route looks neither at accounts nor at who may sign up, so its answer and its timing show neither.
  app.post('/v1/auth/email', async (request, reply) => {
    const { email } = parseBody(EmailRequest, request)
    const uncount = await count.mail(request, email, async () =>
      (await renewCodes(options, email)) ? 'already_mailed' : undefined,
    )

    let issued
    try {
      issued = await issueCode(options, email)
      if ((await mail(signInMail(email, publicUrl, issued))) === 'rejected')
        throw refusal('bad_request', { reason: 'address_rejected' })
    } catch (error) {
      // Retrying through a mail outage must neither lock anyone out nor pile up codes to guess at.
      await issued?.revoke()
      await uncount()
      throw error
    }
    return reply.code(202).send({})
  })

  app.post('/v1/auth/email/verify', async (request) => {
    const { email, code: typed } = parseBody(EmailVerification, request)
    const code = typed.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, '')
    if (code.length === signInLinkDigits) {
      // No count stands in a link's way, since a stranger could use any count up.
      if (!(await redeemLink(options, email, code))) throw refusal('unauthorized')
    } else {
      await count.guess(request, email)
      const verdict = await redeemCode(options, { email, code, client: clientOf(request.ip) })
      if (verdict !== 'right') throw refusal('unauthorized', verdict === 'locked' ? { reason: 'too_many_guesses' } : {})
    }
    return startSession(options, { authProviderId: identityOf(email), email })
  })
}
