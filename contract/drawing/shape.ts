import { type } from 'arktype'
import { parseToRgba } from 'color2k'
import svgPath from 'svgpath'
import { quotable, Words } from '../kit/fields'

export const canvas = { width: 360, height: 240 }

export const drawingLimits = {
  shapes: 200,
  pathCharacters: 3000,
  allPathCharacters: 30_000,
  /** No coordinate or size is further from zero. */
  reach: 5000,
  gradientStops: 6,
  wordsCharacters: 200,
}

export type Rgba = [red: number, green: number, blue: number, alpha: number]

/** The colours of "#124>#F96", from the top down: one for a flat paint, none for "none", and nothing if it is no paint. */
export function readPaint(paint: string): Rgba[] | undefined {
  if (/^(none|transparent|)$/i.test(paint)) return []
  const stops = paint.split('>')
  if (paint.length > 200 || stops.length > drawingLimits.gradientStops) return undefined
  try {
    const colours = stops.map((stop) => parseToRgba(stop))
    const isInRange = ([red, green, blue, alpha]: Rgba): boolean =>
      [red, green, blue, alpha * 255].every((part) => part >= 0 && part <= 255)
    return colours.every(isInRange) ? colours : undefined
  } catch {
    return undefined
  }
}

export type Bounds = { left: number; top: number; right: number; bottom: number }
export type Outline = { d: string; bounds: Bounds }

/**
 * A phone's SVG parser throws in native code, where no error boundary helps. So path data is never passed on as it was
 * written: this writes it again with absolute moves, lines and curves and short numbers. The bounds hold every control point.
 */
export function readPath(written: string): Outline | undefined {
  // The library also reads R, a kind of curve that SVG does not have.
  if (written.length > drawingLimits.pathCharacters || /r/i.test(written)) return undefined
  const path = svgPath(written)
  if (path.err) return undefined
  const [xs, ys]: [number[], number[]] = [[], []]
  let d = ''
  path
    .abs()
    .unshort()
    .unarc()
    .iterate(([command, ...given], _, x, y) => {
      const [first = 0] = given
      const numbers = command === 'H' ? [first, y] : command === 'V' ? [x, first] : given
      const rounded = numbers.map((number) => Math.round(number * 100) / 100)
      rounded.forEach((number, i) => (i % 2 === 0 ? xs : ys).push(number))
      d += (command === 'H' || command === 'V' ? 'L' : command) + rounded.join(' ')
    })
  const bounds = { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) }
  return Object.values(bounds).every((edge) => Math.abs(edge) <= drawingLimits.reach) ? { d, bounds } : undefined
}

/** The same outline on the other side of the canvas's middle. */
export const reflect = ({ d, bounds }: Outline): Outline => ({
  d: svgPath(d).matrix([-1, 0, 0, 1, canvas.width, 0]).round(2).toString(),
  bounds: { ...bounds, left: canvas.width - bounds.right, right: canvas.width - bounds.left },
})

const Place = quotable(type('number').atLeast(-drawingLimits.reach).atMost(drawingLimits.reach))
const Size = quotable(type('number').atLeast(0).atMost(drawingLimits.reach))
const Paint = type('string').narrow((paint) => readPaint(paint) !== undefined)
const PathData = type('string').narrow((d) => readPath(d) !== undefined)

const placed = { '+': 'delete', x: Place, y: Place } as const
const stroked = { 'stroke?': Paint, 'strokeWidth?': Size } as const
const painted = { 'fill?': Paint, ...stroked } as const

const kinds = {
  rect: type({ kind: "'rect'", ...placed, width: Size, height: Size, ...painted, 'corner?': Size }),
  circle: type({ kind: "'circle'", ...placed, r: Size, ...painted }),
  ellipse: type({ kind: "'ellipse'", ...placed, rx: Size, ry: Size, ...painted }),
  line: type({ kind: "'line'", ...placed, toX: Place, toY: Place, ...stroked }),
  path: type({ '+': 'delete', kind: "'path'", d: PathData, ...painted }),
  mirror: type({ '+': 'delete', kind: "'mirror'", d: PathData, ...painted }),
  text: type({
    kind: "'text'",
    ...placed,
    words: Words.narrow((words) => words.length <= drawingLimits.wordsCharacters),
    'fill?': Paint,
    'size?': Size,
  }),
  icon: type({ kind: "'icon'", ...placed, size: Size, icon: 'string <= 60', 'fill?': Paint }),
}

export type ShapeKind = keyof typeof kinds
export type Shape = (typeof kinds)[ShapeKind]['infer']

export const ShapeKind = type.enumerated(...(Object.keys(kinds) as ShapeKind[]))
const Kinded = type({ kind: ShapeKind })

export function parseShape(written: unknown): Shape | type.errors {
  const shape = Kinded(written)
  return shape instanceof type.errors ? shape : kinds[shape.kind](written)
}
