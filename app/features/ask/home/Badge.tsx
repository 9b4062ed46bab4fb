import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, type Glyph } from '../../../ui/Icon'
import { radius, space, themedStyles } from '../../../ui/theme'

export function Badge({ icon, tone = 'accent' }: { icon: Glyph; tone?: 'accent' | 'danger' | 'muted' }): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Icon of={icon} tone={tone} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  badge: { padding: space.s, borderRadius: radius.control },
  accent: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.dangerTint },
  muted: { backgroundColor: colors.fill },
}))
