import { componentTypes, definitionOf } from '@va/contract/kit'
import { shortenComponent } from '@va/contract/screen/shorthand'
import { gate } from '../support/fakeProvider'
import { expect, test } from './support/test'

const written = (type) => JSON.stringify(shortenComponent({ type, props: definitionOf(type).example }))

test('a screen is drawn once as it streams, answers on the spot, and remembers', async ({ page, app, model }) => {
  // This relay has no forecast service to vouch for a forecast.
  const types = componentTypes.filter((type) => type !== 'weather' && type !== 'text')
  const [start, more, end] = [gate(), gate(), gate()]
  model.script({
    chunks: [
      start,
      `{"title":"All of it","ui":[${types.map(written)},`,
      more,
      '{"text":"Last words are on their way',
      end,
      '."}]}',
    ],
  })
  await app.start()
  await app.ask('Show me everything')
  // A control that arrives under the pointer is drawn again for its hover.
  await page.mouse.move(0, 0)
  start.open()
  for (const type of types) await page.getByTestId(`kit-${type}`).waitFor()
  await page
    .getByTestId('kit-calculator')
    .evaluate((view) => Promise.all(view.getAnimations().map(({ finished }) => finished)))

  // React gives an element a new props object whenever it draws it again, even where nothing looks different.
  const redrawn = await page.evaluateHandle(() => {
    const propsOf = (element) => Object.entries(element).find(([key]) => key.startsWith('__reactProps'))[1]
    const drawn = [...document.querySelectorAll('[data-testid^=kit-] *')].map((element) => [element, propsOf(element)])
    return () =>
      drawn
        .filter(([element, props]) => !element.isConnected || propsOf(element) !== props)
        .map(([element]) => element.outerHTML.slice(0, 200))
  })
  more.open()
  await page.getByText('Last words').waitFor()
  end.open()
  await app.button('Save screen').waitFor()
  expect(await redrawn.evaluate((list) => list())).toEqual([])

  const calculator = page.getByTestId('kit-calculator')
  await expect(calculator).toContainText('Each pays23.10 EUR')
  await app.field('Bill').fill('12abc')
  await expect(calculator.getByRole('alert')).toHaveText('Enter a number, such as 12.5.')
  await expect(calculator).toContainText('Each pays–')
  await app.button('Reset').click()
  await expect(app.field('Bill')).toHaveValue('84')

  await app.field('Bill').fill('1.200,50')
  await page.getByRole('slider', { name: 'People' }).press('ArrowRight')
  await page.getByRole('radio', { name: 'None' }).click()
  await page.getByRole('checkbox', { name: 'Sunglasses' }).press('Space')
  await page.getByRole('switch', { name: 'Differences only' }).click()
  await app.button('Interest').click()

  const expectChanges = async () => {
    await expect(calculator).toContainText('Each pays240.10 EUR')
    await expect(app.field('Bill')).toHaveValue('1.200,50')
    await expect(page.getByRole('checkbox', { name: 'Sunglasses' })).toBeChecked()
    await expect(page.getByTestId('kit-comparison').getByRole('rowheader')).toHaveText(['8 km trip', 'Weight'])
    await expect(page.getByTestId('kit-table').getByRole('cell').first()).toHaveText('3')
  }
  await expectChanges()
  // Writes are made in order, so once the screen is saved the changes are stored too.
  await app.button('Save screen').click()
  await page.getByText('Screen saved').waitFor()
  await page.reload()
  await expectChanges()
  expect(model.requests).toHaveLength(1)
})

test('items are drawn as they close, move nothing, and keep a tick', async ({ page, app, model }) => {
  // Each piece ends with an item, and the words that show that it has been drawn.
  const pieces = Object.entries({
    Passport: '{"ui":[{"title":"To pack","as":"checklist","list":["Passport"',
    'A raincoat': ',"A raincoat that folds into its own pocket"',
    Tea: '],"id":"pack"},{"table":["What","Why","EUR"],"rows":[["Tea","For the long wait at the station","3"]',
    '1,250.00': ',["Accommodation","Seven nights","1,250.00"]',
    Maps: ',["Maps","Offline","0"]',
    Speed: ']},{"comparison":["Train","Bus"],"rows":[["Speed","2 h","4 h"]',
    Comfort: ',["Comfort on board","Wide seats, a table and a dining car","Narrow"]',
    '2 eggs': ']},{"servings":2,"recipe":["{2} eggs"',
    Boil: '],"steps":["Boil for {7 min|7}."',
    Belém: ']},{"map":[["Belém",38.69,-9.21]',
    Sintra: ',["Sintra",38.8,-9.38,"Palaces"]',
    '395 km': ']},{"card":[["Range","395 km"]',
    '100 kW': ',["Power","100 kW"]',
    '9 h': ',["Charging time on a socket at home","9 h"]',
    Age: ']},{"form":[["Age","e.g. 2"]',
    Weight: ',["Weight","e.g. 4 kg"]',
    print: ']},{"lang":"python","code":"print(1)\\n',
    longer: '# This line is much longer than any phone is wide\\n',
    'Dear Sam': '"},{"draft":[["Warm","Dear Samantha, ',
    Yours: `${'thank you so much. '.repeat(9)}\\n\\nYours `,
  }).map(([words, text]) => ({ words, text, pause: gate() }))
  model.script({ chunks: [...pieces.flatMap(({ text, pause }) => [text, pause]), 'ever"]]}]}'] })
  await app.start()
  await app.ask('Plan my trip')

  const moved = await page.evaluateHandle(() => {
    const places = new Map()
    return () =>
      [...document.querySelectorAll('[data-testid^=kit-] [dir]:not(span, button *), [role=checkbox]')].flatMap((it) => {
        let [left, top] = [0, 0]
        for (let box = it; box; box = box.offsetParent) [left, top] = [left + box.offsetLeft, top + box.offsetTop]
        const place = `${left} ${top} ${getComputedStyle(it).fontSize}`
        if (!places.has(it)) places.set(it, place)
        return places.get(it) === place ? [] : it.textContent
      })
  })
  const passport = page.getByRole('checkbox', { name: 'Passport' })
  const firstCell = () =>
    page.getByRole('cell', { name: 'Tea' }).evaluate((cell) => {
      const [, props] = Object.entries(cell).find(([key]) => key.startsWith('__reactProps'))
      return (cell.firstProps ??= props) === props ? 'drawn once' : 'drawn again'
    })
  for (const { words, pause } of pieces) {
    await page.locator('[aria-busy=true]').getByText(words).first().waitFor()
    if (words === 'Passport') await passport.click()
    if (['Tea', 'Maps', 'Speed'].includes(words)) expect(await firstCell()).toBe('drawn once')
    if (words === 'Sintra') await expect(app.button(/^Pin /)).toHaveCount(0)
    if (words === '395 km') await expect(app.button(/^Pin /)).toHaveCount(2)
    if (words === 'Yours') await expect(page.getByTestId('kit-draft').getByLabel('Copy')).toBeDisabled()
    expect(await moved.evaluate((list) => list()), words).toEqual([])
    pause.open()
  }
  await app.button('Save screen').waitFor()
  expect(await moved.evaluate((list) => list())).toEqual([])
  await expect(passport).toBeChecked()
})
