import { componentTypes, definitionOf } from '@va/contract/kit'
import CRC32 from 'crc-32'
import fc from 'fast-check'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { randomBytes, randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { anyRecords, anyText } from '../../../test/support/anyRecords'
import { madeUpSpending } from '../../../test/support/madeUpSpending'
import { component, openAsking } from '../../../test/support/openAsking'
import { pickedFile } from '../../../test/support/pickedFile'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { RefusedFile } from '../files/files'
import { putRecords, records, recordsRevision } from '../ledger/records'
import { readSaved } from '../screens/savedStore'
import { saveViewState, screens } from '../screens/screens'
import { threads, turns } from '../turns/turn'
import { isBackupDue, type BackupNote } from './isBackupDue'
import { readBackup } from './readBackup'
import { restoreBackup } from './restoreBackup'
import { writeBackup } from './writeBackup'

const answers: [string, object][] = [
  ...componentTypes.map((type): [string, object] => [type, definitionOf(type).example]),
  ['chart', { kind: 'pie', spending: { by: 'category' } }],
  ['table', { spending: {} }],
  ['card', { title: 'Yachts', spending: { category: 'Yachts' } }],
  ['list', { records: { kind: 'note' } }],
  ['agenda', { calendar: {} }],
]

async function openDevice(list = madeUpSpending(0, '2027-03-01', 9)) {
  const account = await openAsking({ shareRecords: true, sharePhotos: true })
  const { stores, device } = account
  const { database, files } = stores
  await database.write([], (db) => putRecords(db, list))
  return {
    ...account,
    backUp: () => writeBackup(stores, device.now),
    restore: async (bytes: Uint8Array) => restoreBackup(stores, await readBackup(pickedFile(bytes))),
    /** Asks with a photo, ticks something, and saves the screen with a poster. */
    async use(
      text: string,
      { answer = answers.slice(0, 1), image = Uint8Array.of(1, 2), threadId = undefined as string | undefined } = {},
    ) {
      const photo = `photo-${randomUUID()}.jpg`
      await files.write(photo, image)
      const turn = await account.ask(
        text,
        { photo, threadId },
        answer.map(([type, props], i) => component(i, type, props)),
      )
      const viewState = { c0: { ticked: [text] } }
      await database.write([], (db) => saveViewState(db, turn.id, viewState))
      const posters = new Map([['/posters/1.jpg', image]])
      const { results, reads } = turn
      await stores.saved.save({ turnId: turn.id, screen: turn.screen!, results, reads, viewState, posters })
      return turn
    },
    async contents() {
      const rows = await database.read(async (db) => ({
        records: await db.select().from(records).orderBy(records.seq),
        threads: await db.select().from(threads).orderBy(threads.lastPosition),
        turns: await db.select().from(turns).orderBy(turns.position),
        saved: await readSaved(db, undefined, 100),
        screens: await db.select().from(screens).orderBy(screens.id),
      }))
      const images = await Promise.all((await files.list()).sort().map(async (name) => [name, await files.read(name)]))
      const comparable = JSON.stringify(rows)
      return { ...(JSON.parse(comparable) as typeof rows), images }
    },
  }
}

const question = fc.record({
  text: anyText,
  answer: fc.shuffledSubarray(answers, { minLength: 1 }),
  image: fc.uint8Array({ minLength: 1 }),
  isFollowUp: fc.boolean(),
})

test('a backup restores to an equal account, and restoring it again changes nothing', () =>
  fc.assert(
    fc.asyncProperty(anyRecords, fc.array(question, { maxLength: 4 }), async (list, questions) => {
      const [old, fresh] = [await openDevice(list), await openDevice()]
      let last: string | undefined
      for (const { text, isFollowUp, ...rest } of questions)
        last = (await old.use(text, { ...rest, threadId: isFollowUp ? last : undefined })).threadId
      const backup = await old.backUp()
      await fresh.restore(backup)
      expect(await fresh.restore(backup)).toEqual({ records: 0, threads: 0, saved: 0 })
      expect(await fresh.contents()).toEqual(await old.contents())
      await Promise.all([old.storage.close(), fresh.storage.close()])
    }),
    propertyRuns(8),
  ))

test('merging keeps the newer of each, deletes nothing, and lists conversations by their time', async () => {
  const [a, b, c] = madeUpSpending(3, '2027-03-01', 9)
  const [phone, tablet] = [await openDevice([a!, b!]), await openDevice([c!])]
  const on = (day: number) => (phone.device.now = tablet.device.now = new Date(2027, 3, day))
  const shared = await phone.use('Shared')
  await tablet.restore(await phone.backUp())

  on(1)
  await phone.use('Only on the phone')
  await phone.stores.records.save(a!.id, { ...a!, title: 'Edited on the phone' })
  await phone.stores.records.save(b!.id, { ...b!, title: 'Edited earlier' })
  await phone.stores.saved.save({ turnId: shared.id, screen: shared.screen!, viewState: { again: true } })
  on(2)
  await tablet.use('Follow-up on the tablet', { threadId: shared.threadId })
  await tablet.stores.records.save(b!.id, { ...b!, title: 'Edited later' })
  on(3)
  await phone.use('Follow-up on the phone', { threadId: shared.threadId })
  await phone.stores.threads.rename(shared.threadId, 'Renamed')
  on(4)
  await tablet.use('Only on the tablet')

  expect(await tablet.restore(await phone.backUp())).toEqual({ records: 1, threads: 2, saved: 3 })
  const merged = await tablet.contents()
  expect(merged.records.map(({ title }) => title)).toEqual([c!.title, 'Edited on the phone', 'Edited later'])
  expect(merged.threads.map(({ title }) => title)).toEqual(['Only on the phone', 'Renamed', 'Only on the tablet'])
  expect(merged.turns.filter(({ threadId }) => threadId === shared.threadId).map(({ question }) => question)).toEqual([
    'Shared',
    'Follow-up on the tablet',
    'Follow-up on the phone',
  ])
  expect(merged.saved.find(({ turnId }) => turnId === shared.id)?.viewState).toEqual({ again: true })
  // Five photos, and the posters of all but the copy that was saved again without one.
  expect(merged.images).toHaveLength(9)
})

const source = await openDevice(madeUpSpending(20, '2027-03-01', 9))
await source.use('What is this?', { image: new Uint8Array(300).fill(7) })
const sample = await source.backUp()

/** The sample with some text replaced in its names and contents, and its checksums made to fit. */
function rewritten(from: string | RegExp, to: string) {
  const entries = Object.entries(unzipSync(sample)).map((entry) =>
    [entry[0], strFromU8(entry[1])].map((text) => text.replaceAll(from, to)),
  )
  const { 'manifest.json': manifest, ...parts } = Object.fromEntries(
    entries.map(([name, text]) => [name!, strToU8(text!)]),
  )
  const checksums = Object.fromEntries(Object.entries(parts).map(([name, bytes]) => [name, CRC32.buf(bytes)]))
  return zipSync({
    ...parts,
    'manifest.json': strToU8(JSON.stringify({ ...JSON.parse(strFromU8(manifest!)), checksums })),
  })
}

test('a backup holds no session, consent or deleted conversation, and an unfinished answer comes back failed', async () => {
  const [old, fresh] = [await openDevice(), await openDevice()]
  await fresh.stores.consent.choose({ shareQuestions: false, shareRecords: false, sharePhotos: false })
  await old.stores.threads.hide((await old.ask('Regretted')).threadId)
  await old.begin('Unfinished')
  const backup = await old.backUp()
  expect(
    Object.values(unzipSync(backup))
      .map((bytes) => strFromU8(bytes))
      .join(),
  ).not.toMatch(/token|share|Regretted/)

  const preferences = await fresh.storage.sql.query('SELECT * FROM preferences')
  await fresh.restore(backup)
  expect(await fresh.storage.sql.query('SELECT * FROM preferences')).toEqual(preferences)
  expect((await fresh.contents()).turns).toMatchObject([{ state: 'failed', errorCode: 'interrupted' }])
})

test.each([
  ['a later version', rewritten('"version":3,"createdAt"', '"version":99,"madeAt"'), 'newer version'],
  ['a changed date', rewritten('"version":3,"createdAt":"20', '"version":3,"createdAt":"54'), 'damaged'],
  ['a file that is cut short', sample.slice(0, -40), 'damaged'],
  ['another zip', zipSync({ 'letter.txt': strToU8('Hello') }), 'damaged'],
  ['a missing photo', zipSync(unzipSync(sample, { filter: ({ name }) => !name.includes('photo') })), 'damaged'],
  ['a photo outside the folder', rewritten('photo-', '../photo-'), 'damaged'],
  ['a poster named as a photo', rewritten('poster-', 'photo-'), 'damaged'],
  ['a negative amount', rewritten('"amount":', '"amount":-'), 'damaged'],
  ['a turn with no thread', rewritten('"threadId":"', '"threadId":"x'), 'damaged'],
])('%s is refused', async (_, bytes, message) => {
  await expect(readBackup(pickedFile(bytes))).rejects.toThrow(message)
})

test('sizes past the limits are refused before anything is read or unpacked', async () => {
  await expect(readBackup({ name: 'big', size: 2 ** 30 + 1, read: () => expect.unreachable() })).rejects.toThrow('1 GB')
  const swollen = Buffer.from(zipSync({ 'manifest.json': randomBytes(100_000) }))
  swollen.writeUInt32LE(65 * 2 ** 20, swollen.lastIndexOf('PK\x01\x02') + 24)
  await expect(readBackup(pickedFile(swollen))).rejects.toMatchObject({ cause: expect.any(RangeError) })
})

test('a restored screen is checked as a reply is', async () => {
  const planted = { type: 'button', id: 'x', props: { label: 'Go', action: 'openUrl', payload: 'javascript:void(0)' } }
  const backup = await readBackup(pickedFile(rewritten('"components":[', `"components":[${JSON.stringify(planted)},`)))
  expect([...backup.turns, ...backup.saved].map(({ screen }) => screen?.components.length)).toEqual([1, 1])
})

test('a changed byte is noticed, or lies where it changes nothing', async () => {
  const { zip, ...intact } = await readBackup(pickedFile(sample))
  const damage = fc.array(fc.tuple(fc.nat(sample.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 })
  await fc.assert(
    fc.asyncProperty(fc.noBias(damage), async (changes) => {
      const bytes = zip.slice()
      for (const [at, byte] of changes) bytes[at] = byte
      const outcome = await readBackup(pickedFile(bytes)).catch((error) => error)
      if (outcome instanceof RefusedFile) return
      expect(outcome).toMatchObject(intact)
      expect(unzipSync(bytes)).toEqual(unzipSync(sample))
    }),
    propertyRuns(100),
  )
})

test('a restore that runs out of space, in the database or the folder, changes nothing', async () => {
  const [old, full] = [await openDevice(madeUpSpending(500, '2027-03-01', 9)), await openDevice()]
  await old.use('Theirs')
  await full.use('Mine')
  const [backup, before] = [await old.backUp(), await full.contents()]

  await full.storage.sql.query('PRAGMA max_page_count = 1')
  await expect(full.restore(backup)).rejects.toThrow()
  expect(await full.contents()).toEqual(before)

  await full.storage.sql.query('PRAGMA max_page_count = 100000')
  const { write } = full.storage.files
  full.storage.files.write = (name, bytes) =>
    name.startsWith('poster') ? Promise.reject(new Error('No space')) : write(name, bytes)
  await expect(full.restore(backup)).rejects.toThrow('No space')
  expect(await full.contents()).toEqual(before)
})

test('a follow-up button works on another device, until a record behind it is changed there', async () => {
  const phone = await openDevice(madeUpSpending(40, '2027-03-01', 9))
  const { threadId } = await phone.ask('What did I spend?')
  const tablet = await openDevice(madeUpSpending(5, '2027-03-01', 9).map((each, i) => ({ ...each, id: `own${i}` })))
  await tablet.restore(await phone.backUp())

  const button = { threadId, buttonReads: (await tablet.stores.threads.turns(threadId)).turns[0]!.reads }
  await tablet.stores.records.remove('own1')
  expect((await tablet.ask('More', button)).body.history).toMatchObject([{ screen: {}, private: true }])
  await tablet.stores.records.remove((await phone.contents()).records[20]!.id)
  expect(await tablet.send('More again', button)).toBe('withheld')
})

test('a backup is due a week after the first record, and a month after the last one if records have changed', async () => {
  const { database, records } = (await openDevice(madeUpSpending(2, '2027-03-01', 9))).stores
  const isDue = (day: string, note?: BackupNote) => database.read((db) => isBackupDue(db, note, new Date(day)))
  expect([await isDue('2027-03-07'), await isDue('2027-03-09')]).toEqual([false, true])
  const note = { at: '2027-03-09', revision: await database.read(recordsRevision) }
  expect(await isDue('2028-01-01', note)).toBe(false)
  await records.remove('made-up-0')
  expect([await isDue('2027-04-07', note), await isDue('2027-04-09', note)]).toEqual([false, true])
  await records.remove('made-up-1')
  expect(await isDue('2027-04-09', note)).toBe(false)
})
