import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '../../../ui/Button'
import { layout } from '../../../ui/Page'
import { Text } from '../../../ui/Text'
import { space, themedStyles, useColors } from '../../../ui/theme'
import { useAsk } from '../askContext'
import type { Progress } from '../turn/progress'

const steps: Record<Progress['step'], string> = {
  sending: 'Sending',
  thinking: 'Thinking',
  searching: 'Searching',
  running_code: 'Running code',
  forecasting: 'Checking the forecast',
}

const describe = ({ step, title, slots }: Progress): string =>
  step === 'thinking' && (title || slots.length > 0) ? 'Building your screen' : steps[step]

/** What is happening, and Cancel. It sits on the ask bar, where a growing answer cannot push it away. */
export function StepBar({ turnId }: { turnId: string }): ReactElement | null {
  const styles = useStyles()
  const colors = useColors()
  const { live } = useAsk()
  const step = useStore(live, (all) => {
    const progress = all[turnId]?.progress
    return progress && describe(progress)
  })
  if (!step) return null
  return (
    <View style={[layout.column, styles.bar]}>
      <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      <Text aria-live="polite" variant="secondary" tone="muted" style={styles.step}>
        {step}
      </Text>
      <Button small kind="plain" label="Cancel" onPress={() => live.cancel(turnId)} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  // It lies over the list, whose content would shift if the list grew as the answer ended.
  bar: {
    position: 'absolute',
    bottom: 0,
    backgroundColor: colors.page,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  spinner: { marginStart: space.m },
  step: { flex: 1 },
}))
