import { type } from 'arktype'
import { StreamError } from './events'
import { limits } from './limits'
import { textUpTo } from './schemas'

export const builtInCategories = [
  'Groceries',
  'Eating out',
  'Coffee',
  'Transport',
  'Travel',
  'Housing',
  'Bills',
  'Subscriptions',
  'Shopping',
  'Health',
  'Leisure',
  'Education',
  'Giving',
  'Fees',
  'Cash',
] as const
export type Category = (typeof builtInCategories)[number]

/** How long app and relay wait for a model's proposals. */
export const proposalMs = 60_000

/** A name with a digit in it could carry an amount or a date. */
const Name = textUpTo(limits.recordTitleCharacters).narrow((name) => name.trim() !== '' && !/\p{N}/u.test(name))

/** The body of `POST /v1/payees`. */
export const PayeeNames = type({
  '+': 'delete',
  names: Name.array().atLeastLength(1).atMostLength(limits.sharedRecords),
})

/** A category for each name in turn, or `null` where the model does not know. */
export const PayeeCategories = type.or(
  { categories: type.enumerated(...builtInCategories, null).array() },
  { error: StreamError },
)
export type PayeeCategories = typeof PayeeCategories.infer
