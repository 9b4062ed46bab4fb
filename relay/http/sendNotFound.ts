import type { FastifyReply, FastifyRequest } from 'fastify'

export const sendNotFound = (_request: FastifyRequest, reply: FastifyReply): FastifyReply =>
  reply.code(404).send({ error: 'not_found' })
