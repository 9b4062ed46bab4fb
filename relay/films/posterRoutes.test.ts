import Fastify from 'fastify'
import { rm, symlink } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { filmFolder } from '../../test/support/filmFolder'
import { loadFilms } from './loadFilms'
import { posterRoutes } from './posterRoutes'

async function start() {
  const poster_credit = {
    author: '<b>Studio</b>',
    licence: 'CC BY 4.0',
    licence_url: 'javascript:void(0)',
    url: 'https://files.example/a',
  }
  const paths = ['/a.jpg', '/removed.png', '/../private.jpg', '/link.jpg', '/notes.txt', '/drawing.svg']
  const dir = await filmFolder({
    'films.json': paths.map((poster_path, id) => ({ id, title: `Film ${id}`, poster_path, poster_credit })),
    'private.jpg': 'private',
    ...Object.fromEntries(
      ['a.jpg', 'removed.png', 'unlisted.jpg', 'notes.txt', 'drawing.svg'].map((name) => [`posters/${name}`, name]),
    ),
  })
  await symlink(join(dir, 'private.jpg'), join(dir, 'posters/link.jpg'))
  const films = await loadFilms(dir)
  await rm(join(dir, 'posters/removed.png'))
  return { films, app: await Fastify().register(posterRoutes, { films }) }
}

test('serves the posters that the dataset lists, and nothing else', async () => {
  const { app } = await start()

  expect(await app.inject('/posters/a.jpg')).toMatchObject({ body: 'a.jpg', headers: { 'content-type': 'image/jpeg' } })
  for (const name of [
    '',
    'unlisted.jpg',
    'removed.png',
    'link.jpg',
    'notes.txt',
    'drawing.svg',
    '..%2Fprivate.jpg',
    '..%2Ffilms.json',
    'a.jpg%00',
  ])
    expect((await app.inject(`/posters/${name}`)).statusCode, name).toBe(404)
})

test("the dataset's credit leads to each poster's author and licence, shown as text", async () => {
  const { app, films } = await start()

  const { body } = await app.inject(films.credit.url!)

  expect(body).toContain(
    'href="https://files.example/a" rel="noreferrer">Film 0</a>: &lt;b&gt;Studio&lt;/b&gt;, CC BY 4.0',
  )
  expect(body).not.toContain('javascript:')
})
