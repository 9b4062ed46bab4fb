import { SpendingQuery } from '@va/contract/query/query'
import { type } from 'arktype'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { madeUpAccounts, madeUpLedger, madeUpRates } from '../../../test/support/madeUpSpending'
import { memoryStorage } from '../../../test/support/memoryStorage'
import { openRecords, today } from '../../../test/support/openRecords'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { openDatabase } from '../db/database'
import { migrations } from '../db/migrations'
import { accounts } from '../ledger/accounts'
import { storeRates } from './rates'
import { recordsBehind, runQuery } from './runQuery'

// Worked out by hand for Saturday 27 March 2027.
const periods = {
  today: [today, today],
  yesterday: ['2027-03-26', '2027-03-26'],
  'this-week': ['2027-03-22', '2027-03-28'],
  'last-week': ['2027-03-15', '2027-03-21'],
  'next-week': ['2027-03-29', '2027-04-04'],
  'this-month': ['2027-03-01', '2027-03-31'],
  'last-month': ['2027-02-01', '2027-02-28'],
  'this-year': ['2027-01-01', '2027-12-31'],
  'last-year': ['2026-01-01', '2026-12-31'],
  'last-45-days': ['2027-02-11', today],
  'last-6-months': ['2026-10-01', today],
  '2026-12-24': ['2026-12-24', '2026-12-24'],
}
const samePoints = {
  'this-week last-week': '2027-03-20',
  'this-month last-month': '2027-02-27',
  'this-year last-year': '2026-03-27',
}

const dayMs = 86_400_000
const dayAt = (ms) => new Date(ms).toISOString().slice(0, 10)
const weekdays = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' })
const months = new Intl.DateTimeFormat('en', { month: 'long', timeZone: 'UTC' })
const labelOf = {
  category: ({ category }) => category,
  day: ({ date }) => date,
  week: ({ date }) => dayAt(Date.parse(date) - ((new Date(date).getUTCDay() + 6) % 7) * dayMs),
  month: ({ date }) => date.slice(0, 7),
  year: ({ date }) => date.slice(0, 4),
  weekday: ({ date }) => weekdays.format(new Date(date)),
  payee: ({ payee }) => payee,
  account: ({ accountId }) => madeUpAccounts.find(({ id }) => id === accountId)?.name ?? 'No account',
  kind: ({ kind }) => (kind === 'income' ? 'Income' : 'Spending'),
  'month year': ({ date }) => months.format(new Date(date)),
  'day month': ({ date }) => String(Number(date.slice(8))),
  'day week': (record) => labelOf.weekday(record),
}
const signs = {
  spending: { spending: 1, refund: -1 },
  income: { income: 1 },
  net: { income: 1, refund: 1, spending: -1 },
}

// The oldest records have no rate.
const table = madeUpRates(today, 400)
const perEuro = { USD: table.rates.USD.split(','), JPY: table.rates.JPY.split(',') }
const rateOn = (date, currency) =>
  currency === 'EUR' ? 1 : perEuro[currency][(Date.parse(date) - Date.parse(table.from)) / dayMs]

/** A record as a query counts it: with its sign, and in the currency that was asked for if there is a rate. */
function counted(record, { of = 'spending', in: into = record.currency }) {
  const factor = into === record.currency ? 1 : rateOn(record.date, into) / rateOn(record.date, record.currency)
  return {
    ...record,
    worth: record.amount * signs[of][record.kind] * (factor || 1),
    shownIn: factor ? into : record.currency,
  }
}
const sum = (list) => list.reduce((total, { worth }) => total + worth, 0)
const groupings = ['category', 'day', 'week', 'month', 'year', 'weekday', 'payee', 'account']

const queries = fc.record(
  {
    period: fc.constantFrom(...Object.keys(periods), 'this-month', 'this-year'),
    vs: fc.constantFrom('last-week', 'last-month', 'last-year'),
    by: fc.constantFrom(...groupings),
    split: fc.constantFrom(...groupings, 'kind'),
    of: fc.constantFrom('spending', 'income', 'net'),
    in: fc.constantFrom('EUR', 'JPY'),
    per: fc.constantFrom('day', 'week', 'month', 'record'),
    sort: fc.constantFrom('largest', 'latest'),
    top: fc.integer({ min: 1, max: 5 }),
    filters: fc.subarray(
      [
        [{ category: 'EATING OUT' }, ({ category }) => category === 'Eating out'],
        [{ match: 'coffees|toy shop' }, ({ title }) => /^(Coffee|Toy shop)/.test(title)],
        [{ currency: 'USD' }, ({ currency }) => currency === 'USD'],
        [{ except: 'gifts|lunch' }, ({ category, title }) => category !== 'Gifts' && !title.startsWith('Lunch')],
        [{ payee: 'taxi 1|Coffee' }, ({ payee }) => /^(Taxi 1|Coffee)/.test(payee)],
        [{ account: 'credit card|joint' }, (each) => /Blue|Joint/.test(labelOf.account(each))],
        [{ min: 19.99 }, ({ amount }) => amount >= 1999],
        [{ max: 70.1 }, ({ amount }) => amount <= 7010],
      ],
      { maxLength: 3 },
    ),
  },
  { requiredKeys: ['filters'] },
)

test('any query agrees with a plain sum, and with the records behind each figure', async () => {
  const all = madeUpLedger(1200, today, 420, 3).map((each, i) =>
    i % 20 || each.currency === 'JPY' ? each : { ...each, amount: i % 40 ? 1999 : 7010 },
  )
  const first = all.map(({ date }) => date).sort()[0]
  const { stores, records } = await openRecords(all)
  await stores.database.write([], (db) => db.insert(accounts).values(madeUpAccounts))
  await stores.database.write([], (db) => storeRates(db, table, new Date()))

  await fc.assert(
    fc.asyncProperty(
      queries,
      fc.subarray(['vs', 'split', 'top', 'per', 'in']),
      async ({ period, filters, ...shape }, left) => {
        for (const key of left) delete shape[key]
        if (shape.split === 'kind') shape.of = 'net'
        if (SpendingQuery({ ...shape }) instanceof type.errors) delete shape.split
        if (!shape.split && left.length % 2) delete shape.by
        const query = Object.assign(
          { source: 'spending', from: period, to: period },
          shape,
          ...filters.map(([each]) => each),
        )
        const { by, split, top, per, vs, sort } = query
        const groupOf = labelOf[`${by} ${split}`] ?? labelOf[by]
        const [from, to] = periods[period] ?? ['', '9']
        const between = (start, end) =>
          all
            .filter((each) => each.date >= start && each.date <= end && filters.every(([, keeps]) => keeps(each)))
            .map((each) => counted(each, query))
            .filter(({ worth }) => worth)
        const answer = await stores.database.read((db) => runQuery(db, query, today))
        expect(answer.count).toBe(between(from, to).length)

        for (const total of answer.totals) {
          const { currency, lines } = total
          const own = between(from, to).filter((each) => each.shownIn === currency)
          const behind = async (labels?) =>
            (await records.list(recordsBehind(query, answer, { currency, labels }), { limit: all.length })).map(
              (each) => counted(each, query),
            )
          // Only converted sums are rounded, each to the nearest coin.
          const rounding = query.in === currency ? (currency === 'JPY' ? 50.01 : 0.51) : 0
          function expectSum({ amount, count }, list, roundings = 1) {
            expect(count).toBe(list.length)
            expect(Math.abs(amount - sum(list))).toBeLessThanOrEqual(rounding * roundings)
          }
          expectSum(total.whole, own)
          const datesOf = (list) => list.map(({ date }) => date).sort()
          if (!period && own.length > 0) expect([total.from, total.to]).toEqual([datesOf(own)[0], datesOf(own).at(-1)])
          if (sort === 'latest' && own.length > 0 && ['category', 'payee', 'account'].includes(by))
            expect(datesOf(own.filter((each) => groupOf(each) === lines[0].label)).at(-1)).toBe(datesOf(own).at(-1))
          expect(total.whole.refunds > 0).toBe(own.some(({ kind }) => kind === 'refund'))
          if (own.length > 0) expectSum(total, await behind(), top)
          if (!top) expectSum(total, own)
          const size = ({ kind, worth }) => (kind === 'refund' ? 0 : Math.abs(worth))
          if (top && !by && sort !== 'latest' && own.filter(size).length >= top)
            expectSum(total, own.toSorted((a, b) => size(b) - size(a)).slice(0, top), top)
          for (const line of by ? lines.slice(-8) : []) {
            const inLine = own.filter((each) => groupOf(each) === line.label)
            expectSum(line, inLine)
            if (!split) continue
            const placeOf = (each) => [...total.series, labelOf[split](each)].indexOf(labelOf[split](each))
            expect(line.parts.reduce((count, part) => count + part.count, 0)).toBe(line.count)
            line.parts.forEach((part, i) =>
              expectSum(
                part,
                inLine.filter((each) => placeOf(each) === i),
                6,
              ),
            )
          }
          if (by && own.length > 0) expectSum(lines[0], await behind([lines[0].label]))
          if (per && !top && own.length > 0) {
            const units = new Set()
            for (let ms = Date.parse(from > first ? from : first); dayAt(ms) <= to && dayAt(ms) <= today; ms += dayMs)
              units.add(labelOf[per]?.({ date: dayAt(ms) }))
            const over = per === 'record' ? own.length : units.size
            expect(total.average.over).toBe(over)
            expect(Math.abs(total.average.amount - sum(own) / over)).toBeLessThanOrEqual(
              rounding + (currency === 'JPY' ? 50 : 0.5),
            )
          }
          if (vs && !top) {
            const [start, end] = periods[vs]
            const then = between(start, samePoints[`${period} ${vs}`] ?? end).filter(
              (each) => each.shownIn === currency,
            )
            expectSum(total.vs, then)
            for (const line of ['category', 'payee', 'account', 'weekday'].includes(by) ? lines : [])
              expectSum(
                line.vs,
                then.filter((each) => groupOf(each) === line.label),
              )
          }
        }
      },
    ),
    propertyRuns(150),
  )
})

test('records that lie centuries apart are each in their own week, month and year', async () => {
  const all = madeUpLedger(7, today, 1)
    .slice(3)
    .map((each, i) => ({
      ...each,
      currency: 'EUR',
      amount: 400 - i * 100,
      date: ['1027-03-01', '2026-12-31', today, '9999-12-31'][i],
    }))
  const { stores } = await openRecords(all)
  for (const by of ['week', 'month', 'year']) {
    const { totals } = await stores.database.read((db) => runQuery(db, { source: 'spending', by, top: 4 }, today))
    expect(totals[0].lines).toMatchObject(all.map((each) => ({ label: labelOf[by](each), amount: each.amount })))
  }
})

test('a word that an old database indexed with its stroke is found without it', async () => {
  const { sql } = await memoryStorage()
  for (const statement of migrations.slice(0, 4).flat()) await sql.query(statement)
  await sql.query(`PRAGMA user_version = 4;
    INSERT INTO records (id, kind, title, amount, currency, date, created_at, updated_at, category_key, words) VALUES
    ('a', 'spending', 'Małpka', 1200, 'PLN', '${today}', '', '', 'uncategorised', 'małpka'),
    ('b', 'spending', 'MALPKA', 800, 'PLN', '${today}', '', '', 'uncategorised', 'malpka')`)
  const { read } = await openDatabase(sql)
  const { totals } = await read((db) => runQuery(db, { source: 'spending', match: 'Małpka' }, today))
  expect(totals).toMatchObject([{ amount: 2000 }])
})

test('budgets and repeating payments agree with a plain sum in any period', async () => {
  const repeating = ['2026-11', '2026-12', '2027-01', '2027-02', '2027-03'].map((month) => ({
    ...madeUpLedger(1, today, 1)[0],
    id: month,
    kind: 'spending',
    payee: 'Club',
    category: 'Health',
    currency: 'EUR',
    date: `${month}-22`,
  }))
  // No two of the others share a payee.
  const all = [...madeUpLedger(600, today, 420).map((each) => ({ ...each, payee: each.id })), ...repeating]
  const { stores, records } = await openRecords(all)
  for (const category of ['Health', 'Gifts']) await stores.budgets.save({ category, amount: 9000, currency: 'EUR' })
  const keys = fc.constantFrom(
    [{ budget: true }, ({ category }) => /Health|Gifts/.test(category)],
    [{ budget: true, except: 'gifts' }, ({ category }) => category === 'Health'],
    [{ recurring: true }, ({ payee }) => payee === 'Club'],
  )
  const shapes = fc.constantFrom({}, { by: 'month' }, { by: 'category' })
  const property = fc.asyncProperty(
    keys,
    shapes,
    fc.constantFrom(...Object.keys(periods)),
    async ([key, keeps], shape, period) => {
      const query = { source: 'spending', from: period, to: period, ...key, ...shape }
      const [from, to] = periods[period]
      const own = all.filter((each) => keeps(each) && each.currency === 'EUR' && each.date >= from && each.date <= to)
      const expected = sum(own.map((each) => counted(each, {})).filter(({ worth }) => worth))
      const answer = await stores.database.read((db) => runQuery(db, query, today))
      const [{ amount = 0, budget } = {}] = answer.totals
      const [behind] = await records.totals(recordsBehind(query, answer, { currency: 'EUR' }))
      expect([amount, behind?.amount ?? 0]).toEqual([expected, expected])
      if (key.budget) expect(budget.lines.reduce((total, line) => total + line.amount, 0)).toBe(expected)
    },
  )
  await fc.assert(property, propertyRuns(60))
})
