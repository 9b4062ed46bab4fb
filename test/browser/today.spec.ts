import { sampleForecast } from '../../dev/relay/sampleForecast'
import { chooseFile } from './support/chooseFile'
import { downloadFrom } from './support/downloadFrom'
import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

const replies = (...screens: [title: string, ...ui: object[]][]) =>
  screens.map(([title, ...ui]) => ({ reply: { title, ui } }))

async function pin(app, question: string) {
  await app.ask(question)
  await app.button('Pin to Home').click()
  await app.button('Unpin from Home').waitFor()
  await app.goTo('Home')
}

test('pinned screens stay current with no model, tick in place, and outlive a restart and their conversation', async ({
  page,
  app,
  model,
}) => {
  model.script(
    ...replies(
      ['', { card: 'This month', spending: 'this-month' }],
      [
        'Packing',
        { text: 'The trams of Lisbon carry 1,250 people.' },
        { list: ['Passport', 'Charger'], as: 'checklist' },
      ],
    ),
  )
  const item = (name: string) => page.getByRole('checkbox', { name })
  await page.clock.install({ time: new Date('2027-03-31T10:00Z') })
  await app.start()
  await expect(page.getByTestId('today')).toBeHidden()
  await pin(app, 'What have I spent?')
  await pin(app, 'What do I pack?')

  await page.context().setOffline(true)
  await app.goTo('Records')
  await app.addRecord({ Title: 'Lunch', Amount: '12.50', Currency: 'EUR' })
  await app.goTo('Home')
  await expect(app.button('This month, 12.50 EUR, March 2027')).toBeVisible()
  await item('Passport').click()
  await expectAccessible(page)
  await app.button('Packing, 1 of 2 done').click()
  await expect(item('Passport')).toBeChecked()
  await item('Charger').click()
  await item('Passport').click()
  await app.button('Unpin from Home').click()
  await expect(page.getByTestId('pin')).toHaveCount(1)
  await app.button('Undo').click()
  await expect(item('Passport')).not.toBeChecked()
  await page.context().setOffline(false)

  await page.reload()
  await expect(app.button('Packing, 1 of 2 done')).toBeVisible()
  await expect(app.button('This month, 12.50 EUR, March 2027')).toBeVisible()
  await page.clock.fastForward('24:00:00')
  await expect(app.button(/^This month, No .* 30 Apr/)).toBeVisible()

  for (const words of ['lisbon, trams', 'Lisbon?', '1250']) {
    await page.getByRole('searchbox').fill('nowhere')
    await expect(page.getByText('Nothing found')).toBeVisible()
    await page.getByRole('searchbox').fill(words)
    await expect(app.button(/^What do I pack\?, Yesterday · Packing · The trams/)).toBeInViewport()
    await expect(page.getByTestId('today')).toBeHidden()
  }
  await app.button('Clear search').click()

  await app.goTo('Settings')
  const backup = await downloadFrom(app.button('Back up'))
  for (const [deletion, left] of Object.entries({ 'Delete conversations': 2, 'Delete all local records': 0 })) {
    await app.goTo('Settings')
    await app.button(deletion).click()
    await app.button('Delete').click()
    await app.goTo('Home')
    await expect(page.getByText('Ask anything — the answer comes back as a screen.')).toBeVisible()
    await expect(page.getByTestId('pin')).toHaveCount(left)
  }
  await app.goTo('Settings')
  await chooseFile(app.button('Restore a backup'), backup.name, backup.bytes)
  await app.button('Restore').click()
  await app.goTo('Home')
  await expect(app.button('Packing, 1 of 2 done')).toBeVisible()
  expect(app.asks).toHaveLength(2)
})

test('a list of plans is pinned from its saved copy, ticked to its end on Home, and copied with its ticks', async ({
  page,
  app,
  model,
}) => {
  const items = ['Vitamins', 'Bins', 'Bank', 'Gym', 'Piano'].map((title, i) => ({
    title,
    time: `1${i}:30`,
    ...(i === 0 && { repeat: 'daily' }),
  }))
  model.script(
    ...replies(
      ['', { button: 'Plan it', save: 'plan', date: '2027-03-31', items }],
      ['My day', { list: 'plans', when: 'today' }],
    ),
  )
  const item = (name: RegExp) => page.getByTestId('pin').getByRole('checkbox', { name })
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write'])
  await page.clock.install({ time: new Date('2027-03-31T08:00Z') })
  await app.start()
  await app.ask('Plan my day')
  await app.button('Plan it').dblclick()
  await page.getByText('Reminders set').waitFor()
  await app.goTo('Home')
  await app.ask('What is on?')
  await app.button('Save screen').click()
  await app.goTo('Saved')
  await app.button(/^My day/).click()
  await app.button('Pin to Home').click()
  await app.goTo('Home')
  await item(/Vitamins/).click()
  await item(/Piano/).click()
  await app.button('My day, 2 of 5 done').waitFor()

  await page.reload()
  await app.button('My day, 2 of 5 done').click()
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2)
  await app.button('Copy as text').click()
  const copied = await page.evaluate(() => navigator.clipboard.readText())
  expect(copied.match(/.*✓/g)).toEqual([expect.stringContaining('Vitamins'), expect.stringContaining('Piano')])

  await app.goTo('Home')
  await page.context().setOffline(true)
  await page.clock.fastForward('24:00:00')
  await expect(app.button('My day, 1 plan')).toBeVisible()
  await expect(item(/Vitamins/)).not.toBeChecked()
})

test('a measurement is proposed, edited, drawn with nothing shared, and logged from Home', async ({
  page,
  app,
  model,
}) => {
  model.script(
    ...replies(
      ['', { button: 'Log weight', save: 'measurement', title: 'Weight', value: 80.4, unit: 'kg', date: '2027-03-01' }],
      ['Health', { tracker: 'Body mass', when: 'last-3-months' }, { tracker: 'stretch', show: 'streak' }],
    ),
  )
  await page.clock.install({ time: new Date('2027-03-15T10:00Z') })
  await app.start()
  await app.ask('Log what I weighed')
  await app.button('Log weight').click()
  await app.button('Undo').waitFor()
  await app.goTo('Records')
  await app.tab('Trackers').click()
  await app.addRecord({ Title: 'Stretches', Date: '2027-03-14' })
  await app.button('Weight, 80.4 kg, 1 Mar').click()
  await app.field('Value').fill('120/80')
  await app.button('Save').click()
  await expect(page.getByText('Enter one number, such as 78.9.')).toBeVisible()
  await app.field('Value').fill('80,50')
  await app.button('Save').click()
  await app.button('Weight, 80.50 kg, 1 Mar').waitFor()

  await app.goTo('Home')
  await app.ask('How am I doing?')
  await expect(page.getByText('Nothing is logged as “Body mass” yet.')).toBeVisible()
  await app.button('Pin to Home').click()
  await app.button('Weight').click()
  await expect(app.screen.getByText('80.50 kg')).toBeVisible()
  await app.goTo('Home')
  await app.button('Log today: Stretches').dblclick()
  await app.button('Log Weight').click()
  await app.field('Value').fill('78.9')
  await app.button('Log for today').click()
  await expect(app.button('Weight, 78.9 kg, Down 1.60 kg since 1 Mar')).toBeVisible()

  await page.reload()
  await app.button('Stretches, 2 days, Your longest streak').click()
  await expect(app.screen.getByText(/^From your records · 2 entries/)).toHaveCount(2)
  await expectAccessible(page)
  expect(JSON.stringify(app.asks)).not.toMatch(/80\.5|78\.9|Stretches/)
})

test.describe('with a calendar and a forecast service', () => {
  const service = { today: '2027-03-15', isDown: false }
  const lookUp = (place, options) =>
    service.isDown ? Promise.reject(new Error('down')) : sampleForecast(service.today).lookUp(place, options)
  test.use({ build: 'dev', timezoneId: 'UTC', relayOptions: { forecast: { ...sampleForecast(), lookUp } } })

  test('the day has plans, events, a timer, a fast budget and a forecast that says when it is old', async ({
    page,
    app,
    model,
  }) => {
    model.script(
      ...replies(
        [
          'Soup',
          { button: 'Remind me', save: 'plan', title: 'Vitamins', date: '2027-03-15', time: '09:00', repeat: 'daily' },
          { button: 'Set it', save: 'budget', category: 'Coffee', amount: '40', currency: 'EUR' },
          { button: 'Log it', save: 'spending', title: 'Beans', category: 'Coffee', amount: '39', currency: 'EUR' },
          { button: 'Log that', save: 'refund', title: 'Cup', category: 'Coffee', amount: '4', currency: 'EUR' },
          {
            type: 'recipe',
            props: { title: 'Soup', servings: 2, ingredients: ['1 leek'], steps: ['Simmer for 20 minutes.'] },
          },
        ],
        ['', { weather: 'Porto, Portugal', when: 'today' }],
        ['', { card: 'Spent', spending: 'this-month' }],
      ),
    )
    const today = page.getByTestId('today')
    const vitamins = today.getByRole('checkbox', { name: /^Vitamins, Every day/ })
    await page.clock.install({ time: new Date('2027-03-15T08:00Z') })
    await app.start()
    await app.ask('Set up my day')
    for (const name of ['Remind me', 'Set it', 'Log it', 'Log that', /^Start 20 min/]) await app.button(name).click()
    await app.goTo('Settings')
    await app.button(/^Connect/).click()
    await app.goTo('Home')
    await vitamins.click()
    await pin(app, 'Weather in Porto')
    await pin(app, 'What have I spent?')

    await page.reload()
    await expect(vitamins).toBeChecked()
    await expect(app.button('Spent, 35.00 EUR, March 2027, after refunds')).toBeVisible()
    await expect(today).toContainText('Dentist')
    await expect(app.button(/20 min, Set up my day, 1\d:\d\d$/)).toBeVisible()
    await expect(
      app.button('Coffee: 35.00 of 40.00 EUR, After 4.00 EUR of refunds, 5.00 EUR left, going fast'),
    ).toBeVisible()
    await expectAccessible(page)

    Object.assign(service, { today: '2027-03-16', isDown: true })
    await page.clock.fastForward('24:00:00')
    await expect(vitamins).not.toBeChecked()
    await expect(app.button(/^Porto, Old forecast from .*15/)).toBeVisible()
    service.isDown = false
    await page.reload()
    await expect(app.button(/^Porto, \d+°, (?!Old)/)).toBeVisible()
    expect(app.asks).toHaveLength(3)
    expect(JSON.stringify(app.asks)).not.toContain('Dentist')
  })
})
