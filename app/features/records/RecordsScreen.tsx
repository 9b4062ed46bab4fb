import { useMutation } from '@tanstack/react-query'
import type { RecordKind } from '@va/contract/ask'
import { monthRange } from '@va/contract/day'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import Settings from 'lucide-react-native/icons/settings-2'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { RecordFilter } from '../../data/query/select'
import { formatCount } from '../../format/numbers'
import { formatMonth, monthOf, shiftMonth } from '../../format/time'
import { useStores, useToday } from '../../host/context'
import { useNavigator } from '../../host/routes'
import { Button, IconButton } from '../../ui/Button'
import { Card } from '../../ui/Card'
import { EmptyState } from '../../ui/EmptyState'
import { Page } from '../../ui/Page'
import { SearchField } from '../../ui/SearchField'
import { Segmented } from '../../ui/Segmented'
import { space } from '../../ui/theme'
import { toast } from '../../ui/toast'
import { CsvButtons } from './import/CsvButtons'
import { kinds } from './kinds'
import { filterOf, Filters, isNarrowed, type Narrowing } from './list/Filters'
import { MonthCard } from './list/MonthCard'
import { useMoneyMonths } from './list/MonthSheet'
import { RecordList } from './list/RecordList'
import { RecordsRehearsal } from './list/RecordsRehearsal'
import { SelectionBar } from './list/SelectionBar'
import { Totals } from './list/Totals'
import { useListed } from './list/useListed'
import { ReviewPrompt } from './review/ReviewScreen'

type NoRecordsProps = {
  tab: RecordKind
  isSearch: boolean
  month?: string
  onMonth: (month?: string) => void
  /** Absent while no filter is set. */
  onWiden?: () => void
}

function NoRecords({ tab, isSearch, month, onMonth, onWiden }: NoRecordsProps): ReactElement | null {
  const months = useMoneyMonths()
  const { icon, empty, hint } = kinds[tab]
  if (onWiden)
    return (
      <EmptyState icon={SearchX} title="Nothing matches these filters">
        {month && <Button kind="tinted" label="Look in all months" onPress={() => onMonth()} />}
        <Button kind="plain" label="Clear filters" onPress={onWiden} />
      </EmptyState>
    )
  if (isSearch) return <EmptyState icon={SearchX} title="Nothing found" hint="Try fewer words, or another tab." />
  if (tab !== 'spending' || months?.length === 0) return <EmptyState icon={icon} title={empty} hint={hint} />

  // A bank's file often ends before this month, which must not look as if nothing was imported.
  const nearest = month && (months?.find((each) => each < month) ?? months?.at(-1))
  if (!nearest) return null
  return (
    <EmptyState icon={icon} title="No spending in this month">
      <Button kind="tinted" label={`Go to ${formatMonth(nearest)}`} onPress={() => onMonth(nearest)} />
    </EmptyState>
  )
}

type Selecting = {
  selected?: ReadonlySet<string>
  select: (ids?: string[]) => void
  toggle: (id: string) => void
  selectAll: () => void
}

/** A selection ends when the list becomes another, so that nothing out of sight is ever changed. */
function useSelecting(filter: RecordFilter): Selecting {
  const { records } = useStores()
  const list = JSON.stringify(filter)
  const [held, hold] = useState<{ list: string; ids?: Set<string> }>({ list })
  if (held.list !== list) hold({ list })
  const select = (ids?: Iterable<string>): void => hold({ list, ids: ids && new Set(ids) })
  // It names no list, so that the rows need not be drawn again for one that is still being read.
  const toggle = (id: string): void =>
    hold((before) => {
      const ids = new Set(before.ids)
      if (!ids.delete(id)) ids.add(id)
      return { ...before, ids }
    })
  const finding = useMutation({
    mutationFn: () => records.ids(filter).then(select),
    onError: () => toast.failed("Couldn't read your records. Try again."),
  })
  return { selected: held.ids, select, toggle, selectAll: finding.mutate }
}

const tabs = (['spending', 'plan', 'note', 'measurement'] as RecordKind[]).map((value) => ({
  value,
  label: kinds[value].tab,
}))

export function RecordsScreen(): ReactElement {
  const navigator = useNavigator()
  const today = useToday()
  const thisMonth = monthOf(today)
  const hasMoney = Boolean(useMoneyMonths()?.length)
  const [tab, setTab] = useState<RecordKind>('spending')
  const [typed, setTyped] = useState('')
  const [narrowing, setNarrowing] = useState<Narrowing>({})
  if (!hasMoney && isNarrowed(narrowing)) setNarrowing({})
  const [elsewhere, setElsewhere] = useState<{ month?: string }>()
  const setMonth = (month?: string): void => setElsewhere(month === thisMonth ? undefined : { month })

  const search = typed.trim()
  const isMoney = tab === 'spending'
  const isFiltered = isMoney && isNarrowed(narrowing)
  const viewed = elsewhere ? elsewhere.month : thisMonth
  const month = isMoney && search === '' ? viewed : undefined
  const filter: RecordFilter = {
    ...(isMoney ? filterOf(narrowing) : { kind: tab }),
    search,
    ...(month && monthRange(month)),
  }
  const listed = useListed(
    { filter, today, withTotals: isMoney, withIncome: isMoney && search === '' && !isFiltered },
    search !== '' ? 'Found in all months' : isFiltered ? 'Filtered total' : month ? 'Month total' : 'Total',
    month ? [-1, 1].map((step) => ({ ...filter, ...monthRange(shiftMonth(month, step)) })) : undefined,
  )
  const { summary } = listed
  const { selected, select, toggle, selectAll } = useSelecting(filter)

  function add(): void {
    navigator.navigate('RecordEditor', isMoney ? { kind: narrowing.kind ?? tab, month: viewed } : { kind: tab })
    // A search or a filter would hide the new record.
    setTyped('')
    setNarrowing({})
  }

  const actions = selected ? (
    <>
      <Button small kind="plain" label="All" aria-label="Select all" onPress={selectAll} />
      <Button small kind="tinted" label="Done" onPress={() => select()} />
    </>
  ) : (
    <>
      <IconButton label="Accounts and rules" icon={Settings} onPress={() => navigator.navigate('Rules')} />
      <IconButton label="Select records" icon={ListChecks} onPress={() => select([])} />
      <IconButton kind="filled" label="Add record" icon={Plus} onPress={add} />
    </>
  )

  return (
    <Page title={selected ? `${formatCount(selected.size)} selected` : 'Records'} actions={actions}>
      <RecordList
        listed={listed}
        today={today}
        selected={selected}
        onSelect={toggle}
        header={
          <View style={styles.header}>
            <Segmented tabs label="Kind of record" options={tabs} value={tab} onChange={setTab} />
            <View style={styles.finding}>
              <SearchField label="Search records" value={typed} onChangeText={setTyped} />
              {isMoney && hasMoney && (
                <View style={styles.filters}>
                  <Filters value={narrowing} onChange={setNarrowing} />
                </View>
              )}
            </View>
            {isMoney && search === '' && (
              <MonthCard
                summary={summary}
                isFiltered={isFiltered}
                month={month}
                thisMonth={thisMonth}
                onChange={setMonth}
              />
            )}
            {isMoney && search !== '' && (
              <Card>
                <Totals label={summary.label} totals={summary.totals} />
              </Card>
            )}
            {search === '' && <CsvButtons />}
            {isMoney && search === '' && !isFiltered && <ReviewPrompt />}
          </View>
        }
        empty={
          <NoRecords
            tab={tab}
            isSearch={search !== ''}
            month={month}
            onMonth={setMonth}
            onWiden={isFiltered ? () => setNarrowing({}) : undefined}
          />
        }
      />
      {selected && <SelectionBar selected={selected} isMoney={isMoney} onDone={() => select()} />}
      <RecordsRehearsal today={today} />
    </Page>
  )
}

const styles = StyleSheet.create({
  header: { gap: space.m, paddingBottom: space.l },
  finding: { gap: 6 },
  // A chip's target is taller than its pill.
  filters: { marginBottom: -5 },
})
