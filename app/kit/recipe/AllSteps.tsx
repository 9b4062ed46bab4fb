import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { NumberBadge } from '../../ui/Figures'
import { directionOf } from '../../ui/layout'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { space } from '../../ui/theme'
import { Step, type Cooking } from './Step'

export function AllSteps({ steps, ...cooking }: Cooking & { steps: string[] }): ReactElement {
  const fold = useFold(steps.length, 30)
  return (
    <>
      <View role="list" style={styles.steps}>
        {steps.slice(0, fold.shown).map((text, i) => (
          <View key={i} role="listitem" style={[styles.step, directionOf(text)]}>
            <NumberBadge number={i + 1} />
            <View style={styles.words}>
              <Step text={text} index={i} {...cooking} />
            </View>
          </View>
        ))}
      </View>
      <ShowAll fold={fold} />
    </>
  )
}

const styles = StyleSheet.create({
  steps: { gap: space.l },
  step: { alignItems: 'flex-start', gap: space.m },
  words: { flex: 1, paddingTop: 1 },
})
