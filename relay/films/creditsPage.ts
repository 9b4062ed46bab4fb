import escape from 'escape-html'
import type { Films } from './loadFilms'

const link = (text: string, url: string | undefined): string =>
  url && /^https?:\/\//.test(url) ? `<a href="${escape(url)}" rel="noreferrer">${escape(text)}</a>` : escape(text)

/** Free licences ask that each poster's author, licence and source be named where its viewers can find them. */
export function creditsPage({ credit, posters }: Films): string {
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
