import { queryOptions } from '@tanstack/react-query'

/** The code of all that follows sign-in. A browser loads it while the user signs in, or while the database opens. */
export const accountScreens = queryOptions({
  queryKey: ['accountScreens'],
  queryFn: () => import('./OpenAccount'),
  gcTime: Infinity,
})
