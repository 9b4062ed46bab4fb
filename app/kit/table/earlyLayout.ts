import { sum } from '@va/contract/lists'
import { blockColumns, layOutColumns, needsOf, type Column, type Layout, type Room } from './layOutColumns'

/** Widens columns to what is `wanted`, as far as the others can give without going below what they must `keep`. */
function borrow(columns: Column[], wanted: number[], keep: number[]): Column[] {
  const lacks = columns.map(({ width }, i) => Math.max(0, (wanted[i] ?? 0) - width))
  const spares = columns.map(({ width }, i) => Math.max(0, width - (keep[i] ?? 0)))
  const [lack, spare] = [sum(lacks), sum(spares)]
  const moved = Math.min(lack, spare)
  return columns.map((column, i) => ({
    ...column,
    width: column.width + (moved && moved * ((lacks[i] ?? 0) / lack - (spares[i] ?? 0) / spare)),
  }))
}

/** In the stacked form the first column has a line to itself, and so nothing to give or take. */
function rebalanced(layout: Layout, wanted: number[], keep: number[]): Layout {
  const from = Number(layout.form === 'stacked')
  const shared = borrow(layout.columns.slice(from), wanted.slice(from), keep.slice(from))
  return { ...layout, columns: [...layout.columns.slice(0, from), ...shared] }
}

/** Lays a table out from its first rows, with room for longer words and figures in those still to come. */
export function layOutEarly(titles: string[], rows: string[][], room: Room, isComparison = false): Layout {
  const layout = layOutColumns(titles, rows, room, isComparison)
  if (layout.form === 'blocks') return layout
  const needs = needsOf(titles, rows, room, layout)
  const widthOf = (text: string): number => room.measure(text, layout.variant, true)
  const roomy = needs.map(({ isNumeric, whole }) => (isNumeric ? whole + widthOf('0,0') : widthOf('Recommended')))
  const columns = layout.columns.map((column) => ({ ...column, indent: Math.min(column.indent ?? 0, layout.gap) }))
  if (layout.form === 'scrolling')
    return { ...layout, columns: columns.map((each, i) => ({ ...each, width: Math.max(each.width, roomy[i] ?? 0) })) }
  const shareOf = (count: number): number => (room.width + layout.gap) / count - layout.gap
  const isStacked = layout.form === 'stacked' || (isComparison && shareOf(titles.length) < widthOf('Recommend'))
  const share = shareOf(titles.length - Number(isStacked))
  const wanted = needs.map(({ least }, i) => Math.max(least, Math.min(share, roomy[i] ?? 0)))
  const stacked = titles.map((_, i) => ({ isNumeric: false, width: i === 0 ? room.width : share }))
  return rebalanced(
    isStacked ? { ...layout, form: 'stacked', columns: stacked } : { ...layout, columns },
    wanted,
    wanted,
  )
}

/**
 * The layout for a row that came later. One with a word or figure too long for its column borrows from the others, or
 * else becomes a block, so that the rows above it can stay as they are.
 */
export function layOutLateRow(layout: Layout, titles: string[], cells: string[], room: Room): Layout {
  if (layout.form === 'blocks') return layout
  const untitled = titles.map(() => '')
  const least = needsOf(untitled, [cells], room, layout).map((each, i) => each.least + (layout.columns[i]?.indent ?? 0))
  const fits = ({ columns }: Layout): boolean => columns.every(({ width }, i) => width + 0.01 >= (least[i] ?? 0))
  if (fits(layout)) return layout
  const own = rebalanced(layout, least, least)
  return fits(own) ? own : { ...layout, form: 'blocks', columns: blockColumns(titles.slice(1), room) }
}
