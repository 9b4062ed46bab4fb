import { readFileSync } from 'node:fs'
import type { ServerResponse } from 'node:http'

export const photo = readFileSync(new URL('../../app/assets/photos/place-castle.jpg', import.meta.url))

type Changes = { article?: object; query?: object; info?: object; licence?: string }

/** Answers as MediaWiki does with `formatversion=2`, where every title is an article with a picture on Commons. */
export const fakeWikipedia =
  ({ article, query, info, licence = 'CC BY-SA 4.0' }: Changes = {}) =>
  ({ url }: { url: URL }, response: ServerResponse) => {
    if (url.pathname === '/thumb.jpg') return response.setHeader('content-type', 'image/jpeg').end(photo)
    const title = url.searchParams.get('titles')
    const send = (page: object) => response.end(JSON.stringify({ query: { pages: [{ title, ...page }], ...query } }))
    if (url.searchParams.get('prop') !== 'imageinfo') return send({ ns: 0, pageimage: 'A_view.jpg', ...article })
    const extmetadata = {
      LicenseShortName: { value: licence },
      Artist: { value: '<a href="//commons.wikimedia.org/wiki/User:Ana">Ana &amp; Luis</a>' },
    }
    const descriptionurl = 'https://commons.wikimedia.org/wiki/File:A_view.jpg'
    const imageinfo = [{ thumburl: `${url.origin}/thumb.jpg`, descriptionurl, extmetadata, ...info }]
    return send({ ns: 6, missing: true, known: true, imagerepository: 'shared', imageinfo })
  }
