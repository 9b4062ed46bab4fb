import { dayOf, shiftDay } from '@va/contract/day'
import type { Tracked } from '@va/contract/query/findings'
import type { MeasurementsQuery } from '@va/contract/query/query'
import type { Coverage } from '@va/contract/screen/spec'
import { formatMeasure } from '../../format/measure'
import { formatCount } from '../../format/numbers'
import { shortDay } from '../results/headlines'
import { during } from '../results/wording'

export type TrackerWords = { caption: string; figure: string; headline: string }

/** All that the device says of a tracker. No model has read it. */
export function describeTracker(tracked: Tracked, { show }: MeasurementsQuery, count = 0, now?: Date): TrackerWords {
  const { latest, figures, streak, longest, days, end } = tracked
  const measure = (value: string): string => formatMeasure({ value, unit: latest.unit })
  if (!figures) {
    const isBest = streak === longest && streak > 1
    const isPast = now !== undefined && end < shiftDay(dayOf(now), -1)
    return {
      caption: isPast ? `Streak on ${shortDay(end, now)}` : 'Streak',
      figure: formatCount(streak, 'day'),
      headline:
        streak === 0
          ? `Last done on ${shortDay(latest.day, now)}`
          : isBest
            ? 'Your longest streak'
            : `Longest streak: ${formatCount(longest, 'day')}`,
    }
  }
  const { total, average, lowest, highest, change, since } = figures
  if (show === 'total')
    return { caption: 'Total', figure: measure(total), headline: `In all, on ${formatCount(days, 'day')}` }
  if (show === 'average')
    return {
      caption: 'Average',
      figure: measure(average),
      headline: count > 1 ? `On average, from ${formatMeasure({ value: lowest })} to ${measure(highest)}` : 'One entry',
    }
  const moved =
    Number(change) === 0 ? 'No change' : `${Number(change) < 0 ? 'Down' : 'Up'} ${measure(change.replace('-', ''))}`
  return {
    caption: `Latest · ${shortDay(latest.day, now)}`,
    figure: formatMeasure(latest),
    headline: count > 1 ? `${moved} since ${shortDay(since, now)}` : 'One entry',
  }
}

export function describeTrackerGap({ name }: MeasurementsQuery, coverage?: Coverage, now?: Date): string {
  if (!coverage || coverage.gap === 'unreadable')
    return 'Your records could not be read. Ask again to see this tracker.'
  const { tracked } = coverage
  if (!tracked) return `Nothing is logged as “${name}” yet.`
  const { latest } = tracked
  return `Nothing was logged ${during(coverage, now)}. Latest: ${formatMeasure(latest)} on ${shortDay(latest.day, now)}.`
}
