import { useIsFocused } from '@react-navigation/native'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import Square from 'lucide-react-native/icons/square'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { IconButton } from '../../../ui/Button'
import { animation, MotionView, useReduceMotion } from '../../../ui/motion'
import { radius, themedStyles } from '../../../ui/theme'
import { MicOffSheet, ServerNoticeSheet } from './MicSheets'
import { useDictation } from './useDictation'
import { useHold } from './useHold'
import { useMicrophoneAccess } from './useMicrophoneAccess'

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
