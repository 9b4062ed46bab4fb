import { longLabel, longWord, times, written, type Samples } from '../sample'

const of = (...places: [label: string, lat: number, lng: number][]): Samples<'map'>[string] => ({
  props: { pins: places.map(([label, lat, lng]) => ({ label, lat, lng })) },
})

export const map: Samples<'map'> = {
  Notes: written({
    title: 'Where moose live',
    map: [
      ['Alaska', 64, -150, 'Home of the **largest** moose'],
      ['Canada', 55, -100, 'Most of North America’s herd'],
      ['Nordics', 63, 15],
    ],
  }),
  'A country': of(
    ['Venice', 45.4408, 12.3155],
    ['Florence', 43.7696, 11.2558],
    ['Rome', 41.9028, 12.4964],
    ['Vatican City', 41.9029, 12.4534],
    ['Naples', 40.8518, 14.2681],
  ),
  'The world': of(
    ['New York', 40.71, -74.01],
    ['Cape Town', -33.92, 18.42],
    ['London', 51.51, -0.13],
    ['Delhi', 28.61, 77.21],
  ),
  'The date line': of(['Suva', -18.14, 178.44], ['Apia', -13.83, -171.76], ['Auckland', -36.85, 174.76]),
  'One item': of(['Kyoto', 35.0116, 135.7681]),
  'Many items': {
    props: {
      pins: times(200, (i) => ({
        label: `Bike stand ${i + 1}`,
        lat: 52.52 + 0.03 * Math.sin(i * 1.7),
        lng: 13.4 + 0.08 * Math.cos(i * i),
      })),
    },
  },
  'Long labels': of([longLabel, 30.0459, 31.2243], [longWord, 30.0459, 31.2243], ['خان الخليلي', 30.0477, 31.2623]),
}
