// A PDF holds placed pieces of text, and not lines to be read.

/** @typedef {{ str: string, transform: number[], width: number, height: number, hasEOL: boolean }} Piece */

const leftOf = (/** @type {Piece | undefined} */ piece) => piece?.transform[4] ?? 0

const rightToLeft = /(?!\p{N})[\p{sc=Arab}\p{sc=Hebr}]/u

/** Right to left, left to right, or neither. */
const directionOf = (/** @type {Piece} */ { str }) =>
  rightToLeft.test(str) ? 'R' : /[\p{L}\p{N}]/u.test(str) ? 'L' : 'n'

/** @param {Piece[]} line @param {RegExp} run */
function reverseRuns(line, run) {
  const turned = [...line]
  for (const { 0: found, index } of line.map(directionOf).join('').matchAll(run))
    line.slice(index, index + found.length).forEach((piece, i) => (turned[index + found.length - 1 - i] = piece))
  return turned
}

/**
 * Browsers print Arabic a letter at a time from the left, which is from its end.
 * @param {Piece[]} line
 */
function inReadingOrder(line) {
  const own = line.filter(({ str }) => rightToLeft.test(str))
  if (leftOf(own[0]) >= leftOf(own.at(-1))) return line
  const lead = line.reduce((sum, piece) => sum + piece.str.length * { R: 1, L: -1, n: 0 }[directionOf(piece)], 0)
  return lead > 0 ? reverseRuns([...line].reverse(), /L(?:n*L)+/g) : reverseRuns(line, /R(?:n*R)+/g)
}

const pointsPerColumn = 5
const lastColumn = 170

/**
 * What follows a wide gap keeps its column. In a table with empty cells, nothing else tells money in from money out.
 * @param {Piece[]} line
 */
function lineText(line) {
  let text = ''
  let end = Infinity
  for (const piece of line) {
    if (piece.str.trim()) {
      const column = Math.min(Math.round(leftOf(piece) / pointsPerColumn), lastColumn)
      if (leftOf(piece) - end > 1.5 * piece.height) text = `${text} `.padEnd(column)
      end = rightToLeft.test(piece.str) ? Infinity : leftOf(piece) + piece.width
    }
    text += piece.str
  }
  return text
}

/** The shapes that Arabic and Hebrew letters take in a word, which are characters of their own. */
const letterShapes = /[\uFB1D-\uFDFF\uFE70-\uFEFC]+/g

/** @param {Piece[]} pieces */
export function pageText(pieces) {
  /** @type {Piece[][]} */
  const lines = [[]]
  for (const piece of pieces) {
    lines.at(-1)?.push(piece)
    if (piece.hasEOL) lines.push([])
  }
  const text = lines.map((line) => lineText(inReadingOrder(line))).join('\n')
  return text.replace(letterShapes, (shapes) => shapes.normalize('NFKC'))
}
