import { monthRange } from '@va/contract/day'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { carry, nothing, openDevices } from '../../../test/support/openDevices'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { listConflicts } from './conflicts'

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
