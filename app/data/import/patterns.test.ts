import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'

const months = ['07', '08', '09', '10', '11', '12']
const monthly = (day: number, text: string, amount: (i: number) => number) =>
  months.map((month, i) => `2026-${month}-${day},${text},${amount(i).toFixed(2)}`)
const shopping = Array.from({ length: 10 }, (_, n) => monthly(10 + n, 'LIDL', (i) => -31.07 - n - i)).flat()
const current = (...rows: string[]) => ['Account:,11112222', 'Date,Description,Amount', ...shopping, ...rows].join('\n')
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

test('the largest steady payment is Housing, unless a home is paid for already', async () => {
  const steady = monthly(25, 'ZORBLAX', (i) => -912.4 - i)
  expect(await outcome('ZORBLAX', current(...steady))).toBe('Housing')
  expect(await outcome('ZORBLAX', current(...steady, ...monthly(26, 'RENT', () => -800)))).toBe('spending')
})
