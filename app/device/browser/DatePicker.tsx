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
  opacity: 0,
  pointerEvents: 'none',
}

export function DatePicker({ value, onChange, label, dark, color }: DatePickerProps): ReactElement {
  const input = useRef<HTMLInputElement>(null)
  return (
    <div style={{ position: 'relative' }}>
      <DateButton label={label} color={color} onPress={() => input.current?.showPicker()} />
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
