import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type Query,
  type UseInfiniteQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query'
import { createContext, use } from 'react'
import type { Topic } from './database'

export type Place = { isFocused?: () => boolean }

/** The screen that a query is read for. */
export const PlaceContext = createContext<Place>({})

/**
 * Reads from a store, and reads again after each write to the topic that starts the key.
 * Any other query whose key starts with a topic, such as an infinite one, is refreshed the same way.
 */
export function useStored<Result>(key: [Topic, ...unknown[]], read: () => Promise<Result>): UseQueryResult<Result> {
  return useQuery({ queryKey: key, queryFn: read, placeholderData: keepPreviousData, meta: use(PlaceContext) })
}

const isInFront = ({ observers }: Query): boolean =>
  observers.some(({ options }) => (options.meta as Place | undefined)?.isFocused?.() ?? true)

const isList = ({ options }: Query): boolean => 'getNextPageParam' in options

/** The database does one thing at a time, so the screen in front goes first, and a list before what stands around it. */
const turnOf = (query: Query): number => (isInFront(query) ? 0 : 2) + (isList(query) ? 0 : 1)

async function readInTurns(client: QueryClient, topic: Topic): Promise<void> {
  // A pin shows a thread's screen or a saved one, and so follows both.
  const isOutdated = ({ queryKey: [own] }: Query): boolean =>
    own === topic || (own === 'pins' && (topic === 'threads' || topic === 'saved'))
  // A first read that is still under way would otherwise be kept, though it began before the write.
  await client.cancelQueries({ predicate: isOutdated })
  // What was only read ahead would be shown as it was, before it is read again.
  client.removeQueries({ predicate: (query) => isOutdated(query) && query.observers.length === 0 && isList(query) })
  const [inFront, , behind] = [0, 1, 2, 3].map((turn) =>
    client.invalidateQueries({ predicate: (query) => isOutdated(query) && turnOf(query) === turn }),
  )
  await Promise.all([inFront, behind])
}

const latestReads = new WeakMap<QueryClient, Promise<void>>()

/** Reads again what a write outdated. */
export const readAgain = (client: QueryClient, topic: Topic): void =>
  void latestReads.set(client, readInTurns(client, topic))

/** Settles once each list holds the last write, or has failed to read it. */
export const listIsRead = async (client: QueryClient): Promise<void> => latestReads.get(client)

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

const pagesQuery = <Page, Cursor>(
  key: unknown[],
  { read, next }: Paging<Page, Cursor>,
): UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>> => ({
  queryKey: key,
  queryFn: ({ pageParam }) => read(pageParam as Cursor | undefined),
  initialPageParam: undefined,
  getNextPageParam: next,
})

/** Like `useStored`, for a list that is read a page at a time. */
export function useStoredPages<Page, Cursor>(key: unknown[], paging: Paging<Page, Cursor>): StoredPages<Page> {
  const { data, isError, isPlaceholderData, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...pagesQuery(key, paging),
    placeholderData: keepPreviousData,
    meta: use(PlaceContext),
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

export type Reading<Result> = Parameters<typeof useStored<Result>>
export type PagedReading<Page, Cursor> = Parameters<typeof useStoredPages<Page, Cursor>>

/** Long enough for the screen to mount. */
const ahead = { gcTime: 1000 }

/** Reads what a screen is about to ask for, so that it is drawn once. After a failure, the screen reads again. */
export const readAhead = <Result>(client: QueryClient, [queryKey, queryFn]: Reading<Result>): Promise<void> =>
  client.prefetchQuery({ queryKey, queryFn, ...ahead })

export const readPageAhead = <Page, Cursor>(
  client: QueryClient,
  reading: PagedReading<Page, Cursor>,
  keptMs = ahead.gcTime,
): Promise<void> => client.prefetchInfiniteQuery({ ...pagesQuery(...reading), gcTime: keptMs })

/** Queries here read the device, so they run offline too and go stale only when a write says so. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
