import { toAmount } from '@va/contract/money'
import { parseWritten } from '@va/contract/screen/shorthand'
import { withResults } from '@va/contract/screen/stored'
import fc from 'fast-check'
import { readFileSync } from 'node:fs'
import { describe, expect, test } from 'vitest'
import { component, openAsking } from '../../../test/support/openAsking'
import { mutationsOf, propertyRuns } from '../../../test/support/propertyRuns'
import { writtenScreen } from '../../../test/support/writtenScreen'
import type { Choices } from '../sharing/consent'
import type { Unopened } from './answer'
import { sumAnswer } from './arithmetic'
import { createQuickAnswers } from './quickAnswers'

const paid = (title: string, category: string, amount: number, date: string, more = {}) => ({
  kind: 'spending' as const,
  title,
  category,
  amount: toAmount(amount),
  currency: 'GBP',
  date,
  ...more,
})

/** Today is Monday 15 March 2027. */
async function openAccount(choices: Partial<Choices> = {}) {
  const app = await openAsking(choices)
  const { records, budgets, saved } = app.stores
  const all = [
    paid('Tesco', 'Groceries', 4000, '2027-03-02'),
    paid('Tesco', 'Groceries', 6000, '2027-02-10'),
    paid('Aldi', 'Groceries', 5000, '2027-02-20'),
    paid('Tesco', 'Groceries', 500, '2027-02-21', { kind: 'refund' }),
    paid('Deliveroo', 'Eating out', 2250, '2027-01-09'),
    paid('Taberna', 'Eating out', 3000, '2027-01-20', { currency: 'EUR' }),
    ...['01', '02', '03'].map((month) => paid('Netflix', 'Subscriptions', 1299, `2027-${month}-05`)),
    paid('Northwind', 'Pay', 200_000, '2027-02-25', { kind: 'income' }),
    { kind: 'plan', title: 'Dentist check-up', date: '2027-03-18', time: '09:30' },
    { kind: 'plan', title: "Mum's birthday", date: '2026-04-02', repeat: 'yearly' },
    { kind: 'note', title: 'Wi-Fi', body: 'Network: Oak\nPassword: otter-42', date: '2027-01-01' },
    { kind: 'measurement', title: 'Weight', value: '80.1', unit: 'kg', date: '2027-02-01' },
    { kind: 'measurement', title: 'Weight', value: '78.9', unit: 'kg', date: '2027-03-14' },
    paid('Savings pot', '', 25_000, '2027-02-26', { kind: 'transfer', category: undefined }),
  ] as const
  for (const [i, fields] of all.entries()) await records.save(`r${i}`, fields)
  await budgets.save({ category: 'Groceries', currency: 'GBP', amount: toAmount(30_000) })
  await saved.save({ turnId: 't', screen: writtenScreen([{ list: ['Tent', 'Stove'] }], 'Camping list'), viewState: {} })
  const quick = createQuickAnswers(app)
  const rows = async (text: string) =>
    (await quick.find(text)).map(({ label, figures, detail }) => [label, figures.join(' and '), detail].join(' | '))
  const tap = async (text: string) => quick.open((await quick.find(text))[0]!.opens as Unopened, text)
  return { ...app, ...quick, rows, tap }
}

describe('on one account', async () => {
  const { rows, find, open, calls } = await openAccount()

  test.each([
    ['grocries last mon', 'Groceries | 105.00 GBP | February 2027 · After refunds'],
    ['how much did i blow on takeaways since january', 'Deliveroo | 22.50 GBP | Since 1 Jan 2027'],
    ['eating out in jan', 'Eating out | 30.00 EUR and 22.50 GBP | January 2027'],
    ['aldi this month', 'Aldi |  | March 2027 so far · Nothing recorded'],
    ['spending in feb except tesco', 'Spending except Tesco | 62.99 GBP | February 2027'],
    ['groceries over 50 last month', 'Groceries, 50.01 or more each | 60.00 GBP | February 2027'],
    [
      'biggest purchase this year',
      'Largest payment | 60.00 GBP and 30.00 EUR | 2027 so far · GBP: Tesco, 10 Feb 2027 · EUR: Taberna, 20 Jan 2027',
    ],
    ['where did my money go last month', 'Spending | 117.99 GBP | February 2027 · Most on Groceries · After refunds'],
    ['top shops last month', 'Top payee | 55.00 GBP | February 2027 · Tesco · After refunds'],
    ['tesco feb vs jan', 'Tesco | 55.00 GBP | February 2027 · Nothing to compare in January 2027 · After refunds'],
    [
      'grocery budget in feb',
      'Groceries · Budget | 195.00 GBP left | February 2027 · 105.00 GBP of 300.00 GBP · After refunds',
    ],
    ['how many times did i pay netflix in 2027', 'Netflix | 3 payments | 2027 so far · 38.97 GBP'],
    ['netflix per month', 'Netflix · Average a month | 12.99 GBP | Mar 2026 to Feb 2027 · Over 2 months'],
    ['groceries vs last month', 'Groceries | 40.00 GBP | March 2027 so far · 20.00 GBP less than 1 Feb to 15 Feb 2027'],
    ['aldi in feb compared to last year', 'Aldi | 50.00 GBP | February 2027 · Nothing to compare in February 2026'],
    ['what did I earn in february', 'Income | 2,000.00 GBP | February 2027'],
    ['grocery budget', 'Groceries · Budget | 260.00 GBP left | March 2027 · 40.00 GBP of 300.00 GBP'],
    [
      'my subscriptions',
      'Subscriptions · Repeating payments | 12.99 GBP | Netflix · Every month, next about 5 Apr 2027',
    ],
    ["when's the dentist", 'Dentist check-up | Thu 18 Mar, 09:30 | In 3 days'],
    ['moms bday', "Mum's birthday | Fri 2 Apr | In 18 days · Every 2 April"],
    ["what's on thursday", 'Plans | 1 plan | 18 Mar 2027 · Dentist check-up'],
    ['wifi pasword', 'Wi-Fi |  | Password: otter-42'],
    ['what do I weigh', 'Weight · Latest | 78.9 kg | Sun 14 Mar 2027'],
    ['weight lost this year', 'Weight · Change | -1.2 kg | 2027 so far'],
    ['is my camping stuff ready', 'Camping list |  | Saved 15 Mar 2027 · Tent · Stove'],
    ['did i get my tesco refund', 'Tesco · Refunds | 5.00 GBP | All time · Latest 5.00 GBP, 21 Feb 2027'],
    ['did i get my aldi refund', 'Aldi · Refunds |  | All time · Nothing recorded'],
    [
      'how much have i put into savings',
      'Transfers that mention “savings” | 250.00 GBP | All time · 1 transfer, on 26 Feb 2027',
    ],
    ['has netflix gone up', 'Netflix · Changes in the last year | Still 12.99 GBP | No change recorded'],
    ['netflix a year', 'Netflix · Repeating payments | ≈ 155.88 GBP | A year, at 12.99 GBP every month'],
    ['should i cancel netflix', 'Netflix · Average a month | 12.99 GBP | Mar 2026 to Feb 2027 · Over 2 months'],
    ['aldi last month, feels like loads', 'Aldi | 50.00 GBP | February 2027'],
    ['did i spend over 100 on groceries last month', 'Groceries | 105.00 GBP | February 2027 · After refunds'],
    ['spending over christmas', 'Spending |  | 20 Dec to 31 Dec 2026 · Nothing recorded'],
    ['aldi at easter', 'Aldi |  | 3 Apr to 6 Apr 2026 · Nothing recorded'],
    ['aldi since black friday', 'Aldi | 50.00 GBP | Since 27 Nov 2026'],
    ['campi', 'Camping list |  | Saved 15 Mar 2027 · Tent · Stove'],
  ])('%s', async (text, row) => {
    expect((await rows(text))[0]).toBe(row)
    for (const { opens } of await find(text)) {
      if ('savedId' in opens) continue
      const { screen, results } = await open(opens, text)
      expect(screen!.components).toHaveLength(opens.ui.length)
      expect(JSON.stringify(results)).not.toContain('unreadable')
    }
    expect(calls).toEqual([])
  })

  test.each([
    'groceries not at tesco',
    'groceries not',
    'spending -tesco',
    'spending except',
    'spending except sweets',
    'groceries on weekends',
    'groceries on wekends',
    'groceries on mondays',
    'groceries every monday',
    'groceries before march',
    'groceries during lent',
    'groceries over fifty',
    'groceries 50',
    'groceries in the first week of feb',
    'groceries on 30 february',
    'how much did I spend on beer',
    'how much did I spend on events',
    'how much did sam spend at tesco',
    'are groceries more at lunchtime',
    'I spent 12,50 at tesco yesterday',
    'what does an elephant weigh',
    'weight in stone',
    "when is dad's birthday",
    "when is dad's dentist",
    'how much did i save at tesco',
    'how much did i pay northwind',
    'groceries next month',
    'tell me a joke',
  ])('offers nothing for "%s"', async (text) => expect(await rows(text)).toEqual([]))

  test('a word that is not understood leaves no figure, wherever it stands', async () => {
    const known =
      'how much groceries tesco last month average biggest vs and except budget weight since jan over 50 top'
    const words = fc.array(fc.constantFrom(...known.split(' ')), { maxLength: 6 })
    const property = fc.asyncProperty(words, words, async (before, after) => {
      await find([...before, ...after].join(' '))
      expect(await rows([...before, 'zzyzx', ...after].join(' '))).toEqual([])
    })
    await fc.assert(property, propertyRuns(200))
  })

  test('whatever is typed, each row is in words and opens a whole screen', async () => {
    const questions = readFileSync(new URL('../../../bench/ahead/questions.txt', import.meta.url), 'utf8')
    const words =
      'tesco|vs|except|over 0|under 0|top 99|since|to|29 feb|999 years ago|next|1900|budget|constructor|by month'
    const noise = [...words.split('|').map((each) => ` ${each} `), ...'"*|(\\.9£😀', ' @0 ']
    const property = fc.asyncProperty(mutationsOf(questions.trim().split('\n'), noise), async (text) => {
      for (const { opens, label, detail, figures } of await find(text)) {
        expect([label, detail, figures].join()).not.toMatch(/NaN|undefined|Infinity|Invalid|\[object/)
        for (const written of opens.ui ?? []) expect(parseWritten(written), JSON.stringify(written)).toBeDefined()
      }
    })
    await fc.assert(property, propertyRuns(300))
  })
})

test('a row follows the records, and its screen shows the same figure', async () => {
  const { rows, tap, stores } = await openAccount()
  expect(await rows('aldi in feb')).toEqual(['Aldi | 50.00 GBP | February 2027'])
  await stores.records.save('new', paid('Aldi', 'Groceries', 125, '2027-02-28'))
  expect(await rows('aldi in feb')).toEqual(['Aldi | 51.25 GBP | February 2027'])
  const { screen, results } = await tap('aldi in feb')
  expect(withResults(screen!, results)[0]!.coverage).toMatchObject({ total: 5125, currency: 'GBP' })
})

test('a rise in price, and the bills to come before payday', async () => {
  const { rows, stores } = await openAccount()
  for (const month of ['2026-08', '2026-09', '2026-10', '2026-11', '2026-12'])
    await stores.records.save(month, paid('Vodafone', 'Bills', 2000, `${month}-28`))
  for (const month of ['2027-01', '2027-02'])
    await stores.records.save(month, paid('Vodafone', 'Bills', 2300, `${month}-28`))
  for (const month of ['2026-12', '2027-01', '2027-02']) {
    await stores.records.save(`pay ${month}`, paid('Acme', 'Pay', 300_000, `${month}-20`, { kind: 'income' }))
    await stores.records.save(`gas ${month}`, paid('Octopus', 'Bills', 9000, `${month}-17`))
    await stores.records.save(`rent ${month}`, paid('Oakwood', 'Housing', 80_000, `${month}-19`))
  }
  expect((await rows('has my phone bill gone up'))[0]).toBe(
    'Vodafone · Changes in the last year | Now 23.00 GBP | Up from 20.00 GBP on 28 Jan 2027',
  )
  expect(await rows('what bills are still to come out before payday')).toEqual([
    'Repeating payments | ≈ 890.00 GBP due | 15 Mar to 19 Mar 2027',
  ])
})

test.each([
  ['takeaways', 'Deliveroo', 'r4'],
  ['delivero last month', 'Deliveroo', 'r4'],
  ['northwind last month', 'Income', 'r9'],
  ['how heavy am i', 'Weight', 'r14'],
  ['dentis', 'check-up', 'r10'],
])('the name that the device found for "%s" goes with a follow-up only while it is shared', async (typed, name, id) => {
  const { tap, ask, stores } = await openAccount()
  const { threadId, id: about } = await tap(typed)
  const sent = async () => JSON.stringify((await ask('Why?', { threadId, about })).body)
  expect(await sent()).not.toContain(name)
  await stores.consent.choose({ shareRecords: true })
  expect(await sent()).toContain(name)
  await stores.records.remove(id)
  expect(await sent()).not.toContain(name)
})

test('a screen that holds only typed words can be followed up with nothing shared, and its figure stays here', async () => {
  const { tap, ask } = await openAccount()
  const { threadId, id: about } = await tap('tesco last month')
  const sent = JSON.stringify((await ask('By week', { threadId, about })).body)
  expect(sent).toContain('"payee":"Tesco"')
  expect(sent).not.toMatch(/55\.00|[":]5500\b/)
})

test('an earlier question is resolved for today, without the words that described its old figures', async () => {
  const { ask, rows, tap, device } = await openAccount()
  const spending = { from: 'last-month', to: 'last-month', payee: 'Tesco' }
  await ask('Chart my guilty habit', {}, [
    component(0, 'text', { text: 'February was dear.' }),
    component(1, 'card', { title: 'February', spending }),
  ])
  device.now = new Date(2027, 3, 2)
  expect(await rows('guilty hab')).toEqual(['Tesco | 40.00 GBP | March 2027 · “Chart my guilty habit”'])
  expect(JSON.stringify((await tap('guilty hab')).screen)).not.toContain('February')
})

test.each([
  ['0.1+0.2', '0.1 + 0.2 = 0.3'],
  ["what's 15% of 84,50?", '15% × 84,50 = 12,675'],
  ['80 + 10%', '80 + 10% = 88'],
  ['80 + -10%', '80 + (−10%) = 72'],
  ['-10% + 30%', '−10% + 30% = 20%'],
  ['20% off £45', '45 − 20% = 36'],
  ['1,250 x 12', '1250 × 12 = 15,000'],
  ['1,250 + 0,5', '1,250 + 0,5 = 1,75'],
  ['10-(4-1)', '10 − (4 − 1) = 7'],
  ['2^64', '2 ^ 64 = 18,446,744,073,709,551,616'],
  ['split 100 between 3', '100 ÷ 3 = ≈ 33.3333333333'],
  ['15% tip on 84.50', '15% × 84.50 = ≈ 12.68'],
  ...['25 / 12', '25÷12', '25/12=', 'what is 25/12'].map((text) => [text, '25 ÷ 12 = ≈ 2.0833333333']),
  ['30/2', '30 ÷ 2 = 15'],
  ['26/13', '26 ÷ 13 = 2'],
  ...['25/12', '12/25', '3/4', '29/2?'].map((text) => [text, undefined]),
  ...['555-1234', '1-800-555-1234', '2026-27', '15% + 80'].map((text) => [text, undefined]),
  ...['1/0', '12 +', '42', '2027-03-15', '£5 + €5', '1.2.3 + 1', '9^9^9', '10 % 3'].map((text) => [text, undefined]),
])('the sum %s', (text, sum) => {
  const answer = sumAnswer(text!, '.')
  expect(answer && `${answer.label} = ${answer.figures[0]}`).toBe(sum)
})

test('sums of money are exact with either decimal mark', () => {
  const written = (cents: bigint, mark: string) => `${cents / 100n}${mark}${String(cents % 100n).padStart(2, '0')}`
  const amounts = fc.array(fc.bigInt(0n, 10n ** 18n), { minLength: 2, maxLength: 6 })
  const property = fc.property(amounts, fc.constantFrom('.', ','), (all, mark) => {
    const [figure] = sumAnswer(all.map((each) => written(each, mark)).join('+'), '.')!.figures
    const [whole, fraction = ''] = figure!.split(mark)
    expect(BigInt(whole!.replace(/\D/g, '') + fraction.padEnd(2, '0'))).toBe(all.reduce((a, b) => a + b))
  })
  fc.assert(property, propertyRuns(200))
})

test('a sum has the figure that its own label gives', () => {
  const sums = [
    '(12.5 + 3) * 4 - 6 / 3',
    '2^3^2 - -1',
    '20% off 45',
    '15% of 80 + 10%',
    '1,250 divided by 3',
    '5% - 2%',
  ]
  const property = fc.property(mutationsOf(sums, [...'0-+*/^%(). ', '(-'], 3), (text) => {
    const answer = sumAnswer(text, '.')
    // A label writes no thousands, so any comma in it is the decimal mark.
    if (answer) expect(sumAnswer(answer.label, answer.label.includes(',') ? ',' : '.')).toEqual(answer)
  })
  fc.assert(property, propertyRuns(1000))
})
