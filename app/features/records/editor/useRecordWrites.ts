import { useMutation } from '@tanstack/react-query'
import type { RecordFields } from '../../../data/records/userRecord'
import { usePorts, useStores } from '../../../host/context'
import { offerUndo, storageFailure, toast } from '../../../ui/toast'
import { kinds } from '../kinds'
import { formatMonth, monthOf } from '../months'

type RecordWrites = { store: (fields: RecordFields) => void; remove: () => void; isBusy: boolean }

/** Saves or deletes one record, and says how that went. Spending outside `shownMonth` says where it can be found. */
export function useRecordWrites(id: string, shownMonth: string, onDone: () => void): RecordWrites {
  const { records } = useStores()
  const { haptic } = usePorts()

  const saving = useMutation({
    mutationFn: (fields: RecordFields) => records.save(id, fields),
    onError: () => toast.failed("Couldn't save — your entry is kept in the form."),
    onSuccess(_, { kind, date }) {
      const isElsewhere = kind === 'spending' && monthOf(date) !== shownMonth
      toast.done(`${kinds[kind].saved}${isElsewhere ? ` in ${formatMonth(monthOf(date))}` : ''}`)
      haptic('success')
      onDone()
    },
  })

  const removing = useMutation({
    mutationFn: () => records.remove(id),
    onError: () => toast.failed(storageFailure('delete')),
    onSuccess(removed) {
      if (removed) offerUndo('Record deleted', removed.undo)
      onDone()
    },
  })

  return { store: saving.mutate, remove: removing.mutate, isBusy: saving.isPending || removing.isPending }
}
