// The web app signs in before it has fetched arktype, so these few checks are plain functions.
import { hasTexts } from './json'

export type User = { id: string; authProviderId: string; createdAt: string }

/** The answer to either way of signing in. */
export type Session = { token: string; user: User }

export const isSession = (value: unknown): value is Session =>
  hasTexts(value, ['token']) && hasTexts(value.user, ['id', 'authProviderId', 'createdAt'])

const longestEmail = 320
const emailPattern = /^[^\s@<>,;:"()[\]\\]+@[^\s@<>,;:"()[\]\\.]+(\.[^\s@<>,;:"()[\]\\.]+)+$/

/** The address as the relay knows it, if the text is one. */
export function emailIn(text: string): string | undefined {
  const address = text.trim().toLowerCase()
  return text.length <= longestEmail && emailPattern.test(address) ? address : undefined
}

export const signInCodeDigits = 8
/** A link holds the code and then more digits. Nobody can guess that many, so no limit on guessing applies to it. */
export const signInLinkDigits = 32
export const signInCodeMinutes = 10

/** A sign-in link is `PUBLIC_URL/sign-in#code=DIGITS`. A fragment never reaches a server or a mail scanner's log. */
export const signInLink = (publicUrl: string, code: string): string =>
  `${publicUrl.replace(/\/$/, '')}/sign-in#code=${code}`
export const codeInLink = (link: string): string | undefined => /sign-in\/?#code=(\d+)$/.exec(link)?.[1]

export type AppleCredential = { identityToken: string; nonce: string; authorizationCode?: string }

export const creatorCode = /^[\w-]{1,64}$/

/** `installId` is random, so that a repeated call is recorded once. An install that no creator referred has no code. */
export type Referral = { installId?: string; platform?: 'ios' | 'android' | 'web'; code?: string }
