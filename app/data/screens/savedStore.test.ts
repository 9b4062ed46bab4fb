import { componentTypes } from '@va/contract/kit'
import { randomUUID } from 'node:crypto'
import { expect, onTestFinished, test, vi } from 'vitest'
import { galleryScreens } from '../../../dev/gallery/samples'
import { memoryStorage } from '../../../test/support/memoryStorage'
import { openDatabase } from '../db/database'
import { openDrafts } from '../turns/drafts'
import { createSavedStore, savedPageSize } from './savedStore'
import { openTimers } from './screens'

const ports = { now: () => new Date('2027-03-15T09:41:00Z'), newId: randomUUID }

async function open() {
  const storage = await memoryStorage()
  async function reopen() {
    const database = await openDatabase(storage.sql)
    return createSavedStore(database, storage.files, ports, await openDrafts(database, storage.files, randomUUID))
  }
  async function fillDisk() {
    await storage.sql.query('VACUUM')
    await storage.sql.query('PRAGMA max_page_count = 1')
  }
  return { ...storage, reopen, saved: await reopen(), fillDisk }
}

const answer = (turnId: string, text = 'Hello') => ({
  turnId,
  screen: { version: 1 as const, title: turnId, components: [{ type: 'text' as const, id: 'a', props: { text } }] },
  viewState: { a: { ticked: [1] } },
  posters: new Map([['/posters/1.jpg', Uint8Array.of(1, 2, 3)]]),
})
const large = 'x'.repeat(100_000)

test('every prop of every type survives saving and reopening, with its own working, posters and view state', async () => {
  const { saved, reopen } = await open()
  const components = componentTypes.flatMap(galleryScreens).flatMap(({ screen }) => screen.components)
  const whole = {
    ...answer('turn'),
    screen: { version: 1 as const, title: 'Everything', components },
    working: { sources: [{ title: 'A page', url: 'https://example.com/' }], code: '1 + 1', codeOutput: '2' },
    reads: { calendar: true as const },
  }
  const id = await saved.save(whole)
  expect(await (await reopen()).copyOf(id)).toEqual({
    ...whole,
    id,
    changes: [],
    results: {},
    title: 'Everything',
    savedAt: '2027-03-15T09:41:00.000Z',
  })
})

test('a double tap stores one copy, and pages list each screen once', async () => {
  const { saved, files } = await open()
  const turns = Array.from({ length: savedPageSize + 5 }, (_, i) => `turn ${i}`)
  await Promise.all([...turns, ...turns].map((turn) => saved.save(answer(turn))))
  const first = await saved.page()
  const titles = [...first, ...(await saved.page(first.at(-1)))].map(({ title }) => title)
  expect(titles.sort()).toEqual(turns.sort())
  expect(await files.list()).toHaveLength(turns.length)
})

test('deleting takes the posters too, and undoing brings all back but never replaces a newer copy', async () => {
  const { saved, files, sql } = await open()
  const id = await saved.save(answer('turn'))
  const copy = (await saved.remove(id))!
  expect([await saved.count(), await files.list()]).toEqual([0, []])

  expect(await saved.restore(copy)).toBe(true)
  expect(await saved.copyOf(id)).toMatchObject(answer('turn'))

  const newer = await saved.save(answer('turn', 'Newer'))
  expect(await saved.restore(copy)).toBe(false)
  expect(await saved.page()).toMatchObject([{ id: newer }])

  await saved.deleteAll()
  expect([await saved.count(), await files.list(), await sql.query('SELECT id FROM screens')]).toEqual([0, [], []])
})

test('the file is rewritten after a deletion, but Undo does not queue behind that', async () => {
  const { saved, sql } = await open()
  const freePages = async () => Number(await sql.query('PRAGMA freelist_count'))
  const [wanted, unwanted] = [await saved.save(answer('wanted')), await saved.save(answer('unwanted', large))]
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => void vi.useRealTimers())

  await saved.remove(unwanted)
  await saved.restore((await saved.remove(wanted))!)
  expect(await freePages()).toBeGreaterThan(0)
  await vi.runAllTimersAsync()
  expect([await saved.count(), await freePages()]).toEqual([1, 0])
})

test('on a full disk each write is refused, and what was saved before stays whole', async () => {
  const { saved, files, fillDisk } = await open()
  const deleted = (await saved.remove(await saved.save(answer('deleted', large))))!
  const id = await saved.save(answer('turn'))
  const before = [await saved.copyOf(id), await files.list()]
  await fillDisk()

  await expect(saved.save(answer('another', large))).rejects.toThrow()
  await expect(saved.save(answer('turn', large))).rejects.toThrow()
  await expect(saved.restore(deleted)).rejects.toThrow()
  expect([await saved.copyOf(id), await files.list()]).toEqual(before)

  await saved.remove(id)
  expect(await saved.count()).toBe(0)
})

test('on a full disk a timer is refused by the database, and runs on in memory', async () => {
  const { sql, fillDisk } = await open()
  const store = await openTimers(await openDatabase(sql))
  await fillDisk()
  await expect(store.update({ timers: [{ key: large, label: 'step 1', endsAt: 1 }] })).rejects.toThrow()
  expect(store.getState().timers).toHaveLength(1)
})
