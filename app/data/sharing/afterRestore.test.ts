import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'
import { areUnchanged, readsOfRecords } from './reads'

type Device = Awaited<ReturnType<typeof openLedger>>

const note = { kind: 'note', title: 'Alarm', date: '2027-03-01', body: 'Code 7781' }
const taxi = { kind: 'spending', title: 'Taxi', date: '2027-03-01', amount: 900, currency: 'GBP' }

/** Lets a model read these records, or else totals, and gives whether its answer may go again from a device. */
async function read({ all, database }: Device, ...ids: string[]) {
  const single = (await all()).filter(({ id }) => ids.includes(id))
  const { records } = await database.read((db) => readsOfRecords(db, single, ids.length === 0))
  return (device: Device) => device.database.read((db) => areUnchanged(db, records))
}

test('a deleted note that comes back in an older version is not the one that was read', async () => {
  const device = await openLedger()
  await device.records.save('a', { ...note, body: 'To do' })
  const older = await device.backup()
  await device.records.save('a', note)
  const [mayGo, newer] = [await read(device, 'a'), await device.backup()]
  await device.records.remove('a')
  await device.restore(older)
  expect(await mayGo(device)).toBe(false)
  await device.restore(newer)
  expect(await mayGo(device)).toBe(true)
})

test.for([
  ['a note', note, { body: 'Erased' }, {}, ['a', 'b']],
  ['a note that both have edited', note, { body: 'Erased' }, { title: 'House alarm' }, ['a']],
  ['a sum within a total', taxi, { amount: 100 }, {}, []],
])('an edit of %s is noticed by a turn that arrives from another device', async ([, first, ours, theirs, ids]) => {
  const [here, there] = [await openLedger(), await openLedger()]
  await there.records.save('a', first)
  await here.restore(await there.backup())
  await here.records.save('a', { ...first, ...ours })
  there.moveClock(1)
  await there.records.save('b', first)
  await there.records.save('a', { ...first, ...theirs })
  const mayGo = await read(there, ...ids)
  await here.restore(await there.backup())
  expect(await here.records.get('a')).toMatchObject({ ...ours, ...theirs })
  expect([await mayGo(there), await mayGo(here)]).toEqual([true, false])
})
