import type { Credit } from '@va/contract/about'
import { existsSync } from 'node:fs'
import { cp, mkdir, rename, rm, writeFile } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { datasetFiles } from '../dataset'
import { loadFilms } from '../loadFilms'
import { commonsPosters } from './commonsPosters'
import { politeClient, type ClientOptions } from './politeClient'
import { wikidataFilms } from './wikidataFilms'

const credit: Credit = {
  name: 'Wikidata and Wikimedia Commons',
  text: 'Film data from Wikidata (CC0). A rating is the mean of the review scores that Wikidata lists. Posters are from Wikimedia Commons, each under its own free licence.',
  url: 'https://www.wikidata.org/',
}

type Options = ClientOptions & { dir: string; sparqlUrl: string; commonsUrl: string; minSitelinks: number }

/** Builds a dataset beside `dir` and moves it in only when it is whole. */
export async function importFilms(options: Options): Promise<{ films: number; posters: number }> {
  const dir = resolve(options.dir)
  if (existsSync(join(dir, datasetFiles.films)) && (await loadFilms(dir)).credit.name !== credit.name)
    throw new Error(`${dir} holds a dataset from another source. Choose another folder with --dir.`)
  const staging = `${dir}.importing`
  const postersDir = join(staging, datasetFiles.posters)
  await mkdir(postersDir, { recursive: true })

  const client = politeClient(options)
  const films = await wikidataFilms({ ...options, client })
  if (films.length === 0) throw new Error('Wikidata listed no films.')
  const files = new Set(films.flatMap(({ commonsFile }) => commonsFile ?? []))
  const posters = await commonsPosters([...files], { ...options, client, postersDir })

  const lines = films.map(({ record, commonsFile = '' }) => JSON.stringify({ ...record, ...posters.get(commonsFile) }))
  await writeFile(join(staging, datasetFiles.credit), JSON.stringify(credit, null, 2), { flush: true })
  await writeFile(join(staging, datasetFiles.films), `[\n${lines.join(',\n')}\n]\n`, { flush: true })
  await publish(staging, dir)
  return { films: films.length, posters: posters.size }
}

/** The list goes in last and in one step. Old posters stay, because a running relay still serves them. */
async function publish(staging: string, dir: string): Promise<void> {
  await cp(join(staging, datasetFiles.posters), join(dir, datasetFiles.posters), { recursive: true })
  for (const file of [datasetFiles.credit, datasetFiles.films]) await rename(join(staging, file), join(dir, file))
  await rm(staging, { recursive: true })
}
