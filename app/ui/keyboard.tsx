import type { PropsWithChildren, ReactElement } from 'react'
import type { ScrollViewProps } from 'react-native'
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { space } from './theme'

export { KeyboardProvider } from 'react-native-keyboard-controller'

/** Whether there are real keys, so that focusing a field covers nothing. */
export const hasKeys = (): boolean => false

/** For a list above a field: a tap on a row counts at once, and dragging puts the keyboard away. */
export const listKeyboardProps = { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const

/** Fills its parent, and shrinks so that its bottom edge stays above the keyboard. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  )
}

/** Scrolls the focused field, with the error under it, clear of the keyboard. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={space.xxxl} keyboardShouldPersistTaps="handled" {...props} />
}
