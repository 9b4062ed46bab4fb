import { useMutation } from '@tanstack/react-query'
import { dayOf } from '@va/contract/day'
import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import { useState, type ReactElement } from 'react'
import { writeBackup } from '../../../data/backup/writeBackup'
import { RefusedFile } from '../../../data/files/files'
import { usePorts, useStores } from '../../../host/context'
import type { PickedFile } from '../../../ports'
import { Group } from '../../../ui/Group'
import { storageFailure, toast } from '../../../ui/toast'
import { ActionRow } from '../rows'
import { RestoreSheet } from './RestoreSheet'

const footer =
  'All that you keep lives on this device only. A backup is one file of it, with no sign-in or consent. It is not encrypted, so keep it somewhere private.'
const failure = storageFailure('make the backup')

export function useBackUp(onSettled?: () => void): { backUp: () => void; isPending: boolean } {
  const { documents, now } = usePorts()
  const stores = useStores()
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const name = `visual-assistant-${dayOf(now())}.zip`
      await documents.save({ name, mediaType: 'application/zip', bytes: await writeBackup(stores, now()) })
    },
    onError: (error) => toast.failed(error instanceof RefusedFile ? error.message : failure),
    onSettled,
  })
  return { backUp: () => isPending || mutate(), isPending }
}

export function BackupRows(): ReactElement {
  const { documents } = usePorts()
  const [file, setFile] = useState<PickedFile>()
  const { backUp, isPending } = useBackUp()
  const choose = (): void => void documents.pick('backup').then(setFile, () => toast.failed("Couldn't open that file."))

  return (
    <>
      <Group title="Your data" footer={footer}>
        <ActionRow icon={Archive} title={isPending ? 'Backing up…' : 'Back up'} onPress={backUp} />
        <ActionRow icon={ArchiveRestore} title="Restore a backup" onPress={choose} />
      </Group>
      {file && <RestoreSheet file={file} onClose={() => setFile(undefined)} />}
    </>
  )
}
