import { monthRange } from '@va/contract/day'
import { expect, onTestFinished, test, vi } from 'vitest'
import { madeUpSpending } from '../../../test/support/madeUpSpending'
import { openRecords, today } from '../../../test/support/openRecords'
import { browsePlans } from '../query/plans'
import { deleteRecords, putRecords } from './records'

const lunch = { kind: 'spending', title: 'Lunch', amount: 1250, currency: 'EUR', date: today }

const deleteAll = (stores) => stores.saved.deleteAll((db) => deleteRecords(db, 'all'))

async function fileOf(sql) {
  return Buffer.concat((await sql.query('SELECT data FROM sqlite_dbpage')).flat()).toString('latin1')
}

test('month totals follow each save, edit, deletion and undo', async () => {
  const { records } = await openRecords([{ amount: 120_000, currency: 'JPY' }])
  const yen = { currency: 'JPY', amount: 120_000, count: 1 }
  await Promise.all([records.save('a', lunch), records.save('a', lunch)])
  expect(await records.totals(monthRange('2027-03'))).toEqual([{ currency: 'EUR', amount: 1250, count: 1 }, yen])

  await records.save('a', { ...lunch, amount: 990, currency: 'USD', date: '2027-02-28' })
  const edited = await records.get('a')
  expect(await records.totals(monthRange('2027-03'))).toEqual([yen])

  const { undo } = await records.remove('a')
  expect(await records.remove('a')).toBeUndefined()
  expect(await records.months()).toEqual(['2027-03'])

  await Promise.all([undo(), undo()])
  expect(await records.get('a')).toEqual(edited)
  expect(await records.totals(monthRange('2027-02'))).toEqual([{ currency: 'USD', amount: 990, count: 1 }])
})

test('pages of plans run from the next one onwards, then back through the past', async () => {
  const dates = [today, '2027-04-01', '2028-01-01', '2027-03-26', '2027-01-01', '2020-01-01']
  const { stores } = await openRecords([...dates].sort().map((date) => ({ kind: 'plan', date })))
  const pageAt = (offset) =>
    stores.database.read((db) => browsePlans(db, { kind: 'plan' }, { limit: 2, offset }, today))
  const pages = await Promise.all([0, 2, 4, 6].map(pageAt))
  expect(pages.flat().map(({ date }) => date)).toEqual(dates)
})

test('a full disk refuses each kind of write whole, and the same write works once there is room', async () => {
  const long = { ...lunch, body: 'word '.repeat(4000) }
  const { records, sql, stores } = await openRecords([{}, long])
  const { undo } = await records.remove('r1')
  const contents = () => Promise.all([sql.query('SELECT * FROM records'), records.totals(monthRange('2027-03'))])
  const writes = [
    () => records.save('new', long),
    () => records.save('r0', long),
    undo,
    () => stores.database.write([], (db) => putRecords(db, madeUpSpending(300, today, 20))),
  ]
  for (const write of writes) {
    await stores.database.scrub()
    await sql.query('PRAGMA max_page_count = 1')
    const before = await contents()
    await expect(write()).rejects.toMatchObject({ cause: { message: expect.stringContaining('SQLITE_FULL') } })
    expect(await contents()).toEqual(before)

    await sql.query('PRAGMA max_page_count = 100000')
    await write()
    expect(await contents()).not.toEqual(before)
  }
})

test('deleting works on a full disk', async () => {
  const { records, sql, stores } = await openRecords(madeUpSpending(300, today, 20))
  await stores.database.scrub()
  await sql.query('PRAGMA max_page_count = 1')
  await records.remove('made-up-7')
  expect(await records.count()).toBe(299)
  await deleteAll(stores)
  expect(await records.count()).toBe(0)
  expect(await records.months()).toEqual([])
})

test('a search finds an amount as well as a word', async () => {
  const { records } = await openRecords([
    { title: 'Lamp', amount: 4599 },
    { title: 'Bus 1200' },
    { title: 'Rent', amount: 120_000 },
  ])
  const found = async (search) =>
    (await records.list({ kind: 'spending', search }, { limit: 9 })).map(({ title }) => title)
  expect(await found('45,99')).toEqual(['Lamp'])
  expect(await found('1,200.00')).toEqual(['Rent'])
  expect(await found('1200')).toEqual(['Rent', 'Bus 1200'])
})

test('replaced and deleted text is gone from the file, its search index and its totals', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => void vi.useRealTimers())
  const secrets = ['xylophonic', 'quagmires', 'zeppelins']
  const marked = secrets.map((word) => ({ title: word, category: word, body: word }))
  const { records, sql, stores } = await openRecords([...marked, ...madeUpSpending(500, today, 60)])
  const erasures = [() => records.save('r0', lunch), () => records.remove('r1'), () => deleteAll(stores)]
  for (const [i, erase] of erasures.entries()) {
    const secret = secrets[i].slice(1)
    expect((await fileOf(sql)).includes(secret)).toBe(true)
    await erase()
    await vi.runAllTimersAsync()
    await stores.database.idle()
    expect((await fileOf(sql)).includes(secret)).toBe(false)
  }
})
