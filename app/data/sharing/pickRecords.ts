import type { SharedRecord, SharedRecords } from '@va/contract/ask'
import { commonWords } from '@va/contract/commonWords'
import { monthRange, shiftDay, type Day } from '@va/contract/day'
import type { Fields } from '@va/contract/json'
import { limits } from '@va/contract/limits'
import { plainAmount, type Amount } from '@va/contract/money'
import { sql, type SQL } from 'drizzle-orm'
import { isUnspaced, wordsOf } from '../../format/words'
import type { Db } from '../db/database'
import { fromUserColumns, userColumns } from '../ledger/records'
import { formsOf } from '../ledger/searchIndex'
import { spellingOf } from '../ledger/spendingTotals'
import type { UserRecord } from '../ledger/userRecord'
import { compile, countRecords, listRecords, type Compiled, type RecordFilter } from '../query/select'
import { kindsOf } from '../query/tallies'
import { readsOfRecords, type Reads, type Sent } from './reads'

/** The first pick takes this much of a turn's room for single records, and leaves the rest for `read_records`. */
export const firstPickShare = 0.6

/** A sum that could be sent. */
export type WantedTotal = {
  /** Its currency and period, which go even if the sum itself is withheld. */
  scope: Fields
  figures: Fields
  /** Set if it counts as a single record: finds that record. */
  single?: Partial<RecordFilter>
  /** What `single` narrows, compiled once for all the totals of a query. */
  within?: Compiled
}

export type Wanted = { records: UserRecord[]; totals: WantedTotal[] }

/** `sent` counts the whole turn so far; `reads` only what `shared` holds. */
export type Picked = { shared: SharedRecords; sent: Sent['records']; reads: Reads }

/** Each record can be in several totals. Past this many look-ups, the other totals of one record are withheld. */
const mostLookUps = 2 * limits.sharedRecords

/** Gives as much of what is wanted as keeps the turn to `most` single records. Every record leaves through here. */
export async function withinLimit(db: Db, wanted: Wanted, before: Sent['records'], most: number): Promise<Picked> {
  const counted = new Set([...before.ids, ...(before.partIds ?? [])])
  const read: UserRecord[] = []
  function admit(record: UserRecord | undefined): boolean {
    if (!record || (counted.size >= most && !counted.has(record.id))) return false
    counted.add(record.id)
    read.push(record)
    return true
  }

  const items = wanted.records.filter(admit)
  const totals: Fields[] = []
  const withheld = new Map<string, Fields & { withheld: number }>()
  let lookUps = 0
  for (const { scope, figures, single, within } of wanted.totals) {
    const filter = single && ++lookUps <= mostLookUps && (await compile(db, single, within))
    if (!single || (filter && admit((await listRecords(db, filter, { limit: 1 }))[0])))
      totals.push({ ...scope, ...figures })
    else {
      const key = JSON.stringify(scope)
      withheld.set(key, { ...scope, withheld: (withheld.get(key)?.withheld ?? 0) + 1 })
    }
  }

  const ids = [...new Set([...before.ids, ...items.map(({ id }) => id)])]
  return {
    shared: {
      status: 'included',
      items: items.map(toShared),
      ...(wanted.totals.length > 0 && { totals: [...totals, ...withheld.values()] }),
      ...(withheld.size > 0 && { note: 'withheld counts totals of one record that were left out. They may be large.' }),
    },
    sent: {
      ...before,
      ids,
      partIds: [...counted].filter((id) => !ids.includes(id)),
      totals: before.totals + totals.length,
      omitted: Math.max(0, before.omitted + before.ids.length - ids.length),
    },
    reads: await readsOfRecords(db, read, wanted.totals.length > 0),
  }
}

const toShared = ({
  kind,
  title,
  date,
  amount,
  currency,
  value,
  unit,
  category,
  body,
  time,
  repeat,
  done,
}: UserRecord): SharedRecord => ({
  kind,
  title,
  date,
  ...(amount && currency && { amount: plainAmount(amount, currency), currency }),
  ...(value && { value }),
  ...(unit && { unit }),
  ...(category && { category }),
  ...(body && { body }),
  ...(time && { time }),
  ...(repeat && { repeat }),
  ...(done && { done }),
})

export const noRecords = (status: 'off' | 'empty'): Picked => ({
  shared: { status },
  sent: { status, ids: [], totals: 0, omitted: 0 },
  reads: {},
})

const recentDays = 90
const whatTotalsAre =
  'Totals are spending: purchases less refunds. They leave out income, and transfers between own accounts.'

/** So many of a follow-up's best matches go beyond the first pick's share, so that a thread fills up slowly. */
const leastPicked = 2

const noRoom = `More records match, but earlier answers have used up this turn's ${limits.sharedRecords}. Show them by name.`

/** `inheritedIds` are the records that the earlier turns bring along. */
type History = { turns: { question: string }[]; inheritedIds: string[] }

/** What goes with a question unasked. Consent is the caller's to check. */
export async function pickRecords(
  db: Db,
  question: string,
  today: Day,
  { turns, inheritedIds }: History = { turns: [], inheritedIds: [] },
): Promise<Picked> {
  const stored = await countRecords(db)
  if (stored === 0) return noRecords('empty')

  const limit = limits.sharedRecords
  const wanted: Wanted = { records: await keywordMatches(db, question, limit), totals: [] }
  const subject = [...turns, { question }].findLast((each) => !isContinuation(each.question))
  if (subject && isSpendingQuestion(subject.question)) {
    const recent = { kind: kindsOf.spending, from: shiftDay(today, -recentDays), to: today }
    wanted.records.push(...(await listRecords(db, recent, { limit })))
    wanted.records = [...new Map(wanted.records.map((record) => [record.id, record])).values()]
    wanted.totals = await allTotals(db)
  }
  const inherited = inheritedIds.length
  const before = {
    status: 'included' as const,
    ids: [],
    partIds: inheritedIds,
    totals: 0,
    omitted: stored,
    ...(inherited > 0 && { inherited }),
  }
  const most = Math.min(limit, Math.max(limit * firstPickShare, inherited + leastPicked))
  const picked = await withinLimit(db, wanted, before, most)
  const isFull = inherited >= limit && wanted.records.some(({ id }) => !inheritedIds.includes(id))
  const note = [wanted.totals.length > 0 && whatTotalsAre, isFull && noRoom, picked.shared.note]
    .filter(Boolean)
    .join(' ')
  return { ...picked, shared: { ...picked.shared, omitted: picked.sent.omitted, ...(note && { note }) } }
}

/** A record that shares only these with a question stays on the device. */
const stopWords: ReadonlySet<string> = new Set(wordsOf(commonWords))

/** The same, in scripts without spaces: Japanese endings, Chinese function words and Korean particles. */
const stopCharacters =
  /[\u3041-\u309F]+|什[么麼]|怎[么麼][样樣]?|多少|哪[里裡个個]|[这這那上下][个個]月?|[今明昨][天日年]|[今先来]月|可以|告[诉訴]|一[下个個]|[时時]候|[我你他她私的了是在吗嗎呢吧请請何们們]|(?:에서|으로|[은는을를의에])$|^(?:오늘|내일|어제|이번|얼마나?|어떻게|무엇|언제|어디|뭐야|알려줘|보여줘)$|ฉัน|อะไร|เท่าไห?ร่?|ที่|ของ|ครับ|ค่ะ|ไหม|วันนี้/

const mostKeywords = 48
const hitsPerKeyword = 2000

/** Where nothing marks the end of a word, each stretch of about a word's length may be one. */
function stretchesOf(run: string): string[] {
  const characters = [...run]
  const length = /[\u0E00-\u17FF]/.test(run) ? 4 : /[\u30A1-\u30FC]/.test(run) ? 3 : 2
  if (characters.length <= length) return characters.length > 1 || /[\u3400-\u9FFF]/.test(run) ? [run] : []
  return characters.slice(length - 1).map((_, i) => characters.slice(i, i + length).join(''))
}

export function keywordsOf(text: string): string[] {
  const keywords = wordsOf(text).flatMap((word) => {
    if (!isUnspaced(word)) return word.length > 1 && !stopWords.has(word) && !/^\d\d$/.test(word) ? [word] : []
    return word.split(stopCharacters).flatMap((run) => run.split(/([\u30A1-\u30FC]+)/).flatMap(stretchesOf))
  })
  return [...new Set(keywords)]
}

/** The records that share the most words with a question; among equals, the rarer words and then the later entry. */
async function keywordMatches(db: Db, question: string, limit: number): Promise<UserRecord[]> {
  const keywords = keywordsOf(question).slice(0, mostKeywords)
  if (keywords.length === 0) return []
  const scores = new Map<number, number>()
  const hitLists = await db.values<[string]>(sql`
    SELECT (SELECT json_group_array(rowid)
      FROM (SELECT rowid FROM record_words(keyword.value) ORDER BY rowid DESC LIMIT ${hitsPerKeyword}))
    FROM json_each(${JSON.stringify([...new Set(keywords.map(formsOf))])}) AS keyword`)
  for (const [json] of hitLists) {
    const hits: number[] = JSON.parse(json)
    const weight = 1 + 1 / (mostKeywords * hits.length)
    for (const seq of hits) scores.set(seq, (scores.get(seq) ?? 0) + weight)
  }
  const best = [...scores]
    .sort(([seqA, a], [seqB, b]) => b - a || seqB - seqA)
    .slice(0, limit)
    .map(([seq]) => seq)
  const rows = await db.values(sql`
    SELECT ${userColumns} FROM json_each(${JSON.stringify(best)}) AS best CROSS JOIN records ON seq = best.value
    ORDER BY best.key`)
  return rows.map(fromUserColumns)
}

// These read folded words, with one space around each.
const plainSpendingQuestions = [
  // "How much did I spend", "what have we bought", "how much I spent"
  / (how much( money)?|what|where) ((did|do|have|am|are) (i|we) (\S+ )?(spend|spent|spending|bought)|did (i|we) (pay|buy)|(i|ive|we|weve) (spend|spent)) /,
  // "Chart my spending", "all our 120 purchases"
  / (my|our) (\S+ ){0,2}(spending|expenses?|purchases|transactions) (?!limit)/,
  // "Show spending by month"
  /^ ((chart|show|plot)( me)? )?(spending|expenses) (by|this|last) /,
  // "Where does my money go"
  / (my|our) money (go|going|gone|went) /,
]

/** "Where did we spend the summer", "what do I spend my time on" */
const spentTime = / spen\w+ (\S+ ){0,3}(time|hours|nights?|weekends?|summer|holidays?|vacation) /

/** It errs towards no, since the model can ask for what it lacks, and charts are filled on the device either way. */
export function isSpendingQuestion(question: string): boolean {
  const words = ` ${wordsOf(question).join(' ')} `
  return plainSpendingQuestions.some((pattern) => pattern.test(words)) && !spentTime.test(words)
}

/** "On what?", "And the month before?": it goes on from the last question, with no subject of its own. */
const isContinuation = (question: string): boolean =>
  /^(and|on|for|what about|how about) /i.test(question) && keywordsOf(question).length === 0

/** Exact sums, the broadest first. Without `month` one covers all time; without `category`, all categories. */
async function allTotals(db: Db): Promise<WantedTotal[]> {
  const [all, eachMonth, eachCategory] = [sql`NULL`, sql`month`, sql`category_key`]
  const quarter = limits.sharedTotals / 4
  const broad = [
    ...(await totalsBy(db, all, all, quarter)),
    ...(await totalsBy(db, eachMonth, all, quarter)),
    ...(await totalsBy(db, all, eachCategory, quarter)),
  ]
  return [...broad, ...(await totalsBy(db, eachMonth, eachCategory, limits.sharedTotals - broad.length))]
}

type Row = [month: string | null, category: string | null, currency: string, amount: Amount, count: number]

async function totalsBy(db: Db, month: SQL, category: SQL, limit: number): Promise<WantedTotal[]> {
  const rows = await db.values<Row>(sql`
    SELECT period, ${spellingOf(sql`totals.key`)}, currency, amount, count FROM (
      SELECT ${month} AS period, currency, ${category} AS key, sum(amount) AS amount, sum(count) AS count
      FROM spending_totals GROUP BY 1, 2, 3 ORDER BY 1 DESC, 5 DESC LIMIT ${limit + 1}) AS totals
    ORDER BY period DESC, count DESC`)
  // Part of a month would read as all of it, so the oldest month, if it does not fit, is left out whole.
  const cutMonth = rows[limit]?.[0]
  return rows
    .slice(0, limit)
    .filter(([period]) => !cutMonth || period !== cutMonth)
    .map(([period, name, currency, amount, count]) => {
      const groups = name ? { by: 'category' as const, labels: [name] } : undefined
      return {
        scope: { ...(period && { month: period }), currency },
        figures: { ...(name && { category: name }), amount: plainAmount(amount, currency), count },
        single:
          count === 1 ? { kind: kindsOf.spending, currency, groups, ...(period && monthRange(period)) } : undefined,
      }
    })
}
