import { sql } from 'drizzle-orm'
import { categoryKey, wordsOf } from '../../format/words'
import { readJson, type Db } from '../db/database'
import { listAccounts } from '../ledger/accounts'
import { recordsRevision } from '../ledger/records'
import { holdingAll } from '../ledger/searchIndex'
import { loadPayees, payeeKey } from '../payees/payees'

export const noPayee = 'No payee'
const noAccount = 'No account'

/** What "groceries" and "grocery", or "knives" and "knife", both begin with. */
const stemOf = (word: string): string => word.slice(0, Math.max(3, word.length - 3))

const lastCalled = new WeakMap<Db, { revision: number; keys: Map<string, string[]> }>()

/** Each look-up visits every payee, and the rows offered while typing repeat a name, so it is kept until a record changes. */
export async function payeesCalled(db: Db, name: string): Promise<string[]> {
  const [revision, last] = [await recordsRevision(db), lastCalled.get(db)]
  const keys = last?.revision === revision ? last.keys : new Map<string, string[]>()
  const found = keys.get(name) ?? (await findPayees(db, name))
  lastCalled.set(db, { revision, keys: keys.set(name, found) })
  return found
}

/**
 * The keys of the payees that a name stands for: those that hold its words. Where a payee has just that name,
 * other clean names are other businesses, so Uber is not Uber Eats. A typed "Uber home" still counts.
 */
async function findPayees(db: Db, name: string): Promise<string[]> {
  const key = payeeKey(name)
  if (!key) return []
  const stems = wordsOf(name).map((word) => sql` AND instr(name, ${stemOf(payeeKey(word))})`)
  // It leaps from one payee to the next in the index, past all their records.
  const found = await readJson<[key: string, label: string, isTyped: number]>(
    db,
    sql`WITH payees (name) AS (
        SELECT '' UNION ALL SELECT (SELECT min(payee_key) FROM records WHERE payee_key > name) FROM payees WHERE name NOT NULL)
      SELECT json_group_array(json_array(payee_key, ifnull(payee, title), payee IS NULL)) FROM records WHERE seq IN (
        SELECT (SELECT seq FROM records WHERE payee_key = name) FROM payees WHERE name <> '' ${sql.join(stems)})`,
  )
  const isExact = found.some(([each]) => each === key)
  const holdsName = holdingAll(name)
  const keys = found.flatMap(([each, label, isTyped]) =>
    each === key || ((isTyped || !isExact) && holdsName(label)) ? each : [],
  )
  if (keys.length > 0) return keys

  // An import gives a brand its usual name, which may share no word with the one that was asked for.
  const brand = (await loadPayees()).createRowDescriber()({ text: name, direction: 'out', isCard: false }).payeeKey
  const [isPaid] = await db.get<[number]>(sql`SELECT EXISTS (SELECT 1 FROM records WHERE payee_key = ${brand})`)
  return brand && isPaid && !key.includes(brand) ? [brand] : []
}

/** Each account's label by its id, and no two alike. The empty id stands for records without an account. */
export async function accountLabels(db: Db): Promise<Map<string, string>> {
  const labels = new Map([['', noAccount]])
  for (const { id, name } of await listAccounts(db)) {
    let label = name
    for (let nth = 2; [...labels.values()].includes(label); nth++) label = `${name} (${nth})`
    labels.set(id, label)
  }
  return labels
}

/** The ids of the accounts with this name, or else with its words in their name, their bank's, their sort or last digits. */
export async function accountsCalled(db: Db, name: string): Promise<string[]> {
  const all = await listAccounts(db)
  const holdsName = holdingAll(name)
  const ways = [
    all.filter((each) => payeeKey(each.name) === payeeKey(name)),
    all.filter((each) => holdsName(each.name)),
    all.filter(({ name, bankName, number, isCard }) =>
      holdsName([name, bankName, number?.slice(-4), isCard ? 'credit card' : 'bank', 'account'].join(' ')),
    ),
  ]
  return payeeKey(name) ? (ways.find((found) => found.length > 0)?.map(({ id }) => id) ?? []) : []
}

type Tracker = { key: string; title: string; unit: string | null }

/** Each name that measurements have, with its last spelling and unit. The last used comes first. */
export const listTrackers = (db: Db): Promise<Tracker[]> =>
  readJson(
    db,
    sql`SELECT json_group_array(json_object('key', category_key, 'title', title, 'unit', unit) ORDER BY seq DESC)
      FROM records WHERE seq IN (SELECT max(seq) FROM records WHERE kind = 'measurement' GROUP BY category_key)`,
  )

/** The whole name, singular or plural: "pushups" finds "Push-ups", and "weight" never "Dog weight". */
export async function trackersCalled(db: Db, name: string): Promise<string[]> {
  const joined = (text: string): string => wordsOf(text).join('')
  const isCalled = ({ key, title }: Tracker): boolean =>
    key === categoryKey(name) ||
    (joined(name) !== '' && holdingAll(joined(name))(joined(title)) && holdingAll(joined(title))(joined(name)))
  return (await listTrackers(db)).filter(isCalled).map(({ key }) => key)
}
