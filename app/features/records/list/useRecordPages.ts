import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import type { Slice } from '../../../data/records/listRecords'
import type { UserRecord } from '../../../data/records/userRecord'

/** `key` holds everything that `read` depends on. */
export type RecordSource = { key: unknown; read: (slice: Slice) => Promise<UserRecord[]> }

type RecordPages = {
  records: UserRecord[]
  state: 'reading' | 'read' | 'failed'
  readMore: () => void
  retry: () => void
}

const limit = 100

export function useRecordPages({ key, read }: RecordSource): RecordPages {
  const { data, isError, isPlaceholderData, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['records', 'pages', key],
    queryFn: ({ pageParam }) => read({ limit, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length < limit ? undefined : pages.length * limit),
    placeholderData: keepPreviousData,
  })
  return {
    records: data?.pages.flat() ?? [],
    state: isError ? 'failed' : data && !isPlaceholderData ? 'read' : 'reading',
    readMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    retry: () => void refetch(),
  }
}
