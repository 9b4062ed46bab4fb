import { useMutation } from '@tanstack/react-query'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import type { ReactElement } from 'react'
import { useStored } from '../data/db/useStored'
import type { ScreenToSave } from '../data/saved/createSavedStore'
import { downloadPosters } from '../data/saved/downloadPosters'
import { Button } from '../ui/Button'
import { storageFailure, toast } from '../ui/toast'
import { usePorts, useRelay, useStores } from './context'
import type { StoredViewState } from './useStoredViewState'

type Props = Omit<ScreenToSave, 'viewState' | 'posters'> & { viewState: StoredViewState }

export function SaveScreenButton({ viewState, ...turn }: Props): ReactElement {
  const { saved } = useStores()
  const { haptic } = usePorts()
  const relay = useRelay()
  const { data: isSaved } = useStored(['saved', 'has', turn.turnId], () => saved.has(turn.turnId))
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { posters, missing } = await downloadPosters(turn.screen, relay)
      await saved.save({ ...turn, posters, viewState: viewState.values() })
      haptic('success')
      if (missing > 0) toast.done('Screen saved, but some posters are missing. Save it again when you are online.')
      else toast.done(isSaved ? 'Screen saved over its earlier copy' : 'Screen saved')
    },
    onError: () => toast.failed(storageFailure('save this screen')),
  })
  return (
    <Button
      small
      kind="plain"
      label="Save screen"
      accessibilityHint={isSaved ? 'Replaces the copy that is already saved' : undefined}
      icon={isSaved ? BookmarkCheck : Bookmark}
      busy={isPending}
      onPress={mutate}
    />
  )
}
