import type { AskEvent } from '@va/contract/events'
import type { FastifyBaseLogger } from 'fastify'
import { setTimeout as sleep } from 'node:timers/promises'
import type { EventSink, EventStream } from '../ask/eventStream'
import type { Database } from '../database/database'
import { seal, turnLimits, writeTurns, type TurnName, type Write } from './turnStore'

export type Claimed = TurnName & { serial: string; key: Buffer; keyHash: string }

/** A turn whose events this relay holds in memory, until PostgreSQL has the last of them. */
export type RunningTurn = Claimed &
  EventSink & {
    /** Sends the events after the first `seen`, and then those still to come. */
    follow: (stream: EventStream, seen: number) => void
    cancel: () => void
    /** What is due to be written, if anything, and what to call once it has been. That says whether it was the last. */
    due: (isFollowed: boolean) => (Write & { confirm: () => boolean }) | undefined
  }

const tooLong = JSON.stringify({ type: 'error', error: 'reply_cut_off' } satisfies AskEvent)

function runningTurn(claimed: Claimed, onEnd: () => void): RunningTurn {
  const stop = new AbortController()
  const lines: string[] = []
  const readers = new Map<EventStream, number>()
  let bytes = 0
  let hasEnded = false
  let stored = { lines: 0, at: -Infinity }

  function append(line: string): void {
    lines.push(line)
    for (const [stream, seen] of readers) if (lines.length > seen) stream.sendLine(line, lines.length)
  }

  function end(): void {
    hasEnded = true
    for (const stream of readers.keys()) stream.end()
    readers.clear()
    onEnd()
  }

  function cancel(): void {
    if (hasEnded) return
    end()
    stop.abort()
  }

  return {
    ...claimed,
    signal: stop.signal,
    end,
    cancel,
    send(event) {
      if (hasEnded) return
      const line = JSON.stringify(event)
      bytes += Buffer.byteLength(line)
      if (bytes <= turnLimits.bytesPerTurn) return append(line)
      append(tooLong)
      cancel()
    },
    follow(stream, seen) {
      lines.slice(seen).forEach((line, i) => stream.sendLine(line, seen + i + 1))
      if (hasEnded || stream.signal.aborted) return stream.end()
      readers.set(stream, seen)
      stream.signal.addEventListener('abort', () => readers.delete(stream))
    },
    due(isFollowed) {
      const next = { lines: lines.length, at: performance.now() }
      const hasNews = next.lines > stored.lines
      const waitMs = !hasNews ? turnLimits.beatMs : isFollowed ? 0 : turnLimits.writeEveryMs
      if (!hasEnded && next.at - stored.at < waitMs) return undefined
      const chunk = hasNews ? seal(lines.slice(stored.lines), next.lines, claimed.key) : undefined
      const write = { serial: claimed.serial, chunk, hasEnded }
      function confirm(): boolean {
        stored = next
        return write.hasEnded
      }
      return { ...write, confirm }
    },
  }
}

export type RunningTurns = {
  start: (claimed: Claimed) => RunningTurn
  find: (name: TurnName) => RunningTurn | undefined
  /** Settles when every turn has ended, and is stored unless PostgreSQL stays away. */
  drained: () => Promise<void>
}

const lastWriteMs = 5000

/** Writes the events of all this relay's turns together, behind their live streams, and stops those that were erased. */
export function runningTurns(db: Database, log: FastifyBaseLogger): RunningTurns {
  const turns = new Map<string, RunningTurn>()
  const answering = new Set<string>()
  const nameOf = ({ userId, id }: TurnName): string => `${userId} ${id}`
  let followed = new Set<string>()
  let isTicking = false
  let isClosed = false

  async function tick(): Promise<void> {
    const bySerial = new Map([...turns.values()].map((turn) => [turn.serial, turn]))
    const writes = [...bySerial].flatMap(([serial, turn]) => turn.due(followed.has(serial)) ?? [])
    const result = await writeTurns(db, [...bySerial.keys()], writes)
    followed = new Set(result.followed)
    const written = new Set(result.written)
    const finished = writes.filter(({ serial, confirm }) => written.has(serial) && confirm())
    for (const serial of [...result.erased, ...finished.map((write) => write.serial)]) {
      const turn = bySerial.get(serial)
      if (turn) turns.delete(nameOf(turn))
      if (answering.has(serial)) turn?.cancel()
    }
  }

  async function keepTicking(): Promise<void> {
    isTicking = true
    for (let isFailing = false; turns.size > 0 && !isClosed;) {
      await sleep(turnLimits.tickMs)
      try {
        await tick()
        isFailing = false
      } catch (err) {
        if (!isFailing) log.warn({ err }, 'answers not yet stored')
        isFailing = true
      }
    }
    isTicking = false
  }

  return {
    start(claimed) {
      const turn = runningTurn(claimed, () => answering.delete(claimed.serial))
      answering.add(claimed.serial)
      turns.set(nameOf(claimed), turn)
      if (!isTicking) void keepTicking()
      return turn
    },
    find: (name) => turns.get(nameOf(name)),
    async drained() {
      while (answering.size > 0) await sleep(50)
      for (let waitedMs = 0; turns.size > 0 && waitedMs < lastWriteMs; waitedMs += 50) await sleep(50)
      isClosed = true
    },
  }
}
