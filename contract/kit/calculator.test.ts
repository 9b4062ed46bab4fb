import { expect, test } from 'vitest'
import { formatResult } from '../numbers'
import { expandComponent } from '../screen/shorthand'
import { componentToText, parseComponent } from '../screen/spec'

const read = (calculator, ...out) => parseComponent({ id: 'c1', ...expandComponent({ calculator, out }) })?.component
const bill = ['b', 'Bill', 90, 'EUR']

test('outputs use inputs of each kind, and each other in any order', () => {
  const inputs = [bill, ['n', 'People', 4, 1, 12], ['t', 'Service', { Good: 0.1 }]]
  const outputs = [
    ['each', 'Each', 'all/n', '$'],
    ['tip', 'Tip', 'b*t', 'EUR'],
    ['all', 'Total', 'b+tip', null],
  ]
  const component = read(inputs, ...outputs)
  expect(component.props.inputs[1]).toEqual({ name: 'n', label: 'People', value: 4, min: 1, max: 12 })
  expect(componentToText(component)).toBe(
    'Each: $24.75\nTip: 9.00 EUR\nTotal: 99\nBill: 90.00 EUR\nPeople: 4\nService: Good',
  )
})

test.each([
  ['one bad formula', [bill], ['x', 'X', 'b'], ['y', 'Y', 'b +']],
  ['an unknown name', [bill], ['x', 'X', 'c']],
  ['a circle', [bill], ['x', 'X', 'y'], ['y', 'Y', 'x']],
  ['an output named as an input', [bill], ['b', 'X', 'b*2']],
  ['two inputs of one name', [bill, bill], ['x', 'X', 'b']],
  ['a slider that starts beyond its end', [['n', 'N', 20, '', 1, 12]], ['x', 'X', 'n']],
  ['a choice of nothing', [['n', 'N', {}]], ['x', 'X', 'n']],
])('a calculator with %s is dropped', (_, inputs, ...outputs) => expect(read(inputs, ...outputs)).toBeUndefined())

test.each([
  [1234.565, 'EUR', '1,234.57 EUR'],
  [-0.001, 'EUR', '0.00 EUR'],
  [1200.5, 'JPY', '1,201 JPY'],
  [-5, '£', '-£5.00'],
  [1.5, 'cup', '1.5 cup'],
  [1.609344, 'km', '1.609 km'],
  [1 / 3000, '', '0.0003333'],
  [12345.678, '%', '12,345.68%'],
  [-0, '', '0'],
  [2e20, 'EUR', '2 × 10²⁰ EUR'],
  [-1.602176e-19, 'C', '-1.602 × 10⁻¹⁹ C'],
  [1e-9, 'EUR', '0.00 EUR'],
  [1234.5, '₹', '₹1,234.50'],
  [1200, '¥', '¥1,200'],
  [NaN, 'EUR', '–'],
  [4.3754, 'KWD', '4.375 KWD'],
])('%d %s shows as %s', (value, unit, shown) => expect(formatResult(value, unit)).toBe(shown))

test('an output named like a constant is that output, wherever it is written', () => {
  expect(componentToText(read([bill], ['x', 'X', 'e*2'], ['e', 'E', 'b']))).toMatch(/^X: 180/)
})

test('a year is not grouped, and an amount is', () => {
  const component = read([['y', 'Born', 1990, 'year']], ['r', 'Retire in', 'y+67'], ['k', 'Energy', 'y', 'kcal'])
  expect(componentToText(component)).toBe('Retire in: 2057\nEnergy: 1,990 kcal\nBorn: 1990')
})

test.each([
  ['n', 'n'],
  ['b', undefined],
  [true, undefined],
])('a plot over %j is kept as %j', (plot, kept) => {
  const written = { calculator: [bill, ['n', 'People', 4, '', 1, 12]], out: [['x', 'X', 'b/n']], plot }
  expect(parseComponent({ id: 'c1', ...expandComponent(written) }).component.props.plot).toBe(kept)
})
