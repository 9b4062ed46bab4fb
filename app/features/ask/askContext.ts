import { createContext } from 'react'
import type { StoreApi } from 'zustand/vanilla'
import { withOffer, type Question } from '../../data/sharing/buildRequest'
import type { Drafts, Offer } from '../../data/turns/drafts'
import type { LiveTurns } from '../../data/turns/liveTurns'
import { useProvided } from '../../host/context'
import { toast } from '../../ui/toast'

/** A question, with the id that its turn will have. */
export type Starting = Question & { id: string }

type Ask = {
  live: LiveTurns
  /** By thread, a button's question that waits for its own answer to finish. */
  queued: StoreApi<Record<string, string | undefined>>
  /** By thread, a question that is on screen while it is still being stored. */
  starting: StoreApi<Record<string, Starting | undefined>>
  /** Asks, and shows the answer or why it could not ask. */
  send: (question: Question) => void
}

export const AskContext = createContext<Ask | undefined>(undefined)

export const useAsk = (): Ask => useProvided(AskContext)

export const reportUnsavedDraft = (): void =>
  toast.failedAtTop("Couldn't save your draft. It stays until the app closes.")

/** Puts words in an ask bar for the user to finish. */
export function addOffer(drafts: Drafts, place: string, offer: Offer): void {
  drafts.change(place, withOffer(drafts.at(place), offer)).catch(reportUnsavedDraft)
}
