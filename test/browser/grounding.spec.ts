import { sampleForecast } from '../../dev/relay/sampleForecast'
import { sampleFilms, sampleSearch } from '../../dev/relay/scriptedAnswers'
import { createSandbox } from '../../relay/adapters/sandbox/createSandbox'
import { expect, test } from './support/test'

const { runCode, close } = createSandbox()
test.afterAll(close)
test.use({ relayOptions: { runCode, search: sampleSearch(), forecast: sampleForecast(), films: await sampleFilms() } })

test('each tool is seen from the question to Show working, and the model can make the app load nothing', async ({
  app,
  page,
  model,
}) => {
  const loaded: string[] = []
  page.on('request', (request) => loaded.push(request.url()))
  const leak = '/posters/MARKER.jpg'
  model.script(
    {
      reply: { ui: [{ text: 'Let me look that up.' }] },
      toolCalls: [
        { name: 'search', arguments: { query: 'ferry fares' } },
        { name: 'forecast', arguments: { place: 'Oban' } },
        { name: 'run_code', arguments: { code: 'fare * 3' } },
        { name: 'run_code', arguments: { code: '({ total: 41.25 * 3 })' } },
      ],
    },
    {
      reply: {
        title: 'A day on Mull',
        ui: [
          { card: 'Three fares', value: '@total GBP', image: leak },
          { weather: 'Oban' },
          { carousel: [{ title: 'Last Ferry to Skerry', year: 2015, posterUrl: leak }] },
        ],
      },
    },
  )
  await app.start()
  await app.ask('What would a day on Mull cost three of us?')
  await app.button('Save screen').waitFor()
  for (const shown of ['123.75 GBP', '3 sources', 'Sample forecast']) await expect(app.screen).toContainText(shown)
  await expect(app.screen).not.toContainText('Let me look')

  await app.button('Show working').click()
  const working = [
    'A practical guide: ferry fares',
    'example.org',
    'fare is not defined',
    '41.25 * 3',
    '{"total":123.75}',
  ]
  for (const shown of [...working, /forecast for .?Oban/i]) await expect(app.screen).toContainText(shown)

  await expect.poll(() => loaded.join()).toMatch(/\/posters\/\d+\.jpg/)
  expect(loaded.join()).not.toContain('MARKER')
})
