import type { ReactElement, Ref } from 'react'
import { Platform, TextInput, type TextInputKeyPressEvent, type TextInputProps, type TextStyle } from 'react-native'
import { textStyles } from '../../../ui/Text'
import { size, space, themedStyles, useColors } from '../../../ui/theme'

type Props = TextInputProps & { onSubmit: () => void; ref?: Ref<TextInput> }
type Key = { key: string; shiftKey?: boolean; isComposing?: boolean; keyCode?: number }

/** Safari ends a composition before it reports the Enter that ended it, which then has only this code to show. */
const inputMethodKey = 229

/** Grows with its text. In a browser, Enter sends and Shift+Enter starts a line. */
export function QuestionField({ onSubmit, style, ...input }: Props): ReactElement {
  const styles = useStyles()
  const colors = useColors()

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode }: Key = event.nativeEvent
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing || keyCode === inputMethodKey) return
    event.preventDefault()
    onSubmit()
  }

  return (
    <TextInput
      multiline
      aria-label="Question"
      placeholderTextColor={colors.muted}
      style={[textStyles.body, styles.input, style]}
      onKeyPress={onKeyPress}
      {...input}
    />
  )
}

const useStyles = themedStyles((colors) => ({
  input: {
    minWidth: 0,
    minHeight: size.target,
    maxHeight: 154,
    paddingVertical: 11,
    paddingHorizontal: space.m,
    color: colors.text,
    // The pill around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...(Platform.select({ web: { fieldSizing: 'content' } }) as TextStyle),
  },
}))
