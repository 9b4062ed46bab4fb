import { SourceStatus } from '@va/contract/ask'
import { Day } from '@va/contract/schemas'
import { type } from 'arktype'
import CRC32 from 'crc-32'
import { sql, type SQL } from 'drizzle-orm'
import type { Db } from '../db/database'
import { listBudgets } from '../ledger/budgets'
import { among } from '../ledger/records'
import type { UserRecord } from '../ledger/userRecord'

// What a turn keeps of its request. It holds ids, counts, times and checksums, which a backup carries to any device, and no content.

const Count = type('number.safe & number.integer >= 0')

/** Totals covered `count` money records, those entered from `first` to `last`. None had changed after `asOf`. */
const TotalsRead = type({ count: Count, asOf: 'string', 'first?': 'string', 'last?': 'string' })
type TotalsRead = typeof TotalsRead.infer

const RecordsRead = type({
  /** Single records, of which none had changed after `asOf`. */
  ids: 'string[]',
  asOf: 'string',
  /** By id, when each had last changed. A restore can bring back an older version. */
  'versions?': 'Record<string, string>',
  'totals?': TotalsRead,
  /** Others were read too, and nothing says which. */
  'hasUnknown?': 'true',
})
type RecordsRead = typeof RecordsRead.infer

/** The private sources that a model could read when it wrote something, also by way of earlier turns. */
export const Reads = type({
  'records?': RecordsRead,
  /** The first day of the window, or `true` for an event that the user tapped. */
  'calendar?': Day.or('true'),
  /** Checksums of the titles and places in that window. */
  'events?': 'number[]',
  'photos?': 'true',
  /** The facts of About me, each in the version that was read. */
  'facts?': 'string[]',
  'files?': 'true',
  /** A checksum of each budget. */
  'budgets?': 'number[]',
  /** Saved screens that were found for a question: by id, the version that was read. */
  'saved?': 'Record<string, string>',
})
export type Reads = typeof Reads.infer

/** All that left the device for one turn, for "What was sent". */
export const Sent = type({
  /** The device answered by itself, so nothing left. */
  'isLocal?': 'true',
  records: {
    status: SourceStatus,
    ids: 'string[]',
    /** Those that left only as a total of one record, or that an earlier answer was written from. */
    'partIds?': 'string[]',
    /** How many the earlier answers brought along, and whether the model then asked for more than fitted. */
    'inherited?': Count,
    'isCrowdedOut?': 'true',
    totals: Count,
    /** How many there were besides `ids`. */
    omitted: Count,
    /** How many calls of `read_records` were answered. */
    'calls?': Count,
  },
  calendar: { status: SourceStatus, events: Count, from: Day, to: Day },
  // Only the first release sent filled values, and counted the screens that held them.
  history: { questions: Count, screens: Count, 'withFigures?': Count, 'withEvents?': Count },
  /** The screen that the question was about stayed on the device. */
  'isScreenWithheld?': 'true',
  /** The user allowed a button's words in a search or forecast. */
  'mayLookUp?': 'true',
  /** The saved screens that matched the question. */
  'savedIds?': 'string[]',
  'aboutMe?': { status: SourceStatus, versions: 'string[]' },
  /** The thread's attachments that went, and those that were not shared or did not fit. */
  'files?': { names: 'string[]', leftOut: 'string[]' },
  hasPhoto: 'boolean',
  hasHomeTown: 'boolean',
  /** As the relay named them at the time. */
  'providers?': { primary: 'string', 'alternate?': 'string' },
})
export type Sent = typeof Sent.infer

export const isPrivate = (reads: Reads): boolean => Object.values(reads).some(Boolean)

const latest = (times: string[]): string => times.reduce((a, b) => (b > a ? b : a), '')

/** Joins reads whose records are all unchanged, so the latest time and the widest totals cover the others. */
export function joinReads(all: Reads[]): Reads {
  const records = all.flatMap((each) => each.records ?? [])
  const [totals] = records.flatMap((each) => each.totals ?? []).sort((a, b) => b.count - a.count)
  const versions = records.flatMap((each) => Object.entries(each.versions ?? {}))
  const facts = new Set(all.flatMap((each) => each.facts ?? []))
  const events = new Set(all.flatMap((each) => each.events ?? []))
  const budgets = new Set(all.flatMap((each) => each.budgets ?? []))
  const saved = all.flatMap((each) => Object.entries(each.saved ?? {}))
  const calendar = latest(all.flatMap((each) => (typeof each.calendar === 'string' ? each.calendar : [])))
  return {
    ...all.reduce((joined, each) => ({ ...joined, ...each }), {}),
    ...(calendar && { calendar }),
    ...(events.size > 0 && { events: [...events] }),
    ...(facts.size > 0 && { facts: [...facts] }),
    ...(budgets.size > 0 && { budgets: [...budgets] }),
    ...(saved.length > 0 && { saved: Object.fromEntries(saved) }),
    ...(records.length > 0 && {
      records: {
        ids: [...new Set(records.flatMap(({ ids }) => ids))],
        asOf: latest(records.map(({ asOf }) => asOf)),
        ...(versions.length > 0 && { versions: Object.fromEntries(versions) }),
        ...(totals && { totals }),
        ...(records.some(({ hasUnknown }) => hasUnknown) && { hasUnknown: true }),
      },
    }),
  }
}

/** The reads of something that was written from these records and, if `withTotals`, from sums over all the others. */
export async function readsOfRecords(db: Db, records: UserRecord[], withTotals: boolean): Promise<Reads> {
  const totals = withTotals ? await allMoneyRecords(db) : undefined
  if (records.length === 0 && !totals) return {}
  const ids = [...new Set(records.map(({ id }) => id))]
  const versions = Object.fromEntries(records.map(({ id, updatedAt }) => [id, updatedAt]))
  return { records: { ids, versions, asOf: latest(Object.values(versions)), ...(totals && { totals }) } }
}

/** The reads of something that was written from the budgets. */
export async function readsOfBudgets(db: Db): Promise<Reads> {
  const budgets = (await listBudgets(db)).map(({ id, amount }) => CRC32.str(`${id} ${amount}`))
  return budgets.length > 0 ? { budgets } : {}
}

/** Counting the few records that are left out takes no longer as the ledger grows. */
const countMoneyExcept = (leftOut: SQL): SQL =>
  sql`(SELECT count(*) FROM records) - (SELECT count(*) FROM records WHERE kind IN ('plan', 'note', 'measurement') ${leftOut})`

async function allMoneyRecords(db: Db): Promise<TotalsRead | undefined> {
  const money = sql`FROM records WHERE +kind NOT IN ('plan', 'note', 'measurement')`
  const [count, asOf, first, last] = await db.get<[number, string, string, string]>(sql`
    SELECT ${countMoneyExcept(sql``)}, (SELECT updated_at ${money} ORDER BY updated_at DESC),
      (SELECT id ${money} ORDER BY seq), (SELECT id ${money} ORDER BY seq DESC)`)
  return count > 0 ? { count, asOf, first, last } : undefined
}

/** Whether none of the records that were read has been edited or deleted since. */
export async function areUnchanged(db: Db, { ids, asOf, versions, totals, hasUnknown }: RecordsRead): Promise<boolean> {
  const kept = await db.values<[string, string]>(
    sql`SELECT id, updated_at FROM records WHERE id IN ${among(ids)} AND +updated_at <= ${asOf}`,
  )
  if (hasUnknown || kept.length < ids.length || kept.some(([id, at]) => at !== (versions?.[id] ?? at))) return false
  if (!totals) return true
  const seqOf = (id = ''): SQL => sql`(SELECT seq FROM records WHERE id = ${id})`
  // Where an end of the run is gone, every record is outside it.
  const outside = sql`OR seq < ifnull(${seqOf(totals.first)}, 1e18) OR seq > ifnull(${seqOf(totals.last)}, 0)`
  const leftOut = sql`OR updated_at > ${totals.asOf} ${totals.first ? outside : undefined}`
  return (await db.get<[number]>(sql`SELECT ${countMoneyExcept(leftOut)}`))[0] === totals.count
}
