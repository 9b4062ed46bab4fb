import { Mutex } from 'async-mutex'
import { isNotNull, sql } from 'drizzle-orm'
import type { Files } from '../../ports'
import type { Database, Db } from '../db/database'
import { openPreference, type Preference } from '../db/preference'
import type { Reads } from '../sharing/reads'
import { attachmentPrefix, demandRoom, filesOf, type Attached, type NewAttachment } from './attachments'
import { turns } from './turn'

// The condition has no bound values, because SQLite would then not use its partial index.
export const hasAttachments = sql`${turns.attachments} <> '[]'`

/** The file name of every photo and attachment that was asked about. */
export async function filesOfTurns(db: Db): Promise<string[]> {
  const rows = await db.select({ photo: turns.photo }).from(turns).where(isNotNull(turns.photo))
  const withFiles = await db
    .select({ photo: turns.photo, attachments: turns.attachments })
    .from(turns)
    .where(hasAttachments)
  return [...rows, ...withFiles].flatMap(filesOf)
}

/** Words that a tap put in the ask bar, and the private sources that they may have come from. */
export type Offer = {
  words: string
  /** Earlier offers, of which the user has kept a part. */
  earlier?: string
  reads?: Reads
}

export type Draft = {
  text: string
  photo: string | null
  attachments?: Attached[]
  offer?: Offer
  /** The camera or the photo picker is open for it. */
  awaitsPhoto?: true
}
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
  /** Rejects with a `RefusedFile` if the draft has no room for it. */
  attachFile: (place: string, added: NewAttachment) => Promise<void>
  /** Takes out the photo and the attachments with these file names. */
  detach: (place: string, names: (string | null)[]) => Promise<void>
  clear: (places: string[]) => Promise<void>
  /** Removes every photo and attachment that no draft or turn holds. */
  sweepFiles: () => Promise<void>
}

const photoPrefix = 'photo-'

export async function openDrafts(database: Database, files: Files, newId: () => string): Promise<Drafts> {
  const { update, ...store } = await openPreference<ByPlace>(database, 'drafts', {})
  // Without it, a sweep could take a file between its being written and its draft naming it.
  const folder = new Mutex()
  const at = (place: string): Draft => store.getState()[place] ?? emptyDraft

  function change(place: string, fields: Partial<Draft>): Promise<void> {
    const draft = { ...at(place), ...fields }
    return update({ [place]: draft.text || draft.awaitsPhoto || filesOf(draft).length > 0 ? draft : undefined })
  }

  const sweepFiles = (): Promise<void> =>
    folder.runExclusive(async () => {
      // Drafts are read first, because Send moves a file from a draft to a turn.
      const drafted = Object.values(store.getState()).flatMap((draft) => filesOf(draft ?? emptyDraft))
      const held = new Set([...drafted, ...(await database.read(filesOfTurns))])
      for (const name of await files.list())
        if ([photoPrefix, attachmentPrefix].some((prefix) => name.startsWith(prefix)) && !held.has(name))
          await files.remove(name)
    })

  return {
    ...store,
    at,
    sweepFiles,
    change,
    async attach(place, bytes) {
      await folder.runExclusive(async () => {
        const photo = `${photoPrefix}${newId()}.jpg`
        await files.write(photo, bytes)
        await change(place, { photo })
      })
      await sweepFiles()
    },
    attachFile: (place, { bytes, ...about }) =>
      folder.runExclusive(async () => {
        const added = { ...about, file: attachmentPrefix + newId(), size: bytes.length }
        demandRoom(added, at(place).attachments ?? [])
        await files.write(added.file, bytes)
        await change(place, { attachments: [...(at(place).attachments ?? []), added] })
      }),
    async detach(place, names) {
      const { photo, attachments } = at(place)
      await change(place, {
        photo: names.includes(photo) ? null : photo,
        attachments: attachments?.filter(({ file }) => !names.includes(file)),
      })
      await sweepFiles()
    },
    clear: (places) => update(Object.fromEntries(places.map((place) => [place, undefined])), 'erase'),
  }
}
