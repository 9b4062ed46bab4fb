import { currencies } from '@va/contract/money'
import { newAccount, type Plan, type PlanChoices } from '../../../data/import/plan'
import type { Evidence } from '../../../data/ledger/recogniseAccount'
import { dateOrders } from '../../../data/import/sheet/cells'
import { roles, type Role } from '../../../data/import/sheet/chooseColumns'
import type { Conventions } from '../../../data/import/sheet/conventions'
import type { Outflow } from '../../../data/import/sheet/outflow'
import type { Column } from '../../../data/import/sheet/profileColumns'
import type { Reading } from '../../../data/import/statement'
import { formatPeriod } from '../../../format/time'

export type Change = (choices: PlanChoices) => PlanChoices

export type Option<Value = Change> = { label: string; detail?: string; isChosen: boolean; change: Value }

/** Something about the reading of a file that the user can change. It has a `question` if the file leaves it open. */
export type ImportSetting = { name: string; options: Option[]; question?: { text: string; options: Option[] } }

const roleNames: Record<Role, string> = {
  date: 'Date',
  title: 'Title',
  amount: 'Amount',
  fee: 'Fee on top',
  credit: 'Money in',
  direction: 'Debit or credit',
  currency: 'Currency',
  category: 'Category',
  note: 'Note',
}

const settlesSign: Role[] = ['amount', 'credit', 'direction']

export function columnSettings(all: Column[], { columns, amountOptions, fees }: Reading): ImportSetting[] {
  const questions: Partial<Record<Role, { text: string; among: (Column | undefined)[] }>> = {
    amount: amountOptions && { text: 'Which column is the money that you spent?', among: amountOptions },
    fee: fees && { text: 'Which fees did you pay on top?', among: [undefined, fees] },
  }
  return roles.map((role) => {
    const option = (column?: Column): Option => ({
      label: column ? column.heading.slice(0, 60) || `Column ${column.index + 1}` : 'None',
      detail: column && [...new Set(column.cells)].filter(Boolean).slice(0, 3).join(' · ').slice(0, 120),
      isChosen: column === columns[role],
      change: (choices) => ({
        ...choices,
        outflow: settlesSign.includes(role) ? undefined : choices.outflow,
        columns: { ...choices.columns, [role]: column?.index ?? null },
      }),
    })
    const offered = all.filter((column) => column.heading || column.holds !== 'nothing')
    const isRequired = role === 'date' || role === 'amount'
    const asked = questions[role]
    return {
      name: roleNames[role],
      options: [...offered, ...(isRequired ? [] : [undefined])].map(option),
      question: asked && { text: asked.text, options: asked.among.map(option) },
    }
  })
}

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

export function conventionSettings({ decisions, examples, conventions }: Reading): ImportSetting[] {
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

const evidenceWording: Record<Evidence, string> = {
  number: 'It has the same number',
  rows: 'It has some of these rows already',
  balance: 'Its balance continues in this file',
  name: 'The file calls it by the same name',
  'one row': 'It has one of these rows already',
}

export function accountSettings({ accounts, offered }: Plan): ImportSetting[] {
  if (!offered) return []
  return accounts.map(({ account, parts: [own, ...joined], evidence, isUnsure }, place) => {
    const option = (id: string, label: string, detail?: string): Option => ({
      label,
      detail,
      isChosen: id === (own?.id ?? newAccount),
      change: (choices) => ({ ...choices, accounts: { ...choices.accounts, [place]: id } }),
    })
    const joining = joined.length > 0 && `${joined.map(({ name }) => name).join(' and ')} will be joined to it`
    const why = [evidence && evidenceWording[evidence], joining].filter(Boolean).join('. ')
    const options = [
      ...offered.map(({ id, name, currency }) => option(id, name, (id === own?.id && why) || currency)),
      option(newAccount, own ? 'A new account' : `${account.name} (new)`),
    ]
    const called = account.bankName ?? account.number?.slice(-4) ?? place + 1
    const text = accounts.length > 1 ? `Which account is “${called}”?` : 'Which account is this?'
    return {
      name: accounts.length > 1 ? `Account ${place + 1}` : 'Account',
      options,
      question: isUnsure ? { text, options } : undefined,
    }
  })
}
