import type { FastifyRequest } from 'fastify'
import ipaddr from 'ipaddr.js'
import { now, type Database } from '../database/database'
import { refusal } from './refusal'

export type Caller = { userId: string; sessionId: string }

/** Reads a request's token, or refuses it. The query that acts for the caller checks that the session is still live. */
export type Identify = (request: FastifyRequest) => Promise<Caller>

/** Refuses a caller whose session has ended. */
export async function demandSession(db: Database, { sessionId }: Caller): Promise<void> {
  const live = db.selectFrom('sessions').select('id').where('id', '=', sessionId).where('expires_at', '>', now)
  if (!(await live.executeTakeFirst())) throw refusal('unauthorized')
}

/** An IPv6 subscriber holds a whole /64 and can pick any address in it, so that block is one client. */
export function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown'
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}
