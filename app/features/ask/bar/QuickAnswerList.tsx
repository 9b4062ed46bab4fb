import { isSameJson } from '@va/contract/json'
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
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AskSources, Stores } from '../../../data/account/openStores'
import type { QuickAnswer } from '../../../data/ahead/answer'
import { createQuickAnswers, type QuickAnswers } from '../../../data/ahead/quickAnswers'
import { formatCount } from '../../../format/numbers'
import { usePorts, useStores, useToday } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { announce } from '../../../ui/announce'
import { EmblemIcon, emblemOf, emblemSize, type Emblem } from '../../../ui/Emblem'
import { useIsLargeText, useIsNarrow } from '../../../ui/layout'
import { Press } from '../../../ui/Press'
import { Text } from '../../../ui/Text'
import { floating, radius, space, themedStyles } from '../../../ui/theme'
import { storageFailure, toast } from '../../../ui/toast'
import { reportUnsavedDraft, useAsk } from '../askContext'

/** All of an account's ask bars share one, and so the names that it has read. */
const loaded = new WeakMap<Stores, QuickAnswers>()

/** The matcher's modules first run here. They come in the account's own script, so a first key needs no network. */
function loadQuickAnswers(sources: Pick<AskSources, 'stores' | 'ports'>): QuickAnswers {
  const quick = loaded.get(sources.stores) ?? createQuickAnswers(sources)
  loaded.set(sources.stores, quick)
  return quick
}

type Found = { text?: string; answers: QuickAnswer[] }

/** `isStale` while they are still those of earlier words, or of data that has changed. */
function useQuickAnswers(
  text: string,
  place: string,
  threadId?: string,
): { answers: QuickAnswer[]; isStale: boolean; open: (answer: QuickAnswer) => void } {
  const [stores, ports, today] = [useStores(), usePorts(), useToday()]
  // React draws a store's change before the next frame, so a key that leaves the meaning alone makes no row blink.
  const [store] = useState(() => createStore<Found>(() => ({ answers: [] })))

  useEffect(() => {
    const { drafts } = stores.threads
    let search: AbortController | undefined
    function find(): void {
      search?.abort()
      search = new AbortController()
      const [{ signal }, { text }] = [search, drafts.at(place)]
      void loadQuickAnswers({ stores, ports })
        .find(text, signal)
        // They are only offers, and Send still works.
        .catch(() => [])
        .then((answers) => {
          if (signal.aborted) return
          // Most keys change no row, and then none is drawn again.
          store.setState((before) => (isSameJson(before.answers, answers) ? { text } : { text, answers }))
        })
    }
    find()
    const stops = [
      drafts.subscribe((all, before) => all[place]?.text !== before[place]?.text && find()),
      stores.database.onChange((topic) => {
        if (topic === 'pins' || drafts.at(place).text === '') return
        if (topic === 'records') store.setState({ text: undefined })
        find()
      }),
      () => search?.abort(),
    ]
    return () => stops.forEach((stop) => stop())
  }, [place, today, store, stores, ports])

  const found = useStore(store)
  const open = useOpenAnswer(store, place, threadId)
  return { answers: text === '' ? [] : found.answers, isStale: found.text !== text, open }
}

/** Gives a function that shows an answer's whole screen, and empties the ask bar. */
function useOpenAnswer(found: StoreApi<Found>, place: string, threadId?: string): (answer: QuickAnswer) => void {
  const [stores, ports, navigator] = [useStores(), usePorts(), useNavigator()]
  const { live } = useAsk()
  const { drafts } = stores.threads
  const isOpening = useRef(false)

  async function open({ opens }: QuickAnswer): Promise<void> {
    const { text } = drafts.at(place)
    ports.haptic('select')
    if ('savedId' in opens) navigator.navigate('SavedScreen', { id: opens.savedId })
    else {
      const turn = await loadQuickAnswers({ stores, ports }).open(opens, text, threadId)
      void live.keep(turn)
      if (!threadId) navigator.navigate('Answer', { threadId: turn.threadId })
    }
    if (Keyboard.isVisible()) Keyboard.dismiss()
    if (drafts.at(place).text === text) drafts.clear([place]).catch(reportUnsavedDraft)
  }

  return (answer) => {
    if (isOpening.current || found.getState().text !== drafts.at(place).text) return
    isOpening.current = true
    void open(answer)
      .catch(() => toast.failedAtTop(storageFailure('open that answer')))
      .finally(() => (isOpening.current = false))
  }
}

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
  // On a small phone its room is needed, or a label would break in mid-word beside a long figure.
  const hasEmblem = !useIsNarrow() && !isStacked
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
      {!isFirst && <View style={[styles.rule, hasEmblem && styles.pastEmblem]} />}
      {hasEmblem && <EmblemIcon of={category ? emblemOf(category) : emblems[kind]} />}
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
