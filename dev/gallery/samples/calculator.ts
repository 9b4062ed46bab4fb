import { longLabel, longWord, times, type Samples } from '../sample'

export const calculator: Samples<'calculator'> = {
  Loan: {
    props: {
      title: 'Car loan',
      plot: 'rate',
      inputs: [
        { name: 'sum', label: 'Borrowed', value: 18000, unit: 'EUR', min: 1000, max: 50000 },
        { name: 'rate', label: 'Interest rate', value: 6.4, unit: '%', min: 0, max: 15 },
        { name: 'n', label: 'Months', value: 60 },
      ],
      outputs: [
        {
          name: 'pay',
          label: 'Each month',
          formula: 'rate == 0 ? sum/n : sum*rate/1200/(1-(1+rate/1200)^-n)',
          unit: 'EUR',
        },
        { name: 'cost', label: 'Interest in all', formula: 'pay*n - sum', unit: 'EUR' },
      ],
    },
  },
  Savings: {
    marked: true,
    props: {
      plot: 'n',
      inputs: [
        { name: 'm', label: 'Each month', value: 850, unit: 'USD', min: 0, max: 3000, step: 50 },
        { name: 'r', label: 'Yearly return', value: 7, unit: '%', min: 1, max: 12, step: 0.5 },
        { name: 'n', label: 'Years', value: 30, min: 0, max: 40, step: 1 },
        { name: 'y', label: 'Starting in', value: 2027, min: 2020, max: 2050, step: 1 },
      ],
      outputs: [
        { name: 'sum', label: 'You could have', formula: 'm*((1+r/1200)^(12*n)-1)/(r/1200)', unit: 'USD' },
        { name: 'own', label: '*You* put in', formula: 'm*12*n', unit: 'USD' },
        { name: 'end', label: 'By', formula: 'y+n' },
      ],
    },
  },
  'One item': {
    props: {
      inputs: [{ name: 'c', label: 'Celsius', value: 180, unit: '°C' }],
      outputs: [{ name: 'f', label: 'Fahrenheit', formula: 'c*9/5+32', unit: '°F' }],
    },
  },
  'Many items': {
    props: {
      inputs: [
        ...times(6, (i) => ({ name: `d${i}`, label: `Day ${i + 1}`, value: i + 3, unit: 'h', min: 0, max: 12 })),
        {
          name: 'pay',
          label: 'Hourly pay',
          value: 1500,
          options: times(9, (i) => ({ label: `¥${1500 + i * 250}`, value: 1500 + i * 250 })),
        },
      ],
      outputs: times(6, (i) => ({ name: `p${i}`, label: `Pay for day ${i + 1}`, formula: `d${i}*pay`, unit: 'JPY' })),
    },
  },
  'Long labels': {
    props: {
      inputs: [
        { name: 'a', label: longWord, value: 123456789, unit: 'kilowatt-hours a year' },
        { name: 'b', label: longLabel, value: 50, unit: 'kilowatt-hours a year', min: 0, max: 100 },
        {
          name: 'c',
          label: 'Tariff',
          value: 0,
          options: [longLabel, longWord].map((label, value) => ({ label, value })),
        },
      ],
      outputs: [longLabel, longWord].map((label, i) => ({ name: `x${i}`, label, formula: 'a*b+c', unit: 'EUR' })),
    },
  },
  'Right to left': {
    props: {
      title: 'تقسيم الفاتورة',
      inputs: [
        { name: 'bill', label: 'الفاتورة', value: 240, unit: 'AED' },
        { name: 'n', label: 'عدد الأشخاص', value: 3, min: 1, max: 10 },
      ],
      outputs: [{ name: 'each', label: 'نصيب كل شخص', formula: 'bill/n', unit: 'AED' }],
    },
  },
}
