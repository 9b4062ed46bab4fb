import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useStoredPages } from '../../../data/db/useStored'
import { atRest, type StoredTurn } from '../../../data/threads/turn'
import { useStores } from '../../../host/context'
import { useAsk } from '../askContext'

type Thread = {
  turns: StoredTurn[]
  isPending: boolean
  isError: boolean
  readEarlier: () => void
  readAgain: () => void
}

/** A thread's last turns, oldest first. Each is read once: whatever changes after that comes from the live turns. */
export function useThread(threadId: string): Thread {
  const { threads } = useStores()
  const { live } = useAsk()
  const changed = useStore(
    live,
    useShallow((all) => Object.values(all).flatMap(({ turn }) => (turn.threadId === threadId ? turn : []))),
  )
  const { pages, isError, readMore, retry } = useStoredPages(['thread', threadId], {
    read: (before?: number) => threads.turns(threadId, before),
    next: (page) => page.earlier,
  })
  useEffect(() => () => live.release(threadId), [live, threadId])

  // Only a live turn can be in flight. Any other was cut short, and the disk was too full to note that.
  const stored = pages?.flatMap((page) => page.turns.map(atRest)) ?? []
  const readFrom = pages?.at(-1)?.earlier ?? 0
  const byId = new Map([...stored, ...changed].map((turn) => [turn.id, turn]))
  return {
    turns: [...byId.values()].filter(({ position }) => position >= readFrom).sort((a, b) => a.position - b.position),
    // A thread takes the id of its first turn. If that is live, there is nothing to wait for.
    isPending: !pages && !isError && !byId.has(threadId),
    isError: isError && !pages,
    readEarlier: readMore,
    readAgain: retry,
  }
}
