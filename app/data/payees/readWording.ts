import type { BankRow, Category, Wording } from './bankRow'
import { categoryCells, kindWording, typeCells } from './lists/kinds'
import { transferWording } from './lists/transfers'
import { bankWords, exactFinder, labelled, longestOnly, phraseFinder } from './phrases'
import type { Payee } from './recognisePayee'

type Sign = keyof typeof kindWording | keyof typeof transferWording
type Says = (...signs: Sign[]) => boolean

const findSigns = phraseFinder<Sign>(labelled({ ...kindWording, ...transferWording }))
const signsOf = (text: string): Sign[] => longestOnly(findSigns(bankWords(text))).map(({ meaning }) => meaning)
const signOfType = exactFinder(labelled<Sign>(typeCells))
const signOfCategory = exactFinder(labelled<Sign>(categoryCells))

const signOfPhrase = exactFinder(labelled<Sign>(transferWording))

/** Whether a text is nothing but a bank's word for moving money. */
export const isWording = (text: string): boolean =>
  ['bankTransfer', 'payment', 'topUp', 'wallet'].includes(signOfPhrase(text) ?? '')

/** Money from a shop is a refund. Money from a school, hospital or council is as likely to be wages. */
const shops = new Set<Category | undefined>([
  'Groceries',
  'Eating out',
  'Coffee',
  'Shopping',
  'Travel',
  'Transport',
  'Subscriptions',
  'Leisure',
])
// "SQ *THE VAULT": only a card processor writes this.
const processorMark = /^[a-z._]+ ?\* ?[a-z]/i

function signsIn({ text, memo = '', type = '', category = '' }: BankRow): Says {
  // A type such as "Credit card" or "Savings" says what paid, not what was paid.
  const ofType = signsOf(type).filter((sign) => sign !== 'creditCard' && sign !== 'savings')
  const signs = new Set([...signsOf(`${text} ${memo}`), ...ofType, signOfType(type), signOfCategory(category)])
  if (processorMark.test(text)) signs.add('purchase')
  return (...wanted) => wanted.some((sign) => signs.has(sign))
}

const isTrader = ({ evidence }: Payee): boolean => evidence !== undefined && evidence !== 'hint'

function isOwnMoney(says: Says, payee: Payee, { direction, isCard }: BankRow): boolean {
  const { evidence } = payee
  if (says('loan')) return false
  if (says('ownTransfer')) return !(evidence && says('purchase'))
  if (evidence === 'purpose' || evidence === 'name') return false
  if (says('topUp') && (says('wallet') || (direction === 'in' && !evidence))) return true
  if (says('broker')) return !isTrader(payee)
  if (says('purchase')) return false
  if (says('creditCard') && !isTrader(payee) && (!isCard || direction === 'in')) return true
  if (says('savings')) return !evidence || says('bankTransfer', 'toOrFrom')
  return says('pot') && says('bankTransfer', 'toOrFrom') && !says('payment') && !isTrader(payee)
}

function wordingOut(says: Says, payee: Payee, row: BankRow): Wording | undefined {
  const isBill = payee.evidence === 'purpose'
  if (says('bankFee') && !isBill) return 'fee'
  const isAtMachine = says('cashMachine') && !says('purchase') && !isBill
  const isCash = says('cash') || isAtMachine || (says('withdrawal') && !payee.category)
  if (isCash) return says('fee') ? 'fee' : 'cash'
  if (says('fee', 'charge', 'interest') && !payee.category && !says('ownTransfer', 'loan')) return 'fee'
  return isOwnMoney(says, payee, row) ? 'transfer' : undefined
}

function wordingIn(says: Says, payee: Payee, row: BankRow, namesNobody: boolean): Wording | undefined {
  if (says('income')) return 'income'
  if (says('refund')) return 'refund'
  if (says('interest')) return 'income'
  if (isOwnMoney(says, payee, row)) return 'transfer'
  const isNamed = payee.evidence === 'name'
  if (row.isCard) {
    if (namesNobody || says('cardRepaid') || (says('payment', 'bankTransfer') && !isTrader(payee))) return 'transfer'
    return payee.category || says('purchase') ? 'refund' : 'possibleTransfer'
  }
  if (says('cardRepaid') && !payee.category) return 'transfer'
  if (says('purchase', 'bankFee')) return 'refund'
  const isFromShop = shops.has(payee.category)
    ? isNamed || !says('bankTransfer', 'toOrFrom', 'wallet')
    : isNamed && (payee.category === 'Bills' || payee.category === 'Health')
  return isFromShop && !says('directCredit') ? 'refund' : undefined
}

/** What the bank's words say of a row's kind, if anything. */
export function readWording(row: BankRow, payee: Payee, namesNobody: boolean): Wording | undefined {
  const says = signsIn(row)
  const wording = row.direction === 'out' ? wordingOut(says, payee, row) : wordingIn(says, payee, row, namesNobody)
  if (wording || isTrader(payee)) return wording
  const isMoved = says('bankTransfer', 'payment', 'toOrFrom', 'topUp', 'bank', 'directCredit', 'savings')
  return says('wallet') || (isMoved && !says('purchase')) ? 'possibleTransfer' : undefined
}
