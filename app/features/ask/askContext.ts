import { createContext } from 'react'
import type { Question } from '../../data/sharing/buildRequest'
import type { Drafts, Offer } from '../../data/turns/drafts'
import type { LiveTurns } from '../../data/turns/liveTurns'
import { useProvided } from '../../host/context'
import { toast } from '../../ui/toast'

type Ask = {
  live: LiveTurns
  /** Asks, and shows the answer or why it could not ask. */
  send: (question: Question) => void
}

export const AskContext = createContext<Ask | undefined>(undefined)

export const useAsk = (): Ask => useProvided(AskContext)

export const reportUnsavedDraft = (): void =>
  toast.failedAtTop("Couldn't save your draft. It stays until the app closes.")

/** Puts words in an ask bar for the user to finish. They replace the offer before, and never what the user wrote. */
export function addOffer(drafts: Drafts, place: string, offer: Offer): void {
  const { text, offer: before } = drafts.at(place)
  const own = text.replace(before?.words.trim() ?? '', '').trim()
  drafts.change(place, { text: own ? `${own}\n${offer.words}` : offer.words, offer }).catch(reportUnsavedDraft)
}
