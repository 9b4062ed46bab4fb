import type { PropsOf } from '@va/contract/kit'
import type { Glyph } from '../../ui/Icon'
import * as everyday from './everyday'

type Name = keyof typeof everyday

/** Lucide's earlier names, its near twins, and the plain words that models write in their place. */
const aliases: Partial<Record<Name, string>> = {
  Award: 'medal badge ribbon',
  Banknote: 'money cash euro pound',
  Bed: 'sleep hotel sofa',
  BookOpen: 'library notebook',
  Briefcase: 'work luggage backpack',
  Building: 'hospital warehouse castle city',
  ChartColumn: 'chart bar-chart presentation',
  ChartLine: 'line-chart candlestick',
  ChartPie: 'pie-chart',
  CircleAlert: 'alert-circle',
  CircleCheck: 'check-circle badge-check',
  CircleQuestionMark: 'help question',
  ClipboardList: 'clipboard',
  Clock: 'time history watch',
  Code: 'braces binary',
  Droplet: 'droplets water',
  Eye: 'glasses scan telescope',
  FileText: 'file files document scroll',
  Flame: 'fire fuel',
  FlaskConical: 'flask beaker test-tube',
  Funnel: 'filter',
  Gamepad2: 'gamepad joystick dice dices',
  Gem: 'diamond',
  GlassWater: 'milk cup',
  Globe: 'earth world orbit',
  GraduationCap: 'school university',
  House: 'home door',
  Landmark: 'bank church vote',
  Layers: 'layout blocks grid table',
  MapPin: 'pin navigation location',
  MessageCircle: 'message messages chat speech',
  Music: 'guitar piano drum',
  Network: 'workflow',
  Package: 'boxes archive',
  Palette: 'brush paintbrush',
  Pencil: 'pen edit highlighter',
  RefreshCw: 'refresh rotate undo',
  Share2: 'share',
  Settings: 'cog gear',
  Ship: 'anchor sailboat',
  SlidersHorizontal: 'sliders',
  Sparkles: 'sparkle wand',
  Sun: 'sunrise sunset',
  Target: 'goal crosshair focus',
  TrainFront: 'train tram',
  TreePine: 'tree trees',
  TriangleAlert: 'alert warning siren',
  User: 'person',
  Utensils: 'food soup pizza sandwich cooking',
  Volume2: 'volume speaker',
  Wifi: 'signal radio router',
  Wrench: 'tool',
  Zap: 'bolt power energy',
}

const icons = new Map(
  (Object.keys(everyday) as Name[]).flatMap((name) =>
    [name, ...(aliases[name]?.split(' ') ?? [])].map((each) => [each.toLowerCase().replaceAll('-', ''), name] as const),
  ),
)

/** The icon that a model named. A variant falls back on its family, as `calendar-check` does on `calendar`. */
export function iconNamed(written = ''): Glyph | undefined {
  const words = written
    .replace(/([a-z])([A-Z\d])/g, '$1-$2')
    .toLowerCase()
    .split(/[-_ ]/, 5)
  const starts = words.map((_, i) => words.slice(0, words.length - i).join(''))
  const name = [...starts, ...words].map((each) => icons.get(each)).find(Boolean)
  return name && everyday[name]
}

/** A numbered list has no place for icons, and their names must not show as its tags. */
export function withoutIconTags(list: PropsOf<'list'>): PropsOf<'list'> {
  if (!list.points || (list.as !== 'steps' && list.as !== 'ranked')) return list
  const marks = list.points.flatMap(({ mark }) => mark ?? [])
  const areIcons =
    marks.every((mark) => /^[a-z][a-z\d-]*$/.test(mark)) && marks.filter(iconNamed).length * 2 > marks.length
  return areIcons ? { ...list, points: list.points.map(({ lead, detail }) => ({ lead, detail })) } : list
}
