import { size, space, typeScale } from '../../ui/theme'
import { isQuantity } from './readQuantities'
import { isBlank } from './sortRows'

type Column = {
  title: string
  /** Its cells are figures, which line up on the right. */
  isNumeric: boolean
  /** It stays in view while the others scroll. */
  isPinned: boolean
  box: { width: number; paddingLeft: number; paddingRight: number }
}

/** The width of a column's text when it wraps as far as is pleasant, and when it does not wrap. */
type Needs = { isFigures: boolean; least: number; whole: number }

const sampled = 24
const widestProse = 240
const sortMark = 14

/** About how wide a cell's text is. Measuring thousands of cells would take longer than drawing them. */
const widthOf = (text: string): number =>
  text.length * 9.8 -
  (text.match(/[ .,:;'ijlIft]/g)?.length ?? 0) * 4.4 +
  (text.match(/[mwMW%\u2e80-\uffef]/g)?.length ?? 0) * 5

const widestWord = (text: string): number => Math.max(...text.slice(0, 200).split(' ').map(widthOf))
const sum = (widths: number[]): number => widths.reduce((a, b) => a + b, 0)

function needsOf(title: string, rows: string[][], column: number, cellScale: number): Needs {
  let longest = ''
  for (const { [column]: cell = '' } of rows) if (cell.length > longest.length) longest = cell
  const sample = [longest, ...rows.slice(0, sampled).map((row) => row[column] ?? '')].filter((cell) => !isBlank(cell))
  const isFigures = longest.length <= 20 && sample.filter(isQuantity).length > sample.length * 0.7
  const visible = sample.slice(0, 9)
  const whole = Math.min(widestProse, Math.max(0, ...visible.map((cell) => widthOf(cell.slice(0, 40)))))
  const wrapped = isFigures ? whole : Math.min(whole, Math.max(whole * 0.45, ...visible.map(widestWord)))
  const least = Math.min(widestProse, Math.max(wrapped * cellScale, widestWord(title) * 0.82 + sortMark))
  return { isFigures, least, whole: Math.max(least, whole * cellScale) }
}

/**
 * Words wrap if that makes the table fit, and figures never do. A table that scrolls anyway wraps only its first
 * column, which stays in view and must leave room for the rest.
 */
function columnsAt(titles: string[], rows: string[][], width: number, textScale: number, cellScale: number): Column[] {
  const widestFirst = width * Math.min(1, 0.45 * textScale)
  const columns = titles.map((title, i) => {
    const { isFigures, least, whole } = needsOf(title, rows, i, cellScale)
    const paddingLeft = i === 0 ? space.l : isFigures ? space.xs : space.s
    const paddingRight = i === titles.length - 1 ? space.l : space.s
    const padded = (text: number): number => Math.max(size.target, text * textScale + paddingLeft + paddingRight)
    const narrow = i === 0 ? Math.min(padded(least), widestFirst) : padded(least)
    return { title, isNumeric: i > 0 && isFigures, paddingLeft, paddingRight, narrow, wide: padded(whole) }
  })
  const narrowest = sum(columns.map(({ narrow }) => narrow))
  const widest = sum(columns.map(({ wide }) => wide))

  const first = Math.max(columns[0]?.narrow ?? 0, Math.min(columns[0]?.wide ?? 0, widestFirst * 0.75))
  // With very large text, a fixed column would leave no room to read the others.
  const pinned = first <= width * 0.55 ? first : 0

  const widthFor = (narrow: number, wide: number, isFirst: boolean, isNumeric: boolean): number => {
    if (widest <= width) return wide + (width - widest) / columns.length
    if (narrowest <= width) return narrow + ((wide - narrow) * (width - narrowest)) / (widest - narrowest)
    if (isFirst) return first
    return isNumeric ? wide : Math.min(wide, width - pinned)
  }
  return columns.map(({ title, isNumeric, narrow, wide, ...padding }, i) => ({
    title,
    isNumeric,
    isPinned: i === 0 && pinned > 0,
    box: { width: Math.floor(widthFor(narrow, wide, i === 0, isNumeric)), ...padding },
  }))
}

export type Layout = { columns: Column[]; variant: 'secondary' | 'footnote' }

/** A table that would only just scroll is set one size smaller, and seen whole. */
export function layOutColumns(titles: string[], rows: string[][], width: number, textScale: number): Layout {
  const setIn = (variant: Layout['variant']): Layout => ({
    variant,
    columns: columnsAt(titles, rows, width, textScale, typeScale[variant].size / typeScale.secondary.size),
  })
  const fits = ({ columns }: Layout): boolean => sum(columns.map(({ box }) => box.width)) <= width
  const usual = setIn('secondary')
  const smaller = fits(usual) ? usual : setIn('footnote')
  return fits(smaller) ? smaller : usual
}
