import { useMutation } from '@tanstack/react-query'
import type { Results } from '@va/contract/screen/results'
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
import { offerUndo, storageFailure, toast } from '../ui/toast'
import { usePorts, useRelay, useStores, useTemperatureUnit } from './context'
import type { StoredViewState } from './useScreen'

type Props = Omit<ScreenToSave, 'viewState' | 'posters'> & { viewState: StoredViewState }

export function SaveScreenButton({ viewState, ...turn }: Props): ReactElement {
  const { saved } = useStores()
  const { haptic } = usePorts()
  const relay = useRelay()
  const { data: savedId } = useStored(['saved', 'ofTurn', turn.turnId], () => saved.idOfTurn(turn.turnId))
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { posters, missing } = await downloadPosters(turn.screen, relay)
      const earlier = savedId && (await saved.copyOf(savedId))
      await saved.save({ ...turn, posters, viewState: viewState.values() })
      haptic('success')
      const done = earlier ? 'Screen saved over its earlier copy' : 'Screen saved'
      const text = missing > 0 ? `${done}, but some posters are missing. Save it again when you are online.` : done
      // The earlier copy may have ticks of its own.
      if (earlier) offerUndo(text, () => saved.revertTo(earlier))
      else toast.done(text)
    },
    onError: () => toast.failed(storageFailure('save this screen')),
  })
  return (
    <Button
      small
      kind="plain"
      label="Save screen"
      accessibilityHint={savedId ? 'Replaces the copy that is already saved' : undefined}
      icon={savedId ? BookmarkCheck : Bookmark}
      busy={isPending}
      onPress={mutate}
    />
  )
}

type Shared = { screen: ScreenSpec; results: Results; viewState: ViewState }

export function ShareButtons({ screen, results, viewState }: Shared): ReactElement {
  const { copyText, shareText, region, now } = usePorts()
  const temperature = useTemperatureUnit()
  const text = (): string => screenToText(screen, { locale: region().locale, temperature, now, viewState }, results)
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
