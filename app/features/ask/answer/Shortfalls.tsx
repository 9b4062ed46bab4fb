import { limits } from '@va/contract/limits'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactElement } from 'react'
import { askedAfresh } from '../../../data/sharing/buildRequest'
import type { StoredTurn } from '../../../data/turns/turn'
import { formatCount } from '../../../format/numbers'
import { Button } from '../../../ui/Button'
import { Notice } from '../../../ui/Notice'
import { useAsk } from '../askContext'
import { Remark } from './Remark'

/** What a finished answer lacks: parts that were lost, something that its model could not read, or a place on the disk. */
export function Shortfalls({ turn, isUnsaved }: { turn: StoredTurn; isUnsaved?: boolean }): ReactElement {
  const { live, send } = useAsk()
  const leftOut = turn.sent.files?.leftOut ?? []
  return (
    <>
      {turn.dropped > 0 && <Notice text={`${formatCount(turn.dropped, 'part')} of this answer could not be shown.`} />}
      {turn.sent.isScreenWithheld && (
        <Notice text="The AI was not shown the earlier screen: it drew on too many records, or on data that you have since changed or do not share. Change that screen by hand, or ask for it afresh." />
      )}
      {turn.sent.records.isCrowdedOut && (
        <Notice
          text={`The AI could not read all the records that it asked for. The limit is ${limits.sharedRecords}, and earlier answers here took ${turn.sent.records.inherited}.`}
        >
          {!turn.buttonReads && (
            <Button small kind="tinted" label="Ask in a new conversation" onPress={() => send(askedAfresh(turn))} />
          )}
        </Notice>
      )}
      {leftOut.length > 0 && (
        <Notice
          text={`This answer was written without “${leftOut.join('”, “')}”. To ask about a file, attach it again.`}
        />
      )}
      {isUnsaved && (
        <Notice tone="danger" text="Unsaved: this answer will be gone when the app closes. Free some space to keep it.">
          <Button small label="Keep it" onPress={() => void live.keep(turn)} />
        </Notice>
      )}
    </>
  )
}

/** Stands above a figure that the records no longer agree with. */
export function OutdatedMark({ onRefresh }: { onRefresh: () => void }): ReactElement {
  return (
    <Remark strong text="Your records have changed since this answer.">
      <Button small kind="plain" icon={RefreshCw} label="Refresh" onPress={onRefresh} />
    </Remark>
  )
}
