import type { Day } from '@va/contract/day'
import type { Amount } from '@va/contract/money'
import type { SheetRow } from './sheet/cells'
import type { ChosenColumns, ColumnChoices } from './sheet/chooseColumns'
import type { Conventions, Decisions, Examples } from './sheet/conventions'
import type { Column } from './sheet/profileColumns'

/** All that a bank's file says, whatever its format. What the rows mean to the user is for the ledger to say. */
export type Statement = {
  accounts: StatementAccount[]
  /** Every row in which money moved, in the file's order. A fee follows its row as another. */
  rows: StatementRow[]
  skipped: Partial<Record<SkipReason, SheetRow[]>>
  reading: Reading
  /** Those whom the file names as its accounts' holders. */
  holders: string[]
  /** For the account to keep, and to hand to the reading of its next file. */
  habits: Habits
}

export type StatementAccount = {
  /** In capitals and without spaces. One `*` stands for a hidden part, as in `*1234`. */
  number?: string
  name?: string
  /** That of most of its rows. */
  currency: string
  /** Something in the file shows that it is a credit card. */
  isCard: boolean
}

export type StatementRow = {
  source: SheetRow
  /** One of the statement's `accounts`. */
  account: StatementAccount
  date: Day
  /** Always above zero. */
  amount: Amount
  /** How much of the file's amount is a fee, if a column says. */
  feeWithin?: number
  /** The file's amount, where a fee was taken out of it. */
  wholeAmount?: Amount
  /** A wallet calls a row `neutral` when the money stays the user's. */
  direction: 'out' | 'in' | 'neutral'
  currency: string
  /** As the bank wrote it, on one line. It is empty if the row has no words. */
  payee: string
  /** The memo or reference, where it says more than the payee. */
  note?: string
  /** The note, and any other cell of references or details. */
  memo?: string
  /** Every cell that describes the row, the payee first. */
  text: string
  type?: string
  category?: string
  /** A narrower category, or a merchant category code. */
  subcategory?: string
  /** Written like an account's `number`. */
  counterpartyAccount?: string
  /** After this row, with the file's own sign. */
  balance?: Amount
  /** Only an id that no other row of the file has. */
  bankId?: string
  isPending: boolean
  /** Unique within the account, and the same in every export that holds the row's whole day. */
  fingerprint: string
}

/** How a file is read, and what it leaves open. A decision with `options` is a question for the user. */
export type Reading = {
  columns: ChosenColumns
  conventions: Conventions
  decisions: Decisions
  examples: Examples
  /** The columns to ask about, where several could be the amount. */
  amountOptions?: Column[]
  /** A column of fees to ask about, since some banks charge them on top of the amount and others within it. */
  fees?: Column
}

/** What the user has said of this file. It overrules the file. */
export type ImportChoices = Partial<Conventions> & { columns?: ColumnChoices }

/** How an earlier file was read, as plain JSON. It settles only what the next file leaves open. */
export type Habits = Conventions & { headings: string[]; columns: ColumnChoices; holders?: string[] }

/** Why a row is not imported, the faults first. */
export const skipWording = {
  bad_date: 'Unreadable date',
  bad_amount: 'Unreadable amount',
  bad_currency: 'Unknown currency',
  too_large: 'Over the limit for its currency',
  too_precise: 'More decimal places than its currency has',
  misaligned: 'More cells than the other rows',
  bad_record: 'Not a valid record',
  left_out: 'Left out by you',
  deleted: 'Deleted or left out before',
  duplicate: 'Already imported',
  cleared: 'Pending, and since cleared',
  failed: 'Declined or cancelled',
  held: 'Held or scheduled, not paid',
  no_amount: 'No amount',
  summary: 'Heading or summary',
} as const

export type SkipReason = keyof typeof skipWording

export const skipReasons = Object.keys(skipWording) as SkipReason[]
