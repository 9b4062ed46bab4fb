import { isBlank } from '../../../data/sharing/question'
import type { Turn } from '../../../data/threads/turn'
import type { AskSources } from '../askSources'

/** After the relay's 401: asks for sign-in, and puts what the user typed back in the ask bar. */
export function expireSession(turn: Turn, token: string, { session, stores }: AskSources): void {
  const { threadId, question, photo, buttonReads } = turn
  const { drafts } = stores.threads
  session.expire(token)
  // The turn holds the question too, so nothing is lost if this write fails.
  if (!buttonReads && isBlank(drafts.at(threadId))) drafts.change(threadId, { text: question, photo }).catch(() => {})
}
