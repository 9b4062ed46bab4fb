import { useMutation, useQuery } from '@tanstack/react-query'
import type { ScreenSpec } from '@va/contract/screen/spec'
import BookmarkX from 'lucide-react-native/icons/bookmark-x'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Trash from 'lucide-react-native/icons/trash'
import Undo from 'lucide-react-native/icons/undo-2'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { deviceSourceOf } from '../../data/fill/fillComponent'
import { fillScreen } from '../../data/fill/fillScreen'
import type { SavedScreen } from '../../data/screens/savedStore'
import { useAsking, usePorts, useStores } from '../../host/context'
import { HostedScreen, offerFrom } from '../../host/HostedScreen'
import { useNavigator, type ScreenProps } from '../../host/routes'
import { ShareButtons } from '../../host/ScreenActions'
import { ShowWorking } from '../../host/ShowWorking'
import { useStoredViewState } from '../../host/useStoredViewState'
import { IconButton } from '../../ui/Button'
import { Chip } from '../../ui/Chip'
import { EmptyState } from '../../ui/EmptyState'
import { Unreadable } from '../../ui/Notice'
import { Page, PageScroll } from '../../ui/Page'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'
import { savedDate, useDeleteSaved } from './SavedTile'

type Props = { saved: SavedScreen; posters: Record<string, string | undefined> }

function SavedAnswer({ saved, posters }: Props): ReactElement {
  const stores = useStores()
  const ports = usePorts()
  const navigator = useNavigator()
  const remove = useDeleteSaved(saved.id)
  const asking = useAsking()
  const viewState = useStoredViewState(`saved/${saved.id}`, saved.viewState, (values) =>
    stores.saved.setViewState(saved.id, values),
  )
  // Figures filled in afresh are only ever held here, so the saved copy stays as it was.
  const [current, setCurrent] = useState<ScreenSpec>()
  const refill = useMutation({ mutationFn: async () => setCurrent(await fillScreen(saved.screen, { stores, ports })) })
  const screen = current ?? saved.screen

  const removeAndLeave = async (): Promise<void> => {
    if ((await remove()) && navigator.isFocused()) navigator.goBack()
  }

  return (
    <Page
      title={`Saved ${savedDate(saved.savedAt)}`}
      onBack={navigator.goBack}
      actions={
        <View style={styles.actions}>
          <ShareButtons screen={screen} viewState={viewState} />
          <IconButton label="Delete" icon={Trash} kind="quiet" onPress={removeAndLeave} />
        </View>
      }
    >
      <PageScroll>
        <HostedScreen
          id={saved.turnId}
          screen={screen}
          working={saved.working}
          viewState={viewState}
          savedPosters={posters}
          isNew={false}
          onAsk={(question) => asking.ask(question, { screen: saved.screen, reads: saved.reads ?? undefined })}
          onDraft={(words) => asking.draft(offerFrom(screen, saved.reads, words))}
          onRefilled={setCurrent}
          underTitle={
            saved.screen.components.some(deviceSourceOf) && (
              <View style={styles.figures}>
                <Chip
                  label={current ? 'Show saved figures' : 'Show current figures'}
                  icon={current ? Undo : RefreshCw}
                  active={current !== undefined}
                  aria-busy={refill.isPending}
                  onPress={() => (current ? setCurrent(undefined) : refill.mutate())}
                />
                <Text aria-live="polite" variant="footnote" tone="muted">
                  {current && 'As of now. Your saved copy is unchanged.'}
                </Text>
              </View>
            )
          }
        >
          <ShowWorking working={saved.working} />
        </HostedScreen>
      </PageScroll>
    </Page>
  )
}

export function SavedAnswerScreen({ route, navigation }: ScreenProps<'SavedScreen'>): ReactElement {
  const { id } = route.params
  const store = useStores().saved
  const { data, isError, refetch } = useQuery({
    queryKey: ['saved', 'screen', id],
    async queryFn() {
      const saved = await store.get(id)
      return saved ? { saved, posters: await store.posterUris(saved) } : null
    },
  })
  if (data) return <SavedAnswer key={id} {...data} />

  return (
    <Page title="Saved" onBack={navigation.goBack}>
      <PageScroll>
        {data === null && (
          <EmptyState
            icon={BookmarkX}
            title="This screen is no longer saved."
            hint="Go back to see the ones that are."
          />
        )}
        {isError && <Unreadable what="this screen" onRetry={refetch} />}
      </PageScroll>
    </Page>
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  actions: { flexDirection: 'row' },
})
