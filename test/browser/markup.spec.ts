import { gate } from '../support/fakeProvider'
import { expect, test } from './support/test'

test.use({
  permissions: ['clipboard-read', 'clipboard-write'],
  viewport: { width: 320, height: 640 },
  serviceWorkers: 'allow',
})

const code = 'def half(n):\r\n\treturn n / 2  # **not** $bold$, and far too long for one line of a phone \n'
const rest = [
  {
    math: [
      ['Halve **both** sides', 'x=\\frac{7}{2}'],
      ['Broken', '\\frac{1'],
    ],
  },
  { code, lang: 'python' },
]

test('markup, maths and code stream in, copy cleanly, and open offline', async ({ page, context, app, model }) => {
  const more = gate()
  model.script({
    chunks: [
      '{"title":"Halves","ui":[{"text":"**It is about 3',
      more,
      `.5 kg**, or $\\\\sqrt{y}$. Call +44 20 7946 0958."},${JSON.stringify(rest).slice(1)}}`,
    ],
  })
  const copied = () => page.evaluate(() => navigator.clipboard.readText())
  await app.start()
  await app.ask('Half of seven?')
  await expect(page.getByTestId('kit-text')).toHaveText('It is about')
  more.open()
  await expect(page.getByText('It is about 3.5 kg', { exact: true })).toHaveCSS('font-weight', '600')
  for (const figure of ['3.5 kg', '+44 20 7946 0958'])
    await expect(page.getByText(figure, { exact: true })).toHaveCSS('white-space', 'nowrap')
  await expect(page.getByTestId('kit-math')).toContainText('\\frac{1')

  await page.getByTestId('kit-code').getByRole('button', { name: 'Copy' }).click()
  await expect(page.getByTestId('kit-code')).toContainText('Copied')
  expect(await copied()).toBe(code)
  await app.button('Copy as text').click()
  await expect
    .poll(copied)
    .toContain('It is about 3.5 kg, or √y. Call +44 20 7946 0958.\n\n1. Halve both sides\n   x = 7/2')
  await app.button('Save screen').click()

  const followUp = page.waitForRequest('**/v1/ask')
  await app.ask('And of nine?')
  expect((await followUp).postData()).toContain('frac{7}{2}')
  expect((await followUp).postData()).not.toContain('shapes')

  await page.evaluate(async () => void (await navigator.serviceWorker.ready))
  await context.setOffline(true)
  await page.goto('/saved')
  await expect(app.screen).toContainText('x = 7/2')
  await app.button(/^Halves/).click()
  await expect(page.getByRole('img', { name: 'x equals seven halves' })).toBeVisible()
  await expect(page.getByRole('img', { name: 'the square root of y' })).toBeVisible()
  await expect(page.getByText('return', { exact: true })).toHaveCSS('color', 'rgb(255, 143, 184)')
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0)
})
