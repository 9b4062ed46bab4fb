export type Sample = [x: number, y: number]

/** A function as points to join. A `y` of NaN breaks the line. `low` and `high` are what the plot must show of it. */
export type Trace = { samples: Sample[]; low: number; high: number; isWhole: boolean }

type Curve = (x: number) => number

const intervals = 120
const halvings = 18

/** Halves an interval again and again, keeping the first half wherever `keepsFirst` says so. */
function closeIn(
  curve: Curve,
  from: Sample,
  to: Sample,
  keepsFirst: (a: number, middle: number, b: number) => boolean,
): [Sample, Sample] {
  let [a, b] = [from, to]
  for (let i = 0; i < halvings; i += 1) {
    const x = (a[0] + b[0]) / 2
    const middle: Sample = [x, curve(x)]
    if (keepsFirst(a[1], middle[1], b[1])) b = middle
    else a = middle
  }
  return [a, b]
}

/** The two sides of a pole, a jump or the edge of an undefined stretch, if one lies between these samples. */
function findBreak(curve: Curve, from: Sample, to: Sample, usual: number): [Sample, Sample] | undefined {
  if (Number.isNaN(from[1] + to[1]))
    return closeIn(curve, from, to, (a, middle) => Number.isNaN(a) !== Number.isNaN(middle))

  const reach = (...ends: Sample[]): number => Math.max(...ends.map(([, y]) => Math.abs(y - usual)))
  const pole = closeIn(curve, from, to, (a, _, b) => Number.isNaN(a) || Math.abs(a - usual) > Math.abs(b - usual))
  if (!(reach(...pole) <= 100 * reach(from, to))) {
    const nearer = closeIn(curve, ...pole, (a, _, b) => Math.abs(a - usual) > Math.abs(b - usual))
    // A narrow peak stops growing, and a pole never does.
    if (!(reach(...nearer) <= 2 * reach(...pole))) return pole
  }

  // However steep a line is, a short enough piece of it hardly rises. A jump stays as high as it was.
  const jump = closeIn(curve, from, to, (a, middle, b) => Math.abs(middle - a) > Math.abs(b - middle))
  return Math.abs(jump[1][1] - jump[0][1]) > Math.max(Math.abs(to[1] - from[1]) / 4, reach(from, to) / 1000)
    ? jump
    : undefined
}

/** Beyond this, the arithmetic of an axis overflows. */
const largest = 1e100

export function traceCurve(unbounded: Curve, from: number, to: number): Trace {
  const curve = (x: number): number => Math.max(-largest, Math.min(largest, unbounded(x)))
  const even = Array.from({ length: intervals + 1 }, (_, i): Sample => {
    const x = from + ((to - from) * i) / intervals
    return [x, curve(x)]
  })
  const sorted = even.flatMap(([, y]) => (Number.isNaN(y) ? [] : y)).sort((a, b) => a - b)
  const quantile = (share: number): number => sorted[Math.round(share * (sorted.length - 1))] ?? NaN
  const rises = even.map(([, y], i) => (even[i + 1]?.[1] ?? NaN) - y)
  const noise = Math.abs(quantile(0.5)) * 1e-9

  /** Only where the line turns, steepens suddenly or stops is a closer look worth its cost. */
  function isSmooth(i: number): boolean {
    const rise = rises[i] ?? NaN
    const beside = [rises[i - 1], rises[i + 1]].filter((each): each is number => Number.isFinite(each))
    return (
      !Number.isNaN(rise) &&
      beside.every((each) => Math.abs(rise - each) <= Math.min(Math.abs(each), Math.abs(rise)) + noise)
    )
  }

  const sides: number[] = []
  const samples = even.flatMap((sample, i): Sample[] => {
    const next = even[i + 1]
    if (!next || isSmooth(i) || (Number.isNaN(sample[1]) && Number.isNaN(next[1]))) return [sample]
    const found = findBreak(curve, sample, next, quantile(0.5))
    if (!found) return [sample]
    sides.push(...found.flatMap(([, y]) => (Number.isNaN(y) ? [] : y)))
    return [sample, found[0], [found[0][0], NaN], found[1]]
  })

  const [low, high] = [Math.min(quantile(0), ...sides), Math.max(quantile(1), ...sides)]
  const isWhole = samples.every(([, y]) => !Number.isNaN(y))
  // Beside a pole the values have no end, so the plot shows the body of the curve and lets the rest run off it.
  const body = quantile(0.92) - quantile(0.08)
  const runsOff = body > 0 && sides.some((y) => Math.abs(y - quantile(0.5)) > 4 * body)
  if (!runsOff) return { samples, low, high, isWhole }
  return {
    samples,
    low: Math.max(low, quantile(0.08) - body / 2),
    high: Math.min(high, quantile(0.92) + body / 2),
    isWhole,
  }
}
