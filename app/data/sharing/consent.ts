import type { Database } from '../db/database'
import { openPreference, type Preference } from '../db/preference'

const nothingShared = {
  shareQuestions: false,
  shareRecords: false,
  shareCalendar: false,
  sharePhotos: false,
  analytics: false,
  trackingGranted: false,
}

export type Choices = typeof nothingShared

/** `updatedAt` is absent until the user has saved the consent sheet. */
export type ConsentSettings = Choices & { userId: string; updatedAt?: string }

export type ConsentStore = Omit<Preference<ConsentSettings>, 'update'> & {
  /** If the write fails, a grant is taken back. A withdrawal holds, and is stored once writing works again. */
  choose: (choices: Partial<Choices>) => Promise<void>
}

export async function openConsent(database: Database, userId: string, now: () => Date): Promise<ConsentStore> {
  const { update, ...store } = await openPreference<ConsentSettings>(database, 'consent', { ...nothingShared, userId })

  function storeAfterNextWrite(): void {
    const stop = database.onChange(() => void update({}).then(stop, () => {}))
  }

  return {
    ...store,
    async choose(choices) {
      const before = store.getState()
      try {
        await update({ ...choices, userId, updatedAt: now().toISOString() })
      } catch (error) {
        const ungranted = (Object.keys(choices) as (keyof Choices)[])
          .filter((name) => !before[name])
          .map((name) => [name, false])
        await update({ ...Object.fromEntries(ungranted), updatedAt: before.updatedAt }).catch(() => {})
        storeAfterNextWrite()
        throw error
      }
    },
  }
}
