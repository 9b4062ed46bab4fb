import { shiftDay } from '@va/contract/day'
import { parseWritten } from '@va/contract/screen/shorthand'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { openRecords, today } from '../../../test/support/openRecords'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { readMeasure } from '../../format/measure'
import { runQuery } from './runQuery'

const entry = (title: string, daysAgo: number, value?: string, unit?: string) => ({
  kind: 'measurement',
  title,
  date: shiftDay(today, -daysAgo),
  ...(value && { value }),
  ...(unit && { unit }),
})

test.each([
  ['78.90', 'kg', ',', { value: '78.90', unit: 'kg' }],
  ['78,9kg', 'lb', ',', { value: '78.9', unit: 'kg' }],
  ['10,000', 'steps', ',', { value: '10000', unit: 'steps' }],
  ['10,000', '', '.', { value: '10.000' }],
  ['−2.5 °C', '', ',', { value: '-2.5', unit: '°C' }],
  ['.5', '', ',', { value: '0.5' }],
  ['７８．９', '', ',', { value: '78.9' }],
  ['0', '', ',', { value: '0' }],
  [' ', 'kg', ',', {}],
])('%s %s is read as it was typed', (text, unit, groupMark, measure) => {
  expect(readMeasure(text, unit, groupMark)).toEqual(measure)
})

test('a refusal says how to log a pair, or a value in two units', () => {
  expect(readMeasure('120/80 mmHg').problem).toContain('Systolic and Diastolic')
  for (const text of ['7:30', '7h30', '11 st 4', "5'11"]) expect(readMeasure(text).problem).toContain('one unit')
  expect(readMeasure('1/2').problem).toBe('Enter one number, such as 78.9.')
})

test.each(['120/80', '7:30', '11 st 4', 'heavy', '1.2.3', '1e9', '0.1234567'])('%s is refused, not cut', (text) => {
  expect(readMeasure(text)).toEqual({ problem: expect.any(String) })
})

test('a name is found whatever its case or number, and each unit has figures of its own', async () => {
  const { show } = await openRecords([
    entry('Weight', 200, '90', 'kg'),
    entry('weight', 30, '80.4', 'KG'),
    entry('Weight', 20, '175', 'lbs'),
    entry('Dog weight', 1, '12', 'kg'),
    entry('Weight', 0, '78.9', 'kilos'),
  ])
  const parts = await show({ tracker: 'weights', when: 'last-3-months' })
  expect(parts.map(({ coverage }) => [coverage?.count, coverage?.tracked?.figures])).toMatchObject([
    [2, { change: '-1.5', average: '79.65', lowest: '78.9' }],
    [1, { average: '175' }],
  ])
  expect((await show({ tracker: 'Mass' }))[0].coverage).toEqual({
    gap: 'no_match',
    categories: ['Weight', 'Dog weight'],
  })
  expect((await show({ tracker: 'Weight', when: '2020' }))[0].coverage?.gap).toBe('no_records')
})

test('a streak runs on from before the period, and lasts until a whole day is missed', async () => {
  const { show } = await openRecords([9, 8, 7, 6, 3, 2, 1, 1].map((days) => entry('Push-ups', days)))
  const on = async (day) => (await show({ tracker: 'pushup', when: 'last-3-days' }, day))[0].coverage?.tracked
  expect(await on(today)).toMatchObject({ streak: 3, longest: 4, days: 2 })
  expect(await on(shiftDay(today, 1))).toMatchObject({ streak: 0, longest: 4 })
})

test.each([{ unit: 'kg' }, { show: 'median' }, { when: 'lately' }, { vs: 'last-month' }])(
  '%j costs the tracker',
  (more) => {
    expect(parseWritten({ tracker: 'Weight', ...more })).toBeUndefined()
  },
)

test("for any entries, each unit's total is exact, and a model's query finds the same records", async () => {
  const anyEntry = fc.record({
    title: fc.constantFrom('Run', 'runs', 'Long run'),
    daysAgo: fc.nat(900),
    hundredths: fc.integer({ min: -99_999, max: 9_999_999 }),
    unit: fc.constantFrom('km', 'mi'),
  })
  const inHundredths = (value) => Math.round(Number(value) * 100)
  const property = fc.asyncProperty(fc.array(anyEntry, { size: 'medium' }), fc.nat(900), async (all, days) => {
    const { show, stores } = await openRecords([
      { title: 'Run', category: 'Run' },
      ...all.map(({ title, daysAgo, hundredths, unit }) => entry(title, daysAgo, (hundredths / 100).toFixed(2), unit)),
    ])
    const from = shiftDay(today, -days)
    const meant = all.filter(({ title, daysAgo }) => title !== 'Long run' && daysAgo <= days)
    const parts = await show({ tracker: 'run', when: `${from}..`, show: 'total' })
    const found = parts.flatMap(({ coverage }) => (coverage?.gap ? [] : coverage!.tracked!))
    expect(found.map(({ latest }) => latest.unit).sort()).toEqual([...new Set(meant.map(({ unit }) => unit))].sort())
    for (const { latest, figures } of found) {
      const sum = meant.reduce((sum, { unit, hundredths }) => sum + (unit === latest.unit ? hundredths : 0), 0)
      expect(figures!.total).toBe((sum / 100).toFixed(2))
      expect(figures!.points.reduce((sum, { value }) => sum + inHundredths(value), 0)).toBe(sum)
    }
    const read = await stores.database.read((db) =>
      runQuery(db, { source: 'measurements', category: 'run', from }, today),
    )
    expect(read.count).toBe(meant.length)
  })
  await fc.assert(property, propertyRuns(25))
})
