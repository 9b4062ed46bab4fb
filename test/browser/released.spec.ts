import { readFile } from 'node:fs/promises'
import { overwriteDatabase } from './support/overwriteDatabase.js'
import { expect, test } from './support/test'

test.use({ permissions: ['clipboard-read', 'clipboard-write'], timezoneId: 'Europe/Berlin' })

test("the release's database opens with its figures, ticks, inputs and timer", async ({ page, app, relay }) => {
  async function open(title: string, ...lines: string[]) {
    await app.goTo('Saved')
    await app.button(new RegExp(`^${title}, `)).click()
    await app.button('Copy as text').click()
    for (const line of lines)
      await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(line)
  }
  const ticked = app.screen.getByRole('checkbox', { checked: true })

  await app.start()
  await page.goto(`${relay.url}/healthz`)
  const base64 = await readFile('test/fixtures/released/device.sqlite', 'base64')
  await page.evaluate(overwriteDatabase, { base64, start: 0 })
  // The timer has ten minutes to run.
  await page.clock.setSystemTime(1799383080233 - 600_000)
  await page.goto(relay.url)
  await expect(app.toggle('Saved records')).toBeChecked()
  await app.consent([])
  await expect(app.field('Question')).toHaveValue('An unsent question')

  await open(
    'A weekend in Porto',
    '2*3*4 is **not bold**',
    'Balance\n3 | 630.80',
    'Each pays: 240.10 EUR',
    'Service: None',
  )
  await expect(ticked).toHaveText(['Light waterproof jacket', 'Sunglasses'])
  await open('Leek rice', 'Ingredients for 4', 'Amounts in the steps are for 2 servings.')
  await expect(ticked).toHaveText(['1 cup rice', 'Salt'])
  await expect(app.screen.getByText('Step 2 of 2')).toBeVisible()
  await expect(app.button(/20 min timer for step 1/)).toBeVisible()
  await open('Your day', '12:00 – 12:45: Dentist (High Street)')
  await open('Your money', '1,154.20 GBP', '24.50 EUR', 'TESCO STORES 2041 | 54.20 GBP', 'The code is 0042')

  await app.goTo('Home')
  await app.button(/^Where did my money go/).click()
  await expect(ticked).toHaveText(['Renew passport · 8 Jan 2027'])
  await expect(app.screen.getByTestId('kit-chart')).toHaveCount(3)
  await app.ask('Thanks')
  await expect(app.screen.getByText('Hello there.')).toBeVisible()
  expect(JSON.stringify(app.asks[0].history)).toContain('Your money')
  expect(JSON.stringify(app.asks[0].history)).not.toMatch(/TESCO|0042/)
})
