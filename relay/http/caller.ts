import type { FastifyRequest } from 'fastify'
import ipaddr from 'ipaddr.js'

export type Caller = { userId: string; sessionId: string }

/** Reads a request's token, or refuses it. The query that acts for the caller checks that the session is still live. */
export type Identify = (request: FastifyRequest) => Promise<Caller>

/** An IPv6 subscriber holds a whole /64 and can pick any address in it, so that block is one client. */
export function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown'
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}
