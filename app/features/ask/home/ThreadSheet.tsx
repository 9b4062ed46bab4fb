import { useMutation, useQueryClient } from '@tanstack/react-query'
import { limits } from '@va/contract/limits'
import { countCharacters } from '@va/contract/text'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { listIsRead } from '../../../data/db/useStored'
import type { ThreadSummary } from '../../../data/turns/listThreads'
import { useStores } from '../../../host/context'
import { Button } from '../../../ui/Button'
import { Field } from '../../../ui/Field'
import { Notice } from '../../../ui/Notice'
import { Sheet } from '../../../ui/Sheet'
import { offerUndo, storageFailure } from '../../../ui/toast'

type Props = { thread: ThreadSummary; onClose: () => void }

/** A little longer than the toast that offers Undo. */
const undoMs = 10_000
const most = limits.threadTitleCharacters

export function ThreadSheet({ thread: { id, title }, onClose }: Props): ReactElement {
  const { threads } = useStores()
  const queries = useQueryClient()
  const [name, setName] = useState(title)
  const error = countCharacters(name.trim()) > most ? `Use at most ${most} characters.` : undefined
  const canRename = !error && name.trim() !== '' && name.trim() !== title
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (change: () => Promise<void>) => change(),
    onSuccess: onClose,
  })

  async function rename(): Promise<void> {
    await threads.rename(id, name)
    offerUndo('Conversation renamed', () => threads.rename(id, title))
  }

  async function remove(): Promise<void> {
    await threads.hide(id)
    // If this fails or the app closes first, the next launch finishes the job.
    const purge = setTimeout(() => threads.purge(id).catch(() => {}), undoMs)
    const undo = (): Promise<unknown> => {
      clearTimeout(purge)
      return threads.unhide(id)
    }
    // The sheet and the row then go in the same frame.
    await listIsRead(queries)
    offerUndo('Conversation deleted', undo, title)
  }

  return (
    <Sheet title="Conversation" onClose={onClose}>
      <Field
        label="Name"
        value={name}
        error={error}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={() => canRename && mutate(rename)}
      />
      {isError && <Notice tone="danger" text={storageFailure('save that')} />}
      <Button kind="tinted" label="Rename" disabled={!canRename || isPending} onPress={() => mutate(rename)} />
      <Button kind="danger" icon={Trash} label="Delete" disabled={isPending} onPress={() => mutate(remove)} />
    </Sheet>
  )
}
