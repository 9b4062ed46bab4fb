import type { ComponentType } from '@va/contract/kit'
import Activity from 'lucide-react-native/icons/activity'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChartPie from 'lucide-react-native/icons/chart-pie'
import ChefHat from 'lucide-react-native/icons/chef-hat'
import Clapperboard from 'lucide-react-native/icons/clapperboard'
import CloudSun from 'lucide-react-native/icons/cloud-sun'
import Code from 'lucide-react-native/icons/code'
import Columns2 from 'lucide-react-native/icons/columns-2'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard'
import ListChecks from 'lucide-react-native/icons/list-checks'
import MapPin from 'lucide-react-native/icons/map-pin'
import Network from 'lucide-react-native/icons/network'
import PenLine from 'lucide-react-native/icons/pen-line'
import Shapes from 'lucide-react-native/icons/shapes'
import Sigma from 'lucide-react-native/icons/sigma'
import Table from 'lucide-react-native/icons/table'
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input'
import Timer from 'lucide-react-native/icons/timer'
import type { Glyph } from '../ui/Icon'

const glyphs: Partial<Record<ComponentType, Glyph>> = {
  agenda: CalendarDays,
  carousel: Clapperboard,
  chart: ChartPie,
  code: Code,
  comparison: Columns2,
  diagram: Network,
  draft: PenLine,
  drawing: Shapes,
  form: TextCursorInput,
  list: ListChecks,
  map: MapPin,
  math: Sigma,
  quiz: GraduationCap,
  recipe: ChefHat,
  table: Table,
  timer: Timer,
  tracker: Activity,
  weather: CloudSun,
}

/** The symbol that stands for a component type where its screen is listed. */
export const glyphOf = (type: ComponentType, otherwise: Glyph = LayoutDashboard): Glyph => glyphs[type] ?? otherwise
