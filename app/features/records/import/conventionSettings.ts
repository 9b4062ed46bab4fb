import { currencies } from '@va/contract/money'
import type { Preview } from '../../../data/import/previewImport'
import { dateOrders } from '../../../data/import/sheet/cells'
import type { Conventions } from '../../../data/import/sheet/conventions'
import type { Outflow } from '../../../data/import/sheet/outflow'
import { formatPeriod } from '../../../format/time'
import type { ImportSetting, Option } from './importSetting'

const orderNames = { dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first' }
const signNames = { '-': 'Negative amounts', '': 'Positive amounts', '+': 'Amounts with a plus sign' }
const markNames = { '.': 'Decimal point', ',': 'Decimal comma' }

const describeOutflow = ({ sign, marks, withoutWages }: Outflow): string =>
  marks
    ? `Rows marked ${
        marks
          .slice(0, 12)
          .map((mark) => (mark ? `“${mark}”` : 'with nothing'))
          .join(', ') || 'as spending'
      }`
    : `${signNames[sign]}${withoutWages ? ', except salary' : ''}`

type Wording<Value> = {
  name: string
  question: string
  values: readonly Value[]
  describe: (value: Value) => Pick<Option, 'label' | 'detail'>
}

export function conventionSettings({ decisions, examples, conventions }: Preview): ImportSetting[] {
  function setting<Key extends keyof Conventions>(key: Key, wording: Wording<Conventions[Key]>): ImportSetting {
    const { guess, options: asked } = decisions[key]
    const option = (value: Conventions[Key]): Option => ({
      ...wording.describe(value),
      isChosen: JSON.stringify(value) === JSON.stringify(conventions[key]),
      change: (choices) => ({ ...choices, [key]: value }),
    })
    const distinct = (values: Conventions[Key][]): Option[] =>
      [...new Map(values.map((value) => [JSON.stringify(value), value])).values()].map(option)
    return {
      name: wording.name,
      options: distinct([...(asked ?? [guess]), ...wording.values]),
      question: asked && { text: wording.question, options: distinct([...asked, conventions[key]]) },
    }
  }

  return [
    setting('dateOrder', {
      name: 'Dates',
      question: `Which day is ${examples.date?.written}?`,
      values: dateOrders,
      describe: (order) => ({
        label: orderNames[order],
        detail: formatPeriod({ from: examples.date?.[order], to: examples.date?.[order] }),
      }),
    }),
    setting('outflow', {
      name: 'Spending is',
      question: 'Which rows are spending?',
      values: [{ sign: '-' }, { sign: '' }],
      describe: (outflow) => ({ label: describeOutflow(outflow) }),
    }),
    setting('decimalMark', {
      name: 'Numbers',
      question: `How much is ${examples.amount}?`,
      values: ['.', ','],
      describe: (mark) => ({
        label: markNames[mark],
        detail: examples.amount?.replace(/[.,](\d+)/, (rest, digits: string) =>
          rest.startsWith(mark) ? ` and ${digits} thousandths` : digits,
        ),
      }),
    }),
    setting('currency', {
      name: 'Default currency',
      question: 'Which currency is this?',
      values: currencies,
      describe: (label) => ({ label }),
    }),
  ]
}
