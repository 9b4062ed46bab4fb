import { knowledgeSamples } from '../../dev/relay/scriptedModel/knowledgeSamples'
import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

test.use({ permissions: ['clipboard-read', 'clipboard-write'], viewport: { width: 320, height: 640 } })

const mortgage = knowledgeSamples.find(({ question }) => question.includes('mortgage'))
const planes = ['A320', 'B737', 'A330', 'B747', 'A350', 'B777', 'A380', 'B787']

test('a mortgage’s curves follow the calculator that comes after them, also saved and offline', async ({
  page,
  context,
  app,
  model,
}) => {
  const [calculator, chart] = mortgage.ui('2027-03-01')
  const bars = { chart: 'bar', series: planes.map((name, i) => [name, 180 + i]) }
  model.script({ reply: { title: 'Mortgage', ui: [chart, { ...calculator, plot: 'n' }, bars] } })
  const curves = app.screen.getByRole('slider', { name: /line chart/ })
  const expectEnd = async (years, interest, loan) => {
    const reading = `${years} years: Balance 0.00 EUR, Interest paid ${interest} EUR, Principal paid ${loan} EUR`
    await expect(curves).toHaveAttribute('aria-valuemax', String(years + 1))
    await curves.press('End')
    await expect(curves).toHaveAttribute('aria-valuetext', reading)
    return reading
  }

  await app.start()
  await app.ask(mortgage.question)
  await expectEnd(25, '175,053.16', '300,000.00')
  for (const name of planes) await expect(app.screen.getByText(name, { exact: true })).toBeVisible()

  await app.screen.getByRole('slider', { name: 'Term' }).fill('30')
  await app.field('Loan').fill('200000')
  await app.field('Interest rate').fill('6')
  await expect(app.field('Term')).toHaveValue('30')
  await expect(app.screen.getByRole('slider', { name: 'Loan' })).toHaveValue('200000')
  await expect(app.screen.getByTestId('kit-calculator')).toContainText('Each month1,199.10 EUR')
  await expect(app.screen.getByRole('img', { name: /Term 40: Each month 1,100.43 EUR/ })).toBeVisible()
  await expectEnd(30, '231,676.38', '200,000.00')
  await expectAccessible(page)

  await app.button('Save screen').click()
  await expect(page.getByText('Screen saved')).toBeVisible()
  await page.reload()
  await app.goTo('Saved')
  await expect(page.locator('g[clip-path] path:visible')).toHaveCount(3)
  await context.setOffline(true)
  await app.button(/^Mortgage/).click()
  await expectEnd(30, '231,676.38', '200,000.00')
  await app.screen.getByRole('slider', { name: 'Interest rate' }).press('Home')
  const reading = await expectEnd(30, '0.00', '200,000.00')
  await app.button('Copy as text').click()
  await expect(page.getByText('Copied')).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(reading)
})
