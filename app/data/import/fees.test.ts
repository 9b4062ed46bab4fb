import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'

const plain = (...rows: string[]) => ['Date,Description,Amount', ...rows].join('\n')

const withFees = `Date,Description,Amount,Fee,Balance
  2026-03-02,Salary ACME,900.00,2.00,898.00
  2026-03-03,Transfer to J Doe,-372.70,1.50,523.80`

test('a fee on income or on a transfer is spending, once, and stays deleted', async () => {
  const { take, all, records } = await openLedger()
  const kinds = async () =>
    (await all()).map(({ kind, amount, category }) => `${kind} ${amount} ${category ?? ''}`.trim()).sort()
  await take(withFees)
  await take(plain('2026-03-04,Transfer from J Doe,372.70', '2026-03-05,TESCO,-9.00'))
  const others = ['spending 900 Groceries', 'transfer 37270', 'transfer 37270']
  expect((await take(withFees)).count).toBe(0)
  expect(await kinds()).toEqual(['income 90000', 'spending 150 Fees', 'spending 200 Fees', ...others])

  await records.remove([(await all()).find(({ amount }) => amount === 150)!.id])
  await take(withFees)
  expect(await kinds()).toEqual(['income 90000', 'spending 200 Fees', ...others])
})

test('a fee that is already in its stored row’s amount is not added again', async () => {
  const { take, all, records, find } = await openLedger()
  await take(withFees, { columns: { fee: null } })
  const sent = await find('J Doe')
  await records.save(sent.id, { ...sent, amount: 374_20 })
  await take(withFees, { columns: { fee: 3 } })
  expect((await all()).map(({ amount }) => amount).sort()).toEqual([2_00, 374_20, 900_00])
})

test('a fee can be left out without its row, and one given back is a refund', async () => {
  const { take, all } = await openLedger()
  await take(`${withFees}\n2026-03-04,Refund ARGOS,20.00,-0.40,544.20`, {}, { [-2]: { isTaken: false } })
  const stored = (await all()).map(({ kind, amount }) => `${kind} ${amount}`)
  expect(stored.sort()).toEqual(['income 90000', 'refund 2000', 'refund 40', 'spending 150', 'spending 37270'])
})

const kindsIn = async ({ all }) => (await all()).map(({ kind, amount }) => `${kind} ${amount}`).sort()

async function imported(...files: string[]) {
  const ledger = await openLedger()
  for (const file of files) await ledger.take(file)
  return ledger
}

test.for([
  'Date,Description,Net amount,Fee\n2026-03-02,LIDL,-10.00,0.20\n2026-03-03,To savings,-501.50,1.50',
  'Date,Description,Amount,Fee,Balance\n2026-03-02,LIDL,-10.00,0.20,900.00\n2026-03-03,To savings,-501.50,1.50,398.50',
  plain('2026-03-02,LIDL (fee: 0.20 GBP),-10.00', '2026-03-03,To savings (fee: 1.50 GBP),-501.50'),
  plain('2026-03-02,LIDL,-10.00', '2026-03-03,GIROCONTO IMPORTO 500.00 COMMISSIONI 1.50,-501.50'),
])('a fee within a transfer is spent, once, and a purchase stays whole: case %#', async (file) => {
  expect(await kindsIn(await imported(file, file))).toEqual(['spending 1000', 'spending 150', 'transfer 50000'])
})

test('a fee that is only mentioned is not taken out, and does not make its row a fee', async () => {
  const { lines } = await imported(plain('2026-03-03,TRANSFERENCIA A LUIS QUUX COMISION 1.50,-300.00'))
  expect(await lines()).toEqual(['03-03 spending 300.00 Luis Quux'])
})

const around = ['2026-03-01,LIDL,-10.00', '2026-03-09,ALDI,-11.00']
const whole = ['Booked,Payee,Sum', ...around, '2026-03-03,To savings,-501.50'].join('\n')
const inColumn = [
  'Date,Description,Amount,Fee',
  ...around.map((row) => `${row},0.00`),
  '2026-03-03,To savings,-500.00,1.50',
].join('\n')
const inRow = plain(...around, '2026-03-03,To savings,-500.00', '2026-03-03,Gebühr,-1.50')

test.for([
  [whole, inColumn],
  [whole, inRow],
  [inRow, inColumn],
])('formats that part a row from its fee in different ways agree, in either order: case %#', async ([a, b]) => {
  for (const ledger of [await imported(a, b, a, b), await imported(b, a, b, a)])
    expect(await kindsIn(ledger)).toEqual(['spending 1000', 'spending 1100', 'spending 150', 'transfer 50000'])
})

test.for([inColumn, inRow])('a row deleted whole stays out of a format that parts it: case %#', async (file) => {
  const ledger = await imported(whole)
  await ledger.records.remove([(await ledger.find('To savings')).id])
  await ledger.take(file)
  expect(await kindsIn(ledger)).toEqual(['spending 1000', 'spending 1100'])
})

test('undo puts a fee back into its row', async () => {
  const ledger = await imported(whole)
  await (await ledger.take(inColumn)).undo()
  expect(await kindsIn(ledger)).toEqual(['spending 1000', 'spending 1100', 'transfer 50150'])
})

test('a restore doubles neither a row nor the fee that only one device has apart', async () => {
  const [a, b] = [await imported(whole), await imported(inColumn)]
  const [before, ofA, ofB] = [[await kindsIn(a), await kindsIn(b)], await a.backup(), await b.backup()]
  await Promise.all([a.restore(ofB), b.restore(ofA)])
  expect([await kindsIn(a), await kindsIn(b)]).toEqual(before)
})

test.for(['Gebührenschlüssel', 'Fee group'])('a column of codes headed %s holds no fees', async (heading) => {
  const file = `Datum;Text;Betrag;${heading}\n02.03.2026;ZOO;-84,20;7998\n03.03.2026;KINO;-20,00;7832`
  expect(await kindsIn(await imported(file))).toEqual(['spending 2000', 'spending 8420'])
})
