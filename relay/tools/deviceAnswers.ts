import { RecordsAnswer, type SharedRecords } from '@va/contract/ask'
import { limits } from '@va/contract/limits'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { compactDecrypt, CompactEncrypt } from 'jose'
import { createHash, randomBytes } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { after, type Database } from '../database/database'
import { parseBody } from '../http/jsonBody'
import { sendNotFound } from '../http/refusal'
import type { DeviceAnswers } from './ports'
import { toolLimits } from './toolDefinitions'

const KnownAnswer = RecordsAnswer.onDeepUndeclaredKey('delete')

type Options = {
  db: Database
  /** Keyed alike on every relay. */
  hash: (text: string) => string
  /** Refuses a request that has no valid token. */
  identify: (request: FastifyRequest) => Promise<unknown>
}

type Waiting = { id: string; settle: (records?: SharedRecords) => void }

const pollMs = 100

/** Longer than the wait, since the relays' clocks may differ. */
const idLifeMs = 60_000

/** A call's id is known only to its relay and its device, so PostgreSQL never holds the key to an answer. */
const keyOf = (id: string): Uint8Array => createHash('sha256').update(id).digest()

/**
 * Adds the route by which a device answers `read_records`. An answer that reaches the relay which waits for it is
 * handed over in memory. Any other relay leaves it in PostgreSQL, encrypted, where the waiting one polls for it.
 */
export function deviceAnswers(app: FastifyInstance, { db, hash, identify }: Options): DeviceAnswers {
  /** By the hash of the call's id. */
  const waiting = new Map<string, Waiting>()
  let isPolling = false

  // Signed, so that nobody can store an answer to a call that no model made.
  const sign = (secret: string, expires: string): string => `${secret}.${expires}.${hash(`call ${secret} ${expires}`)}`

  function isCurrent(id: string): boolean {
    const [secret = '', expires = ''] = id.split('.')
    // Comparing hashes takes the same time however much of a signature is right.
    return hash(sign(secret, expires)) === hash(id) && Number(expires) > Date.now()
  }

  async function collect(): Promise<void> {
    const rows = await db
      .deleteFrom('device_answers')
      .where('id_hash', 'in', [...waiting.keys()])
      .returning(['id_hash', 'sealed'])
      .execute()
    for (const { id_hash, sealed } of rows) {
      const call = waiting.get(id_hash)
      call?.settle(JSON.parse(new TextDecoder().decode((await compactDecrypt(sealed, keyOf(call.id))).plaintext)))
    }
  }

  async function poll(): Promise<void> {
    isPolling = true
    // While PostgreSQL is away, an answer can still arrive at this relay itself.
    for (await sleep(pollMs); waiting.size > 0; await sleep(pollMs)) await collect().catch(() => {})
    isPolling = false
  }

  const route = { bodyLimit: limits.recordsAnswerBytes, onRequest: identify, config: { finishesAnAnswer: true } }
  app.post('/v1/ask/records', route, async (request, reply) => {
    const { id, records } = parseBody(KnownAnswer, request)
    if (!isCurrent(id)) return sendNotFound(request, reply)
    const call = waiting.get(hash(id))
    if (call) call.settle(records)
    else {
      const sealed = await new CompactEncrypt(Buffer.from(JSON.stringify(records)))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(keyOf(id))
      await db
        .insertInto('device_answers')
        .values({ id_hash: hash(id), sealed, expires_at: after(`${idLifeMs} ms`) })
        .onConflict((conflict) => conflict.doNothing())
        .execute()
    }
    return reply.code(204).send()
  })

  return {
    expect(signal, waitMs = toolLimits.deviceAnswerMs) {
      const id = sign(randomBytes(32).toString('base64url'), String(Date.now() + idLifeMs))
      const answer = new Promise<SharedRecords | undefined>((resolve) => {
        const giveUp = (): void => settle()
        const timer = setTimeout(giveUp, waitMs)
        function settle(records?: SharedRecords): void {
          clearTimeout(timer)
          signal.removeEventListener('abort', giveUp)
          waiting.delete(hash(id))
          resolve(records)
        }
        signal.addEventListener('abort', giveUp)
        waiting.set(hash(id), { id, settle })
      })
      if (!isPolling) void poll()
      return { id, answer }
    },
  }
}
