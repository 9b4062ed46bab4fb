import { dayNumber, type Day, type DayRange } from '@va/contract/day'
import { groupBy } from '@va/contract/lists'
import { isUnspaced, wordsOf } from '../../format/words'
import { inSlices } from '../files/files'
import { payeeKey } from '../payees/payees'
import { asBooked, directionOf, payeeOf, type UserRecord } from './userRecord'

/** Each arriving record, with the stored one that it is. */
export type Pairs = Map<UserRecord, UserRecord>

/** A bank books a payment within a few days of its being made, and both sides of a transfer likewise. */
export const bookingDays = 4
export const clearingDays = 10

export function periodOf(list: { date: Day }[]): DayRange | undefined {
  const days = [...new Set(list.map(({ date }) => date))].sort()
  const [from, to] = [days[0], days.at(-1)]
  return from && to ? { from, to } : undefined
}

export const isWithin = (day: Day, period?: DayRange): boolean => !!period && period.from <= day && day <= period.to

export const sumKey = ({ amount, currency }: UserRecord): string => `${amount}${currency}`

type Pairing = {
  /** Only records with the same key, at most `days` apart, are compared. */
  keyOf: (record: UserRecord) => string
  days: number
  /** Lower is likelier, and nothing means that they are no pair. */
  costOf: (left: UserRecord, right: UserRecord) => number | undefined
}

/** Pairs one to one: the likeliest first, and then the closest in time. The order of the lists plays no part. */
export async function pairUp(
  left: UserRecord[],
  right: UserRecord[],
  { keyOf, days, costOf }: Pairing,
): Promise<Pairs> {
  const pairs: Pairs = new Map()
  if (left.length === 0 || right.length === 0) return pairs
  const byKey = new Map(
    [...groupBy(right, keyOf)].map(([key, some]) => [key, groupBy(some, ({ date }) => dayNumber(date))]),
  )
  const found: { a: UserRecord; b: UserRecord; cost: number; gap: number; name: string }[] = []
  await inSlices(left, (a) => {
    const byDay = byKey.get(keyOf(a))
    if (!byDay) return
    const day = dayNumber(a.date)
    for (let gap = -days; gap <= days; gap++)
      for (const b of byDay.get(day + gap) ?? []) {
        const cost = costOf(a, b)
        if (cost !== undefined)
          found.push({ a, b, cost, gap: Math.abs(gap), name: `${a.date}${a.rowKey}${b.date}${b.rowKey}` })
      }
  })
  found.sort((x, y) => x.cost - y.cost || x.gap - y.gap || Number(x.name > y.name) - Number(x.name < y.name))
  const taken = new Set<UserRecord>()
  for (const { a, b } of found) {
    if (pairs.has(a) || taken.has(b)) continue
    pairs.set(a, b)
    taken.add(b)
  }
  return pairs
}

const fillers = new Set(
  wordsOf(
    'the and for with from ltd inc com www card payment purchase und der die das für von mit les des pour con del para',
  ),
)
const textOf = ({ title, payee, bankText }: UserRecord): string => `${title} ${payee ?? ''} ${bankText ?? ''}`

/** What stays of a bank's payee when its town or branch is added. */
export const firstNameWord = ({ bank }: UserRecord): string =>
  wordsOf(bank?.payee ?? '').find((word) => !fillers.has(word)) ?? ''

/** Whether a word of the first record's name is anywhere in the second's text: "Nandos" in `NANDOS2041 LEEDS`. */
export function sharesWord(a: UserRecord, b: UserRecord): boolean {
  const nameOf = (record: UserRecord): string => record.bank?.payee ?? payeeOf(record)
  if (nameOf(a) && payeeKey(nameOf(a)) === payeeKey(nameOf(b))) return true
  const words = wordsOf(textOf(b))
  const joined = words.join('')
  return wordsOf(a.bank ? nameOf(a) : textOf(a)).some((word) => {
    if (fillers.has(word) || /^\d+$/.test(word)) return false
    return word.length >= (isUnspaced(word) ? 2 : 5) ? joined.includes(word) : word.length > 2 && words.includes(word)
  })
}

export const isOtherLayout = (a: UserRecord, b: UserRecord): boolean =>
  !!a.bank?.layout && !!b.bank?.layout && a.bank.layout !== b.bank.layout

/** The row key of a fee that the file has in the cells of another row. */
export const feeKeyOf = (rowKey: string): string => `${rowKey}/fee`

export const isFee = ({ bank, rowKey }: UserRecord): boolean =>
  bank?.wording === 'fee' || !!rowKey?.endsWith(feeKeyOf(''))

const isPending = ({ bank }: UserRecord): boolean => bank?.isPending === true

/** Each pending row's cleared one. `whole` is a period in which the bank no longer lists any of these as pending. */
export const findCleared = (pending: UserRecord[], others: UserRecord[], whole?: DayRange): Promise<Pairs> =>
  pairUp(
    pending.filter(isPending),
    others.filter((row) => !isPending(row)),
    {
      keyOf: directionOf,
      days: clearingDays,
      costOf(held, paid) {
        const change = Math.abs((paid.amount ?? 0) / (held.amount ?? 1) - 1)
        // A tip adds up to a third. A petrol pump's or a hotel's hold can be of any size.
        const isPlausible = change <= 1 / 3 || isWithin(held.date, whole)
        return isPlausible && paid.date >= held.date && sharesWord(held, paid) ? change : undefined
      },
    },
  )

/**
 * The holds that a bank has let go, as a hire car's deposit: pending in `rows`, and absent from `later` rows that go on
 * well past them. Those must also hold the payments around the hold, or they may be only a part of the account.
 */
export function findLapsed(rows: UserRecord[], later: UserRecord[], inBoth: Set<UserRecord>): UserRecord[] {
  const holds = rows.filter((row) => isPending(row) && !inBoth.has(row))
  const period = holds.length > 0 ? periodOf(later) : undefined
  if (!period) return []
  const paid = rows.filter((row) => !isPending(row) && isWithin(row.date, period))
  return holds.filter(({ date }) => {
    const around = paid.filter((row) => Math.abs(dayNumber(row.date) - dayNumber(date)) <= clearingDays)
    const isPassed = period.from <= date && dayNumber(period.to) - dayNumber(date) > bookingDays
    return isPassed && around.length > 0 && around.every((row) => inBoth.has(row))
  })
}

const textsOf = ({ bankText }: UserRecord): string[] => bankText?.split(' · ') ?? []
/** Whether the first row has each text cell of the second. */
const addsText = (a: UserRecord, b: UserRecord): boolean => textsOf(b).every((text) => textsOf(a).includes(text))
const statedBy = ({ bank }: UserRecord): string | undefined => (bank?.isStated ? bank.category : undefined)

/** Finds arriving rows among one account's stored ones. */
export async function matchRows(arriving: UserRecord[], stored: UserRecord[]): Promise<Pairs> {
  const edited = new Map<UserRecord, UserRecord>()
  function unedited(row: UserRecord): UserRecord {
    const booked = asBooked(row)
    if (booked !== row) edited.set(booked, row)
    return booked
  }
  const pairs = await matchBooked(arriving.map(unedited), stored.map(unedited))
  return edited.size === 0 ? pairs : new Map([...pairs].map(([a, b]) => [edited.get(a) ?? a, edited.get(b) ?? b]))
}

async function matchBooked(arriving: UserRecord[], stored: UserRecord[]): Promise<Pairs> {
  const pairs: Pairs = new Map()
  if (stored.length === 0) return pairs
  const unmatched = new Map(stored.map((row) => [row.rowKey, row]))
  const take = (row: UserRecord, own?: UserRecord): void =>
    void (own && unmatched.delete(own.rowKey) && pairs.set(row, own))
  const rest = (): [UserRecord[], UserRecord[]] => [arriving.filter((row) => !pairs.has(row)), [...unmatched.values()]]

  await inSlices(arriving, (row) => take(row, unmatched.get(row.rowKey)))
  const byId: Pairing = {
    keyOf: ({ id, bank }) => bank?.id ?? id,
    days: clearingDays,
    // Some banks count from 1 in each file, and a rent's reference comes again each month.
    costOf: (a, b) => ((a.amount === b.amount && a.date === b.date) || sharesWord(a, b) ? 0 : undefined),
  }
  for (const [row, own] of await pairUp(...rest(), byId)) take(row, own)

  const [theirs, ours] = [periodOf(arriving), periodOf(stored)]
  // An export made at noon lacks part of its last day, so a like row of that day may be another payment.
  const isWholeDay = (day: Day): boolean => [theirs, ours].every((it) => it && it.from < day && day < it.to)
  // Another format has other cells for the same row, and may date it by its booking. In the same format, a row may
  // have been given a note or a category since the last export.
  const byContent: Pairing = {
    keyOf: (row) => `${row.amount}${directionOf(row)}`,
    days: bookingDays,
    costOf(a, b) {
      const differ = (part: 'balance' | 'id'): boolean =>
        a.bank?.[part] !== undefined && b.bank?.[part] !== undefined && a.bank[part] !== b.bank[part]
      // A fee may be taken before or after its row.
      if (differ('balance') && !(isFee(a) && isOtherLayout(a, b) && a.date === b.date)) return undefined
      const isAlike = a.date === b.date && (addsText(a, b) || addsText(b, a))
      if (isOtherLayout(a, b))
        return isAlike || sharesWord(a, b) || sharesWord(b, a) ? 0 : isFee(a) && isFee(b) ? 1 : undefined
      if (a.date !== b.date || differ('id')) return undefined
      if (isAlike && (a.bankText !== b.bankText || statedBy(a) !== statedBy(b))) return 0
      return isWholeDay(a.date) && a.bank?.payee === b.bank?.payee ? 1 : undefined
    },
  }
  for (const [row, own] of await pairUp(...rest(), byContent)) take(row, own)

  const [rows, own] = rest()
  for (const [held, paid] of await findCleared(own, rows, theirs)) take(paid, held)
  for (const [held, paid] of await findCleared(rows, own, ours)) take(held, paid)
  return pairs
}

/** The file that a row imported without an account came from, which its id names. */
export const fileOf = ({ id }: UserRecord): string => id.replace(/-\d+$/, '')

/** Finds bank rows among records that were imported without an account, by the ids and import keys that each may have. */
export async function matchEarlier(
  rows: UserRecord[],
  earlier: UserRecord[],
  keysOf: (row: UserRecord) => string[],
): Promise<Pairs> {
  const pairs: Pairs = new Map()
  if (earlier.length === 0) return pairs
  const byKey = new Map(earlier.flatMap((record) => [record.id, record.importKey].map((key) => [key, record] as const)))
  const taken = new Set<UserRecord>()
  // Only outflows were kept, unless the file's signs were misread.
  const sides = groupBy(rows, directionOf)
  await inSlices([...(sides.get('out') ?? []), ...(sides.get('in') ?? [])], (row) => {
    const found = keysOf(row)
      .map((key) => byKey.get(key))
      .find((record) => record && !taken.has(record))
    if (!found) return
    pairs.set(row, found)
    taken.add(found)
  })

  // Another card's file shares the odd fare with this one, and no more.
  const period = periodOf(rows)
  const files = groupBy(
    earlier.filter((record) => taken.has(record) || isWithin(record.date, period)),
    fileOf,
  )
  const agreeing = new Set(
    [...files].flatMap(([file, all]) => (2 * all.filter((each) => taken.has(each)).length > all.length ? file : [])),
  )
  return new Map([...pairs].filter(([, record]) => agreeing.has(fileOf(record))))
}
