import { shiftDay } from '@va/contract/day'
import { expect, test, vi } from 'vitest'
import { openRecords, today } from '../../../test/support/openRecords'
import { refreshForecasts, withForecasts } from './forecasts'
import { duePlans } from './readDue'

const daysFrom = (first: string, length: number) =>
  Array.from({ length }, (_, i) => ({ date: shiftDay(first, i), highC: 20, lowC: 10, summary: 'Clear' }))

test('a pinned forecast sends its place only while its screen may be shared, and moves on once its days are over', async () => {
  const { stores, ports } = await openRecords()
  const props = { place: 'Porto', from: today, to: shiftDay(today, 1), days: daysFrom(today, 2) }
  const screen = { version: 1, title: '', components: [{ type: 'weather', id: 'c1', origin: 'forecast', props }] }
  await stores.saved.save({ turnId: 't', screen, viewState: {}, reads: { photos: true } } as never)
  await stores.pins.pin({ id: 't', threadId: null })

  const later = shiftDay(today, 5)
  const forecast = vi.fn(async () => ({ value: { place: 'Porto', days: daysFrom(later, 16) } }))
  const sources = {
    stores,
    ports: { ...ports, now: () => new Date(`${later}T12:00`), region: () => ({ locale: 'en-GB' }) },
    relay: { forecast },
    session: { getState: () => ({ current: { token: 'token' } }) },
  }
  async function shownAfter(choices: object) {
    await stores.consent.agree(choices)
    await refreshForecasts((await stores.pins.list())[0], sources as never)
    return withForecasts((await stores.pins.list())[0], later).components[0].props
  }
  expect(await shownAfter({ sharePhotos: true })).toMatchObject({ days: [] })
  expect(await shownAfter({ sharePhotos: false, shareQuestions: true })).toMatchObject({ days: [] })
  expect(await shownAfter({ sharePhotos: true })).toMatchObject({ days: daysFrom(later, 2) })
  await shownAfter({})
  expect(forecast.mock.calls).toEqual([[{ place: 'Porto', locale: 'en-GB' }, 'token']])
})

test('the day holds what is due, a week of what is overdue, and nothing that was ticked before', async () => {
  const plan = (title, date, more = {}) => ({ kind: 'plan', title, date, ...more })
  const { stores } = await openRecords([
    plan('Rent', '2027-01-31', { repeat: 'monthly', done: '2027-03-31' }),
    plan('Late', '2027-04-23'),
    plan('Long ago', '2027-04-22'),
    plan('Ticked', '2027-04-29', { done: '2027-04-29' }),
    plan('Next', '2027-05-01'),
    plan('Later', '2027-05-02'),
  ])
  const due = await stores.database.read((db) => duePlans(db, '2027-04-30'))
  expect(due.map(({ plan, day }) => `${plan.title} ${day}`)).toEqual([
    'Rent 2027-04-30',
    'Late 2027-04-23',
    'Next 2027-05-01',
  ])
})
