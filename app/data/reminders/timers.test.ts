import { lengthOf, namePhase, phaseAt } from '@va/contract/kit/timer'
import { readFile } from 'node:fs/promises'
import { expect, test } from 'vitest'
import { memoryStorage } from '../../../test/support/memoryStorage'
import { openAsking } from '../../../test/support/openAsking'
import { dropOrphanedTimers, timerAlerts } from './timers'

const intervals = { seconds: 40, rest: 20, rounds: 3 }
const workout = { key: 'a/1', label: 'Legs', endsAt: 160_000, intervals }
const eggs = { key: 'b/1', label: 'Eggs', endsAt: 390_000 }

const ringing = (timers: Parameters<typeof timerAlerts>[0], seconds: number) =>
  timerAlerts(timers, new Date(seconds * 1000)).map(({ when, title }) => `${+when / 1000} ${title}`)

test('rounds alternate work and rest, and the last has no rest unless it is the only one', () => {
  expect([intervals, { seconds: 1500, rest: 300 }, { seconds: 30, rounds: 4 }].map(lengthOf)).toEqual([160, 1800, 120])
  expect([160, 121, 120, 100, 1].map((left) => namePhase(phaseAt(intervals, left)!, intervals))).toEqual([
    'Work · Round 1 of 3',
    'Work · Round 1 of 3',
    'Rest · Round 1 of 3',
    'Work · Round 2 of 3',
    'Work · Round 3 of 3',
  ])
  expect(phaseAt(intervals, 0)).toBeUndefined()
})

test('a closed app rings for each end and each round to come, and then repeats', () => {
  expect(ringing([workout, eggs], 60).slice(0, 6)).toEqual([
    '160 Timer finished: Legs',
    '390 Timer finished: Eggs',
    '100 Rest · Round 2 of 3',
    '120 Work · Round 3 of 3',
    '190 Timer finished: Legs',
    '420 Timer finished: Eggs',
  ])
})

test('a hundred rounds leave a slot for every end', () => {
  const long = { ...workout, endsAt: 5_980_000, intervals: { ...intervals, rounds: 100 } }
  expect(ringing([long, eggs], 0)).toHaveLength(16)
  expect(ringing([long, eggs], 0)).toContain('390 Timer finished: Eggs')
})

test('one that has ended goes on ringing, and a paused one does not ring', () => {
  expect(ringing([eggs, { ...workout, pausedAt: 1000 }], 400)[0]).toBe('420 Timer finished: Eggs')
  expect(ringing([{ ...workout, pausedAt: 1000 }], 2)).toEqual([])
})

const released = async () => memoryStorage(await readFile('test/fixtures/released/device.sqlite'))

test('a released timer that had already told of its end does not ring after the upgrade', async () => {
  const storage = await released()
  await storage.sql.query(
    `UPDATE preferences SET value = json_insert(value, '$.timers[#]', json(?)) WHERE key = 'timers'`,
    [JSON.stringify({ ...eggs, hasRung: true })],
  )
  const { timers } = (await openAsking({}, storage)).stores.timers.getState()
  expect(new Set(timerAlerts(timers, new Date(0)).map(({ title }) => title))).toEqual(
    new Set(['Timer finished: step 1, 20 min']),
  )
})

test('a timer ends with the conversation that it was started in, or else with the last copy of its screen', async () => {
  const { database, timers, threads, saved } = (await openAsking({}, await released())).stores
  const [recipe] = timers.getState().timers
  await timers.update({ timers: [recipe!, { ...eggs, key: `${recipe!.key}0`, isInThread: true }] })
  async function left() {
    await dropOrphanedTimers(database, timers)
    return timers.getState().timers.map(({ label }) => label)
  }
  expect(await left()).toEqual(['step 1, 20 min', 'Eggs'])
  await threads.deleteAll()
  expect(await left()).toEqual(['step 1, 20 min'])
  await saved.deleteAll()
  expect(await left()).toEqual([])
})
