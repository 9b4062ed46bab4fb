import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

test.use({ permissions: ['clipboard-read', 'clipboard-write'], viewport: { width: 320, height: 640 } })

const recipe = {
  recipe: ['{1/2} cup rice', '{1,5} l stock', '{2–3} leeks', 'Salt'],
  steps: ['Bake with {200} ml of the **stock** at 180 °C for {20 minutes|20}.', 'Serve.'],
  servings: 2,
}

test('servings, ticks, the step and a timer outlast a follow-up, a restart and saving', async ({
  page,
  app,
  model,
}) => {
  await page.addInitScript(() => {
    const mark = (isOn: boolean) => document.documentElement.toggleAttribute('data-awake', isOn)
    const request = async () => mark(true) && { release: async () => mark(false) }
    Object.defineProperty(navigator, 'wakeLock', { value: { request } })
  })
  const awake = page.locator('html[data-awake]')
  const ingredients = app.screen.getByRole('checkbox')
  model.script(
    { reply: { title: 'Leek rice', ui: [recipe] } },
    { reply: { title: 'Wine', ui: [{ text: 'A dry white.' }] } },
  )
  await app.start()
  await app.ask('What can I cook?')
  await app.button('Save screen').waitFor()

  await app.button('More servings').click()
  await expect(ingredients).toHaveText(['3/4 cup rice', '2,25 l stock', '3–4½ leeks', 'Salt'])
  await expect(app.screen.getByText('Bake with 300 ml of the stock at 180 °C for 20 minutes.')).toBeVisible()
  await ingredients.nth(0).click()
  await ingredients.nth(1).press('Space')
  await ingredients.nth(3).click()

  await app.button('Cook mode').click()
  await expect(awake).toHaveCount(1)
  await app.button('Next').click()
  await app.button('Back').click()
  await app.button('Start 20 min timer for step 1').click()
  await app.button('Next').click()
  await app.button('All steps').click()
  await app.button('Cook mode').click()
  await expectAccessible(page)

  async function expectAsLeft() {
    await expect(app.screen.getByRole('checkbox', { checked: true })).toHaveText([
      '3/4 cup rice',
      '2,25 l stock',
      'Salt',
    ])
    await expect(app.screen.getByText('Step 2 of 2')).toBeVisible()
    await expect(app.button(/^Step 1 · \d\d:\d\d, stop/)).toBeVisible()
  }
  await app.ask('And to drink?')
  await expect(app.button('Save screen')).toHaveCount(2)
  await expectAsLeft()
  await app.button('Save screen').first().click()
  await expect(page.getByText('Screen saved')).toBeVisible()
  await page.reload()
  await expectAsLeft()

  await app.goTo('Saved')
  await expect(awake).toHaveCount(0)
  await app.button(/^Leek rice/).click()
  await expectAsLeft()
  await app.button('Finish').click()
  await expect(app.button('Cook mode')).toBeFocused()
  await expect(awake).toHaveCount(0)
  await app.button('Copy as text').click()
  await expect(page.getByText('Copied')).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Leek rice\n\nIngredients for 3\n• 3/4 cup rice',
  )

  await app.goTo('Records')
  await page.clock.setSystemTime(Date.now() + 21 * 60_000)
  await expect(page.getByText('Timer finished: step 1, 20 min')).toBeVisible()
})
