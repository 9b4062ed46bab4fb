import SystemSlider from '@react-native-community/slider'
import type { ReactElement } from 'react'
import { size, useColors } from '../../ui/theme'
import type { SliderProps } from './sliderProps'

/** The system's slider holds a 32-bit float, which would turn 0.1 into 0.10000000149. So it counts whole steps. */
export function Slider({ label, value, spoken, min, max, step, onChange }: SliderProps): ReactElement {
  const colors = useColors()
  return (
    <SystemSlider
      tapToSeek
      accessibilityLabel={label}
      accessibilityValue={{ text: spoken }}
      value={Math.round((value - min) / step)}
      maximumValue={Math.max(1, Math.round((max - min) / step))}
      step={1}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={{ height: size.target }}
      onValueChange={(steps) => onChange(Math.min(max, Number((min + steps * step).toFixed(10))))}
    />
  )
}
