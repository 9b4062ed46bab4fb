/** Fifteen digits are all that a float holds. Without the noise beyond them, `ceil(0.1 * 3 * 10)` is 3. */
export const withoutNoise = (x: number): number => Number(x.toPrecision(15))

/** Halves go away from zero, as on a till. */
export const round = (x: number, places = 0): number =>
  (Math.sign(x) * Math.round(withoutNoise(Math.abs(x) * 10 ** places))) / 10 ** places
