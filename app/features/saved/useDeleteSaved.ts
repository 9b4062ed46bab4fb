import { usePorts, useStores } from '../../host/context'
import { offerUndo, storageFailure, toast } from '../../ui/toast'

/** Deletes a saved screen, offers to undo that, and tells whether it is gone. */
export function useDeleteSaved(id: string): () => Promise<boolean> {
  const { saved } = useStores()
  const { haptic } = usePorts()
  return () =>
    saved.remove(id).then(
      (copy) => {
        haptic('select')
        if (copy) offerUndo('Screen deleted', () => saved.restore(copy))
        return true
      },
      () => {
        toast.failed(storageFailure('delete this screen'))
        return false
      },
    )
}
