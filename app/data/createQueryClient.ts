import { QueryClient } from '@tanstack/react-query'

/** Queries here read the device, so they run offline too and go stale only when a write says so. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
