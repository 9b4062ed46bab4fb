import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import type { DayRange } from '@va/contract/day'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import type { Imported } from '../../../data/import/storeImport'
import { loadPayees } from '../../../data/payees/payees'
import { usePorts } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import type { PickedFile } from '../../../ports'
import { toast } from '../../../ui/toast'

type Session = { chosen?: { id: string; file: PickedFile }; last?: Imported & { period?: DayRange } }
type Actions = { update: (change: Session) => void; chooseFile: () => Promise<void> }

const queryKey = ['importSession']

/** What Records and the preview hand each other. It stays in memory, since a route can carry only plain values. */
export function useImportSession(): Session & Actions {
  const { documents, newId } = usePorts()
  const navigator = useNavigator()
  const client = useQueryClient()
  const { data } = useQuery<Session>({ queryKey, queryFn: skipToken, gcTime: Infinity, structuralSharing: false })
  const update = (change: Session): void =>
    void client.setQueryData<Session>(queryKey, (old) => ({ ...old, ...change }))

  // A browser may go offline before its service worker has stored the lists. The import itself tries again.
  useEffect(() => void (Platform.OS === 'web' && loadPayees().catch(() => {})), [])

  async function chooseFile(): Promise<void> {
    // The lists are made ready while the user looks for the file.
    loadPayees().catch(() => {})
    const file = await documents.pick('csv').catch(() => toast.failed("Couldn't open that file."))
    if (!file) return
    update({ chosen: { id: newId(), file } })
    navigator.navigate('Import')
  }

  return { ...data, update, chooseFile }
}
