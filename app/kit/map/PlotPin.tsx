import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { radius, size, themedStyles } from '../../ui/theme'
import type { Point } from './plotView'

type Props = { index: number; label: string; at: Point; isSelected: boolean; onSelect: (index: number) => void }

export function PlotPin({ index, label, at: [left, top], isSelected, onSelect }: Props): ReactElement {
  const styles = useStyles()
  return (
    <Press
      label={`Pin ${index + 1}, ${label}`}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      // The rows below do the same from a keyboard.
      tabIndex={-1}
      style={[styles.target, { left, top }, isSelected && styles.inFront]}
      onPress={() => onSelect(index)}
    >
      <View style={[styles.disc, isSelected && styles.selected]}>
        <Text strong tone="onAccent" allowFontScaling={false} style={styles.number}>
          {index + 1}
        </Text>
      </View>
    </Press>
  )
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill } as const
const useStyles = themedStyles((colors) => ({
  target: { ...centred, position: 'absolute', width: size.target, height: size.target, margin: -size.target / 2 },
  inFront: { zIndex: 1 },
  disc: {
    ...centred,
    minWidth: 30,
    height: 30,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
    boxShadow: `0 2px 4px ${colors.shadow}`,
  },
  selected: { minWidth: 38, height: 38, backgroundColor: colors.text },
  number: { fontSize: 13, lineHeight: 16 },
}))
