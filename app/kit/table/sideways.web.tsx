import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native'

export function SidewaysScroll(props: ScrollViewProps): ReactElement {
  return <ScrollView horizontal scrollEventThrottle={50} {...props} />
}

export function Pinned({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[style, styles.pinned]} {...rest} />
}

const styles = StyleSheet.create({ pinned: { position: 'sticky', left: 0, zIndex: 1 } })
