import type { FastifyRequest } from 'fastify'

export type Mail = { to: string; subject: string; text: string; html: string }

export type SendMail = (mail: Mail) => Promise<void>

/** Each method rejects when Apple cannot be reached. */
export type Apple = {
  /** Gives nothing for a token that Apple did not issue to this app, or that has expired. */
  verify: (identityToken: string) => Promise<{ sub: string; nonce: unknown } | undefined>
  /** Gives the refresh token that `revoke` takes. */
  exchange: (authorizationCode: string) => Promise<string>
  revoke: (refreshToken: string) => Promise<void>
}

/** Each counts one use, by client and by address, and refuses the request past a limit. */
export type SignInLimits = {
  /** Gives a function that takes the use back. */
  mail: (request: FastifyRequest, email: string) => Promise<() => Promise<void>>
  attempt: (request: FastifyRequest, email?: string) => Promise<void>
}
