import { useQuery } from '@tanstack/react-query'
import BookmarkX from 'lucide-react-native/icons/bookmark-x'
import type { ReactElement } from 'react'
import { useStores } from '../../host/context'
import type { ScreenProps } from '../../host/routes'
import { EmptyState } from '../../ui/EmptyState'
import { Unreadable } from '../../ui/Notice'
import { Page, PageScroll } from '../../ui/Page'
import { SavedAnswer } from './SavedAnswer'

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
