import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react'
import { AppState, Keyboard } from 'react-native'
import { createStore } from 'zustand/vanilla'
import type { Question } from '../../data/sharing/buildRequest'
import { homePlace, savedPlace } from '../../data/turns/drafts'
import { createLiveTurns } from '../../data/turns/liveTurns'
import { createSender, type NotSent } from '../../data/turns/sender'
import { AskingContext, usePorts, useRelay, useSession, useStores, type Asking } from '../../host/context'
import { useNavigator } from '../../host/routes'
import { storageFailure, toast } from '../../ui/toast'
import { AllowSheet, type Unallowed } from './AllowSheet'
import { addOffer, AskContext } from './askContext'
import { SavedAskBar } from './bar/SavedAskBar'

const problems: Partial<Record<NotSent, string>> = {
  not_stored: storageFailure("save your question, so it wasn't sent"),
  withheld:
    "Not sent: this question was written from data that you've edited, deleted or no longer share. Type your own instead.",
  photo_missing: 'That photo is no longer on this device. Attach it again.',
  unfinished: "Not sent, because the answer before it didn't finish.",
  file_missing: 'That file is no longer on this device. Attach it again.',
  too_long: 'That question is too long to send.',
}

/** Keeps turns running whichever screen is in front, and lets any screen ask. */
export function AskProvider({ children }: PropsWithChildren): ReactElement {
  const sources = { stores: useStores(), ports: usePorts(), relay: useRelay(), session: useSession() }
  const { haptic } = sources.ports
  const navigator = useNavigator()
  const [live] = useState(() => createLiveTurns(sources))
  const [queued] = useState(() => createStore<Record<string, string | undefined>>(() => ({})))
  const [starting] = useState(() => createStore<Record<string, Question | undefined>>(() => ({})))
  const [sender] = useState(() =>
    createSender(live, sources, (threadId, text) => queued.setState({ [threadId]: text })),
  )
  const [unallowed, setUnallowed] = useState<Unallowed>()

  useEffect(() => live.watch(), [live])
  useEffect(() => navigator.addListener('state', () => setUnallowed(undefined)), [navigator])
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && live.wake())
    return () => subscription.remove()
  }, [live])

  async function send(question: Question): Promise<void> {
    const opensThread = !question.threadId && !question.place
    let openId: string | undefined
    function open(threadId: string): void {
      openId = threadId
      starting.setState({ [threadId]: question })
      navigator.navigate('Answer', { threadId })
    }
    const result = await sender(question, opensThread ? open : undefined)
    if (openId) {
      const front: Record<string, unknown> = { ...navigator.getState().routes.at(-1)?.params }
      if (typeof result === 'string' && front.threadId === openId) navigator.goBack()
      starting.setState({ [openId]: undefined })
    }
    if (result === 'photo_not_allowed') return setUnallowed({ question, kind: 'photos' })
    if (result === 'files_not_allowed') return setUnallowed({ question, kind: 'files' })
    if (result === 'no_consent') return navigator.navigate('Consent')
    if (result === 'signed_out') return navigator.navigate('SignIn')
    if (typeof result === 'string') {
      if (problems[result]) toast.failedAtTop(problems[result])
      return
    }
    haptic('select')
    if (Keyboard.isVisible()) Keyboard.dismiss()
    if (opensThread && !openId) navigator.navigate('Answer', { threadId: result.threadId })
  }

  const asking: Asking = {
    ask: (text, { savedId, reads = {} } = {}) =>
      void send({ text, photo: null, buttonReads: reads, ...(savedId && { opening: { savedId } }) }),
    SavedBar: SavedAskBar,
    draft(offer, savedId) {
      addOffer(sources.stores.threads.drafts, savedId ? savedPlace(savedId) : homePlace, offer)
      if (!savedId) navigator.navigate('Tabs', { screen: 'Home' }, { pop: true })
    },
  }

  return (
    <AskContext value={{ live, queued, starting, send }}>
      <AskingContext value={asking}>{children}</AskingContext>
      {unallowed && <AllowSheet key={unallowed.kind} {...unallowed} onClose={() => setUnallowed(undefined)} />}
    </AskContext>
  )
}
