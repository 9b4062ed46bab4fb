import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { radius, space, themedStyles } from '../../ui/theme'

export function NumberBadge({ number, active }: { number: number; active?: boolean }): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.badge, active && styles.active]}>
      <Text variant="footnote" strong tabular tone={active ? 'onAccent' : 'accent'}>
        {number}
      </Text>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: scalable(24),
    minHeight: scalable(24),
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  active: { backgroundColor: colors.accent },
}))
