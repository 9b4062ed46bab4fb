import { dayOf } from '@va/contract/day'
import { format } from 'date-fns/format'
import fc from 'fast-check'
import Papa from 'papaparse'
import { expect, test, vi } from 'vitest'
import { anyRecords } from '../../../test/support/anyRecords'
import { madeUpSpending } from '../../../test/support/madeUpSpending'
import { openLedger } from '../../../test/support/openLedger'
import { pickedFile } from '../../../test/support/pickedFile'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { RefusedFile } from '../files/files'
import { UserRecord } from '../ledger/userRecord'
import { readSheet } from './sheet/sheet'

const empty = await openLedger()
const csv = (...rows: string[]) => ['Date,Title,Amount (EUR)', ...rows].join('\n')
const coffee = '2026-03-14,Coffee,-3.50'

test('a file again, or its overlap with another, adds nothing, while identical rows of one file all count', async () => {
  const device = await openLedger()
  const march = csv('2026-03-01,Rent,-900.00', coffee, coffee)
  expect((await device.take(march)).count).toBe(3)
  expect((await device.preview(march)).skipped.duplicate).toHaveLength(3)
  expect((await device.take(march, { columns: { title: null } })).count).toBe(0)

  const overlap = await device.take(
    `Datum;Text;Betrag\n${'14.03.2026; COFFEE ;-3,5 €\n'.repeat(3)}15.03.2026;Tee;-2,00 €`,
  )
  expect(overlap.count).toBe(2)
  await overlap.undo()
  expect((await device.all()).map(({ title }) => title)).toEqual(['Rent', 'Coffee', 'Coffee'])
})

test('a disk that fills part of the way through an import keeps none of it', async () => {
  const device = await openLedger(madeUpSpending(3, '2026-03-01', 9))
  const before = await device.all()
  const [[pageBytes]] = await device.sql.query('PRAGMA page_size')
  await device.sql.query(`PRAGMA max_page_count = ${(1.5 * 2 ** 20) / Number(pageBytes)}`)
  await expect(device.take(csv(...Array(6000).fill(coffee)))).rejects.toThrow()
  expect(await device.all()).toEqual(before)
  expect((await device.take(csv(...Array(500).fill(coffee)))).count).toBe(500)
})

test('an export imports back unchanged, once, and a spreadsheet finds no formula in it', () =>
  fc.assert(
    fc.asyncProperty(anyRecords, async (records) => {
      const [first, second] = [await openLedger(records), await openLedger()]
      const bytes = await first.exported()
      const cells = Papa.parse<string[]>(new TextDecoder().decode(bytes), {
        delimiter: ',',
        newline: '\r\n',
      }).data.flat()
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([])
      await second.take(bytes)
      expect(await second.all()).toEqual(records)
      expect((await first.preview(bytes)).records).toEqual([])
      await Promise.all([first.close(), second.close()])
    }),
    propertyRuns(40),
  ))

test('a note that looks like a table stays a note, and text that looks like a number stays text', async () => {
  const [at, ...purchases] = madeUpSpending(4, '2026-03-01', 9)
  const note = { ...at, kind: 'note', amount: undefined, currency: undefined, title: '0042' }
  const records = [...purchases, { ...note, body: '14/12/2026 | 82.5\n'.repeat(7) }]
  const bytes = await (await openLedger(records)).exported()
  expect(new TextDecoder().decode(bytes)).toContain(",'0042,")
  expect((await empty.preview(bytes)).records).toEqual(records)
})

test('an export may have more rows than a bank’s file', async () => {
  const heading = new TextDecoder().decode(await empty.exported())
  const sheet = await readSheet(pickedFile(heading + 'note,2026-03-14,A\r\n'.repeat(250_001)))
  expect(sheet.rows).toHaveLength(250_001)
})

test('long notes with line breaks survive being parsed in pieces', async () => {
  const records = madeUpSpending(60, '2026-03-01', 9).map((record) => ({ ...record, body: 'a "line",\n'.repeat(1500) }))
  expect((await empty.preview(await (await openLedger(records)).exported())).records).toEqual(records)
})

const movement = fc.record({
  day: fc.integer({ min: 0, max: 400 }).map((days) => new Date(2026, 0, 1 + days, 12)),
  title: fc.constantFrom('Café Nero', 'Smith, Jones; Co', 'The "Bell" Inn', '7-Eleven 2041', 'Bäckerei'),
  cents: fc.oneof(
    fc.integer({ min: 1, max: 500_000 }),
    fc.integer({ min: 1, max: 5000 }).map((whole) => whole * 100),
  ),
})
const style = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  dates: fc.constantFrom(
    'yyyy-MM-dd',
    'dd/MM/yyyy',
    'M/d/yyyy',
    'dd.MM.yy',
    'd MMM yy',
    'MMMM d, yyyy',
    'yyyyMMdd',
    'MM/dd/yy h:mm a',
  ),
  locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
  minimumFractionDigits: fc.constantFrom(0, 2),
  negative: fc.constantFrom('-#', '(#)', '#-', '-€#', '-# EUR', '# DR'),
  layout: fc.constantFrom('signed', 'pair', 'flag'),
  above: fc.constantFrom([], [['Statement'], ['Period', '2026-01-01'], []]),
  header: fc.constantFrom('known', 'unknown', 'none'),
  hasBalance: fc.boolean(),
})

test('however a statement is saved, it is read exactly, or the doubt is put as a question', () =>
  fc.assert(
    fc.asyncProperty(fc.array(movement, { minLength: 3, maxLength: 12 }), style, async (movements, style) => {
      const { locale, minimumFractionDigits, layout } = style
      const plain = (cents: number) => (cents / 100).toLocaleString(locale, { minimumFractionDigits })
      let balance = 9_000_000
      const rows = movements.map(({ day, title, cents }, i) => {
        const isIncome = i === 1
        const money = {
          signed: [isIncome ? plain(cents) : style.negative.replace('#', plain(cents))],
          pair: isIncome ? ['', plain(cents)] : [plain(cents), ''],
          flag: [plain(cents), isIncome ? 'Credit' : 'Debit'],
        }[layout]
        balance += isIncome ? cents : -cents
        return [format(day, style.dates), title, ...money, ...(style.hasBalance ? [plain(balance)] : [])]
      })
      const names = { signed: ['AMOUNT'], pair: ['Paid out', 'Paid in'], flag: [' amount ', 'Type'] }[layout]
      const known = ['Date', 'Details', ...names, ...(style.hasBalance ? ['Balance'] : [])]
      const header = { known: [known], unknown: [known.map((_, i) => `Safu ${'abcde'[i]}`)], none: [] }[style.header]
      const text = Papa.unparse([...style.above, ...header, ...rows], { ...style, header: false })

      const { decisions, amountOptions } = (await empty.preview(text)).plan.reading
      const { records } = await empty.preview(text, {
        dateOrder: decisions.dateOrder.options && (style.dates.startsWith('M') ? 'monthFirst' : 'dayFirst'),
        decimalMark: decisions.decimalMark.options && (plain(50).includes(',') ? ',' : '.'),
        columns: amountOptions && { amount: 2 },
      })
      expect(
        records.map(({ date, bankText, amount, direction }) => [date, bankText?.split(' · ')[0], amount, direction]),
        text,
      ).toEqual(movements.map(({ day, title, cents }, i) => [dayOf(day), title, cents, i === 1 ? 'in' : 'out']))
    }),
    propertyRuns(100),
  ))

const scraps = fc.constantFrom(
  ...',;\t"\n\r-+()€'.split(''),
  ',',
  '\n',
  '2026-03-14',
  '1/2/26',
  '3.50',
  '1,250',
  'Kind,Date,Title,Amount\n',
  'note',
  'CR',
)

test('any text is refused with a reason, or each of its rows is either a valid record or listed as skipped', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(scraps, scraps, fc.string({ unit: 'binary', maxLength: 3 })), { size: 'medium' }),
      async (parts) => {
        const text = parts.join('')
        const sheet = await readSheet(pickedFile(text)).catch((error) => void expect(error).toBeInstanceOf(RefusedFile))
        if (!sheet) return
        const { records, skipped } = await empty.preview(text)
        expect(records.length + Object.values(skipped).flat().length).toBe(sheet.rows.length + sheet.titleRows.length)
        for (const record of records) UserRecord.assert(JSON.parse(JSON.stringify(record)))
      },
    ),
    propertyRuns(100),
  ))

test('a bank’s file of 300 MB is refused by its first bytes', async () => {
  const read = vi.fn(pickedFile('Date,Title,Amount\n').read)
  await expect(readSheet({ name: 'file', size: 300 * 2 ** 20, read })).rejects.toThrow('64 MB')
  expect(read.mock.calls).toEqual([[100]])
})
