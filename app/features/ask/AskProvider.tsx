import { useMutation } from '@tanstack/react-query'
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react'
import { AppState, Keyboard } from 'react-native'
import { createStore } from 'zustand/vanilla'
import { isBlank, type Question } from '../../data/sharing/buildRequest'
import { filesOf } from '../../data/turns/attachments'
import { homePlace, savedPlace } from '../../data/turns/drafts'
import { createLiveTurns } from '../../data/turns/liveTurns'
import { createSender, type NotSent } from '../../data/turns/sender'
import { AskingContext, useAbout, usePorts, useRelay, useSession, useStores, type Asking } from '../../host/context'
import { useNavigator } from '../../host/routes'
import { Button } from '../../ui/Button'
import { Notice } from '../../ui/Notice'
import { Sheet } from '../../ui/Sheet'
import { Text } from '../../ui/Text'
import { storageFailure, toast } from '../../ui/toast'
import { addOffer, AskContext, reportUnsavedDraft, useAsk, type Starting } from './askContext'
import { SavedAskBar } from './bar/SavedAskBar'
import { useLeftOverPhoto } from './photo/useLeftOverPhoto'

const problems: Partial<Record<NotSent, string>> = {
  not_stored: storageFailure("save your question, so it wasn't sent"),
  withheld:
    "Not sent: this question was written from too many records, or from data that you've edited, deleted or no longer share. Type your own instead.",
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
  const [starting] = useState(() => createStore<Record<string, Starting | undefined>>(() => ({})))
  const [sender] = useState(() =>
    createSender(live, sources, (threadId, text) => queued.setState({ [threadId]: text })),
  )
  const [unallowed, setUnallowed] = useState<Unallowed>()

  useLeftOverPhoto()
  useEffect(() => live.watch(), [live])
  useEffect(() => navigator.addListener('state', () => setUnallowed(undefined)), [navigator])
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && live.wake())
    return () => subscription.remove()
  }, [live])

  async function send(question: Question): Promise<void> {
    const opensThread = !question.threadId && !question.place
    let openId: string | undefined
    const result = await sender(question, ({ id, threadId }) => {
      openId = threadId
      starting.setState({ [threadId]: { ...question, id } })
      if (opensThread) navigator.navigate('Answer', { threadId })
    })
    if (openId) {
      const front: Record<string, unknown> = { ...navigator.getState().routes.at(-1)?.params }
      if (opensThread && typeof result === 'string' && front.threadId === openId) navigator.goBack()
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

const kinds = {
  photos: { subject: 'this photo', choice: { sharePhotos: true }, without: { photo: null } },
  files: { subject: 'what you attached or pasted', choice: { shareFiles: true }, without: { attachments: [] } },
}

/** A question that holds something whose switch is off. */
type Unallowed = { question: Question; kind: keyof typeof kinds }

function AllowSheet({ question, kind, onClose }: Unallowed & { onClose: () => void }): ReactElement {
  const { consent, threads } = useStores()
  const { send } = useAsk()
  const providers = useAbout()?.providers
  const { subject, choice, without } = kinds[kind]
  const rest = { ...question, ...without }
  const allow = useMutation({
    mutationFn: () => consent.choose(choice),
    onSuccess() {
      onClose()
      send(question)
    },
  })

  function sendWithout(): void {
    const place = question.place ?? question.threadId ?? homePlace
    const dropped = filesOf(question).filter((file) => !filesOf(rest).includes(file))
    threads.drafts.detach(place, dropped).catch(reportUnsavedDraft)
    onClose()
    send(rest)
  }

  return (
    <Sheet title={`Share ${kind}?`} onClose={onClose}>
      <Text tone="muted">
        To answer, {subject} has to go to {providers?.primary ?? 'the AI provider'}
        {providers?.alternate && `, or to ${providers.alternate} if that is unavailable`}. If you allow it, later {kind}{' '}
        go too, until you turn that off in Settings.
      </Text>
      {allow.isError && <Notice tone="danger" text={storageFailure('save your choice')} />}
      <Button label="Allow" busy={allow.isPending} onPress={allow.mutate} />
      <Button kind="tinted" label="Send without" disabled={isBlank(rest)} onPress={sendWithout} />
      <Button kind="plain" label="Cancel" onPress={onClose} />
    </Sheet>
  )
}
