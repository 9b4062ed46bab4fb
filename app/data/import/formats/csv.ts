import Papa, { type ParseStepResult } from 'papaparse'
import { RefusedFile } from '../../files/files'
import { shapeOf } from '../sheet/cells'
import { ranked } from '../tally'
import { ownExport } from './table'

export type Dialect = { delimiter: string; newline: '\n' | '\r' }

const pieceCharacters = 128 * 1024

/** Each row's cells, parsed a piece of the text at a time so that the caller can pause. */
export function* splitRows(text: string, dialect: Dialect): Generator<string[]> {
  for (let start = 0; start < text.length;) {
    const end = text.indexOf(dialect.newline, start + pieceCharacters) + 1 || text.length
    if (end - start > 4 * pieceCharacters) throw new RefusedFile('A line of this file is far too long to be a CSV row.')
    const piece = text.slice(start, end)
    const steps: ParseStepResult<string[]>[] = []
    Papa.parse<string[]>(piece, { ...dialect, step: (step) => steps.push(step) })

    let done = 0
    for (const { data, errors, meta } of steps) {
      // A quoted cell may go on in the next piece.
      const isCut = done > 0 && end < text.length && errors.some(({ code }) => code === 'MissingQuotes')
      if (isCut || meta.cursor === done) break
      if (errors.length === 0) yield unwrapped(data, dialect)
      else yield* lineByLine(piece.slice(done, meta.cursor), dialect)
      done = meta.cursor
    }
    start += done || piece.length
  }
}

/** A spreadsheet that expects another delimiter takes each line for one cell, and saves it again in quotes. */
const unwrapped = (cells: string[], dialect: Dialect): string[] =>
  (cells.length === 1 && cells[0]?.includes(dialect.delimiter) && Papa.parse<string[]>(cells[0], dialect).data[0]) ||
  cells

/** A stray quote would otherwise swallow the rows after it. */
const lineByLine = (lines: string, dialect: Dialect): string[][] =>
  lines
    .replace(/[\r\n]$/, '')
    .split(dialect.newline)
    .map((line) => {
      const { data, errors } = Papa.parse<string[]>(line + dialect.newline, dialect)
      return errors.length > 0 ? line.split(dialect.delimiter) : (data[0] ?? [])
    })

const delimiters = ['\t', ';', ',', '|', '~|~']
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
  // A note can hold lines that look like a table of their own.
  if (ownExport.start.test(sample)) return { delimiter: ',', newline }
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
