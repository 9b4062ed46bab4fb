import type { ReactElement } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { animation, MotionView, useReduceMotion } from './motion'

/** Fades in and rises once, as it mounts, without moving anything around it. */
export function Appear({ still, style, ...rest }: ViewProps & { still?: boolean }): ReactElement {
  const entrance = useReduceMotion() ? styles.fade : styles.rise
  return <MotionView style={[!still && entrance, style]} {...rest} />
}

const styles = StyleSheet.create({
  fade: animation(240, { opacity: 0 }, { opacity: 1 }),
  rise: animation(240, { opacity: 0, transform: 'translateY(8px)' }, { opacity: 1, transform: 'translateY(0px)' }),
})
