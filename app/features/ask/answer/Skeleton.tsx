import type { ReactElement } from 'react'
import { View, type DimensionValue } from 'react-native'
import { Card } from '../../../ui/Card'
import { animation, MotionView, useReduceMotion } from '../../../ui/motion'
import { radius, space, themedStyles } from '../../../ui/theme'

function Bone({ width, height = 14 }: { width: DimensionValue; height?: number }): ReactElement {
  const styles = useStyles()
  const isStill = useReduceMotion()
  return <MotionView style={[styles.bone, !isStill && styles.pulsing, { width, height }]} />
}

export function SkeletonCard({ isTall }: { isTall?: boolean }): ReactElement {
  return (
    <Card aria-hidden testID="skeleton">
      <Bone width="45%" />
      <Bone width="100%" height={isTall ? 120 : undefined} />
      <Bone width="70%" />
    </Card>
  )
}

/** Stands for the part of an answer that has not arrived. */
export function Skeleton({ hasTitle, hasContent }: { hasTitle: boolean; hasContent: boolean }): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.skeleton}>
      {!hasTitle && !hasContent && <Bone width="62%" height={34} />}
      {!hasContent && <SkeletonCard isTall />}
      <SkeletonCard />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  skeleton: { gap: space.m },
  bone: { borderRadius: radius.thumbnail, backgroundColor: colors.hairline, opacity: 0.7 },
  pulsing: animation(900, { opacity: 0.8 }, { opacity: 0.35 }, true),
}))
