import type { Database } from '../db/database'
import { openPreference, type Preference } from '../db/preference'

const nothingShared = {
  shareQuestions: false,
  shareRecords: false,
  shareCalendar: false,
  shareAboutMe: false,
  sharePhotos: false,
  shareFiles: false,
  analytics: false,
  trackingGranted: false,
}

export type Choices = typeof nothingShared

/**
 * What each version of the consent sheet's words added to the one before. Append a line when a switch comes to cover
 * more, or the relay to keep more: whoever saved earlier words then sees the sheet again before they can ask.
 */
const changesOfWords = [
  'While Saved records is on, the AI can also ask for the records that it needs for any question, and for totals of your spending, income and budgets.',
  'So that an answer survives a lost connection, the server holds it, encrypted with a key from this device, until the app has fetched it and for at most 24 hours.',
  'A follow-up also carries your earlier questions in that conversation, and what you ticked or entered on its screens. While Saved records is on, saved screens that fit a question go with it.',
  'Saved records covers the measurements that you log. A forecast that you pin to Home sends its place again, to stay current.',
  'About me is a new switch, which starts off. While it is on, the facts that you keep there go with every question.',
  'The server can fetch a page that you link to or a search finds. Files and long pastes have a switch of their own.',
  'Where the server shows pictures, the names of their subjects go to Wikipedia, but never private words that you did not type.',
]

const wordsVersion = 1 + changesOfWords.length

/** `updatedAt` is absent until the user has saved the consent sheet. */
export type ConsentSettings = Choices & { userId: string; updatedAt?: string; wordsVersion: number }

export const hasAgreed = (consent: ConsentSettings): boolean => consent.wordsVersion >= wordsVersion

export const changesSinceAgreed = (consent: ConsentSettings): string[] =>
  consent.updatedAt ? changesOfWords.slice(consent.wordsVersion - 1) : []

export type ConsentStore = Omit<Preference<ConsentSettings>, 'update'> & {
  /** If the write fails, a grant is taken back. A withdrawal holds, and is stored once writing works again. */
  choose: (choices: Partial<Choices>) => Promise<void>
  /** The same, from the consent sheet with today's words. */
  agree: (choices: Partial<Choices>) => Promise<void>
}

export async function openConsent(database: Database, userId: string, now: () => Date): Promise<ConsentStore> {
  const initial = { ...nothingShared, userId, wordsVersion: 1 }
  const { update, ...store } = await openPreference<ConsentSettings>(database, 'consent', initial)

  function storeAfterNextWrite(): void {
    const stop = database.onChange(() => void update({}).then(stop, () => {}))
  }

  async function save(choices: Partial<Choices>, version: number): Promise<void> {
    const before = store.getState()
    try {
      await update({ ...choices, userId, updatedAt: now().toISOString(), wordsVersion: version })
    } catch (error) {
      const ungranted = (Object.keys(choices) as (keyof Choices)[])
        .filter((name) => !before[name])
        .map((name) => [name, false])
      const { updatedAt, wordsVersion } = before
      await update({ ...Object.fromEntries(ungranted), updatedAt, wordsVersion }).catch(() => {})
      storeAfterNextWrite()
      throw error
    }
  }

  return {
    ...store,
    choose: (choices) => save(choices, store.getState().wordsVersion),
    agree: (choices) => save(choices, wordsVersion),
  }
}
