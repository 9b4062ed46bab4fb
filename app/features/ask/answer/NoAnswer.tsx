import CircleSlash from 'lucide-react-native/icons/circle-slash'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { failureWording } from '../../../data/relay/failureWording'
import { askedAgain } from '../../../data/sharing/question'
import type { Turn } from '../../../data/threads/turn'
import { Button } from '../../../ui/Button'
import { Notice } from '../../../ui/Notice'
import { useAsk } from '../askContext'

export function NoAnswer({ turn, wasRetried }: { turn: Turn; wasRetried: boolean }): ReactElement {
  const { send } = useAsk()
  const retry = !wasRetried && (
    <Button small icon={RotateCw} label="Retry" style={styles.retry} onPress={() => send(askedAgain(turn))} />
  )
  if (turn.state === 'cancelled')
    return (
      <Notice icon={CircleSlash} text="Cancelled">
        {retry}
      </Notice>
    )
  return (
    <Notice tone={wasRetried ? 'muted' : 'danger'} text={failureWording[turn.errorCode ?? 'interrupted']}>
      {retry}
    </Notice>
  )
}

const styles = StyleSheet.create({ retry: { alignSelf: 'flex-start', marginStart: 28 } })
