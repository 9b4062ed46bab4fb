import { readMoments } from './readMoments'
import { readQuantities } from './readQuantities'

export type Sort = { column: number; descending: boolean }

/** What each row of a column sorts by. A blank cell has nothing. */
export type SortKeys = (number | string | undefined)[]

const alphabet = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' })

export const isBlank = (cell: string): boolean => /^([-–—?]|n\/a)?$/i.test(cell)

/** A number that is not part of a name, as the 8 of "Pixel 8" is: "12 km", "€9", "etwa 5 km", "März 2027". */
const figure = /^[^\p{L}]*\p{N}|\p{Sc}|\s\d[\d.,]*\s\p{Ll}|\s(19|20)\d\d$/u

/** Reads a column as moments, quantities or words. It gives nothing if any cell leaves the order in doubt. */
export function readColumn(column: string[], locale: string, isNames = false): SortKeys | undefined {
  const cells = column.map((cell) => cell.trim().replace(/\s+/g, ' '))
  const filled = cells.filter((cell) => !isBlank(cell))
  if (filled.length < 2) return undefined
  const isWords = (): boolean => filled.filter((cell) => figure.test(cell)).length <= (isNames ? filled.length / 3 : 0)
  const keys = readMoments(filled, locale) ?? readQuantities(filled) ?? (isWords() ? filled : undefined)
  let next = 0
  return keys && cells.map((cell) => (isBlank(cell) ? undefined : keys[next++]))
}

/** The last row of the user's records may stand for all the rest, and that of any table may be its total. */
const summary = /^([\d,]+ more|totals?:?)$/i

/** The keys of each column that can be sorted. A last row that sums up the others has none, and so stays last. */
export function readColumns(rows: string[][], locale: string): (SortKeys | undefined)[] {
  const hasSummary = summary.test(rows.at(-1)?.[0] ?? '')
  return (rows[0] ?? []).map((_, column) => {
    const cells = rows.map((row, i) => (hasSummary && i === rows.length - 1 ? '' : (row[column] ?? '')))
    // The first column names its rows, and "7-Eleven" is a name like any other.
    return readColumn(cells, locale, column === 0)
  })
}

/** The places of the rows in their sorted order. Blanks come last either way, and equal rows keep their order. */
export function sortedOrder(keys: SortKeys, descending: boolean): number[] {
  return [...keys.keys()].sort((first, second) => {
    const [a, b] = [keys[first], keys[second]]
    if (a === undefined || b === undefined) return Number(a === undefined) - Number(b === undefined)
    return (descending ? -1 : 1) * (typeof a === 'number' ? a - Number(b) : alphabet.compare(a, String(b)))
  })
}
