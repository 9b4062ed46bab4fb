import { createPreferences, createRecords, createSavedScreens, createThreads } from './createTables'

/** Append only: a database's `user_version` counts how many of these it has run. Each is a list of single statements. */
export const migrations: string[][] = [createPreferences, createRecords, createThreads, createSavedScreens]
