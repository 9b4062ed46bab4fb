import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type Glyph } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'

/** Says why a card has nothing to show. The card is its box, so it draws none. */
export function EmptyNote({ icon, text }: { icon: Glyph; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon of={icon} size={24} tone="muted" />
      <Text variant="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  text: { flex: 1 },
})
