import { formatDay } from '@va/contract/day'
import { moneyKinds, formatAmount } from '@va/contract/money'
import { useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Preview, PreviewLine, RowEdits } from '../../../data/import/previewImport'
import { lineKey, tidy, type SheetRow } from '../../../data/import/sheet/cells'
import { skipReasons, skipWording, type SkipReason } from '../../../data/import/statement'
import { directionOf, isMoney, type MoneyKind, type UserRecord } from '../../../data/ledger/userRecord'
import { Button } from '../../../ui/Button'
import { CardSlice } from '../../../ui/Card'
import { EmblemIcon } from '../../../ui/Emblem'
import { List } from '../../../ui/List'
import { layout } from '../../../ui/Page'
import { Press } from '../../../ui/Press'
import { Row } from '../../../ui/Row'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { emblemFor } from '../kinds'
import { OptionRows } from './OptionRows'
import { kindNames } from './PreviewSummary'

type Unread = { source: SheetRow; skip: SkipReason; record?: undefined }
export type EditRow = (row: number, edit: RowEdits[number]) => void

/** The list lays out all that it is given, so it is given more only as the user scrolls. */
const firstItems = 200
const shownCharacters = 240

type ListProps<Item> = {
  items: Item[]
  header: ReactElement
  keyOf: (item: Item) => string
  draw: (item: Item) => ReactElement
}

/** One card of any number of rows, under a header. */
export function LongList<Item>({ items, header, keyOf, draw }: ListProps<Item>): ReactElement {
  const [most, setMost] = useState(firstItems)
  const data = items.slice(0, most).map((item, i) => ({ item, isFirst: i === 0, isLast: i === items.length - 1 }))
  return (
    <List
      data={data}
      keyExtractor={({ item }) => keyOf(item)}
      renderItem={({ item: { item, ...ends } }) => (
        <View style={layout.column}>
          <CardSlice {...ends} style={ends.isLast && styles.last}>
            {draw(item)}
          </CardSlice>
        </View>
      )}
      estimatedItemSize={72}
      recycleItems
      onEndReached={() => setMost(Math.max(most, 2 * data.length))}
      onEndReachedThreshold={2}
      ListHeaderComponent={<View style={layout.column}>{header}</View>}
    />
  )
}

function rowsOf({ lines, plan }: Preview, shown: Props['shown']): (PreviewLine | Unread)[] {
  // A row that was just left out keeps its place, to be put back.
  if (shown !== 'skipped')
    return shown === 'all'
      ? lines
      : lines.filter(({ skip = 'left_out', record }) => record.kind === shown && skip === 'left_out')
  return skipReasons.flatMap(
    (skip): (PreviewLine | Unread)[] =>
      plan.unread[skip]?.map((source) => ({ source, skip })) ?? lines.filter((line) => line.skip === skip),
  )
}

type Props = { preview: Preview; shown: MoneyKind | 'all' | 'skipped'; header: ReactElement; onEdit: EditRow }

/** The file's rows of one kind, all of them, or the skipped ones with the faults first. */
export function RowList({ preview, shown, header, onEdit }: Props): ReactElement {
  const rows = useMemo(() => rowsOf(preview, shown), [preview, shown])
  const [opened, open] = useState<PreviewLine>()
  return (
    <>
      <LongList
        items={rows}
        header={header}
        keyOf={({ source }) => String(lineKey(source))}
        draw={(line) =>
          line.record && !line.skip ? (
            <MoneyRow record={line.record} detail={detailOf(line)} onPress={() => open(line)} />
          ) : (
            <Row
              title={`Row ${line.source.number}: ${skipWording[line.skip ?? 'left_out']}`}
              detail={cellsOf(line.source).slice(0, shownCharacters)}
              tone={shown === 'skipped' ? undefined : 'muted'}
              lines={4}
              onPress={line.record && (() => open(line))}
            />
          )
        }
      />
      {opened && <RowSheet line={opened} onEdit={onEdit} onClose={() => open(undefined)} />}
    </>
  )
}

const cellsOf = ({ cells }: SheetRow): string => cells.map(tidy).filter(Boolean).join(' · ').replace(/\s+/g, ' ')

function signedAmount(record: UserRecord): string | undefined {
  const { amount, currency } = record
  return amount && currency ? `${directionOf(record) === 'in' ? '+' : ''}${formatAmount(amount, currency)}` : undefined
}

function detailOf({ record: { date, kind, category, bank }, replaces }: PreviewLine): string {
  const becomes = replaces && (replaces.rowKey ? 'Replaces its pending row' : 'Joins the record that you typed')
  const named = isMoney(kind) && (kind !== 'spending' || !category) && kindNames[kind].one
  return [formatDay(date), named, category, bank?.isPending && 'Pending', becomes].filter(Boolean).join(' · ')
}

function MoneyRow({
  record,
  detail,
  onPress,
}: {
  record: UserRecord
  detail: string
  onPress: () => void
}): ReactElement {
  const money = signedAmount(record)
  return (
    <Press label={[record.title, money, detail].filter(Boolean).join(', ')} style={styles.row} onPress={onPress}>
      <EmblemIcon of={emblemFor(record.kind, record.category)} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text numberOfLines={2} style={styles.title}>
            {record.title}
          </Text>
          <Text
            variant="secondary"
            strong
            tabular
            tone={record.kind === 'transfer' ? 'muted' : directionOf(record) === 'in' ? 'success' : 'text'}
          >
            {money}
          </Text>
        </View>
        <Text variant="footnote" tone="muted">
          {detail}
        </Text>
      </View>
    </Press>
  )
}

function RowSheet({
  line,
  onEdit,
  onClose,
}: {
  line: PreviewLine
  onEdit: EditRow
  onClose: () => void
}): ReactElement {
  const { record, source, skip } = line
  function edit(change: RowEdits[number]): void {
    onClose()
    onEdit(lineKey(source), change)
  }
  const kinds = moneyKinds.map((kind) => ({
    label: kindNames[kind].one,
    detail: kindNames[kind].meaning,
    isChosen: kind === record.kind,
    change: { kind },
  }))
  return (
    <Sheet title={record.title} onClose={onClose}>
      <Text strong tabular>
        {[signedAmount(record), formatDay(record.date)].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="footnote" tone="muted" selectable>
        Row {source.number}: {cellsOf(source).slice(0, 4 * shownCharacters)}
      </Text>
      {skip ? (
        <>
          <Text>
            {skipWording[skip]}.{skip === 'duplicate' && ' Put it back only if it is a second payment.'}
          </Text>
          <Button label="Put back" onPress={() => edit({ isTaken: true })} />
        </>
      ) : (
        <>
          {isMoney(record.kind) && <OptionRows label="Kind" options={kinds} onChange={edit} />}
          <Button kind="tinted" label="Leave out" onPress={() => edit({ isTaken: false })} />
        </>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  last: { marginBottom: space.xl },
  words: { flex: 1, gap: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    outlineOffset: -2,
  },
  // The amount drops under the title where the two do not fit side by side.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  title: { flexShrink: 1 },
})
