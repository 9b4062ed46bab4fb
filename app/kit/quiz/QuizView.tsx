import { isFlashcard, optionLetters, optionsOf, quizToText, type Question } from '@va/contract/kit/quiz'
import { itemKeys } from '@va/contract/screen/stored'
import { type } from 'arktype'
import Check from 'lucide-react-native/icons/check'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import X from 'lucide-react-native/icons/x'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { announce } from '../../ui/announce'
import { Button } from '../../ui/Button'
import { Divider } from '../../ui/Card'
import { Icon } from '../../ui/Icon'
import { Gradual } from '../../ui/later'
import { directionOf, useContentWidth } from '../../ui/layout'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { textWidth, useTextScale } from '../../ui/textScale'
import { inset, radius, size, space, themedStyles, typeScale } from '../../ui/theme'
import { useHasGrown, useIsGrowing } from '../growth'
import type { Host, Shown, ViewProps } from '../host'
import { RichText, usePlainText } from '../markup/RichText'
import { Panel } from '../Panel'
import { readViewState, useViewState } from '../viewState'
import { Flashcards } from './Flashcards'

/** `picked` holds the words of each chosen answer, by its question. Each `round` has an order of its own. */
const State = type({ 'picked?': 'Record<string, string>', 'round?': 'number' })

export function QuizView({ id, props: { title, questions }, host }: ViewProps<'quiz'>): ReactElement {
  const styles = useStyles()
  const plain = usePlainText()
  const [{ picked = {}, round = 0 }, change] = useViewState(host, id, State)
  const hasGrown = useHasGrown()
  const isGrowing = useIsGrowing()
  const cards = questions.filter(isFlashcard)
  const asked = questions.filter((each) => !isFlashcard(each))
  const keys = itemKeys(asked.map(({ question }) => plain(question)))
  // An answer that an edit has taken away leaves its question open.
  const picks = asked.map(({ answer, wrong = [] }, i) =>
    [answer, ...wrong].find((option) => plain(option) === picked[keys[i] ?? '']),
  )
  const answered = picks.filter((pick) => pick !== undefined).length
  const right = asked.filter(({ answer }, i) => picks[i] === answer).length
  const left = asked.length - answered

  const deck = cards.length > 0 && <Flashcards id={id} cards={cards} host={host} />
  // Cards that are written after a question must not push it down.
  const isDeckFirst = cards.length > 0 && (!hasGrown || cards[0] === questions[0])

  return (
    <Panel flush title={title} style={questions.length === 0 && styles.unseen}>
      {isDeckFirst && deck}
      <Gradual first={8}>
        {asked.map((each, i) => (
          <View key={keys[i]}>
            {(i > 0 || isDeckFirst) && <Divider />}
            <QuestionView
              {...{ id, host, round, asked: each, name: keys[i] ?? '', pick: picks[i] }}
              number={hasGrown || asked.length > 1 ? i + 1 : undefined}
            />
          </View>
        ))}
      </Gradual>
      {deck && !isDeckFirst && !isGrowing && (
        <>
          <Divider />
          {deck}
        </>
      )}
      <View aria-live="polite">
        {answered > 0 && !isGrowing && (
          <View style={styles.score}>
            <Text variant="secondary" strong tabular style={styles.total}>
              {left > 0 ? `${right} of ${answered} right, ${left} to go` : `Score: ${right} of ${asked.length}`}
            </Text>
            <Button
              small
              kind="plain"
              icon={RotateCw}
              label="Try again"
              onPress={() => change({ picked: {}, round: round + 1 })}
            />
          </View>
        )}
      </View>
    </Panel>
  )
}

QuizView.drawsMarkup = true
QuizView.toText = ({ id, props, host }: Shown<'quiz'>): string =>
  quizToText(props, readViewState(host, id, State).round)

type QuestionProps = {
  id: string
  host: Host
  asked: Question
  name: string
  number?: number
  round: number
  pick?: string
}

const QuestionView = memo(function QuestionView(props: QuestionProps): ReactElement {
  const { id, host, asked, name, number, round, pick } = props
  const { question, answer, why = '' } = asked
  const styles = useStyles()
  const plain = usePlainText()
  const scale = useTextScale()
  const [room, onLayout] = useContentWidth()
  const options = optionsOf(asked, round, plain)
  const widest = Math.max(...options.map((option) => textWidth(plain(option), typeScale.secondary.size)))
  const isPaired = options.length % 2 === 0 && (widest + 18) * scale + 36 <= room / 2
  const aloud = (text: string): string => plain(text, { aloud: true })
  const verdictOn = (option: string): string => (option === answer ? 'Correct.' : 'Not quite.')

  function choose(option: string): void {
    const state = readViewState(host, id, State)
    host.viewState.set(id, { ...state, picked: { ...state.picked, [name]: plain(option) } })
    host.haptic(option === answer ? 'success' : 'warning')
    announce(`${verdictOn(option)} The answer is ${aloud(answer)}. ${aloud(why)}`)
  }

  function drawOption(option: string, i: number): ReactElement {
    const look = pick === undefined ? undefined : option === answer ? 'right' : option === pick ? 'wrong' : undefined
    return (
      <Press
        key={option}
        label={[aloud(option), option === pick && 'your answer', look].filter(Boolean).join(', ')}
        aria-disabled={pick !== undefined}
        onPress={pick === undefined ? () => choose(option) : undefined}
        style={[directionOf(question), styles.option, isPaired && styles.paired, look && styles[look]]}
      >
        <View style={[styles.letter, { width: 18 * scale }]}>
          {look ? (
            <Icon of={look === 'right' ? Check : X} size={18} tone={look === 'right' ? 'success' : 'danger'} />
          ) : (
            <Text variant="footnote" strong tone={pick === undefined ? 'accent' : 'muted'}>
              {optionLetters[i]}
            </Text>
          )}
        </View>
        <RichText text={option} variant="secondary" tone={pick && !look ? 'muted' : 'text'} style={styles.words} />
      </Press>
    )
  }

  return (
    <View role="group" aria-label={aloud(question)} style={styles.question}>
      <View style={[directionOf(question), styles.asking]}>
        {number && (
          <Text variant="prose" strong tabular tone="muted">
            {number}
          </Text>
        )}
        <RichText text={question} variant="prose" strong style={styles.words} />
      </View>
      <View onLayout={onLayout} style={[directionOf(question), styles.options]}>
        {options.map(drawOption)}
      </View>
      <View aria-live="polite">
        {pick !== undefined && (
          <Text variant="cell" style={styles.why}>
            <Text variant="cell" strong tone={pick === answer ? 'success' : 'danger'}>
              {verdictOn(pick)}{' '}
            </Text>
            <RichText text={why} variant="cell" tone="soft" />
          </Text>
        )}
      </View>
    </View>
  )
})

const useStyles = themedStyles((colors) => ({
  unseen: { display: 'none' },
  question: { paddingHorizontal: inset, paddingVertical: space.m },
  asking: { gap: space.s, marginBottom: space.s },
  options: { flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    flexBasis: '100%',
    maxWidth: '100%',
    minHeight: size.target,
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  paired: { flexBasis: '40%' },
  right: { borderColor: colors.success, backgroundColor: colors.successTint },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  letter: { alignItems: 'center' },
  words: { flexShrink: 1, minWidth: 0 },
  why: { marginTop: space.s },
  score: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.accentTint,
  },
  total: { flexShrink: 1, paddingHorizontal: inset, paddingVertical: space.s },
}))
