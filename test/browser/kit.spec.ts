import type { Locator, Page } from '@playwright/test'
import { expect, test } from './support/test'

test.use({ build: 'dev', hasTouch: true })

const button = (within: Locator, name: string | RegExp) => within.getByRole('button', { name, exact: true })

/** A real finger, so that the browser decides between scrolling and dragging as it does on a phone. */
async function swipe(page: Page, target: Locator, across: number, down: number) {
  await target.scrollIntoViewIfNeeded()
  const { x, y, width, height } = await target.boundingBox()
  const browser = await page.context().newCDPSession(page)
  for (let step = 0; step <= 6; step++) {
    const touchPoints = [{ x: x + width / 2 + (across * step) / 6, y: y + height / 2 + (down * step) / 6 }]
    await browser.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints })
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

test('charts are read by finger and by key, lead to their records, and let the page scroll', async ({ page }) => {
  await page.goto('/gallery?type=chart')
  const sample = (name: string) => page.getByTestId(`chart/${name}`)
  const action = page.getByTestId('last-action')

  const pie = sample('Spending as a pie')
  await expect(pie).toContainText('Largest share: Groceries, 40%')
  await expect(pie).toContainText('From your records · 48 entries · March 2027')
  await expect(button(pie, /of the total/)).toHaveCount(6)
  await pie.getByRole('slider').click({ position: { x: 202, y: 108 } })
  await expect(action).toContainText('"currency":"EUR"},"labels":["Groceries"]')
  await button(pie, /^Other: 27.40 EUR/).click()
  await expect(action).toContainText('"labels":["Health","Gifts"]')
  await button(pie, '529.79 EUR, show records').click()
  await expect(action).toContainText('"currency":"EUR"}}')
  await button(pie, 'Show all').click()
  await expect(pie).toContainText('Gifts12.50 EUR')

  await button(sample('Spending as bars'), 'Fun: 24.00 EUR').click()
  await expect(action).toContainText('"labels":["Fun"]')
  const days = sample('Spending by day').getByRole('slider')
  await days.click({ position: { x: 4, y: 40 } })
  await expect(action).toContainText('"labels":["2027-03-01"]')
  await days.press('End')
  await days.press('Enter')
  await expect(action).toContainText('"labels":["2027-03-31"]')

  await expect(sample('Negative pie').getByRole('slider')).toHaveAccessibleName('Profit by shop, bar chart')
  await expect(sample('Negative pie').getByRole('img', { name: 'South: -18' })).toBeVisible()
  await expect(sample('Zeros')).toContainText('Nothing to chart')

  const line = sample('Line').getByRole('slider')
  await line.press('ArrowLeft')
  await expect(line).toHaveAttribute('aria-valuetext', 'Year 4: 16,074.00 EUR')
  await line.click({ position: { x: 70, y: 10 } })
  await expect(sample('Line')).toContainText('Year 15,780.00 EUR')
  await swipe(page, line, -130, 12)
  await expect(line).toHaveAttribute('aria-valuetext', 'Start: 2,000.00 EUR')

  const scrolled = () => page.getByTestId('gallery').evaluate(({ scrollTop }) => scrollTop)
  const before = await scrolled()
  await swipe(page, line, 10, -90)
  await expect.poll(scrolled).toBeGreaterThan(before)
  await expect(line).toHaveAttribute('aria-valuetext', 'Start: 2,000.00 EUR')
})

test('a table sorts, scrolls under its first column and unfolds', async ({ page }) => {
  // In a narrow typeface, even the wide sample fits a larger phone.
  await page.setViewportSize({ width: 320, height: 640 })
  await page.goto('/gallery?type=table')
  const wide = page.getByTestId('table/Wide')
  const routes = wide.locator('[role=cell]:first-child')
  await button(wide, 'Price').click()
  await expect(routes).toHaveText(['Coach', 'Flight', 'Night train', 'Car share'])
  await button(wide, 'Price').click()
  await expect(routes).toHaveText(['Night train', 'Flight', 'Coach', 'Car share'])
  await expect(wide.locator('[aria-sort=descending]')).toHaveText('Price')
  await button(wide, 'Price').click()
  await expect(wide.locator('[aria-sort]')).toHaveCount(0)

  const { x } = await routes.first().boundingBox()
  await button(wide, 'Good to know').click()
  await expect(routes).toHaveText(['Night train', 'Car share', 'Flight', 'Coach'])
  expect((await button(wide, 'Price').boundingBox()).x).toBeLessThan(x)
  expect((await routes.first().boundingBox()).x).toBe(x)

  const long = page.getByTestId('table/Many items')
  await button(long, 'Parcel').dblclick()
  await expect(long.getByRole('cell').first()).toHaveText('Parcel 5000')
  await expect(long.getByRole('row')).toHaveCount(9)
  await button(long, 'Show more').click()
  await expect(long).toContainText('Parcel 4950')
})

test('text stays as written and whole, a card leads to its records, and a button acts once', async ({ page }) => {
  const action = page.getByTestId('last-action')
  await page.goto('/gallery?type=text')
  await expect(page.getByTestId('text/As written')).toContainText('**Not bold**, <b>not markup</b>')
  const long = page.getByTestId('text/Long labels')
  await expect(long).toContainText('The end.')

  await page.goto('/gallery?type=card')
  await button(page.getByTestId('card/From records'), '1,204.50 EUR, show records').click()
  await expect(action).toHaveText('showRecords {"title":"Coffee","query":{"match":"coffee","currency":"EUR"}}')
  await expect(page.getByTestId('card/Many words sought')).toContainText('“brewery”, “prosecco” or “pint”')
  await button(page.getByTestId('card/No match'), 'Bills').click()
  await expect(action).toHaveText('chooseCategory "card/No match" "Bills"')
  await expect(page.getByTestId('kit-card').first().getByRole('button')).toHaveCount(0)

  await page.goto('/gallery?type=button')
  // With the clock stopped, any second press is a double tap.
  await page.evaluate(() => (performance.now = () => 1000))
  const link = button(page.getByTestId('button/Link'), 'See the timetable, www.cp.pt')
  await link.click()
  await expect(action).toHaveText('openUrl "https://www.cp.pt/passageiros"')
  await button(page.getByTestId('button/Record'), 'Save lunch').click()
  await link.click()
  await expect(action).toContainText('saveRecord')
})
