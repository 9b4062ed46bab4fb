import { useQuery } from '@tanstack/react-query'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { usePorts, useStores } from '../../host/context'
import type { ScreenProps } from '../../host/routes'
import { EmptyState } from '../../ui/EmptyState'
import { Unreadable } from '../../ui/Notice'
import { Page, PageScroll } from '../../ui/Page'
import { EditorForm } from './editor/EditorForm'
import { startEditing } from './editor/startEditing'

export function RecordEditorScreen({ route, navigation }: ScreenProps<'RecordEditor'>): ReactElement {
  const { records } = useStores()
  const ports = usePorts()
  // Read once, and not again after each write: the form belongs to the user from then on.
  const { data, isError, refetch } = useQuery({
    queryKey: ['editor', route.key, route.params],
    queryFn: () => startEditing(route.params, records, ports),
  })
  if (data && data !== 'gone') return <EditorForm key={data.id} {...data} month={route.params?.month} />
  return (
    <Page title="Record" onBack={navigation.goBack}>
      <PageScroll>
        {isError && <Unreadable what="your records" onRetry={refetch} />}
        {data && <EmptyState icon={SearchX} title="This record is no longer here" hint="Go back to see the others." />}
      </PageScroll>
    </Page>
  )
}
