import { groupBy } from '@va/contract/lists'
import { sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { inSlices } from '../files/files'
import type { Change } from '../ledger/changes'
import { among, recordsWhere } from '../ledger/records'
import { withRules, type Rules } from '../ledger/rules'
import type { FromBank, UserRecord } from '../ledger/userRecord'
import { loadPayees } from '../payees/payees'
import { categoryGuesser, findHousing, isWithdrawn, type Unexplained } from './categoryPatterns'
import {
  betweenAccounts,
  beyondTheOtherFile,
  fromEmployer,
  goingBothWays,
  likeThoseMarked,
  movingInStep,
  paidBack,
  putAside,
  repayingThisCard,
  returnedToShop,
  saved,
  savedWithInsurer,
  settlingACard,
  toOneself,
  wagesFromAShop,
} from './kindPatterns'
import { hasClue, isOpen, looksSaved } from './openRows'
import { ownNameFinder } from './ownNames'
import { habit, isIn, isOut, isRound, nameOf, partyOf, scaleOf, standingIn, total } from './rhythm'

type Guess = Pick<FromBank, 'guessedKind' | 'guessedCategory'>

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

/** The first pattern that fits a row decides. */
async function guessAll(rows: UserRecord[], ownNames: string[]): Promise<Map<UserRecord, Guess>> {
  const { namesSomebody } = await loadPayees()
  const found = new Map<UserRecord, Guess>()
  const mark = (some: UserRecord[], as: Guess): void => some.forEach((row) => found.has(row) || found.set(row, as))
  const transfer = { guessedKind: 'transfer' } as const
  const [isOwnName, scale] = [ownNameFinder(ownNames, rows), scaleOf(rows)]

  mark(await movingInStep(rows), transfer)
  const twoWay: UserRecord[][] = []
  const unexplained: Unexplained[] = []
  await inSlices(groupBy(rows, partyOf).values(), (party) => {
    const [name, open] = [nameOf(party[0]), party.filter(isOpen)]
    mark([...wagesFromAShop(party, scale), ...fromEmployer(party)], { guessedKind: 'income' })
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
    const sold = returnedToShop(party)
    if (sold.length > 0 && namesSomebody(name)) mark(sold, { guessedKind: 'refund' })
    mark(savedWithInsurer(open, scale), transfer)
    mark(open.filter(isWithdrawn), { guessedCategory: 'Cash' })
    const paid = open.filter((row) => isOut(row) && !found.has(row) && !hasClue(row, 'life'))
    if (paid.length >= habit) unexplained.push({ paid, standing: standingIn(paid) })
  })
  mark(await paidBack(twoWay.flat()), { guessedKind: 'refund' })

  const categoryOf = categoryGuesser(rows, scale)
  mark(findHousing(unexplained, rows, scale), { guessedCategory: 'Housing' })
  mark(betweenAccounts(rows, scale), transfer)
  for (const { paid, standing } of unexplained) {
    mark(saved(paid, standing.flat()), transfer)
    const guessedCategory = categoryOf(paid)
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
