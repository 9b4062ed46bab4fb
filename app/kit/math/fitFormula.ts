import type { Piece } from '@va/contract/markup/typeset'

/** `em` is the font size in points. Lines after the first are indented by `indent` ems. */
export type Fit = { em: number; lines: Piece[][]; overflows: boolean }

export const indent = 1
/** Down to here a formula shrinks to stay on one line. */
const slightly = 0.85
/** What cannot be broken shrinks down to this many points, and then scrolls. */
const smallest = 13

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
      if (piece === clause[0] || fitsLast([piece])) lines.at(-1)?.push(piece)
      else lines.push([piece])
    }
  }
  const fitting = room / Math.max(...lines.map((line, i) => widthOf(line) + (i > 0 ? indent : 0)))
  return { em: Math.max(smallest, Math.min(size, fitting)), lines, overflows: fitting < smallest }
}

function clausesOf(pieces: Piece[]): Piece[][] {
  const clauses: Piece[][] = []
  for (const piece of pieces) {
    if (piece.isRelation || clauses.length === 0) clauses.push([])
    clauses.at(-1)?.push(piece)
  }
  return clauses
}

/** In a sentence, a formula of up to this many ems is never broken. */
const shortFormula = 8

/** The pieces of a formula in a sentence, each with the gap after it in its width. */
export function inlinePieces(pieces: Piece[]): Piece[] {
  const spaced = pieces.map((piece, i) => ({ ...piece, width: piece.width + (pieces[i + 1]?.gap ?? 0) }))
  return widthOf(pieces) > shortFormula ? spaced : [spaced.reduce(append)]
}

const append = (left: Piece, right: Piece): Piece => ({
  gap: 0,
  width: left.width + right.width,
  ascent: Math.max(left.ascent, right.ascent),
  descent: Math.max(left.descent, right.descent),
  ink: [...left.ink, ...right.ink.map(([shape, x, ...rest]): Piece['ink'][number] => [shape, x + left.width, ...rest])],
  words: [...(left.words ?? []), ...(right.words ?? []).map((words) => ({ ...words, x: words.x + left.width }))],
})
