import { groupBy } from '@va/contract/lists'
import { builtInCategories } from '@va/contract/payees'
import { sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { inSlices } from '../files/files'
import type { Change } from '../ledger/changes'
import { among, recordsWhere } from '../ledger/records'
import { withRules, type Rules } from '../ledger/rules'
import { bookingDays, pairUp, sumKey } from '../ledger/sameRow'
import { returnDays } from '../ledger/transfers'
import type { FromBank, UserRecord } from '../ledger/userRecord'
import { loadPayees } from '../payees/payees'
import { ownNameFinder } from './ownNames'
import {
  habit,
  hasFewPrices,
  isIn,
  isMonthly,
  isOut,
  isRegular,
  isRoughlyMonthly,
  isRound,
  monthOf,
  nameOf,
  partyOf,
  scaleOf,
  standingIn,
  total,
  type Scale,
  usual,
} from './rhythm'

type Guess = Pick<FromBank, 'guessedKind' | 'guessedCategory'>

/** Shares of the money that comes in. */
const share = {
  wages: 0.25,
  home: 0.1,
  homeOrSavings: 0.16,
  card: 0.02,
  unknownCard: 0.08,
  bill: 0.06,
  subscription: 0.015,
}

const hasClue = ({ bank }: UserRecord, ...clues: FromBank['clue'][]): boolean => clues.includes(bank?.clue)
const looksSaved = (row: UserRecord): boolean => isRound(row) && hasClue(row, 'fund', 'goal', 'account', 'bank', 'card')

// Banks file a card's repayment under Bills too.
const spentOn = new Set<string | undefined>(builtInCategories.filter((name) => name !== 'Bills'))

/** Neither its words nor its other side have said what it is. */
const isOpen = ({ bank }: UserRecord): boolean =>
  bank?.relatedAs !== 'transfer' &&
  (bank?.isTentative ?? !spentOn.has(bank?.category)) &&
  (bank?.wording ?? 'possibleTransfer') === 'possibleTransfer'

/** Most rows are odd sums paid to known traders, on which no pattern rests. `tellingBeyond` must find all the others. */
function telling(rows: UserRecord[]): UserRecord[] {
  const received = new Set<number | undefined>(rows.filter(isIn).map(({ amount }) => amount))
  return rows.filter(
    ({ bank, amount = 0 }) =>
      bank && (bank.wording !== 'trader' || bank.category === 'Housing' || amount % 500 === 0 || received.has(amount)),
  )
}

/** The stored rows of any date that patterns rest on, other than those `near` the `arriving` ones. */
export const tellingBeyond = (db: Db, near: UserRecord[], arriving: UserRecord[]): Promise<UserRecord[]> =>
  recordsWhere(
    db,
    sql`bank IS NOT NULL AND +id NOT IN ${among(near.map(({ id }) => id))} AND (amount % 500 = 0
      OR bank ->> 'wording' IS NOT 'trader' OR bank ->> 'category' = 'Housing'
      OR +amount IN (SELECT amount FROM records WHERE direction = 'in')
      OR +amount IN ${among(arriving.filter(isIn).map(({ amount = 0 }) => amount))})`,
  )

/** The rows whose amount goes both out and in. They are few, which keeps pairing them cheap. */
function goingBothWays(rows: UserRecord[]): UserRecord[] {
  const received = new Set(rows.filter(isIn).map(({ amount }) => amount))
  const both = new Set(rows.filter((row) => isOut(row) && received.has(row.amount)).map(({ amount }) => amount))
  return rows.filter(({ amount }) => both.has(amount))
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

/** The very sum that was paid to someone, come back from them. */
async function paidBack(rows: UserRecord[]): Promise<UserRecord[]> {
  const pairs = await pairUp(
    rows.filter((row) => isIn(row) && isOpen(row)),
    rows.filter(({ bank }) => bank?.kind === 'spending' && !bank.relatedAs),
    {
      keyOf: (row) => partyOf(row) + sumKey(row),
      days: returnDays,
      costOf: (back, paid) => (paid.date <= back.date ? 0 : undefined),
    },
  )
  return [...pairs.keys()]
}

/** What goes to the user's own name is theirs, whatever it is put by for. A loan in their name is still paid off. */
function toOneself(rows: UserRecord[], isOwnName: (row: UserRecord) => boolean): UserRecord[] {
  const isUnnamed = rows.some((row) => hasClue(row, 'unnamed'))
  const party = isUnnamed || rows.slice(0, 1).some(isOwnName) ? rows.filter(isOwnName) : []
  // Some banks put the holder's name on every purchase.
  const isRare = party.length <= 5 * new Set(party.map(monthOf)).size
  return party.filter((row) => {
    if (hasClue(row, 'loan') || row.bank?.category === 'Housing') return false
    return isRound(row) ? row.bank?.wording === 'trader' || isOpen(row) : isRare && isOpen(row)
  })
}

/** A round standing sum, a good part of which comes back now and then, is being put aside. */
function putAside(open: UserRecord[]): UserRecord[] {
  const paid = open.filter((row) => isOut(row) && isRound(row))
  const sizes = standingIn(paid).map(usual)
  const back = open.filter((row) => isIn(row) && sizes.some((size) => 2 * total([row]) >= size))
  return back.length > 1 && back.length <= paid.length / 2 && total(back) <= total(paid) ? [...paid, ...back] : []
}

/** The months of a monthly transfer that the other account's file does not reach. */
function beyondTheOtherFile(side: UserRecord[]): UserRecord[] {
  const paired = side.filter(({ bank }) => bank?.relatedAs === 'transfer')
  return paired.length > 1 && isMonthly(side) ? side.filter(isOpen) : []
}

/** What the user said of a standing payment holds for its other months too. */
function likeThoseMarked(open: UserRecord[]): UserRecord[] {
  const marked = open.filter(({ kind, userSet }) => kind === 'transfer' && userSet?.includes('kind'))
  return marked.length < habit ? [] : open.filter((row) => marked.some(({ amount }) => amount === row.amount))
}

const cardNumber = /\b[3-5]\d{3}[\d*x ]{7,11}\d{4}\b/i
const mayBeCard = (row: UserRecord): boolean =>
  hasClue(row, 'bank', 'card') || (!!row.bank?.wording && cardNumber.test(row.bankText ?? ''))

/** A bank that takes another sum each month is settling a card: a loan's instalments are alike. */
function settlingACard(open: UserRecord[], scale: Scale): UserRecord[] {
  const paid = open.filter((row) => isOut(row) && (mayBeCard(row) || hasClue(row, 'debit')))
  const isAtOnePrice = hasFewPrices(paid) && !paid.some(isRound)
  const instalments = new Set(standingIn(paid.filter((row) => isAtOnePrice || !hasClue(row, 'card'))).flat())
  const bills = paid.filter((row) => !instalments.has(row))
  if (!isMonthly(bills)) return []
  if (bills.every(mayBeCard)) return scale(bills) >= share.card ? bills : []
  // No other bill is both this large and this uneven.
  const sizes = bills.map(({ amount = 0 }) => amount)
  return Math.max(...sizes) > 2 * Math.min(...sizes) && scale(bills) >= share.unknownCard ? bills : []
}

/** What goes to a fund, to a goal or to a bank, or to an account with no name, once rent and cards are ruled out. */
function saved(paid: UserRecord[], standing: UserRecord[]): UserRecord[] {
  const instalments = new Set(standing.filter((row) => !isRound(row)))
  const toAccounts = paid.filter((row) => hasClue(row, 'account') && !instalments.has(row))
  // Where they are many, the file has left out its payees.
  const isRare = toAccounts.length <= 2 * new Set(toAccounts.map(monthOf)).size
  const found = new Set([
    ...paid.filter((row) => hasClue(row, 'fund') || looksSaved(row)),
    ...(isRare ? toAccounts : []),
  ])
  return found.size >= habit ? [...found] : []
}

/** A card that pays a bank a sum in whole notes was in its cash machine. */
const isWithdrawn = (row: UserRecord): boolean => hasClue(row, 'atm') && Number(row.amount) % 10_00 === 0

/** What keeps coming into a card from someone who was never paid with it repays the card. */
function repayingThisCard(party: UserRecord[]): UserRecord[] {
  const credits = party.filter((row) => isOpen(row) && row.bank?.kind === 'refund')
  return isMonthly(credits) && !party.some(isOut) ? credits : []
}

/** A shop that pays much of someone's income, time after time, is their employer. */
function wagesFromAShop(party: UserRecord[], scale: Scale): UserRecord[] {
  const credits = party.filter(({ bank }) => bank?.wording === 'refund')
  const least = usual(credits) / 2
  const large = credits.filter(({ amount = 0 }) => amount > least)
  return isRegular(large) && scale(large) >= share.wages ? large : []
}

/** Nearly everyone pays for a home. In months where no words show it, it is the largest standing payment. */
function findHousing(standing: UserRecord[][], rows: UserRecord[], scale: Scale): UserRecord[] {
  const worded = rows.filter((row) => isOut(row) && row.bank?.category === 'Housing')
  const found: UserRecord[] = []
  const candidates = standing
    .map((paid) => ({ paid, size: scale(paid), isDoubtful: paid.every(looksSaved), name: nameOf(paid[0]) }))
    .filter(({ size, isDoubtful }) => size >= (isDoubtful ? share.homeOrSavings : share.home) && size < 1)
    .sort((a, b) => Number(a.isDoubtful) - Number(b.isDoubtful) || b.size - a.size || (a.name < b.name ? -1 : 1))
  for (const { paid } of candidates) {
    const months = new Set(paid.map(monthOf))
    if (total([...worded, ...found].filter((row) => months.has(monthOf(row)))) <= total(paid) / 2) found.push(...paid)
  }
  return found
}

/** A modest sum each month is a bill or, at one small price, a subscription. A round one could be for anything. */
function monthlyCategory(paid: UserRecord[], scale: Scale): Guess['guessedCategory'] {
  if (!isMonthly(paid)) return undefined
  if (paid.every((row) => hasClue(row, 'loan'))) return 'Bills'
  if (paid.every(isRound) || !(scale(paid) <= share.bill)) return undefined
  if (paid.every((row) => hasClue(row, 'debit'))) return 'Bills'
  if (!hasFewPrices(paid) || scale(paid) > share.subscription) return undefined
  return paid.every((row) => hasClue(row, 'bank')) ? 'Fees' : 'Subscriptions'
}

/** Lenders, insurers and utilities are listed. What else takes this much from a family each month minds its child. */
function paysForChildcare(paid: UserRecord[], scale: Scale): boolean {
  const isUnexplained = paid.every((row) => hasClue(row, undefined, 'debit')) && !paid.every(isRound)
  return isUnexplained && isMonthly(paid) && scale(paid) > share.bill && scale(paid) < share.wages
}

/** A premium is worked out to the cent, or small. A large round sum to a life insurer was chosen, and is saved. */
function savedWithInsurer(paid: UserRecord[], scale: Scale): UserRecord[] {
  const chosen = paid.filter((row) => hasClue(row, 'life') && isRound(row) && Number(row.amount) % 25_00 === 0)
  return chosen.length >= habit && scale(chosen) >= share.card ? chosen : []
}

/** Rent that is sent by hand comes early or late, and with the month's bills on top. */
const mayBeRentByHand = (paid: UserRecord[]): boolean =>
  paid.every((row) => row.bank?.wording && hasClue(row, undefined, 'unnamed')) && isRoughlyMonthly(paid)

async function guessAll(rows: UserRecord[], ownNames: string[]): Promise<Map<UserRecord, Guess>> {
  const { namesSomebody } = await loadPayees()
  const found = new Map<UserRecord, Guess>()
  const mark = (some: UserRecord[], as: Guess): void => some.forEach((row) => found.has(row) || found.set(row, as))
  const transfer = { guessedKind: 'transfer' } as const
  const [isOwnName, scale] = [ownNameFinder(ownNames, rows), scaleOf(rows)]

  mark(await movingInStep(rows), transfer)
  const twoWay: UserRecord[][] = []
  const unexplained: { paid: UserRecord[]; standing: UserRecord[][] }[] = []
  await inSlices(groupBy(rows, partyOf).values(), (party) => {
    const [name, open] = [nameOf(party[0]), party.filter(isOpen)]
    mark(wagesFromAShop(party, scale), { guessedKind: 'income' })
    mark([...settlingACard(open, scale), ...repayingThisCard(party), ...likeThoseMarked(open)], transfer)
    const moved = [
      ...toOneself(party, isOwnName),
      ...putAside(open),
      ...[isOut, isIn].flatMap((isSide) => beyondTheOtherFile(party.filter(isSide))),
    ]
    const returned = open.some(isIn) ? goingBothWays(party) : []
    if (moved.length + returned.length > 0 && namesSomebody(name)) {
      mark(moved, transfer)
      twoWay.push(returned.filter((row) => !found.has(row) && !looksSaved(row)))
    }
    mark(savedWithInsurer(open, scale), transfer)
    mark(open.filter(isWithdrawn), { guessedCategory: 'Cash' })
    const paid = open.filter((row) => isOut(row) && !found.has(row) && !hasClue(row, 'life'))
    if (paid.length >= habit) unexplained.push({ paid, standing: standingIn(paid) })
  })
  mark(await paidBack(twoWay.flat()), { guessedKind: 'refund' })

  const hasChild = rows.some((row) => hasClue(row, 'child'))
  const allStanding = unexplained.flatMap(({ paid, standing }) => (mayBeRentByHand(paid) ? [paid] : standing))
  mark(findHousing(allStanding, rows, scale), { guessedCategory: 'Housing' })
  for (const { paid, standing } of unexplained) {
    mark(saved(paid, standing.flat()), transfer)
    const guessedCategory = hasChild && paysForChildcare(paid, scale) ? 'Education' : monthlyCategory(paid, scale)
    if (guessedCategory) mark(paid, { guessedCategory })
  }
  return found
}

/**
 * What the sums and days of bank rows show in any language, where their words showed nothing. Each guess is made anew
 * from what the banks wrote, so the result depends only on which rows there are. `ownNames` are those of the user's
 * accounts and of their holders.
 */
export async function readPatterns(all: UserRecord[], ownNames: string[], rules: Rules): Promise<Change[]> {
  const found = await guessAll(telling(all), ownNames)
  const changes: Change[] = []
  for (const before of all) {
    const { bank } = before
    const { guessedKind, guessedCategory } = found.get(before) ?? {}
    if (bank && (bank.guessedKind !== guessedKind || bank.guessedCategory !== guessedCategory))
      changes.push({ before, after: withRules({ ...before, bank: { ...bank, guessedKind, guessedCategory } }, rules) })
  }
  return changes
}

/** Round standing payments that nothing explains, the largest first. They count as spending, but may be savings. */
export const doubtfulPayments = (records: UserRecord[]): UserRecord[][] =>
  [
    ...groupBy(
      records.filter((row) => isOut(row) && isRound(row) && isOpen(row) && row.bank?.wording && !hasClue(row, 'loan')),
      partyOf,
    ).values(),
  ]
    .flatMap((paid) =>
      standingIn(
        paid.filter(({ bank, userSet }) => userSet?.includes('kind') || (!bank?.guessedKind && !bank?.guessedCategory)),
      ),
    )
    .sort((a, b) => total(b) - total(a))
