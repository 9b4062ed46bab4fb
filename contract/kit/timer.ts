import { type } from 'arktype'
import { formatDuration } from 'date-fns/formatDuration'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, quotable } from './fields'

const Seconds = type('number.integer').atMost(7 * 24 * 60 * 60)

const Props = type({
  '+': 'delete',
  'title?': Cell,
  seconds: quotable(Seconds.atLeast(1)),
  'rest?': quotable(Seconds.atLeast(0)),
  'rounds?': quotable(type('1 <= number.integer <= 100')),
})

/** A countdown is one round with no rest. */
export type Intervals = Omit<typeof Props.infer, 'title'>

/** One that was started, in a recipe or by itself. Times are milliseconds since the epoch, so it runs with the app closed. */
export type Timer = { label: string; endsAt: number; pausedAt?: number; intervals?: Intervals }

export const secondsLeft = ({ endsAt, pausedAt }: Timer, now: number): number =>
  Math.max(0, Math.ceil((endsAt - (pausedAt ?? now)) / 1000))

/** `after` is how many seconds of the whole follow it. */
export type Phase = { round: number; isRest: boolean; seconds: number; after: number }

/** The last of several rounds has no rest. */
export function phasesOf({ seconds, rest = 0, rounds = 1 }: Intervals): Phase[] {
  const lastRest = rounds > 1 ? 0 : rest
  return Array.from({ length: rounds }, (_, i): Phase[] => {
    const after = (rounds - 1 - i) * (seconds + rest) + lastRest
    const work = { round: i + 1, isRest: false, seconds, after }
    return rest > 0 && after > 0 ? [work, { ...work, isRest: true, seconds: rest, after: after - rest }] : [work]
  }).flat()
}

export const lengthOf = (intervals: Intervals): number =>
  phasesOf(intervals).reduce((sum, { seconds }) => sum + seconds, 0)

export const phaseAt = (intervals: Intervals, left: number): Phase | undefined =>
  phasesOf(intervals).find(({ after }) => after < left)

export const namePhase = ({ round, isRest }: Phase, { rest, rounds = 1 }: Intervals): string =>
  [rest && (isRest ? 'Rest' : 'Work'), rounds > 1 && `Round ${round} of ${rounds}`].filter(Boolean).join(' · ')

export const spellDuration = (seconds: number): string =>
  formatDuration({ hours: Math.floor(seconds / 3600), minutes: Math.floor(seconds / 60) % 60, seconds: seconds % 60 })

export function describeIntervals({ seconds, rest, rounds = 1 }: Intervals, spell = spellDuration): string {
  const round = rest ? `${spell(seconds)} work, ${spell(rest)} rest` : spell(seconds)
  return rounds > 1 ? `${rounds} rounds of ${round}` : round
}

export const timer = defineComponent({
  description: 'In seconds; a countdown omits rest and rounds. The user starts it.',
  usage: [{ timer: 40, rest: 20, rounds: 8 }],
  props: Props,
  expand: (seconds, others) => ({ ...others, seconds }),
  shorten: ({ seconds, ...others }) => [seconds, others],
  example: { title: 'Soft-boiled eggs', seconds: 390 },
  toText: (props) => joinLines(props.title, `Timer: ${describeIntervals(props)}`),
})
