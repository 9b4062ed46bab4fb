import { truncate } from '@va/contract/text'
import type { ReactElement } from 'react'
import { ActivityIndicator, View, type DimensionValue } from 'react-native'
import { useStore } from 'zustand'
import { isWaiting, type Progress } from '../../../data/turns/turnMachine'
import { Panel } from '../../../kit/Panel'
import { Button } from '../../../ui/Button'
import { animation, MotionView, useReduceMotion } from '../../../ui/motion'
import { layout } from '../../../ui/Page'
import { Text } from '../../../ui/Text'
import { radius, space, themedStyles, useColors } from '../../../ui/theme'
import { useAsk } from '../askContext'

const steps: Record<Progress['step'], string> = {
  sending: 'Sending',
  thinking: 'Thinking',
  searching: 'Searching',
  running_code: 'Running code',
  forecasting: 'Checking the forecast',
  reading_records: 'Reading your records',
  reading_page: 'Reading the page',
  reading_files: 'Reading what you attached',
}

function describe({ step, title, slots, link }: Progress): string {
  if (link !== 'up') return 'Reconnecting'
  return step === 'thinking' && (title || slots.length > 0) ? 'Building your screen' : steps[step]
}

/** What is happening, and Cancel. It sits on the ask bar, where a growing answer cannot push it away. */
export function StepBar({ turnId }: { turnId: string }): ReactElement | null {
  const styles = useStyles()
  const colors = useColors()
  const { live, queued } = useAsk()
  const next = useStore(queued, (all) => all[live.getState()[turnId]?.turn.threadId ?? ''])
  const step = useStore(live, (all) => {
    const progress = all[turnId]?.progress
    return progress && !isWaiting(progress) && describe(progress)
  })
  if (!step) return null
  return (
    <View style={[layout.column, styles.bar]}>
      <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      <Text aria-live="polite" variant="secondary" tone="muted" style={styles.step}>
        {step}
        {next && `\nWaiting to ask “${truncate(next, 60)}”`}
      </Text>
      <Button small kind="plain" label="Cancel" onPress={() => live.cancel(turnId)} />
    </View>
  )
}

function Bone({ width, height = 14 }: { width: DimensionValue; height?: number }): ReactElement {
  const styles = useStyles()
  const isStill = useReduceMotion()
  return <MotionView style={[styles.bone, !isStill && styles.pulsing, { width, height }]} />
}

function SkeletonCard({ isTall }: { isTall?: boolean }): ReactElement {
  return (
    <Panel aria-hidden testID="skeleton">
      <Bone width="45%" />
      <Bone width="100%" height={isTall ? 120 : undefined} />
      <Bone width="70%" />
    </Panel>
  )
}

/** Stands for the part of an answer that has not arrived. */
export function Skeleton({ hasContent }: { hasContent: boolean }): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.skeleton}>
      {!hasContent && <Bone width="94%" />}
      {!hasContent && <Bone width="62%" />}
      <SkeletonCard isTall={!hasContent} />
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
  skeleton: { gap: space.m },
  bone: { borderRadius: radius.thumbnail, backgroundColor: colors.hairline, opacity: 0.7 },
  pulsing: animation(900, { opacity: 0.8 }, { opacity: 0.35 }, true),
}))
