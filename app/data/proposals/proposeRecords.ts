import { dayOf } from '@va/contract/day'
import { isFields, isSameJson, omit, type Fields } from '@va/contract/json'
import { formatAmount, toAmount } from '@va/contract/money'
import { nextAlert } from '@va/contract/plan'
import { capitalised, truncate } from '@va/contract/text'
import { sql } from 'drizzle-orm'
import { formatMeasure } from '../../format/measure'
import { describeSchedule } from '../../format/time'
import type { Db } from '../db/database'
import { draftForm, textIn } from '../ledger/form/draftForm'
import { readForm, toForm, type RecordForm } from '../ledger/form/recordForm'
import { among, putRecords, records, recordsWhere } from '../ledger/records'
import { typedRecord } from '../ledger/recordStore'
import { readRules } from '../ledger/rules'
import { directionOf, isMoney, type RecordFields, type UserRecord } from '../ledger/userRecord'
import type { ProposalKind, ProposalLine, PutBack } from './proposal'

/** A draft for each record. The lines of a receipt share what stands beside `items`, and its title names the shop. */
function draftsIn(payload: string, draft: Fields): string[] {
  const { items } = draft
  if (!Array.isArray(items) || items.length === 0) return [payload]
  const shared = { payee: textIn(draft, 'title'), ...omit(draft, 'items', 'title', 'amount', 'total') }
  return items.map((item: unknown) => {
    const [title, amount, category] = [item].flat()
    return JSON.stringify({
      ...shared,
      ...(isFields(item) ? item : { title, amount, ...(!!category && { category }) }),
    })
  })
}

const bodyCharacters = 160

const moneyOf = ({ kind, amount, currency }: RecordFields): string | undefined =>
  amount && currency ? (directionOf({ kind }) === 'in' ? '+' : '') + formatAmount(amount, currency) : undefined

function lineOf(record: UserRecord, now: Date): ProposalLine {
  const { kind, title, payee, category, body, time } = record
  const shape = time ? 'reminder' : kind
  const name = capitalised(shape)
  const parts = [(kind !== 'spending' || !category) && name, category, payee !== title && payee]
  const about = [...parts, describeSchedule(record, now)].filter(Boolean).join(' · ')
  const detail = body ? `${about}\n${truncate(body, bodyCharacters)}` : about
  return {
    shape,
    title,
    category,
    detail,
    value: kind === 'measurement' ? formatMeasure(record) : moneyOf(record),
    record,
  }
}

/** Only like amounts are added up. */
function totalOf(lines: ProposalLine[]): string | undefined {
  const first = lines[0]?.record
  const isAlike = ({ record }: ProposalLine): boolean =>
    record?.kind === first?.kind && record?.currency === first?.currency
  if (!first || lines.length < 2 || !lines.every(isAlike)) return undefined
  return moneyOf({ ...first, amount: toAmount(lines.reduce((sum, { record }) => sum + (record?.amount ?? 0), 0)) })
}

/** Unlike a deletion, it leaves no tombstone. */
async function takeOut(db: Db, list: UserRecord[]): Promise<PutBack> {
  await db.delete(records).where(sql`id IN ${among(list.map(({ id }) => id))}`)
  return (db) => putRecords(db, list)
}

async function noteOn(db: Db, wanted: UserRecord[], own: UserRecord[], now: Date): Promise<string | undefined> {
  const found = await Promise.all(
    wanted.map(({ kind, date, title, amount = null, time = null, value = null }) =>
      db.get<[number]>(sql`SELECT EXISTS (SELECT 1 FROM records
      WHERE kind = ${kind} AND date = ${date} AND amount IS ${amount} AND time IS ${time} AND measured IS ${value}
        AND title = ${title} COLLATE NOCASE AND id NOT IN ${among(own.map(({ id }) => id))})`),
    ),
  )
  const known = wanted.find((_, i) => found[i]?.[0])
  if (known)
    return `You already have “${known.title}” on that day${isMoney(known.kind) ? ', for the same amount' : ''}.`
  return wanted.some((plan) => plan.time && !nextAlert(plan, now))
    ? 'That time has passed, so it will not alert you.'
    : undefined
}

/** Each record's id comes from the proposal, so the records themselves tell whether it is done, after a restore too. */
export const proposeRecords: ProposalKind = async ({ db, key, id, payload, draft, now, currency }) => {
  const today = dayOf(now)
  const rules = await readRules(db)
  const own = await recordsWhere(db, sql`id BETWEEN ${key} AND ${`${key}~`}`)
  const blank = toForm({ kind: 'spending', title: '', currency, date: today })

  const [saved, wanted]: [UserRecord[], UserRecord[]] = [[], []]
  const lines = draftsIn(payload, draft).map((each, i): ProposalLine => {
    const editor = { newId: `${id}-${i}`, draft: each }
    const stored = own.find((record) => record.id === editor.newId)
    if (stored) {
      saved.push(stored)
      return { ...lineOf(stored, now), editor: { id: stored.id } }
    }
    const form = draftForm(each, blank)
    const reading = readForm(form, { today })
    if ('errors' in reading) return { ...unreadLine(form), problem: Object.values(reading.errors)[0], editor }
    const record = typedRecord(editor.newId, reading.fields, rules, now)
    wanted.push(record)
    return { ...lineOf(record, now), editor }
  })

  // One that has been merged with a bank's row is that row, and stays.
  const isTyped = ({ rowKey }: UserRecord): boolean => !rowKey
  const total = totalOf(lines)
  if (saved.length === lines.length) {
    const done = saved.every(({ time }) => time) ? `Reminder${saved.length > 1 ? 's' : ''} set` : 'Saved'
    async function undo(): Promise<PutBack | undefined> {
      const putBack = await takeOut(db, saved)
      const proposed = await proposeRecords({ db, key, id, payload, draft, now, currency })
      return isSameJson(fieldsIn(proposed.lines), fieldsIn(lines)) ? undefined : putBack
    }
    return { lines, total, done, ...(saved.every(isTyped) ? { undo } : { note: "Merged with your bank's record." }) }
  }

  const earlier = own.filter((record) => !saved.includes(record) && isTyped(record))
  const words = earlier.map((record) => [record.title, moneyOf(record) ?? describeSchedule(record, now)].join(', '))
  return {
    lines,
    total,
    note: await noteOn(db, wanted, own.filter(isTyped), now),
    ...(saved.length + wanted.length === lines.length && { apply: () => putRecords(db, wanted) }),
    ...(earlier.length > 0 && { earlier: { words: words.join('; '), remove: () => takeOut(db, earlier) } }),
  }
}

const unreadLine = ({ kind, title, category }: RecordForm): ProposalLine => ({
  shape: kind,
  title: title || 'Untitled',
  category,
  detail: '',
})

const fieldsIn = (lines: ProposalLine[]): Fields[] =>
  lines.map(({ record }) => omit({ ...record }, 'createdAt', 'updatedAt'))
