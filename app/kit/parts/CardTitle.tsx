import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from '../../ui/Text'

/** A component's own heading, where it has one. */
export function CardTitle({ title }: { title?: string }): ReactElement | null {
  if (!title?.trim()) return null
  return (
    <Text heading={3} variant="headline" style={styles.title}>
      {title}
    </Text>
  )
}

const styles = StyleSheet.create({ title: { maxWidth: '100%' } })
