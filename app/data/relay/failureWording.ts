import type { StreamError } from '@va/contract/events'
import type { RelayFailure } from './relayClient'

/** `not_sent` marks a turn that ended before anything of it had left the device. */
export type FailureCode = RelayFailure | StreamError | 'expired' | 'not_sent' | 'not_a_screen'

export const failureWording: Record<FailureCode, string> = {
  network: "Couldn't reach the server. Check your connection and try again.",
  interrupted: 'The answer was interrupted before it finished.',
  expired: 'The server no longer has this answer. It keeps one for at most 24 hours.',
  not_sent: 'This question was not sent.',
  timeout: 'The AI took too long to answer.',
  unauthorized: 'Your session has ended. Sign in again to continue.',
  bad_request: "The server couldn't read that request. Updating the app may help.",
  too_large: 'That was too large to send. Try it without the photo or files, or in a new conversation.',
  rate_limited: 'Too many requests. Wait a little and try again.',
  asks_per_minute: 'Too many questions in one minute. Wait a moment and try again.',
  asks_per_day: "You've reached today's limit of questions. Try again tomorrow.",
  asks_at_once: 'Too many answers are being written at once. Wait for one to finish.',
  tokens_per_day: "This server has used up today's AI allowance. Try again tomorrow, or tell whoever runs it.",
  token_share: "You've used your share of this server's AI allowance for today. Try again tomorrow.",
  over_budget: "This needs more than is left of today's AI allowance. Ask something shorter, or try again tomorrow.",
  not_invited: 'This server is by invitation. Ask whoever runs it to add your email address.',
  address_rejected: "The mail server won't deliver to that address. Check it for typing mistakes.",
  already_mailed:
    'This address has had too many sign-in emails for now. Open the link in the newest one that you have not used.',
  too_many_guesses: 'Too many wrong codes were tried. Open the link in the email instead: it still works.',
  account_deleted: 'This account has been deleted.',
  sign_in: 'Too many sign-in attempts. Wait a while and try again.',
  unavailable: 'The server is unavailable right now. Try again in a moment.',
  internal: 'Something went wrong on the server. Try again in a moment.',
  providers_unavailable: 'The AI providers are unavailable right now. Try again in a moment.',
  provider_error: "The AI provider couldn't answer this. If it keeps happening, tell whoever runs your server.",
  reply_cut_off: 'The model stopped early. If it happens again, ask for less at once.',
  edit_failed: "That change didn't fit the screen, which is as it was. Try again, or say it in other words.",
  unreadable_file: 'A file could not be read, so nothing went to the AI.',
  not_a_screen: "This reply isn't a screen, so it is shown as the model wrote it.",
  refused: 'The model declined to answer this.',
}
