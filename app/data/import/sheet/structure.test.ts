import { expect, test } from 'vitest'
import { statementOf } from '../../../../test/support/statementOf'

const read = async (file: string) => (await statementOf(file, { locale: 'en-GB', currencies: ['EUR'] })).lines
const tea = '2026-10-14 out 3.00 EUR Tea'

test.each([
  '14 octombrie 2026',
  '14. října 2026',
  '2026. október 14.',
  '14/10/2569',
  '115/10/14',
  'R8.10.14',
  '令和8年10月14日',
])('reads the date %s', async (date) => {
  expect(await read(`Date;Payee;Amount\n${date};Tea;-3.00`)).toEqual([tea])
})

test('a Hijri date gives way to the one beside it', async () => {
  expect(await read('Date;Date;Payee;Amount\n1448/05/03;2026/10/14;Tea;-3.00')).toEqual([tea])
})

test('dates with no year take it from the period above them, also across New Year', async () => {
  const table = "Date,Payee,Amount\n'28/12,Tea,-3.00\n'02/01,Bus,-2.00"
  expect(await read(`Period,15/12/2025 - 14/01/2026\n${table}`)).toEqual([
    '2025-12-28 out 3.00 EUR Tea',
    '2026-01-02 out 2.00 EUR Bus',
  ])
  expect(await read(table)).toEqual([])
})

test('the lines under a transaction name its payee and the other account', async () => {
  const { rows, skipped } = await statementOf(`Date,Details,Debit,Credit
    2026-10-14,Card purchase,3.00,
    ,Card: **** 4411,,
    ,Terminal: Tea,,
    2026-10-15,Transfer,40.00,
    ,Beneficiary: Ana Pop,,
    ,To account: RO49AAAA1B31007593840000,,
    ,Details: piano,,`)
  expect(rows).toMatchObject([
    { payee: 'Tea', memo: 'Card purchase' },
    { payee: 'Ana Pop', memo: 'Transfer | piano', counterpartyAccount: 'RO49AAAA1B31007593840000' },
  ])
  expect(skipped).toEqual({})
})

test('a line with no label is the payee only under titles that repeat', async () => {
  const payees = async (...pairs: string[][]) => {
    const rows = pairs.map(([title, below]) => `2026-10-14,${title},-3.00\n,${below},`)
    return (await statementOf(['Date,Details,Amount', ...rows].join('\n'))).rows.map(({ payee }) => payee)
  }
  expect(await payees(['Purchase', 'Bakery'], ['Purchase', 'Kiosk'])).toEqual(['Bakery', 'Kiosk'])
  expect(await payees(['Bakery', 'Leeds'], ['Kiosk', 'York'])).toEqual(['Bakery', 'Kiosk'])
})

test('reads transactions that are written as labelled lines', async () => {
  const entry = 'Date: 14/10/2026\nDescription: Tea\nAmount: -3.00\nBalance: 1,200.00\n'
  expect(await read(`From: 01/10/2026 to 31/10/2026\n\n${entry}\n${entry}`)).toEqual([tea, tea])
})

test('a text with an unquoted comma is joined again, unless a piece may be part of the amount', async () => {
  const rows = ['Tea,-3.00', 'Tea,-3.00', 'Tea,-3.00', 'Paid, thanks,9.00', 'Sofa, red,1,234.00']
  expect(await read(['Date,Payee,Amount', ...rows.map((row) => `2026-10-14,${row}`)].join('\n'))).toEqual([
    tea,
    tea,
    tea,
    '2026-10-14 in 9.00 EUR Paid, thanks',
  ])
})

test('of an amount given twice, the billed one counts', async () => {
  expect(
    await read(`Date;Payee;Sum A;Currency A;Sum B;Currency B
      2026-10-14;Tea;-3.00;EUR;-3.00;EUR
      2026-10-15;Books;-11.00;USD;-10.00;EUR`),
  ).toEqual([tea, '2026-10-15 out 10.00 EUR Books'])
})

test('a currency that goes with the shop’s amount is not the billed one’s, but tells the account’s', async () => {
  expect(
    await read(`Date;Payee;Currency;Utl. belopp;Belopp
      2026-10-14;Tea;SEK;0;-30.00
      2026-10-14;Bus;SEK;0;-20.00
      2026-10-15;Books;USD;11.00;-100.00`),
  ).toEqual(['2026-10-14 out 30.00 SEK Tea', '2026-10-14 out 20.00 SEK Bus', '2026-10-15 out 100.00 SEK Books'])
})

test('a row with no date is of the day above only if the balance moves by it', async () => {
  const rows = ['2026-10-14,Tea,-3.00,97.00', ',Tea,-3.00,94.00', ',All,-6.00,94.00']
  expect(await read(['Date,Payee,Amount,Balance', ...rows].join('\n'))).toEqual([tea, tea])
})

test.each([
  ['a date in three columns', 'Year,Month,Day,Payee,Amount\n2026,10,14,Tea,-3.00'],
  ['a delimiter of three characters', 'Date~|~Payee~|~Amount\n14/10/2026~|~Tea~|~-3.00'],
])('reads %s', async (_, file) => {
  expect(await read(file)).toEqual([tea])
})

test('a card’s refund in the first of two unnamed columns does not turn its purchases into income', async () => {
  const { rows, asks } = await statementOf(
    '2026-10-14,Ikea,,30.00\n2026-10-15,Zara,-9.00,\n2026-10-16,Bus,,2.00\n2026-10-17,Tea,,3.00',
  )
  expect(rows.map(({ direction }) => direction)).toEqual(['out', 'in', 'out', 'out'])
  expect(asks).toContain('amount')
})

test('titles that all tell a direction are still the titles', async () => {
  expect(await read('Date,Description,Amount\n2026-10-14,Purchase Tea,-3.00')).toEqual([
    '2026-10-14 out 3.00 EUR Purchase Tea',
  ])
})

test('a line of balances in place of a header is no transaction', async () => {
  const rows = '14-10-2026;Tea;-3.00\n'.repeat(4)
  expect(await read(`2026-10-31;Ann Lee;900.00\n${rows}`)).toEqual([tea, tea, tea, tea])
})

test.each([
  ['a bare last row', '2026-10-31;900.00'],
  ['a turnover', '2026-10-31;-12.00;Turnover;;'],
  ['a balance in spaced letters', '2026-10-31;900.00;S A L D O;;'],
])('%s is no transaction', async (_, last) => {
  expect(await read(`${'2026-10-14;-3.00;Tea;;\n'.repeat(4)}${last}`)).toEqual([tea, tea, tea, tea])
})

test.each([
  ['a column of cheques and debits', 'Fecha;Detalle;Cheque o Cargo;Abono\n2026-10-14;Tea;3;0\n2026-10-15;Job;0;90'],
  [
    'a payee under an account’s name',
    'Date;Details;Beneficiary account name;Amount\n2026-10-14;Leeds;Tea;-3.00\n2026-10-15;May;Job;90.00',
  ],
  [
    'a cardholder beside the shop',
    'Date;Description;Beneficiary or CardHolder;Amount\n2026-10-14;Tea;Ann Lee;-3.00\n2026-10-15;Job;Ann Lee;90.00',
  ],
  ['From and To', 'Date;Note;From;To;Amount\n2026-10-14;thanks;Ann;Tea;-3.00\n2026-10-15;for May;Job;Ann;90.00'],
  [
    'a refund that a wallet counts as neither side',
    '交易时间;交易对方;收/支;金额;交易状态\n2026-10-14;Tea;支出;3.00;交易成功\n2026-10-15;Job;不计收支;90.00;退款成功',
  ],
])('reads %s', async (_, file) => {
  expect(await read(file)).toEqual([tea, '2026-10-15 in 90.00 EUR Job'])
})

test('numbered texts are no titles, and titles are no marks of direction', async () => {
  const shops = ['Tea', 'Bus', 'Tea', 'Bus', 'Tea']
  const numbered = shops.map((shop, i) => `2026-10-14;${shop};Transaction no. 44${i};-3.00`)
  expect((await read(['Date;Text 1;Text 2;Amount', ...numbered].join('\n')))[0]).toBe(tea)
  expect(await read('2026-10-14;-3.00;Purchase at Tea\n2026-10-15;9.00;Sent by Ann')).toEqual([
    '2026-10-14 out 3.00 EUR Purchase at Tea',
    '2026-10-15 in 9.00 EUR Sent by Ann',
  ])
})

test('amounts padded with zeros are read only where they cannot be cents', async () => {
  const file = (currency: string) => `Fecha;Detalle;Cargo;Abono;Docto. Nro.;Moneda
    2026-10-14;Tea;+0000003100;+0000000000;00000000;${currency}
    2026-10-15;Job;+0000000000;+0000900000;00000000;${currency}`
  expect(await read(file('CLP'))).toEqual(['2026-10-14 out 3100 CLP Tea', '2026-10-15 in 900000 CLP Job'])
  expect(await read(file('EUR'))).toEqual([])
})
