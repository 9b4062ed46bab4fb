import { type } from 'arktype'

const User = type({ id: 'string', authProviderId: 'string', createdAt: 'string' })
export type User = typeof User.infer

/** The answer to either way of signing in. */
export const Session = type({ token: 'string', user: User })
export type Session = typeof Session.infer

export const Email = type('string <= 320').pipe(
  (text) => text.trim().toLowerCase(),
  type(/^[^\s@<>,;:"()[\]\\]+@[^\s@<>,;:"()[\]\\.]+(\.[^\s@<>,;:"()[\]\\.]+)+$/),
)

export const signInCodeDigits = 8
/** A link holds the code and then more digits. Nobody can guess that many, so no limit on guessing applies to it. */
export const signInLinkDigits = 32
export const signInCodeMinutes = 10

/** A sign-in link is `PUBLIC_URL/sign-in#code=DIGITS`. A fragment never reaches a server or a mail scanner's log. */
export const signInLink = (publicUrl: string, code: string): string =>
  `${publicUrl.replace(/\/$/, '')}/sign-in#code=${code}`
export const codeInLink = (link: string): string | undefined => /sign-in\/?#code=(\d+)$/.exec(link)?.[1]

export const EmailRequest = type({ email: Email })
export const EmailVerification = type({ email: Email, code: 'string <= 64' })

export const AppleNonce = type({ nonce: 'string' })
export const AppleCredential = type({
  identityToken: 'string <= 8192',
  nonce: 'string <= 256',
  'authorizationCode?': 'string <= 1024',
})
export type AppleCredential = typeof AppleCredential.infer

export const CreatorCode = type(/^[\w-]{1,64}$/)

/** `installId` is random, so that a repeated call is recorded once. An install that no creator referred has no code. */
export const Referral = type({
  'installId?': type(/^[\w-]{1,64}$/),
  'platform?': "'ios' | 'android' | 'web'",
  'code?': CreatorCode,
})
export type Referral = typeof Referral.infer
