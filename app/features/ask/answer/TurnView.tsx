import type { KitComponent } from '@va/contract/screen/spec'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import type { Offer } from '../../../data/threads/openDrafts'
import type { StoredTurn } from '../../../data/threads/turn'
import { useStores } from '../../../host/context'
import { HostedScreen } from '../../../host/HostedScreen'
import { offerFrom } from '../../../host/offerFrom'
import { ShowWorking } from '../../../host/ShowWorking'
import { useStoredViewState } from '../../../host/useStoredViewState'
import { layout } from '../../../ui/Page'
import { space } from '../../../ui/theme'
import { useAsk } from '../askContext'
import { afterGaps, screenSoFar } from '../turn/progress'
import { AnswerFooter } from './AnswerFooter'
import { NoAnswer } from './NoAnswer'
import { QuestionLine } from './QuestionLine'
import { Skeleton, SkeletonCard } from './Skeleton'
import { WhatWasSent } from './WhatWasSent'

type Props = { turn: StoredTurn; wasRetried: boolean; onDraft: (offer: Offer) => void; onShowWorking: () => void }

export function TurnView({ turn: listed, wasRetried, onDraft, onShowWorking }: Props): ReactElement {
  const { id, threadId, reads } = listed
  const { live, send } = useAsk()
  const { threads } = useStores()
  const current = useStore(live, (all) => all[id])
  const turn = current?.turn ?? listed
  const progress = current?.progress
  const viewState = useStoredViewState(`turn/${id}`, turn.viewState, (values) => threads.saveViewState(id, values))
  const screen = progress ? screenSoFar(progress) : turn.screen
  const isFresh = (component: KitComponent): boolean => !screen?.components.includes(component)

  return (
    <View testID="turn" style={[layout.column, styles.turn]}>
      <QuestionLine question={turn.question} photo={turn.photo} />
      {screen ? (
        <HostedScreen
          id={id}
          screen={screen}
          working={screen.title || screen.components.length > 0 ? (progress ?? turn).working : null}
          viewState={viewState}
          isNew={progress !== undefined}
          placeholders={progress && new Map(afterGaps(progress).map((next) => [next, <SkeletonCard key={next} />]))}
          onAsk={(text) => send({ text, photo: null, threadId, buttonReads: reads })}
          onDraft={(words) => onDraft(offerFrom(screen, reads, words))}
          onRefilled={({ components }) => live.refill(turn, components.filter(isFresh))}
        >
          {progress && <Skeleton hasTitle={screen.title !== ''} hasContent={screen.components.length > 0} />}
        </HostedScreen>
      ) : (
        <NoAnswer turn={turn} wasRetried={wasRetried} />
      )}
      {!progress && (
        <View>
          {turn.screen && (
            <AnswerFooter
              turn={turn}
              screen={turn.screen}
              viewState={viewState}
              isUnsaved={current?.isUnsaved}
              onDraft={onDraft}
            />
          )}
          {!(wasRetried && !turn.screen) && (
            <ShowWorking working={turn.working} onOpen={onShowWorking}>
              <WhatWasSent turn={turn} />
            </ShowWorking>
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ turn: { gap: space.s, paddingTop: space.s, paddingBottom: space.xl } })
