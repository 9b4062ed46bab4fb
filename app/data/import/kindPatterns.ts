import { groupBy } from '@va/contract/lists'
import { bookingDays, pairUp, sumKey } from '../ledger/sameRow'
import { returnDays } from '../ledger/transfers'
import type { UserRecord } from '../ledger/userRecord'
import { hasClue, isOpen, looksSaved } from './openRows'
import {
  habit,
  hasFewPrices,
  isIn,
  isMonthly,
  isOut,
  isRegular,
  isRound,
  monthOf,
  partyOf,
  type Scale,
  standingIn,
  total,
  usual,
} from './rhythm'

// The patterns that show a transfer, a refund or wages.

/** Shares of the money that comes in. */
const share = { wages: 0.25, card: 0.02, unknownCard: 0.08 }

/** The rows whose amount goes both out and in. They are few, which keeps pairing them cheap. */
export function goingBothWays(rows: UserRecord[]): UserRecord[] {
  const received = new Set(rows.filter(isIn).map(({ amount }) => amount))
  const both = new Set(rows.filter((row) => isOut(row) && received.has(row.amount)).map(({ amount }) => amount))
  return rows.filter(({ amount }) => both.has(amount))
}

/** Sums that leave one account and reach another time after time, under the same two names, whatever those are. */
export async function movingInStep(rows: UserRecord[]): Promise<UserRecord[]> {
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
export async function paidBack(rows: UserRecord[]): Promise<UserRecord[]> {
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
export function toOneself(rows: UserRecord[], isOwnName: (row: UserRecord) => boolean): UserRecord[] {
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
export function putAside(open: UserRecord[]): UserRecord[] {
  const paid = open.filter((row) => isOut(row) && isRound(row))
  const sizes = standingIn(paid).map(usual)
  const back = open.filter((row) => isIn(row) && sizes.some((size) => 2 * total([row]) >= size))
  return back.length > 1 && back.length <= paid.length / 2 && total(back) <= total(paid) ? [...paid, ...back] : []
}

/** The months of a monthly transfer that the other account's file does not reach. */
export function beyondTheOtherFile(side: UserRecord[]): UserRecord[] {
  const paired = side.filter(({ bank }) => bank?.relatedAs === 'transfer')
  return paired.length > 1 && isMonthly(side) ? side.filter(isOpen) : []
}

/** What the user said of a standing payment holds for its other months too. */
export function likeThoseMarked(open: UserRecord[]): UserRecord[] {
  const marked = open.filter(({ kind, userSet }) => kind === 'transfer' && userSet?.includes('kind'))
  return marked.length < habit ? [] : open.filter((row) => marked.some(({ amount }) => amount === row.amount))
}

const cardNumber = /\b[3-5]\d{3}[\d*x ]{7,11}\d{4}\b/i
const mayBeCard = (row: UserRecord): boolean =>
  hasClue(row, 'bank', 'card') || (!!row.bank?.wording && cardNumber.test(row.bankText ?? ''))

/** A bank that takes another sum each month is settling a card: a loan's instalments are alike. */
export function settlingACard(open: UserRecord[], scale: Scale): UserRecord[] {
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
export function saved(paid: UserRecord[], standing: UserRecord[]): UserRecord[] {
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

const numbersIn = ({ bankText = '' }: UserRecord): string[] => bankText.match(/\d{6,}/g) ?? []

/** Banks name the payer unless it is the holder. So what comes from a bare account is theirs, as is what goes back. */
export function betweenAccounts(rows: UserRecord[], scale: Scale): UserRecord[] {
  const bare = rows.filter((row) => hasClue(row, 'account') && isOpen(row))
  const isWages = (credits: UserRecord[]): boolean =>
    isRegular(credits) && !credits.every(isRound) && scale(credits) >= share.wages
  const credits = [...groupBy(bare.filter(isIn), (row) => numbersIn(row)[0]).values()]
  const own = credits.filter((some) => !isWages(some)).flat()
  // Where they are many, the file has left out its payers.
  if (own.length > 4 * new Set(own.map(monthOf)).size) return []
  const numbers = new Set(own.map((row) => numbersIn(row).join()))
  numbers.delete('')
  return [...own, ...bare.filter((row) => isOut(row) && numbers.has(numbersIn(row).join()))]
}

/** What a shop that no list knows pays to a regular customer, in words like those of their purchases. */
export function returnedToShop(party: UserRecord[]): UserRecord[] {
  const plain = party.filter(({ bank }) => bank && !bank.wording && !bank.relatedAs)
  const [bought, back] = [plain.filter((row) => isOut(row) && !isRound(row)), plain.filter(isIn)]
  const isCustomer = bought.length > 1 && back.length <= bought.length && total(back) < total(bought)
  return isCustomer ? back.filter((row) => !isRound(row)) : []
}

/** An employer who repays expenses sold nothing. */
export function fromEmployer(party: UserRecord[]): UserRecord[] {
  const isEmployer = party.filter(({ bank }) => bank?.wording === 'income').length >= habit && !party.some(isOut)
  return isEmployer ? party.filter(({ bank }) => bank?.wording === 'refund') : []
}

/** What keeps coming into a card from someone who was never paid with it repays the card. */
export function repayingThisCard(party: UserRecord[]): UserRecord[] {
  const credits = party.filter((row) => isOpen(row) && row.bank?.kind === 'refund')
  return isMonthly(credits) && !party.some(isOut) ? credits : []
}

/** A shop that pays much of someone's income, time after time, is their employer. */
export function wagesFromAShop(party: UserRecord[], scale: Scale): UserRecord[] {
  const credits = party.filter(({ bank }) => bank?.wording === 'refund')
  const least = usual(credits) / 2
  const large = credits.filter(({ amount = 0 }) => amount > least)
  return isRegular(large) && scale(large) >= share.wages ? large : []
}

// Elsewhere premiums are round too.
const pricedInCents = /EUR|GBP|CHF|USD|CAD|AUD|NZD|SEK|NOK|DKK/

/** A premium is worked out to the cent, or small. A large round sum to a life insurer was chosen, and is saved. */
export function savedWithInsurer(paid: UserRecord[], scale: Scale): UserRecord[] {
  const chosen = paid.filter(
    (row) =>
      hasClue(row, 'life') &&
      isRound(row) &&
      Number(row.amount) % 25_00 === 0 &&
      pricedInCents.test(row.currency ?? ''),
  )
  return chosen.length >= habit && scale(chosen) >= share.card ? chosen : []
}
