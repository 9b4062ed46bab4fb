import type { Point } from './readChart'

const mostPoints = 100

/**
 * Where labels such as 1800, 1950 and 2000 belong, from 0 to the last index. At equal steps they would misstate
 * every slope. Gives nothing for labels that are not rising numbers, or that rise evenly.
 */
export function unevenPlaces(series: Point[]): number[] | undefined {
  if (series.length > mostPoints) return undefined
  const wordings = new Set(series.map(({ label }) => label.replace(/\d{1,9}/, '#')))
  const numbers = series.map(({ label }) => Number(/\d{1,9}/.exec(label)?.[0]))
  const steps = numbers.slice(1).map((number, i) => number - (numbers[i] ?? 0))
  if (wordings.size > 1 || new Set(steps).size < 2 || !steps.every((step) => step > 0)) return undefined
  const [first = 0, last = 1] = [numbers[0], numbers.at(-1)]
  return numbers.map((number) => ((number - first) / (last - first)) * steps.length)
}
