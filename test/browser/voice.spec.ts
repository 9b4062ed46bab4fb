import { expectAccessible } from './support/expectAccessible'
import { scriptSpeech } from './support/scriptSpeech'
import { expect, test } from './support/test'

test('dictation follows what was typed, and keeps its words however it ends', async ({ page, app }) => {
  const speech = await scriptSpeech(page)
  const question = app.field('Question')
  const expectStopped = () => expect.poll(speech.recording).toBeUndefined()
  await app.start()
  await question.fill('Please')
  await speech.acceptNotice()

  await test.step('a pause with no final result, then a release', async () => {
    await speech.hold()
    for (const words of ['plan tree', 'plan three days', 'in Kyoto']) await speech.say(words)
    await expect(question).toHaveValue('Please plan three days in Kyoto')
    await page.mouse.up()
    await expectStopped()
  })

  await test.step('something else takes the microphone', async () => {
    await speech.hold()
    await speech.say('by train')
    await speech.fail('aborted')
    await expect(speech.mic).toHaveAttribute('aria-pressed', 'false')
    await page.mouse.up()
  })

  await test.step('the app goes to the background', async () => {
    const show = (value: string) =>
      page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true })
        document.dispatchEvent(new Event('visibilitychange'))
      }, value)
    await speech.hold()
    await speech.say('in April')
    await show('hidden')
    await expectStopped()
    await show('visible')
    await page.mouse.up()
  })

  await test.step('a screen reader, which sends a bare click, starts and stops', async () => {
    await speech.mic.dispatchEvent('click')
    await app.button('Stop dictation').waitFor()
    await speech.say('for two')
    await expectAccessible(page)
    await app.button('Stop dictation').dispatchEvent('click')
    await expectStopped()
  })

  await test.step('sending ends it', async () => {
    await speech.mic.dispatchEvent('click')
    await app.button('Stop dictation').waitFor()
    await app.button('Send').click()
    await expectStopped()
    await app.button('Save screen').waitFor()
    expect(app.asks).toMatchObject([{ question: 'Please plan three days in Kyoto by train in April for two' }])
    await expect(page.getByText("Didn't hear anything")).toBeHidden()
  })
})
