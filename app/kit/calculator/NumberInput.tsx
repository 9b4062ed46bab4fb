import type { CalculatorInput } from '@va/contract/kit/calculator'
import { loneMarkOf, type DecimalMark } from '@va/contract/money'
import Diff from 'lucide-react-native/icons/diff'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { readNumber } from '../../format/numbers'
import { IconButton } from '../../ui/Button'
import { Field } from '../../ui/Field'
import { Text } from '../../ui/Text'
import type { Entry } from './readEntry'

type Props = { input: CalculatorInput; entry?: Entry; mark: DecimalMark; onChange: (text: string) => void }

export function NumberInput({ input, entry, mark, onChange }: Props): ReactElement {
  const { label, unit, value: initial, min = 0 } = input
  const text = typeof entry === 'string' ? entry : String(initial).replace('.', mark)
  const value = typeof entry === 'string' ? readNumber(entry, mark) : initial
  const isStarted = /[^\s.,+-]/.test(text)
  const isGuessed = (loneMarkOf(text.trim().replace('-', '')) ?? mark) !== mark
  // A phone's decimal keypad has no minus.
  const mayBeNegative = initial < 0 || min < 0 || unit?.startsWith('°')
  return (
    <Field
      label={label}
      value={text}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      maxLength={40}
      error={value === undefined && isStarted ? `Enter a number, such as 12${mark}5.` : undefined}
      hint={isGuessed ? `Read as ${value}. For decimals, use “${mark}”.` : undefined}
      trailing={
        <>
          {unit ? (
            <Text tone="muted" style={styles.unit}>
              {unit}
            </Text>
          ) : null}
          {mayBeNegative && (
            <IconButton
              kind="tinted"
              label="Change sign"
              icon={Diff}
              onPress={() => onChange(text.startsWith('-') ? text.slice(1) : `-${text}`)}
            />
          )}
        </>
      }
      onChangeText={onChange}
    />
  )
}

const styles = StyleSheet.create({ unit: { maxWidth: '40%' } })
