import { creditUrl } from '@va/contract/pictures'
import type { ScreenSpec } from '@va/contract/screen/spec'
import type { Source } from '@va/contract/working'
import { withSources } from '@va/contract/screen/stored'
import { Mutex } from 'async-mutex'
import { and, desc, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm'
import type { Files, Ports } from '../../ports'
import type { Database, Db } from '../db/database'
import { withDeadline, type RelayClient } from '../relay/relayClient'
import type { Reads } from '../sharing/reads'
import { savedPlace, type Drafts } from '../turns/drafts'
import { pins } from '../today/pins'
import { threadTitle } from '../turns/threadStore'
import { holdingAll, indexSaved } from './findSaved'
import { putScreens, savedScreens, screenColumns, screens } from './screens'
import type { LivingScreen } from './versions'

const { words, ...savedColumns } = getTableColumns(savedScreens)

export type SavedScreen = Omit<typeof savedScreens.$inferSelect, 'words'> & LivingScreen

/** Newest first. */
export async function readSaved(db: Db, where: SQL | undefined, most: number): Promise<SavedScreen[]> {
  const rows = await db
    .select({ ...savedColumns, ...screenColumns })
    .from(savedScreens)
    .innerJoin(screens, eq(screens.id, savedScreens.id))
    .where(where)
    .orderBy(desc(savedScreens.savedAt), desc(savedScreens.id))
    .limit(most)
  return rows.flatMap(({ screen, ...row }) =>
    screen ? { ...row, screen, title: screen.title.trim() || row.title } : [],
  )
}

export const savedBefore = (last?: Pick<SavedScreen, 'id' | 'savedAt'>): SQL | undefined =>
  last && sql`(${savedScreens.savedAt}, ${savedScreens.id}) < (${last.savedAt}, ${last.id})`

/** What a screen loads from the relay, by its path there: posters, pictures and the pictures' credits. */
export type Posters = Map<string, Uint8Array>

const patienceMs = 8000

/** The screen's posters, and how many of them could not be had in time. */
export async function downloadPosters(
  { components }: Pick<ScreenSpec, 'components'>,
  relay: Pick<RelayClient, 'send'>,
): Promise<{ posters: Posters; missing: number }> {
  const films = components.flatMap((component) => (component.type === 'carousel' ? component.props.items : []))
  const named = components.flatMap(({ pictures = [] }) => pictures.flatMap((each) => [each.url, creditUrl(each)]))
  const urls = new Set([...films.flatMap((film) => film.posterUrl ?? []), ...named])
  const posters: Posters = new Map()

  async function download(url: string, signal: AbortSignal): Promise<void> {
    const sent = await relay.send(url, { signal })
    // Some subjects have no picture.
    if (sent.failure && sent.isNotFound && named.includes(url)) urls.delete(url)
    const kind = url.endsWith('.json') ? 'application/json' : 'image/'
    // A Wi-Fi portal answers with a page.
    if (sent.failure || !sent.value.headers.get('content-type')?.startsWith(kind)) return
    posters.set(url, new Uint8Array(await sent.value.arrayBuffer()))
  }

  await withDeadline(patienceMs, (signal) => Promise.allSettled([...urls].map((url) => download(url, signal))))
  return { posters, missing: urls.size - posters.size }
}

export type ScreenToSave = Pick<SavedScreen, 'turnId' | 'screen' | 'viewState'> &
  Partial<Pick<SavedScreen, 'results' | 'working' | 'reads'>> & {
    posters?: Posters
    /** Names a screen that has no title. */
    question?: string
  }

/** A saved screen with the bytes of its posters, complete in itself. */
export type SavedCopy = Omit<SavedScreen, 'posters'> & { posters: Posters }

type Brought = { reads?: Reads; sources?: Source[] }

export const savedPageSize = 24

export type SavedStore = {
  /** A turn has one copy: saving it again replaces that copy. Gives its id. */
  save: (screen: ScreenToSave) => Promise<string>
  /** The id of the turn's copy, if it has one. */
  idOfTurn: (turnId: string) => Promise<string | null>
  get: (id: string) => Promise<SavedScreen | undefined>
  /** Stores another version of it, with what the model that wrote that version read and brought. */
  change: (id: string, version: LivingScreen, brought?: Brought) => Promise<void>
  addPosters: (id: string, posters: Posters) => Promise<void>
  /** What the turn's copy keeps of this path on the relay. */
  readPoster: (turnId: string, url: string) => Promise<Uint8Array | undefined>
  /** Newest first. */
  page: (after?: Pick<SavedScreen, 'id' | 'savedAt'>, search?: string) => Promise<SavedScreen[]>
  count: () => Promise<number>
  /** Addresses by `posterUrl`, good for this launch only. */
  posterUris: (saved: Pick<SavedScreen, 'posters'>) => Promise<Record<string, string | undefined>>
  copyOf: (id: string) => Promise<SavedCopy | undefined>
  /** Deletes it for good. The copy that undoing needs stays in memory only. */
  remove: (id: string) => Promise<SavedCopy | undefined>
  /** Puts a copy back, unless it or another copy of its turn is there. Tells whether it did. */
  restore: (copy: SavedCopy) => Promise<boolean>
  /** Puts a copy back in place of the one that was saved over it. */
  revertTo: (copy: SavedCopy) => Promise<void>
  /** `alongside` runs in the same transaction, so that records and saved screens go together or not at all. */
  deleteAll: (alongside?: (db: Db) => PromiseLike<unknown>) => Promise<void>
}

export const posterPrefix = (id?: string): string => (id ? `poster-${id}-` : 'poster-')

export function createSavedStore(
  database: Database,
  files: Files,
  ports: Pick<Ports, 'now' | 'newId'>,
  drafts: Drafts,
): SavedStore {
  // A change spans the folder and the database, so the database's own queue is not enough.
  const changes = new Mutex()
  const { id, turnId } = savedScreens

  const get = async (key: string): Promise<SavedScreen | undefined> =>
    (await database.read((db) => readSaved(db, eq(id, key), 1)))[0]

  async function removeFiles(prefix: string): Promise<void> {
    const names = await files.list()
    await Promise.all(names.filter((name) => name.startsWith(prefix)).map((name) => files.remove(name)))
  }

  const clearDrafts = (prefix: string): Promise<void> =>
    drafts.clear(Object.keys(drafts.getState()).filter((place) => place.startsWith(prefix)))

  /** Files come first, so that no row ever names a poster that is not there. */
  async function writePosters(key: string, images: Posters = new Map()): Promise<SavedScreen['posters']> {
    const names: SavedScreen['posters'] = {}
    for (const [url, bytes] of images) {
      names[url] = posterPrefix(key) + url.slice(url.lastIndexOf('/') + 1)
      await files.write(names[url], bytes)
    }
    return names
  }

  async function change(key: string, version: LivingScreen, { reads, sources }: Brought = {}): Promise<void> {
    const before = await get(key)
    if (!before) return
    const working = withSources(before.working, sources)
    await database.write(['saved'], async (db) => {
      await db.update(savedScreens).set({ reads, working, words: null }).where(eq(id, key))
      await putScreens(db, [{ ...version, id: key }])
    })
  }

  async function addPosters(key: string, posters: Posters): Promise<void> {
    const before = posters.size > 0 && (await get(key))
    if (!before) return
    const names = { ...before.posters, ...(await writePosters(key, posters)) }
    await database.write(['saved'], (db) => db.update(savedScreens).set({ posters: names }).where(eq(id, key)))
  }

  async function insert({ posters: images, ...row }: SavedCopy): Promise<void> {
    let replaced: { id: string } | undefined
    try {
      const names = await writePosters(row.id, images)
      replaced = await database.write(['saved'], async (db) => {
        const [earlier] = await db.delete(savedScreens).where(eq(turnId, row.turnId)).returning({ id })
        await db.insert(savedScreens).values({ ...row, posters: names })
        await putScreens(db, [row])
        return earlier
      })
    } catch (error) {
      await removeFiles(posterPrefix(row.id))
      throw error
    }
    if (replaced) await removeFiles(posterPrefix(replaced.id))
  }

  async function copyOf(key: string): Promise<SavedCopy | undefined> {
    const row = await get(key)
    const images: Posters = new Map()
    for (const [url, name] of Object.entries(row?.posters ?? {})) {
      const bytes = await files.read(name)
      if (bytes) images.set(url, bytes)
    }
    return row && { ...row, posters: images }
  }

  async function remove(key: string): Promise<SavedCopy | undefined> {
    const copy = await copyOf(key)
    await database.erase(['saved'], (db) => db.delete(savedScreens).where(eq(id, key)))
    await removeFiles(posterPrefix(key))
    await clearDrafts(savedPlace(key))
    database.scrubSoon()
    return copy
  }

  async function restore(copy: SavedCopy): Promise<boolean> {
    const rivals = await database.read((db) => db.$count(savedScreens, or(eq(id, copy.id), eq(turnId, copy.turnId))))
    if (rivals === 0) await insert(copy)
    return rivals === 0
  }

  return {
    get,
    copyOf,
    save: ({ posters = new Map(), results = {}, working = null, reads = null, question = '', ...rest }) =>
      changes.runExclusive(async () => {
        const title = rest.screen.title.trim() || threadTitle(question)
        const made = { id: ports.newId(), title, savedAt: ports.now().toISOString() }
        await insert({ ...rest, ...made, posters, results, working, reads, changes: [] })
        return made.id
      }),
    idOfTurn: async (turn) =>
      (await database.read((db) => db.select({ id }).from(savedScreens).where(eq(turnId, turn))))[0]?.id ?? null,
    change: (...given) => changes.runExclusive(() => change(...given)),
    addPosters: (...given) => changes.runExclusive(() => addPosters(...given)),
    async readPoster(turn, url) {
      const name = (await database.read((db) => readSaved(db, eq(turnId, turn), 1)))[0]?.posters[url]
      return name ? files.read(name) : undefined
    },
    async page(after, search = '') {
      if (search) await indexSaved(database)
      return database.read((db) => readSaved(db, and(savedBefore(after), holdingAll(search)), savedPageSize))
    },
    count: () => database.read((db) => db.$count(savedScreens)),
    posterUris: async (saved) =>
      Object.fromEntries(
        await Promise.all(Object.entries(saved.posters).map(async ([url, name]) => [url, await files.uri(name)])),
      ),
    remove: (key) => changes.runExclusive(() => remove(key)),
    restore: (copy) => changes.runExclusive(() => restore(copy)),
    revertTo: (copy) => changes.runExclusive(() => insert(copy)),
    deleteAll: (alongside) =>
      changes.runExclusive(async () => {
        await database.erase(['saved', 'records'], async (db) => {
          await db.delete(savedScreens)
          await db.delete(pins)
          await alongside?.(db)
        })
        await removeFiles(posterPrefix())
        await clearDrafts(savedPlace())
        await database.scrub()
      }),
  }
}
