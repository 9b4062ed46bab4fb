import { withResults } from '@va/contract/screen/stored'
import { readdir, readFile } from 'node:fs/promises'
import { describe, expect, test } from 'vitest'
import { memoryStorage } from '../../../test/support/memoryStorage'
import { openAsking } from '../../../test/support/openAsking'
import { pickedFile } from '../../../test/support/pickedFile'
import { fromVersion1 } from '../backup/backupItems'
import { readBackup } from '../backup/readBackup'
import { restoreBackup } from '../backup/restoreBackup'
import { writeBackup } from '../backup/writeBackup'
import { findOutdated } from '../query/resolve'

const folder = 'test/fixtures/released'

async function releasedStorage() {
  const storage = await memoryStorage(await readFile(`${folder}/device.sqlite`))
  for (const name of await readdir(`${folder}/files`))
    await storage.files.write(name, await readFile(`${folder}/files/${name}`))
  return storage
}

const migrated = async () => openAsking({}, await releasedStorage())

async function restored(zip: Uint8Array) {
  const account = await openAsking()
  await restoreBackup(account.stores, await readBackup(pickedFile(zip)))
  return account
}

const released = await releasedStorage()

describe.each([
  ['its database', migrated],
  ['its backup', async () => restored(await readFile(`${folder}/backup.zip`))],
  ['a new backup of its database', async () => restored(await writeBackup((await migrated()).stores, new Date()))],
])('what the release stored opens whole from %s', async (_, open) => {
  const account = await open()
  const { stores, storage } = account
  const { threads } = await stores.threads.list()
  const turns = (await Promise.all(threads.map(({ id }) => stores.threads.turns(id)))).flatMap((page) => page.turns)
  const saved = await stores.saved.page()
  /** The answer, then its saved copy. */
  const both = (title: string) => [...turns, ...saved].filter(({ screen }) => screen?.title === title)

  test('with its records, conversations and images', async () => {
    for (const sql of [
      'SELECT id, kind, title, amount, currency, date, body FROM records ORDER BY id',
      'SELECT id, title FROM threads ORDER BY last_position',
      'SELECT id, thread_id, question, state, error_code, photo, created_at FROM turns ORDER BY position',
      'SELECT id, turn_id, title, saved_at, posters FROM saved_screens ORDER BY id',
    ])
      expect(await storage.sql.query(sql)).toEqual(await released.sql.query(sql))
    for (const name of await released.files.list())
      expect(await storage.files.read(name)).toEqual(await released.files.read(name))
    expect([threads.length, turns.length, saved.length]).toEqual([6, 9, 4])
  })

  test('with every component as it was drawn, and its working', async () => {
    const rows = await released.sql.query(
      'SELECT id, screen, working FROM turns UNION SELECT id, screen, working FROM saved_screens',
    )
    for (const [id, drawn, worked] of rows) {
      const { screen, results, working } = [...turns, ...saved].find((each) => each.id === id)
      expect(screen && { ...screen, components: withResults(screen, results) }).toEqual(JSON.parse(drawn))
      expect(working).toEqual(JSON.parse(worked))
    }
    expect(rows).toHaveLength(13)
  })

  test("with none of the user's figures in a spec, and none called outdated", async () => {
    const specs = await storage.sql.query('SELECT spec FROM screens UNION SELECT opening FROM threads')
    expect(specs.join()).not.toMatch(/1,154\.20|TESCO|0042|Renew passport|Dentist|Eating out/)
    const outdated = both('Your money').map(({ screen, results }) => findOutdated(screen, results, account))
    expect(await Promise.all(outdated)).toEqual([[], []])
  })

  test('with buttons that still send, until a record that the model summed is edited', async () => {
    const app = await open()
    await app.stores.consent.agree({ shareRecords: true })
    const buttons = both('Your money').map(({ reads }) => ({ buttonReads: reads }))
    for (const button of buttons) expect(await app.ask('More', button)).toMatchObject({ state: 'done' })
    expect(buttons[0].buttonReads.records.totals).toMatchObject({ count: 10 })

    const [record] = await app.stores.records.list({ kind: 'spending' }, { limit: 1 })
    await app.stores.records.save(record.id, { ...record, title: 'Edited' })
    for (const button of buttons) expect(await app.send('More', button)).toBe('withheld')
  })

  test('with its state, by item', () => {
    const porto = (...ticked: string[]) => ({
      c3: { sort: { column: '1 Interest', descending: false } },
      c4: { selected: '1 Serralves' },
      c5: { differencesOnly: true },
      c9: { ticked },
      c10: { entries: { bill: '1.200,50', people: 5, rate: '1 None' } },
    })
    const recipe = { c0: { servings: 4, ticked: [expect.stringContaining('rice'), '1 Salt'], step: '1 Serve.' } }
    const money = { c5: { ticked: ['1 Renew passport · 8 Jan 2027'] } }
    expect(['A weekend in Porto', 'Leek rice', 'Your money'].flatMap(both).map(({ viewState }) => viewState)).toEqual([
      ...[porto('1 Sunglasses'), porto('1 Sunglasses', '1 Light waterproof jacket')],
      ...[recipe, recipe, money, money],
    ])
  })
})

test("the release's database keeps its draft, settings and timer, and its own backup adds nothing to it", async () => {
  const { stores } = await migrated()
  expect(stores.threads.drafts.at('home').text).toBe('An unsent question')
  expect(stores.settings.getState()).toMatchObject({ homeTown: 'Leeds', calendarConnected: true })
  expect(stores.timers.getState().timers).toMatchObject([{ label: 'step 1, 20 min', endsAt: 1799383080233 }])
  const backup = await readBackup(pickedFile(await readFile(`${folder}/backup.zip`)))
  expect(await restoreBackup(stores, backup)).toMatchObject({ records: 0, threads: 0, saved: 0 })
})

test('dinars that the release counted in hundredths keep their value', async () => {
  const storage = await releasedStorage()
  await storage.sql.query("UPDATE records SET currency = 'KWD', amount = 125 WHERE kind = 'spending'")
  await openAsking({}, storage)
  expect(await storage.sql.query("SELECT DISTINCT amount FROM records WHERE currency = 'KWD'")).toEqual([[1250]])
  expect(fromVersion1('records', { amount: 125, currency: 'KWD' })).toEqual({ amount: 1250, currency: 'KWD' })
})

test('an upgrade that runs out of space loses nothing, and is done at the next launch', async () => {
  const storage = await releasedStorage()
  await storage.sql.query('VACUUM')
  await storage.sql.query(`PRAGMA max_page_count = ${Number(await storage.sql.query('PRAGMA page_count')) + 4}`)
  await expect(openAsking({}, storage)).rejects.toThrow('full')

  await storage.sql.query('PRAGMA max_page_count = 100000')
  const [{ stores }, expected] = [await openAsking({}, storage), await migrated()]
  expect(await stores.saved.page()).toEqual(await expected.stores.saved.page())
})

test('with no room for the upgrade, deleting still works, and lasts', async () => {
  const storage = await releasedStorage()
  const { query } = storage.sql
  const storedVersion = String(await query('PRAGMA user_version'))
  async function withNoRoom(text, params) {
    if (text === 'COMMIT' && String(await query('PRAGMA user_version')) !== storedVersion)
      throw new Error('database or disk is full')
    return query(text, params)
  }
  const count = ({ records, threads, saved }) => Promise.all([records, threads, saved].map((store) => store.count()))
  const { stores, stop } = await openAsking({}, { ...storage, sql: { query: withNoRoom } })
  const [records] = await count(stores)
  await stores.records.remove(await stores.records.ids({ kind: 'spending' }))
  await stores.saved.remove((await stores.saved.page())[0].id)
  const [{ id }] = (await stores.threads.list()).threads
  const turns = await stores.threads.turns(id)
  await stores.threads.hide(id).then(() => stores.threads.unhide(id))
  expect(await stores.threads.turns(id)).toEqual(turns)
  await stores.threads.hide(id)
  expect(await count(stores)).toEqual([records - 10, 5, 3])
  await stores.threads.deleteAll()

  stop()
  await stores.database.idle()
  await query('ROLLBACK')
  expect(String(await query('PRAGMA user_version'))).toBe(storedVersion)
  expect(await count((await openAsking({}, storage)).stores)).toEqual([records - 10, 0, 3])
})
