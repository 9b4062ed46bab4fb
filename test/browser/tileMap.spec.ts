import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

test.use({ build: 'dev' })

const tile = '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" style="background:#dfe8d8"/>'

test('with a tile address a map has streets and pins that select, and offline or with no tiles it is the pin plot', async ({
  page,
  app,
  model,
}) => {
  const streets = page.getByRole('group', { name: 'Map', exact: true })
  await page.route('/tiles/**', (route) => route.fulfill({ contentType: 'image/svg+xml', body: tile }))
  model.script({
    reply: {
      title: 'Porto',
      ui: [
        {
          map: [
            ['Ribeira', 41.1407, -8.613],
            ['<b>Foz</b>', 41.15, -8.675],
          ],
        },
      ],
    },
  })
  await app.start()
  await Promise.all([page.waitForResponse(/\/tiles\/\d+\/\d+\/\d+\.png$/), app.ask('Where should I walk?')])
  await app.button('Save screen').waitFor()

  const pin = streets.getByRole('button', { name: 'Pin 2, <b>Foz</b>' })
  await pin.click()
  await expect(pin).toHaveAttribute('aria-pressed', 'true')
  await expect(streets).toContainText('© OpenStreetMap contributors')
  await expectAccessible(page)

  await page.context().setOffline(true)
  await expect(streets).toBeHidden()
  await expect(page.getByTestId('kit-map').getByText('Ribeira').first()).toBeVisible()

  await page.route('/tiles/**', (route) => route.fulfill({ status: 503 }))
  await page.context().setOffline(false)
  await Promise.all([page.waitForResponse((response) => response.status() === 503), page.reload()])
  await expect(page.getByTestId('kit-map').getByText(/^[\d,]+ (ft|mi|k?m)$/)).toBeVisible()
})
