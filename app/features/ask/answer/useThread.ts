import { useInfiniteQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useStores } from '../../../context'
import { atRest, type StoredTurn } from '../../../data/threads/turn'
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
  const { data, isPending, isError, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['thread', threadId],
    queryFn: ({ pageParam }) => threads.turns(threadId, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ earlier }) => earlier,
  })
  useEffect(() => () => live.release(threadId), [live, threadId])

  // Only a live turn can be in flight. Any other was cut short, and the disk was too full to note that.
  const stored = data?.pages.flatMap((page) => page.turns.map(atRest)) ?? []
  const readFrom = data?.pages.at(-1)?.earlier ?? 0
  const byId = new Map([...stored, ...changed].map((turn) => [turn.id, turn]))
  return {
    turns: [...byId.values()].filter(({ position }) => position >= readFrom).sort((a, b) => a.position - b.position),
    // A thread takes the id of its first turn. If that is live, there is nothing to wait for.
    isPending: isPending && !byId.has(threadId),
    isError: isError && !data,
    readEarlier: () => void fetchNextPage({ cancelRefetch: false }),
    readAgain: () => void refetch(),
  }
}
