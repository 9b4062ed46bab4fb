import { expandComponent, shortenComponent } from '@va/contract/screen/shorthand'
import { componentToText, parseComponent } from '@va/contract/screen/spec'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { readRecipe } from './readRecipe'

const parse = (written) => parseComponent({ id: 'c1', ...expandComponent(written) }).component
const read = (recipe, steps, from = 2, to = 4) =>
  readRecipe(parse({ recipe, steps, servings: from }).props, 'en-GB', to)
const ingredient = (line, from?, to?) => read([line], ['Serve.'], from, to).ingredients[0].parts.join('')

test.each([
  ['Add {500} ml stock a ladle at a time', 'Add 1000 ml stock a ladle at a time'],
  ['Add {3} courgettes and {2 eggs|egg}', 'Add 6 courgettes and 4 eggs'],
  ['Verser peu à peu {500 ml} de lait', 'Verser peu à peu 1000 ml de lait'],
  ['砂糖{大さじ1と1/2}を加え、{10分|10}煮る', '砂糖大さじ3を加え、10分煮る'],
  ['{1} large (28 oz) can', '2 large (28 oz) can'],
  ['{1} large ({28} oz) can', '2 large (28 oz) can'],
  ['{2} x {400} g tins, {4} fillets ({150 g} each)', '4 x 400 g tins, 8 fillets (150 g each)'],
  ['{1 large (28 oz) can}', '2 large (28 oz) can'],
  ['{1 large (28 oz) can|large (28 oz) cans}, {1 egg|2 eggs}', '2 large (28 oz) cans, 2 eggs'],
  ['{1 cup|cups} ({240} ml), or {1 cup (240 ml)}', '2 cups (480 ml), or 2 cup (480 ml)'],
  ['{1 Zwiebel|Zwiebeln}, {1 500} g, {1.000} ml', '2 Zwiebeln, 3000 g, 2000 ml'],
  ['Shape {12} balls of 50 g', 'Shape 24 balls of 50 g'],
  ['{20} g parmesan per person', '20 g parmesan per person'],
  ['{A pinch} at {180} °C for {20 minutes}, then {5} min', 'A pinch at 180 °C for 20 minutes, then 5 min'],
])('doubled, "%s" is "%s" in the list and in a step', (line, doubled) => {
  const { ingredients, steps, stepsNote } = read([line], [line])
  expect([ingredients[0].parts.join(''), steps[0].parts.join(''), stepsNote]).toEqual([doubled, doubled, undefined])
})

test('among marked ingredients, an amount without a mark says whom it is for', () => {
  const among = (line, to?) => read(['{2} eggs', line], ['Bake.'], 2, to).ingredients[1].parts.join('')
  for (const line of ['1 onion', '½ tsp salt', '900 g loaf tin', 'Juice of 1 lemon'])
    expect([among(line), among(line, 2)]).toEqual([`${line} (for 2 servings)`, line])
  expect(among('200 g beans, soaked {8 hours|480}')).toBe('200 g beans, soaked 8 hours (for 2 servings)')
  for (const line of ['Salt', '20 g parmesan per person', '23 cm tin']) expect(among(line)).toBe(line)
})

test('a step that repeats an amount of the list without its mark is named', () => {
  const steps = ['Shape balls of 50 g', 'Add 500 ml stock and simmer for {20 min|20}', 'Add {2} eggs']
  expect(read(['{500 ml} stock', '{2} eggs'], steps).stepsNote).toBe('Amounts in step 2 are for 2 servings.')
})

test('steps without marks stay as written, and say whom they are for', () => {
  const steps = ['Add 3 courgettes and 2 eggs']
  expect(read(['2 eggs'], steps)).toMatchObject({
    steps: [{ parts: steps }],
    stepsNote: 'Amounts in the steps are for 2 servings.',
  })
  expect(read(['2 eggs'], steps, 2, 2).stepsNote).toBeUndefined()
  expect(read(['Half a lemon'], steps).ingredientsNote).toBe('Amounts in words are for 2 servings.')
})

test.each([
  ['1-1/2 tsp salt', '3 tsp salt'],
  ['1/4 to 1/2 tsp chilli', '1/2 to 1 tsp chilli'],
  ['1,25 l Wasser', '2,5 l Wasser'],
  ['1,000 g flour', '2000 g flour'],
  ['1 500 g de farine', '3000 g de farine'],
  ['1.250 kg pork', '2.5 kg pork'],
  ['٢ كوب أرز', '4 كوب أرز'],
  ['1 large (28 oz) can', '2 large (28 oz) can'],
  ['2x400g tins tomatoes', '4x400g tins tomatoes'],
  ['2 400 g tins tomatoes', '4 400 g tins tomatoes'],
  ['4 steaks (150 g each)', '8 steaks (150 g each)'],
  ['4 steaks (1 per person)', '8 steaks (1 per person)'],
  ['1½ cups (300 g) rice', '3 cups (600 g) rice'],
  ['100 g 70% chocolate, in 2 cm bits', '200 g 70% chocolate, in 2 cm bits'],
  ['200 g beans, soaked for 8 hours', '400 g beans, soaked for 8 hours'],
  ['2 eggs plus 1 yolk', '2 × 2 eggs plus 1 yolk'],
  ['2 onions (about 300 g)', '2 × 2 onions (about 300 g)'],
  ...['Juice of 1 lemon', '卵 2個', '2 cm ginger', '9x13 baking dish', '20 × 30 cm tray', '9-inch pie crust'].map(
    (line) => [line, `${line} (for 2 servings)`],
  ),
  ...['20 g parmesan per person', '80 g Reis pro Portion', 'A pinch of salt'].map((line) => [line, line]),
])('doubled, the unmarked ingredient "%s" is "%s"', (line, doubled) => {
  expect(ingredient(line)).toBe(doubled)
})

test.each([
  ['1', ' onion', '¾'],
  ['¼', ' tsp salt', '¼'],
  ['3/4', ' cup milk', '2/3'],
  ['0.25', ' tsp salt', '¼'],
  ['1.5', ' cups rice', '1.25'],
  ['3', ' tbsp oil', '2½'],
  ['5', ' carrots', '4'],
  ['400', ' g rice', '335'],
  ['100', ' ml cream', '83'],
  ['1', ' kg beef', '0.83'],
  ['A pinch', ' of salt', 'A pinch'],
])('from six servings to five, %s%s is %s, with marks or without', (amount, rest, scaled) => {
  expect([ingredient(`{${amount}}${rest}`, 6, 5), ingredient(amount + rest, 6, 5)]).toEqual([
    scaled + rest,
    scaled + rest,
  ])
})

test.each([
  ['Bake for {1 hr. 10 min.|70}', [70]],
  ['{1時間半|90}煮込み、{30秒|0.5}混ぜる', [90, 0.5]],
  ['Варить {8–10 минут|8-10}, fry {30 seconds|30}, chill {2 hours|2}', [8, 0.5, 120]],
  ['Bake {1 hr.|60} {10 min.|10}, rest {2 h|120}, then grill {5 min|5}', [70, 120, 5]],
  ['Bake for 1 hr. 10 min.', [70]],
  ['Bake 2 trays at 180 °C for 20 minutes.', [20]],
  ['Roast for 1 hour and 15 minutes, then rest 8–10 mins.', [75, 8]],
  ['Prove for 45 minutes to 1 hour 15 minutes.', [45]],
  ['Cuire 1h30, puis 1 h 05 min.', [90, 65]],
  ['1 Stunde 10 Minuten backen, or 6:30 min, or 1 hour and a half.', []],
  ['Add 2 hot peppers, 3 minced cloves and 4 slices for 9999 hours.', []],
])('"%s" offers timers of %j minutes', (step, minutes) => {
  expect(read(['Salt'], [step]).steps[0].times.map((seconds) => seconds / 60)).toEqual(minutes)
})

test('marks are in no line that an app shows, and come back in the shorthand', () => {
  const written = { recipe: ['{2 eggs|egg}', '$\\frac{1}{2}$ lime'], steps: ['Boil {7 min|7}.'] }
  const { component } = parseComponent(JSON.parse(JSON.stringify(parse(written))))
  expect(component.props).toMatchObject({ ingredients: ['2 eggs', written.recipe[1]], steps: ['Boil 7 min.'] })
  expect(componentToText(component)).not.toContain('|')
  expect(shortenComponent(component)).toEqual(written)
  const changed = { ...component, props: { ...component.props, steps: ['Fry.'] } }
  expect(parseComponent(changed).component.props.marks).toBeUndefined()
})

const servings = fc.integer({ min: 1, max: 24 })

test('a weight is scaled to within five percent, and the rest of its line is untouched', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999 }), servings, servings, (grams, from, to) => {
      const [, scaled] = /^(\S+) g leeks, in 2 cm rings$/.exec(ingredient(`${grams} g leeks, in 2 cm rings`, from, to))
      expect(Math.abs((scaled * from) / (grams * to) - 1)).toBeLessThanOrEqual(0.05)
    }),
    propertyRuns(300),
  )
})

test('any line is its clean self at its own servings, and never scales to NaN', () => {
  const unit = fc.constantFrom(
    ...'0 1 2 25 000 ½ ٣ / ⁄ , . - – x ( ) { { } } | g cup cm min °C egg'.split(' '),
    ' ',
    ' to ',
  )
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 14 }), servings, servings, (words, from, to) => {
      const line = `${words}.`
      expect(ingredient(line, from, from)).toBe(parse({ recipe: [line], steps: [line] }).props.ingredients[0])
      expect(ingredient(line, from, to)).not.toMatch(/NaN|Infinity|undefined|null/)
    }),
    propertyRuns(1000),
  )
})
