import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import { useStores } from '../../../host/context'
import { IconButton } from '../../../ui/Button'
import { Card } from '../../../ui/Card'
import { Icon } from '../../../ui/Icon'
import { Press } from '../../../ui/Press'
import { Text } from '../../../ui/Text'
import { size, space } from '../../../ui/theme'
import { formatMonth, shiftMonth } from '../months'
import { MonthSheet } from './MonthSheet'
import { Totals } from './Totals'

type Props = { month: string; thisMonth: string; onChange: (month: string) => void }

export function MonthCard({ month, thisMonth, onChange }: Props): ReactElement {
  const { records } = useStores()
  const { data } = useStored(['records', 'monthTotals', month], () => records.monthTotals(month))
  const [isChoosing, setChoosing] = useState(false)
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <IconButton label="Previous month" icon={ChevronLeft} onPress={() => onChange(shiftMonth(month, -1))} />
        <Press label={`${formatMonth(month)}, choose a month`} style={styles.name} onPress={() => setChoosing(true)}>
          <Text variant="headline" style={styles.text}>
            {formatMonth(month)}
          </Text>
          <Icon of={ChevronDown} size={16} tone="muted" />
        </Press>
        <IconButton label="Next month" icon={ChevronRight} onPress={() => onChange(shiftMonth(month, 1))} />
      </View>
      <Totals label="Month total" totals={data} />
      {isChoosing && (
        <MonthSheet month={month} thisMonth={thisMonth} onChoose={onChange} onClose={() => setChoosing(false)} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.xs, paddingHorizontal: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  name: { flexShrink: 1, minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1, textAlign: 'center' },
})
