import SystemSlider from '@react-native-community/slider'
import type { ReactElement } from 'react'
import { size, useColors } from '../../ui/theme'
import type { SliderProps } from './readEntry'

/** The library builds a list of its notches at every render, and no finger can tell more of them apart. */
const mostNotches = 1000

/** The system's slider holds a 32-bit float, which would turn 0.1 into 0.10000000149. So it counts whole notches. */
export function Slider({ label, value, start, spoken, min, max, step, onChange }: SliderProps): ReactElement {
  const colors = useColors()
  const steps = Math.max(1, Math.round((max - min) / step))
  // A power of ten keeps the values round.
  const stepsPerNotch = 10 ** Math.max(0, Math.ceil(Math.log10(steps / mostNotches)))
  const lastNotch = Math.ceil(steps / stepsPerNotch)
  const notchOf = (exact: number): number =>
    exact >= max ? lastNotch : Math.round((exact - min) / step / stepsPerNotch)

  function valueAt(notch: number): number {
    // The start may lie between notches. The nearest one leads back to it, unless that is an end.
    if (notch === notchOf(start) && notch > 0 && notch < lastNotch) return start
    return Math.min(max, Number((min + Math.min(steps, notch * stepsPerNotch) * step).toFixed(10)))
  }

  return (
    <SystemSlider
      tapToSeek
      accessibilityLabel={label}
      accessibilityValue={{ text: spoken }}
      value={notchOf(value)}
      maximumValue={lastNotch}
      step={1}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={{ height: size.target }}
      onValueChange={(notch) => onChange(valueAt(notch))}
    />
  )
}
