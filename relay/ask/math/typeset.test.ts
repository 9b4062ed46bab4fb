import { componentTypes } from '@va/contract/kit'
import { formulasOf } from '@va/contract/markup/component'
import { texLimits, Typeset } from '@va/contract/markup/typeset'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { galleryScreens } from '../../../dev/gallery/samples'
import { mutationsOf, propertyRuns } from '../../../test/support/propertyRuns'
import { typesetter } from './typeset'

// The first formula starts the worker.
if (!process.env.FUZZ_SECONDS) vi.setConfig({ testTimeout: 60_000 })

const tex = String.raw
const setAll = (formulas, signal = new AbortController().signal) => typesetter(signal)(formulas)
const set = (...sources) => setAll(sources.map((source) => ({ tex: source, display: true })))
const one = async (source) => (await set(source))?.formulas[0]

const copies = [
  [tex`x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}`, 'x = (−b ± √(b² − 4ac))/(2a)'],
  [tex`E=\frac{1}{2}mv^2`, 'E = (1/2)mv²'],
  [tex`3\frac12\div\frac{a}{b}`, '3(1/2) ÷ (a/b)'],
  [tex`\sqrt2x+\sqrt[3]{2x}`, '(√2)x + ³√(2x)'],
  [tex`\sin 30^\circ=0.5`, 'sin 30° = 0.5'],
  [tex`e^{-kt}x_{n+1}`, 'e^(−kt) xₙ₊₁'],
  [tex`a^x(b+1)`, 'a^x (b + 1)'],
  [tex`\sum_{i=1}^n i`, '∑ᵢ₌₁ⁿ i'],
  [tex`f'(x)=\frac{dy}{dx}`, 'f′(x) = dy/dx'],
  [tex`15% \times 1{,}200=\$180`, '15% × 1,200 = $180'],
  [tex`\begin{align*}a&=1\\b&=2\end{align*}`, 'a = 1; b = 2'],
  [tex`a=1\\b=2`, 'a = 1; b = 2'],
  [tex`\begin{pmatrix}1&2\\3&4\end{pmatrix}`, '(1, 2; 3, 4)'],
  [tex`\ce{2H2 + O2 -> 2H2O}`, '2 H₂ + O₂ → 2 H₂O'],
  [tex`\text{durée}=5\,\text{км}`, 'durée = 5 км'],
]

test.each(copies)('%s is copied as %s', async (source, text) => {
  expect((await one(source))?.text).toBe(text)
})

test('a formula has a spoken form, shares its glyphs, and may break before operators', async () => {
  const { formulas, shapes } = await set(tex`x+x=-\frac{7}{2}`, 'x^x')
  expect(formulas[0].spoken).toBe('x plus x equals negative seven halves')
  expect(formulas[0].pieces.map(({ isRelation }) => isRelation)).toEqual([undefined, undefined, true])
  expect(Object.keys(shapes)).toHaveLength('x+=-72/'.length)
})

test('words that the font lacks or cannot join are left whole for the device', async () => {
  const { pieces } = await one(tex`\text{速度}=\frac{\text{المسافة الكلية}}{\text{दूरी}}`)
  expect(pieces.flatMap(({ words }) => words.map(({ text }) => text))).toEqual(['速度', 'المسافة الكلية', 'दूरी'])
})

test('TeX that is bad, too large, or would load or link something costs only itself', async () => {
  const bad = [
    tex`\frac{1}{`,
    tex`\nosuchcommand`,
    tex`\require{html}x`,
    tex`\input{notes}`,
    tex`\href{https://example.com}{x}`,
    tex`\def\a{\a\a}\a`,
    tex`\DeclareMathOperator{\a}{\a\a}\a`,
    tex`\rule{9999em}{9999em}`,
    `${'\\sqrt{'.repeat(280)}x${'}'.repeat(280)}`,
    'x'.repeat(texLimits.characters + 1),
  ]
  expect((await set('a', ...bad, 'b')).formulas.map(({ text }) => text)).toEqual(['a', 'b'])
})

test('a formula that never ends is stopped while the relay goes on, and the next is set', async () => {
  let ticks = 0
  const timer = setInterval(() => ticks++, 10)
  const { formulas } = await set(tex`\begin{alignedat}{99999999999}x\end{alignedat}`, 'b')
  clearInterval(timer)
  expect(formulas.map(({ text }) => text)).toEqual(['b'])
  expect(ticks).toBeGreaterThan(1)
})

test("what one formula declares never reaches another's", async () => {
  await one(tex`\DeclareMathOperator{\sin}{secret}\sin x`)
  expect((await one(tex`\sin x`)).text).toBe('sin x')
})

test('a cancelled answer sets nothing more', async () => {
  expect(await setAll([{ tex: 'x', display: true }], AbortSignal.abort())).toBeUndefined()
})

test('any TeX gives valid paths within the limits, or nothing', async () => {
  const atom = fc.constantFrom(
    'x',
    '2',
    '=',
    '+',
    '^',
    '_',
    '&',
    '{',
    '}',
    '%',
    '\\\\',
    '\\alpha ',
    '\\kern-9em ',
    '语',
  )
  const { formula } = fc.letrec((tie) => ({
    formula: fc.array(fc.oneof({ maxDepth: 4 }, atom, tie('call')), { maxLength: 4 }).map((parts) => parts.join('')),
    call: fc
      .tuple(fc.constantFrom('frac', 'sqrt', 'boxed', 'text', 'overbrace', 'vec', 'Huge'), tie('formula'), fc.string())
      .map(([name, first, second]) => `\\${name}{${first}}{${second}}`),
  }))
  const slipped = mutationsOf(
    copies.map(([source]) => source),
    [...'{}[]^_&%$#~\\', tex`\left(`, tex`\right)`, tex`\over `, tex`\not`, tex`\color{red}`, tex`\hspace{1e9em}`],
    2,
  )
  await fc.assert(
    fc.asyncProperty(fc.oneof(formula, slipped), async (source) => {
      const typeset = await set(source, 'y')
      expect(Typeset.assert(JSON.parse(JSON.stringify(typeset))).formulas.at(-1).text).toBe('y')
    }),
    propertyRuns(60),
  )
})

// The gallery has no relay. After changing its formulas, run this file with `--update`.
test("the gallery's formulas are as the relay sets them", async () => {
  const components = componentTypes.flatMap(galleryScreens).flatMap(({ screen }) => screen.components)
  const typeset = await setAll(components.flatMap(formulasOf))
  await expect(`${JSON.stringify(typeset)}\n`).toMatchFileSnapshot('../../../dev/gallery/samples/typeset.json')
})
