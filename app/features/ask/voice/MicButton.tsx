import { useIsFocused } from '@react-navigation/native'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import Square from 'lucide-react-native/icons/square'
import { useRef, useState, type ReactElement } from 'react'
import { Platform, View } from 'react-native'
import { usePorts } from '../../../host/context'
import { Button, IconButton } from '../../../ui/Button'
import { animation, MotionView, useReduceMotion } from '../../../ui/motion'
import type { PressProps } from '../../../ui/Press'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { radius, themedStyles } from '../../../ui/theme'
import { useDictation, useMicrophoneAccess, type MicrophoneAccess } from './useDictation'

type Handlers = { onHold: () => void; onRelease: () => void; onToggle: () => void }

/** A touch browser sends its click a moment after the finger lifts. */
const clickLagMs = 300

/** A finger or a key holds the button. A screen reader cannot: its press takes no time, and toggles instead. */
function useHold({ onHold, onRelease, onToggle }: Handlers): Partial<PressProps> {
  const wasHeld = useRef(false)
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)

  function after(milliseconds: number, action: () => void): void {
    clearTimeout(timer.current)
    timer.current = setTimeout(action, milliseconds)
  }

  return {
    onPressIn() {
      wasHeld.current = false
      after(0, () => {
        wasHeld.current = true
        onHold()
      })
    },
    onPressOut() {
      if (wasHeld.current) onRelease()
      after(clickLagMs, () => {
        wasHeld.current = false
      })
    },
    onPress() {
      // After a quick tap, a phone reports the press before it reports that the finger has lifted.
      if (wasHeld.current) onRelease()
      else onToggle()
      wasHeld.current = false
    },
    onAccessibilityTap: onToggle,
    // A thumb that drifts, a list that scrolls and a browser's long-press menu must not end the hold.
    pressRetentionOffset: 200,
    cancelable: false,
    onLongPress() {},
  }
}

type Props = { text: string; onChangeText: (text: string) => void; disabled?: boolean }

export function MicButton({ text, onChangeText, disabled = false }: Props): ReactElement {
  const styles = useStyles()
  const isStill = useReduceMotion()
  const isFocused = useIsFocused()
  const access = useMicrophoneAccess()
  const [sheet, setSheet] = useState<'notice' | 'off'>()
  const [isLatched, setLatched] = useState(false)
  const isUsable = !access.isOff && access.permission !== 'unavailable'

  const { isListening, start, stop } = useDictation({
    text,
    onChangeText,
    access,
    isAllowed: isUsable && isFocused && !disabled,
    onNeedsNotice: () => setSheet('notice'),
  })
  const press = (latches: boolean) => (): void => {
    setLatched(latches)
    if (isListening) stop()
    else start()
  }
  const hold = useHold({ onHold: press(false), onRelease: stop, onToggle: press(true) })
  const showsStop = isListening && isLatched

  return (
    <>
      {/* A tap on the disabled button still gets to hear why. */}
      <View onStartShouldSetResponder={() => !isUsable && !disabled} onResponderRelease={() => setSheet('off')}>
        {isListening && <MotionView style={[styles.halo, !isStill && styles.pulsing]} />}
        <IconButton
          label={showsStop ? 'Stop dictation' : 'Hold to talk'}
          accessibilityHint={isListening ? undefined : 'Or double-tap to start, and again to stop'}
          {...{ 'aria-pressed': isListening }}
          icon={showsStop ? Square : isUsable ? Mic : MicOff}
          kind={isListening ? 'danger' : 'quiet'}
          disabled={disabled || !isUsable}
          style={!isUsable && styles.untouchable}
          {...hold}
        />
      </View>
      {sheet === 'notice' && <ServerNoticeSheet access={access} onClose={() => setSheet(undefined)} />}
      {sheet === 'off' && <MicOffSheet access={access} onClose={() => setSheet(undefined)} />}
    </>
  )
}

type SheetProps = { access: MicrophoneAccess; onClose: () => void }

const speechService = Platform.select({
  ios: "Apple's speech service",
  android: "your phone's speech service, usually Google's,",
  default: "your browser's speech service",
})

function ServerNoticeSheet({ access, onClose }: SheetProps): ReactElement {
  const accept = (): void => {
    access.acceptServer()
    onClose()
  }
  return (
    <Sheet title="Before you dictate" onClose={onClose}>
      <Text tone="muted">
        Your voice may be sent to {speechService} to be turned into text. Visual Assistant keeps no recording, and you
        can edit the words before you send them.
      </Text>
      <Button label="Continue" onPress={accept} />
      <Button kind="plain" label="Not now" onPress={onClose} />
    </Sheet>
  )
}

function MicOffSheet({ access, onClose }: SheetProps): ReactElement {
  const { openSystemSettings } = usePorts().links
  const closing = (action: () => Promise<unknown>) => (): void => {
    onClose()
    void action()
  }
  if (access.permission === 'unavailable') {
    return (
      <Sheet title="Dictation isn't available here" onClose={onClose}>
        <Text tone="muted">
          There is no speech recognition to use. Your keyboard may have a dictation key of its own.
        </Text>
      </Sheet>
    )
  }
  return (
    <Sheet title="Turn on the microphone" onClose={onClose}>
      <Text tone="muted">
        {openSystemSettings
          ? 'To dictate, allow Visual Assistant the microphone and speech recognition in system settings.'
          : "To dictate, allow the microphone for this site in your browser's settings."}
      </Text>
      {access.permission === 'denied' && <Button label="Allow microphone" onPress={closing(access.request)} />}
      {openSystemSettings && <Button kind="tinted" label="Open settings" onPress={closing(openSystemSettings)} />}
    </Sheet>
  )
}

const useStyles = themedStyles((colors) => ({
  // Wide enough to show round the thumb that covers the button.
  halo: {
    position: 'absolute',
    inset: -12,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
    opacity: 0.2,
    pointerEvents: 'none',
  },
  pulsing: animation(700, { transform: 'scale(0.8)' }, { transform: 'scale(1)' }, true),
  untouchable: { pointerEvents: 'none' },
}))
