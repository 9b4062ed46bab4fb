import { describeIntervals, lengthOf, namePhase, phaseAt, spellDuration, type Timer } from '@va/contract/kit/timer'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useEffect, useSyncExternalStore, type ReactElement } from 'react'
import { View } from 'react-native'
import { countdown, formatDuration } from '../../format/time'
import { Button, IconButton } from '../../ui/Button'
import { useSingleTap } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { radius, space, themedStyles } from '../../ui/theme'
import type { ViewProps } from '../host'
import { Panel } from '../Panel'
import { useSecondsLeft } from './clock'

/** Nobody can wake the screen between rounds this short. */
const longestHandsFree = 5 * 60

const icons = { Start: Play, Resume: Play, Pause, Reset: RotateCcw }

export function TimerView({ id, props: { title, ...written }, host }: ViewProps<'timer'>): ReactElement {
  const styles = useStyles()
  const once = useSingleTap()
  const timer = useSyncExternalStore(host.timers.subscribe, () => host.timers.get(id))
  // An edit does not change a timer that has been started.
  const intervals = timer?.intervals ?? written
  const length = lengthOf(intervals)
  const left = useSecondsLeft(timer, host.now) ?? length
  const phase = phaseAt(intervals, left)
  const shown = left - (phase?.after ?? 0)
  const hasPhases = length > intervals.seconds
  const action = !timer ? 'Start' : !phase ? 'Reset' : timer.pausedAt ? 'Resume' : 'Pause'
  const summary = describeIntervals(intervals, formatDuration)
  const label = title?.trim() || summary
  const state = phase
    ? [action === 'Resume' && 'Paused', namePhase(phase, intervals)].filter(Boolean).join(' · ')
    : 'Time is up'

  const staysAwake = action === 'Pause' && hasPhases && intervals.seconds <= longestHandsFree
  useEffect(() => (staysAwake ? host.keepAwake() : undefined), [staysAwake, host])

  function next(now: number): Timer | undefined {
    if (!timer) return { label, intervals, endsAt: now + length * 1000 }
    if (action === 'Reset') return undefined
    const { pausedAt, ...running } = timer
    return pausedAt ? { ...running, endsAt: timer.endsAt + now - pausedAt } : { ...running, pausedAt: now }
  }
  const act = (): void => {
    host.haptic('select')
    host.timers.set(id, next(+host.now()))
  }

  return (
    <Panel title={title}>
      <View style={styles.row}>
        <View
          accessible
          role="timer"
          aria-label={[state, phase && `${spellDuration(shown)}${timer ? ' left' : ''}`].filter(Boolean).join(', ')}
          style={styles.readout}
        >
          <Text variant="display" tabular tone={action === 'Resume' ? 'muted' : 'text'}>
            {countdown(shown)}
          </Text>
          <Text variant="footnote" strong tone={!timer ? 'muted' : phase?.isRest ? 'success' : 'accent'}>
            {state || (timer ? 'Running' : 'Ready')}
          </Text>
        </View>
        <View style={styles.controls}>
          {timer && phase && (
            <IconButton
              kind="quiet"
              icon={RotateCcw}
              label={`Reset timer: ${label}`}
              onPress={() => once(() => host.timers.set(id, undefined))}
            />
          )}
          <Button
            small
            kind={action === 'Pause' ? 'tinted' : 'filled'}
            icon={icons[action]}
            label={action}
            aria-label={`${action} timer: ${label}`}
            onPress={() => once(act)}
          />
        </View>
      </View>
      <View aria-hidden style={styles.track}>
        <View
          style={[
            styles.bar,
            phase?.isRest && styles.resting,
            { width: `${phase ? (100 * shown) / phase.seconds : 0}%` },
          ]}
        />
      </View>
      {hasPhases && (
        <Text variant="footnote" tone="muted" tabular>
          {`${summary} · ${timer ? `${countdown(left)}\u00A0left` : `${formatDuration(length)} in all`}`}
        </Text>
      )}
    </Panel>
  )
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  readout: { flexGrow: 1, maxWidth: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginStart: 'auto' },
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
  resting: { backgroundColor: colors.success },
}))
