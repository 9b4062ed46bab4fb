import { type } from 'arktype'
import { parseFormula } from '../formula'
import { isFields, mapItems, omit, type Fields } from '../json'
import { limits } from '../limits'
import { formatValue, valuesOf } from '../numbers'
import { filledFromSpending, shortenSpending, SpendingQuery } from '../query/query'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, Figure, unlessEmpty } from './fields'

/** As many as there are colours that can be told apart. */
const mostSeries = 6
const mostMarks = 12

/** One series has a `value`, and a gap has none. Several have only `values`, so an app that draws one drops the chart. */
const Point = type({ '+': 'delete', label: Cell, 'value?': Figure, 'values?': Figure.or('null').array() })
export type ChartPoint = typeof Point.infer

/** A number or a formula. Its names are checked against the screen, since their calculator may come later. */
const Term = type('number | string').narrow((term) => parseFormula(String(term), { has: () => true }) !== undefined)

const Props = type({
  '+': 'delete',
  kind: "'bar' | 'line' | 'pie'",
  series: Point.array()
    .atMostLength(limits.rows)
    .default(() => []),
  'names?': Cell.array().atMostLength(mostSeries),
  'stacked?': 'true',
  'curves?': type({ '+': 'delete', name: Cell, formula: Term }).array().atLeastLength(1).atMostLength(mostSeries),
  'x?': { '+': 'delete', from: Term, to: Term },
  'marks?': type({ '+': 'delete', x: Term, y: Term, 'label?': Cell }).array().atMostLength(mostMarks),
  'title?': Cell,
  'unit?': 'string',
  'xUnit?': 'string',
  'spending?': SpendingQuery,
}).narrow(({ series, names, curves, spending }) => {
  if (curves) return !spending && series.length === 0
  const isWhole = series.every(
    ({ value, values }) => values?.length === names?.length && !(values && value !== undefined),
  )
  return spending !== undefined || (isWhole && series.flatMap(valuesOf).some(Number.isFinite))
})

/** Leaves out the keys that mean nothing to this sort of chart, so that they cannot cost it. */
function withoutIdleKeys(written: unknown): unknown {
  if (!isFields(written)) return written
  const { series, curves, stacked } = written
  const hasSeveral = Array.isArray(series) && series.some((point) => isFields(point) && point.values)
  return omit(written, ...(curves ? [] : ['x', 'marks']), hasSeveral ? '' : 'names', stacked === true ? '' : 'stacked')
}

/** Among several series, `["May", null]` is a gap in each. */
function withWholeGaps(written: unknown): unknown {
  if (!isFields(written) || !Array.isArray(written.names)) return written
  const values = written.names.map(() => null)
  const isGap = (point: unknown): point is Fields => isFields(point) && (point.value ?? point.values) === undefined
  return { ...written, series: mapItems(written.series, (point) => (isGap(point) ? { ...point, values } : point)) }
}

/** `["May", 3]`, or for several series `["May", 3, 4]` or `["May", [3, 4]]`. */
export function toPoint(written: unknown): unknown {
  if (!Array.isArray(written) || written.length < 2) return written
  const [label, ...cells]: unknown[] = written
  const values = cells.flat()
  return values.length === 1 ? { label, value: values[0] } : { label, values }
}

function toCurve(written: unknown): unknown {
  if (typeof written === 'string') return { name: written, formula: written }
  return Array.isArray(written) ? { name: written[0], formula: written[1] ?? written[0] } : written
}

const toMark = (written: unknown): unknown =>
  Array.isArray(written) ? { x: written[0], y: written[1], label: written[2] } : written

const present = <Item>(...cells: (Item | undefined)[]): Item[] => cells.filter((cell) => cell !== undefined)

/** A point's values in words, each after the name of its series where there are several. */
export const describeValues = (values: number[], format: (value: number) => string, names?: string[]): string =>
  values
    .map((value, i) => `${names ? `${names[i]} ` : ''}${Number.isNaN(value) ? 'no value' : format(value)}`)
    .join(', ')

export const chart = defineComponent({
  description:
    'bar, line or pie, of real figures; null is a gap. For up to 6 series add values, "names" and perhaps "stacked":true. Curves, x (from,to,unit) and marks may use a calculator\'s names, and then follow it.',
  usage: [
    {
      chart: 'bar',
      title: 'Oat is lightest',
      unit: 'kcal',
      series: [
        ['Oat', 45],
        ['Cow', 64],
      ],
    },
    { chart: 'line', curves: [['y', 'x^2']], x: [-3, 3], marks: [[0, 0, 'Minimum']] },
    { chart: 'pie', spending: '2027-03', by: 'category' },
  ],
  props: (written) => Props(withWholeGaps(withoutIdleKeys(written))),
  expand: (kind, { series, curves, x, marks, ...rest }) => ({
    ...(Array.isArray(x) && curves
      ? { x: { from: x[0], to: x[1] }, xUnit: x.slice(2).find((it) => typeof it === 'string') }
      : { x }),
    ...rest,
    kind,
    series: mapItems(series, toPoint),
    curves: mapItems(curves, toCurve),
    marks: mapItems(marks, toMark),
  }),
  shorten: ({ kind, series, curves, x, xUnit, marks, spending, ...rest }) => [
    kind,
    {
      ...rest,
      ...shortenSpending(spending),
      series: unlessEmpty(series.map(({ label, value = null, values = [value] }) => [label, ...values])),
      curves: curves?.map(({ name, formula }) => [name, formula]),
      ...(x ? { x: present(x.from, x.to, xUnit) } : { xUnit }),
      marks: marks?.map((mark) => present(mark.x, mark.y, mark.label)),
    },
  ],
  unfilled: filledFromSpending('series', 'unit', 'names'),
  literal: ['formula', 'x', 'y'],
  example: {
    kind: 'bar',
    title: 'Cost over three years',
    unit: 'EUR',
    series: [
      { label: 'E-bike', value: 2400 },
      { label: 'E-scooter', value: 920 },
      { label: 'Transit pass', value: 2088 },
    ],
  },
  toText: ({ title, series, names, curves = [], unit }) =>
    joinLines(
      title,
      ...series.map(
        (point) => `${point.label}: ${describeValues(valuesOf(point), (value) => formatValue(value, { unit }), names)}`,
      ),
      ...curves.map(({ name, formula }) => `${name}: ${formula}`),
    ),
})
