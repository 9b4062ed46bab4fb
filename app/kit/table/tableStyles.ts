import { StyleSheet } from 'react-native'
import { size, space, themedStyles } from '../../ui/theme'
import type { Layout } from './layOutColumns'

/** What the header and every row share. */
export type Grid = Layout & {
  /** A right-to-left table is drawn mirrored, and each text mirrored back, so that it scrolls from the right. */
  isMirrored: boolean
}

export const useTableStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  pinned: { backgroundColor: colors.card },
  text: { paddingVertical: 11 },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  mirrored: { transform: [{ scaleX: -1 }] },
  heading: {
    flexGrow: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    outlineOffset: -2,
  },
  reversed: { flexDirection: 'row-reverse' },
  title: { flexShrink: 1, minWidth: 0, paddingVertical: space.xs },
}))
