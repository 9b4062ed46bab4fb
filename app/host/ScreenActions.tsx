import { useMutation } from '@tanstack/react-query'
import type { ScreenSpec } from '@va/contract/screen/spec'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import Copy from 'lucide-react-native/icons/copy'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { useStored } from '../data/db/useStored'
import { downloadPosters, type ScreenToSave } from '../data/screens/savedStore'
import { screenToText } from '../kit/screenToText'
import type { ViewState } from '../kit/viewState'
import { Button, IconButton } from '../ui/Button'
import { storageFailure, toast } from '../ui/toast'
import { usePorts, useRelay, useStores, useTemperatureUnit } from './context'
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

export function ShareButtons({ screen, viewState }: { screen: ScreenSpec; viewState: ViewState }): ReactElement {
  const { copyText, shareText, region, now } = usePorts()
  const temperature = useTemperatureUnit()
  const text = (): string => screenToText(screen, { locale: region().locale, temperature, now, viewState })
  const copy = (): Promise<void> =>
    copyText(text()).then(
      () => toast.done('Copied'),
      () => toast.failed("Couldn't copy. Allow access to the clipboard and try again."),
    )
  return (
    <>
      <IconButton label="Copy as text" icon={Copy} kind="quiet" onPress={copy} />
      {shareText && (
        <IconButton
          label="Share"
          icon={Share}
          kind="quiet"
          onPress={() => shareText(text()).catch(() => toast.failed("Couldn't share. Copy it instead."))}
        />
      )}
    </>
  )
}
