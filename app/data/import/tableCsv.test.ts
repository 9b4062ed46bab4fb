import { expect, test } from 'vitest'
import { openRecords, today } from '../../../test/support/openRecords'
import { readWholeTable } from '../query/readSpending'
import { tableCsv } from './tableCsv'

const linesOf = (...table: Parameters<typeof tableCsv>) =>
  new TextDecoder()
    .decode(tableCsv(...table))
    .trimEnd()
    .split('\r\n')

test('a formula stays text, in a heading too, and a signed figure stays a figure', () => {
  const rows = [
    ['=1+1', '-12.50'],
    ['@SUM(A1)', '+3%'],
    ['-2+3', 'a;=b'],
    ['Say "hi"', 'a,b'],
  ]
  expect(linesOf(['=A1', 'B'], rows)).toEqual([
    `"'=A1",B`,
    `"'=1+1",-12.50`,
    `"'@SUM(A1)",+3%`,
    `"'-2+3","a;=b"`,
    `"Say ""hi""","a,b"`,
  ])
})

test("a filled table's amounts add up, and the user's words are kept as text", () => {
  const rows = [
    ['0042', '1,154.20 GBP'],
    ['Shoes (refund)', '-30.00 GBP'],
  ]
  expect(linesOf(['Title', 'Amount'], rows, 'GBP')).toEqual([
    'Title,Amount (GBP)',
    "'0042,1154.20",
    'Shoes (refund),-30.00',
  ])
})

test('a table with more records than a screen holds is read whole, in its own currency', async () => {
  const { show, stores } = await openRecords([...Array.from({ length: 5001 }, () => ({})), { currency: 'GBP' }])
  const [euros, pounds] = await show({ table: [], spending: 'all' })
  const read = (table: typeof euros) =>
    stores.database.read(async (db) =>
      table?.type === 'table' ? readWholeTable(db, table.props.spending!, table.coverage!, today) : 'no table',
    )
  expect(await read(pounds)).toBeUndefined()
  expect(await read(euros)).toMatchObject({ rows: { length: 5001 }, hasChanged: false })
  await stores.records.remove('r0')
  expect(await read(euros)).toMatchObject({ rows: { length: 5000 }, hasChanged: true })
})
