import { monthRange } from '@va/contract/day'
import { strFromU8, unzipSync } from 'fflate'
import { expect, test } from 'vitest'
import { carry, nothing, openDevices } from '../../../test/support/openDevices'
import { openLedger } from '../../../test/support/openLedger'
import { listConflicts } from './conflicts'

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
