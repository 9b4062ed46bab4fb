import { isUnspaced } from '../../format/words'
import { inSlices } from '../files/files'
import type { BankRow, Category, Clue, RowDescription, Wording } from './bankRow'
import { brokers } from './lists/brokers'
import { clueWording } from './lists/clues'
import { categoryCells, kindWording, typeCells } from './lists/kinds'
import { savingWording } from './lists/savings'
import { transferWording } from './lists/transfers'
import { bankWords, exactFinder, keyOf, labelled, longestOnly, type Match, phraseFinder } from './phrases'
import { isTentative, isTrader, type Payee, recognisePayee } from './recognisePayee'

const signs = { ...kindWording, ...transferWording, ...savingWording, ...clueWording, broker: brokers }
type Sign = keyof typeof signs | keyof typeof categoryCells
type Says = (...signs: Sign[]) => boolean

const { add, find: findSigns } = phraseFinder<Sign>()
export const indexWording = (): Promise<void> => inSlices(labelled(signs), ([phrase, sign]) => add(phrase, sign))

/** A hint hides no other word, and is itself hidden only by a longer hint or an unrelated phrase. */
function signsOf(text: string): Sign[] {
  const matches = findSigns(bankWords(text))
  const hints = matches.filter(({ meaning }) => meaning in clueWording || meaning === 'unrelated')
  const others = matches.filter(({ meaning }) => !(meaning in clueWording))
  return [...longestOnly(others), ...longestOnly(hints)].map(({ meaning }) => meaning)
}

const signOfName = exactFinder(labelled({ oneself: transferWording.oneself, prepaid: transferWording.prepaid }))
const signOfType = exactFinder(labelled<Sign>(typeCells))
const signOfCategory = exactFinder(labelled<Sign>(categoryCells))

const movingSigns: Sign[] = [
  'bankTransfer',
  'payment',
  'directDebit',
  'topUp',
  'wallet',
  'toOrFrom',
  'account',
  'toPerson',
]

/** The words in which no match has a part. */
function untouched(words: string[], matches: Match<Sign>[]): string[] {
  let end = 0
  return words.filter((word) => {
    end += word.length
    return !matches.some((match) => match.start < end && match.end > end - word.length)
  })
}

/** Whether a text is nothing but a bank's words for moving money. */
export function isWording(text: string): boolean {
  const words = bankWords(text)
  const moving = findSigns(words).filter(({ meaning }) => movingSigns.includes(meaning))
  const letters = words.join('')
  // The end of a compound says what it is: a "Madkonto" is an account.
  if (!isUnspaced(letters)) return untouched(words, moving).length === 0
  return moving.reduce((upTo, { start, end }) => (start <= upTo ? Math.max(upTo, end) : upTo), 0) === letters.length
}

/** How many of a text's words are neither a code nor a bank's wording. Two could be someone's name. */
function unknownWords(text: string): number {
  const words = bankWords(text)
  return untouched(words, findSigns(words))
    .filter((word) => /^\D{3,}$/.test(word))
    .reduce((count, word) => count + (isUnspaced(word) ? 2 : 1), 0)
}

const namesNobodyAtAll = ({ text, memo = '' }: BankRow): boolean => unknownWords(`${text} ${memo}`) < 2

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

// A type such as "Credit card" or "Savings" may say what paid, not what was paid.
const asType: Partial<Record<Sign, Sign>> = { creditCard: 'card', savings: 'goal' }

function signsIn({ text, memo = '', type = '', category = '', subcategory = '' }: BankRow): Says {
  const found = new Set<Sign | undefined>(signsOf(`${text} ${memo}`))
  if (type) for (const sign of signsOf(type)) found.add(asType[sign] ?? sign)
  if (type) found.add(signOfType(type))
  for (const cell of [category, subcategory]) if (cell) found.add(signOfCategory(cell) ?? signOfPath(cell))
  if (found.has('payingOff') && !found.has('creditCard')) found.add('loan')
  if (processorMark.test(text)) found.add('purchase')
  return (...wanted) => wanted.some((sign) => found.has(sign))
}

/** "Finance:Savings", or a name that the list lacks, such as "Épargne retraite". */
const signOfPath = (cell: string): Sign | undefined =>
  cell
    .split(/[:>/|]| - /)
    .map(signOfCategory)
    .reverse()
    .find(Boolean) ?? (signsOf(cell).some((sign) => ['savings', 'pension', 'fund'].includes(sign)) ? 'fund' : undefined)

const keeperSigns: Sign[] = ['broker', 'pension', 'savings', 'creditCard']

/** A trader's name or word tells nothing within a longer phrase: "Kiwi Wealth" is no grocer, "college savings" no school. */
function beyondPhrases(payee: Payee, { text, memo = '' }: BankRow): Payee {
  const words = bankWords(`${text} ${memo}`)
  const [letters, name] = [
    words.join(''),
    payee.evidence === 'name' || payee.evidence === 'brand' ? keyOf(payee.name) : '',
  ]
  const phrases = longestOnly(findSigns(words)).filter((match) => {
    const isSeveralWords = words.length - untouched(words, [match]).length > 1
    const phrase = letters.slice(match.start, match.end)
    const isLonger = !name.includes(phrase) && phrase.includes(name.slice(0, 5))
    return keeperSigns.includes(match.meaning) && isSeveralWords && isLonger
  })
  if (phrases.length === 0) return payee
  const rest = untouched(words, phrases).join(' ')
  return isTrader(recognisePayee(rest, rest)) ? payee : { name: payee.name }
}

function isOwnMoney(says: Says, known: Payee, row: BankRow): boolean {
  const { direction, isCard } = row
  const payee = isTrader(known) && says(...keeperSigns) && !says('purchase') ? beyondPhrases(known, row) : known
  const { evidence, category } = payee
  if (says('loan')) return false
  if (says('ownTransfer')) return !(evidence && says('purchase'))
  // Insurers keep pensions too, and shops issue cards and run wallets.
  if (says('pension') && !says('purchase') && (!isTrader(payee) || category === 'Bills')) return true
  if (evidence === 'purpose') return false
  if (says('topUp') && says('wallet') && (evidence !== 'name' || signsOf(payee.name).includes('wallet'))) return true
  const isToWallet = says('prepaid') && signOfName(payee.name) === 'prepaid' && says('bankTransfer')
  if (isToWallet && !(evidence && says('directDebit'))) return true
  const isInsurer = category === 'Bills' && (evidence === 'name' || evidence === 'mention')
  if (isInsurer && says('fund', 'savings') && !says('purchase')) return true
  if (evidence === 'name') return !isCard && says('creditCard') && says('directDebit') && category !== 'Bills'
  if (says('oneself') && signOfName(payee.name) === 'oneself') return says('bankTransfer', 'toOrFrom', 'toPerson')
  if (says('topUp') && direction === 'in' && !evidence) return !says('payment') || !says('toOrFrom')
  // Nobody has sifted the brands, and some share a broker's name.
  if (says('broker') && evidence === 'brand' && says('directDebit', 'bankTransfer')) return true
  const isNamedBroker = says('broker') && evidence === 'trade' && signsOf(payee.name).includes('broker')
  // A trade's word in the memo does not outweigh the name.
  if (isNamedBroker && !isTrader(recognisePayee(payee.name, payee.name))) return true
  if (says('broker')) return !isTrader(payee) || (evidence !== 'trade' && says('savings', 'fund'))
  // "Visa card payment" by direct debit settles a card.
  if (says('purchase') && !says('directDebit', 'bankTransfer')) return false
  if (says('creditCard') && !isTrader(payee) && (!isCard || direction === 'in')) return true
  if (says('internal') && !isTrader(payee) && namesNobodyAtAll(row)) return true
  // Nobody saves by credit card.
  const mayBeShop =
    (isCard && direction === 'out') || isTrader(payee) || category === 'Groceries' || category === 'Shopping'
  if (says('savings')) return !mayBeShop || says('bankTransfer', 'toOrFrom')
  // A firm called "Investments" may be the landlord, so its sums decide.
  const isToSomeone = says('payment', 'directDebit', 'toPerson', 'firm') || isTrader(payee)
  return says('pot') && says('bankTransfer', 'toOrFrom') && !isToSomeone
}

function wordingOut(says: Says, payee: Payee, row: BankRow): Wording | undefined {
  const isBill = payee.evidence === 'purpose'
  if (says('bankFee') && !isBill) return 'fee'
  const isAtMachine = says('cashMachine') && !says('purchase', 'bankTransfer') && !isBill
  const isCash = says('cash') || isAtMachine || (says('withdrawal') && !payee.category)
  if (isCash) return says('fee') ? 'fee' : 'cash'
  const isForSomething = payee.category && (isTrader(payee) || payee.category !== 'Bills')
  // With a payment address, "fees" is the payer's own note.
  if (
    says('fee', 'charge', 'interest') &&
    !row.text.includes('@') &&
    !isForSomething &&
    !says('ownTransfer', 'loan', 'pension')
  )
    return 'fee'
  return isOwnMoney(says, payee, row) ? 'transfer' : undefined
}

function wordingIn(says: Says, payee: Payee, row: BankRow, namesNobody: boolean): Wording | undefined {
  if (says('income') || (says('tax') && says('refund') && !row.isCard)) return 'income'
  // A transfer that bounces was never spending.
  if (says('refund'))
    return says('savings', 'broker', 'pension') && isOwnMoney(says, payee, row) ? 'transfer' : 'refund'
  if (says('interest')) return 'income'
  if (isOwnMoney(says, payee, row)) return 'transfer'
  const isNamed = payee.evidence === 'name'
  if (row.isCard) {
    if (namesNobody || says('cardRepaid') || (says('payment', 'directDebit', 'bankTransfer') && !isTrader(payee)))
      return 'transfer'
    return payee.category || says('purchase') ? 'refund' : 'possibleTransfer'
  }
  if (says('cardRepaid') && !payee.category) return 'transfer'
  if (says('purchase', 'bankFee')) return 'refund'
  const isFromShop =
    shops.has(payee.category) && !isTentative(payee)
      ? isNamed || !says('bankTransfer', 'toOrFrom', 'wallet')
      : isNamed && (payee.category === 'Bills' || payee.category === 'Health')
  if (says('inflow') && !(isFromShop && isNamed)) return 'income'
  return isFromShop && !says('directCredit') ? 'refund' : undefined
}

const isBank = (name: string): boolean => signsOf(name).some((sign) => sign === 'bank' || sign === 'neobank')

function clueOut(says: Says, { name }: Payee, row: BankRow, namesNobody: boolean): Clue | undefined {
  if (says('loan')) return 'loan'
  if (row.isCard) return undefined
  const inName = signsOf(name)
  if (says('purchase') && !says('directDebit')) {
    if (inName.includes('neobank')) return 'bank'
    if (namesNobody) return says('card') ? 'card' : undefined
    return inName.includes('bank') ? 'atm' : undefined
  }
  if (says('cause')) return says('directDebit') ? 'debit' : undefined
  if (says('fund')) return 'fund'
  // A payment to a person may name only their bank.
  if (says('toPerson')) return undefined
  if (says('goal')) return 'goal'
  // What is topped up is a travel card, also beside a bank's name.
  if (!says('topUp') && (inName.includes('card') || (says('card') && says('directDebit')))) return 'card'
  if (isBank(name) && (unknownWords(name) < (says('topUp') ? 1 : 2) || isBank(name.split(' ')[0] ?? ''))) return 'bank'
  if (says('directDebit')) return 'debit'
  if (!says('bankTransfer') || says('wallet')) return undefined
  const isNumbered = inName.includes('bankTransfer') && /000/.test(row.text)
  if ((namesNobody || isNumbered || isWording(name)) && namesNobodyAtAll(row)) return 'account'
  return inName.includes('bankTransfer') ? 'unnamed' : undefined
}

// A sort code and its account, or an IBAN. Their digits are zeros by now.
const accountNumber = /000(?:\s|$)/

const clueIn = (says: Says, row: BankRow): Clue | undefined =>
  says('bankTransfer') &&
  !says('toPerson', 'wallet') &&
  accountNumber.test(row.text) &&
  unknownWords(`${row.text} ${row.memo}`) === 0
    ? 'account'
    : undefined

function clueOfInsurer(says: Says, payee: Payee): Clue | undefined {
  if (says('loan', 'purchase', 'premium') || (payee.category ?? 'Bills') !== 'Bills') return undefined
  if (says('savingsInsurer')) return 'goal'
  return says('life') && (isTrader(payee) || says('directDebit')) ? 'life' : undefined
}

/** What the bank's words say of a row's kind, if anything. */
export function readWording(
  row: BankRow,
  payee: Payee,
  namesNobody: boolean,
): Pick<RowDescription, 'wording' | 'clue'> {
  const says = signsIn(row)
  const isOut = row.direction === 'out'
  const wording = isOut ? wordingOut(says, payee, row) : wordingIn(says, payee, row, namesNobody)
  if (!isOut && says('childBenefit')) return { wording: 'income', clue: 'child' }
  const withInsurer = isOut && !wording ? clueOfInsurer(says, payee) : undefined
  if (withInsurer) return { wording: 'possibleTransfer', clue: withInsurer }
  if (wording || isTrader(payee)) return { wording, clue: isOut && says('loan') ? 'loan' : undefined }
  const clue = isOut ? clueOut(says, payee, row, namesNobody) : clueIn(says, row)
  const isMoved = says(
    'bankTransfer',
    'payment',
    'directDebit',
    'toOrFrom',
    'topUp',
    'bank',
    'banking',
    'directCredit',
    'savings',
  )
  return { wording: says('wallet') || (isMoved && !says('purchase')) ? 'possibleTransfer' : undefined, clue }
}
