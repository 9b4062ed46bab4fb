import { readFileSync } from 'node:fs'
import { chooseFile } from './support/chooseFile'
import { downloadFrom } from './support/downloadFrom'
import { expectAccessible } from './support/expectAccessible'
import { limitDisk } from './support/limitDisk'
import { monthTotal } from './support/monthTotal'
import { expect, test } from './support/test'

const statement = Buffer.from(
  `Kontoauszug
Datum;Empfänger;Verwendungszweck;Betrag;Saldo
03/01/2026;Bäckerei Müller;Frühstück;-3,50;996,50
03/01/2026;Bäckerei Müller;Frühstück;-3,50;993,00
03/02/2026;Werk AG;Gehalt;2.000,00;2.993,00
offen;Buchladen;Bücher;-20,00;
03/05/2026;Hausverwaltung;=Miete;-1.250,00;1.743,00
`,
  'latin1',
)

test('a statement is previewed, imported offline, undone, imported once more, and exported', async ({
  page,
  app,
  context,
}) => {
  const summary = page.getByRole('group', { name: 'Summary' })
  const choose = (name: string) => page.getByRole('radio', { name }).click()
  await app.start()
  await app.goTo('Records')
  await context.setOffline(true)

  await chooseFile(app.button('Import CSV'), 'bank.csv', statement)
  await expect(summary).toContainText('1 Mar to 5 Mar 2026')
  await expect(page.getByRole('radiogroup')).toHaveCount(2)
  await choose('Day first')
  await choose('EUR')
  await expect(summary).toContainText(/3 Jan to 3 May 2026\s*Money out\s*1,257.00 EUR\s*Money in\s*2,000.00 EUR/)
  await expectAccessible(page)
  await app.button('Default currency: EUR').scrollIntoViewIfNeeded()
  await expect(page.getByText('Row 6: Unreadable date')).toBeVisible()
  await app.button('Import 4 records').click()
  await app.button(/^Go to \w+ 2026/).click()
  await expect(monthTotal(page, '1,250.00 EUR')).toBeVisible()
  await app.button('Undo').click()
  await expect(page.getByText('No spending yet')).toBeVisible()

  await chooseFile(app.button('Import CSV'), 'bank.csv', statement)
  await choose('EUR')
  await app.button('Title: Empfänger').click()
  await choose('Verwendungszweck')
  await app.button('Import 4 records').click()
  await expect(page.getByText('Imported 4 records')).toBeVisible()

  const exported = await downloadFrom(app.button('Export CSV'))
  expect(exported.bytes.toString()).toContain(`spending,2026-03-01,Frühstück,3.50,EUR`)
  expect(exported.bytes.toString()).toContain(`,"'=Miete`)
  for (const again of [statement, exported.bytes]) {
    await chooseFile(app.button('Import CSV'), 'again.csv', again)
    await expect(summary).toContainText(/Already imported\s*4/)
    await expect(app.button('Nothing to import')).toBeDisabled()
    await app.button('Go back').click()
  }
})

test('rows are left out, put back and given another kind, and Undo asks before it loses an edit', async ({
  page,
  app,
}) => {
  const household = (name: string) => readFileSync(new URL(`../fixtures/household/${name}.csv`, import.meta.url))
  await app.start()
  await app.goTo('Records')
  await chooseFile(app.button('Import CSV'), 'card.csv', household('credit-card'))
  await app.button(/^Import \d/).click()
  await chooseFile(app.button('Import CSV'), 'bank.csv', household('current-account'))
  await expect(app.button('Account: Bank account (new)')).toBeVisible()

  await app.button(/^Income, /).click()
  await app.button(/^Flatmate/).click()
  await expectAccessible(page)
  await page.getByRole('radio', { name: /^Refund/ }).click()
  await app.button('Refunds').click()
  await app.button(/^Flatmate/).click()
  await app.button('Leave out').click()
  await app.button(/^Row 540: Left out by you/).click()
  await app.button('Put back').click()
  await expectAccessible(page)
  await app.button('Go back').click()
  await app.button('Refunds, 206.00 GBP, 1 record').click()
  await app.button(/^Import \d/).click()

  const search = page.getByRole('searchbox')
  await search.fill('hartley')
  await app
    .button(/^Hartley/)
    .first()
    .click()
  await page.getByRole('textbox', { name: 'Title' }).fill('The flat')
  await app.button('Save').click()
  await search.fill('')
  await app.button('Undo').click()
  await expect(page.getByRole('dialog')).toContainText('You have edited 1 record')
  await app.button('Undo import').click()
  await expect(page.getByText('Import undone')).toBeVisible()
})

test('earlier imports are offered for review once, and change only when that is applied', async ({ page, app }) => {
  await app.start()
  await app.goTo('Records')
  await chooseFile(
    app.button('Import CSV'),
    'old.csv',
    readFileSync(new URL('../fixtures/released/export.csv', import.meta.url)),
  )
  await app.button('Import 12 records').click()
  await app.button('Dismiss').click()
  await app.button('Review').click()
  await expect(page.getByText('Spending falls by 200.00 GBP')).toBeVisible()
  await page.getByRole('checkbox', { name: /^Homestead/ }).click()
  await expectAccessible(page)
  await app.button('Update 6 records').click()
  await expect(page.getByText('Earlier imports updated')).toBeVisible()
  await expect(page).toHaveURL(/\/records$/)

  await page.reload()
  await expect(app.button('Import CSV')).toBeVisible()
  await expect(page.getByText('Review earlier imports')).toBeHidden()
  await page.getByRole('searchbox').fill('sumup')
  await expect(app.button(/^Blue Door Cafe/)).toBeVisible()
})

test('a workbook is refused, and an import onto a full disk stores nothing until there is room', async ({
  page,
  app,
}) => {
  const disk = await limitDisk(page)
  await app.start()
  await app.goTo('Records')
  await chooseFile(app.button('Import CSV'), 'bank.xlsx', 'PK\x03\x04')
  await expect(page.getByRole('alert')).toContainText('This is not a CSV file')
  await chooseFile(
    app.button('Choose a file'),
    'bank.csv',
    `Date,Title,Amount\n${'2026-03-14,Tea,-€1.00\n'.repeat(500)}`,
  )

  await disk.fill()
  await app.button('Import 500 records').click()
  await expect(page.getByRole('alert')).toContainText('nothing was stored')
  await disk.free()
  await app.button('Import 500 records').click()
  await expect(page.getByText('Imported 500 records')).toBeVisible()

  // The list changes behind the editor, and must still draw only the rows near the window.
  await app.button('Go to March 2026').click()
  await app.button(/^Tea/).first().click()
  await page.emulateMedia({ colorScheme: 'dark' })
  await app.button('Delete').click()
  await expect(monthTotal(page, '499.00 EUR')).toBeVisible()
  expect(await app.button(/^Tea/).count()).toBeLessThan(50)
  await expect(app.screen).toHaveCSS('background-color', 'rgb(14, 15, 18)')
  await expect(page.getByText('Tea', { exact: true }).first()).toHaveCSS('color', 'rgb(243, 243, 241)')

  await page.getByRole('searchbox').hover()
  await page.mouse.wheel(0, 2000)
  await expect(page.getByRole('searchbox')).not.toBeInViewport()
  await app.tab('Records').click()
  await expect(page.getByRole('searchbox')).toBeInViewport()
})
