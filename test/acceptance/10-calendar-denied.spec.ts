import { simulatePhone } from '../browser/support/simulatePhone'
import { expect, test } from '../browser/support/test'

test.use({ build: 'dev' })

test('Check 10: Calendar denied', async ({ page, app }) => {
  await app.start('Calendar events')
  await simulatePhone(page, { 'Calendar permission': 'Denied' })

  // The model writes only a greeting, so the agenda is the app's own.
  await app.ask("what's my day look like?")
  await expect(app.screen.getByText('calendar is not connected')).toBeVisible()
  expect(app.asks[0].calendar).toEqual({ status: 'not_connected' })

  await simulatePhone(page, { 'Calendar permission': 'Granted' })
  await app.button('Connect').click()
  await expect(app.screen.getByText('Team stand-up')).toBeVisible()

  await app.ask('Anything else?')
  await expect.poll(() => app.asks[1]?.calendar?.status).toBe('included')
  expect(JSON.stringify(app.asks[1].calendar)).toContain('Team stand-up')
  expect(JSON.stringify(app.asks[1].history)).not.toContain('Team stand-up')
})
