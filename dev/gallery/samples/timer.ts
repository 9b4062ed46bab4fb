import { longLabel, written, type Samples } from '../sample'

export const timer: Samples<'timer'> = {
  Intervals: written({ timer: 20, rest: 10, rounds: 8, title: 'Tabata' }),
  'Rounds with no rest': written({ timer: 30, rounds: 4 }),
  'Long labels': written({ timer: 172_800, title: longLabel }),
}
