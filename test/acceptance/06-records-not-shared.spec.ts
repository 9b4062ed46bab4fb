import { expect, test } from '../browser/support/test'

test('Check 6: Records not shared', async ({ page, app, model }) => {
  const sent: string[] = []
  page.on('request', (request) => sent.push(request.url() + request.postData()))
  const turn = (title: string) => page.getByTestId('turn').filter({ has: page.getByRole('heading', { name: title }) })
  const inTurn = (title: string, name: string) => turn(title).getByRole('button', { name, exact: true })
  const quoting = (title: string) => ({ reply: { title, ui: [{ text: 'Mostly MARKER.' }, { button: 'Why MARKER?' }] } })
  async function flipSharing() {
    await app.goTo('Settings')
    await app.toggle('Saved records').click()
    await app.goTo('Home')
    await app.button(/^How much did I spend/).click()
  }
  model.script(
    { reply: { title: 'Unshared', ui: [{ chart: 'pie', spending: 'all', by: 'category' }] } },
    ...['Read', 'Pressed', 'Typed', 'Withdrawn'].map(quoting),
  )
  await app.start()
  await app.goTo('Records')
  await app.addRecord({ Title: 'MARKER lunch', Amount: '12.50', Currency: 'EUR', Category: 'MARKER' })
  await app.goTo('Home')

  await app.ask('How much did I spend?')
  await expect(turn('Unshared')).toContainText('12.50 EUR')
  expect(app.asks[0].records).toEqual({ status: 'off' })
  expect(JSON.stringify([sent, model.requests])).not.toContain('MARKER')

  await test.step('also after sharing, following up twice and withdrawing', async () => {
    await flipSharing()
    await app.ask('On what?')
    await inTurn('Read', 'Show working').click()
    await expect(turn('Read')).toContainText('1 of 1 record: MARKER lunch')
    await inTurn('Read', 'Why MARKER?').click()
    await inTurn('Pressed', 'Follow-up').click()
    await expect(app.field('Question')).toBeFocused()
    await page.keyboard.type('that\n')
    await inTurn('Typed', 'Save screen').waitFor()
    expect(JSON.stringify(app.asks[3].history)).toContain('MARKER')

    await flipSharing()
    sent.length = 0
    await inTurn('Typed', 'Why MARKER?').click()
    await expect(page.getByText('no longer share')).toBeVisible()
    await app.ask('And now?')
    await inTurn('Withdrawn', 'Save screen').waitFor()
    expect(app.asks[4].history?.map(({ question }) => question)).toEqual([
      'How much did I spend?',
      'On what?',
      'Tell me more about that',
    ])
    expect(JSON.stringify([sent, model.requests[4]])).not.toContain('MARKER')
  })
})
