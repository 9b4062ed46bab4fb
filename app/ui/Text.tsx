import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { Text as NativeText, Platform, StyleSheet, type TextProps as NativeProps, type TextStyle } from 'react-native'
import { scalable, systemFont } from './textScale'
import { themedStyles, typeScale, type TextVariant, type Tone } from './theme'

export type TextProps = NativeProps & {
  variant?: TextVariant
  tone?: Tone
  strong?: boolean
  /** Digits of equal width, for figures that line up or change in place. */
  tabular?: boolean
  /** Makes it a heading of this level. */
  heading?: 1 | 2 | 3
}

export function Text({
  variant = 'body',
  tone = 'text',
  strong,
  tabular,
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  const tones = useTones()
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[textStyles[variant], tones[tone], strong && tones.strong, tabular && tones.tabular, style]}
      {...rest}
    />
  )
}

/** Some words inside a `Text`. They keep its size and colour. */
export const TextRun = NativeText

const noWrap = { whiteSpace: 'nowrap' } as TextStyle

/** A run that a browser keeps on one line. A phone has no such style. */
export const Unbroken = ({ children }: PropsWithChildren): ReactNode =>
  Platform.OS === 'web' ? <NativeText style={noWrap}>{children}</NativeText> : children

/** For text that `Text` does not draw, such as an input's. */
export const textStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([variant, { size, line, weight }]) => [
      variant,
      {
        fontFamily: systemFont,
        fontSize: scalable(size),
        lineHeight: scalable(line),
        fontWeight: weight,
        letterSpacing: size > 20 ? -0.5 : 0,
      },
    ]),
  ) as Record<TextVariant, TextStyle>,
)

/** With a line height, iOS sets a one-line input's text too low, and hides the end of a long one. */
export const oneLineInput: TextStyle = { ...textStyles.body, lineHeight: undefined }

const useTones = themedStyles((colors) => ({
  text: { color: colors.text },
  soft: { color: colors.soft },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  danger: { color: colors.danger },
  caution: { color: colors.caution },
  success: { color: colors.success },
  strong: { fontWeight: '600' },
  tabular: { fontVariant: ['tabular-nums'] },
}))
