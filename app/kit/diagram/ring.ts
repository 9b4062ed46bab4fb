import type { Graph } from '@va/contract/kit/diagram'
import { clamp } from '@va/contract/numbers'
import { along, boxAt, labelItem, nodeItem, type Box, type Layout, type Point, type Sizes } from './geometry'

/** A node, and the arrow that leaves it. */
type Stop = { node: Box; label?: Box; angle: number }

/** The arrows in the order of travel from the first node, if the graph is one cycle and nothing else. */
function cycleOf({ nodes, edges }: Graph): { node: number; edge: number }[] | undefined {
  if (nodes.length < 3 || edges.length !== nodes.length) return undefined
  let next = 0
  const cycle = nodes.map(() => {
    const node = next
    const edge = edges.findIndex(({ from }) => from === node)
    next = edges[edge]?.to ?? -1
    return { node, edge }
  })
  return next === 0 && new Set(cycle.map(({ node }) => node)).size === nodes.length ? cycle : undefined
}

const widest = 420
/** Between the ring's two sides. */
const aisle = 16

const holds = ({ x, y, width, height }: Box, [atX, atY]: Point): boolean =>
  atX > x - 2 && atX < x + width + 2 && atY > y - 2 && atY < y + height + 2

/** Clockwise round an ellipse, from the top. The nodes stand in rows of two, so that each may take half the width. */
export function layOutRing(graph: Graph, room: number, sizes: Sizes): Layout | undefined {
  const cycle = cycleOf(graph)
  if (!cycle) return undefined
  const middle = room / 2
  const half = (Math.min(room, widest) - aisle) / 2
  const labelled = cycle.filter(({ edge }) => graph.edges[edge]?.label).map(({ edge }) => edge)
  const widths = cycle.map(({ node }) => sizes.widthOf(nodeItem(node)))
  if ([...widths, ...labelled.map((edge) => sizes.widthOf(labelItem(edge)))].some(({ least }) => least > half))
    return undefined

  const width = Math.min(
    half,
    Math.max(...widths.map(({ least, most }) => Math.max(least, Math.min(most, 0.88 * half)))),
  )
  const stops = cycle.map(({ node, edge }): Stop => {
    const label = labelled.includes(edge) ? labelItem(edge) : undefined
    return {
      node: boxAt(nodeItem(node), middle - width / 2, 0, width, sizes),
      label: label && boxAt(label, 0, 0, Math.min(half, sizes.widthOf(label).most), sizes),
      angle: 0,
    }
  })
  const { top, bottom, height } = stack(stops)
  const [centre, down] = [(top + bottom) / 2, (bottom - top) / 2]
  const across = Math.min(aisle / 2 + half - Math.min(width / 2, 44), Math.max(1.3 * down, width / 2 + 50))
  const pointAt = (angle: number): Point => [middle + across * Math.sin(angle), centre - down * Math.cos(angle)]

  /** Moves a box sideways onto the ellipse. `place` counts stops from the top, and a label's is half a stop on. */
  function seat(box: Box, place: number): number {
    const side = Math.sign(stops.length / 2 - place)
    const fromTop = Math.acos(clamp((centre - box.y - box.height / 2) / down, -1, 1))
    const away = clamp(across * Math.sin(fromTop), (aisle + box.width) / 2, aisle / 2 + half - box.width / 2)
    box.x = middle + (place === 0 ? 0 : side * away) - box.width / 2
    return side < 0 ? 2 * Math.PI - fromTop : fromTop
  }
  stops.forEach((stop, place) => {
    stop.angle = seat(stop.node, place)
    if (stop.label) seat(stop.label, place + 0.5)
  })

  const arrows = stops.map((stop, place) => {
    const next = stops[place + 1] ?? { ...stop, ...stops[0], angle: 2 * Math.PI }
    const arc = along(96, (share) => pointAt(stop.angle + share * (next.angle - stop.angle)))
    return arc.filter((point) => !holds(stop.node, point) && !holds(next.node, point))
  })
  return { boxes: stops.flatMap(({ node, label }) => (label ? [node, label] : node)), arrows, height }
}

/** Sets each box's `y`, and gives the heights at which the ellipse turns. */
function stack(stops: Stop[]): { top: number; bottom: number; height: number } {
  const count = stops.length
  let y = 0
  function addRow(...given: (Box | undefined)[]): number {
    const boxes = given.filter((box) => box !== undefined)
    const height = Math.max(0, ...boxes.map((box) => box.height))
    for (const box of boxes) box.y = y + (height - box.height) / 2
    y += height
    return y - height / 2
  }

  const top = addRow(stops[0]?.node)
  let bottom = top
  for (let row = 1; row <= count / 2; row++) {
    y += 8
    const rising = stops[count - row]?.label
    addRow(stops[row - 1]?.label, rising)
    // A label stands nearer its arrow's tail, which leaves the head clear.
    if (rising) rising.y += 10
    y += 18
    bottom = addRow(stops[row]?.node, stops[count - row]?.node)
  }
  if (count % 2 === 0) return { top, bottom, height: y }
  // With an odd count an arrow, not a node, is at the bottom. Its label hangs under it.
  bottom = y += 24
  y += 4
  addRow(stops[(count - 1) / 2]?.label)
  return { top, bottom, height: y }
}
