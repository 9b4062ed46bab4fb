import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { directionOf } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { space } from '../../ui/theme'
import type { Host } from '../host'
import { Emphasised } from './Emphasised'
import { findTimes } from './findTimes'
import { scaleLine, type Scaling } from './scaleLine'
import { TimerChip } from './TimerChip'

export type Cooking = { recipeId: string; scaling: Scaling; host: Host }

type Props = Cooking & { text: string; index: number; isLarge?: boolean }

/** A step's words, and a timer for each length of time in them. */
export function Step({ text, index, isLarge, recipeId, scaling, host }: Props): ReactElement {
  const variant = isLarge ? 'section' : 'body'
  const times = findTimes(text)
  return (
    <>
      <Text selectable variant={variant} aria-live={isLarge ? 'polite' : undefined} style={isLarge && styles.large}>
        <Emphasised
          line={scaleLine(text, 'step', scaling)}
          variant={variant}
          tone={scaling.factor === 1 ? 'text' : 'accent'}
        />
      </Text>
      {times.length > 0 && (
        <View style={[styles.timers, directionOf(text)]}>
          {times.map((seconds) => (
            <TimerChip key={seconds} recipeId={recipeId} step={index} seconds={seconds} host={host} />
          ))}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  large: { fontWeight: '400', lineHeight: scalable(29) },
  timers: { flexWrap: 'wrap', columnGap: space.s, paddingTop: space.xs },
})
