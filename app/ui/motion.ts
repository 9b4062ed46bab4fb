import type { ComponentType, Ref } from 'react'
import { Pressable, type PressableProps, type View, type ViewProps, type ViewStyle } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'

/** Views whose styles may hold a `transition` or an `animation`. Both run off the JavaScript thread. */
export const MotionView = Animated.View as ComponentType<ViewProps>
export const MotionPressable = Animated.createAnimatedComponent(Pressable) as ComponentType<
  PressableProps & { ref?: Ref<View> }
>

export const transition = (milliseconds: number, ...properties: string[]): ViewStyle =>
  ({ transitionProperty: properties, transitionDuration: milliseconds }) as ViewStyle

/** Plays once, or back and forth for ever. Put it in a style sheet, and write a transform as a string. */
export const animation = (milliseconds: number, from: ViewStyle, to: ViewStyle, repeat = false): ViewStyle =>
  ({
    animationName: { from, to },
    animationDuration: milliseconds,
    animationTimingFunction: 'ease-out',
    ...(repeat && { animationIterationCount: 'infinite', animationDirection: 'alternate' }),
  }) as ViewStyle

export const useReduceMotion: () => boolean = useReducedMotion
