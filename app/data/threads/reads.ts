/** Which records were read: these ones, and with `deletions` any that existed when that many had been deleted. */
export type RecordsRead = { ids: string[]; deletions?: number }

/** The private sources that a model could read when it wrote something, also by way of earlier turns. */
export type Reads = { records?: RecordsRead; calendar?: true; photos?: true }
