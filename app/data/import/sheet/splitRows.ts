import Papa, { type ParseStepResult } from 'papaparse'
import { RefusedFile } from '../../files/files'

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
