import type { LegendListRef } from '@legendapp/list/react-native'
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref, type RefObject } from 'react'
import { Keyboard, TextInput, type ScrollView } from 'react-native'
import type { Offer } from '../../../data/turns/drafts'
import { repeats, screenIdOf, type StoredTurn } from '../../../data/turns/turn'
import { afterPaint } from '../../../ui/later'
import { List } from '../../../ui/List'
import { useReduceMotion } from '../../../ui/motion'
import { space } from '../../../ui/theme'
import { TurnView } from './TurnView'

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

export type TurnListHandle = { showEarlier: () => void }

type Props = {
  ref: Ref<TurnListHandle>
  turns: StoredTurn[]
  onReadEarlier: () => void
  onDraft: (offer: Offer) => void
}

/** The newest question starts at the top of the window, so that its answer grows downwards and nothing scrolls. */
export function TurnList({ ref, turns: all, onReadEarlier, onDraft }: Props): ReactElement {
  const list = useRef<LegendListRef>(null)
  const isStill = useReduceMotion()
  // The newest turn is painted alone. The others are then added above it, as earlier pages are.
  const [isWhole, setWhole] = useState(all.length === 1)
  useEffect(() => afterPaint(() => setWhole(true)), [])
  const turns = isWhole ? all : all.slice(-1)
  const last = turns.length - 1
  const newestId = turns[last]?.id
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
    <List
      ref={list}
      data={turns}
      extraData={`${newestId} ${turns.map(({ edit, changes }) => edit && changes.length).join()}`}
      keyExtractor={({ id }) => id}
      estimatedItemSize={600}
      drawDistance={1500}
      recycleItems={false}
      showImmediately
      anchoredEndSpace={{ anchorIndex: last }}
      maintainVisibleContentPosition
      onStartReached={isWhole ? onReadEarlier : undefined}
      onItemSizeChanged={() => onGrown.current?.()}
      renderItem={({ item, index }) => (
        <TurnView
          turn={item}
          wasRetried={turns.slice(index + 1).some((later) => repeats(later, item))}
          holder={turns.findLast((later) => screenIdOf(later) === screenIdOf(item)) ?? item}
          onDraft={onDraft}
          onShowWorking={() => revealEnd(index)}
        />
      )}
    />
  )
}
