import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, type Glyph } from './Icon'
import { Press, type PressProps } from './Press'
import { Text } from './Text'
import { radius, size, space, themedStyles } from './theme'

type Props = Omit<PressProps, 'children'> & { icon?: Glyph; active?: boolean; text?: string }

/** A small pill inside a full-size target. It shows its label, or `text` where the label has to say more. */
export function Chip({ icon, active, text, style, ...press }: Props): ReactElement {
  const styles = useStyles()
  const tone = active ? 'accent' : 'text'
  return (
    <Press style={[styles.target, style]} {...press}>
      <View style={[styles.pill, active && styles.active]}>
        {icon && <Icon of={icon} size={16} tone={tone} />}
        <Text variant="secondary" tone={tone} tabular numberOfLines={1} style={styles.text}>
          {text ?? press.label}
        </Text>
      </View>
    </Press>
  )
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  active: { backgroundColor: colors.accentTint },
  text: { flexShrink: 1 },
}))
