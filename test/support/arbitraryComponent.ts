import type { ComponentType } from '@va/contract/kit'
import { parseComponent, type KitComponent } from '@va/contract/screen/spec'
import fc from 'fast-check'
import { galleryScreens } from '../../dev/gallery/samples'

const extremes = fc.constantFrom(0, -1, 5e-324, 1e-9, 1e100, -1e100, 90, -90, 180, -180)
const oddWords = fc.constantFrom(
  '',
  ' ',
  'pie',
  'line',
  'bar',
  '1/0',
  '0',
  '__proto__',
  '9999-12-31',
  '0100-01-01',
  'שלום',
)

const change = fc.record({
  place: fc.noBias(fc.nat()),
  everywhere: fc.boolean(),
  number: fc.oneof(extremes, fc.integer({ min: -200, max: 200 }), fc.double({ min: -1e100, max: 1e100, noNaN: true })),
  text: fc.oneof(oddWords, fc.string({ unit: 'grapheme' }), fc.lorem({ maxCount: 30 })),
  length: fc.oneof(fc.nat(2), fc.nat(40)),
})

const placesIn = (holder) =>
  Object.entries(holder).flatMap(([key, value]) => [
    { holder, key },
    ...(value && typeof value === 'object' ? placesIn(value) : []),
  ])

function changed(component: KitComponent, { place, everywhere, number, text, length }): KitComponent {
  const copy = structuredClone(component)
  const places = placesIn(copy.props)
  const chosen = places[place % places.length]
  for (const { holder, key } of everywhere ? places.filter(({ key }) => key === chosen.key) : [chosen]) {
    const old = holder[key]
    if (Array.isArray(old)) holder[key] = Array.from({ length }, (_, i) => structuredClone(old[i % old.length]))
    else holder[key] = { number, string: text, boolean: !old }[typeof old]
  }
  return parseComponent(JSON.parse(JSON.stringify(copy)))?.component ?? component
}

/** A gallery sample after random changes, each kept only if it stays valid. So a new type needs no generator. */
export function arbitraryComponent(type: ComponentType) {
  const samples = galleryScreens(type)
    .flatMap(({ screen }) => screen.components)
    .filter((component) => JSON.stringify(component).length < 5000)
  return fc
    .tuple(fc.noBias(fc.constantFrom(...samples)), fc.array(change, { minLength: 1, maxLength: 12 }))
    .map(([sample, changes]) => changes.reduce(changed, sample))
}
