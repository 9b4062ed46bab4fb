import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'
import { memoryStorage } from '../../../test/support/memoryStorage'
import { isOutOfRoom, NewerDatabase, openDatabase } from './database'
import { migrations } from './migrations'

/** A stored account that lacks these migrations, on a disk that can take no commit while it is full. */
async function accountBefore(...pending: string[][]) {
  const { query } = (await memoryStorage()).sql
  await openDatabase({ query })
  await query(`INSERT INTO preferences VALUES ('town', '"Kyoto"')`)
  const version = migrations.length
  migrations.push(...pending)
  onTestFinished(() => void migrations.splice(version))

  const disk = { isFull: false }
  const open = () =>
    openDatabase({
      query: (text, params) =>
        disk.isFull && text === 'COMMIT' ? Promise.reject(new Error('database or disk is full')) : query(text, params),
    })
  async function stored() {
    // As when the app is closed.
    await query('ROLLBACK').catch(() => {})
    const [[key]] = await query('SELECT key FROM preferences')
    return { key, migrated: Number((await query('PRAGMA user_version'))[0][0]) - version }
  }
  return { disk, open, stored, query }
}

const rename = ["UPDATE preferences SET key = 'home ' || key"]

test('an upgrade with no room stores nothing, and the data can still be read', async () => {
  const { disk, open, stored } = await accountBefore(rename)
  disk.isFull = true
  const database = await open()
  for (const change of [database.write, database.erase])
    await expect(change([], (db) => db.run(sql`DELETE FROM preferences`))).rejects.toSatisfy(isOutOfRoom)

  expect(await database.read((db) => db.values(sql`SELECT * FROM preferences`))).toEqual([['home town', '"Kyoto"']])
  expect(await stored()).toEqual({ key: 'town', migrated: 0 })
})

test('once there is room, the next write stores the upgrade, once', async () => {
  const { disk, open, stored } = await accountBefore(rename)
  disk.isFull = true
  const database = await open()
  disk.isFull = false
  for (const mark of '!?') await database.write([], (db) => db.run(sql`UPDATE preferences SET key = key || ${mark}`))
  expect(await stored()).toEqual({ key: 'home town!?', migrated: 1 })
})

test('when a later migration fails, the earlier ones are undone too', async () => {
  const { open, stored } = await accountBefore(rename, ['DROP TABLE missing'])
  await expect(open()).rejects.toThrow('no such table')
  expect(await stored()).toEqual({ key: 'town', migrated: 0 })
})

test("a newer app's database is refused as such", async () => {
  const { open, query } = await accountBefore()
  await query('PRAGMA user_version = 1000')
  await expect(open()).rejects.toThrow(NewerDatabase)
})

test('on a full disk only a deletion gets the reserve, and no commit goes without its journal', async () => {
  const { query } = await accountBefore()
  const statements = []
  let isFull = true
  const database = await openDatabase({
    query(text, params) {
      statements.push(text)
      const fails = text === 'VACUUM' || (isFull && text === 'COMMIT')
      return fails ? Promise.reject(new Error('database or disk is full')) : query(text, params)
    },
    withReserve(work) {
      isFull = false
      return work().finally(() => (isFull = true))
    },
  })
  const deletion = (db) => db.run(sql`DELETE FROM preferences`)
  await expect(database.write([], deletion)).rejects.toSatisfy(isOutOfRoom)
  await database.erase([], deletion)
  await database.scrub()
  expect(await query('SELECT * FROM preferences')).toEqual([])
  expect(statements.join()).not.toContain('journal_mode =')
})
