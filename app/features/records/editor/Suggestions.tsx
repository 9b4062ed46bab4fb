import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { ScrollView, StyleSheet } from 'react-native'
import { fold } from '../../../format/words'
import { Chip } from '../../../ui/Chip'
import { size, space } from '../../../ui/theme'
import type { FormControl } from './FormField'

type Props = {
  name: 'currency' | 'category'
  control: FormControl
  usual: string[]
  /** Offered only once the user has typed a part of one. */
  others?: readonly string[]
}

const most = 8

/** One line of values for a field, narrowed as the user types. It keeps its height, so the form never jumps. */
export function Suggestions({ name, control, usual, others = [] }: Props): ReactElement | null {
  const {
    field: { value, onChange },
  } = useController({ name, control })
  if (usual.length === 0) return null
  const typed = fold(value.trim())
  const isSettled = typed === '' || usual.slice(0, most).some((each) => fold(each) === typed)
  const offered = isSettled ? usual : [...new Set([...usual, ...others])].filter((each) => fold(each).includes(typed))
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.line}
    >
      {offered.slice(0, most).map((each) => (
        <Chip key={each} label={each} active={fold(each) === typed} onPress={() => onChange(each)} />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({ line: { minHeight: size.target, gap: space.s } })
