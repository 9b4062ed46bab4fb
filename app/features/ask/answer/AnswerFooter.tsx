import type { ScreenSpec } from '@va/contract/screen/spec'
import CornerDownRight from 'lucide-react-native/icons/corner-down-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Offer } from '../../../data/threads/openDrafts'
import type { StoredTurn } from '../../../data/threads/turn'
import { formatCount } from '../../../format/numbers'
import { SaveScreenButton } from '../../../host/SaveScreenButton'
import { ShareButtons } from '../../../host/ShareButtons'
import type { StoredViewState } from '../../../host/useStoredViewState'
import { Button } from '../../../ui/Button'
import { Notice } from '../../../ui/Notice'
import { space } from '../../../ui/theme'
import { useAsk } from '../askContext'

type Props = {
  turn: StoredTurn
  screen: ScreenSpec
  viewState: StoredViewState
  isUnsaved?: boolean
  onDraft: (offer: Offer) => void
}

const followUp: Offer = { words: 'Tell me more about ' }

export function AnswerFooter({ turn, screen, viewState, isUnsaved, onDraft }: Props): ReactElement {
  const { live } = useAsk()
  const { id, dropped, working, reads } = turn
  return (
    <View style={styles.footer}>
      {dropped > 0 && <Notice text={`${formatCount(dropped, 'part')} of this answer could not be shown.`} />}
      {isUnsaved && (
        <Notice tone="danger" text="Unsaved: this answer will be gone when the app closes. Free some space to keep it.">
          <Button small label="Keep it" onPress={() => void live.keep(turn)} />
        </Notice>
      )}
      <View style={styles.actions}>
        <View style={styles.group}>
          <SaveScreenButton turnId={id} screen={screen} working={working} reads={reads} viewState={viewState} />
          <Button small kind="plain" icon={CornerDownRight} label="Follow-up" onPress={() => onDraft(followUp)} />
        </View>
        <View style={styles.group}>
          <ShareButtons screen={screen} viewState={viewState} />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { gap: space.s, paddingTop: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -space.m },
  group: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
})
