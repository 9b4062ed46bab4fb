import { formatDay } from '@va/contract/day'
import type { Tracked } from '@va/contract/query/findings'
import { expandPeriod } from '@va/contract/query/period'
import { formatMeasure, unitKey } from '../../format/measure'
import { formatCount } from '../../format/numbers'
import { readTracker } from '../query/readTracker'
import { dotted, nothingRecorded, type Finding, type QuickAnswer } from './answer'
import type { Tracker } from './names'
import { describePeriod } from './readPeriods'
import { isUnread, readQuestion, type Reading } from './readQuestion'
import { meaningOf, reworded, type Rewording } from './spelling'

const labels = {
  latest: 'Latest',
  total: 'Total',
  average: 'Average entry',
  highest: 'Highest entry',
  lowest: 'Lowest entry',
  change: 'Change',
  days: 'Days logged',
  entries: 'Times logged',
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
  [/\b(better|worse|put on)\b/, 'change'],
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
  if (has('total')) return adds ? ['total'] : ['entries']
  if (periods.length === 0) return adds && has('usually') ? ['average', 'latest'] : ['latest']
  if (!adds) return unit ? ['latest', 'change'] : ['entries', 'average']
  if (isOneDay) return ['total']
  return unitKey(unit ?? '') === 'h' ? ['average', 'total'] : ['total', 'average']
}

function figureOf(measure: Measure, tracked: Tracked, count: number): string | undefined {
  const { latest, figures } = tracked
  if (measure === 'latest') return formatMeasure(latest)
  if (measure === 'entries') return formatCount(count, 'time')
  if (measure === 'days' || measure === 'streak' || measure === 'longest') return formatCount(tracked[measure], 'day')
  if (!figures || (measure === 'change' && count < 2)) return undefined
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
  const isUnderstood = reading.hasOnly(
    'much',
    'many',
    'count',
    'total',
    'average',
    'perDay',
    'largest',
    'most',
    'lowest',
    'latest',
    'when',
    'change',
    'compare',
    'and',
    'byMonth',
    'streak',
    'days',
  )
  if (
    !isUnderstood ||
    reading.phrases.some((each) => isUnread(each) && !['reading', 'entry', 'session'].includes(each.words.join()))
  )
    return []

  const answers: QuickAnswer[] = []
  const measures = measuresOf(reading, tracker, words.some(isUnit))
  const isTrend = reading.periods.length === 0 && (measures[0] === 'change' || measures[0] === 'average')
  const periods = isTrend ? ['last-30-days', 'all'] : reading.periods.length > 0 ? reading.periods : ['all']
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
      const [{ gap, tracked } = {}] = parts
      if (!tracked || (figures.length === 0 && (!gap || measure !== measures[0]))) continue
      const last = formatDay(tracked.latest.day, 'EEE d MMM y')
      const show = query.show ?? (measure === 'total' || measure === 'average' ? measure : undefined)
      answers.push({
        kind: 'tracker',
        label: dotted(title, !gap && labels[measure]),
        detail: dotted(
          (period !== 'all' || (measure !== 'latest' && measure !== 'streak')) && describePeriod(period, today),
          gap ? nothingRecorded : measure === 'latest' && last,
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
  const meanings = typed.map(meaningOf)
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
