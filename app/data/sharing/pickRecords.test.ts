import { AskRequest } from '@va/contract/ask'
import { shiftDay } from '@va/contract/day'
import { expect, test } from 'vitest'
import { madeUpSpending } from '../../../test/support/madeUpSpending'
import { openRecords, today } from '../../../test/support/openRecords'
import { isSpendingQuestion } from './isSpendingQuestion'

const pick = (records, question: string) => records.pickContext({ question, isSpending: isSpendingQuestion(question) })
const titlesFor = async (records, question: string) =>
  (await pick(records, question)).shared.items.map(({ title }) => title)

test('of 300 records 20 are sent, with exact totals and the number left out', async () => {
  const { records } = await openRecords(Array.from({ length: 300 }, () => ({ category: 'Food' })))
  const { shared } = await pick(records, 'total this quarter?')
  const sum = { currency: 'EUR', amount: '3000.00', count: 300 }
  expect(shared.items).toHaveLength(20)
  expect(shared.omitted).toBe(280)
  expect(shared.totals).toContainEqual(sum)
  expect(shared.totals).toContainEqual({ ...sum, month: '2027-03', category: 'Food' })
})

test('keyword matches come first, then the last 90 days', async () => {
  const { records } = await openRecords([
    { title: 'Airport taxi', date: '2020-01-01' },
    { title: 'Taxi home', date: '2021-01-01', amount: 120_000, currency: 'JPY' },
    ...[1, 0, -90, -91].map((days) => ({ title: `Day ${days}`, date: shiftDay(today, days) })),
    { kind: 'note', title: 'Diary' },
  ])
  const question = 'What did I spend on taxis to the airport?'
  expect(await titlesFor(records, question)).toEqual(['Airport taxi', 'Taxi home', 'Day 0', 'Day -90'])
  expect((await pick(records, question)).shared.items[1]).toMatchObject({ amount: '1200', currency: 'JPY' })
})

test('a record that shares no word with the question stays on the device, in any script', async () => {
  const titles = ['The wifi password', 'Crème brûlée', 'Поездка в Москву', '京都の旅館', 'Berries']
  const { records } = await openRecords([...titles.map((title) => ({ kind: 'note', title })), {}])
  expect((await pick(records, 'What is the highest pass in the Alps?')).shared).toEqual({
    status: 'included',
    items: [],
    omitted: 6,
  })
  const questions = ['my PASSWORDS', 'creme brulee for two', 'когда поездка?', '京都で何をする？', 'a berry tart']
  for (const [i, question] of questions.entries()) expect(await titlesFor(records, question)).toEqual([titles[i]])
})

test('no records is told apart from none that match', async () => {
  const { records } = await openRecords()
  expect((await pick(records, 'Chart my spending')).shared).toEqual({ status: 'empty' })
})

test('years of totals fit a request, and each is exact', async () => {
  const all = madeUpSpending(2000, today, 1500)
  const { shared } = await pick((await openRecords(all)).records, 'Chart my spending')
  AskRequest.assert({ question: '?', now: `${today}T12:00Z`, timeZone: 'UTC', locale: 'en', records: shared })
  for (const { month = '', category, currency, amount } of shared.totals) {
    const summed = all
      .filter((each) => each.currency === currency && each.date.startsWith(month))
      .filter((each) => !category || each.category === category)
    expect(Number(amount)).toBe(summed.reduce((sum, each) => sum + each.amount, 0) / 100)
  }
})

test('deleting a record is noticed, even one that the model saw only inside a total', async () => {
  const { records } = await openRecords([{ date: '2020-01-01' }, {}])
  const read = await pick(records, 'Chart my spending')
  await records.save('later', await records.get('r1'))
  expect(read.ids).toEqual(['r1'])
  expect(await records.anyDeleted(read)).toBe(false)
  await records.remove('r0')
  expect(await records.anyDeleted(read)).toBe(true)
})

test.each([
  ...['chart my spending by category', 'Compare March and April spending', 'How much on coffee this month?'],
  ...['Where does my money go', 'Wie viel habe ich im März ausgegeben?', '¿Cuánto gasté ayer?', '今月の支出は？'],
])('"%s" is about spending', (question) => expect(isSpendingQuestion(question)).toBe(true))

test.each([
  ...['How much does a ticket to Rome cost?', 'How should I spend a weekend in Porto?', 'US military spending in 2020'],
  ...['I spent three hours cooking', 'How much do I get paid?', 'Chart the population of Japan by year'],
])('"%s" is not about spending', (question) => expect(isSpendingQuestion(question)).toBe(false))
