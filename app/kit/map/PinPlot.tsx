import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { formatCount } from '../../format/numbers'
import type { MapProps } from '../../ports'
import { Text } from '../../ui/Text'
import { space, themedStyles, useColors } from '../../ui/theme'
import { Ground } from './Ground'
import { pinNames } from './pinNames'
import { PlotPin } from './PlotPin'
import { dotsPath, plotView, type Point, type Size } from './plotView'

export const pinSpacing = 32
const edge = 22
const goldenAngle = Math.PI * (3 - Math.sqrt(5))
const tries = 600

/** Moves each pin along a spiral to the nearest free spot, so that every number can be read and pressed. */
export function spreadPins(points: Point[], { width, height }: Size): Point[] {
  const placed: Point[] = []
  const isFree = ([x, y]: Point): boolean =>
    Math.min(x, y, width - x, height - y) >= edge && placed.every(([a, b]) => Math.hypot(x - a, y - b) >= pinSpacing)

  for (const [x, y] of points) {
    const along = (turn: number): Point => {
      const distance = 9 * Math.sqrt(turn)
      return [x + distance * Math.cos(turn * goldenAngle), y + distance * Math.sin(turn * goldenAngle)]
    }
    let turn = 0
    while (turn < tries && !isFree(along(turn))) turn++
    placed.push(along(turn % tries))
  }
  return placed
}

const longestPixels = 96

/** The longest round distance that fits, in miles where roads are signed in them. */
export function scaleBar(metresPerPixel: number, locale: string): { pixels: number; label: string } {
  const room = metresPerPixel * longestPixels
  const [small, large] = /-(US|GB)\b/.test(locale)
    ? [
        { name: 'ft', metres: 0.3048 },
        { name: 'mi', metres: 1609.344 },
      ]
    : [
        { name: 'm', metres: 1 },
        { name: 'km', metres: 1000 },
      ]
  const { name, metres } = room >= large.metres ? large : small
  const power = 10 ** Math.floor(Math.log10(room / metres))
  const count = power * ([5, 2].find((step) => step * power * metres <= room) ?? 1)
  return { pixels: (count * metres) / metresPerPixel, label: `${formatCount(count)} ${name}` }
}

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

const useStyles = themedStyles((colors) => ({
  name: { position: 'absolute', fontSize: 12, lineHeight: 16, textAlign: 'center' },
  scale: { position: 'absolute', left: space.m, bottom: 6, flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.muted },
}))
