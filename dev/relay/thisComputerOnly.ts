import type { FastifyReply, FastifyRequest } from 'fastify'
import { isLoopback } from '../../relay/settings/kinds'
import { sendPage } from './sendPage'

/** A hook. The host and proxy headers count too: a tunnel, or a web page that rebinds its name, connects from here. */
export async function thisComputerOnly(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
  const isFromHere = /^(::1$|(::ffff:)?127\.)/.test(request.ip) && !request.headers['x-forwarded-for']
  if (isFromHere && isLoopback(`http://${request.host}`)) return undefined
  return sendPage(reply.code(403), {
    title: 'Look on your computer',
    body: '<p>This page opens only on the computer that runs the relay. Its terminal also shows each sign-in code.</p>',
  })
}
