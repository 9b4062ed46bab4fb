import { decodeXML } from 'entities'
import { damaged, type Transaction } from './table'

type Fields = Partial<Record<string, string>>

// A tag and the text after it. Version 1 closes only the tags that hold others: `<TRNAMT>-3.50<NAME>Tea</STMTTRN>`.
const tagAndText =
  /<(\/?)([\w.]{1,64})>\s*(?:<!\[CDATA\[([^]{0,2000}?)\]\]>|([^<]*(?:<(?![\w./]{1,64} ?\/?>|[!?])[^<]*){0,20}))/g

const accountTypes: Fields = { CHECKING: 'Checking', SAVINGS: 'Savings', CREDITLINE: 'Credit card' }

/** Reads OFX 1 and 2, and Quicken's QFX: bank accounts, cards, and the cash of investment accounts. */
export function* readOfx(text: string): Generator<Transaction> {
  if (!/<\/OFX>/i.test(text)) throw damaged('OFX')
  let account: Fields = {}
  let entry: Fields | undefined

  for (const [, closes, written = '', literal, escaped = ''] of text.matchAll(tagAndText)) {
    const tag = written.toUpperCase()
    if (tag === 'STMTTRN' || (closes && tag === 'BANKTRANLIST')) {
      if (entry) yield toTransaction(entry, account)
      entry = closes ? undefined : {}
    } else if (closes) continue
    else if (tag.endsWith('STMTRS')) account = tag === 'CCSTMTRS' ? { ACCTTYPE: 'CREDITLINE' } : {}
    else (entry ?? account)[tag] ??= literal ?? decodeXML(escaped.trim())
  }
}

function toTransaction(entry: Fields, account: Fields): Transaction {
  const name = entry.EXTDNAME || entry.NAME
  return {
    date: (entry.DTUSER || entry.DTPOSTED)?.replaceAll('-', '').slice(0, 8),
    title: /\p{L}/u.test(name ?? '') || !entry.MEMO ? name : undefined,
    note: entry.MEMO,
    // The format has no thousands mark, so a fourth decimal keeps `1.250` from being taken for one.
    amount: entry.TRNAMT?.replace(/^[-+]?\d+[.,]\d{3}$/, '$&0'),
    // Under ORIGCURRENCY the amount is already converted to the account's currency.
    currency: ('CURRENCY' in entry && entry.CURSYM) || account.CURDEF,
    type: entry.TRNTYPE,
    status: entry.CORRECTACTION === 'DELETE' ? 'Cancelled' : undefined,
    id: entry.FITID,
    counterparty: entry.ACCTID,
    account: account.ACCTID,
    accountType: accountTypes[account.ACCTTYPE?.toUpperCase() ?? ''],
  }
}
