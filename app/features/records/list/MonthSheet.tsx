import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import { formatMonth } from '../../../format/time'
import { useStores } from '../../../host/context'
import { Chip } from '../../../ui/Chip'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'

export function useMoneyMonths(): string[] | undefined {
  const { records } = useStores()
  return useStored(['records', 'months'], records.months).data
}

type Props = { month?: string; thisMonth: string; onChoose: (month?: string) => void; onClose: () => void }

/** This month and every month with records, by year. */
export function MonthSheet({ month, thisMonth, onChoose, onClose }: Props): ReactElement {
  const months = [...new Set([...(useMoneyMonths() ?? []), thisMonth])].sort()
  const years = [...new Set(months.map((each) => each.slice(0, 4)))].reverse()
  const choose = (chosen?: string): void => {
    onChoose(chosen)
    onClose()
  }
  return (
    <Sheet title="Choose a month" onClose={onClose}>
      <Chip label="All months" active={!month} onPress={() => choose()} />
      {years.map((year) => (
        <View key={year}>
          <Text heading={3} variant="secondary" strong tone="muted">
            {year}
          </Text>
          <View style={styles.chips}>
            {months
              .filter((each) => each.startsWith(year))
              .map((each) => (
                <Chip
                  key={each}
                  label={formatMonth(each, 'MMM y')}
                  text={formatMonth(each, 'MMM')}
                  active={each === month}
                  style={styles.chip}
                  onPress={() => choose(each)}
                />
              ))}
          </View>
        </View>
      ))}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  chip: { minWidth: '22%' },
})
