import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react'
import {
  StyleSheet,
  type NativeTouchEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native'
import { MotionPressable, transition, useReduceMotion } from './motion'

export type PressProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  /** What a screen reader says. It starts with the visible words, so that voice control finds it. */
  label: string
  onPress?: () => void
  style?: StyleProp<ViewStyle>
  children?: ReactNode
  ref?: Ref<View>
}

type KeyEvent = { key: string; preventDefault: () => void }
type PressEvent = { timeStamp?: number; nativeEvent?: NativeTouchEvent & { detail?: number } }

const slowestDoubleClickMs = 1000

/** Anything that can be pressed. */
export function Press({
  label,
  role = 'button',
  style,
  disabled,
  onPress,
  onPressIn,
  onPressOut,
  ...rest
}: PressProps): ReactElement {
  const [isPressed, setPressed] = useState(false)
  const isStill = useReduceMotion()
  const pressedAt = useRef(-Infinity)
  // When a click changes the screen, the second half of a double click lands on whatever is there now.
  const press = ({ nativeEvent, timeStamp = 0 }: PressEvent = {}): void => {
    const clicks = nativeEvent?.detail ?? 1
    if (clicks > 1 && timeStamp - pressedAt.current > slowestDoubleClickMs) return
    pressedAt.current = timeStamp
    onPress?.()
  }
  // A browser presses only buttons with the space bar.
  const onKeyDown = (event: KeyEvent): void => {
    if (event.key !== ' ' || disabled) return
    event.preventDefault()
    onPress?.()
  }
  return (
    <MotionPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && press}
      onPressIn={(event) => {
        setPressed(true)
        onPressIn?.(event)
      }}
      onPressOut={(event) => {
        setPressed(false)
        onPressOut?.(event)
      }}
      style={[
        styles.resting,
        style,
        isPressed && styles.dimmed,
        isPressed && !isStill && styles.shrunk,
        disabled && styles.disabled,
      ]}
      {...(role !== 'button' && role !== 'link' && { onKeyDown })}
      {...rest}
    />
  )
}

const doubleTapMs = 500

/** Gives a function that runs an action, unless it is the second half of a double tap. */
export function useSingleTap(): (action: () => void) => void {
  const tappedAt = useRef(-Infinity)
  return (action) => {
    if (performance.now() - tappedAt.current < doubleTapMs) return
    tappedAt.current = performance.now()
    action()
  }
}

const styles = StyleSheet.create({
  resting: transition(100, 'opacity', 'transform'),
  dimmed: { opacity: 0.7 },
  shrunk: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
})
