/** For a terminal. A message may quote a request, so it never goes into the log or a response. */
export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error))
