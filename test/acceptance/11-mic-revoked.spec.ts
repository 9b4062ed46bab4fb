import { scriptSpeech } from '../browser/support/scriptSpeech'
import { expect, test } from '../browser/support/test'

test('Check 11: Mic revoked', async ({ page, app }) => {
  const speech = await scriptSpeech(page)
  await app.start()
  await speech.acceptNotice()
  await speech.hold()
  await speech.say('plan three')
  await speech.revoke()

  await expect.poll(speech.recording).toBeUndefined()
  await expect(page.getByText('Microphone access is off')).toBeVisible()
  await expect(app.field('Question')).toHaveValue('plan three')
  await expect(speech.mic).toBeDisabled()
  await page.mouse.up()

  await speech.allow()
  await expect(speech.mic).toBeEnabled()
  await speech.hold()
  await speech.say('days')
  await expect(app.field('Question')).toHaveValue('plan three days')
})
