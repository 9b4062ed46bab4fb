import { groupBy } from '@va/contract/lists'
import { truncate } from '@va/contract/text'
import type { Db } from '../db/database'
import { accountNameCharacters, unusedName, type BankAccount } from '../ledger/accounts'
import { compareWith, recognised, type Comparison } from '../ledger/recogniseAccount'
import { periodOf } from '../ledger/sameRow'
import type { TombstoneFinder } from '../ledger/tombstones'
import type { UserRecord } from '../ledger/userRecord'
import { withFeesApart } from './fees'
import { recordsAround, type PlanChoices, type PlannedAccount } from './plan'
import { readStatement, type ReadingContext } from './readStatement'
import type { Sheet } from './sheet/sheet'
import type { Habits, Statement, StatementAccount } from './statement'

export type Placing = {
  read: <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>
  sheet: Sheet
  context: ReadingContext & { choices: PlanChoices }
  accounts: BankAccount[]
  findTombstones: TombstoneFinder
  toRecords: (statement: Statement) => Promise<UserRecord[]>
}

export type Placed = {
  statement: Statement
  /** One for each of the statement's rows. */
  records: UserRecord[]
  stored: UserRecord[]
  /** For each of the statement's accounts: its records, and the stored accounts that it is. */
  books: { clues: StatementAccount; rows: UserRecord[]; found: Comparison[]; guessed: Comparison[] }[]
}

// A backup is a file from anywhere, so its habits were checked when it was read.
const habitsOf = (account?: BankAccount): Habits | undefined => (account?.habits as Habits | null) ?? undefined

const holdersOf = (accounts: BankAccount[]): string[] => accounts.flatMap((account) => habitsOf(account)?.holders ?? [])

export const ownNamesOf = (accounts: BankAccount[]): string[] => [
  ...holdersOf(accounts),
  ...accounts.flatMap(({ bankName }) => bankName ?? []),
]

const firstAccount = ({ books }: Placed): BankAccount | undefined => books.flatMap(({ found }) => found)[0]?.account

/** Reads the file, finds its accounts, and reads it again as that account's last file was read. */
export async function placeStatement(placing: Placing): Promise<Placed> {
  const plain = await place(placing)
  const { decisions, conventions, amountOptions, fees } = plain.statement.reading
  let account = firstAccount(plain)

  // Rows read with the other order of day and month, or the other decimal mark, are not found.
  const readsOtherwise = (habits?: Habits): boolean =>
    (['dateOrder', 'decimalMark'] as const).some(
      (key) => habits && decisions[key].options && habits[key] !== conventions[key],
    )
  const others = placing.accounts.map(habitsOf).filter(readsOtherwise)
  for (const [habits] of groupBy(others, (habits) => `${habits?.dateOrder}${habits?.decimalMark}`).values()) {
    const { dateOrder, decimalMark } = habits ?? {}
    const choices = { dateOrder, decimalMark, ...placing.context.choices }
    account ??= firstAccount(await place({ ...placing, context: { ...placing.context, choices } }))
  }

  const habits = habitsOf(account)
  const isOpen = !!(amountOptions ?? fees) || Object.values(decisions).some(({ options }) => options)
  const isSame =
    !habits || (!isOpen && JSON.stringify({ ...habits, holders: undefined }) === JSON.stringify(plain.statement.habits))
  return isSame ? plain : place(placing, habits)
}

async function place(placing: Placing, habits?: Habits, known?: Statement): Promise<Placed> {
  const { read, sheet, context, accounts, findTombstones, toRecords } = placing
  const statement = known ?? (await withFeesApart(await readStatement(sheet, { ...context, habits })))
  const records = await toRecords(statement)
  const stored = await read((db) => recordsAround(db, periodOf(records), `csv-${sheet.fingerprint}-`))
  const storedRows = groupBy(
    stored.filter(({ rowKey }) => rowKey),
    ({ accountId }) => accountId,
  )

  const books: Placed['books'] = []
  for (const [index, clues] of statement.accounts.entries()) {
    const rows = records.filter((_, i) => statement.rows[i]?.account === clues)
    const named = { number: clues.number ?? null, bankName: clues.name ?? null }
    const comparisons: Comparison[] = []
    for (const account of accounts)
      comparisons.push(
        await compareWith({ account, rows: storedRows.get(account.id) ?? [] }, named, rows, findTombstones),
      )
    const chosen = context.choices.accounts?.[index]
    const guessed = recognised(comparisons)
    const isOverruled = chosen && chosen !== guessed[0]?.account.id
    books.push({
      clues,
      rows,
      guessed,
      found: isOverruled ? comparisons.filter(({ account }) => account.id === chosen) : guessed,
    })
  }

  // A short file may not show that it is a card's, and what comes into a card is no income.
  const cards = books.filter(({ clues, found }) => !clues.isCard && found.some(({ account }) => account.isCard))
  for (const { clues } of cards) clues.isCard = true
  return cards.length > 0 ? place(placing, habits, statement) : { statement, records, stored, books }
}

/** The file's accounts as they would be stored. */
export function planAccounts(
  { statement: { habits, holders }, books }: Placed,
  stored: BankAccount[],
  newId: () => string,
): PlannedAccount[] {
  const named = [...stored]
  return books.map(({ clues, found, guessed }) => {
    const parts = found.map(({ account }) => account)
    const [own] = parts
    const kind = clues.name ?? (clues.isCard ? 'Credit card' : 'Bank account')
    const name = [truncate(kind, accountNameCharacters - 10), clues.number?.slice(-4)].filter(Boolean).join(' ··')
    const account: BankAccount = {
      id: own?.id ?? newId(),
      name: own?.name ?? unusedName(name, named),
      isRenamed: own?.isRenamed ?? false,
      number: parts.find(({ number }) => number)?.number ?? clues.number ?? null,
      bankName: clues.name ?? own?.bankName ?? null,
      currency: clues.currency,
      isCard: clues.isCard,
      habits: { ...habits, holders: [...new Set([...holdersOf(parts), ...holders])].sort() },
    }
    if (own && !own.isRenamed && (parts.length > 1 || own.isCard !== clues.isCard))
      account.name = unusedName(
        name,
        named.filter((other) => !parts.includes(other)),
      )
    named.push(account)

    const couldBe = (other: BankAccount): boolean =>
      !(clues.number && other.number) && habitsOf(other)?.headings.join() === habits.headings.join()
    const isUnsure = guessed[0] ? guessed[0].evidence === 'one row' : stored.some(couldBe)
    return { account, parts, evidence: found[0]?.evidence, isUnsure }
  })
}
