import { RecordKind } from '@va/contract/ask'
import { Day } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { largestAmountOf, parseCurrency, toAmount } from '@va/contract/money'
import { textUpTo } from '@va/contract/text'
import { type } from 'arktype'

const Title = textUpTo(limits.recordTitleCharacters).narrow(
  (text, context) => text.trim() !== '' || context.reject({ message: 'Enter a title.' }),
)

const Currency = type('string').narrow(
  (code, context) => parseCurrency(code) === code || context.reject({ message: 'Enter a currency code, such as EUR.' }),
)

export const Instant = type('string')
  .narrow((text) => !Number.isNaN(Date.parse(text)))
  .pipe((text) => new Date(text).toISOString())

/** The rule of each field by itself. */
export const EachField = type({
  '+': 'delete',
  kind: RecordKind,
  title: Title,
  'amount?': type('number.integer > 0').atMost(Number.MAX_SAFE_INTEGER).pipe(toAmount),
  'currency?': Currency,
  'category?': textUpTo(limits.recordCategoryCharacters),
  date: Day,
  'body?': textUpTo(limits.recordBodyCharacters),
})
export type RecordFields = typeof EachField.infer

export const UserRecord = EachField.merge({
  id: '0 < string <= 200',
  createdAt: Instant,
  updatedAt: Instant,
  /** Identifies the row of a file that the record came from. No two records share one. */
  'importKey?': 'string',
})
  .onUndeclaredKey('delete')
  .narrow(({ kind, amount, currency }) => (amount ? currency !== undefined : kind !== 'spending' && !currency))
  .narrow(({ amount = 0, currency }) => amount <= largestAmountOf(currency))
export type UserRecord = typeof UserRecord.infer

export const uncategorised = 'Uncategorised'

/** What spellings of one category share, whatever their case, outer spaces or Unicode form. */
export const categoryKey = (category = ''): string =>
  // Going through upper case makes ß meet SS.
  (category.normalize('NFKC').trim() || uncategorised).toUpperCase().toLowerCase().replaceAll('i\u0307', 'i')
