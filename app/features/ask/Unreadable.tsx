import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { PageScroll } from '../../ui/Page'

export function Unreadable({ what, onRetry }: { what: string; onRetry: () => void }): ReactElement {
  return (
    <PageScroll>
      <EmptyState icon={CircleAlert} title={`Couldn't read ${what}`} hint="Nothing has been changed or deleted.">
        <Button kind="tinted" label="Try again" onPress={onRetry} />
      </EmptyState>
    </PageScroll>
  )
}
