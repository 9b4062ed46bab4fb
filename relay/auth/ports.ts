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
