import { formatDay, shiftDay, type Day } from '@va/contract/day'
import { currencies } from '@va/contract/money'
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { ScrollView, StyleSheet, View } from 'react-native'
import type { FieldName, RecordForm } from '../../../data/ledger/form/recordForm'
import { fold } from '../../../format/words'
import { usePorts } from '../../../host/context'
import { Chip } from '../../../ui/Chip'
import { Field } from '../../../ui/Field'
import { useIsLargeText } from '../../../ui/layout'
import { size, space, useColors, useIsDark } from '../../../ui/theme'

const most = 8

/** One line of currencies, narrowed as the user types. It keeps its height, so the form never jumps. */
function Currencies({ control, usual }: { control: FormControl; usual: string[] }): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ name: 'currency', control })
  const typed = fold(value.trim())
  const isSettled = typed === '' || usual.slice(0, most).some((each) => fold(each) === typed)
  const offered = isSettled
    ? usual
    : [...new Set([...usual, ...currencies])].filter((each) => fold(each).includes(typed))
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.days}
    >
      {offered.slice(0, most).map((each) => (
        <Chip key={each} label={each} active={fold(each) === typed} onPress={() => onChange(each)} />
      ))}
    </ScrollView>
  )
}

export type FormControl = Control<RecordForm>
type FormFieldProps = ComponentProps<typeof Field> & { name: FieldName; control: FormControl }

export function FormField({ name, control, ...rest }: FormFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name, control })
  return <Field ref={ref} value={value} error={error?.message} onChangeText={onChange} {...rest} />
}

type MoneyFieldsProps = { control: FormControl; usual: string[]; onSubmit: () => void }

export function MoneyFields({ control, usual, onSubmit }: MoneyFieldsProps): ReactElement {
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
      <Currencies control={control} usual={usual} />
    </View>
  )
}

type DateFieldProps = {
  control: FormControl
  /** What the field's text means, if anything. */
  day?: Day
  today: Day
  looksAhead: boolean
  onChoose: (day: Day) => void
  onSubmit: () => void
}

/** A date to type, pick or tap. It says in words how it read the text, since `3/4` differs between countries. */
export function DateField({
  control,
  day,
  today,
  looksAhead,
  onChoose,
  onSubmit,
  children,
}: PropsWithChildren<DateFieldProps>): ReactElement {
  const { DatePicker } = usePorts()
  const { accent } = useColors()
  const dark = useIsDark()
  const near = { Today: today, ...(looksAhead ? { Tomorrow: shiftDay(today, 1) } : { Yesterday: shiftDay(today, -1) }) }
  return (
    <View>
      <FormField
        name="date"
        label="Date"
        control={control}
        hint={day ? formatDay(day, 'EEEE d MMMM y') : `Such as ${today}`}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
        trailing={<DatePicker label="Pick a day" value={day ?? today} dark={dark} color={accent} onChange={onChoose} />}
      />
      <View style={styles.chips}>
        {Object.entries(near).map(([label, each]) => (
          <Chip key={label} label={label} active={each === day} onPress={() => onChoose(each)} />
        ))}
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  days: { minHeight: size.target, gap: space.s },
  group: { gap: space.xs },
  pair: { gap: space.m },
  line: { flexDirection: 'row' },
  amount: { flex: 5 },
  currency: { flex: 3 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
})
