import { formatAmount, toAmount } from '@va/contract/money'
import { expect, test } from 'vitest'
import { statementOf } from '../../../test/support/statementOf'
import type { ImportChoices } from './statement'

// The files are model-written, in the styles of banks, cards and expense apps.

/** The money that went out, what is asked, and the numbers of all other rows. */
async function read(content: string | Uint8Array, choices: ImportChoices = {}) {
  const { rows, skipped, asks } = await statementOf(content, { choices })
  const out = rows.filter(({ direction }) => direction === 'out')
  const income = rows.filter(({ direction }) => direction === 'in').map(({ source }) => source)
  const totalIn = (currency: string) => {
    const amounts = out.flatMap((row) => (row.currency === currency ? row.amount : []))
    return `${amounts.length} for ${formatAmount(toAmount(amounts.reduce((a, b) => a + b, 0)), currency)}`
  }
  return {
    found: [...new Set(out.map(({ currency }) => currency))].map(totalIn).join(', '),
    first: out[0] && `${out[0].date} ${out[0].payee}`,
    asks,
    skips: Object.entries({ ...skipped, ...(income[0] && { income }) })
      .sort(([, a], [, b]) => a[0]!.number - b[0]!.number)
      .map(([reason, rows]) => `${reason} ${rows.map(({ number }) => number)}`)
      .join('; '),
  }
}

const files: Record<string, [string | Uint8Array, Partial<Awaited<ReturnType<typeof read>>>]> = {
  'title rows with a dated balance, and whole amounts among decimal commas': [
    `"Girokonto";"DE02 1234 5678"
     ""
     "Kontostand vom";"31.03.2026";"4.101,38 €"
     "Buchungsdatum";"Wertstellung";"Status";"Zahlungspflichtige*r";"Zahlungsempfänger*in";"Umsatztyp";"Betrag (€)"
     "04.03.26";"05.03.26";"Gebucht";"Mia Roth";"Hausverwaltung";"Ausgang";"-1.250"
     "03.03.26";"03.03.26";"Gebucht";"Werk AG";"Mia Roth";"Eingang";"2.400"
     "02.03.26";"02.03.26";"Gebucht";"Mia Roth";"Bäckerei";"Ausgang";"-3,5"`,
    { found: '2 for 1,253.50 EUR', first: '2026-03-04 Hausverwaltung', skips: 'summary 1,3; income 6' },
  ],
  'a balance before the amount, each with its currency': [
    `Buchung;Valuta;Auftraggeber/Empfänger;Buchungstext;Saldo;Währung;Betrag;Währung
     16.03.2026;16.03.2026;Kiosk;Lastschrift;-120,50;EUR;-20,50;EUR`,
    { found: '1 for 20.50 EUR', first: '2026-03-16 Kiosk' },
  ],
  'an overdrawn balance first and no header, told apart by arithmetic': [
    `2026-03-16,Books,-£145.00,-£25.00
     2026-03-15,Refund,-£120.00,£10.00
     2026-03-14,Shoes,-£130.00,-£30.00`,
    { found: '2 for 55.00 GBP' },
  ],
  'two columns that nothing tells apart': [
    '2026-03-16,Books,£25.00,£145.00',
    { found: '1 for 25.00 GBP', asks: 'amount' },
  ],
  'a flag column and compact dates': [
    `"Datum";"Naam / Omschrijving";"Rekening";"Code";"Af Bij";"Bedrag (EUR)";"Saldo na mutatie"
     "20260304";"Bakker";"NL01BANK0001";"BA";"Af";"4,20";"995,80"
     "20260303";"Werkgever";"NL01BANK0001";"OV";"Bij";"900,00";"1000,00"`,
    { found: '1 for 4.20 EUR', first: '2026-03-04 Bakker' },
  ],
  'a flag in a language that no word list has': [
    `Tarehe,Maelezo,Kiasi,Aina
     2026-03-02,Duka la mkate,KES 120.00,Toa
     2026-03-03,Mshahara,KES 9000.00,Weka
     2026-03-04,Nauli ya basi,KES 80.00,Toa`,
    { asks: 'outflow', first: '2026-03-02 Duka la mkate' },
  ],
  'unsigned amounts whose direction only the balance shows': [
    `Date,Details,Amount,Balance
     2026-03-01,Opening balance,,€100.00
     2026-03-02,Bakery,€4.00,€96.00
     2026-03-03,Ann,€50.00,€146.00
     2026-03-04,Bus,€2.50,€143.50`,
    { found: '2 for 6.50 EUR' },
  ],
  'a summary table above the transactions': [
    `Description,,Summary Amt.
     Beginning balance as of 03/01/2026,,"1,000.00"
     Total debits,,"-64.10"

     Date,Description,Amount,Running Bal.
     03/01/2026,Beginning balance as of 03/01/2026,,"1,000.00"
     03/02/2026,"GROCER","-54.10","945.90"
     03/17/2026,"PARKING","-10.00","935.90"`,
    { found: '2 for 64.10 USD', first: '2026-03-02 GROCER', asks: 'currency' },
  ],
  'a card whose purchases are positive': [
    `Date,Description,Card Member,Account #,Amount
     03/14/2026,DINER,A LEE,-41007,18.20
     03/15/2026,AUTOPAY PAYMENT - THANK YOU,A LEE,-41007,-500.00
     03/16/2026,FUEL,A LEE,-41007,40.00`,
    { found: '2 for 58.20 USD', asks: 'currency' },
  ],
  'a card whose purchases are negative, with types': [
    `Transaction Date,Post Date,Description,Category,Type,Amount,Memo
     03/14/2026,03/16/2026,DINER,Food & Drink,Sale,-18.20,
     03/15/2026,03/15/2026,Payment Thank You,,Payment,500.00,
     03/16/2026,03/17/2026,SHOES,Shopping,Return,40.00,`,
    { found: '1 for 18.20 USD', first: '2026-03-14 DINER', asks: 'currency' },
  ],
  'mostly positive amounts and no hint': [
    `Date,Name,Amount (EUR)
     2026-03-01,Ann,10.00
     2026-03-02,Ben,20.00
     2026-03-03,Cem,-5.00`,
    { found: '2 for 30.00 EUR', asks: 'outflow' },
  ],
  'several currencies, fees, and a payment that was reverted': [
    `Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance
     CARD_PAYMENT,Current,2026-03-01 23:10:02,2026-03-02 09:00:00,Ramen,-1200,0,JPY,COMPLETED,8800
     TOPUP,Current,2026-03-02 10:00:00,2026-03-02 10:00:01,Top-up,100.00,0.00,EUR,COMPLETED,100.00
     CARD_PAYMENT,Current,2026-03-03 10:00:00,,Hotel,-80.00,0.00,EUR,REVERTED,
     EXCHANGE,Current,2026-03-04 10:00:00,2026-03-04 10:00:00,Coins,-0.50,0.00,BTC,COMPLETED,0
     CARD_PAYMENT,Current,2026-03-05 10:00:00,2026-03-06 10:00:00,Tram,-3.10,0.00,EUR,COMPLETED,96.90`,
    {
      found: '1 for 1,200 JPY, 1 for 3.10 EUR',
      first: '2026-03-01 Ramen',
      skips: 'income 3; failed 4; bad_currency 5',
    },
  ],
  'a foreign amount before the billed one': [
    `Date,Merchant,Original amount,Currency,Rate,Amount
     14 Mar 2026,Taverna,-20.00,EUR,0.85,-£17.00
     15 Mar 2026,Grocer,-5.00,GBP,1.00,-£5.00`,
    { found: '2 for 22.00 GBP' },
  ],
  'lakhs, zeros in the unused column, and rules of stars': [
    `Currency: INR
     Date,Narration,Chq./Ref.No.,Value Dt,Withdrawal Amt.,Deposit Amt.,Closing Balance
     ********,********,********,********,********,********,********
     14/03/26,UPI-TEA STALL,0000412345,14/03/26,40.00,0.00,"2,49,960.00"
     15/03/26,NEFT-EMPLOYER,0000412346,15/03/26,0.00,"50,000.00","2,99,960.00"
     16/03/26,JEWELLER,0000412347,16/03/26,"1,20,000.00",0.00,"1,79,960.00"`,
    { found: '2 for 120,040.00 INR', first: '2026-03-14 UPI-TEA STALL' },
  ],
  'CR and DR after the amount': [
    `Date,Particulars,Amount
     14-Mar-26,Salary,"₹5,000.00 Cr"
     15-Mar-26,Interest,₹12.00 Cr
     16-Mar-26,Chemist,₹250.00 Dr`,
    { found: '1 for 250.00 INR' },
  ],
  'CR on the repayment only': ['14/03/2026,Cafe,£4.00\n15/03/2026,Direct debit,£90.00CR', { found: '1 for 4.00 GBP' }],
  'parentheses, a trailing minus, a true minus and an exponent': [
    `Date,Payee,Amount (USD)
     "March 3rd, 2026",Rent,"($1,200.00)"
     "Mar 4, 2026 6:15 PM",Taxi,12.00-
     Thu Mar 05 10:00:00 UTC 2026,Tea,−3.5000
     2026-03-06T23:30:00-08:00,Desk,-1.255E+02`,
    { found: '4 for 1,341.00 USD', skips: '' },
  ],
  'a sep= line, apostrophes for thousands and guarded cells': [
    `sep=|
     Datum|Text|Belastung CHF|Gutschrift CHF
     ="14.03.2026"|Miete|1'850.00|
     15.03.2026|Kiosk|5.–|`,
    { found: '2 for 1,855.00 CHF', skips: '' },
  ],
  'French month names, spaces in numbers and negative debits': [
    `Date;Libellé;Débit euros;Crédit euros
     3 févr. 2026;"CARTE\nBOULANGERIE";-1 204,50;
     4 août 2026;VIREMENT;;+900,00
     ;Total;-1 204,50;900,00`,
    { found: '1 for 1,204.50 EUR', first: '2026-02-03 CARTE BOULANGERIE', skips: 'income 3; summary 4' },
  ],
  'a petrol station called Total, and a dated total that adds up': [
    `Date,Description,Amount EUR
     2026-03-01,Opening balance,-300.00
     2026-03-02,Bakery,-4.00
     2026-03-03,TOTAL,-60.00
     2026-03-31,Total,-64.00`,
    { found: '2 for 64.00 EUR', skips: 'summary 2,5' },
  ],
  'yen with thousands marks': [
    `日付,摘要,お引出し（円）,お預入れ（円）,残高（円）
     2026年3月2日,コンビニ,"1,200",,"98,800"
     2026年3月3日,給与,,"250,000","348,800"`,
    { found: '1 for 1,200 JPY', first: '2026-03-02 コンビニ' },
  ],
  'a two-digit year first': [
    '26-03-14;Bageri;-45,00 SEK\n26-03-27;Buss;-39,00 SEK',
    { first: '2026-03-14 Bageri', asks: 'dateOrder' },
  ],
  'a budget app with outflow and inflow': [
    `"Account","Flag","Date","Payee","Category Group","Category","Memo","Outflow","Inflow","Cleared"
     "Cash","","14/03/2026","Market","Everyday","Food","",€12.00,€0.00,"Cleared"
     "Cash","","15/03/2026","Employer","Inflow","Ready","",€0.00,€900.00,"Cleared"`,
    { found: '1 for 12.00 EUR', first: '2026-03-14 Market' },
  ],
  'shared expenses, with a signed share for each person': [
    `Date,Description,Category,Cost,Currency,Ann,Ben
     2026-03-02,Dinner,Dining out,60.00,EUR,30.00,-30.00
     2026-03-03,Taxi,Taxi,18.00,EUR,-9.00,9.00

     2026-03-31,Total balance, , ,EUR,21.00,-21.00`,
    { found: '2 for 78.00 EUR' },
  ],
  'a shopping list with quantities and unit prices': [
    `No,Date,Item,Qty,Price,Total
     1,2026-03-02,Milk,2,€1.10,€2.20
     2,2026-03-02,Eggs,3,€3.00,€9.00`,
    { found: '2 for 11.20 EUR', asks: 'amount' },
  ],
  'day numbers from a spreadsheet': [
    'Date,Item,Cost (£)\n46083,Tea,3\n46084,Bus,2',
    { found: '2 for 5.00 GBP', first: '2026-03-02 Tea' },
  ],
  'unsigned amounts with income as a category': [
    'Date,Title,Category,Amount\n2026-03-02,Tea,Food,€3\n2026-03-03,Acme,Income,€900\n2026-03-04,Bus,Travel,€2',
    { found: '2 for 5.00 EUR', asks: 'outflow' },
  ],
  'amounts that by chance differ by the balance': [
    '14/03/2026,-€5.00,Shop,+945.00\n13/03/2026,-€50.00,Gas,+950.00\n12/03/2026,+€900.00,Ann,+1000.00',
    { found: '2 for 55.00 EUR' },
  ],
  'whole amounts beside a balance that does not add up': [
    '2026-03-14,Tea,5,€945.10\n2026-03-19,Bus,50,€700.25',
    { asks: 'amount' },
  ],
  'a column for each currency': [
    'Date,Description,CAD$,USD$\n3/14/2026,Tea,-5.00,\n3/15/2026,Jam,-2.00,\n3/16/2026,Book,,-50.00',
    { found: '2 for 7.00 CAD, 1 for 50.00 USD' },
  ],
  'amounts in cents': [
    'date,description,amount_cents,currency\n2026-03-14,Lunch,1250,EUR\n2026-03-15,Bag,5,EUR',
    { found: '2 for 12.55 EUR' },
  ],
  'an opening balance named outside the title column': [
    'Tag;Empfänger;Vorgang;Umsatz €;\n14.03.2026;Markt;Karte;5,00;S\n13.03.2026;Werk;Lohn;900,00;H\n01.03.2026;;Anfangssaldo;100,00;S',
    { found: '1 for 5.00 EUR' },
  ],
  'unquoted commas after the amount, and before it': [
    'Date,Payee,Amount EUR,Memo\n2026-03-14,Gas,5.00,March, estimated\n2026-03-15,Pier, 39,8.00,Lunch\n2026-03-16,Tea,1.00,\n2026-03-17,Tea,1.00,\n2026-03-18,Tea,1.00,',
    { found: '4 for 8.00 EUR', skips: 'misaligned 3' },
  ],
  'whole lines in quotes': [
    '"Date,Name,Amount"\n"2026-03-14,""Bus, red"",-£5.00"',
    { found: '1 for 5.00 GBP', first: '2026-03-14 Bus, red' },
  ],
  'only income': ['Date,Details,Debit,Credit,Currency\n2026-03-02,Pay,,900.00,EUR', { found: '', skips: 'income 2' }],
  'unreadable debits beside readable credits': [
    'Date,Details,Debit,Credit,Currency\n2026-03-02,Pay,,900.00,EUR\n2026-03-03,Rent,#####,,EUR',
    { found: '', skips: 'income 2; bad_amount 3' },
  ],
  'a balance and no amount': ['Date,Details,Balance\n2026-03-02,Tea,900.00\n2026-03-03,Bus,897.00', { found: '' }],
  'amounts that no record can hold': [
    `Date,Title,Amount,Currency
     2026-03-02,House,-1000000.01,EUR
     2026-03-02,Car,-1000000.00,EUR
     2026-03-03,Dates,-4.375,EUR
     2026-02-30,Tea,-3.00,EUR
     2026-03-04,Nothing,0.00,EUR
     2026-03-05,Sofa,-1,234.56,EUR`,
    { found: '1 for 1,000,000.00 EUR', skips: 'too_large 2; too_precise 4; bad_date 5; no_amount 6; misaligned 7' },
  ],
  'a lone mark before three digits': [
    'Date;Item;Cost\n2026-03-02;Sofa;1.250 €',
    { found: '1 for 1,250.00 EUR', asks: 'decimalMark' },
  ],
  'a wallet that lists the hold beside the payment, and a bill that is not yet due': [
    `Date,Name,Type,Status,Currency,Gross
     2026-03-17,Books,General Authorization,Pending,USD,-25.99
     2026-03-18,Books,Express Checkout Payment,Completed,USD,-25.99
     2026-03-18,Books,General Authorization,Completed,USD,-25.99
     2026-03-19,Gym,Pre-authorized debit,Completed,USD,-10.00
     2026-04-15,Insurer,Bill payment,Scheduled,USD,-120.00`,
    { found: '2 for 35.99 USD', skips: 'held 2,4,6' },
  ],
  'a second account whose table has other columns': [
    `Datum;Valuta;Text;Umsatz in EUR;Saldo
     02.03.2026;02.03.2026;Markt;-20,00;80,00
     03.03.2026;03.03.2026;Kiosk;-30,00;50,00

     Kreditkarte
     Datum;Text;Umsatz in EUR;Saldo;Referenz
     04.03.2026;Musik;-12,50;-412,50;A1`,
    { found: '3 for 62.50 EUR', skips: 'summary 5,6' },
  ],
  'a list with no signs and a salary in it': [
    'Date,Item,Amount\n2026-03-14,Rent,£900\n2026-03-15,Salary,£2500\n2026-03-15,Food,£52.10',
    { found: '2 for 952.10 GBP', asks: 'outflow', skips: 'income 3' },
  ],
  'income and expenses under titles of their own': [
    `Income 2026
     Date,Item,Amount
     2026-03-13,Acme,£2500
     Expenses 2026
     Date,Item,Amount
     2026-03-14,Rent,£1000
     2026-03-15,Food,£50`,
    { found: '2 for 1,050.00 GBP', skips: 'summary 1,4,5; income 3' },
  ],
  'a balance that only rises, as that of savings or of a card': [
    'Date,Item,Amount,Balance\n2026-01-14,Interest,£1.20,£1001.20\n2026-02-14,From Ann,£100.00,£1101.20',
    { asks: 'outflow' },
  ],
  'descriptions that repeat the type column': [
    `Description,Date,Type,Amount (USD)
     Withdrawal from Phones,2026-03-20,Debit,90
     Deposit from Acme,2026-03-15,Credit,1000`,
    { found: '1 for 90.00 USD', first: '2026-03-20 Withdrawal from Phones' },
  ],
  'an expense app with a wallet, a converted amount and a short word for expenses': [
    `Date,Wallet,Income/Expense,Amount,Currency,Converted amount,Currency,Note
     2026-03-14,Cash,Exp.,4.5,EUR,3.9,GBP,Lunch
     2026-03-15,Cash,Income,200,EUR,172,GBP,`,
    { found: '1 for 4.50 EUR', first: '2026-03-14 Lunch' },
  ],
  'a budget and a price per litre beside the cost': [
    'Date,Budget,Price per litre,Cost\n2026-03-14,£60.00,£1.45,£58.73',
    { found: '1 for 58.73 GBP' },
  ],
  'a column for each person': [
    'Date,What,Ann,Ben\n2026-03-14,Food,£45.50,£5.00\n2026-03-15,Fuel,,£20.00\n2026-03-16,Pub,£10.00,',
    { asks: 'amount' },
  ],
  'stray quotes': [
    `Date,Title,Amount (GBP)
     2026-03-02,"Joe's" diner,-5.00
     2026-03-03,"Unclosed,-6.00
     2026-03-04,12" pizza,-7.00`,
    { found: '3 for 18.00 GBP' },
  ],
  'spaces after the commas, before quotes': [
    'Date, Title, Amount\n2026-03-02, "Ann, Ben", "-1,50 €"',
    { found: '1 for 1.50 EUR', first: '2026-03-02 Ann, Ben' },
  ],
  'spaces after the commas, except before quotes': [
    'Date, Account, Title, Amount\n2026-03-02, 12345, Tea,"-1,50 €"',
    { found: '1 for 1.50 EUR' },
  ],
  'mixed line ends': [
    'Date,Title,Cost\r\n2026-03-02,Tea,"€1"\r\n2026-03-03,Bus,€2\n2026-03-04,Jam,€3',
    { found: '3 for 6.00 EUR' },
  ],
  'UTF-16 with tabs': [
    Buffer.from('\uFEFFДата\tОписание\tСумма\r\n14.03.2026\tАптека\t-350,00 ₽\r\n', 'utf16le'),
    { found: '1 for 350.00 RUB', first: '2026-03-14 Аптека' },
  ],
  'a Windows encoding': [
    Buffer.from('Datum;Empfänger;Betrag\n14.03.2026;Bäckerei Müller;-3,50 \x80\n', 'latin1'),
    { found: '1 for 3.50 EUR', first: '2026-03-14 Bäckerei Müller' },
  ],
  'UTF-8 with a single sign among English words': [
    'Date,Description,Amount\n2026-03-14,The rent for the month and the interest on it to the station in the north,£3.50',
    { found: '1 for 3.50 GBP' },
  ],
}

test.each(Object.entries(files))('reads %s', async (_, [content, expected]) => {
  expect(await read(content)).toMatchObject({ asks: '', ...expected })
})

test('an answer or a chosen column replaces the guess', async () => {
  const file = 'Date;Shop;Note;Amount\n03/04/2026;Souk;Dates;1,250\n03/05/2026;Bank;Back;-2,000'
  expect((await read(file)).asks).toBe('dateOrder,outflow,currency,decimalMark')
  expect(
    await read(file, {
      dateOrder: 'dayFirst',
      outflow: { sign: '' },
      currency: 'KWD',
      decimalMark: ',',
      columns: { title: 2 },
    }),
  ).toMatchObject({ found: '1 for 1.250 KWD', first: '2026-04-03 Dates' })
})

test('fees in a column of their own count unless declined, also with no amount beside them', async () => {
  const file =
    'Date,Title,Amount,Fee\n2026-03-02,Plan,£0.00,7.99\n2026-03-03,Cash,-£200.00,4.00\n2026-03-04,Tea,-£3.00,0'
  expect(await read(file)).toMatchObject({ found: '3 for 214.99 GBP', asks: 'fee' })
  expect(await read(file, { columns: { fee: null } })).toMatchObject({ found: '2 for 203.00 GBP' })
  expect(await read(file.replace('Amount', 'Net amount'))).toMatchObject({ found: '2 for 203.00 GBP', asks: 'fee' })
})

test('of 300 rows, two with bad dates are listed, and the last row settles the order of day and month', async () => {
  const dates = Array.from(
    { length: 300 },
    (_, i) => ({ 9: 'soon', 99: '31/02/2026', 299: '04/13/2026' })[i] ?? '04/03/2026',
  )
  expect(await read(['Date,Title,Amount', ...dates.map((date) => `${date},Tea,-€1.00`)].join('\n'))).toEqual({
    found: '298 for 298.00 EUR',
    first: '2026-04-03 Tea',
    asks: '',
    skips: 'bad_date 11,101',
  })
})
