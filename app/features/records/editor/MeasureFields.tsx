import type { ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import type { RecordForm } from '../../../data/ledger/form/recordForm'
import { listTrackers } from '../../../data/query/names'
import { fold } from '../../../format/words'
import { useStores } from '../../../host/context'
import { Chip, ChipRow } from '../../../ui/Chip'
import { space } from '../../../ui/theme'
import { FormField } from './fields'

type Props = { control: Control<RecordForm>; onChoose: (name: string, unit: string) => void; onSubmit: () => void }

const mostOffered = 8

/** The trackers that the name may mean, then a measurement's value and unit. */
export function MeasureFields({ control, onChoose, onSubmit }: Props): ReactElement {
  const { database } = useStores()
  const typed = useWatch({ control, name: 'title' }).trim()
  const { data: trackers = [] } = useStored(['records', 'trackers'], () => database.read(listTrackers))
  const offered = trackers.filter(({ title }) => fold(title).includes(fold(typed))).slice(0, mostOffered)
  const field = { control, placeholder: 'Optional', autoCorrect: false, onSubmitEditing: onSubmit }
  return (
    <>
      {offered.length > 0 && (
        <ChipRow style={styles.names}>
          {offered.map(({ title, unit }) => (
            <Chip key={title} label={title} active={title === typed} onPress={() => onChoose(title, unit ?? '')} />
          ))}
        </ChipRow>
      )}
      <View style={styles.fields}>
        <View style={styles.value}>
          {/* A phone's decimal keypad has no minus sign. */}
          <FormField name="value" label="Value" keyboardType="numbers-and-punctuation" {...field} />
        </View>
        <View style={styles.unit}>
          <FormField name="unit" label="Unit" autoCapitalize="none" {...field} />
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  names: { marginVertical: -space.s },
  fields: { flexDirection: 'row', gap: space.m },
  value: { flex: 3 },
  unit: { flex: 2 },
})
