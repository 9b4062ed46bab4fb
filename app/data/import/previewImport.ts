import { dayOf, type DayRange } from '@va/contract/day'
import { toAmount, type Amount } from '@va/contract/money'
import { sql } from 'drizzle-orm'
import type { Ports } from '../../ports'
import type { Stores } from '../account/openStores'
import type { Db } from '../db/database'
import { inSlices } from '../files/files'
import { followedBy, type Change } from '../ledger/changes'
import { recordsRevision } from '../ledger/records'
import { readRules, withRules, type Rules } from '../ledger/rules'
import { periodOf } from '../ledger/sameRow'
import { isMoney, setByUser, type MoneyKind, type UserRecord } from '../ledger/userRecord'
import { doubtfulPayments } from './patterns'
import type { Line, Plan, PlanChoices } from './plan'
import { findExportColumns, planExport } from './planExport'
import { planStatement } from './planStatement'
import { lineKey, type SheetRow } from './sheet/cells'
import type { Sheet } from './sheet/sheet'
import type { SkipReason } from './statement'

export type ImportContext = { stores: Pick<Stores, 'database'>; ports: Pick<Ports, 'now' | 'newId' | 'region'> }

/** `again` makes the plan anew, for when the records are no longer at its `revision`. */
export type DatedPlan = Plan & { revision: number; storedRules: Rules; again: () => Promise<DatedPlan> }

/** Works out all that an import would do, and stores nothing. */
export async function planImport(sheet: Sheet, choices: PlanChoices, context: ImportContext): Promise<DatedPlan> {
  const {
    ports,
    stores: { database },
  } = context
  const revision = await database.read(recordsRevision)
  const { locale, currency } = ports.region()
  const reading = {
    today: dayOf(ports.now()),
    locale,
    choices,
    currencies: await database.read((db) => usualCurrencies(db, currency)),
  }
  const own = findExportColumns(sheet.columns)
  const plan = await (own
    ? planExport(sheet, reading, own, database, ports)
    : planStatement(sheet, reading, database, ports))
  return {
    ...plan,
    revision,
    storedRules: await database.read(readRules),
    again: () => planImport(sheet, choices, context),
  }
}

/** The region's own currency counts as this many records, so that one lunch abroad does not displace it. */
const regionWeight = 1.5

async function usualCurrencies(db: Db, local?: string): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    SELECT currency FROM (SELECT currency, count FROM spending_totals UNION ALL SELECT ${local ?? null}, ${regionWeight})
    WHERE currency IS NOT NULL GROUP BY 1 ORDER BY sum(count) DESC, 1`)
  return rows.flat()
}

/** What the user said of single rows, by their `lineKey`. */
export type RowEdits = Record<number, { isTaken?: boolean; kind?: MoneyKind }>

export type PreviewLine = Omit<Line, 'skip'> & { skip?: SkipReason }

export type Sum = { amount: Amount; count: number }

export type Preview = {
  plan: DatedPlan
  edits: RowEdits
  /** Every row that is or could be a record, in the file's order. */
  lines: PreviewLine[]
  /** What would be stored. */
  records: UserRecord[]
  /** What that changes in stored records. */
  changes: Change[]
  /** For each currency: `out` and `in` of the whole file, and the kinds of what would be stored. */
  totals: Map<string, Partial<Record<MoneyKind | 'out' | 'in', Sum>>>
  /** The few standing payments that are worth asking about. */
  doubtful: Line[][]
  period?: DayRange
  skipped: Partial<Record<SkipReason, SheetRow[]>>
}

const mostQuestions = 2

/** The plan with the user's word on single rows. It reads neither the file nor the database, so a tap shows at once. */
export async function previewImport(plan: DatedPlan, edits: RowEdits = {}): Promise<Preview> {
  const lines: PreviewLine[] = []
  const taken: Line[] = []
  await inSlices(plan.lines, (planned) => {
    const { isTaken = !planned.skip, kind } = edits[lineKey(planned.source)] ?? {}
    const line = { ...planned, skip: undefined }
    if (kind)
      line.record = withRules(
        { ...line.record, kind, userSet: [...new Set([...setByUser(line.record), 'kind' as const])] },
        plan.storedRules,
      )
    // The user says that it is another payment than the stored one that it looks like.
    if (isTaken && planned.skip === 'duplicate') line.record = asAnother(line.record, plan.revision)
    if (isTaken) taken.push(line)
    lines.push(isTaken ? line : { ...line, skip: planned.skip ?? 'left_out' })
  })

  const changes = new Map((await plan.changesFor(taken)).map((change) => [change.before.id, change]))
  const totals: Preview['totals'] = new Map()
  const skipped: Preview['skipped'] = { ...plan.unread }
  await inSlices(lines, (line) => {
    const change = changes.get(line.record.id)
    // A record that a left-out row would have replaced has that row's id, and a change of its own.
    if (change && change.before !== line.replaces) {
      changes.delete(line.record.id)
      line.record = withRules(followedBy({ before: line.record, after: line.record }, change).after, plan.storedRules)
    }
    if (line.skip) (skipped[line.skip] ??= []).push(line.source)

    const { kind, amount, currency, direction, bank } = line.record
    if (!isMoney(kind) || !amount || !currency) return
    const sums = totals.get(currency) ?? {}
    totals.set(currency, sums)
    const side = direction ?? (bank || kind === 'transfer' ? undefined : kind === 'spending' ? 'out' : 'in')
    for (const part of [side, line.skip ? undefined : kind])
      if (part)
        sums[part] = { amount: toAmount((sums[part]?.amount ?? 0) + amount), count: (sums[part]?.count ?? 0) + 1 }
  })
  const records = taken.map(({ record }) => record)
  const doubtful = doubtfulPayments(records)
    .slice(0, mostQuestions)
    .map((some) => new Set(some))
    .map((some) => taken.filter(({ record }) => some.has(record)))
  return {
    plan,
    edits,
    lines,
    records,
    doubtful,
    changes: [...changes.values()],
    totals,
    skipped,
    period: periodOf(records),
  }
}

function asAnother(record: UserRecord, revision: number): UserRecord {
  const mark = `+${revision.toString(36)}`
  return { ...record, id: record.id + mark, rowKey: record.rowKey && record.rowKey + mark, importKey: undefined }
}
