import { dayNumber } from '@va/contract/day'
import { groupBy } from '@va/contract/lists'
import { inSlices } from '../files/files'
import { payeeKey } from '../payees/payees'
import { isSameNumber, type BankAccount } from './accounts'
import { withRules, type Rules } from './rules'
import { bookingDays, fileOf, pairUp, sharesWord, sumKey } from './sameRow'
import type { FromBank, UserRecord } from './userRecord'

/** Most shops take goods back for a month, and need some days more to repay. */
export const returnDays = 45

const accountOf = (row: UserRecord): string => row.accountId ?? fileOf(row)

/** 372.70 hardly comes twice in a week by chance, as 400.00 does. */
const isOddSum = ({ amount }: UserRecord): boolean => String(amount).replace(/0+$/, '').length > 2

// "TESCO BANK", "AMAZON STORE CARD", "PAYPAL *SPOTIFY": a shop's name on money that goes to a card or wallet.
const namesLender = /bank|card|financ|credit|paypal/i

/** How sure it is that two equal amounts are one transfer, the surest being 0. The amount alone is never enough. */
function doubtOf(out: UserRecord, into: UserRecord, isCard: boolean): number | undefined {
  if (accountOf(out) === accountOf(into)) return undefined
  const [paid, received] = [out.bank?.wording, into.bank?.wording]
  const count = (wording: FromBank['wording']): number => Number(paid === wording) + Number(received === wording)
  if (paid === 'trader')
    return received === 'transfer' && isOddSum(out) && namesLender.test(out.bankText ?? '') ? 6 : undefined
  if (count('transfer') + count('possibleTransfer') + count(undefined) < 2) return undefined

  const isNamed = sharesWord(out, into) || sharesWord(into, out)
  if (count(undefined) === 0) return count('possibleTransfer') + (isNamed ? 0 : 0.5)
  if (count(undefined) === 2)
    return out.bank?.payee && payeeKey(out.bank.payee) === payeeKey(into.bank?.payee ?? '') ? 4 : undefined
  if (isNamed) return 3
  return count('transfer') === 1 && (isOddSum(out) || (isCard && received === 'transfer')) ? 5 : undefined
}

/**
 * What bank rows show of each other: both sides of a transfer, and money back from a shop that no list knows.
 * Gives the rows whose kind that changes. The result depends only on which rows there are.
 */
export async function relateRows(
  all: UserRecord[],
  accounts: BankAccount[],
  rules: Rules,
): Promise<Map<UserRecord, UserRecord>> {
  const rows = all.filter(({ bank }) => bank)
  const sides = groupBy(rows, ({ direction }) => direction)
  const [outs = [], ins = []] = [sides.get('out'), sides.get('in')]
  const cards = new Set(accounts.filter(({ isCard }) => isCard).map(({ id }) => id))
  const namesOwnAccount = ({ bank, accountId }: UserRecord): boolean =>
    accounts.some(
      ({ id, number }) =>
        id !== accountId &&
        number &&
        bank?.counterparty &&
        !number.includes('*') &&
        isSameNumber(number, bank.counterparty),
    )
  const pairs = await pairUp(outs, ins, {
    keyOf: sumKey,
    days: bookingDays,
    costOf(out, into) {
      const names = (row: UserRecord, { accountId }: UserRecord): boolean =>
        accounts.some(
          ({ id, number }) =>
            id === accountId && number && row.bank?.counterparty && isSameNumber(number, row.bank.counterparty),
        )
      const isAddressed = out.accountId !== into.accountId && (names(out, into) || names(into, out))
      return isAddressed ? -1 : doubtOf(out, into, cards.has(accountOf(into)))
    },
  })
  const paired = new Set([...pairs].flat())

  const unexplained = new Set(ins.flatMap(({ bank }) => (bank?.payee && !bank.wording ? bank.payee : [])))
  const isPurchase = (row: UserRecord): boolean => !paired.has(row) && (row.bank?.wording ?? 'trader') === 'trader'
  const purchases = groupBy(
    outs.filter((row) => unexplained.has(row.bank?.payee ?? '') && isPurchase(row)),
    ({ bank }) => bank?.payee,
  )
  const isReturn = ({ bank, direction, date, amount, currency }: UserRecord): boolean =>
    direction === 'in' &&
    !bank?.wording &&
    !!purchases
      .get(bank?.payee)
      ?.some(
        (paid) =>
          paid.currency === currency &&
          (paid.amount ?? 0) >= (amount ?? 0) &&
          paid.date <= date &&
          dayNumber(date) - dayNumber(paid.date) <= returnDays,
      )

  const changed = new Map<UserRecord, UserRecord>()
  await inSlices(rows, (row) => {
    const relatedAs = paired.has(row) || namesOwnAccount(row) ? 'transfer' : isReturn(row) ? 'refund' : undefined
    if (row.bank && row.bank.relatedAs !== relatedAs)
      changed.set(row, withRules({ ...row, bank: { ...row.bank, relatedAs } }, rules))
  })
  return changed
}
