import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { TextInput, View } from 'react-native'
import { IconButton } from './Button'
import { Icon } from './Icon'
import { oneLineInput } from './Text'
import { radius, size, space, themedStyles, useColors } from './theme'

type Props = { label: string; value: string; onChangeText: (text: string) => void; autoFocus?: boolean }

export function SearchField({ label, ...input }: Props): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={200}
        style={[oneLineInput, styles.input]}
        {...input}
      />
      <View style={styles.lens}>
        <Icon of={Search} tone="muted" size={18} />
      </View>
      {input.value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          kind="quiet"
          style={styles.clear}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: size.target,
    paddingStart: 38,
    paddingEnd: size.target,
    color: colors.text,
    backgroundColor: colors.fill,
    borderRadius: radius.control,
    outlineColor: colors.accent,
  },
  lens: { position: 'absolute', start: space.m, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
}))
