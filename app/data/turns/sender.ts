import type { AskSources } from '../account/openStores'
import { buildRequest, refusalOf, type Question, type Refusal } from '../sharing/buildRequest'
import { holdSameFiles } from './attachments'
import { isPrivate } from '../sharing/reads'
import { homePlace } from './drafts'
import type { LiveTurns } from './liveTurns'
import type { StoredTurn, Turn } from './turn'

/** `repeated` is a second tap, or a button of an answer that was then cancelled. `unfinished` is one of an answer that failed. */
export type NotSent = Refusal | 'signed_out' | 'not_stored' | 'repeated' | 'unfinished'

/** `onLikely` gets the turn's ids as soon as only a failure of the disk could keep the question from going. */
export type Sender = (
  question: Question,
  onLikely?: (turn: Pick<Turn, 'id' | 'threadId'>) => void,
) => Promise<StoredTurn | NotSent>

export const unanswered = {
  state: 'sending',
  screen: null,
  results: {},
  dropped: 0,
  working: null,
  viewState: {},
  changes: [],
  edit: null,
  errorCode: null,
  provider: null,
} satisfies Partial<Turn>

/** Builds the request, stores the turn, and only then goes to the network. */
export function createSender(
  live: LiveTurns,
  sources: AskSources,
  onQueued?: (threadId: string, question?: string) => void,
): Sender {
  const { ports, session } = sources
  const { threads } = sources.stores
  const busyPlaces = new Set<string>()

  /**
   * A button can be pressed while its own answer is still arriving. The question then waits, to build on it.
   * Gives the reason not to go on, if that answer is to the same question or does not finish.
   */
  async function waitForThread({ text }: Question, threadId: string): Promise<NotSent | undefined> {
    const ahead = live.of(threadId).find(({ progress }) => progress)?.turn
    if (ahead?.question === text.trim()) return 'repeated'
    if (ahead) {
      onQueued?.(threadId, text)
      await live.ended(ahead.id)
      onQueued?.(threadId, undefined)
    }
    for (const { turn, isUnsaved } of live.of(threadId)) if (isUnsaved) await live.keep(turn)
    const state = ahead ? live.getState()[ahead.id]?.turn.state : 'done'
    return state === 'done' ? undefined : state === 'failed' ? 'unfinished' : 'repeated'
  }

  async function send(
    question: Question,
    place: string,
    onLikely: Parameters<Sender>[1],
  ): Promise<StoredTurn | NotSent> {
    const { threadId = ports.newId(), photo, attachments = [], opening } = question
    const obstacle = await waitForThread(question, threadId)
    if (obstacle) return obstacle
    const id = question.threadId ? ports.newId() : threadId
    const mayBeWithheld = isPrivate(question.buttonReads ?? question.offer?.reads ?? {})
    if (!mayBeWithheld && !refusalOf(question, sources) && !session.getState().isExpired) onLikely?.({ id, threadId })
    const createdAt = ports.now().toISOString()
    const built = await buildRequest(question, sources)
    if (typeof built === 'string') return built
    if (session.getState().isExpired) return 'signed_out'

    const { body, ...account } = built
    const asked = { id, threadId, question: body.question, photo, attachments, ...account, createdAt }
    const turn = await threads.add({ ...asked, ...unanswered }, opening)
    await live.start(turn, body)
    const draft = threads.drafts.at(place)
    // If this write fails, the worst is that a sent question is offered again after a restart.
    if (draft.text.trim() === turn.question && holdSameFiles(draft, turn)) threads.drafts.clear([place]).catch(() => {})
    return turn
  }

  return async (question, onLikely) => {
    const place = question.place ?? question.threadId ?? homePlace
    if (busyPlaces.has(place)) return 'repeated'
    busyPlaces.add(place)
    return send(question, place, onLikely)
      .catch((): NotSent => 'not_stored')
      .finally(() => busyPlaces.delete(place))
  }
}
