import Papa from 'papaparse'
import { csvLines, keptAsText, likeAFormula } from './exportCsv'

/** `-12.50` and `+3%` begin as a formula does, but are only figures. */
const likeAFormulaButNoFigure = new RegExp(`(?![+-][\\d.,]+%?$)${likeAFormula.source}`)

/** `-1,154.20 GBP` */
const amount = /^\+?(-?[\d,]+(?:\.\d+)?) ([A-Z]{3})$/

const usersOwnWords = ['Title', 'Category', 'Payee', 'Account']

/** A table of an answer. One filled from records has a `currency`, which moves to the headings so that cells add up. */
export function tableCsv(columns: string[], rows: string[][], currency?: string): Uint8Array<ArrayBuffer> {
  const isMoney = columns.map((_, i) => currency && rows.every((row) => amount.exec(row[i] ?? '')?.[2] === currency))
  function toCell(cell: string, i: number): string {
    if (isMoney[i]) return cell.replace(amount, '$1').replaceAll(',', '')
    return currency && usersOwnWords.includes(columns[i] ?? '') ? keptAsText(cell) : cell
  }
  const headings = columns.map((column, i) => (isMoney[i] ? `${column} (${currency})` : column))
  const lines = csvLines([headings, ...rows.map((row) => row.map(toCell))], likeAFormulaButNoFigure)
  return new TextEncoder().encode(Papa.BYTE_ORDER_MARK + lines)
}
