import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { directionOf } from './layout'
import { Text } from './Text'
import { scalable, useTextScale } from './textScale'
import { radius, space, themedStyles, type TextVariant, type Tone } from './theme'

/** A figure must not break across lines, so a longer one steps down in size. */
function variantFor(characters: number, canWrap: boolean): TextVariant {
  if (characters <= 15) return 'title'
  if (characters <= 22) return 'section'
  return characters <= 30 || canWrap ? 'headline' : 'footnote'
}

/** `12.50 EUR` as its number and its unit, which keeps the space. Any other text stays whole. */
export function splitUnit(text: string): [figure: string, unit?: string] {
  const [, figure = text, unit] = /^([^\p{L}\s]*\d)( [^\d\s]+)$/u.exec(text) ?? []
  return [figure, unit]
}

/** The value that a component leads with. A unit after a number is set quieter than the number. */
export function BigFigure({ text }: { text: string }): ReactElement {
  const [figure, unit] = splitUnit(text)
  const variant = variantFor(text.length * useTextScale(), /\p{L}/u.test(figure))
  return (
    <Text variant={variant} strong={variant === 'footnote'} tabular style={styles.figure}>
      {figure}
      {unit && (
        <Text variant={variant === 'title' ? 'section' : 'footnote'} strong tone="muted">
          {unit}
        </Text>
      )}
    </Text>
  )
}

/** A name with its figure at the far end. Where they do not fit side by side, the figure moves down whole. */
export function ValueLine({ name, figure, tone }: { name: string; figure: string; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.line, directionOf(name)]}>
      <Text variant="secondary" tone={tone} style={styles.text}>
        {name}
      </Text>
      <Text variant="secondary" strong tabular style={styles.text}>
        {figure}
      </Text>
    </View>
  )
}

export const badgeSide = 22

export function NumberBadge({ number, active }: { number: number; active?: boolean }): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.badge, active && styles.active]}>
      <Text variant="axis" strong tabular tone={active ? 'onAccent' : 'accent'}>
        {number}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1, minWidth: 0 },
  line: { flexGrow: 1, flexShrink: 1, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.m },
  text: { maxWidth: '100%' },
})

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: scalable(badgeSide),
    minHeight: scalable(badgeSide),
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  active: { backgroundColor: colors.accent },
}))
