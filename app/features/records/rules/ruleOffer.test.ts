import { expect, test } from 'vitest'
import { openLedger } from '../../../../test/support/openLedger'
import { ruleOffer } from './ruleOffer'

async function open() {
  const stores = await openLedger()
  const rows = Array.from({ length: 46 }, (_, i) => `2027-03-01,ZEDWICK,-${i + 1}.00`)
  await stores.take(['Date,Description,Amount', ...rows, '2027-03-02,QUILLON,-5.00'].join('\n'))
  const all = await stores.all()
  async function correct(record, change) {
    const { kind, title, amount, currency, date, category } = record
    await stores.records.save(record.id, { kind, title, amount, currency, date, category, ...change })
    return ruleOffer(record, stores)
  }
  return { ...stores, zedwick: all.filter(({ title }) => title === 'Zedwick'), correct }
}

test('the offer counts what the rule will reach, and leaves out what the user set otherwise', async () => {
  const { records, ledger, zedwick, correct } = await open()
  const inCoffee = () => records.count({ kind: 'spending', category: 'Coffee' })
  await correct(zedwick[0], { category: 'Giving' })
  const offer = await correct(zedwick[1], { category: 'Coffee' })
  expect(offer!.label).toBe('Apply to all 45, and future ones')
  const { undo } = await ledger.applyRules([offer!.rule])
  expect(await inCoffee()).toBe(45)
  await undo()
  expect(await inCoffee()).toBe(1)
})

test('only what a rule can do is offered', async () => {
  const { zedwick, correct, find, log } = await open()
  await log('Lunch', 900, '2027-01-05')
  expect(await correct(zedwick[0], { body: 'A note' })).toBeUndefined()
  expect(await correct(zedwick[1], { kind: 'income' })).toBeUndefined()
  expect(await correct(await find('Lunch'), { category: 'Eating out' })).toBeUndefined()
  expect(await correct(await find('Quillon'), { kind: 'transfer' })).toMatchObject({
    rule: { payee: 'Quillon', kind: 'transfer' },
    label: 'Apply to future ones',
  })
})
