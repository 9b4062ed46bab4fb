import { and, eq, type SQL } from 'drizzle-orm'
import { fold } from '../../format/words'
import type { Files, Unsubscribe } from '../../ports'
import type { Database, Db } from '../db/database'
import { listThreads, type ThreadPage, type ThreadQuery } from './listThreads'
import { openDrafts, type Drafts } from './openDrafts'
import { readConversation, readTurns, type Conversation, type TurnPage } from './readThread'
import { threads, turns } from './tables'
import type { Opening, StoredTurn, Turn } from './turn'
import { addTurn, failTurnsInFlight, saveOutcome, threadTitle } from './writeTurn'

export type ThreadStore = {
  drafts: Drafts
  count: () => Promise<number>
  list: (query?: ThreadQuery) => Promise<ThreadPage>
  turns: (threadId: string, before?: number) => Promise<TurnPage>
  conversation: (threadId: string) => Promise<Conversation>

  add: (turn: Turn, opening?: Opening | null) => Promise<StoredTurn>
  saveOutcome: (turn: Turn) => Promise<void>
  saveViewState: (turnId: string, viewState: Turn['viewState']) => Promise<void>
  rename: (threadId: string, title: string) => Promise<void>

  /** Deletes a thread as far as the user can see. `purge`, or the next launch, makes that final. */
  hide: (threadId: string) => Promise<boolean>
  /** Gives false if it is too late. */
  unhide: (threadId: string) => Promise<boolean>
  purge: (threadId: string) => Promise<void>
  deleteAll: () => Promise<void>
  /** Tells of threads that were hidden or deleted, so that their live turns can stop. */
  onRemoved: (listener: (threadIds: Set<string>) => void) => Unsubscribe
}

export async function openThreads(database: Database, files: Files, newId: () => string): Promise<ThreadStore> {
  const drafts = await openDrafts(database, files, newId)
  const listeners = new Set<(threadIds: Set<string>) => void>()
  const tellRemoved = (ids: string[]): void => listeners.forEach((listener) => listener(new Set(ids)))
  const write = <Result>(work: (db: Db) => PromiseLike<Result>): Promise<Result> => database.write(['threads'], work)
  const isHidden = eq(threads.isHidden, true)

  async function setHidden(id: string, isHidden: boolean): Promise<boolean> {
    const found = await write((db) =>
      db.update(threads).set({ isHidden }).where(eq(threads.id, id)).returning({ id: threads.id }),
    )
    if (isHidden) tellRemoved([id])
    return found.length > 0
  }

  async function erase(where?: SQL): Promise<void> {
    const erased = await write((db) => db.delete(threads).where(where).returning({ id: threads.id }))
    if (where && erased.length === 0) return
    const ids = erased.map(({ id }) => id)
    tellRemoved(ids)
    await drafts.clear(ids)
    await drafts.sweepPhotos()
    await database.scrub()
  }

  // A full disk must not keep the account from opening. What is left undone is done at the next launch.
  await write(failTurnsInFlight).catch(() => {})
  await erase(isHidden).catch(() => {})

  return {
    drafts,
    count: () => database.read((db) => db.$count(threads, eq(threads.isHidden, false))),
    list: (query = {}) => database.read((db) => listThreads(db, query)),
    turns: (threadId, before) => database.read((db) => readTurns(db, threadId, before)),
    conversation: (threadId) => database.read((db) => readConversation(db, threadId)),
    add: async (turn, opening = null) => ({ ...turn, position: await write((db) => addTurn(db, turn, opening)) }),
    saveOutcome: (turn) => write((db) => saveOutcome(db, turn)),
    async saveViewState(turnId, viewState) {
      await database.write([], (db) => db.update(turns).set({ viewState }).where(eq(turns.id, turnId)))
    },
    async rename(threadId, title) {
      await write((db) =>
        db
          .update(threads)
          .set({ title: threadTitle(title), nameWords: fold(title) })
          .where(eq(threads.id, threadId)),
      )
    },
    hide: (threadId) => setHidden(threadId, true),
    unhide: (threadId) => setHidden(threadId, false),
    purge: (threadId) => erase(and(isHidden, eq(threads.id, threadId))),
    deleteAll: () => erase(),
    onRemoved(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
