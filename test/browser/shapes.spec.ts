import type { Locator } from '@playwright/test'
import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

test.use({ viewport: { width: 320, height: 640 } })

/** It is seen whole after scrolling up or down, and never sideways. */
async function expectToFit(part: Locator) {
  const { x } = await part.boundingBox()
  await part.evaluate((element) => element.scrollIntoView({ block: 'center' }))
  await expect(part).toBeInViewport({ ratio: 1 })
  expect(await part.boundingBox()).toMatchObject({ x })
}

const phones = ['iPhone 15 Pro', 'Samsung Galaxy S24', 'Google Pixel 8']
const specifications = [
  ['Chip', 'A17 Pro', 'Snapdragon 8 Gen 3', 'Tensor G3'],
  ['Battery', '3,274 mAh', '4,000 mAh', '4,575 mAh'],
]
const ui = [
  {
    list: [
      ['Camera', 'Best in **low light**.', 'camera'],
      ['Updates', 'Seven years.', 'no-such-icon'],
    ],
  },
  { table: ['Feature', ...phones], rows: specifications },
  {
    table: ['Plan', 'Price', 'Data'],
    rows: [
      ['Plus', '**€9**', '5 GB'],
      ['Basic', 'Free', 'Varies'],
    ],
  },
  {
    comparison: ['Cable', 'Fibre', '5G'],
    pick: 'Fibre',
    rows: [
      ['Speed', '100 Mb/s', '100 MB/s', '100 Mb/s'],
      ['Router', 'Yes', 'yes', 'Yes'],
    ],
  },
  { list: Array.from({ length: 14 }, (_, i) => `**Job** ${i + 1}`), as: 'checklist' },
  { title: 'Which matters most?', button: ['**Photos**', 'Cost'] },
]

test('an untitled answer fits a small phone, responds, and is saved under its question', async ({
  page,
  app,
  model,
}) => {
  model.script({ reply: { title: '', ui } }, { reply: { title: '', ui: [{ text: 'Take the Pixel.' }] } })
  await app.start()
  await app.ask('Which phone should I buy?')
  await app.button('Save screen').waitFor()
  await expectAccessible(page)

  const table = page.getByTestId('kit-table').first()
  for (const words of [...phones, ...specifications.flat()]) await expectToFit(table.getByText(words).first())
  const tops = await Promise.all(
    ['Save screen', 'Pin to Home', 'Copy as text', 'Change by hand', 'Follow-up', 'Show working'].map(
      async (name) => (await app.button(name).boundingBox()).y,
    ),
  )
  expect(new Set(tops).size).toBe(1)
  await expectToFit(app.button('Show working'))

  const plans = page.getByTestId('kit-table').last()
  await expect(plans.getByRole('columnheader').getByRole('button')).toHaveText(['Plan', 'Price'])
  await app.button('Price').click()
  await page.getByRole('switch', { name: 'Differences only' }).click()
  await expect(page.getByRole('columnheader', { name: 'Fibre, recommended' })).toBeVisible()
  await expect(page.getByRole('checkbox')).toHaveCount(14)
  await page.getByRole('checkbox', { name: 'Job 14' }).click()
  await app.button('Save screen').click()
  await expect(page.getByText('Screen saved')).toBeVisible()

  await app.button('Photos').click()
  await expect(page.getByText('Take the Pixel.')).toBeVisible()
  expect(app.asks[1].question).toBe('Photos')

  await page.goto('/saved')
  await app.button(/^Which phone should I buy\?, /).click()
  await expect(page.getByRole('heading', { name: 'Which phone should I buy?' })).toBeVisible()
  await expect(plans.locator('[role=cell]:first-child')).toHaveText(['Basic', 'Plus'])
  await expect(page.getByRole('rowheader')).toHaveText(['Speed'])
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Job 14'])
})
