import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Turn } from '../../../data/threads/turn'
import { MoreButton } from '../../../ui/ShowAll'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { Thumbnail } from '../Thumbnail'

const foldedLines = 3

export function QuestionLine({ question, photo }: Pick<Turn, 'question' | 'photo'>): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const isLong = question.length > 320 || question.split('\n').length > 2 * foldedLines
  return (
    <View style={styles.line}>
      {photo && <Thumbnail photo={photo} />}
      <View style={styles.words}>
        <Text selectable variant="secondary" tone="muted" numberOfLines={isLong && !isOpen ? foldedLines : undefined}>
          {question}
        </Text>
        {isLong && <MoreButton isOpen={isOpen} onChange={setOpen} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, justifyContent: 'center' },
})
