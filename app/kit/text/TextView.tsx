import { truncate } from '@va/contract/text'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { MoreButton } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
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
      {opening !== whole && <MoreButton isOpen={isOpen} onChange={setOpen} />}
    </View>
  )
}

const styles = StyleSheet.create({
  prose: { lineHeight: scalable(24) },
})
