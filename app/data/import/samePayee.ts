import { groupBy } from '@va/contract/lists'
import { sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { inSlices } from '../files/files'
import type { Change } from '../ledger/changes'
import { among, recordsWhere } from '../ledger/records'
import { withRules, type Rules } from '../ledger/rules'
import { payeeOf, type UserRecord } from '../ledger/userRecord'
import { payeeKey } from '../payees/payees'

const keyOf = (record: UserRecord): string => payeeKey(payeeOf(record))

type Use = { category: string; source: 'user' | 'file' | 'list'; count: number }

function commonest(uses: Use[], source: Use['source']): [category: string, count: number] | undefined {
  const byCategory = groupBy(
    uses.filter((use) => use.source === source),
    ({ category }) => category,
  )
  return [...byCategory]
    .map(([category, some]): [string, number] => [category, some.reduce((sum, { count }) => sum + count, 0)])
    .sort(([a, m], [b, n]) => n - m || (a < b ? -1 : 1))[0]
}

/**
 * Gives rows with no category in their file the same payee's usual one. What files say reaches stored rows too, so
 * that the order of imports does not matter. What the user chose reaches only new rows, and not if it was an exception.
 */
export async function shareCategories(db: Db, arriving: UserRecord[], rules: Rules): Promise<Change[]> {
  const spent = arriving.filter(({ kind }) => kind === 'spending' || kind === 'refund')
  const byPayee = groupBy(spent, keyOf)
  byPayee.delete('')
  const [json] = await db.get<[string]>(sql`
    SELECT json_group_array(json_object('key', payee_key, 'category', category, 'source', source, 'count', count)) FROM (
      SELECT payee_key, category, count(*) AS count, CASE
        WHEN bank IS NULL OR instr(user_set, '"category"') THEN 'user' WHEN bank ->> 'isStated' THEN 'file' ELSE 'list' END AS source
      FROM records WHERE payee_key IN ${among([...byPayee.keys()])} AND +kind IN ('spending', 'refund') AND category IS NOT NULL
      GROUP BY 1, 2, 4)`)
  const storedUses = groupBy<Use & { key: string }, string>(JSON.parse(json), ({ key }) => key)

  const changes: Change[] = []
  function give(before: UserRecord, category?: string): void {
    const { bank } = before
    if (category && bank && !bank.isStated && bank.category !== category && bank.wording !== 'fee')
      changes.push({ before, after: withRules({ ...before, bank: { ...bank, category } }, rules) })
  }
  const restated = new Map<string, string | undefined>()
  await inSlices(byPayee, ([key, rows]) => {
    const stated = rows.flatMap(({ bank }): Use[] =>
      bank?.isStated && bank.category ? [{ category: bank.category, source: 'file', count: 1 }] : [],
    )
    const uses = [...(storedUses.get(key) ?? []), ...stated]
    if (uses.length === 0) return
    const [own, inFiles, listed] = (['user', 'file', 'list'] as const).map((source) => commonest(uses, source))
    const isUsual = own && [inFiles, listed].every((other) => !other || other[0] === own[0] || other[1] <= own[1])
    for (const row of rows) give(row, isUsual ? own[0] : inFiles?.[0])
    if (stated.length > 0) restated.set(key, inFiles?.[0])
  })
  const guessed = sql`payee_key IN ${among([...restated.keys()])} AND bank IS NOT NULL AND bank ->> 'isStated' IS NULL`
  for (const record of await recordsWhere(db, guessed)) give(record, restated.get(keyOf(record)))

  const isUnknown = (record: UserRecord): boolean =>
    !restated.has(keyOf(record)) && !storedUses.get(keyOf(record))?.some(({ source }) => source !== 'list')
  for (const record of await findCoffees(
    db,
    spent.filter((record) => couldBeCoffee(record) && isUnknown(record)),
  ))
    give(record, 'Coffee')
  return changes
}

// `SQ *NAME`, `ZETTLE_*NAME`: the card readers of small traders.
const smallTrader = /\b(sq|sumup|zettle|iz|izettle|ztl)[ _]*\*/i
/** A cup's price, `plain` or with a pastry, in the currencies whose unit is near the euro. */
const cup = { least: 2_00, plain: 5_50, most: 9_00, currencies: ['GBP', 'EUR', 'USD', 'CHF', 'CAD', 'AUD', 'NZD'] }
const habitDays = 5

const couldBeCoffee = ({ amount, currency = '', bank, bankText = '' }: UserRecord): boolean =>
  !!amount &&
  !!bank?.payee &&
  (bank.category ?? 'Coffee') === 'Coffee' &&
  amount >= cup.least &&
  amount <= cup.most &&
  cup.currencies.includes(currency) &&
  smallTrader.test(bankText)

/** No list knows the café on the corner. It shows as a small trader who is paid the price of a cup, day after day. */
async function findCoffees(db: Db, arriving: UserRecord[]): Promise<UserRecord[]> {
  const unlisted = arriving.filter(({ bank }) => !bank?.category)
  const stored = await recordsWhere(db, sql`payee_key IN ${among([...new Set(unlisted.map(keyOf))])}`)
  const byPayee = groupBy([...stored.filter(couldBeCoffee), ...unlisted], keyOf)
  // A stall whose cheapest thing costs more than a cup sells lunch.
  const plainDays = (cups: UserRecord[]): number =>
    new Set(cups.flatMap(({ date, amount = 0 }) => (amount <= cup.plain ? date : []))).size
  return [...byPayee.values()].filter((cups) => plainDays(cups) >= habitDays).flat()
}
