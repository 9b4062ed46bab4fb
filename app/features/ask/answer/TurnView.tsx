import { dayOf } from '@va/contract/day'
import type { ScreenSpec } from '@va/contract/screen/spec'
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { resolve } from '../../../data/query/resolve'
import type { Offer } from '../../../data/turns/drafts'
import type { StoredTurn, Turn } from '../../../data/turns/turn'
import { afterGaps, isWaiting, screenSoFar } from '../../../data/turns/turnMachine'
import { formatCount } from '../../../format/numbers'
import { usePorts, useRelay, useStores } from '../../../host/context'
import { HostedScreen, offerFrom } from '../../../host/HostedScreen'
import { SaveScreenButton, ScreenAction, ShareButtons } from '../../../host/ScreenActions'
import { ShowWorking } from '../../../host/ShowWorking'
import { useOutdated, useStoredViewState, type StoredViewState } from '../../../host/useScreen'
import { Button } from '../../../ui/Button'
import { Notice } from '../../../ui/Notice'
import { layout } from '../../../ui/Page'
import { MoreButton } from '../../../ui/ShowAll'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { useAsk } from '../askContext'
import { Thumbnail } from '../photo/Thumbnail'
import { NoAnswer, OutOfTouch, WaitingQuestion } from './Unanswered'
import { Skeleton, SkeletonCard } from './Waiting'
import { WhatWasSent } from './WhatWasSent'

const foldedLines = 3

type QuestionProps = Pick<Turn, 'question' | 'photo'> & {
  /** Its screen has no title, so a screen reader finds the screen by this. */
  isHeading: boolean
}

function QuestionLine({ question, photo, isHeading }: QuestionProps): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const isLong = question.length > 200 || question.split('\n').length > 2 * foldedLines
  return (
    <View style={styles.line}>
      {photo && <Thumbnail photo={photo} />}
      <View style={styles.words}>
        <Text
          selectable
          heading={isHeading && question ? 2 : undefined}
          variant="cell"
          tone="muted"
          numberOfLines={isLong && !isOpen ? foldedLines : undefined}
        >
          {question}
        </Text>
        {isLong && <MoreButton isOpen={isOpen} onChange={setOpen} />}
      </View>
    </View>
  )
}

/** What a finished answer lacks: parts that were lost, or a place on the disk. */
function Shortfalls({ turn, isUnsaved }: { turn: StoredTurn; isUnsaved?: boolean }): ReactElement {
  const { live } = useAsk()
  return (
    <>
      {turn.dropped > 0 && <Notice text={`${formatCount(turn.dropped, 'part')} of this answer could not be shown.`} />}
      {isUnsaved && (
        <Notice tone="danger" text="Unsaved: this answer will be gone when the app closes. Free some space to keep it.">
          <Button small label="Keep it" onPress={() => void live.keep(turn)} />
        </Notice>
      )}
    </>
  )
}

type ActionsProps = {
  turn: StoredTurn
  screen: ScreenSpec
  viewState: StoredViewState
  onDraft: (offer: Offer) => void
}

const followUp: Offer = { words: 'Tell me more about ' }

function Actions({ turn, screen, viewState, onDraft }: ActionsProps): ReactElement {
  const { id, question, results, working, reads } = turn
  return (
    <>
      <SaveScreenButton
        turnId={id}
        question={question}
        screen={screen}
        results={results}
        working={working}
        reads={reads}
        viewState={viewState}
      />
      <ShareButtons screen={screen} results={results} viewState={viewState} />
      <ScreenAction icon={MessageCirclePlus} label="Follow-up" onPress={() => onDraft(followUp)} />
    </>
  )
}

type TurnViewProps = {
  turn: StoredTurn
  wasRetried: boolean
  onDraft: (offer: Offer) => void
  onShowWorking: () => void
}

export function TurnView({ turn: listed, wasRetried, onDraft, onShowWorking }: TurnViewProps): ReactElement {
  const { id, threadId, reads } = listed
  const { live, send } = useAsk()
  const sources = { stores: useStores(), ports: usePorts(), relay: useRelay() }
  const current = useStore(live, (all) => all[id])
  const turn = current?.turn ?? listed
  const progress = current?.progress
  const viewState = useStoredViewState(id, turn.viewState)
  const { screen, results } = progress ? screenSoFar(progress) : turn
  const finished = !progress && turn.state === 'done' && turn.screen
  const outdated = useOutdated(id, turn.screen, turn.results)

  /** An answer stays about the day that it was asked on, whenever it is resolved. */
  async function resolveAgain(ids: string[], category?: string): Promise<void> {
    const components = screen?.components.filter((component) => ids.includes(component.id)) ?? []
    const chosen = category ? Object.fromEntries(ids.map((each) => [each, { category }])) : results
    await live.updateResults(turn, await resolve({ components }, sources, dayOf(new Date(turn.createdAt)), chosen))
  }

  async function questions(): Promise<string[]> {
    const earlier = await sources.stores.threads.turns(threadId, turn.position).catch(() => undefined)
    return [turn, ...(earlier?.turns ?? [])].sort((a, b) => b.position - a.position).map(({ question }) => question)
  }

  const above = new Map(
    progress
      ? afterGaps(progress).map((next) => [next, <SkeletonCard key={next} />])
      : outdated.map((next) => [next, <OutdatedMark key={next} onRefresh={() => resolveAgain(outdated)} />]),
  )

  return (
    <View testID="turn" style={[layout.column, styles.turn]}>
      <QuestionLine
        question={turn.question}
        photo={turn.photo}
        isHeading={screen?.title === '' && screen.components.length > 0}
      />
      {screen && !isWaiting(progress) && (
        <HostedScreen
          id={id}
          screen={screen}
          results={results}
          working={screen.title || screen.components.length > 0 ? (progress ?? turn).working : null}
          viewState={viewState}
          isNew={progress !== undefined}
          above={above}
          questions={questions}
          onAsk={(text) => send({ text, photo: null, threadId, buttonReads: reads })}
          onDraft={(words) => onDraft(offerFrom(screen, reads, words))}
          onResolve={resolveAgain}
        >
          {progress && progress.link !== 'lost' && <Skeleton hasContent={screen.components.length > 0} />}
        </HostedScreen>
      )}
      {isWaiting(progress) && <WaitingQuestion turn={turn} isOverdue={progress?.link === 'overdue'} />}
      {progress?.link === 'lost' && <OutOfTouch turn={turn} />}
      {(!screen || turn.errorCode) && <NoAnswer turn={turn} wasRetried={wasRetried} />}
      {finished && <Shortfalls turn={turn} isUnsaved={current?.isUnsaved} />}
      {!progress && turn.errorCode !== 'not_sent' && !(wasRetried && !turn.screen && !turn.working) && (
        <ShowWorking
          working={turn.working}
          isPartial={turn.errorCode === 'interrupted' || turn.errorCode === 'expired'}
          actions={finished && <Actions turn={turn} screen={finished} viewState={viewState} onDraft={onDraft} />}
          onOpen={onShowWorking}
        >
          <WhatWasSent turn={turn} />
        </ShowWorking>
      )}
    </View>
  )
}

function OutdatedMark({ onRefresh }: { onRefresh: () => void }): ReactElement {
  return (
    <View style={styles.outdated}>
      <Text variant="footnote" strong tone="muted" style={styles.reason}>
        Your records have changed since this answer.
      </Text>
      <Button small kind="plain" icon={RefreshCw} label="Refresh" onPress={onRefresh} />
    </View>
  )
}

const styles = StyleSheet.create({
  outdated: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: -space.s,
    marginEnd: -space.m,
  },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  line: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, justifyContent: 'center' },
  retry: { alignSelf: 'flex-start', marginStart: 28 },
  turn: { gap: space.s, paddingTop: space.s, paddingBottom: space.l },
})
