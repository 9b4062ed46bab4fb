import { withSources } from '@va/contract/screen/stored'
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus'
import type { ReactElement } from 'react'
import { changedAt } from '../../../data/screens/versions'
import type { Offer } from '../../../data/turns/drafts'
import { screenIdOf, type StoredTurn } from '../../../data/turns/turn'
import { PinButton, SaveScreenButton, ScreenAction, ShareButtons } from '../../../host/ScreenActions'
import { ChangeByHand, type Changeable } from '../../../host/Versions'

type Props = {
  turn: StoredTurn
  living: Changeable
  onDraft: (offer: Offer) => void
}

const followUp: Offer = { words: 'Tell me more about ' }

export function TurnActions({ turn, living, onDraft }: Props): ReactElement {
  const { question, working, reads, edit } = turn
  const { screen, results, viewState } = living
  return (
    <>
      <SaveScreenButton
        turnId={screenIdOf(turn)}
        question={edit?.question ?? question}
        screen={screen}
        results={results}
        working={withSources(working, edit?.sources)}
        reads={reads}
        changedAt={changedAt(turn)}
        viewState={viewState}
      />
      <PinButton id={screenIdOf(turn)} threadId={turn.threadId} />
      <ShareButtons screen={screen} results={results} viewState={viewState} />
      <ChangeByHand living={living} />
      <ScreenAction icon={MessageCirclePlus} label="Follow-up" onPress={() => onDraft(followUp)} />
    </>
  )
}
