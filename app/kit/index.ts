import type { ComponentType } from '@va/contract/kit'
import { AgendaView } from './agenda/AgendaView'
import { asText } from './asText'
import { ButtonView } from './button/ButtonView'
import { CardView } from './card/CardView'
import { ChartView } from './chart/ChartView'
import { ComparisonView } from './comparison/ComparisonView'
import type { KitView } from './host'
import { ListView } from './list/ListView'
import { TableView } from './table/TableView'
import { TextView } from './text/TextView'
import { WeatherView } from './weather/WeatherView'

export const views: { [T in ComponentType]: KitView<T> } = {
  text: TextView,
  card: CardView,
  chart: ChartView,
  table: TableView,
  comparison: ComparisonView,
  list: ListView,
  button: ButtonView,
  map: asText('map'),
  recipe: asText('recipe'),
  carousel: asText('carousel'),
  weather: WeatherView,
  agenda: AgendaView,
}
