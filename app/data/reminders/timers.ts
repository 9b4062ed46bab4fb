import { namePhase, phasesOf } from '@va/contract/kit/timer'
import { and, eq, inArray } from 'drizzle-orm'
import type { Database } from '../db/database'
import { savedScreens, type StoredTimer, type TimerStore } from '../screens/screens'
import { threads, turns } from '../turns/turn'
import { alertSlots, type WantedAlert } from './alerts'

/** A notification's sound may last no longer, so each one takes over from the one before. */
const repeatEveryMs = 30_000

export const finishedTitle = ({ label }: StoredTimer): string => `Timer finished: ${label}`

/** When each round or rest but the first begins. */
export function phaseChanges({ intervals, endsAt }: StoredTimer): { at: number; name: string }[] {
  if (!intervals) return []
  return phasesOf(intervals)
    .slice(1)
    .map((phase) => ({ at: endsAt - (phase.after + phase.seconds) * 1000, name: namePhase(phase, intervals) }))
}

/** What should ring with the app closed. The few slots go to each end, then to the next rounds, then to repeats. */
export function timerAlerts(timers: StoredTimer[], now: Date): WantedAlert[] {
  const running = timers.filter(({ pausedAt }) => !pausedAt)
  const rings = (repeat: number): WantedAlert[] =>
    running.map((timer) => ({
      subject: timer.key,
      title: finishedTitle(timer),
      body: 'Open the app to stop it.',
      when: new Date(timer.endsAt + repeat * repeatEveryMs),
    }))
  const changes = running
    .flatMap((timer) =>
      phaseChanges(timer).map(({ at, name }) => ({
        subject: timer.key,
        title: name,
        body: timer.label,
        when: new Date(at),
        isBrief: true,
      })),
    )
    .sort((a, b) => +a.when - +b.when)
  const repeats = Array.from({ length: alertSlots.timers - 1 }, (_, i) => rings(i + 1)).flat()
  return [...rings(0), ...changes, ...repeats].filter(({ when }) => when > now).slice(0, alertSlots.timers)
}

const screenOf = ({ key }: StoredTimer): string => key.slice(0, key.indexOf('/'))

/** Ends the timers whose screen was deleted, and leaves nothing of their labels. */
export async function dropOrphanedTimers(database: Database, store: TimerStore): Promise<void> {
  const { timers } = store.getState()
  if (timers.length === 0) return
  const ids = timers.map(screenOf)
  const { inThreads, saved } = await database.read(async (db) => ({
    inThreads: await db
      .select({ id: turns.id })
      .from(turns)
      .innerJoin(threads, eq(threads.id, turns.threadId))
      .where(and(inArray(turns.id, ids), eq(threads.isHidden, false))),
    saved: await db.select({ id: savedScreens.turnId }).from(savedScreens).where(inArray(savedScreens.turnId, ids)),
  }))
  const orphans = timers.filter(
    (timer) => ![...inThreads, ...(timer.isInThread ? [] : saved)].some(({ id }) => id === screenOf(timer)),
  )
  if (orphans.length === 0) return
  await store.update({ timers: store.getState().timers.filter((timer) => !orphans.includes(timer)) }, 'erase')
  await database.scrub()
}
