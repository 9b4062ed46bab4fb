import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { fakeProvider } from '../../../test/support/fakeProvider'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { runAnswer } from '../../../test/support/runAnswer'
import { plainTitle } from '../screen/markup'
import { replySplitter } from './replySplitter'

const { raw } = String

/** Answers with the reply whole and a character at a time, which must agree. */
async function answerWith(reply: string) {
  const [whole, pieces] = await Promise.all(
    [[reply], [...reply]].map((chunks) => runAnswer({ primary: fakeProvider({ chunks }) }, { can: ['markup'] })),
  )
  expect([pieces.title, pieces.components, pieces.last]).toEqual([whole.title, whole.components, whole.last])
  return { ...pieces, props: pieces.components.map(({ props }) => props) }
}

function written(component: string) {
  const found = []
  const ignore = () => {}
  const splitter = replySplitter({ onComponent: (each) => found.push(each), onDraft: ignore, onLost: ignore })
  splitter.write(`{"ui":[${component}]}`)
  return found[0]
}

describe('reasoning', () => {
  const draft = '{"title":"Rejected","ui":[{"text":"Rejected"}]}'
  const final = '{"title":"Yes","ui":[{"text":"Final"}]}'

  test.each([
    `\n<think>${draft} is wrong.</think>`,
    `<thinking>${draft} is wrong.</thinking>`,
    `Perhaps ${draft} no.</think>\n\n`,
    `Let me draft it:\n${draft}\nNo.</think>`,
    `A sum is wanted.\nSomething like:\n${draft}</think>`,
    `They said, "Rejected\n\`\`\`json\n${draft}\n\`\`\`\n</think>`,
  ])('%j never shows, in a screen or a raw reply', async (reasoning) => {
    const screen = await answerWith(reasoning + final)
    expect([screen.title, screen.props, screen.last]).toEqual([
      'Yes',
      [{ text: 'Final' }],
      { type: 'done', dropped: 0 },
    ])
    const prose = await answerWith(`${reasoning}Forty-two.`)
    expect(prose.last.raw.trim()).toBe('Forty-two.')
    expect(JSON.stringify([screen.events, prose.events])).not.toContain('Rejected')
  })

  test.each(['Here it is: ', 'Sure! Here is your plan.\n\n```json\n', 'Voilà votre écran :\n'])(
    'is not suspected after the lead-in %j, so the screen streams',
    async (leadIn) => {
      const found = []
      const splitter = replySplitter({ onComponent: (each) => found.push(each) })
      for (const character of `${leadIn}{"ui":[{"card":"One"},`) splitter.write(character)
      expect(found).toEqual([{ card: 'One' }])
      expect((await answerWith(`${leadIn}${draft}</think>${final}`)).props).toEqual([{ text: 'Final' }])
    },
  )

  test('that opens with its draft is taken back', async () => {
    expect(await answerWith(`${draft} no.</think>${final}`)).toMatchObject({ title: 'Yes', props: [{ text: 'Final' }] })
  })

  test('that never ends is not the answer', async () => {
    const { events, last } = await answerWith(`<think>${draft}`)
    expect([JSON.stringify(events).includes('Rejected'), last.unfinished]).toEqual([false, true])
  })

  test.each(['', 'Here it is: '])('is not ended by a tag that the answer talks about, after %j', async (prose) => {
    const text = 'It writes "</think>" or </think> last.'
    expect((await answerWith(prose + JSON.stringify({ ui: [{ text }] }))).props).toEqual([{ text }])
  })
})

describe('a model that stops early', () => {
  test.each([',', '', ',{', ',{"card":"Ste', ',{"list":["a"]'])(
    'at %j fails the turn, after its whole components',
    async (end) => {
      const { components, last } = await answerWith(
        `{"title":"Dose","ui":[{"text":"Three steps."},{"card":"Step 1"}${end}`,
      )
      expect([components.length, last]).toEqual([2, { type: 'error', error: 'reply_cut_off' }])
    },
  )

  test.each(['{"title":"Dose","ui":[{"text":"The dose is', '{"title":"Dose","ui":[', '{"title":"Do'])(
    'at %j gives a text that is marked as unfinished',
    async (reply) => {
      expect((await answerWith(reply)).last).toMatchObject({ type: 'done', raw: reply, unfinished: true })
    },
  )

  test('has finished if only the last brace is missing', async () => {
    expect((await answerWith('{"ui":[{"text":"a"}]')).last).toEqual({ type: 'done', dropped: 0 })
  })
})

describe('repairs', () => {
  test.each([
    ['{"list":["Hat","Map",]}', '{"list":["Hat","Map"]}'],
    ['{"chart":"bar","series":[["A",1,], ],}', '{"chart":"bar","series":[["A",1]]}'],
    ['{"text":"One\n\ttwo"}', raw`{"text":"One\n\ttwo"}`],
    [
      '{"chart":"bar","series":[["2027","12.5"],["B","-0.125"]]}',
      '{"chart":"bar","series":[["2027",12.5],["B",-0.125]]}',
    ],
    ['{"map":[["Ribeira","41.141","-8.613"]]}', '{"map":[["Ribeira",41.141,-8.613]]}'],
    ['{"recipe":["1 egg"],"steps":["Boil."],"servings":"2"}', '{"recipe":["1 egg"],"steps":["Boil."],"servings":2}'],
    ['{"chart":"bar","spending":"2027","top":"5"}', '{"chart":"bar","spending":"2027","top":5}'],
    [
      '{"calculator":[["a","A","2","0","9"]],"outputs":[["b","B","a*2"]]}',
      '{"calculator":[["a","A",2,0,9]],"outputs":[["b","B","a*2"]]}',
    ],
  ])('%j is read as it was meant', async (slipped, meant) => {
    const [repaired, clean] = await Promise.all([slipped, meant].map((each) => answerWith(`{"ui":[${each}]}`)))
    expect([repaired.components, repaired.last]).toEqual([clean.components, { type: 'done', dropped: 0 }])
  })

  test.each(['"1,200"', '"1.200"', '"12 EUR"', '""', '"0x10"', '"007"', ',1', '1,,'])(
    '%s is not guessed at',
    async (value) => {
      const { components, last } = await answerWith(`{"ui":[{"text":"a"},{"chart":"bar","series":[["A",${value}]]}]}`)
      expect([components.length, last.dropped]).toEqual([1, 1])
    },
  )

  const formulas = [
    raw`\frac{a}{b}`,
    raw`2 \times 3`,
    raw`\beta`,
    raw`a \neq b`,
    raw`\sqrt{2}`,
    raw`\left( \rho \right)`,
    raw`\nabla \nu`,
    raw`5\negthinspace\texteuro \nleqq \rlap{x}`,
    raw`\underline{x}`,
    raw`\{ 1\,000 \}`,
    raw`\begin{cases} 1 \\ 2 \end{cases}`,
  ]

  test('TeX comes out as written, with one backslash or two, and no draft garbles it', async () => {
    const formula = fc
      .array(fc.constantFrom(...formulas), { minLength: 1, maxLength: 4 })
      .map((parts) => parts.join(' + '))
    const marks = fc.constantFrom(['$', '$'], ['$$', '$$'], ['$ ', ' $'], [raw`\(`, raw`\)`])
    await fc.assert(
      fc.asyncProperty(formula, marks, async (tex, [open, close]) => {
        const text = `For $5 we get ${open}${tex}${close} in all.`
        for (const quoted of [`"${text}"`, JSON.stringify(text)]) {
          const { title, props, events } = await answerWith(`{"title":${quoted},"ui":[{"text":${quoted}}]}`)
          expect([title, props]).toEqual([await plainTitle(text, new AbortController().signal), [{ text }]])
          const drafted = events.flatMap((event) => event.text ?? []).join('')
          expect(text.slice(0, drafted.length)).toBe(drafted)
        }
      }),
      propertyRuns(25),
    )
  })

  test.each(formulas)('%s needs no dollars under `math`', (tex) => {
    expect(written(`{"type":"math","math":"${tex}"}`).math).toBe(tex)
    expect(written(raw`{"type":"math","math":[["Why\tso","${tex}"]]}`).math).toEqual([['Why\tso', tex]])
    expect(written(JSON.stringify({ type: 'math', math: tex })).math).toBe(tex)
  })

  test.each([
    'Tea $5\nCoffee $6',
    '$5\n$6',
    '$5\nu-bolts $6',
    '5$\tbus\t6$',
    'US$\ttax\tCA$',
    '$5\ne.g. $x$',
    '$$a\nb$$',
  ])('the breaks in %j stay breaks', (text) => expect(written(JSON.stringify({ text }))).toEqual({ text }))

  test('code is never taken for TeX', () => {
    const code = 'echo $a\n\ttop "$b"'
    expect(written(JSON.stringify({ type: 'code', code })).code).toBe(code)
  })

  test('sound JSON with no formula is never changed', () => {
    const text = fc.string({ unit: fc.constantFrom(...'\\"\n\t\r\b\fnetu(, ]}é') })
    fc.assert(
      fc.property(text, (card) => void expect(written(JSON.stringify({ card }))).toEqual({ card })),
      propertyRuns(500),
    )
  })
})
