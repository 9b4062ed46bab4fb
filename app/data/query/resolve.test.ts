import { isFields, parseJson } from '@va/contract/json'
import { queryOf } from '@va/contract/query/meaning'
import { Result } from '@va/contract/screen/results'
import { withResult } from '@va/contract/screen/stored'
import { asWritten, parseWritten } from '@va/contract/screen/shorthand'
import { parseScreen } from '@va/contract/screen/spec'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { madeUpLedger } from '../../../test/support/madeUpSpending'
import { openRecords, today } from '../../../test/support/openRecords'
import { mutationsOf, propertyRuns } from '../../../test/support/propertyRuns'
import { findOutdated, resolve } from './resolve'

const many = (count: number, record = {}) => Array.from({ length: count }, () => record)
const points = (...pairs) => pairs.map(([label, value]) => ({ label, value }))

test('each currency gets its own chart, and numbers that the model typed are discarded', async () => {
  const { fill } = await openRecords([
    { category: 'Food' },
    { category: 'Food', amount: 120_000, currency: 'JPY' },
    { category: 'Travel', amount: 2000, currency: 'USD' },
    { kind: 'plan', category: 'Food', amount: 500, currency: 'EUR' },
  ])
  expect(await fill('chart', { kind: 'pie', spending: {}, series: points(['Food', 1210]) })).toMatchObject([
    { id: 'c', origin: 'records', props: { unit: 'EUR', series: points(['Food', 10]) } },
    { id: 'c:JPY', origin: 'records', props: { unit: 'JPY', series: points(['Food', 1200]) } },
    { id: 'c:USD', origin: 'records', props: { unit: 'USD', series: points(['Travel', 20]) } },
  ])
})

test('a total covers every record of its period, ends included, and says so', async () => {
  const edges = ['2026-12-31', '2027-01-01', '2027-03-31', '2027-04-01'].map((date) => ({ date }))
  const { fill } = await openRecords([...many(298), ...edges])
  const quarter = { from: '2027-01-01', to: '2027-03-31' }
  expect(await fill('card', { title: 'This quarter', spending: quarter })).toMatchObject([
    { props: { value: '3,000.00 EUR' }, coverage: { count: 300, total: 300_000, ...quarter } },
  ])
})

test('categories meet whatever their case, outer spaces or Unicode form', async () => {
  const spellings = ['Café', ' CAFÉ ', 'cafe\u0301', 'Ｃａｆé', 'Straße', 'STRASSE', '  ']
  const { fill } = await openRecords([...spellings.map((category) => ({ category })), {}])
  expect(await fill('chart', { kind: 'bar', spending: { by: 'category' } })).toMatchObject([
    { props: { series: points(['Café', 40], ['Straße', 20], ['Uncategorised', 20]) } },
  ])
  expect(await fill('card', { title: 'Cafés', spending: { category: 'CAFE\u0301 ' } })).toMatchObject([
    { props: { value: '40.00 EUR' } },
  ])
})

test("what matches nothing shows no zero, and offers the user's own categories", async () => {
  const { fill } = await openRecords([{ title: 'Birthday card', category: 'Gifts' }, ...many(2, { category: 'Food' })])
  for (const spending of [{ category: 'Groceries' }, { match: 'car' }, { match: '" OR * NOT (' }, { match: '%' }]) {
    const [card] = await fill('card', { title: 'Total', value: '0.00 EUR', spending })
    expect(card.coverage).toEqual({ gap: 'no_match', categories: ['Food', 'Gifts'] })
    expect(card.props).not.toHaveProperty('value')
  }
  expect(await fill('table', { spending: { to: '2020-01-01' } })).toMatchObject([{ coverage: { gap: 'no_records' } }])
})

test('a record that matches any of the alternatives counts, and counts once', async () => {
  const titles = ['Beer', 'Red wine and beer', 'Wine rack', 'Red scarf', 'C&A']
  const { fill } = await openRecords(titles.map((title) => ({ title })))
  expect(await fill('card', { title: 'Drinks', spending: { match: 'beers | red wine||&' } })).toMatchObject([
    { props: { value: '30.00 EUR' } },
  ])
})

test.each([
  ['rent', ['Rent', 'RENTS, March'], ['Rentokil', 'Car rental', 'Parent club']],
  ['Małpka', ['Małpka', 'MALPKA 4411'], ['Malpa']],
  ['soren', ['Søren'], ['Sorento']],
  ['groceries', ['Grocery run', 'Groceries'], ['Greengrocer']],
  ['tomato|loaves|buses', ['Tomatoes', 'A loaf', 'Bus'], ['Business']],
  ['pass', ['Rail passes'], ['Password', 'Pas de Calais']],
  ['咖啡', ['星巴克咖啡店'], ['咖喱']],
])('%s matches whole words and their plurals', async (match, found, others) => {
  const { show } = await openRecords([...found, ...others].map((title) => ({ title })))
  const [table] = await show({ table: [], spending: 'all', match })
  expect(table.props.rows.map(([title]) => title).reverse()).toEqual(found)
})

test('an exception leaves out a category or a payee, and says when it names neither', async () => {
  const { show } = await openRecords([
    { title: 'Flat white', category: 'Coffee', amount: 100 },
    { title: 'Coffee table', category: 'Home', amount: 2000 },
    { title: 'TESCO STORES 4411', amount: 30_000 },
    { title: 'Aldi', body: 'Cheaper than Tesco', amount: 400_000 },
  ])
  expect(await show({ card: 'The rest', spending: 'all', except: 'coffee | Tesco|Yachts|%' })).toMatchObject([
    { props: { value: '4,020.00 EUR' }, coverage: { unknown: ['Yachts', '%'] } },
  ])
})

test.each([
  ['this-month', 'last-month', '2027-01-08', '2026-12-08'],
  ['2027-01', '2026-12', '2027-01-01', '2026-12-01'],
  ['2027-01-01..today', 'last-month', '2027-01-08', '2026-12-08'],
  ['this-month', 'last-month', '2027-03-30', '2027-02-28'],
  ['this-year', 'last-year', '2028-03-01', '2027-03-01'],
  ['this-week', 'last-week', '2027-01-08', '2027-01-01'],
  ['last-month', '2026-11', '2027-01-08', undefined],
  ['this-month', 'last-year', '2027-01-08', undefined],
])('%s against %s on %s stops at %s', async (spending, vs, day, upTo) => {
  const { show } = await openRecords([{ date: day }, { date: '2026-12-01' }])
  const [{ coverage }] = await show({ card: 'Spent', spending, vs }, day)
  expect(coverage.vs.upTo).toBe(upTo)
})

test('a table that compares keeps a category that has stopped, and a currency that has', async () => {
  const { show } = await openRecords([
    { category: 'Food', amount: 1250 },
    { category: 'Food', date: '2027-02-27' },
    { category: 'Food', date: '2027-02-28' },
    { category: 'Gym', date: '2027-02-01', amount: 3000 },
    { category: 'Travel', date: '2027-02-01', currency: 'USD' },
  ])
  const [euros, dollars] = await show({ table: [], spending: 'this-month', vs: 'last-month' })
  expect(euros.props.rows).toEqual([
    ['Food', '12.50 EUR', '+2.50 EUR', '10.00 EUR'],
    ['Gym', '0.00 EUR', '-30.00 EUR', '30.00 EUR'],
  ])
  expect(dollars.coverage).toMatchObject({ gap: 'no_match', currency: 'USD', vs: { amount: 1000 } })
})

test("a month's daily average counts only the days since the first record and up to today", async () => {
  const { show } = await openRecords([{ date: '2027-02-19' }, { amount: 5400 }])
  expect(await show({ chart: 'bar', spending: 'this-year', by: 'month', per: 'day' })).toMatchObject([
    {
      props: { series: points(['2027-01', 0], ['2027-02', 1], ['2027-03', 2]) },
      coverage: { total: 6400, average: { amount: 173, over: 37 } },
    },
  ])
})

test('a timeline has zeros where nothing was spent, but none for days to come', async () => {
  const { fill } = await openRecords([{ date: '2027-03-26' }])
  const spending = { by: 'day', from: '2027-03-25', to: '2027-03-31' }
  expect(await fill('chart', { kind: 'line', spending })).toMatchObject([
    { props: { series: points(['2027-03-25', 0], ['2027-03-26', 10], [today, 0]) } },
  ])
})

test('a table too long to list still adds up to all that was asked for', async () => {
  const { fill } = await openRecords(many(520))
  const [table] = await fill('table', { spending: {} })
  expect(table.props.rows).toHaveLength(501)
  expect(table.props.rows.at(-1)).toEqual(['20 more', '200.00 EUR', '', ''])
  expect(table.coverage).toMatchObject({ count: 520, total: 520_000 })
})

test('plans are listed in the order they happen, and notes by their words', async () => {
  const { fill } = await openRecords([
    { kind: 'plan', title: 'Porto', date: '2027-05-01' },
    { kind: 'plan', title: 'Dentist', date: '2027-04-02' },
    { kind: 'note', title: 'Router', body: 'The wifi key is on the back' },
    { kind: 'note', title: 'Bike lock' },
  ])
  expect(await fill('list', { records: { kind: 'plan' }, items: ['Invented'] })).toMatchObject([
    { props: { items: ['Dentist · 2 Apr 2027', 'Porto · 1 May 2027'] }, coverage: { count: 2 } },
  ])
  expect(await fill('list', { records: { kind: 'note', match: 'WiFi' } })).toMatchObject([
    { props: { items: ['Router · 27 Mar 2027\nThe wifi key is on the back'] } },
  ])
  expect(await fill('list', { records: { kind: 'note', match: 'porto' } })).toMatchObject([
    { coverage: { gap: 'no_match' } },
  ])
})

const cards = (...queries) =>
  parseScreen({
    title: 'Spending',
    components: queries.map((spending, i) => ({ type: 'card', id: `c${i}`, props: { title: 'Total', spending } })),
  })!

test('only the results whose figures changed are outdated, and finding none runs no query', async () => {
  const account = await openRecords([{ category: 'Food' }, { category: 'Gifts' }])
  const screen = cards({ category: 'Food', from: 'this-month', vs: 'last-month' }, { category: 'Gifts' })
  const results = JSON.parse(JSON.stringify(await resolve(screen, account, today)))
  expect(Result(results.c0)).toEqual(results.c0)

  const read = vi.spyOn(account.stores.database, 'read')
  expect(await findOutdated(screen, results, account)).toEqual([])
  expect(read).toHaveBeenCalledOnce()
  await account.records.save('r0', { ...(await account.records.get('r0'))!, amount: 999 })
  expect(await findOutdated(screen, results, account)).toEqual(['c0'])
})

test('a figure can tell that another record has taken the place of one that it counted', async () => {
  const { show, records } = await openRecords([{}, {}])
  const [before] = await show({ card: 'Total', spending: 'all' })
  await records.save('other', (await records.get('r0'))!)
  await records.remove('r0')
  const [after] = await show({ card: 'Total', spending: 'all' })
  expect(after.props.value).toBe(before.props.value)
  expect(after.coverage.checksum).not.toBe(before.coverage.checksum)
})

test('a category that the user picked names the figure, and outlasts a refresh', async () => {
  const account = await openRecords([{ category: 'Food' }])
  const screen = cards({ match: 'groceries' })
  const picked = await resolve(screen, account, today, { c0: { category: 'Food' } })
  const { c0 } = await resolve(screen, account, today, picked)
  expect(withResult(screen.components[0], c0)).toMatchObject([{ props: { title: 'Food', value: '10.00 EUR' } }])
})

test('records that cannot be read are said to be so', async () => {
  const { fill, sql } = await openRecords([{}])
  await sql.query('DROP TABLE records')
  expect(await fill('chart', { kind: 'bar', spending: {} })).toMatchObject([{ coverage: { gap: 'unreadable' } }])
})

test('a damaged query is answered with every key that it has, or costs its component', async () => {
  const others = [
    { kind: 'plan', repeat: 'daily' },
    { kind: 'note' },
    { kind: 'measurement', title: 'Weight', value: '80' },
  ]
  const sources = await openRecords([...madeUpLedger(60, today, 400), ...others])
  const queries = [
    '{"chart":"bar","spending":"2026-01-01..2027-12-31","by":"day","split":"category","except":"Rent|Gifts","min":10}',
    '{"chart":"line","spending":"last-12-months","by":"week","vs":"2026..2026-06","of":"net","in":"EUR"}',
    '{"table":[],"spending":"2026..today","match":"coffee|bus fare","sort":"largest","top":25,"max":900.5}',
    '{"card":"","spending":"this-month","per":"day","payee":"Aldi","currency":"EUR","account":"Visa"}',
    '{"table":[],"spending":"2027..2028","budget":true,"by":"month"}',
    '{"table":[],"spending":"next-30-years","recurring":true}',
    '{"list":"plans","when":"2027-03..next-99-weeks","match":"something"}',
    '{"tracker":"Weight","when":"2020..2030","show":"streak"}',
  ]
  await sources.stores.budgets.save({ category: '', amount: 9000, currency: 'EUR' })
  const damaged = mutationsOf(queries, [..."0199-.|*%' ", '..', 'e9', '\\"', '\\u0000', ' NOT '], 3)
    .map(parseJson)
    .filter((written) => isFields(written) && queryOf(parseWritten(written)?.component ?? { props: {} }))
  const property = fc.asyncProperty(damaged, async (written) => {
    const { component } = parseWritten(written, 'c')
    const again = asWritten(component)
    expect(Object.keys(again)).toEqual(
      expect.arrayContaining(Object.keys(written).filter((key) => !/^(when|from|to)$/.test(key))),
    )
    expect(queryOf(parseWritten(again).component)).toEqual(queryOf(component))
    const answer = JSON.stringify((await resolve({ components: [component] }, sources, today)).c)
    expect(answer).not.toMatch(/unreadable|NaN|undefined/)
    Result.assert(JSON.parse(answer))
  })
  await fc.assert(property, propertyRuns(150))
})
