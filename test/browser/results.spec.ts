import { expectAccessible } from './support/expectAccessible'
import { simulatePhone } from './support/simulatePhone'
import { expect, test } from './support/test'

test('figures say when a record behind them was corrected, and current figures are all current', async ({
  page,
  app,
  model,
}) => {
  const ui = [
    { chart: 'bar', title: 'By category', spending: 'all' },
    { card: 'Groceries', spending: 'all', category: 'Groceries' },
    { button: 'Save coffee', save: 'spending', title: 'Coffee', amount: '3', currency: 'EUR', category: 'Food' },
  ]
  model.script({ reply: { title: 'My money', ui } })
  const [chart, card] = ['kit-chart', 'kit-card'].map((id) => app.screen.getByTestId(id))
  const mark = app.screen.getByText('Your records have changed since')

  await app.start()
  await app.goTo('Records')
  await app.addRecord({ Title: 'Lunch', Amount: '125', Currency: 'EUR', Category: 'Food' })
  await app.goTo('Home')
  await app.ask('Where does my money go?')
  await app.button('Save screen').click()
  await expect(chart).toContainText('125.00 EUR')
  await expect(mark).toBeHidden()

  await chart
    .getByRole('button', { name: /show records/ })
    .first()
    .click()
  await app.button(/^Lunch/).click()
  await app.field('Amount').fill('12.50')
  await app.button('Save').click()
  await expect(app.field('Amount')).toBeHidden()
  await app.button('Go back').click()
  await expect(mark).toBeVisible()
  await expect(chart).toContainText('125.00 EUR')
  await expectAccessible(page)
  await app.button('Refresh').click()
  await expect(chart).toContainText('12.50 EUR')
  await expect(mark).toBeHidden()

  await app.goTo('Saved')
  await app.button(/^My money, /).click()
  await expect(chart).toContainText('125.00 EUR')
  await expect(mark).toBeVisible()
  await card.getByRole('button', { name: 'Food' }).click()
  await expect(app.screen.getByText('As of now')).toBeVisible()
  for (const each of [chart, card]) await expect(each).toContainText('12.50 EUR')
  await app.button('Save coffee').click()
  for (const each of [chart, card]) await expect(each).toContainText('15.50 EUR')
  await app.button('Show saved figures').click()
  await expect(chart).toContainText('125.00 EUR')

  await page.reload()
  await app.goTo('Home')
  await app.button(/^Where does my money go/).click()
  await expect(chart).toContainText('12.50 EUR')
  await expect(mark).toBeVisible()
})

test('a tile shows the figure that its calculator does, and saving over a ticked copy can be undone', async ({
  app,
  model,
}) => {
  const calculator = { calculator: [['bill', 'Bill', 69.3, 'EUR']], out: [['each', 'Each', 'bill / 3', 'EUR']] }
  model.script({
    reply: { title: 'Dinner', ui: [calculator, { list: ['Book a table', 'Bring cash'], as: 'checklist' }] },
  })
  const tile = app.button(/^Dinner, /)
  const booked = app.screen.getByRole('checkbox', { name: 'Book a table' })

  await app.start()
  await app.ask('Plan a dinner for three')
  await app.button('Save screen').click()
  await app.goTo('Saved')
  await expect(app.screen.getByText('Each: 23.10 EUR')).toBeVisible()
  await tile.click()
  await app.screen.getByRole('textbox', { name: 'Bill' }).fill('115')
  await booked.click()
  await app.goTo('Saved')
  await expect(app.screen.getByText('Each: 38.33 EUR')).toBeVisible()

  await app.goTo('Home')
  await app.button(/^Plan a dinner/).click()
  await app.button('Save screen').click()
  await app.button('Undo').click()
  await app.goTo('Saved')
  await expect(app.screen.getByText('Each: 38.33 EUR')).toBeVisible()
  await tile.click()
  await expect(booked).toBeChecked()
})

test.describe(() => {
  test.use({ build: 'dev' })

  test('an agenda gets its events when the calendar is connected in Settings afterwards', async ({ page, app }) => {
    await app.start()
    await simulatePhone(page, { 'Calendar permission': 'Granted' })
    await app.ask('What does my day look like?')
    await expect(app.screen.getByText('calendar is not connected')).toBeVisible()
    await app.goTo('Settings')
    await app.button(/^Connect calendar/).click()
    await app.button(/^Disconnect calendar/).waitFor()
    await app.goTo('Home')
    await app.button(/^What does my day look like\?, /).click()
    await expect(app.screen.getByText('Team stand-up')).toBeVisible()
  })
})
