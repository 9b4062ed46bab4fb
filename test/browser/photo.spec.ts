import { readFileSync } from 'node:fs'
import { chooseFile } from './support/chooseFile'
import { expectAccessible } from './support/expectAccessible'
import { simulatePhone } from './support/simulatePhone'
import { expect, test } from './support/test'

test.use({ build: 'dev' })

/** 2000 by 1000, red beside blue. Its EXIF turns the red to the top, and holds a latitude and the maker SECRETCAM. */
const sideways = readFileSync(new URL('fixtures/sideways.jpg', import.meta.url))

async function describePicture(base64: string) {
  const image = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob())
  const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d')!
  canvas.drawImage(image, 0, 0)
  const colourAt = (y: number) => (canvas.getImageData(0, y, 1, 1).data[0] > 128 ? 'red' : 'blue')
  return { width: image.width, height: image.height, top: colourAt(0), bottom: colourAt(image.height - 1) }
}

test('a receipt goes upright, shrunk and bare, with no words, and comes back as a record', async ({
  page,
  app,
  model,
}) => {
  const thumbnail = app.button('Your photo')
  await app.start('Photos')

  await simulatePhone(page, { 'Camera permission': 'Denied' })
  await app.button('Attach photo').click()
  await app.button('Take photo').click()
  await expect(page.getByRole('dialog')).toContainText('open system settings, find Visual Assistant and allow Camera')
  await expectAccessible(page)
  await app.button('Open settings').click()
  await simulatePhone(page, { 'Camera permission': 'Granted' })

  await app.button('Attach photo').click()
  await chooseFile(app.button('Choose photo'), 'notes.jpg', 'not a picture')
  await expect(page.getByRole('dialog')).toContainText("Couldn't read that as a photo")
  await chooseFile(app.button('Choose photo'), 'receipt.jpg', sideways)
  await app.button('Remove photo').click()
  await expect(thumbnail).toBeHidden()
  await expect(app.button('Send')).toBeDisabled()

  const receipt = { save: 'spending', title: 'Bakery', amount: '7,40', currency: 'EUR' }
  model.script({ reply: { title: 'Your receipt', ui: [{ button: 'Log it', ...receipt }] } })
  await app.button('Attach photo').click()
  await chooseFile(app.button('Take photo'), 'receipt.jpg', sideways)
  await app.button('Send').click()
  await app.button('Save screen').waitFor()
  await thumbnail.click()
  const whole = page.getByLabel('The whole photo')
  await expect(whole).toBeInViewport({ ratio: 1 })
  await expect.poll(async () => (await whole.boundingBox())?.height).toBeGreaterThan(600)
  await app.button('Close').click()

  const { mediaType, base64 } = app.asks[0].photo!
  const bytes = Buffer.from(base64, 'base64')
  expect([mediaType, bytes.toString('hex', 0, 3)]).toEqual(['image/jpeg', 'ffd8ff'])
  expect(bytes.toString('latin1')).not.toMatch(/Exif|SECRETCAM/)
  expect(await page.evaluate(describePicture, base64)).toEqual({ width: 784, height: 1568, top: 'red', bottom: 'blue' })

  await app.button('Edit').click()
  await expect(app.field('Title')).toHaveValue('Bakery')
  await expect(app.field('Amount')).toHaveValue(/^7[.,]40$/)
})
