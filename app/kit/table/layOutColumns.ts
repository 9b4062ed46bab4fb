import { sum } from '@va/contract/lists'
import { unbrokenRuns } from '../markup/figures'
import { isQuantity } from './readQuantities'
import { isBlank } from './sortRows'

export type Column = {
  width: number
  /** Its cells are figures, which line up on the right. */
  isNumeric: boolean
  /** Spare width that keeps its words away from the figures before them. */
  indent?: number
}

export type Layout = {
  /**
   * `stacked` puts each row's first cell on a line above the others. `blocks` gives every cell a line of its own,
   * after its column's title.
   */
  form: 'fitted' | 'stacked' | 'blocks' | 'scrolling'
  columns: Column[]
  variant: 'cell' | 'footnote'
  gap: number
}

export type Room = {
  /** Between the panel's insets. */
  width: number
  /** The width of a line as the user will see it, at their text size. */
  measure: (text: string, variant: Layout['variant'], isStrong: boolean) => number
}

/** The width of a column when it wraps wherever it can, and when it does not wrap. */
type Needs = { isNumeric: boolean; least: number; whole: number }

/** Measuring thousands of cells would take longer than drawing them. */
const sampled = 16
/** A cell that would be taller than this many lines reads better in a block. */
const mostLines = 5
/** Only a table with more columns than this may scroll. */
const mostFitted = 4
/** With its gap, a column is wide enough for a thumb to sort it. */
const narrowest = 44
const widestProse = 220

const settings = [
  { variant: 'cell', gap: 12 },
  { variant: 'footnote', gap: 8 },
] as const
type Setting = Pick<Layout, 'variant' | 'gap'>

function sampleOf(rows: string[][], column: number): string[] {
  let longest = ''
  for (const { [column]: cell = '' } of rows.slice(sampled)) if (cell.length > longest.length) longest = cell
  return [longest, ...rows.slice(0, sampled).map((row) => row[column] ?? '')]
    .filter((cell) => !isBlank(cell))
    .map((cell) => cell.slice(0, 400))
}

export function needsOf(titles: string[], rows: string[][], { measure }: Room, { variant, gap }: Setting): Needs[] {
  return titles.map((title, i) => {
    const cells = sampleOf(rows, i)
    const ofCell = (text: string): number => measure(text, variant, i === 0)
    const ofTitle = (text: string): number => measure(text, 'footnote', true)
    const runs = [...cells.flatMap(unbrokenRuns).map(ofCell), ...unbrokenRuns(title.slice(0, 400)).map(ofTitle)]
    const least = Math.ceil(Math.max(narrowest - gap, ...runs))
    return {
      isNumeric:
        i > 0 && cells.every((cell) => cell.length <= 16) && cells.filter(isQuantity).length > cells.length * 0.7,
      least,
      whole: Math.ceil(Math.max(least, ofTitle(title), ...cells.map(ofCell))),
    }
  })
}

/** Columns that fill the width, unless a word would break or a cell grow too tall. */
function fit(needs: Needs[], width: number, gap: number): Column[] | undefined {
  const widths = needs.map(({ least }) => least)
  let spare = width - gap * (needs.length - 1) - sum(widths)
  if (spare < 0) return undefined
  // The columns that lack least are served first, so that short cells stay on one line and prose takes the wrapping.
  const lacking = needs.map(({ least, whole }, i) => ({ i, lack: whole - least })).sort((a, b) => a.lack - b.lack)
  for (const [served, { i, lack }] of lacking.entries()) {
    const waiting = lacking.slice(served)
    const given = lack <= spare / waiting.length ? lack : (spare * lack) / sum(waiting.map((each) => each.lack))
    widths[i] = (widths[i] ?? 0) + given
    spare -= given
  }
  const columns = needs.map(({ isNumeric }, i) => ({
    isNumeric,
    width: (widths[i] ?? 0) + spare / needs.length,
    indent: needs[i - 1]?.isNumeric && !isNumeric ? spare / needs.length : 0,
  }))
  const isTall = needs.some(({ whole }, i) => whole > (columns[i]?.width ?? 0) * mostLines)
  return isTall && needs.length > 2 ? undefined : columns
}

/** Options that are compared get columns of one width where there is room, since none matters more. */
function fitOptions(labels: Needs[], options: Needs[], width: number, gap: number): Column[] | undefined {
  const least = Math.max(...options.map((each) => each.least))
  const whole = Math.max(...options.map((each) => each.whole))
  const uneven = options.map((each) => ({ ...each, isNumeric: false }))
  const even = uneven.map((each) => ({ ...each, least, whole }))
  return fit([...labels, ...even], width, gap) ?? fit([...labels, ...uneven], width, gap)
}

/** The first form in which every cell is in view. In a comparison, the first column holds the rows' labels. */
export function layOutColumns(titles: string[], rows: string[][], room: Room, isComparison = false): Layout {
  const { width } = room
  let stacked: Layout | undefined
  for (const setting of settings) {
    const needs = needsOf(titles, rows, room, setting)
    const columns = isComparison
      ? fitOptions(needs.slice(0, 1), needs.slice(1), width, setting.gap)
      : fit(needs, width, setting.gap)
    if (columns) return { form: 'fitted', columns, ...setting }
    const options = isComparison && fitOptions([], needs.slice(1), width, setting.gap)
    if (options) stacked ??= { form: 'stacked', columns: [{ width, isNumeric: false }, ...options], ...setting }
  }
  if (stacked) return stacked

  const [usual] = settings
  if (titles.length - Number(isComparison) <= mostFitted)
    return { form: 'blocks', columns: blockColumns(titles.slice(1), room), ...usual }
  const needs = needsOf(titles, rows, room, usual)
  const columns = needs.map(({ isNumeric, least, whole }, i) => ({
    isNumeric,
    width: Math.min(width, Math.max(least, Math.min(whole, i === 0 ? width / 3 : widestProse))),
  }))
  return { form: 'scrolling', columns, ...usual }
}

/** The one column of a block: its labels. Where they would crowd the values, they stand above them. */
export function blockColumns(labels: string[], { width, measure }: Room): Column[] {
  const widestOf = (texts: string[]): number =>
    Math.ceil(Math.max(0, ...texts.map((text) => measure(text, 'footnote', false))))
  const least = widestOf(labels.flatMap((label) => unbrokenRuns(label.slice(0, 400))))
  return [
    {
      isNumeric: false,
      width: least > width * 0.48 ? width : Math.max(least, Math.min(widestOf(labels), width * 0.48)),
    },
  ]
}
