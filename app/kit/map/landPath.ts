import { batchesOf } from '@va/contract/lists'
import { geoPath } from 'd3-geo'
import { feature } from 'topojson-client'
import type { GeometryCollection, Topology } from 'topojson-specification'
import type { PlotView } from './plotView'

type Atlas = Topology<{ countries: GeometryCollection }>
type Polygon = number[][][]

/** Closer in than this, the atlas's coast is wrong enough to put pins in the sea. */
export const showsLand = ({ metresPerPixel }: PlotView): boolean => metresPerPixel >= 600

const coarseFromMetresPerPixel = 7000
const countriesAtOnce = 50

/** Each atlas is a chunk of its own, which only a map at its scale loads. */
async function atlasFor({ metresPerPixel }: PlotView): Promise<Atlas> {
  const file = await (metresPerPixel >= coarseFromMetresPerPixel
    ? import('world-atlas/countries-110m.json')
    : import('world-atlas/countries-50m.json'))
  return file.default as unknown as Atlas
}

/** Decodes a few countries at a time, so that a tap never waits for all of them. */
async function polygonsIn(atlas: Atlas, isWanted: (polygon: Polygon) => boolean): Promise<Polygon[]> {
  const polygons: Polygon[] = []
  for (const geometries of batchesOf(atlas.objects.countries.geometries, countriesAtOnce)) {
    await new Promise((resume) => setTimeout(resume))
    const some: GeometryCollection = { type: 'GeometryCollection', geometries }
    for (const { geometry } of feature(atlas, some).features) {
      if (geometry.type === 'Polygon' && isWanted(geometry.coordinates)) polygons.push(geometry.coordinates)
      if (geometry.type === 'MultiPolygon') polygons.push(...geometry.coordinates.filter(isWanted))
    }
  }
  return polygons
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

  const coordinates = await polygonsIn(await atlasFor(view), isNear)
  return geoPath(projection).digits(1)({ type: 'MultiPolygon', coordinates }) ?? ''
}
