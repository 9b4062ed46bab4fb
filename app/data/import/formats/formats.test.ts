import fc from 'fast-check'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { randomBytes } from 'node:crypto'
import { expect, test } from 'vitest'
import { mutationsOf, propertyRuns } from '../../../../test/support/propertyRuns'
import { statementOf, workbookOf } from '../../../../test/support/statementOf'
import { RefusedFile } from '../../files/files'
import { readSheet } from '../sheet/sheet'
import { readWorkbook } from './xlsx'

// The files are model-written.

const ofx = `OFXHEADER:100
  <OFX><STMTRS><CURDEF>USD<BANKACCTFROM><BANKID>1<ACCTID>55501234<ACCTTYPE>CHECKING</BANKACCTFROM><BANKTRANLIST>
  <STMTTRN><TRNTYPE>POS<DTPOSTED>20260314233000[-8:PST]<TRNAMT>-1.250<FITID>1<NAME>B&amp;Q <3 &#233;<MEMO>
  </STMTTRN>
  <STMTTRN><TRNTYPE>XFER<DTPOSTED>20260315<TRNAMT>+200,5<FITID>2<MEMO>From savings
  <BANKACCTTO><ACCTID>55509999</BANKACCTTO></STMTTRN>
  <STMTTRN><DTPOSTED>soon<TRNAMT>-1.00<FITID>3</STMTTRN></BANKTRANLIST></STMTRS>
  <CCSTMTRS><CURDEF>USD</CURDEF><CCACCTFROM><ACCTID>XXXX4321</ACCTID></CCACCTFROM><BANKTRANLIST>
  <STMTTRN><DTPOSTED>20260316</DTPOSTED><TRNAMT>-11</TRNAMT><FITID>4</FITID><NAME><![CDATA[Tea & Co]]></NAME><MEMO/>
  <ORIGCURRENCY><CURSYM>EUR</CURSYM></ORIGCURRENCY></STMTTRN></BANKTRANLIST></CCSTMTRS></OFX>`

test('OFX: an account and a card, with tags closed, unclosed and empty', async () => {
  expect(await statementOf(ofx)).toMatchObject({
    asks: '',
    lines: [
      '2026-03-14 out 1.25 USD B&Q <3 é',
      '2026-03-15 in 200.50 USD From savings',
      '2026-03-16 out 11.00 USD Tea & Co',
    ],
    accounts: [
      { number: '55501234', isCard: false },
      { number: '*4321', isCard: true },
    ],
    rows: [{ bankId: '1', type: 'POS' }, { counterpartyAccount: '55509999' }, { bankId: '4' }],
    skipped: { bad_date: [{ number: 4 }] },
  })
})

const qif = `!Type:Cat|NFood|DMeals|^|!Account|NEveryday|TBank|^|!Type:Bank|D3/14' 6|T-1,200.00|PLandlord|LRent/Home|^
  D3/ 5'26|T-50.00|L[Gold]|^|!Account|NGold|^|!Type:CCard|D3/16/2026|T-9.00|PShop|SFood|$-4.00|SHome|$-5.00|^
  !Type:Invst|D3/17/2026|NBuy|T100.00|^`.replaceAll('|', '\r\n')

test('QIF: accounts, Quicken’s dates, a transfer and a split', async () => {
  expect(await statementOf(qif)).toMatchObject({
    asks: 'currency',
    lines: ['2006-03-14 out 1200.00 USD Landlord', '2026-03-05 out 50.00 USD Gold', '2026-03-16 out 9.00 USD Shop'],
    accounts: [
      { name: 'Everyday', isCard: false },
      { name: 'Gold', isCard: true },
    ],
    rows: [{ category: 'Rent' }, { type: 'Transfer', category: undefined }, {}],
  })
  const open = await statementOf('!Type:Bank\nD03/04/2026\nT5.00\nPAnn\n^')
  expect(open).toMatchObject({ asks: 'dateOrder,currency', rows: [{ direction: 'in' }] })
})

const payment = (amount: string, name: string) =>
  `<TxDtls><Amt Ccy="EUR">${amount}</Amt><RltdPties><Dbtr><Nm>Mia</Nm></Dbtr><Cdtr><Pty><Nm>${name}</Nm></Pty></Cdtr>
  <CdtrAcct><Id><IBAN>DE021234</IBAN></Id></CdtrAcct></RltdPties><RmtInf><Ustrd>0042</Ustrd></RmtInf></TxDtls>`
const entry = (amount: string, side: string, status: string, rest: string) =>
  `<Ntry><Amt Ccy="EUR">${amount}</Amt><CdtDbtInd>${side}</CdtDbtInd><Sts>${status}</Sts>
  <BookgDt><DtTm>2026-03-14T23:30:00-05:00</DtTm></BookgDt>${rest}</Ntry>`
const camt = `<?xml version="1.0"?><Document><BkToCstmrStmt><Stmt><Acct><Id><IBAN>CH930076</IBAN></Id></Acct>
  ${entry('30', 'DBIT', 'BOOK', `<AcctSvcrRef>r1</AcctSvcrRef><NtryDtls>${payment('10.5', 'Gas &amp; Co')}${payment('19.500', 'Water')}</NtryDtls>`)}
  ${entry('7.00', 'CRDT', '<Cd>PDNG</Cd>', `<NtryDtls>${payment('8.00', 'Me')}</NtryDtls>`)}
  </Stmt></BkToCstmrStmt></Document>`

test.each([camt, camt.replace(/<(\/?)(?=[A-Z])/g, '<$1ns2:')])(
  'CAMT.053 %#: a batch, and a pending credit',
  async (file) => {
    expect(await statementOf(file)).toMatchObject({
      asks: '',
      lines: ['2026-03-14 out 10.50 EUR Gas & Co', '2026-03-14 out 19.50 EUR Water', '2026-03-14 in 7.00 EUR Mia'],
      accounts: [{ number: 'CH930076', currency: 'EUR' }],
      rows: [
        { bankId: 'r1/1', note: '0042', counterpartyAccount: 'DE021234' },
        { bankId: 'r1/2' },
        { isPending: true },
      ],
    })
  },
)

const month = (...rows: (string | number | Date)[][]) => [['Date', 'Payee', 'Amount (EUR)'], ...rows]
const workbook = workbookOf(
  [['Read me']],
  month([new Date('2026-03-04T23:30Z'), 'Tea', -(0.1 + 0.2)], [new Date('2026-03-05'), 'Fuel', -1.459]),
  month([new Date('2026-04-03'), 'Rent', -1250]),
)

test('XLSX: a sheet for each month behind a cover, and numbers that are never taken for thousands', async () => {
  expect(await statementOf(workbook)).toMatchObject({
    asks: '',
    lines: ['2026-03-04 out 0.30 EUR Tea', '2026-04-03 out 1250.00 EUR Rent'],
    skipped: { too_precise: [{ number: 3 }] },
  })
})

test('XLSX: a sheet that is read in pieces keeps each row with its shared texts', async () => {
  const numbers = Array.from({ length: 6000 }, (_, i) => i + 1)
  const rows = numbers.map(
    (n) => `<row r="${n}"><c r="A${n}" t="s"><f>1</f><v>${6000 - n}</v></c><c r="B${n}"><v>${n}</v></c></row>`,
  )
  const file = zipSync({
    ...unzipSync(workbookOf(rows.join(''))),
    'xl/sharedStrings.xml': strToU8(`<sst>${numbers.map((n) => `<si><t>Café ${n}</t></si>`).join('')}</sst>`),
  })
  expect(await readWorkbook(file)).toEqual(numbers.map((n) => [`Café ${6001 - n}`, String(n)]))
})

/** A workbook whose list of contents says that a part unpacks to 65 MB. */
function swollen() {
  const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(70_000) }))
  bytes.writeUInt32LE(65 * 2 ** 20, bytes.lastIndexOf('PK\x01\x02') + 24)
  return bytes
}

test.each<[string, string | Uint8Array, string]>([
  ['only a header', 'Date,Title,Amount\n', 'no rows'],
  ['OFX with no transactions', '<OFX></OFX>', 'no rows'],
  ['other XML', '\uFEFF<?xml ?><a/>', 'not a CSV file'],
  ['a picture', Buffer.from([255, 216, 255, 224]), 'not a CSV file'],
  ['another archive', zipSync({ 'a.csv': strToU8('a') }), 'not a CSV file'],
  ['an XLS workbook', Buffer.from([0xd0, 0xcf, 0x11, 0xe0]), 'Save it as CSV or XLSX'],
  ['half an OFX file', ofx.slice(0, 400), 'cut short'],
  ['half a QIF file', qif.slice(0, qif.indexOf('200.00')), 'cut short'],
  ['half a CAMT file', camt.slice(0, -60), 'cut short'],
  ['half a workbook', workbook.slice(0, 400), 'cut short'],
  ['XML entities', camt.replace('<Document>', '<!DOCTYPE a [<!ENTITY b "c">]><Document>'), 'entities'],
  ['too many rows', 'a,b\n'.repeat(250_002), 'at most 250,000 rows'],
  ['an endless line', ','.repeat(600_000), 'too long'],
  ['a workbook that unpacks too large', swollen(), '64 MB'],
  ['a cell with no place', workbookOf('<row r="1"><c r="B-------1"><v>1</v></c></row>'), 'damaged'],
  ['a far-off cell', workbookOf('<row r="200000"><c r="XFD200000"><v>1</v></c></row>'), 'at most 250,000 rows'],
])('refuses %s, with the cause', async (_, file, cause) => {
  await expect(statementOf(file)).rejects.toThrow(cause)
})

test('a file that is too large is refused, and unread if it cannot be an export of ours', async () => {
  await expect(readSheet({ name: 'big', size: 65 * 2 ** 20, read: async () => new Uint8Array() })).rejects.toThrow(
    '64 MB',
  )
  await expect(readSheet({ name: 'big', size: 400 * 2 ** 20, read: () => expect.unreachable() })).rejects.toThrow(
    '64 MB',
  )
})

const csv = `Account;DE02 1234\nDate;Payee;Debit;Credit;Balance;Currency
  14.03.2026;"Tea; ""Co""";1.234,50;;765,50;EUR\r\n15.03.2026;Pay;;200,00;965,50;EUR\n16.03.2026;Bus;2,80;;962,70;EUR`

const textNoise = [...'"\n;,.-09^<>/&\0', '1e9', '&#0;', '&#x110000;', '<![CDATA[', '<!--', '__proto__']
const parts = unzipSync(workbook)
const damagedFiles = {
  CSV: mutationsOf([csv], textNoise),
  OFX: mutationsOf([ofx], textNoise),
  QIF: mutationsOf([qif], textNoise),
  CAMT: mutationsOf([camt], textNoise, 2),
  // Damage to the zip itself seldom gets as far as the XML.
  XLSX: fc
    .constantFrom(...Object.keys(parts))
    .chain((name) =>
      mutationsOf([strFromU8(parts[name])], textNoise, 2).map((xml) => zipSync({ ...parts, [name]: strToU8(xml) })),
    ),
  'any format, by the byte': fc
    .tuple(
      fc.constantFrom(...[csv, ofx, qif, camt].map((text) => strToU8(text)), workbook),
      ...[fc.noBias(fc.nat()), fc.nat(40), fc.uint8Array({ maxLength: 8 })],
    )
    .map(([file, place, lost, noise]) => {
      const at = place % file.length
      return Buffer.concat([file.subarray(0, at), noise, file.subarray(at + lost)])
    }),
}

test.each(Object.keys(damagedFiles))('a damaged file is refused or gives sound rows: %s', async (format) => {
  const property = fc.asyncProperty(damagedFiles[format], async (file) => {
    const outcome = await statementOf(file).then(
      ({ lines }) => lines.filter((line) => !/^\d{4}-\d\d-\d\d (out|in) [\d.]+ [A-Z]{3} /.test(line)),
      (error) => (error instanceof RefusedFile ? [] : [error]),
    )
    expect(outcome).toEqual([])
  })
  await fc.assert(property, propertyRuns(format.includes('byte') ? 100 : 30))
})
