import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, type RefObject } from 'react'
import { Platform, type View } from 'react-native'
import { RefusedFile } from '../../../data/files/files'
import {
  findInsertion,
  openPicked,
  overflows,
  pastedText,
  type Insertion,
  type NewAttachment,
  type Selection,
} from '../../../data/turns/attachments'
import { usePorts, useStores } from '../../../host/context'
import { storageFailure, toast } from '../../../ui/toast'
import { reportUnsavedDraft } from '../askContext'

const shortestPaste = 200
/** A phone reports no paste, so there its size tells. A browser reports all but a drop and a keyboard's clipboard. */
const shortestUnreported = Platform.OS === 'web' ? 6000 : shortestPaste

const reportFailure = (error: unknown): void =>
  toast.failedAtTop(error instanceof RefusedFile ? error.message : storageFailure('attach that'))

type Attaching = {
  isAttaching: boolean
  chooseFile: () => void
  onChangeText: (text: string) => void
  onSelect: (selection: Selection) => void
}

/** Attaches chosen files to a draft, and any paste that is too long for the field inside `barRef`. */
export function useAttaching(place: string, barRef: RefObject<View | null>): Attaching {
  const { documents } = usePorts()
  const { drafts } = useStores().threads
  const selection = useRef<Selection>(undefined)
  const { mutate: attach, isPending } = useMutation({
    mutationFn: async (open: () => NewAttachment | Promise<NewAttachment>) => drafts.attachFile(place, await open()),
    onError: reportFailure,
    gcTime: 0,
  })
  const write = (text: string): void => void drafts.change(place, { text }).catch(reportUnsavedDraft)

  function takeAsPaste(insertion: Insertion, shortest: number): boolean {
    if (!overflows(insertion, shortest)) return false
    write(insertion.kept)
    attach(() => pastedText(insertion.inserted, drafts.at(place).attachments ?? []))
    return true
  }

  useEffect(() => {
    const bar = barRef.current
    if (Platform.OS !== 'web' || !(bar instanceof HTMLElement)) return
    function onPaste(event: ClipboardEvent): void {
      if (!(event.target instanceof HTMLTextAreaElement)) return
      const { value, selectionStart, selectionEnd } = event.target
      const kept = value.slice(0, selectionStart) + value.slice(selectionEnd)
      const inserted = event.clipboardData?.getData('text/plain') ?? ''
      if (takeAsPaste({ inserted, kept }, shortestPaste)) event.preventDefault()
    }
    bar.addEventListener('paste', onPaste)
    return () => bar.removeEventListener('paste', onPaste)
  })

  return {
    isAttaching: isPending,
    chooseFile: () =>
      void documents.pick('attachment').then((picked) => picked && attach(() => openPicked(picked)), reportFailure),
    onSelect: (selected) => void (selection.current = selected),
    onChangeText(text) {
      const insertion = findInsertion(drafts.at(place).text, text, selection.current)
      selection.current = undefined
      if (!takeAsPaste(insertion, shortestUnreported)) write(text)
    },
  }
}
