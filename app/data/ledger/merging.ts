import { isSameJson } from '@va/contract/json'
import { sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { recordsById } from './records'
import { withRules, type Rules } from './rules'
import { bookingDays, pairUp, sharesWord, sumKey, type Pairs } from './sameRow'
import { directionOf, keepingBooked, setByUser, settableFields, type UserRecord } from './userRecord'

/** A typed record, and a bank row that may be the same payment. */
export type MergeOffer = { typed: UserRecord; row: UserRecord }

/** A typed transfer does not say which of its two sides it is. */
const goesSameWay = ({ typed, row }: MergeOffer): boolean =>
  typed.kind === 'transfer' || directionOf(typed) === directionOf(row)

const isWording = (field: EditedField): boolean => !['amount', 'currency', 'date'].includes(field)

/** The bank's row with the user's words, under the typed record's id. */
export function merged({ typed, row }: MergeOffer, rules: Rules): UserRecord {
  const onRow = setByUser(row)
  const words = setByUser(typed).filter(isWording)
  const taken = words.filter((field) => !onRow.includes(field))
  const record: UserRecord = {
    ...row,
    ...Object.fromEntries(taken.map((field) => [field, typed[field]])),
    ...(typed.body && onRow.includes('body') && { body: [typed.body, row.body].filter(Boolean).join('\n') }),
    ...(row.bank && { bank: { ...row.bank, mergedId: row.id } }),
    id: typed.id,
    createdAt: typed.createdAt,
    userSet: settableFields.filter((field) => onRow.includes(field) || taken.includes(field)),
  }
  return withRules(record, rules)
}

/** What is left of a merged record without its bank row. */
export const unmerged = (record: UserRecord): UserRecord => ({
  ...record,
  ...Object.fromEntries(
    (['payee', 'category', 'body'] as const)
      .filter((field) => !setByUser(record).includes(field))
      .map((field) => [field, undefined]),
  ),
  ...{
    accountId: undefined,
    rowKey: undefined,
    direction: undefined,
    bankText: undefined,
    bank: undefined,
    userSet: undefined,
  },
})

/** The typed record that each bank row is: an equal amount within four days, and a shared word. */
export const matchTyped = (rows: UserRecord[], stored: UserRecord[]): Promise<Pairs> =>
  pairUp(
    rows,
    stored.filter(({ rowKey, importKey }) => !rowKey && !importKey),
    {
      keyOf: sumKey,
      days: bookingDays,
      costOf: (row, typed) =>
        goesSameWay({ typed, row }) && sharesWord(typed, row) ? Number(typed.accountId !== row.accountId) : undefined,
    },
  )

const editedFields = [...settableFields, 'time', 'repeat', 'done', 'value', 'unit', 'accountId'] as const
export type EditedField = (typeof editedFields)[number]

const worth = ({ bank, rowKey }: UserRecord): number => (bank ? (bank.isPending ? 2 : 4) : 0) + (rowKey ? 1 : 0)

/**
 * Two copies of one record as one, under the stored one's id. The bank's part is a cleared row's before a pending
 * one's. The user's part is the stored one's, but for the fields that `takesOther` names.
 */
export function combined(
  stored: UserRecord,
  other: UserRecord,
  rules: Rules,
  takesOther: (field: EditedField) => boolean = () => false,
): UserRecord {
  const { id, createdAt, updatedAt, importKey, keptApart = other.keptApart } = stored
  const row = worth(other) > worth(stored) ? other : stored
  const record: UserRecord = { ...row, id, createdAt, updatedAt, importKey, keptApart, userSet: stored.userSet }
  const set = new Map<UserRecord, EditedField[]>([stored, other].map((side) => [side, setByUser(side)]))
  const isSetOn = (side: UserRecord, field: EditedField): boolean => set.get(side)?.includes(field) ?? false
  const chosen = new Set<EditedField>()
  for (const field of editedFields) {
    const side = takesOther(field) ? other : stored
    // A typed record's date and amount gave way to the bank's when they were merged.
    if (worth(row) > 0 && worth(side) === 0 && !side.importKey && !isWording(field)) continue
    if (isSetOn(side, field)) chosen.add(field)
    if (worth(side) === worth(row) || chosen.has(field) || isSetOn(row, field))
      Object.assign(record, { [field]: side[field] })
  }

  const { accountId, rowKey } = [row, stored, other].find((each) => each.rowKey) ?? record
  const mergedId = stored.bank?.mergedId ?? other.bank?.mergedId
  Object.assign(record, { accountId, rowKey, bank: row.bank && { ...row.bank, ...(mergedId && { mergedId }) } })
  const userSet = settableFields.filter((field) => chosen.has(field))
  // A new date would make a row from the first release pass for an edited one.
  const isRedated = importKey !== undefined && !row.bank && row !== stored
  if (isRedated || !isSameJson([...setByUser(record)].sort(), [...userSet].sort())) record.userSet = userSet
  return record.bank ? withRules(keepingBooked(row, record), rules) : record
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
      AND +bank.row_key IS NOT NULL AND bank.bank ->> 'mergedId' IS NULL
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
