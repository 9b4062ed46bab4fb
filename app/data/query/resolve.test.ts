import { parseScreen } from '@va/contract/screen/spec'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { madeUpSpending } from '../../../test/support/madeUpSpending'
import { openRecords, today } from '../../../test/support/openRecords'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { fillScreen } from '../fill/fillScreen'
import { recordsBehind } from '../fill/recordsBehind'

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

test('a word matches its plural and the compounds that it starts', async () => {
  const titles = ['UBEREATS 4411', 'Uber', 'Tuber', 'Grocery run', 'Groceries']
  const { fill } = await openRecords(titles.map((title) => ({ title })))
  for (const match of ['uber', 'groceries', 'Grocery'])
    expect(await fill('card', { title: match, spending: { match } })).toMatchObject([{ coverage: { count: 2 } }])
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

test('a stored screen keeps the chart of every currency, and filling it again adds no copies', async () => {
  const account = await openRecords(['EUR', 'USD', 'JPY'].map((currency) => ({ currency })))
  const components = many(15).map((_, i) => ({ type: 'card', id: `c${i}`, props: { title: 'Total', spending: {} } }))
  const once = await fillScreen(parseScreen({ title: 'Spending', components })!, account)
  expect(once.components).toHaveLength(45)
  expect(parseScreen(JSON.parse(JSON.stringify(once)), Infinity)).toEqual(once)
  expect(await fillScreen(once, account)).toEqual(once)
})

test('records that cannot be read are said to be so', async () => {
  const { fill, sql } = await openRecords([{}])
  await sql.query('DROP TABLE records')
  expect(await fill('chart', { kind: 'bar', spending: {} })).toMatchObject([{ coverage: { gap: 'unreadable' } }])
})

test('any query agrees with a plain sum, and with the records behind each figure', async () => {
  const all = madeUpSpending(600, today, 150)
  const { fill, stores, records } = await openRecords(all)
  const day = fc.constantFrom('2026-12-01', '2027-01-31', '2027-03-01', ...all.slice(0, 9).map(({ date }) => date))
  const queries = fc.record(
    {
      from: day,
      to: day,
      by: fc.constantFrom('category', 'day', 'week', 'month'),
      ...{
        category: fc.constantFrom('gifts', 'EATING OUT'),
        match: fc.constant('coffee'),
        currency: fc.constant('USD'),
      },
      sort: fc.constantFrom('largest', 'latest'),
      top: fc.integer({ min: 1, max: 5 }),
    },
    { requiredKeys: [] },
  )
  const sum = (list) => list.reduce((total, { amount }) => total + amount, 0)
  const behind = async (query, labels?) =>
    records.list(await stores.database.read((db) => recordsBehind(db, query, labels, today)), { limit: all.length })

  await fc.assert(
    fc.asyncProperty(queries, fc.constantFrom('chart', 'table', 'card'), async (query, type) => {
      const { from = '', to = '9', category, match, currency } = query
      fc.pre(from <= to)
      const wanted = all
        .filter((each) => each.date >= from && each.date <= to && each.currency === (currency ?? each.currency))
        .filter((each) => !category || each.category.toLowerCase() === category.toLowerCase())
        .filter((each) => !match || each.title.startsWith('Coffee'))
      const filled = await fill(type, {
        ...(type === 'chart' && { kind: 'bar' }),
        title: 'Spending',
        spending: { ...query },
      })
      const shown = filled.filter(({ coverage }) => !coverage.gap)
      expect(shown).toHaveLength(new Set(wanted.map((each) => each.currency)).size)

      for (const { props, coverage } of shown) {
        const own = wanted.filter((each) => each.currency === coverage.currency)
        const dates = own.map(({ date }) => date).sort()
        const tapped = { ...props.spending, currency: coverage.currency }
        expect(coverage).toMatchObject({ from: query.from ?? dates[0], to: query.to ?? dates.at(-1) })
        if (!query.top) expect(coverage).toMatchObject({ total: sum(own), count: own.length })
        expect(sum(await behind(tapped))).toBe(coverage.total)
        for (const { label, value } of props.series?.slice(0, 2) ?? [])
          expect(sum(await behind(tapped, [label])) / 100).toBe(value)
      }
    }),
    propertyRuns(120),
  )
})
