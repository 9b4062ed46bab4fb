import type { Pin } from '@va/contract/kit/map'
import { clamp } from '@va/contract/numbers'
import { geoBounds } from 'd3-geo'

export type Frame = { latitude: number; longitude: number; latitudeDelta: number; longitudeDelta: number }

const margin = 1.5
/** About a kilometre, so that a lone pin shows its streets. */
const smallestDegrees = 0.01
/** Web Mercator ends here, and iOS crashes on a region that passes a pole or is wider than the globe. */
const edge = { latitude: 85, width: 359 }

/** The part of the world that shows every pin, the short way round. */
export function pinFrame(pins: Pin[]): Frame {
  const onMap = edge.latitude - smallestDegrees
  const coordinates = pins.map(({ lat, lng }) => [lng, clamp(lat, -onMap, onMap)])
  const [[west, south], [east, north]] = geoBounds({ type: 'MultiPoint', coordinates })
  const width = east >= west ? east - west : east - west + 360
  const latitude = (south + north) / 2
  return {
    latitude,
    longitude: ((west + width / 2 + 180) % 360) - 180,
    latitudeDelta: clamp((north - south) * margin, smallestDegrees, 2 * (edge.latitude - Math.abs(latitude))),
    longitudeDelta: clamp(width * margin, smallestDegrees, edge.width),
  }
}
