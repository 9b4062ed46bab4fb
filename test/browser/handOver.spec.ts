import { downloadFrom } from './support/downloadFrom'
import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

test.use({ permissions: ['clipboard-read', 'clipboard-write'], viewport: { width: 320, height: 700 } })

const letter = 'We would like a quiet room, if you have one. '.repeat(40).trim()
const ui = [
  { agenda: ['2027-03-27', 'all-day Pack', '21:40-07:00 Night train, coach 4'], title: 'Vienna: day 1/2' },
  {
    table: ['Hotel', 'Price'],
    rows: [
      ['**Ring**', '140'],
      ['=Prater', '95'],
    ],
    title: 'Hotels',
  },
  {
    draft: [
      ['Short', 'Hello,\nis a **room** free?'],
      ['Long', letter],
    ],
    subject: 'Bed & breakfast',
  },
  { draft: [['To Sam', 'We leave on Saturday.']] },
]

test.beforeEach(async ({ app, page, model }) => {
  // Chromium has no share sheet on Linux. This one is closed by its user.
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => {
      document.body.dataset.shared = text
      throw new DOMException('Share cancelled', 'AbortError')
    }
  })
  model.script({ reply: { ui } })
  await app.start()
  await app.ask('Plan the trip')
  await app.button(/^Price|^Sort by Price/).click()
  await app.button('Save screen').click()
  await expect(page.getByText('Screen saved')).toBeVisible()
  await page.reload()
})

test('after a restart, a browser gives a calendar file, a sorted CSV and whole drafts', async ({ app, page }) => {
  const calendar = await downloadFrom(app.button('Add to calendar'))
  expect(calendar.name).toBe('Vienna day 1 2.ics')
  expect(String(calendar.bytes).match(/^(DTSTART|DTEND|SUMMARY).*/gm)).toEqual([
    ...['DTSTART;VALUE=DATE:20270327', 'DTEND;VALUE=DATE:20270328', 'SUMMARY:Pack'],
    ...['DTSTART:20270327T214000', 'DTEND:20270328T070000', 'SUMMARY:Night train\\, coach 4'],
  ])
  await expect(app.button('Calendar file downloaded')).toBeVisible()

  const table = await downloadFrom(app.button('Download CSV'))
  expect([table.name, String(table.bytes)]).toEqual([
    'Hotels.csv',
    `\uFEFFHotel,Price\r\n"'=Prater",95\r\nRing,140\r\n`,
  ])

  await app.button('Share draft').click()
  await expect(page.locator('body')).toHaveAttribute('data-shared', 'We leave on Saturday.')
  expect(await page.getByText("Couldn't").count()).toBe(0)

  const links: string[] = []
  await page.exposeFunction('noteLink', (link: string) => links.push(link))
  await page.evaluate('void (window.open = (link) => noteLink(link))')
  await app.button('Open in Mail').nth(0).click()
  await app.button('Open in Mail').nth(1).click()
  await expect(page.getByText('Too long for a mail link, so it is copied.')).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(letter)
  expect(links).toEqual([
    'mailto:?subject=Bed%20%26%20breakfast&body=Hello%2C%0D%0Ais%20a%20room%20free%3F',
    expect.stringContaining('Paste%20it%20here'),
  ])
})

test.describe('on a phone', () => {
  test.use({ build: 'dev' })

  test("after a restart, each event opens the calendar's form, and drafts go to Mail or the share sheet", async ({
    app,
    page,
  }) => {
    await app.button('Add to calendar').click()
    await app.button(/^Night train.*21:40$/).dblclick()
    await expect(app.button(/^Night train.*Added$/)).toBeVisible()
    await expectAccessible(page)
    await app.button('Close').click()
    await app.button('Open in Mail').nth(1).click()
    await app.button('Share draft').click()
    await app.button(/^Simulated phone/).click()
    await expect(page.getByRole('log', { name: 'Recorded calls' })).toHaveText(
      `Recorded callscalendar form: Night train, coach 4, 2027-03-27T21:40 to 2027-03-28T07:00
      mail: Bed & breakfast, ${letter.length} characters
      share sheet: 21 characters`,
    )

    await app.button(/^Simulated phone/).click()
    await app.button('Save screen').click()
    await expect(page.getByText('Screen saved over')).toBeVisible()
    await page.reload()
    await app.button('Add to calendar').click()
    await expect(app.button(/^Night train.*Added$/)).toBeVisible()
    await app.button(/^Pack/).click()
    await expect(app.button(/^Pack.*Added$/)).toBeVisible()
    await app.button('Close').click()
    await expect(app.button('Added to calendar')).toBeVisible()
  })
})
