import { Mutex } from 'async-mutex'
import { isNotNull } from 'drizzle-orm'
import type { Files } from '../../ports'
import type { Database, Db } from '../db/database'
import { openPreference, type Preference } from '../db/preference'
import type { Reads } from '../sharing/reads'
import { turns } from './turn'

/** The file name of every photo that was asked about. */
export async function photosOfTurns(db: Db): Promise<string[]> {
  const rows = await db.select({ photo: turns.photo }).from(turns).where(isNotNull(turns.photo))
  return rows.flatMap(({ photo }) => photo ?? [])
}

/** Words that a tap put in the ask bar, and the private sources that they may have come from. */
export type Offer = {
  words: string
  /** Earlier offers, of which the user has kept a part. */
  earlier?: string
  reads?: Reads
}

export type Draft = { text: string; photo: string | null; offer?: Offer }
export const emptyDraft: Draft = { text: '', photo: null }

/** The places of Home's draft and of a saved screen's. Any other place is a thread's id. */
export const homePlace = 'home'
export const savedPlace = (id = ''): string => `saved:${id}`

type ByPlace = Record<string, Draft | undefined>

/** Questions not yet sent. Each change shows at once, and rejects if it could not also be stored. */
export type Drafts = Omit<Preference<ByPlace>, 'update'> & {
  at: (place: string) => Draft
  change: (place: string, fields: Partial<Draft>) => Promise<void>
  attach: (place: string, photo: Uint8Array) => Promise<void>
  detach: (place: string) => Promise<void>
  clear: (places: string[]) => Promise<void>
  /** Removes every photo that no draft or turn holds. */
  sweepPhotos: () => Promise<void>
}

const photoPrefix = 'photo-'

export async function openDrafts(database: Database, files: Files, newId: () => string): Promise<Drafts> {
  const { update, ...store } = await openPreference<ByPlace>(database, 'drafts', {})
  // Without it, a sweep could take a photo between its file being written and its draft naming it.
  const folder = new Mutex()
  const at = (place: string): Draft => store.getState()[place] ?? emptyDraft

  function change(place: string, fields: Partial<Draft>): Promise<void> {
    const draft = { ...at(place), ...fields }
    return update({ [place]: draft.text || draft.photo ? draft : undefined })
  }

  const sweepPhotos = (): Promise<void> =>
    folder.runExclusive(async () => {
      // Drafts are read first, because Send moves a photo from a draft to a turn.
      const drafted = Object.values(store.getState()).map((draft) => draft?.photo)
      const held = new Set([...drafted, ...(await database.read(photosOfTurns))])
      for (const name of await files.list())
        if (name.startsWith(photoPrefix) && !held.has(name)) await files.remove(name)
    })

  return {
    ...store,
    at,
    sweepPhotos,
    change,
    async attach(place, bytes) {
      await folder.runExclusive(async () => {
        const photo = `${photoPrefix}${newId()}.jpg`
        await files.write(photo, bytes)
        await change(place, { photo })
      })
      await sweepPhotos()
    },
    detach: (place) => change(place, { photo: null }).then(sweepPhotos),
    clear: (places) => update(Object.fromEntries(places.map((place) => [place, undefined])), 'erase'),
  }
}
