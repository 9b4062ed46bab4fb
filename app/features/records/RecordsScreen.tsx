import type { RecordKind } from '@va/contract/ask'
import { monthRange } from '@va/contract/day'
import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../data/db/useStored'
import type { RecordFilter } from '../../data/query/select'
import { useStores, useToday } from '../../host/context'
import { useNavigator } from '../../host/routes'
import { Button, IconButton } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { EmptyState } from '../../ui/EmptyState'
import { Page } from '../../ui/Page'
import { SearchField } from '../../ui/SearchField'
import { Segmented } from '../../ui/Segmented'
import { space } from '../../ui/theme'
import { CsvButtons } from './import/CsvButtons'
import { kinds } from './kinds'
import { MonthCard } from './list/MonthCard'
import { useSpendingMonths } from './list/MonthSheet'
import { RecordList } from './list/RecordList'
import { Totals } from './list/Totals'
import { formatMonth, monthOf } from './months'

function SearchTotals({ search }: { search: string }): ReactElement | null {
  const { records } = useStores()
  const { data } = useStored(['records', 'searchTotals', search], () => records.totals({ search }))
  if (data?.length === 0) return null
  return (
    <Card>
      <Totals label="Found in all months" totals={data} />
    </Card>
  )
}

type Props = { kind: RecordKind; isSearch: boolean; month: string; onMonth: (month: string) => void }

function NoRecords({ kind, isSearch, month, onMonth }: Props): ReactElement | null {
  const months = useSpendingMonths()
  const { icon, empty, hint } = kinds[kind]
  if (isSearch) return <EmptyState icon={SearchX} title="Nothing found" hint="Try fewer words, or another tab." />
  if (kind !== 'spending' || months?.length === 0) return <EmptyState icon={icon} title={empty} hint={hint} />

  // A bank's file often ends before this month, which must not look as if nothing was imported.
  const nearest = months?.find((each) => each < month) ?? months?.at(-1)
  if (!nearest) return null
  return (
    <EmptyState icon={icon} title="No spending in this month">
      <Button kind="tinted" label={`Go to ${formatMonth(nearest)}`} onPress={() => onMonth(nearest)} />
    </EmptyState>
  )
}

const tabs = (['spending', 'plan', 'note'] as RecordKind[]).map((value) => ({ value, label: kinds[value].tab }))

export function RecordsScreen(): ReactElement {
  const { records } = useStores()
  const navigator = useNavigator()
  const today = useToday()
  const thisMonth = monthOf(today)
  const [kind, setKind] = useState<RecordKind>('spending')
  const [typed, setTyped] = useState('')
  const [otherMonth, setOtherMonth] = useState<string>()
  const month = otherMonth ?? thisMonth
  const setMonth = (chosen: string): void => setOtherMonth(chosen === thisMonth ? undefined : chosen)

  const search = typed.trim()
  const isByMonth = kind === 'spending' && search === ''
  const filter: RecordFilter = { kind, search, ...(isByMonth && monthRange(month)) }

  function add(): void {
    // A search would hide the new record.
    setTyped('')
    navigator.navigate('RecordEditor', { kind, month })
  }

  return (
    <Page title="Records" actions={<IconButton kind="filled" label="Add record" icon={Plus} onPress={add} />}>
      <RecordList
        today={today}
        source={{ key: [filter, today], read: (slice) => records.browse(filter, slice) }}
        header={
          <View style={styles.header}>
            <Segmented tabs label="Kind of record" options={tabs} value={kind} onChange={setKind} />
            <SearchField label="Search records" value={typed} onChangeText={setTyped} />
            {isByMonth && <MonthCard month={month} thisMonth={thisMonth} onChange={setMonth} />}
            {kind === 'spending' && !isByMonth && <SearchTotals search={search} />}
            {search === '' && <CsvButtons />}
          </View>
        }
        empty={<NoRecords kind={kind} isSearch={search !== ''} month={month} onMonth={setMonth} />}
      />
    </Page>
  )
}

const styles = StyleSheet.create({ header: { gap: space.m, paddingBottom: space.m } })
