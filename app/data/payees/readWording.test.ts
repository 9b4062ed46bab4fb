import { expect, test } from 'vitest'
import { loadPayees } from './payees'

const { createRowDescriber } = await loadPayees()
const describeRow = createRowDescriber()
const paid = (text, cells?) => describeRow({ text, direction: 'out', isCard: false, ...cells })
const received = (text, cells?) => paid(text, { direction: 'in', ...cells })

// The texts are model-written, in the forms that each country's banks use.
test.each([
  ['TFR TO SAVINGS 20-45-77 ****8812'],
  ['DD BARCLAYCARD 4929********1107'],
  ['CHASE CREDIT CRD AUTOPAY PPD ID: 4760039224'],
  ['VANGUARD BUY INVESTMENT PPD ID: 123'],
  ['Transfer to xx4432 CommBank app'],
  ['Rent pot', { type: 'Pot transfer' }],
  ['To EUR', { type: 'EXCHANGE' }],
  ['REVOLUT**1234* DUBLIN', { isCard: true }],
  ['Anna Schmidt', { memo: 'Sparen', type: 'Dauerauftrag' }],
  ['Deutsche Kreditbank', { memo: 'KREDITKARTENABRECHNUNG 4998' }],
  ['VIR SEPA VERS LIVRET A'],
  ['TRASPASO A CUENTA AHORRO'],
  ['RICARICA CARTA PREPAGATA'],
  ['Pagamento de fatura'],
  ['Naar Oranje Spaarrekening V1234'],
  ['Overføring mellom egne konti'],
  ['Spłata karty kredytowej'],
  ['ﾗｸﾃﾝｶ-ﾄﾞｻ-ﾋﾞｽ'],
  ['余额宝-自动转入'],
  ['Tesouro Direto - Compra'],
  ['HITELKÁRTYA TÖRLESZTÉS'],
  ['COMPRA VENTA DE DOLARES'],
  ['口座振替４', { memo: 'ＰＡＹＰＡＹ' }],
  ['A/P KIWI WEALTH'],
  ['OREGON COLLEGE SAVINGS'],
  ['DD VANGUARD'],
  ['TRADEVILLE SA', { memo: 'alimentare cont' }],
  ['Polecenie zapłaty PKO TFI'],
])('%s is a transfer', (text, cells?) => {
  expect(paid(text, cells)).toMatchObject({ wording: 'transfer', kind: 'transfer', category: undefined })
})

test.each([
  ['TRANSFER COFFEE LTD LEEDS'],
  ['SQ *TRANSFER'],
  ['BANK TRANSFER TO J PATEL RENT'],
  ['CARD PAYMENT TO SAVINGS MART'],
  ['THE HONEY POT'],
  ['AT&T BILL'],
  ['REBEL SPORT ONLINE'],
  ['AUTOSWEEP RFID RELOAD'],
  ['OYSTER AUTO TOP UP'],
  ['CAPITAL ONE AUTO FINANCE'],
  ['PAGAMENTO FATURA VIVO'],
  ['ST ANNES SCHOOL FEES'],
  ['ATM MILANO'],
  ['CASH & CARRY WAREHOUSE'],
  ['SUPER SAVER SUPERMARKET'],
  ['Joes Widgets', { type: 'Credit card' }],
  ['Joes Widgets', { type: 'Cash' }],
  ['Hans Meier', { memo: 'Miete und Rücklage', type: 'Überweisung' }],
])('%s is plain spending, whatever it resembles', (text, cells?) => {
  expect(paid(text, cells)).toMatchObject({ wording: undefined, kind: 'spending' })
})

test.each([
  ['TRANSFER'],
  ['Jane Smith', { type: 'Transfer' }],
  ['Jane Smith', { type: 'Faster payment', memo: 'Sent from Revolut' }],
  ['VENMO PAYMENT 1029384756'],
  ['Överföring 5123 45 678'],
  ['PRLV SEPA QUUX ICS FR12ZZZ123456'],
  ['Quux', { memo: 'Lastschrift CRED: DE98ZZZ09999999999' }],
])('%s is spending until its other side is found', (text, cells?) => {
  expect(paid(text, cells)).toMatchObject({ wording: 'possibleTransfer', kind: 'spending' })
})

test('a loan’s instalment is no fee, though it names interest', () => {
  const memo = 'Darlehen 6012345 Tilgung 400,00 Zinsen 512,00'
  expect(paid('Hamburger Sparkasse', { memo })).toMatchObject({ kind: 'spending', category: 'Housing' })
})

test.each([
  ['CASH LNK NOTEMACHINE E8', 'cash', 'Cash'],
  ['RETRAIT DAB 12/03 PARIS', 'cash', 'Cash'],
  ['BARGELDAUSZAHLUNG GA NR00001234 ENTGELT 0,00', 'cash', 'Cash'],
  ['セブン銀行ATM', 'cash', 'Cash'],
  ['ATM WITHDRAWAL FEE', 'fee', 'Fees'],
  ['FOREIGN TRANSACTION FEE AIRBNB', 'fee', 'Fees'],
  ['ANNUAL MEMBERSHIP FEE', 'fee', 'Fees'],
  ['KONTOFUEHRUNGSGEBUEHR', 'fee', 'Fees'],
  ['振込手数料', 'fee', 'Fees'],
])('%s is %s', (text, wording, category) => {
  expect(paid(text)).toMatchObject({ wording, category, kind: 'spending' })
})

test.each([
  ['PAYMENT RECEIVED - THANK YOU', 'transfer'],
  ['DIRECTPAY FULL BALANCE', 'transfer'],
  ['DEBIT CARD PAYMENT', 'transfer'],
  ['Ausgleich Kreditkarte gem. Abrechnung', 'transfer'],
  ['Inbetalning', 'transfer'],
  ['ASOS.COM LONDON', 'refund'],
  ['Zalando Payments GmbH', 'refund'],
  ['JOES WIDGETS', 'refund'],
  ['CASHBACK BONUS', 'income'],
])('%s, paid into a card, is of the kind %s', (text, kind) => {
  expect(received(text, { isCard: true }).kind).toBe(kind)
})

test.each([
  ['BGC NORTHWIND LTD SALARY', 'income'],
  ['TESCO STORES LTD BGC', 'income'],
  ['LIDL LOHN/GEHALT 03/2026', 'income'],
  ['SAVINGS INTEREST', 'income'],
  ['IRS TREAS 310 TAX REFUND', 'income'],
  ['給与 ｶ)ｻﾝﾌﾟﾙ', 'income'],
  ['FPI J SMITH', 'income'],
  ['Devolución Impuesto Tesorería', 'income'],
  ['TFR FROM SAVINGS 20-45-77', 'transfer'],
  ['Top-Up by *1234', 'transfer'],
  ['TESCO STORES 6412 LONDON', 'refund'],
  ['OCTOPUS ENERGY A-7F21C9', 'refund'],
  ['Rückerstattung Klangladen', 'refund'],
  ['退款-某某商店', 'refund'],
])('%s, paid into a bank account, is of the kind %s', (text, kind) => {
  expect(received(text).kind).toBe(kind)
})
