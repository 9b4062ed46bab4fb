import type { LegendListRef } from '@legendapp/list/react-native'
import { useScrollToTop } from '@react-navigation/native'
import { formatDay, isDay, shiftDay, type Day } from '@va/contract/day'
import { memo, useEffect, useRef, useState, type ComponentProps, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { byValueOf } from '../../../kit/growth'
import { CardSlice } from '../../../ui/Card'
import { emblemSize } from '../../../ui/Emblem'
import { afterPaint } from '../../../ui/later'
import { List } from '../../../ui/List'
import { Unreadable } from '../../../ui/Notice'
import { layout } from '../../../ui/Page'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { useAccounts } from '../pickers'
import { RecordRow } from './RecordRow'
import type { Listed, PlacedLine } from './useListed'

type Props = {
  listed: Listed
  today: Day
  header: ReactElement
  empty: ReactElement
  /** Absent unless rows are being selected. */
  selected?: ReadonlySet<string>
  onSelect?: (id: string) => void
}

function nameOf(day: Day, today: Day): string {
  if (day === today) return 'Today'
  if (day === shiftDay(today, -1)) return 'Yesterday'
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'EEEE d MMM' : 'EEE d MMM y')
}

type LineProps = PlacedLine & ComponentProps<typeof RecordRow>

/** Each write reads the records afresh, so they are compared by value. */
export const LineView = memo(function LineView({
  section,
  total,
  opensCard,
  closesCard,
  ...row
}: LineProps): ReactElement {
  return (
    <View style={layout.column}>
      {opensCard && section !== '' && (
        <View style={styles.heading}>
          <Text heading={2} variant="secondary" strong tone="muted">
            {isDay(section) ? nameOf(section, row.today) : section}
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
}, byValueOf('record'))

const keyOf = ({ record }: PlacedLine): string => record.id

/** Draws only the rows in and near the window, so its cost does not grow with the records. */
export function RecordList({ listed, today, header, empty, selected, onSelect }: Props): ReactElement {
  const { of, lines, isEmpty, isError, readMore, retry } = listed
  const accounts = useAccounts()
  const insets = useSafeAreaInsets()
  const list = useRef<LegendListRef>(null)
  useScrollToTop(list)
  const inView = useRef({ start: 0, end: Infinity })
  // Most rows lie outside the window. They follow a change once it has been painted.
  const latest = { lines, selected }
  const [painted, setPainted] = useState(latest)
  useEffect(() => afterPaint(() => setPainted({ lines, selected })), [lines, selected])

  function renderLine({ item, index }: { item: PlacedLine; index: number }): ReactElement {
    const { start, end } = inView.current
    const before = painted.lines[index]
    const canWait = (index < start || index > end) && before?.record.id === item.record.id
    const line = canWait ? before : item
    return (
      <LineView
        {...line}
        today={today}
        account={accounts.find(({ id }) => id === line.record.accountId)?.name}
        isSelected={(canWait ? painted : latest).selected?.has(line.record.id)}
        onSelect={onSelect}
      />
    )
  }

  return (
    <List
      ref={list}
      data={lines}
      // Another listing starts with only the rows in view.
      dataKey={of}
      keyExtractor={keyOf}
      renderItem={renderLine}
      // A line also changes with its account's name and the selection.
      extraData={renderLine}
      estimatedItemSize={72}
      recycleItems
      onViewableItemsChanged={(range) => (inView.current = range)}
      onEndReached={readMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={<View style={layout.column}>{header}</View>}
      ListFooterComponent={
        <View style={[layout.column, { paddingBottom: insets.bottom + space.xl }]}>
          {isError && <Unreadable what="your records" onRetry={retry} />}
          {isEmpty && empty}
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
