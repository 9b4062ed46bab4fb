import { useMutation } from '@tanstack/react-query'
import { limits } from '@va/contract/limits'
import { describeFault } from '@va/contract/reading'
import CircleSlash from 'lucide-react-native/icons/circle-slash'
import Clock from 'lucide-react-native/icons/clock'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { failureWording } from '../../../data/relay/failureWording'
import { askedAgain, isBlank, isTooLong } from '../../../data/sharing/buildRequest'
import { needsOtherFile, type Turn } from '../../../data/turns/turn'
import { formatCount } from '../../../format/numbers'
import { Button } from '../../../ui/Button'
import { Field } from '../../../ui/Field'
import { Notice } from '../../../ui/Notice'
import { Sheet } from '../../../ui/Sheet'
import { space } from '../../../ui/theme'
import { storageFailure, toast } from '../../../ui/toast'
import { useAsk } from '../askContext'

function RetryButton({ turn }: { turn: Turn }): ReactElement {
  const { live, send } = useAsk()
  function retry(): void {
    live.giveUp(turn.id)
    send(askedAgain(turn))
  }
  return (
    <View style={styles.actions}>
      <Button small kind="tinted" icon={RotateCw} label="Retry" onPress={retry} />
    </View>
  )
}

/** Why there is no answer, or no whole one, with Retry. */
export function NoAnswer({ turn, wasRetried }: { turn: Turn; wasRetried: boolean }): ReactElement {
  const retry = !wasRetried && !needsOtherFile(turn) && <RetryButton turn={turn} />
  if (turn.state === 'cancelled')
    return (
      <Notice icon={CircleSlash} text={turn.errorCode === 'not_sent' ? 'Cancelled. Nothing was sent.' : 'Cancelled'}>
        {retry}
      </Notice>
    )
  const code = turn.errorCode ?? 'interrupted'
  const faults = turn.working?.files?.flatMap(({ name, fault }) => (fault ? describeFault(name, fault) : [])).join('\n')
  const reason = (code === 'unreadable_file' && faults) || failureWording[code]
  const isWhole = code === 'not_a_screen'
  const mark = code === 'reply_cut_off' || (turn.screen && !isWhole) ? 'This answer is unfinished. ' : ''
  return (
    <Notice tone={isWhole ? 'muted' : 'danger'} text={mark + reason}>
      {retry}
    </Notice>
  )
}

/** The app goes on trying behind this, so the rest may still arrive. */
export function OutOfTouch({ turn }: { turn: Turn }): ReactElement {
  return (
    <Notice tone="danger" text="This answer is unfinished. The server isn't responding, and the app will keep trying.">
      <RetryButton turn={turn} />
    </Notice>
  )
}

/** The question stays on the device for as long as this is open. */
function EditSheet({
  turn: { id, question, photo, attachments },
  onClose,
}: {
  turn: Turn
  onClose: () => void
}): ReactElement {
  const { live } = useAsk()
  const [text, setText] = useState(question)
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => live.confirm(id, text.trim()),
    onSuccess: onClose,
  })
  useEffect(() => live.hold(id), [live, id])
  const most = formatCount(limits.questionCharacters, 'character')
  const error = isTooLong({ text, photo }) ? `Use at most ${most}.` : undefined
  const canSave = !error && !isBlank({ text, photo, attachments }) && !isPending
  return (
    <Sheet title="Edit question" onClose={onClose}>
      <Field label="Your question" multiline autoFocus value={text} error={error} onChangeText={setText} />
      {isError && <Notice tone="danger" text={storageFailure('save that')} />}
      <Button label="Save" disabled={!canSave} onPress={() => mutate()} />
    </Sheet>
  )
}

/** A question in the outbox. */
export function WaitingQuestion({ turn, isOverdue }: { turn: Turn; isOverdue: boolean }): ReactElement {
  const { live } = useAsk()
  const [isEditing, setEditing] = useState(false)
  const text = isOverdue
    ? 'You asked this over an hour ago. Do you still want to send it?'
    : 'Waiting for a connection. This will be sent as soon as there is one.'
  const sendNow = (): void => void live.confirm(turn.id).catch(() => toast.failedAtTop(storageFailure('send that')))
  return (
    <>
      <Notice icon={Clock} text={text}>
        <View style={styles.actions}>
          {isOverdue && <Button small label="Send now" onPress={sendNow} />}
          <Button small kind="tinted" label="Edit" onPress={() => setEditing(true)} />
          <Button small kind="plain" label="Cancel" onPress={() => live.cancel(turn.id)} />
        </View>
      </Notice>
      {isEditing && <EditSheet turn={turn} onClose={() => setEditing(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, marginStart: 28 },
})
