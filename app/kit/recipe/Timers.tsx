import CRC32 from 'crc-32'
import BellRing from 'lucide-react-native/icons/bell-ring'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import Timer from 'lucide-react-native/icons/timer'
import { useSyncExternalStore, type ReactElement } from 'react'
import { countdown, formatDuration } from '../../format/time'
import { Chip } from '../../ui/Chip'
import { useSingleTap } from '../../ui/Press'
import type { Host } from '../host'
import { useSecondsLeft } from '../timer/clock'
import type { Step } from './readRecipe'

type Props = {
  recipeId: string
  step: Step
  number: number
  host: Host
  /** They are shown away from their step: only while they run, and with the step's number. */
  isAway?: boolean
}

/** A timer for each length of time in a step, and any other that was started on it and still runs. */
export function Timers({ recipeId, step, ...chip }: Props): ReactElement[] {
  const { timers } = chip.host
  const prefix = `${recipeId}/${CRC32.str(step.key)}/`
  const running = useSyncExternalStore(timers.subscribe, () =>
    Object.keys(timers.values())
      .flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []))
      .join(),
  )
  const lengths = new Set([...(chip.isAway ? [] : step.times), ...running.split(',').filter(Boolean).map(Number)])
  return [...lengths].map((seconds) => <TimerChip key={seconds} id={prefix + seconds} seconds={seconds} {...chip} />)
}

type ChipProps = Omit<Props, 'recipeId' | 'step'> & { id: string; seconds: number }

function TimerChip({ id: key, number, seconds, host, isAway }: ChipProps): ReactElement {
  const once = useSingleTap()
  const timer = useSyncExternalStore(host.timers.subscribe, () => host.timers.get(key))
  const left = useSecondsLeft(timer, host.now)
  const length = formatDuration(seconds)
  const name = `${length} timer for step ${number}`

  if (left === undefined) {
    const start = (): void => {
      host.haptic('select')
      host.timers.set(key, { label: `step ${number}, ${length}`, endsAt: host.now().getTime() + seconds * 1000 })
    }
    return <Chip icon={Timer} text={`Start ${length}`} label={`Start ${name}`} onPress={() => once(start)} />
  }
  const text = `${isAway ? `Step ${number} · ` : ''}${left > 0 ? countdown(left) : 'Time is up'}`
  return (
    <Chip
      active
      icon={left > 0 ? CircleStop : BellRing}
      text={text}
      label={`${text}, ${left > 0 ? 'stop' : 'clear'} ${name}`}
      onPress={() => once(() => host.timers.set(key, undefined))}
    />
  )
}
