import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import type { TextVariant } from '../../ui/theme'

/** A figure must not break across lines, so a longer one steps down in size. */
function variantFor(characters: number, canWrap: boolean): TextVariant {
  if (characters <= 13) return 'display'
  if (characters <= 17) return 'title'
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
        <Text variant={variant === 'display' || variant === 'title' ? 'section' : 'footnote'} strong tone="muted">
          {unit}
        </Text>
      )}
    </Text>
  )
}

const styles = StyleSheet.create({ figure: { flexShrink: 1, minWidth: 0 } })
