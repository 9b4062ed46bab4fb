import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { isBlank, type Question } from '../../data/sharing/buildRequest'
import { filesOf } from '../../data/turns/attachments'
import { homePlace } from '../../data/turns/drafts'
import { useAbout, useStores } from '../../host/context'
import { Button } from '../../ui/Button'
import { Notice } from '../../ui/Notice'
import { Sheet } from '../../ui/Sheet'
import { Text } from '../../ui/Text'
import { storageFailure } from '../../ui/toast'
import { reportUnsavedDraft, useAsk } from './askContext'

const kinds = {
  photos: { subject: 'this photo', choice: { sharePhotos: true }, without: { photo: null } },
  files: { subject: 'what you attached or pasted', choice: { shareFiles: true }, without: { attachments: [] } },
}

/** A question that holds something whose switch is off. */
export type Unallowed = { question: Question; kind: keyof typeof kinds }

export function AllowSheet({ question, kind, onClose }: Unallowed & { onClose: () => void }): ReactElement {
  const { consent, threads } = useStores()
  const { send } = useAsk()
  const providers = useAbout()?.providers
  const { subject, choice, without } = kinds[kind]
  const rest = { ...question, ...without }
  const allow = useMutation({
    mutationFn: () => consent.choose(choice),
    onSuccess() {
      onClose()
      send(question)
    },
  })

  function sendWithout(): void {
    const place = question.place ?? question.threadId ?? homePlace
    const dropped = filesOf(question).filter((file) => !filesOf(rest).includes(file))
    threads.drafts.detach(place, dropped).catch(reportUnsavedDraft)
    onClose()
    send(rest)
  }

  return (
    <Sheet title={`Share ${kind}?`} onClose={onClose}>
      <Text tone="muted">
        To answer, {subject} has to go to {providers?.primary ?? 'the AI provider'}
        {providers?.alternate && `, or to ${providers.alternate} if that is unavailable`}. If you allow it, later {kind}{' '}
        go too, until you turn that off in Settings.
      </Text>
      {allow.isError && <Notice tone="danger" text={storageFailure('save your choice')} />}
      <Button label="Allow" busy={allow.isPending} onPress={allow.mutate} />
      <Button kind="tinted" label="Send without" disabled={isBlank(rest)} onPress={sendWithout} />
      <Button kind="plain" label="Cancel" onPress={onClose} />
    </Sheet>
  )
}
