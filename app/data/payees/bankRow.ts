import { builtInCategories, type Category } from '@va/contract/payees'

export { builtInCategories, type Category }

/** Lists of phrases, as `phrasesIn` reads them. */
export type ByCategory = Partial<Record<Category, string>>

export type BankRow = {
  /** The cell that names the other party, or the whole description. */
  text: string
  /** The reference, memo or purpose, where the file has it apart. */
  memo?: string
  /** The bank's type of row, such as "Direct debit". */
  type?: string
  /** The bank's own category, or a merchant category code. */
  category?: string
  direction: 'in' | 'out'
  /** Whether the account is a credit card. */
  isCard: boolean
}

/** What the bank's words say. Only a matching row in another account makes a `possibleTransfer` a transfer. */
export type Wording = 'transfer' | 'possibleTransfer' | 'refund' | 'income' | 'fee' | 'cash'

export type RowDescription = {
  /** The name that a person would say. Empty if the row has no words. */
  payee: string
  /** What one payee's rows share. */
  payeeKey: string
  /** By the lists alone, whatever the file's own category says. Income and transfers have none. */
  category?: Category
  wording?: Wording
  /** The kind to preselect, before any pairing. */
  kind: 'spending' | 'refund' | 'income' | 'transfer'
}
