import { isFields, isSameJson } from '@va/contract/json'
import { isProposal } from '@va/contract/kit/button'
import type { ForecastDay } from '@va/contract/kit/weather'
import type { Results } from '@va/contract/screen/results'
import { parseScreen, type ScreenSpec } from '@va/contract/screen/spec'
import type { Working } from '@va/contract/working'
import { withSources } from '@va/contract/screen/stored'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Ports } from '../../ports'
import type { Database, Db } from '../db/database'
import { putScreens, savedScreens, screenColumns, screens } from '../screens/screens'
import type { LivingScreen } from '../screens/versions'
import type { Reads } from '../sharing/reads'
import { threads, turns } from '../turns/turn'

const json = { mode: 'json' } as const

/** A pin holds no screen. It points at one, so that ticks and edits are the same on Home and where it was pinned. */
export const pins = sqliteTable('pins', {
  /** The screen's id, which is that of its first turn. */
  id: text().primaryKey(),
  /** Without one, it is the screen's saved copy that is pinned. */
  threadId: text('thread_id'),
  pinnedAt: text('pinned_at').notNull(),
  /** What was last shown, to draw at once while the screen resolves again. */
  shown: text(json).$type<{ version: string; results: Results }>(),
  /** By place. */
  forecasts: text(json).$type<Record<string, { at: string; days: ForecastDay[] }>>(),
})

export type Pin = typeof pins.$inferSelect
export type PinTarget = Pick<Pin, 'id' | 'threadId'>

type Owner = {
  /** The turn or saved screen that holds it. Its state is kept under this id. */
  ownerId: string
  title: string
  reads: Reads | null
  working: Working | null
  writtenAt: string
}
export type PinnedScreen = Pin & LivingScreen & Owner

const firstAskedAt = sql<string | null>`(SELECT created_at FROM turns AS first WHERE first.id = pins.id)`
const holder = sql`(SELECT max(position) FROM turns AS version
  WHERE version.thread_id = pins.thread_id AND ifnull(version.edit ->> 'of', version.id) = pins.id)`

type ScreenReader = (stored: ScreenSpec | null) => ScreenSpec | undefined

const asStored: ScreenReader = (stored) =>
  isFields(stored) && typeof stored.title === 'string' && Array.isArray(stored.components) ? stored : undefined

async function pinnedAnswers(db: Db, readScreen: ScreenReader, where?: SQL): Promise<PinnedScreen[]> {
  const { id: ownerId, question, edit, reads, working } = turns
  const writtenAt = sql<string>`ifnull(${firstAskedAt}, turns.created_at)`
  const rows = await db
    .select({ pin: pins, ownerId, question, edit, reads, working, writtenAt, ...screenColumns })
    .from(pins)
    .crossJoin(threads)
    .crossJoin(turns)
    .innerJoin(screens, eq(screens.id, ownerId))
    .where(and(eq(threads.id, pins.threadId), eq(turns.position, holder), where))
  return rows.flatMap(({ pin, question, edit, working, ...row }) => {
    const screen = readScreen(row.screen)
    if (!screen) return []
    const title = screen.title.trim() || (edit?.question ?? question).trim().slice(0, 200) || 'Photo'
    return { ...pin, ...row, screen, title, working: withSources(working, edit?.sources) }
  })
}

async function pinnedCopies(db: Db): Promise<PinnedScreen[]> {
  const { id: ownerId, title, reads, working } = savedScreens
  const writtenAt = sql<string>`ifnull(${firstAskedAt}, saved_at)`
  const rows = await db
    .select({ pin: pins, ownerId, title, reads, working, writtenAt, ...screenColumns })
    .from(pins)
    .crossJoin(savedScreens)
    .innerJoin(screens, eq(screens.id, ownerId))
    .where(sql`turn_id = pins.id AND thread_id ISNULL`)
  return rows.flatMap(({ pin, screen, ...row }) => (screen ? { ...pin, ...row, screen } : []))
}

/** In the order they were pinned. One whose screen is deleted is left out, and comes back with that deletion's Undo. */
export async function listPins(db: Db, readScreen: ScreenReader = parseScreen): Promise<PinnedScreen[]> {
  const all = await Promise.all([pinnedAnswers(db, readScreen), pinnedCopies(db)])
  return all.flat().sort((a, b) => a.pinnedAt.localeCompare(b.pinnedAt))
}

/** Whether its saved copy holds other items or ticks. A proposal is known by its screen's id, and must not get a second one. */
async function needsOwnCopy(db: Db, { id, screen, viewState }: PinnedScreen): Promise<boolean> {
  if (screen.components.some((each) => each.type === 'button' && isProposal(each.props))) return false
  const [saved] = await db
    .select(screenColumns)
    .from(savedScreens)
    .innerJoin(screens, eq(screens.id, savedScreens.id))
    .where(eq(savedScreens.turnId, id))
  return saved !== undefined && !isSameJson([parseScreen(saved.screen), saved.viewState], [screen, viewState])
}

/** Before these threads are deleted, each of their pinned answers becomes a saved screen, unless it is one already. */
export async function savePinnedAnswers(
  db: Db,
  { newId, now }: Pick<Ports, 'newId' | 'now'>,
  where?: SQL,
): Promise<void> {
  for (const pinned of await pinnedAnswers(db, parseScreen, where)) {
    const turnId = (await needsOwnCopy(db, pinned)) ? newId() : pinned.id
    const copy = { ...pinned, id: newId(), turnId, savedAt: now().toISOString(), posters: {} }
    const added = await db.insert(savedScreens).values(copy).onConflictDoNothing().returning({ id: savedScreens.id })
    if (added.length > 0) await putScreens(db, [copy])
    await db.update(pins).set({ id: turnId, threadId: null }).where(eq(pins.id, pinned.id))
  }
}

/** Gives how many were not there yet. A bare pin, whose screen is deleted, gives way. */
export async function mergePins(db: Db, list: Omit<Pin, 'shown' | 'forecasts'>[]): Promise<number> {
  const shown = new Set((await listPins(db)).map(({ id }) => id))
  const lacking = list.filter(({ id }) => !shown.has(id))
  for (const set of lacking) await db.insert(pins).values(set).onConflictDoUpdate({ target: pins.id, set })
  return lacking.length
}

export type PinStore = {
  /** Their components are as stored, since Home is drawn before it has built the schemas that check them. */
  list: () => Promise<PinnedScreen[]>
  has: (target: PinTarget) => Promise<boolean>
  /** A screen has one pin, on the answer or on its saved copy. */
  pin: (target: PinTarget) => Promise<void>
  /** Gives the way back. */
  unpin: (id: string) => Promise<() => Promise<void>>
  remember: (id: string, latest: Partial<Pick<Pin, 'shown' | 'forecasts'>>) => Promise<unknown>
}

export function pinStore({ read, write, erase }: Database, now: Ports['now']): PinStore {
  return {
    list: () => read((db) => listPins(db, asStored)),
    has: async ({ id, threadId }) =>
      (await read((db) => db.$count(pins, sql`id = ${id} AND thread_id IS ${threadId}`))) > 0,
    pin: (target) =>
      write(['pins'], async (db) => {
        await db.delete(pins).where(eq(pins.id, target.id))
        await db.insert(pins).values({ ...target, pinnedAt: now().toISOString() })
      }),
    async unpin(id) {
      const removed = await erase(['pins'], (db) => db.delete(pins).where(eq(pins.id, id)).returning())
      return () => write(['pins'], async (db) => void (await mergePins(db, removed)))
    },
    remember: (id, latest) => write(['pins'], (db) => db.update(pins).set(latest).where(eq(pins.id, id))),
  }
}
