import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { Button } from './Button'
import { Notice } from './Notice'
import { Sheet } from './Sheet'
import { Text } from './Text'
import { storageFailure } from './toast'

type Props = {
  title: string
  /** What will go, with counts. */
  message: string
  confirmLabel?: string
  onConfirm: () => Promise<void>
  describeFailure?: (error: Error) => string
  onClose: () => void
}

/** The step before something that cannot be undone. It stays open, and says why, if that fails. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel = 'Delete',
  onConfirm,
  describeFailure,
  onClose,
}: Props): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm, onSuccess: onClose })
  return (
    <Sheet title={title} isBusy={isPending} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      {error && <Notice tone="danger" text={describeFailure?.(error) ?? storageFailure('delete')} />}
      <Button kind="danger" label={confirmLabel} busy={isPending} onPress={mutate} />
      <Button kind="plain" label="Cancel" disabled={isPending} onPress={onClose} />
    </Sheet>
  )
}
