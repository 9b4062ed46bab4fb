import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, type Glyph } from '../ui/Icon'
import { Press, type PressProps } from '../ui/Press'
import { Text } from '../ui/Text'
import { size } from '../ui/theme'

/** The quiet last line of a component, which gives it to another app. */
export function HandOverButton({ icon, style, ...press }: PressProps & { icon: Glyph }): ReactElement {
  return (
    <Press style={[styles.button, style]} {...press}>
      <Icon of={icon} size={14} tone="accent" />
      <Text variant="footnote" tone="accent" style={styles.words}>
        {press.label}
      </Text>
    </Press>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  words: { flexShrink: 1 },
})
