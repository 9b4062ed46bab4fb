import { expectAccessible } from '../browser/support/expectAccessible'
import { monthTotal } from '../browser/support/monthTotal'
import { expect, test } from '../browser/support/test'

test('Check 1: Empty Records', async ({ app, page }) => {
  await app.start()
  await app.goTo('Records')

  await expect(monthTotal(page, '0')).toBeVisible()
  await expectAccessible(page)
  for (const tab of ['Spending', 'Plans', 'Notes']) {
    await app.tab(tab).click()
    await expect(page.getByText(`No ${tab.toLowerCase()} yet`)).toBeVisible()
  }
})
