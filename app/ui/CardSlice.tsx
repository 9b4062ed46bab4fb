import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { Divider } from './Card'
import { radius, space, themedStyles } from './theme'

type Props = Pick<ViewProps, 'style' | 'children'> & { isFirst: boolean; isLast: boolean; dividerInset?: number }

/** One row's part of a card, for a `List`, which never holds all of its rows at once. */
export function CardSlice({ isFirst, isLast, dividerInset = space.l, style, children }: Props): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last, style]}>
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  slice: { backgroundColor: colors.card, borderCurve: 'continuous' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}))
