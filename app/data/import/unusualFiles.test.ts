import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'

async function linesOf(file: string | Uint8Array) {
  const { take, lines } = await openLedger()
  await take(file)
  return lines()
}

const days = [10, 11, 12, 13, 14, 15, 16, 17, 18, 19]

test('Greek capitals in Windows-1253 are told from Cyrillic by the headings', async () => {
  const greek = new TextDecoder('windows-1253').decode(Uint8Array.from({ length: 256 }, (_, byte) => byte))
  const file = [
    'Ημερομηνία;Αιτιολογία;Ποσό',
    ...days.map((day) => `2026-03-${day};ΜΕΤΑΦΟΡΑ ΣΕ ΛΟΓ.ΑΠΟΤΑΜΙΕΥΣΗΣ;-50,00`),
  ]
  const lines = await linesOf(Uint8Array.from(file.join('\n'), (letter) => greek.indexOf(letter)))
  expect(lines[0]).toMatch(/^03-10 transfer 50.00 .*Αποταμιευσης/)
})

test.for([
  ['letters', 'Q', 'Z', 'ZORBLAX'],
  ['words', 'menee', 'tulee', 'ACME SALARY'],
])('unknown %s for the direction are told apart by their rows', async ([, out, into, payer]) => {
  const rows = days.map((day) => `2026-03-${day},Shop ${day},${day}.50,${out}`)
  const lines = await linesOf(
    ['Date,Description,Amount,Side', ...rows, `2026-03-28,${payer},900.00,${into}`].join('\n'),
  )
  expect(lines.map((line) => line.split(' ')[1])).toEqual([...days.map(() => 'spending'), 'income'])
})

test('the payee is found under an unknown heading, where the first cell says only how the money moved', async () => {
  const rows = days.map((day) => `2026-03-${day},Pix enviado,${day}/03 10:30 Ana Quux,-${day}.50`)
  expect((await linesOf(['Data,Lançamento,Obs,Valor', ...rows].join('\n')))[0]).toBe('03-10 spending 10.50 Ana Quux')
})

test('totals that every row repeats are not its amount', async () => {
  const rows = days.map((day) => `2026-03-${day},Quux ${day},${day}.50,0.00,12345.67,23456.78`)
  const head = 'Date,Details,Debit,Credit,Total debit amount,Total credit amount'
  expect((await linesOf([head, ...rows, '2026-03-28,Quux,0.00,900.00,12345.67,23456.78'].join('\n')))[0]).toBe(
    '03-10 spending 10.50 Quux 10',
  )
})

test('a card’s purchases are spending, beside a balance of instalments that does not follow them', async () => {
  const rows = days.map((day) => `2026-03-${day},Quux,${day}.50,0.00`)
  const lines = await linesOf(
    ['Date,Details,Amount,Deferred balance', ...rows, '2026-03-28,Quux,-9.00,0.00'].join('\n'),
  )
  expect(lines[0]).toBe('03-10 spending 10.50 Quux')
})

test('a transfer goes by the column of its other party, which card payments leave empty', async () => {
  const rows = [...days, ...days].map(
    (day, i) => `2026-03-${day};ZORBLAX ${'ABCDEFGHIJKLMNOPQRST'[i]}VILLE MAIN STREET;;-${day}.50`,
  )
  const file = ['Data;Tytuł;Nadawca/Odbiorca;Kwota', ...rows, '2026-03-28;IKE 4182773;XTB S.A.;-400.00'].join('\n')
  expect((await linesOf(file)).at(-1)).toBe('03-28 transfer 400.00 XTB')
})

test('amounts that a stray comma pushed aside are no column of credits', async () => {
  const rows = days.map((day) => `2026-03-${day},LIDL,${day}.50`)
  const file = ['Date,Text,Amount', ...rows, '2026-03-20,PAID, THANKS,-700.00', '2026-03-21,LIDL,-4.00'].join('\n')
  const { preview } = await openLedger()
  const { plan, records } = await preview(file)
  expect([plan.reading.columns.credit, records.at(-1).kind]).toEqual([undefined, 'refund'])
})

test('a memo is read although most of its cells are numbers', async () => {
  const rows = days.map((day) => `2026-03-${day};-${day}.50;SHOP NUMBER ${day};2026.03.${day} 58684315${day}`)
  const lines = await linesOf([...rows, '2026-03-28;-300.00;Jane Quux;Savings'].join('\n'))
  expect(lines.at(-1)).toBe('03-28 transfer 300.00 Jane Quux')
})
