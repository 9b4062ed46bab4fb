import { diagramLimits, graphOf } from '@va/contract/kit/diagram'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { layOut } from './layOut'

const even = { widthOf: () => ({ least: 60, most: 80 }), heightOf: () => 30 }

/** "AB BC" is an arrow from A to B and one from B to C. */
function place(arrows: string, room = 260) {
  const graph = graphOf(arrows.split(' ').map(([from, to, label]) => ({ from, to, label })))
  const layout = layOut(graph, room, even)
  const nodes = layout.boxes.filter(({ kind }) => kind === 'node').sort((a, b) => a.y - b.y || a.x - b.x)
  const rows = nodes.map(({ index, y }, i) => (y > nodes[i - 1]?.y ? ' ' : '') + graph.nodes[index].name).join('')
  return { ...layout, rows }
}

test.each([
  ['a cycle is a clockwise ring', 'AB BC CD DA', 'A DB C'],
  ['however its arrows were listed', 'AB CD EA BC DE', 'A EB DC'],
  ['siblings keep their order', 'AZ AM AB', 'A ZMB'],
  ['children stay under their parents', 'AB AC CF BD BE', 'A BC DEF'],
  ['an arrow back moves nothing', 'AB BC BD CAx', 'A B CD'],
  ['a late source stands over what it feeds', 'AB BC DC', 'A BD C'],
  ['sources that do not fit a row take two', 'AZ BZ CZ DZ EZ', 'ABC DE Z'],
])('%s', (_, arrows, rows) => {
  expect(place(arrows)).toMatchObject({ rows })
})

test('a tree too wide for the phone becomes an outline, in the order written', () => {
  const tree = 'AB AC AD AE BF'
  expect(place(tree)).toMatchObject({ rows: 'A B F C D E', isOutline: true })
  expect(place(tree, 600).rows).toBe('A BCDE F')
})

const anyArrows = fc.integer({ min: 1, max: diagramLimits.nodes }).chain((count) => {
  const name = fc.nat(count - 1).map(String)
  const label = fc.constantFrom(undefined, 'a', 'b')
  const arrow = fc.record({ from: name, to: name, label })
  const labels = fc.array(label, { minLength: count, maxLength: count })
  return fc.oneof(
    fc.array(arrow, { minLength: 1, maxLength: 12 }),
    fc.array(arrow, { minLength: 1, maxLength: diagramLimits.arrows, size: 'max' }),
    labels.map((all) => all.map((each, i) => ({ from: `${i}`, to: `${(i + 1) % count}`, label: each }))),
  )
})
const anySize = fc.tuple(fc.integer({ min: 40, max: 130 }), fc.nat(300), fc.integer({ min: 18, max: 90 }))

const overlap = (a, b) =>
  Math.min(a.x + a.width - b.x, b.x + b.width - a.x, a.y + a.height - b.y, b.y + b.height - a.y) > 0.01

test('any graph fits its width, with every node, arrow and label, and nothing over anything else', () => {
  fc.assert(
    fc.property(
      anyArrows,
      fc.array(anySize, { minLength: 1 }),
      fc.integer({ min: 200, max: 612 }),
      (arrows, all, room) => {
        const graph = graphOf(arrows)
        const sizeOf = ({ kind, index }) => all[(index + kind.length) % all.length]
        const {
          boxes,
          arrows: lines,
          height,
        } = layOut(graph, room, {
          widthOf: (item) => ({ least: sizeOf(item)[0], most: sizeOf(item)[0] + sizeOf(item)[1] }),
          heightOf: (item) => sizeOf(item)[2],
        })
        const nodes = boxes.filter(({ kind }) => kind === 'node')
        expect(nodes).toHaveLength(graph.nodes.length)
        expect(boxes.filter(({ kind }) => kind === 'label')).toHaveLength(graph.edges.filter((it) => it.label).length)
        expect(lines.filter((line) => line.length > 1)).toHaveLength(graph.edges.length)

        const dots = lines.flat().map(([x, y]) => ({ x, y, width: 0, height: 0 }))
        const isInside = (it) => Math.min(it.x, it.y, room - it.x - it.width, height - it.y - it.height) > -0.01
        expect([...boxes, ...dots].find((it) => !isInside(it))).toBeUndefined()
        expect(boxes.find((box, i) => boxes.slice(0, i).some((other) => overlap(box, other)))).toBeUndefined()
        const heads = lines.map((line) => ({ x: line.at(-1)[0] - 3, y: line.at(-1)[1] - 3, width: 6, height: 6 }))
        expect(boxes.find((box) => box.kind === 'label' && heads.some((head) => overlap(head, box)))).toBeUndefined()
        expect(dots.find((dot) => nodes.some((node) => overlap(dot, node)))).toBeUndefined()
      },
    ),
    propertyRuns(),
  )
})
