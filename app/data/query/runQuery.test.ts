import fc from 'fast-check'
import { expect, test } from 'vitest'
import { madeUpSpending } from '../../../test/support/madeUpSpending'
import { memoryStorage } from '../../../test/support/memoryStorage'
import { openRecords, today } from '../../../test/support/openRecords'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { openDatabase } from '../db/database'
import { migrations } from '../db/migrations'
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
const labelOf = {
  category: ({ category }) => category,
  day: ({ date }) => date,
  week: ({ date }) => dayAt(Date.parse(date) - ((new Date(date).getUTCDay() + 6) % 7) * dayMs),
  month: ({ date }) => date.slice(0, 7),
}
const sum = (list) => list.reduce((total, { amount }) => total + amount, 0)
const tally = (list) => ({ amount: sum(list), count: list.length })

const queries = fc.record(
  {
    period: fc.constantFrom(...Object.keys(periods), 'this-month', 'this-year'),
    vs: fc.constantFrom('last-week', 'last-month', 'last-year'),
    by: fc.constantFrom('category', 'day', 'week', 'month'),
    per: fc.constantFrom('day', 'week', 'month', 'record'),
    sort: fc.constantFrom('largest', 'latest'),
    top: fc.integer({ min: 1, max: 5 }),
    filters: fc.subarray(
      [
        [{ category: 'EATING OUT' }, ({ category }) => category === 'Eating out'],
        [{ match: 'coffees|toy shop' }, ({ title }) => /^(Coffee|Toy shop)/.test(title)],
        [{ currency: 'USD' }, ({ currency }) => currency === 'USD'],
        [{ except: 'gifts|lunch' }, ({ category, title }) => category !== 'Gifts' && !title.startsWith('Lunch')],
        [{ min: 19.99 }, ({ amount }) => amount >= 1999],
        [{ max: 70.1 }, ({ amount }) => amount <= 7010],
      ],
      { maxLength: 3 },
    ),
  },
  { requiredKeys: ['filters'] },
)

test('any query agrees with a plain sum, and with the records behind each figure', async () => {
  const all = madeUpSpending(1200, today, 420).map((each, i) =>
    i % 20 || each.currency === 'JPY' ? each : { ...each, amount: i % 40 ? 1999 : 7010 },
  )
  const first = all.map(({ date }) => date).sort()[0]
  const { stores, records } = await openRecords(all)

  await fc.assert(
    fc.asyncProperty(queries, fc.subarray(['vs', 'by', 'top', 'per']), async ({ period, filters, ...shape }, left) => {
      for (const key of left) delete shape[key]
      const query = Object.assign(
        { source: 'spending', from: period, to: period },
        shape,
        ...filters.map(([each]) => each),
      )
      const { by, top, per, vs, sort } = query
      const [from, to] = periods[period] ?? ['', '9']
      const between = (start, end) =>
        all.filter((each) => each.date >= start && each.date <= end && filters.every(([, keeps]) => keeps(each)))
      const answer = await stores.database.read((db) => runQuery(db, query, today))
      expect(answer.count).toBe(between(from, to).length)

      for (const total of answer.totals) {
        const { currency, lines } = total
        const own = between(from, to).filter((each) => each.currency === currency)
        const behind = async (labels?) =>
          tally(await records.list(recordsBehind(query, answer, { currency, labels }), { limit: all.length }))
        expect(total.whole).toEqual(tally(own))
        expect(total).toMatchObject(await behind())
        if (!top) expect(total).toMatchObject(tally(own))
        if (top && !by && sort !== 'latest')
          expect(total.amount).toBe(sum(own.toSorted((a, b) => b.amount - a.amount).slice(0, top)))
        if (by && lines.length > 0) {
          for (const line of lines.slice(-8))
            expect(line).toMatchObject(tally(own.filter((each) => labelOf[by](each) === line.label)))
          expect(lines[0]).toMatchObject(await behind([lines[0].label]))
        }
        if (per && !top && own.length > 0) {
          const units = new Set()
          for (let ms = Date.parse(from > first ? from : first); dayAt(ms) <= to && dayAt(ms) <= today; ms += dayMs)
            units.add(labelOf[per]?.({ date: dayAt(ms) }))
          const over = per === 'record' ? own.length : units.size
          expect(total.average.over).toBe(over)
          expect(Math.abs(total.average.amount - sum(own) / over)).toBeLessThanOrEqual(currency === 'JPY' ? 50 : 0.5)
        }
        if (vs && !top) {
          const [start, end] = periods[vs]
          const then = between(start, samePoints[`${period} ${vs}`] ?? end).filter((each) => each.currency === currency)
          expect(total.vs).toMatchObject(tally(then))
          for (const line of by === 'category' ? lines : [])
            expect(line.vs).toMatchObject(tally(then.filter(({ category }) => category === line.label)))
        }
      }
    }),
    propertyRuns(200),
  )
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
