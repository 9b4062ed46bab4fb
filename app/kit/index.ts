import type { ComponentType } from '@va/contract/kit'
import { AgendaView } from './agenda/AgendaView'
import { ButtonView } from './button/ButtonView'
import { CalculatorView } from './calculator/CalculatorView'
import { CardView } from './card/CardView'
import { CarouselView } from './carousel/CarouselView'
import { ChartView } from './chart/ChartView'
import { CodeView } from './code/CodeView'
import { ComparisonView } from './comparison/ComparisonView'
import { DiagramView } from './diagram/DiagramView'
import { DraftView } from './draft/DraftView'
import { DrawingView } from './drawing/DrawingView'
import { FormView } from './form/FormView'
import type { KitView } from './host'
import { ListView } from './list/ListView'
import { MapView } from './map/MapView'
import { MathView } from './math/MathView'
import { QuizView } from './quiz/QuizView'
import { RecipeView } from './recipe/RecipeView'
import { TableView } from './table/TableView'
import { TextView } from './text/TextView'
import { TimerView } from './timer/TimerView'
import { TrackerView } from './tracker/TrackerView'
import { WeatherView } from './weather/WeatherView'

/** Each is behind a function, so that a view's code runs only when its type is first drawn. */
const views: { [T in ComponentType]: () => KitView<T> } = {
  text: () => TextView,
  code: () => CodeView,
  math: () => MathView,
  draft: () => DraftView,
  diagram: () => DiagramView,
  quiz: () => QuizView,
  form: () => FormView,
  drawing: () => DrawingView,
  card: () => CardView,
  calculator: () => CalculatorView,
  chart: () => ChartView,
  table: () => TableView,
  comparison: () => ComparisonView,
  list: () => ListView,
  button: () => ButtonView,
  map: () => MapView,
  recipe: () => RecipeView,
  carousel: () => CarouselView,
  weather: () => WeatherView,
  agenda: () => AgendaView,
  tracker: () => TrackerView,
  timer: () => TimerView,
}

export const viewOf = <T extends ComponentType>(type: T): KitView<T> => views[type]()
