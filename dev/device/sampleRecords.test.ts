import { expect, test } from 'vitest'
import { openLedger } from '../../test/support/openLedger'
import { recordsOf } from '../household'
import { addSamples, removeSamples } from './sampleRecords'

const household = recordsOf('2027-03-15')
const facts = (records) =>
  records.map(({ kind, date, amount, value, time }) => [kind, date, amount, value, time].join()).sort()

test('the importer reads the whole sample household, and finds a category for nearly all of it', async () => {
  const stores = await openLedger()
  await addSamples({ stores, ports: stores.ports })

  const all = await stores.all()
  const purchases = all.filter(({ kind }) => kind === 'spending')
  expect(facts(all)).toEqual(facts(household))
  expect(purchases.filter(({ category }) => category).length / purchases.length).toBeGreaterThan(0.95)
  expect((await stores.ledger.accounts()).map(({ name }) => name)).toEqual([
    'Amex ··0102',
    'Joint account ··0100',
    'Monzo ··0101',
  ])
})

test("removing the samples leaves the user's own records and budgets as they were", async () => {
  const stores = await openLedger()
  const { title, amount, date } = household.findLast(({ payee }) => payee === 'Tesco')!
  await stores.log(title, amount!, date)
  await stores.take('Date,Description,Paid out (GBP),Paid in (GBP)\n2027-03-01,LIDL,4.20,')
  await stores.budgets.save({ category: 'Groceries', currency: 'GBP', amount: 30_000 })
  const owned = () => Promise.all([stores.all(), stores.budgets.list(), stores.ledger.accounts()])
  const before = await owned()

  await addSamples({ stores, ports: stores.ports })
  await removeSamples({ stores, ports: stores.ports })
  expect(await owned()).toEqual(before)
})
