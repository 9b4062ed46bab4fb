import type { Pin } from '@va/contract/kit/map'
import { truncate } from '@va/contract/text'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import type { MapProps } from '../../ports'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { radius, size, space, themedStyles, useColors } from '../../ui/theme'
import { Ground } from './Ground'
import { dotsPath, plotView, scaleBar, spreadPins, type Point, type Size } from './plotView'

type Props = Pick<MapProps, 'pins' | 'selected' | 'onSelect'> & Size & { locale: string }

/** More numbers would hide the map, so later pins are dots until their row is chosen. */
const mostNumbered = 20
/** On a wider map, no one bar is true at both top and bottom. */
const widestWithScale = 60

const halo = 46

/** A map that needs no tiles, and so no network. */
export function PinPlot({ pins, selected, onSelect, width, height, locale }: Props): ReactElement {
  const styles = useStyles()
  const { accent } = useColors()
  const view = plotView(pins, { width, height }, 40)
  const bar = scaleBar(view.metresPerPixel, locale)
  const spots = spreadPins(view.points.slice(0, mostNumbered), view)
  const leaders = spots.map((spot, i) => `M${view.points[i]}L${spot}`).join('')
  const numbered = [...spots.keys(), ...(selected !== undefined && selected >= mostNumbered ? [selected] : [])]

  return (
    <>
      <View aria-hidden>
        <Svg width={width} height={height}>
          <Ground view={view} cell={bar.pixels / 2} inset={space.m} />
          <Path d={dotsPath(spots)} stroke={accent} strokeOpacity={0.12} strokeWidth={halo} strokeLinecap="round" />
          <Path d={leaders} stroke={accent} strokeWidth={1.5} />
          <Path d={dotsPath(view.points)} stroke={accent} strokeWidth={6} strokeLinecap="round" />
        </Svg>
        {pins.length <= mostNumbered &&
          pinNames(pins, spots, view).map(({ text, box }, i) => (
            <Text key={i} strong numberOfLines={1} allowFontScaling={false} style={[styles.name, box]}>
              {text}
            </Text>
          ))}
        {view.span <= widestWithScale && (
          <View style={styles.scale}>
            <View style={[styles.bar, { width: bar.pixels }]} />
            <Text variant="axis" tone="muted">
              {bar.label}
            </Text>
          </View>
        )}
      </View>
      {numbered.map((i) => (
        <PlotPin
          key={i}
          index={i}
          label={pins[i]?.label ?? ''}
          at={spots[i] ?? view.points[i] ?? [0, 0]}
          isSelected={i === selected}
          onSelect={onSelect}
        />
      ))}
    </>
  )
}

type PinProps = { index: number; label: string; at: Point; isSelected: boolean; onSelect: (index: number) => void }

function PlotPin({ index, label, at: [left, top], isSelected, onSelect }: PinProps): ReactElement {
  const styles = useStyles()
  return (
    <Press
      label={`Pin ${index + 1}, ${label}`}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      // The rows below do the same from a keyboard.
      tabIndex={-1}
      style={[styles.target, { left, top }, isSelected && styles.inFront]}
      onPress={() => onSelect(index)}
    >
      <View style={[styles.disc, isSelected && styles.selected]}>
        <Text strong tone="onAccent" allowFontScaling={false} style={styles.number}>
          {index + 1}
        </Text>
      </View>
    </Press>
  )
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill } as const
type Box = { left: number; top: number } & Size
type PinName = { text: string; box: Box & { textAlign: 'left' | 'center' | 'right' } }

const pinRadius = 15
const fromPin = 21
const lineHeight = 16
const letterWidth = 7.5
const scaleBarHeight = 12

const overlap = (a: Box, b: Box): boolean =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height

/** Names next to their pins. One that would cover something is left to the list. */
function pinNames(pins: Pin[], spots: Point[], plot: Size): PinName[] {
  const taken = spots.map(([x, y]): Box => ({
    left: x - pinRadius,
    top: y - pinRadius,
    width: 2 * pinRadius,
    height: 2 * pinRadius,
  }))
  const isFree = (box: Box): boolean =>
    Math.min(
      box.left,
      box.top,
      plot.width - box.left - box.width,
      plot.height - scaleBarHeight - box.top - box.height,
    ) >= 0 && !taken.some((other) => overlap(box, other))

  return spots.flatMap(([x, y], i): PinName | [] => {
    const text = truncate(pins[i]?.label ?? '', 22)
    // An ideograph is as wide as two letters.
    const width = (text.replace(/[\u2E80-\uD7FF]/g, '__').length + 1) * letterWidth
    const centred = Math.max(0, Math.min(plot.width - width, x - width / 2))
    const box = [
      { left: x + fromPin, top: y - lineHeight / 2 },
      { left: x - fromPin - width, top: y - lineHeight / 2 },
      { left: centred, top: y + fromPin },
      { left: centred, top: y - fromPin - lineHeight },
    ]
      .map((corner) => ({ ...corner, width, height: lineHeight }))
      .find(isFree)
    if (!box) return []
    taken.push(box)
    const beside = box.left > x ? 'left' : 'right'
    return { text, box: { ...box, textAlign: box.left === centred ? 'center' : beside } }
  })
}

const useStyles = themedStyles((colors) => ({
  target: { ...centred, position: 'absolute', width: size.target, height: size.target, margin: -size.target / 2 },
  inFront: { zIndex: 1 },
  disc: {
    ...centred,
    minWidth: 30,
    height: 30,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
    boxShadow: `0 2px 4px ${colors.shadow}`,
  },
  selected: { minWidth: 38, height: 38, backgroundColor: colors.text },
  number: { fontSize: 13, lineHeight: 16 },
  name: { position: 'absolute', fontSize: 12, lineHeight: 16, textAlign: 'center' },
  scale: { position: 'absolute', left: space.m, bottom: 6, flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.muted },
}))
