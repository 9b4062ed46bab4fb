import { monthRange } from '@va/contract/day'
import { expect, test } from 'vitest'
import { carry, openDevice, openDevices, statement } from '../../../test/support/openDevices'
import { openLedger } from '../../../test/support/openLedger'

test('a refund finds its purchase on the other device, and a hold that was let go stays away or is offered for removal', async () => {
  const [a, b] = await Promise.all([openLedger(), openLedger()])
  const both = 'Date,Description,Amount,Status\n13/02/2027,TESCO,-5.00,Cleared\n14/02/2027,ALDI,-6.00,Cleared'
  await a.take(`${both}\n12/02/2027,ZORBLAX,-60.00,Cleared\n15/02/2027,HERTZ,-400.00,Pending`)
  await b.take(`${both}\n25/02/2027,ZORBLAX,25.00,Cleared`)
  await carry(a, b)
  expect(await b.records.totals(monthRange('2027-02'))).toMatchObject([{ amount: 500 + 600 + 6000 - 2500 }])

  const { lapsed } = await carry(b, a)
  expect(lapsed).toMatchObject([{ amount: 40_000 }])
  await a.records.remove(lapsed.map(({ id }) => id))
  expect(await a.records.totals(monthRange('2027-02'))).toEqual(await b.records.totals(monthRange('2027-02')))
})

test('a payment that was typed on one device and imported on the other counts once, with the words of both', async () => {
  const [a, b] = await Promise.all([openDevice(), openDevice()])
  await a.log('Odeon', 700, '2027-03-02')
  await a.change('Odeon', { title: 'Odeon with Ana' })
  await b.take(statement)
  await b.change('ODEON', { category: 'Dates' })
  const [ofA, ofB] = [await a.backup(), await b.backup()]
  await Promise.all([a.restore(ofB), b.restore(ofA)])
  for (const device of [a, b]) {
    for (const again of [ofA, ofB, await a.backup(), await b.backup()]) await device.restore(again)
    expect(await device.find('ODEON')).toMatchObject({ title: 'Odeon with Ana', category: 'Dates', date: '2027-03-03' })
    expect([await device.records.totals(monthRange('2027-03')), await device.conflicts()]).toMatchObject([
      [{ amount: 2200 }],
      [],
    ])
  }
})

test('a payment that one device merged with its bank row counts once there, and is still offered on the other', async () => {
  const [a, b] = await openDevices(0, 0)
  await a.log('Film night', 700, '2027-03-02')
  await carry(a, b)
  await a.ledger.merge((await a.ledger.mergeOffers())[0])
  await b.change('Film night', { body: 'With Ana' })
  await carry(b, a)
  expect(await a.find('ODEON')).toMatchObject({ title: 'Film night', body: 'With Ana', date: '2027-03-03' })
  await carry(a, b)
  await b.ledger.merge((await b.ledger.mergeOffers())[0])
  for (const device of [a, b]) {
    expect(await device.records.totals(monthRange('2027-03'))).toMatchObject([{ amount: 3400 }])
    expect(await device.conflicts()).toEqual([])
  }
})
