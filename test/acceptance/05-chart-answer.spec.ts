import { chooseFile } from '../browser/support/chooseFile'
import { expectAccessible } from '../browser/support/expectAccessible'
import { expect, test } from '../browser/support/test'
import { madeUpSpending } from '../support/madeUpSpending'

const question = 'chart my spending by category'
const chart = (kind: string, more = {}) => ({
  reply: { title: 'Your spending', ui: [{ chart: kind, spending: 'all', by: 'category', ...more }] },
})

test('Check 5: Chart answer', async ({ app, page, model }) => {
  const spent = { Rent: '640.00', Food: '12.50', Travel: '3.20' }
  model.script(chart('pie'))
  await app.start('Saved records')
  await app.goTo('Records')
  for (const [Category, Amount] of Object.entries(spent))
    await app.addRecord({ Title: 'Paid', Amount, Currency: 'EUR', Category })

  await app.goTo('Home')
  await app.ask(question)

  await expect(app.button(/^\w+: [\d.]+ EUR/)).toHaveCount(3)
  for (const [category, amount] of Object.entries(spent))
    await expect(app.button(new RegExp(`^${category}: ${amount} EUR`))).toBeVisible()

  await app.button('655.70 EUR, show records').click()
  await expect(page.getByRole('group', { name: 'Total', exact: true })).toContainText('655.70 EUR')
  await expect(app.button(/^Paid, /)).toHaveCount(3)
  await expectAccessible(page)
})

test('Check 5: Chart answer, from 5,000 unshared records, when the model types wrong numbers', async ({
  app,
  page,
  model,
}) => {
  const all = madeUpSpending(5000, '2026-12-31', 700)
  const sums = new Map<string, number>()
  for (const { category, currency, amount } of all)
    sums.set(`${category}|${currency}`, (sums.get(`${category}|${currency}`) ?? 0) + amount)
  const figureOf = (key: string) => {
    const currency = key.slice(-3)
    return `${(sums.get(key)! / 100).toLocaleString('en-US', { minimumFractionDigits: currency === 'JPY' ? 0 : 2 })} ${currency}`
  }
  const lines = all.map((each) => [each.date, each.title, (each.amount / 100).toFixed(2), each.currency, each.category])

  model.script(chart('bar', { series: [['Groceries', 424_242]] }))
  await app.start()
  await app.goTo('Records')
  await chooseFile(
    app.button('Import CSV'),
    'spending.csv',
    ['Date,Title,Amount,Currency,Category', ...lines].join('\n'),
  )
  await app.button('Import 5,000 records').click()
  await expect(page.getByText('Imported 5,000 records')).toBeVisible()
  await app.goTo('Home')
  await app.ask(question)
  await app.button('Save screen').waitFor()

  const bars = app.button(/^[\w ]+: [\d,.]+ [A-Z]{3}/)
  await expect(bars).toHaveCount(sums.size)
  const names = await bars.evaluateAll((each) => each.map(({ ariaLabel }) => /^.*? [A-Z]{3}/.exec(ariaLabel!)![0]))
  expect(names.sort()).toEqual([...sums.keys()].map((key) => `${key.slice(0, -4)}: ${figureOf(key)}`).sort())
  expect(app.asks[0].records).toEqual({ status: 'off' })

  await test.step('the records behind a bar add up to it, and scroll to the oldest with few rows drawn', async () => {
    const figure = figureOf('Groceries|EUR')
    const behind = all.filter(({ category, currency }) => category === 'Groceries' && currency === 'EUR')
    const oldest = behind.reduce((a, b) => (b.date < a.date ? b : a))
    await app.button(new RegExp(`^Groceries: ${figure}`)).click()
    await expect(page.getByRole('group', { name: 'Total', exact: true })).toHaveText(
      `${figure}Total · ${behind.length} entries`,
    )

    await page.mouse.move(200, 300)
    await expect(async () => {
      await page.mouse.wheel(0, 30_000)
      const name = `${oldest.title}, Groceries, ${(oldest.amount / 100).toFixed(2)} EUR`
      await expect(page.getByRole('button', { name })).toBeInViewport({ timeout: 300 })
    }).toPass({ intervals: [50] })
    expect(await app.button(/, Groceries, /).count()).toBeLessThan(80)
  })
})
