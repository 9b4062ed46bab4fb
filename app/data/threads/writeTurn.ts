import { limits } from '@va/contract/limits'
import { truncate } from '@va/contract/text'
import { eq, max, sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { indexTurn } from './indexTurn'
import { threads, turns } from './tables'
import { interruption, type Opening, type Turn } from './turn'

export const threadTitle = (question: string): string =>
  truncate(question.trim().replace(/\s+/g, ' '), limits.threadTitleCharacters) || 'Photo'

/** Adds a turn to its thread, and starts the thread if this is its first. Gives its position. */
export async function addTurn(db: Db, turn: Turn, opening: Opening | null): Promise<number> {
  const [newest] = await db.select({ position: max(turns.position) }).from(turns)
  const position = (newest?.position ?? 0) + 1
  const { threadId: id, question, createdAt } = turn
  const latest = { updatedAt: createdAt, lastPosition: position }
  await db
    .insert(threads)
    .values({ id, title: threadTitle(question), createdAt, isHidden: false, opening, ...latest })
    .onConflictDoUpdate({ target: threads.id, set: latest })
  await db.insert(turns).values({ ...turn, ...indexTurn(turn), position })
  return position
}

export async function saveOutcome(db: Db, turn: Turn): Promise<void> {
  const { state, screen, filling, dropped, working, errorCode, provider } = turn
  await db
    .update(turns)
    .set({ state, screen, filling, dropped, working, errorCode, provider, ...indexTurn(turn) })
    .where(eq(turns.id, turn.id))
}

// The condition has no bound values, because SQLite would then not use the partial index `turns_in_flight`.
export const failTurnsInFlight = (db: Db): PromiseLike<unknown> =>
  db
    .update(turns)
    .set(interruption)
    .where(sql`state IN ('sending', 'streaming')`)
