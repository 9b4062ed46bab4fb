import { readMoments } from './readMoments'
import { readQuantities } from './readQuantities'

export type Sort = { column: number; descending: boolean }

const alphabet = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' })
const sampled = 50

export const isBlank = (cell: string): boolean => /^([-–—?]|n\/a)?$/i.test(cell)

/** Reads a column as dates or as quantities, if most of it is one of those. */
function sizesOf(cells: string[], locale: string): (number | undefined)[] {
  const sample = cells.filter((cell) => !isBlank(cell)).slice(0, sampled)
  const reader = [readMoments, readQuantities].find(
    (read) => read(sample, locale).filter((size) => size !== undefined).length * 2 > sample.length,
  )
  return reader?.(cells, locale) ?? []
}

/** Figures come first, then words, then blanks, whichever way the sort runs. Equal rows keep their order. */
export function sortRows(rows: string[][], { column, descending }: Sort, locale: string): string[][] {
  const cells = rows.map((row) => row[column]?.trim() ?? '')
  const sizes = sizesOf(cells, locale)
  const way = descending ? -1 : 1
  return rows
    .map((row, i) => {
      const [cell = '', size] = [cells[i], sizes[i]]
      return { row, cell, size: size ?? 0, rank: size === undefined ? 1 + Number(isBlank(cell)) : 0 }
    })
    .sort((a, b) => a.rank - b.rank || way * (a.rank === 1 ? alphabet.compare(a.cell, b.cell) : a.size - b.size))
    .map(({ row }) => row)
}
