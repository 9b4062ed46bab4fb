import { canvas, readPaint, readPath, reflect } from '@va/contract/drawing/shape'
import type { Bounds, Outline, Rgba, Shape } from '@va/contract/drawing/shape'
import { getContrast, getLuminance, rgba } from 'color2k'

/** A shape as it is drawn. Of what the model wrote, only a label's words and an icon's name are left as strings. */
export type Figure = { bounds: Bounds; fill: Rgba[]; stroke: Rgba[]; strokeWidth: number } & (
  | { kind: 'rect'; corner: number }
  | { kind: 'ellipse' }
  | { kind: 'path'; d: string }
  | { kind: 'text'; lines: string[]; size: number }
  | { kind: 'icon'; icon: string }
)

export type Picture = { figures: Figure[]; frame: Bounds; paper: Rgba }

/** A model chooses its colours for white paper, so a drawing brings its own ground into the dark scheme. */
export type Inks = { light: Rgba; dark: Rgba }

/** The width of a label, in ems. */
type Measure = (words: string) => number

const whole: Bounds = { left: 0, top: 0, right: canvas.width, bottom: canvas.height }
/** A phone draws the canvas at four fifths of its size or more, where this is still readable. */
const smallestLabel = 12

export const lineSpacing = 1.2

export const solid = ([red, green, blue]: Rgba): string => rgba(red, green, blue, 1)

const around = (x: number, y: number, across: number, down: number): Bounds => ({
  left: x - across,
  top: y - down,
  right: x + across,
  bottom: y + down,
})

const union = (a: Bounds, b: Bounds): Bounds => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
})

/** Halves that only touch make one path, which has no seam. Where they overlap, one path would have a hole. */
function mirrored(half: Outline): Outline[] {
  const other = reflect(half)
  const overlaps = half.bounds.left < canvas.width / 2 && half.bounds.right > canvas.width / 2
  return overlaps ? [half, other] : [{ d: half.d + other.d, bounds: union(half.bounds, other.bounds) }]
}

function figuresOf(shape: Shape, ink: Rgba, measure: Measure): Figure[] {
  const fill = readPaint(('fill' in shape && shape.fill) || '') ?? []
  const given = readPaint(('stroke' in shape && shape.stroke) || '') ?? []
  const strokeWidth = Math.min(('strokeWidth' in shape ? shape.strokeWidth : undefined) ?? 2, canvas.height)
  // A shape with no paint at all is meant as an outline.
  const paint = { fill, stroke: fill.length + given.length > 0 ? given : [ink], strokeWidth }
  switch (shape.kind) {
    case 'rect': {
      const { x, y, width, height, corner = 0 } = shape
      return [{ ...paint, kind: 'rect', corner, bounds: { left: x, top: y, right: x + width, bottom: y + height } }]
    }
    case 'circle':
      return [{ ...paint, kind: 'ellipse', bounds: around(shape.x, shape.y, shape.r, shape.r) }]
    case 'ellipse':
      return [{ ...paint, kind: 'ellipse', bounds: around(shape.x, shape.y, shape.rx, shape.ry) }]
    case 'line':
    case 'path':
    case 'mirror': {
      const outline = readPath('d' in shape ? shape.d : `M${shape.x} ${shape.y}L${shape.toX} ${shape.toY}`)
      const outlines = outline ? (shape.kind === 'mirror' ? mirrored(outline) : [outline]) : []
      return outlines.map((each) => ({ ...paint, kind: 'path', ...each }))
    }
    case 'icon': {
      const half = Math.max(1, shape.size / 2)
      return [{ ...paint, stroke: [], kind: 'icon', icon: shape.icon, bounds: around(shape.x, shape.y, half, half) }]
    }
    case 'text': {
      const lines = shape.words.trim().split(/\s*\n\s*/)
      const ems = Math.max(0.1, ...lines.map(measure))
      const largest = Math.min((canvas.width - 8) / ems, canvas.height / (lineSpacing * lines.length))
      const size = Math.min(Math.max(shape.size ?? 14, smallestLabel), largest)
      const bounds = around(shape.x, shape.y, (ems * size) / 2, (lines.length * lineSpacing * size) / 2)
      return [{ ...paint, stroke: [], kind: 'text', lines, size, bounds }]
    }
  }
}

/** A poster's ground is its frame, and cuts off what runs over. A figure on bare paper is given room instead. */
function frameOf(figures: Figure[]): Bounds {
  const [first] = figures
  if (first && first.fill.length > 0 && first.bounds.left <= 0 && first.bounds.right >= canvas.width) return whole
  const drawn = figures.reduce((all, { kind, bounds }) => (kind === 'text' ? all : union(all, bounds)), whole)
  const grown = (excess: number): number => (excess > 0 ? Math.min(excess + 4, 80) : 0)
  return {
    left: 0 - grown(-drawn.left),
    top: 0 - grown(-drawn.top),
    right: canvas.width + grown(drawn.right - canvas.width),
    bottom: canvas.height + grown(drawn.bottom - canvas.height),
  }
}

function movedInto(frame: Bounds, { left, top, right, bottom }: Bounds): Bounds {
  const across = Math.max(0, frame.left + 4 - left) + Math.min(0, frame.right - 4 - right)
  const down = Math.max(0, frame.top - top) + Math.min(0, frame.bottom - bottom)
  return { left: left + across, top: top + down, right: right + across, bottom: bottom + down }
}

/** The colour under the middle of these bounds. A path counts as its box, which is near enough to choose an ink. */
function groundOf({ left, top, right, bottom }: Bounds, beneath: Figure[]): Rgba | undefined {
  const [x, y] = [(left + right) / 2, (top + bottom) / 2]
  for (const { kind, bounds, fill } of [...beneath].reverse()) {
    const across = (x - bounds.left) / (bounds.right - bounds.left) - 0.5
    const down = (y - bounds.top) / (bounds.bottom - bounds.top) - 0.5
    const reach = kind === 'ellipse' ? Math.hypot(across, down) : Math.max(Math.abs(across), Math.abs(down))
    const colour = fill[Math.round((down + 0.5) * (fill.length - 1))]
    if (kind !== 'text' && kind !== 'icon' && reach <= 0.5 && colour && colour[3] > 0.5) return colour
  }
  return undefined
}

/** Works out the frame, the paper, and where each label stands so that it is whole and can be read. */
export function compose(shapes: Shape[], inks: Inks, measure: Measure): Picture {
  const drawn = shapes.flatMap((shape) => figuresOf(shape, inks.dark, measure))
  const frame = frameOf(drawn)
  const colours = drawn.flatMap(({ fill, stroke }) => [...fill, ...stroke])
  const isAllPale = colours.length > 0 && colours.every((colour) => getLuminance(solid(colour)) > 0.7)
  const paper = isAllPale ? inks.dark : inks.light
  const inkOn = (ground: Rgba): Rgba => (getLuminance(solid(ground)) > 0.2 ? inks.dark : inks.light)

  const figures = drawn.map((figure, i): Figure => {
    if (figure.kind !== 'text' && figure.kind !== 'icon') return figure
    const bounds = figure.kind === 'text' ? movedInto(frame, figure.bounds) : figure.bounds
    const ground = groundOf(bounds, drawn.slice(0, i))
    const [colour] = figure.fill
    const isFaint = colour && getContrast(solid(colour), solid(ground ?? paper)) < 1.8
    if (!colour || (isFaint && !ground)) return { ...figure, bounds, fill: [inkOn(ground ?? paper)] }
    // The ground is only a guess, so a label that seems faint on a shape keeps its colour and gains an edge.
    return { ...figure, bounds, stroke: isFaint ? [inkOn(colour)] : [] }
  })
  return { figures, frame, paper }
}
