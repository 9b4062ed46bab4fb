import { definitionOf, type ComponentType } from '@va/contract/kit'
import { parseComponent, type ScreenSpec } from '@va/contract/screen/spec'
import { samples } from './samples'

export type GalleryScreen = { name: string; screen: ScreenSpec }

/** A type's example and its samples, each validated as an answer would be. */
export function galleryScreens(type: ComponentType): GalleryScreen[] {
  const variants = { Example: { props: definitionOf(type).example }, ...samples[type] }
  return Object.entries(variants).map(([name, variant]) => {
    const parsed = parseComponent({ type, id: `${type}/${name}`, ...variant })
    if (!parsed) throw new Error(`The ${type} sample "${name}" is not valid`)
    return { name, screen: { version: 1, title: '', components: [parsed.component] } }
  })
}
