import type { Database } from '../db/database'
import { openPreference, type Preference } from '../db/preference'

/** A label names a step and a length, never a recipe, so a deleted conversation leaves nothing of itself here. */
export type StoredTimer = { key: string; label: string; endsAt: number; hasRung?: boolean }

export type TimerStore = Preference<{ timers: StoredTimer[] }>

export const openTimers = (database: Database): Promise<TimerStore> =>
  openPreference<{ timers: StoredTimer[] }>(database, 'timers', { timers: [] })
