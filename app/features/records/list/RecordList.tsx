import { formatDay, shiftDay, type Day } from '@va/contract/day'
import { isSameJson } from '@va/contract/json'
import { formatAmount, toAmount } from '@va/contract/money'
import { memo, useDeferredValue, type ComponentProps, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { shallow } from 'zustand/shallow'
import { useStoredPages } from '../../../data/db/useStored'
import { summedKinds, type Cursor, type Listing, type RecordPage } from '../../../data/ledger/browsing'
import type { UserRecord } from '../../../data/ledger/userRecord'
import { useStores } from '../../../host/context'
import { CardSlice } from '../../../ui/Card'
import { emblemSize } from '../../../ui/Emblem'
import { List } from '../../../ui/List'
import { Unreadable } from '../../../ui/Notice'
import { layout } from '../../../ui/Page'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { useAccounts } from '../pickers'
import { RecordRow } from './RecordRow'

type Props = Listing & {
  header: ReactElement
  empty: ReactElement
  /** Absent unless rows are being selected. */
  selected?: ReadonlySet<string>
  onSelect?: (id: string) => void
}

/** Lines with the same `section` share a card, under that heading and its `total`. */
type Line = { record: UserRecord; section: string; total?: string }

function nameOf(day: Day, today: Day): string {
  if (day === today) return 'Today'
  if (day === shiftDay(today, -1)) return 'Yesterday'
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'EEEE d MMM' : 'EEE d MMM y')
}

function linesOf({ records, days }: RecordPage, { filter, today }: Listing): Line[] {
  if (!days)
    return records.map((record) => ({
      record,
      section: record.kind !== 'plan' ? '' : record.date < today && !record.repeat ? 'Past' : 'Upcoming',
    }))
  const isIncome = summedKinds(filter).includes('income')
  const headingOf = (day: Day): Omit<Line, 'record'> => ({
    section: nameOf(day, today),
    total: days[day]
      ?.map(
        ({ amount, currency }) =>
          (isIncome || amount < 0 ? '+' : '') + formatAmount(toAmount(Math.abs(amount)), currency),
      )
      .join(' · '),
  })
  const headings: Record<Day, Omit<Line, 'record'>> = {}
  return records.map((record) => ({ record, ...(headings[record.date] ??= headingOf(record.date)) }))
}

type PlacedLine = Line & { opensCard: boolean; closesCard: boolean }

const inCards = (lines: Line[]): PlacedLine[] =>
  lines.map((line, i) => ({
    ...line,
    opensCard: line.section !== lines[i - 1]?.section,
    closesCard: line.section !== lines[i + 1]?.section,
  }))

type LineProps = PlacedLine & ComponentProps<typeof RecordRow>

/** Each write reads the records afresh, so they are compared by value. */
const LineView = memo(
  function LineView({ section, total, opensCard, closesCard, ...row }: LineProps): ReactElement {
    return (
      <View style={layout.column}>
        {opensCard && section !== '' && (
          <View style={styles.heading}>
            <Text heading={2} variant="secondary" strong tone="muted">
              {section}
            </Text>
            <Text variant="secondary" tone="muted" tabular style={styles.total}>
              {total}
            </Text>
          </View>
        )}
        <CardSlice
          isFirst={opensCard}
          isLast={closesCard}
          dividerInset={emblemSize + 2 * space.m}
          style={closesCard && styles.last}
        >
          <RecordRow {...row} />
        </CardSlice>
      </View>
    )
  },
  ({ record, ...before }, { record: next, ...after }) => shallow(before, after) && isSameJson(record, next),
)

const rowsUnderHeader = 7

/** Reads a page at a time and draws only the rows in view, so its cost does not grow with the records. */
export function RecordList({ header, empty, selected, onSelect, ...listing }: Props): ReactElement {
  const { records } = useStores()
  const accounts = useAccounts()
  const insets = useSafeAreaInsets()
  const { pages, isError, isStale, readMore, retry } = useStoredPages(['records', 'pages', listing], {
    async read(cursor?: Cursor) {
      const page = await records.browse(listing, cursor)
      return { of: JSON.stringify(listing.filter), lines: linesOf(page, listing), next: page.next }
    },
    next: (page) => page.next,
  })
  const lines = inCards(pages?.flatMap((page) => page.lines) ?? [])
  const { today } = listing
  // The list holds three screenfuls. Those after the first follow a change of selection once it is painted.
  const selectedBelow = useDeferredValue(selected)

  const renderLine = ({ item, index }: { item: PlacedLine; index: number }): ReactElement => (
    <LineView
      {...item}
      today={today}
      account={accounts.find(({ id }) => id === item.record.accountId)?.name}
      isSelected={(index < rowsUnderHeader ? selected : selectedBelow)?.has(item.record.id)}
      onSelect={onSelect}
    />
  )

  return (
    <List
      data={lines}
      // Another listing starts with only the rows in view.
      dataKey={pages?.[0]?.of}
      keyExtractor={({ record }) => record.id}
      renderItem={renderLine}
      // A line also changes with its account's name and the selection.
      extraData={renderLine}
      estimatedItemSize={72}
      recycleItems
      onEndReached={readMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={<View style={layout.column}>{header}</View>}
      ListFooterComponent={
        <View style={[layout.column, { paddingBottom: insets.bottom + space.xl }]}>
          {isError && <Unreadable what="your records" onRetry={retry} />}
          {pages && !isError && !isStale && lines.length === 0 && empty}
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingHorizontal: space.l,
    paddingBottom: space.s,
  },
  total: { flexShrink: 1 },
  last: { marginBottom: space.l },
})
