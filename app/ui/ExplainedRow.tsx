import { useId, type ComponentProps, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Row } from './Row'
import { Text } from './Text'
import { space } from './theme'

/** A control that is named by its title alone. The detail explains it from below, and is no part of it. */
export function ExplainedRow({ detail, ...row }: ComponentProps<typeof Row>): ReactElement {
  const id = useId()
  if (!detail) return <Row {...row} />
  return (
    <View>
      <Row {...row} {...{ 'aria-describedby': id }} style={styles.control} />
      <Text id={id} variant="footnote" tone="muted" style={[styles.detail, row.leading ? styles.indented : null]}>
        {detail}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  control: { minHeight: 44, paddingTop: 10, paddingBottom: space.xs },
  detail: { paddingHorizontal: space.l, paddingBottom: space.m },
  indented: { paddingStart: space.l + 20 + space.m },
})
