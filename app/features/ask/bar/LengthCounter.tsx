import { limits } from '@va/contract/limits'
import { countCharacters } from '@va/contract/text'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { formatCount } from '../../../format/numbers'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'

const most = limits.questionCharacters

/** Appears as a question nears its limit. */
export function LengthCounter({ text }: { text: string }): ReactElement | null {
  const count = countCharacters(text)
  if (count < most * 0.9) return null
  const isOver = count > most
  return (
    <Text
      role={isOver ? 'alert' : undefined}
      variant="footnote"
      tabular
      tone={isOver ? 'danger' : 'muted'}
      style={styles.counter}
    >
      {isOver && 'Too long: '}
      {formatCount(count)} / {formatCount(most)}
    </Text>
  )
}

const styles = StyleSheet.create({ counter: { flex: 1, alignSelf: 'center', paddingStart: space.m } })
