import type { ComponentType } from '@va/contract/kit'
import type { Samples } from '../sample'
import { agenda } from './agenda'
import { button } from './button'
import { calculator } from './calculator'
import { card } from './card'
import { carousel } from './carousel'
import { chart } from './chart'
import { comparison } from './comparison'
import { list } from './list'
import { map } from './map'
import { recipe } from './recipe'
import { table } from './table'
import { text } from './text'
import { weather } from './weather'

/** A type that is not listed here still shows, with its definition's example. */
export const samples: { [T in ComponentType]?: Samples<T> } = {
  agenda,
  button,
  calculator,
  card,
  carousel,
  chart,
  comparison,
  list,
  map,
  recipe,
  table,
  text,
  weather,
}
