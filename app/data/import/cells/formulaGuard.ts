/**
 * Text that a spreadsheet would run as a formula. Export puts an apostrophe before it. Text that already looks
 * guarded gets one too, so that taking one off always gives back what was there.
 */
export const likeAFormula = /^['\s]*[=+\-@＝＋－＠\t\r]/

export const unguard = (cell: string): string =>
  cell.startsWith("'") && likeAFormula.test(cell) ? cell.slice(1) : cell
