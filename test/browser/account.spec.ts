import { gate } from '../support/fakeProvider'
import { expect, test } from './support/test'

test.use({ relayOptions: { signUp: ['@example.com'], limits: { mailsPerAddress: 2 } } })

test('each refusal gives its true reason, and a link gets past a locked code', async ({ page, app, relay }) => {
  const alert = (text: string) => expect(page.getByText(text)).toBeVisible()
  await page.goto('/')
  await app.field('Email').fill('ana@example.net')
  await app.button('Send link').click()
  await app.field('Code').waitFor()
  await app.field('Code').fill(relay.inbox.latest('ana@example.net').code)
  await app.button('Sign in').click()
  await alert('This server is by invitation.')

  const email = 'ana@example.com'
  for (let mails = 0; mails < 2; mails++) await relay.call('POST', '/v1/auth/email', { body: { email } })
  for (const code of '12345') await relay.call('POST', '/v1/auth/email/verify', { body: { email, code } })
  await app.field('Email').fill(email)
  await app.button('Send link').click()
  await alert('too many sign-in emails')
  await app.field('Code').fill(relay.inbox.latest(email).code)
  await app.button('Sign in').click()
  await alert('Too many wrong codes were tried.')
  await page.goto(relay.inbox.latest(email).link)
  await app.consent(['Questions and conversation'])

  await app.ask('Hello')
  await expect(app.button('Save screen')).toBeEnabled()
  await relay.sql('update token_usage set tokens = 9500000')
  await app.ask('And again')
  await expect(app.screen.getByText("You've used your share")).toBeVisible()
})

test('signing out and deleting the account both finish after the connection is lost', async ({ page, app, relay }) => {
  const email = await app.start()
  await app.ask('Hello')
  await expect(app.button('Save screen')).toBeEnabled()
  await app.goTo('Home')
  await app.button('Options').click()
  await app.button('Delete').click()
  await app.button('Undo').waitFor()
  await app.goTo('Settings')
  await expect(app.screen).toContainText(/Sign out.*Signing out deletes nothing.*Delete account/)
  await page.context().setOffline(true)
  await app.button('Sign out').click()
  await app.button('Sign out anyway').click()
  await app.field('Email').waitFor()
  expect(await relay.sql('table sessions')).toHaveLength(1)
  await page.context().setOffline(false)
  await expect.poll(() => relay.sql('table sessions')).toEqual([])
  // Waiting for it to go would pass once its time was up.
  expect(await app.button('Undo').count()).toBe(0)

  const held = gate()
  let repliesToLose = 1
  await page.route('**/v1/account', async (route) => {
    await held
    const response = await route.fetch()
    await (repliesToLose-- > 0 ? route.abort() : route.fulfill({ response }))
  })
  async function deleteAccount() {
    await app.goTo('Settings')
    await app.button('Delete account').click()
    await app.button('Delete').click()
  }

  await app.signIn(email)
  await deleteAccount()
  await expect(app.button('Cancel')).toBeDisabled()
  await page.keyboard.press('Escape')
  await expect(app.button('Close')).toBeDisabled()
  held.open()
  await expect(page.getByText('Account deleted')).toBeVisible()

  repliesToLose = Infinity
  await app.signIn()
  await app.consent([])
  await deleteAccount()
  await expect(page.getByText("We can't tell yet whether your account was deleted.")).toBeVisible()
  await page.reload()
  await expect(page.getByText('Account deleted')).toBeVisible()
  await expect(app.field('Email')).toBeVisible()
  expect(await relay.sql('table users')).toEqual([])
})
