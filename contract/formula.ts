import jsep from 'jsep'
import { round, withoutNoise } from './numbers'

/** Gives NaN where there is no answer: a division by zero, the root of a negative, a missing value. */
export type Formula = (values: ReadonlyMap<string, number>) => number

type Names = Pick<ReadonlySet<string>, 'has'>

const longestFormula = 400
const deepestFormula = 48

/** A difference inherits the noise of its larger term, which would make `floor((10.1 - 10) * 10)` zero. */
function subtract(a: number, b: number): number {
  const larger = Math.max(Math.abs(a), Math.abs(b))
  if (Math.abs(a - b) <= larger * 1e-13 && withoutNoise(a) === withoutNoise(b)) return 0
  const tidy = round(a - b, 12 - Math.floor(Math.log10(larger)))
  return Math.abs(tidy - (a - b)) <= larger * Number.EPSILON ? tidy : a - b
}

const operators = new Map<string, (a: number, b: number) => number>([
  ['+', (a, b) => subtract(a, -b)],
  ['-', subtract],
  ['*', (a, b) => a * b],
  ['/', (a, b) => a / b],
  ['%', (a, b) => subtract(a, b * Math.trunc(withoutNoise(a / b)))],
  ['**', (a, b) => a ** b],
  ['<', (a, b) => Number(subtract(a, b) < 0)],
  ['<=', (a, b) => Number(subtract(a, b) <= 0)],
  ['>', (a, b) => Number(subtract(a, b) > 0)],
  ['>=', (a, b) => Number(subtract(a, b) >= 0)],
  ['==', (a, b) => Number(subtract(a, b) === 0)],
  ['!=', (a, b) => Number(subtract(a, b) !== 0)],
])

type MathFunction = [apply: (...values: number[]) => number, fewest: number, most: number]

const algebra = ['abs', 'sign', 'sqrt', 'cbrt', 'exp', 'log', 'log2', 'log10'] as const
const trigonometry = ['sin', 'cos', 'tan', 'asin', 'acos', 'atan', 'sinh', 'cosh', 'tanh'] as const

const functions = new Map<string, MathFunction>([
  ['min', [Math.min, 1, Infinity]],
  ['max', [Math.max, 1, Infinity]],
  ['round', [round, 1, 2]],
  ['floor', [(x) => Math.floor(withoutNoise(x)), 1, 1]],
  ['ceil', [(x) => Math.ceil(withoutNoise(x)), 1, 1]],
  ['pow', [Math.pow, 2, 2]],
  ['ln', [Math.log, 1, 1]],
  ...[...algebra, ...trigonometry].map((name): [string, MathFunction] => [name, [Math[name], 1, 1]]),
])

function refuse(): never {
  throw new SyntaxError('Not a formula')
}

/** A step with no answer leaves the whole with none: `1 / (1 / 0)` is not zero. */
const applying =
  (apply: (...values: number[]) => number, operands: Formula[]): Formula =>
  (values) => {
    const numbers = operands.map((operand) => operand(values))
    const result = numbers.every(Number.isFinite) ? apply(...numbers) : NaN
    return Number.isFinite(result) ? result : NaN
  }

const choosing =
  (test: Formula, ifTrue: Formula, ifFalse: Formula): Formula =>
  (values) => {
    const condition = test(values)
    return Number.isNaN(condition) ? NaN : (condition ? ifTrue : ifFalse)(values)
  }

const either =
  (first: Formula, second: Formula): Formula =>
  (values) => {
    const value = first(values)
    return value === 0 ? second(values) : value
  }

function compile(expression: jsep.Expression, named: (name: string) => Formula, depth: number): Formula {
  if (depth > deepestFormula) refuse()
  const inner = (child: jsep.Expression): Formula => compile(child, named, depth + 1)
  const node = expression as jsep.CoreExpression

  switch (node.type) {
    case 'Literal': {
      const { value } = node
      return typeof value === 'number' && Number.isFinite(value) ? () => value : refuse()
    }
    case 'Identifier':
      return named(node.name)
    case 'UnaryExpression':
      return node.operator === '-' ? applying((x) => -x, [inner(node.argument)]) : refuse()
    case 'ConditionalExpression':
      return choosing(inner(node.test), inner(node.consequent), inner(node.alternate))
    case 'BinaryExpression': {
      const base = node.left as jsep.CoreExpression
      // jsep reads -x**2 as (-x)**2, where mathematics means -(x**2).
      if (node.operator === '**' && base.type === 'UnaryExpression')
        return inner({ ...base, argument: { ...node, left: base.argument } })
      // "10% - 5" is a percentage, and must not pass for a remainder.
      if (node.operator === '%' && node.right.type === 'UnaryExpression') refuse()
      const [left, right] = [inner(node.left), inner(node.right)]
      if (node.operator === '&&') return choosing(left, right, () => 0)
      if (node.operator === '||') return either(left, right)
      return applying(operators.get(node.operator) ?? refuse(), [left, right])
    }
    case 'CallExpression': {
      const [apply, fewest, most] = functions.get(String(node.callee.name)) ?? refuse()
      const { length } = node.arguments
      return length >= fewest && length <= most ? applying(apply, node.arguments.map(inner)) : refuse()
    }
    default:
      return refuse()
  }
}

/** A whole name, such as `log10`, or else a whole number, such as `2.5` or `1e-3`. */
const nameOrNumber = /[\p{L}_$][\p{L}\p{M}\p{N}_$]*|((?:\d+\.?\d*|\.\d+)(?:[eE][+-]?\d+)?)/gu

/** Writes `2x` and `3(x+1)` as products. `1/2x` and `e**2x` have two readings, and are left to be refused. */
const withProducts = (text: string): string =>
  text.replace(nameOrNumber, (token, number: string | undefined, at: number) => {
    const isFactor = number && /^[\p{L}(]/u.test(text.slice(at + token.length))
    return isFactor && !/(?:[/%]|\*\*)[\s+-]*$/.test(text.slice(0, at)) ? `${token}*` : token
  })

/**
 * Reads arithmetic over `names`, or gives nothing for anything else. A formula is a tree of closures, never code.
 * `taken` are names with no value yet, which must not pass for a constant such as `e`.
 */
export function parseFormula(text: string, names: Names, taken?: Names): Formula | undefined {
  if (text.length > longestFormula) return undefined
  function named(name: string): Formula {
    if (names.has(name)) return (values) => values.get(name) ?? NaN
    const constant = name === 'e' ? Math.E : /^(pi|π)$/i.test(name) ? Math.PI : refuse()
    return taken?.has(name) ? refuse() : () => constant
  }
  const spelled = text
    .replaceAll('Math.', '')
    .replaceAll('^', '**')
    .replace(/([=!]=)=/g, '$1')
    // jsep keeps no trace of brackets, so this is what tells (-x)**2 from -x**2.
    .replace(/\(\s*-/g, '(0-')
  try {
    return compile(jsep(withProducts(spelled)), named, 0)
  } catch {
    return undefined
  }
}
