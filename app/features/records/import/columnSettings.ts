import type { Preview } from '../../../data/import/previewImport'
import { roles, type Role } from '../../../data/import/sheet/chooseColumns'
import type { Column } from '../../../data/import/sheet/profileColumns'
import type { ImportSetting, Option } from './importSetting'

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

export function columnSettings(all: Column[], { columns, amountOptions, fees }: Preview): ImportSetting[] {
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
