import { geoPath } from 'd3-geo'
import { feature } from 'topojson-client'
import type { GeometryCollection, Topology } from 'topojson-specification'
import type { PlotView } from './plotView'

type Atlas = Topology<{ countries: GeometryCollection }>
type Polygon = number[][][]

/** Closer in than this, the atlas's coast is wrong enough to put pins in the sea. */
export const showsLand = ({ metresPerPixel }: PlotView): boolean => metresPerPixel >= 600

const coarseFromSpan = 30

/** Each atlas is a chunk of its own, which only a map at its scale loads. */
async function polygonsFor({ span }: PlotView): Promise<Polygon[]> {
  const file = await (span >= coarseFromSpan
    ? import('world-atlas/countries-110m.json')
    : import('world-atlas/countries-50m.json'))
  const atlas = file.default as unknown as Atlas
  const countries = feature(atlas, atlas.objects.countries)
  return countries.features.flatMap(({ geometry }) => {
    if (geometry.type === 'Polygon') return [geometry.coordinates]
    return geometry.type === 'MultiPolygon' ? geometry.coordinates : []
  })
}

/** The countries in view, as an SVG path. */
export async function landPath(view: PlotView): Promise<string> {
  const { projection, width, height, span } = view
  const [middle = 0, north = 90] = projection.invert?.([width / 2, 0]) ?? []
  const [, south = -90] = projection.invert?.([width / 2, height]) ?? []

  // Projecting is the slow part, so it is spared whatever lies wholly to one side.
  function isNear([outline = []]: Polygon): boolean {
    const eastward = (lng = 0): number => ((lng - middle + 540) % 360) - 180
    return (
      outline.some((place) => (place[1] ?? 0) <= north) &&
      outline.some((place) => (place[1] ?? 0) >= south) &&
      outline.some((place) => eastward(place[0]) <= span / 2) &&
      outline.some((place) => eastward(place[0]) >= -span / 2)
    )
  }

  const coordinates = (await polygonsFor(view)).filter(isNear)
  return geoPath(projection).digits(1)({ type: 'MultiPolygon', coordinates }) ?? ''
}
