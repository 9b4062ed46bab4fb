import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { builtInCategories } from './bankRow'
import { brandsCredit, loadPayees } from './payees'

const { createRowDescriber, translateCategory } = await loadPayees()
const describeRow = createRowDescriber()
const paid = (text, memo?) => describeRow({ text, memo, direction: 'out', isCard: false })

// The texts are model-written, in the forms that each country's banks use.
test.each([
  ['SUMUP *BLUE DOOR CAFE 4411 LONDON', 'Blue Door Cafe', 'Coffee'],
  ['SO HARTLEY LETTINGS REF FLAT4B', 'Hartley Lettings', 'Housing'],
  ['STANDING ORDER TO MR J PATEL REFERENCE FLAT 2 RENT', 'Mr J Patel', 'Housing'],
  ['UBER *EATS HELP.UBER.COM', 'Uber Eats', 'Eating out'],
  ['UBER *TRIP HELP.UBER.COM', 'Uber', 'Transport'],
  ['DD PURE GYM LTD 88120034', 'PureGym', 'Subscriptions'],
  ['DD LB HACKNEY CTAX 7730021', 'LB Hackney', 'Bills'],
  ['BRGHTWHL* LITTLE ACORNS', 'Brightwheel', 'Education'],
  ['Dm*Spotify', 'Spotify', 'Subscriptions'],
  ['DANKE, IHR LIDL//Leipzig/DE', 'Lidl', 'Groceries'],
  ['Pagamento de boleto efetuado - ENEL DISTRIBUICAO', 'Enel', 'Bills'],
  ['PAIEMENT CB 1403 ST HERBLAIN DECATHLON CARTE 4412', 'Decathlon', 'Shopping'],
  ['REMBOURSEMENT DE PRET 10001884417 ECHEANCE 05/12/26', 'Pret', 'Housing'],
  ['SumUp *Falafel King Sheffield GB APPLEPAY 4417', 'Falafel King', 'Eating out'],
  ['CARD FACTORY 0231', 'Card Factory', 'Shopping'],
  ['HOLLAND & BARRE', 'Holland & Barrett', 'Health'],
  ['VDP-SUPERVALU RANELAGH', 'SuperValu', 'Groceries'],
  ['PURCHASE AUTHORIZED ON 03/14 TRADER JOE S #552 PORTLAND OR S386073 CARD 1234', "Trader Joe's", 'Groceries'],
  ['CHECKCARD 0314 TST* LUCIAS AUSTIN TX 24692166', 'Lucias', 'Eating out'],
  ['ORIG CO NAME:OAKWOOD PROPERTY ORIG ID:1234', 'Oakwood Property', 'Housing'],
  ['Point of Sale - Interac RETAIL PURCHASE 000001234567 METRO 742', 'Metro', 'Groceries'],
  ['Transfer To S Nguyen CommBank App Rent', 'S Nguyen', 'Housing'],
  ['REWE SAGT DANKE. 44312345//Berlin/DE', 'Rewe', 'Groceries'],
  ['LANDBAECKEREI KNOPF GMBH FIL 12', 'Landbaeckerei Knopf', 'Groceries'],
  ['Einkauf ZKB Visa Debit Card Nr. xxxx 1234, Migros M Oerlikon 0800 Zürich', 'Migros', 'Groceries'],
  ['PRLV SEPA FREE MOBILE ECH/050326 ID EMETTEUR/FR12', 'Free Mobile', 'Bills'],
  ['CARTE X1234 12/03 BOULANGERIE DU MARCHE', 'Boulangerie du Marche', 'Groceries'],
  ['PAGO MOVIL EN BAR LOS AMIGOS, MADRID ES, TARJ. :*123456', 'Bar Los Amigos', 'Eating out'],
  ['BONIFICO A FAVORE DI ROSSI MARIO CAUSALE AFFITTO MARZO', 'Rossi Mario', 'Housing'],
  ['TRF P/ MARIA COSTA RENDA', 'Maria Costa', 'Housing'],
  ['Compra no débito - PAG*PadariaSaoJose', 'PadariaSaoJose', 'Groceries'],
  ['/TRTP/SEPA OVERBOEKING/IBAN/NL12ABNA0123456789/NAME/J de Vries/REMI/Huur maart', 'J de Vries', 'Housing'],
  ['BEA, Betaalpas   Albert Heijn 1234,PAS123 NR:CT1234, 12.03.26/18:22 AMSTERDAM', 'Albert Heijn', 'Groceries'],
  ['BETALING VIA BANCONTACT 03-02-2026 OM 12.30 UUR DELHAIZE LEUVEN', 'Delhaize', 'Groceries'],
  ['EUROPESE DOMICILIERING SCHULDEISER : LUMINUS REF. SCHULDEISER: 4412', 'Luminus', 'Bills'],
  ['4412 03NOV26 C , COSTA COFFEE 4301, LEEDS GB', 'Costa Coffee', 'Coffee'],
  ['PAGAMENTO POS CARTA *4412 ENI30924 BOLOGNA', 'Eni', 'Transport'],
  ['ENI29026 FIDENZA', 'Eni', 'Transport'],
  ['MYSINGTELAPP SINGAPORE SG', 'Mysingtelapp', 'Bills'],
  ['INNOVATIVE RETAIL CONC BANGALORE IN', 'BigBasket', 'Groceries'],
  ['BS AARHUS KOMMUNE DAGTILBUD', 'Aarhus Kommune Dagtilbud', 'Education'],
  ['VDC-O MAHONYS BUTC', 'O Mahonys Butc', 'Groceries'],
  ['VDA-WILTON SC', 'Cash withdrawal', 'Cash'],
  ['Transfer To Sam Nguyen PayID Phone from CommBank App', 'Sam Nguyen', undefined],
  ['LIVERPOOL INSURGENTES', 'Liverpool Insurgentes', 'Shopping'],
  ['ΑΓΟΡΑ KREOPOLEIO O NIKOS', 'Kreopoleio O Nikos', 'Groceries'],
  ['Bizum A Favor De Marta Gil Concepto: cena', 'Marta Gil', 'Eating out'],
  ['COMPRAS C.DEB MERCADON', 'Mercadona', 'Groceries'],
  ['BS TRYG FORSIKRING A/S', 'Tryg', 'Bills'],
  ['Nettgiro til: Solsikken barnehage', 'Solsikken barnehage', 'Education'],
  ['ZAKUP PRZY UŻYCIU KARTY ZABKA Z1234 K.1 WARSZAWA', 'Żabka', 'Groceries'],
  ['Nákup: ALBERT VAM DEKUJE, Praha 5, CZ', 'Albert', 'Groceries'],
  ['UPI/DR/412345678901/SWIGGY/YESB/swiggy@ybl/Payment', 'Swiggy', 'Eating out'],
  ['UPI/412345678901/Payment from Ph/zomato@hdfcbank/HDFC BANK', 'Zomato', 'Eating out'],
  ['IMPS-412345678901-SURESH RAO-SBIN-XXXXXXX1234-HOUSE RENT', 'Suresh Rao', 'Housing'],
  ['ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ ｼﾌﾞﾔ', 'セブンイレブン', 'Groceries'],
  ['振込 ｶ)ﾔﾏﾀﾞﾌﾄﾞｳｻﾝ', 'ヤマダフドウサン', 'Housing'],
  ['ＡＭＡＺＯＮ．ＣＯ．ＪＰ', 'Amazon', 'Shopping'],
  ['支付宝-上海盒马网络科技有限公司', '上海盒马网络科技', 'Groceries'],
])('%s is %s, in %s', (text, payee, category) => {
  expect(paid(text)).toMatchObject({ payee, category, kind: 'spending' })
})

test('a shop named after saving is no savings account, when a credit card pays it', () => {
  expect(describeRow({ text: 'EL AHORRO GDL', direction: 'out', isCard: true }).kind).toBe('spending')
})

test.each([
  ['TRANSFER', 'To Conor Walsh', 'Conor Walsh'],
  ['CARD_PAYMENT', 'To Steki', 'To Steki'],
])('a %s called %s pays %s', (type, text, payee) => {
  expect(describeRow({ text, type, direction: 'out', isCard: false }).payee).toBe(payee)
})

test('the memo tells the purpose, and the shop behind a processor', () => {
  expect(paid('Müller, Klaus', 'Kaltmiete März')).toMatchObject({ payee: 'Müller Klaus', category: 'Housing' })
  expect(paid('PayPal Europe S.a.r.l.', 'PP.4711.PP . Ihr Einkauf bei Klangladen GmbH').payee).toBe('Klangladen')
})

test.each([
  ['TESCO PFS 3021', 'Transport'],
  ['TESCO ROYAL HOSPITAL', 'Groceries'],
  ['Shell Beach Cafe', 'Coffee'],
  ['MUSEUM CAFE', 'Coffee'],
  ['ISLAND RENT A CAR', 'Travel'],
  ['CHURCH STREET DENTAL', 'Health'],
])('of two clues in %s, the better gives %s', (text, category) => {
  expect(paid(text).category).toBe(category)
})

test.each(['THREE HORSESHOES', 'Orange Tree', 'Martin Costa', 'Tim de Jong', 'MS J SMITH', 'BRENT ROAD', 'ライオンズ'])(
  '%s only resembles something that we know',
  (text) => expect(paid(text).category).toBeUndefined(),
)

describe('a payee’s key', () => {
  test.each([
    [['AMZN MKTP UK*U8RWS2JDY', 'AMAZON.CO.UK*FV97X4UEH', 'AMZNMKTPLACE*U8EHQGFST AMAZON.CO.UK', 'Amazon']],
    [['SUMUP *BLUE DOOR CAFE 4411 LONDON', 'SQ *BLUE DOOR CAFE LONDON GBR', 'Blue Door Café ON 22 SEP']],
  ])('is shared by %j', (texts) => {
    expect(new Set(texts.map((text) => paid(text).payeeKey)).size).toBe(1)
  })

  test('keeps a shop apart from its fuel, bank and cash machine', () => {
    const texts = ['TESCO STORES 6412', 'TESCO PFS 3021', 'TESCO BANK 5186', 'TESCO ATM 0042']
    expect(new Set(texts.map((text) => paid(text).payeeKey)).size).toBe(4)
  })

  test('does not change with dates and numbers', () => {
    const sameKey = fc.property(fc.integer({ min: 100 }), fc.integer({ min: 1, max: 28 }), (number, day) => {
      expect(paid(`CARTE X${number} ${day}/03 LE PETIT ZINC ${number} PARIS`).payeeKey).toBe('lepetitzinc')
    })
    fc.assert(sameKey, { seed: 1 })
  })
})

test('any text is described, and money never changes direction', () => {
  const text = fc.string({ unit: 'binary' })
  const row = fc.record({ text, memo: text, type: text, direction: fc.constantFrom('in', 'out'), isCard: fc.boolean() })
  const kinds = { out: ['spending', 'transfer'], in: ['refund', 'income', 'transfer'] }
  fc.assert(
    fc.property(row, (cells) => kinds[cells.direction].includes(describeRow(cells).kind)),
    { seed: 1 },
  )
  expect(paid('123456')).toMatchObject({ payee: '', payeeKey: '' })
  expect(paid('a'.repeat(1_000_000)).payee).toHaveLength(600)
})

describe('a file’s own category', () => {
  test.each([
    ['eating_out', 'Eating out'],
    ['Bills & Utilities', 'Bills'],
    ['Mortgage & Rent', 'Housing'],
    ['Medien & Elektronik', 'Shopping'],
    ['Food & Dining:Groceries', 'Groceries'],
    ['Merchandise & Supplies-Groceries', 'Groceries'],
    ['餐饮美食', 'Eating out'],
    ['5411', 'Groceries'],
    ['MCC 3246', 'Travel'],
    ['General', undefined],
    ['Home', undefined],
    ['5999', undefined],
    ['', undefined],
  ])('%s means %s', (cell, category) => expect(translateCategory(cell)).toBe(category))

  test('may be one of ours, in any case', () => {
    expect(builtInCategories.map((name) => translateCategory(name.toUpperCase()))).toEqual(builtInCategories)
  })
})

test('the credit names the brands’ authors and licence', () => {
  expect(brandsCredit.text).toMatch(/name-suggestion-index contributors, BSD 3-Clause/)
})
