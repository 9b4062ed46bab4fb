import { useIsFocused } from '@react-navigation/native'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import MessageSquareOff from 'lucide-react-native/icons/message-square-off'
import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Offer } from '../../data/threads/openDrafts'
import { isInFlight } from '../../data/threads/turn'
import { useSession, useStores } from '../../host/context'
import type { ScreenProps } from '../../host/routes'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { AboveKeyboard } from '../../ui/keyboard'
import { Unreadable } from '../../ui/Notice'
import { Page, PageScroll } from '../../ui/Page'
import { Announcer } from './answer/Announcer'
import { StepBar } from './answer/StepBar'
import { TurnList, type TurnListHandle } from './answer/TurnList'
import { useThread } from './answer/useThread'
import { addOffer } from './bar/addOffer'
import { AskBar } from './bar/AskBar'

export function AnswerScreen({ navigation, route }: ScreenProps<'Answer'>): ReactElement {
  const { threadId } = route.params
  const { turns, isPending, isError, readEarlier, readAgain } = useThread(threadId)
  const { drafts } = useStores().threads
  const session = useSession()
  const isFocused = useIsFocused()
  const insets = useSafeAreaInsets()
  const inFlight = turns.find(isInFlight)
  const list = useRef<TurnListHandle>(null)
  const field = useRef<TextInput>(null)

  useEffect(() => {
    if (!isFocused) return
    return session.subscribe(({ isExpired }, before) => isExpired && !before.isExpired && navigation.navigate('SignIn'))
  }, [isFocused, session, navigation])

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
      {isPending || isError ? null : turns.length === 0 ? (
        <EmptyState
          icon={MessageSquareOff}
          title="This conversation isn't here"
          hint="It was deleted, or it belongs to another account or device. Go back to start a new one."
        />
      ) : (
        <AboveKeyboard>
          <View style={styles.turns}>
            <TurnList ref={list} turns={turns} onReadEarlier={readEarlier} onDraft={draft} />
            {inFlight && <StepBar turnId={inFlight.id} />}
          </View>
          <AskBar threadId={threadId} isAnswering={inFlight !== undefined} fieldRef={field} />
        </AboveKeyboard>
      )}
      <View style={{ height: insets.bottom }} />
      <Announcer threadId={threadId} />
    </Page>
  )
}

const styles = StyleSheet.create({ turns: { flex: 1 } })
