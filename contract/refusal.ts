/** Why the relay turned a request down before any stream began, and the status that says so. */
export const refusalStatus = {
  bad_request: 400,
  unauthorized: 401,
  too_large: 413,
  rate_limited: 429,
  unavailable: 503,
} as const
export type RefusalCode = keyof typeof refusalStatus

/** Which limit a `rate_limited` refusal met. It travels in this header, beside `Retry-After`. */
export const limitHeader = 'x-limit'
export const limitNames = [
  'asks_per_minute',
  'asks_per_day',
  'asks_at_once',
  'tokens_per_day',
  'token_share',
  'sign_in',
] as const
export type LimitName = (typeof limitNames)[number]

/** Says more than a refusal's code, where the user can do something about it. It travels in this header. */
export const reasonHeader = 'x-reason'
export const reasons = [
  'not_invited',
  'address_rejected',
  'already_mailed',
  'too_many_guesses',
  'account_deleted',
] as const
export type Reason = (typeof reasons)[number]
