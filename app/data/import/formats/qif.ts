import { damaged, type Transaction } from './table'

/** By the letter that begins a line. */
type Fields = Partial<Record<string, string>>

/** Reads the bank, cash and card accounts of a QIF file, and passes over its investments and lists. */
export function* readQif(text: string): Generator<Transaction> {
  let section = ''
  let accountName: string | undefined
  let entry: Fields = {}

  for (const [, code = '', value = ''] of text.matchAll(/(\S)(.*)/g)) {
    if (code === '!') section = /^(option|clear)/i.test(value) ? section : value.trim().toLowerCase()
    else if (code !== '^') entry[code] ??= value.trim()
    else {
      if (section === 'account') accountName = entry.N
      else if (holdsMoney(section) && (entry.D ?? entry.T))
        yield { ...toTransaction(entry), accountName, accountType: section.endsWith('ccard') ? 'Credit card' : '' }
      entry = {}
    }
  }
  if (holdsMoney(section) && entry.D) throw damaged('QIF')
}

const holdsMoney = (section: string): boolean =>
  !/^type: ?(invst|cat|class|tag|memorized|security|prices)/.test(section)

function toTransaction({ D, T, U, P, M, L = '', N = '' }: Fields): Transaction {
  // `[Savings]` in place of a category is a transfer. What follows a slash is a class.
  const [, otherAccount] = /^\[(.*)\]/.exec(L) ?? []
  return {
    // Quicken writes 5 March 2006 as `3/ 5' 6`.
    date: D?.replace(/' ?(\d\d?)$/, (_, year: string) => `/${2000 + Number(year)}`).replace(/'|\/ /g, '/'),
    title: P || M || otherAccount,
    note: M,
    amount: T ?? U,
    type: otherAccount ? 'Transfer' : /^\d*$/.test(N) ? undefined : N,
    category: otherAccount ? undefined : L.split('/')[0],
  }
}
