import { shiftDay } from '@va/contract/day'
import { largestAmountOf } from '@va/contract/money'
import fc from 'fast-check'
import { UserRecord } from '../../app/data/ledger/userRecord'

const awkward = fc.constantFrom(...'=+-@\'",; \t\r\n'.split(''), '2026-03-14', '3.50', 'Total', 'EUR', '茶', '👩‍🔬')

/** Text that is not blank, rich in what means something to CSV or to a spreadsheet. */
export const anyText = fc
  .array(fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 2 })), { maxLength: 8 })
  .map((parts) => parts.join(''))
  .filter((text) => text.trim() !== '')

const instant = fc.integer({ min: 0, max: 2_000_000_000 }).map((seconds) => new Date(seconds * 1000).toISOString())
const money = fc.record({
  amount: fc.integer({ min: 1, max: largestAmountOf('EUR') }),
  currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
})
const measure = fc.record({
  value: fc.constantFrom('78.90', '-2.5', '0', '1.234', '12400'),
  unit: fc.constantFrom('kg', '%', '/10', '=°C'),
})
const fields = fc.record(
  {
    id: fc.uuid(),
    title: anyText,
    date: fc.integer({ min: -9000, max: 9000 }).map((days) => shiftDay('2026-01-01', days)),
    createdAt: instant,
    updatedAt: instant,
    category: anyText,
    body: anyText,
  },
  { requiredKeys: ['id', 'title', 'date', 'createdAt', 'updatedAt'] },
)

const anyRecord = fc
  .tuple(fc.constantFrom('spending', 'plan', 'note', 'measurement'), fields, money, measure, fc.boolean())
  .map(([kind, fields, money, measure, hasMore]) =>
    UserRecord.assert({
      ...fields,
      kind,
      ...((kind === 'spending' || hasMore) && (kind === 'measurement' ? measure : money)),
      ...(hasMore && { importKey: `key/${fields.id}` }),
    }),
  )

export const anyRecords = fc.uniqueArray(anyRecord, { minLength: 1, maxLength: 8, selector: ({ id }) => id })
