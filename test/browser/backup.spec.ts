import { strToU8, zipSync } from 'fflate'
import { readFile } from 'node:fs/promises'
import { chooseFile } from './support/chooseFile'
import { downloadFrom } from './support/downloadFrom'
import { driveApp } from './support/driveApp'
import { expectAccessible } from './support/expectAccessible'
import { monthTotal } from './support/monthTotal'
import { expect, test } from './support/test'

const passphrase = 'tram lemon attic nine'

test('a locked backup brings all but consent to another device, a bad file nothing, and edits of both are kept', async ({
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
  await old.field('Home town').fill('Leeds')
  await old.button('Back up with a passphrase').click()
  for (const name of ['Passphrase', 'Repeat it']) await old.field(name).fill(passphrase)
  const { name, bytes } = await downloadFrom(old.button('Lock and back up'))

  const page = await browser.newPage()
  const app = driveApp(page, relay)
  await app.start()
  await app.goTo('Settings')
  async function unlock(words: string) {
    await app.field('Passphrase').fill(words)
    await app.button('Unlock').click()
  }
  const newer = zipSync({ 'manifest.json': strToU8('{"format":"visual-assistant-backup","version":99}') })
  for (const [bad, message] of [
    [bytes.with(9000, bytes[9000]! ^ 1), 'damaged'],
    [newer, 'A newer version'],
  ] as const) {
    await chooseFile(app.button('Restore a backup'), name, bad)
    if (bad !== newer) await unlock(passphrase)
    await expect(page.getByRole('alert')).toContainText(message)
    await app.button('Close').click()
  }

  await chooseFile(app.button('Restore a backup'), name, bytes)
  await unlock('a wrong guess')
  await expect(page.getByRole('alert')).toContainText("isn't this backup's passphrase")
  await unlock(passphrase)
  await app.button('Restore').waitFor()
  await expectAccessible(page)
  await app.button('Restore').click()
  await expect(page.getByText('Restored 1 record, 1 conversation, 1 saved screen and 1 weather setting')).toBeVisible()
  await expect(app.field('Home town')).toHaveValue('Leeds')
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

  for (const [device, amount] of [
    [old, '15'],
    [app, '18'],
  ] as const) {
    await device.goTo('Records')
    await device.button(/^Lunch/).click()
    await device.field('Amount').fill(amount)
    await device.button('Save').click()
    await device.button(new RegExp(`^Lunch.*${amount}.00`)).waitFor()
    await device.goTo('Settings')
  }
  const plain = await downloadFrom(old.button('Back up'))
  await chooseFile(app.button('Restore a backup'), plain.name, plain.bytes)
  await app.button('Restore').click()
  await expect(page.getByRole('radio', { name: '18.00 EUR' })).toBeChecked()
  await app.button('Choose later').click()
  await app.button('Choose between edits').click()
  await page.getByRole('radio', { name: '15.00 EUR' }).click()
  await expectAccessible(page)
  await app.button('Keep these').click()
  await app.goTo('Records')
  await expect(monthTotal(page, '15.00 EUR')).toBeVisible()
  await page.close()
})
