import type { CalculatorInput } from '@va/contract/kit/calculator'
import type { DecimalMark } from '@va/contract/money'
import { labelKeys } from '@va/contract/screen/stored'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { directionOf, useIsLargeText } from '../../ui/layout'
import { Segmented } from '../../ui/Segmented'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'
import { NumberInput } from './NumberInput'
import { chosenIndex, readEntry, stepOf, type Entry } from './readEntry'
import { Slider } from './Slider'

type Props = {
  input: CalculatorInput
  entry?: Entry
  mark: DecimalMark
  onEnter: (input: CalculatorInput, entry: Entry) => void
}

export const InputControl = memo(function InputControl({ input, entry, mark, onEnter }: Props): ReactElement {
  const { label, options, min, max } = input
  const isLargeText = useIsLargeText()
  const onChange = (next: Entry): void => onEnter(input, next)
  const caption = (
    <Text aria-hidden variant="secondary" strong tone="muted" style={styles.caption}>
      {label}
    </Text>
  )

  if (options) {
    const choices = options.map((option, i) => ({ label: option.label, value: i }))
    return (
      <View style={styles.choice}>
        {caption}
        <Segmented
          label={label}
          options={choices}
          value={chosenIndex(input, entry)}
          onChange={(i) => onChange(labelKeys(options)[i] ?? '')}
        />
      </View>
    )
  }
  if (min === undefined || max === undefined)
    return <NumberInput input={input} entry={entry} mark={mark} onChange={onChange} />

  const [value, shown] = readEntry(input, entry, mark)
  return (
    <View style={styles.slider}>
      <View style={!isLargeText && [styles.line, directionOf(label)]}>
        {caption}
        <Text aria-hidden strong tabular style={!isLargeText && styles.value}>
          {shown}
        </Text>
      </View>
      <Slider
        label={label}
        value={value}
        start={input.value}
        spoken={shown}
        min={min}
        max={max}
        step={stepOf(input)}
        onChange={onChange}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  choice: { gap: 6 },
  slider: { marginTop: space.xs, marginBottom: -space.s },
  line: { alignItems: 'flex-end', justifyContent: 'space-between', gap: space.m },
  caption: { flexShrink: 1, minWidth: 0 },
  value: { maxWidth: '60%', flexShrink: 0 },
})
