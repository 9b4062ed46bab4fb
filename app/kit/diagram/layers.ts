import type { Graph } from '@va/contract/kit/diagram'
import { sum } from '@va/contract/lists'
import { clamp } from '@va/contract/numbers'
import { along, boxAt, roundCorner, spread } from './geometry'
import type { Box, Layout, Point, Sizes } from './geometry'
import { gap, rowsOf, type Link, type Rows, type Slot, type Vertex } from './rows'

/** Arrows run down through rows of nodes. Graph libraries grow as wide as the graph needs, and a phone cannot. */
export function layOutLayers(graph: Graph, room: number, sizes: Sizes): Layout | undefined {
  const arranged = rowsOf(graph, room, sizes)
  if (!arranged) return undefined
  setWidths(arranged.rows, room)
  setCentres(arranged, room)
  return draw(arranged, tracksOf(arranged), sizes)
}

const isNode = ({ item }: Slot): boolean => item?.kind === 'node'
const isLong = ({ upper, lower }: Link): boolean => lower.rank - upper.rank > 1

/** The nodes of a row are equally wide where there is room, and so are all that stand alone. */
function setWidths(rows: Slot[][], room: number): void {
  const wanted = ({ least, most }: Slot): number => Math.max(least, Math.min(most, 0.7 * room))
  const alone = rows.map((row) => row.filter(isNode)).filter((nodes) => nodes.length === 1)
  for (const row of rows) {
    const free = room - gap * (row.length - 1)
    const peers = row.filter(isNode).length === 1 ? alone.flat() : row.filter(isNode)
    const even = Math.max(...peers.map(wanted))
    for (const slot of row) slot.width = slot.least
    for (const goal of [wanted, (slot: Slot) => (isNode(slot) ? even : slot.width)]) {
      const lack = sum(row.map((slot) => goal(slot) - slot.width))
      const share = lack > 0 ? clamp((free - sum(row.map(({ width }) => width))) / lack, 0, 1) : 0
      for (const slot of row) slot.width += Math.floor(share * (goal(slot) - slot.width))
    }
  }
}

/** Sweeps down and up, drawing each slot towards what it is joined to. Long arrows give way, so chains stay straight. */
function setCentres({ rows, links }: Rows, room: number): void {
  const joins = new Map(rows.flat().map((slot) => [slot, { above: [] as Slot[], below: [] as Slot[], weight: 1 }]))
  for (const link of links) {
    const chain = [link.upper, ...link.slots, link.lower]
    chain.forEach((slot, i) => {
      const join = joins.get(slot)
      const hasShort = (): boolean => links.some((it) => !isLong(it) && (it.upper === slot || it.lower === slot))
      if (!join || (isLong(link) && isNode(slot) && hasShort())) return
      if (isLong(link) && !isNode(slot)) join.weight = 0.001
      // A lane that followed its nodes would swerve round every row. It keeps the line that the widest gave it.
      const counts = (other: Slot): boolean => !isLong(link) || isNode(slot) || !isNode(other)
      join.above.push(...chain.slice(Math.max(0, i - 1), i).filter(counts))
      join.below.push(...chain.slice(i + 1, i + 2).filter(counts))
    })
  }

  // What goes round the outside takes its room from that side of every row, not only of those that it passes.
  const margin = (end: 0 | -1): number => (rows.some((row) => row.some(isNode) && !row.at(end)?.item) ? 2 * gap : 0)
  for (const slot of rows.flat()) slot.x = (room + margin(0) - margin(-1)) / 2
  for (const side of ['above', 'below', 'above', 'below', 'above', 'below', 'above'] as const)
    for (const row of side === 'above' ? rows : [...rows].reverse()) {
      const wishes = row.map((slot) => {
        const { [side]: others = [], weight = 1 } = joins.get(slot) ?? {}
        const xs = (others.length > 0 ? others : [slot]).map(({ x }) => x)
        return { x: (Math.min(...xs) + Math.max(...xs)) / 2, width: slot.width, weight }
      })
      place(row, spread(wishes, gap, 0, room))
    }

  // A label stands over the end of its arrow that has fewer others, so that the arrow bends once.
  const homes = new Map<Slot, number>()
  for (const { upper, lower, slots } of links.filter((link) => !isLong(link))) {
    const fansIn = links.filter((it) => it.lower === lower).length > links.filter((it) => it.upper === upper).length
    for (const slot of slots) homes.set(slot, fansIn ? upper.x : lower.x)
  }
  for (const row of rows.filter((each) => !each.some(isNode))) {
    const wishes = row.map((slot) => ({
      x: homes.get(slot) ?? slot.x,
      width: slot.width,
      weight: homes.has(slot) ? 1 : 0.2,
    }))
    place(row, spread(wishes, gap, 0, room))
  }

  const edges = rows.flat().flatMap(({ x, width }) => [x - width / 2, x + width / 2])
  const shift = (room - Math.min(...edges) - Math.max(...edges)) / 2
  for (const slot of rows.flat()) slot.x += shift
}

const place = (row: Slot[], centres: number[]): void => row.forEach((slot, i) => (slot.x = centres[i] ?? 0))

/** Where each arrow crosses each of its rows. The first and last are on its nodes, or beside them if it turns in there. */
type Tracks = Map<Link, number[]>

const isBeside = (vertex: Vertex, x: number): boolean => Math.abs(x - vertex.x) >= vertex.width / 2 + 12

function tracksOf({ rows, vertices, links }: Rows): Tracks {
  const tracks: Tracks = new Map()
  for (const link of links) {
    const lane = isLong(link) ? link.slots.find(({ item }) => !item) : undefined
    const xs = link.slots.map(({ item, x, width }) =>
      item && lane ? clamp(lane.x, x - width / 2 + 7, x + width / 2 - 7) : x,
    )
    tracks.set(link, [link.upper.x, ...xs, link.lower.x])
  }

  const takenSides = new Set<string>()
  function turnsIn(vertex: Vertex, x: number): boolean {
    const way = Math.sign(x - vertex.x)
    const row = rows.find((each) => each.includes(vertex)) ?? []
    const next = row[row.indexOf(vertex) + way]
    const isClear = !next || (next.x - x) * way >= next.width / 2 + gap
    const side = `${vertex.index} ${way}`
    return isBeside(vertex, x) && isClear && !takenSides.has(side) && Boolean(takenSides.add(side))
  }

  for (const end of ['lower', 'upper'] as const)
    for (const vertex of vertices) {
      const ports = [...tracks]
        .filter(([link]) => link[end] === vertex)
        .flatMap(([link, track]) => {
          const [at, towards = 0] = end === 'upper' ? [0, track[1]] : [track.length - 1, track.at(-2)]
          track[at] = towards
          return isLong(link) && turnsIn(vertex, towards) ? [] : { track, at, towards }
        })
        .sort((a, b) => a.towards - b.towards)
      const reach = Math.max(0, vertex.width / 2 - 12)
      const wishes = ports.map(({ towards }) => {
        const aside = ports.length > 1 ? (Math.sign(towards - vertex.x) * reach) / 1.5 : 0
        return { x: Math.abs(towards - vertex.x) <= reach ? towards : vertex.x + aside, width: 0, weight: 1 }
      })
      const xs = spread(wishes, Math.min(16, (2 * reach) / ports.length), vertex.x - reach, vertex.x + reach)
      ports.forEach(({ track, at }, i) => (track[at] = xs[i] ?? 0))
    }
  return tracks
}

/** An arrow runs straight for this far before its head. */
const neck = 7

function draw({ rows }: Rows, tracks: Tracks, sizes: Sizes): Layout {
  const rowOf = (vertex: Vertex): number => rows.findIndex((row) => row.includes(vertex))
  // The further an arrow moves sideways under a row, the more height it needs to stay a curve.
  const swerves = rows.map(() => 0)
  for (const [{ upper }, track] of tracks) {
    const first = rowOf(upper)
    track.forEach((x, i) => (swerves[first + i] = Math.max(swerves[first + i] ?? 0, Math.abs((track[i + 1] ?? x) - x))))
  }

  const boxes: Box[] = []
  const pointedAt = new Set([...tracks.keys()].filter(({ isBack }) => isBack).map(({ upper }) => rowOf(upper)))
  let y = 0
  const bands = rows.map((row, i) => {
    const own = row.flatMap(({ item, x, width }) => (item ? boxAt(item, x - width / 2, y, width, sizes) : []))
    const height = Math.max(0, ...own.map((box) => box.height))
    boxes.push(
      ...own.map((box) => (box.kind === 'node' ? { ...box, height } : { ...box, y: y + (height - box.height) / 2 })),
    )
    const band = { top: y, bottom: y + height, middle: y + height / 2 }
    const [leaves, arrives] = [row.some(isNode), rows[i + 1]?.some(isNode)]
    const least = leaves && arrives ? 22 : arrives || pointedAt.has(i) ? 14 : 7
    y += height + least + Math.min(22, 0.3 * (swerves[i] ?? 0))
    return band
  })

  const arrows = [...tracks].map(([{ upper, lower, isBack }, track]) => {
    const points: Point[] = []
    bands.slice(rowOf(upper), rowOf(lower) + 1).forEach(({ top, middle, bottom }, i) => {
      const x = track[i] ?? 0
      const sideOf = (vertex: Vertex): Point => [vertex.x + (Math.sign(x - vertex.x) * vertex.width) / 2, middle]
      const last = points.at(-1)
      if (!last) {
        if (isBeside(upper, x)) points.push(...roundCorner(sideOf(upper), [x, middle], [x, bottom]))
        else points.push([x, bottom], [x, bottom + (isBack ? neck : 0)])
      } else if (i < track.length - 1) points.push(...swerve(last, [x, top]), [x, bottom])
      else if (isBeside(lower, x))
        points.push(...swerve(last, [x, top]), ...roundCorner([x, top], [x, middle], sideOf(lower)))
      else points.push(...swerve(last, [x, top - (isBack ? 0 : neck)]), [x, top])
    })
    return isBack ? points.reverse() : points
  })
  return { boxes, arrows, height: bands.at(-1)?.bottom ?? 0 }
}

/** An S that leaves and arrives going straight down. */
const swerve = ([x, y]: Point, [toX, toY]: Point): Point[] =>
  along(Math.abs(toX - x) < 0.5 ? 1 : 16, (t) => [
    x + (toX - x) * t * t * (3 - 2 * t),
    y + (toY - y) * (1.5 * t * (1 - t) + t ** 3),
  ])
