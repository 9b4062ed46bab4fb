import { componentTypes } from '@va/contract/kit'
import fc from 'fast-check'
import { arbitraryComponent } from '../support/arbitraryComponent'
import { propertyRuns } from '../support/propertyRuns'
import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

test.use({ build: 'dev', viewport: { width: 320, height: 640 } })

const failure = 'This part of the answer could not be shown.'

/** Text that a card cuts off. A card hides what sticks out, so the page's own width does not show it. */
const clippedText = (page) =>
  page.locator('[data-testid^=kit-]').evaluateAll((cards) =>
    cards.flatMap((card) => {
      const edges = card.getBoundingClientRect()
      const scrolls = (each) =>
        each !== card && (/auto|scroll/.test(getComputedStyle(each).overflowX) || scrolls(each.parentElement))
      return [...card.querySelectorAll('[dir=auto]')]
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect()
          return (left < edges.left - 1 || right > edges.right + 1) && !scrolls(text)
        })
        .map((text) => `${card.dataset.testid}: ${text.textContent}`)
    }),
  )

test('the whole gallery is accessible and fits 320 px: light, dark and with 200% text', async ({ page }) => {
  test.slow()
  await page.goto('/')
  await page.getByRole('link', { name: 'Gallery' }).click()
  for (const type of componentTypes) await page.getByTestId(`${type}/Example`).waitFor()
  await expect(page.getByText(failure)).toHaveCount(0)
  await expectAccessible(page)
  expect(await clippedText(page)).toEqual([])

  await page.emulateMedia({ colorScheme: 'dark' })
  await expect(page.locator('main')).toHaveCSS('background-color', 'rgb(14, 15, 18)')
  await expectAccessible(page)

  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'))
  await expect.poll(() => clippedText(page)).toEqual([])
})

test('any valid component is drawn, with no error and no NaN', async ({ page }) => {
  test.slow()
  await page.goto('/gallery?type=paste')
  let run = 0
  await fc.assert(
    fc.asyncProperty(fc.tuple(...componentTypes.map(arbitraryComponent)), async (components) => {
      const title = `Screen ${++run}`
      await page.getByLabel('ScreenSpec').fill(JSON.stringify({ title, components }))
      await page.getByLabel('Draw', { exact: true }).click()
      await page.getByText(title, { exact: true }).waitFor()

      const cards = page.locator('[data-testid^=kit-]')
      await expect(cards).toHaveCount(componentTypes.length)
      const drawn = await cards.evaluateAll((all) => all.map((each) => each.outerHTML))
      expect(drawn.join().match(new RegExp(`(NaN|Infinity|undefined|${failure}).{0,80}`))?.[0]).toBeUndefined()
    }),
    { ...propertyRuns(16), endOnFailure: true },
  )
})
