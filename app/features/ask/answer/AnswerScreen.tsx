import { useIsFocused } from '@react-navigation/native'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import MessageSquareOff from 'lucide-react-native/icons/message-square-off'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useStoredPages } from '../../../data/db/useStored'
import type { Offer } from '../../../data/turns/drafts'
import { failIfInFlight, isInFlight, withoutRetried, type StoredTurn } from '../../../data/turns/turn'
import { useSession, useStores } from '../../../host/context'
import type { ScreenProps } from '../../../host/routes'
import { announce } from '../../../ui/announce'
import { Button } from '../../../ui/Button'
import { EmptyState } from '../../../ui/EmptyState'
import { AboveKeyboard } from '../../../ui/keyboard'
import { Unreadable } from '../../../ui/Notice'
import { Page, PageScroll } from '../../../ui/Page'
import { Text } from '../../../ui/Text'
import { addOffer, useAsk } from '../askContext'
import { AskBar } from '../bar/AskBar'
import { TurnList, type TurnListHandle } from './TurnList'
import { StartingTurn } from './TurnView'
import { StepBar } from './Waiting'

type Thread = {
  turns: StoredTurn[]
  isPending: boolean
  isError: boolean
  readEarlier: () => void
  readAgain: () => void
}

/** A thread's last turns, oldest first. Each is read once: whatever changes after that comes from the live turns. */
function useThread(threadId: string): Thread {
  const { threads } = useStores()
  const { live } = useAsk()
  const changed = useStore(
    live,
    useShallow((all) => Object.values(all).flatMap(({ turn }) => (turn.threadId === threadId ? turn : []))),
  )
  const { pages, isError, readMore, retry } = useStoredPages(['thread', threadId], {
    read: (before?: number) => threads.turns(threadId, before),
    next: (page) => page.earlier,
  })
  useEffect(() => () => live.release(threadId), [live, threadId])

  // Only a live turn can be in flight. Any other was cut short, and the disk was too full to note that.
  const stored = pages?.flatMap((page) => page.turns.map(failIfInFlight)) ?? []
  const readFrom = pages?.at(-1)?.earlier ?? 0
  const byId = new Map([...stored, ...changed].map((turn) => [turn.id, turn]))
  return {
    turns: withoutRetried(
      [...byId.values()].filter(({ position }) => position >= readFrom).sort((a, b) => a.position - b.position),
    ),
    // A thread takes the id of its first turn. If that is live, there is nothing to wait for.
    isPending: !pages && !isError && !byId.has(threadId),
    isError: isError && !pages,
    readEarlier: readMore,
    readAgain: retry,
  }
}

/** Tells a screen reader when an answer in this thread is complete. */
function Announcer({ threadId }: { threadId: string }): ReactElement {
  const { live } = useAsk()
  const [words, setWords] = useState('')
  useEffect(
    () =>
      live.subscribe((_, before) => {
        for (const { turn, progress } of live.of(threadId)) {
          if (progress) setWords('')
          else if (turn.state === 'done' && before[turn.id]?.progress) setWords('Your screen is ready')
        }
      }),
    [live, threadId],
  )
  useEffect(() => {
    if (words) announce(words)
  }, [words])
  return (
    <Text aria-live="polite" importantForAccessibility="no" accessibilityElementsHidden style={styles.unseen}>
      {words}
    </Text>
  )
}

export function AnswerScreen({ navigation, route }: ScreenProps<'Answer'>): ReactElement {
  const { threadId } = route.params
  const { turns, isPending, isError, readEarlier, readAgain } = useThread(threadId)
  const { drafts } = useStores().threads
  const { live, starting } = useAsk()
  const first = useStore(starting, (all) => all[threadId])
  const session = useSession()
  const isFocused = useIsFocused()
  const insets = useSafeAreaInsets()
  const inFlight = turns.find(isInFlight)
  const list = useRef<TurnListHandle>(null)
  const field = useRef<TextInput>(null)
  // An edit shrinks a turn above it to a line. A list that is still scrolling would keep the gap, so it starts afresh.
  const [editId, setEditId] = useState<string>()
  const newest = turns.at(-1)
  if (newest?.edit && newest.id !== editId) setEditId(newest.id)

  useEffect(() => {
    if (!isFocused) return
    return session.subscribe(({ isExpired }, before) => isExpired && !before.isExpired && navigation.navigate('SignIn'))
  }, [isFocused, session, navigation])

  // A saved screen changes where it is, so that is where the answer shows.
  useEffect(() => {
    if (!isFocused) return
    return live.subscribe((_, before) => {
      for (const { turn } of live.of(threadId))
        if (turn.edit?.isOfSaved && before[turn.id]?.progress)
          navigation.navigate('SavedScreen', { id: turn.edit.of }, { pop: true })
    })
  }, [isFocused, live, threadId, navigation])

  function draft(offer: Offer): void {
    addOffer(drafts, threadId, offer)
    field.current?.focus()
  }

  return (
    <Page
      title="Answer"
      onBack={navigation.goBack}
      actions={
        turns.length > 1 && (
          <Button small kind="plain" icon={ChevronUp} label="Earlier" onPress={() => list.current?.showEarlier()} />
        )
      }
    >
      {isError && (
        <PageScroll>
          <Unreadable what="this conversation" onRetry={readAgain} />
        </PageScroll>
      )}
      {isError || (isPending && !first) ? null : turns.length === 0 && !first ? (
        <EmptyState
          icon={MessageSquareOff}
          title="This conversation isn't here"
          hint="It was deleted, or it belongs to another account or device. Go back to start a new one."
        />
      ) : (
        <AboveKeyboard>
          <View style={styles.turns}>
            {first ? (
              <StartingTurn {...first} />
            ) : (
              <TurnList key={editId} ref={list} turns={turns} onReadEarlier={readEarlier} onDraft={draft} />
            )}
            {inFlight && <StepBar turnId={inFlight.id} />}
          </View>
          <AskBar threadId={threadId} isAnswering={Boolean(first ?? inFlight)} fieldRef={field} />
        </AboveKeyboard>
      )}
      <View style={{ height: insets.bottom }} />
      <Announcer threadId={threadId} />
    </Page>
  )
}

const styles = StyleSheet.create({
  turns: { flex: 1 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
})
