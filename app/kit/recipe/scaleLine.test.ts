import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { recipeDecimalMark, scaleLine } from './scaleLine'

const scale = (line: string, factor: number, kind: 'ingredient' | 'step' = 'ingredient') =>
  scaleLine(line, kind, { factor, decimalMark: recipeDecimalMark([line], 'en-GB') }).join('')

test.each([
  ['400 ml double cream', 1.5, '600 ml double cream'],
  ['250g flour', 1 / 3, '83.3g flour'],
  ['1/2 cup sugar', 3, '1 1/2 cups sugar'],
  ['1 1/2 cups milk', 0.5, '3/4 cup milk'],
  ['1-1/2 tsp salt', 2, '3 tsp salt'],
  ['1 and 1/2 tsp salt', 2, '3 tsp salt'],
  ['1½ tbsp oil', 1.5, '2¼ tbsp oil'],
  ['⅓ cup onions, diced', 2, '⅔ cup onions, diced'],
  ['1 cup onions, diced', 2, '2 cups onions, diced'],
  ['1–2 lemons, juiced', 2, '2–4 lemons, juiced'],
  ['1/4 to 1/2 tsp chilli', 2, '1/2 to 1 tsp chilli'],
  ['1,5 l Wasser', 1.5, '2,25 l Wasser'],
  ['0.75 kg beef', 2, '1.5 kg beef'],
  ['.5 oz yeast', 3, '1.5 oz yeast'],
  ['1,000 g flour', 0.5, '500 g flour'],
  ['1.000 ml Milch', 0.5, '500 ml Milch'],
  ['1 500 g de farine', 2, '3000 g de farine'],
  ['1.250 kg pork', 2, '2.5 kg pork'],
  ['2 large eggs', 0.5, '1 large egg'],
  ['1 egg yolk', 2, '2 egg yolks'],
  ['1 tomato', 3, '3 tomatoes'],
  ['2 eggs plus 1 yolk', 2, '4 eggs plus 2 yolks'],
  ['About 3 carrots', 2, 'About 6 carrots'],
  ['Juice of 1 lemon', 2, 'Juice of 2 lemons'],
  ['Flour: 200 g', 2, 'Flour: 400 g'],
  ['1 cup (240 ml) milk', 2, '2 cups (480 ml) milk'],
  ['200g/7oz butter', 2, '400g/14oz butter'],
  ['2 onions (about 300 g)', 2, '4 onions (about 600 g)'],
  ['60 ml juice (about 2 limes)', 2, '120 ml juice (about 4 limes)'],
  ['2 tbsp oil, plus 1 tsp for the 20 cm tin', 2, '4 tbsp oil, plus 2 tsp for the 20 cm tin'],
  ['2 x 400 g tins tomatoes', 2, '4 x 400 g tins tomatoes'],
  ['2x400g tins tomatoes', 2, '4x400g tins tomatoes'],
  ['2 400 g tins tomatoes', 2, '4 400 g tins tomatoes'],
  ['1 (14 oz) can beans', 2, '2 (14 oz) can beans'],
  ['1 can (400 g) chickpeas or 120 g dried', 2, '2 cans (400 g) chickpeas or 240 g dried'],
  ['4 salmon steaks (150 g each)', 0.5, '2 salmon steaks (150 g each)'],
  ['1 tsp each salt and pepper', 2, '2 tsp each salt and pepper'],
  ['400g tin tomatoes', 2, '2 × 400g tin tomatoes'],
  ['Juice of half a lemon', 2, '2 × Juice of half a lemon'],
  ['One onion (150 g)', 0.5, '½ × One onion (150 g)'],
  ['Eggs x2', 2, 'Eggs x4'],
  ['1 lime leaf', 2, '2 lime leaf'],
  ['1 white onion', 2, '2 white onions'],
  ['200 g pot barley', 2, '400 g pot barley'],
  ['14-oz can coconut milk', 2, '2 × 14-oz can coconut milk'],
  ['2 cm piece of ginger', 1.5, '1½ × 2 cm piece of ginger'],
  ['1 onion, cut into 8 wedges', 2, '2 onions, cut into 8 wedges'],
  ['500 g beef in 2 cm cubes', 2, '1000 g beef in 2 cm cubes'],
  ['100 g 70% chocolate', 2, '200 g 70% chocolate'],
  ['300 ml water at 40 °C', 2, '600 ml water at 40 °C'],
  ['200 g beans, soaked for 8 hours', 2, '400 g beans, soaked for 8 hours'],
  ['500 g 00 flour', 2, '1000 g 00 flour'],
  ['500 g Mehl Type 405', 2, '1000 g Mehl Type 405'],
  ['1 tsp Chinese 5 spice', 2, '2 tsp Chinese 5 spice'],
  ['砂糖 大さじ1と1/2', 2, '砂糖 大さじ3'],
  ['鸡蛋 3 个', 2, '鸡蛋 6 个'],
  ['Eggs 3 large', 2, 'Eggs 6 large'],
  ['Up to 3 leeks', 2, 'Up to 6 leeks'],
  ['1 Becher Sahne (200 g)', 2, '2 Becher Sahne (200 g)'],
  ['卵 2個', 2, '卵 4個'],
  ['醤油 大さじ2', 2, '醤油 大さじ4'],
  ['٢ كوب أرز', 2, '4 كوب أرز'],
])('the ingredient "%s" times %d is "%s"', (line, factor, scaled) => {
  expect(scale(line, factor)).toBe(scaled)
})

test.each([
  'Salt, to taste',
  '23 cm springform pan',
  '9x13 baking dish',
  '9 x 13 inch pan',
  '20 × 30 cm tray',
  '2-litre baking dish',
  'Butter for a 20 cm tin',
  '900 g loaf tin',
  'A 20 cm tin',
  'A little oil',
  '5-spice powder',
  'Mehl Type 405',
  'Vitamin B12',
  'Oven: 180C',
  'Gas mark 4',
  'Water, 2:1 to rice',
  '1/0 cup',
])('the ingredient "%s" stays as it is', (line) => {
  expect(scale(line, 2)).toBe(line)
})

test('a step scales its measures, and nothing else', () => {
  expect(scale('Add 200 ml of the stock and 1½ tsp salt; simmer for 20 minutes.', 2, 'step')).toBe(
    'Add 400 ml of the stock and 3 tsp salt; simmer for 20 minutes.',
  )
  expect(scale('Heat 2 tbsp oil in a pan.', 2, 'step')).toBe('Heat 4 tbsp oil in a pan.')
  expect(scale('Add 2 eggs and 100 g sugar.', 2, 'step')).toBe('Add 4 eggs and 200 g sugar.')
  for (const step of [
    'Divide into 12 balls of 50 g.',
    'Drop 2 tbsp portions on the tray.',
    'Pour 60 ml of the batter into the pan.',
    'Crack 1 egg into each hollow.',
    'Bake at 180 °C (350F, gas 4) for 20 minutes.',
    'Line a 20 cm tin or a 900 g loaf tin.',
    'Butter a 2 litre baking dish.',
    'Cut into 8 pieces, as in step 2.',
    'Use 2 tbsp batter per pancake.',
    'Add the water 1 tbsp at a time.',
    'Fill each case with 1 tsp jam.',
  ])
    expect(scale(step, 2, 'step')).toBe(step)
})

test("the decimal mark is the recipe's own, or else the reader's", () => {
  expect(recipeDecimalMark(['1.5 l water'], 'de-DE')).toBe('.')
  expect(recipeDecimalMark(['1.000 g Mehl'], 'de-DE')).toBe(',')
})

const fractions = {
  '': 0,
  '½': 1 / 2,
  '¼': 1 / 4,
  '¾': 3 / 4,
  '⅓': 1 / 3,
  '⅔': 2 / 3,
  '⅛': 1 / 8,
  ' 1/2': 1 / 2,
  ' 2/3': 2 / 3,
  ',5': 0.5,
  '.25': 0.25,
}
const factor = fc.tuple(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 24 })).map(([to, from]) => to / from)

/** Reads a number back without the code under test. */
const valueOf = (written: string) =>
  written
    .replace(/[¼-¾⅐-⅞]/, (vulgar) => ` ${vulgar.normalize('NFKD')}`)
    .split(' ')
    .map((term) => term.replace(',', '.').split(/[/⁄]/).map(Number))
    .reduce((sum, [top, bottom = 1]) => sum + top / bottom, 0)

test('a scaled amount is within half a percent, and the rest of its line is untouched', () => {
  const rest = fc.constantFrom(
    ' g flour',
    ' tsp salt',
    ' l milk at 37 °C',
    ' leeks, in 2 cm rings',
    ' oz rice, soaked 20 minutes',
  )
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999 }),
      fc.constantFrom(...Object.entries(fractions)),
      rest,
      factor,
      (whole, [part, partValue], words, by) => {
        const [before, amount, after, ...more] = scaleLine(`${whole}${part}${words}`, 'ingredient', {
          factor: by,
          decimalMark: ',',
        })
        expect([before, after, more]).toEqual(['', words, []])
        expect(Math.abs(valueOf(amount) / ((whole + partValue) * by) - 1)).toBeLessThanOrEqual(0.005)
      },
    ),
    propertyRuns(500),
  )
})

test('any line is unchanged at its own servings, and never scales to NaN', () => {
  const unit = fc.constantFrom(
    ...'0 1 2 25 000 ½ ٣ / ⁄ , . - – x ( ) g cup cm min °C egg of each'.split(' '),
    ' ',
    ' ',
    ' to ',
  )
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 14 }), fc.constantFrom('ingredient', 'step'), factor, (line, kind, by) => {
      expect(scale(line, 1, kind)).toBe(line)
      expect(scale(line, by, kind)).not.toMatch(/NaN|Infinity|undefined|null/)
    }),
    propertyRuns(1000),
  )
})
