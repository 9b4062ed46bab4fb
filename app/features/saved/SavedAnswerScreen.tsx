import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import BookmarkX from 'lucide-react-native/icons/bookmark-x'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Trash from 'lucide-react-native/icons/trash'
import Undo from 'lucide-react-native/icons/undo-2'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { resolve } from '../../data/query/resolve'
import type { SavedScreen } from '../../data/screens/savedStore'
import type { LivingScreen } from '../../data/screens/versions'
import { versionName } from '../../data/screens/screens'
import { useAsking, usePorts, useRelay, useStores, useToday } from '../../host/context'
import { HostedScreen, offerFrom, useOutdated, useStoredViewState } from '../../host/HostedScreen'
import { useNavigator, type ScreenProps } from '../../host/routes'
import { PinButton, ScreenAction, ShareButtons } from '../../host/ScreenActions'
import { ShowWorking } from '../../host/ShowWorking'
import { ChangeByHand, WithChanges } from '../../host/Versions'
import { Chip } from '../../ui/Chip'
import { EmptyState } from '../../ui/EmptyState'
import { AboveKeyboard, FormScroll } from '../../ui/keyboard'
import { Unreadable } from '../../ui/Notice'
import { layout, Page, PageScroll } from '../../ui/Page'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'
import { storageFailure, toast } from '../../ui/toast'
import { savedDate, useDeleteSaved } from './SavedTile'

type Props = { saved: SavedScreen; posters: Record<string, string | undefined> }

function SavedAnswer({ saved, posters }: Props): ReactElement {
  const stores = useStores()
  const ports = usePorts()
  const relay = useRelay()
  const navigator = useNavigator()
  const remove = useDeleteSaved(saved)
  const asking = useAsking()
  const queries = useQueryClient()
  const insets = useSafeAreaInsets()
  const today = useToday()
  const { screen } = saved
  const viewState = useStoredViewState(saved.id, saved.viewState)
  const isOutdated = useOutdated(saved.id, screen, saved.results).length > 0
  // Its tile shows its state too.
  useEffect(() => () => void queries.invalidateQueries({ queryKey: ['saved', 'pages'] }), [queries])

  // Set while current figures show. They follow every change to the records, and are never stored.
  const [chosen, setChosen] = useState<Record<string, { category: string }>>()
  const { data, isFetching } = useQuery({
    queryKey: ['records', 'current', versionName(saved.id, saved), today, chosen],
    queryFn: chosen
      ? () => resolve(screen, { stores, ports, relay }, today, { ...saved.results, ...chosen })
      : skipToken,
    placeholderData: keepPreviousData,
  })
  const current = chosen && data
  const results = current ?? saved.results
  const showCurrent = ([id]: string[], category?: string): void =>
    setChosen({ ...chosen, ...(id && category && { [id]: { category } }) })

  const [isBusy, setBusy] = useState(false)
  const [openedAt] = useState(() => ports.now().toISOString())
  const living = { screen, results: saved.results, changes: saved.changes, viewState, isBusy, store }
  function store(version: LivingScreen): void {
    stores.saved
      .change(saved.id, version)
      .then(() => stores.viewStates.set(saved.id, version.viewState))
      .catch(() =>
        toast.failed(storageFailure('save that change'), { label: 'Try again', onPress: () => store(version) }),
      )
  }

  const removeAndLeave = async (): Promise<void> => {
    if ((await remove()) && navigator.isFocused()) navigator.goBack()
  }

  return (
    <Page
      title={`Saved ${savedDate(saved.savedAt)}`}
      onBack={navigator.goBack}
      actions={
        <View style={styles.actions}>
          <PinButton id={saved.turnId} threadId={null} />
          <ShareButtons screen={screen} results={results} viewState={viewState} />
          <ScreenAction label="Delete" icon={Trash} onPress={removeAndLeave} />
        </View>
      }
    >
      <AboveKeyboard>
        <FormScroll style={layout.rest} contentContainerStyle={[layout.column, styles.content]}>
          {!screen.title.trim() && saved.title !== '' && (
            <Text heading={2} variant="cell" tone="muted" selectable>
              {saved.title}
            </Text>
          )}
          <WithChanges living={living} since={openedAt}>
            <HostedScreen
              id={saved.turnId}
              screen={screen}
              results={results}
              working={saved.working}
              viewState={viewState}
              savedPosters={posters}
              isNew={false}
              onAsk={(question) => asking.ask(question, { savedId: saved.id, reads: saved.reads ?? undefined })}
              onDraft={(words) => asking.draft(offerFrom(screen, saved.reads, words), saved.id)}
              onResolve={showCurrent}
              underTitle={
                Object.keys(results).length > 0 && (
                  <View style={styles.figures}>
                    <Chip
                      label={current ? 'Show saved figures' : 'Show current figures'}
                      icon={current ? Undo : RefreshCw}
                      active={current !== undefined}
                      aria-busy={isFetching}
                      onPress={() => setChosen(chosen ? undefined : {})}
                    />
                    <Text aria-live="polite" variant="footnote" tone="muted">
                      {current
                        ? 'As of now. Your saved copy is unchanged.'
                        : isOutdated && 'Your records have changed since.'}
                    </Text>
                  </View>
                )
              }
            >
              <ShowWorking working={saved.working} actions={<ChangeByHand living={living} />} />
            </HostedScreen>
          </WithChanges>
        </FormScroll>
        <asking.SavedBar savedId={saved.id} onBusy={setBusy} />
      </AboveKeyboard>
      <View style={{ height: insets.bottom }} />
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
  content: { gap: space.s, paddingTop: space.s, paddingBottom: space.xxl },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  actions: { flexDirection: 'row' },
})
