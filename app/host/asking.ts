import type { ScreenSpec } from '@va/contract/screen/spec'
import { createContext } from 'react'
import type { Reads } from '../data/sharing/reads'
import type { Offer } from '../data/threads/openDrafts'
import { useProvided } from './context'

/** The screen that a button is on, and what the model could read when it wrote it. */
export type AskedFrom = { screen?: ScreenSpec; reads?: Reads }

/** How a screen outside any thread asks. The ask feature provides it. */
export type Asking = {
  /** Starts a thread with a question that a model wrote, if consent still allows. */
  ask: (question: string, from?: AskedFrom) => void
  /** Puts words in Home's ask bar, for the user to finish. */
  draft: (offer: Offer) => void
}

export const AskingContext = createContext<Asking | undefined>(undefined)

export const useAsking = (): Asking => useProvided(AskingContext)
