import { parseFormula } from '@va/contract/formula'
import { expandComponent } from '@va/contract/screen/shorthand'
import { parseScreen } from '@va/contract/screen/spec'
import { expect, test } from 'vitest'
import { createKeyedState } from '../viewState'
import { asSeries, describeGraph, readGraph, valuesAt } from './graph'
import { traceCurve } from './traceCurve'

const screenOf = (ui) =>
  parseScreen({ title: '', components: ui.map((written, i) => ({ ...expandComponent(written), id: `c${i + 1}` })) })
    .components

function graphsOf(ui, state = {}) {
  const screen = screenOf(ui)
  const host = { locale: 'en-GB', viewState: createKeyedState(state) }
  return screen
    .filter(({ type }) => type === 'chart')
    .map((chart) => ({ ...chart, graph: readGraph({ ...chart, host, screen }) }))
}

const repaid = '(r==0?12*m*x:(m*1200/r-p)*((1+r/1200)^(12*x)-1))'
const mortgage = [
  {
    calculator: [
      ['p', 'Loan', 300000, 'EUR'],
      ['r', 'Rate', 4, '%', 0, 10],
      ['n', 'Term', 25, '', 5, 40],
    ],
    out: [['m', 'Each month', 'r==0?p/n/12:p*r/1200/(1-(1+r/1200)^(-12*n))', 'EUR']],
  },
  {
    chart: 'line',
    unit: 'EUR',
    curves: [
      ['Balance', `p-${repaid}`],
      ['Interest', `12*m*x-${repaid}`],
      ['Principal', repaid],
    ],
    x: [0, 'n', 'years'],
  },
]

/** Balance, interest and principal, paid month by month as a bank would. */
function paidFor(years, loan, rate, payment) {
  let [balance, interest] = [loan, 0]
  for (let month = 0; month < years * 12; month += 1) {
    interest += (balance * rate) / 1200
    balance += (balance * rate) / 1200 - payment
  }
  return [balance, interest, loan - balance].map((value) => expect.closeTo(value, 2))
}

test.each([
  [{}, 25, paidFor(10, 300_000, 4, 1583.510521)],
  [{ r: 6, n: 30, p: '200,000' }, 30, paidFor(10, 200_000, 6, 1199.10105)],
  [{ r: 0, n: '50' }, 50, paidFor(10, 300_000, 0, 500)],
])('a mortgage’s curves follow the entries %j, whichever comes first', (entries, term, afterTenYears) => {
  for (const [{ graph }] of [
    graphsOf(mortgage, { c1: { entries } }),
    graphsOf(mortgage.toReversed(), { c2: { entries } }),
  ]) {
    expect(graph.to).toBe(term)
    expect(valuesAt(graph, 10)).toEqual(afterTenYears)
    expect(valuesAt(graph, term)[0]).toBeCloseTo(0, 4)
  }
})

test('curves are copied as figures', () => {
  const [{ props, graph }] = graphsOf(mortgage)
  expect(describeGraph(props, graph).split('\n').at(-1)).toBe(
    '25 years: Balance 0.00 EUR, Interest 175,053.16 EUR, Principal 300,000.00 EUR',
  )
})

test('a curve whose names nothing defines costs its chart, and a mark only itself', () => {
  expect(screenOf([mortgage[1], { text: 'Kept' }])).toMatchObject([{ type: 'text' }])
  const [{ graph }] = graphsOf([
    {
      chart: 'line',
      curves: ['e^x'],
      marks: [
        ['k', 1],
        [0, 1],
      ],
    },
  ])
  expect(graph.marks).toEqual([{ x: 0, y: 1 }])
})

test('of two calculators with the same names, each chart follows its own', () => {
  const calculator = (value) => ({ calculator: [['a', 'A', value]], out: [['e', 'E', 'a*2']] })
  const chart = { chart: 'line', curves: [['y', 'e*x']] }
  for (const ui of [
    [calculator(1), chart, calculator(5), chart],
    [chart, calculator(1), chart, calculator(5)],
  ])
    expect(graphsOf(ui).map(({ graph }) => valuesAt(graph, 1)[0])).toEqual([2, 10])
})

test('bars stand at each whole x', () => {
  const [{ props, graph }] = graphsOf([
    {
      chart: 'bar',
      curves: [
        ['A', 'x/3'],
        ['B', '1/(x-2)'],
      ],
      x: [0.5, 2],
    },
  ])
  expect(asSeries(props, graph).series).toEqual([
    { label: '1', values: [0.3333, -1] },
    { label: '2', values: [0.6667, null] },
  ])
})

function trace(text, from, to) {
  const formula = parseFormula(text, new Set('x'))
  const { samples, ...range } = traceCurve((x) => formula(new Map([['x', x]])), from, to)
  const isDrawn = (i) => Number.isFinite(samples[i]?.[1])
  const ends = samples.filter((_, i) => isDrawn(i) && !(isDrawn(i - 1) && isDrawn(i + 1)))
  return { ...range, ends: [...new Set(ends.map(([x]) => Number(x.toFixed(2)) || 0))] }
}

test.each([
  ['1/x', -3, 3, [-3, 0, 3]],
  ['1/(x-0.33)', -3, 3, [-3, 0.33, 3]],
  ['1/(x-0.33)^2', -3, 3, [-3, 0.33, 3]],
  ['tan(x)', -3, 3, [-3, -1.57, 1.57, 3]],
  ['tan(x)', 0, Math.PI, [0, 1.57, 3.14]],
  ['tan(x*pi/180)', 0, 180, [0, 90, 180]],
  ['sqrt(x^2-1.1)', -3, 3, [-3, -1.05, 1.05, 3]],
  ['ln(x)', -1, 5, [0, 5]],
  ['floor(x)', 0.1, 2.5, [0.1, 1, 2, 2.5]],
  ...[
    'x^3',
    'abs(x-0.01)',
    'sin(9*x)',
    'exp(5*x)',
    '1/(1+exp(-90*x))',
    'exp(-9000*(x-0.02)^2)',
    'cbrt(x)',
    'max(0,x)',
    '4',
  ].map((whole) => [whole, -3, 3, [-3, 3]]),
])('%s from %d to %d starts, breaks and ends at %j', (text, from, to, ends) => {
  expect(trace(text, from, to).ends).toEqual(ends)
})

test('a pole runs off the plot, and steep growth stays on it', () => {
  for (const to of [3, Math.PI]) expect(trace('tan(x)', -to, to).high).toBeLessThan(10)
  expect(trace('2^x', 0, 30).high).toBe(2 ** 30)
})
