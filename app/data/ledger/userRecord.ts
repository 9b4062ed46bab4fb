import { Decimal, RecordKind, Unit } from '@va/contract/ask'
import { limits } from '@va/contract/limits'
import { largestAmountOf, moneyKinds, parseCurrency, toAmount } from '@va/contract/money'
import { PlanFields, Day, textUpTo } from '@va/contract/schemas'
import { type } from 'arktype'

const Title = textUpTo(limits.recordTitleCharacters).narrow(
  (text, context) => text.trim() !== '' || context.reject({ message: 'Enter a title.' }),
)

const Currency = type('string').narrow(
  (code, context) => parseCurrency(code) === code || context.reject({ message: 'Enter a currency code, such as EUR.' }),
)

const Amount = type('number.integer > 0').atMost(Number.MAX_SAFE_INTEGER).pipe(toAmount)

export const Instant = type('string')
  .narrow((text) => !Number.isNaN(Date.parse(text)))
  .pipe((text) => new Date(text).toISOString())

export const MoneyKind = type.enumerated(...moneyKinds)
export type MoneyKind = typeof MoneyKind.infer

export const isMoney = (kind: RecordKind): kind is MoneyKind => moneyKinds.some((money) => money === kind)

/** The rule of each field by itself. */
export const EachField = type({
  '...': PlanFields,
  '+': 'delete',
  kind: RecordKind,
  title: Title,
  'amount?': Amount,
  'currency?': Currency,
  /** A measurement's. Its title is its tracker's name. */
  'value?': Decimal,
  'unit?': Unit,
  'category?': textUpTo(limits.recordCategoryCharacters),
  date: Day,
  'body?': textUpTo(limits.recordBodyCharacters),
  /** Who was paid, or paid. Without one, the title names them. */
  'payee?': Title,
  'accountId?': '0 < string <= 200',
})
export type RecordFields = typeof EachField.infer

/** What a bank's row said and what the import made of it, before any rule or edit. */
const FromBank = type({
  '+': 'delete',
  kind: MoneyKind,
  payee: textUpTo(limits.recordTitleCharacters),
  'category?': textUpTo(limits.recordCategoryCharacters),
  /** The file itself gave the category. */
  'isStated?': 'true',
  /** The category rests on a stray word, or on a broad one of the file's such as "Home". It gives way to a found rent. */
  'isTentative?': 'true',
  'wording?': "'transfer' | 'possibleTransfer' | 'refund' | 'income' | 'fee' | 'cash' | 'trader'",
  /** What the words hint at, where they settle nothing. */
  'clue?': "'fund' | 'goal' | 'card' | 'bank' | 'account' | 'unnamed' | 'loan' | 'debit' | 'life' | 'child' | 'atm'",
  /** The bank's own id for the row. */
  'id?': 'string <= 100',
  'counterparty?': 'string <= 100',
  'balance?': 'number.safe',
  /** The same for files with the same columns. */
  'layout?': 'string <= 20',
  'isPending?': 'true',
  /** The bank's figures, once the user has changed either. Read them with `asBooked`. */
  'booked?': { '+': 'delete', date: Day, 'amount?': Amount },
  /** What other rows show it to be. */
  'relatedAs?': "'transfer' | 'refund'",
  /** What patterns among all rows suggest. Each import decides these anew. */
  'guessedKind?': "'transfer' | 'refund' | 'income'",
  'guessedCategory?': "'Housing' | 'Bills' | 'Cash' | 'Subscriptions' | 'Education' | 'Fees'",
  /** The id that the row had before a typed record became part of it. */
  'mergedId?': 'string <= 200',
})
export type FromBank = typeof FromBank.infer

export const settableFields = ['kind', 'title', 'payee', 'category', 'body', 'amount', 'currency', 'date'] as const
export type SettableField = (typeof settableFields)[number]

export const UserRecord = EachField.merge({
  id: '0 < string <= 200',
  createdAt: Instant,
  updatedAt: Instant,
  /** Identifies a bank's row within its account. */
  'rowKey?': 'string <= 300',
  /** Identifies a row that was imported without an account. No two records share one. */
  'importKey?': 'string',
  'direction?': "'out' | 'in'",
  'bankText?': textUpTo(limits.recordBodyCharacters),
  'bank?': FromBank,
  /** Read it with `setByUser`. */
  'userSet?': type.enumerated(...settableFields).array(),
  /** The user declined to merge it with a bank's row. */
  'keptApart?': 'boolean',
})
  .onUndeclaredKey('delete')
  .narrow(({ amount = 0, currency }) => amount <= largestAmountOf(currency))
  .narrow(({ kind, amount, currency }) => (amount ? currency !== undefined : !isMoney(kind) && !currency))
export type UserRecord = typeof UserRecord.infer

export const payeeOf = ({ payee, title, bank }: UserRecord): string => payee ?? (bank ? '' : title)

export const directionOf = ({ kind, direction }: Pick<UserRecord, 'kind' | 'direction'>): 'out' | 'in' =>
  direction ?? (kind === 'refund' || kind === 'income' ? 'in' : 'out')

/** The row with the date and amount that its bank gave it, by which a file in any format finds it. */
export const asBooked = (record: UserRecord): UserRecord =>
  record.bank?.booked ? { ...record, ...record.bank.booked } : record

/** `after` is the bank's row `before` with the user's edits. */
export function keepingBooked(before: UserRecord, after: UserRecord): UserRecord {
  const { date, amount } = asBooked(before)
  if (!after.bank || (after.date === date && after.amount === amount)) return after
  return { ...after, bank: { ...after.bank, booked: { date, amount } } }
}

/** The fields that no import, rule, undo or restore may change. */
export function setByUser(record: UserRecord): SettableField[] {
  const { userSet, bank, importKey, createdAt, updatedAt } = record
  if (userSet ?? bank) return userSet ?? []
  const filled = settableFields.filter((field) => record[field] !== undefined)
  if (!importKey) return filled
  // The first release noted that a row was edited, but not which part of it.
  return createdAt === updatedAt ? [] : filled.filter((field) => field !== 'kind')
}
