import type { Graph } from '@va/contract/kit/diagram'
import { boxAt, labelItem, nodeItem, roundCorner, type Box, type Layout, type Point, type Sizes } from './geometry'
import { layOutLayers } from './layers'
import { layOutRing } from './ring'

/** The first of a ring, layers and an outline that fits the width. Text never shrinks, and nothing scrolls sideways. */
export const layOut = (graph: Graph, room: number, sizes: Sizes): Layout =>
  layOutRing(graph, room, sizes) ?? layOutLayers(graph, room, sizes) ?? layOutOutline(graph, room, sizes)

/** `edge` leads here from `parent`. An only child stands straight under its parent, and others are indented. */
type Line = { node: number; depth: number; edge?: number; parent?: Line; isMention?: boolean; box?: Box }

function linesOf({ nodes, edges }: Graph): Line[] {
  const lines: Line[] = []
  const claimed = new Set<number>()
  function visit(line: Line): void {
    lines.push(line)
    if (line.isMention) return
    const leaving = edges.flatMap(({ from, to }, edge) => (from === line.node ? { node: to, edge } : []))
    const depth = line.depth + (leaving.length > 1 ? 1 : 0)
    const children = leaving.map((child) => {
      const isMention = claimed.has(child.node)
      claimed.add(child.node)
      return { ...child, depth, parent: line, isMention }
    })
    children.forEach(visit)
  }
  const all = nodes.map((_, node) => node)
  for (const node of [...all.filter((each) => edges.every(({ to }) => to !== each)), ...all]) {
    if (claimed.has(node)) continue
    claimed.add(node)
    visit({ node, depth: 0 })
  }
  return lines
}

/** One node to a line, like a tree of files, which fits any graph at any text size. */
function layOutOutline(graph: Graph, room: number, sizes: Sizes): Layout {
  const lines = linesOf(graph)
  const indent = Math.min(32, (0.4 * room) / Math.max(1, ...lines.map(({ depth }) => depth)))
  const boxes: Box[] = []
  const arrows: Point[][] = []
  let y = 0
  for (const line of lines) {
    const { node, depth, edge = -1, parent, isMention } = line
    const x = depth * indent
    const isUnder = parent?.depth === depth
    const hasLabel = graph.edges[edge]?.label !== undefined
    if (y > 0) y += parent ? (isUnder && !hasLabel ? 20 : 6) : 14
    if (hasLabel) {
      const left = isUnder ? x + 20 : x
      const label = boxAt(labelItem(edge), left, y, Math.min(room - left, sizes.widthOf(labelItem(edge)).most), sizes)
      boxes.push(label)
      y += label.height + (isUnder ? 6 : 1)
    }
    const item = isMention ? ({ kind: 'mention', index: edge } as const) : nodeItem(node)
    const box = boxAt(item, x, y, isMention ? Math.min(room - x, sizes.widthOf(item).most) : room - x, sizes)
    boxes.push((line.box = box))
    if (parent?.box) {
      const start: Point = [parent.box.x + 0.4 * indent, parent.box.y + parent.box.height]
      const middle = y + box.height / 2
      arrows.push(isUnder ? [start, [start[0], y]] : roundCorner(start, [start[0], middle], [x, middle]))
    }
    y += box.height
  }
  return { boxes, arrows, height: y, isOutline: true }
}
