import { type } from 'arktype'
import { limits } from '../limits'
import { formatValue } from '../numbers'
import { filledFromSpending, shortenSpending, SpendingQuery } from '../query/query'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, Figure, nameTuples, unlessEmpty } from './fields'

const Point = type({ '+': 'delete', label: Cell, value: Figure })

const Props = type({
  '+': 'delete',
  kind: "'bar' | 'line' | 'pie'",
  series: Point.array()
    .atMostLength(limits.rows)
    .default(() => []),
  'title?': Cell,
  'unit?': 'string',
  'spending?': SpendingQuery,
}).narrow(({ series, spending }) => spending !== undefined || series.length > 0)

export const chart = defineComponent({
  description: 'bar compares, line shows a trend, pie shows shares. One series of plain numbers; use a table for more.',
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
    { chart: 'pie', spending: '2027-03', by: 'category' },
  ],
  props: Props,
  expand: (kind, { series, ...rest }) => ({ ...rest, kind, series: nameTuples(series, 'label', 'value') }),
  shorten: ({ kind, series, spending, ...rest }) => [
    kind,
    { ...rest, ...shortenSpending(spending), series: unlessEmpty(series.map(({ label, value }) => [label, value])) },
  ],
  unfilled: filledFromSpending('series', 'unit'),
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
  toText: (props) =>
    joinLines(props.title, ...props.series.map(({ label, value }) => `${label}: ${formatValue(value, props)}`)),
})
