import type { RecordKind } from '@va/contract/ask'
import { monthRange } from '@va/contract/day'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { RecordFilter } from '../../data/records/recordFilter'
import { useStores, useToday } from '../../host/context'
import { useNavigator } from '../../host/routes'
import { IconButton } from '../../ui/Button'
import { Page } from '../../ui/Page'
import { SearchField } from '../../ui/SearchField'
import { Segmented } from '../../ui/Segmented'
import { space } from '../../ui/theme'
import { CsvButtons } from './import/CsvButtons'
import { kinds } from './kinds'
import { MonthCard } from './list/MonthCard'
import { NoRecords } from './list/NoRecords'
import { RecordList } from './list/RecordList'
import { SearchTotals } from './list/SearchTotals'
import { monthOf } from './months'

const tabs = (Object.keys(kinds) as RecordKind[]).map((value) => ({ value, label: kinds[value].tab }))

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
