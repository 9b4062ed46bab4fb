import { batchesOf } from '@va/contract/lists'
import { type } from 'arktype'
import { compile } from 'html-to-text'
import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { PosterCredit } from '../dataset'
import type { Client } from './politeClient'

const Field = type({ value: 'string | number' })
const ImageInfo = type({
  thumburl: 'string.url',
  descriptionurl: 'string',
  extmetadata: { LicenseShortName: Field, 'LicenseUrl?': Field, 'Artist?': Field, 'Attribution?': Field },
})
const Pages = type({ query: { pages: type({ title: 'string', 'imageinfo?': 'unknown[]' }).array() } })

const imageInfoQuery = {
  action: 'query',
  format: 'json',
  formatversion: '2',
  prop: 'imageinfo',
  iiprop: 'url|extmetadata',
  iiextmetadatafilter: 'LicenseShortName|LicenseUrl|Artist|Attribution',
  iiurlwidth: '500',
}

/** Licences that a line of credit satisfies. */
const freeLicence = /^(public domain|pd\b|cc0|cc[ -]by(-sa)?[ -]\d)/i

const toText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: '[style*="display: none"]', format: 'skip' },
  ],
})

export type SavedPoster = { poster_path: string; poster_credit: PosterCredit }
type Options = { client: Client; commonsUrl: string; postersDir: string; report: (line: string) => void }

/** Saves those of the Commons files that are freely licensed, and gives each one's path and credit by file title. */
export async function commonsPosters(files: string[], options: Options): Promise<Map<string, SavedPoster>> {
  const { client, commonsUrl, report } = options
  const saved = new Map<string, SavedPoster>()
  let done = 0
  for (const batch of batchesOf(files, 20)) {
    const form = { ...imageInfoQuery, titles: batch.join('|') }
    const reply = await client(commonsUrl, async (response) => Pages.assert(await response.json()), form)
    if (!reply) throw new Error(`There is no MediaWiki API at ${commonsUrl}.`)
    for (const { title, imageinfo: [info] = [] } of reply.query.pages) {
      const poster = ImageInfo.allows(info) && (await save(info, options))
      if (poster) saved.set(title, poster)
    }
    done += batch.length
    report(`Fetching posters: ${done} of ${files.length}`)
  }
  return saved
}

async function save(info: typeof ImageInfo.infer, { client, postersDir }: Options): Promise<SavedPoster | undefined> {
  const { LicenseShortName, LicenseUrl, Artist, Attribution } = info.extmetadata
  const licence = String(LicenseShortName.value)
  const extension = /\.(jpe?g|png|webp|gif)$/.exec(new URL(info.thumburl).pathname.toLowerCase())?.[0]
  if (!extension || !freeLicence.test(licence)) return undefined

  const name = createHash('sha256').update(info.descriptionurl).digest('hex').slice(0, 20) + extension
  const path = join(postersDir, name)
  // An import that was stopped left its posters here.
  if (!existsSync(path)) {
    const image = await client(info.thumburl, readImage)
    if (!image) return undefined
    await writeFile(`${path}.part`, image)
    await rename(`${path}.part`, path)
  }

  const author = toText(String((Attribution ?? Artist)?.value ?? '')).replace(/\s+/g, ' ') || 'Unknown author'
  const licence_url = LicenseUrl && String(LicenseUrl.value)
  return { poster_path: `/${name}`, poster_credit: { author, licence, licence_url, url: info.descriptionurl } }
}

async function readImage(response: Response): Promise<Buffer | undefined> {
  const bytes = Buffer.from(await response.arrayBuffer())
  return response.headers.get('content-type')?.startsWith('image/') ? bytes : undefined
}
