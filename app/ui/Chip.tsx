import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { Icon, type Glyph } from './Icon'
import { directionOf } from './layout'
import { Press, type PressProps } from './Press'
import { Text } from './Text'
import { radius, size, space, themedStyles } from './theme'

type Props = Omit<PressProps, 'children'> & {
  icon?: Glyph
  active?: boolean
  text?: string
  /** An answer's chip: white with a fine edge, and its words wrap, since a model chose their length. */
  outlined?: boolean
}

/** A small pill inside a full-size target. It shows its label, or `text` where the label has to say more. */
export function Chip({ icon, active, outlined, text, style, ...press }: Props): ReactElement {
  const styles = useStyles()
  const tone = active ? 'accent' : 'text'
  return (
    <Press style={[styles.target, style]} {...press}>
      <View style={[styles.pill, directionOf(press.label), outlined && styles.outlined, active && styles.active]}>
        {icon && <Icon of={icon} size={outlined ? 14 : 16} tone={outlined ? 'accent' : tone} />}
        <Text
          variant={outlined ? 'cell' : 'secondary'}
          tone={tone}
          tabular
          numberOfLines={outlined ? undefined : 1}
          style={styles.text}
        >
          {text ?? press.label}
        </Text>
      </View>
    </Press>
  )
}

/** Chips side by side, in as many rows as they need. Their targets keep the rows apart. */
export function ChipRow({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().row, style]} {...rest} />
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
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  outlined: {
    marginVertical: 3,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  active: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  text: { flexShrink: 1, minWidth: 0 },
}))
