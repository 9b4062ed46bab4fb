import { expect, test } from 'vitest'
import { expandComponent, shortenComponent } from '../screen/shorthand'
import { componentToText, parseComponent } from '../screen/spec'
import { optionsOf } from './quiz'

const read = (written) => parseComponent({ ...expandComponent(written), id: 'c1', marked: true })
const many = (count: number, make) => Array.from({ length: count }, (_, i) => make(i))

test.each([
  {
    draft: [['Formal', 'Text', 'A note'], ['Warm', 'Text'], 'One line', ['', 'Text', 'Note']],
    subject: 'S',
    diff: true,
    speak: 'fr',
  },
  { diagram: [['Sun | a star', 'Leaf|a|b', 'light'], ['$P(A|B)$', 'Leaf'], ['Alone']], title: 'T' },
  {
    quiz: [
      ['Q', 'Right', 'Why', 'Wrong', 'Also wrong'],
      ['Q', 'Right', '', 'Wrong'],
      ['Q', 'R', null, 'W'],
      ['Front', 'Back'],
    ],
  },
  { form: [['Budget', 'e.g. $500'], ['Use', 'Work', 'Games'], ['Anything else?']], submit: 'Go' },
  {
    drawing: [
      ['rect', 0, 0, 360, 240, '#124>#F96'],
      ['circle', 180, 120, 40, '#FD7'],
      ['ellipse', 1, 2, 3, 4, 'gold'],
      ['path', 'm0 0h9', null, '#000', 2],
      ['mirror', 'M180 0L9 9Z', 'none', 'rgba(0,0,0,.5)'],
      ['text', 1, 2, 'Hi', '#FFF', 14],
      ['icon', 1, 2, 24, 'sun', '#FD78'],
    ],
  },
])('the shorthand comes back as it was written: %j', (written) => {
  const { component, trimmed } = read(written)
  expect([shortenComponent(component), trimmed]).toEqual([written, false])
})

test.each([
  [
    {
      draft: [
        ['Formal', ''],
        ['Warm', 'Hi **there**'],
      ],
      diff: 'yes',
      subject: 'Hello',
    },
    'Subject: Hello\n\nWarm\nHi there',
  ],
  [
    { diagram: [['A|first', 'B', 'then'], [], ['**B**', 'B', 'again'], ['$5|or $6']] },
    'A (first) → B (↻ again): then\n$5 (or $6)',
  ],
  [{ quiz: [['Alone'], ['chat', 'cat'], ['Same', 'x', '', 'x']] }, 'chat → cat\nSame → x'],
  [{ form: [[''], 'Age', ['Use', ['Work', 'Games']]] }, 'Age\nUse (Work, Games)'],
  [
    {
      drawing: [
        ['image', 0, 0, 'a.png'],
        ['circle', 0, 0, -1],
        ['path', 'M0'],
        ['text', 1, 1, 90],
      ],
    },
    'A drawing\nLabels: 90',
  ],
])('a bad piece costs only itself: %j', (written, text) => {
  const { component, trimmed } = read(written)
  expect([componentToText(component), trimmed]).toEqual([text, true])
})

test('a graph or drawing past its limits is refused or trimmed', () => {
  expect(read({ diagram: many(29, (i) => [i, i + 1]) }).trimmed).toBe(false)
  expect(read({ diagram: many(30, (i) => [i, i + 1]) })).toBeUndefined()
  expect(read({ diagram: many(61, (i) => ['A', 'B', i]) })).toBeUndefined()
  expect(read({ drawing: many(5000, () => ['circle', 1, 1, 1]) }).component.props.shapes).toHaveLength(200)
  expect(read({ drawing: [['path', `M0 0${'h1'.repeat(1500)}`]] })).toBeUndefined()
  expect(read({ drawing: many(11, () => ['path', `M0 0${'h1'.repeat(1400)}`]) })).toBeUndefined()
})

test('the right answer stands anywhere, and elsewhere in another round', () => {
  const placeOf = (i: number, round: number) =>
    optionsOf({ question: `Question ${i}`, answer: '1', wrong: ['2', '3', '4', '1'] }, round).indexOf('1')
  for (const places of [many(400, (i) => placeOf(i, 0)), many(400, (round) => placeOf(0, round))])
    for (const place of [0, 1, 2, 3]) expect(places.filter((it) => it === place).length).toBeGreaterThan(70)
})

test('a copied quiz keeps its answers for the end', () => {
  const text = componentToText(read({ quiz: [['2 + 2?', 4, 'Count them.', 5]] }).component)
  expect(text).toMatch(/^1\. 2 \+ 2\?\n(?:A\) 5\n)?([AB])\) 4\n(?:B\) 5\n)?\nAnswers\n1\. \1\) 4 \(Count them\.\)$/)
})
