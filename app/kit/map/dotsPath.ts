import type { Point } from './plotView'

/** One path for any number of dots, when it is stroked with round caps. */
export const dotsPath = (points: Point[]): string =>
  points.map(([x, y]) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`).join('')
