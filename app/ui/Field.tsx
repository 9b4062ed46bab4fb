import { useEffect, useId, type ReactElement, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { announce } from './announce'
import { oneLineInput, Text, textStyles } from './Text'
import { radius, size, space, themedStyles, useColors } from './theme'

type Props = TextInputProps & {
  label: string
  error?: string
  hint?: string
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

/** A labelled input with its error beside it. */
export function Field({ label, error, hint, trailing, style, ...input }: Props): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const noteId = useId()
  const note = error ?? hint
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="secondary" strong tone="muted">
        {label}
      </Text>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          {...{ 'aria-invalid': error !== undefined, 'aria-describedby': note && noteId }}
          accessibilityHint={note}
          placeholderTextColor={colors.muted}
          style={[
            input.multiline ? textStyles.body : oneLineInput,
            styles.input,
            input.multiline && styles.tall,
            error !== undefined && styles.invalid,
            style,
          ]}
          {...input}
        />
        {trailing}
      </View>
      <FieldNote id={noteId} error={error} hint={hint} />
    </View>
  )
}

/** What stands under an input: its error, which is also spoken, or else its hint. */
export function FieldNote({ id, error, hint }: Pick<Props, 'id' | 'error' | 'hint'>): ReactElement | null {
  const note = error ?? hint
  useEffect(() => {
    if (error) announce(error)
  }, [error])
  if (!note) return null
  return (
    <Text key={note} id={id} role={error ? 'alert' : undefined} variant="footnote" tone={error ? 'danger' : 'muted'}>
      {note}
    </Text>
  )
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    padding: space.m,
    color: colors.text,
    backgroundColor: colors.card,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineColor: colors.accent,
  },
  tall: { minHeight: 120, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}))
