import { truncate } from '@va/contract/characters'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../ui/Button'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { space } from '../../ui/theme'
import type { ViewProps } from '../host'

/** The fold is at a fixed length, so words that are still being written stop there and nothing is taken back. */
const foldedCharacters = 1200

export function TextView({ props: { text } }: ViewProps<'text'>): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const whole = text.trim()
  const opening = truncate(whole, foldedCharacters)
  return (
    <View>
      <Text selectable style={styles.prose}>
        {isOpen ? whole : opening}
      </Text>
      {opening !== whole && (
        <Button
          small
          kind="plain"
          label={isOpen ? 'Less' : 'More'}
          aria-expanded={isOpen}
          style={styles.more}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  prose: { lineHeight: scalable(24) },
  more: { alignSelf: 'flex-start', marginStart: -space.m },
})
