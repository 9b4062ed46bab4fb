import type { ReactElement } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { animation, MotionView, useReduceMotion } from '../../ui/motion'

type Props = ViewProps & { way: keyof typeof styles; isNew: boolean }

/** Lets the marks of a chart that has just arrived grow once, from their `transformOrigin`. */
export function Grow({ way, isNew, style, ...rest }: Props): ReactElement {
  const isStill = useReduceMotion() || !isNew
  return <MotionView style={[!isStill && styles[way], style]} {...rest} />
}

const styles = StyleSheet.create({
  up: animation(400, { transform: 'scaleY(0)' }, { transform: 'scaleY(1)' }),
  along: animation(400, { transform: 'scaleX(0)' }, { transform: 'scaleX(1)' }),
  round: animation(400, { transform: 'rotate(-60deg) scale(0.8)' }, { transform: 'rotate(0deg) scale(1)' }),
})
