import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { Icon, type Glyph } from './Icon'
import { Text } from './Text'
import { radius, space, themedStyles } from './theme'

type CardProps = ViewProps & {
  /** No padding or gaps, for rows and pictures that reach the edge. */
  flush?: boolean
}

export function Card({ flush, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles()
  return <View style={[styles.card, !flush && styles.padded, style]} {...rest} />
}

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const styles = useStyles()
  return <View style={[styles.divider, { marginStart: inset }]} />
}

/** Says why a card has nothing to show. The card is its box, so it draws none. */
export function EmptyNote({ icon, text }: { icon: Glyph; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon of={icon} size={24} tone="muted" />
      <Text variant="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

type CardSliceProps = Pick<ViewProps, 'style' | 'children'> & {
  isFirst: boolean
  isLast: boolean
  dividerInset?: number
}

/** One row's part of a card, for a `List`, which never holds all of its rows at once. */
export function CardSlice({ isFirst, isLast, dividerInset = space.l, style, children }: CardSliceProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last, style]}>
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  text: { flex: 1 },
})

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, borderCurve: 'continuous', overflow: 'hidden' },
  padded: { padding: space.l, gap: space.m },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
  slice: { backgroundColor: colors.card, borderCurve: 'continuous' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}))
