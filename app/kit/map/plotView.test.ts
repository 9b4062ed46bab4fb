import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { landPath, showsLand } from './landPath'
import { pinSpacing, plotView, scaleBar, spreadPins } from './plotView'

const size = { width: 288, height: 240 }
const viewOf = (...places: number[][]) =>
  plotView(
    places.map(([lat, lng]) => ({ lat, lng, label: '' })),
    size,
    48,
  )

test('Fiji and Samoa are neighbours across the date line, with land under them', async () => {
  const view = viewOf([-18.14, 178.44], [-13.83, -171.76])
  expect(view.span).toBeLessThan(20)
  expect(view.points[0][0]).toBeLessThan(view.points[1][0])
  expect(await landPath(view)).toMatch(/^M[\d.,MLZ-]+$/)
})

test('a city has plain ground and a true scale, and a lone place shows its country', () => {
  // A hundredth of a degree of latitude is 1,112 m.
  const city = viewOf([60, 10], [60.01, 10])
  const { pixels, label } = scaleBar(city.metresPerPixel, 'nb-NO')
  expect(label).toBe('500 m')
  expect(((city.points[0][1] - city.points[1][1]) / pixels) * 500).toBeCloseTo(1112, 0)
  expect(scaleBar(city.metresPerPixel, 'en-US').label).toBe('2,000 ft')
  expect(showsLand(city)).toBe(false)
  expect(showsLand(viewOf([60, 10]))).toBe(true)
})

test('any pins are drawn inside the plot, and none covers another', () => {
  const degrees = (most: number) =>
    fc.oneof(fc.double({ min: -most, max: most, noNaN: true }), fc.integer({ min: -most, max: most }))
  fc.assert(
    fc.property(
      fc.array(fc.tuple(degrees(90), degrees(180)), { minLength: 1, maxLength: 20, size: 'max' }),
      (places) => {
        const view = viewOf(...places)
        const spots = spreadPins(view.points, size)
        expect(scaleBar(view.metresPerPixel, 'en').pixels).toBeGreaterThan(30)
        expect(spots.every(([x, y]) => x > 0 && y > 0 && x < size.width && y < size.height)).toBe(true)
        const distances = spots.flatMap(([x, y], i) => spots.slice(0, i).map(([a, b]) => Math.hypot(x - a, y - b)))
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(pinSpacing)
      },
    ),
    propertyRuns(),
  )
})
