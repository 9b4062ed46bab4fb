import { clamp } from '@va/contract/numbers'
import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native'
import { radius } from '../../ui/theme'
import type { Host } from '../host'

type Props = {
  label: string
  count: number
  selected?: number
  /** Where the arrow keys start while nothing is selected. */
  resting: number
  /** What a screen reader says of the selected value, or of the resting one. */
  spoken: string
  indexAt: (x: number, y: number) => number | undefined
  onSelect: (index: number | undefined) => void
  /** With it, a tap opens a value instead of selecting it. */
  onOpen?: (index: number) => void
}

type KeyEvent = { key: string; preventDefault: () => void }

const tapSlop = 8

/** Lies over a drawing and picks one of its values: by tap, sideways drag, arrow key or a screen reader's swipe. */
export function Scrubber({ label, count, selected, resting, spoken, indexAt, onSelect, onOpen }: Props): ReactElement {
  const touch = useRef({ pageX: 0, pageY: 0, locationX: 0, locationY: 0, kind: 'tap' })
  const current = selected ?? resting
  const moveTo = (index: number): void => onSelect(clamp(index, 0, count - 1))

  // Android gives a moving touch's location within whichever view is under it, so only the first location is used.
  const touched = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): number | undefined => {
    const start = touch.current
    return indexAt(start.locationX + pageX - start.pageX, start.locationY + pageY - start.pageY)
  }

  const onMove = (event: GestureResponderEvent): void => {
    const across = Math.abs(event.nativeEvent.pageX - touch.current.pageX)
    const down = Math.abs(event.nativeEvent.pageY - touch.current.pageY)
    if (touch.current.kind === 'tap' && Math.max(across, down) > tapSlop)
      touch.current.kind = across > down ? 'scrub' : 'scroll'
    if (touch.current.kind === 'scrub') onSelect(touched(event))
  }

  const onRelease = (event: GestureResponderEvent): void => {
    if (touch.current.kind !== 'tap') return
    const index = touched(event)
    if (onOpen && index !== undefined) onOpen(index)
    else onSelect(index === selected ? undefined : index)
  }

  const onKeyDown = (event: KeyEvent): void => {
    const step = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -count, End: count }[event.key]
    if (step) moveTo(current + step)
    else if (event.key === 'Enter') onOpen?.(current)
    else if (event.key === 'Escape') onSelect(undefined)
    else return
    event.preventDefault()
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={current + 1}
      aria-valuetext={spoken}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === 'activate' ? onOpen?.(current) : moveTo(current + (actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
        touch.current = { pageX, pageY, locationX, locationY, kind: 'tap' }
      }}
      onResponderMove={onMove}
      onResponderRelease={onRelease}
      onResponderTerminationRequest={() => touch.current.kind !== 'scrub'}
      style={[StyleSheet.absoluteFill, styles.surface]}
      {...{ onKeyDown }}
    />
  )
}

/** The index of the value that the user is pointing at. Each new one is felt as a tick. */
export function useSelection(host: Host, count: number): [number | undefined, (index: number | undefined) => void] {
  const [selected, setSelected] = useState<number>()
  const select = (index: number | undefined): void => {
    if (index !== selected && index !== undefined) host.haptic('select')
    setSelected(index)
  }
  // A chart that is filled again may have fewer values.
  return [selected !== undefined && selected < count ? selected : undefined, select]
}

// A browser keeps the up-and-down drags, to scroll the page.
const styles = StyleSheet.create({
  surface: { touchAction: 'pan-y', userSelect: 'none', cursor: 'pointer', borderRadius: radius.thumbnail } as ViewStyle,
})
