import { pageFetcher } from '../../relay/adapters/reading/pageFetcher'
import { makePdf } from '../support/makePdf'
import { serve } from '../support/serve'
import { chooseFile } from './support/chooseFile'
import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

test.use({
  relayOptions: { fetchPage: pageFetcher({ alsoReach: ['127.0.0.1'] }) },
  permissions: ['clipboard-read', 'clipboard-write'],
})

const saying = (text: string) => ({ reply: { ui: [{ text }] } })

test('a long paste becomes a chip, asks before it goes, and is corrected in place', async ({ page, app, model }) => {
  const essay = Array.from(
    { length: 90 },
    (_, i) => `On day ${i + 1} we walked along the coast until the evening.`,
  ).join(' ')
  model.script({ reply: { ui: [{ draft: essay.replace('walked', 'rambled'), diff: true }] } })
  await app.start()
  await page.evaluate((text) => navigator.clipboard.writeText(text), essay)
  await app.field('Question').fill('Correct this, please')
  for (const name of ['Pasted text', 'Pasted text 2']) {
    await app.field('Question').press('ArrowLeft')
    await app.field('Question').press('ControlOrMeta+V')
    await app.button(`Remove ${name}`).waitFor()
  }
  await app.button('Remove Pasted text 2').click()
  await app.button(/^Open Pasted text,/).click()
  await expect(page.getByRole('dialog')).toContainText(essay)
  await expectAccessible(page)

  await page.reload()
  await expect(app.field('Question')).toHaveValue('Correct this, please')
  await app.button('Send').click()
  await expect(page.getByRole('dialog')).toContainText('Share files?')
  expect(app.asks).toEqual([])
  await app.button('Allow').click()
  await expect(app.screen).toContainText('1 change')
  expect(app.asks[0].attachments).toEqual([{ name: 'Pasted text', mediaType: 'text/plain', base64: btoa(essay) }])
})

test('a locked PDF loses nothing typed, and another is read as far as it can be, in follow-ups too', async ({
  page,
  app,
  model,
}) => {
  model.script(saying('The rent is 800 EUR.'), saying('Two months.'))
  await app.start('Files')
  await app.field('Question').fill('What is the rent?')
  await chooseFile(app.button('Attach file'), 'Empty.txt', '')
  await expect(page.getByText('“Empty.txt” is empty').first()).toBeVisible()
  await chooseFile(app.button('Attach file'), 'Locked.pdf', makePdf([['Secret']], { isLocked: true }))
  await app.button(/^Open Locked.pdf,/).waitFor()
  await app.button('Send').click()
  await page.getByText('“Locked.pdf” is locked with a password').first().waitFor()
  await expect(app.field('Question')).toHaveValue('What is the rent?')

  await chooseFile(app.button('Attach file'), 'Lease.pdf', makePdf([['Rent: 800'], { scan: true }, ['Deposit: 1600']]))
  await app.button(/^Open Lease.pdf,/).waitFor()
  await app.button('Send').click()
  await app.button('Save screen').waitFor()
  await expect(app.screen).toContainText('Not read in “Lease.pdf”, because scanned with no text: page 2.')
  await app.ask('And the deposit?')
  await app.button('Save screen').nth(1).waitFor()
  expect(JSON.stringify(model.requests[1].messages)).toContain('Deposit: 1600')
  await app.button('Show working').last().click()
  await expect(app.screen).toContainText(/Files\s*Lease\.pdf/)
  await expectAccessible(page)
})

test('a typed link is read, and shows in the working and as a source', async ({ page, app, model }) => {
  const site = await serve((_, response) => response.end('<title>Quokkas</title><p>They live on Rottnest Island.'))
  const url = `${site.url}/quokkas`
  model.script({ toolCalls: [{ name: 'read_page', arguments: { url } }] }, saying('On Rottnest.'))
  await page.goto('/')
  await app.signIn()
  await expect(app.screen).toContainText('our server fetches it from that site')
  await app.consent(['Questions and conversation'])
  await app.ask(`Where do they live? ${url}`)
  await app.button('Show working').click().finally(site.close)
  expect(JSON.stringify(model.requests[1].messages)).toContain('They live on Rottnest Island.')
  await expect(app.screen).toContainText(`Read ${url}`)
  await expect(app.screen).toContainText(/Sources.*Quokkas/)
})
