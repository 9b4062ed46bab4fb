import * as Leaflet from 'leaflet'
import 'leaflet/dist/leaflet.css'
import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from 'react'
import { useErrorBoundary } from 'react-error-boundary'
import type { MapProps } from '../../ports'
import { pinFrame } from '../pinFrame'
import './LeafletMap.css'

type Props = MapProps & { tiles: { url: string; credit: string } }

/** Leaflet reads a string as HTML. */
const asText = (textContent: string): HTMLElement => Object.assign(document.createElement('span'), { textContent })

export function LeafletMap({ pins, selected, onSelect, dark, colors, tiles }: Props): ReactElement {
  const container = useRef<HTMLDivElement>(null)
  const drawn = useRef<{ map: Leaflet.Map; markers: Leaflet.Marker[] }>(undefined)
  const select = useEffectEvent(onSelect)
  const giveUp = useEffectEvent(useErrorBoundary().showBoundary)

  useEffect(() => {
    if (!container.current) return
    // The wheel and one finger belong to the page. A zoom animation would throw if it outlived the map.
    const map = Leaflet.map(container.current, {
      scrollWheelZoom: false,
      dragging: !Leaflet.Browser.mobile,
      zoomAnimation: false,
      zoomSnap: 0.5,
    })
    map.attributionControl.setPrefix(false)
    // OpenStreetMap's servers refuse a request that does not name its site.
    const streets = Leaflet.tileLayer(tiles.url, {
      attribution: asText(tiles.credit).outerHTML,
      referrerPolicy: 'origin',
    }).addTo(map)
    // Pins on a blank sheet say less than the pin plot, which takes the place of a map that fails.
    let hasTile = false
    streets
      .once('tileload', () => (hasTile = true))
      .once('load', () => hasTile || giveUp(new Error('No map tile loaded')))
    drawn.current = { map, markers: [] }
    return () => {
      streets.off('load')
      map.remove()
    }
  }, [tiles])

  // An edit changes the pins, and the streets under them stay.
  useEffect(() => {
    if (!container.current || !drawn.current) return
    const { map } = drawn.current
    const { longitude } = pinFrame(pins)
    const places = pins.map(({ lat, lng }) => Leaflet.latLng(lat, lng + 360 * Math.round((longitude - lng) / 360)))
    const fit = (): Leaflet.Map =>
      map.invalidateSize().fitBounds(Leaflet.latLngBounds(places), {
        paddingTopLeft: [80, 28],
        paddingBottomRight: [28, 40],
        maxZoom: 15,
        animate: false,
      })
    fit()

    const markers = places.map((place, index) => {
      const icon = Leaflet.divIcon({ html: asText(String(index + 1)), className: 'pin', iconSize: [44, 44] })
      const marker = Leaflet.marker(place, { icon }).addTo(map)
      marker.getElement()?.setAttribute('aria-label', `Pin ${index + 1}, ${pins[index]?.label}`)
      return marker.on('click keypress', () => select(index))
    })
    drawn.current = { map, markers }

    const resizes = new ResizeObserver(([entry]) => entry?.contentRect.width && fit())
    resizes.observe(container.current)
    return () => {
      resizes.disconnect()
      markers.forEach((marker) => marker.remove())
    }
  }, [pins, tiles])

  useEffect(() => {
    drawn.current?.markers.forEach((marker, index) => {
      const isSelected = index === selected
      marker
        .setZIndexOffset(isSelected ? 1000 : 0)
        .getElement()
        ?.setAttribute('aria-pressed', String(isSelected))
      if (isSelected) drawn.current?.map.panInside(marker.getLatLng(), { padding: [24, 24] })
    })
  }, [pins, selected])

  const palette = { '--pin': colors.pin, '--selected': colors.selected, '--on-pin': colors.onPin } as CSSProperties
  return (
    <div className={dark ? 'tile-map dark' : 'tile-map'} style={palette}>
      <div ref={container} role="group" aria-label="Map" />
    </div>
  )
}
