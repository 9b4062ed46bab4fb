import { isDay } from '@va/contract/day'
import { useRef, type CSSProperties, type ReactElement } from 'react'
import type { DatePickerProps } from '../../ports'
import { DateButton } from '../DateButton'

/** Unseen, but laid over the button so that the browser's calendar opens beside it. */
const anchor: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  appearance: 'none',
  opacity: 0,
  height: '100%',
  // iOS zooms in on a field with smaller text.
  fontSize: 16,
  // Only iOS knows this property. There the finger lands on the field itself, which is sure to open the picker.
  pointerEvents: CSS.supports('-webkit-touch-callout', 'none') ? 'auto' : 'none',
}

/** On iOS `showPicker` does nothing, and it is focus that brings the picker up. */
function openPicker(input: HTMLInputElement): void {
  input.showPicker?.()
  // Inside `:is`, a browser that does not know `:open` answers false and does not throw.
  if (!input.matches(':is(:open)')) input.focus()
}

export function DatePicker({ value, onChange, label, dark, color }: DatePickerProps): ReactElement {
  const input = useRef<HTMLInputElement>(null)
  return (
    <div style={{ position: 'relative' }}>
      <DateButton label={label} color={color} onPress={() => input.current && openPicker(input.current)} />
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={value}
        onChange={({ target }) => isDay(target.value) && onChange(target.value)}
        style={{ ...anchor, colorScheme: dark ? 'dark' : 'light' }}
      />
    </div>
  )
}
