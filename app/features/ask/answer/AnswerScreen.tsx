import type { LegendListRef } from '@legendapp/list/react-native'
import { useIsFocused } from '@react-navigation/native'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import MessageSquareOff from 'lucide-react-native/icons/message-square-off'
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref, type RefObject } from 'react'
import { Keyboard, StyleSheet, TextInput, View, type ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useStoredPages } from '../../../data/db/useStored'
import { allows } from '../../../data/sharing/heldBack'
import type { Offer } from '../../../data/turns/drafts'
import {
  failIfInFlight,
  isInFlight,
  repeats,
  screenIdOf,
  withoutRetried,
  type StoredTurn,
} from '../../../data/turns/turn'
import { useSession, useStores } from '../../../host/context'
import type { ScreenProps } from '../../../host/routes'
import { announce } from '../../../ui/announce'
import { Button } from '../../../ui/Button'
import { EmptyState } from '../../../ui/EmptyState'
import { AboveKeyboard } from '../../../ui/keyboard'
import { afterPaint } from '../../../ui/later'
import { List } from '../../../ui/List'
import { useReduceMotion } from '../../../ui/motion'
import { Unreadable } from '../../../ui/Notice'
import { Page, PageScroll } from '../../../ui/Page'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { addOffer, useAsk, type Starting } from '../askContext'
import { AskBar } from '../bar/AskBar'
import { StartingTurn, TurnView } from './TurnView'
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

/** The keyboard shortens the list, and iOS would leave a calculator's field out of sight below its end. */
function useTypingInView(list: RefObject<LegendListRef | null>): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput()
      if (!list.current || !field) return
      const scroller = list.current.getNativeScrollRef() as ScrollView
      const frame = scroller.getNativeScrollRef()
      if (!frame?.contains(field)) return
      const hidden = field.getBoundingClientRect().bottom + space.xxl - frame.getBoundingClientRect().bottom
      if (hidden > 0) scroller.scrollTo({ y: list.current.getState().scroll + hidden })
    })
    return () => subscription.remove()
  }, [list])
}

type TurnListHandle = { showEarlier: () => void }

type ListProps = {
  ref: Ref<TurnListHandle>
  turns: StoredTurn[]
  /** It follows the turns, in the row that its own will take. */
  next?: Starting
  onReadEarlier: () => void
  onDraft: (offer: Offer) => void
}

/** The newest question starts at the top of the window, so that its answer grows downwards and nothing scrolls. */
function TurnList({ ref, turns: all, next, onReadEarlier, onDraft }: ListProps): ReactElement {
  const list = useRef<LegendListRef>(null)
  const isStill = useReduceMotion()
  // The newest turn is painted alone. The others are then added above it, as earlier pages are.
  const [isWhole, setWhole] = useState(all.length === 1)
  useEffect(() => afterPaint(() => setWhole(true)), [])
  const turns = isWhole ? all : all.slice(-1)
  const rows = next ? [...turns, next] : turns
  const last = rows.length - 1
  const newestId = rows[last]?.id
  const shownId = useRef(newestId)
  useTypingInView(list)

  useEffect(() => {
    if (shownId.current === newestId) return
    shownId.current = newestId
    void list.current?.scrollToIndex({ index: last, viewPosition: 0, animated: !isStill })
  }, [newestId, last, isStill])

  useImperativeHandle(ref, () => ({
    showEarlier() {
      if (!list.current) return
      const { scroll, positionAtIndex } = list.current.getState()
      const index = Math.max(
        0,
        turns.findLastIndex((_, i) => positionAtIndex(i) < scroll - space.s),
      )
      void list.current.scrollToIndex({ index, viewPosition: 0, animated: !isStill })
    },
  }))

  // The working opens at the end of its turn, mostly out of sight. The list can scroll there only once it has grown.
  const onGrown = useRef<() => void>(undefined)
  function revealEnd(index: number): void {
    if (!list.current) return
    const { scroll, scrollLength, positionAtIndex, sizeAtIndex } = list.current.getState()
    const offset = positionAtIndex(index) + sizeAtIndex(index) - scrollLength / 2
    if (offset <= scroll) return
    onGrown.current = () => {
      onGrown.current = undefined
      requestAnimationFrame(() => void list.current?.scrollToOffset({ offset, animated: !isStill }))
    }
  }

  return (
    <List<StoredTurn | Starting>
      ref={list}
      data={rows}
      extraData={`${isWhole} ${newestId} ${next?.id} ${turns.map(({ edit, changes }) => edit && changes.length).join()}`}
      keyExtractor={({ id }) => id}
      estimatedItemSize={600}
      drawDistance={1500}
      recycleItems={false}
      showImmediately
      anchoredEndSpace={{ anchorIndex: last }}
      maintainVisibleContentPosition
      onStartReached={isWhole ? onReadEarlier : undefined}
      onItemSizeChanged={() => onGrown.current?.()}
      renderItem={({ item, index }) =>
        'text' in item ? (
          <StartingTurn {...item} />
        ) : (
          <TurnView
            turn={item}
            wasRetried={turns.slice(index + 1).some((later) => repeats(later, item))}
            wasAllowed={turns.slice(index + 1).some((later) => allows(later, item))}
            holder={turns.findLast((later) => screenIdOf(later) === screenIdOf(item)) ?? item}
            isFirstPaint={!isWhole}
            onDraft={onDraft}
            onShowWorking={() => revealEnd(index)}
          />
        )
      }
    />
  )
}

export function AnswerScreen({ navigation, route }: ScreenProps<'Answer'>): ReactElement {
  const { threadId } = route.params
  const { turns, isPending, isError, readEarlier, readAgain } = useThread(threadId)
  const { drafts } = useStores().threads
  const { live, starting } = useAsk()
  const asked = useStore(starting, (all) => all[threadId])
  const first = asked?.id === threadId ? asked : undefined
  // A question that is asked again may take an earlier turn's place, so it waits until it is stored.
  const next = turns.some(({ question }) => question === asked?.text.trim()) ? undefined : asked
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
              <TurnList key={editId} ref={list} turns={turns} next={next} onReadEarlier={readEarlier} onDraft={draft} />
            )}
            {inFlight && <StepBar turnId={inFlight.id} />}
          </View>
          <AskBar threadId={threadId} isAnswering={Boolean(asked ?? inFlight)} fieldRef={field} />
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
