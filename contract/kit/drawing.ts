import { type } from 'arktype'
import { drawingLimits, parseShape, ShapeKind, type Shape } from '../drawing/shape'
import { mapItems, type Fields } from '../json'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, validItems, withoutAbsentEnd } from './fields'

const paints = ['fill', 'stroke', 'strokeWidth']

/** What follows a shape's kind in the shorthand. */
const cells: Record<ShapeKind, string[]> = {
  rect: ['x', 'y', 'width', 'height', ...paints, 'corner'],
  circle: ['x', 'y', 'r', ...paints],
  ellipse: ['x', 'y', 'rx', 'ry', ...paints],
  line: ['x', 'y', 'toX', 'toY', 'stroke', 'strokeWidth'],
  path: ['d', ...paints],
  mirror: ['d', ...paints],
  text: ['x', 'y', 'words', 'fill', 'size'],
  icon: ['x', 'y', 'size', 'icon', 'fill'],
}

function toShape(written: unknown): unknown {
  if (!Array.isArray(written)) return written
  const [kind, ...values]: unknown[] = written
  if (!ShapeKind.allows(kind)) return written
  // A number straight after a rectangle's fill can only be the radius of its corners.
  if (kind === 'rect' && values.length === 6 && typeof values[5] === 'number') values.splice(5, 0, null, null)
  return { kind, ...Object.fromEntries(cells[kind].map((key, i) => [key, values[i]])) }
}

const pathCharacters = (shapes: Shape[]): number =>
  shapes.reduce((sum, shape) => sum + ('d' in shape ? shape.d.length : 0), 0)

export const drawing = defineComponent({
  description:
    'Geometry, logos and sketches: 360×240, back to front. Also ["ellipse",x,y,rx,ry,fill], ["path",d,fill,stroke,width], ["mirror",d,…] (a path plus its reflection about x=180) and, centred, ["text",x,y,words,colour,size], ["icon",x,y,size,name,colour].',
  usage: [
    {
      drawing: [
        ['rect', 0, 0, 360, 240, '#124>#F96'],
        ['circle', 180, 120, 40, '#FD7'],
      ],
      title: 'Sunset',
    },
  ],
  props: type({ '+': 'delete', 'title?': Cell, shapes: validItems(parseShape, drawingLimits.shapes) }).narrow(
    ({ shapes }) => shapes.length > 0 && pathCharacters(shapes) <= drawingLimits.allPathCharacters,
  ),
  expand: (head, rest) => ({ ...rest, shapes: mapItems(head, toShape) }),
  shorten: ({ shapes, ...rest }) => [
    shapes.map((shape) => withoutAbsentEnd([shape.kind, ...cells[shape.kind].map((key) => (shape as Fields)[key])])),
    rest,
  ],
  literal: ['d', 'icon', ...paints],
  example: {
    title: 'Sunset',
    shapes: [
      { kind: 'rect', x: 0, y: 0, width: 360, height: 240, fill: '#124>#F96' },
      { kind: 'circle', x: 180, y: 150, r: 56, fill: '#FE9>#F73' },
      { kind: 'mirror', d: 'M180 200L120 170 80 185 30 140 0 160V240H180Z', fill: '#213>#001' },
      { kind: 'icon', x: 280, y: 70, size: 28, icon: 'bird', fill: '#FFF' },
      { kind: 'text', x: 180, y: 44, words: 'Good evening', fill: '#FFF', size: 22 },
    ],
  },
  toText: ({ title, shapes }) => {
    const labels = shapes.flatMap((shape) => (shape.kind === 'text' ? shape.words : [])).join(', ')
    return joinLines(title ? `Drawing: ${title}` : 'A drawing', labels && `Labels: ${labels}`)
  },
})
