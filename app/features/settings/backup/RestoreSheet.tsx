import { useMutation, useQuery } from '@tanstack/react-query'
import { format } from 'date-fns/format'
import { useId, type ReactElement } from 'react'
import { readBackup, type Backup } from '../../../data/backup/readBackup'
import { restoreBackup, type Restored } from '../../../data/backup/restoreBackup'
import { RefusedFile } from '../../../data/files/files'
import { formatCount } from '../../../format/numbers'
import { useStores } from '../../../host/context'
import type { PickedFile } from '../../../ports'
import { Button } from '../../../ui/Button'
import { Notice } from '../../../ui/Notice'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { storageFailure, toast } from '../../../ui/toast'

const failure = storageFailure('restore, so nothing was changed')

function inWords({ records, threads, saved, budgets = 0, facts = 0 }: Restored): string {
  const counts = Object.entries({
    record: records,
    budget: budgets,
    fact: facts,
    conversation: threads,
    'saved screen': saved,
  })
  const parts = counts.flatMap(([name, count]) => (count > 0 ? formatCount(count, name) : []))
  return [parts.slice(0, -1).join(', '), parts.at(-1) ?? 'nothing in it'].filter(Boolean).join(' and ')
}

const describe = ({ createdAt, records, threads, saved }: Backup): string =>
  `Made on ${format(new Date(createdAt), 'd MMMM y')}, with ${inWords({ records: records.length, threads: threads.length, saved: saved.length })}.`

export function RestoreSheet({ file, onClose }: { file: PickedFile; onClose: () => void }): ReactElement {
  const stores = useStores()
  const reading = useQuery({ queryKey: ['backup', useId()], queryFn: () => readBackup(file), structuralSharing: false })
  const restoring = useMutation({
    mutationFn: (backup: Backup) => restoreBackup(stores, backup),
    onSuccess(restored) {
      // State still held in memory would hide the restored state, and then overwrite it.
      stores.viewStates.forget()
      onClose()
      const isAnyNew = Object.values(restored).some(Boolean)
      toast.done(isAnyNew ? `Restored ${inWords(restored)}` : 'This device already has all of that backup')
    },
  })
  const backup = reading.data
  const error = reading.error ?? restoring.error
  // The outcome is shown here, so the sheet stays until there is one.
  const close = (): void => void (restoring.isPending || onClose())

  return (
    <Sheet title={reading.isError ? "Can't use this file" : 'Restore this backup?'} onClose={close}>
      {backup && <Text>{describe(backup)}</Text>}
      {backup && (
        <Text tone="muted">
          Nothing on this device is deleted. Where both have the same thing, the newer copy stays.
        </Text>
      )}
      {error && <Notice tone="danger" text={error instanceof RefusedFile ? error.message : failure} />}
      {!reading.isError && (
        <Button
          label={backup ? 'Restore' : 'Checking the file'}
          busy={!backup || restoring.isPending}
          onPress={() => backup && restoring.mutate(backup)}
        />
      )}
      <Button kind="plain" label="Cancel" disabled={restoring.isPending} onPress={close} />
    </Sheet>
  )
}
