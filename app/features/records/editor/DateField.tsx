import { formatDay, shiftDay, type Day } from '@va/contract/day'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePorts } from '../../../host/context'
import { Chip } from '../../../ui/Chip'
import { space, useColors, useIsDark } from '../../../ui/theme'
import { FormField, type FormControl } from './FormField'

type Props = {
  control: FormControl
  /** What the field's text means, if anything. */
  day?: Day
  today: Day
  looksAhead: boolean
  onChoose: (day: Day) => void
  onSubmit: () => void
}

/** A date to type, pick or tap. It says in words how it read the text, since `3/4` differs between countries. */
export function DateField({ control, day, today, looksAhead, onChoose, onSubmit }: Props): ReactElement {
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
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s } })
