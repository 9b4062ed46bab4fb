import { useMutation } from '@tanstack/react-query'
import { dayOf } from '@va/contract/day'
import { useState } from 'react'
import { lockBackup } from '../../../data/backup/passphrase'
import { writeBackup } from '../../../data/backup/writeBackup'
import { RefusedFile } from '../../../data/files/files'
import { recordsRevision } from '../../../data/ledger/records'
import { usePorts, useStores } from '../../../host/context'
import { storageFailure, toast } from '../../../ui/toast'

const failure = storageFailure('make the backup')

/** `percent` is how far a backup's locking has got. */
type BackingUp = { backUp: (passphrase?: string) => void; isPending: boolean; percent: number }

export function useBackUp(onSettled?: () => void): BackingUp {
  const ports = usePorts()
  const stores = useStores()
  const [percent, setPercent] = useState(0)
  const { mutate, isPending } = useMutation({
    async mutationFn(passphrase?: string) {
      setPercent(0)
      const now = ports.now()
      const name = `visual-assistant-${dayOf(now)}`
      const revision = await stores.database.read(recordsRevision)
      const zip = await writeBackup(stores, now)
      await ports.documents.save(
        passphrase === undefined
          ? { name: `${name}.zip`, mediaType: 'application/zip', bytes: zip }
          : {
              name: `${name}.locked`,
              mediaType: 'application/octet-stream',
              bytes: await lockBackup(zip, passphrase, ports, setPercent),
            },
      )
      // A failed write costs only an early reminder.
      stores.notices.update({ backup: { at: now.toISOString(), revision } }).catch(() => {})
    },
    onError: (error) => toast.failed(error instanceof RefusedFile ? error.message : failure),
    onSettled,
  })
  return { backUp: (passphrase) => isPending || mutate(passphrase), isPending, percent }
}
