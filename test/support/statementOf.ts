import { plainAmount } from '@va/contract/money'
import { strToU8, zipSync } from 'fflate'
import { readStatement, type ReadingContext } from '../../app/data/import/readStatement'
import { readSheet } from '../../app/data/import/sheet/sheet'
import { pickedFile } from './pickedFile'

/** Reads a file, whose lines may be indented. Adds the names of its questions, and each row in a line. */
export async function statementOf(content: string | Uint8Array, context: Partial<ReadingContext> = {}) {
  const sheet = await readSheet(pickedFile(typeof content === 'string' ? content.replace(/\n +/g, '\n') : content))
  const statement = await readStatement(sheet, { today: '2027-01-08', locale: 'en-US', currencies: [], ...context })
  const { decisions, amountOptions, fees } = statement.reading
  return {
    ...statement,
    sheet,
    asks: Object.entries({ ...decisions, amount: { options: amountOptions }, fee: { options: fees } })
      .flatMap(([name, { options }]) => (options ? name : []))
      .join(),
    lines: statement.rows.map(
      ({ date, direction, amount, currency, payee }) =>
        `${date} ${direction} ${plainAmount(amount, currency)} ${currency} ${payee}`,
    ),
    fingerprints: statement.rows.map(({ fingerprint }) => fingerprint),
  }
}

type Cell = string | number | Date

function cellXml(cell: Cell, place: string) {
  if (cell instanceof Date) return `<c r="${place}" s="1"><v>${cell.getTime() / 86_400_000 + 25_569}</v></c>`
  if (typeof cell === 'number') return `<c r="${place}"><v>${cell}</v></c>`
  return `<c r="${place}" t="inlineStr"><is><t>${cell.replaceAll('&', '&amp;')}</t></is></c>`
}

const rowXml = (cells: Cell[], i: number) =>
  `<row r="${i + 1}">${cells.map((cell, at) => cellXml(cell, `${String.fromCharCode(65 + at)}${i + 1}`)).join('')}</row>`

/** An XLSX file. Each sheet is its rows, or their XML. */
export function workbookOf(...sheets: (Cell[][] | string)[]) {
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
  const each = (write: (n: number) => string) => sheets.map((_, i) => write(i + 1)).join('')
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${relationships}"><sheets>${each((n) => `<sheet name="S${n}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((n) => `<Relationship Id="r${n}" Type="${relationships}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}<Relationship Id="s" Type="${relationships}/styles" Target="styles.xml"/></Relationships>`,
    ],
    ['xl/styles.xml', '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>'],
    ...sheets.map((rows, i) => [
      `xl/worksheets/sheet${i + 1}.xml`,
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : rows.map(rowXml).join('')}</sheetData></worksheet>`,
    ]),
  ]
  return zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, strToU8(xml!)])))
}
