import CRC32 from 'crc-32'
import BellRing from 'lucide-react-native/icons/bell-ring'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import Timer from 'lucide-react-native/icons/timer'
import { memo, useEffect, useSyncExternalStore, type ReactElement } from 'react'
import { View } from 'react-native'
import { countdown, formatDuration } from '../../format/time'
import { announce } from '../../ui/announce'
import { Button } from '../../ui/Button'
import { Chip } from '../../ui/Chip'
import { NumberBadge } from '../../ui/Figures'
import { Gradual } from '../../ui/later'
import { directionOf } from '../../ui/layout'
import { useSingleTap } from '../../ui/Press'
import { ShowAll } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { space, themedStyles } from '../../ui/theme'
import { byValueOf, useGrowingFold } from '../growth'
import type { Host } from '../host'
import { usePlainText } from '../markup/RichText'
import { useSecondsLeft } from '../timer/clock'
import { ScaledLine } from './Ingredients'
import type { Recipe, Step } from './readRecipe'

type Cooking = { recipe: Recipe; recipeId: string; host: Host }

type StepProps = Omit<Cooking, 'recipe'> & { step: Step; number: number; isScaled: boolean; isLarge?: boolean }

/** A step's words, and its timers. */
const StepView = memo(function StepView({ isScaled, isLarge, ...timers }: StepProps): ReactElement {
  const styles = useStyles()
  const variant = isLarge ? 'section' : 'secondary'
  const { parts } = timers.step
  return (
    <>
      <Text selectable variant={variant} aria-live={isLarge ? 'polite' : undefined} style={isLarge && styles.large}>
        <ScaledLine parts={parts} variant={variant} isChanged={isScaled} />
      </Text>
      <View style={[styles.timers, directionOf(parts.join(''))]}>
        <Timers {...timers} />
      </View>
    </>
  )
}, byValueOf('step'))

export function AllSteps({ recipe: { steps, isScaled }, ...cooking }: Cooking): ReactElement {
  const styles = useStyles()
  const fold = useGrowingFold(steps.length, 30)
  return (
    <>
      <View role="list" style={styles.steps}>
        <Gradual first={12}>
          {steps.slice(0, fold.shown).map((step, i) => (
            <View key={step.key} role="listitem" style={[styles.item, directionOf(step.key)]}>
              <NumberBadge number={i + 1} />
              <View style={styles.words}>
                <StepView step={step} number={i + 1} isScaled={isScaled} {...cooking} />
              </View>
            </View>
          ))}
        </Gradual>
      </View>
      <ShowAll fold={fold} />
    </>
  )
}

type Props = Cooking & { index: number; onGo: (index: number | undefined) => void }

/** One step at a time, with the screen kept awake and the other steps' running timers in sight. */
export function CookMode({ index, onGo, recipe, recipeId, host }: Props): ReactElement {
  const styles = useStyles()
  const plain = usePlainText()
  const { steps, isScaled } = recipe
  const current = steps[index]
  useEffect(() => host.keepAwake(), [host])

  const go = (next: number): void => {
    const step = steps[next]
    host.haptic(step ? 'select' : 'success')
    if (step) announce(plain(step.parts.join(''), { aloud: true }))
    onGo(step ? next : undefined)
  }
  return (
    <>
      <View aria-hidden style={styles.track}>
        <View style={[styles.progress, { width: `${((index + 1) / steps.length) * 100}%` }]} />
      </View>
      <View style={styles.line}>
        <Text variant="footnote" strong tone="accent" tabular>
          Step {index + 1} of {steps.length}
        </Text>
        <Text variant="footnote" tone="muted">
          Screen stays on
        </Text>
      </View>
      <View style={styles.step}>
        {current && <StepView isLarge step={current} number={index + 1} {...{ isScaled, recipeId, host }} />}
        <View style={styles.timers}>
          {steps.map(
            (step, i) => i !== index && <Timers isAway key={step.key} number={i + 1} {...{ step, recipeId, host }} />,
          )}
        </View>
      </View>
      <View style={styles.line}>
        <Button label="Back" kind="tinted" disabled={index === 0} style={styles.button} onPress={() => go(index - 1)} />
        <Button
          label={index + 1 < steps.length ? 'Next' : 'Finish'}
          style={styles.button}
          onPress={() => go(index + 1)}
        />
      </View>
    </>
  )
}

type TimersProps = {
  recipeId: string
  step: Step
  number: number
  host: Host
  /** They are shown away from their step: only while they run, and with the step's number. */
  isAway?: boolean
}

/** A timer for each length of time in a step, and any other that was started on it and still runs. */
function Timers({ recipeId, step, ...chip }: TimersProps): ReactElement[] {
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

type ChipProps = Omit<TimersProps, 'recipeId' | 'step'> & { id: string; seconds: number }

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
    return <Chip icon={Timer} text={length} label={`Start ${name}`} onPress={() => once(start)} />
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

const useStyles = themedStyles((colors) => ({
  track: { height: 4, borderRadius: 2, backgroundColor: colors.fill },
  progress: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.s },
  // Room for a usual step, so that Next stays under the thumb.
  step: { minHeight: 168 },
  steps: { gap: space.m },
  item: { alignItems: 'flex-start', gap: 10 },
  words: { flex: 1, paddingTop: 2 },
  large: { fontWeight: '400', lineHeight: scalable(29) },
  timers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  button: { flexGrow: 1, minWidth: 110 },
}))
