import { strToU8, zipSync } from 'fflate'
import { readFile } from 'node:fs/promises'
import { chooseFile } from './support/chooseFile'
import { downloadFrom } from './support/downloadFrom'
import { driveApp } from './support/driveApp'
import { expectAccessible } from './support/expectAccessible'
import { monthTotal } from './support/monthTotal'
import { expect, test } from './support/test'

test('a backup brings everything but consent to another device, and a bad file brings nothing', async ({
  app: old,
  browser,
  relay,
}) => {
  await old.start('Saved records', 'Photos')
  await old.button('Attach photo').click()
  await chooseFile(old.button('Choose photo'), 'cup.jpg', await readFile('app/assets/photos/food-coffee.jpg'))
  await old.button('Remove photo').waitFor()
  await old.ask('What is in this cup?')
  await old.button('Save screen').click()
  await old.goTo('Records')
  await old.addRecord({ Title: 'Lunch', Amount: '12.50', Currency: 'EUR' })
  await old.goTo('Settings')
  const { name, bytes } = await downloadFrom(old.button('Back up'))

  const page = await browser.newPage()
  const app = driveApp(page, relay)
  await app.start()
  await app.goTo('Settings')
  const newer = zipSync({ 'manifest.json': strToU8('{"format":"visual-assistant-backup","version":99}') })
  for (const [bad, message] of [
    [bytes.with(9000, bytes[9000]! ^ 1), 'damaged'],
    [newer, 'A newer version'],
  ] as const) {
    await chooseFile(app.button('Restore a backup'), name, bad)
    await expect(page.getByRole('alert')).toContainText(message)
    await app.button('Close').click()
  }

  await chooseFile(app.button('Restore a backup'), name, bytes)
  await app.button('Restore').waitFor()
  await expectAccessible(page)
  await app.button('Restore').click()
  await expect(page.getByText('Restored 1 record, 1 conversation and 1 saved screen')).toBeVisible()
  await expect(app.toggle('Saved records')).not.toBeChecked()
  await expect(app.toggle('Photos')).not.toBeChecked()

  await app.goTo('Records')
  await expect(monthTotal(page, '12.50 EUR')).toBeVisible()
  await app.goTo('Saved')
  await expect(app.button(/^Hello, /)).toBeVisible()
  await app.goTo('Home')
  await app.button(/^What is in this cup/).click()
  await expect(app.screen.getByText('Hello there.')).toBeVisible()
  await expect(app.screen.locator('img[src^="blob:"]')).not.toHaveJSProperty('naturalWidth', 0)
  await page.close()
})
