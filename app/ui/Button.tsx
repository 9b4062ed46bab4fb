import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { Icon, type Glyph } from './Icon'
import { Press, type PressProps } from './Press'
import { Text } from './Text'
import { radius, size, space, themedStyles, useColors, type Tone } from './theme'

const tones = {
  filled: 'onAccent',
  tinted: 'accent',
  plain: 'accent',
  quiet: 'muted',
  danger: 'danger',
} satisfies Record<string, Tone>

type Props = Omit<PressProps, 'children'> & { kind?: keyof typeof tones; icon?: Glyph }

export function Button({
  label,
  kind = 'filled',
  icon,
  small,
  busy,
  disabled,
  style,
  ...rest
}: Props & { small?: boolean; busy?: boolean }): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const tone = tones[kind]
  return (
    <Press
      label={label}
      disabled={disabled || busy}
      style={[styles.button, small && styles.small, styles[kind], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon of={icon} tone={tone} size={small ? 18 : 20} />
      )}
      <Text variant={small ? 'secondary' : 'body'} strong tone={tone} style={styles.label}>
        {label}
      </Text>
    </Press>
  )
}

export function IconButton({ icon, kind = 'plain', style, ...rest }: Props & { icon: Glyph }): ReactElement {
  const styles = useStyles()
  return (
    <Press style={[styles.round, styles[kind], style]} {...rest}>
      <Icon of={icon} tone={tones[kind]} size={22} />
    </Press>
  )
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  small: { minHeight: size.target, paddingHorizontal: space.m, gap: 6 },
  round: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.dangerTint },
  plain: {},
  quiet: {},
}))
