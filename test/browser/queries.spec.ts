import { chooseFile } from './support/chooseFile'
import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

const statement = `Date,Title,Amount,Currency,Category
2026-12-03,Tesco,120.00,GBP,Groceries
2026-12-08,Aldi,20.20,GBP,Groceries
2026-12-23,Waitrose,210.00,GBP,Groceries
2026-12-05,Lidl Porto,10.00,EUR,Groceries
2027-01-02,Tesco,85.00,GBP,Groceries
2027-01-04,Lidl Porto,24.50,EUR,Groceries
2027-01-01,Rent,800.00,GBP,Housing
2027-01-03,Rentokil,120.00,GBP,Other
2027-01-05,Train,40.00,GBP,Transport
2027-01-05,Cinema,20.00,GBP,Leisure
2027-01-06,Chemist,10.00,GBP,Health
2027-01-07,Flat white,5.00,GBP,Coffee`

const ui = [
  { card: 'Groceries', spending: 'this-month', category: 'Groceries', vs: 'last-month' },
  { card: 'Day to day', spending: 'this-month', currency: 'GBP', except: 'Rent|Yachts', per: 'day' },
  { chart: 'pie', spending: 'this-month', currency: 'GBP' },
  { table: [], title: 'Large ones', spending: 'last-30-days', min: 200 },
  { table: [], title: 'Long ago', spending: '2020' },
]

test('the device words the answer, copies it as shown, and opens the records that it counted', async ({
  app,
  page,
  model,
  context,
}) => {
  await page.clock.setFixedTime(new Date('2027-01-08T12:00:00Z'))
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  model.script({ reply: { title: 'This month', ui } })
  await app.start()
  await app.goTo('Records')
  await chooseFile(app.button(/^Import/), 'spending.csv', statement)
  await app.button('Import 12 records').click()
  await expect(page.getByText('Imported 12 records')).toBeVisible()
  await app.goTo('Home')
  await app.ask('Am I spending less on groceries?')
  await app.button('Save screen').waitFor()

  const said = [
    '55.20 GBP less than by this day in December',
    '14.50 EUR more than by this day in December',
    '280.00 GBP in all, over 8 days',
    'You have no category or payee called “Yachts”',
    '1,010.00 GBP',
    'No spending records from 1 Jan to 31 Dec 2020',
  ]
  for (const words of said) await expect(app.screen).toContainText(words)
  await expect(app.button(/^Other: 120.00 GBP/)).toBeVisible()
  await expect(app.button(/^2 more: 15.00 GBP/)).toBeVisible()
  await expectAccessible(page)
  await app.button(/^Copy/).click()
  const copied = await page.evaluate(() => navigator.clipboard.readText())
  for (const words of said) expect(copied).toContain(words)

  const changed = page.getByText('Your records have changed since this figure')
  await app.button('85.00 GBP, show records').click()
  await expect(app.button(/^Tesco, /)).toHaveCount(1)
  await expect(changed).toBeHidden()
  await app.button(/^Tesco, /).click()
  await app.field('Amount').fill('58.00')
  await app.button('Save').click()
  await expect(page.getByRole('group', { name: 'Total', exact: true })).toContainText('58.00 GBP')
  await expect(changed).toBeVisible()
  await app.button('Go back').click()
  await expect(page).toHaveURL(/\/thread\//)

  // It also answers by itself while a question is typed: offline, and without moving the bar.
  await context.setOffline(true)
  const place = await app.button('Send').boundingBox()
  await app.field('Question').fill('tesco last mon')
  const offer = app.button('Tesco, 120.00 GBP, December 2026')
  await expect(offer).toBeVisible()
  expect(await app.button('Send').boundingBox()).toEqual(place)
  await expectAccessible(page)
  await app.field('Question').fill('tesco last month not online')
  await expect(offer).toBeHidden()
  await app.field('Question').fill('tesco last month')
  await offer.click()
  await expect(page.getByTestId('turn').filter({ hasText: 'tesco last month' })).toContainText('120.00 GBP')
  await expect(app.field('Question')).toHaveValue('')
  expect(app.asks).toHaveLength(1)
})
