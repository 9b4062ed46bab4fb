import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'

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
const fare = (day: number, status = 'Cleared') => `${day}/11/2026,ZORBLAX,-3.00,${status}`

test.for([
  ['a hold that clears later', [fare(14, 'Pending')], [fare(16)], []],
  ['a payment, in an older file', [fare(16)], [fare(14, 'On hold')], []],
  ['one of two fares', [fare(14, 'Uncleared')], [fare(16), fare(17)], ['2026-11-17']],
  ['a hold that clears on its own day', [fare(14, 'Pending')], [fare(15), fare(14)], ['2026-11-15']],
  ['a cleared fare', [fare(14)], [fare(15)], ['2026-11-15']],
])('deleting %s keeps out that payment and no other', async ([, before, after, added]) => {
  const device = await openLedger()
  await device.take(withStatus(...before))
  await device.records.remove((await device.find('ZORBLAX')).id)
  expect((await device.preview(withStatus(...after))).records.map(({ date }) => date)).toEqual(added)
})

test('a category that the user confirmed outlives the undoing of the rule that gave it', async () => {
  const { take, ledger, records, find } = await openLedger()
  await take(plain)
  const { undo } = await ledger.applyRules([{ payee: 'Aldi', name: 'Big shop', category: 'Food' }])
  await records.edit([(await find('ALDI')).id], { category: 'Food' })
  await undo()
  expect(await find('ALDI')).toMatchObject({ payee: 'Aldi', category: 'Food' })
})
