import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Turn } from '../../../data/turns/turn'
import { MoreButton } from '../../../ui/ShowAll'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { FileChips } from '../files/FileChips'
import { Thumbnail } from '../photo/Thumbnail'

const foldedLines = 2

type QuestionProps = Pick<Turn, 'question' | 'photo' | 'attachments'> & {
  /** Its screen has no title, so a screen reader finds the screen by this. */
  isHeading: boolean
}

export function QuestionLine({ question, photo, attachments, isHeading }: QuestionProps): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const isLong = question.length > 130 || question.split('\n').length > foldedLines + 1
  const isFolded = isLong && !isOpen
  return (
    <View style={styles.line}>
      {photo && <Thumbnail photo={photo} />}
      <View style={styles.words}>
        <Text
          selectable
          heading={isHeading && question ? 2 : undefined}
          variant="cell"
          tone="muted"
          numberOfLines={isFolded ? foldedLines : undefined}
        >
          {isFolded ? question.replace(/\s+/g, ' ') : question}
        </Text>
        {attachments.length > 0 && (
          <View style={styles.files}>
            <FileChips attachments={attachments} />
          </View>
        )}
      </View>
      {isLong && <MoreButton isOpen={isOpen} onChange={setOpen} />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, justifyContent: 'center' },
  files: { paddingVertical: space.xs },
})
