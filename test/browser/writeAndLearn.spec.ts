import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

test.use({
  permissions: ['clipboard-read', 'clipboard-write'],
  serviceWorkers: 'allow',
  viewport: { width: 320, height: 640 },
})

/** Chromium has no voices here. English is given one on the device, and French only one on a server. */
function giveVoices() {
  const voices = [
    { lang: 'en-US', name: 'Remote', localService: false },
    { lang: 'en-GB', name: 'Local', localService: true },
    { lang: 'fr-FR', name: 'Remote', localService: false },
  ]
  const said = []
  function SpeechSynthesisUtterance(text: string) {
    return { text }
  }
  Object.assign(window, { said, SpeechSynthesisUtterance })
  Object.assign(speechSynthesis, { getVoices: () => voices, speak: ({ text, voice }) => said.push([voice.name, text]) })
}

test('a corrected draft, a quiz and a form keep their state after a restart, and when saved and offline', async ({
  page,
  context,
  app,
  model,
}) => {
  const corrected = 'My colleague and I wrote the report.'
  const ui = [
    { draft: [['Corrected', corrected, 'Past tense']], diff: true, speak: 'en' },
    { draft: [['French', 'Cher **[nom]**,\n\nLe voici.']], subject: 'Rapport', speak: 'fr' },
    {
      quiz: [
        ['Past of *write*?', 'wrote', 'It is irregular.', 'writed', 'written', 'writ'],
        ['Subject?', 'I', '', 'me'],
      ],
    },
    {
      quiz: [
        ['go', 'went'],
        ['see', 'saw'],
      ],
    },
    {
      form: [
        ['Reader', 'e.g. my boss'],
        ['Tone?', 'Warm', 'Formal'],
      ],
      submit: 'Adapt it',
    },
    {
      diagram: [
        ['Write|a draft', 'Read'],
        ['Read', 'Cut', 'aloud'],
        ['Cut', 'Write'],
      ],
    },
    {
      drawing: [
        ['circle', 180, 120, 50, 'gold>red'],
        ['text', 180, 120, '<b>A+</b>'],
      ],
      title: 'Badge',
    },
  ]
  const asksBack = { reply: { title: '', ui: [{ text: 'For whom?' }] } }
  model.script(asksBack, { reply: { title: 'My report', ui } }, asksBack)
  const [draft, letter] = [0, 1].map((i) => app.screen.getByTestId('kit-draft').nth(i))
  const [quiz, cards] = [0, 1].map((i) => app.screen.getByTestId('kit-quiz').nth(i))
  async function copyFrom(part, name: string) {
    const button = part.getByRole('button', { name, exact: true })
    await button.click()
    await expect(button).toHaveText('Copied')
    return page.evaluate(() => navigator.clipboard.readText())
  }

  await page.addInitScript(giveVoices)
  await app.start()
  await app.ask('Please fix the grammar: My colleague and me has wrote the report.')
  await page.getByText('For whom?').waitFor()
  await app.button('Save screen').waitFor()
  await app.ask('For anyone')
  await expect(draft.getByRole('insertion')).toHaveText(['I'])
  await app.button('1 change, show the original words').click()
  expect(await copyFrom(draft, 'Copy')).toBe(corrected)
  expect(await copyFrom(letter, 'Copy')).toBe('Cher [nom],\n\nLe voici.')
  expect(await copyFrom(letter, 'Copy subject')).toBe('Rapport')
  await app.button('Read aloud').click()
  await app.button('Stop reading').click()
  expect(await page.evaluate('said')).toEqual([['Local', corrected]])

  await app.button('writed').click()
  await app.button('I').click()
  await app.button('Next card').click()
  await app.button('Show answer').click()
  const order = await quiz.getByRole('button').allTextContents()
  await app.button('Adapt it').click()
  await expect(page.getByText('Answer at least one of these first.')).toBeVisible()
  await app.field('Reader').pressSequentially('my team')
  await page.getByRole('radio', { name: 'Warm' }).click()

  async function expectKept() {
    await expect(draft.getByRole('deletion')).toHaveText(['me has'])
    await expect(quiz).toContainText('Not quite. It is irregular.')
    await expect(quiz).toContainText('Score: 1 of 2')
    await expect(quiz.getByRole('button')).toHaveText(order)
    await expect(cards).toContainText('2 of 2seesaw')
    await expect(app.field('Reader')).toHaveValue('my team')
    await expect(page.getByRole('radio', { name: 'Warm' })).toBeChecked()
    await expect(
      page.getByRole('img', { name: 'Write (a draft) leads to Read. Read leads to Cut: aloud.' }),
    ).toBeVisible()
    await expect(page.getByRole('img', { name: 'Drawing: Badge' })).toHaveText('<b>A+</b>')
  }
  await expectKept()
  await app.button('Save screen').last().click()
  await expect(page.getByText('Screen saved')).toBeVisible()
  await expectAccessible(page)
  await page.evaluate(async () => void (await navigator.serviceWorker.ready))
  await page.reload()
  await expectKept()
  await app.button('Adapt it').dblclick()
  await expect(page.getByText('Reader: my team')).toBeVisible()
  await expect
    .poll(() => app.asks.slice(2))
    .toMatchObject([{ question: 'Adapt it\nReader: my team\nTone? Warm', fromButton: true }])

  await app.goTo('Saved')
  await context.setOffline(true)
  await page.reload()
  await app.button(/^My report, /).click()
  await expectKept()
  await app.button('Try again').click()
  await app.button('wrote').click()
  await expect(quiz).toContainText('1 of 1 right, 1 to go')
})
