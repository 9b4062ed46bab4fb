import { StyleSheet, type ViewStyle } from 'react-native'
import { inset, size, space, themedStyles } from '../../ui/theme'
import type { Layout } from './layOutColumns'

/** What the header and every row share. */
export type Plan = Layout & {
  titles: string[]
  /** The first column labels the rows, and each other is an option. */
  isComparison?: boolean
  /** The column of the option that is recommended. */
  picked?: number

  /** A right-to-left table is drawn mirrored, and each text mirrored back, so that it scrolls from the right. */
  isMirrored: boolean
  /** The first column stays in view while the others scroll. */
  isPinned: boolean
  /** It was made from the first rows alone, and is kept whatever follows them. */
  isEarly: boolean
}

/** Stands before the title of the option that is recommended. */
export const star = '★\u00A0'

/** From one edge of the panel to the other, or as far as a scrolling table reaches. */
export const fullWidthOf = ({ columns, gap }: Layout): number =>
  columns.reduce((sum, { width }) => sum + width + gap, 2 * inset - gap)

export type Box = Pick<ViewStyle, 'width' | 'minWidth' | 'maxWidth' | 'flexGrow'> & {
  paddingLeft: number
  paddingRight: number
}

/** A cell holds half of the gap on either side, and the panel's inset at either end, so that a tint has no breaks. */
export function boxOf({ columns, gap, form }: Plan, column: number): Box {
  const isAlone = form === 'stacked' && column === 0
  const paddingLeft = column <= Number(form === 'stacked') ? inset : gap / 2
  const paddingRight = isAlone || column === columns.length - 1 ? inset : gap / 2
  const width = Math.floor((columns[column]?.width ?? 0) + paddingLeft + paddingRight)
  return {
    width: isAlone ? '100%' : width,
    flexGrow: 1,
    paddingLeft: paddingLeft + (columns[column]?.indent ?? 0),
    paddingRight,
  }
}

export const useGridStyles = themedStyles((colors) => ({
  ruler: { marginHorizontal: inset },
  row: { flexDirection: 'row' },
  reversed: { flexDirection: 'row-reverse' },
  wrapped: { flexWrap: 'wrap' },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  mirrored: { transform: [{ scaleX: -1 }] },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },

  header: { backgroundColor: colors.accentTint },
  bar: { alignItems: 'center', columnGap: space.xs, paddingHorizontal: inset },
  heading: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  target: { minHeight: size.target, outlineOffset: -2 },
  title: { flexShrink: 1, minWidth: 0, paddingVertical: 9 },
  pickedHeading: { backgroundColor: colors.accent },
  // It hangs in the gap, so that sorting never wraps a title.
  arrow: { width: 0, alignItems: 'flex-start' },
  arrowBefore: { alignItems: 'flex-end' },

  cell: { paddingVertical: 6 },
  above: { paddingBottom: 0 },
  below: { paddingTop: 1 },
  picked: { backgroundColor: colors.accentWash },
  pinned: { backgroundColor: colors.card },

  block: { gap: 3, paddingHorizontal: inset, paddingVertical: 10 },
  labelled: { flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', minWidth: 0 },
}))
