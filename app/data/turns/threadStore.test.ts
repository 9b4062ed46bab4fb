import { expect, test } from 'vitest'
import { component, openAsking } from '../../../test/support/openAsking'
import type { ThreadQuery } from './listThreads'
import type { ThreadStore } from './threadStore'

const titles = async (threads: ThreadStore, query?: ThreadQuery) =>
  (await threads.list(query)).threads.map(({ title }) => title)

test('threads and turns come in pages, newest first, whatever the clock says', async () => {
  const app = await openAsking()
  const { threads } = app.stores
  const { threadId } = await app.ask('Oldest')
  for (let i = 1; i <= 31; i++) await app.ask(`Thread ${i}`)
  app.device.now = new Date(2020, 0)
  for (let i = 1; i <= 11; i++) await app.ask(`Turn ${i}`, { threadId })

  expect((await titles(threads)).slice(0, 2)).toEqual(['Oldest', 'Thread 31'])
  expect(await titles(threads, { before: (await threads.list()).next })).toEqual(['Thread 2', 'Thread 1'])
  const { turns, earlier } = await threads.turns(threadId)
  expect([turns[0]?.question, turns.at(-1)?.question]).toEqual(['Turn 2', 'Turn 11'])
  expect(await threads.turns(threadId, earlier)).toMatchObject({
    turns: [{ question: 'Oldest' }, { question: 'Turn 1' }],
    earlier: undefined,
  })
})

test('a title is one line of at most 60 characters, cut between characters', async () => {
  const app = await openAsking()
  await app.ask(`Two\nlines ${'a'.repeat(47)}👩‍👩‍👧 more`)
  expect(await titles(app.stores.threads)).toEqual([`Two lines ${'a'.repeat(47)}…`])
})

test('a search finds every word in any question, answer or name, without case or accents', async () => {
  const app = await openAsking()
  const { threads } = app.stores
  const { threadId } = await app.ask('Where to eat?', {}, [component(0, 'text', { text: 'Café Central' })])
  await app.ask('In 東京都 too', { threadId })
  await threads.rename((await app.ask('Is 100% enough?')).threadId, 'Exam')

  expect(await titles(threads, { search: 'CAFE 東京' })).toEqual(['Where to eat?'])
  expect(await titles(threads, { search: '% exam' })).toEqual(['Exam'])
  expect(await titles(threads, { search: 'cafe enough' })).toEqual([])
})

test('a deleted thread can be brought back until it is purged, and then its photos go too', async () => {
  const app = await openAsking({ sharePhotos: true })
  const { threads, files } = app.stores
  async function askWithPhotos(text: string) {
    await threads.drafts.attach('home', Buffer.from('replaced'))
    await threads.drafts.attach('home', Buffer.from('sent'))
    await threads.drafts.change('home', { text })
    const { threadId } = await app.ask('', threads.drafts.at('home'))
    await threads.drafts.attach(threadId, Buffer.from('drafted'))
    return threadId
  }
  const [first] = [await askWithPhotos('First'), await askWithPhotos('Second')]

  await threads.hide(first)
  expect([await titles(threads), await threads.count()]).toEqual([['Second'], 1])
  await threads.unhide(first)
  await threads.purge(first)
  expect([await threads.count(), (await files.list()).length]).toEqual([2, 4])

  await threads.hide(first)
  const relaunched = (await openAsking({}, app.storage)).stores.threads
  expect([await relaunched.unhide(first), (await files.list()).length]).toEqual([false, 2])
  await relaunched.deleteAll()
  expect(await files.list()).toEqual([])
  expect(await app.storage.sql.query('SELECT count(*), (SELECT * FROM pragma_freelist_count) FROM turns')).toEqual([
    [0, 0],
  ])
})
