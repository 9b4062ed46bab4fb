import type { ReactElement } from 'react'
import { Button } from './Button'
import { Notice } from './Notice'

export function Unreadable({ what, onRetry }: { what: string; onRetry: () => void }): ReactElement {
  return (
    <Notice tone="danger" text={`Couldn't read ${what}. Nothing has been changed.`}>
      <Button small kind="tinted" label="Try again" onPress={onRetry} />
    </Notice>
  )
}
