import type { ReactElement } from 'react'
import { Button } from '../../ui/Button'
import { Notice } from '../../ui/Notice'

export function Unreadable({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Notice tone="danger" text="Couldn't read your records. Nothing has been changed.">
      <Button small kind="tinted" label="Try again" onPress={onRetry} />
    </Notice>
  )
}
