import { createContext } from 'react'
import { useProvided } from '../../context'
import type { Question } from './request/question'
import type { LiveTurns } from './turn/createLiveTurns'

type Ask = {
  live: LiveTurns
  /** Asks, and shows the answer or why it could not ask. */
  send: (question: Question) => void
  /** Puts words in an ask bar for the user to finish, after any of their own. */
  offer: (place: string, words: string) => void
}

export const AskContext = createContext<Ask | undefined>(undefined)

export const useAsk = (): Ask => useProvided(AskContext)
