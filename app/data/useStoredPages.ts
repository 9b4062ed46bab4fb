import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'

type Paging<Page, Cursor> = {
  /** With no cursor, it reads the first page. */
  read: (cursor?: Cursor) => Promise<Page>
  /** Where the page after this one starts, if there is one. */
  next: (page: Page, pages: Page[]) => Cursor | undefined
}

type StoredPages<Page> = {
  /** Absent until the first has been read. */
  pages?: Page[]
  /** The pages are still those of the key before. */
  isStale: boolean
  isError: boolean
  readMore: () => void
  retry: () => void
}

/** Like `useStored`, for a list that is read a page at a time. */
export function useStoredPages<Page, Cursor>(key: unknown[], { read, next }: Paging<Page, Cursor>): StoredPages<Page> {
  const { data, isError, isPlaceholderData, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => read(pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: next,
    placeholderData: keepPreviousData,
  })
  return {
    pages: data?.pages,
    isStale: isPlaceholderData,
    isError,
    readMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false })
    },
    retry: () => void refetch(),
  }
}
