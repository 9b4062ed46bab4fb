import { batchesOf } from '@va/contract/lists'

const variants = ['section', 'headline'] as const
type Variant = (typeof variants)[number]

export type Figure = { label: string; value: string }
export type Fits = (figure: Figure, perRow: number, variant: Variant) => boolean
type Layout = { rows: Figure[][]; variant: Variant }

/** As many to a row as fit with each value on one line, in rows of equal length. */
export function layOutFigures(figures: Figure[], fits: Fits): Layout {
  const { perRow = 1, variant = 'headline' } =
    [4, 3, 2, 1]
      .filter((perRow) => figures.length % perRow === 0 || (perRow === 2 && figures.length > 1))
      .flatMap((perRow) => variants.map((variant) => ({ perRow, variant })))
      .find(({ perRow, variant }) => figures.every((figure) => fits(figure, perRow, variant))) ?? {}
  return { rows: batchesOf(figures, perRow), variant }
}

/** While their number is unknown, the first sets the size, and two share a row where each fits its half. */
export function layOutFiguresEarly(figures: Figure[], fits: Fits): Layout {
  const variant = figures[0] && fits(figures[0], 2, 'section') ? 'section' : 'headline'
  const rows: Figure[][] = []
  for (const figure of figures) {
    const last = rows.at(-1)
    if (last?.length === 1 && [...last, figure].every((each) => fits(each, 2, variant))) last.push(figure)
    else rows.push([figure])
  }
  return { rows, variant }
}
