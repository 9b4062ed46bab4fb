import { agenda } from './agenda'
import { button } from './button'
import { calculator } from './calculator'
import { card } from './card'
import { carousel } from './carousel'
import { chart } from './chart'
import { code } from './code'
import { comparison } from './comparison'
import type { Definition } from './defineComponent'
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
import { weather } from './weather'

/** Each is behind a function, so that the app builds a type's schemas only when it meets that type. */
const kit = {
  text: () => text,
  card: () => card,
  chart: () => chart,
  table: () => table,
  map: () => map,
  comparison: () => comparison,
  recipe: () => recipe,
  carousel: () => carousel,
  weather: () => weather,
  agenda: () => agenda,
  list: () => list,
  button: () => button,
  calculator: () => calculator,
  code: () => code,
  math: () => math,
  draft: () => draft,
  diagram: () => diagram,
  quiz: () => quiz,
  form: () => form,
  drawing: () => drawing,
  tracker: () => tracker,
  timer: () => timer,
}

export type ComponentType = keyof typeof kit
export type PropsOf<T extends ComponentType> = ReturnType<(typeof kit)[T]>['example']

const definitions: { [T in ComponentType]: () => Definition<PropsOf<T>> } = kit

export const componentTypes = Object.keys(kit) as ComponentType[]
export const isComponentType = (name: string): name is ComponentType => Object.hasOwn(kit, name)
export const definitionOf = <T extends ComponentType>(type: T): Definition<PropsOf<T>> => definitions[type]()
