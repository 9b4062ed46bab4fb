import { definitionOf, type ComponentType } from '@va/contract/kit'
import { formulasOf } from '@va/contract/markup/component'
import { Typeset } from '@va/contract/markup/typeset'
import { parseComponent, type ScreenSpec } from '@va/contract/screen/spec'
import type { Samples } from '../sample'
import { agenda } from './agenda'
import { button } from './button'
import { calculator } from './calculator'
import { card } from './card'
import { carousel } from './carousel'
import { chart } from './chart'
import { code } from './code'
import { comparison } from './comparison'
import { list } from './list'
import { map } from './map'
import { math } from './math'
import { recipe } from './recipe'
import { table } from './table'
import { text } from './text'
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
  list,
  map,
  math,
  recipe,
  table,
  text,
  weather,
}

export type GalleryScreen = { name: string; screen: ScreenSpec }

/** A type's example and its samples, each validated as an answer would be. */
export function galleryScreens(type: ComponentType): GalleryScreen[] {
  const variants = { Example: { props: definitionOf(type).example }, ...samples[type] }
  return Object.entries(variants).map(([name, variant]) => {
    const parsed = parseComponent({ type, id: `${type}/${name}`, ...variant })
    if (!parsed) throw new Error(`The ${type} sample "${name}" is not valid`)
    if (formulasOf(parsed.component).length > 0) parsed.component.typeset = Typeset.assert(typeset)
    return { name, screen: { version: 1, title: '', components: [parsed.component] } }
  })
}
