import { plainText } from '@va/contract/markup/plainText'
import { joinWords } from '@va/contract/screen/parts'
import { componentToText } from '@va/contract/screen/spec'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { fakeProvider } from '../../../test/support/fakeProvider'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { runAnswer } from '../../../test/support/runAnswer'

// The first formula starts the worker.
if (!process.env.FUZZ_SECONDS) vi.setConfig({ testTimeout: 60_000 })

const can = ['markup', 'queries']
const show = (reply, request = { can }) =>
  runAnswer({ primary: fakeProvider({ chunks: JSON.stringify(reply).match(/.{1,3}/gsu) }) }, request)
const draftsOf = ({ events }) => events.filter(({ type }) => type === 'draft')

test('only shorthand that holds markup is marked, and a model can set neither the mark nor the paths', async () => {
  const forged = { marked: true, typeset: { formulas: [], shapes: { a: 'M0 0' } } }
  const { title, components } = await show({
    title: 'About *Dune*',
    ui: [
      { text: '**Yes.**' },
      { text: '$5 or $6', ...forged },
      { type: 'text', ...forged, props: { text: '**$x$**', ...forged } },
      { code: '**a** $b$' },
      { math: '\\frac{', ...forged },
    ],
  })
  expect(title).toBe('About Dune')
  expect(components).toStrictEqual([
    { type: 'text', id: 'c1', props: { text: '**Yes.**' }, marked: true },
    { type: 'text', id: 'c2', props: { text: '$5 or $6' } },
    { type: 'text', id: 'c3', props: { text: '**$x$**' } },
    { type: 'code', id: 'c4', props: { code: '**a** $b$' } },
    { type: 'math', id: 'c5', props: { tex: '\\frac{' } },
  ])
})

test('a formula in a title is typed, in an edit too', async () => {
  const { title, components } = await show({ title: 'Solving $x^2 - 4 = 0$ for $5', ui: [{ text: 'Two.' }] })
  expect(title).toBe('Solving x² − 4 = 0 for $5')
  const history = [{ question: 'Solve it', screen: { title, components } }]
  const edited = await show({ title: 'Finding $\\sqrt{4}$', edit: [{ after: 'c1', text: 'It is two.' }] }, { history })
  expect(edited.title).toBe('Finding √4')
})

test('the long form is literal in its title and drafts too', async () => {
  const answer = await show({ title: '*A*', components: [{ type: 'text', props: { text: '**One two** three' } }] })
  expect([answer.title, draftsOf(answer)[0]]).toEqual(['*A*', { type: 'draft', index: 0, text: '**One ' }])
})

test('a client that draws no markup gets clean words, and the new types in their order', async () => {
  const ui = [{ text: '## Half\n- **It is** `so` $\\frac{7}{2}$ now' }, { math: '$$x^2$$' }, { button: '*More*' }]
  const answer = await show({ ui }, {})
  const [text, math, button] = answer.events.flatMap(({ component }) => component ?? [])
  expect([text.props.text, text.marked, text.typeset]).toEqual(['Half\n• It is so 7/2 now', undefined, undefined])
  expect([math.type, componentToText(math), button.props.label]).toEqual(['math', 'x²', 'More'])
  expect(
    draftsOf(answer)
      .map((draft) => draft.text)
      .join(''),
  ).toBe('Half\n• It is so ')
})

test('what code filled in stays as it is', async () => {
  const primary = fakeProvider(
    { toolCalls: [{ name: 'run_code', arguments: { code: 'rows' } }] },
    { reply: { ui: [{ table: ['**Note**'], rows: '@rows' }] } },
  )
  const runCode = async () => ({ output: '', read: [], value: { rows: [['pin **12**']] } })
  const [table] = (await runAnswer({ primary, runCode }, { can })).components
  expect([table.marked, table.props.columns, table.props.rows]).toEqual([undefined, ['Note'], [['pin **12**']]])
})

test('a reply that is cut off keeps the formula that was being set, and history gives a model only its TeX', async () => {
  const primary = fakeProvider({ reply: '{"ui":[{"math":"a=1"},{"text":"So', stop: 'cut_off' })
  const { components } = await runAnswer({ primary }, { can })
  expect(components[0].typeset.formulas).toMatchObject([{ spoken: 'a equals 1' }])
  await runAnswer({ primary }, { can, history: [{ question: 'a?', screen: { title: '', components } }] })
  expect(primary.requests[1].messages[1].text).toContain('"math":"a=1"')
  expect(JSON.stringify(primary.requests[1].messages)).not.toMatch(/shapes|pieces/)
})

test('no draft ever shows a sign of markup, to any kind of client', async () => {
  const words = fc.array(fc.constantFrom('one', 'two', '12 kg', '重点，好', '好。', 'it’s,', 'so.'), {
    minLength: 1,
    maxLength: 4,
  })
  const mark = fc.constantFrom('', '*', '**', '***', '~~', '`')
  const phrase = fc.oneof(
    { weight: 6, arbitrary: fc.tuple(mark, words).map(([sign, some]) => sign + some.join(' ') + sign) },
    fc.constantFrom('$a + b$', '\\(a = b\\)', '$$ x^2 + 1 $$', '**so *very* `a b` bold**'),
  )
  const line = fc
    .tuple(
      fc.constantFrom('', '\n', '## ', '- ', '  * ', '1. ', '> so '),
      fc.array(phrase, { minLength: 1, maxLength: 3 }),
    )
    .map(([start, phrases]) => start + phrases.join(' '))
  await fc.assert(
    fc.asyncProperty(
      fc.array(line, { minLength: 1, maxLength: 4 }),
      fc.constantFrom(undefined, can, [...can, 'parts']),
      async (lines, can) => {
        const text = lines.join('\n')
        const squeezed = (some) => some.replace(/[\s\u200B]/g, '')
        const whole = squeezed(plainText(text, { asBlocks: true }))
        let soFar = ''
        for (const draft of draftsOf(await show({ ui: [{ text }] }, { can }))) {
          soFar = can?.includes('parts') ? joinWords(soFar, draft.text) : soFar + draft.text
          const seen = squeezed(draft.marked ? plainText(soFar, { asBlocks: true }) : soFar)
          expect(seen).not.toMatch(/[*~`$#>\\-]/)
          expect(whole.slice(0, seen.length)).toBe(seen)
        }
      },
    ),
    propertyRuns(300),
  )
})
