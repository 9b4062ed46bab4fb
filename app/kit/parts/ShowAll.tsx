import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../ui/Icon'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { size, space } from '../../ui/theme'
import { formatCount } from './formatCount'
import type { Fold } from './useFold'

const labels = { all: 'Show all', more: 'Show more', fewer: 'Show fewer' }

/** The line under a folded list, with no padding of its own. It draws nothing for a short list. */
export function ShowAll({ fold: { next, opened, total, toggle } }: { fold: Fold }): ReactElement | null {
  if (!next) return null
  return (
    <View style={styles.line}>
      <Press label={labels[next]} aria-expanded={next === 'fewer'} style={styles.button} onPress={toggle}>
        <Text variant="secondary" strong tone="accent">
          {labels[next]}
        </Text>
        <Icon of={next === 'fewer' ? ChevronUp : ChevronDown} size={16} tone="accent" />
      </Press>
      {opened < total && (
        <Text variant="footnote" tone="muted" tabular>
          {formatCount(total - opened)} more
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  button: { flexGrow: 1, minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
})
