import { AskRequest } from '@va/contract/ask'
import { shiftDay } from '@va/contract/day'
import { expect, test } from 'vitest'
import { madeUpSpending } from '../../../test/support/madeUpSpending'
import { openRecords, today } from '../../../test/support/openRecords'
import { isSpendingQuestion, pickRecords } from './pickRecords'
import { areUnchanged } from './reads'

const pick = (stores, question: string) => stores.database.read((db) => pickRecords(db, question, today))
const titlesFor = async (stores, question: string) =>
  (await pick(stores, question)).shared.items.map(({ title }) => title)

test('of 300 records 12 are sent, with exact totals and the number left out', async () => {
  const { stores } = await openRecords(Array.from({ length: 300 }, () => ({ category: 'Food' })))
  const { shared } = await pick(stores, 'What did I spend this quarter?')
  const sum = { currency: 'EUR', amount: '3000.00', count: 300 }
  expect(shared.items).toHaveLength(12)
  expect(shared.omitted).toBe(288)
  expect(shared.totals).toContainEqual(sum)
  expect(shared.totals).toContainEqual({ ...sum, month: '2027-03', category: 'Food' })
})

test('keyword matches come first, then the last 90 days', async () => {
  const { stores } = await openRecords([
    { title: 'Airport taxi', date: '2020-01-01' },
    { title: 'Taxi home', date: '2021-01-01', amount: 120_000, currency: 'JPY' },
    ...[1, 0, -90, -91].map((days) => ({ title: `Day ${days}`, date: shiftDay(today, days) })),
    { kind: 'note', title: 'Diary' },
  ])
  const question = 'What did I spend on taxis to the airport?'
  expect(await titlesFor(stores, question)).toEqual(['Airport taxi', 'Taxi home', 'Day 0', 'Day -90'])
  expect((await pick(stores, question)).shared.items[1]).toMatchObject({ amount: '1200', currency: 'JPY' })
})

test('a record that shares no word with the question stays on the device, in any script', async () => {
  const titles = ['The wifi password', 'Crème brûlée', 'Поездка в Москву', '京都の旅館', 'Berries']
  const { stores } = await openRecords([...titles.map((title) => ({ kind: 'note', title })), {}])
  expect((await pick(stores, 'What is the highest pass in the Alps?')).shared).toEqual({
    status: 'included',
    items: [],
    omitted: 6,
  })
  const questions = ['my PASSWORDS', 'creme brulee for two', 'когда поездка?', '京都で何をする？', 'a berry tart']
  for (const [i, question] of questions.entries()) expect(await titlesFor(stores, question)).toEqual([titles[i]])
})

test('no records is told apart from none that match', async () => {
  const { stores } = await openRecords()
  expect((await pick(stores, 'Chart my spending')).shared).toEqual({ status: 'empty' })
})

test('years of totals fit a request, and each is exact', async () => {
  const all = madeUpSpending(2000, today, 1500)
  const { shared } = await pick((await openRecords(all)).stores, 'Chart my spending')
  AskRequest.assert({ question: '?', now: `${today}T12:00Z`, timeZone: 'UTC', locale: 'en', records: shared })
  for (const { month = '', category, currency, amount } of shared.totals.filter(({ withheld }) => !withheld)) {
    const summed = all
      .filter((each) => each.currency === currency && each.date.startsWith(month))
      .filter((each) => !category || each.category === category)
    expect(Number(amount)).toBe(summed.reduce((sum, each) => sum + each.amount, 0) / 100)
  }
})

test.each(['r0', 'r1', 'r2'])('a change to %s is noticed, though the model saw it only inside a total', async (id) => {
  const { stores, records } = await openRecords(Array(3).fill({ date: '2020-01-01' }))
  const { reads } = await pick(stores, 'Chart my spending')
  const isIntact = () => stores.database.read((db) => areUnchanged(db, reads.records))
  const fields = (await records.get(id))!
  await records.save('later', fields)
  expect([reads.records.ids, await isIntact()]).toEqual([[], true])

  const removed = await records.remove(id)
  expect(await isIntact()).toBe(false)
  await removed?.undo()
  expect(await isIntact()).toBe(true)
  await records.save(id, { ...fields, category: 'Other' })
  expect(await isIntact()).toBe(false)
})

test.each([
  ...['chart my spending by category', 'How much have we spent on coffee?', 'Show spending by month'],
  ...['Where does my money go', 'List all my 120 purchases', 'What did I buy yesterday?'],
])('"%s" is plainly about spending', (question) => expect(isSpendingQuestion(question)).toBe(true))

test.each([
  ...['How much does a ticket to Rome cost?', 'How should I spend a weekend in Porto?', 'US military spending in 2020'],
  ...['I spent three hours cooking', 'How much do I get paid?', 'Where did we spend the summer?'],
  ...['How much time did I spend?', 'What do I buy for a picnic?', 'My budget is 900 EUR: plan a trip'],
])('"%s" is not', (question) => expect(isSpendingQuestion(question)).toBe(false))
