import { expect, test } from 'vitest'
import { withResults } from './stored'
import { upgradeScreen } from './upgrade'

const at = '2027-01-08T09:00:00.000Z'
const screenOf = (...components) => ({ version: 1, title: 'Old', components })
const card = (props, more = {}) => ({ type: 'card', id: 'c0', props, ...more })
const chosen = card(
  { title: 'Therapy', spending: { category: 'Therapy' }, value: '80.00 EUR' },
  { origin: 'records', coverage: { count: 1, currency: 'EUR', total: 8000 } },
)

test.each([
  ['an answer', [{ query: card({ title: 'Health', spending: { match: 'doctor' } }) }]],
  ['a saved screen', undefined],
])('a category that the user chose in %s still shows, and is no part of the spec', (_, filling) => {
  const { screen, results } = upgradeScreen({ screen: screenOf(chosen), filling }, at)
  expect(JSON.stringify(screen)).not.toMatch(/Therapy|80/)
  expect(results.c0.category).toBe('Therapy')
  expect(withResults(screen, results)).toEqual([chosen])
})

test('a category that the model wrote stays in the spec', () => {
  const query = card({ title: 'Therapy', spending: { category: 'Therapy' } })
  const { screen, results } = upgradeScreen({ screen: screenOf(chosen), filling: [{ query }] }, at)
  expect([screen.components, results.c0.category]).toEqual([[query], undefined])
})

test('a tick stays with its own one of two equal lines, and a place that holds nothing is forgotten', () => {
  const recipe = { type: 'recipe', id: 'c0', props: { ingredients: ['Salt', 'Rice', 'Salt'], steps: ['Boil.'] } }
  const viewState = { c0: { servings: 3, ticked: [2, 7], step: 4 }, gone: { ticked: [0] } }
  expect(upgradeScreen({ screen: screenOf(recipe), viewState }, at).viewState).toEqual({
    c0: { servings: 3, ticked: ['2 Salt'] },
  })
})
