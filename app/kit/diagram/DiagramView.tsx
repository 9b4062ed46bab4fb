import { describeGraph, graphOf, type Graph } from '@va/contract/kit/diagram'
import { sum } from '@va/contract/lists'
import { plainText } from '@va/contract/markup/plainText'
import { use, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Gradual } from '../../ui/later'
import { isRightToLeft, useContentWidth } from '../../ui/layout'
import { textWidth, useTextScale } from '../../ui/textScale'
import { themedStyles, typeScale, useColors, type TextVariant, type Tone } from '../../ui/theme'
import type { ViewProps } from '../host'
import { MarkupContext, RichText, usePlainText } from '../markup/RichText'
import { Panel } from '../Panel'
import type { Box, Item, Point, Sizes } from './geometry'
import { layOut } from './layOut'

export function DiagramView({ props: { title, arrows }, isNew }: ViewProps<'diagram'>): ReactElement {
  const styles = useStyles()
  const { outline } = useColors()
  const plain = usePlainText()
  const { marked, typeset } = use(MarkupContext)
  const scale = useTextScale()
  const [room, onLayout] = useContentWidth()
  const graph = useMemo(() => graphOf(arrows), [arrows])
  const estimates = useMemo(
    () => estimate(graph, scale, (text) => (marked ? plainText(text, { typeset }) : text)),
    [graph, scale, marked, typeset],
  )

  // The first paint goes by estimates. Widths never depend on heights, so measuring the words settles it in one pass.
  const [measured, setMeasured] = useState<Record<string, number>>({})
  const layout = useMemo(() => {
    const heightOf: Sizes['heightOf'] = (item, width) => measured[keyOf(item)] ?? estimates.heightOf(item, width)
    return layOut(graph, room, { ...estimates, heightOf })
  }, [graph, room, estimates, measured])
  const isMirrored = isRightToLeft(graph.nodes[0]?.name ?? '')

  function drawBox(box: Box): ReactElement {
    const { kind, x, y, width, height } = box
    const key = keyOf(box)
    const lines = linesOf(graph, box)
    const isDecision = kind === 'node' && /[?？؟]$/.test(plain(lines[0]?.text ?? ''))
    const settle = (drawn = 0): void => {
      const known = measured[key] ?? estimates.heightOf(box, width)
      // A screen that is covered by another measures zero.
      if (drawn > 0 && Math.abs(drawn - known) > 1) setMeasured((all) => ({ ...all, [key]: drawn }))
    }
    const frame = { left: isMirrored ? room - x - width : x, top: y, width, height }
    return (
      <View key={key} style={[styles.box, styles[kind], isDecision && styles.decision, frame]}>
        <View
          // `onLayout` comes after the paint, which a reader who is watching it arrive would see.
          ref={isNew ? (words) => settle(words?.offsetHeight) : undefined}
          onLayout={({ nativeEvent }) => settle(nativeEvent.layout.height)}
          style={{ paddingHorizontal: padding[kind].x, paddingVertical: padding[kind].y }}
        >
          {lines.map((line, i) => (
            <RichText key={i} {...line} style={!layout.isOutline && styles.centred} />
          ))}
        </View>
      </View>
    )
  }

  const lines = layout.arrows.map((arrow) => arrow.map(([x, y]): Point => [isMirrored ? room - x : x, y]))
  const spoken = describeGraph(graph, 'leads to').map((line) => plain(line, { aloud: true }))
  return (
    <Panel title={title}>
      <View
        accessible
        role="img"
        aria-label={['Diagram', ...spoken].join('. ')}
        onLayout={onLayout}
        style={{ height: layout.height }}
      >
        <Svg width={room} height={layout.height} style={StyleSheet.absoluteFill}>
          <Path d={lines.map(shaftOf).join('')} fill="none" stroke={outline} strokeWidth={1.5} strokeLinejoin="round" />
          <Path d={lines.map(headOf).join('')} fill={outline} />
        </Svg>
        <Gradual first={30}>{layout.boxes.map(drawBox)}</Gradual>
      </View>
    </Panel>
  )
}

DiagramView.drawsMarkup = true

const keyOf = ({ kind, index }: Item): string => `${kind} ${index}`

const padding = { node: { x: 9, y: 7 }, mention: { x: 9, y: 4 }, label: { x: 3, y: 0 } }

type Line = { text: string; variant: TextVariant; tone?: Tone; strong?: boolean }

function linesOf({ nodes, edges }: Graph, { kind, index }: Item): Line[] {
  if (kind === 'label') return [{ text: edges[index]?.label ?? '', variant: 'footnote', tone: 'muted' }]
  const { name = '', notes = [] } = nodes[kind === 'node' ? index : (edges[index]?.to ?? 0)] ?? {}
  if (kind === 'mention') return [{ text: name, variant: 'cell', tone: 'soft' }]
  const under = notes.map((text): Line => ({ text, variant: 'footnote', tone: 'soft' }))
  return [{ text: name, variant: 'cell', strong: true }, ...under]
}

/** What a line never breaks inside: a word with its hyphen, or one character of Chinese or Japanese. */
const unbreakable = /[\u2E80-\u9FFF]\s*|[^\s\u2E80-\u9FFF][^\s\u2E80-\u9FFF-]*-?\s*/g

/** A narrower box than three lines need is a column of single words. */
const mostLines = 3

/** Code and formulas are drawn wider than the same characters in prose. */
const allowanceFor = (text: string): number => (/([`$]).+\1/.test(text) ? 1.3 : 1)

function estimate(graph: Graph, scale: number, plain: (text: string) => string): Sizes {
  const known = new Map<string, { words: { width: number; advance: number }[]; height: number }[]>()
  function measure(item: Item): NonNullable<ReturnType<typeof known.get>> {
    const lines =
      known.get(keyOf(item)) ??
      linesOf(graph, item).flatMap(({ text, variant, strong }) =>
        plain(text)
          .split('\n')
          .map((line) => ({
            words: (line.match(unbreakable) ?? []).map((word) => ({
              width: textWidth(word.trimEnd(), typeScale[variant].size, strong) * scale * allowanceFor(text),
              advance: textWidth(word, typeScale[variant].size, strong) * scale * allowanceFor(text),
            })),
            height: typeScale[variant].line * scale,
          })),
      )
    known.set(keyOf(item), lines)
    return lines
  }

  return {
    widthOf(item) {
      const lines = measure(item)
      const padded = (width: number): number => Math.ceil(width * 1.02) + 2 * padding[item.kind].x + 2
      const whole = Math.max(...lines.map(({ words }) => sum(words.map(({ advance }) => advance))))
      const word = Math.max(0, ...lines.flatMap(({ words }) => words.map(({ width }) => width)))
      const least = padded(Math.max(word, Math.min(whole / mostLines, 110), item.kind === 'node' ? 20 : 8))
      return { least, most: Math.max(least, padded(whole) + (item.kind === 'node' ? 12 : 0)) }
    },
    heightOf(item, width) {
      const room = width - 2 * padding[item.kind].x
      const heights = measure(item).map(({ words, height }) => {
        let [count, taken] = [1, 0]
        for (const word of words) {
          if (taken > 0 && taken + word.width > room) [count, taken] = [count + 1, 0]
          taken += word.advance
        }
        return count * height
      })
      return sum(heights) + 2 * padding[item.kind].y
    },
  }
}

const head = { length: 7, spread: 4 }
const pathThrough = (points: Point[]): string =>
  points.map(([x, y], i) => `${i === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('')

/** Where an arrow's head begins. The shaft stops there, so that it does not blunt the tip. */
function split(points: Point[]): { shaft: Point[]; tip: Point; base: Point } {
  const tip = points.at(-1) ?? [0, 0]
  const away = ([x, y]: Point): number => Math.hypot(x - tip[0], y - tip[1])
  const shaft = points.slice(0, points.findLastIndex((point) => away(point) >= head.length) + 1 || 1)
  const from = shaft.at(-1) ?? tip
  const share = head.length / (away(from) || 1)
  return { shaft, tip, base: [tip[0] + (from[0] - tip[0]) * share, tip[1] + (from[1] - tip[1]) * share] }
}

function shaftOf(points: Point[]): string {
  const { shaft, base } = split(points)
  return pathThrough([...shaft, base])
}

function headOf(points: Point[]): string {
  const { tip, base } = split(points)
  const [across, down] = [tip[1] - base[1], base[0] - tip[0]].map((part) => (part * head.spread) / head.length) as Point
  return `${pathThrough([tip, [base[0] + across, base[1] + down], [base[0] - across, base[1] - down]])}Z`
}

const useStyles = themedStyles((colors) => ({
  box: { position: 'absolute', justifyContent: 'center', borderRadius: 10, borderCurve: 'continuous' },
  node: { backgroundColor: colors.accentTint },
  decision: { backgroundColor: colors.cautionTint },
  mention: { boxShadow: `inset 0 0 0 1px ${colors.hairline}` },
  label: { borderRadius: 4, backgroundColor: colors.card },
  centred: { textAlign: 'center' },
}))
