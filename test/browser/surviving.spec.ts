import { cuttableProxy } from '../support/cuttableProxy'
import { gate } from '../support/fakeProvider'
import { driveApp } from './support/driveApp'
import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

test('a question waits offline, is edited, outlives a cut line, and is shown once however often it is retried', async ({
  page,
  context,
  relay,
  model,
}) => {
  const line = await cuttableProxy({ host: '127.0.0.1', port: Number(new URL(relay.url).port) })
  const app = driveApp(page, { ...relay, url: `http://127.0.0.1:${line.port}` })
  const pause = gate()
  model.script({ chunks: ['{"title":"A day out","ui":[{"card":"Belém"},', pause, '{"card":"Alfama"}]}'] })
  await app.start()

  await context.setOffline(true)
  await app.ask('Plan a day in Lisbno')
  await expect(app.screen.getByText('Waiting for a connection')).toBeVisible()
  await expectAccessible(page)
  await app.button('Edit').click()
  await app.field('Your question').fill('Plan a day in Lisbon')
  await app.button('Save').click()
  await app.goTo('Home')
  await app.button(/^Plan a day in Lisbon.*Waiting to send/).click()
  await context.setOffline(false)
  await app.screen.getByText('Belém').waitFor()

  line.set('closed')
  pause.open()
  await expect(app.screen.getByText('Reconnecting')).toBeVisible()
  await expect(app.screen.getByText('Belém')).toBeVisible()
  line.set('open')
  await app.button('Save screen').waitFor()
  await expect(app.screen.getByText(/Belém|Alfama/)).toHaveText(['Belém', 'Alfama'])
  expect([app.asks, model.requests.length]).toMatchObject([[{ question: 'Plan a day in Lisbon' }], 1])

  model.script({ stop: 'failed' })
  await app.ask('And in Porto?')
  for (const calls of [2, 3, 4]) {
    await app.button('Retry').click()
    await expect.poll(() => model.requests.length).toBe(calls)
  }
  await expect(app.button('Retry')).toBeInViewport()
  await expect(app.screen.getByText('And in Porto?')).toHaveCount(1)
  await expect(app.screen.getByText("couldn't answer this")).toHaveCount(1)
  line.close()
})
