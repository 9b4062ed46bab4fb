import type { SharedRecords } from '@va/contract/ask'
import { dayOf, type Day } from '@va/contract/day'
import type { Fields } from '@va/contract/json'
import { limits } from '@va/contract/limits'
import { plainAmount } from '@va/contract/money'
import { shortenPeriod, unitAround } from '@va/contract/query/period'
import { queryOf, RecordsQuery, SpendingQuery, type Query } from '@va/contract/query/query'
import { truncate } from '@va/contract/text'
import { type } from 'arktype'
import type { AskSources } from '../account/openStores'
import type { Db } from '../db/database'
import { recordsBehind, runQuery, type Answer, type Figure } from '../query/runQuery'
import { compile, type Grouping, type RecordFilter } from '../query/select'
import { isConsented } from './mayShare'
import { withinLimit, type Wanted, type WantedTotal } from './pickRecords'
import { joinReads, type Reads, type Sent } from './reads'

type Account = { reads: Reads; sent: Sent }

export const declined: SharedRecords = { status: 'off' }

const Call = type({ '+': 'reject', 'spending?': SpendingQuery, 'records?': RecordsQuery })

/** Whether a group's name comes from its records' titles, as a payee's does. Each such group counts as a record. */
const namesARecord: Record<Grouping, boolean> = { category: false, day: false, week: false, month: false }

/** Shared among one answer's notes, which keeps the answer within `limits.recordsAnswerBytes`. */
const bodyCharacters = 40_000
const mostTotals = 200

/**
 * Answers a model's `read_records` within what is left of its turn's limit, and gives the turn's account with the
 * answer in it. It keeps no state, so the caller stores that account before it sends the answer or asks again.
 */
export async function readRecords(
  written: unknown,
  { reads, sent }: Account,
  { stores, ports }: AskSources,
): Promise<Account & { answer: SharedRecords }> {
  const call = Call(written)
  const query = call instanceof type.errors ? undefined : queryOf({ props: call })
  // Even an empty answer says something of the records.
  const asked: Reads = { records: { ids: [], asOf: '' } }
  if (!query || sent.records.status === 'off' || !isConsented(asked, stores.consent.getState()))
    return { reads, sent, answer: declined }

  return stores.database.read(async (db) => {
    const { notes, matching, ...wanted } = await wantedBy(db, query, dayOf(ports.now()))
    const { shared, ...picked } = await withinLimit(db, wanted, sent.records, limits.sharedRecords)
    const given = shared.items?.length ?? 0
    if (given < wanted.records.length) notes.push(`This turn has had its ${limits.sharedRecords} single records.`)
    const note = notes.concat(shared.note ?? []).join(' ')
    return {
      answer: { ...shared, ...(wanted.records.length > 0 && { omitted: matching - given }), ...(note && { note }) },
      reads: joinReads([reads, asked, picked.reads]),
      sent: { ...sent, records: { ...picked.sent, calls: (sent.records.calls ?? 0) + 1 } },
    }
  })
}

async function wantedBy(db: Db, named: Query, today: Day): Promise<Wanted & { matching: number; notes: string[] }> {
  const listsRecords = named.source !== 'spending' || (!named.by && (named.top ?? named.sort) !== undefined)
  const query = listsRecords ? { ...named, top: Math.min(named.top ?? Infinity, limits.sharedRecords) } : named
  const answer = await runQuery(db, query, today)
  const found = [
    ...answer.records,
    ...answer.totals.flatMap(({ lines }) => lines.flatMap(({ record }) => record ?? [])),
  ]
  const totals = await totalsOf(db, query, answer)

  // The other period is a query of its own, so that its totals of one record are counted too.
  const other = answer.totals[0]?.vs
  if (other) {
    const earlier = { ...query, vs: undefined, top: undefined, from: other.from, to: other.upTo ?? other.to }
    totals.push(...(await totalsOf(db, earlier, await runQuery(db, earlier, today))))
  }

  const notes = answer.unknown.map((name) => `In except, “${name}” names nothing.`).slice(0, 5)
  if (answer.count === 0)
    notes.push('No record matches. A category needs its exact name: read by category to see them.')
  if (totals.length > mostTotals) notes.push(`These are only the first ${mostTotals} of ${totals.length} totals.`)
  const each = Math.floor(bodyCharacters / found.length)
  return {
    records: found.map((record) => ({ ...record, body: record.body && truncate(record.body, each) })),
    totals: totals.slice(0, mostTotals),
    matching: answer.count,
    notes,
  }
}

/** For each currency, the sum of all that matches and then each group's. */
async function totalsOf(db: Db, { source, top, ...query }: Query, answer: Answer): Promise<WantedTotal[]> {
  const within = await compile(db, recordsBehind(query, answer))
  const { by } = query
  return answer.totals.flatMap(({ currency, lines, whole, ...total }) => {
    const wanted = ({ amount, count, average }: Figure, label?: string): WantedTotal => {
      const figures: Fields = { ...(by && label && { [by]: label }), amount: plainAmount(amount, currency), count }
      if (average) figures[`per ${query.per}`] = plainAmount(average.amount, currency)
      const isSingle = count === 1 || (count > 0 && by && label && namesARecord[by])
      const single = { currency, ...(by && label && inGroup(by, label)) }
      return {
        scope: { period: shortenPeriod(answer.days) ?? 'all', currency },
        figures,
        ...(isSingle && { single, within }),
      }
    }
    const groups = by ? lines.filter(({ count }) => count > 0) : []
    return [wanted(total.count === whole.count ? total : whole), ...groups.map((line) => wanted(line, line.label))]
  })
}

/** A stretch of time is sought by its days, which the index finds at once. */
const inGroup = (by: Grouping, label: string): Partial<RecordFilter> =>
  by === 'category' ? { groups: { by, labels: [label] } } : unitAround(`${label}-01-01`.slice(0, 10), by)
