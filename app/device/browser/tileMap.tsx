import { lazy, Suspense } from 'react'
import type { Ports } from '../../ports'

const LeafletMap = lazy(async () => ({ default: (await import('./LeafletMap')).LeafletMap }))

/** Leaflet loads with the first map that is drawn, and only where a tile address is set. */
export function tileMap({ url, credit }: { url?: string; credit?: string }): Ports['Map'] {
  if (!url) return undefined
  const tiles = { url, credit: credit || '© OpenStreetMap contributors' }
  return function TileMap(props) {
    return (
      <Suspense>
        <LeafletMap {...props} tiles={tiles} />
      </Suspense>
    )
  }
}
