import { expect, test } from '../browser/support/test'

test('Check 8: Bad screen reply', async ({ page, app, model }) => {
  const malformed = '{"title":"Broken","ui":[{"chart":<b>bar</b>,,'
  model.script({ reply: malformed }, { reply: { title: 'Mended', ui: [{ text: 'All is well.' }] } })
  await app.start()

  await app.ask('Chart the tides')
  await expect(page.getByTestId('kit-text')).toHaveText(malformed)
  await expect(app.button('Retry')).toBeVisible()

  await app.ask('Try once more')
  await expect(app.screen.getByText('All is well.')).toBeInViewport()
})
