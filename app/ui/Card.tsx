import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { radius, space, themedStyles } from './theme'

type Props = ViewProps & {
  /** No padding or gaps, for rows and pictures that reach the edge. */
  flush?: boolean
}

export function Card({ flush, style, ...rest }: Props): ReactElement {
  const styles = useStyles()
  return <View style={[styles.card, !flush && styles.padded, style]} {...rest} />
}

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const styles = useStyles()
  return <View style={[styles.divider, { marginStart: inset }]} />
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, borderCurve: 'continuous', overflow: 'hidden' },
  padded: { padding: space.l, gap: space.m },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
}))
