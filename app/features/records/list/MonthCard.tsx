import { formatAmount } from '@va/contract/money'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatMonth, shiftMonth } from '../../../format/time'
import { useNavigator } from '../../../host/routes'
import { IconButton } from '../../../ui/Button'
import { Card, Divider } from '../../../ui/Card'
import { Icon } from '../../../ui/Icon'
import { Press } from '../../../ui/Press'
import { Text } from '../../../ui/Text'
import { size, space } from '../../../ui/theme'
import { MonthSheet } from './MonthSheet'
import { Totals } from './Totals'
import type { Summary } from './useListed'

function IncomeAndBudgets({ income = [] }: Pick<Summary, 'income'>): ReactElement {
  const navigator = useNavigator()
  return (
    <View style={[styles.line, styles.foot, income.length === 0 && styles.centred]}>
      {income.length > 0 && (
        <Text variant="secondary" tone="muted" style={styles.income}>
          {'Income '}
          <Text variant="secondary" tone="success" strong tabular>
            {income.map(({ amount, currency }) => formatAmount(amount, currency)).join(' · ')}
          </Text>
        </Text>
      )}
      <Press label="Budgets" style={styles.name} onPress={() => navigator.navigate('Budgets')}>
        <Text variant="secondary" tone="accent" strong>
          Budgets
        </Text>
        <Icon of={ChevronRight} size={16} tone="accent" />
      </Press>
    </View>
  )
}

/** With no `month`, it stands for all of them. */
type Props = {
  summary: Summary
  isFiltered: boolean
  month?: string
  thisMonth: string
  onChange: (month?: string) => void
}

export function MonthCard({ summary, isFiltered, month, thisMonth, onChange }: Props): ReactElement {
  const [isChoosing, setChoosing] = useState(false)
  const name = month ? formatMonth(month) : 'All months'
  return (
    <Card flush>
      <View style={styles.top}>
        <View style={[styles.line, !month && styles.centred]}>
          {month && (
            <IconButton label="Previous month" icon={ChevronLeft} onPress={() => onChange(shiftMonth(month, -1))} />
          )}
          <Press label={`${name}, choose a month`} style={styles.name} onPress={() => setChoosing(true)}>
            <Text variant="headline" style={styles.text}>
              {name}
            </Text>
            <Icon of={ChevronDown} size={16} tone="muted" />
          </Press>
          {month && (
            <IconButton label="Next month" icon={ChevronRight} onPress={() => onChange(shiftMonth(month, 1))} />
          )}
        </View>
        <Totals label={summary.label} totals={summary.totals} />
      </View>
      {!isFiltered && <Divider />}
      {!isFiltered && <IncomeAndBudgets income={summary.income} />}
      {isChoosing && (
        <MonthSheet month={month} thisMonth={thisMonth} onChoose={onChange} onClose={() => setChoosing(false)} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  top: { padding: space.xs, paddingBottom: space.m },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  centred: { justifyContent: 'center' },
  name: { flexShrink: 1, minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1, textAlign: 'center' },
  foot: { flexWrap: 'wrap', columnGap: space.s, paddingStart: space.l, paddingEnd: space.m },
  income: { flexShrink: 1, paddingVertical: space.s },
})
