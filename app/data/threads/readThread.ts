import { limits } from '@va/contract/limits'
import { parseScreen } from '@va/contract/screen/spec'
import { and, desc, eq, getTableColumns, lt, type SQL } from 'drizzle-orm'
import type { Db } from '../db/database'
import { threads, turns } from './tables'
import type { Opening, StoredTurn } from './turn'

/** What a follow-up builds on. */
export type Conversation = {
  opening: Opening | null
  /** The last finished turns, oldest first. */
  finished: StoredTurn[]
  isAboutSpending: boolean
}

/** Oldest first. `earlier` is the `before` of the page that comes before it. */
export type TurnPage = { turns: StoredTurn[]; earlier?: number }

const pageSize = 10
const { shape, words, ...turnColumns } = getTableColumns(turns)

async function newestTurns(db: Db, threadId: string, where: SQL | undefined, most: number): Promise<StoredTurn[]> {
  const rows = await db
    .select(turnColumns)
    .from(turns)
    .innerJoin(threads, eq(threads.id, turns.threadId))
    .where(and(eq(turns.threadId, threadId), eq(threads.isHidden, false), where))
    .orderBy(desc(turns.position))
    .limit(most)
  return rows.reverse().map((row) => ({ ...row, screen: parseScreen(row.screen, Infinity) ?? null }))
}

/** The last turns before a position. There are none once the thread is deleted. */
export async function readTurns(db: Db, threadId: string, before?: number): Promise<TurnPage> {
  const page = await newestTurns(db, threadId, before ? lt(turns.position, before) : undefined, pageSize)
  return { turns: page, earlier: page.length === pageSize ? page[0]?.position : undefined }
}

export async function readConversation(db: Db, threadId: string): Promise<Conversation> {
  const [thread] = await db
    .select({ opening: threads.opening, sent: turns.sent })
    .from(threads)
    .innerJoin(turns, eq(turns.position, threads.lastPosition))
    .where(eq(threads.id, threadId))
  return {
    opening: thread?.opening ?? null,
    finished: await newestTurns(db, threadId, eq(turns.state, 'done'), limits.historyTurns),
    isAboutSpending: thread?.sent.isAboutSpending ?? false,
  }
}
