import { definitionOf, type ComponentType } from '@va/contract/kit'
import { formulasOf } from '@va/contract/markup/component'
import { findFormula, Typeset } from '@va/contract/markup/typeset'
import { parseComponent, type KitComponent, type ScreenSpec } from '@va/contract/screen/spec'
import type { Samples } from '../sample'
import { agenda } from './agenda'
import { button } from './button'
import { calculator } from './calculator'
import { card } from './card'
import { carousel } from './carousel'
import { chart } from './chart'
import { code } from './code'
import { comparison } from './comparison'
import { diagram } from './diagram'
import { draft } from './draft'
import { drawing } from './drawing'
import { form } from './form'
import { list } from './list'
import { map } from './map'
import { math } from './math'
import { quiz } from './quiz'
import { recipe } from './recipe'
import { table } from './table'
import { text } from './text'
import { timer } from './timer'
import { tracker } from './tracker'
import typeset from './typeset.json' with { type: 'json' }
import { weather } from './weather'

/** A type that is not listed here still shows, with its definition's example. */
const samples: { [T in ComponentType]?: Samples<T> } = {
  agenda,
  button,
  calculator,
  card,
  carousel,
  chart,
  code,
  comparison,
  diagram,
  draft,
  drawing,
  form,
  list,
  map,
  math,
  quiz,
  recipe,
  table,
  text,
  timer,
  tracker,
  weather,
}

const allTypeset = Typeset.assert(typeset)

/** The gallery has no relay, so a test of the typesetter keeps the samples' formulas in a file. */
function withTypeset(component: KitComponent): KitComponent {
  const formulas = formulasOf(component).flatMap((tex) => findFormula(allTypeset, tex) ?? [])
  const used = new Set(formulas.flatMap(({ pieces }) => pieces.flatMap(({ ink }) => ink.map(([shape]) => shape))))
  const shapes = Object.fromEntries(Object.entries(allTypeset.shapes).filter(([shape]) => used.has(shape)))
  return formulas.length > 0 ? { ...component, typeset: { formulas, shapes } } : component
}

export type GalleryScreen = { name: string; screen: ScreenSpec }

/** A type's example and its samples, each validated as an answer would be. */
export function galleryScreens(type: ComponentType): GalleryScreen[] {
  const variants = { Example: { props: definitionOf(type).example }, ...samples[type] }
  return Object.entries(variants).map(([name, variant]) => {
    const parsed = parseComponent({ type, id: `${type}/${name}`, ...variant })
    if (!parsed) throw new Error(`The ${type} sample "${name}" is not valid`)
    return { name, screen: { version: 1, title: '', components: [withTypeset(parsed.component)] } }
  })
}
