import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

const reading = (query: object) => ({ name: 'read_records', arguments: { query: JSON.stringify(query) } })

test('the model reads totals and a record through the device, and both panels list them', async ({
  page,
  app,
  model,
}) => {
  model.script(
    {
      toolCalls: [
        reading({ spending: 'last-30-days', by: 'category' }),
        reading({ spending: 'all', match: 'market', top: 1 }),
      ],
    },
    { reply: { title: 'A laptop', ui: [{ text: 'Not this month.' }, { button: 'Where can I save?' }] } },
  )
  await app.start('Saved records')
  await app.goTo('Records')
  await app.addRecord({ Title: 'Market', Amount: '30', Currency: 'EUR', Category: 'Groceries' })
  await app.addRecord({ Title: 'Baker', Amount: '12.50', Currency: 'EUR', Category: 'Groceries' })
  await app.addRecord({ Title: 'Rent', Amount: '800', Currency: 'EUR', Category: 'Housing' })
  await app.goTo('Home')

  await app.ask('Can I afford a laptop?')
  await app.button('Save screen').waitFor()
  const [first, second] = model.requests.map(({ messages }) => JSON.stringify(messages))
  expect(first).not.toMatch(/Groceries|Market/)
  expect(second).toMatch(/800\.00.*42\.50.*Market/)
  expect(second).not.toMatch(/Baker|Rent/)

  await app.button('Show working').click()
  for (const words of [
    'Asked for your records: spending last 30 days, by category',
    'Got 1 total and 1 record',
    '1 of 3 records: Market. 1 that an earlier answer could draw on, or alone in a total: Rent. 4 totals',
  ])
    await expect(app.screen).toContainText(words)
  await expectAccessible(page)

  await app.goTo('Records')
  await app.button(/^Baker/).click()
  await app.field('Amount').fill('2.50')
  await app.button('Save').click()
  await expect(app.field('Title')).toBeHidden()
  await app.goTo('Home')
  await app.button(/^Can I afford/).click()
  await app.button('Where can I save?').click()
  await expect(page.getByText("data that you've edited")).toBeVisible()
  expect(app.asks).toHaveLength(1)
})
