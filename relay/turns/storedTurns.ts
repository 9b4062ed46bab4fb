import { setTimeout as sleep } from 'node:timers/promises'
import type { EventStream } from '../ask/eventStream'
import type { Database } from '../database/database'
import { readTurns, turnLimits, unseal, type Reading } from './turnStore'

type Reader = { serial: string; key: Buffer; stream: EventStream; seen: number; lostSince?: number }

/** Passes on what is new, and says whether more may come. */
function passOn(reader: Reader, readings: Reading[]): 'more' | 'ended' | 'lost' {
  for (const { last, sealed } of readings) {
    const lines = sealed ? unseal({ last, sealed }, reader.key) : []
    // Chunks overlap where a write was repeated. One is missing only if PostgreSQL lost it.
    if (sealed && last - lines.length > reader.seen) return 'lost'
    for (const line of lines.slice(reader.seen - last)) reader.stream.sendLine(line, ++reader.seen)
  }
  const [turn] = readings
  if (!turn || turn.hasEnded) return 'ended'
  const now = performance.now()
  reader.lostSince = turn.looksLost ? (reader.lostSince ?? now) : undefined
  return now - (reader.lostSince ?? now) >= turnLimits.graceMs ? 'lost' : 'more'
}

/** Gives the function that streams a turn out of PostgreSQL. It polls, since `LISTEN` does not work behind PgBouncer. */
export function storedTurns(db: Database): (reader: Reader) => void {
  const readers = new Set<Reader>()
  let isPolling = false

  function end(reader: Reader): void {
    readers.delete(reader)
    reader.stream.end()
  }

  async function read(): Promise<void> {
    const asking = [...readers]
    const readings = asking.map((): Reading[] => [])
    for (const reading of await readTurns(db, asking)) readings[reading.reader - 1]?.push(reading)
    asking.forEach((reader, i) => {
      let state: ReturnType<typeof passOn>
      try {
        state = passOn(reader, readings[i] ?? [])
      } catch {
        // A damaged chunk costs only its own turn.
        state = 'lost'
      }
      if (state === 'lost') reader.stream.send({ type: 'error', error: 'interrupted' })
      if (state !== 'more') end(reader)
    })
  }

  async function poll(): Promise<void> {
    isPolling = true
    for (let readAt = performance.now(); readers.size > 0; await sleep(turnLimits.tickMs)) {
      try {
        await read()
        readAt = performance.now()
      } catch {
        for (const reader of readers) reader.lostSince = undefined
        // Their clients connect again, and may then reach the relay that has the turn in memory.
        if (performance.now() - readAt > turnLimits.lostAfterMs) readers.forEach(end)
      }
    }
    isPolling = false
  }

  return (reader) => {
    if (reader.stream.signal.aborted) return
    readers.add(reader)
    reader.stream.signal.addEventListener('abort', () => readers.delete(reader))
    if (!isPolling) void poll()
  }
}
