import { batchesOf } from '@va/contract/lists'
import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { FilePages, freeFile, imageInfoQuery, type FreeFile } from '../commons'
import type { PosterCredit } from '../dataset'
import type { Client } from './politeClient'

export type SavedPoster = { poster_path: string; poster_credit: PosterCredit }
type Options = { client: Client; commonsUrl: string; postersDir: string; report: (line: string) => void }

/** Saves those of the Commons files that are freely licensed, and gives each one's path and credit by file title. */
export async function commonsPosters(files: string[], options: Options): Promise<Map<string, SavedPoster>> {
  const { client, commonsUrl, report } = options
  const saved = new Map<string, SavedPoster>()
  let done = 0
  for (const batch of batchesOf(files, 20)) {
    const form = imageInfoQuery(batch, 500)
    const reply = await client(commonsUrl, async (response) => FilePages.assert(await response.json()), form)
    if (!reply) throw new Error(`There is no MediaWiki API at ${commonsUrl}.`)
    for (const { title, imageinfo: [info] = [] } of reply.query.pages) {
      const file = freeFile(info)
      const poster = file && (await save(file, options))
      if (poster) saved.set(title, poster)
    }
    done += batch.length
    report(`Fetching posters: ${done} of ${files.length}`)
  }
  return saved
}

async function save(file: FreeFile, { client, postersDir }: Options): Promise<SavedPoster | undefined> {
  const { author, licence, licenceUrl, url, thumbnail } = file
  const extension = /\.(jpe?g|png|webp|gif)$/.exec(new URL(thumbnail).pathname.toLowerCase())?.[0]
  if (!extension) return undefined

  const name = createHash('sha256').update(url).digest('hex').slice(0, 20) + extension
  const path = join(postersDir, name)
  // An import that was stopped left its posters here.
  if (!existsSync(path)) {
    const image = await client(thumbnail, readImage)
    if (!image) return undefined
    await writeFile(`${path}.part`, image)
    await rename(`${path}.part`, path)
  }

  return { poster_path: `/${name}`, poster_credit: { author, licence, licence_url: licenceUrl, url } }
}

async function readImage(response: Response): Promise<Buffer | undefined> {
  const bytes = Buffer.from(await response.arrayBuffer())
  return response.headers.get('content-type')?.startsWith('image/') ? bytes : undefined
}
