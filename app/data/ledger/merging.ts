import { sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { recordsById } from './records'
import { withRules, type Rules } from './rules'
import { directionOf, setByUser, type UserRecord } from './userRecord'

/** A bank books a payment within a few days of its being made. */
export const bookingDays = 4

/** A typed record, and a bank row that may be the same payment. */
export type MergeOffer = { typed: UserRecord; row: UserRecord }

/** A typed transfer does not say which of its two sides it is. */
export const goesSameWay = ({ typed, row }: MergeOffer): boolean =>
  typed.kind === 'transfer' || directionOf(typed) === directionOf(row)

/** The bank's row with the user's words, under the typed record's id. */
export function merged({ typed, row }: MergeOffer, rules: Rules): UserRecord {
  const onRow = setByUser(row)
  const words = setByUser(typed).filter((field) => ['kind', 'title', 'payee', 'category', 'body'].includes(field))
  const taken = words.filter((field) => !onRow.includes(field))
  const record: UserRecord = {
    ...row,
    ...Object.fromEntries(taken.map((field) => [field, typed[field]])),
    ...(typed.body && onRow.includes('body') && { body: [typed.body, row.body].filter(Boolean).join('\n') }),
    ...(row.bank && { bank: { ...row.bank, isMerged: true } }),
    id: typed.id,
    createdAt: typed.createdAt,
    userSet: [...onRow, ...taken],
  }
  return withRules(record, rules)
}

const mostTyped = 500

/** Equal amounts within four days, one to one, the closest first. */
export async function findMergeOffers(db: Db): Promise<MergeOffer[]> {
  const money = sql`('spending', 'refund', 'income', 'transfer')`
  const pairs = await db.values<[string, string]>(sql`
    SELECT typed.id, bank.id FROM (
      SELECT id, date, amount, currency, account_id FROM records INDEXED BY records_typed
      WHERE row_key IS NULL AND import_key IS NULL AND kept_apart IS NULL AND kind IN ${money}
        AND EXISTS (SELECT 1 FROM accounts)
      ORDER BY date DESC LIMIT ${mostTyped}
    ) AS typed CROSS JOIN records AS bank
    WHERE bank.kind IN ${money} AND bank.amount = typed.amount AND bank.currency = typed.currency
      AND bank.date BETWEEN date(typed.date, ${`-${bookingDays} days`}) AND date(typed.date, ${`${bookingDays} days`})
      AND +bank.row_key IS NOT NULL AND bank.bank ->> 'isMerged' IS NULL
      AND ifnull(typed.account_id, bank.account_id) = bank.account_id
    ORDER BY abs(julianday(bank.date) - julianday(typed.date)), typed.date DESC`)
  const unused = await recordsById(db, pairs.flat())
  return pairs.flatMap((ids) => {
    const [typed, row] = ids.map((id) => unused.get(id))
    if (!typed || !row || !goesSameWay({ typed, row })) return []
    for (const id of ids) unused.delete(id)
    return { typed, row }
  })
}
