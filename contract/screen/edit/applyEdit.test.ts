import { expect, test } from 'vitest'
import { writtenScreen } from '../../../test/support/writtenScreen'
import { componentTypes, definitionOf } from '../../kit'
import { asWritten } from '../shorthand'
import { applyEdit } from './applyEdit'

async function edit(ui, ...steps) {
  const edited = await applyEdit(writtenScreen(ui), { steps })
  return edited.problem === undefined ? edited.screen.components.map(asWritten) : edited.problem
}
const editOne = (written, steps) => edit([written], ...[steps].flat().map((step) => ({ id: 'c1', ...step })))

const list = (...items) => ({ list: items })
const pack = list('Hat', 'Sun hat', '**Phone** charger', 'Laptop charger')
const [friday, saturday] = ['2027-03-19', '2027-03-20']
const days = (...lines) => ({ agenda: lines })
const trip = days(friday, '09:00-12:00 Vatican', '22:00-01:00 Jazz', saturday, 'all-day Ostia')
const recipe = { recipe: ['2 eggs', '100 g pancetta'], steps: ['Fry the pancetta.', 'Serve.'], servings: 2 }
const meals = (...rows) => ({ table: ['Day', 'Dinner'], rows })
const week = meals(['Mon', 'Dal'], ['Tue', 'Fish'])
const code = (source) => ({ code: source, lang: 'python' })
const sum = code('def f(n):\n    t = n * 2 * 3\n    print(t)\n    return t')

test.each([
  ['an equal item wins', pack, { find: 'hat', put: ['Cap'] }, list('Cap', ...pack.list.slice(1))],
  ['markup is no obstacle', pack, { find: 'Phone charger', put: [] }, list('Hat', 'Sun hat', 'Laptop charger')],
  ['add', list('A'), { add: ['B', 'C'] }, list('A', 'B', 'C')],
  ['add in the middle', list('A', 'C'), { add: ['B'], after: 'A' }, list('A', 'B', 'C')],
  ['move', list('A', 'B', 'C'), { find: 'C', before: 'A' }, list('C', 'A', 'B')],
  [
    'a later step finds what an earlier one added',
    list('A'),
    [{ add: ['B'] }, { find: 'B', put: ['C'] }],
    list('A', 'C'),
  ],
  [
    'swap days',
    trip,
    { swap: [friday, saturday] },
    days(friday, 'all-day Ostia', saturday, ...trip.agenda.slice(1, 3)),
  ],
  [
    'swap days in two steps',
    trip,
    [
      { find: friday, put: [saturday] },
      { find: saturday, put: [friday] },
    ],
    days(friday, 'all-day Ostia', saturday, ...trip.agenda.slice(1, 3)),
  ],
  ['a day takes its lines with it', trip, { find: saturday, put: [] }, days(...trip.agenda.slice(0, 3))],
  [
    'a line for another day leaves the next on its own',
    trip,
    { find: 'Vatican', put: [saturday, '10:00 Vatican'] },
    days(friday, '22:00-01:00 Jazz', saturday, 'all-day Ostia', '10:00 Vatican'),
  ],
  [
    'ingredients and steps',
    recipe,
    [
      { find: 'pancetta', put: 'tofu', all: true },
      { add: ['Salt'], in: 'ingredients' },
      { add: ['Eat.'], in: 'steps' },
    ],
    { ...recipe, recipe: ['2 eggs', '100 g tofu', 'Salt'], steps: ['Fry the tofu.', 'Serve.', 'Eat.'] },
  ],
  [
    'a row',
    week,
    [{ find: 'Fish', put: [['Tue', 'Soup']] }, { add: ['Wed', 'Pie'] }],
    meals(['Mon', 'Dal'], ['Tue', 'Soup'], ['Wed', 'Pie']),
  ],
  ['rows under their days', week, { swap: ['Mon', 'Tue'], keep: true }, meals(['Mon', 'Fish'], ['Tue', 'Dal'])],
  [
    'a marked quantity',
    { ...recipe, recipe: ['{2 eggs|egg}', '{100} g ham'] },
    [
      { find: '2 eggs', put: [] },
      { find: '100 g', put: '{50} g' },
    ],
    { ...recipe, recipe: ['{50} g ham'] },
  ],
  [
    'every mention',
    list('Ham, diced', 'No ham', 'Hamper'),
    { find: 'ham', put: 'tofu', all: true },
    list('Tofu, diced', 'No tofu', 'Hamper'),
  ],
  ['a figure', { chart: 'bar', series: [['A', 5]] }, { find: 5, put: 7 }, { chart: 'bar', series: [['A', 7]] }],
  [
    'a prop by its long name',
    { chart: 'bar', series: [['A', 5]] },
    { set: { kind: 'pie' } },
    { chart: 'pie', series: [['A', 5]] },
  ],
  ['a head by its long name', { card: 'A', body: 'B' }, { set: { title: 'C', body: null } }, { card: 'C' }],
  ['items by their long name', list('A'), { set: { items: ['B'] } }, list('B')],
  [
    'words across emphasis',
    { text: 'Meet at **5 pm** sharp.' },
    { find: 'at 5 pm', put: 'at noon' },
    { text: 'Meet at noon sharp.' },
  ],
  [
    'words out of emphasis',
    { text: '**Do not** run far.' },
    { find: 'not run', put: 'walk' },
    { text: '**Do** walk far.' },
  ],
  ['emphasis inside emphasis', { text: 'At **5 pm**.' }, { find: '5 pm', put: '**6 pm**' }, { text: 'At **6 pm**.' }],
  [
    'a sentence with other quotes',
    { text: 'Hi. I’m late. Bye.' },
    { find: "I'm late.", put: '' },
    { text: 'Hi. Bye.' },
  ],
  [
    'a bullet',
    { text: 'Take:\n- a red hat\n- a map' },
    { find: 'hat', put: ['a cap'] },
    { text: 'Take:\n- a cap\n- a map' },
  ],
  ['a paragraph', { text: 'One.\n\nThree.' }, { add: ['Two.'], after: 'One' }, { text: 'One.\n\nTwo.\n\nThree.' }],
  ['a line of code', sum, { find: 'print', put: ['log(t)'] }, code(sum.code.replace('print', 'log'))],
  ['no line of code', sum, { find: 'print', put: [] }, code(sum.code.replace('    print(t)\n', ''))],
  [
    'a name in code',
    sum,
    { find: 't', put: '$&', all: true },
    code('def f(n):\n    $& = n * 2 * 3\n    print($&)\n    return $&'),
  ],
])('%s', async (_, written, steps, expected) => {
  expect(await editOne(written, steps)).toEqual([expected])
})

test.each([
  [pack, { find: 'charger', put: [] }, /Step 1: "charger" is in 2 places/],
  [pack, [{ add: ['Fan'] }, { find: 'Tent', put: [] }], /Step 2: Nothing .* holds "Tent"/],
  [pack, { find: '', put: [] }, /Nothing/],
  [pack, { id: 'c9', add: ['Fan'] }, /no component with the id "c9"/],
  [pack, { append: ['Fan'] }, /append/],
  [pack, { find: 'Hat' }, /"put"/],
  [pack, { add: [{}] }, /not be a valid list/],
  [pack, { remove: true }, /from 1 to 40/],
  [week, { add: [['Wed', 'Pie', 'Extra']] }, /not be a valid table/],
  [{ text: 'Go on. Go on.' }, { find: 'Go', put: 'Run' }, /2 places/],
  [{ text: 'Go on now. Stop.' }, { find: 'Go on', put: [] }, /part of a paragraph/],
  [{ text: `${'*'.repeat(60)} Menu`.repeat(3) }, { find: `${'*'.repeat(60)} Lunch`, put: '' }, /Nothing/],
  [{ text: 'Long' }, [{ add: ['x'.repeat(100_000)] }, ...Array(50).fill({ add: ['y'] })], /too long for so many/],
  [{ list: 'notes' }, { add: ['Mine'] }, /filled in/],
])('case %# leaves the screen alone, and says why', async (written, steps, problem) => {
  expect(await editOne(written, steps)).toMatch(problem)
})

test('components are replaced, inserted in the order written, moved and removed, and keep their ids', async () => {
  const screen = writtenScreen([{ text: 'A' }, { text: 'B' }, { text: 'C' }, list('Only')], 'Old')
  const steps = [
    { id: 'c1', card: 'A' },
    { after: 'c1', text: 'X' },
    { after: 'c1', type: 'text', props: { text: 'Y' } },
    { id: 'c2', remove: true },
    { id: 'c3', before: 'c1' },
    { id: 'c4', find: 'Only', put: [] },
  ]
  const before = structuredClone(screen)
  const components = [{ id: 'c3' }, { id: 'c1', type: 'card' }, { id: 'c5' }, { id: 'c6', props: { text: 'Y' } }]
  expect(await applyEdit(screen, { steps, title: 'New' })).toMatchObject({ screen: { title: 'New', components } })
  expect(screen).toEqual(before)
})

test('days that are components of their own swap under their titles', async () => {
  const day = (title, item) => ({ list: [item], title })
  const swapped = await edit([day('Friday', 'A'), day('Saturday', 'B')], { swap: ['c1', 'c2'], keep: true })
  expect(swapped).toEqual([day('Friday', 'B'), day('Saturday', 'A')])
})

test.each(componentTypes)('a step that asks nothing of a %s loses nothing of it', async (type) => {
  const screen = writtenScreen(definitionOf(type).usage)
  const steps = screen.components.map(({ id }) => ({ id, set: {} }))
  expect(await applyEdit(screen, { steps })).toEqual({ screen, lineage: [] })
})

test('a find or add with no id goes on in the component of the step before, and never guesses one', async () => {
  const ui = [list('A', 'B'), list('A', 'B')]
  const steps = [{ id: 'c2', find: 'A', put: [] }, { find: 'B', put: ['C'] }, { add: ['D'] }]
  expect(await edit(ui, ...steps)).toEqual([ui[0], list('C', 'D')])
  expect(await edit(ui, { add: ['D'] })).toContain('no component')
  expect(await edit(ui, steps[0], { remove: true })).toContain('no component')
})
