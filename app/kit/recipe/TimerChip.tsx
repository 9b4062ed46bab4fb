import BellRing from 'lucide-react-native/icons/bell-ring'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import Timer from 'lucide-react-native/icons/timer'
import { useSyncExternalStore, type ReactElement } from 'react'
import { formatDuration } from '../../format/time'
import { Chip } from '../../ui/Chip'
import type { Host } from '../host'

type Props = {
  recipeId: string
  step: number
  seconds: number
  host: Host
  /** It is shown away from its step: only while it runs, and with the step's number. */
  isAway?: boolean
}

function countdown(seconds: number): string {
  const [hours, ...rest] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
  const [first, ...padded] = hours ? [hours, ...rest] : rest
  return [first, ...padded.map((part) => String(part).padStart(2, '0'))].join(':')
}

function everyMoment(listener: () => void): () => void {
  const interval = setInterval(listener, 250)
  return () => clearInterval(interval)
}
const never = (): (() => void) => () => {}

export function TimerChip({ recipeId, step, seconds, host, isAway }: Props): ReactElement | null {
  const key = `${recipeId}/${step}/${seconds}`
  const endsAt = useSyncExternalStore(host.timers.subscribe, () => host.timers.get(key)?.endsAt)
  const left = useSyncExternalStore(endsAt ? everyMoment : never, () =>
    endsAt ? Math.max(0, Math.ceil((endsAt - host.now().getTime()) / 1000)) : seconds,
  )
  const length = formatDuration(seconds)
  const name = `${length} timer for step ${step + 1}`

  if (!endsAt) {
    const start = (): void => {
      host.haptic('select')
      host.timers.set(key, { label: `step ${step + 1}, ${length}`, endsAt: host.now().getTime() + seconds * 1000 })
    }
    return isAway ? null : <Chip icon={Timer} text={`Start ${length}`} label={`Start ${name}`} onPress={start} />
  }
  const text = `${isAway ? `Step ${step + 1} · ` : ''}${left > 0 ? countdown(left) : 'Time is up'}`
  return (
    <Chip
      active
      icon={left > 0 ? CircleStop : BellRing}
      text={text}
      label={`${text}, ${left > 0 ? 'stop' : 'clear'} ${name}`}
      onPress={() => host.timers.set(key, undefined)}
    />
  )
}
