import Activity from 'lucide-react-native/icons/activity'
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Bookmark from 'lucide-react-native/icons/bookmark'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Clock from 'lucide-react-native/icons/clock'
import Equal from 'lucide-react-native/icons/equal'
import Gauge from 'lucide-react-native/icons/gauge'
import Repeat from 'lucide-react-native/icons/repeat'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import Wallet from 'lucide-react-native/icons/wallet'
import { useEffect, useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import type { QuickAnswer } from '../../../data/ahead/answer'
import { formatCount } from '../../../format/numbers'
import { announce } from '../../../ui/announce'
import { EmblemIcon, emblemOf, emblemSize, type Emblem } from '../../../ui/Emblem'
import { useIsLargeText } from '../../../ui/layout'
import { Press } from '../../../ui/Press'
import { Text } from '../../../ui/Text'
import { floating, radius, space, themedStyles } from '../../../ui/theme'
import { useQuickAnswers } from './useQuickAnswers'

const emblems: Record<QuickAnswer['kind'], Emblem> = {
  spending: [Wallet, 'blue'],
  income: [ArrowDownLeft, 'green'],
  budget: [Gauge, 'teal'],
  recurring: [Repeat, 'purple'],
  transfer: [ArrowLeftRight, 'grey'],
  tracker: [Activity, 'pink'],
  plan: [CalendarDays, 'red'],
  note: [StickyNote, 'gold'],
  saved: [Bookmark, 'blue'],
  earlier: [Clock, 'grey'],
  sum: [Equal, 'orange'],
}

const spoken = ({ label, figures, detail }: QuickAnswer): string =>
  [label, figures.join(' and '), detail].filter(Boolean).join(', ').replaceAll(' · ', ', ')

type RowProps = { answer: QuickAnswer; isFirst: boolean; onOpen: (answer: QuickAnswer) => void }

/** Only an excerpt is cut short. The end of a label, or of another detail, may be what narrows the figure. */
const excerptLines: Partial<Record<QuickAnswer['kind'], number>> = { note: 2, plan: 2, saved: 1 }

function AnswerRow({ answer, isFirst, onOpen }: RowProps): ReactElement {
  const styles = useStyles()
  const isStacked = useIsLargeText()
  const { kind, category, label, detail, figures } = answer
  // Several currencies leave room beside them.
  const isBeside = figures.length > 1 && !isStacked
  const details = detail !== '' && (
    <Text variant="footnote" tone={kind === 'note' ? 'soft' : 'muted'} numberOfLines={excerptLines[kind]}>
      {detail}
    </Text>
  )
  return (
    <Press label={spoken(answer)} testID="quick-answer" style={styles.row} onPress={() => onOpen(answer)}>
      {!isFirst && <View style={[styles.rule, !isStacked && styles.pastEmblem]} />}
      {!isStacked && <EmblemIcon of={category ? emblemOf(category) : emblems[kind]} />}
      <View style={styles.fill}>
        <View style={!isStacked && styles.line}>
          <View style={!isStacked && styles.fill}>
            <Text variant="secondary" strong={figures.length === 0}>
              {label}
            </Text>
            {isBeside && details}
          </View>
          {figures.length > 0 && (
            <Text variant="headline" tabular style={!isStacked && styles.figures}>
              {figures.join('\n')}
            </Text>
          )}
        </View>
        {!isBeside && details}
      </View>
    </Press>
  )
}

/** A screen reader is echoing the keys until then. */
const pauseMs = 900

/** Speaks the best answer once typing pauses. */
function Announcement({ words }: { words: string }): ReactElement {
  const styles = useStyles()
  const [said, setSaid] = useState('')
  useEffect(() => {
    if (!words) return
    const timer = setTimeout(() => {
      setSaid(words)
      announce(words)
    }, pauseMs)
    return () => clearTimeout(timer)
  }, [words])
  return (
    <Text aria-live="polite" importantForAccessibility="no" accessibilityElementsHidden style={styles.unseen}>
      {said === words && said}
    </Text>
  )
}

type Props = { text: string; place: string; threadId?: string }

/** What the device can answer by itself. Stale rows keep their room but show nothing, so the page holds still. */
export function QuickAnswerList({ text, place, threadId }: Props): ReactElement | null {
  const styles = useStyles()
  const { answers, isStale, open } = useQuickAnswers(text, place, threadId)
  const [best] = answers
  if (!best) return null
  return (
    <View role="group" aria-label="Answers on this device" style={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="always" aria-hidden={isStale} style={isStale && styles.stale}>
        {answers.map((answer, i) => (
          <AnswerRow key={i} answer={answer} isFirst={i === 0} onOpen={open} />
        ))}
      </ScrollView>
      <Announcement
        words={isStale ? '' : `${spoken(best)}. ${formatCount(answers.length, 'answer')} above the field.`}
      />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    ...floating(colors),
  },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    paddingStart: space.m,
    paddingEnd: space.l,
    borderRadius: radius.panel,
    outlineOffset: -2,
  },
  rule: {
    position: 'absolute',
    top: 0,
    start: space.m,
    end: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.hairline,
  },
  pastEmblem: { start: emblemSize + 2 * space.m },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.m },
  fill: { flex: 1 },
  stale: { opacity: 0, pointerEvents: 'none' },
  figures: { maxWidth: '66%', textAlign: 'right' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
}))
