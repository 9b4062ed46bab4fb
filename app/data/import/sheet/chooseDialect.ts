import Papa from 'papaparse'
import { ranked } from '../tally'
import { shapeOf } from './shapeOf'
import type { Dialect } from './splitRows'

const delimiters = ['\t', ';', ',', '|']
const sampleCharacters = 64 * 1024
const sampleRows = 60

/**
 * The delimiter is the one that gives the most rows with a date and an amount.
 * Counting cells, as Papa Parse does, is misled by decimal commas and title rows.
 */
export function chooseDialect(text: string): Dialect {
  const sample = text.slice(0, sampleCharacters)
  // Splitting at LF and trimming the cells also reads a file whose line ends are mixed.
  const newline = /^[^\n]*?\r(?![\r\n])/.test(sample) ? '\r' : '\n'
  const declared = /^"?sep=(.)/i.exec(sample)?.slice(1) ?? []
  // A quote opens a cell only straight after the delimiter, so a space before it has to count as part of that.
  const padded = [', ', '; '].filter((delimiter) => sample.includes(`${delimiter}"`))
  const [delimiter = ','] = ranked([...declared, ...padded, ...delimiters], (delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline, preview: sampleRows })
    // A stray quote can hide every row from the parser.
    const lines = sample.split(newline, sampleRows).map((line) => line.replaceAll('"', '').split(delimiter))
    const found = Math.max(data.filter(shapeOf).length, lines.filter(shapeOf).length)
    return found || Math.min(data[0]?.length ?? 0, 99) / 100
  })
  return { delimiter, newline }
}
