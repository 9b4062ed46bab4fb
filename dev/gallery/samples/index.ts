import type { ComponentType } from '@va/contract/kit'
import type { Samples } from '../sample'
import { agenda } from './agenda'
import { carousel } from './carousel'
import { map } from './map'
import { recipe } from './recipe'
import { weather } from './weather'
import { button } from './button'
import { card } from './card'
import { chart } from './chart'
import { comparison } from './comparison'
import { list } from './list'
import { table } from './table'
import { text } from './text'

/** A type that is not listed here still shows, with its definition's example. */
export const samples: { [T in ComponentType]?: Samples<T> } = {
  carousel,
  recipe,
  map,
  button,
  card,
  chart,
  comparison,
  list,
  table,
  text,
  weather,
  agenda,
}
