import type { ViewStyle } from 'react-native'
import { create } from 'zustand'

// A browser animates CSS by itself, so it loads no animation library.
export { Pressable as MotionPressable, View as MotionView } from 'react-native'

export const transition = (milliseconds: number, ...properties: string[]): ViewStyle =>
  ({ transitionProperty: properties.join(), transitionDuration: `${milliseconds}ms` }) as ViewStyle

export const animation = (milliseconds: number, from: ViewStyle, to: ViewStyle, repeat = false): ViewStyle =>
  ({
    animationKeyframes: [{ from, to }],
    animationDuration: `${milliseconds}ms`,
    animationTimingFunction: 'ease-out',
    ...(repeat && { animationIterationCount: 'infinite', animationDirection: 'alternate' }),
  }) as ViewStyle

const preference = matchMedia('(prefers-reduced-motion: reduce)')

export const useReduceMotion = create<boolean>(() => preference.matches)
preference.addEventListener('change', ({ matches }) => useReduceMotion.setState(matches))
