import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { Topic } from './database'

/**
 * Reads from a store, and reads again after each write to the topic that starts the key.
 * Any other query whose key starts with a topic, such as an infinite one, is refreshed the same way.
 */
export function useStored<Result>(key: [Topic, ...unknown[]], read: () => Promise<Result>): UseQueryResult<Result> {
  return useQuery({ queryKey: key, queryFn: read, placeholderData: keepPreviousData })
}
