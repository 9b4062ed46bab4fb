import type { Page } from '@playwright/test'
import { doubleClick } from './support/doubleClick'
import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

/** The names of the browser's stored files that hold this text. */
const filesHolding = (page: Page, text: string) =>
  page.evaluate(async (marker) => {
    const found: string[] = []
    const folders = [await navigator.storage.getDirectory()]
    for (const folder of folders)
      for await (const entry of folder.values())
        if (entry.kind === 'directory') folders.push(entry)
        else if ((await (await entry.getFile()).text()).includes(marker)) found.push(entry.name)
    return found
  }, text)

test('accounts on one device see nothing of each other, and signing out deletes nothing', async ({
  page,
  app,
  relay,
}) => {
  const first = await app.start()
  await app.ask('A question of the first account')
  await expect(app.screen.getByText('Hello there.')).toBeVisible()
  await app.goTo('Records')
  await app.addRecord({ Title: 'First coffee', Amount: '3', Currency: 'EUR' })
  await app.goTo('Settings')
  await expect(page.getByText(/first account|First coffee/)).toHaveCount(0)
  await app.field('Home town').fill('Porto')
  await page.getByRole('radio', { name: '°F' }).click()
  await app.button('Sign out').click()
  await expect.poll(() => relay.sql('select id from sessions')).toEqual([])

  await app.signIn()
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(0)
  await app.consent([])
  await app.goTo('Home')
  await expect(page.getByText('the answer comes back as a screen')).toBeVisible()
  await app.goTo('Records')
  await expect(page.getByText('No spending yet')).toBeVisible()
  await app.goTo('Settings')
  await expect(app.field('Home town')).toHaveValue('')
  await app.button('Sign out').click()

  await app.signIn(first)
  await app.goTo('Settings')
  await expect(app.field('Home town')).toHaveValue('Porto')
  await expect(page.getByRole('radio', { name: '°F' })).toBeChecked()
  await app.goTo('Records')
  await expect(app.screen.getByText('First coffee')).toBeVisible()
  await app.goTo('Home')
  await expect(app.screen.getByText('A question of the first account')).toBeVisible()
})

test('deleted conversations leave the files, and an account goes from the relay first', async ({
  page,
  app,
  relay,
}) => {
  const email = await app.start()
  await app.ask('Where do quokkas sleep')
  await app.button('Save screen').click()
  await app.goTo('Records')
  await app.addRecord({ Title: 'Marzipan', Amount: '3', Currency: 'EUR' })
  await app.goTo('Settings')
  expect(await filesHolding(page, 'quokkas')).not.toEqual([])

  await app.button('Delete account').click()
  await page.goBack()
  await expect(page.getByRole('dialog')).toBeHidden()
  await page.goForward()
  await expect(app.button('Delete account')).toBeInViewport()

  await doubleClick(app.button('Delete conversations'), app.button('Delete'))
  await expect(page.getByRole('dialog')).toContainText('1 conversation,')
  await app.button('Delete').click()
  await expect(page.getByText('Conversations deleted')).toBeVisible()
  expect(await filesHolding(page, 'quokkas')).toEqual([])

  await page.context().setOffline(true)
  await app.button('Delete account').click()
  await expect(page.getByRole('dialog')).toContainText('1 record, 1 saved screen and 0 conversations')
  await app.button('Delete').click()
  await expect(page.getByRole('alert')).toContainText("Nothing was deleted. Couldn't reach the server.")
  expect(await filesHolding(page, 'Marzipan')).not.toEqual([])

  await page.context().setOffline(false)
  await app.button('Delete').click()
  await app.field('Email').waitFor()
  expect(await relay.sql('select id from users')).toEqual([])
  expect(await filesHolding(page, 'Marzipan')).toEqual([])

  await app.signIn(email)
  await expect(page.getByRole('heading', { name: 'Choose what to share' })).toBeVisible()
})

test('a creator is credited once, and only after tracking is allowed', async ({ page, app, relay }) => {
  const calls: string[] = []
  page.on('request', (request) => request.url().endsWith('/v1/referral') && calls.push(request.url()))
  await page.setViewportSize({ width: 320, height: 640 })
  await page.goto('/?ref=slow-cooking')
  await app.field('Email').waitFor()
  await expectAccessible(page)
  await app.signIn()
  await app.toggle('Photos').waitFor()
  await expectAccessible(page)
  await app.consent(['Questions and conversation'])
  await app.goTo('Settings')
  await expectAccessible(page)
  const tracking = page.getByRole('switch', { name: 'Tracking' })

  await tracking.click()
  await app.button('Not now').click()
  await expect(tracking).toHaveAccessibleDescription(/^Not allowed/)
  expect(calls).toEqual([])

  await tracking.click()
  await app.button('Allow').click()
  await expect
    .poll(() => relay.sql('select code, platform from referrals'))
    .toEqual([{ code: 'slow-cooking', platform: 'web' }])

  await tracking.click()
  await tracking.click()
  await app.button('Allow').click()
  await app.button('Credits').click()
  await expect(app.screen.getByText('Starter film list')).toBeVisible()
  await expect(app.screen.getByText(/Romain Guy/).first()).toBeVisible()
  await expectAccessible(page)
  expect(calls).toHaveLength(1)
})

test('a second tab says so, and takes over once the first is closed', async ({ page, app, context }) => {
  await app.start()
  const second = await context.newPage()
  await second.goto('/')
  await expect(second.getByText('Already open in another tab')).toBeVisible()
  await page.close()
  await second.getByRole('button', { name: 'Try again' }).click()
  await expect(second.getByRole('tab', { name: 'Home' })).toBeVisible()
})
