import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { announce } from '../../ui/announce'
import { Button } from '../../ui/Button'
import { Text } from '../../ui/Text'
import { space, themedStyles } from '../../ui/theme'
import { findTimes } from './findTimes'
import { scaleLine } from './scaleLine'
import { Step, type Cooking } from './Step'
import { TimerChip } from './TimerChip'

type Props = Cooking & { steps: string[]; index: number; onGo: (index: number | undefined) => void }

/** One step at a time, with the screen kept awake and the other steps' running timers in sight. */
export function CookMode({ steps, index, onGo, recipeId, scaling, host }: Props): ReactElement {
  const styles = useStyles()
  useEffect(() => host.keepAwake(), [host])

  const timers = steps.flatMap((text, step) => findTimes(text).map((seconds) => ({ step, seconds })))
  const go = (next: number): void => {
    const text = steps[next]
    host.haptic(text ? 'select' : 'success')
    if (text) announce(scaleLine(text, 'step', scaling).join(''))
    onGo(text ? next : undefined)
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
        <Step isLarge text={steps[index] ?? ''} index={index} recipeId={recipeId} scaling={scaling} host={host} />
        <View style={styles.running}>
          {timers.map(
            ({ step, seconds }) =>
              step !== index && (
                <TimerChip
                  isAway
                  key={`${step}/${seconds}`}
                  recipeId={recipeId}
                  step={step}
                  seconds={seconds}
                  host={host}
                />
              ),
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

const useStyles = themedStyles((colors) => ({
  track: { height: 4, borderRadius: 2, backgroundColor: colors.fill },
  progress: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.s },
  // Room for a usual step, so that Next stays under the thumb.
  step: { minHeight: 168 },
  running: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  button: { flexGrow: 1, minWidth: 110 },
}))
