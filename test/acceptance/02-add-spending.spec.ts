import { monthTotal } from '../browser/support/monthTotal'
import { expect, test } from '../browser/support/test'

test('Check 2: Add spending', async ({ app, page }) => {
  // In UTC it is still March.
  await page.clock.setSystemTime('2027-04-01T00:30:00+02:00')
  await app.start()
  await app.goTo('Records')

  await app.addRecord({ Title: 'Lunch', Amount: '12.50', Currency: 'EUR' })

  await expect(monthTotal(page, '12.50 EUR')).toBeVisible()
  await expect(app.button('April 2027, choose a month')).toBeVisible()
  await expect(app.button('Lunch, 12.50 EUR, 1 Apr')).toBeVisible()
})
