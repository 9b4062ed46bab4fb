import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'
import { deleteRecords } from '../ledger/records'

const plain = `Date,Description,Amount
  13/11/2026,ALDI,-10.00
  14/11/2026,ZORBLAX,-31.20
  15/11/2026,BOOTS,-7.00`
const otherFormat = `Posted,Merchant,Debit,Credit
  2026-11-13,ALDI,10.00,
  2026-11-14,ZORBLAX,31.20,
  2026-11-15,BOOTS,7.00,`

test.for([{ amount: 1560 }, { date: '2026-01-02' }])(
  'a row with the edit %j is known in another format, after a restore and once deleted',
  async (edit) => {
    const [here, there] = [await openLedger(), await openLedger()]
    for (const device of [here, there]) await device.take(plain)
    const row = await here.find('ZORBLAX')
    await here.records.save(row.id, { ...row, ...edit })
    await there.restore(await here.backup())
    for (const device of [here, there]) {
      expect(await device.find('ZORBLAX')).toMatchObject(edit)
      expect((await device.preview(otherFormat)).records).toEqual([])
    }
    await here.records.remove(row.id)
    expect((await here.preview(otherFormat)).records).toEqual([])
  },
)

const withStatus = (...rows: string[]) =>
  ['Date,Description,Amount,Status', '12/11/2026,ALDI,-10.00,Cleared', '13/11/2026,LIDL,-11.00,Cleared', ...rows].join(
    '\n',
  )
const fare = (day: number, status = 'Cleared', sum = '3.00') => `${day}/11/2026,ZORBLAX,-${sum},${status}`
const tipped = (day: number, sum = '3.60') => `${day}/11/2026,ZORBLAX LEEDS,-${sum},Cleared`

test.for([
  ['a hold that clears later', [fare(14, 'Pending')], [fare(16)], []],
  ['a payment, in an older file', [fare(16)], [fare(14, 'On hold')], []],
  ['one of two fares', [fare(14, 'Uncleared')], [fare(16), fare(17)], ['2026-11-17']],
  ['a hold that clears on its own day', [fare(14, 'Pending')], [fare(15), fare(14)], ['2026-11-15']],
  ['a hold that clears with a tip', [fare(14, 'Pending')], [tipped(15, '3.95'), tipped(16)], ['2026-11-15']],
  ['a hold, beside a like payment', [fare(14, 'Pending')], [tipped(15), fare(16)], ['2026-11-15']],
  ['a tipped payment, in an older file', [tipped(16)], [fare(14, 'Pending')], []],
  ['a pump’s hold', [fare(14, 'Pending')], [tipped(15, '61.00')], ['2026-11-15']],
  ['a cleared fare', [fare(14)], [fare(15)], ['2026-11-15']],
])('deleting %s keeps out that payment and no other', async ([, before, after, added]) => {
  const device = await openLedger()
  await device.take(withStatus(...before))
  await device.records.remove((await device.find('ZORBLAX')).id)
  expect((await device.preview(withStatus(...after))).records.map(({ date }) => date)).toEqual(added)
})

test('a deleted hold keeps out one payment, also in a file that starts after it', async () => {
  const device = await openLedger()
  await device.take(withStatus(fare(14, 'Pending')))
  await device.records.remove((await device.find('ZORBLAX')).id)
  const [{ id }] = await device.ledger.accounts()
  for (const day of [15, 16, 15])
    await device.take(`Date,Description,Amount,Status\n${tipped(day)}`, { accounts: { 0: id } })
  expect((await device.lines()).slice(2)).toEqual([expect.stringContaining('11-16')])
})

test('a typed sum with a tip and its pending row become one as that clears, and two again on Undo', async () => {
  const device = await openLedger()
  await device.take(withStatus(fare(14, 'Pending')))
  await device.log('Tea at Zorblax', 360, '2026-11-14')
  const before = await device.lines()
  const imported = await device.take(withStatus(tipped(15)))
  expect((await device.lines()).slice(2)).toEqual(['11-15 spending 3.60 Tea at Zorblax'])
  for (const row of [tipped(15), fare(14, 'Pending')])
    expect((await device.preview(withStatus(row))).records).toEqual([])
  await imported.undo()
  expect(await device.lines()).toEqual(before)
})

test('an export does not bring back a hold that has lapsed since', async () => {
  const device = await openLedger()
  await device.take(withStatus(fare(14, 'Pending')))
  const exported = await device.exported()
  await device.take(withStatus('28/11/2026,BOOTS,-7.00,Cleared'))
  expect(await device.preview(exported)).toMatchObject({ records: [], skipped: { held: [{}] } })
})

test('Undo brings back no row whose account has gone', async () => {
  const { take, records, find, database } = await openLedger()
  await take(plain)
  const { undo } = await records.remove((await find('ALDI')).id)
  await database.erase([], (db) => deleteRecords(db, 'all'))
  await undo()
  expect(await records.count()).toBe(0)
})

test('a category that the user confirmed outlives the undoing of the rule that gave it', async () => {
  const { take, ledger, records, find } = await openLedger()
  await take(plain)
  const { undo } = await ledger.applyRules([{ payee: 'Aldi', name: 'Big shop', category: 'Food' }])
  await records.edit([(await find('ALDI')).id], { category: 'Food' })
  await undo()
  expect(await find('ALDI')).toMatchObject({ payee: 'Aldi', category: 'Food' })
})
