import { currencies } from '@va/contract/money'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsLargeText } from '../../../ui/layout'
import { space } from '../../../ui/theme'
import { FormField, type FormControl } from './FormField'
import { Suggestions } from './Suggestions'

type Props = { control: FormControl; usual: string[]; onSubmit: () => void }

export function MoneyFields({ control, usual, onSubmit }: Props): ReactElement {
  const fitsOneLine = !useIsLargeText()
  const shared = { control, enterKeyHint: 'done', onSubmitEditing: onSubmit } as const
  return (
    <View style={styles.group}>
      <View style={[styles.pair, fitsOneLine && styles.line]}>
        <View style={fitsOneLine && styles.amount}>
          <FormField name="amount" label="Amount" placeholder="0.00" inputMode="decimal" {...shared} />
        </View>
        <View style={fitsOneLine && styles.currency}>
          <FormField name="currency" label="Currency" autoCapitalize="characters" autoCorrect={false} {...shared} />
        </View>
      </View>
      <Suggestions name="currency" control={control} usual={usual} others={currencies} />
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  pair: { gap: space.m },
  line: { flexDirection: 'row' },
  amount: { flex: 5 },
  currency: { flex: 3 },
})
