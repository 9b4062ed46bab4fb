import type { CSSProperties, ReactElement } from 'react'
import { useColors } from '../../ui/theme'
import './Slider.css'
import type { SliderProps } from './readEntry'

/** The browser's own slider, because the library's web build cannot be worked with a keyboard. */
export function Slider({ label, value, spoken, min, max, step, onChange }: SliderProps): ReactElement {
  const { accent, hairline, card } = useColors()
  const filled = (value - min) / (max - min)
  return (
    <input
      type="range"
      className="slider"
      aria-label={label}
      aria-valuetext={spoken}
      style={{ '--accent': accent, '--track': hairline, '--card': card, '--filled': filled } as CSSProperties}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      {...{ value, min, max, step }}
    />
  )
}
