import { dayOf } from '@va/contract/day'
import { withSources } from '@va/contract/screen/stored'
import Bookmark from 'lucide-react-native/icons/bookmark'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { resolve } from '../../../data/query/resolve'
import type { LivingScreen } from '../../../data/screens/versions'
import { readText } from '../../../data/turns/attachments'
import type { Draft, Offer } from '../../../data/turns/drafts'
import { screenIdOf, type StoredTurn } from '../../../data/turns/turn'
import { growingIn, inOrder, isWaiting, screenSoFar } from '../../../data/turns/turnMachine'
import { usePorts, useRelay, useStores } from '../../../host/context'
import {
  HostedScreen,
  offerFrom,
  reportUnsavedChange,
  useOutdated,
  useStoredViewState,
} from '../../../host/HostedScreen'
import { useNavigator } from '../../../host/routes'
import { ShowWorking } from '../../../host/ShowWorking'
import { EarlierVersion, WithChanges } from '../../../host/Versions'
import { Button } from '../../../ui/Button'
import { Notice } from '../../../ui/Notice'
import { layout } from '../../../ui/Page'
import { space } from '../../../ui/theme'
import { useAsk } from '../askContext'
import { HeldBack } from './HeldBack'
import { QuestionLine } from './QuestionLine'
import { OutdatedMark, Shortfalls } from './Shortfalls'
import { TurnActions } from './TurnActions'
import { NoAnswer, OutOfTouch, WaitingQuestion } from './Unanswered'
import { Skeleton } from './Waiting'
import { WhatWasSent } from './WhatWasSent'

/** Stands where a turn will, while that is being stored. */
export function StartingTurn({ text, photo, attachments = [] }: Draft): ReactElement {
  return (
    <View style={[layout.column, styles.turn]}>
      <QuestionLine question={text.trim()} photo={photo} attachments={attachments} isHeading={false} />
      <Skeleton hasContent={false} />
    </View>
  )
}

type TurnViewProps = {
  turn: StoredTurn
  /** The last turn that changed its screen, or else itself. */
  holder: StoredTurn
  wasRetried: boolean
  /** The answer is painted first, and its row of actions after that. */
  isFirstPaint?: boolean
  /** A later turn has taken up the look-ups that this one held back. */
  wasAllowed?: boolean
  onDraft: (offer: Offer) => void
  onShowWorking: () => void
}

/** A screen shows once, with the last turn that changed it. Each turn before that is a line. */
export function TurnView(props: TurnViewProps): ReactElement {
  const navigator = useNavigator()
  const { turn, holder } = props
  const { viewStates } = useStores()
  const { id, edit, screen, results } = turn
  if (holder.id === id && !edit?.isOfSaved) return <WholeTurn {...props} />

  const working = (
    <ShowWorking working={turn.working}>
      <WhatWasSent turn={turn} />
    </ShowWorking>
  )
  const isUndone = !holder.changes.some((change) => change.id === id)
  return (
    <View testID="turn" style={[layout.column, styles.step]}>
      <QuestionLine question={turn.question} photo={turn.photo} attachments={turn.attachments} isHeading={false} />
      {edit?.isOfSaved ? (
        <View style={styles.step}>
          <Notice icon={Bookmark} text={edit.note}>
            <Button
              small
              kind="tinted"
              label="Open saved screen"
              onPress={() => navigator.navigate('SavedScreen', { id: edit.of }, { pop: true })}
            />
          </Notice>
          {working}
        </View>
      ) : (
        <EarlierVersion
          note={edit ? `${isUndone ? 'Undone: ' : ''}${edit.note}` : undefined}
          read={() => (screen ? { screen, results, viewState: viewStates.get(id) ?? turn.viewState } : undefined)}
        >
          {working}
        </EarlierVersion>
      )}
    </View>
  )
}

function WholeTurn({
  turn: listed,
  wasRetried,
  wasAllowed = false,
  isFirstPaint,
  onDraft,
  onShowWorking,
}: TurnViewProps): ReactElement {
  const { id, threadId, reads } = listed
  const { live, send } = useAsk()
  const sources = { stores: useStores(), ports: usePorts(), relay: useRelay() }
  const current = useStore(live, (all) => all[id])
  const turn = current?.turn ?? listed
  const progress = current?.progress
  const viewState = useStoredViewState(id, turn.viewState)
  const { screen, results } = progress ? screenSoFar(inOrder(progress)) : turn
  const finished = !progress && turn.state === 'done' && turn.screen
  const outdated = useOutdated(id, turn.screen, turn.results)

  const isBusy = useStore(live, () =>
    live.of(threadId).some((each) => each.progress && !isWaiting(each.progress) && each.progress.link !== 'lost'),
  )
  const about = screenIdOf(turn)
  const living = finished ? { screen: finished, results, changes: turn.changes, viewState, isBusy, store } : undefined

  function store(version: LivingScreen): void {
    sources.stores.viewStates.set(id, version.viewState).catch(reportUnsavedChange)
    void live.keep({ ...turn, ...version })
  }

  /** An answer stays about the day that it was asked on, whenever it is resolved. */
  async function resolveAgain(ids: string[], category?: string): Promise<void> {
    const components = screen?.components.filter((component) => ids.includes(component.id)) ?? []
    const chosen = category ? Object.fromEntries(ids.map((each) => [each, { category }])) : results
    await live.updateResults(turn, await resolve({ components }, sources, dayOf(new Date(turn.createdAt)), chosen))
  }

  async function questions(): Promise<string[]> {
    const earlier = await sources.stores.threads.turns(threadId, turn.position).catch(() => undefined)
    const texts = [turn, ...(earlier?.turns ?? [])]
      .sort((a, b) => b.position - a.position)
      .flatMap(({ question, attachments }) => [
        question,
        ...attachments.map((each) => readText(each, sources.stores.files).catch(() => undefined)),
      ])
    return (await Promise.all(texts)).flatMap((text) => text || [])
  }

  const above = new Map(
    progress
      ? []
      : outdated.map((next) => [next, <OutdatedMark key={next} onRefresh={() => resolveAgain(outdated)} />]),
  )

  return (
    <View testID="turn" style={[layout.column, styles.turn]}>
      <QuestionLine
        question={turn.question}
        photo={turn.photo}
        attachments={turn.attachments}
        isHeading={screen?.title === '' && screen.components.length > 0}
      />
      {screen && !isWaiting(progress) && (
        <WithChanges
          living={living}
          undone={turn.changes.some((change) => change.id === id) ? undefined : turn.edit?.note}
        >
          <HostedScreen
            id={about}
            screen={screen}
            results={results}
            working={
              screen.title || screen.components.length > 0
                ? withSources((progress ?? turn).working, turn.edit?.sources)
                : null
            }
            viewState={viewState}
            isNew={progress !== undefined}
            growing={progress && growingIn(progress)}
            above={above}
            questions={questions}
            onAsk={(text) => send({ text, photo: null, threadId, about, buttonReads: reads })}
            onDraft={(words) => onDraft(offerFrom(screen, reads, words))}
            onResolve={resolveAgain}
          >
            {progress && progress.link !== 'lost' && <Skeleton hasContent={screen.components.length > 0} />}
          </HostedScreen>
        </WithChanges>
      )}
      {isWaiting(progress) && <WaitingQuestion turn={turn} isOverdue={progress?.link === 'overdue'} />}
      {progress?.link === 'lost' && <OutOfTouch turn={turn} />}
      {(!screen || turn.errorCode) && <NoAnswer turn={turn} wasRetried={wasRetried} />}
      {living && (
        <HeldBack
          turn={turn}
          screen={living.screen}
          wasAllowed={wasAllowed}
          onChange={(screen) => live.keep({ ...turn, screen })}
        />
      )}
      {finished && <Shortfalls turn={turn} isUnsaved={current?.isUnsaved} />}
      {!progress &&
        !isFirstPaint &&
        turn.errorCode !== 'not_sent' &&
        !(wasRetried && !turn.screen && !turn.working) && (
          <ShowWorking
            working={turn.working}
            isPartial={turn.errorCode === 'interrupted' || turn.errorCode === 'expired'}
            actions={living && <TurnActions turn={turn} living={living} onDraft={onDraft} />}
            onOpen={onShowWorking}
          >
            <WhatWasSent turn={turn} />
          </ShowWorking>
        )}
    </View>
  )
}

const styles = StyleSheet.create({
  step: { paddingTop: space.s },
  turn: { gap: space.s, paddingTop: space.s, paddingBottom: space.l },
})
