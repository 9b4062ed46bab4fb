import { batchesOf } from '@va/contract/lists'
import { eq, sql } from 'drizzle-orm'
import { fold } from '../../format/words'
import type { Db } from '../db/database'
import { lastChangedAt, putScreens, saveViewState, screens } from '../screens/screens'
import { changedAt } from '../screens/versions'
import { indexTurn } from '../turns/threadStore'
import { failIfInFlight, isInFlight, threads, turns, type Turn } from '../turns/turn'
import type { BackupItems } from './backupItems'

const batch = 50

type Dated = Pick<Turn, 'id' | 'createdAt'>

/** Adds the threads and turns that the device lacks, and gives how many threads that changed. */
export async function mergeThreads(db: Db, backup: BackupItems): Promise<number> {
  const changed = await putThreads(db, backup.threads)
  const { id, createdAt, position, state } = turns
  const isUntouched = sql<boolean>`${screens.viewState} = '{}'`.mapWith(Boolean)
  const local = await db
    .select({ id, createdAt, position, state, isUntouched, changedAt: lastChangedAt })
    .from(turns)
    .innerJoin(screens, eq(screens.id, id))
    .orderBy(position)
  const localById = new Map(local.map((turn) => [turn.id, turn]))

  const newerThreads = new Set(changed)
  for (const turn of backup.turns) {
    const own = localById.get(turn.id)
    if (!own || isInFlight(own) || turn.state !== 'done') continue
    // It is newer if it was edited later. Ticks have no time, so otherwise it is newer if it got further, or its thread did.
    if (changedAt(turn) < own.changedAt) continue
    const isSameScreen = own.state === 'done' && changedAt(turn) === own.changedAt
    const hasMoreState = own.isUntouched && Object.keys(turn.viewState).length > 0
    if (isSameScreen && !hasMoreState && !newerThreads.has(turn.threadId)) continue
    const { threadId, screen, results, viewState, changes, ...copy } = turn
    if (isSameScreen) await saveViewState(db, turn.id, turn.viewState)
    else {
      await db
        .update(turns)
        .set({ ...copy, ...indexTurn(turn) })
        .where(eq(id, turn.id))
      await putScreens(db, [turn])
    }
    changed.add(threadId)
  }

  const missing = backup.turns.filter((turn) => !localById.has(turn.id))
  const firstFree = (local.at(-1)?.position ?? 0) + 1
  const positions = new Map(interleave(local, missing).map((turn, i) => [turn.id, firstFree + i]))
  await db.run(sql`
    UPDATE turns SET position = moved.value ->> 1
    FROM json_each(${JSON.stringify([...positions])}) AS moved WHERE turns.id = moved.value ->> 0`)
  for (const some of batchesOf(missing, batch)) {
    const rows = some.map((turn) => ({ ...failIfInFlight(turn), ...indexTurn(turn), position: positions.get(turn.id) }))
    await db.insert(turns).values(rows)
    await putScreens(db, some)
    for (const { threadId } of some) changed.add(threadId)
  }
  await db.run(sql`UPDATE threads SET last_position = (SELECT max(position) FROM turns WHERE thread_id = threads.id)`)
  return changed.size
}

async function putThreads(db: Db, list: BackupItems['threads']): Promise<Set<string>> {
  const changed = new Set<string>()
  for (const some of batchesOf(list, 4 * batch)) {
    const rows = some.map(({ isRenamed, ...thread }) => ({
      ...thread,
      nameWords: isRenamed ? fold(thread.title) : null,
      isHidden: false,
      lastPosition: 0,
    }))
    const stored = await db
      .insert(threads)
      .values(rows)
      .onConflictDoUpdate({
        target: threads.id,
        set: {
          title: sql`excluded.title`,
          nameWords: sql`excluded.name_words`,
          updatedAt: sql`max(updated_at, excluded.updated_at)`,
          isHidden: false,
        },
        setWhere: sql`is_hidden OR (excluded.updated_at, excluded.name_words NOTNULL) > (updated_at, name_words NOTNULL)`,
      })
      .returning({ id: threads.id })
    for (const { id } of stored) changed.add(id)
  }
  return changed
}

/** Joins two lists by time, each keeping its own order, and gives all from the first added turn on. */
function interleave(local: Dated[], added: Dated[]): Dated[] {
  const waiting = [...local].reverse()
  const joined: Dated[] = []
  for (const turn of added) {
    for (let next = waiting.at(-1); next && next.createdAt <= turn.createdAt; next = waiting.at(-1)) {
      if (joined.length > 0) joined.push(next)
      waiting.pop()
    }
    joined.push(turn)
  }
  return joined.length > 0 ? joined.concat(waiting.reverse()) : []
}
