import { sampleForecast } from '../../dev/relay/sampleForecast'
import { expectAccessible } from './support/expectAccessible'
import { simulatePhone } from './support/simulatePhone'
import { expect, test } from './support/test'

const days = [
  { date: '2031-03-15', lowC: -0.4, highC: 20, summary: 'Clear' },
  { date: '2031-03-16', lowC: 5, highC: 10, summary: 'Showers', rainChance: 80 },
]
test.use({
  relayOptions: { forecast: { ...sampleForecast(), lookUp: async () => ({ place: 'Porto, Portugal', days }) } },
})

const talks = Array.from({ length: 8 }, (_, i) => `1${i}:00-1${i}:50 Talk ${i + 1}`)
const ui = [
  {
    map: [
      ['Ribeira', 41.1407, -8.613],
      ['Wine bar', 41.1407, -8.613],
      ['Serralves', 41.1596, -8.6598],
    ],
  },
  { weather: 'porto' },
  { agenda: ['2031-03-15', '09:00-10:00 Market', '11:30-13:00 Museum', '12:30-14:00 Lunch', '2031-03-16', ...talks] },
  { carousel: ['Alien (1979)', 'Heat (1995)', 'Up (2009)', 'Jaws (1975)', 'Amélie (2001)'] },
]

test('a map, a forecast, an agenda and a carousel respond with no model call, and remember', async ({
  page,
  app,
  model,
}) => {
  await page.addInitScript(() => Object.assign(window, { open: (url: string) => (document.body.dataset.opened = url) }))
  model.script({ reply: { title: 'A weekend in Porto', ui } })
  await app.start()
  await app.ask('Plan my weekend')
  await app.button('Save screen').waitFor()

  await app.button('Pin 2, Wine bar').click()
  await expect(app.button('2. Wine bar')).toHaveAttribute('aria-pressed', 'true')
  await app.button('3. Serralves').press('Enter')
  await app.button('Open Serralves in Maps').click()
  await expect(page.locator('body')).toHaveAttribute('data-opened', /41\.1596.*-8\.6598/)

  await expect(app.screen.getByText('High 20°, low 0°')).toBeVisible()
  await page.getByRole('radio', { name: '°F' }).click()
  await app.button(/^Sun 16, 80%, 41° – 50°/).click()
  await expectAccessible(page)

  await expect(app.screen.getByText('Free for 1 h 30 min')).toBeVisible()
  await expect(app.screen.getByText('Talk 8')).toBeHidden()
  await app.button(/^Sunday 16 March.*8 events/).click()
  await app.button('12:30 – 14:00, Lunch, Overlaps Museum by 30 min').click()
  await expect(app.field('Question')).toHaveValue(/^About “Lunch” on Saturday 15 March/)

  await app.field('Question').clear()
  await expect(app.button('Previous films')).toBeDisabled()
  const start = (await app.button('Alien (1979)').boundingBox())!.x
  await app.button('More films').click()
  await expect.poll(async () => (await app.button('Up (2009)').boundingBox())!.x).toBe(start)
  await app.button('More films').click()
  await expect(app.button('More films')).toBeDisabled()
  await app.button('Amélie (2001)').click()
  await expect(app.field('Question')).toHaveValue('Tell me more about Amélie (2001)')
  await expectAccessible(page)

  // Writes are queued in order, so this one's toast means that the earlier ones are stored.
  await app.button('Save screen').click()
  await expect(page.getByText('Screen saved')).toBeVisible()
  await page.reload()
  await expect(app.button('Pin 3, Serralves')).toHaveAttribute('aria-pressed', 'true')
  await expect(app.screen.getByText('High 68°, low 31°')).toBeVisible()
  await expect(app.screen.getByText('16 March · Showers · 80% chance of rain')).toBeVisible()
  await expect(app.screen.getByText('Talk 8')).toBeVisible()
  expect(app.asks).toHaveLength(1)
})

test.describe(() => {
  test.use({ build: 'dev' })

  test("after a hard denial, coming back from the system's settings fills the agenda", async ({ page, app, model }) => {
    model.script({ reply: { title: 'Your week', ui: [{ agenda: 'calendar' }] } })
    await app.start()
    await simulatePhone(page, { 'Calendar permission': 'Denied' })
    await app.ask('Am I busy?')
    await app.button('Connect').click()
    await expect(page.getByRole('alert')).toContainText('Calendar access is off')

    await simulatePhone(page, { 'Calendar permission': 'Granted' })
    await expect(app.screen.getByText('Team stand-up')).toBeVisible()
  })
})
