import type { Reason } from '@va/contract/refusal'
import type { FastifyRequest } from 'fastify'

export type Mail = { to: string; subject: string; text: string; html: string }

/** Gives `rejected` if the mail server will not take that address, and rejects on any other failure. */
export type SendMail = (mail: Mail) => Promise<'sent' | 'rejected'>

/** Each method rejects when Apple cannot be reached. */
export type Apple = {
  /** Gives nothing for a token that Apple did not issue to this app, or that has expired. */
  verify: (identityToken: string) => Promise<{ sub: string; nonce: unknown; verifiedEmail?: string } | undefined>
  /** Gives the refresh token that `revoke` takes. */
  exchange: (authorizationCode: string) => Promise<string>
  revoke: (refreshToken: string) => Promise<void>
}

/** Each counts one use, by client and by address, and refuses the request past a limit. */
export type SignInLimits = {
  /** Gives a function that takes the use back. `explain` runs when it is the address's limit that is met. */
  mail: (
    request: FastifyRequest,
    email: string,
    explain: () => Promise<Reason | undefined>,
  ) => Promise<() => Promise<unknown>>
  guess: (request: FastifyRequest, email: string) => Promise<void>
  attempt: (request: FastifyRequest) => Promise<void>
}
