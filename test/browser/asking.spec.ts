import { readFileSync } from 'node:fs'
import { gate } from '../support/fakeProvider'
import { chooseFile } from './support/chooseFile'
import { expectAccessible } from './support/expectAccessible'
import { limitDisk } from './support/limitDisk'
import { expect, test } from './support/test'

test.use({ viewport: { width: 320, height: 700 } })

test('an answer builds itself in place, and a thread outlasts failures and restarts', async ({ page, app, model }) => {
  const [words, figures] = [gate(), gate()]
  const opening = '{"title":"Tides","ui":[{"text":"High water '
  model.script({
    chunks: [opening, words, 'is at noon."},{"chart":"bar","series":[["Noon",9', figures, '50]]},{"hologram":1}]}'],
  })
  await app.start()
  await expect(app.screen.getByText('Ask anything — the answer comes back as a screen.')).toBeVisible()

  await test.step('a Home that overflows leaves the ask bar whole', async () => {
    await page.setViewportSize({ width: 320, height: 400 })
    await expect(app.button('Send')).toBeInViewport({ ratio: 1 })
    const [send, tab] = [await app.button('Send').boundingBox(), await app.tab('Home').boundingBox()]
    expect(send!.y + send!.height).toBeLessThan(tab!.y)
    await page.setViewportSize({ width: 320, height: 700 })
  })

  await test.step('streaming', async () => {
    await app.field('Question').fill('まんちょう')
    await app.field('Question').dispatchEvent('keydown', { key: 'Enter', keyCode: 229 })
    await app.field('Question').fill('When is high tide?')
    await app.button('Send').dblclick()
    const text = page.getByTestId('kit-text')
    await expect(text).toHaveText('High water')
    await expect(page.getByLabel('Question')).toBeFocused()
    const drawn = (await text.elementHandle())!
    const { y } = (await drawn.boundingBox())!
    words.open()
    await expect(text).toHaveText('High water is at noon.')
    await expect(page.getByTestId('skeleton')).toBeVisible()
    await expect(page.getByTestId('kit-chart')).toHaveCount(0)
    figures.open()
    await expect(app.screen.getByText('1 part of this answer could not be shown.')).toBeVisible()
    await expect(page.getByTestId('kit-chart')).toContainText('950')
    await expect(app.screen.getByText('Your screen is ready')).toHaveAttribute('aria-live', 'polite')
    expect(await drawn.boundingBox()).toMatchObject({ y })
    expect(app.asks).toHaveLength(1)
    await app.button('Show working').click()
    await expect(app.screen.getByText('What was sent')).toBeInViewport()
    await expectAccessible(page)
  })

  await test.step('a restart in mid-answer', async () => {
    const pause = gate()
    model.script({ chunks: ['{"title":"Half","ui":[', pause, '{"text":"At six."}]}'] })
    await app.ask('And low tide?')
    await app.screen.getByText('Half').waitFor()
    await page.reload()
    await expect(app.screen.getByText('Half')).toBeInViewport()
    pause.open()
    await expect(app.screen.getByText('At six.')).toBeInViewport()
    await app.goTo('Home')
    await app.button(/^When is high tide/).click()
    await expect(app.screen.getByText('At six.')).toBeInViewport()
    await app.button('Earlier').click()
    await expect(app.screen.getByTestId('turn').filter({ hasNotText: 'And low tide?' }).last()).toBeInViewport()
  })

  await test.step('a first question that gets a 500', async () => {
    await app.goTo('Home')
    await page.route('**/v1/ask', (route) => route.fulfill({ status: 500 }), { times: 1 })
    await app.ask('Is it safe to swim?')
    await app.button('Retry').waitFor()
    await app.goTo('Home')
    await expectAccessible(page)
    await app.button(/^Is it safe to swim.*Failed/).click()
    await app.button('Retry').click()
    await app.button('Save screen').waitFor()
    await app.goTo('Home')
    await expect(app.button('Options')).toHaveCount(2)
    await expect(app.screen.getByText('Failed')).toHaveCount(0)
  })

  await test.step('search, rename, delete and undo', async () => {
    await page.getByRole('searchbox').fill('NOON low')
    await expect(app.button('Options')).toHaveCount(1)
    await app.button('Options').click()
    await app.field('Name').fill('Beach day')
    await app.button('Rename').click()
    await app.button('Options').click()
    await app.button('Delete').click()
    await expect(app.screen.getByText('Nothing found')).toBeVisible()
    await app.button('Undo').click()
    await expect(app.button(/^Beach day/)).toBeVisible()
  })
})

test('a long question with a photo outlasts the prompt, a 401 and a restart', async ({ page, app, relay, context }) => {
  const question = 'Is it ripe? '.repeat(75).trim()
  const photo = readFileSync(new URL('../../app/assets/photos/food-coffee.jpg', import.meta.url))
  async function attach() {
    await app.button('Attach photo').click()
    await chooseFile(app.button('Choose photo'), 'photo.jpg', photo)
    await app.button('Remove photo').waitFor()
  }
  const email = await app.start()

  await context.setOffline(true)
  await expect(app.screen.getByText('Offline — saved screens and records still work.')).toBeVisible()
  await context.setOffline(false)
  await app.field('Question').fill('😀'.repeat(4001))
  await expect(app.screen.getByText('Too long: 4,001 / 4,000')).toBeVisible()
  await expect(app.button('Send')).toBeDisabled()

  await attach()
  await app.ask('What is this?')
  await app.button('Cancel').click()
  await app.button('Send').click()
  await app.button('Send without').click()
  await app.button('Save screen').waitFor()
  expect(app.asks.map(({ photo }) => photo)).toEqual([undefined])

  await relay.sql('delete from sessions')
  await attach()
  await app.ask(question)
  await app.button('Allow').click()
  await app.button('Send link').click()
  await app.field('Code').waitFor()
  await expect(page).toHaveURL(/thread/)
  const mailTab = await context.newPage()
  await mailTab.goto(relay.inbox.latest(email).link)
  await mailTab.getByText('Already open in another tab').waitFor()
  await mailTab.close()
  await expect(app.field('Question')).toHaveValue(question)
  await expect(page).toHaveURL(/thread/)
  await page.reload()
  await app.button('Remove photo').waitFor()
  await app.button('Send').click()
  await expect(app.field('Question')).toHaveValue('')
  await expect.poll(() => app.asks[2]).toMatchObject({ question, photo: app.asks[1].photo })
})

test('a reply that stops short is marked as unfinished, and it and a plain one have Retry', async ({
  page,
  app,
  model,
}) => {
  model.script(
    { reply: '{"title":"Dose","ui":[{"text":"Three steps."},{"card":"Step 1"},' },
    { reply: '{"title":"Dose","ui":[{"text":"The dose is' },
    { reply: 'Ask a pharmacist.' },
    { reply: { title: 'Dose', ui: [{ text: 'One tablet.' }] } },
  )
  const newest = app.screen.getByTestId('turn').filter({ has: page.getByRole('button', { name: 'Retry' }) })
  const disk = await limitDisk(page)
  await app.start()

  await test.step('a question that cannot be stored leads back to Home, with its words', async () => {
    await app.field('Question').fill('語'.repeat(4000))
    await disk.fill()
    await app.button('Send').click()
    await expect(page.getByRole('status')).toContainText("so it wasn't sent")
    await expect(app.field('Question')).toHaveValue('語'.repeat(4000))
    expect(app.asks).toEqual([])
    await disk.free()
  })

  await app.ask('What is the dose?')
  await expect(newest).toContainText(/Three steps.*Step 1.*unfinished/)
  await expect(app.button('Save screen')).toHaveCount(0)
  await expectAccessible(page)
  await page.reload()
  await expect(newest).toContainText(/Three steps.*Step 1.*unfinished/)

  await app.button('Retry').click()
  await expect(newest).toContainText(/The dose is.*unfinished/)
  await app.button('Retry').click()
  await expect(newest).toContainText(/Ask a pharmacist.*isn't a screen/)
  await app.button('Retry').click()
  await expect(app.screen.getByText('One tablet.')).toBeInViewport()
  await expect(app.button('Retry')).toHaveCount(0)
  expect(JSON.stringify(model.requests.at(-1)?.messages)).not.toMatch(/Step 1|dose is|pharmacist/)

  await test.step('a follow-up that cannot be stored gives way to the answer before it', async () => {
    await app.field('Question').fill('語'.repeat(4000))
    await disk.fill()
    await app.button('Send').click()
    await expect(page.getByRole('status')).toContainText("so it wasn't sent")
    await expect(page.getByTestId('skeleton')).toHaveCount(0)
    await expect(app.screen.getByText('One tablet.')).toBeInViewport()
    await expect(app.field('Question')).toHaveValue('語'.repeat(4000))
  })
})
