import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../test/support/propertyRuns'
import { pinFrame } from './pinFrame'

test('Fiji and Samoa are framed across the antimeridian', () => {
  const frame = pinFrame([
    { lat: -18.1, lng: 178.4, label: 'Suva' },
    { lat: -13.8, lng: -171.8, label: 'Apia' },
  ])
  expect(frame.longitude).toBeCloseTo(-176.7)
  expect(frame.longitudeDelta).toBeLessThan(20)
})

test('a frame holds every pin and stays on the globe', () => {
  const degrees = (most: number) => fc.integer({ min: -most * 100, max: most * 100 }).map((value) => value / 100)
  const pin = fc.record({ lat: degrees(90), lng: degrees(180), label: fc.constant('') })
  fc.assert(
    fc.property(fc.array(pin, { minLength: 1 }), (pins) => {
      const { latitude, longitude, latitudeDelta, longitudeDelta } = pinFrame(pins)
      expect(Math.abs(latitude) + latitudeDelta / 2).toBeLessThan(90)
      expect(Math.abs(longitude)).toBeLessThanOrEqual(180)
      expect(longitudeDelta).toBeLessThan(360)
      expect(Math.min(latitudeDelta, longitudeDelta)).toBeGreaterThan(0)
      for (const { lat, lng } of pins) {
        expect(Math.abs(((lng - longitude + 540) % 360) - 180)).toBeLessThanOrEqual(longitudeDelta / 2)
        if (Math.abs(lat) < 84) expect(Math.abs(lat - latitude)).toBeLessThanOrEqual(latitudeDelta / 2)
      }
    }),
    propertyRuns(500),
  )
})
