import { createContext } from 'react'
import type { Question } from '../../data/sharing/question'
import { useProvided } from '../../host/context'
import type { LiveTurns } from './turn/createLiveTurns'

type Ask = {
  live: LiveTurns
  /** Asks, and shows the answer or why it could not ask. */
  send: (question: Question) => void
}

export const AskContext = createContext<Ask | undefined>(undefined)

export const useAsk = (): Ask => useProvided(AskContext)
