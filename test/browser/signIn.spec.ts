import { newEmail } from '../support/relayClient'
import { expect, test } from './support/test'

test('a link that a mail scanner opened first still signs in, and only once', async ({ page, app, relay, browser }) => {
  const email = newEmail()
  await page.goto('/')
  await app.field('Email').fill(`  ${email.toUpperCase()} `)
  await app.button('Send link').click()
  await app.field('Code').waitFor()
  const { link, code } = relay.inbox.latest(email)

  const scanner = await browser.newPage()
  await scanner.goto(link)
  await expect(scanner.getByText('Enter the address that this link was sent to.')).toBeVisible()
  await scanner.close()

  await page.goto(link)
  await expect(page.getByRole('heading', { name: 'Choose what to share' })).toBeVisible()
  expect(page.url()).not.toContain(code)
  expect((await relay.call('POST', '/v1/auth/email/verify', { body: { email, code } })).status).toBe(401)
})

test('mistakes are explained, consent starts off and names the providers, and later launches go to Home', async ({
  page,
  app,
  relay,
}) => {
  await page.goto('/')
  await app.field('Email').fill('nobody')
  await app.button('Send link').click()
  await expect(page.getByRole('alert')).toHaveText('Enter an address such as name@example.com.')

  const email = newEmail()
  await app.field('Email').fill(email)
  await app.button('Send link').click()
  await app.field('Code').waitFor()
  const { code } = relay.inbox.latest(email)
  await page.reload()
  await expect(app.field('Email')).toHaveValue(email)
  await expect(app.field('Code')).toBeVisible()
  await app.button('Send link').click()
  await page.getByText('We sent a link').waitFor()
  await app.field('Code').fill(code.replace(/^./, (digit) => String((Number(digit) + 1) % 10)))
  await app.button('Sign in').click()
  await expect(page.getByRole('alert')).toContainText('That code is wrong')
  await app.field('Code').fill(`${code.slice(0, 4)} ${code.slice(4)}`)
  await app.button('Sign in').click()

  await expect(page.getByText(/to Fake model, or to Spare model/)).toBeVisible()
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(7)
  await app.consent(['Questions and conversation'])
  await page.reload()
  await expect(app.tab('Home')).toHaveAttribute('aria-selected', 'true')
})
