import type { ComponentType } from '@va/contract/kit'
import { AgendaView } from './agenda/AgendaView'
import { asText } from './asText'
import { ButtonView } from './button/ButtonView'
import { CardView } from './card/CardView'
import type { KitView } from './host'
import { ListView } from './list/ListView'
import { TextView } from './text/TextView'
import { WeatherView } from './weather/WeatherView'

export const views: { [T in ComponentType]: KitView<T> } = {
  text: TextView,
  card: CardView,
  chart: asText('chart'),
  table: asText('table'),
  comparison: asText('comparison'),
  list: ListView,
  button: ButtonView,
  map: asText('map'),
  recipe: asText('recipe'),
  carousel: asText('carousel'),
  weather: WeatherView,
  agenda: AgendaView,
}
