import { space } from '../../ui/theme'
import { isQuantity } from './readQuantities'
import { isBlank } from './sortRows'

export type Column = {
  title: string
  /** Its cells are figures, which line up on the right. */
  isNumeric: boolean
  box: { flexBasis: number; minWidth: number; paddingLeft: number; paddingRight: number }
}

const sampled = 50
const narrowestProse = 104
const widestProse = 240
const sortMark = 14

/** About how wide a cell's text is. Measuring thousands of cells would take longer than drawing them. */
const widthOf = (text: string): number =>
  text.length * 9.6 -
  (text.match(/[ .,:;'ijlIft]/g)?.length ?? 0) * 4.2 +
  (text.match(/[mwMW%\u2e80-\uffef]/g)?.length ?? 0) * 5

const widestWord = (text: string): number => Math.max(...text.slice(0, 200).split(' ').map(widthOf))

/** Figures never wrap. Words wrap before the table scrolls, and the fixed first column leaves room for the rest. */
export function layOutColumns(titles: string[], rows: string[][], width: number, textScale: number): Column[] {
  return titles.map((title, i) => {
    const longest = rows.reduce((most, { [i]: cell = '' }) => (cell.length > most.length ? cell : most), '')
    const sample = [longest, ...rows.slice(0, sampled).map((row) => row[i] ?? '')].filter((cell) => !isBlank(cell))
    const isFigures =
      sample.length > 0 && longest.length <= 20 && sample.filter(isQuantity).length >= sample.length * 0.7
    const whole = Math.min(widestProse, Math.max(0, ...sample.slice(0, 9).map((cell) => widthOf(cell.slice(0, 40)))))
    const wrapped = Math.max(narrowestProse, whole * 0.6, widestWord(longest))
    const heading = widestWord(title) * 0.85 + sortMark
    const least = Math.min(widestProse, Math.max(heading, isFigures ? whole : Math.min(whole, wrapped)))

    const paddingLeft = i === 0 ? space.l : space.xs + 2
    const paddingRight = i === titles.length - 1 ? space.l : space.xs + 2
    const padded = (text: number): number => Math.ceil(text * textScale) + paddingLeft + paddingRight
    const minWidth = Math.min(Math.max(44, padded(least)), i === 0 ? width * 0.45 : Infinity)
    return {
      title,
      isNumeric: i > 0 && isFigures && !/^\d{4}-\d\d-\d\d/.test(longest),
      box: { flexBasis: Math.max(minWidth, padded(whole)), minWidth, paddingLeft, paddingRight },
    }
  })
}
