import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../test/support/propertyRuns'
import { parseFormula } from './formula'

const values = new Map(Object.entries({ x: 3, y: -2, zero: 0, größe: 4 }))
const run = (text) => parseFormula(text, new Set(values.keys()))?.(values)

test.each([
  ['1 + 2 * x ^ 2', 19],
  ['2 ^ 3 ** 2', 512],
  ['-x^2', -9],
  ['(-x)^2', 9],
  ['(-x^2)', -9],
  ['2^-y^2', 1 / 16],
  ['Math.max(x, größe, 1) % 3', 1],
  ['x === 3 && y !== 3 ? 1 : 2', 1],
  ['zero || 7', 7],
  ['zero == 0 ? 5 : x / zero', 5],
  ['round(1.005, 2)', 1.01],
  ['round(-2.5)', -3],
  ['ceil(0.1 * 3 * 10)', 3],
  ['0.1 + 0.2 - 0.3', 0],
  ['0.3 % 0.1', 0],
  ['floor((10.1 - 10) * 10)', 1],
  ['round(1000.005 - 1000, 2)', 0.01],
  ['floor((2 - 2 / 3) * 3)', 4],
  ['round(pi, 2)', 3.14],
  ['2x^2', 18],
  ['-2x^2 + 0.5y', -19],
  ['3(x+1)^2', 48],
  ['2(-x)', -6],
  ['2log10(100) + 2größe', 12],
  ['6/(2x)', 1],
  ['1e3 + 2e-1', 1000.2],
  ['1e3x', 3000],
  ['2e^zero', 2],
])('%s is %d', (text, result) => expect(run(text)).toBe(result))

test.each(['x / zero', '1 / (1 / zero)', 'x % zero', 'sqrt(y)', '9^9^9', 'min(1 / zero, 2)', 'x / zero > 1 ? 1 : 2'])(
  '%s has no answer',
  (text) => expect(run(text)).toBeNaN(),
)

test.each([
  ...['', '2 x', '1,000', 'x +', '(x', 'z', 'x = 2', '"a"', 'true', 'this', '[1]', 'x & 1', '1e999'],
  ...['x * 10%', 'x * 10% + 5', 'x * 10% - 5', 'sqrt()', 'sqrt(1, 2)', 'random()', 'x(2)'],
  ...['1/2x', '1 / -2x', '6/2(1+2)', 'e^2x', '2^-2x', 'x % 2y', '2z', '0x10', '2x(3)'],
  ...['constructor', 'x.constructor', 'constructor("1")()', 'max.call(1)'],
  `${'abs('.repeat(60)}x${')'.repeat(60)}`,
  `max(${'1,'.repeat(200)}1)`,
])('%j is refused', (text) => expect(run(text)).toBeUndefined())

/** Whole-number arithmetic, written with only the brackets that precedence needs, beside its exact value. */
const leaf = (text, value) => ({ text, value: BigInt(value), level: 9 })
const within = (level, term) => (term.level < level ? `(${term.text})` : term.text)
const infix = (sign, level, apply) => (a, b) => ({
  text: `${within(level, a)} ${sign} ${within(level + 1, b)}`,
  value: apply(a.value, b.value),
  level,
})
const forms = [
  infix('<', 1, (a, b) => BigInt(a < b)),
  infix('+', 2, (a, b) => a + b),
  infix('-', 2, (a, b) => a - b),
  infix('*', 3, (a, b) => a * b),
  (a) => ({ text: `-${within(4, a)}`, value: -a.value, level: 4 }),
  (a) => ({ text: `${within(9, a)}^2`, value: a.value ** 2n, level: 5 }),
  (a, b) => leaf(`max(${a.text}, ${b.text})`, a.value > b.value ? a.value : b.value),
  (a, b, c) => ({ text: `${within(1, a)} ? ${b.text} : ${c.text}`, value: a.value ? b.value : c.value, level: 0 }),
]
const leaves = fc.oneof(
  fc.nat(9).map((n) => leaf(String(n), n)),
  fc.constantFrom(...values).map(([name, n]) => leaf(name, n)),
)
const deeper = (term) =>
  fc.oneof(leaves, {
    weight: 4,
    arbitrary: fc.tuple(fc.constantFrom(...forms), term, term, term).map(([form, ...terms]) => form(...terms)),
  })

test('a formula gives what exact arithmetic gives', () => {
  fc.assert(
    fc.property(deeper(deeper(deeper(leaves))), ({ text, value }) => {
      expect(run(text) + 0, text).toBe(Number(value))
    }),
    propertyRuns(500),
  )
})

test('any text is refused, or gives a finite number or no answer', () => {
  const token = fc.constantFrom(
    ...'x y zero 0 9 . e 1e308 ( ) [ ] , + - * / % ^ ? : < == && || ! " max( round( ln( Math. __proto__'.split(' '),
  )
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: token }), fc.string({ unit: 'binary' })), (text) => {
      const result = run(text) ?? NaN
      expect(Number.isFinite(result) || Number.isNaN(result)).toBe(true)
    }),
    propertyRuns(2000),
  )
})
