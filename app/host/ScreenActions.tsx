import { useMutation } from '@tanstack/react-query'
import type { Results } from '@va/contract/screen/results'
import type { ScreenSpec } from '@va/contract/screen/spec'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import Copy from 'lucide-react-native/icons/copy'
import Pin from 'lucide-react-native/icons/pin'
import PinOff from 'lucide-react-native/icons/pin-off'
import Share from 'lucide-react-native/icons/share'
import { useRef, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useStored } from '../data/db/useStored'
import { downloadPosters, type ScreenToSave } from '../data/screens/savedStore'
import type { PinTarget } from '../data/today/pins'
import { screenToText } from '../kit/screenToText'
import type { ViewState } from '../kit/viewState'
import { Icon, type Glyph } from '../ui/Icon'
import { Press, type PressProps } from '../ui/Press'
import { Text } from '../ui/Text'
import { radius, size, space } from '../ui/theme'
import { offerUndo, storageFailure, toast } from '../ui/toast'
import { usePorts, useRelay, useStores, useTemperatureUnit } from './context'
import type { StoredViewState } from './HostedScreen'
import { useDonePlans } from './reminders'

type ActionProps = Omit<PressProps, 'children'> & { icon: Glyph; text?: string; active?: boolean }

/** One of the small, quiet actions that follow a screen. */
export function ScreenAction({ icon, text, active, ...press }: ActionProps): ReactElement {
  const tone = active ? 'accent' : 'muted'
  return (
    <Press style={styles.action} {...press}>
      <Icon of={icon} size={17} tone={tone} />
      {text && (
        <Text variant="footnote" tone={tone}>
          {text}
        </Text>
      )}
    </Press>
  )
}

/** In a narrower window, the row of actions has no room for the word "Save". Share takes one target more. */
const roomyWindow = 368

type Props = Omit<ScreenToSave, 'viewState' | 'posters'> & { viewState: StoredViewState; changedAt?: string }

export function SaveScreenButton({ viewState, changedAt = '', ...turn }: Props): ReactElement {
  const { saved } = useStores()
  const { haptic, shareText } = usePorts()
  const relay = useRelay()
  const { width } = useWindowDimensions()
  const { data: savedId } = useStored(['saved', 'ofTurn', turn.turnId], () => saved.idOfTurn(turn.turnId))
  // A copy from before the last edit must not pass for this version.
  const { data: isBehind } = useStored(['saved', 'isBehind', savedId, changedAt], async () =>
    savedId && changedAt ? ((await saved.get(savedId))?.savedAt ?? '') < changedAt : false,
  )
  const isSaved = Boolean(savedId) && !isBehind
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { posters, missing } = await downloadPosters(turn.screen, relay)
      const earlier = savedId && (await saved.copyOf(savedId))
      await saved.save({ ...turn, posters, viewState: viewState.values() })
      haptic('success')
      const done = earlier ? 'Screen saved over its earlier copy' : 'Screen saved'
      const text = missing > 0 ? `${done}, but some pictures are missing. Save it again when you are online.` : done
      // The earlier copy may have ticks of its own.
      if (earlier) offerUndo(text, () => saved.revertTo(earlier))
      else toast.done(text)
    },
    onError: () => toast.failed(storageFailure('save this screen')),
  })
  return (
    <ScreenAction
      label="Save screen"
      text={width >= roomyWindow + (shareText ? size.target : 0) ? 'Save' : undefined}
      active={isSaved}
      accessibilityHint={savedId ? 'Replaces the copy that is already saved' : undefined}
      icon={isSaved ? BookmarkCheck : Bookmark}
      disabled={isPending}
      onPress={mutate}
    />
  )
}

/** The second tap would take back the first. */
const doubleTapMs = 400

export function PinButton({ onUnpinned, ...target }: PinTarget & { onUnpinned?: () => void }): ReactElement {
  const { pins } = useStores()
  const { haptic } = usePorts()
  const { data: isPinned } = useStored(['pins', 'has', target], () => pins.has(target))
  const pressedAt = useRef(-Infinity)
  const { mutate } = useMutation({
    async mutationFn() {
      if (performance.now() - pressedAt.current < doubleTapMs) return
      pressedAt.current = performance.now()
      if (isPinned) {
        offerUndo('Unpinned from Home', await pins.unpin(target.id))
        onUnpinned?.()
        return
      }
      await pins.pin(target)
      haptic('success')
      toast.done('Pinned to Home')
    },
    onError: () => toast.failed(storageFailure('save that')),
  })
  return (
    <ScreenAction
      label={isPinned ? 'Unpin from Home' : 'Pin to Home'}
      icon={isPinned ? PinOff : Pin}
      active={isPinned}
      onPress={mutate}
    />
  )
}

type Shared = { screen: ScreenSpec; results: Results; viewState: ViewState }

export function ShareButtons({ screen, results, viewState }: Shared): ReactElement {
  const { copyText, shareText, region, now } = usePorts()
  const temperature = useTemperatureUnit()
  const parts = Object.values(results).flatMap(({ parts }) => parts)
  const donePlans = useDonePlans(parts.flatMap(({ coverage }) => coverage.plans ?? []))
  const text = (): string =>
    screenToText(screen, { locale: region().locale, temperature, now, viewState, donePlans }, results)
  const copy = (): Promise<void> =>
    copyText(text()).then(
      () => toast.done('Copied'),
      () => toast.failed("Couldn't copy. Allow access to the clipboard and try again."),
    )
  return (
    <>
      <ScreenAction label="Copy as text" icon={Copy} onPress={copy} />
      {shareText && (
        <ScreenAction
          label="Share"
          icon={Share}
          onPress={() => shareText(text()).catch(() => toast.failed("Couldn't share. Copy it instead."))}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  action: {
    minWidth: size.target,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.control,
  },
})
