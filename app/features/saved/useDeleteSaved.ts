import { usePorts, useStores } from '../../context'
import type { SavedCopy, SavedStore } from '../../data/saved/createSavedStore'
import { storageFailure } from '../../ui/storageFailure'
import { toast } from '../../ui/toast'

/** The copy exists nowhere else, so a failure offers another try. */
function undo(saved: SavedStore, copy: SavedCopy): void {
  saved.restore(copy).catch(() =>
    toast.failed("Couldn't bring the screen back. Free some space on this device.", {
      label: 'Try again',
      onPress: () => undo(saved, copy),
    }),
  )
}

/** Deletes a saved screen, offers to undo that, and tells whether it is gone. */
export function useDeleteSaved(id: string): () => Promise<boolean> {
  const { saved } = useStores()
  const { haptic } = usePorts()
  return () =>
    saved.remove(id).then(
      (copy) => {
        haptic('select')
        if (copy) toast.done('Screen deleted', { label: 'Undo', onPress: () => undo(saved, copy) })
        return true
      },
      () => {
        toast.failed(storageFailure('delete this screen'))
        return false
      },
    )
}
