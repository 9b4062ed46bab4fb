import { wordsOf } from '../../format/words'
import { inSlices } from '../files/files'
import type { Change } from '../ledger/changes'
import { withRules, type Rules } from '../ledger/rules'
import { bookingDays, dayNumber, groupBy, pairUp, sumKey } from '../ledger/sameRow'
import { returnDays } from '../ledger/transfers'
import type { FromBank, UserRecord } from '../ledger/userRecord'
import { loadPayees } from '../payees/payees'

/** Twice may be chance. */
const habit = 3
/** With fewer rows a month, the files show too little of a household to tell what its home costs. */
const householdRows = 10
const leastShareOfHousing = 0.15

const total = (rows: UserRecord[]): number => rows.reduce((sum, { amount = 0 }) => sum + amount, 0)
const nameOf = ({ bank }: UserRecord): string => bank?.payee ?? ''
const partyOf = (row: UserRecord): string => `${row.accountId} ${row.currency} ${nameOf(row).toLowerCase()}`
const monthOf = ({ date }: UserRecord): string => date.slice(0, 7)
const isOut = ({ direction }: UserRecord): boolean => direction === 'out'
const isIn = ({ direction }: UserRecord): boolean => direction === 'in'
const isRound = ({ amount }: UserRecord): boolean => (amount ?? 0) % 500 === 0

/** Neither its words nor another row have said what it is. */
const isOpen = ({ bank }: UserRecord): boolean =>
  !!bank && !bank.relatedAs && !bank.category && (bank.wording ?? 'possibleTransfer') === 'possibleTransfer'

/** The rows whose amount goes both out and in. They are few, which keeps pairing them cheap. */
function goingBothWays(rows: UserRecord[]): UserRecord[] {
  const received = new Set(rows.filter(isIn).map(({ amount }) => amount))
  const both = new Set(rows.filter((row) => isOut(row) && received.has(row.amount)).map(({ amount }) => amount))
  return rows.filter(({ amount }) => both.has(amount))
}

function isMonthly(rows: UserRecord[]): boolean {
  if (rows.length < habit) return false
  const days = rows.map(({ date }) => dayNumber(date)).sort((a, b) => a - b)
  const gaps = days.slice(1).map((day, i) => day - (days[i] ?? 0))
  return gaps.every((gap) => gap > 20) && gaps.filter((gap) => gap < 40).length > gaps.length / 2
}

const titles = new Set(wordsOf('mr mrs ms miss dr herr frau mme mlle sr sra dhr mevr'))
const nameWords = (name: string): string[] => wordsOf(name).filter((word) => !titles.has(word))

/** "Jane Doe", "DOE, JANE" and "MRS J A DOE" are one person, and "John Doe" is another. */
function isSameName(one: string[], other: string[]): boolean {
  if (one.length < 2 || other.length < 2 || !one.some((word) => word.length > 2 && other.includes(word))) return false
  const rests = [one.filter((word) => !other.includes(word)), other.filter((word) => !one.includes(word))]
  const [short = '', long = ''] = rests.map((words) => words.join('')).sort((a, b) => a.length - b.length)
  return short ? short.length <= 2 && short[0] === long[0] : long.length <= 2
}

/** Sums that leave one account and reach another time after time, under the same two names, whatever those are. */
async function movingInStep(rows: UserRecord[]): Promise<UserRecord[]> {
  const loose = goingBothWays(rows).filter(({ bank }) => !bank?.relatedAs)
  const pairs = await pairUp(
    loose.filter((row) => isOut(row) && row.bank?.wording !== 'cash'),
    loose.filter((row) => isIn(row) && (isOpen(row) || row.bank?.wording === 'transfer')),
    { keyOf: sumKey, days: bookingDays, costOf: (out, into) => (out.accountId === into.accountId ? undefined : 0) },
  )
  const routes = groupBy(pairs, (pair) => pair.map(partyOf).join('\n'))
  // One sum each month may also be a payment that someone else makes good, so the sums must differ.
  return [...routes.values()].filter((route) => new Set(route.map(([out]) => out.amount)).size >= habit).flat(2)
}

/** A round sum each month, a good part of which comes back now and then, is being put aside. */
function putAside(rows: UserRecord[]): UserRecord[] {
  const paid = rows.filter((row) => isOut(row) && isRound(row))
  const [standing] = [...groupBy(paid, sumKey).values()].find(isMonthly) ?? []
  const back = rows.filter((row) => isIn(row) && standing && 2 * total([row]) >= total([standing]))
  return back.length > 1 && back.length <= paid.length / 2 && total(back) <= total(paid) ? [...paid, ...back] : []
}

/** The months of a monthly transfer that the other account's file does not reach. */
function beyondTheOtherFile(rows: UserRecord[]): UserRecord[] {
  const paid = rows.filter(isOut)
  const paired = paid.filter(({ bank }) => bank?.relatedAs === 'transfer')
  return paired.length > 1 && isMonthly(paid) ? paid.filter(isOpen) : []
}

/** The very sum that was paid to someone, come back from them. */
async function paidBack(rows: UserRecord[]): Promise<UserRecord[]> {
  const pairs = await pairUp(
    rows.filter((row) => isIn(row) && isOpen(row)),
    rows.filter(({ kind }) => kind === 'spending'),
    {
      keyOf: (row) => partyOf(row) + sumKey(row),
      days: returnDays,
      costOf: (back, paid) => (paid.date <= back.date ? 0 : undefined),
    },
  )
  return [...pairs.keys()]
}

/** Nearly everyone pays for a home. Where no words show it, it is the largest steady payment of each month. */
function findHousing(spent: UserRecord[]): UserRecord[] {
  const usual = (rows: UserRecord[]): number => total(rows) / rows.length
  const isSteady = (rows: UserRecord[], mean = usual(rows)): boolean =>
    rows.every(({ amount = 0 }) => Math.abs(amount / mean - 1) < 0.1) && isMonthly(rows)
  const steady = [...groupBy(spent.filter(isOpen), partyOf).values()].filter((rows) => isSteady(rows))
  const [largest] = steady.sort((a, b) => usual(b) - usual(a))
  if (!largest) return []
  const months = new Set(largest.map(monthOf))
  const meanwhile = spent.filter((row) => months.has(monthOf(row)))
  const isHoused = total(meanwhile.filter(({ bank }) => bank?.category === 'Housing')) > total(largest) / 2
  const isLarge = total(largest) >= leastShareOfHousing * total(meanwhile)
  return isLarge && !isHoused && meanwhile.length >= householdRows * months.size ? largest : []
}

/**
 * What the sums and days of bank rows show in any language, where their words showed nothing. `ownNames` are those of
 * the user's accounts and of their holders.
 */
export async function readPatterns(all: UserRecord[], ownNames: string[], rules: Rules): Promise<Change[]> {
  const { namesSomebody } = await loadPayees()
  const rows = all.filter(({ bank }) => bank)
  const found = new Map<UserRecord, Partial<FromBank>>()
  const mark = (some: UserRecord[], as: Partial<FromBank>): void =>
    some.forEach((row) => found.has(row) || found.set(row, as))
  const transfer = { kind: 'transfer', wording: 'transfer' } as const
  const own = ownNames.map(nameWords)

  mark(await movingInStep(rows), transfer)
  const twoWay: UserRecord[][] = []
  await inSlices(groupBy(rows, partyOf), ([, party]) => {
    const open = party.filter(isOpen)
    if (!open[0]) return
    const name = nameOf(open[0])
    const round = open.filter(isRound)
    const isOwn = round.length > 0 && own.some((words) => isSameName(words, nameWords(name)))
    const moved = [...(isOwn ? round : []), ...putAside(open), ...beyondTheOtherFile(party)]
    const returned = open.some(isIn) ? goingBothWays(party) : []
    if (moved.length + returned.length === 0 || !namesSomebody(name)) return
    mark(moved, transfer)
    twoWay.push(returned.filter((row) => !found.has(row)))
  })
  mark(await paidBack(twoWay.flat()), { kind: 'refund' })
  const spent = rows.filter((row) => row.kind === 'spending' && !found.has(row))
  for (const some of groupBy(spent, ({ currency }) => currency).values())
    mark(findHousing(some), { category: 'Housing' })

  return [...found].flatMap(([before, as]) => {
    const { bank } = before
    const isNew = bank && (as.category !== undefined || as.kind !== bank.kind)
    return isNew ? { before, after: withRules({ ...before, bank: { ...bank, ...as } }, rules) } : []
  })
}
