import { sampleSearch } from '../../dev/relay/scriptedAnswers'
import { wikipediaPictures } from '../../relay/adapters/wikipediaPictures'
import { gate } from '../support/fakeProvider'
import { fakeWikipedia } from '../support/fakeWikipedia'
import { serve } from '../support/serve'
import { chooseFile } from './support/chooseFile'
import { downloadFrom } from './support/downloadFrom'
import { driveApp } from './support/driveApp'
import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

const slow = gate()
const wiki = await serve(async (request, response) => {
  const url = new URL(request.url!, wiki.url)
  const isUnclear = url.searchParams.get('titles') === 'Cathedral'
  await slow
  fakeWikipedia(isUnclear ? { article: { pageprops: { disambiguation: '' } } } : {})({ url }, response)
})
test.afterAll(wiki.close)
const pictures = wikipediaPictures({ url: wiki.url, contact: 'a test', timeoutMs: 60_000 })
test.use({ relayOptions: { search: sampleSearch(), pictures } })

test('pictures and sources come with an answer, and stay through an edit, a backup and no network', async ({
  app,
  page,
  model,
  browser,
  relay,
}) => {
  const ui = [
    { card: 'The Alhambra', body: 'Tickets sell out [2]. It is red. [9]', image: 'Alhambra' },
    {
      list: [
        ['Generalife', 'Summer gardens, with a long paragraph about them. '.repeat(4)],
        ['Cathedral', 'Begun in 1523.'],
      ],
      image: true,
    },
  ]
  const searching = (query: string) => ({ toolCalls: [{ name: 'search', arguments: { query } }] })
  const edit = [{ id: 'c2', add: [['Sacromonte', 'Cave houses. [2]']] }]
  model.script(searching('granada'), { reply: { title: 'Granada', ui } }, searching('caves'), { reply: { edit } })
  const hosts = new Set<string>()
  page.on('request', (request) => hosts.add(new URL(request.url()).origin))
  await page.goto(relay.url)
  await app.signIn()
  await expect(page.getByText(/go to Wikipedia and Wikimedia Commons/)).toBeVisible()
  await app.consent(['Questions and conversation'])
  await app.ask('What should I see in Granada?')
  await app.button('Save screen').waitFor()

  const layout = () =>
    app.screen
      .getByTestId(/^kit-|picture-place/)
      .evaluateAll((all: HTMLElement[]) => all.map((each) => [each.offsetTop, each.offsetHeight]))
  const waiting = await layout()
  await expect(app.button(/^Picture of/)).toHaveCount(0)
  slow.open()
  await expect(app.button(/^Picture of/)).toHaveCount(2)
  expect(await layout()).toEqual(waiting)
  await expect(app.screen.getByTestId('kit-card')).toContainText(/Tickets sell out\.2 It is red\.$/)
  await expectAccessible(page)

  await app.button('Save screen').click()
  await expect(page.getByText('Screen saved', { exact: true })).toBeVisible()
  await app.goTo('Saved')
  await app.button(/^Granada, /).click()
  await app.ask('Add the caves')
  await app.button(/^Picture of Sacromonte/).waitFor()
  await app.goTo('Settings')
  const backup = await downloadFrom(app.button('Back up'))
  expect([...hosts]).toEqual([relay.url])

  const second = await browser.newPage()
  const restored = driveApp(second, relay)
  await restored.start()
  await restored.goTo('Settings')
  await chooseFile(restored.button('Restore a backup'), backup.name, backup.bytes)
  await restored.button('Restore').click()
  await second.getByText(/^Restored/).waitFor()
  await restored.goTo('Saved')
  await second.context().setOffline(true)
  await restored.button(/^Granada, /).click()
  await expect(restored.button(/^Picture of/)).toHaveCount(3)

  await second.context().route(/^https:\/\/example\./, (route) => route.fulfill({ body: 'A source' }))
  for (const [number, path] of [
    [2, 'granada'],
    [3, 'caves'],
  ]) {
    const mark = second.getByRole('link', { name: `Source ${number}: A practical guide` })
    expect(await mark.boundingBox()).toMatchObject({ width: 44, height: 44 })
    const [opened] = await Promise.all([second.context().waitForEvent('page'), mark.click()])
    await expect(opened).toHaveURL(`https://example.org/sample/${path}`)
    await opened.close()
  }
  await restored.button(/^Picture of Alhambra/).click()
  await expect(second.getByRole('dialog')).toContainText('Ana & LuisCC BY-SA 4.0')
  await second.keyboard.press('Escape')

  await second.context().grantPermissions(['clipboard-read', 'clipboard-write'])
  await restored.button('Copy as text').click()
  await expect
    .poll(() => second.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Tickets sell out\. It is red\.\n[^]*\n\nSources\n• A practical guide.*\/granada\n• .*\/caves$/)

  await restored.button('Pin to Home').click()
  await restored.goTo('Home')
  await restored.button(/^Granada/).click()
  await restored.button('Open saved screen').waitFor()
  await expect(restored.button(/^Picture of/)).toHaveCount(3)
  await second.close()
})

test('words that may be private wait for the user, who can allow a search and the pictures', async ({
  app,
  page,
  model,
}) => {
  slow.open()
  const searching = { toolCalls: [{ name: 'search', arguments: { query: 'Alhambra opening hours' } }] }
  const ui = [{ card: 'Your tickets', body: 'I could not check the hours.', image: 'Alhambra' }]
  model.script(searching, { reply: { ui } }, searching, { reply: { ui: [{ text: 'At half past eight. [1]' }] } })
  await app.start('Saved records')
  await app.goTo('Records')
  await app.addRecord({ Title: 'Red palace tickets', Amount: '19', Currency: 'EUR' })
  await app.goTo('Home')
  await app.ask('When can I use my tickets?')

  await expect(app.screen).toContainText('Not looked up, in case it is private: “Alhambra opening hours”')
  await expect(app.screen.getByTestId('picture-place')).toHaveCount(0)
  await app.button('Show pictures').click()
  await app.button(/^Picture of Alhambra/).waitFor()
  await expect(app.button('Show pictures')).toBeHidden()
  await app.button('Allow and look up').click()
  await expect(page.getByRole('link', { name: /^Source 1/ })).toBeVisible()
  await expect(app.screen).not.toContainText('Not looked up')
})
