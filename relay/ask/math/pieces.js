// @ts-check
import { createHash } from 'node:crypto'
import svgpath from 'svgpath'

/** @import { Piece, Typeset } from '@va/contract/markup/typeset' */
/** @typedef {{ kind: string, attributes?: Record<string, string>, children?: SvgNode[], value?: string }} SvgNode */

/** The widths that MathJax's `<mjx-break size>` stands for, in thousandths of an em. The fifth precedes a relation. */
const gaps = /** @type {const} */ ([0, 111, 167, 222, 278, 333])

/**
 * Reduces MathJax's SVG to filled outlines and their places, so that the app has no SVG document to trust.
 * @param {SvgNode} container
 * @returns {{ pieces: Piece[], shapes: Typeset['shapes'] }}
 */
export function piecesOf(container) {
  /** @type {Piece[]} */
  const pieces = []
  /** @type {Typeset['shapes']} */
  const shapes = {}
  let gap = 0
  for (const { kind, attributes = {}, children = [] } of container.children ?? []) {
    if (kind === 'mjx-break') {
      const spacing = /letter-spacing: ?(-?[\d.]+)em/.exec(attributes.style ?? '')?.[1]
      gap = gaps[Number(attributes.size)] ?? Math.max(0, Math.round((Number(spacing ?? -1) + 1) * 1000))
    } else if (kind === 'svg') {
      const [, top = NaN, width = NaN, height = NaN] = numbersIn(attributes.viewBox).map(Math.round)
      // MathJax would also break before the sign of a number, in "= -1" and "(-1)".
      const last = pieces.at(-1)
      const continued = gap < gaps[1] || (last?.isRelation && last.ink.length === 1 && !last.words) ? last : undefined
      /** @type {Piece} */
      const piece = continued ?? {
        width,
        ascent: 0,
        descent: 0,
        gap,
        ink: [],
        ...(gap >= gaps[4] && { isRelation: true }),
      }
      const left = continued ? continued.width + gap : 0
      piece.width = left + width
      piece.ascent = Math.max(piece.ascent, -top)
      piece.descent = Math.max(piece.descent, height + top)
      for (const child of children) draw(child, `translate(${left})`, piece, shapes)
      if (!continued) pieces.push(piece)
      gap = 0
    }
  }
  return { pieces, shapes }
}

const numbersIn = (text = '') => text.split(/[\s,]+/).map(Number)

/**
 * @param {SvgNode} node
 * @param {string} outer The transforms of its ancestors.
 * @param {Piece} piece
 * @param {Typeset['shapes']} shapes
 */
function draw(node, outer, piece, shapes) {
  const { kind, attributes = {}, children = [] } = node
  const transform = `${outer} ${attributes.transform ?? ''}`
  if (kind === 'g') {
    for (const child of children) draw(child, transform, piece, shapes)
    return
  }
  const { x, y, scale } = placeOf(transform)
  if (kind === 'text') {
    const text = children.map(({ value }) => value).join('')
    const size = (scale * parseFloat(attributes['font-size'] ?? '1000')) / 1000
    piece.words = [...(piece.words ?? []), { text, x, y, scale: size, width: Math.round(widthOf(text) * scale) }]
    return
  }
  const outline = outlineOf(node)
  if (!outline) return
  // Moved back to the origin and to full size, every use of a glyph has the same outline.
  const path = svgpath(outline)
    .transform(transform.replace(/translate\([^)]*\)/g, ''))
    .scale(1 / scale)
    .abs()
    .unarc()
    .round(0)
    .toString()
  const name = createHash('sha256').update(path).digest('base64url').slice(0, 8)
  shapes[name] = path
  piece.ink.push([name, x, y, scale])
}

/** The room that a character gets if the font lacks it, in ems. */
export const characterWidths = { cjkCharWidth: 0.9, unknownCharWidth: 0.5 }

const widthOf = (text = '') =>
  [...text].reduce(
    (sum, character) => sum + 1000 * characterWidths[character >= '\u2E80' ? 'cjkCharWidth' : 'unknownCharWidth'],
    0,
  )

/** @param {string} transform */
function placeOf(transform) {
  const unit = svgpath('M0 0L1000 0').transform(transform).round(3).toString()
  const [x = 0, y = 0, endX = 0, endY = 0] = unit.match(/-?[\d.]+/g)?.map(Number) ?? []
  return { x: Math.round(x), y: Math.round(y), scale: Math.round(Math.hypot(endX - x, endY - y)) / 1000 }
}

/**
 * @param {SvgNode} node
 * @returns {string | undefined}
 */
function outlineOf({ kind, attributes = {}, children = [] }) {
  const read = (/** @type {string} */ name, otherwise = 0) => Number(attributes[name] ?? otherwise)
  const [x, y, width, height] = [read('x'), read('y'), read('width'), read('height')]
  const thickness = read('stroke-width', 70)
  switch (kind) {
    case 'path':
      return attributes.d
    case 'polygon':
      return `M${attributes.points}Z`
    case 'line':
      return stroke(read('x1'), read('y1'), read('x2'), read('y2'), thickness)
    case 'rect': {
      const box = (/** @type {number} */ out) =>
        `M${x - out} ${y - out}h${width + 2 * out}v${height + 2 * out}H${x - out}Z`
      if (attributes.fill !== 'none' && !attributes['data-frame']) return box(0)
      // The inner box runs the other way round, which makes it a hole.
      const half = thickness / 3
      return `${box(half)}M${x + half} ${y + half}v${height - 2 * half}h${width - 2 * half}V${y + half}Z`
    }
    case 'svg': {
      // The straight middle of a tall bracket or a long arrow, which is stretched and then cut to this box.
      const [left = 0, top = 0] = numbersIn(attributes.viewBox)
      const { d = '', transform = '' } = children[0]?.attributes ?? {}
      return cut(svgpath(d).transform(transform).translate(-left, -top), width, height).translate(x, y).toString()
    }
    default:
      throw new Error(`Cannot draw <${kind}>`)
  }
}

/** @type {(x1: number, y1: number, x2: number, y2: number, thickness: number) => string} */
const stroke = (x1, y1, x2, y2, thickness) =>
  svgpath(`M0 ${-thickness / 2}h${Math.hypot(x2 - x1, y2 - y1)}v${thickness}H0Z`)
    .rotate((Math.atan2(y2 - y1, x2 - x1) * 180) / Math.PI)
    .translate(x1, y1)
    .toString()

/** @type {(path: typeof svgpath, width: number, height: number) => typeof svgpath} */
const cut = (path, width, height) =>
  path.abs().iterate((segment) => {
    for (let i = 1; i < segment.length; i++) {
      const most = i % 2 === 1 && segment[0] !== 'V' ? width : height
      segment[i] = Math.min(most, Math.max(0, Number(segment[i])))
    }
  })
