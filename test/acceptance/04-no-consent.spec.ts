import { expectAccessible } from '../browser/support/expectAccessible'
import { expect, test } from '../browser/support/test'

test('Check 4: No consent', async ({ page, app }) => {
  await page.goto('/')
  await app.signIn()
  await app.consent([])

  await app.field('Question').fill('Is anyone listening?')
  for (const name of ['Send', 'Attach photo', 'Hold to talk']) await expect(app.button(name)).toBeDisabled()
  await app.field('Question').press('Enter')
  await expectAccessible(page)
  await app.button('Review consent').click()
  await app.consent(['Questions and conversation'])
  expect(app.asks).toEqual([])

  await app.field('Question').press('Enter')
  await expect(app.screen.getByText('Hello there.')).toBeVisible()
  expect(app.asks).toMatchObject([{ question: 'Is anyone listening?' }])
})
