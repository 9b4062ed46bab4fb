import { shiftDay } from '@va/contract/day'
import type { Tracked } from '@va/contract/query/findings'
import type { MeasurementsQuery } from '@va/contract/query/query'
import { longLabel, type Samples } from '../sample'

const end = '2027-03-15'
const ago = (days: number): string => shiftDay(end, -days)
const habit = {
  latest: { day: end },
  days: 9,
  end,
  recent: [20, 19, 12, 9, 8, 3, 2, 1, 0].map(ago),
  streak: 4,
  longest: 11,
}
const points = Object.entries({ 0: '78.9', 2: '79.2', 5: '79.1', 21: '80.0', 24: '79.8', 30: '80.4' })
  .map(([days, value]) => ({ day: ago(Number(days)), value }))
  .reverse()
const weight: Tracked = {
  ...habit,
  name: 'Weight',
  latest: { day: end, value: '78.9', unit: 'kg' },
  figures: {
    by: 'day',
    points,
    total: '477.4',
    average: '79.57',
    lowest: '78.9',
    highest: '80.4',
    change: '-1.5',
    since: ago(30),
  },
}

const filled = (tracked: Tracked, show?: MeasurementsQuery['show']): Samples<'tracker'>[string] => ({
  props: { measurements: { name: tracked.name, show } },
  origin: 'records',
  coverage: { count: 6, from: ago(30), to: end, tracked },
})

export const tracker: Samples<'tracker'> = {
  Line: filled(weight),
  Average: filled(weight, 'average'),
  Streak: filled({ ...habit, name: longLabel }),
  'Another name': {
    props: { measurements: { name: 'Mass' } },
    origin: 'records',
    coverage: { gap: 'no_match', categories: ['Weight', 'Stretches'] },
  },
}
