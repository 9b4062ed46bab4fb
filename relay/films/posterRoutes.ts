import type { FastifyInstance } from 'fastify'
import { readFile } from 'node:fs/promises'
import { extname, join } from 'node:path'
import { sendNotFound } from '../http/refusal'
import { creditsPage } from './creditsPage'
import { posterCreditsPath, type Films } from './loadFilms'

export async function posterRoutes(app: FastifyInstance, { films }: { films: Films }): Promise<void> {
  const credits = Buffer.from(creditsPage(films))
  app.get(posterCreditsPath, (_, reply) => reply.type('text/html; charset=utf-8').send(credits))

  app.get<{ Params: { file: string } }>('/posters/:file', async (request, reply) => {
    const { file } = request.params
    // A name is only ever compared with the dataset's list, so no path can lead out of the folder.
    const image = films.posters.has(file) && (await readFile(join(films.postersDir, file)).catch(() => undefined))
    if (!image) return sendNotFound(request, reply)
    return reply
      .type(`image/${extname(file).slice(1).toLowerCase().replace('jpg', 'jpeg')}`)
      .header('cache-control', 'public, max-age=86400')
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(image)
  })
}
