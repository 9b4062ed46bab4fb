import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'

// A browser makes room for its own keyboard.
export { Fragment as KeyboardProvider } from 'react'
export { ScrollView as FormScroll } from 'react-native'
export const listKeyboardProps = {}

export const hasKeys = (): boolean => matchMedia('(pointer: fine)').matches

export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return <View style={{ flex: 1 }}>{children}</View>
}
