import Check from 'lucide-react-native/icons/check'
import type { ReactElement, ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import { Icon } from './Icon'
import { directionOf } from './layout'
import { Press } from './Press'
import { Text } from './Text'
import { scalable } from './textScale'
import { size, space, themedStyles, typeScale } from './theme'

type Props = {
  text: string
  ticked: boolean
  onToggle: () => void
  /** Shown in the box until it is ticked. */
  number?: number
  /** The same words as `text`, with emphasis. */
  children?: ReactNode
  style?: ViewStyle
}

/** A line of a checklist, with no side padding of its own. */
export function TickRow({ text, ticked, onToggle, number, children, style }: Props): ReactElement {
  const styles = useStyles()
  const isNumbered = number !== undefined
  return (
    <Press
      role="checkbox"
      aria-checked={ticked}
      label={isNumbered ? `${number}. ${text}` : text}
      style={[styles.row, directionOf(text), style]}
      onPress={onToggle}
    >
      <View style={[styles.box, isNumbered && styles.numbered, ticked && styles.ticked]}>
        {ticked && <Icon of={Check} size={14} tone="onAccent" />}
        {!ticked && isNumbered && (
          <Text variant="axis" strong tabular>
            {number}
          </Text>
        )}
      </View>
      <Text variant="secondary" tone={ticked ? 'muted' : 'text'} style={[styles.text, ticked && styles.struck]}>
        {children ?? text}
      </Text>
    </Press>
  )
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: size.target, alignItems: 'flex-start', gap: 10, paddingVertical: space.m },
  box: {
    minWidth: scalable(typeScale.secondary.line),
    minHeight: scalable(typeScale.secondary.line),
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  numbered: { borderColor: colors.fill, backgroundColor: colors.fill },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  text: { flex: 1, minWidth: 0 },
  struck: { textDecorationLine: 'line-through' },
}))
