import { shiftDay } from '@va/contract/day'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { openLedger } from '../../../test/support/openLedger'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { deleteRecords } from '../ledger/records'
import { storeImport } from './storeImport'

const file =
  (heading: string) =>
  (...rows: string[]) =>
    [heading, ...rows].join('\n')
const plain = file('Date,Description,Amount')
const withBalance = file('Date,Description,Amount,Balance')
const withStatus = file('Date,Description,Amount,Status')
const fare = '14/12/2026,TFL,-2.80'
const withNotes = file('Date,Description,Amount,Notes')
const withCategory = file('Date,Description,Amount,Category')
const hire = withStatus('13/12/2026,TESCO,-9.00,Cleared', '14/12/2026,HERTZ,-200.00,Pending')
const afterHire = withStatus('13/12/2026,TESCO,-9.00,Cleared', '30/12/2026,BOOTS,-4.00,Cleared')
const ofx = (number: string, ...rows: [day: string, name: string, amount: string][]) =>
  `<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>GBP</CURDEF><BANKACCTFROM><ACCTID>${number}</ACCTID></BANKACCTFROM><BANKTRANLIST>${rows
    .map(
      ([day, name, amount], i) =>
        `<STMTTRN><TRNTYPE>DEBIT</TRNTYPE><DTPOSTED>202612${day}</DTPOSTED><TRNAMT>${amount}</TRNAMT><FITID>X${i}</FITID><NAME>${name}</NAME></STMTTRN>`,
    )
    .join('')}</BANKTRANLIST></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>`

/** Two files, and the amounts and the number of accounts that they must give. */
const cases: Record<string, [string, string, number[], number]> = {
  'one fare on two cards': [
    plain('13/12/2026,TESCO,-9.00', fare, '15/12/2026,BOOTS,-4.00'),
    plain(fare, '14/12/2026,ASOS,-7.00'),
    [280, 280, 400, 700, 900],
    2,
  ],
  'one fare on two cards with numbers': [
    ofx('11112222', ['14', 'TFL', '-2.80']),
    ofx('33334444', ['14', 'TFL', '-2.80']),
    [280, 280],
    2,
  ],
  'one fare at two banks': [plain(fare), file('Day,Merchant,Value')(fare), [280, 280], 2],
  'two fares with different balances': [withBalance(`${fare},97.20`), withBalance(`${fare},94.40`), [280, 280], 1],
  'an export made at noon': [
    plain('13/12/2026,TESCO,-9.00', fare),
    plain(fare, fare, '15/12/2026,BOOTS,-4.00'),
    [280, 280, 400, 900],
    1,
  ],
  'an overlap whose empty payees make another column the title': [
    file('Date,Payee,Reference,Amount')('13/12/2026,Tesco,Card 1,-9.00', '14/12/2026,Boots,Card 2,-4.00'),
    file('Date,Payee,Reference,Amount')(
      '14/12/2026,Boots,Card 2,-4.00',
      ...['15', '16', '17', '18'].map((day) => `${day}/12/2026,,Charge ${day},-1.00`),
    ),
    [100, 100, 100, 100, 400, 900],
    1,
  ],
  'an overlap whose open dates make another column the date': [
    file('Transaction Date,Value Date,Payee,Amount')(
      '13/12/2026,14/12/2026,Tesco,-9.00',
      '14/12/2026,16/12/2026,Boots,-4.00',
    ),
    file('Transaction Date,Value Date,Payee,Amount')(
      '14/12/2026,16/12/2026,Boots,-4.00',
      ',17/12/2026,Asos,-7.00',
      ',18/12/2026,Lidl,-1.00',
    ),
    [100, 400, 700, 900],
    1,
  ],
  'a pending row that clears with a tip': [
    withStatus('14/12/2026,DISHOOM,-40.00,Pending'),
    withStatus('15/12/2026,DISHOOM LONDON,-48.00,Cleared'),
    [4800],
    1,
  ],
  'a pump’s hold': [
    withStatus('13/12/2026,TESCO,-9.00,Cleared', '14/12/2026,SHELL,-1.00,Pending'),
    withStatus('13/12/2026,TESCO,-9.00,Cleared', '16/12/2026,SHELL,-61.00,Cleared'),
    [900, 6100],
    1,
  ],
  'a hold that is never paid': [hire, afterHire, [400, 900], 1],
  'a hold that may yet be paid': [hire, afterHire.replace('30/12', '16/12'), [400, 900, 20_000], 1],
  'a row dated "Pending"': [
    plain('Pending,DISHOOM,-40.00', fare, '13/12/2026,TESCO,-9.00'),
    plain('16/12/2026,DISHOOM,-48.00', fare, '13/12/2026,TESCO,-9.00'),
    [280, 900, 4800],
    1,
  ],
  'a column added in a spreadsheet': [
    plain(fare, fare, '15/12/2026,000123,-50.00'),
    withNotes(`${fare},Work`, `${fare},`, '15/12/2026,000123,-50.00,Plumber'),
    [280, 280, 5000],
    1,
  ],
  'notes written and changed between two exports': [
    withNotes('13/12/2026,TESCO,-9.00,', `${fare},Work`, '15/12/2026,BOOTS,-4.00,'),
    withNotes('13/12/2026,TESCO,-9.00,Milk', `${fare},Claimed`, '15/12/2026,BOOTS,-4.00,'),
    [280, 400, 900],
    1,
  ],
  'categories given between two exports': [
    withCategory('13/12/2026,ZORBLAX,-9.00,', `${fare},`),
    withCategory('13/12/2026,ZORBLAX,-9.00,Gifts', `${fare},Transport`),
    [280, 900],
    1,
  ],
  'a new pending fare after a cleared one': [
    withStatus(`${fare},Cleared`),
    withStatus(`${fare},Cleared`, `${fare},Pending`),
    [280, 280],
    1,
  ],
  'the same month in two formats': [
    plain('13/12/2026,TESCO STORES 2041,-9.00', fare, fare),
    ofx('11112222', ['14', 'TESCO STORES', '-9.00'], ['15', 'TFL', '-2.80'], ['15', 'TFL', '-2.80']),
    [280, 280, 900],
    1,
  ],
  'ids that start again in each file': [
    ofx('11112222', ['14', 'TESCO', '-9.00']),
    ofx('11112222', ['15', 'BOOTS', '-4.00']),
    [400, 900],
    1,
  ],
  'the same columns and nothing else': [plain(fare), plain('20/12/2026,BOOTS,-4.00'), [280, 400], 2],
}

test.for(Object.entries(cases))('%s, in either order and twice over', async ([, [a, b, amounts, accounts]]) => {
  for (const files of [
    [a, b],
    [b, a],
  ]) {
    const device = await openLedger()
    for (const each of [...files, ...files]) await device.take(each)
    expect((await device.all()).map(({ amount }) => amount).sort((x, y) => x - y)).toEqual(amounts)
    expect(await device.ledger.accounts()).toHaveLength(accounts)
  }
})

test('a doubtful account is a question, and the answer brings its columns, dates and currency', async () => {
  const device = await openLedger()
  const statement = file('Date,Name,Memo,Amount')
  const first = statement('03/04/2026,Card,Tesco,-9.00', '03/05/2026,Card,Boots,-4.00')
  await device.take(first, { dateOrder: 'monthFirst', currency: 'CHF', columns: { title: 2, note: null } })
  expect((await device.preview(first)).records).toEqual([])

  const next = statement('05/06/2026,Card,Lidl,-1.00')
  expect((await device.preview(next)).plan.accounts).toMatchObject([{ parts: [], isUnsure: true }])
  const [{ id }] = await device.ledger.accounts()
  expect((await device.preview(next, { accounts: { 0: id } })).records).toMatchObject([
    { accountId: id, title: 'Lidl', date: '2026-05-06', currency: 'CHF' },
  ])
  expect((await device.preview(first, { accounts: { 0: 'new' } })).records).toHaveLength(2)
})

test('one lunch abroad does not change the currency of a file that names none', async () => {
  const device = await openLedger()
  await device.log('Lunch', 1250, '2026-12-01', { currency: 'EUR' })
  expect((await device.preview(plain(fare))).records).toMatchObject([{ currency: 'GBP' }])
})

test('a row that was deleted or left out stays so, in any format, until it is put back', async () => {
  const device = await openLedger()
  const rows = ['13/12/2026,TESCO,-9.00', '13/12/2026,LIDL,-1.00', fare, '15/12/2026,BOOTS,-4.00']
  await device.take(plain(...rows), {}, { 5: { isTaken: false } })
  await device.records.remove((await device.find('TFL')).id)
  expect(JSON.stringify(await device.sql.query('SELECT * FROM tombstones'))).not.toMatch(/tfl|boots|2026-/i)
  const other = ofx('11112222', ['13', 'TESCO', '-9.00'], ['13', 'LIDL', '-1.00'], ['14', 'TFL', '-2.80'])
  expect((await device.preview(other)).records).toEqual([])

  const later = plain(...rows, '16/12/2026,ASOS,-7.00')
  expect((await device.preview(later)).skipped.deleted).toHaveLength(2)
  const imported = await device.take(later, {}, { 4: { isTaken: true } })
  expect(imported.count).toBe(2)

  // Undo brings back the fare's tombstone, and leaves none of its own.
  await device.records.remove((await device.find('ASOS')).id)
  await imported.undo()
  expect((await device.preview(later)).records).toMatchObject([{ title: 'ASOS' }])
})

test('a deleted row stays deleted when its note changes, and its twin is still imported', async () => {
  const device = await openLedger()
  const others = ['12/12/2026,LIDL,-1.00,', '13/12/2026,TESCO,-9.00,']
  await device.take(withNotes(...others, `${fare},Work`))
  await device.records.remove((await device.find('TFL')).id)
  expect((await device.preview(withNotes(...others, `${fare},Claimed`))).records).toEqual([])
  const twins = withNotes(...others, `${fare},Home`, `${fare},Work`)
  expect((await device.preview(twins)).records).toMatchObject([{ body: 'Home' }])
})

test('Undo brings back a hold that an import removed', async () => {
  const { take, lines } = await openLedger()
  await take(hire)
  const before = await lines()
  await (await take(afterHire)).undo()
  expect(await lines()).toEqual(before)
})

test('a double tap stores a preview once', async () => {
  const device = await openLedger()
  await device.take(plain(fare))
  const preview = await device.preview(plain(fare, '15/12/2026,BOOTS,-4.00'), {}, { 2: { isTaken: true } })
  const taps = await Promise.all([1, 2].map(() => storeImport(preview, { stores: device, ports: device.ports })))
  expect(taps.map(({ count }) => count)).toEqual([2, 0])
})

const movement = fc.constantFrom(
  ['TFL TRAVEL CH', -280],
  ['PRET A MANGER 212', -340],
  ['ZORBLAX LTD', -4000],
  ['ZORBLAX LTD', 1500],
  ['ASOS.COM REFUND', 2500],
  ['FPO J DOE', -10_000],
  ['TFR TO SAVINGS', -5000],
  ['BGC ACME SALARY', 200_000],
)
const otherAccount = file('Posted,Details,Money out,Money in')(
  ...[3, 12, 21].map((day) => `${shiftDay('2026-03-01', day)},FPI J DOE,,100.00`),
  '2026-03-25,LIDL,5.00,',
)

test('any cutting of a statement into overlapping files, in any order, gives the same ledger', async () => {
  const [whole, cut] = [await openLedger(), await openLedger()]
  await fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({
          rows: fc.array(movement, { minLength: 1, maxLength: 3 }),
          isCut: fc.boolean(),
          overlap: fc.integer({ min: 1, max: 3 }),
          turn: fc.nat(),
        }),
        { minLength: 3, maxLength: 9 },
      ),
      fc.boolean(),
      fc.nat(),
      async (days, hasBalance, otherTurn) => {
        let balance = 1_000_000
        const written = days.map(({ rows }, i) =>
          rows.map(([text, pence]) => {
            const sum = (Math.abs(pence) / 100).toFixed(2)
            const cells = [shiftDay('2026-03-01', 3 * i), text, ...(pence < 0 ? [sum, ''] : ['', sum])]
            return [...cells, ...(hasBalance ? [((balance += pence) / 100).toFixed(2)] : [])].join()
          }),
        )
        const statement = file(`Date,Description,Paid out,Paid in${hasBalance ? ',Balance' : ''}`)
        const starts = days.flatMap(({ isCut }, i) => (isCut || i === 0 ? i : []))
        const pieces = starts.map((start, i) => ({
          turn: days[start].turn,
          text: statement(...written.slice(start, (starts[i + 1] ?? days.length) + days[start].overlap).flat()),
        }))

        for (const { database } of [whole, cut]) await database.write(['records'], (db) => deleteRecords(db, 'all'))
        for (const text of [statement(...written.flat()), otherAccount]) await whole.take(text)
        for (const { text } of [...pieces, { turn: otherTurn, text: otherAccount }].sort((a, b) => a.turn - b.turn))
          await cut.take(text)
        expect(await cut.lines()).toEqual(await whole.lines())
        expect(await cut.lines()).toHaveLength(written.flat().length + 4)
        expect(await cut.ledger.accounts()).toHaveLength(2)
      },
    ),
    propertyRuns(20),
  )
}, 120_000)

test('undoing the file that bridged two accounts parts them again', async () => {
  const device = await openLedger()
  const [a, b] = ['13/12/2026,TESCO,-9.00', '20/12/2026,BOOTS,-4.00']
  for (const row of [a, b]) await device.take(plain(row))
  const state = async () => [await device.ledger.accounts(), (await device.all()).map(({ accountId }) => accountId)]
  const before = await state()
  const bridge = await device.take(plain(a, fare, b))
  expect(await device.ledger.accounts()).toHaveLength(1)
  await bridge.undo()
  expect(await state()).toEqual(before)
})
