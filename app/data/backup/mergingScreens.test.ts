import { expect, test } from 'vitest'
import { carry, nothing, openDevices } from '../../../test/support/openDevices'
import { writtenScreen } from '../../../test/support/writtenScreen'
import { resolve } from '../query/resolve'

test.for(['thread', 'saved'])('ticks and unticks of a %s list merge, and follow an edit', async (place) => {
  const [a, b] = await openDevices(-9, 9)
  await a.tick(place, 'Hat')
  await carry(a, b)
  await b.tick(place, 'Socks')
  await a.tick(place, 'Hat', 'Map')
  await a.rewrite(place, { find: 'Socks', put: ['Wool socks'] }, true)
  const [ofA, ofB] = [await a.backup(), await b.backup()]
  await Promise.all([a.restore(ofB), b.restore(ofA)])
  for (const device of [a, b]) {
    expect(await device.ticks(place)).toEqual(['Map', 'Wool socks'])
    expect(await device.otherVersions()).toEqual([])
  }
  expect([await carry(a, b), await carry(b, a), await a.restore(ofB)]).toEqual([nothing, nothing, nothing])
})

test.for(['thread', 'saved'])('a tick and an untick reach the items of a %s list that was reworded', async (place) => {
  const [a, b] = await openDevices(0, 0)
  await a.tick(place, 'Map', 'Socks')
  await carry(a, b)
  await b.tick(place, 'Hat', 'Map')
  await a.rewrite(place, { find: 'Socks', put: ['Wool socks'] }, true)
  await a.rewrite(place, { find: 'Hat', put: ['Beanie'], same: true })
  await a.rewrite(place, { find: 'Map', put: ['Atlas'], same: true })
  const [ofA, ofB] = [await a.backup(), await b.backup()]
  await Promise.all([a.restore(ofB), b.restore(ofA)])
  for (const device of [a, b]) expect(await device.ticks(place)).toEqual(['Atlas', 'Beanie'])
  await a.tick(place, 'Wool socks')
  expect([await a.restore(ofB), await b.restore(ofA)]).toEqual([nothing, nothing])
})

test('a pin arrives although the one here has lost its screen', async () => {
  const [a, b] = await openDevices(0, 0)
  await a.pins.pin({ id: 'list', threadId: 'list' })
  await b.pins.pin({ id: 'list', threadId: null })
  for (const device of [a, b]) await device.saved.remove((await device.list('saved')).id)
  expect(await carry(a, b)).toEqual({ ...nothing, pins: 1 })
  expect(await b.pins.list()).toMatchObject([{ threadId: 'list' }])
})

test('a figure that cannot be checked costs only itself, and one for a period with no days is sound', async () => {
  const [a, b] = await openDevices(0, 0)
  const screen = writtenScreen(['this-month..yesterday', 'all'].map((spending) => ({ card: 'Spent', spending })))
  const { c1, c2 } = await resolve(screen, { stores: a, ports: a.ports }, '2027-03-01')
  const id = await a.saved.save({ turnId: 'sum', screen, viewState: {}, results: { c1, c2: { ...c2, parts: [] } } })
  await carry(a, b)
  expect((await b.saved.get(id)).results).toMatchObject({
    c1: JSON.parse(JSON.stringify(c1)),
    c2: { parts: [{ coverage: { gap: 'unreadable' } }] },
  })
})

test.for([
  ['thread', false],
  ['thread', true],
  ['saved', false],
])('a %s list that both sides rewrote (by asking: %s) is kept twice', async ([place, isAsked]) => {
  const [a, b] = await openDevices(1, 2)
  await a.rewrite(place, { add: ['Tent'] }, isAsked)
  await b.rewrite(place, { add: ['Stove'] }, isAsked)
  expect(await carry(a, b)).toMatchObject({ otherVersions: 1 })
  await carry(b, a)
  expect(await carry(a, b)).toEqual(nothing)
  for (const device of [a, b]) {
    expect(JSON.stringify((await device.list(place)).screen)).toContain('Stove')
    expect((await device.otherVersions()).map(({ screen }) => JSON.stringify(screen))).toEqual([
      expect.stringMatching(/\(other version\).*Tent/),
    ])
  }
})

test('an input that both sides typed is kept in a second screen, with its pictures', async () => {
  const [a, b] = await openDevices(0, 0)
  await a.saved.addPosters((await a.list('saved')).id, new Map([['/posters/1.jpg', Uint8Array.of(7)]]))
  for (const [device, bill] of [
    [a, '84'],
    [b, '90'],
  ])
    await device.viewStates.set((await device.list('saved')).id, { c2: { entries: { bill } } })
  await carry(a, b)
  const [other] = await b.otherVersions()
  expect([await b.list('saved'), other].map(({ viewState }) => viewState.c2.entries.bill)).toEqual(['90', '84'])
  expect(await b.saved.readPoster(other.turnId, '/posters/1.jpg')).toEqual(Uint8Array.of(7))
})
