import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { expect, test } from 'vitest'
import { nothing, openDevices } from '../../../test/support/openDevices'
import { stampTicks } from '../db/migrations/stampTicks'

async function unstampedBackup(device) {
  const { 'manifest.json': manifest, ...parts } = unzipSync(await device.backup(), {
    filter: ({ name }) => !/^(versions|settings)/.test(name),
  })
  const older = strFromU8(manifest)
    .replace('"version":3', '"version":2')
    .replace(/,"(versions|settings)[^,}]*/g, '')
  return zipSync({ ...parts, 'manifest.json': strToU8(older) })
}

test('a backup from before stamps brings back no tick that was taken away after the upgrade', async () => {
  const [a] = await openDevices(0)
  await a.rewrite('thread', { add: ['Tent'] }, true)
  for (const place of ['thread', 'saved']) await a.tick(place, 'Hat', 'Map')
  await a.change('bins', { done: '2027-03-14' })
  const backup = await unstampedBackup(a)
  await a.sql.query('DELETE FROM versions').then(() => stampTicks(a.sql.query))
  for (const place of ['thread', 'saved']) await a.tick(place, 'Map')
  await a.change('bins', { done: undefined })
  expect(await a.restore(backup)).toEqual(nothing)
})

test('where a tick may have been taken away before the upgrade, the restore names what it ticked', async () => {
  const [a] = await openDevices(0)
  await a.tick('thread', 'Hat', 'Map')
  await a.change('bins', { done: '2027-03-14' })
  const backup = await unstampedBackup(a)
  await a.tick('thread', 'Map')
  await a.change('bins', { done: undefined })
  await a.sql.query('DELETE FROM versions').then(() => stampTicks(a.sql.query))
  expect((await a.restore(backup)).reticked).toEqual(['Bins', 'Packing'])

  await a.tick('thread', 'Map')
  expect([await a.restore(backup), await a.ticks('thread')]).toEqual([nothing, ['Map']])
})

test('a backup from before stamps loses neither side, and adds nothing the second time', async () => {
  const [a, b] = await openDevices(1, 0)
  await a.change('lunch', { title: 'Later' })
  await a.change('weight', { value: '79' })
  await a.tick('thread', 'Hat')
  await b.change('lunch', { title: 'Earlier' })
  await b.change('bins', { time: '06:00' })
  await b.tick('thread', 'Map')
  const backup = await unstampedBackup(a)
  expect([await b.restore(backup), await b.restore(backup)]).toEqual([
    { records: 2, threads: 1, saved: 0, reticked: ['Packing'] },
    nothing,
  ])
  expect((await b.all()).slice(1, 3)).toMatchObject([{ time: '06:00' }, { value: '79' }])
  expect([await b.conflicts(), await b.ticks('thread')]).toEqual([['Title: Later or Earlier'], ['Hat', 'Map']])
})
