import { sampleForecast } from '../../dev/relay/sampleForecast'
import { sampleFilms, sampleSearch } from '../../dev/relay/scriptedAnswers'
import { expect, test } from '../browser/support/test'

test.use({
  serviceWorkers: 'allow',
  relayOptions: { films: await sampleFilms(), forecast: sampleForecast(), search: sampleSearch() },
})

const reply = {
  title: 'A week in Italy',
  ui: [
    { carousel: ['The Lantern Keeper (2018)', 'Roman Holiday (1953)'] },
    {
      map: [
        ['Rome', 41.9, 12.5],
        ['Venice', 45.44, 12.32],
      ],
    },
    {
      chart: 'bar',
      series: [
        ['Trains', 120],
        ['Hotels', 640],
      ],
    },
    { weather: 'Rome, Italy' },
  ],
}

test('Check 9: Saved screen offline', async ({ page, context, app, model }) => {
  model.script({ toolCalls: [{ name: 'search', arguments: { query: 'trains in Italy' } }] }, { reply })
  await app.start()
  await app.ask('Plan a week in Italy')
  await app.button('Save screen').click()
  await expect(page.getByText('Screen saved', { exact: true })).toBeVisible()
  const components = app.screen.getByTestId(/^kit-/)
  const answered = await components.allInnerTexts()
  expect(answered).toHaveLength(4)

  async function reopen() {
    await app.goTo('Saved')
    await app.button(/^A week in Italy/).click()
    const poster = app.screen.getByTestId('kit-carousel').locator('img')
    await expect.poll(() => poster.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0)
    await app.screen.getByTestId('land').waitFor()
    expect(await components.allInnerTexts()).toEqual(answered)
    return components
      .locator('*')
      .evaluateAll((all) => all.map((each) => [each.getAttribute('d'), each.getBoundingClientRect().toJSON()]))
  }

  const online = await reopen()
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  await context.setOffline(true)
  expect(await reopen()).toEqual(online)

  await page.goto('/saved')
  expect(await reopen()).toEqual(online)
  await app.button('Show working').click()
  await expect(app.screen.getByText('Searched for “trains in Italy”')).toBeVisible()
  expect(app.asks).toHaveLength(1)
})
