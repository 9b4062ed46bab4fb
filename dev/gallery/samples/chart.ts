import { shiftDay } from '@va/contract/day'
import type { PropsOf } from '@va/contract/kit'
import { limits } from '@va/contract/limits'
import type { SpendingQuery } from '@va/contract/query/query'
import { longLabel, longWord, times, type Samples } from '../sample'

type Props = PropsOf<'chart'>

const series = (values: Record<string, number>): Props['series'] =>
  Object.entries(values).map(([label, value]) => ({ label, value }))

const several = (rows: Record<string, (number | null)[]>): Props['series'] =>
  Object.entries(rows).map(([label, values]) => ({ label, values }))

const power = {
  unit: 'TWh',
  names: ['Wind', 'Solar', 'Coal'],
  series: several({ 2010: [38, 12, 263], 2015: [81, null, 272], 2020: [132, 49, 135], 2025: [140, 85, 100] }),
}
const march = { from: '2027-03-01', to: '2027-03-31' }
const categories = series({
  Groceries: 212.15,
  'Eating out': 97.5,
  Bills: 92.34,
  Transport: 76.4,
  Fun: 24,
  Health: 14.9,
  Gifts: 12.5,
})
const days = times(31, (i) => ({
  label: shiftDay(march.from, i),
  value: i % 5 === 3 ? 0 : ((i * 3701) % 8900) / 100 + 4,
}))
const prices = times(limits.rows, (i) => ({
  label: `Day ${i + 1}`,
  value: Math.round(900 + i / 6 + 140 * Math.sin(i / 310) + 45 * Math.sin(i / 47) + 12 * Math.sin(i / 5)),
}))
const lengthy = series({ [longLabel]: 1_250_000_000, [longWord]: 480_000_000.25, Short: 3 })
const arabic = series({ الإيجار: 3200, الطعام: 1450, المواصلات: 600 })

const spent = (kind: Props['kind'], by: SpendingQuery['by'], series: Props['series']): Samples<'chart'>[string] => ({
  props: { kind, series, unit: 'EUR', spending: { ...march, by } },
  origin: 'records',
  coverage: {
    ...march,
    count: 48,
    currency: 'EUR',
    total: series.reduce((sum, { value = 0 }) => sum + Math.round(value * 100), 0),
  },
})

export const chart: Samples<'chart'> = {
  'Spending as a pie': spent('pie', 'category', categories),
  'Spending as bars': spent('bar', 'category', categories),
  'Spending by day': spent('bar', 'day', days),
  Line: {
    props: {
      kind: 'line',
      title: 'Savings pass 20,000 in year five',
      unit: 'EUR',
      series: series({
        Start: 2000,
        'Year 1': 5780,
        'Year 2': 8350,
        'Year 3': 13895,
        'Year 4': 16074,
        'Year 5': 22640,
      }),
    },
  },
  Pie: {
    props: {
      kind: 'pie',
      title: 'Air is mostly nitrogen',
      unit: '%',
      series: series({ Nitrogen: 78.08, Oxygen: 20.95, Argon: 0.93, 'Carbon dioxide': 0.04 }),
    },
  },
  'Negative pie': {
    props: { kind: 'pie', title: 'Profit by shop', series: series({ North: 42, South: -18, Web: 27 }) },
  },
  'Negative rows': {
    props: {
      kind: 'bar',
      unit: '%',
      series: series({ 'Phones and consumer electronics': 12.5, 'Printed newspapers': -8 }),
    },
  },
  'Uneven years': {
    props: {
      kind: 'line',
      title: 'World population',
      unit: 'billion',
      series: series({ 1800: 1, 1900: 1.65, 1950: 2.5, 1975: 4.1, 2000: 6.2, 2025: 8.2 }),
    },
  },
  Grouped: {
    props: {
      kind: 'bar',
      title: 'Rainy days',
      unit: 'days',
      names: ['Porto', 'Lisbon'],
      series: several({ Winter: [41, 30], Spring: [34, 22], Summer: [12, 4], Autumn: [33, 24] }),
    },
  },
  'Grouped rows': {
    props: {
      kind: 'bar',
      unit: 'EUR',
      names: ['Rent', 'Everything else'],
      series: several({
        'Frankfurt am Main': [1250, 1020],
        'Santiago de Compostela': [640, null],
        Thessaloniki: [520, 760],
      }),
    },
  },
  Stacked: { props: { kind: 'bar', title: 'Coal gives way', stacked: true, ...power } },
  'Lines with a gap': { props: { kind: 'line', ...power } },
  'Eight bars': {
    props: {
      kind: 'bar',
      unit: 'seats',
      series: series({ A320: 180, B737: 189, A330: 300, B747: 467, A350: 325, B777: 396, A380: 555, B787: 296 }),
    },
  },
  Function: {
    props: {
      kind: 'line',
      title: 'One period apart',
      unit: 'm',
      series: [],
      xUnit: 'degrees',
      curves: [{ name: 'Height', formula: '0.28-0.26*sin(x*pi/180)' }],
      x: { from: 0, to: 720 },
      marks: [190, 550].map((x) => ({ x, y: 0.325, label: `${x}°` })),
    },
  },
  Poles: {
    props: {
      kind: 'line',
      curves: [
        { name: 'tan x', formula: 'tan(x)' },
        { name: '√(9 − x²)', formula: 'sqrt(9-x^2)' },
      ],
      series: [],
      x: { from: -5, to: 5 },
    },
  },
  Zeros: { props: { kind: 'bar', title: 'Rainy days', series: series({ June: 0, July: 0 }) } },
  'One item': { props: { kind: 'pie', unit: 'h', series: series({ Sleep: 8 }) } },
  'Many items': { props: { kind: 'line', title: 'Share price', unit: 'USD', series: prices } },
  'Many bars': {
    props: {
      kind: 'bar',
      title: 'Visitors',
      series: times(120, (i) => ({ label: `Day ${i + 1}`, value: 200 + 4 * i + ((i * 97) % 260) })),
    },
  },
  'Long labels': { props: { kind: 'bar', title: longLabel, unit: 'kilowatt-hours', series: lengthy } },
  'Long labels on a pie': { props: { kind: 'pie', unit: 'EUR', series: lengthy } },
  'Long labels on a line': { props: { kind: 'line', series: lengthy } },
  'Right to left': {
    props: {
      kind: 'bar',
      title: 'المصروفات الشهرية',
      unit: 'AED',
      series: [...arabic, ...series({ 'الكهرباء والماء والإنترنت': 540 })],
    },
  },
  'Right to left pie': { props: { kind: 'pie', title: 'المصروفات الشهرية', series: arabic } },
}
