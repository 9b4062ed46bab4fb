import { placesOf, toAmount } from '@va/contract/money'
import { inSlices } from '../files/files'
import { feeKeyOf } from '../ledger/sameRow'
import { loadPayees } from '../payees/payees'
import type { Statement, StatementRow } from './statement'

/** A fee is spent whatever its row turns out to be, and a transfer's other side has the amount without it. */
export function feeOf(row: StatementRow, fee: number): StatementRow {
  const { source, account, date, amount, direction, currency, balance, isPending } = row
  const payee = 'Transaction fee'
  return {
    source: { ...source, isFee: true },
    account,
    date,
    amount: toAmount(Math.abs(fee)),
    direction: fee > 0 ? 'out' : 'in',
    currency,
    // As if it were taken first, so that the balances still follow on from an earlier file's.
    balance: balance === undefined ? undefined : toAmount(direction === 'in' ? balance - amount : balance + amount),
    fingerprint: feeKeyOf(row.fingerprint),
    payee,
    text: [payee, row.payee].filter(Boolean).join(' · '),
    category: 'Fees',
    isPending,
  }
}

// "(fee: 0.35 GBP)", "inkl. Gebühr EUR 1,50", "IMPORTO COMMISSIONE: 1,00"
const statedFee =
  /(\(|\bin[ck]l\S* (?:an? |de )?)?\b(?:fees?|comisi[oó]n|commissi(?:on[ei]?)|comissão|frais|geb(?:ü|ue)hr(?:en)?|entgelt|kosten|avgift|gebyr|prowizja|poplatek)(?: of| von| de)?:? ?(?:[A-Z]{3} ?|[£$€])?(\d{1,4})[.,](\d\d)\b(?: ?[A-Z]{3}\b)?\)?/i
/** Beyond this share, the row is the fee itself. */
const largestShare = 0.1

/** Takes a fee that is only mentioned out of the row's words, and says how much of the amount it is. */
function readStatedFee(row: StatementRow): number {
  const [words, included, units, cents] = statedFee.exec(row.text) ?? []
  const fee = Number(`${units}${cents}`)
  if (!words || placesOf(row.currency) !== 2 || fee > largestShare * row.amount) return 0
  row.payee = row.payee.replace(words, '').trim() || row.payee
  row.memo = row.memo?.replace(words, '')
  const rest = String(row.direction === 'in' ? row.amount + fee : row.amount - fee)
  const namesRest = row.text.match(/\d[\d.,']*[.,]\d\d\b/g)?.some((figure) => figure.replace(/\D/g, '') === rest)
  return included || namesRest ? fee : 0
}

/** Takes the fees out of the amounts that hold one. A purchase stays whole: all of it is spent, as its receipt says. */
export async function withFeesApart(statement: Statement): Promise<Statement> {
  const describe = (await loadPayees()).createRowDescriber()
  const rows: StatementRow[] = []
  await inSlices(statement.rows, (row) => {
    rows.push(row)
    const stated = row.source.isFee ? 0 : readStatedFee(row)
    const fee = row.feeWithin ?? stated
    if (fee <= 0) return
    const { payee: text, memo, type, category, subcategory, amount, account } = row
    const direction = row.direction === 'in' ? 'in' : 'out'
    const { kind, wording } = describe({ text, memo, type, category, subcategory, direction, isCard: account.isCard })
    const isPurchase = row.direction !== 'neutral' && kind === 'spending' && wording !== 'possibleTransfer'
    if (isPurchase || kind === 'refund' || fee >= amount) return
    row.wholeAmount = amount
    row.amount = toAmount(direction === 'in' ? amount + fee : amount - fee)
    rows.push(feeOf(row, fee))
  })
  return { ...statement, rows }
}
