import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../ui/Text'
import { space, type Tone } from '../../ui/theme'
import { directionOf } from './directionOf'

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

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.m },
  text: { maxWidth: '100%' },
})
