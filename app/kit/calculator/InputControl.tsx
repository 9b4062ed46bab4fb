import { isSlider, type CalculatorInput } from '@va/contract/kit/calculator'
import type { DecimalMark } from '@va/contract/money'
import { clamp, formatNumber } from '@va/contract/numbers'
import { labelKeys } from '@va/contract/screen/stored'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Segmented } from '../../ui/Segmented'
import { useTextScale } from '../../ui/textScale'
import { size, space } from '../../ui/theme'
import { RichText, usePlainText } from '../markup/RichText'
import { mayBeNegative, NumberInput } from './NumberInput'
import { chosenIndex, readEntry, stepOf, type Entry } from './readEntry'
import { Slider } from './Slider'

type Props = {
  input: CalculatorInput
  entry?: Entry
  mark: DecimalMark
  /** Of the row that it stands in. */
  width: number
  onEnter: (input: CalculatorInput, entry: Entry) => void
}

/** About how wide an input must be for its label and its widest value to take one line each, in a wide font. */
function widthOf(input: CalculatorInput): number {
  const { label, options, value, max = value, unit = '' } = input
  const control = options
    ? options.reduce((sum, option) => sum + option.label.length * 10 + space.xl, 0)
    : formatNumber(max).length * 10 + unit.length * 8 + space.xl + (mayBeNegative(input) ? size.target : 0)
  return Math.max(label.length * 7, control)
}

/** One input under its label. It takes half a row where that is enough. */
export const InputControl = memo(function InputControl({
  input: marked,
  entry,
  mark,
  width,
  onEnter,
}: Props): ReactElement {
  const plain = usePlainText()
  const { options } = marked
  const input = { ...marked, label: plain(marked.label), unit: marked.unit && plain(marked.unit) }
  const isHalf = widthOf(input) * useTextScale() <= (width - space.l) / 2
  const [value, shown] = readEntry(input, entry, mark)
  const onChange = (next: Entry): void => onEnter(marked, next)

  return (
    <View style={[styles.input, isHalf ? styles.half : styles.whole]}>
      <RichText aria-hidden text={marked.label} variant="footnote" tone="muted" />
      {options ? (
        <Segmented
          label={input.label}
          options={options.map(({ label }, i) => ({ label: plain(label), value: i }))}
          value={chosenIndex(input, entry)}
          onChange={(i) => onChange(labelKeys(options)[i] ?? '')}
        />
      ) : (
        <NumberInput input={input} entry={entry} mark={mark} onChange={onChange} />
      )}
      {isSlider(input) && (
        <View style={styles.slider}>
          <Slider
            label={input.label}
            // A typed value counts as it is, even beyond the slider's ends.
            value={Number.isNaN(value) ? input.value : clamp(value, input.min, input.max)}
            start={input.value}
            spoken={shown}
            min={input.min}
            max={input.max}
            step={stepOf(input)}
            onChange={onChange}
          />
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  input: { gap: 3, flexGrow: 1, minWidth: 0 },
  half: { flexBasis: '40%' },
  whole: { flexBasis: '100%' },
  slider: { marginTop: -6, marginBottom: -10 },
})
