import { useRef } from 'react'
import type { PressProps } from '../../../ui/Press'

type Handlers = { onHold: () => void; onRelease: () => void; onToggle: () => void }

/** A touch browser sends its click a moment after the finger lifts. */
const clickLagMs = 300

/** A finger or a key holds the button. A screen reader cannot: its press takes no time, and toggles instead. */
export function useHold({ onHold, onRelease, onToggle }: Handlers): Partial<PressProps> {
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
