import escape from 'escape-html'
import type { FastifyInstance } from 'fastify'
import { readFile } from 'node:fs/promises'
import { extname, join } from 'node:path'
import { sendNotFound } from '../http/refusal'
import { posterCreditsPath, type Films } from './loadFilms'

const link = (text: string, url: string | undefined): string =>
  url && /^https?:\/\//.test(url) ? `<a href="${escape(url)}" rel="noreferrer">${escape(text)}</a>` : escape(text)

/** Free licences ask that each poster's author, licence and source be named where its viewers can find them. */
function creditsPage({ credit, posters }: Films): string {
  const entries = [...posters.values()]
    .sort((a, b) => a.title.localeCompare(b.title))
    .flatMap(({ title, credit: poster }) =>
      poster
        ? `<li dir="auto">${link(title, poster.url)}: ${escape(poster.author)}, ${link(poster.licence, poster.licence_url)}</li>`
        : [],
    )
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Film credits</title>
<style>
  body { font: 1rem/1.5 system-ui, sans-serif; max-width: 40rem; margin: auto; padding: 1rem; overflow-wrap: anywhere }
  ul { list-style: none; padding: 0 }
  li { padding: 0.6rem 0 }
</style>
<main>
<h1>Film credits</h1>
<p>${escape(credit.text)}</p>
<h2>Posters</h2>
<ul>${entries.join('\n')}</ul>
</main>
</html>`
}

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
