import type { SharedRecords } from '@va/contract/ask'
import { dayOf, type Day } from '@va/contract/day'
import type { Fields } from '@va/contract/json'
import { limits } from '@va/contract/limits'
import { plainAmount, toAmount } from '@va/contract/money'
import { shortenPeriod } from '@va/contract/query/period'
import { MeasurementsQuery, RecordsQuery, SpendingQuery, type Query } from '@va/contract/query/query'
import { queryOf } from '@va/contract/query/meaning'
import { truncate } from '@va/contract/text'
import { type } from 'arktype'
import type { AskSources } from '../account/openStores'
import type { Db } from '../db/database'
import { groupingOf, type Grouping } from '../query/groupings'
import { refreshRates } from '../query/rates'
import { recordsBehind, runQuery, type Answer } from '../query/runQuery'
import { compile, type RecordFilter } from '../query/select'
import type { Figure, Total } from '../query/totals'
import { isConsented } from './mayShare'
import { withinLimit, type Wanted, type WantedTotal } from './pickRecords'
import { joinReads, readsOfBudgets, type Reads, type Sent } from './reads'

type Account = { reads: Reads; sent: Sent }

export const declined: SharedRecords = { status: 'off' }

const Call = type({
  '+': 'reject',
  'spending?': SpendingQuery,
  'records?': RecordsQuery,
  'measurements?': MeasurementsQuery,
})

/** The name of a payee or an account comes from a bank's rows, so each such group counts as a record. */
const namesARecord = (by?: Grouping): boolean => by === 'payee' || by === 'account'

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
  { stores, ports, relay }: AskSources,
): Promise<Account & { answer: SharedRecords }> {
  const call = Call(written)
  const query = call instanceof type.errors ? undefined : queryOf({ props: call })
  // Even an empty answer says something of the records.
  const asked: Reads = { records: { ids: [], asOf: '' } }
  // This waits for the network, so it comes before consent is checked.
  if (query?.in) await refreshRates(stores.database, relay, ports.now())
  if (!query || sent.records.status === 'off' || !isConsented(asked, stores.consent.getState()))
    return { reads, sent, answer: declined }

  return stores.database.read(async (db) => {
    const { notes, matching, ...wanted } = await wantedBy(db, query, dayOf(ports.now()))
    const { shared, ...picked } = await withinLimit(db, wanted, sent.records, limits.sharedRecords)
    const given = shared.items?.length ?? 0
    if (given < wanted.records.length) notes.push(`This turn has had its ${limits.sharedRecords} single records.`)
    const note = notes.concat(shared.note ?? []).join(' ')
    const isCrowdedOut = picked.sent.inherited && (given < wanted.records.length || shared.note !== undefined)
    return {
      answer: { ...shared, ...(wanted.records.length > 0 && { omitted: matching - given }), ...(note && { note }) },
      reads: joinReads([reads, asked, picked.reads, query.budget ? await readsOfBudgets(db) : {}]),
      sent: {
        ...sent,
        records: { ...picked.sent, calls: (sent.records.calls ?? 0) + 1, ...(isCrowdedOut && { isCrowdedOut: true }) },
      },
    }
  })
}

async function wantedBy(db: Db, named: Query, today: Day): Promise<Wanted & { matching: number; notes: string[] }> {
  const listsRecords =
    named.source !== 'spending' ||
    (!named.by && !named.recurring && !named.budget && (named.top ?? named.sort) !== undefined)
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

  const notes = Object.entries(answer.unknown)
    .flatMap(([key, names]) => names.map((name) => `In ${key}, “${name}” names nothing.`))
    .slice(0, 5)
  // Their sum stays here, since it may be that of one record.
  if (answer.totals.some(({ whole }) => whole.refunds)) notes.push('Spending is purchases less refunds.')
  if (answer.totals.some(({ converted }) => converted))
    notes.push(`${query.in} totals are approximate, by each day's rate.`)
  if (answer.totals.some(({ unconverted }) => unconverted))
    notes.push('Totals in other currencies had no rate, and are not in those.')
  if (query.budget && answer.totals.length === 0)
    notes.push('No such budget is set. A component with budget offers to set one.')
  else if (answer.totals.length === 0 && query.recurring) notes.push('No such repeating payment is still running.')
  else if (answer.count === 0 && query.source === 'measurements') notes.push('Nothing is logged by that name then.')
  else if (answer.count === 0 && !query.budget && !query.recurring)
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

async function totalsOf(db: Db, { source, top, ...query }: Query, answer: Answer): Promise<WantedTotal[]> {
  const wanted: WantedTotal[] = []
  for (const total of answer.totals) {
    const { currency } = total
    const within = await compile(db, recordsBehind(query, answer, { currency }))
    const scope = { period: shortenPeriod(answer.days) ?? 'all', currency }
    const money = (amount: number): string => plainAmount(toAmount(amount), currency)
    // A repeating payment counts as its latest record, whatever the period. An earlier price would be a second one.
    for (const { id, amount, yearly, change, ...rest } of total.recurring?.payments ?? []) {
      const price = change && { [change.was < amount ? 'roseOn' : 'fellOn']: change.on }
      const single = { kind: within.kinds, seqs: answer.series?.get(id) ?? [] }
      wanted.push({ scope, figures: { ...rest, amount: money(amount), yearly: money(yearly), ...price }, single })
    }
    for (const { figure, names, only, isNamed } of figuresOf(query, total)) {
      const { amount, count, average, limit } = figure
      const figures: Fields = { ...names, amount: money(amount), count }
      if (average) figures[`per ${query.per}`] = money(average.amount)
      if (limit !== undefined) figures.budget = money(limit)
      wanted.push({ scope, figures, ...((count === 1 || isNamed) && { single: only ?? {}, within }) })
    }
  }
  return wanted
}

type Named = {
  figure: Pick<Figure, 'count' | 'average'> & { amount: number; limit?: number }
  names?: Fields
  /** What narrows the query's records to this figure's. */
  only?: Partial<RecordFilter>
  isNamed?: boolean
}

/** The sum of all that matches, then each group's, each followed by its parts. */
function figuresOf(query: SpendingQuery, total: Total): Named[] {
  const { split } = query
  const { whole, budget, series = [] } = total
  const by = groupingOf(query) ?? (budget && 'category')
  const all: Named = { figure: budget?.whole ?? (total.count === whole.count ? total : whole) }
  if (!by) return [all]
  const group = (figure: Named['figure'], label: string): Named => ({
    figure,
    names: { [by]: label },
    only: { groups: { by, labels: [label] } },
    isNamed: namesARecord(by),
  })
  if (budget) return [all, ...budget.lines.map((line) => group(line, line.label))]
  const groups = total.lines.flatMap((line) => {
    const own = group(line, line.label)
    const parts = series.flatMap((name, i): Named[] => {
      const figure = line.parts?.[i]
      if (!figure || !split) return []
      const only = { ...own.only, series: { by: split, labels: [name] } }
      return [{ figure, names: { ...own.names, [split]: name }, only, isNamed: own.isNamed || namesARecord(split) }]
    })
    return [own, ...parts]
  })
  return [all, ...groups.filter(({ figure }) => figure.count > 0)]
}
