import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { basename, resolve } from 'node:path'
import { sendNotFound } from './refusal'

const hasContentHash = (path: string): boolean => /[.-][0-9a-f]{16,}[.@]/.test(basename(path))
const isScreenAddress = (url: string): boolean => /^\/(?!v1\/|posters\/|metrics\b)[^.?]*(\?|$)/.test(url)

/** Serves the built web app. Every screen's address gives its one page, so that a reload works anywhere. */
export async function webAppRoutes(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root: resolve(root),
    wildcard: false,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) => {
      response.setHeader('cache-control', hasContentHash(path) ? 'public, max-age=31536000, immutable' : 'no-cache')
    },
  })
  app.addHook('onRequest', async (_request, reply) => void reply.header('vary', 'accept-encoding'))
  app.get('/*', (request, reply) =>
    isScreenAddress(request.url) ? reply.sendFile('index.html') : sendNotFound(request, reply),
  )
}
