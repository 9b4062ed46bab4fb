import fc from 'fast-check'
import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { deleteRecords } from '../ledger/records'

const months = ['07', '08', '09', '10', '11', '12']
const monthly = (day: number, text: string, amount: (i: number) => number) =>
  months.map((month, i) => `2026-${month}-${day},${text},${amount(i).toFixed(2)}`)
const shopping = Array.from({ length: 10 }, (_, n) => monthly(10 + n, 'LIDL', (i) => -31.07 - n - i)).flat()
const wages = monthly(27, 'ACME SALARY', () => 3100.5)
const current = (...rows: string[]) =>
  ['Account:,11112222', 'Date,Description,Amount', ...shopping, ...wages, ...rows].join('\n')
const other = (rows: string[]) =>
  ['Account:,33334444', 'Date,Details,Paid in,Paid out', '2026-12-01,ALDI,,4.00', ...rows.map((row) => `${row},`)].join(
    '\n',
  )

/** What became of the rows that hold a word. */
async function outcome(word: string, ...files: string[]) {
  const { take, all } = await openLedger()
  for (const file of files) await take(file)
  const rows = (await all()).filter(({ bankText }) => bankText.includes(word))
  return [...new Set(rows.map(({ kind, category }) => category ?? kind))].sort().join()
}

test('a round sum to the account’s holder is a transfer, and one to a relative is not', async () => {
  const file = `Account holder:,Jane Quux\n${current('2026-12-20,MRS J QUUX,-200.00', '2026-12-21,PETER QUUX,-50.00')}`
  expect([await outcome('J QUUX', file), await outcome('PETER', file)]).toEqual(['transfer', 'spending'])
})

test('a holder’s initial fits nobody else, once their full name is known', async () => {
  const file = `Account holder:,Jane Quux\nCardholder:,J Quux\n${current('2026-12-20,TO JULIAN QUUX,-200.00')}`
  expect(await outcome('JULIAN', file)).toBe('spending')
})

test('differing sums that move in step are transfers in any words and order, and one sum each month is not', async () => {
  const files = (sum) => [current(...monthly(20, 'ZORBLAX', (i) => -sum(i))), other(monthly(21, 'VREEM', sum))]
  const differing = files((i) => 310.17 + 13 * i)
  expect(await outcome('ZORBLAX', ...differing)).toBe('transfer')
  expect(await outcome('VREEM', ...differing.toReversed())).toBe('transfer')
  expect(await outcome('ZORBLAX', ...files(() => 40))).toBe('spending')
})

test('a monthly transfer is one also in the months that the other file lacks', async () => {
  const paid = current(...monthly(20, 'FPO A QUUX', () => -50))
  expect(await outcome('QUUX', other(monthly(20, 'FPI A QUUX', () => 50).slice(-2)), paid)).toBe('transfer')
})

test('a round standing payment is savings only if it comes back more than once', async () => {
  const rows = [...monthly(20, 'A QUUX', () => -50), '2026-09-02,A QUUX,120.00']
  expect(await outcome('QUUX', current(...rows))).toBe('income,spending')
  expect(await outcome('QUUX', current(...rows, '2026-11-05,A QUUX,85.00'))).toBe('transfer')
})

test('the very sum back from a payee is a refund, unless the rows name nobody', async () => {
  const both = (text: string) => current(`2026-12-02,${text},-83.20`, `2026-12-22,${text},83.20`)
  expect(await outcome('QUUX', both('TRANSFER QUUX'))).toBe('refund,spending')
  expect(await outcome('TRANSFER', both('TRANSFER'))).toBe('income,spending')
})

test('what goes back to the bare account that money came from is a transfer too', async () => {
  const rows = ['2026-12-02,Transfer from 20-45-77 12345678,80.00', '2026-12-20,Transfer to 20-45-77 12345678,-41.50']
  expect(await outcome('12345678', current(...rows))).toBe('transfer')
})

test('a shop that no list knows refunds a regular customer, and an employer repays expenses as income', async () => {
  const shop = [...monthly(20, 'ZORBLAX LEEDS', (i) => -21.3 - 9 * i), '2026-07-02,ZORBLAX LEEDS,83.20']
  const { take, all } = await openLedger()
  await take(current(...shop, '2026-12-03,ACME REFUND,61.40'))
  expect((await all()).slice(-2).map(({ kind }) => kind)).toEqual(['refund', 'income'])
})

test('the largest steady payment is Housing, unless a home is paid for already', async () => {
  const steady = monthly(25, 'ZORBLAX', (i) => -912.4 - i)
  expect(await outcome('ZORBLAX', current(...steady))).toBe('Housing')
  expect(await outcome('ZORBLAX', current(...steady, ...monthly(26, 'RENT', () => -800)))).toBe('spending')
})

test('rent that is sent by hand is Housing, though its days and sums vary', async () => {
  const days = ['07-08', '07-31', '09-14', '09-29', '11-09', '12-02']
  const sent = days.map((day, i) => `2026-${day},FPO P QUUX,-${800 + 47 * i}.00`)
  expect(await outcome('QUUX', current(...sent))).toBe('Housing')
})

const rent = monthly(26, 'RENT', () => -800)

test('a large monthly sum that nothing explains is childcare only beside a child benefit', async () => {
  const rows = [...rent, ...monthly(20, 'DD ZORBLAX', () => -478)]
  expect(await outcome('ZORBLAX', current(...rows))).toBe('spending')
  expect(await outcome('ZORBLAX', current(...rows, '2026-12-09,KINDERGELD,259.00'))).toBe('Education')
})

test('a smaller one at one price is childcare too, unless it is a direct debit', async () => {
  const family = (text: string) => current(...rent, ...monthly(20, text, () => -148), '2026-12-09,KINDERGELD,259.00')
  expect(await outcome('ZORBLAX', family('ZORBLAX'))).toBe('Education')
  expect(await outcome('ZORBLAX', family('DD ZORBLAX'))).toBe('Bills')
})

test('a modest sum that differs each month is a bill', async () => {
  expect(await outcome('ZORBLAX', current(...rent, ...monthly(20, 'ZORBLAX', (i) => -61.2 - 17 * i)))).toBe('Bills')
})

test('a doubtful name or word gives way to the rent, and a doubtful shop to one small price', async () => {
  expect(await outcome('FINSERV', current(...monthly(20, 'DD QUUX FINSERV', () => -912.4)))).toBe('Housing')
  expect(await outcome('APPLE', current(...monthly(20, 'APPLE STORE', () => -2.99)))).toBe('Subscriptions')
  expect(await outcome('APPLE', current('2026-12-20,APPLE STORE,-799.00'))).toBe('Shopping')
})

test('a landlord who sounds like a shop is found by the rent, whatever the cleaner and the gardener cost', async () => {
  const help = ['A QUUX CLEANER', 'B QUUX GARDENER'].flatMap((text) => monthly(21, text, () => -300))
  const paid = monthly(20, 'OLD BREWERY ZORBLAX', () => -950)
  expect(await outcome('ZORBLAX', current(...paid, ...help))).toBe('Housing')
  expect(await outcome('ZORBLAX', current(...paid, ...rent))).toBe('Eating out')
})

test('"Other" in someone’s own list stays, also for a firm that we know', async () => {
  expect(await outcome('Tesco', 'Date,Title,Amount,Category\n2026-10-14,Tesco,12.00,Other')).toBe('Other')
})

test('a bank’s "OTHER" hides no pattern', async () => {
  const rows = [...wages, ...monthly(25, 'ZORBLAX', () => -912.4)].map((row) => `${row},OTHER,DEB`)
  expect(await outcome('ZORBLAX', ['Date,Description,Amount,Categories,Type', ...rows].join('\n'))).toBe('Housing')
})

test.for<[string, (i: number) => number, string]>([
  ['TRANSFER TO 062000 12345678', () => -300, 'transfer'],
  ['TRANSFER TO PETER QUUX', () => -300, 'spending'],
  ['CHECK 1042', () => -300, 'spending'],
  ['DD QUUX ASSET MANAGEMENT', () => -150, 'transfer'],
  ['DD QUUX BANK', () => -200, 'transfer'],
  ['DD QUUX BANK', (i) => -310.17 - 97 * i, 'transfer'],
  ['DD QUUX BANK', () => -287.43, 'spending'],
  ['DD QUUX BANK LOAN', () => -200, 'Bills'],
  ['DD ZORBLAX', (i) => -61.2 - 7 * i, 'Bills'],
  ['DD OAKMONT CC', () => -278.4, 'spending'],
  ['DD LEEDS CC', () => -180, 'Bills'],
  ['DD QUUX WILDLIFE FUND', () => -20, 'Giving'],
  ['CUSTOMER TRANSFER DR.', () => -200, 'transfer'],
  ['Fast overførsel Madkonto', () => -200, 'transfer'],
  ['BONIFICO A GENTILI', () => -200, 'spending'],
  ['ADDEBITO SDD POSTE VITA', () => -150, 'transfer'],
  ['ADDEBITO SDD POSTE VITA', () => -25, 'Bills'],
  ['PRLV SEPA PREDICA', () => -50, 'transfer'],
  ['PRLV SEPA PREDICA PREVOYANCE', () => -50, 'Bills'],
  ['Transfer from 20-45-77 12345678', () => 150, 'transfer'],
  ['Transfer from 20-45-77 12345678', () => 2890.44, 'income'],
  ['RECARGA DE TARJETA ZORBLAX', () => -50, 'spending'],
  ['ZORBLAX', () => -8.99, 'Subscriptions'],
  ['TESCO STORES', () => 1890.44, 'income'],
])('each month, %s is read by its sums: case %#', async ([text, amount, expected]) => {
  expect(await outcome(text, current(...rent, ...monthly(20, text, amount)))).toBe(expected)
})

test.for([
  ['a title with no label', 'Jane Ann Müller\n', [], 'MUELLER JANE'],
  ['a joint account', 'Kontoinhaber:,Jane und Max Quux\n', [], 'Jane Quux'],
  ['her wages', '', ['2026-12-01,INITECH PAYROLL 0042 JANE QUUX,900.00'], 'QUUX JANE'],
] as const)('the holder is known from %s', async ([, head, rows, payee]) => {
  expect(await outcome(payee, head + current(...rows, `2026-12-20,${payee},-237.18`))).toBe('transfer')
})

test('the preview asks about an unexplained standing sum, and the answer holds for later months', async () => {
  const { preview, take, all } = await openLedger()
  const file = current(...rent, ...monthly(20, 'SO R QUUX', () => -300))
  const [asked, ...others] = (await preview(file)).doubtful
  expect([asked.length, others]).toEqual([6, []])
  const answer = Object.fromEntries(asked.map(({ source }) => [source.number, { kind: 'transfer' as const }]))
  expect((await preview(file, {}, answer)).doubtful).toHaveLength(1)
  await take(file, {}, answer)
  await take(current('2027-01-20,SO R QUUX,-300.00'))
  expect((await all()).at(-1)).toMatchObject({ date: '2027-01-20', kind: 'transfer' })
})

test('the guesses depend on which rows there are, and not on the files that brought them or their order', async () => {
  const habits: [string, (month: number) => number][] = [
    ['ZORBLAX', () => -912.4],
    ['VREEM', () => -1200],
    ['RENT', () => -800],
    ['JANE QUUX', () => -250],
    ['A THRUM', (month) => (month % 4 === 3 ? 80 : -50)],
    ['DD WIBBLE BANK', (month) => (month < 4 ? -300 : -211.13 * month)],
    ['DD FROBNITZ', (month) => -40.1 - month],
    ['TESCO STORES', () => 1500.1],
  ]
  const month = fc.integer({ min: 0, max: 11 })
  const [whole, cut] = [await openLedger(), await openLedger()]
  const spans = fc.array(fc.tuple(month, month), { minLength: habits.length, maxLength: habits.length })
  const order = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 })
  const property = fc.asyncProperty(spans, order, async (spans, order) => {
    const year = Array.from({ length: 12 }, (_, i) =>
      [['ACME SALARY', () => 3100.5] as const, ...habits.filter((_, n) => (i - spans[n][0]) * (i - spans[n][1]) <= 0)]
        .map(([text, amount]) => `2026-${String(i + 1).padStart(2, '0')}-15,${text},${amount(i).toFixed(2)}`)
        .concat(`2026-${String(i + 1).padStart(2, '0')}-16,LIDL,-20.01`),
    )
    const file = (rows: string[][]) => ['Account:,11112222', 'Date,Description,Amount', ...rows.flat()].join('\n')
    const named = `Account holder:,Jane Quux\n${other([])}`
    const files = [...[0, 3, 6, 9].map((start) => file(year.slice(start, start + 3))), named]
    for (const { database } of [whole, cut]) await database.write(['records'], (db) => deleteRecords(db, 'all'))
    for (const text of [named, file(year)]) await whole.take(text)
    for (const i of order) await cut.take(files[i])
    expect(await cut.lines()).toEqual(await whole.lines())
  })
  await fc.assert(property, propertyRuns(12))
}, 60_000)
