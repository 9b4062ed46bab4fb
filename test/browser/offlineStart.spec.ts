import { cpSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { startRelay } from '../support/startRelay'
import { driveApp } from './support/driveApp'
import { expect, test } from './support/test'
import { webRoots } from './support/webRoots'

test.use({ serviceWorkers: 'allow' })

/** Changes the page and its revision in the worker, as a new build would. */
function publishUpdate(webRoot: string) {
  const edit = (name: string, from: RegExp, to: string) =>
    writeFileSync(join(webRoot, name), readFileSync(join(webRoot, name), 'utf8').replace(from, to))
  edit('index.html', /<title>/, '$&Newer ')
  edit('sw.js', /"index\.html",revision:"/, '$&newer')
}

test('the web app takes up a new build, and starts cold with no relay', async ({ page, context }, { outputDir }) => {
  const webRoot = join(outputDir, 'web')
  cpSync(webRoots.app, webRoot, { recursive: true })
  const relay = await startRelay({ webRoot })
  try {
    const app = driveApp(page, relay)
    await app.start()
    await app.ask('Say hello')
    await app.button('Save screen').click()
    await app.goTo('Records')
    await app.addRecord({ Title: 'Coffee', Amount: '3', Currency: 'EUR' })
    await page.evaluate(async () => void (await navigator.serviceWorker.ready))

    publishUpdate(webRoot)
    await page.reload()
    await expect(page).toHaveTitle('Newer Visual Assistant')
    const storedPage = async () => (await caches.match('/index.html', { ignoreSearch: true, ignoreVary: true }))?.text()
    await expect.poll(() => page.evaluate(storedPage), { timeout: 60_000 }).toContain('Newer')
    await page.close()
  } finally {
    await relay.close()
  }

  const cold = await context.newPage()
  await (await context.newCDPSession(cold)).send('Network.clearBrowserCache')
  await context.setOffline(true)
  await cold.goto(`${relay.url}/records`)
  await expect(cold).toHaveTitle('Newer Visual Assistant')

  const app = driveApp(cold, relay)
  await app.addRecord({ Title: 'Tea', Amount: '2.50', Currency: 'EUR' })
  await expect(app.screen.getByText('5.50 EUR').first()).toBeVisible()
  await app.goTo('Saved')
  await app.button(/^Hello/).click()
  await expect(app.screen.getByText('Hello there.')).toBeVisible()
  await app.goTo('Home')
  await app.screen.getByText('Say hello').click()
  await expect(app.screen.getByText('Hello there.')).toBeVisible()
})
