import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { savedPlace } from '../../../data/turns/drafts'
import { isWaiting } from '../../../data/turns/turnMachine'
import type { SavedBarProps } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { layout } from '../../../ui/Page'
import { Text } from '../../../ui/Text'
import { NoAnswer, OutOfTouch, WaitingQuestion } from '../answer/Unanswered'
import { StepBar } from '../answer/Waiting'
import { useAsk } from '../askContext'
import { AskBar } from './AskBar'

/** Asks about a saved screen. An edit changes it where it is, and any other answer opens as a conversation. */
export function SavedAskBar({ savedId, onBusy }: SavedBarProps): ReactElement {
  const { live } = useAsk()
  const navigator = useNavigator()
  const isFocused = useIsFocused()
  const [over] = useState(() =>
    Object.values(live.getState()).flatMap(({ turn, progress }) => (progress ? [] : turn.id)),
  )
  const current = useStore(live, (all) =>
    Object.values(all).findLast(({ turn }) => turn.about === savedId && !over.includes(turn.id)),
  )
  const { turn, progress } = current ?? {}
  const isBusy = progress !== undefined && !isWaiting(progress) && progress.link !== 'lost'
  const hasScreen = progress ? progress.slots.length > 0 || progress.title !== '' : Boolean(turn?.screen)
  const threadId = turn?.threadId
  const [shownId, setShownId] = useState<string>()
  if (hasScreen && !isFocused && shownId !== turn?.id) setShownId(turn?.id)
  const needsShowing = hasScreen && isFocused && shownId !== turn?.id

  useEffect(() => onBusy(isBusy), [onBusy, isBusy])
  useEffect(() => {
    if (needsShowing && threadId) navigator.navigate('Answer', { threadId })
  }, [needsShowing, threadId, navigator])

  return (
    <>
      {turn && !hasScreen && turn.state !== 'done' && !isBusy && (
        <View style={layout.column}>
          <Text variant="cell" tone="muted" numberOfLines={1}>
            {turn.question}
          </Text>
          {isWaiting(progress) && <WaitingQuestion turn={turn} isOverdue={progress?.link === 'overdue'} />}
          {progress?.link === 'lost' && <OutOfTouch turn={turn} />}
          {!progress && <NoAnswer turn={turn} wasRetried={false} />}
        </View>
      )}
      <View>{turn && isBusy && <StepBar turnId={turn.id} />}</View>
      <AskBar
        threadId={threadId}
        from={{ place: savedPlace(savedId), opening: { savedId }, about: savedId }}
        isAnswering={progress !== undefined}
      />
    </>
  )
}
