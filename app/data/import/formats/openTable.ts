import { decodeText } from '../../files/decodeText'
import { RefusedFile } from '../../files/files'
import { meaningsOf } from '../sheet/vocabulary'
import { chooseDialect, splitRows } from './csv'
import { findLabels, readLabelledLines } from './labelledLines'
import { readQif } from './qif'
import { notAStatement, tableOf, type Table } from './table'

/** How a PDF and a picture begin. */
const otherBinary = /^(%PDF|\xFF\xD8\xFF|\x89PNG)/
const oldWorkbook =
  'This is not a CSV file, but an XLS workbook or one with a password. Save it as CSV or XLSX, then choose that file.'

const knownHeadings = (start: string): number =>
  start.split(/[,;\t|\n]/).filter((cell) => /[^\s -~]/.test(cell) && meaningsOf(cell).length > 0).length

/** Tells a format by its content, since banks name their files as they like. */
export async function openTable(bytes: Uint8Array): Promise<Table> {
  const start = String.fromCharCode(...bytes.subarray(0, 4))
  if (start === 'PK\x03\x04') return { rows: await (await import('./xlsx')).readWorkbook(bytes) }
  if (start === '\xD0\xCF\x11\xE0') throw new RefusedFile(oldWorkbook)
  if (otherBinary.test(start)) throw new RefusedFile(notAStatement)

  const text = decodeText(bytes, knownHeadings)
  const head = text.slice(0, 4096).trimStart()
  if (/^!(Type:|Account|Option:)/i.test(head)) return tableOf(readQif(text))
  if (!/^(OFXHEADER|<[?!]|<(html|table|ofx|(\w+:)?Document))/i.test(head)) {
    const labels = findLabels(text)
    return { rows: labels ? readLabelledLines(text, labels) : splitRows(text, chooseDialect(text)) }
  }
  if (/OFXHEADER|<OFX>/i.test(head)) return tableOf((await import('./ofx')).readOfx(text))
  if (head.includes('BkToCstmr')) return tableOf((await import('./camt')).readCamt(text))
  throw new RefusedFile(notAStatement)
}
