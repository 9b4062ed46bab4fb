import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { announce } from '../../../ui/announce'
import { Text } from '../../../ui/Text'
import { useAsk } from '../askContext'

/** Tells a screen reader when an answer in this thread is complete. */
export function Announcer({ threadId }: { threadId: string }): ReactElement {
  const { live } = useAsk()
  const [words, setWords] = useState('')
  useEffect(
    () =>
      live.subscribe((_, before) => {
        for (const { turn, progress } of live.of(threadId)) {
          if (progress) setWords('')
          else if (turn.state === 'done' && before[turn.id]?.progress) setWords('Your screen is ready')
        }
      }),
    [live, threadId],
  )
  useEffect(() => {
    if (words) announce(words)
  }, [words])
  return (
    <Text aria-live="polite" importantForAccessibility="no" accessibilityElementsHidden style={styles.unseen}>
      {words}
    </Text>
  )
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
})
