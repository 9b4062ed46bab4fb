import type { FastifyRequest } from 'fastify'

export type Caller = { userId: string; sessionId: string }

/** Reads a request's token, or refuses it. The query that acts for the caller checks that the session is still live. */
export type Identify = (request: FastifyRequest) => Promise<Caller>
