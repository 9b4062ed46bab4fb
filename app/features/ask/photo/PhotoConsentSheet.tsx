import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { isBlank, type Question } from '../../../data/sharing/buildRequest'
import { homePlace } from '../../../data/turns/drafts'
import { useAbout, useStores } from '../../../host/context'
import { Button } from '../../../ui/Button'
import { Notice } from '../../../ui/Notice'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { storageFailure } from '../../../ui/toast'
import { reportUnsavedDraft, useAsk } from '../askContext'

type Props = { question: Question; onClose: () => void }

export function PhotoConsentSheet({ question, onClose }: Props): ReactElement {
  const { consent, threads } = useStores()
  const { send } = useAsk()
  const providers = useAbout()?.providers
  const wordsAlone = { ...question, photo: null }
  const allow = useMutation({
    mutationFn: () => consent.choose({ sharePhotos: true }),
    onSuccess() {
      onClose()
      send(question)
    },
  })

  function sendWithout(): void {
    const place = question.threadId ?? homePlace
    if (threads.drafts.at(place).photo === question.photo) threads.drafts.detach(place).catch(reportUnsavedDraft)
    onClose()
    send(wordsAlone)
  }

  return (
    <Sheet title="Share photos?" onClose={onClose}>
      <Text tone="muted">
        To answer, this photo has to go to {providers?.primary ?? 'the AI provider'}
        {providers?.alternate && `, or to ${providers.alternate} if that is unavailable`}. If you allow it, later photos
        go too, until you turn that off in Settings.
      </Text>
      {allow.isError && <Notice tone="danger" text={storageFailure('save your choice')} />}
      <Button label="Allow" busy={allow.isPending} onPress={allow.mutate} />
      <Button kind="tinted" label="Send without" disabled={isBlank(wordsAlone)} onPress={sendWithout} />
      <Button kind="plain" label="Cancel" onPress={onClose} />
    </Sheet>
  )
}
