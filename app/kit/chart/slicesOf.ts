import { sumOf, type Point } from './readChart'

/** `parts` are the values that a slice stands for: one, or all that went into "Other". */
export type Slice = Point & { parts: Point[] }

const namedSlices = 5

/** The five largest values and "Other". A lone sixth value keeps its own name. */
export function slicesOf(series: Point[]): Slice[] {
  const sorted = [...series].sort((a, b) => b.value - a.value)
  const alone = (point: Point): Slice => ({ ...point, parts: [point] })
  if (sorted.length <= namedSlices + 1) return sorted.map(alone)
  const named = sorted.filter(({ label }) => !/^others?$/i.test(label)).slice(0, namedSlices)
  const parts = sorted.filter((point) => !named.includes(point))
  return [...named.map(alone), { label: 'Other', value: sumOf(parts), parts }]
}
