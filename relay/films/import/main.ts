import { resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { messageOf } from '../../messageOf'
import { importFilms } from './importFilms'

const usage = `Builds a film dataset from Wikidata and Wikimedia Commons.

  npm run films:import -- --contact you@example.com

  --contact ADDRESS   Your e-mail or web address. Wikimedia asks every robot to send one.
  --dir FOLDER        Where the dataset goes (default: data/films).
  --min-sitelinks N   Keep films with pages on at least N Wikimedia sites (default: 5).
  --sparql-url URL    Another Wikidata query service.
  --commons-url URL   Another Commons API.`

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      contact: { type: 'string', default: '' },
      dir: { type: 'string', default: 'data/films' },
      'min-sitelinks': { type: 'string', default: '5' },
      'sparql-url': { type: 'string', default: 'https://query.wikidata.org/sparql' },
      'commons-url': { type: 'string', default: 'https://commons.wikimedia.org/w/api.php' },
      help: { type: 'boolean', short: 'h' },
    },
  })
  if (values.help) return console.log(usage)
  if (!/^[!-~]+$/.test(values.contact)) throw new Error(`--contact must be an e-mail or web address.\n\n${usage}\n`)
  if (!/^\d+$/.test(values['min-sitelinks'])) throw new Error('--min-sitelinks must be a whole number.')

  const { films, posters } = await importFilms({
    contact: values.contact,
    dir: values.dir,
    minSitelinks: Number(values['min-sitelinks']),
    sparqlUrl: values['sparql-url'],
    commonsUrl: values['commons-url'],
    report: console.log,
  })
  console.log(`Imported ${films} films and ${posters} posters. Restart the relay with FILMS_DIR=${resolve(values.dir)}`)
}

await main().catch((error: unknown) => {
  console.error(`${messageOf(error)}\nNo dataset was changed.`)
  process.exitCode = 1
})
