import { builtInCategories, type Category } from '@va/contract/payees'

export { builtInCategories, type Category }

/** Lists of phrases, as `phrasesIn` reads them. */
export type ByCategory = Partial<Record<Category, string>>

/** "kro@DKK" is a word only in accounts of that currency. */
export type TellingWords = {
  /** What a payment is for, whoever is paid. */
  purpose?: string
  /** What kind of trader is paid. */
  trade?: string
  /** These tell only when nothing else does: the "Museum Cafe" is a cafe. */
  hint?: string
  /** A last resort, which has no say in a row's kind and gives way to what its sums and days show. */
  faint?: string
}

export type BankRow = {
  /** The cell that names the other party, or the whole description. */
  text: string
  /** The reference, memo or purpose, where the file has it apart. */
  memo?: string
  /** The bank's type of row, such as "Direct debit". */
  type?: string
  /** The bank's own category, or a merchant category code. */
  category?: string
  subcategory?: string
  direction: 'in' | 'out'
  /** Whether the account is a credit card. */
  isCard: boolean
  /** It tells in which countries' names and words to trust. */
  currency?: string
}

/** What the bank's words say. Only a matching row in another account makes a `possibleTransfer` a transfer. */
export type Wording = 'transfer' | 'possibleTransfer' | 'refund' | 'income' | 'fee' | 'cash'

/**
 * What words hint at without settling it: a goal or a fund, a card, a bank as the payee, a transfer to nothing but an
 * account, one whose payee was not found in the text, a loan, a direct debit, a life insurer, a benefit for a child, a
 * card used at a bank. The sums and days of the payee's rows decide.
 */
export type Clue =
  'fund' | 'goal' | 'card' | 'bank' | 'account' | 'unnamed' | 'loan' | 'debit' | 'life' | 'child' | 'atm'

export type RowDescription = {
  /** The name that a person would say. Empty if the row has no words. */
  payee: string
  /** What one payee's rows share. */
  payeeKey: string
  /** By the lists alone, whatever the file's own category says. Wages and transfers have none. */
  category?: Category
  wording?: Wording
  clue?: Clue
  /** The category rests on a name that may be someone else's. */
  isTentative: boolean
  /** The kind to preselect, before any pairing. */
  kind: 'spending' | 'refund' | 'income' | 'transfer'
}
