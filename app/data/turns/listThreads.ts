import type { ComponentType } from '@va/contract/kit'
import { and, desc, eq, exists, lt, or, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/sqlite-core'
import { fold } from '../../format/words'
import type { Db } from '../db/database'
import { threads, turns, type TurnState } from './turn'

/** A thread with the state of its newest turn. */
export type ThreadSummary = {
  id: string
  title: string
  updatedAt: string
  position: number
  turnId: string
  state: TurnState
  shape: ComponentType | null
}

export type ThreadQuery = { search?: string; before?: number }
/** `next` is the `before` of the following page. */
export type ThreadPage = { threads: ThreadSummary[]; next?: number }

const pageSize = 30
const searched = alias(turns, 'searched')

/** Newest first. A search finds the threads that hold every word, in their name or any question or answer. */
export async function listThreads(db: Db, { search = '', before }: ThreadQuery): Promise<ThreadPage> {
  const hasEachWord = (fold(search).match(/\S+/g) ?? []).map((word) =>
    or(
      sql`instr(${threads.nameWords}, ${word})`,
      exists(
        db
          .select({ position: searched.position })
          .from(searched)
          .where(and(eq(searched.threadId, threads.id), sql`instr(${searched.words}, ${word})`)),
      ),
    ),
  )
  const { id, title, updatedAt, lastPosition: position } = threads
  const page = await db
    .select({ id, title, updatedAt, position, turnId: turns.id, state: turns.state, shape: turns.shape })
    .from(threads)
    .innerJoin(turns, eq(turns.position, position))
    .where(and(eq(threads.isHidden, false), before === undefined ? undefined : lt(position, before), ...hasEachWord))
    .orderBy(desc(position))
    .limit(pageSize)
  return { threads: page, next: page[pageSize - 1]?.position }
}
