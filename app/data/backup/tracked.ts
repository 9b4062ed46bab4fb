import type { BankAccount } from '../ledger/accounts'
import type { Budget } from '../ledger/budgets'
import type { EditedField } from '../ledger/merging'
import type { Rule } from '../ledger/rules'
import { setByUser, settableFields, type UserRecord } from '../ledger/userRecord'
import type { SavedScreen } from '../screens/savedStore'
import { changedAt } from '../screens/versions'
import { versionName } from '../screens/screens'
import type { Fact } from '../sharing/facts'
import { threadTitle } from '../turns/threadStore'
import { screenIdOf, type Turn } from '../turns/turn'
import type { BackupItems } from './backupItems'
import type { Tracked, Values } from './history'
import { stateValues } from './stateFields'

// The fields of all that a user can edit. Each is merged by itself.

const idOf = ({ id }: { id: string }): string => id

/** A number means nothing without its currency or unit, so the two are one field. */
export const recordFields = {
  kind: ['kind'],
  title: ['title'],
  payee: ['payee'],
  category: ['category'],
  body: ['body'],
  amount: ['amount', 'currency'],
  date: ['date'],
  time: ['time'],
  repeat: ['repeat'],
  done: ['done'],
  value: ['value', 'unit'],
  accountId: ['accountId'],
} satisfies Record<string, EditedField[]>

const recordParts: [string, EditedField[]][] = Object.entries(recordFields)
const canBeImported = new Set<EditedField>(settableFields)

export const fieldOfPart = new Map(recordParts.flatMap(([field, parts]) => parts.map((part) => [part, field] as const)))

/** What a bank or a rule wrote is no edit, so an untouched row has no values and needs no version. */
function recordValues(record: UserRecord): Values {
  const own: EditedField[] = setByUser(record)
  const values: Values = {}
  if (record.rowKey && own.length === 0) return values
  const isSet = (part: EditedField): boolean =>
    canBeImported.has(part)
      ? own.includes(part)
      : record[part] !== undefined && !(part === 'accountId' && record.rowKey)
  for (const [field, parts] of recordParts)
    if (parts.some(isSet)) values[field] = JSON.stringify(parts.map((part) => record[part]))
  return values
}

export const trackedRecord: Tracked<UserRecord> = {
  subject: 'records',
  idOf,
  valuesOf: recordValues,
  asks: (field) => field !== 'done',
  nameOf: ({ title }) => title,
  changedAt: ({ updatedAt }) => updatedAt,
}

export const trackedAccount: Tracked<BankAccount> = {
  subject: 'accounts',
  idOf,
  valuesOf: ({ name, isRenamed }) => (isRenamed ? { name } : {}),
}

export const trackedRule: Tracked<Rule> = {
  subject: 'rules',
  idOf,
  valuesOf: ({ name, category, kind }) => ({
    name: name ?? undefined,
    category: category ?? undefined,
    kind: kind ?? undefined,
  }),
}

export const trackedBudget: Tracked<Budget> = {
  subject: 'budgets',
  idOf,
  valuesOf: ({ amount }) => ({ amount: String(amount) }),
  changedAt: ({ updatedAt }) => updatedAt,
}

export const trackedFact: Tracked<Fact> = {
  subject: 'facts',
  idOf,
  valuesOf: ({ text }) => ({ text }),
  changedAt: ({ updatedAt }) => updatedAt,
}

export const trackedThread: Tracked<Pick<BackupItems['threads'][number], 'id' | 'title' | 'isRenamed' | 'updatedAt'>> =
  {
    subject: 'threads',
    idOf,
    valuesOf: ({ title, isRenamed }) => (isRenamed ? { title } : {}),
    changedAt: ({ updatedAt }) => updatedAt,
  }

export const trackedSettings: Tracked<BackupItems['settings'][number]> = {
  subject: 'settings',
  idOf,
  valuesOf: ({ homeTown, temperature }) => ({ homeTown: homeTown || undefined, temperature }),
  asks: (field) => field === 'homeTown',
}

/** The last turn that has an answer's screen. */
export type Holder = Pick<Turn, 'id' | 'edit' | 'changes' | 'viewState'> & Partial<Pick<Turn, 'question' | 'screen'>>

export const trackedAnswer: Tracked<Holder> = {
  subject: 'answers',
  idOf: screenIdOf,
  valuesOf: ({ changes, viewState }) => ({ spec: changes.at(-1)?.id, ...stateValues(viewState) }),
  asks: () => false,
  nameOf: ({ screen, edit, question = '' }) => screen?.title || threadTitle(edit?.question ?? question),
  changedAt,
}

/** A turn has one saved copy, however often it is saved. */
export const trackedSaved: Tracked<SavedScreen> = {
  subject: 'saved',
  idOf: ({ turnId }) => turnId,
  valuesOf: (saved) => ({ spec: versionName(saved.id, saved), ...stateValues(saved.viewState) }),
  asks: () => false,
  nameOf: ({ screen, title }) => screen.title || title,
  changedAt: (saved) => changedAt(saved) || saved.savedAt,
}
