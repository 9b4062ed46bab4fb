import type { Day } from '@va/contract/day'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStoredPages } from '../../../data/db/useStored'
import type { UserRecord } from '../../../data/ledger/userRecord'
import type { Slice } from '../../../data/query/select'
import { CardSlice } from '../../../ui/Card'
import { List } from '../../../ui/List'
import { Unreadable } from '../../../ui/Notice'
import { layout } from '../../../ui/Page'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { RecordRow } from './RecordRow'

/** `key` holds everything that `read` depends on. */
type RecordSource = { key: unknown; read: (slice: Slice) => Promise<UserRecord[]> }
type Props = { source: RecordSource; today: Day; header: ReactElement; empty: ReactElement }
type Line = { record: UserRecord; today: Day; opensCard: boolean; closesCard: boolean }

const limit = 100

const sectionOf = (record: UserRecord | undefined, today: Day): string | undefined =>
  record && (record.kind !== 'plan' ? '' : record.date < today ? 'Past' : 'Upcoming')

/** Reads a page at a time and draws only the rows in view, so its cost does not grow with the records. */
export function RecordList({ source, today, header, empty }: Props): ReactElement {
  const insets = useSafeAreaInsets()
  const { pages, isError, isStale, readMore, retry } = useStoredPages(['records', 'pages', source.key], {
    read: (offset?: number) => source.read({ limit, offset }),
    next: (page, all) => (page.length < limit ? undefined : all.length * limit),
  })
  const records = pages?.flat() ?? []
  const lines = records.map((record, i) => ({
    record,
    today,
    opensCard: sectionOf(record, today) !== sectionOf(records[i - 1], today),
    closesCard: sectionOf(record, today) !== sectionOf(records[i + 1], today),
  }))
  return (
    <List
      data={lines}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item }) => <ListLine {...item} />}
      estimatedItemSize={66}
      recycleItems
      onEndReached={readMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={<View style={layout.column}>{header}</View>}
      ListFooterComponent={
        <View style={[layout.column, { paddingBottom: insets.bottom + space.xl }]}>
          {isError && <Unreadable what="your records" onRetry={retry} />}
          {pages && !isError && !isStale && records.length === 0 && empty}
        </View>
      }
    />
  )
}

function ListLine({ record, today, opensCard, closesCard }: Line): ReactElement {
  const heading = opensCard && sectionOf(record, today)
  return (
    <View style={layout.column}>
      {heading ? (
        <Text heading={2} variant="secondary" strong tone="muted" style={styles.heading}>
          {heading}
        </Text>
      ) : null}
      <CardSlice isFirst={opensCard} isLast={closesCard} style={closesCard && styles.last}>
        <RecordRow record={record} today={today} />
      </CardSlice>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.l, paddingBottom: space.s },
  last: { marginBottom: space.l },
})
