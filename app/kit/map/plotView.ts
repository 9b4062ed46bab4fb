import type { Pin } from '@va/contract/kit/map'
import { geoBounds, geoMercator, type GeoProjection } from 'd3-geo'
import { formatCount } from '../../format/numbers'

export type Point = [x: number, y: number]
export type Size = { width: number; height: number }

export type PlotView = Size & {
  projection: GeoProjection
  /** Where each pin truly is. */
  points: Point[]
  /** Degrees of longitude from edge to edge. */
  span: number
  metresPerPixel: number
}

/** Mercator runs to infinity at the poles. */
const lastLatitude = 85
const earthRadiusMetres = 6_371_000
/** A lone place is shown within its country, since bare ground around it would say nothing. */
const lonePlaceSpan = 14
const narrowestSpan = 0.002

/** Frames the pins, the short way round the globe. */
export function plotView(pins: Pin[], { width, height }: Size, margin: number): PlotView {
  const coordinates = pins.map(({ lat, lng }): Point => [lng, Math.max(-lastLatitude, Math.min(lastLatitude, lat))])
  const [[west], [east]] = geoBounds({ type: 'MultiPoint', coordinates })
  const projection = geoMercator()
    .rotate([-(west + east + (east < west ? 360 : 0)) / 2, 0])
    .precision(0)
    .clipExtent([
      [-2, -2],
      [width + 2, height + 2],
    ])
    .scale(1)
    .translate([0, 0])
  const project = (): Point[] => coordinates.map((place) => projection(place) ?? [0, 0])

  const unscaled = project()
  const across = extent(unscaled.map(([x]) => x))
  const down = extent(unscaled.map(([, y]) => y))
  const scaleFor = (degrees: number): number => (width * 180) / (degrees * Math.PI)
  const room = (length: number): number => Math.max(1, length - 2 * margin)
  const fitted = Math.min(room(width) / across.length, room(height) / down.length)
  const scale = Math.min(fitted, scaleFor(fitted === Infinity ? lonePlaceSpan : narrowestSpan))
  projection.scale(scale).translate([width / 2 - across.middle * scale, height / 2 - down.middle * scale])

  // Mercator stretches the ground by the hyperbolic cosine of the distance from the equator.
  const metresPerPixel = earthRadiusMetres / Math.cosh(down.middle) / scale
  return { width, height, projection, points: project(), span: scaleFor(1) / scale, metresPerPixel }
}

function extent(values: number[]): { middle: number; length: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)]
  return { middle: (least + most) / 2, length: most - least }
}

/** One path for any number of dots, when it is stroked with round caps. */
export const dotsPath = (points: Point[]): string =>
  points.map(([x, y]) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`).join('')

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
