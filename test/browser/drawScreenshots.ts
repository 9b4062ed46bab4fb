import { chromium } from '@playwright/test'
import { dayOf } from '@va/contract/day'
import { fileURLToPath } from 'node:url'
import { sampleFiles } from '../../dev/device/sampleRecords'
import { sampleForecast } from '../../dev/relay/sampleForecast'
import { scriptedModel } from '../../dev/relay/scriptedModel'
import { chromium as installed } from '../support/chromium'
import { startRelay } from '../support/startRelay'
import { chooseFile } from './support/chooseFile'
import { driveApp } from './support/driveApp'
import { webRoots } from './support/webRoots'

// The README's strip: the production app, answering from the scripted model and the sample records.

const pinned = ['coffee last year', 'weight last 3 months']
const answers = [
  ['Where did my money go last month?', 'dark'],
  ['What does a 300,000 EUR mortgage cost over time?', 'light'],
  ['How does the water cycle work?', 'dark'],
  ['Solve x² − 5x + 6 = 0, then check it in Python', 'light'],
] as const

const relay = await startRelay({ primary: scriptedModel(), forecast: sampleForecast(), webRoot: webRoots.app })
const browser = await chromium.launch(installed)
try {
  const phone = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true, locale: 'en-GB' }
  const page = await browser.newPage({ ...phone, reducedMotion: 'reduce' })
  const app = driveApp(page, relay)
  await app.start()

  await app.button('Got it').click()
  await app.goTo('Records')
  for (const [name, text] of Object.entries(sampleFiles(dayOf(new Date())))) {
    await chooseFile(app.button(/^Import/), name, text)
    await app.button(/^Import [\d,]+ records/).click()
    await page.getByText(/^Imported/).waitFor()
  }

  const offer = page.getByTestId('quick-answer').first()
  async function type(words: string) {
    await app.goTo('Home')
    await app.field('Question').fill(words)
    await offer.waitFor()
  }
  for (const words of pinned) {
    await type(words)
    await offer.click()
    await app.button('Pin to Home').click()
    await app.button('Unpin from Home').waitFor()
  }
  // No toast survives this.
  await page.goto(relay.url)

  const shoot = async () =>
    `<img src="data:image/png;base64,${(await page.screenshot({ animations: 'disabled' })).toString('base64')}">`
  const images: string[] = []
  for (const [question, colorScheme] of answers) {
    await page.emulateMedia({ colorScheme })
    await app.goTo('Home')
    await app.ask(question)
    await app.button('Save screen').waitFor()
    images.push(await shoot())
  }
  await type('food last month')
  images.unshift(await shoot())

  const strip = await browser.newPage({ viewport: { width: 2000, height: 900 } })
  await strip.setContent(`<!doctype html><style>
    body { display: flex; align-items: start; gap: 24px; margin: 0 }
    img { flex: 1; min-width: 0; border: 2px solid #8884; border-radius: 36px }
  </style>${images.join('')}`)
  const path = fileURLToPath(new URL('../../docs/screenshots.png', import.meta.url))
  await strip.locator('body').screenshot({ path, omitBackground: true })
} finally {
  await browser.close()
  await relay.close()
}
