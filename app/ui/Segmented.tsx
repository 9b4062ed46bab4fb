import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Press } from './Press'
import { Text } from './Text'
import { radius, size, themedStyles } from './theme'

type Props<Value> = {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  /** It switches what the page shows, and is announced as tabs rather than as a choice. */
  tabs?: boolean
}

export function Segmented<Value>({ label, options, value, onChange, tabs }: Props<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value
        return (
          <Press
            key={option.label}
            label={option.label}
            {...(tabs ? { role: 'tab', 'aria-selected': isChosen } : { role: 'radio', 'aria-checked': isChosen })}
            style={[styles.segment, isChosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="secondary" strong tone={isChosen ? 'text' : 'muted'} style={styles.label}>
              {option.label}
            </Text>
          </Press>
        )
      })}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.fill, borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    minWidth: size.target,
    maxWidth: '100%',
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.control,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  label: { maxWidth: '100%' },
  chosen: { backgroundColor: colors.raised },
}))
