import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Preview } from '../../../data/import/previewImport'
import { tidy, type SheetRow } from '../../../data/import/sheet/cells'
import { skipReasons, skipWording, type SkipReason } from '../../../data/import/statement'
import { CardSlice } from '../../../ui/Card'
import { List } from '../../../ui/List'
import { layout } from '../../../ui/Page'
import { Row } from '../../../ui/Row'
import { space } from '../../../ui/theme'

type Line = { reason: SkipReason; row: SheetRow; isFirst: boolean; isLast: boolean }

/** The list lays out all that it is given, so it is given more only as the user scrolls. */
const firstLines = 200
const shownCharacters = 240

/** Every row that will be left out, the faults first. */
export function SkippedList({ skipped, header }: Pick<Preview, 'skipped'> & { header: ReactElement }): ReactElement {
  const [most, setMost] = useState(firstLines)
  const lines = skipReasons
    .flatMap((reason) => skipped[reason]?.slice(0, most).map((row) => ({ reason, row })) ?? [])
    .slice(0, most)
    .map((line, i, all) => ({ ...line, isFirst: i === 0, isLast: i === all.length - 1 }))
  return (
    <List
      data={lines}
      keyExtractor={({ row }) => String(row.number)}
      renderItem={({ item }) => <SkippedLine {...item} />}
      estimatedItemSize={72}
      recycleItems
      onEndReached={() => setMost(Math.max(most, 2 * lines.length))}
      onEndReachedThreshold={2}
      ListHeaderComponent={<View style={layout.column}>{header}</View>}
    />
  )
}

function SkippedLine({ reason, row, isFirst, isLast }: Line): ReactElement {
  const content = row.cells.map(tidy).filter(Boolean).join(' · ').replace(/\s+/g, ' ')
  return (
    <View style={layout.column}>
      <CardSlice isFirst={isFirst} isLast={isLast} style={isLast && styles.last}>
        <Row title={`Row ${row.number}: ${skipWording[reason]}`} detail={content.slice(0, shownCharacters)} lines={4} />
      </CardSlice>
    </View>
  )
}

const styles = StyleSheet.create({ last: { marginBottom: space.xl } })
