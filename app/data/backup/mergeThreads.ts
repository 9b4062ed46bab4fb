import { batchesOf } from '@va/contract/lists'
import { eq, sql } from 'drizzle-orm'
import { fold } from '../../format/words'
import type { Db } from '../db/database'
import { putScreens, screens } from '../screens/screens'
import { indexTurn } from '../turns/threadStore'
import { failIfInFlight, isInFlight, screenIdOf, threads, turns, type StoredTurn, type Turn } from '../turns/turn'
import type { BackupItems } from './backupItems'
import type { History } from './history'
import { mergeAnswers, type MergedScreens } from './mergeScreens'
import { trackedAnswer, trackedThread } from './tracked'

const batch = 50

/** Adds the threads and turns that the device lacks, and merges the screens that it has. */
export async function mergeThreads(db: Db, backup: BackupItems, history: History): Promise<MergedScreens> {
  const changed = await putThreads(db, backup.threads, history)
  const { id, createdAt, position, state } = turns
  const screenId = sql<string | null>`iif(${screens.screen} NOTNULL, ifnull(${turns.edit} ->> 'of', ${id}), NULL)`
  const local = await db
    .select({ id, createdAt, position, state, screenId })
    .from(turns)
    .innerJoin(screens, eq(screens.id, id))
    .orderBy(position)
  const localById = new Map(local.map((turn) => [turn.id, turn]))

  for (const turn of backup.turns) {
    const own = localById.get(turn.id)
    if (!own || isInFlight(own) || own.state === 'done' || turn.state !== 'done') continue
    const { threadId, screen, results, viewState, changes, ...finished } = turn
    await db
      .update(turns)
      .set({ ...finished, ...indexTurn(turn) })
      .where(eq(id, turn.id))
    await db
      .update(screens)
      .set({ screen, results, changes, ...(!own.screenId && { viewState }) })
      .where(eq(screens.id, turn.id))
    changed.push(threadId)
  }

  const firstFree = (local.at(-1)?.position ?? 0) + 1
  const positions = new Map(interleave(local, backup.turns).map((turnId, i) => [turnId, firstFree + i]))
  await db.run(sql`
    UPDATE turns SET position = moved.value ->> 1
    FROM json_each(${JSON.stringify([...positions])}) AS moved WHERE turns.id = moved.value ->> 0`)
  const missing = backup.turns.filter((turn) => !localById.has(turn.id))
  for (const some of batchesOf(missing, batch)) {
    const rows = some.map((turn) => ({ ...failIfInFlight(turn), ...indexTurn(turn), position: positions.get(turn.id) }))
    await db.insert(turns).values(rows)
    await putScreens(db, some)
    changed.push(...some.map(({ threadId }) => threadId))
  }
  await db.run(sql`UPDATE threads SET last_position = (SELECT max(position) FROM turns WHERE thread_id = threads.id)`)

  // The last turn that has a screen holds it.
  const ourHolders = new Map(local.map((turn) => [turn.screenId, turn.id]))
  const theirHolders = new Map(backup.turns.filter(({ screen }) => screen).map((turn) => [screenIdOf(turn), turn]))
  const pairs: [string, Turn][] = []
  for (const [screen, theirs] of theirHolders) {
    const ourId = ourHolders.get(screen)
    if (ourId) pairs.push([ourId, theirs])
    else history.adopt(trackedAnswer, theirs)
  }
  const answers = await mergeAnswers(db, pairs, history)
  return { ...answers, changed: [...new Set([...changed, ...answers.changed])] }
}

/** Gives the ids of those that were added, renamed or brought back. */
async function putThreads(db: Db, list: BackupItems['threads'], history: History): Promise<string[]> {
  const { id, title, updatedAt, isHidden } = threads
  const isRenamed = sql<boolean>`name_words NOTNULL`.mapWith(Boolean)
  const own = await db.select({ id, title, updatedAt, isHidden, isRenamed }).from(threads)
  const named = new Set(history.choose(trackedThread, own, list).map((thread) => thread.id))
  for (const some of batchesOf(list, 4 * batch)) {
    const rows = some.map((thread) => ({
      ...thread,
      nameWords: thread.isRenamed && named.has(thread.id) ? fold(thread.title) : null,
      isHidden: false,
      lastPosition: 0,
    }))
    await db
      .insert(threads)
      .values(rows)
      .onConflictDoUpdate({
        target: id,
        set: {
          title: sql`iif(excluded.name_words ISNULL, title, excluded.title)`,
          nameWords: sql`ifnull(excluded.name_words, name_words)`,
          updatedAt: sql`max(updated_at, excluded.updated_at)`,
          isHidden: false,
        },
      })
  }
  const hidden = new Set(own.flatMap((thread) => (thread.isHidden ? thread.id : [])))
  return list.flatMap((thread) => (named.has(thread.id) || hidden.has(thread.id) ? thread.id : []))
}

/**
 * Puts the turns that the device lacks among its own by time, though never before one that they followed in their
 * thread, whatever a clock said. Gives all ids from the first added turn on.
 */
function interleave(local: Pick<StoredTurn, 'id' | 'createdAt' | 'position'>[], theirs: Turn[]): string[] {
  const positions = new Map(local.map(({ id, position }) => [id, position]))
  const reached = new Map<string, number>()
  const waiting = [...local].reverse()
  const joined: string[] = []
  for (const { id, threadId, createdAt } of theirs) {
    const [own, follows = 0] = [positions.get(id), reached.get(threadId)]
    if (own !== undefined) {
      reached.set(threadId, Math.max(own, follows))
      continue
    }
    for (
      let next = waiting.at(-1);
      next && (next.position <= follows || next.createdAt <= createdAt);
      next = waiting.at(-1)
    ) {
      if (joined.length > 0) joined.push(next.id)
      waiting.pop()
    }
    joined.push(id)
  }
  return joined.length > 0 ? joined.concat(waiting.reverse().map(({ id }) => id)) : []
}
