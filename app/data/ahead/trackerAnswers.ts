import { formatDay } from '@va/contract/day'
import type { Tracked } from '@va/contract/query/findings'
import { expandPeriod } from '@va/contract/query/period'
import { formatMeasure, unitKey } from '../../format/measure'
import { formatCount } from '../../format/numbers'
import { readTracker } from '../query/readTracker'
import { dotted, nothingRecorded, type Finding, type QuickAnswer } from './answer'
import { trackerCues } from './lexicon'
import type { Tracker } from './names'
import { describePeriod } from './readPeriods'
import { isUnread, readQuestion, type Reading } from './readQuestion'
import { meaningOf, reworded, type Rewording } from './spelling'

const labels = {
  latest: 'Latest',
  total: 'Total',
  average: 'Average',
  highest: 'Highest',
  lowest: 'Lowest',
  change: 'Change',
  days: 'Days logged',
  entries: 'Logged',
  streak: 'Current streak',
  longest: 'Longest streak',
}
type Measure = keyof typeof labels

/** Distances and counts add up. Weights and pressures do not. */
const addingUnits = ['km', 'mi', 'm', 'step', 'glass', 'cup', 'l', 'ml', 'min', 'h', 'page', 'rep', 'kcal']

/** Phrases that have a meaning only beside a tracker. */
const rewordings: Rewording[] = [
  // Last night's sleep is logged under either day, and the row names the one that it shows.
  [/last nights?|this morning/, 'latest'],
  [/\b(how long|how well|distance|intake)\b/, 'much'],
  [/\benough\b/, 'average'],
  [/\b(better|worse|put on|lighter|heavier)\b/, 'change'],
  [/^(?:hows|how (?:has|is)) my (\w+)(?: been| going)*$/, '$1 trend'],
  [/\bstep count\b/, 'steps'],
  [/\b((?:best|worst|highest|lowest|biggest|longest)(?: \w+)?) (?:day|night)s?\b/, '$1'],
  // The day's own figure tells whether a target was met.
  [/\b(?:hit|reach|get) [\d,]+k?(?= .*(?:today|yesterday|latest))/, 'much'],
]

function measuresOf({ has, periods }: Reading, { unit, inTitle }: Tracker, namesUnit: boolean): Measure[] {
  const adds = addingUnits.includes(unitKey(unit ?? inTitle[0]))
  if (has('streak')) return [has('largest') ? 'longest' : 'streak']
  if (has('largest', 'most')) return ['highest']
  if (has('lowest')) return ['lowest']
  if (has('days')) return ['days']
  if ((has('count') || has('many')) && !namesUnit) return ['entries']
  const isOneDay = periods.length > 0 && periods.every((period) => /^(today|yesterday|[\d-]{10})$/.test(period))
  if (has('average', 'perDay') && !isOneDay && !has('latest')) return ['average']
  if (has('latest', 'when')) return ['latest']
  if (has('change', 'compare', 'byMonth')) return adds || periods.length > 1 ? ['average'] : ['change', 'latest']
  // Nobody counts a month's sleep in hours.
  const sums: Measure[] = inTitle.includes('sleep') && !isOneDay ? ['average'] : ['total', 'average']
  if (has('total')) return adds ? sums.slice(0, 1) : [unit ? 'latest' : 'entries']
  if (periods.length === 0) return adds && has('usually') ? ['average', 'latest'] : ['latest']
  if (!adds) return unit ? ['latest', 'change'] : ['entries', 'average']
  return isOneDay ? ['total'] : sums
}

/** As people say it: `8,672 steps`, `80.6 kg`, `7 h 4 min`. */
function formatAverage(value: number, unit?: string): string {
  if (unitKey(unit) === 'h' && value > 0) {
    const minutes = Math.round(60 * value)
    return `${Math.floor(minutes / 60)} h ${minutes % 60} min`.replace(/^0 h | 0 min$/, '')
  }
  const maximumFractionDigits = value >= 1000 ? 0 : value >= 10 ? 1 : 7
  return formatMeasure({ value: value.toLocaleString('en-US', { maximumFractionDigits }), unit })
}

/** With several entries a day, an average or a highest is that of the entries, and not of the days. */
function describeEntries(measure: Measure, { days }: Tracked, count = 0): string | false {
  if (count > days && ['average', 'highest', 'lowest'].includes(measure))
    return `Of ${formatCount(count)} single entries`
  return measure === 'average' && `Over ${formatCount(days, 'day')} logged`
}

function figureOf(measure: Measure, tracked: Tracked, count: number): string | undefined {
  const { latest, figures } = tracked
  if (measure === 'latest') return formatMeasure(latest)
  if (measure === 'entries') return formatCount(count, 'time')
  if (measure === 'days' || measure === 'streak' || measure === 'longest') return formatCount(tracked[measure], 'day')
  if (!figures || (measure === 'change' && count < 2)) return undefined
  if (measure === 'average') return formatAverage(Number(figures.average), latest.unit)
  return `${measure === 'change' && Number(figures.change) > 0 ? '+' : ''}${formatMeasure({ value: figures[measure], unit: latest.unit })}`
}

async function answerTracker(
  tracker: Tracker,
  typed: string[],
  { read, today, names }: Finding,
): Promise<QuickAnswer[]> {
  const { title, unit, inTitle } = tracker
  const isUnit = (word: string): boolean => unitKey(word) === unitKey(unit ?? '')
  const words = reworded(typed, rewordings)
  const reading = readQuestion(
    words.filter((word) => !inTitle.includes(meaningOf(word)) && !isUnit(word)).concat('my'),
    today,
  )
  if (
    !reading.hasOnly(...trackerCues) ||
    reading.phrases.some((each) => isUnread(each) && !['reading', 'entry', 'session'].includes(each.words.join()))
  )
    return []

  const answers: QuickAnswer[] = []
  const measures = measuresOf(reading, tracker, words.some(isUnit))
  const isTrend = reading.periods.length === 0 && (measures[0] === 'change' || measures[0] === 'average')
  const said = reading.periods.length > 0 ? reading.periods : ['all']
  // "Less than in the summer" leaves the present unsaid.
  const periods = isTrend || (said.length === 1 && words.includes('than')) ? ['last-30-days', ...said] : said
  for (const period of periods)
    for (const measure of periods.length > 1 ? measures.slice(0, 1) : measures) {
      const isOfDays = ['streak', 'longest', 'days', 'entries'].includes(measure)
      const query = {
        source: 'measurements' as const,
        category: title,
        ...expandPeriod(period),
        ...(isOfDays && { show: 'streak' as const }),
      }
      const parts = (await read(query, (db) => readTracker(db, query, today))).map(({ coverage }) => coverage)
      const figures = parts.flatMap(
        ({ tracked, count }) => (tracked && count && figureOf(measure, tracked, count)) || [],
      )
      const [{ gap, tracked, count } = {}] = parts
      if (!tracked || (figures.length === 0 && (!gap || measure !== measures[0]))) continue
      const last = formatDay(tracked.latest.day, 'EEE d MMM y')
      const show = query.show ?? (measure === 'total' || measure === 'average' ? measure : undefined)
      answers.push({
        kind: 'tracker',
        label: dotted(title, !gap && labels[measure]),
        detail: dotted(
          (period !== 'all' || (measure !== 'latest' && measure !== 'streak')) && describePeriod(period, today),
          gap ? nothingRecorded : measure === 'latest' ? last : describeEntries(measure, tracked, count),
        ),
        figures,
        opens: { title, ui: [{ tracker: title, when: period, show }], from: { revision: names.revision } },
      })
    }
  return answers
}

/** The trackers of whose name the words hold the largest part. "Weight" is not "Dog weight" where both are kept. */
export async function trackerAnswers(typed: string[], finding: Finding): Promise<QuickAnswer[]> {
  const { trackers } = finding.names
  const pair = trackers.filter(({ inTitle }) => /^(sys|dia)stolic$|^systolic$/.test(inTitle.join()))
  const rest = typed
    .join(' ')
    .replace(/\b(blood pressure|bp)\b/, 'my')
    .split(' ')
  const meanings = reworded(typed, [[/\b(?:lightest|heaviest|lighter|heavier)\b/, 'weight']]).map(meaningOf)
  const share = ({ inTitle }: Tracker): number =>
    inTitle.filter((word) => meanings.includes(word)).length ** 2 / inTitle.length
  const best = Math.max(Number.MIN_VALUE, ...trackers.map((each) => share(each) || 0))
  // A blood pressure is logged as two trackers.
  const [named, words] =
    pair.length > 0 && rest.join() !== typed.join()
      ? [pair, rest]
      : [trackers.filter((each) => share(each) === best), typed]
  const answers: QuickAnswer[] = []
  for (const tracker of named.slice(0, 2)) answers.push(...(await answerTracker(tracker, words, finding)))
  return answers
}
