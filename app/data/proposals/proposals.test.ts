import fc from 'fast-check'
import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { deleteRecords } from '../ledger/records'
import { proposalStore } from './proposalStore'

type Device = Awaited<ReturnType<typeof openLedger>>

/** Each call has a store of its own, as after a restart. */
function button(device: Device, draft: object, componentId = 'c1', screenId = 'turn') {
  const proposal = { screenId, componentId, payload: JSON.stringify(draft) }
  const store = () => proposalStore(device.database, device.ports)
  return {
    read: () => store().read(proposal),
    tap: (how?: object) => store().accept(proposal, how),
    undo: () => store().undo(proposal),
  }
}

const lunch = { kind: 'spending', title: 'Lunch', amount: '12.50', currency: 'EUR', date: '2027-03-15' }

test('a record is saved once, however often and wherever the button is pressed', async () => {
  const [phone, tablet] = [await openLedger(), await openLedger()]
  const save = button(phone, lunch)
  expect((await save.read()).lines).toMatchObject([{ title: 'Lunch', value: '12.50 EUR' }])
  expect(await phone.lines()).toEqual([])
  await Promise.all([save.tap(), save.tap(), button(tablet, lunch).tap()])
  await tablet.restore(await phone.backup())
  for (const device of [phone, tablet]) expect(await device.lines()).toEqual(['03-15 spending 12.50 Lunch'])

  const fresh = await openLedger()
  await fresh.restore(await phone.backup())
  expect((await button(fresh, lunch).read()).done).toBe('Saved')

  expect(await save.undo()).toBeUndefined()
  expect(await phone.lines()).toEqual([])
  expect((await save.read()).done).toBeUndefined()
})

test('the same lunch on another button is offered, with a warning', async () => {
  const device = await openLedger()
  await button(device, lunch).tap()
  for (const again of [button(device, lunch, 'c2'), button(device, lunch, 'c1', 'retry')])
    expect(await again.read()).toMatchObject({
      note: expect.stringContaining('already have'),
      apply: expect.anything(),
    })
})

test('a button that an edit reworded replaces what it saved, with a way back, or keeps both', async () => {
  const device = await openLedger()
  await button(device, lunch).tap()
  const corrected = button(device, { ...lunch, amount: '13.50' })
  expect((await corrected.read()).earlier?.words).toBe('Lunch, 12.50 EUR')
  const { restore } = await corrected.tap()
  expect(await device.lines()).toEqual(['03-15 spending 13.50 Lunch'])
  await restore!()
  expect(await device.lines()).toEqual(['03-15 spending 12.50 Lunch'])
  await corrected.tap({ keepsEarlier: true })
  expect(await device.lines()).toHaveLength(2)
})

test("Undo can give back the user's own changes, and never takes a bank's row", async () => {
  const device = await openLedger()
  const save = button(device, { ...lunch, title: 'Pret', currency: 'GBP' })
  await save.tap()
  await device.records.edit([(await device.find('Pret')).id], { category: 'Work' })
  await (await save.undo())!()
  expect(await device.lines()).toEqual(['03-15 spending 12.50 Pret (Work)'])

  await device.take('Date,Description,Amount\n2027-03-15,PRET A MANGER,-12.50\n2027-03-14,TESCO,-3.00')
  for (const offer of await device.ledger.mergeOffers()) await device.ledger.merge(offer)
  await save.undo()
  await save.tap()
  expect((await save.read()).done).toBe('Saved')
  expect(await device.lines()).toHaveLength(2)
})

test("a receipt's lines are saved together, or not at all while one cannot be read", async () => {
  const device = await openLedger()
  const receipt = { kind: 'spending', title: 'Tesco', category: 'Groceries', date: '2027-03-14' }
  const save = button(device, {
    ...receipt,
    items: [['Milk', '1.20'], { title: 'Kettle', amount: '1,250' }, ['Aspirin', 2.35, 'Health']],
  })
  const { standing } = await save.tap()
  expect(standing.lines[1].problem).toContain('1250 or 1.250')
  expect([standing.total, await device.lines()]).toEqual([undefined, []])

  const kettle = { kind: 'spending', title: 'Kettle', amount: 1250, currency: 'GBP', date: '2027-03-14' }
  await device.records.save(standing.lines[1].editor.newId, kettle)
  await save.tap()
  expect(await save.read()).toMatchObject({ done: 'Saved', total: '16.05 GBP' })
  expect(await device.lines()).toEqual([
    '03-14 spending 1.20 Milk (Groceries)',
    '03-14 spending 12.50 Kettle',
    '03-14 spending 2.35 Aspirin (Health)',
  ])
  expect((await device.find('Milk')).payee).toBe('Tesco')
  await save.undo()
  expect(await device.lines()).toEqual([])
})

test.each([
  [
    { ...lunch, kind: 'refund' },
    { detail: 'Refund · Today, Mon 15 Mar', value: '+12.50 EUR' },
  ],
  [{ kind: 'income', title: 'Salary', amount: 2400 }, { value: '+2,400.00 GBP' }],
  [
    { kind: 'plan', title: 'Bins', date: '2027-03-16', time: '7pm', repeat: 'weekly' },
    { detail: 'Reminder · Tomorrow, Tue 16 Mar at 19:00 · Every Tuesday' },
  ],
  [
    { kind: 'plan', title: 'Bins', time: '19:00', repeat: 'fortnightly' },
    { problem: expect.stringContaining('repeat') },
  ],
  [{ kind: 'spending', title: 'Lunch' }, { problem: 'Enter an amount.' }],
])('%j shows as %j', async (draft, line) => {
  expect((await button(await openLedger(), draft).read()).lines).toMatchObject([line])
})

test('a budget names the one that it replaces, which Undo brings back', async () => {
  const device = await openLedger()
  const amounts = async () => (await device.budgets.list()).map(({ amount }) => amount)
  await device.budgets.save({ category: 'Groceries', currency: 'GBP', amount: 25_000 })
  // One lunch abroad does not change the currency of a budget that names none.
  for (const currency of ['GBP', 'GBP', 'JPY']) await device.log('Lunch', 900, '2027-03-01', { currency })
  const set = button(device, { kind: 'budget', category: 'groceries', amount: '300' })
  expect((await set.read()).note).toBe('Replaces your budget of 250.00 GBP.')
  await set.tap({ typed: { amount: 'lots' } })
  expect(await amounts()).toEqual([25_000])
  await set.tap({ typed: { amount: '320' } })
  await set.tap()
  expect(await set.read()).toMatchObject({ done: 'Budget set', lines: [{ value: '320.00 GBP' }] })
  await set.undo()
  expect(await amounts()).toEqual([25_000])
})

test('a rule counts the records that it really moves, and Undo moves them back', async () => {
  const device = await openLedger()
  await device.take(
    'Date,Description,Amount\n2027-03-01,TESCO STORES 2041,-10.00\n2027-03-13,TESCO STORES 88,-20.00\n2027-03-14,ALDI,-5.00',
  )
  await device.log('Tesco', 700, '2027-02-01')
  await device.log('Tesco', 800, '2027-02-02', { category: 'Gifts' })
  const before = await device.lines()
  const move = button(device, { kind: 'rule', payee: 'tesco', category: 'Household' })
  const { standing } = await move.tap()
  expect(standing).toMatchObject({
    lines: [{ title: 'Tesco in Household', detail: '3 records, and future ones' }],
    note: 'Leaves out 1 record whose category you set yourself.',
  })
  expect((await device.lines()).filter((line) => line.includes('Household'))).toHaveLength(3)
  await move.tap()
  await move.undo()
  expect([await device.lines(), await device.ledger.rules()]).toEqual([before, []])
})

test('a fact is kept once, and goes with all the records', async () => {
  const device = await openLedger()
  await button(device, { kind: 'fact', title: 'Vegetarian' }).tap()
  const again = button(device, { kind: 'fact', title: ' vegetarian' }, 'c1', 'later')
  await again.tap()
  await again.undo()
  expect(await device.facts.list()).toMatchObject([{ text: 'Vegetarian' }])
  await device.database.erase([], (db) => deleteRecords(db, 'all'))
  expect(await device.facts.list()).toEqual([])
})

test('facts, budgets and rules are still done after a restore, and the later wording of a fact stays', async () => {
  const [phone, fresh] = [await openLedger(), await openLedger()]
  const drafts = [
    { kind: 'fact', title: 'Vegetarian' },
    { kind: 'budget', category: 'Coffee', amount: '40', currency: 'EUR' },
    { kind: 'rule', payee: 'Tesco', category: 'Treats' },
  ]
  for (const draft of drafts) await button(phone, draft, draft.kind).tap()
  const earlier = await phone.backup()
  await phone.facts.save((await phone.facts.list())[0]!.id, 'Vegan')
  for (const backup of [earlier, await phone.backup(), earlier]) await fresh.restore(backup)
  expect(await fresh.facts.list()).toMatchObject([{ text: 'Vegan' }])
  const standings = await Promise.all(drafts.map((draft) => button(fresh, draft, draft.kind).read()))
  expect(standings.map(({ done }) => done)).toEqual(['Kept in About me', 'Budget set', 'Rule saved'])
})

test('after a restore, Undo brings back what a budget and a rule replaced', async () => {
  const [phone, fresh] = [await openLedger(), await openLedger()]
  await phone.budgets.save({ category: 'Coffee', currency: 'EUR', amount: 2500 })
  await phone.log('Tesco', 700, '2027-02-01')
  const before = await phone.lines()
  const drafts = [
    { kind: 'budget', category: 'Coffee', amount: '40', currency: 'EUR' },
    { kind: 'budget', amount: '900', currency: 'EUR' },
    { kind: 'rule', payee: 'Tesco', category: 'Treats' },
  ]
  for (const [i, draft] of drafts.entries()) await button(phone, draft, `c${i}`).tap()
  const backup = await phone.backup()
  for (const each of [backup, backup]) await fresh.restore(each)
  for (const [i, draft] of drafts.entries()) await button(fresh, draft, `c${i}`).undo()
  expect(await fresh.budgets.list()).toMatchObject([{ amount: 2500 }])
  expect([await fresh.ledger.rules(), await fresh.lines()]).toEqual([[], before])
})

test('any proposal is either done by one tap and undone by another, or has a problem and a form', async () => {
  const device = await openLedger()
  const stored = async () => [
    ...(await device.all()),
    ...(await device.budgets.list()),
    ...(await device.ledger.rules()),
    ...(await device.facts.list()),
  ]
  const value = fc.oneof(
    fc.constantFrom('12.50', 'EUR', 'Tesco', '09:00', 'daily', [['Tea', 2]]),
    fc.jsonValue({ maxDepth: 2 }),
  )
  const fields = fc.dictionary(
    fc.constantFrom('title', 'amount', 'currency', 'category', 'payee', 'items', 'time', 'repeat'),
    value,
    { maxKeys: 3 },
  )
  const kinds = fc.constantFrom('spending', 'plan', 'budget', 'rule', 'fact', 'constructor')
  await fc.assert(
    fc.asyncProperty(kinds, fields, async (kind, rest) => {
      const any = button(device, { title: 'Tea', amount: 2, payee: 'Pret', category: 'Coffee', ...rest, kind })
      const { lines, form } = (await any.tap()).standing
      const unread = lines.find(({ problem }) => problem)
      expect([!!(await any.read()).done, (await stored()).length > 0]).toEqual([!unread, !unread])
      if (unread) expect(unread.editor ?? form).toBeDefined()
      await any.undo()
      expect(await stored()).toEqual([])
    }),
    propertyRuns(),
  )
})
