import type { Graph } from '@va/contract/kit/diagram'
import { sum } from '@va/contract/lists'
import { labelItem, nodeItem, type Item, type Sizes } from './geometry'

/** A place in a row: for a node, for a label, or, with no item, a lane for an arrow that passes. `x` is its centre. */
export type Slot = { item?: Item; least: number; most: number; x: number; width: number }

export type Vertex = Slot & { index: number; rank: number; isOverflow?: boolean }

/** An arrow as it runs down the page, with a slot in each row that it passes. One that points up `isBack`. */
export type Link = { index: number; upper: Vertex; lower: Vertex; isBack: boolean; label?: Slot; slots: Slot[] }

export type Rows = { rows: Slot[][]; vertices: Vertex[]; links: Link[] }

export const gap = 8
const laneWidth = 14

const lane = (): Slot => ({ least: laneWidth, most: laneWidth, x: 0, width: 0 })
const slotFor = (item: Item, sizes: Sizes): Slot => ({ item, ...sizes.widthOf(item), x: 0, width: 0 })

const fits = (slots: Slot[], lanes: number, room: number): boolean =>
  sum(slots.map(({ least }) => least + gap)) + lanes * (laneWidth + gap) - gap <= room

/** Turns round each arrow that closes a cycle, and lists the nodes so that every link runs forwards. */
function linksOf({ edges }: Graph, vertices: Vertex[], sizes: Sizes): { links: Link[]; sorted: Vertex[] } {
  const links: Link[] = []
  const sorted: Vertex[] = []
  const entered = new Set<Vertex>()
  function visit(vertex: Vertex): void {
    if (entered.has(vertex)) return
    entered.add(vertex)
    edges.forEach((edge, index) => {
      const target = vertices[edge.to]
      if (edge.from !== vertex.index || !target) return
      const isBack = entered.has(target) && !sorted.includes(target)
      const [upper, lower] = isBack ? [target, vertex] : [vertex, target]
      const label = edge.label ? slotFor(labelItem(index), sizes) : undefined
      links[index] = { index, upper, lower, isBack, label, slots: [] }
      visit(target)
    })
    sorted.unshift(vertex)
  }
  vertices.forEach(visit)
  return { links, sorted }
}

/** Gives each node its rank. Those that a rank has no room for move down, and it fails if one alone has none. */
function rank(vertices: Vertex[], sorted: Vertex[], links: Link[], room: number): boolean {
  const ordered = sorted.flatMap((vertex) => links.filter(({ upper }) => upper === vertex))
  const settle = (): void => ordered.forEach(({ upper, lower }) => (lower.rank = Math.max(lower.rank, upper.rank + 1)))
  settle()
  // A source stands just above the first node that it feeds.
  for (const vertex of vertices) {
    const fed = links.filter(({ upper }) => upper === vertex).map(({ lower }) => lower.rank)
    if (vertex.rank === 0 && fed.length > 0) vertex.rank = Math.min(...fed) - 1
  }

  // In a tree, a node that stood lower than its siblings would seem to be of another level.
  const isTree = new Set(links.map(({ lower }) => lower)).size === links.length
  for (let level = 0; vertices.some((vertex) => vertex.rank >= level); level++) {
    const row = vertices.filter((vertex) => vertex.rank === level)
    while (!fits(row, links.filter(({ upper, lower }) => upper.rank < level && lower.rank > level).length, room)) {
      if (row.length < 2 || isTree) return false
      for (const moved of row.splice(Math.ceil(row.length / 2)))
        Object.assign(moved, { rank: level + 1, isOverflow: true })
      settle()
    }
  }
  return true
}

/** The arrows that come down to a rank, from left to right, and then the rank's nodes and the arrows that pass them. */
type Level = { arriving: Link[]; row: (Vertex | Link)[] }

const isLink = (entry: Vertex | Link): entry is Link => 'slots' in entry

/** In a second row of sources, the first row's arrows go down the middle, or to both sides of a lone node. */
function withAisle(row: Level['row']): Level['row'] {
  const [lanes, nodes] = [row.filter(isLink), row.filter((entry) => !isLink(entry))]
  const [outer, inner] = nodes.length > 1 ? [nodes, lanes] : [lanes, nodes]
  const half = Math.ceil(outer.length / 2)
  return [...outer.slice(0, half), ...inner, ...outer.slice(half)]
}

/** A node stands under the first arrow that was written to it, so siblings keep their order. */
function levelsOf(vertices: Vertex[], links: Link[], leftness: (link: Link) => number): Level[] {
  const levels: Level[] = []
  const firstLinks = vertices.map((vertex) => links.find(({ lower, isBack }) => lower === vertex && !isBack))
  let arriving: Link[] = []
  for (let level = 0; vertices.some((vertex) => vertex.rank >= level); level++) {
    let row = arriving.flatMap((link): Level['row'] => {
      if (link.lower.rank > level) return [link]
      return firstLinks[link.lower.index] === link ? [link.lower] : []
    })
    for (const source of vertices.filter((vertex) => vertex.rank === level && !firstLinks[vertex.index])) {
      const later = row.findIndex((entry) => (isLink(entry) ? entry.upper : entry).index > source.index)
      row.splice(later < 0 ? row.length : later, 0, source)
    }
    if (row.every((entry) => isLink(entry) || (entry.isOverflow && !firstLinks[entry.index]))) row = withAisle(row)
    levels.push({ arriving, row })
    arriving = row.flatMap((entry) =>
      isLink(entry) ? entry : links.filter(({ upper }) => upper === entry).sort((a, b) => leftness(a) - leftness(b)),
    )
  }
  return levels
}

/** Orders once as written, and again with each arrow leaving on the side where it turned out to end. */
function order(vertices: Vertex[], links: Link[]): Level[] {
  const sides = new Map<Vertex | Link, number>()
  for (const { row } of levelsOf(vertices, links, ({ index }) => index)) {
    const nodes = row.filter((entry) => !isLink(entry))
    nodes.forEach((vertex, i) => sides.set(vertex, (i + 0.5) / nodes.length - 0.5))
  }
  return levelsOf(vertices, links, ({ upper, lower, isBack, index }) => {
    const side = sides.get(lower) ?? 0
    const span = lower.rank - upper.rank
    if (span === 1) return side
    // A long arrow goes round the outside, and the longer one further out.
    const isFirst = links.every((other) => other.upper !== upper || other.index >= index)
    return span * (Math.sign(side) || (isFirst && !isBack ? -1 : 1))
  })
}

/** Rows of nodes, with rows of labels between them. Each label has a slot of its own, so none can collide. */
export function rowsOf(graph: Graph, room: number, sizes: Sizes): Rows | undefined {
  const vertices = graph.nodes.map((_, index) => ({ ...slotFor(nodeItem(index), sizes), index, rank: 0 }))
  const { links, sorted } = linksOf(graph, vertices, sizes)
  if (!rank(vertices, sorted, links, room)) return undefined

  // A node that is as wide as the labels beside it lets their arrows run straight.
  for (const vertex of vertices)
    for (const end of ['upper', 'lower'] as const) {
      const labels = links.flatMap((link) => (link[end] === vertex && link.label ? link.label.most + gap : []))
      if (labels.length > 1) vertex.most = Math.max(vertex.most, sum(labels))
    }

  const rows: Slot[][] = []
  const pass = (link: Link, slot = lane()): Slot => {
    link.slots.push(slot)
    return slot
  }
  for (const [level, { arriving, row }] of order(vertices, links).entries()) {
    // A label stands next to where its arrow starts.
    let waiting = arriving.flatMap(({ label, isBack, upper, lower }) =>
      label && (isBack ? lower.rank : upper.rank + 1) === level ? label : [],
    )
    while (waiting.length > 0) {
      const taken: Slot[] = []
      for (const label of waiting)
        if (fits([...taken, label], arriving.length - taken.length - 1, room)) taken.push(label)
      if (taken.length === 0) return undefined
      rows.push(arriving.map((link) => pass(link, link.label && taken.includes(link.label) ? link.label : lane())))
      waiting = waiting.filter((label) => !taken.includes(label))
    }
    rows.push(row.map((entry) => (isLink(entry) ? pass(entry) : entry)))
  }
  return { rows, vertices, links }
}
