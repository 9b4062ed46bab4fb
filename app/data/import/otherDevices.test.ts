import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'
import { deleteRecords } from '../ledger/records'
import { pickRecords } from '../sharing/pickRecords'
import { applyReview, countEarlier, reviewEarlier } from './reviewEarlier'

const released = (name: string) => readFileSync(new URL(`../../../test/fixtures/released/${name}`, import.meta.url))
const statement = released('statement.csv')

async function upgraded() {
  const device = await openLedger()
  await device.restore(released('backup.zip'))
  return device
}

async function inUse() {
  const device = await openLedger()
  await device.log('Tesco for the party', 5420, '2026-12-14')
  await device.take(statement)
  await device.ledger.renameAccount((await device.ledger.accounts())[0].id, 'Joint')
  await device.ledger.applyRules([{ payee: 'TfL', category: 'Commute' }])
  await device.records.edit([(await device.find('SAVINGS')).id], { kind: 'spending', category: 'Pension' })
  await device.records.remove((await device.find('BLUE DOOR')).id)
  return device
}

test('an old file imported again adds only what was skipped, and changes nothing that shows', async () => {
  const device = await upgraded()
  await device.records.remove((await device.find('TESCO STORES 2041')).id)
  const before = await device.lines()
  const imported = await device.take(statement)
  expect(await device.lines()).toEqual(
    [...before, '12-21 refund 25.00 ASOS (Shopping)', '12-28 income 2100.00 Northwind'].sort(),
  )
  expect((await device.preview(`${statement}29/12/2026,LIDL,-1.00,GBP,3000.80`)).records).toHaveLength(1)
  await imported.undo()
  expect(await device.lines()).toEqual(before)
  expect((await device.preview(statement.toString().replaceAll(',', ';'))).records).toHaveLength(2)
  // Another card's fare is not taken for the stored one.
  expect(
    (await device.preview('Date,Payee,Amount\n14/12/2026,TFL TRAVEL CH,-2.80\n19/12/2026,LIDL,-1.00')).records,
  ).toHaveLength(2)
})

test('the review of earlier imports changes nothing until it is applied, spares edits, and can be undone', async () => {
  const device = await upgraded()
  const asos = await device.find('ASOS.COM')
  await device.records.save(asos.id, { ...asos, title: 'Winter coat' })
  const before = await device.lines()
  expect(await device.database.read(reviewEarlier)).toHaveLength(7)
  expect(await device.lines()).toEqual(before)

  const { undo } = await applyReview(device.database, [(await device.find('TESCO STORES 2041')).id], device.ports.now)
  expect((await device.lines()).filter((line) => line.startsWith('12-'))).toEqual([
    '12-01 spending 800.00 Homestead Lettings (Housing)',
    '12-03 spending 3.40 Blue Door Cafe (Coffee)',
    '12-14 spending 2.80 TfL (Transport)',
    '12-14 spending 2.80 TfL (Transport)',
    '12-15 spending 54.20 TESCO STORES 2041',
    '12-18 spending 60.00 Winter coat (Shopping)',
    '12-22 transfer 200.00 Savings',
  ])
  await undo()
  expect(await device.lines()).toEqual(before)
  expect(await device.database.read(countEarlier)).toBe(7)
})

test.for(['backup', 'export'])('a %s carries accounts, rules and edits, and doubles nothing', async (way) => {
  const [first, second] = [await inUse(), await openLedger()]
  const carry = async (to) =>
    way === 'backup' ? (await to.restore(await first.backup())).records : (await to.take(await first.exported())).count
  expect([await carry(second), await carry(second), await carry(first)]).toEqual([8, 0, 0])
  expect(await second.all()).toEqual(await first.all())
  expect(await second.ledger.accounts()).toEqual(await first.ledger.accounts())
  expect(await second.ledger.rules()).toEqual(await first.ledger.rules())
  expect((await second.preview(statement)).records).toEqual([])
})

test('a restore finds the account that this device made of the same file, and keeps the edits of both', async () => {
  const [first, second] = [await inUse(), await openLedger()]
  await second.take(statement)
  await second.records.edit([(await second.find('SAVINGS')).id], { payee: 'Nest' })
  await second.restore(await first.backup())
  expect(await second.ledger.accounts()).toMatchObject([{ name: 'Joint' }])
  expect(await second.all()).toHaveLength(9)
  expect(await second.lines()).toEqual(
    expect.arrayContaining([
      '12-14 spending 2.80 TfL (Commute)',
      '12-15 spending 54.20 Tesco for the party (Groceries)',
      '12-22 spending 200.00 Nest (Pension)',
    ]),
  )
})

test('an old backup or export and a new import of the same file meet without doubling', async () => {
  const [restoring, importing, old] = [await openLedger(), await openLedger(), await upgraded()]
  for (const device of [restoring, importing]) await device.take(statement)
  await old.restore(await restoring.backup())
  await restoring.restore(released('backup.zip'))
  await importing.take(released('export.csv'))
  for (const device of [restoring, importing, old]) expect(await device.all()).toHaveLength(14)
})

test('a category changed in a spreadsheet is the user’s own', async () => {
  const device = await openLedger()
  await device.take(new TextDecoder().decode(await (await inUse()).exported()).replace('GBP,Housing', 'GBP,Flat'))
  await device.ledger.applyRules([{ payee: (await device.find('LETTINGS')).payee, category: 'Rent' }])
  expect((await device.find('LETTINGS')).category).toBe('Flat')
})

test('deleting all records leaves no account, rule or tombstone', async () => {
  const device = await inUse()
  await device.saved.deleteAll((db) => deleteRecords(db, 'all'))
  for (const table of ['accounts', 'rules', 'tombstones'])
    expect(await device.sql.query(`SELECT * FROM ${table}`)).toEqual([])
})

test('a model is told each record’s kind and what totals mean, and never the account or the bank’s text', async () => {
  const device = await inUse()
  const { shared } = await device.database.read((db) =>
    pickRecords(db, 'What did I spend at ASOS, and my salary?', '2026-12-31'),
  )
  expect(shared.items).toContainEqual({
    kind: 'refund',
    title: 'ASOS',
    date: '2026-12-21',
    amount: '25.00',
    currency: 'GBP',
    category: 'Shopping',
  })
  expect(shared.items).toContainEqual(expect.objectContaining({ kind: 'income', title: 'Northwind' }))
  expect(shared.totals).toContainEqual(expect.objectContaining({ category: 'Shopping', amount: '35.00' }))
  expect(shared.note).toContain('less refunds')
  expect(JSON.stringify(shared)).not.toMatch(/Joint|SALARY|ASOS\.COM|3001/)
})
