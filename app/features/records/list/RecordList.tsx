import type { Day } from '@va/contract/day'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { UserRecord } from '../../../data/records/userRecord'
import { Divider } from '../../../ui/Card'
import { List } from '../../../ui/List'
import { layout } from '../../../ui/Page'
import { Text } from '../../../ui/Text'
import { radius, space, themedStyles } from '../../../ui/theme'
import { Unreadable } from '../../../ui/Unreadable'
import { RecordRow } from './RecordRow'
import { useRecordPages, type RecordSource } from './useRecordPages'

type Props = { source: RecordSource; today: Day; header: ReactElement; empty: ReactElement }
type Line = { record: UserRecord; today: Day; opensCard: boolean; closesCard: boolean }

const sectionOf = (record: UserRecord | undefined, today: Day): string | undefined =>
  record && (record.kind !== 'plan' ? '' : record.date < today ? 'Past' : 'Upcoming')

/** Reads a page at a time and draws only the rows in view, so its cost does not grow with the records. */
export function RecordList({ source, today, header, empty }: Props): ReactElement {
  const insets = useSafeAreaInsets()
  const { records, state, readMore, retry } = useRecordPages(source)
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
          {state === 'failed' && <Unreadable what="your records" onRetry={retry} />}
          {state === 'read' && records.length === 0 && empty}
        </View>
      }
    />
  )
}

function ListLine({ record, today, opensCard, closesCard }: Line): ReactElement {
  const styles = useStyles()
  const heading = opensCard && sectionOf(record, today)
  return (
    <View style={layout.column}>
      {heading ? (
        <Text heading={2} variant="secondary" strong tone="muted" style={styles.heading}>
          {heading}
        </Text>
      ) : null}
      <View style={[styles.card, opensCard && styles.top, closesCard && styles.bottom]}>
        {!opensCard && <Divider inset={space.l} />}
        <RecordRow record={record} today={today} />
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  heading: { paddingHorizontal: space.l, paddingBottom: space.s },
  card: { backgroundColor: colors.card },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card, marginBottom: space.l },
}))
