import { useQuery } from '@tanstack/react-query'
import BookmarkX from 'lucide-react-native/icons/bookmark-x'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useStores } from '../../context'
import type { ScreenProps } from '../../routes'
import { IconButton } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { Page, PageScroll } from '../../ui/Page'
import { Unreadable } from '../../ui/Unreadable'
import { SavedAnswer } from './SavedAnswer'
import { savedDate } from './savedDate'
import { useDeleteSaved } from './useDeleteSaved'

export function SavedAnswerScreen({ route, navigation }: ScreenProps<'SavedScreen'>): ReactElement {
  const { id } = route.params
  const store = useStores().saved
  const remove = useDeleteSaved(id)
  const { data, isError, refetch } = useQuery({
    queryKey: ['saved', 'screen', id],
    async queryFn() {
      const saved = await store.get(id)
      return saved ? { saved, posters: await store.posterUris(saved) } : null
    },
  })
  const removeAndLeave = async (): Promise<void> => {
    if ((await remove()) && navigation.isFocused()) navigation.goBack()
  }

  return (
    <Page
      title={data ? `Saved ${savedDate(data.saved.savedAt)}` : 'Saved'}
      onBack={navigation.goBack}
      actions={data && <IconButton label="Delete" icon={Trash} kind="quiet" onPress={removeAndLeave} />}
    >
      <PageScroll>
        {data && <SavedAnswer key={id} {...data} />}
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
