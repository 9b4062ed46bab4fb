import { monthRange } from '@va/contract/day'
import { applyEdit } from '@va/contract/screen/edit/applyEdit'
import fc from 'fast-check'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { writtenScreen } from '../../../test/support/writtenScreen'
import { stampTicks } from '../db/migrations/stampTicks'
import { resolve } from '../query/resolve'
import { withChange } from '../screens/versions'
import { listConflicts } from './conflicts'

const statement = `Date,Payee,Amount,Balance
  01/03/2027,TESCO,-10.00,90.00
  02/03/2027,BOOTS,-5.00,85.00
  03/03/2027,ODEON,-7.00,78.00`
const nothing = { records: 0, threads: 0, saved: 0 }
const off = { status: 'off', ids: [], totals: 0, omitted: 0, events: 0, from: '2027-03-15', to: '2027-03-15' }
const sent = { records: off, calendar: off, history: { questions: 0, screens: 0 }, hasPhoto: false, hasHomeTown: false }

/** A device whose clock is so many days out. Its list is in a thread, and saved too. */
async function openDevice(daysOut = 0) {
  const device = await openLedger()
  device.moveClock(daysOut)
  const list = async (place) =>
    place === 'saved' ? device.saved.get(await device.saved.idOfTurn('list')) : device.threads.holderOf('list', 'list')
  const ticks = async (place) => ((await list(place)).viewState.c1?.ticked ?? []).map((key) => key.slice(2)).sort()
  return {
    ...device,
    list,
    ticks,
    async change(words, fields) {
      const record = (await device.records.get(words)) ?? (await device.find(words))
      await device.records.save(record.id, { ...record, ...fields })
    },
    async tick(place, ...items) {
      const { id, viewState } = await list(place)
      await device.viewStates.set(id, { ...viewState, c1: { ticked: items.map((item) => `1 ${item}`) } })
    },
    /** By hand, or by a question whose turn then holds the list. */
    async rewrite(place, step, isAsked = false) {
      const [before, id, at] = [await list(place), randomUUID(), device.ports.now().toISOString()]
      const edited = await applyEdit(before.screen, { steps: [{ id: 'c1', ...step }] })
      const after = withChange(before, { screen: edited.screen, lineage: edited.lineage, id, at, note: 'Changed' })
      if (place === 'saved') await device.saved.change(before.id, after)
      else if (!isAsked) await device.threads.saveOutcome({ ...before, ...after })
      else {
        const turn = { ...before, ...after, id, createdAt: at, edit: { of: 'list', note: 'Changed' } }
        await device.threads.add(turn).then(device.threads.saveOutcome)
      }
      await device.viewStates.set((await list(place)).id, after.viewState)
    },
    conflicts: async () =>
      (await listConflicts(device)).map(
        ({ field, options }) => `${field}: ${options.map(({ text }) => text).join(' or ')}`,
      ),
    otherVersions: async () => (await device.saved.page()).filter(({ turnId }) => turnId !== 'list'),
  }
}

const start = await (async () => {
  const first = await openDevice()
  await first.records.save('lunch', {
    kind: 'spending',
    title: 'Lunch',
    amount: 1200,
    currency: 'GBP',
    date: '2027-03-10',
  })
  await first.records.save('bins', { kind: 'plan', title: 'Bins', date: '2027-03-01', time: '07:00', repeat: 'daily' })
  await first.records.save('weight', {
    kind: 'measurement',
    title: 'Weight',
    date: '2027-03-01',
    value: '80',
    unit: 'kg',
  })
  await first.facts.save('diet', 'I am vegetarian')
  const screen = writtenScreen([{ list: ['Hat', 'Map', 'Socks'], as: 'checklist' }])
  await first.threads.add({
    ...{ id: 'list', threadId: 'list', question: 'Packing', state: 'done', createdAt: first.ports.now().toISOString() },
    ...{ screen, sent, reads: {}, results: {}, viewState: {}, changes: [], attachments: [], dropped: 0 },
  })
  await first.saved.save({ turnId: 'list', screen, viewState: {} })
  return first.backup()
})()

/** Devices that began with the same backup, and each imported the same statement. */
async function openDevices(...daysOut) {
  const devices = await Promise.all(daysOut.map(openDevice))
  for (const device of devices) await device.restore(start).then(() => device.take(statement))
  return devices
}

const carry = async (from, to) => to.restore(await from.backup())

test('edits to different fields merge, whatever the clocks say, and only edited rows have a version', async () => {
  const [a, b] = await openDevices(-30, 30)
  await a.change('TESCO', { category: 'Party' })
  await b.change('TESCO', { body: 'With Ana' })
  await a.change('lunch', { amount: 1500 })
  await b.change('lunch', { title: 'Brunch' })
  await a.change('bins', { time: '06:30', done: '2027-03-14' })
  await b.change('bins', { done: '2027-03-12' })
  await a.change('weight', { value: '176', unit: 'lb' })
  await a.ledger.applyRules([{ payee: 'Boots', category: 'Baby' }])
  await b.ledger.applyRules([{ payee: 'Boots', name: 'Chemist' }])
  await a.settings.update({ homeTown: 'Leeds', calendarConnected: true })

  expect(await carry(a, b)).toEqual({ ...nothing, records: 5, rules: 1, settings: 1 })
  await carry(b, a)
  for (const device of [a, b]) {
    expect(await device.all()).toMatchObject([
      { title: 'Brunch', amount: 1500 },
      { time: '06:30', done: '2027-03-14' },
      { value: '176', unit: 'lb' },
      { category: 'Party', body: 'With Ana' },
      { title: 'Chemist', category: 'Baby' },
      { bankText: 'ODEON' },
    ])
    expect(await device.conflicts()).toEqual([])
  }
  expect(b.settings.getState()).toEqual({ homeTown: 'Leeds', calendarConnected: false })
  expect((await openLedger([], b)).settings.getState().homeTown).toBe('Leeds')
  expect([await carry(a, b), await carry(b, a)]).toEqual([nothing, nothing])
  expect(await a.sql.query("SELECT count(*) FROM versions WHERE subject = 'records'")).toEqual([[4]])
})

test('an edit made with the clock a day ahead does not win over a later one', async () => {
  const [a, b] = await openDevices(1, 0)
  await a.change('lunch', { title: 'Older' })
  await a.budgets.save({ category: '', currency: 'GBP', amount: 100 })
  a.moveClock(-1)
  const backup = await a.backup()
  await b.restore(backup)
  for (const device of [a, b]) {
    await device.change('lunch', { title: 'Newer' })
    await device.budgets.save({ category: '', currency: 'GBP', amount: 200 })
    expect(await device.restore(backup)).toEqual(nothing)
    expect([(await device.records.get('lunch')).title, await device.conflicts()]).toEqual(['Newer', []])
  }
})

test('a conflict keeps both values and counts one, and a choice settles it on both devices', async () => {
  const [a, b] = await openDevices(5, 0)
  for (const [device, word, amount] of [
    [a, 'Ana', 1500],
    [b, 'Ben', 1800],
  ]) {
    await device.change('lunch', { amount, body: word })
    await device.ledger.renameAccount((await device.ledger.accounts())[0].id, word)
    await device.ledger.applyRules([{ payee: 'Boots', category: word }])
    await device.budgets.save({ category: '', currency: 'GBP', amount })
    await device.facts.save('diet', word)
    await device.threads.rename('list', word)
    await device.settings.update({ homeTown: word })
  }
  const backup = await a.backup()
  for (const again of [backup, backup]) await b.restore(again)
  const amounts = 'Amount: 18.00 GBP or 15.00 GBP'
  const names = ['Category', 'Home town', 'Name', 'Note', 'Title', 'Wording'].map((field) => `${field}: Ben or Ana`)
  expect((await b.conflicts()).sort()).toEqual([amounts, amounts, ...names])
  expect(await b.records.totals(monthRange('2027-03'))).toMatchObject([{ amount: 2200 + 1800 }])
  await carry(b, a)
  expect(await a.conflicts()).toEqual(await b.conflicts())

  for (const { options } of await listConflicts(a)) await options[1].choose()
  await carry(a, b)
  expect([await a.conflicts(), await b.conflicts(), await b.restore(backup)]).toEqual([[], [], nothing])
  expect(await b.records.totals(monthRange('2027-03'))).toMatchObject([{ amount: 2200 + 1500 }])
  expect(
    Object.values(unzipSync(await b.backup()))
      .map((bytes) => strFromU8(bytes))
      .join(),
  ).not.toContain('Ben')
})

test('the other value of a conflict goes with its deleted record', async () => {
  const [a, b] = await openDevices(0, 0)
  await a.change('lunch', { body: 'Door code' })
  await b.change('lunch', { body: 'Soup' })
  await carry(a, b)
  await (await b.records.remove('lunch')).undo()
  expect(await b.conflicts()).toEqual(['Note: Soup or Door code'])
  await b.records.remove('lunch')
  await b.database.scrub()
  expect(String(await b.sql.query('SELECT * FROM versions'))).not.toMatch(/lunch|Door/)
})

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

test('a refund finds its purchase on the other device, and a hold that was let go stays away', async () => {
  const [a, b] = await Promise.all([openLedger(), openLedger()])
  const both = 'Date,Description,Amount,Status\n13/02/2027,TESCO,-5.00,Cleared\n14/02/2027,ALDI,-6.00,Cleared'
  await a.take(`${both}\n12/02/2027,ZORBLAX,-60.00,Cleared\n15/02/2027,HERTZ,-400.00,Pending`)
  await b.take(`${both}\n25/02/2027,ZORBLAX,25.00,Cleared`)
  await carry(a, b)
  expect(await b.records.totals(monthRange('2027-02'))).toMatchObject([{ amount: 500 + 600 + 6000 - 2500 }])
})

test('a payment that was typed on one device and imported on the other counts once, with the words of both', async () => {
  const [a, b] = await Promise.all([openDevice(), openDevice()])
  await a.log('Odeon', 700, '2027-03-02')
  await a.change('Odeon', { title: 'Odeon with Ana' })
  await b.take(statement)
  await b.change('ODEON', { category: 'Dates' })
  const [ofA, ofB] = [await a.backup(), await b.backup()]
  await Promise.all([a.restore(ofB), b.restore(ofA)])
  for (const device of [a, b]) {
    for (const again of [ofA, ofB, await a.backup(), await b.backup()]) await device.restore(again)
    expect(await device.find('ODEON')).toMatchObject({ title: 'Odeon with Ana', category: 'Dates', date: '2027-03-03' })
    expect([await device.records.totals(monthRange('2027-03')), await device.conflicts()]).toMatchObject([
      [{ amount: 2200 }],
      [],
    ])
  }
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

test('a payment that one device merged with its bank row counts once there, and is still offered on the other', async () => {
  const [a, b] = await openDevices(0, 0)
  await a.log('Film night', 700, '2027-03-02')
  await carry(a, b)
  await a.ledger.merge((await a.ledger.mergeOffers())[0])
  await b.change('Film night', { body: 'With Ana' })
  await carry(b, a)
  expect(await a.find('ODEON')).toMatchObject({ title: 'Film night', body: 'With Ana', date: '2027-03-03' })
  await carry(a, b)
  await b.ledger.merge((await b.ledger.mergeOffers())[0])
  for (const device of [a, b]) {
    expect(await device.records.totals(monthRange('2027-03'))).toMatchObject([{ amount: 3400 }])
    expect(await device.conflicts()).toEqual([])
  }
})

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

test('a backup from before stamps loses neither side, and adds nothing the second time', async () => {
  const [a, b] = await openDevices(1, 0)
  await a.change('lunch', { title: 'Later' })
  await a.change('weight', { value: '79' })
  await a.tick('thread', 'Hat')
  await b.change('lunch', { title: 'Earlier' })
  await b.change('bins', { time: '06:00' })
  await b.tick('thread', 'Map')
  const backup = await unstampedBackup(a)
  expect([await b.restore(backup), await b.restore(backup)]).toEqual([{ records: 2, threads: 1, saved: 0 }, nothing])
  expect((await b.all()).slice(1, 3)).toMatchObject([{ time: '06:00' }, { value: '79' }])
  expect([await b.conflicts(), await b.ticks('thread')]).toEqual([['Title: Later or Earlier'], ['Hat', 'Map']])
})

/** Each gives a field a new word, and reads the word that it has. */
const fields = [
  [(device, title) => device.change('lunch', { title }), async (device) => (await device.records.get('lunch')).title],
  [(device, body) => device.change('lunch', { body }), async (device) => (await device.records.get('lunch')).body],
  [(device, body) => device.change('TESCO', { body }), async (device) => (await device.find('TESCO')).body],
  [
    (device, category) => device.ledger.applyRules([{ payee: 'Boots', category }]),
    async (device) => (await device.find('BOOTS')).category,
  ],
  [(device, text) => device.facts.save('diet', text), async (device) => (await device.facts.list())[0].text],
]
const place = fc.constantFrom('thread', 'saved')
const step = fc.tuple(
  fc.nat(2),
  fc.integer({ min: -400, max: 400 }),
  fc.oneof(
    { weight: 4, arbitrary: fc.record({ field: fc.nat(fields.length - 1) }) },
    { weight: 3, arbitrary: fc.record({ place, item: fc.constantFrom('Hat', 'Map') }) },
    { weight: 2, arbitrary: fc.record({ place, isAsked: fc.boolean() }) },
    { weight: 4, arbitrary: fc.record({ from: fc.nat(2) }) },
    { weight: 1, arbitrary: fc.record({ earlier: fc.nat() }) },
  ),
)

test('three devices with wrong clocks lose no edit, in any order of backups and restores', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 40, size: 'max' }), async (steps) => {
      const devices = await openDevices(0, 0, 0)
      // The model: each device knows some edits, and an edit replaces those whose value the user was looking at.
      const known = devices.map(() => new Set())
      const note = (i, field, value, seen) =>
        known[i].add({ field, value, after: new Set([...known[i]].filter((edit) => edit.value === seen)) })
      function standing(i, field) {
        const edits = [...known[i]].filter((edit) => edit.field === field)
        return edits.filter((edit) => !edits.some(({ after }) => after.has(edit))).map(({ value }) => value)
      }
      const backups = []
      const backUp = async (i) => backups[backups.push({ zip: await devices[i].backup(), edits: [...known[i]] }) - 1]

      async function restore(i, { zip, edits }) {
        const device = devices[i]
        await device.restore(zip)
        for (const edit of edits) known[i].add(edit)
        const offered = (await listConflicts(device)).flatMap(({ options }) => options.map(({ text }) => text))
        for (const [field, [, read]] of fields.entries()) {
          const kept = [await read(device), ...offered].filter((text) => text?.startsWith(`Word ${field} `))
          expect(new Set(kept)).toEqual(new Set(standing(i, field)))
        }
        const specs = String(await device.sql.query('SELECT spec FROM screens JOIN saved_screens USING (id)'))
        const shown = specs + JSON.stringify((await device.list('thread')).screen)
        for (const { field, value } of known[i]) if (field === 'added') expect(shown).toContain(`"${value}"`)
        for (const place of ['thread', 'saved'])
          for (const item of ['Hat', 'Map']) {
            const wanted = standing(i, place + item)
            expect(wanted.length > 0 ? wanted : [false]).toContain((await device.ticks(place)).includes(item))
          }
        expect(await device.records.totals(monthRange('2027-03'))).toMatchObject([{ amount: 3400 }])
      }

      for (const [n, [i, days, { field, place, item, isAsked, from, earlier }]] of steps.entries()) {
        const device = devices[i]
        device.moveClock(days)
        if (field !== undefined) {
          const seen = await fields[field][1](device)
          await fields[field][0](device, `Word ${field} ${n}`)
          note(i, field, `Word ${field} ${n}`, seen)
        } else if (item) {
          const ticks = new Set(await device.ticks(place))
          if (!ticks.delete(item)) ticks.add(item)
          await device.tick(place, ...ticks)
          note(i, place + item, ticks.has(item), !ticks.has(item))
        } else if (place) {
          await device.rewrite(place, { add: [`Thing ${n}`] }, isAsked)
          note(i, 'added', `Thing ${n}`)
        } else await restore(i, backups[earlier % backups.length] ?? (await backUp(from ?? i)))
      }
      for (const from of [1, 2]) await restore(0, await backUp(from))
      expect(await devices[0].restore(backups.at(-1).zip)).toEqual(nothing)
      await restore(1, await backUp(0))
      expect(await carry(devices[1], devices[0])).toEqual(nothing)
      await Promise.all(devices.map((device) => device.close()))
    }),
    // Shrinking would open three devices for each of hundreds of tries.
    { ...propertyRuns(4), endOnFailure: true },
  ))
