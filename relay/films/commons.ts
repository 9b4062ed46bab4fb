import type { PictureCredit } from '@va/contract/pictures'
import { type } from 'arktype'
import { compile } from 'html-to-text'

const Field = type({ value: 'string | number' })
const ImageInfo = type({
  thumburl: 'string.url',
  descriptionurl: 'string',
  extmetadata: { LicenseShortName: Field, 'LicenseUrl?': Field, 'Artist?': Field, 'Attribution?': Field },
})

export const FilePages = type({ query: { pages: type({ title: 'string', 'imageinfo?': 'unknown[]' }).array() } })

export const wikiQuery = { action: 'query', format: 'json', formatversion: '2' }

/** Asks for `FilePages`. Wikimedia makes thumbnails only in its standard widths. */
export const imageInfoQuery = (files: string[], width: 250 | 500 | 960): Record<string, string> => ({
  ...wikiQuery,
  prop: 'imageinfo',
  iiprop: 'url|extmetadata',
  iiextmetadatafilter: 'LicenseShortName|LicenseUrl|Artist|Attribution',
  iiurlwidth: String(width),
  titles: files.join('|'),
})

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

export type FreeFile = PictureCredit & { thumbnail: string; licenceUrl?: string }

/** Reads a file's `imageinfo`, and gives nothing unless it is freely licensed. */
export function freeFile(info: unknown): FreeFile | undefined {
  if (!ImageInfo.allows(info)) return undefined
  const { LicenseShortName, LicenseUrl, Artist, Attribution } = info.extmetadata
  const licence = toText(String(LicenseShortName.value))
  if (!freeLicence.test(licence)) return undefined
  return {
    author: toText(String((Attribution ?? Artist)?.value ?? '')).replace(/\s+/g, ' ') || 'Unknown author',
    licence,
    licenceUrl: LicenseUrl && String(LicenseUrl.value),
    url: info.descriptionurl,
    thumbnail: info.thumburl,
  }
}
