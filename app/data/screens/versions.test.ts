import { isFields, parseJson } from '@va/contract/json'
import { componentTypes } from '@va/contract/kit'
import { applyEdit } from '@va/contract/screen/edit/applyEdit'
import { cellsOf, listsIn } from '@va/contract/screen/edit/part'
import { asWritten } from '@va/contract/screen/shorthand'
import { parseScreen, type ScreenSpec } from '@va/contract/screen/spec'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { arbitraryComponent } from '../../../test/support/arbitraryComponent'
import { mutationsOf, propertyRuns } from '../../../test/support/propertyRuns'
import { writtenScreen } from '../../../test/support/writtenScreen'
import { undoneNoteOf, versionOf, withChange, withoutLastChange, type LivingScreen } from './versions'

const stored = (value) => JSON.parse(JSON.stringify(value))
const living = (screen: ScreenSpec, viewState = {}): LivingScreen => ({ screen, viewState, results: {}, changes: [] })
const checklist = (...items) => ({ list: items, as: 'checklist' })

async function edit(before: LivingScreen, ...steps) {
  const edited = await applyEdit(before.screen, { steps })
  return edited.problem === undefined ? stored(withChange(before, { ...edited, id: 'x', at: '', note: '' })) : undefined
}

test.each([
  ['Socks', 'Socks (5 pairs)', true],
  ['Socks', '5 pairs of wool socks', true],
  ['3 T-shirts', '5 T-shirts', true],
  ['Passport', 'Passport and visa', true],
  ['Passport', 'Passports', true],
  ['200 g spaghetti', '7 oz spaghetti', true],
  ['Umbrella', 'Cap', false],
  ['Phone', 'Phone charger', false],
  ['Phone charger', 'Laptop charger', false],
  ['100 ml milk', '100 ml oat milk', false],
  ['Read chapter 3', 'Read chapter 4', false],
])('the tick of %j goes to %j: %s, unless the edit says otherwise', async (from, to, isKept) => {
  const before = living(writtenScreen([checklist(from, 'Map')]), { c1: { ticked: [`1 ${from}`] } })
  const ticks = async (same?) =>
    (await edit(before, stored({ id: 'c1', find: from, put: [to], same }))).viewState.c1.ticked
  const ticked = [`1 ${to}`]
  expect([await ticks(), await ticks(true), await ticks(false)]).toEqual([isKept ? ticked : [], ticked, []])
})

test('servings and inputs stay until an edit sets them, and come back when that is undone', async () => {
  const ui = [
    { recipe: ['2 eggs'], steps: ['Boil.'], servings: 2 },
    {
      calculator: [
        ['b', 'Bill', 84],
        ['n', 'People', 2],
      ],
      out: [['e', 'Each', 'b/n']],
    },
  ]
  const state = { c1: { servings: 6 }, c2: { entries: { b: '200', n: 5 } } }
  const before = living(writtenScreen(ui), state)
  const added = await edit(before, { id: 'c1', add: ['Salt'] }, { id: 'c2', add: [['t', 'Tip', 5]] })
  expect(added.viewState).toEqual(state)
  const set = await edit(added, { id: 'c1', set: { scaleTo: 4 } }, { id: 'c2', find: 'Bill', put: [['b', 'Bill', 90]] })
  expect(set.viewState).toEqual({ c1: {}, c2: { entries: { n: 5 } } })
  expect(withoutLastChange(set)).toEqual(added)
})

test('of two items with the same words, a hand removes the one that it means', async () => {
  const before = living(writtenScreen([checklist('Salt', 'Salt')]), { c1: { ticked: ['2 Salt'] } })
  const ticksOf = async (was) =>
    (await edit(before, { id: 'c1', arrange: [{ value: 'Salt', was }] })).viewState.c1.ticked
  expect([await ticksOf(0), await ticksOf(1)]).toEqual([[], ['1 Salt']])
})

test("ticks on the user's own plans never pass to a list that a model typed", async () => {
  const before = living(writtenScreen([{ list: 'plans' }]), { c1: { ticked: ['1 See the lawyer'] } })
  const after = await edit(before, { id: 'c1', ...checklist('Shop') })
  expect([after.viewState, withoutLastChange(after)]).toEqual([{}, before])
})

test('the newest question keeps its own note, however many steps are undone', () => {
  const [own, earlier, byHand] = ['Added a cap', { note: 'Swapped days' }, { note: 'By hand', isByHand: true }]
  expect(undoneNoteOf({ own, next: earlier })).toBe(own)
  expect(undoneNoteOf({ own, last: earlier })).toBe(own)
  expect(undoneNoteOf({ next: earlier })).toBe('Swapped days')
  expect(undoneNoteOf({ own, next: byHand })).toBe('By hand')
  expect(undoneNoteOf({ own, last: byHand })).toBeUndefined()
})

const choices = fc.record({ kind: fc.nat(11), a: fc.noBias(fc.nat()), b: fc.noBias(fc.nat()) })

test('random edits, ticks and undos never lose a tick or leave an invalid screen', async () => {
  const met = { edits: 0, refusals: 0, undos: 0 }
  // An item is its marker, such as `k7k`, whatever other words it is given.
  const markerOf = (words: string) => /k\d+k/.exec(words)![0]
  const itemsOf = ({ screen }: LivingScreen) =>
    screen.components.flatMap((each) => (asWritten(each).list as string[]).map((words) => ({ id: each.id, words })))

  const property = fc.asyncProperty(fc.array(choices, { minLength: 10, maxLength: 40 }), async (script) => {
    let count = 0
    const fresh = () => `k${count++}k`
    let now = living(writtenScreen([checklist(fresh(), fresh(), fresh()), checklist(fresh(), fresh())]))
    const versions = [now.screen]
    const ticked = new Set<string>()

    for (const { kind, a, b } of script) {
      const items = itemsOf(now)
      const [{ id, words }, other] = [items[a % items.length]!, items[b % items.length]!]
      const [find, there] = [markerOf(words), markerOf(other.words)]
      const steps = [
        [{ id, add: [fresh()], after: find }],
        [{ id, find, put: b % 2 ? [] : [fresh()] }],
        [{ id, find, put: [`${words} (${b})`] }],
        [{ id, find, put: [`v${b} ${find} thing`], same: true }],
        [{ id, swap: [find, there] }],
        [
          { id, find, put: [] },
          { id: other.id, add: [words] },
        ],
        [b % 2 ? { id, remove: true } : { after: id, ...checklist(fresh()) }],
      ][kind]
      if (steps) {
        const edited = await edit(now, ...steps)
        if (edited) versions.push((now = edited).screen)
        met[edited ? 'edits' : 'refusals']++
      } else if (kind > 9 && versions.length > 1) {
        now = stored(withoutLastChange(now))
        versions.pop()
        met.undos++
      } else {
        if (!ticked.delete(find)) ticked.add(find)
        const rest = ((now.viewState[id] as { ticked?: string[] })?.ticked ?? []).filter((key) => key !== `1 ${words}`)
        now.viewState[id] = { ticked: ticked.has(find) ? [...rest, `1 ${words}`] : rest }
      }

      expect([now.screen, parseScreen(now.screen)]).toEqual([versions.at(-1), versions.at(-1)])
      const shown = Object.entries(now.viewState).flatMap(([id, state]) => cellsOf(state).map((key) => `${id} ${key}`))
      const right = itemsOf(now).flatMap(({ id, words }) => (ticked.has(markerOf(words)) ? `${id} 1 ${words}` : []))
      expect(shown.sort()).toEqual(right.sort())
    }
    expect(versions.map((_, i) => versionOf(now, i)?.screen)).toEqual(versions)
  })
  await fc.assert(property, propertyRuns(100))
  expect(Math.min(...Object.values(met))).toBeGreaterThan(20)
})

test.each(componentTypes)('any step on a %s gives a valid screen that undoes exactly, or a reason', async (type) => {
  const property = fc.asyncProperty(arbitraryComponent(type), choices, async (component, { kind, a, b }) => {
    const screen = parseScreen({
      title: '',
      components: [...writtenScreen([{ text: 'A' }]).components, { ...component, id: 'x' }],
    })!
    const written = asWritten(component)
    const items = listsIn(written).flatMap(([, list]) => list)
    const cells = cellsOf(written)
    const [find, other, item] = [cells[a % cells.length], cells[b % cells.length], items[b % items.length]]
    const key = Object.keys(written)[a % Object.keys(written).length]!
    const steps = [
      { add: [item] },
      { find, put: [] },
      { find, put: [item] },
      { find, put: other },
      { find, put: other, all: true },
      { swap: [find, other] },
      { find, after: other },
      { set: { [key]: item ?? other } },
    ]
    const before = stored(living(screen, { x: { sort: 1 } }))
    const after = await edit(before, stored({ id: 'x', ...steps[kind % steps.length] }))
    if (after) expect([parseScreen(after.screen), withoutLastChange(after)]).toEqual([after.screen, before])
  })
  await fc.assert(property, propertyRuns(60))
})

test('a damaged edit gives a valid screen that undoes exactly, or a reason', async () => {
  const ui = [
    checklist('Hat', '**Wool** socks', 'Hat'),
    { recipe: ['{2} eggs', 'Salt'], steps: ['Boil {7 min|7}.', 'Peel.'], servings: 2 },
    { agenda: ['2027-03-20', '09:00 Run', '13:00-14:00 Lunch', '2027-03-21', '10:00 Swim'] },
    { table: ['Cut', 'Minutes'], rows: ['Wing', 'Leg'].map((cut) => [cut, '25']) },
    { text: 'One line.\nAnother line.' },
  ]
  const before = stored(living(writtenScreen(ui), { c1: { ticked: ['2 Hat'] }, c2: { servings: 6 } }))
  const edits = [
    '[{"id":"c1","find":"socks","put":["Cap"],"same":true},{"add":["Map"],"before":"Cap"},{"id":"c5","remove":true}]',
    '[{"id":"c2","add":["Eat."],"in":"steps"},{"id":"c2","set":{"servings":4,"title":"Eggs"}},{"swap":["c1","c4"]}]',
    '[{"id":"c3","swap":["2027-03-20","2027-03-21"],"keep":true},{"find":"Run","after":"Lunch"},{"id":"c3","after":"c5"}]',
    '[{"id":"c4","find":"25","put":"30","all":true},{"find":"Leg","put":[["Thigh","35"]]},{"after":"c4","card":"Hot"}]',
  ]
  const noise = ['1', '2', 'null', '[]', '{}', ',', '*', '$&', '"__proto__":{},', '"in":"length",', '"set":{"id":1},']
  const damaged = mutationsOf(edits, noise, 3)
    .map(parseJson)
    .filter((steps) => Array.isArray(steps) && steps.every(isFields))
  const property = fc.asyncProperty(damaged, async (steps) => {
    const after = await edit(before, ...steps)
    if (after) expect([parseScreen(after.screen), withoutLastChange(after)]).toEqual([after.screen, before])
  })
  await fc.assert(property, propertyRuns(200))
})
