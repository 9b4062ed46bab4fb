import { type } from 'arktype'
import { mapItems } from '../json'
import { plainText } from '../markup/plainText'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, validItems, withoutAbsentEnd, Words } from './fields'

export const diagramLimits = { nodes: 30, arrows: 60, characters: 300 }

const Short = Cell.narrow((text) => text.length <= diagramLimits.characters)
const Name = Words.narrow((text) => text.length <= diagramLimits.characters)

/** Without `to`, it only names a node. */
const Arrow = type({ '+': 'delete', from: Name, 'fromNote?': Short, 'to?': Name, 'toNote?': Short, 'label?': Short })
export type Arrow = typeof Arrow.infer

/** "Name|note". A bar in a formula or in code, as in "$P(A|B)$", belongs to the name. */
const nameAndNote = /^((?:\$[^$\s\d][^$]*\$|`[^`]*`|[^|])*)(?:\|([^]*))?/

const splitEnd = (end: unknown): unknown[] =>
  typeof end === 'string' && end.length <= 2 * diagramLimits.characters + 1
    ? (nameAndNote.exec(end)?.slice(1) ?? [])
    : [end]

const joinEnd = (name?: string, note?: string): string | undefined => (note === undefined ? name : `${name}|${note}`)

function toArrow(written: unknown): unknown {
  if (!Array.isArray(written) || written.length > 3) return written
  const [start, end, label]: unknown[] = written
  const [from, fromNote] = splitEnd(start)
  const [to, toNote] = end === '' ? [] : splitEnd(end)
  return { from, fromNote, to, toNote, label }
}

export type Node = { name: string; notes: string[] }
/** `from` and `to` are places in `nodes`. */
export type Edge = { from: number; to: number; label?: string }
export type Graph = { nodes: Node[]; edges: Edge[] }

/** Nodes come in the order of their first mention. An arrow from a node to itself becomes one of its notes. */
export function graphOf(arrows: Arrow[]): Graph {
  const nodes: Node[] = []
  const places = new Map<string, number>()
  function mention(name: string, note = ''): number {
    const key = plainText(name).trim()
    const place = places.get(key) ?? nodes.length
    places.set(key, place)
    const { notes } = (nodes[place] ??= { name: name.trim(), notes: [] })
    if (note.trim() && !notes.includes(note.trim())) notes.push(note.trim())
    return place
  }

  const edges = new Map<string, Edge>()
  for (const arrow of arrows) {
    const from = mention(arrow.from, arrow.fromNote)
    if (arrow.to === undefined) continue
    const to = mention(arrow.to, arrow.toNote)
    const label = arrow.label?.trim() || undefined
    if (from === to) mention(arrow.to, `↻ ${label ?? ''}`)
    else edges.set(`${from} ${to} ${label ?? ''}`, { from, to, label })
  }
  return { nodes, edges: [...edges.values()] }
}

/** One line for each arrow, and for each node that has none. A node's notes follow its first mention. */
export function describeGraph({ nodes, edges }: Graph, arrowWords: string): string[] {
  const said = new Set<number>()
  function say(place: number): string {
    const { name = '', notes = [] } = nodes[place] ?? {}
    const isBare = said.has(place) || notes.length === 0
    said.add(place)
    return isBare ? name : `${name} (${notes.join('; ')})`
  }
  const lines = edges.map(({ from, to, label }) => `${say(from)} ${arrowWords} ${say(to)}${label ? `: ${label}` : ''}`)
  return [...lines, ...nodes.flatMap((_, place) => (said.has(place) ? [] : say(place)))]
}

export const diagram = defineComponent({
  description:
    'Arrows [from,to] among 3-8 short nodes: a mechanism, cycle, hierarchy or decision, never a plain chain.',
  usage: [
    {
      diagram: [
        ['Sun|optional note', 'Leaf', 'optional label'],
        ['Air', 'Leaf'],
      ],
    },
  ],
  props: type({ '+': 'delete', 'title?': Cell, arrows: validItems(Arrow) }).narrow(
    ({ arrows }) =>
      arrows.length > 0 && arrows.length <= diagramLimits.arrows && graphOf(arrows).nodes.length <= diagramLimits.nodes,
  ),
  expand: (head, rest) => ({ ...rest, arrows: mapItems(head, toArrow) }),
  shorten: ({ arrows, ...rest }) => [
    arrows.map(({ from, fromNote, to, toNote, label }) =>
      withoutAbsentEnd([joinEnd(from, fromNote), joinEnd(to, toNote), label]),
    ),
    rest,
  ],
  example: {
    title: 'Photosynthesis',
    arrows: [
      { from: 'Sun', to: 'Leaf', toNote: 'Chlorophyll traps the energy', label: 'light' },
      { from: 'Air', to: 'Leaf', label: 'CO₂' },
      { from: 'Roots', to: 'Leaf', label: 'water' },
      { from: 'Leaf', to: 'Sugar', toNote: 'Feeds the plant' },
      { from: 'Leaf', to: 'Oxygen', toNote: 'Leaves by the pores' },
    ],
  },
  toText: ({ title, arrows }) => joinLines(title, ...describeGraph(graphOf(arrows), '→')),
})
