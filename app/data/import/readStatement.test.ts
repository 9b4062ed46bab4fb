import fc from 'fast-check'
import Papa from 'papaparse'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { statementOf, workbookOf } from '../../../test/support/statementOf'
import { titleKeys } from './readStatement'

// The files are model-written, in the styles of banks, cards and wallets.

const files: Record<string, [file: string, ...rows: string[]]> = {
  'a card’s month with more credits than purchases': [
    `Date,Description,Amount USD
     2026-03-14,NETFLIX.COM,15.49
     2026-03-15,NORDSTROM 0421,-89.00
     2026-03-20,DIRECTPAY FULL BALANCE,-640.00`,
    'out 15.49 USD NETFLIX.COM',
    'in 89.00 USD NORDSTROM 0421',
    'in 640.00 USD DIRECTPAY FULL BALANCE',
  ],
  'the account that pays that card': [
    `Date,Description,Amount USD
     2026-03-14,ACME PAYROLL,2000.00
     2026-03-15,NETFLIX.COM,-15.49
     2026-03-20,DISCOVER DIRECTPAY FULL BALANCE,-640.00`,
    'in 2000.00 USD ACME PAYROLL',
    'out 15.49 USD NETFLIX.COM',
    'out 640.00 USD DISCOVER DIRECTPAY FULL BALANCE',
  ],
  'a card that only its title gives away': [
    'Kreditkarte;4111 **** 1111\nDatum;Text;Betrag €\n14.03.2026;Huber;12,00\n15.03.2026;Maier;8,00\n16.03.2026;Huber;-2,00',
    'out 12.00 EUR Huber',
    'out 8.00 EUR Maier',
    'in 2.00 EUR Huber',
  ],
  'an account with more income than payments': [
    'Date,Name,Amount €\n2026-03-14,Ann,500\n2026-03-15,Ben,500\n2026-03-16,Cem,500\n2026-03-17,IKEA,-80',
    'in 500.00 EUR Ann',
    'in 500.00 EUR Ben',
    'in 500.00 EUR Cem',
    'out 80.00 EUR IKEA',
  ],
  'ways to pay in the type column': [
    'Date,Shop,Type,Amount\n2026-03-14,Tea,Debit card,£3\n2026-03-15,Shoes,Credit card,£40',
    'out 3.00 GBP Tea',
    'out 40.00 GBP Shoes',
  ],
  'a wallet’s neutral and closed rows': [
    `交易时间,交易分类,交易对方,商品说明,收/支,金额(CNY),交易状态,交易订单号
     2026-03-14 12:00:00,餐饮美食,面馆,牛肉面,支出,28.00,交易成功,2026031422001
     2026-03-15 12:00:00,转账红包,小王,红包,收入,100.00,交易成功,2026031522001
     2026-03-16 12:00:00,投资理财,余额宝,转入,不计收支,500.00,交易成功,2026031622001
     2026-03-17 12:00:00,日用百货,超市,纸巾,支出,19.90,交易关闭,2026031722001`,
    'out 28.00 CNY 面馆',
    'in 100.00 CNY 小王',
    'neutral 500.00 CNY 余额宝',
  ],
  'the shop under "Action"': [
    'Run Date,Action,Description,Type,Amount (USD)\n03/14/2026,DEBIT CARD PURCHASE KROGER,No Description,Cash,-20.00',
    'out 20.00 USD DEBIT CARD PURCHASE KROGER',
  ],
  'the shop under "Name", beside item names': [
    'Date,Name,Gross USD,Item Title\n2026-03-14,Etsy,-9,A mug with a blue handle\n2026-03-15,Etsy,-4,Three postcards\n2026-03-16,,-2,Postage',
    'out 9.00 USD Etsy',
    'out 4.00 USD Etsy',
    'out 2.00 USD Postage',
  ],
  'a card with no header, whose purchases raise the balance': [
    '2026-03-14,LOBLAWS,£30.00,,130.00\n2026-03-15,ZORBLAX,£5.00,,135.00\n2026-03-16,PAYMENT - THANK YOU,,£100.00,35.00',
    'out 30.00 GBP LOBLAWS',
    'out 5.00 GBP ZORBLAX',
    'in 100.00 GBP PAYMENT - THANK YOU',
  ],
  dirhams: ['Date,Shop,Amount\n2026-03-14,Karak,د.إ 3.25', 'out 3.25 AED Karak'],
  rupiahs: ['Tanggal;Keterangan;Jumlah\n14/03/2026;Sewa;-Rp 4.500.000', 'out 4500000.00 IDR Sewa'],
  dinars: ['Date,Shop,Amount,Currency\n2026-03-14,Souk,-4.375,KWD', 'out 4.375 KWD Souk'],
  'a fee titled "Balance", and a real balance': [
    'Date,Text,Amount €\n2026-03-13,Balance,900.00\n2026-03-14,Tea,-3.00\n2026-03-15,Bus,-2.00\n2026-03-16,Balance,-4.50',
    'out 3.00 EUR Tea',
    'out 2.00 EUR Bus',
    'out 4.50 EUR Balance',
  ],
  'a reversal in each of two columns': [
    'Date,Text,Debit €,Credit €\n2026-03-13,Tea,3,\n2026-03-14,Tea,-3,\n2026-03-15,Ann,,9\n2026-03-16,Ann,,-9',
    'out 3.00 EUR Tea',
    'in 3.00 EUR Tea',
    'in 9.00 EUR Ann',
    'out 9.00 EUR Ann',
  ],
}

test.each(Object.entries(files))('reads %s, with no question', async (_, [file, ...rows]) => {
  const { lines, asks } = await statementOf(file)
  expect({ rows: lines.map((line) => line.slice(11)), asks }).toEqual({ rows, asks: '' })
})

test('a row keeps its details, and an id that repeats is none', async () => {
  const { rows, accounts } = await statementOf(
    `Transaction ID,Account number,Date,Payee,Payee IBAN,Reference,Type,Category,Status,Amount €,Balance
     a1,NL01 BANK 0001,2026-03-14,Landlord,DE02 1234 5678,Flat 4,Standing order,Rent,Cleared,-900.00,-20.50
     b2,NL01 BANK 0001,2026-03-15,Diner,,,Card,,Pending,-40.00,
     b2,NL01 BANK 0001,2026-03-15,Diner,,,Card,,Cleared,-48.00,0.00`,
  )
  expect(rows.map(({ bankId }) => bankId)).toEqual(['a1', undefined, undefined])
  expect(accounts).toEqual([{ number: 'NL01BANK0001', currency: 'EUR', isCard: false }])
  expect(rows).toMatchObject([
    {
      bankId: 'a1',
      text: 'Landlord · Flat 4',
      type: 'Standing order',
      category: 'Rent',
      counterpartyAccount: 'DE0212345678',
      balance: -2050,
    },
    { isPending: true, balance: undefined },
    { isPending: false, balance: 0 },
  ])
})

test('a file holds several cards in a column, or several accounts under titles', async () => {
  const cards = await statementOf(
    'Date,Card No.,Text,Amount\n14/12/2026,XXXX-1234,TFL,£2.80\n14/12/2026,XXXX-9876,TFL,£2.80',
  )
  expect(cards.rows.map(({ account }) => account.number)).toEqual(['*1234', '*9876'])
  const titled = await statementOf(
    `Konto:;Giro DE02 1234 5678
     Datum;Text;Betrag €
     14.03.2026;Markt;-5,00
     Kreditkarte;4111 **** 1111
     Datum;Text;Betrag €
     15.03.2026;Kino;-9,00`,
  )
  expect(titled.accounts).toEqual([
    { number: 'DE0212345678', name: 'Giro', currency: 'EUR', isCard: false },
    { number: '4111*1111', currency: 'EUR', isCard: true },
  ])
})

test('a fingerprint outlasts other chosen columns and line numbers, and tells equal fares apart', async () => {
  const file = (first: number, ...rows: string[]) =>
    ['Pos,Date,Booked,Payee,Memo,Amount,Balance', ...rows.map((row, i) => `${first + i},${row}`)].join('\n')
  const fare = (balance: string) => `14/12/2026,15/12/2026,TFL,Bus,-2.80,${balance}`
  const one = await statementOf(file(1, fare('97.20')))
  const later = file(1, '13/12/2026,13/12/2026,,Tea,-3.00,100.00', fare('97.20'), fare('94.40'), fare('94.40'))
  const { fingerprints } = await statementOf(later, { choices: { columns: { date: 2, title: 4 } } })
  expect(fingerprints[1]).toBe(one.fingerprints[0])
  expect(new Set(fingerprints).size).toBe(4)
})

test('an account’s habits answer what its next file leaves open, and give way to what it shows', async () => {
  const choices = {
    dateOrder: 'dayFirst',
    outflow: { sign: '' },
    currency: 'CHF',
    decimalMark: ',',
    columns: { title: 2 },
  } as const
  const first = await statementOf('Date;Shop;Note;Amount\n03/04/2026;Souk;Dates;1.250', { choices })
  const habits = JSON.parse(JSON.stringify(first.habits))
  expect(await statementOf('Note;Date;Shop;Amount\nFigs;05/06/2026;Souk;-2.000', { habits })).toMatchObject({
    asks: '',
    lines: ['2026-06-05 in 2000.00 CHF Figs'],
  })
  const { lines } = await statementOf('Date;Shop;Note;Amount\n05/26/2026;Souk;Figs;2.50 €', { habits })
  expect(lines).toEqual(['2026-05-26 out 2.50 EUR Figs'])
})

test('a row gives the key that an import without accounts made from any of its texts', async () => {
  const { sheet, rows } = await statementOf(`Date,Payee,Memo,Amount${'\n2026-03-14,A,B,-1.25 KWD'.repeat(2)}`)
  const keys = (nth: number) => [0xe8b7be43, 0x71beeff9].map((crc) => `2026-03-14/125KWD/${crc.toString(36)}/${nth}`)
  expect(rows.map(titleKeys(sheet))).toEqual([keys(1), keys(2)])
})

const payments = fc.array(
  fc.record({
    day: fc.integer({ min: 13, max: 28 }),
    payee: fc.constantFrom('Café Müller', 'Marks & Spencer', 'Pier, 39', 'The "Anchor"; bar', 'TFL 0042'),
    cents: fc.integer({ min: 1, max: 99_999_999 }),
    isOut: fc.boolean(),
  }),
  { minLength: 1, maxLength: 12 },
)

const savings = fc.record({
  format: fc.constantFrom('utf8', 'utf16le', 'xlsx'),
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n'),
  quotes: fc.boolean(),
  date: fc.constantFrom('2026-03-D', 'D/03/2026', '3/D/2026', 'D.03.2026', 'D Mar 2026 00:00'),
  locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  firstLine: fc.integer({ min: 1, max: 500 }),
})

test('however a statement is saved, it gives the same rows and fingerprints', async () => {
  const header = ['No', 'Date', 'Payee', 'Paid out (EUR)', 'Paid in (EUR)']
  await fc.assert(
    fc.asyncProperty(payments, savings, savings, async (rows, ...ways) => {
      const [one, other] = await Promise.all(
        ways.map(({ format, date, locale, order, firstLine, ...dialect }) => {
          const table = rows.map(({ day, payee, cents, isOut }, i) => {
            const units = cents / 100
            const amount = format === 'xlsx' ? units : units.toLocaleString(locale, { minimumFractionDigits: 2 })
            const when = format === 'xlsx' ? new Date(Date.UTC(2026, 2, day)) : date.replace('D', String(day))
            return [firstLine + i, when, payee, isOut ? amount : '', isOut ? '' : amount]
          })
          const cells = [header, ...table].map((row) => order.map((place) => row[place]!))
          return statementOf(
            format === 'xlsx' ? workbookOf(cells) : Buffer.from(`\uFEFF${Papa.unparse(cells, dialect)}`, format),
          )
        }),
      )
      const lines = rows.map(
        ({ day, payee, cents, isOut }) =>
          `2026-03-${day} ${isOut ? 'out' : 'in'} ${(cents / 100).toFixed(2)} EUR ${payee}`,
      )
      expect([one!.lines, other!.lines]).toEqual([lines, lines])
      expect(one!.fingerprints).toEqual(other!.fingerprints)
      expect(new Set(one!.fingerprints).size).toBe(rows.length)
    }),
    propertyRuns(60),
  )
})
