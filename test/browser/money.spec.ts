import { readFileSync } from 'node:fs'
import { sampleRates } from '../../dev/relay/sampleRates'
import { chooseFile } from './support/chooseFile'
import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

const trip = `Date,Title,Amount,Currency,Category
2027-01-02,Hotel Lisboa,300.00,EUR,Travel
2027-01-05,Ferry,50.00,EUR,Travel
2027-01-06,Mint tea,40.00,MAD,Travel
2027-01-07,Plant stall,150.00,GBP,Garden`

const fixings = new Map([
  ['2026-12-31', { GBP: 0.8 }],
  ['2027-01-05', { GBP: 0.9 }],
])
test.use({ locale: 'en-GB', relayOptions: { rates: { ...sampleRates, read: async () => fixings } } })

const ui = [
  { card: 'ASOS', spending: '2026', payee: 'asos' },
  { chart: 'bar', spending: 'last-year', by: 'payee', top: 5, except: 'Housing|Bills' },
  { chart: 'bar', title: 'In and out', spending: 'last-year', of: 'net', by: 'month', split: 'kind' },
  { table: [], title: 'Subscriptions', spending: 'all', recurring: true, category: 'Subscriptions' },
  { card: 'The trip', spending: 'this-month', category: 'Travel', in: 'GBP' },
  { chart: 'bar', title: 'Garden', spending: 'this-month', category: 'Garden', budget: true },
]

test('a household asks where its money goes, sets a budget, and converts a trip offline', async ({
  app,
  page,
  model,
  context,
}) => {
  await page.clock.setFixedTime(new Date('2027-01-08T12:00:00Z'))
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  const rateRequests: unknown[] = []
  page.on('request', (request) => {
    const [, table] = request.url().split('/v1/rates/')
    if (table) rateRequests.push([table, request.headers().authorization])
  })
  model.script({ reply: { title: 'Your money', ui } })
  await app.start()
  await app.goTo('Records')
  const statements = ['current-account', 'credit-card'].map((name) =>
    readFileSync(`test/fixtures/household/${name}.csv`),
  )
  for (const file of [...statements, trip]) {
    await chooseFile(app.button(/^Import(?! \d)/), 'statement.csv', file)
    await app.button(/^Import \d/).click()
    await expect(page).toHaveURL(/records/)
  }
  await app.goTo('Home')
  await app.ask('Where does my money go?')
  await app.button('Save screen').waitFor()

  await app.button('Set a budget').click()
  await app.button('Save budget').click()
  await expect(page.getByText('Enter an amount.')).toBeVisible()
  await page.getByLabel('Amount a month').fill('310')
  await app.button('Save budget').click()
  await expect(app.button('Garden: 150.00 of 310.00 GBP, 160.00 GBP left, going fast')).toBeVisible()
  await expectAccessible(page)
  await context.setOffline(true)
  await app.button('Go back').click()
  await app.button(/^Refresh/).click()

  const said = [
    '666.43 GBP',
    'After 775.95 GBP of refunds',
    'Most went to',
    'of your income',
    'Netflix went up, adding 24.00 GBP a year',
    '≈ 285.00 GBP',
    'Not converted, and not included: 40.00 MAD',
    'That is 6.67 GBP a day for 24 days. An even pace would be 80.00 GBP by today.',
  ]
  for (const words of said) await expect(app.screen).toContainText(words)
  await expectAccessible(page)
  await app.button(/^Copy/).click()
  const copied = await page.evaluate(() => navigator.clipboard.readText())
  for (const words of said) expect(copied).toContain(words)
  expect(rateRequests).toEqual([['all', undefined]])

  const behind = [
    [/^666.43 GBP, show records/, /666.43 GBP/],
    [/^Netflix: 155.88 GBP/, /169.86 GBP.*14 entries/],
    [/285.00 GBP, show records/, /350.00 EUR.*2 entries/],
  ] as const
  for (const [figure, total] of behind) {
    await app.button(figure).click()
    await expect(page.getByRole('group', { name: 'Total' })).toContainText(total)
    await expect(page.getByText(/records have changed/)).toHaveCount(0)
    await app.button('Go back').click()
  }
})
