import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { dayOf, startOf } from '@va/contract/day'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import type { DatePickerProps } from '../../ports'
import { DateButton } from '../DateButton'

export function DatePicker({ value, onChange, label, dark, color }: DatePickerProps): ReactElement {
  const picker = {
    mode: 'date',
    value: startOf(value),
    onValueChange: (_: unknown, date: Date) => onChange(dayOf(date)),
  } as const

  return Platform.OS === 'ios' ? (
    <DateTimePicker
      {...picker}
      display="compact"
      accessibilityLabel={label}
      accentColor={color}
      themeVariant={dark ? 'dark' : 'light'}
    />
  ) : (
    <DateButton label={label} color={color} onPress={() => DateTimePickerAndroid.open(picker)} />
  )
}
