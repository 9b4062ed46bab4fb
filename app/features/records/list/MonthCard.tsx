import { formatAmount, toAmount } from '@va/contract/money'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import { summedKinds } from '../../../data/ledger/browsing'
import type { RecordFilter } from '../../../data/query/select'
import { formatMonth, shiftMonth } from '../../../format/time'
import { useStores } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { IconButton } from '../../../ui/Button'
import { Card, Divider } from '../../../ui/Card'
import { Icon } from '../../../ui/Icon'
import { Press } from '../../../ui/Press'
import { Text } from '../../../ui/Text'
import { size, space } from '../../../ui/theme'
import { MonthSheet } from './MonthSheet'
import { Totals } from './Totals'

type Figures = { label: string; filter: RecordFilter }

/** What the list under it comes to. */
export function ListTotals({ label, filter }: Figures): ReactElement {
  const { records } = useStores()
  // The label is read with the figures, so that it never stands under those of the filter before.
  const { data } = useStored(['records', 'listTotals', label, filter], async () => {
    const kind = summedKinds(filter)
    if (kind.length === 0) return { label, totals: await records.transferTotals(filter) }
    const totals = await records.totals({ ...filter, kind })
    if (kind.includes('spending')) return { label, totals }
    return {
      label,
      totals: totals.map(({ currency, amount, count }) => ({ currency, count, amount: toAmount(Math.abs(amount)) })),
    }
  })
  return <Totals label={label} {...data} />
}

function IncomeAndBudgets({ filter }: { filter: RecordFilter }): ReactElement {
  const { records } = useStores()
  const navigator = useNavigator()
  const { data = [] } = useStored(['records', 'income', filter], () => records.totals({ ...filter, kind: 'income' }))
  return (
    <View style={[styles.line, styles.foot, data.length === 0 && styles.centred]}>
      {data.length > 0 && (
        <Text variant="secondary" tone="muted" style={styles.income}>
          {'Income '}
          <Text variant="secondary" tone="success" strong tabular>
            {data.map(({ amount, currency }) => formatAmount(amount, currency)).join(' · ')}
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
  filter: RecordFilter
  isFiltered: boolean
  month?: string
  thisMonth: string
  onChange: (month?: string) => void
}

export function MonthCard({ filter, isFiltered, month, thisMonth, onChange }: Props): ReactElement {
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
        <ListTotals label={isFiltered ? 'Filtered total' : month ? 'Month total' : 'Total'} filter={filter} />
      </View>
      {!isFiltered && <Divider />}
      {!isFiltered && <IncomeAndBudgets filter={filter} />}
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
