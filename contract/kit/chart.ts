import { type } from 'arktype'
import { limits } from '../limits'
import { formatAmount, parseCurrency, toAmount } from '../money'
import { defineComponent } from './defineComponent'
import { Cell, Figure, joinLines, nameTuples, unlessEmpty } from './fields'
import { expandSpending, filledFromSpending, shortenSpending, SpendingQuery } from './spendingQuery'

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

const figures = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 15 })

export const isCurrencySign = (unit: string): boolean => /^[$€£₹¥₩]$/.test(unit)

/** Nobody can count twenty zeros, so such a number is written as `5.97 × 10²⁴`. */
function formatNumber(value: number): string {
  const [digits, exponent = ''] = value.toExponential().split(/e\+?/)
  if (Number(exponent) < 15 && Number(exponent) > -8) return figures.format(value)
  return `${digits} × 10${[...exponent].map((digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(digit)] ?? '⁻').join('')}`
}

/**
 * A value in full, with its unit. Money is written as it is everywhere else, unless that would round it.
 * `inHundredths` gives any other value two decimals too.
 */
export function formatChartValue(value: number, { unit = '' }: { unit?: string }, inHundredths = false): string {
  const hundredths = Math.round(value * 100)
  const isExact = Number.isSafeInteger(hundredths) && hundredths / 100 === value
  if (isExact && parseCurrency(unit) === unit) return formatAmount(toAmount(hundredths), unit)
  const number =
    isExact && (inHundredths || isCurrencySign(unit))
      ? formatAmount(toAmount(hundredths), /[¥₩]/.test(unit) ? 'JPY' : 'USD').replace(/ .*/, '')
      : formatNumber(value)
  if (isCurrencySign(unit)) return number.replace(/\d/, (digit) => unit + digit)
  return `${number}${unit && unit !== '%' ? ' ' : ''}${unit}`
}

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
  expand: (kind, { series, ...rest }) => ({
    ...expandSpending(rest),
    kind,
    series: nameTuples(series, 'label', 'value'),
  }),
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
    joinLines(props.title, ...props.series.map(({ label, value }) => `${label}: ${formatChartValue(value, props)}`)),
})
