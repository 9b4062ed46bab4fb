import { chromium } from '@playwright/test'
import { dayOf } from '@va/contract/day'
import { fileURLToPath } from 'node:url'
import { sampleForecast } from '../../dev/relay/sampleForecast'
import { scriptedModel } from '../../dev/relay/scriptedModel'
import { chromium as installed } from '../support/chromium'
import { madeUpSpending } from '../support/madeUpSpending'
import { startRelay } from '../support/startRelay'
import { chooseFile } from './support/chooseFile'
import { driveApp } from './support/driveApp'
import { webRoots } from './support/webRoots'

// The README's strip: the production app, answering from the scripted model and made-up records.

const shots = [
  ['Chart my spending by category', 'light'],
  ['Fix the grammar: My colleague and me has wrote the report last week.', 'dark'],
  ['What does a 300,000 EUR mortgage cost over time?', 'light'],
  ['How does the water cycle work?', 'dark'],
  ['How do I make shakshuka for two?', 'light'],
] as const

const relay = await startRelay({ primary: scriptedModel(), forecast: sampleForecast(), webRoot: webRoots.app })
const browser = await chromium.launch(installed)
try {
  const phone = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true, locale: 'en-GB' }
  const page = await browser.newPage({ ...phone, reducedMotion: 'reduce' })
  const app = driveApp(page, relay)
  await app.start()

  const rows = madeUpSpending(120, dayOf(new Date()), 90)
    .filter(({ currency }) => currency === 'EUR')
    .map(({ date, title, amount, category }) => [date, title, (amount / 100).toFixed(2), 'EUR', category])
  await app.goTo('Records')
  await chooseFile(app.button(/^Import/), 'spending.csv', ['Date,Title,Amount,Currency,Category', ...rows].join('\n'))
  await app.button(/^Import \d+ records/).click()
  await page.getByText(/^Imported/).waitFor()
  await page.reload()

  const images: string[] = []
  for (const [question, colorScheme] of shots) {
    await page.emulateMedia({ colorScheme })
    await app.goTo('Home')
    await app.ask(question)
    await app.button('Save screen').waitFor()
    const shot = await page.screenshot({ animations: 'disabled' })
    images.push(`<img src="data:image/png;base64,${shot.toString('base64')}">`)
  }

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
