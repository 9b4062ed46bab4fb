import type { Piece } from '@va/contract/markup/typeset'

/** `em` is the font size in points. Lines after the first are indented by `indent` ems. */
export type Fit = { em: number; lines: Piece[][]; overflows: boolean }

export const indent = 1
/** Down to here a formula shrinks to stay on one line. */
const slightly = 0.85
/** What cannot be broken shrinks down to here, and then scrolls. */
const smallest = 0.68

/** In ems. */
const widthOf = (line: Piece[]): number =>
  line.reduce((sum, { width, gap }, i) => sum + width + (i > 0 ? gap : 0), 0) / 1000

/** Shrinks a formula a little, then breaks it before relations, and only then before other operators. */
export function fitFormula(pieces: Piece[], size: number, room: number): Fit {
  const most = room / (size * slightly)
  const lines: Piece[][] = []
  const fitsLast = (more: Piece[]): boolean =>
    lines.length > 0 && widthOf([...(lines.at(-1) ?? []), ...more]) + (lines.length > 1 ? indent : 0) <= most

  for (const clause of clausesOf(pieces)) {
    // A short left side keeps its relation: "x" is never left alone on a line.
    const isStub = lines.length === 1 && widthOf(lines[0] ?? []) < most / 4
    if (lines.length === 0 || (!fitsLast(clause) && !isStub)) lines.push([])
    for (const piece of clause) {
      if (lines.at(-1)?.length === 0 || fitsLast([piece])) lines.at(-1)?.push(piece)
      else lines.push([piece])
    }
  }
  const fitting = room / Math.max(...lines.map((line, i) => widthOf(line) + (i > 0 ? indent : 0)))
  return { em: Math.max(size * smallest, Math.min(size, fitting)), lines, overflows: fitting < size * smallest }
}

function clausesOf(pieces: Piece[]): Piece[][] {
  const clauses: Piece[][] = []
  for (const piece of pieces) {
    if (piece.isRelation || clauses.length === 0) clauses.push([])
    clauses.at(-1)?.push(piece)
  }
  return clauses
}
