import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Page, PageScroll } from './Page'

type Props = { title: string; hint: string; onRetry: () => void }

/** Stands in for the whole app when it cannot go on. */
export function StoppedPage({ title, hint, onRetry }: Props): ReactElement {
  return (
    <Page title="Visual Assistant">
      <PageScroll>
        <EmptyState icon={CircleAlert} title={title} hint={hint}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </PageScroll>
    </Page>
  )
}
