import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'

/** A quiet line about an answer. Its child is a small plain button. */
export function Remark({
  text,
  strong,
  children,
}: PropsWithChildren<{ text: string; strong?: boolean }>): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="footnote" strong={strong} tone="muted" style={styles.words}>
        {text}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginVertical: -space.s, marginEnd: -space.m },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: space.s },
})
