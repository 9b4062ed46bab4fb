import type { Question } from '@va/contract/kit/quiz'
import { itemKeys } from '@va/contract/screen/stored'
import { type } from 'arktype'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { announce } from '../../ui/announce'
import { Button, IconButton } from '../../ui/Button'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { inset, space } from '../../ui/theme'
import { useHasGrown, useIsGrowing } from '../growth'
import type { Host } from '../host'
import { RichText, usePlainText } from '../markup/RichText'
import { indexOfKey, useViewState } from '../viewState'

/** The card on top, and the one that shows its back. */
const State = type({ 'card?': 'string', 'turned?': 'string' })

type Props = { id: string; cards: Question[]; host: Host }

export function Flashcards({ id, cards, host }: Props): ReactElement {
  const plain = usePlainText()
  const [{ card, turned }, change] = useViewState(host, id, State)
  const keys = itemKeys(cards.map((each) => plain(each.question)))
  const place = indexOfKey(keys, card) ?? 0
  const { question = '', answer = '', why } = cards[place] ?? {}
  const isTurned = turned === keys[place]
  const isGrowing = useIsGrowing()
  const hasMore = useHasGrown() || cards.length > 1

  function move(by: number): void {
    const next = (place + by + cards.length) % cards.length
    change({ card: keys[next], turned: '' })
    announce(plain(cards[next]?.question ?? '', { aloud: true }))
  }

  function turn(): void {
    host.haptic('select')
    change({ turned: isTurned ? '' : keys[place] })
    if (!isTurned) announce(plain(answer, { aloud: true }))
  }

  return (
    <View style={styles.deck}>
      {/* It has room for a short back, so that the buttons stay under the thumb. */}
      <View aria-live="polite" style={[styles.card, { minHeight: 104 * useTextScale() }]}>
        {hasMore && (
          <Text variant="footnote" tone="muted" tabular style={styles.centred}>
            {isGrowing ? '\u00A0' : `${place + 1} of ${cards.length}`}
          </Text>
        )}
        <View style={styles.faces}>
          <RichText
            text={question}
            variant={question.length > 40 ? 'prose' : 'section'}
            strong
            style={styles.centred}
          />
          {isTurned && <RichText text={answer} variant="lead" tone="accent" selectable style={styles.centred} />}
          {isTurned && why ? <RichText text={why} variant="cell" tone="muted" style={styles.centred} /> : null}
        </View>
      </View>
      <View style={styles.controls}>
        {hasMore && <IconButton label="Previous card" icon={ChevronLeft} onPress={() => move(-1)} />}
        <Button
          small
          kind="tinted"
          label={isTurned ? 'Hide answer' : 'Show answer'}
          onPress={turn}
          style={styles.turn}
        />
        {hasMore && <IconButton label="Next card" icon={ChevronRight} onPress={() => move(1)} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  deck: { paddingVertical: space.m, gap: space.s },
  card: { paddingHorizontal: inset },
  faces: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  centred: { textAlign: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.s },
  turn: { flex: 1 },
})
