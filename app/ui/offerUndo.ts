import { storageFailure } from './storageFailure'
import { toast } from './toast'

/** Says what was done, with Undo. Only memory may hold what it puts back, so a failure offers another try. */
export function offerUndo(text: string, undo: () => Promise<unknown>): void {
  const onPress = (): void =>
    void undo().catch(() => toast.failed(storageFailure('undo that'), { label: 'Try again', onPress }))
  toast.done(text, { label: 'Undo', onPress })
}
