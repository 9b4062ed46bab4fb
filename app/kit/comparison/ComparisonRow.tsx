import type { AlignedRow } from '@va/contract/kit/comparison'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../ui/Text'
import { space, themedStyles } from '../../ui/theme'

const sides = ['left', 'right'] as const

export const isSame = ({ left, right }: AlignedRow): boolean =>
  left?.trim().toLowerCase() === right?.trim().toLowerCase()

type Props = {
  row: AlignedRow
  titles: Record<(typeof sides)[number], string>
  /** The values stand one above the other, each after its side's name. */
  isStacked: boolean
  isRightToLeft: boolean
}

export function ComparisonRow({ row, titles, isStacked, isRightToLeft }: Props): ReactElement {
  const styles = useStyles()
  const align = isRightToLeft ? styles.right : styles.left
  return (
    <View role="row" style={[styles.row, styles.ruled, isRightToLeft && styles.reversed]}>
      <Text role="rowheader" variant="footnote" tone="muted" style={[styles.whole, align]}>
        {row.key}
      </Text>
      {sides.map((side) => (
        <Text
          key={side}
          role="cell"
          aria-label={`${titles[side]}: ${row[side]?.trim() || 'not given'}`}
          tone={isSame(row) || !row[side]?.trim() ? 'muted' : 'text'}
          style={[isStacked ? styles.whole : styles.half, align]}
        >
          {isStacked && <Text strong>{titles[side]}: </Text>}
          {row[side]?.trim() || '–'}
        </Text>
      ))}
    </View>
  )
}

export function ComparisonHeader({ titles, isStacked, isRightToLeft }: Omit<Props, 'row'>): ReactElement {
  const styles = useStyles()
  return (
    <View role="row" style={[styles.row, styles.header, isRightToLeft && styles.reversed]}>
      {/* Stands for the column of labels, so that a screen reader pairs each title with its own values. */}
      <View role="cell" style={styles.whole} />
      {sides.map((side) => (
        <Text
          key={side}
          role="columnheader"
          variant={titles.left.length > 12 || titles.right.length > 12 ? 'headline' : 'section'}
          style={[isStacked ? styles.whole : styles.half, isRightToLeft ? styles.right : styles.left]}
        >
          {titles[side]}
        </Text>
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2, paddingVertical: space.m },
  header: { paddingTop: 0 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  reversed: { flexDirection: 'row-reverse' },
  whole: { width: '100%' },
  half: { width: '47%' },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
}))
