import { monthTotal } from '../browser/support/monthTotal'
import { expect, test } from '../browser/support/test'

test('Check 12: Delete all records', async ({ app, page }) => {
  await app.start()
  await app.goTo('Records')
  for (const Title of ['Bread', 'Milk', 'Tea']) await app.addRecord({ Title, Amount: '2', Currency: 'EUR' })
  await expect(monthTotal(page, '6.00 EUR')).toBeVisible()
  await app.tab('Plans').click()
  await app.addRecord({ Title: 'Visit Porto' })
  await app.tab('Notes').click()
  await app.addRecord({ Title: 'Bike lock' })

  await app.goTo('Settings')
  await app.button(/^Delete all local records/).click()
  await expect(page.getByRole('dialog')).toContainText('5 records')
  await app.button('Delete').click()
  await expect(page.getByRole('dialog')).toBeHidden()

  await app.goTo('Records')
  for (const tab of ['Notes', 'Plans', 'Spending']) {
    await app.tab(tab).click()
    await expect(page.getByText(`No ${tab.toLowerCase()} yet`)).toBeVisible()
  }
  await expect(monthTotal(page, '0')).toBeVisible()
})
