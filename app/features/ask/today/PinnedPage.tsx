import PinOff from 'lucide-react-native/icons/pin-off'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import type { PinnedScreen } from '../../../data/today/pins'
import { useAsking, useStores } from '../../../host/context'
import { HostedScreen, offerFrom, useStoredViewState } from '../../../host/HostedScreen'
import { useNavigator, type ScreenProps } from '../../../host/routes'
import { PinButton, ShareButtons } from '../../../host/ScreenActions'
import { Button } from '../../../ui/Button'
import { EmptyState } from '../../../ui/EmptyState'
import { Notice, Unreadable } from '../../../ui/Notice'
import { Page, PageScroll } from '../../../ui/Page'
import { useAsk } from '../askContext'
import { useChecked, useCurrent, usePins, useShownAt } from './usePinned'

function Opened({ pin: stored }: { pin: PinnedScreen }): ReactElement {
  const pin = useChecked(stored)
  const { id, threadId, ownerId } = pin
  const navigator = useNavigator()
  const asking = useAsking()
  const { send } = useAsk()
  const { screen, results, forecastAge, choose } = useCurrent(pin, useShownAt())
  const viewState = useStoredViewState(ownerId, pin.viewState)
  const reads = pin.reads ?? undefined
  const { saved } = useStores()
  const { data: keptPosters } = useStored(['saved', 'postersOfTurn', id], async () => {
    const copyId = await saved.idOfTurn(id)
    const copy = copyId ? await saved.get(copyId) : undefined
    return copy ? saved.posterUris(copy) : {}
  })

  const openOwner = (): void =>
    threadId ? navigator.navigate('Answer', { threadId }) : navigator.navigate('SavedScreen', { id: ownerId })

  function ask(text: string): void {
    if (!threadId) return asking.ask(text, { savedId: ownerId, reads })
    send({ text, photo: null, threadId, about: id, buttonReads: reads })
    openOwner()
  }

  return (
    <Page
      title={screen.title.trim() ? 'Pinned' : pin.title}
      onBack={navigator.goBack}
      actions={
        <View style={styles.actions}>
          <ShareButtons screen={screen} results={results} viewState={viewState} />
          <PinButton id={id} threadId={threadId} onUnpinned={() => navigator.isFocused() && navigator.goBack()} />
        </View>
      }
    >
      <PageScroll>
        {forecastAge && <Notice text={`${forecastAge}. It updates when you are online and questions are allowed.`} />}
        <HostedScreen
          {...{ id, screen, results, viewState, keptPosters }}
          isInThread={Boolean(threadId)}
          working={pin.working}
          isNew={false}
          onAsk={ask}
          onDraft={(words) => asking.draft(offerFrom(screen, pin.reads, words))}
          onResolve={choose}
        >
          <Button small kind="plain" label={threadId ? 'Open conversation' : 'Open saved screen'} onPress={openOwner} />
        </HostedScreen>
      </PageScroll>
    </Page>
  )
}

/** A pinned screen, whole and as of now. */
export function PinnedPage({ route, navigation }: ScreenProps<'Pinned'>): ReactElement {
  const { data, isError, refetch } = usePins()
  const pin = data?.find(({ id }) => id === route.params.id)
  if (pin) return <Opened key={pin.id} pin={pin} />
  return (
    <Page title="Pinned" onBack={navigation.goBack}>
      <PageScroll>
        {data && (
          <EmptyState icon={PinOff} title="This screen is not pinned." hint="Go back to see the ones that are." />
        )}
        {isError && <Unreadable what="this screen" onRetry={refetch} />}
      </PageScroll>
    </Page>
  )
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } })
