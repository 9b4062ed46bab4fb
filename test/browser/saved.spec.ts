import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

test('a saved screen shows current figures and keeps its own, asks, and is swiped away with undo', async ({
  page,
  app,
  model,
}) => {
  const ui = [
    { card: 'Groceries', spending: 'all', category: 'Groceries' },
    { button: 'Spend less', ask: 'How could I spend less?' },
  ]
  model.script({ reply: { title: 'What I eat', ui } }, { reply: { title: 'Ideas', ui: [{ text: 'Cook at home.' }] } })
  const tile = app.button(/^What I eat, \d+ \w+ \d{4}$/)
  const total = app.button(/, show records$/)
  const empty = page.getByText('Saved screens appear here.')
  async function spend(Amount: string) {
    await app.goTo('Records')
    await app.addRecord({ Title: 'Lunch', Amount, Currency: 'EUR', Category: 'Food' })
  }
  async function swipe(pixels: number) {
    const { x, y, width } = (await tile.boundingBox())!
    await page.mouse.move(x + width - 10, y + 50)
    await page.mouse.down()
    await page.mouse.move(x + width - 10 - pixels, y + 54, { steps: 8 })
    await page.mouse.up()
  }

  await app.start()
  await app.goTo('Saved')
  await expect(empty).toBeVisible()
  await spend('12.50')
  await app.goTo('Home')
  await app.ask('What do groceries cost me?')
  await app.button('Food').click()
  await expect(total).toHaveText('12.50 EUR')
  await app.button('Save screen').dblclick()
  await spend('7.50')

  await app.goTo('Saved')
  await tile.waitFor()
  await expectAccessible(page)
  await tile.click()
  await expect(total).toHaveText('12.50 EUR')
  await app.button('Show current figures').click()
  await expect(total).toHaveText('20.00 EUR')
  await expectAccessible(page)
  await page.reload()
  await expect(total).toHaveText('12.50 EUR')
  await app.button('Go back').click()
  await tile.click()

  await app.button('Spend less').click()
  await expect(app.screen.getByText('Cook at home.')).toBeVisible()
  expect(app.asks.map(({ question }) => question)).toEqual(['What do groceries cost me?', 'How could I spend less?'])
  expect(JSON.stringify(app.asks)).not.toMatch(/12\.50|Food/)

  await app.goTo('Saved')
  await swipe(150)
  await expect(empty).toBeVisible()
  await app.button('Undo').click()
  await swipe(40)
  await expect(app.button('Delete')).toHaveAccessibleDescription('What I eat')
  await app.button('Delete').press('Enter')
  await expect(empty).toBeVisible()
})

test('two slow taps on one bin delete two screens, and each has its own Undo', async ({ app, model }) => {
  await app.start()
  for (const title of ['First', 'Second']) {
    model.script({ reply: { title, ui: [{ text: 'Kept.' }] } })
    await app.goTo('Home')
    await app.ask(title)
    await app.button('Save screen').click()
  }
  await app.goTo('Saved')
  const tiles = app.button(/^(First|Second), /)
  for (const left of [2, 1]) {
    await expect(tiles).toHaveCount(left)
    await app.button('Delete').first().click()
  }
  for (const undo of ['Undo, Screen deleted, Second', 'Undo']) await app.button(undo).click()
  await expect(tiles).toHaveCount(2)
})
