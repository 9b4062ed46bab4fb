import type { Fields } from '@va/contract/json'
import type { ComponentType } from '@va/contract/kit'
import { expandComponent } from '@va/contract/screen/shorthand'
import type { KitComponent } from '@va/contract/screen/spec'

/** Variants of one type, by the name that the gallery shows above each. All of them are model-written. */
export type Samples<T extends ComponentType> = Record<
  string,
  Pick<KitComponent<T>, 'props' | 'origin' | 'coverage' | 'marked'>
>

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index))

export const longLabel = 'A label that runs on for much longer than anyone planned, and then a little further still'
export const longWord = 'Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft'

/** A sample in the shorthand, with its markup drawn. */
export const written = <T extends ComponentType>(shorthand: Fields): Samples<T>[string] =>
  ({ props: expandComponent(shorthand)?.props, marked: true }) as Samples<T>[string]
