/** A row that is not empty, with the number that a spreadsheet shows beside it. */
export type SheetRow = { number: number; cells: string[] }

/** Without padding, direction marks, or the `="…"` with which banks keep a spreadsheet from changing a value. */
export const tidy = (cell: string): string =>
  cell
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\0]/g, '')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')

export const cellAt = ({ cells }: SheetRow, column?: number): string =>
  column === undefined ? '' : tidy(cells[column] ?? '')
