import { expectAccessible } from './support/expectAccessible'
import { simulatePhone } from './support/simulatePhone'
import { expect, test } from './support/test'

test.use({ locale: 'en-GB', timezoneId: 'UTC', viewport: { width: 320, height: 700 } })

const ui = [
  { timer: 600, title: 'Pasta' },
  { timer: 1500, rest: 300, rounds: 2, title: 'Focus' },
  { recipe: ['{1} cup rice'], steps: ['Simmer for {20 minutes|20}.'], servings: 2 },
]
const at = (time: string) => new Date(`${new Date().toISOString().slice(0, 10)}T${time}Z`)

test('timers pause, outlast a restart, and ring on any screen until dismissed', async ({ app, page, model }) => {
  await page.addInitScript(() => {
    window.Audio = class extends Audio {
      constructor(source?: string) {
        super(source)
        for (const event of ['playing', 'pause'])
          this.addEventListener(event, () => document.documentElement.toggleAttribute('data-ringing', !this.paused))
      }
    }
  })
  const sound = page.locator('html[data-ringing]')
  const focus = page.getByRole('timer').nth(1)
  model.script({ reply: { ui } })
  await app.start()
  await app.ask('Time my evening')
  await app.button('Save screen').waitFor()
  await page.clock.setFixedTime(at('18:00'))

  await app.button('Start timer: Pasta').dblclick()
  await expect(page.getByText('It can alert you only while the app is open.')).toBeVisible()
  await app.button('Start timer: Focus').click()
  await app.button('Start 20 min timer for step 1').dblclick()
  await expect(app.button('20:00, stop 20 min timer for step 1')).toBeVisible()
  await app.button('Save screen').click()
  await expect(page.getByText('Screen saved')).toBeVisible()

  await page.clock.setFixedTime(at('18:05'))
  await page.reload()
  await expect(app.button('Pause timer: Pasta')).toBeVisible()
  await app.button('Pause timer: Focus').click()
  await app.goTo('Records')
  await page.clock.setFixedTime(at('18:10'))
  await expect(page.getByRole('alert')).toHaveText('Timer finished: PastaEnded at 18:10')
  await expect(sound).toHaveCount(1)
  await expectAccessible(page)
  await page.clock.setFixedTime(at('18:15'))
  await app.goTo('Settings')
  await app.button('Delete conversations').click()
  await expect(sound).toHaveCount(1)
  await app.button('Dismiss timer: Pasta').click()
  await expect(sound).toHaveCount(0)
  await app.button('Close').click()

  await app.goTo('Home')
  await expect(app.button('Focus, Time my evening, Paused')).toBeVisible()
  await app.goTo('Saved')
  await app.button(/^Time my evening/).click()
  await expect(focus).toHaveAccessibleName('Paused · Work · Round 1 of 2, 20 minutes left')
  await app.button('Resume timer: Focus').click()
  await expectAccessible(page)
  const address = page.url()
  await page.goto('about:blank')
  await page.clock.setFixedTime(at('18:37'))
  await page.goto(address)
  await expect(page.getByRole('alert')).toHaveText('Timer finished: step 1, 20 minEnded at 18:20, while you were away')
  await app.button('Dismiss timer: step 1, 20 min').click()
  await app.button('Reset timer: Focus').click()
  await expect(focus).toHaveAccessibleName('Work · Round 1 of 2, 25 minutes')
  await app.button('Undo').click()
  await expect(focus).toHaveAccessibleName('Rest · Round 1 of 2, 3 minutes left')
})

test.describe('on a phone', () => {
  test.use({ build: 'dev' })

  test("alarms follow a timer through a refusal, a restart, sign-out and its conversation's deletion", async ({
    app,
    page,
    model,
  }) => {
    const alarms = () =>
      page.evaluate(() => {
        const alerts: { line: string }[] = JSON.parse(localStorage.simulatedPhone).state.alerts
        return [...new Set(alerts.map(({ line }) => line.split(',')[0]))].sort()
      })
    model.script({ reply: { ui } })
    const email = await app.start()
    await simulatePhone(page, { 'Notifications permission': 'Denied' })
    await app.ask('Time my evening')
    await app.button('Start 20 min timer for step 1').click()
    await expect(page.getByText('Notifications are off, so this timer rings only while the app is open.')).toBeVisible()
    expect(await alarms()).toEqual([])

    await simulatePhone(page, { 'Notifications permission': 'Not asked' })
    await app.button('Start timer: Pasta').click()
    await expect.poll(alarms).toEqual(['Timer finished: Pasta', 'Timer finished: step 1'])
    await app.button('Save screen').press('Enter')
    await expect(page.getByText('Screen saved')).toBeVisible()
    await page.reload()
    await app.button(/stop 20 min timer/).click()
    await expect.poll(alarms).toEqual(['Timer finished: Pasta'])

    await app.goTo('Settings')
    await app.button('Sign out').click()
    await expect.poll(alarms).toEqual([])
    await app.signIn(email)
    await expect.poll(alarms).toEqual(['Timer finished: Pasta'])
    await app.goTo('Home')
    await app.button(/^Options/).click()
    await app.button('Delete').click()
    await expect.poll(alarms).toEqual([])
  })
})
