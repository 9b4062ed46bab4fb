import { groupBy } from '@va/contract/lists'
import type { FromBank, UserRecord } from '../ledger/userRecord'
import { hasClue, looksSaved } from './openRows'
import {
  hasFewPrices,
  isMonthly,
  isOut,
  isRoughlyMonthly,
  isRound,
  monthOf,
  nameOf,
  partyOf,
  type Scale,
  standingIn,
  total,
} from './rhythm'

// The patterns that show what a payment was for.

/** One party's payments that neither words nor other patterns explain, and those of them that come regularly. */
export type Unexplained = { paid: UserRecord[]; standing: UserRecord[][] }

/** Shares of the money that comes in. */
const share = { wages: 0.25, home: 0.1, homeOrSavings: 0.16, bill: 0.06, childcare: 0.03, subscription: 0.015 }

/** A card that pays a bank a sum in whole notes was in its cash machine. */
export const isWithdrawn = (row: UserRecord): boolean => hasClue(row, 'atm') && Number(row.amount) % 10_00 === 0

/** Rent that is sent by hand comes early or late, and with the month's bills on top. */
const mayBeRentByHand = (paid: UserRecord[]): boolean =>
  paid.every((row) => row.bank?.wording && hasClue(row, undefined, 'unnamed')) && isRoughlyMonthly(paid)

const shops = new Set<string | undefined>(['Groceries', 'Eating out', 'Coffee', 'Shopping', 'Leisure'])

/** No shop is paid one round sum each month, but a landlord may be called "Old Brewery Court". */
function standingAtShops(rows: UserRecord[]): UserRecord[][] {
  const isAtShop = ({ bank }: UserRecord): boolean =>
    bank?.wording === 'trader' && !bank.isStated && shops.has(bank.category)
  const paid = rows.filter((row) => isAtShop(row) && Number(row.amount) % 5_00 === 0)
  return [...groupBy(paid, partyOf).values()].filter(isMonthly).flatMap(standingIn)
}

/** Nearly everyone pays for a home. In months where no words show it, it is the largest standing payment. */
export function findHousing(unexplained: Unexplained[], rows: UserRecord[], scale: Scale): UserRecord[] {
  const worded = rows.filter((row) => isOut(row) && row.bank?.category === 'Housing')
  const found: UserRecord[] = []
  const candidates = unexplained
    .flatMap(({ paid, standing }) => (mayBeRentByHand(paid) ? [paid] : standing))
    .concat(standingAtShops(rows))
    .map((paid) => ({ paid, size: scale(paid), isDoubtful: paid.every(looksSaved), name: nameOf(paid[0]) }))
    .filter(({ size, isDoubtful }) => size >= (isDoubtful ? share.homeOrSavings : share.home) && size < 1)
    .sort((a, b) => Number(a.isDoubtful) - Number(b.isDoubtful) || b.size - a.size || (a.name < b.name ? -1 : 1))
  for (const { paid } of candidates) {
    const months = new Set(paid.map(monthOf))
    const others = groupBy(
      [...worded, ...found].filter((row) => months.has(monthOf(row))),
      partyOf,
    )
    // A cleaner and a service charge do not add up to a rent.
    if ([...others.values()].every((other) => total(other) <= total(paid) / 2)) found.push(...paid)
  }
  return found
}

const meteredMonths = 5

/** A modest sum each month is a bill or, at one small price, a subscription. A round one could be for anything. */
function monthlyCategory(paid: UserRecord[], scale: Scale): FromBank['guessedCategory'] {
  if (!isMonthly(paid)) return undefined
  if (paid.every((row) => hasClue(row, 'loan'))) return 'Bills'
  if (paid.every(isRound) || !(scale(paid) <= share.bill)) return undefined
  if (paid.every((row) => hasClue(row, 'debit'))) return 'Bills'
  // A few visits to a shop may fall a month apart by chance.
  if (!hasFewPrices(paid)) return paid.length >= meteredMonths && !paid.some(isRound) ? 'Bills' : undefined
  if (scale(paid) > share.subscription) return undefined
  return paid.every((row) => hasClue(row, 'bank')) ? 'Fees' : 'Subscriptions'
}

/** Lenders, insurers and utilities are listed. What else takes this much from a family each month minds its child. */
function paysForChildcare(paid: UserRecord[], scale: Scale): boolean {
  const isUnexplained = paid.every((row) => hasClue(row, undefined, 'debit')) && !paid.every(isRound)
  // A smaller sum may be a bill, if it varies or is a direct debit.
  const mayBeBill = !hasFewPrices(paid) || paid.some((row) => hasClue(row, 'debit'))
  const least = mayBeBill ? share.bill : share.childcare
  return isUnexplained && isMonthly(paid) && scale(paid) > least && scale(paid) < share.wages
}

/** Tells the category of one party's unexplained payments, in the household that all the `rows` show. */
export function categoryGuesser(rows: UserRecord[], scale: Scale): (paid: UserRecord[]) => FromBank['guessedCategory'] {
  const hasChild = rows.some((row) => hasClue(row, 'child'))
  return (paid) => (hasChild && paysForChildcare(paid, scale) ? 'Education' : monthlyCategory(paid, scale))
}
